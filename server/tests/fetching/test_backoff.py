import time
from email.utils import formatdate

import httpx
import pytest

from earshot.errors import ApiError
from earshot.fetching.backoff import HostBackoff
from tests.responses import get_error

URL = httpx.URL("https://harborpost.test/story")
NOW = int(time.time())


@pytest.fixture
def set_time(monkeypatch):
    def set_time(timestamp):
        monkeypatch.setattr("earshot.fetching.backoff.monotonic", lambda: timestamp)
        monkeypatch.setattr("earshot.fetching.backoff.time", lambda: timestamp)

    set_time(NOW)
    return set_time


def create_backoff(status, retry_after):
    backoff = HostBackoff()
    headers = {"Retry-After": retry_after}
    backoff.record_response(
        httpx.Response(status, headers=headers, request=httpx.Request("GET", URL))
    )
    return backoff


async def test_sends_no_further_request_after_a_429(client, publisher):
    url = publisher.add_response("/first", status=429, headers={"Retry-After": "3600"})
    await client.post("/extract", json={"url": url})

    response = await client.post("/extract", json={"url": publisher.add_response("/second")})

    assert get_error(response) == (502, "publisherRateLimited")
    assert len(publisher.request_heads) == 1


@pytest.mark.usefixtures("set_time")
@pytest.mark.parametrize(
    ("status", "retry_after", "expected_seconds"),
    [
        (429, "120", "120"),
        (503, "120", "120"),
        pytest.param(429, formatdate(NOW + 300, usegmt=True), "300", id="date"),
        (429, "", "60"),
        (429, "soon", "60"),
        (429, "99999999", "3600"),
    ],
)
def test_reports_the_remaining_delay(status, retry_after, expected_seconds):
    with pytest.raises(ApiError) as error_info:
        create_backoff(status, retry_after).check_host(URL)

    assert error_info.value.headers == {"Retry-After": expected_seconds}


async def test_resumes_after_the_delay(client, publisher, set_time):
    url = publisher.add_response("/story", status=429, headers={"Retry-After": "120"})
    await client.post("/extract", json={"url": url})
    set_time(NOW + 120)

    await client.post("/extract", json={"url": url})

    assert len(publisher.request_heads) == 2
