"""Each test gets its own PostgreSQL database, copied from one migrated template."""

import pytest
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text

from earshot.database import create_sync_engine
from earshot.settings import Settings
from tests.databases import create_migrated_database, create_temporary_database, get_database_name
from tests.instances import connect_client, start_app
from tests.publisher import serve_publisher

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def template_database_name():
    with create_migrated_database() as database_url:
        yield get_database_name(database_url)


@pytest.fixture
def database_url(template_database_name):
    with create_temporary_database(template_database_name) as database_url:
        yield database_url


@pytest.fixture
async def publisher():
    async with serve_publisher() as publisher:
        yield publisher


@pytest.fixture
def setting_overrides():
    return {}


@pytest.fixture
def settings(database_url, publisher, tmp_path, setting_overrides):
    # The deadline includes starting a parser process, which is slow on a busy machine.
    fields = {"fetch_timeout_seconds": 120} | setting_overrides
    return Settings(
        database_url=database_url,
        allowed_private_hosts=[publisher.host],
        image_cache_directory=tmp_path / "images",
        **fields,
    )


@pytest.fixture
def execute_sql(database_url):
    engine = create_sync_engine(database_url)

    def execute_statement(statement):
        with engine.begin() as connection:
            result = connection.execute(text(statement))
            return result.all() if result.returns_rows else None

    return execute_statement


@pytest.fixture
def dump_database(execute_sql):
    return lambda: execute_sql("SELECT schema_to_xml('public', true, false, '')")[0][0]


@pytest.fixture
async def app(settings):
    async with start_app(settings) as app:
        yield app


@pytest.fixture
async def client(app):
    async with connect_client(app) as client:
        yield client


@pytest.fixture
async def other_client(app):
    async with connect_client(app, client_host="203.0.113.7") as client:
        yield client
