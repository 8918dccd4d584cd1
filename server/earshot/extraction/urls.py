"""URL resolution and comparison."""

import re
from functools import lru_cache
from urllib.parse import urljoin, urlsplit

MAX_URL_LENGTH = 2048
# These two need no normalization, so they bypass `urljoin`, which is slow.
PLAIN_ABSOLUTE_URL = re.compile(r"(https?://[a-z0-9.-]+)/\S*")
PLAIN_ABSOLUTE_PATH = re.compile(r"(?:/[\w%-][\w%.,-]*)+/?(?:\?[^\s#]+)?")
# Labels that precede a country code in a public suffix, as in `co.uk`.
SECOND_LEVEL_LABELS = {"ac", "co", "com", "edu", "go", "gov", "ne", "net", "or", "org"}


def resolve_url(reference: str | None, base_url: str) -> str | None:
    """Return `reference` as an absolute http(s) URL, or None if it is a fragment or invalid."""
    reference = (reference or "").strip()
    if not 0 < len(reference) <= MAX_URL_LENGTH or reference.startswith("#"):
        return None
    if PLAIN_ABSOLUTE_URL.fullmatch(reference):
        return reference
    if PLAIN_ABSOLUTE_PATH.fullmatch(reference) and (base := PLAIN_ABSOLUTE_URL.match(base_url)):
        return base[1] + reference
    try:
        url = urljoin(base_url, reference)
        parts = urlsplit(url)
    except ValueError:
        return None
    return url.replace(" ", "%20") if parts.scheme in ("http", "https") and parts.netloc else None


@lru_cache(maxsize=256)
def get_site_name(url: str) -> str:
    """Return the registered label of the host: `example` for `news.example.co.uk`."""
    host = urlsplit(url).hostname or ""
    labels = [label for label in host.split(".")[:-1] if label not in SECOND_LEVEL_LABELS]
    return labels[-1] if labels else host


def is_same_site(url: str, page_url: str) -> bool:
    site_name = get_site_name(page_url)
    # Cutting off the path lets the URLs of one host share a cache entry.
    origin = PLAIN_ABSOLUTE_URL.match(url)
    return get_site_name(origin[1] if origin else url) == site_name
