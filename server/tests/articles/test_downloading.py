from earshot.articles.downloading import MAX_INTERSTITIAL_COUNT, MAX_PAGE_COUNT
from earshot.articles.parsing import MAX_IMAGE_ID_COUNT
from tests.publisher import PARAGRAPH, build_page, serve_publisher
from tests.responses import get_error

STORY_PATH = "/news/ferry-returns-on-monday"


def add_paginated_story(publisher, page_count, image_count=0):
    for number in reversed(range(1, page_count + 1)):
        body = f"<p>Part {number} begins. {PARAGRAPH}</p>"
        body += "".join(f'<img src="/{number}-{index}.jpg">' for index in range(image_count))
        if number < page_count:
            body += f'<nav><a href="?page={number + 1}">Next</a></nav>'
        path = STORY_PATH if number == 1 else f"{STORY_PATH}?page={number}"
        url = publisher.add_page(path, build_page(extra_html=body))
    return url


def add_interstitial(publisher, path, target_url):
    return publisher.add_page(path, f'<meta http-equiv="refresh" content="0; url={target_url}">')


async def extract_url(client, url):
    return (await client.post("/extract", json={"url": url})).raise_for_status().json()


async def test_joins_the_pages_of_an_article(client, publisher):
    html = (await extract_url(client, add_paginated_story(publisher, 3)))["html"]

    assert html.index("Part 1") < html.index("Part 2") < html.index("Part 3")


async def test_names_the_first_page_beyond_the_page_limit(client, publisher):
    url = add_paginated_story(publisher, MAX_PAGE_COUNT + 2)

    article = await extract_url(client, url)

    assert article["nextPageUrl"] == f"{url}?page={MAX_PAGE_COUNT + 1}"


async def test_limits_the_image_ids_of_all_pages_together(client, publisher):
    article = await extract_url(client, add_paginated_story(publisher, 2, image_count=300))

    assert article["html"].count("data-image-id") == MAX_IMAGE_ID_COUNT


async def test_returns_the_pages_before_one_that_fails(client, publisher):
    url = add_paginated_story(publisher, 3)
    failing_url = publisher.add_response(f"{STORY_PATH}?page=3", status=500)

    article = await extract_url(client, url)

    assert "Part 2" in article["html"]
    assert article["nextPageUrl"] == failing_url


async def test_returns_the_pages_before_one_that_is_too_slow(client, publisher, monkeypatch):
    monkeypatch.setattr("earshot.articles.downloading.PAGINATION_TIME_SHARE", 0.001)
    url = add_paginated_story(publisher, 2)
    slow_url = publisher.add_endless_response(f"{STORY_PATH}?page=2", b" ", interval_seconds=0.01)

    assert (await extract_url(client, url))["nextPageUrl"] == slow_url


async def test_does_not_cache_an_incomplete_article(client, publisher):
    url = add_paginated_story(publisher, 2)
    publisher.add_response(f"{STORY_PATH}?page=2", status=500)
    await extract_url(client, url)
    add_paginated_story(publisher, 2)

    assert "Part 2" in (await extract_url(client, url))["html"]


async def test_omits_a_further_page_that_redirects_elsewhere(client, publisher):
    url = add_paginated_story(publisher, 2)
    publisher.add_page("/offer", build_page(extra_html=f"<p>Our offer. {PARAGRAPH}</p>"))
    publisher.add_redirect(f"{STORY_PATH}?page=2", "/offer")

    assert "Our offer" not in (await extract_url(client, url))["html"]


async def test_follows_an_interstitial(client, publisher):
    story_url = publisher.add_page("/story", build_page())

    article = await extract_url(client, add_interstitial(publisher, "/out", story_url))

    assert (article["title"], article["finalUrl"]) == ("Ferry returns", story_url)


async def test_stops_a_loop_of_interstitials(client, publisher):
    add_interstitial(publisher, "/second", "/first")
    url = add_interstitial(publisher, "/first", "/second")

    assert get_error(await client.post("/extract", json={"url": url})) == (422, "noArticle")
    assert len(publisher.request_heads) == MAX_INTERSTITIAL_COUNT + 1


async def test_sends_no_request_to_the_private_target_of_an_interstitial(client, publisher):
    async with serve_publisher() as private_server:
        url = add_interstitial(publisher, "/out", private_server.add_page("/", build_page()))

        response = await client.post("/extract", json={"url": url})

    assert get_error(response) == (403, "addressNotAllowed")
    assert private_server.request_heads == []
