import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, NullPool, create_engine, text

from earshot.database import build_driver_url

ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"
CLUSTER_URL = build_driver_url(os.environ.get("DATABASE_URL", "postgresql://"))


@contextmanager
def create_temporary_database(template_name: str) -> Iterator[URL]:
    name = f"earshot_test_{uuid4().hex}"
    engine = create_engine(
        CLUSTER_URL.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name} TEMPLATE {template_name} ENCODING UTF8"))
        try:
            yield CLUSTER_URL.set(database=name)
        finally:
            connection.execute(text(f"DROP DATABASE {name}"))


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


@contextmanager
def create_migrated_database() -> Iterator[URL]:
    with create_temporary_database("template0") as url:
        command.upgrade(create_alembic_config(url.render_as_string(hide_password=False)), "head")
        yield url


def terminate_connections(database_url: str) -> None:
    """Close the other connections to this one database, as a PostgreSQL restart would."""
    statement = text(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
        " WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()"
    )
    with create_engine(build_driver_url(database_url), poolclass=NullPool).begin() as connection:
        connection.execute(statement)
