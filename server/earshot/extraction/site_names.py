"""Finds the name by which a page's site calls itself."""

import re
import unicodedata
from collections.abc import Sequence
from urllib.parse import urlsplit

from earshot.extraction.text import normalize_text
from earshot.extraction.titles import MAX_TITLE_LENGTH, TITLE_SEPARATOR, measure_overlap

# Excludes a URL and a template's placeholder.
NAME = re.compile(r"\w[\w .,&+'’!()-]{1,60}")
DECORATION = re.compile(r"^www\.|[®™]|,? (?:Inc|LLC|Ltd|GmbH|e\. ?V)\.?$| [|-]$")
# A longer segment is a slogan or a headline.
MAX_WORD_COUNT = 7
MIN_HOST_OVERLAP = 0.4
# The labels of a host that do not name its site.
GENERIC_LABELS = {"www", "blog", "blogs", "news", "shop", "docs", "forum", "wiki", "com", "org"}


def find_site_name(declared_name: str, titles: Sequence[str], url: str) -> str | None:
    """Return `declared_name` without its slogan, or else the signature of one of `titles`."""
    # Some sites declare each page's title as their name.
    if declared_name not in titles[:1] and (names := _list_names(declared_name)):
        return _find_host_name(names, url) or names[0]
    signed_titles = filter(TITLE_SEPARATOR.search, titles)
    segments = [name for title in signed_titles for name in reversed(_list_names(title))]
    return _find_host_name(segments, url)


def _list_names(text: str) -> list[str]:
    segments = TITLE_SEPARATOR.split(text[:MAX_TITLE_LENGTH])[::2]
    names = (DECORATION.sub("", segment) for segment in segments)
    return [name for name in names if NAME.fullmatch(name) and len(name.split()) <= MAX_WORD_COUNT]


def _find_host_name(names: list[str], url: str) -> str | None:
    """Return the first of `names` that a label of the host of `url` spells or abbreviates."""
    labels = (urlsplit(url).hostname or "").split(".")[:-1]
    label_keys = {normalize_text(label) for label in labels} - GENERIC_LABELS
    for name in names:
        unaccented_key = normalize_text(unicodedata.normalize("NFKD", name))
        initials = "".join(word[0] for word in name.split() if word[0].isupper()).lower()
        overlaps = (measure_overlap(unaccented_key, key) for key in label_keys)
        if initials in label_keys or max(overlaps, default=0) >= MIN_HOST_OVERLAP:
            return name
    return None
