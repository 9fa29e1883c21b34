import os
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from sqlalchemy import make_url, text

from tyresetu.models import Base

DEFAULT_SERVER_URL = "postgresql://localhost/postgres"


def build_database_url(database_name):
    """Name a database on the server of DATABASE_URL, whose own database is never touched."""
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_SERVER_URL)
    return url.set(database=database_name).render_as_string(hide_password=False)


def execute_on_server(statement):
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(statement)


@contextmanager
def create_temporary_database():
    database_name = f"tyresetu_test_{uuid4().hex[:12]}"
    execute_on_server(f"CREATE DATABASE {database_name} ENCODING 'UTF8' TEMPLATE template0")
    try:
        execute_on_server(f"ALTER DATABASE {database_name} SET synchronous_commit = off")
        yield build_database_url(database_name)
    finally:
        execute_on_server(f"DROP DATABASE {database_name} WITH (FORCE)")


async def delete_all_rows(session_factory):
    # Foreign keys are checked at the end of a statement, so a single statement needs no order.
    deletions = ", ".join(
        f"deleted_{name} AS (DELETE FROM {name})" for name in Base.metadata.tables
    )
    async with session_factory.begin() as session:
        await session.execute(text(f"WITH {deletions} SELECT"))
