"""Creates and drops the database that a URL names, on a server that is already running."""

import psycopg
from psycopg.sql import SQL, Identifier

from dev.environment import get_database_name
from tyresetu.core.database import CONNECT_TIMEOUT_SECONDS


def connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    )


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(Identifier(name)))


def drop_database(database_url: str) -> None:
    name = Identifier(get_database_name(database_url))
    with connect_to_server(database_url) as connection:
        connection.execute(SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
