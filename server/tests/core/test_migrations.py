import psycopg
from alembic import command

from tests.support.database import create_temporary_database
from tyresetu.migrations import build_alembic_config, upgrade_database


def test_downgrade_removes_every_table_and_type():
    with create_temporary_database() as database_url:
        upgrade_database(database_url)

        command.downgrade(build_alembic_config(database_url), "base")

        with psycopg.connect(database_url) as connection:
            remaining_names = connection.execute(
                "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"
                " UNION SELECT typname FROM pg_type WHERE typtype = 'e'"
            ).fetchall()
    assert remaining_names == [("alembic_version",)]
