"""Finds an entry's artwork in its feed and caches the result in the entry's row."""

import logging
from datetime import UTC, datetime, timedelta

from lxml import etree
from sqlalchemy import update

from earshot.catalog.models import CatalogRecord
from earshot.database import SessionFactory
from earshot.errors import ApiError
from earshot.extraction.urls import resolve_url
from earshot.fetching.fetcher import Fetcher

# A feed describes itself before its items, which can fill tens of megabytes.
FEED_PREFIX_BYTES = 128 * 1024
ARTWORK_LIFETIME = timedelta(days=30)
FAILURE_LIFETIME = timedelta(hours=1)

# In order of preference: iTunes, Atom and RSS. Local names match any spelling of a namespace.
ARTWORK_XPATHS = [
    "*[local-name()='channel']/*[local-name()='image' or name()='itunes:image']/@href",
    "*[local-name()='icon']/text()",
    "*[local-name()='logo']/text()",
    "(. | *[local-name()='channel'])/*[local-name()='image']/*[local-name()='url']/text()",
]

logger = logging.getLogger(__name__)


async def get_artwork_url(
    session_factory: SessionFactory, fetcher: Fetcher, entry_id: int
) -> str | None:
    """Return the publisher's URL of the artwork, or None if the entry or its artwork is missing."""
    async with session_factory() as session:
        entry = await session.get(CatalogRecord, entry_id)
    if entry is None:
        return None
    if entry.artwork_expires_at and entry.artwork_expires_at > datetime.now(UTC):
        return entry.artwork_url

    artwork_url, lifetime = await fetch_artwork_url(fetcher, entry)
    async with session_factory.begin() as session:
        await session.execute(
            update(CatalogRecord)
            .where(CatalogRecord.id == entry_id)
            .values(artwork_url=artwork_url, artwork_expires_at=datetime.now(UTC) + lifetime)
        )
    return artwork_url


async def fetch_artwork_url(fetcher: Fetcher, entry: CatalogRecord) -> tuple[str | None, timedelta]:
    """Return the URL and how long to cache it. An unreachable feed keeps its previous artwork."""
    try:
        feed = await fetcher.fetch_prefix(entry.feed_url, max_bytes=FEED_PREFIX_BYTES)
    except ApiError as error:
        logger.info("The feed of catalog entry %d is unavailable: %s", entry.id, error.message)
        return entry.artwork_url, FAILURE_LIFETIME
    return find_artwork_url(feed.content, feed.final_url), ARTWORK_LIFETIME


def find_artwork_url(feed_prefix: bytes, feed_url: str) -> str | None:
    """Return the absolute URL of the feed's own image. `feed_prefix` may be truncated XML."""
    parser = etree.XMLParser(recover=True, resolve_entities=False)
    try:
        root = etree.fromstring(feed_prefix, parser)
    except etree.XMLSyntaxError:
        return None
    if root is None:
        return None
    for xpath in ARTWORK_XPATHS:
        if artwork_url := resolve_url(root.xpath(f"string({xpath})"), feed_url):
            return artwork_url
    return None
