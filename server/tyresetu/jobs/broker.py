"""The default Celery broker: two tables in the application's database."""

from kombu import Connection

from tyresetu.core.database import build_driver_url

QUEUE_NAME = "jobs"


def build_broker_url(database_url: str) -> str:
    return "sqla+" + build_driver_url(database_url).render_as_string(hide_password=False)


def create_broker_queue(database_url: str) -> None:
    """Create the tables and the queue, which fails if two new workers attempt it at once."""
    with Connection(build_broker_url(database_url)) as connection:
        connection.default_channel.queue_declare(QUEUE_NAME)
        # Closing the connection leaves the transport's database transaction open.
        connection.default_channel.session.close()
