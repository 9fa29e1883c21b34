"""The operator commands with the development settings: `python -m dev.cli --help`."""

from dev.environment import load_dev_settings
from tyresetu.cli import run_cli

if __name__ == "__main__":
    load_dev_settings()
    run_cli()
