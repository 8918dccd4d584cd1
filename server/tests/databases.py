import os
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, text

from earshot.database import build_driver_url

ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"
CLUSTER_URL = build_driver_url(os.environ.get("DATABASE_URL", "postgresql://"))


@contextmanager
def create_temporary_database(template_name):
    name = f"earshot_test_{uuid4().hex}"
    engine = create_engine(
        CLUSTER_URL.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name} TEMPLATE {template_name} ENCODING UTF8"))
        try:
            yield CLUSTER_URL.set(database=name)
        finally:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


def create_alembic_config(database_url):
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


@contextmanager
def create_migrated_database():
    with create_temporary_database("template0") as url:
        command.upgrade(create_alembic_config(url.render_as_string(hide_password=False)), "head")
        yield url
