"""Each test gets its own PostgreSQL database, copied from one migrated template."""

import pytest
from hypothesis import settings as hypothesis_settings
from sqlalchemy import NullPool, create_engine, text

from earshot.database import build_driver_url
from earshot.settings import Settings
from tests.databases import create_migrated_database, create_temporary_database
from tests.instances import connect_client, start_app
from tests.publisher import serve_publisher

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def template_database_name():
    with create_migrated_database() as url:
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
    async with start_app(settings) as app:
        yield app


@pytest.fixture
async def client(app):
    async with connect_client(app) as client:
        yield client
