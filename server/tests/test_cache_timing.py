import re

import pytest

from earshot.cache_timing import MAX_DELAY_SECONDS
from tests.media import build_image
from tests.publisher import build_page


@pytest.fixture
def setting_overrides(publisher):
    publisher.add_response("/translate", b'{"translatedText": "Hafen"}')
    return {"translation_engine_url": f"http://{publisher.host}"}


@pytest.fixture
def delays(monkeypatch):
    delays = []

    async def record_delay(seconds):
        delays.append(seconds)

    monkeypatch.setattr("earshot.cache_timing.sleep", record_delay)
    monkeypatch.setattr("earshot.cache_timing.monotonic", lambda: 0)
    return delays


@pytest.fixture
def story_url(publisher):
    photo_url = publisher.add_response("/ferry.jpg", build_image())
    return publisher.add_page("/story", build_page(extra_html=f'<img src="{photo_url}">'))


@pytest.fixture(params=["article", "image", "translation"])
async def cacheable_request(request, client, story_url):
    if request.param == "translation":
        return client.build_request("POST", "/translate", json={"html": "Harbor", "target": "de"})
    article_request = client.build_request("POST", "/extract", json={"url": story_url})
    if request.param == "article":
        return article_request
    html = (await client.send(article_request)).json()["html"]
    return client.build_request("GET", "/images/" + re.search(r'data-image-id="(\w+)"', html)[1])


async def test_delays_a_resource_that_another_client_loaded(
    client, other_client, cacheable_request, execute_sql, delays
):
    await client.send(cacheable_request)
    execute_sql("UPDATE load_durations SET seconds = 2")

    await other_client.send(cacheable_request)

    assert delays == [2]


async def test_delays_only_the_first_read_of_a_client(client, other_client, story_url, delays):
    for sender in (client, client, other_client, other_client):
        await sender.post("/extract", json={"url": story_url})

    assert len(delays) == 1


async def test_limits_the_delay(client, other_client, story_url, execute_sql, delays):
    await client.post("/extract", json={"url": story_url})
    execute_sql("UPDATE load_durations SET seconds = 14")

    await other_client.post("/extract", json={"url": story_url})

    assert delays == [MAX_DELAY_SECONDS]
