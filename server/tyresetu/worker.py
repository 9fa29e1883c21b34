"""The worker's entry point: `celery --app tyresetu.worker worker --beat`."""

from tyresetu.adapters import create_production_adapters
from tyresetu.core.settings import SettingsError, load_settings
from tyresetu.jobs.celery_app import create_celery_app

try:
    settings = load_settings()
except SettingsError as error:
    raise SystemExit(str(error)) from None

app = create_celery_app(settings, create_production_adapters(settings))
