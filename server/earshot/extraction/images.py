"""Converts images, including lazy-loaded and responsive ones, into figures."""

import re
from collections.abc import Iterator
from itertools import islice

from earshot.extraction.blocks import Block, render_tag
from earshot.extraction.document import Element
from earshot.extraction.urls import MAX_URL_LENGTH, resolve_url

IMAGE_URL = re.compile(r"[^\s\"{<]+\.(?:jpe?g|png|gif|webp|avif)(?:[?/]\S*)?$", re.IGNORECASE)
LAZY_SOURCE_ATTRIBUTE = re.compile(r"data-(?:(?:[a-z]+-){0,2}src|original|lazy|lazyload)")
SRCSET_CANDIDATE = re.compile(r"([^\s,](?:\S*[^\s,])?)(?:\s+(\d+(?:\.\d+)?)([wx])\s*(?:,|$))?")
DECORATIVE_URL = re.compile(
    r"gravatar\.|/emoji/|smil(?:ey|ie)s?/|/icons?/|/avatars?/|doubleclick\.|feedburner\.|vgwort\."
    r"|[/_-](?:spacer|blank|pixel|1x1|placeholder|transparent|loading|loader|lazy)\.(?:gif|png|svg)"
    r"|/plugins/[\w-]+/(?:assets|images|img)/"
)
PLACEHOLDER_URL = re.compile(r"^data:|\.(?:gif|svg)\b|placeholder|lazy|blank|dummy")
# Excludes a flag such as `true`, and JSON.
PATH_START = re.compile(r"[^{\[./]*[./]")
TEMPLATE_FIELD = re.compile(r"\{\{?\w+\}\}?")
SIZE_VARIANT = re.compile(
    r"-\d+x\d+(?=\.)|[?&](?:w|h|q|width|height|quality|resize|fit|crop|format|auto|ssl)=[^&]*"
)
PIXEL_COUNT = re.compile(r"([0-9]{1,5})(?:px)?")
MIN_DIMENSION = 40
MIN_PHOTO_WIDTH = 400
TARGET_WIDTH = 1200
# The layout width assumed for a density descriptor such as `2x`.
DENSITY_UNIT_WIDTH = 600
MAX_SOURCE_COUNT = 5


def is_image(element: Element) -> bool:
    """Match an image, or an empty placeholder that a script would replace with one."""
    if element.tag in ("div", "span"):
        return not len(element) and not element.text and is_image_url(element.get("data-src", ""))
    if element.tag == "picture":
        return next(element.iter("img"), None) is None
    return element.tag in ("img", "amp-img")


def is_wide_image(element: Element) -> bool:
    return element.tag == "img" and int(_get_dimension(element, "width") or 0) >= MIN_PHOTO_WIDTH


def links_to_page(image: Element) -> bool:
    """Match a banner or a thumbnail, but not a photo that links to its full-size version."""
    references = (anchor.get("href", "") for anchor in image.iterancestors("a"))
    return any("/" in reference and not is_image_url(reference) for reference in references)


def is_image_url(reference: str) -> bool:
    return len(reference) <= MAX_URL_LENGTH and IMAGE_URL.match(reference) is not None


def convert_image(image: Element, base_url: str) -> Block | None:
    """Return a figure for `image`, or None for an icon, a tracking pixel or a missing source."""
    width, height = _get_dimension(image, "width"), _get_dimension(image, "height")
    if any(size and int(size) < MIN_DIMENSION for size in (width, height)):
        return None
    urls = (
        resolve_url(_fill_template(reference), base_url) for reference in _iterate_sources(image)
    )
    url = next((url for url in urls if url and not DECORATIVE_URL.search(url)), None)
    if url is None:
        return None
    attributes = {"src": url, "width": width, "height": height, "alt": image.get("alt")}
    return Block("figure", render_tag("img", "", attributes), media_key=SIZE_VARIANT.sub("", url))


def _get_dimension(image: Element, attribute: str) -> str | None:
    match = PIXEL_COUNT.fullmatch(image.get(attribute, ""))
    return match[1] if match else None


def _iterate_sources(image: Element) -> Iterator[str]:
    """Yield the URL references of `image` and of its `picture`, best first."""
    yield from _iterate_attribute_sources(image)
    picture = next(image.iterancestors("picture"), image)
    for source in islice(picture.iter("source"), MAX_SOURCE_COUNT):
        yield from _iterate_attribute_sources(source)


def _iterate_attribute_sources(element: Element) -> Iterator[str]:
    # Sorting puts a lazy loader's `data-srcset` before the `srcset` that holds its placeholder.
    attributes = sorted(element.items())
    yield from (_select_candidate(value) for name, value in attributes if name.endswith("srcset"))
    yield from (
        value
        for name, value in attributes
        if LAZY_SOURCE_ATTRIBUTE.fullmatch(name) and PATH_START.match(value)
    )
    source = element.get("src", "")
    if not PLACEHOLDER_URL.search(source):
        yield source
    yield from (
        value for name, value in attributes if name.startswith("data-") and is_image_url(value)
    )
    yield source


def _fill_template(reference: str) -> str:
    """Request `TARGET_WIDTH` from a URL template such as `/{width}{suffix}/photo.jpg`."""
    if "{" not in reference:
        return reference
    return TEMPLATE_FIELD.sub(
        lambda field: str(TARGET_WIDTH) if "width" in field[0] else "", reference
    )


def _select_candidate(srcset: str) -> str:
    """Return the narrowest candidate that reaches `TARGET_WIDTH`, or else the widest."""
    references: dict[float, str] = {
        float(size or 1) * (1 if unit == "w" else DENSITY_UNIT_WIDTH): reference
        for reference, size, unit in SRCSET_CANDIDATE.findall(srcset)
    }
    sufficient_widths = [width for width in references if width >= TARGET_WIDTH]
    return references.get(min(sufficient_widths, default=max(references, default=0)), "")
