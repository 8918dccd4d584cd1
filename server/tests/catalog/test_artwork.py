import asyncio
from io import BytesIO

import pytest
from PIL import Image

from tests.media import build_image
from tests.responses import get_error

FEED_PREFIX = b"<rss><channel><image><url>/cover.jpg</url></image>"
EXPIRE_ARTWORK = "UPDATE catalog_entries SET artwork_expires_at = now() - interval '1 second'"


@pytest.fixture
def artwork_path(add_entries, read_rows, publisher):
    """The artwork route of an entry whose feed declares a 1400-pixel cover."""
    publisher.add_response("/cover.jpg", build_image((1400, 1400)))
    add_entries("Slow Science", feed_url=publisher.add_response("/feed", FEED_PREFIX))
    return f"/catalog/entries/{read_rows()[0].id}/artwork"


async def test_serves_the_resized_image_of_the_feed(client, artwork_path):
    response = await client.get(artwork_path, params={"width": 160})

    assert Image.open(BytesIO(response.content)).size == (160, 160)


async def test_reads_only_the_start_of_the_feed(client, publisher, artwork_path):
    publisher.add_endless_response("/feed", FEED_PREFIX + b"<item/>" * 10_000)

    assert (await client.get(artwork_path)).is_success


@pytest.mark.usefixtures("artwork_path")
async def test_search_requests_no_feed(fetch_titles, publisher):
    await fetch_titles("search", query="slow")

    assert publisher.request_heads == []


@pytest.mark.parametrize("failing_path", ["/unrelated", "/feed", "/cover.jpg"])
async def test_caches_success_and_failure(client, publisher, artwork_path, failing_path):
    publisher.add_response(failing_path, status=500)
    await client.get(artwork_path)
    publisher.request_heads.clear()

    await client.get(artwork_path)

    assert publisher.request_heads == []


@pytest.mark.parametrize("setting_overrides", [{"fetch_timeout_seconds": 0.5}])
@pytest.mark.parametrize("slow_path", ["/feed", "/cover.jpg"])
async def test_does_not_cache_a_timeout(client, publisher, artwork_path, slow_path):
    publisher.add_endless_response(slow_path, b" ", interval_seconds=0.1)
    await client.get(artwork_path)

    assert get_error(await client.get(artwork_path)) == (504, "fetchTimeout")


async def test_simultaneous_requests_share_one_read_of_the_feed(app, publisher, artwork_path):
    entry_id = int(artwork_path.split("/")[3])

    await asyncio.gather(*(app.state.services.artwork.get_artwork(entry_id, 160) for _ in range(5)))

    assert [head.split()[1] for head in publisher.request_heads] == ["/feed", "/cover.jpg"]


async def test_retries_after_a_failure_expires(client, publisher, artwork_path, execute_sql):
    publisher.add_response("/feed", status=500)
    await client.get(artwork_path)
    publisher.add_response("/feed", FEED_PREFIX)
    execute_sql(EXPIRE_ARTWORK)

    assert (await client.get(artwork_path)).is_success


async def test_keeps_the_artwork_of_a_failing_feed(client, publisher, artwork_path, execute_sql):
    await client.get(artwork_path)
    publisher.add_response("/feed", status=500)
    execute_sql(EXPIRE_ARTWORK)

    assert (await client.get(artwork_path)).is_success


async def test_reports_a_feed_without_artwork(client, publisher, artwork_path):
    publisher.add_response("/feed", b"<rss><channel></channel></rss>")

    assert (await client.get(artwork_path)).json()["code"] == "notFound"


async def test_reports_an_unknown_entry(client):
    assert (await client.get("/catalog/entries/999999/artwork")).json()["code"] == "notFound"
