import pytest
from sqlalchemy import select

from earshot.catalog.importing import normalize_url
from earshot.catalog.models import CatalogKind, CatalogRecord
from earshot.catalog.ranks import DEFAULT_OPML_RANK


@pytest.fixture
async def starter_entries(app):
    async with app.state.services.sessions.open_session() as session:
        return list(await session.scalars(select(CatalogRecord)))


def test_has_sites_and_sections_across_categories_and_countries(starter_entries):
    entries = [entry for entry in starter_entries if entry.kind != CatalogKind.PODCAST]

    assert len(entries) >= 250
    assert len({entry.category for entry in entries}) >= 15
    assert len({entry.country for entry in entries}) >= 8


def test_has_podcasts(starter_entries):
    assert sum(entry.kind == CatalogKind.PODCAST for entry in starter_entries) >= 100


def test_spells_feed_urls_as_an_import_does(starter_entries):
    feed_urls = [entry.feed_url for entry in starter_entries]

    assert [normalize_url(feed_url) for feed_url in feed_urls] == feed_urls


def test_outranks_imported_entries(starter_entries):
    assert min(entry.rank for entry in starter_entries) > DEFAULT_OPML_RANK
