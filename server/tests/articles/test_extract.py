import asyncio
import codecs
from datetime import UTC, datetime

import pytest

from earshot.articles.schemas import ExtractResponse
from tests.publisher import PARAGRAPH, build_page
from tests.responses import get_error

EXPIRE_ARTICLES = "UPDATE cached_articles SET expires_at = now() - interval '1 minute'"


async def test_returns_the_article_of_a_page(client, publisher):
    url = publisher.add_page("/story", build_page())

    article = (await client.post("/extract", json={"url": url})).json()

    assert (article["title"], article["relatedCount"]) == ("Ferry returns", 0)
    assert f"<p>{PARAGRAPH}</p>" in article["html"]


async def test_resolves_links_against_the_url_after_redirects(client, publisher):
    link = f'<p>{PARAGRAPH} See the <a href="timetable">timetable</a> before you travel.</p>'
    publisher.add_page("/news/story", build_page(extra_html=link))
    url = publisher.add_redirect("/short", "/news/story")

    response = await client.post("/extract", json={"url": url})

    assert f'href="http://{publisher.host}/news/timetable"' in response.json()["html"]


@pytest.mark.parametrize(
    ("title", "encoding", "prefix", "content_type"),
    [
        ("Café “Brücke”", "utf-8", b"", "text/html"),
        ("Café “Brücke”", "utf-8", codecs.BOM_UTF8, "text/html; charset=iso-8859-1"),
        ("Café “Brücke”", "utf-8", b"", "text/html; charset=unknown"),
        ("Café “Brücke”", "utf-16", b"", "text/html"),
        ("Café “Brücke”", "cp1252", b"", "text/html; charset=ISO-8859-1"),
        ("Паром вернулся", "cp1251", b"", "text/html; charset=windows-1251"),
        ("フェリー再開", "shift_jis", b'<meta charset="shift_jis">', "text/html"),
    ],
)
async def test_decodes_the_page(client, publisher, title, encoding, prefix, content_type):
    body = prefix + build_page(title).encode(encoding)
    url = publisher.add_response("/story", body, headers={"Content-Type": content_type})

    response = await client.post("/extract", json={"url": url})

    assert response.json()["title"] == title


@pytest.mark.parametrize("fragment", ["", "#comments"])
async def test_serves_a_repeated_request_from_the_cache(client, publisher, fragment):
    url = publisher.add_page("/story", build_page())
    first_response = await client.post("/extract", json={"url": url})

    second_response = await client.post("/extract", json={"url": url + fragment})

    assert second_response.json() == first_response.json()
    assert len(publisher.request_heads) == 1


@pytest.mark.parametrize(
    ("timestamp", "expected_timestamp"),
    [
        ("2026-03-02T09:00:00+01:00", datetime(2026, 3, 2, 8, tzinfo=UTC)),
        ("0001-01-01T00:00:00+01:00", None),
        ("9999-12-31T23:59:59-05:00", None),
    ],
)
async def test_caches_the_publication_time(client, publisher, timestamp, expected_timestamp):
    meta = f'<meta property="article:published_time" content="{timestamp}">'
    url = publisher.add_page("/story", build_page().replace("<head>", f"<head>{meta}"))
    await client.post("/extract", json={"url": url})

    response = await client.post("/extract", json={"url": url})

    assert ExtractResponse.model_validate(response.json()).published_at == expected_timestamp


async def test_caches_the_url_after_redirects(client, publisher):
    final_url = publisher.add_page("/story", build_page())
    url = publisher.add_redirect("/short", "/story")
    await client.post("/extract", json={"url": url})

    response = await client.post("/extract", json={"url": url})

    assert response.json()["finalUrl"] == final_url


async def test_fetches_a_cached_page_again_on_request(client, publisher):
    url = publisher.add_page("/story", build_page())
    await client.post("/extract", json={"url": url})
    publisher.add_page("/story", build_page("Ferry delayed"))

    response = await client.post("/extract", json={"url": url, "bypassCache": True})

    assert response.json()["title"] == "Ferry delayed"


async def test_replaces_an_expired_article(client, publisher, execute_sql):
    url = publisher.add_page("/story", build_page())
    await client.post("/extract", json={"url": url})
    publisher.add_page("/story", build_page("Ferry delayed"))
    execute_sql(EXPIRE_ARTICLES)

    response = await client.post("/extract", json={"url": url})

    assert response.json()["title"] == "Ferry delayed"


async def test_caches_the_replacement_of_an_expired_article(client, publisher, execute_sql):
    url = publisher.add_page("/story", build_page())
    await client.post("/extract", json={"url": url})
    execute_sql(EXPIRE_ARTICLES)

    await client.post("/extract", json={"url": url})

    assert execute_sql("SELECT expires_at > now() FROM cached_articles") == [(True,)]


async def test_simultaneous_requests_share_one_fetch(client, publisher):
    url = publisher.add_page("/story", build_page())

    responses = await asyncio.gather(
        *(client.post("/extract", json={"url": url}) for _ in range(8))
    )

    assert {response.status_code for response in responses} == {200}
    assert len(publisher.request_heads) == 1


async def test_does_not_cache_a_failure(client, publisher):
    url = publisher.add_response("/story", status=503)
    failed_response = await client.post("/extract", json={"url": url})
    publisher.add_page("/story", build_page())

    response = await client.post("/extract", json={"url": url})

    assert (failed_response.status_code, response.status_code) == (502, 200)


async def test_reports_a_page_without_an_article(client, publisher):
    url = publisher.add_page("/empty", "<html><body></body></html>")

    assert get_error(await client.post("/extract", json={"url": url})) == (422, "noArticle")


async def test_refuses_content_that_is_not_html(client, publisher):
    url = publisher.add_response("/report", b"%PDF", headers={"Content-Type": "application/pdf"})

    response = await client.post("/extract", json={"url": url})

    assert get_error(response) == (422, "unsupportedContent")


async def test_refuses_an_endless_page(client, publisher):
    url = publisher.add_endless_response("/endless", b"<p>text</p>" * 10_000)

    assert get_error(await client.post("/extract", json={"url": url})) == (422, "contentTooLarge")


@pytest.mark.parametrize("setting_overrides", [{"fetch_timeout_seconds": 0.1}])
async def test_times_out_on_a_slow_page(client, publisher):
    url = publisher.add_endless_response("/slow", b" ", interval_seconds=0.01)

    assert get_error(await client.post("/extract", json={"url": url})) == (504, "fetchTimeout")


@pytest.mark.parametrize("url", ["", "harborpost.test/story", "ftp://harborpost.test/", "http://"])
async def test_rejects_a_url_that_is_not_http(client, url):
    assert get_error(await client.post("/extract", json={"url": url})) == (422, "invalidRequest")
