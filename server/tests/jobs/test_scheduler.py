import psycopg
from celery.beat import Service
from sqlalchemy import make_url

from tests.support.database import create_temporary_database, execute_on_server
from tyresetu.jobs.celery_app import create_celery_app


def test_schedule_resumes_after_a_database_outage(settings, adapters):
    with create_temporary_database() as url:
        database_name = make_url(url).database
        app = create_celery_app(settings.model_copy(update={"database_url": url}), adapters)
        scheduler = Service(app, scheduler_cls=app.conf.beat_scheduler).get_scheduler()
        entry = scheduler.schedule["send_due_reminders"]
        scheduler.apply_entry(entry, scheduler.producer)

        execute_on_server(f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS false")
        execute_on_server(
            "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity"
            f" WHERE datname = '{database_name}' AND backend_type = 'client backend'"
        )
        for _ in range(2):
            scheduler.apply_entry(entry, scheduler.producer)
        execute_on_server(f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS true")
        scheduler.apply_entry(entry, scheduler.producer)

        with psycopg.connect(url) as connection:
            assert connection.execute("SELECT count(*) FROM kombu_message").fetchone() == (2,)
