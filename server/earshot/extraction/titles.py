"""Matches a page's declared titles with its visible headline."""

import re
from itertools import islice

from earshot.extraction.document import Element, get_text
from earshot.extraction.text import normalize_text
from earshot.extraction.urls import get_site_name

TITLE_SEPARATOR = re.compile(r"( [-|–—·•»›/:]+ |｜)")
MAX_HEADING_COUNT = 60
MIN_TITLE_OVERLAP = 0.4


def find_headline(document: Element, titles: list[str], site_name: str) -> Element | None:
    """Return the heading that best matches one of `titles`, or else the page's only `h1`."""
    title_keys = {normalize_text(title) for title in titles}
    site_key = normalize_text(site_name)
    best_heading, best_score = None, 0.0
    for heading in islice(document.iter("h1", "h2", "h3"), MAX_HEADING_COUNT):
        key = normalize_text(get_text(heading))
        overlap = max((measure_overlap(key, title_key) for title_key in title_keys), default=0)
        score = overlap * (2 if heading.tag == "h1" else 1)
        if key != site_key and overlap >= MIN_TITLE_OVERLAP and score > best_score:
            best_heading, best_score = heading, score
    return _find_only_main_heading(document, site_key) if best_heading is None else best_heading


def _find_only_main_heading(document: Element, site_key: str) -> Element | None:
    headings = [
        heading
        for heading in islice(document.iter("h1"), MAX_HEADING_COUNT)
        if heading.find(".//a") is None and normalize_text(get_text(heading)) not in site_key
    ]
    return headings[0] if len(headings) == 1 else None


def measure_overlap(first_key: str, second_key: str) -> float:
    """Return the ratio of the keys' lengths if one contains the other, otherwise 0."""
    shorter, longer = sorted((first_key, second_key), key=len)
    return len(shorter) / len(longer) if shorter and shorter in longer else 0.0


def remove_site_name(title: str, site_name: str, url: str) -> str:
    """Return `title` without a first or last segment that names the site."""
    parts = TITLE_SEPARATOR.split(title)
    site_keys = {normalize_text(site_name), normalize_text(get_site_name(url))}

    def is_site_name(segment: str) -> bool:
        return any(measure_overlap(normalize_text(segment), key) > 0.3 for key in site_keys)

    if len(parts) == 1:
        return title
    if is_site_name(parts[0]):
        return "".join(parts[2:])
    if is_site_name(parts[-1]) or parts[-2].strip() in "|｜":
        return "".join(parts[:-2])
    return title
