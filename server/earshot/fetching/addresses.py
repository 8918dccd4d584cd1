"""Decides which IP addresses the fetcher may connect to."""

import asyncio
import socket
from collections.abc import Awaitable, Callable, Iterable
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from ipaddress import ip_address, ip_network

import httpx

from earshot.errors import ApiError, ErrorCode

HostResolver = Callable[[str], Awaitable[list[str]]]

DEFAULT_PORT_BY_SCHEME = {"http": 80, "https": 443}
MAX_PORT = 65535
# Special-purpose ranges that `is_global` accepts, wholly or in part, in some Python versions.
NON_PUBLIC_NETWORKS = (
    ip_network("192.0.0.0/24"),  # IETF protocol assignments
    ip_network("::/8"),  # IPv4-mapped, IPv4-compatible and NAT64
    ip_network("2002::/16"),  # 6to4
    ip_network("fec0::/10"),  # site-local
)
# A lookup blocks its thread, so a few unanswered ones would fill the event loop's own executor.
RESOLVER_EXECUTOR = ThreadPoolExecutor(max_workers=128)


def is_public_address(address: str) -> bool:
    parsed_address = ip_address(address)
    return (
        parsed_address.is_global
        and not parsed_address.is_multicast
        and not any(parsed_address in network for network in NON_PUBLIC_NETWORKS)
    )


async def resolve_host(host: str) -> list[str]:
    look_up_host = partial(socket.getaddrinfo, host, None, type=socket.SOCK_STREAM)
    try:
        records = await asyncio.get_running_loop().run_in_executor(RESOLVER_EXECUTOR, look_up_host)
    except (socket.gaierror, UnicodeError) as error:
        raise ApiError(ErrorCode.FETCH_FAILED, f"Host {host} does not resolve.") from error
    return [str(socket_address[0]) for *_, socket_address in records]


class AddressPolicy:
    def __init__(
        self, allowed_private_hosts: Iterable[str], resolver: HostResolver = resolve_host
    ) -> None:
        self._allowed_private_hosts = {entry.lower() for entry in allowed_private_hosts}
        self._resolver = resolver

    async def resolve_allowed_addresses(self, url: httpx.URL) -> list[str]:
        """Return the addresses of `url.host` that may be connected to; there is at least one."""
        if url.scheme not in DEFAULT_PORT_BY_SCHEME or not 0 <= (url.port or 0) <= MAX_PORT:
            raise ApiError(ErrorCode.ADDRESS_NOT_ALLOWED, "The URL is not a valid http(s) URL.")
        host = url.raw_host.decode("ascii")
        addresses = await self._resolver(host)
        if format_host_and_port(url) not in self._allowed_private_hosts:
            addresses = [address for address in addresses if is_public_address(address)]
        if not addresses:
            raise ApiError(ErrorCode.ADDRESS_NOT_ALLOWED, f"Host {host} has no public address.")
        return addresses


def format_host_and_port(url: httpx.URL) -> str:
    authority = url.netloc.decode("ascii")
    return authority if url.port else f"{authority}:{DEFAULT_PORT_BY_SCHEME[url.scheme]}"
