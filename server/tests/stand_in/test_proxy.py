import httpx
import pytest

FEED_URL = "https://publisher.test/feed"
PROXY_URL = f"http://localhost/proxy?url={FEED_URL}"
PREVIEW_HEADERS = {"x-earshot-preview": "true"}

# respx intercepts every upstream request, so these tests open no connection.
pytestmark = pytest.mark.usefixtures("respx_mock")


@pytest.mark.parametrize("client_address", ["192.0.2.10"])
async def test_refuses_a_client_that_is_not_loopback(stand_in):
    response = await stand_in.get(PROXY_URL, headers=PREVIEW_HEADERS)

    assert response.status_code == 403


@pytest.mark.parametrize(
    ("origin", "expected_status"),
    [
        ("http://localhost:8081", 200),
        ("http://127.0.0.1:8081", 200),
        ("null", 400),
        ("https://site.test", 400),
        ("http://localhost.site.test", 400),
    ],
)
async def test_passes_the_preflight_of_a_loopback_origin_only(stand_in, origin, expected_status):
    headers = {
        "origin": origin,
        "access-control-request-method": "GET",
        "access-control-request-headers": "x-earshot-preview",
    }

    response = await stand_in.options(PROXY_URL, headers=headers)

    assert response.status_code == expected_status


async def test_refuses_a_request_without_the_preview_header(stand_in):
    response = await stand_in.get(PROXY_URL)

    assert response.status_code == 403


async def test_refuses_a_host_name_that_is_not_loopback(stand_in):
    response = await stand_in.get(PROXY_URL, headers=PREVIEW_HEADERS | {"host": "site.test"})

    assert response.status_code == 403


async def test_forwards_the_method_body_and_authorization(stand_in, respx_mock):
    authorization = {"authorization": "Bearer token"}
    respx_mock.put(FEED_URL, content=b"id=1", headers=authorization).respond(text="updated")

    response = await stand_in.put(
        PROXY_URL, content="id=1", headers=PREVIEW_HEADERS | authorization
    )

    assert response.text == "updated"


async def test_follows_a_redirect(stand_in, respx_mock):
    final_url = "https://publisher.test/moved"
    respx_mock.get(FEED_URL).respond(301, headers={"location": final_url})
    respx_mock.get(final_url).respond(text="moved feed")

    response = await stand_in.get(PROXY_URL, headers=PREVIEW_HEADERS)

    assert response.text == "moved feed"


async def test_returns_a_redirect_that_a_browser_does_not_follow(stand_in, respx_mock):
    respx_mock.get(FEED_URL).respond(301, headers={"location": "/moved"})

    response = await stand_in.get(f"{PROXY_URL}&follow_redirects=false", headers=PREVIEW_HEADERS)

    assert response.status_code == 301
    assert response.headers["x-proxy-location"] == "/moved"
    assert "location" not in response.headers


async def test_reports_an_unreachable_upstream(stand_in, respx_mock):
    respx_mock.get(FEED_URL).mock(side_effect=httpx.ConnectError)

    response = await stand_in.get(PROXY_URL, headers=PREVIEW_HEADERS)

    assert (response.status_code, response.headers["x-proxy-error"]) == (502, "unreachable")
