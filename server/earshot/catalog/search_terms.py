"""Converts titles and queries to comparable terms, and terms to PostgreSQL patterns."""

import re
import unicodedata
from collections.abc import Sequence
from urllib.parse import urlsplit

MAX_TERM_LENGTH = 40
MAX_QUERY_LENGTH = 100
# One edit to a shorter term matches too many unrelated words.
MIN_TYPO_TERM_LENGTH = 4

# Letters that Unicode does not decompose, and apostrophes, which do not end a word.
FOLDED_CHARACTERS = str.maketrans(
    {"æ": "ae", "œ": "oe", "ø": "o", "ł": "l", "đ": "d", "ı": "i", "'": "", "’": ""}
)
# Chinese and Japanese have no spaces between words, so each of their characters is a term.
KANA_AND_HAN = r"\u3041-\u3096\u30a1-\u30fa\u3400-\u9fff"
TERM_PATTERN = re.compile(rf"[{KANA_AND_HAN}]|[^\W_{KANA_AND_HAN}]+")
URL_PREFIX_PATTERN = re.compile(r"^\s*(https?://)?(www\.)?", re.IGNORECASE)
# Users add these to names that lack them, as in "the slow science podcast".
GENERIC_TERMS = {
    "blog",
    "feed",
    "magazine",
    "news",
    "newsletter",
    "podcast",
    "podcasts",
    "rss",
    "show",
    "site",
    "the",
    "website",
}
MIN_GENERIC_PREFIX_LENGTH = 3


def split_terms(text: str) -> list[str]:
    """Return the words of `text` without case or accents; each has only letters and digits."""
    decomposed = unicodedata.normalize("NFKD", text).casefold().translate(FOLDED_CHARACTERS)
    unaccented = "".join(
        character for character in decomposed if not unicodedata.category(character).startswith("M")
    )
    return [term[:MAX_TERM_LENGTH] for term in TERM_PATTERN.findall(unaccented)]


def split_query(query: str) -> list[str]:
    """Return the terms of `query`, which may be a URL, up to `MAX_QUERY_LENGTH` characters."""
    terms = split_terms(URL_PREFIX_PATTERN.sub("", query))
    return " ".join(terms)[:MAX_QUERY_LENGTH].split()


def remove_generic_terms(terms: Sequence[str]) -> list[str]:
    """The last term may be incomplete, so the start of a generic term counts there."""
    *complete_terms, last_term = terms or [""]
    is_generic_prefix = len(last_term) >= MIN_GENERIC_PREFIX_LENGTH and any(
        term.startswith(last_term) for term in GENERIC_TERMS
    )
    return [
        term
        for term in (complete_terms if is_generic_prefix else terms)
        if term not in GENERIC_TERMS
    ]


def build_search_columns(title: str, url: str, category: str | None) -> dict[str, str]:
    """Return an entry's `search_title` and `search_text`. Only the host of `url` is searched."""
    title_terms = split_terms(title)
    host = (urlsplit(url).hostname or "").removeprefix("www.")
    other_terms = split_terms(f"{host} {category or ''}")
    return {
        "search_title": " ".join(title_terms),
        "search_text": " ".join(title_terms + other_terms),
    }


def build_tsquery(terms: Sequence[str]) -> str:
    """Require all `terms`. Only the last is a prefix, as each prefix reads all of its matches."""
    return " & ".join(f"'{term}'" for term in terms) + ":*"


def build_typo_pattern(term: str) -> str:
    """Return a regular expression for `term` inside a word, or at its start with one typo."""
    if len(term) < MIN_TYPO_TERM_LENGTH:
        return term
    variants = []
    for index, character in enumerate(term):
        head, tail = term[:index], term[index + 1 :]
        replaced_or_deleted = f"{head}.?{tail}"
        inserted = f"{head}.{character}{tail}"
        transposed = f"{head}{tail[:1]}{character}{tail[1:]}"
        variants += [replaced_or_deleted, inserted, transposed]
    return f"{term}|(^| )({'|'.join(variants)})"


def build_typo_prefilter(term: str) -> list[str]:
    """Return LIKE patterns for the halves of `term`, of which a typo leaves one intact."""
    # Neither half has the middle character, so that no transposition spans both.
    middle = len(term) // 2
    return [f"%{term[:middle]}%", f"%{term[middle + 1 :]}%"]
