"""The Celery worker and its schedule with the development settings: `python -m dev.worker`."""

from dev.environment import load_dev_settings
from tyresetu.adapters import create_production_adapters
from tyresetu.jobs.celery_app import create_celery_app

if __name__ == "__main__":
    settings = load_dev_settings()
    app = create_celery_app(settings, create_production_adapters(settings))
    app.worker_main(["--quiet", "worker", "--beat", "--concurrency=1"])
