"""Schedules the jobs. A message only names a job; the due rows in the database are the work.

A lost, expired or repeated message is therefore harmless, and the API never uses the broker.
"""

import asyncio
import logging
from collections.abc import Awaitable, Callable

from celery import Celery, signals
from celery.beat import ScheduleEntry, Scheduler

from tyresetu.adapters import Adapters
from tyresetu.context import ServiceContext
from tyresetu.core.logging import configure_logging
from tyresetu.core.settings import Settings
from tyresetu.jobs import cleanup, notifications, pdf_previews
from tyresetu.jobs.broker import QUEUE_NAME, build_broker_url
from tyresetu.transactions import open_transaction

logger = logging.getLogger(__name__)

# A job processes one batch and returns True if more rows may be due.
Job = Callable[[ServiceContext], Awaitable[bool | None]]

INTERVAL_SECONDS_BY_JOB: dict[Job, int] = {
    notifications.send_due_reminders: 15,
    notifications.redeliver_notifications: 15,
    pdf_previews.render_pdf_previews: 5,
    cleanup.delete_expired_otps: 600,
    cleanup.delete_consumed_broker_messages: 600,
    cleanup.delete_unattached_uploads: 3600,
}


class ReconnectingScheduler(Scheduler):  # type: ignore[misc]
    """Publishes each message on a new broker connection, and writes no schedule file.

    Beat's own producer stays bound to a closed channel after a database outage.
    """

    def apply_entry(self, entry: ScheduleEntry, producer: object = None) -> None:
        with self.app.connection_for_write() as connection:
            super().apply_entry(entry, producer=self.Producer(connection, auto_declare=False))


async def run_job(job: Job, settings: Settings, adapters: Adapters) -> None:
    has_more_rows: bool | None = True
    while has_more_rows:
        async with open_transaction(settings, adapters) as context:
            has_more_rows = await job(context)


def create_celery_app(settings: Settings, adapters: Adapters) -> Celery:
    app = Celery("tyresetu")
    app.conf.update(
        beat_scheduler="tyresetu.jobs.celery_app:ReconnectingScheduler",
        broker_connection_max_retries=None,
        broker_url=settings.celery_broker_url or build_broker_url(settings.database_url),
        task_default_queue=QUEUE_NAME,
        task_ignore_result=True,
        worker_concurrency=2,
    )
    if not settings.celery_broker_url:
        app.conf.broker_transport_options = {"pool_pre_ping": True}
    for job, interval_seconds in INTERVAL_SECONDS_BY_JOB.items():
        register_job(app, job, interval_seconds, settings, adapters)

    def configure_worker_logging(**_: object) -> None:
        configure_logging(settings.log_level)
        # These log every run of every job.
        for logger_name in ("celery.beat", "celery.worker.strategy", "celery.app.trace"):
            logging.getLogger(logger_name).setLevel(logging.WARNING)

    signals.setup_logging.connect(configure_worker_logging, weak=False)
    return app


def register_job(
    app: Celery, job: Job, interval_seconds: int, settings: Settings, adapters: Adapters
) -> None:
    def run_task() -> None:
        try:
            asyncio.run(run_job(job, settings, adapters))
        except Exception:
            # Celery would log the exception's message, which can quote personal data.
            logger.exception("Job %s failed; its next scheduled run retries it", job.__name__)

    task = app.task(run_task, name=job.__name__, shared=False)
    app.add_periodic_task(interval_seconds, task.s(), name=job.__name__, expires=interval_seconds)
    # Catches up at once after downtime, instead of one interval later.
    signals.worker_ready.connect(lambda **_: task.delay(), weak=False)
