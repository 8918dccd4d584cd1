import pytest

from earshot.catalog.feed_artwork import find_artwork_url

FEED_URL = "https://slow.example/feed"
ITUNES_NAMESPACE = 'xmlns:itunes="http://www.itunes.com/dtds/podcast-1.0.dtd"'
ITUNES_IMAGE = '<itunes:image href="/cover.jpg"/>'


@pytest.mark.parametrize(
    "feed_prefix",
    [
        f"<rss {ITUNES_NAMESPACE}><channel><image><url>/banner.jpg</url></image>{ITUNES_IMAGE}",
        f'\n\n<?xml version="1.0"?><rss><channel>{ITUNES_IMAGE}<item><title>Trunca',
        "<rss><channel><image><url> /cover.jpg </url></image></channel></rss>",
        '<RDF xmlns="http://purl.org/rss/1.0/"><image><url>/cover.jpg</url></image></RDF>',
        '<feed xmlns="http://www.w3.org/2005/Atom"><logo>/wide.jpg</logo><icon>cover.jpg</icon>',
    ],
)
def test_finds_the_preferred_image(feed_prefix):
    assert find_artwork_url(feed_prefix.encode(), FEED_URL) == "https://slow.example/cover.jpg"


@pytest.mark.parametrize(
    "feed_prefix",
    [
        "",
        "Service unavailable",
        f"<rss {ITUNES_NAMESPACE}><channel><item>{ITUNES_IMAGE}</item></channel></rss>",
        "<feed><icon>data:image/png;base64,AAAA</icon></feed>",
    ],
)
def test_finds_nothing_without_an_http_image_of_the_feed_itself(feed_prefix):
    assert find_artwork_url(feed_prefix.encode(), FEED_URL) is None
