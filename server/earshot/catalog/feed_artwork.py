"""Finds the image by which a feed identifies itself."""

from lxml import etree

from earshot.extraction.urls import resolve_url

# In order of preference: iTunes, Atom and RSS. Local names match any spelling of a namespace.
ARTWORK_XPATHS = [
    "*[local-name()='channel']/*[local-name()='image' or name()='itunes:image']/@href",
    "*[local-name()='icon']/text()",
    "*[local-name()='logo']/text()",
    "(. | *[local-name()='channel'])/*[local-name()='image']/*[local-name()='url']/text()",
]


def find_artwork_url(feed_prefix: bytes, feed_url: str) -> str | None:
    """Return the absolute URL of the feed's own image. `feed_prefix` may be truncated XML."""
    parser = etree.XMLParser(recover=True, resolve_entities=False)
    try:
        root = etree.fromstring(feed_prefix, parser)
    except etree.XMLSyntaxError:
        return None
    if root is None:
        return None
    for xpath in ARTWORK_XPATHS:
        if artwork_url := resolve_url(root.xpath(f"string({xpath})"), feed_url):
            return artwork_url
    return None
