import httpx
import pytest
from stand_in.main import app as stand_in_app

from tests.responses import get_error

STORIES_URL = "http://stand-in.test/publishers/island-observer/stories"
REFUSED_URL = f"{STORIES_URL}/post-boat-gets-a-new-skipper"


@pytest.fixture(autouse=True)
def connect_fetcher_to_stand_in(monkeypatch):
    monkeypatch.setattr(
        "earshot.fetching.fetcher.CheckedAddressTransport",
        lambda *_arguments: httpx.ASGITransport(stand_in_app),
    )


async def extract_story(client, slug):
    return (await client.post("/extract", json={"url": f"{STORIES_URL}/{slug}"})).json()


async def test_one_story_refuses_the_server(client):
    response = await client.post("/extract", json={"url": REFUSED_URL})

    assert get_error(response) == (502, "publisherRefused")


async def test_the_refused_story_is_served_to_a_phone(client, stand_in):
    html = (await stand_in.get(REFUSED_URL)).text

    response = await client.post("/extract", json={"url": REFUSED_URL, "html": html})

    assert "He has bought a telescope." in response.json()["html"]


async def test_one_story_is_a_preview(client):
    assert (await extract_story(client, "who-owns-the-causeway"))["isPreview"]


async def test_one_story_has_three_pages(client):
    html = (await extract_story(client, "a-year-at-the-bird-observatory"))["html"]

    assert html.index("Spring") < html.index("Summer") < html.index("Autumn")


async def test_one_story_is_behind_an_interstitial(client):
    article = await extract_story(client, "school-reopens-with-four-pupils")

    assert article["finalUrl"].endswith("?redirected=true")
