import asyncio

import pytest

from tyresetu.cli import run_cli


@pytest.fixture
def run_command(app, environment, monkeypatch):
    """Run the command line; return 0, Click's usage status 2, or the error message."""
    for name, value in environment.items():
        monkeypatch.setenv(name, value)

    def get_exit_value(arguments):
        monkeypatch.setattr("sys.argv", ["tyresetu.cli", *arguments])
        with pytest.raises(SystemExit) as raised:
            run_cli()
        return raised.value.code

    # A command starts its own event loop, so it needs its own thread.
    return lambda *arguments: asyncio.to_thread(get_exit_value, arguments)
