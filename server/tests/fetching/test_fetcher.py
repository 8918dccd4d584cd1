import gzip
import tracemalloc

import httpx
import pytest

from earshot.errors import ApiError
from earshot.fetching.addresses import AddressPolicy
from earshot.fetching.fetcher import MAX_REDIRECT_COUNT, Fetcher
from earshot.fetching.transport import pin_address
from tests.publisher import serve_publisher

MAX_BYTES = 1000
GZIP_HEADERS = {"Content-Encoding": "gzip"}


async def resolve_to_loopback(_host):
    return ["127.0.0.1"]


def create_fetcher(allowed_host, timeout_seconds=120):
    return Fetcher(AddressPolicy([allowed_host], resolve_to_loopback), timeout_seconds)


async def get_error_code(fetcher, url):
    with pytest.raises(ApiError) as error_info:
        await fetcher.fetch_resource(url, max_bytes=MAX_BYTES)
    return error_info.value.code


@pytest.fixture
def fetcher(publisher):
    return create_fetcher(publisher.host)


async def test_returns_the_media_type_and_charset(fetcher, publisher):
    url = publisher.add_response("/", headers={"Content-Type": "Text/HTML; charset=KOI8-R"})

    resource = await fetcher.fetch_resource(url, max_bytes=MAX_BYTES)

    assert (resource.media_type, resource.charset) == ("text/html", "koi8-r")


async def test_decompresses_a_body_of_exactly_the_limit(fetcher, publisher):
    url = publisher.add_response("/", gzip.compress(b"a" * MAX_BYTES), headers=GZIP_HEADERS)

    resource = await fetcher.fetch_resource(url, max_bytes=MAX_BYTES)

    assert resource.content == b"a" * MAX_BYTES


async def test_refuses_a_body_one_byte_over_the_limit(fetcher, publisher):
    url = publisher.add_response("/", b"a" * (MAX_BYTES + 1))

    assert await get_error_code(fetcher, url) == "contentTooLarge"


async def test_refuses_a_highly_compressed_body_without_expanding_it(fetcher, publisher):
    url = publisher.add_response("/", gzip.compress(bytes(30_000_000)), headers=GZIP_HEADERS)

    tracemalloc.start()
    error_code = await get_error_code(fetcher, url)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert error_code == "contentTooLarge"
    assert peak_bytes < 10_000_000


async def test_returns_the_prefix_of_an_endless_body(fetcher, publisher):
    url = publisher.add_endless_response("/", b"abc")

    assert (await fetcher.fetch_prefix(url, max_bytes=5)).content == b"abcab"


@pytest.mark.parametrize(
    ("encoding", "expected_code"),
    [("gzip", "fetchFailed"), ("br", "unsupportedContent"), ("gzip, gzip", "unsupportedContent")],
)
async def test_reports_a_body_that_cannot_be_decoded(fetcher, publisher, encoding, expected_code):
    url = publisher.add_response("/", b"plain text", headers={"Content-Encoding": encoding})

    assert await get_error_code(fetcher, url) == expected_code


async def test_reports_a_truncated_body(fetcher, publisher):
    url = publisher.add_response("/", b"partial", headers={"Content-Length": "100"})

    assert await get_error_code(fetcher, url) == "fetchFailed"


async def test_reports_a_truncated_compressed_body(fetcher, publisher):
    url = publisher.add_response("/", gzip.compress(bytes(range(256)))[:100], headers=GZIP_HEADERS)

    assert await get_error_code(fetcher, url) == "fetchFailed"


async def test_omits_credentials_from_the_final_url(fetcher, publisher):
    url = publisher.add_response("/article")
    url_with_credentials = url.replace("//", "//reader:secret@")

    resource = await fetcher.fetch_resource(url_with_credentials, max_bytes=MAX_BYTES)

    assert resource.final_url == url


async def test_applies_one_deadline_to_a_body_that_keeps_arriving(publisher):
    fetcher = create_fetcher(publisher.host, timeout_seconds=0.1)
    url = publisher.add_endless_response("/", b"a", interval_seconds=0.01)

    assert await get_error_code(fetcher, url) == "fetchTimeout"


async def test_follows_a_redirect_without_reading_its_body(fetcher, publisher):
    final_url = publisher.add_response("/final")
    url = publisher.add_endless_response("/", b"a", status=301, headers={"Location": "/final"})

    assert (await fetcher.fetch_resource(url, max_bytes=MAX_BYTES)).final_url == final_url


async def test_stops_a_redirect_loop(fetcher, publisher):
    assert await get_error_code(fetcher, publisher.add_redirect("/", "/")) == "fetchFailed"
    assert len(publisher.request_heads) == MAX_REDIRECT_COUNT + 1


async def test_sends_no_request_to_a_private_redirect_target(fetcher, publisher):
    async with serve_publisher() as private_server:
        url = publisher.add_redirect("/", private_server.add_response("/"))

        assert await get_error_code(fetcher, url) == "addressNotAllowed"
        assert private_server.request_heads == []


@pytest.mark.parametrize(
    "location",
    ["mailto:desk@harborpost.test", "ftp://harborpost.test/", "http://[", "http://xn--/"],
)
async def test_reports_an_unusable_redirect_target(fetcher, publisher, location):
    url = publisher.add_redirect("/", location)

    assert await get_error_code(fetcher, url) in ("addressNotAllowed", "fetchFailed")


async def test_connects_to_the_checked_address_under_the_host_name(publisher):
    host = f"harborpost.test:{publisher.port}"
    publisher.add_response("/")

    await create_fetcher(host).fetch_resource(f"http://{host}/", max_bytes=MAX_BYTES)

    assert f"Host: {host}\r\n" in publisher.request_heads[0]


def test_keeps_the_host_name_for_certificate_verification():
    request = pin_address(httpx.Request("GET", "https://harborpost.test/story"), "2001:db8::1")

    assert request.url == "https://[2001:db8::1]/story"
    assert request.extensions["sni_hostname"] == "harborpost.test"


async def test_keeps_a_cookie_only_within_its_redirect_chain(fetcher, publisher):
    final_url = publisher.add_response("/final")
    headers = {"Location": "/final", "Set-Cookie": "visitor=1"}
    url = publisher.add_response("/", status=302, headers=headers)

    await fetcher.fetch_resource(url, max_bytes=MAX_BYTES)
    await fetcher.fetch_resource(final_url, max_bytes=MAX_BYTES)

    assert ["visitor=1" in head for head in publisher.request_heads] == [False, True, False]
