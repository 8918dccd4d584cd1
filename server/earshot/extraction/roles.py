"""Classifies an element by its markup."""

import re
from functools import lru_cache
from itertools import pairwise

from earshot.extraction.document import HEADING_TAGS, Element, get_text
from earshot.extraction.markup_patterns import (
    BODY_NAME,
    NAME_ROLES,
    NEUTRAL_NAME,
    ROLE_KEYWORDS,
    TAG_ROLES,
    Role,
)

KEYWORD_ENTRIES = [(entry, role) for role, text in ROLE_KEYWORDS.items() for entry in text.split()]
KEYWORD_ROLES = {entry.rstrip("*"): role for entry, role in KEYWORD_ENTRIES}
INFIX_KEYWORD = re.compile("|".join(entry[:-1] for entry, _ in KEYWORD_ENTRIES if "*" in entry))

NAME_ATTRIBUTES = {"class", "role", "itemprop", "itemtype", "data-component", "data-testid"}
NAME_WORD = re.compile(r"[A-Z]?[a-z]+|[A-Z]+(?![a-z])")
# A generated part of a name, such as `43ad`, which spells a keyword only by chance.
HASH = re.compile(r"\b(?:\w*\d[A-Za-z]\w*|[a-f\d]{3,}\d)\b")
DIGITS = frozenset("0123456789")
# A utility class with a condition or a value, such as `print:px-6` or `top-[--nav-height]`.
UTILITY_NAME = re.compile(r":(?!//)|[\[(]")
# Each group is named after the class that is equivalent to its style declaration.
STYLE_DECLARATION = re.compile(
    r"display:\s*(?:(?P<hidden>none)|(?P<block>block))"
    r"|visibility:\s*(?P<invisible>hidden)|mono(?P<monospace>space)"
)
# A hidden element is displayed at some screen widths (`md:block`), when it is expanded,
# or when it scrolls into view (`wow`).
DISPLAYABLE_NAME = re.compile(
    r"\b(?:sm|md|lg|xl)[:-](?:block|flex|grid|inline|table)|accordion|collaps|faq|\bregion\b"
    r"|until-found|\bwow\b",
    re.IGNORECASE,
)
# Bounds the size of the cache keys.
MAX_ATTRIBUTE_LENGTH = 300


def classify_element(element: Element) -> Role | None:
    return _classify_markup(element.tag, _read_names(element))


def list_role_names(element: Element, role: Role | None) -> list[str]:
    """Return the class names, the id and the other names of `element` that imply `role`."""
    return [name for name in _read_names(element).split() if _classify_name(name) is role]


def _read_names(element: Element) -> str:
    names = ""
    for attribute, value in element.items():
        if attribute in NAME_ATTRIBUTES or (
            attribute == "id" and not _is_generated_id(element, value)
        ):
            names += " " + value
        elif attribute == "hidden":
            names = f" hidden {value}{names}"
        elif attribute == "style":
            for style_name in {match.lastgroup for match in STYLE_DECLARATION.finditer(value)}:
                names = f" {style_name}{names}"
    return names[:MAX_ATTRIBUTE_LENGTH]


def _is_generated_id(element: Element, element_id: str) -> bool:
    """Match an id that a heading's text or an image's name determines, and so implies no role."""
    if element.tag == "span":
        return element.getparent().tag in HEADING_TAGS
    # A `div` with an id of two words, such as `related-posts`, can have the same title.
    is_slug = element_id.count("-") >= (1 if element.tag == "section" else 2)
    if is_slug and element.tag in ("div", "section"):
        heading = next(element.iterchildren(*HEADING_TAGS), None)
        title = "" if heading is None else _read_letters(get_text(heading))
        return bool(title) and _read_letters(element_id).endswith(title)
    return element.tag in (*HEADING_TAGS, "dt", "img")


def _read_letters(text: str) -> str:
    return "".join(filter(str.isalpha, text)).casefold()


@lru_cache(maxsize=4096)
def _classify_markup(tag: str, names: str) -> Role | None:
    if tag in ("html", "body", "main"):
        return None
    # The tag of a custom element, such as `newsletter-form`, is a name too.
    tag_role = _classify_name(tag) if "-" in tag else TAG_ROLES.get(tag)
    roles = {tag_role, *map(_classify_name, names.split())}
    if not any(roles):
        return None
    if Role.HIDDEN in roles and DISPLAYABLE_NAME.search(names):
        roles.remove(Role.HIDDEN)
    return min(filter(None, roles), default=None)


@lru_cache(maxsize=16384)
def _classify_name(name: str) -> Role | None:
    if name in NAME_ROLES or UTILITY_NAME.search(name):
        return NAME_ROLES.get(name)
    # Most names have no digit, and that test is much cheaper than `HASH`.
    stem = name if DIGITS.isdisjoint(name) else HASH.sub("", name.replace("_", "-"))
    phrase = " ".join(NAME_WORD.findall(stem)).lower()
    words = phrase.split()
    roles = [*map(_classify_word, words), *map(KEYWORD_ROLES.get, map("".join, pairwise(words)))]
    if not any(roles):
        return Role.BODY if BODY_NAME.search(phrase) else None
    return None if NEUTRAL_NAME.search(phrase) else min(filter(None, roles))


@lru_cache(maxsize=16384)
def _classify_word(word: str) -> Role | None:
    infix = INFIX_KEYWORD.search(word)
    return KEYWORD_ROLES.get(word) or (KEYWORD_ROLES[infix[0]] if infix else None)
