"""Finds the target of a page that redirects with a `meta` refresh or a script."""

import re
from collections.abc import Iterator
from itertools import islice

from earshot.extraction.document import Element
from earshot.extraction.urls import resolve_url

# A longer delay reloads a page or ends a session.
REFRESH = re.compile(r"\s*(?:1?\d)(?:\.\d*)?\s*[;,]\s*(?:url\s*=\s*)?['\"]?([^'\"]+)", re.I)
LOCATION_CHANGE = re.compile(
    r"\blocation(?:(?:\.href)?\s*=|\.(?:replace|assign)\s*\()\s*(['\"])([^'\"]+)\1(?!\s*\+)"
)
# A longer script is an application, which navigates only in response to the visitor.
MAX_SCRIPT_LENGTH = 3000
MAX_INTERSTITIAL_LINK_COUNT = 10


def find_redirect_url(document: Element, url: str) -> str | None:
    """Return the URL that `document`, the page at `url`, sends a browser on to."""
    urls = (resolve_url(reference, url) for reference in _iterate_references(document))
    return next((target for target in urls if target and target != url), None)


def _iterate_references(document: Element) -> Iterator[str]:
    if next(islice(document.iter("a"), MAX_INTERSTITIAL_LINK_COUNT, None), None) is not None:
        return
    for tag in document.iter("meta"):
        is_refresh = tag.get("http-equiv", "").lower() == "refresh"
        if is_refresh and (refresh := REFRESH.match(tag.get("content", ""))):
            yield refresh[1]
    for script in document.iter("script"):
        source = script.text or ""
        if len(source) <= MAX_SCRIPT_LENGTH and (change := LOCATION_CHANGE.search(source)):
            yield change[2].replace("\\/", "/").replace("\\u0026", "&")
