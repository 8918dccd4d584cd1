import pytest

from tests.publisher import PARAGRAPH, build_page
from tests.responses import get_error


@pytest.mark.parametrize(
    ("status", "headers"),
    [
        (401, {}),
        (403, {}),
        (202, {}),
        (503, {"cf-mitigated": "challenge"}),
        (429, {"X-Vercel-Mitigated": "challenge"}),
    ],
)
async def test_reports_a_refusal(client, publisher, status, headers):
    url = publisher.add_response("/story", status=status, headers=headers)

    assert get_error(await client.post("/extract", json={"url": url})) == (502, "publisherRefused")


@pytest.mark.parametrize("status", [404, 410, 500, 503])
async def test_reports_another_error_status_as_a_failure(client, publisher, status):
    url = publisher.add_response("/story", status=status)

    assert get_error(await client.post("/extract", json={"url": url})) == (502, "fetchFailed")


@pytest.mark.parametrize(
    "html",
    [
        "<title>Just a moment...</title><noscript>Enable JavaScript to continue</noscript>",
        build_page("One step more", extra_html='<script id="anubis_challenge"></script>'),
    ],
    ids=["title", "script and explanation"],
)
async def test_reports_a_challenge_page_with_status_200(client, publisher, html):
    url = publisher.add_page("/story", html)

    assert get_error(await client.post("/extract", json={"url": url})) == (502, "publisherRefused")


async def test_extracts_an_article_with_the_title_of_a_challenge(client, publisher):
    url = publisher.add_page("/story", build_page("Access denied", f"<p>{PARAGRAPH * 30}</p>"))

    response = await client.post("/extract", json={"url": url})

    assert response.json()["title"] == "Access denied"
