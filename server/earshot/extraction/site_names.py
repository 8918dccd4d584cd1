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


def find_site_name(declared_names: Sequence[str], titles: Sequence[str], url: str) -> str | None:
    """Return the segment of `declared_names` or `titles` that best names the site at `url`.

    One that resembles the host is preferred, because another is often a slogan or a company.
    """
    # Some sites declare each page's title as their name.
    names = [
        name for text in declared_names if text not in titles[:1] for name in _list_names(text)
    ]
    signed_titles = filter(TITLE_SEPARATOR.search, titles)
    signatures = [name for title in signed_titles for name in reversed(_list_names(title))]
    labels = (urlsplit(url).hostname or "").split(".")[:-1]
    label_keys = {normalize_text(label) for label in labels} - GENERIC_LABELS
    host_names = [name for name in names + signatures if _resembles_host(name, label_keys)]
    return min(host_names, key=_is_written_as_host, default=None) or next(iter(names), None)


def _list_names(text: str) -> list[str]:
    segments = TITLE_SEPARATOR.split(text[:MAX_TITLE_LENGTH])[::2]
    names = (DECORATION.sub("", segment) for segment in segments)
    return [name for name in names if NAME.fullmatch(name) and len(name.split()) <= MAX_WORD_COUNT]


def _resembles_host(name: str, label_keys: set[str]) -> bool:
    """Whether one of `label_keys` spells much of `name`, or is its initials."""
    unaccented_key = normalize_text(unicodedata.normalize("NFKD", name))
    initials = "".join(word[0] for word in name.split() if word[0].isupper()).lower()
    overlaps = (measure_overlap(unaccented_key, key) for key in label_keys)
    return initials in label_keys or max(overlaps, default=0) >= MIN_HOST_OVERLAP


def _is_written_as_host(name: str) -> bool:
    """A voice pronounces "Harbor Post" better than "harborpost" or "HarborPost.com"."""
    return " " not in name and (name.islower() or "." in name)
