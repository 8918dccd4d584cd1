"""An httpx transport that connects only to addresses that the policy has checked."""

from contextlib import suppress
from ssl import SSLContext

import httpx

from earshot.fetching.addresses import AddressPolicy


class CheckedAddressTransport(httpx.AsyncHTTPTransport):
    def __init__(self, policy: AddressPolicy, ssl_context: SSLContext) -> None:
        # The pool is keyed by IP address, so a kept-alive connection could serve another host name
        # without verifying its certificate.
        super().__init__(verify=ssl_context, limits=httpx.Limits(max_keepalive_connections=0))
        self._policy = policy

    async def handle_async_request(self, request: httpx.Request) -> httpx.Response:
        *addresses, last_address = await self._policy.resolve_allowed_addresses(request.url)
        for address in addresses:
            with suppress(httpx.ConnectError, httpx.ConnectTimeout):
                return await super().handle_async_request(pin_address(request, address))
        return await super().handle_async_request(pin_address(request, last_address))


def pin_address(request: httpx.Request, address: str) -> httpx.Request:
    """Direct `request` to `address`, so that no second DNS lookup can return another one."""
    return httpx.Request(
        request.method,
        request.url.copy_with(host=address),
        headers=request.headers,
        extensions={**request.extensions, "sni_hostname": request.url.raw_host.decode("ascii")},
    )
