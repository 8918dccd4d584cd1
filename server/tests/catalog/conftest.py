import pytest
from click.testing import CliRunner
from sqlalchemy import delete, select

from earshot.catalog.importing import ImportedEntry, import_entries
from earshot.catalog.models import CatalogKind, CatalogRecord
from earshot.cli import cli
from earshot.database import create_sync_engine


@pytest.fixture
def connection(database_url):
    """A connection to a catalog without the starter entries."""
    with create_sync_engine(database_url).connect() as connection:
        connection.execute(delete(CatalogRecord))
        connection.commit()
        yield connection


@pytest.fixture
def add_entries(connection):
    def add_entries(*titles, kind=CatalogKind.SITE, rank=50, feed_url=None, **fields):
        entries = [
            ImportedEntry(kind, rank, feed_url or f"https://feeds.test/{title}", title, **fields)
            for title in titles
        ]
        import_entries(connection, entries, max_replaced_rank=rank)

    return add_entries


@pytest.fixture
def read_rows(connection):
    return lambda: connection.execute(select(CatalogRecord).order_by(CatalogRecord.id)).all()


@pytest.fixture
def fetch_titles(client):
    async def fetch_titles(route, **parameters):
        response = await client.get(f"/catalog/{route}", params=parameters)
        return [entry["title"] for entry in response.raise_for_status().json()["entries"]]

    return fetch_titles


@pytest.fixture
def run_command(database_url):
    runner = CliRunner(env={"DATABASE_URL": database_url}, catch_exceptions=False)
    return lambda *arguments: runner.invoke(cli, ["catalog", *map(str, arguments)])
