import pytest

from earshot.articles.parsing import MAX_PAGE_BYTES
from tests.publisher import build_page
from tests.responses import get_error

STORY_PATH = "/news/ferry-returns-on-monday"
PRIVATE_PAGE = build_page(
    "For subscribers", '<img src="/private.jpg"><nav><a href="?page=2">Next</a></nav>'
)


@pytest.fixture
def story_url(publisher):
    return publisher.add_page(STORY_PATH, build_page())


@pytest.fixture
def post_page(client, story_url):
    return lambda html=PRIVATE_PAGE: client.post("/extract", json={"url": story_url, "html": html})


async def test_extracts_posted_html_even_if_the_url_is_cached(client, story_url, post_page):
    await client.post("/extract", json={"url": story_url})

    assert (await post_page()).json()["title"] == "For subscribers"


async def test_serves_posted_html_to_no_other_client(other_client, story_url, post_page):
    await post_page()

    response = await other_client.post("/extract", json={"url": story_url})

    assert response.json()["title"] == "Ferry returns"


@pytest.mark.parametrize("table_name", ["cached_articles", "image_records"])
async def test_stores_nothing_of_posted_html(post_page, execute_sql, table_name):
    await post_page()

    assert execute_sql(f"SELECT * FROM {table_name}") == []


async def test_leaves_the_images_of_posted_html_at_the_publisher(post_page, publisher):
    html = (await post_page()).json()["html"]

    assert f'src="http://{publisher.host}/private.jpg"' in html
    assert "data-image-id" not in html


async def test_names_the_next_page_without_fetching_it(post_page, publisher, story_url):
    assert (await post_page()).json()["nextPageUrl"] == f"{story_url}?page=2"
    assert publisher.request_heads == []


@pytest.mark.parametrize("html", ["", '<meta http-equiv="refresh" content="0; url=/login">'])
async def test_reports_posted_html_without_an_article(post_page, html):
    assert get_error(await post_page(html)) == (422, "noArticle")


async def test_rejects_posted_html_over_the_page_limit(post_page):
    assert get_error(await post_page("a" * (MAX_PAGE_BYTES + 1))) == (422, "invalidRequest")


@pytest.mark.parametrize("credentials", ["ada:s3cret", "s3cret", ":s3cret"])
async def test_refuses_a_url_with_credentials(client, publisher, story_url, credentials):
    url = story_url.replace("//", f"//{credentials}@")

    assert get_error(await client.post("/extract", json={"url": url})) == (422, "invalidRequest")
    assert publisher.request_heads == []


async def test_keeps_credentials_out_of_responses_logs_and_tables(
    client, story_url, caplog, dump_database
):
    caplog.set_level("DEBUG")

    response = await client.post("/extract", json={"url": story_url.replace("//", "//a:s3cret@")})

    assert "s3cret" not in f"{response.text} {caplog.text} {dump_database()}"
