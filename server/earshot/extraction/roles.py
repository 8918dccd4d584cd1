"""Classifies an element by its markup."""

import re
from functools import lru_cache

from earshot.extraction.document import Element
from earshot.extraction.markup_patterns import (
    CHROME_ARIA_ROLES,
    NAME_PATTERNS,
    NEUTRAL_NAME,
    TAG_ROLES,
    Role,
)

BOILERPLATE_ROLES = (Role.COMMENTS, Role.RELATED, Role.CHROME, Role.WIDGET, Role.HIDDEN)
NAME_ATTRIBUTES = {"class", "id", "itemprop", "data-component", "data-testid"}
NAME_WORD = re.compile(r"[A-Z]?[a-z0-9]+|[A-Z]+(?![a-z])")
HIDING_STYLE = re.compile(r"display:\s*none|visibility:\s*hidden")
# Bounds the size of the cache keys.
MAX_ATTRIBUTE_LENGTH = 300


def classify_element(element: Element) -> Role | None:
    names = ""
    is_hidden = False
    for attribute, value in element.items():
        if attribute in NAME_ATTRIBUTES:
            names += " " + value
        elif attribute == "role" and value in CHROME_ARIA_ROLES:
            return Role.CHROME
        elif attribute == "hidden" or (attribute == "style" and HIDING_STYLE.search(value)):
            is_hidden = True
    role = _classify_names(names[:MAX_ATTRIBUTE_LENGTH]) if names else None
    if role in (Role.COMMENTS, Role.RELATED, Role.CHROME, Role.CAPTION):
        return role
    return TAG_ROLES.get(element.tag, Role.HIDDEN if is_hidden else role)


@lru_cache(maxsize=4096)
def _classify_names(names: str) -> Role | None:
    roles = [role for name in names.split() if (role := _classify_name(name))]
    return min(roles, key=lambda role: role.value) if roles else None


@lru_cache(maxsize=16384)
def _classify_name(name: str) -> Role | None:
    words = " ".join(NAME_WORD.findall(name)).lower()
    role = next((role for role, pattern in NAME_PATTERNS.items() if pattern.search(words)), None)
    return None if role and NEUTRAL_NAME.search(words) else role
