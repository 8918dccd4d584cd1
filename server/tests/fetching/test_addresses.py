"""These tests use a fake resolver and open no connection."""

import httpx
import pytest

from earshot.errors import ApiError
from earshot.fetching.addresses import AddressPolicy, is_public_address

PUBLIC_ADDRESS = "93.184.216.34"


async def resolve_url(url, addresses, allowed_private_hosts=()):
    async def resolve_host(_host):
        return addresses

    policy = AddressPolicy(allowed_private_hosts, resolve_host)
    return await policy.resolve_allowed_addresses(httpx.URL(url))


@pytest.mark.parametrize(
    "address",
    [
        *("0.0.0.0", "10.0.0.1", "100.64.0.1", "127.0.0.1", "169.254.0.1", "172.16.0.1"),
        *("192.0.0.100", "192.168.0.1", "198.18.0.1", "224.0.0.1", "255.255.255.255"),
        *("::", "::1", "fd00::1", "fe80::1", "fec0::1", "ff0e::1"),
        *("::ffff:10.0.0.1", "::10.0.0.1", "64:ff9b::a00:1", "64:ff9b:1::1", "2002:a00:1::"),
    ],
)
def test_classifies_a_special_purpose_address_as_not_public(address):
    assert not is_public_address(address)


@pytest.mark.parametrize("address", [PUBLIC_ADDRESS, "2606:2800:220:1::1"])
def test_classifies_a_global_unicast_address_as_public(address):
    assert is_public_address(address)


async def test_keeps_only_the_public_addresses_of_a_host():
    addresses = await resolve_url("https://harborpost.test/", ["10.0.0.1", PUBLIC_ADDRESS])

    assert addresses == [PUBLIC_ADDRESS]


@pytest.mark.parametrize(
    ("entry", "url"),
    [
        ("wiki.test:8080", "http://wiki.test:8080/"),
        ("Wiki.Test:443", "https://wiki.test/"),
        ("[fd00::1]:80", "http://[fd00::1]/"),
    ],
)
async def test_allows_a_listed_private_host(entry, url):
    assert await resolve_url(url, ["fd00::1"], [entry]) == ["fd00::1"]


@pytest.mark.parametrize(
    "url",
    ["http://wiki.test:8081/", "http://other.test:8080/", "http://wiki.test:8080@other.test/"],
)
async def test_refuses_an_unlisted_private_host_or_port(url):
    with pytest.raises(ApiError, match="no public address"):
        await resolve_url(url, ["10.0.0.1"], ["wiki.test:8080"])


@pytest.mark.parametrize("url", ["ftp://harborpost.test/", "http://harborpost.test:70000/"])
async def test_refuses_an_invalid_scheme_or_port(url):
    with pytest.raises(ApiError, match="not a valid http"):
        await resolve_url(url, [PUBLIC_ADDRESS])
