import httpx
import pytest

FEED_URL = "https://publisher.test/feed"
PROXY_URL = f"/proxy?url={FEED_URL}"
PREVIEW_HEADERS = {"origin": "http://localhost:8081"}

# respx intercepts every upstream request, so these tests open no connection.
pytestmark = pytest.mark.usefixtures("respx_mock")


@pytest.mark.parametrize("client_address", ["192.0.2.10"])
async def test_refuses_a_client_that_is_not_loopback(stand_in):
    response = await stand_in.get(PROXY_URL, headers=PREVIEW_HEADERS)

    assert response.status_code == 403


@pytest.mark.parametrize("origin", ["null", "https://site.test", "http://localhost.site.test"])
async def test_refuses_an_origin_that_is_not_loopback(stand_in, origin):
    response = await stand_in.get(PROXY_URL, headers={"origin": origin})

    assert response.status_code == 403


async def test_refuses_a_request_without_an_origin(stand_in):
    response = await stand_in.get(PROXY_URL)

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
