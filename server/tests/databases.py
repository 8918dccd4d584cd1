"""Creates and drops databases with no privilege beyond CREATEDB."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"
CLUSTER_URL = os.environ.get("DATABASE_URL") or "postgresql://"
TERMINATE_TIMEOUT_MILLISECONDS = 30_000


def connect_to_cluster() -> psycopg.Connection:
    return psycopg.connect(CLUSTER_URL, dbname="postgres", autocommit=True)


def get_database_name(database_url: str) -> str:
    return str(make_url(database_url).database)


@contextmanager
def create_temporary_database(template_name: str) -> Iterator[str]:
    """Yield the URL of a copy of the database `template_name`."""
    name = f"earshot_test_{uuid4().hex}"
    database_url = make_url(CLUSTER_URL).set(database=name).render_as_string(hide_password=False)
    statement = SQL("CREATE DATABASE {} TEMPLATE {} ENCODING UTF8")
    with connect_to_cluster() as connection:
        connection.execute(statement.format(Identifier(name), Identifier(template_name)))
    try:
        yield database_url
    finally:
        drop_database(database_url)


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


@contextmanager
def create_migrated_database() -> Iterator[str]:
    with create_temporary_database("template0") as database_url:
        command.upgrade(create_alembic_config(database_url), "head")
        yield database_url


def terminate_connections(database_url: str) -> None:
    """Close the current role's connections to the database at `database_url`."""
    with connect_to_cluster() as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid, %s) FROM pg_stat_activity"
            " WHERE datname = %s AND usename = current_user",
            [TERMINATE_TIMEOUT_MILLISECONDS, get_database_name(database_url)],
        )


def drop_database(database_url: str) -> None:
    # `WITH (FORCE)` fails for a role that is not a superuser while autovacuum is connected.
    terminate_connections(database_url)
    statement = SQL("DROP DATABASE IF EXISTS {}")
    with connect_to_cluster() as connection:
        connection.execute(statement.format(Identifier(get_database_name(database_url))))
