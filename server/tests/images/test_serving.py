import re
import shutil
from io import BytesIO

import pytest
from PIL import Image

from tests.media import build_image
from tests.publisher import build_page
from tests.responses import get_error

PHOTO_PATH = "/ferry.jpg?size=large&crop=none"


@pytest.fixture
def photo_url(publisher):
    return publisher.add_response(PHOTO_PATH, build_image((800, 400)))


@pytest.fixture
def image_route(execute_sql, photo_url):
    execute_sql(f"INSERT INTO image_records VALUES ('0a', '{photo_url}', now() + interval '1 day')")
    return "/images/0a"


async def test_serves_an_image_by_the_id_in_an_extracted_article(client, publisher, photo_url):
    figure = f'<figure><img src="{photo_url}" width="800" height="400" alt="The ferry"></figure>'
    url = publisher.add_page("/story", build_page(extra_html=figure))
    html = (await client.post("/extract", json={"url": url})).json()["html"]

    response = await client.get("/images/" + re.search(r'data-image-id="(\w+)"', html)[1])

    assert (response.status_code, response.headers["Content-Type"]) == (200, "image/webp")


@pytest.mark.parametrize(
    ("query", "expected_size"),
    [
        ("?width=320", (320, 160)),
        ("?width=321", (480, 240)),
        ("?width=9999", (800, 400)),
        ("", (800, 400)),
    ],
)
async def test_resizes_to_a_cached_width(client, image_route, query, expected_size):
    response = await client.get(image_route + query)

    assert Image.open(BytesIO(response.content)).size == expected_size


async def test_serves_a_repeated_request_from_the_directory(client, publisher, image_route):
    first_response = await client.get(image_route)

    second_response = await client.get(image_route)

    assert second_response.content == first_response.content
    assert len(publisher.request_heads) == 1


async def test_serves_an_image_after_the_directory_is_deleted(client, settings, image_route):
    await client.get(image_route)
    shutil.rmtree(settings.image_cache_directory)

    assert (await client.get(image_route)).status_code == 200


async def test_serves_an_image_although_the_directory_is_unusable(client, settings, image_route):
    settings.image_cache_directory.touch()

    assert (await client.get(image_route)).status_code == 200


async def test_refuses_an_endless_image(client, publisher, image_route):
    publisher.add_endless_response(PHOTO_PATH, bytes(100_000))

    assert get_error(await client.get(image_route)) == (422, "contentTooLarge")


async def test_refuses_an_id_that_it_did_not_issue(client):
    assert get_error(await client.get("/images/0123abcd")) == (404, "notFound")


@pytest.mark.parametrize("route", ["/images/0a?width=0", "/images/0a?width=wide", "/images/%00"])
async def test_rejects_an_invalid_parameter(client, route):
    assert get_error(await client.get(route)) == (422, "invalidRequest")
