import re

import pytest
from alembic import command

from earshot.digests import compute_digest
from tests.databases import create_alembic_config, create_migrated_database
from tests.instances import connect_client, start_app
from tests.media import build_image
from tests.publisher import build_page
from tests.responses import get_error


@pytest.fixture
def photo_url(publisher):
    return publisher.add_response("/ferry.jpg", build_image())


@pytest.fixture
def issue_image_id(publisher, photo_url):
    url = publisher.add_page("/story", build_page(extra_html=f'<img src="{photo_url}">'))

    async def issue_image_id(settings):
        async with start_app(settings) as app, connect_client(app) as client:
            response = await client.post("/extract", json={"url": url, "bypassCache": True})
        return re.search(r'data-image-id="(\w+)"', response.json()["html"])[1]

    return issue_image_id


async def test_instances_on_one_database_issue_the_same_id(issue_image_id, settings):
    assert await issue_image_id(settings) == await issue_image_id(settings)


async def test_another_installation_cannot_compute_an_id(issue_image_id, settings):
    with create_migrated_database() as database_url:
        other_settings = settings.model_copy(update={"database_url": database_url})

        assert await issue_image_id(settings) != await issue_image_id(other_settings)


async def test_upgrading_retires_the_unkeyed_ids(client, database_url, execute_sql, photo_url):
    config = create_alembic_config(database_url)
    command.downgrade(config, "0002")
    image_id = compute_digest(photo_url)
    execute_sql(f"INSERT INTO image_records VALUES ('{image_id}', '{photo_url}', '2999-01-01')")

    command.upgrade(config, "head")

    assert get_error(await client.get(f"/images/{image_id}")) == (404, "notFound")
