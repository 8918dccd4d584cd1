"""Downloads a user-supplied URL."""

import zlib
from contextlib import aclosing
from dataclasses import dataclass

import httpx

from earshot.errors import ApiError, ErrorCode
from earshot.fetching.addresses import AddressPolicy
from earshot.fetching.backoff import HostBackoff
from earshot.fetching.body import read_body_prefix
from earshot.fetching.deadline import enforce_deadline
from earshot.fetching.refusals import is_refusal
from earshot.fetching.transport import CheckedAddressTransport

MAX_REDIRECT_COUNT = 10
# Leaves time within the deadline to try a host's next address.
CONNECT_TIMEOUT = httpx.Timeout(None, connect=5)
USER_AGENT = "Mozilla/5.0 (compatible; Earshot/0.1)"


@dataclass(frozen=True)
class FetchedResource:
    final_url: str
    content: bytes
    media_type: str | None
    charset: str | None


class Fetcher:
    def __init__(self, policy: AddressPolicy, timeout_seconds: float) -> None:
        self._policy = policy
        self._timeout_seconds = timeout_seconds
        self._ssl_context = httpx.create_ssl_context()
        self._backoff = HostBackoff()

    async def fetch_resource(
        self, url: str, *, max_bytes: int, accept: str = "*/*"
    ) -> FetchedResource:
        """Download `url`; raise `contentTooLarge` if its decompressed body exceeds `max_bytes`."""
        resource = await self.fetch_prefix(url, max_bytes=max_bytes + 1, accept=accept)
        if len(resource.content) > max_bytes:
            raise ApiError(ErrorCode.CONTENT_TOO_LARGE, f"The content exceeds {max_bytes} bytes.")
        return resource

    async def fetch_prefix(
        self, url: str, *, max_bytes: int, accept: str = "*/*"
    ) -> FetchedResource:
        """Download at most the first `max_bytes` of the decompressed body of `url`."""
        try:
            async with enforce_deadline(self._timeout_seconds), self._create_client() as client:
                request = client.build_request("GET", url, headers={"Accept": accept})
                async with aclosing(await self._follow_redirects(client, request)) as response:
                    self._require_success(response)
                    return await read_resource(response, max_bytes)
        except (httpx.HTTPError, httpx.InvalidURL, OSError, UnicodeError, zlib.error) as error:
            message = f"The request failed with {type(error).__name__}."
            raise ApiError(ErrorCode.FETCH_FAILED, message) from error

    def _create_client(self) -> httpx.AsyncClient:
        # One client per fetch keeps cookies within a redirect chain and away from other users.
        return httpx.AsyncClient(
            transport=CheckedAddressTransport(self._policy, self._ssl_context),
            headers={"User-Agent": USER_AGENT, "Accept-Encoding": "gzip"},
            timeout=CONNECT_TIMEOUT,
            trust_env=False,
        )

    async def _follow_redirects(
        self, client: httpx.AsyncClient, request: httpx.Request
    ) -> httpx.Response:
        """Return the final response, unread. httpx's own option reads each redirect's body."""
        for _ in range(MAX_REDIRECT_COUNT + 1):
            self._backoff.check_host(request.url)
            response = await client.send(request, stream=True)
            if response.next_request is None:
                return response
            await response.aclose()
            request = response.next_request
        raise ApiError(ErrorCode.FETCH_FAILED, f"The URL exceeds {MAX_REDIRECT_COUNT} redirects.")

    def _require_success(self, response: httpx.Response) -> None:
        message = f"Host {response.url.host} returned HTTP {response.status_code}."
        if is_refusal(response.status_code, response.headers):
            raise ApiError(ErrorCode.PUBLISHER_REFUSED, message)
        if not response.is_success:
            self._backoff.record_response(response)
            self._backoff.check_host(response.url)
            raise ApiError(ErrorCode.FETCH_FAILED, message)


async def read_resource(response: httpx.Response, max_bytes: int) -> FetchedResource:
    media_type = response.headers.get("Content-Type", "").partition(";")[0].strip().lower()
    return FetchedResource(
        # Relative references would inherit the credentials, and their URLs are stored.
        final_url=str(response.url.copy_with(userinfo=b"")),
        content=await read_body_prefix(response, max_bytes),
        media_type=media_type or None,
        charset=response.charset_encoding,
    )
