import os

from alembic import context
from sqlalchemy import NullPool, create_engine, text

from tyresetu.core.database import build_driver_url
from tyresetu.models import Base


def is_managed_object(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Exclude the tables that Celery's broker creates in the same database."""
    return not (object_type == "table" and name in {"kombu_message", "kombu_queue"})


database_url = context.config.attributes.get("database_url") or os.environ.get("DATABASE_URL")
if not database_url:
    raise SystemExit("DATABASE_URL is not set")

with create_engine(build_driver_url(database_url), poolclass=NullPool).begin() as connection:
    # Serialises deployments that migrate at the same time.
    connection.execute(text("SELECT pg_advisory_xact_lock(hashtext('tyresetu.migrations'))"))
    context.configure(
        connection=connection, target_metadata=Base.metadata, include_name=is_managed_object
    )
    context.run_migrations()
