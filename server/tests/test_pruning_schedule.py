import asyncio

import pytest

from earshot.pruning.schedule import start_pruning
from tests.publisher import PARAGRAPH, build_page


@pytest.fixture
def size_limits(monkeypatch):
    """The size limit of each run that prunes the tables."""
    size_limits = asyncio.Queue()
    monkeypatch.setattr(
        "earshot.services.prune_tables", lambda _database, max_bytes: size_limits.put(max_bytes)
    )
    return size_limits


@pytest.mark.parametrize("setting_overrides", [{"cache_table_megabytes": 1}])
async def test_the_server_prunes_after_large_writes(size_limits, client, publisher):
    url = publisher.add_page("/story", build_page(extra_html=f"<p>{PARAGRAPH * 2000}</p>"))

    await client.post("/extract", json={"url": url})

    assert size_limits.get_nowait() == 1024**2


async def test_prunes_at_an_interval_even_after_a_failure(monkeypatch):
    monkeypatch.setattr("earshot.pruning.schedule.INTERVAL_SECONDS", 0)
    size_limits = asyncio.Queue()

    async def fail_to_prune(max_bytes):
        size_limits.put_nowait(max_bytes)
        raise PermissionError

    async with start_pruning(fail_to_prune, max_bytes=1000):
        assert [await size_limits.get(), await size_limits.get()] == [1000, 1000]
