"""Converts `img` elements, including lazy-loaded and responsive ones, into figures."""

import re
from collections.abc import Iterator

from earshot.extraction.blocks import Block, render_tag
from earshot.extraction.document import Element
from earshot.extraction.urls import resolve_url

SRCSET_ATTRIBUTES = ("data-srcset", "data-lazy-srcset", "srcset")
SOURCE_ATTRIBUTES = (
    *("data-src", "data-lazy-src", "data-original", "data-lazy", "data-orig-src", "data-img-src"),
    "src",
)
SRCSET_CANDIDATE = re.compile(r"([^\s,]\S*?)(?:\s+(\d+(?:\.\d+)?)([wx])\s*(?:,|$)|,\s|\s*$|\s)")
DECORATIVE_URL = re.compile(
    r"gravatar\.|/emoji/|smil(?:ey|ie)s?/|/icons?/|/avatars?/|doubleclick\.|feedburner\.|vgwort\."
    r"|[/_-](?:spacer|blank|pixel|1x1|placeholder|transparent|loading|loader|lazy)\.(?:gif|png|svg)"
)
SIZE_VARIANT = re.compile(r"-\d+x\d+(?=\.)|(?:(?<=\.jpg|\.png)|(?<=\.jpeg|\.webp))\?.*")
PIXEL_COUNT = re.compile(r"([0-9]{1,5})(?:px)?")
MIN_DIMENSION = 50
TARGET_WIDTH = 1200
# The layout width assumed for a density descriptor such as `2x`.
DENSITY_UNIT_WIDTH = 600


def convert_image(image: Element, base_url: str) -> Block | None:
    """Return a figure for `image`, or None for an icon, a tracking pixel or a missing source."""
    width, height = _get_dimension(image, "width"), _get_dimension(image, "height")
    if any(size and int(size) < MIN_DIMENSION for size in (width, height)):
        return None
    urls = (resolve_url(reference, base_url) for reference in _iterate_sources(image))
    url = next((url for url in urls if url and not DECORATIVE_URL.search(url)), None)
    if url is None:
        return None
    attributes = {"src": url, "width": width, "height": height, "alt": image.get("alt")}
    return Block("figure", render_tag("img", "", attributes), media_key=SIZE_VARIANT.sub("", url))


def _get_dimension(image: Element, attribute: str) -> str | None:
    match = PIXEL_COUNT.fullmatch(image.get(attribute, ""))
    return match[1] if match else None


def _iterate_sources(image: Element) -> Iterator[str | None]:
    """Yield the URL references of `image`, best first."""
    for element in (image, *image.itersiblings("source", preceding=True)):
        for attribute in SRCSET_ATTRIBUTES:
            if srcset := element.get(attribute):
                yield _select_candidate(srcset)
        yield from map(element.get, SOURCE_ATTRIBUTES)


def _select_candidate(srcset: str) -> str | None:
    """Return the narrowest candidate that reaches `TARGET_WIDTH`, or else the widest."""
    references: dict[float, str] = {
        float(size or 1) * (1 if unit == "w" else DENSITY_UNIT_WIDTH): reference
        for reference, size, unit in SRCSET_CANDIDATE.findall(srcset)
    }
    sufficient_widths = [width for width in references if width >= TARGET_WIDTH]
    return references.get(min(sufficient_widths, default=max(references, default=0)))
