"""Each test gets its own PostgreSQL database, copied from one migrated template."""

import os
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import httpx
import pytest
from alembic import command
from alembic.config import Config
from hypothesis import settings as hypothesis_settings
from sqlalchemy import NullPool, create_engine, text

from earshot.application import create_app
from earshot.database import build_driver_url
from earshot.settings import Settings
from tests.publisher import serve_publisher

ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"
CLUSTER_URL = build_driver_url(os.environ.get("DATABASE_URL", "postgresql://"))

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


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


@pytest.fixture(scope="session")
def template_database_name():
    with create_temporary_database("template0") as url:
        attributes = {"database_url": url.render_as_string(hide_password=False)}
        command.upgrade(Config(ALEMBIC_CONFIG_PATH, attributes=attributes), "head")
        yield url.database


@pytest.fixture
def database_url(template_database_name):
    with create_temporary_database(template_database_name) as url:
        yield url.render_as_string(hide_password=False)


@pytest.fixture
async def publisher():
    async with serve_publisher() as publisher:
        yield publisher


@pytest.fixture
def setting_overrides():
    return {}


@pytest.fixture
def settings(database_url, publisher, tmp_path, setting_overrides):
    return Settings(
        database_url=database_url,
        allowed_private_hosts=[publisher.host],
        image_cache_directory=tmp_path / "images",
        **setting_overrides,
    )


@pytest.fixture
def execute_sql(database_url):
    engine = create_engine(build_driver_url(database_url), poolclass=NullPool)

    def execute_statement(statement):
        with engine.begin() as connection:
            result = connection.execute(text(statement))
            return result.all() if result.returns_rows else None

    return execute_statement


@pytest.fixture
async def app(settings):
    app = create_app(settings)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def client(app):
    transport = httpx.ASGITransport(app=app)
    async with httpx.AsyncClient(transport=transport, base_url="http://earshot.test") as client:
        yield client
