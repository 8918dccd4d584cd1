"""Matches a page's declared titles with its visible headline."""

import re
from collections.abc import Iterable
from copy import deepcopy
from itertools import islice

from earshot.extraction.conversion import convert_children
from earshot.extraction.document import Element, get_text, remove_element
from earshot.extraction.markup_patterns import BOILERPLATE_ROLES, Role
from earshot.extraction.parsing import NON_CONTENT_TAGS, strip_non_content
from earshot.extraction.roles import classify_element
from earshot.extraction.text import (
    collapse_whitespace,
    measure_text,
    measure_word_overlap,
    normalize_text,
)

TITLE_SEPARATOR = re.compile(r"( [-|–—·•»›/:]+ |[｜ㅣ])")
SOFT_HYPHEN = "\u00ad"
MAX_HEADING_COUNT = 60
MAX_TITLE_LENGTH = 500
MIN_SITE_NAME_OVERLAP = 0.65
MIN_SIGNATURE_OVERLAP = 0.45
MIN_TITLE_OVERLAP = 0.4
# A shorter title, such as "News", may be the same on every page of a site.
MIN_SPECIFIC_TITLE_SIZE = 20


def find_headline(
    document: Element, titles: list[str], site_names: Iterable[str]
) -> Element | None:
    """Return the heading that best matches one of `titles`, or else the only related `h1`."""
    main_headings = _find_candidates(document.iter("h1"), site_names)
    headline = _match_title(main_headings, titles)
    if headline is None:
        headline = _match_title(_find_candidates(document.iter("h2", "h3"), site_names), titles)
    if headline is not None:
        return headline
    rewordings = [
        heading
        for heading in main_headings
        if heading.find(".//a") is None and _may_reword_title(heading, titles, site_names)
    ]
    return rewordings[0] if len(rewordings) == 1 else None


def select_title(declared_title: str, headline: Element | None, site_names: Iterable[str]) -> str:
    """Prefer the visible headline, unless it adds a kicker or a byline to `declared_title`."""
    text = (
        declared_title
        if headline is None
        else _remove_signature(
            _punctuate_kicker(_read_headline(headline), declared_title), site_names
        )
    )
    if headline is not None and declared_title in map(collapse_whitespace, headline.itertext()):
        text = declared_title or text
    return text.replace(SOFT_HYPHEN, "").removesuffix(" #").rstrip(" ¶")


def measure_overlap(first_key: str, second_key: str) -> float:
    """Return the ratio of the keys' lengths if one contains the other, otherwise 0."""
    shorter, longer = sorted((first_key, second_key), key=len)
    return len(shorter) / len(longer) if shorter and shorter in longer else 0.0


def remove_site_name(title: str, site_names: Iterable[str]) -> str:
    """Return `title` without a first or last segment that names the site."""
    title = title[:MAX_TITLE_LENGTH]
    unsigned_title = _remove_signature(title, site_names)
    parts = TITLE_SEPARATOR.split(title)
    if len(parts) == 1 or unsigned_title != title:
        return unsigned_title
    if _is_site_name(parts[0], site_names):
        return "".join(parts[2:])
    return "".join(parts[:-2] if parts[-2].strip() in "|｜ㅣ" else parts)


def _read_headline(headline: Element) -> str:
    """Return the text of `headline` as it is displayed, without a byline or an icon's title."""
    if not len(headline):
        return get_text(headline)
    copy = deepcopy(headline)
    strip_non_content(copy)
    max_length = len(normalize_text(get_text(copy))) / 2
    for element in list(copy.iterdescendants()):
        is_in_sentence = bool((element.tail or "").strip())
        # Hidden punctuation separates a kicker from the title.
        is_label = 0 < len(normalize_text(get_text(element))) < max_length
        if is_label and not is_in_sentence and classify_element(element) in BOILERPLATE_ROLES:
            remove_element(element)
    lines = (block.text for block in convert_children(copy, {}, ""))
    return collapse_whitespace("\n".join(lines).replace("\n:", ":"))


def _punctuate_kicker(headline_text: str, declared_title: str) -> str:
    """Restore the colon of `declared_title`, which a page replaces with a change of style."""
    kicker, colon, _ = declared_title.partition(": ")
    rest = headline_text.removeprefix(f"{kicker} ")
    has_kicker = colon and rest != headline_text and rest[:1].isupper()
    return f"{kicker}: {rest}" if has_kicker else headline_text


def _remove_signature(title: str, site_names: Iterable[str]) -> str:
    """Return `title` without its last segments that name the site, as "Gazette Blog" does."""
    parts = TITLE_SEPARATOR.split(title)
    while len(parts) > 1 and _is_site_name(parts[-1], site_names, MIN_SIGNATURE_OVERLAP):
        del parts[-2:]
    return "".join(parts)


def _find_candidates(headings: Iterable[Element], site_names: Iterable[str]) -> dict[Element, str]:
    """Return the comparison key of each rendered heading that does not name the site."""
    return {
        heading: key
        for heading in islice(headings, MAX_HEADING_COUNT)
        if (key := normalize_text(get_text(heading)[:MAX_TITLE_LENGTH]))
        and not _is_site_name(key, site_names)
        and next(heading.iterancestors(*NON_CONTENT_TAGS), None) is None
        and (heading.tag == "h1" or classify_element(heading) is not Role.COMMENTS)
    }


def _match_title(keys: dict[Element, str], titles: list[str]) -> Element | None:
    title_keys = {normalize_text(title) for title in titles}
    overlaps = {
        heading: max((measure_overlap(key, title_key) for title_key in title_keys), default=0)
        for heading, key in keys.items()
    }
    matches = (heading for heading, overlap in overlaps.items() if overlap >= MIN_TITLE_OVERLAP)
    return max(matches, key=overlaps.__getitem__, default=None)


def _may_reword_title(heading: Element, titles: list[str], site_names: Iterable[str]) -> bool:
    """Reject a `heading`, such as "0 Comments", that has no word of a specific title."""
    own_titles = (remove_site_name(title, site_names) for title in titles)
    specific_titles = [
        title
        for title in own_titles
        if measure_text(title) >= MIN_SPECIFIC_TITLE_SIZE and not _is_site_name(title, site_names)
    ]
    text = get_text(heading)
    return not specific_titles or any(
        measure_word_overlap(text, title) for title in specific_titles
    )


def _is_site_name(
    text: str, site_names: Iterable[str], min_overlap: float = MIN_SITE_NAME_OVERLAP
) -> bool:
    key = normalize_text(text)
    overlaps = (measure_overlap(key, normalize_text(name)) for name in site_names)
    return max(overlaps) >= min_overlap
