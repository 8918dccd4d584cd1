"""Reads the schema.org article that a page declares as JSON-LD."""

import json
import re
from html import unescape

from earshot.extraction.document import Element
from earshot.extraction.text import collapse_whitespace, remove_invalid_characters

# Each property, and the key that holds its text when its value is an object.
PROPERTY_TEXT_KEYS = {
    "headline": "@value",
    "description": "@value",
    "articleBody": "@value",
    "author": "name",
    "publisher": "name",
    "datePublished": "@value",
    "inLanguage": "alternateName",
    "image": "url",
}
ARTICLE_TYPE = re.compile(r"Article|Posting|Report|Review|Recipe")
# Publishers set this on the article, on its page or on a part of either.
FREE_ACCESS = re.compile(r'"isAccessibleForFree"\s*:\s*"?(?:https?://schema\.org/)?(\w+)')
MAX_INGREDIENT_COUNT = 100


def list_linked_data_sources(document: Element) -> list[str]:
    scripts = document.iter("script")
    return [script.text or "" for script in scripts if script.get("type") == "application/ld+json"]


def read_linked_data(sources: list[str]) -> dict[str, str]:
    """Return the properties of the first article entity, with the key prefix `ld:`."""
    return next(filter(None, map(_read_script, sources)), {})


def read_ingredients(sources: list[str]) -> tuple[str, ...]:
    """Return the ingredients of the page's recipe, or none if it has several recipes."""
    recipe_sources = (source for source in sources if '"recipeIngredient"' in source)
    values = (
        entity.get("recipeIngredient")
        for source in recipe_sources
        for entity in _parse_entities(source)
    )
    recipes = [value for value in values if isinstance(value, list)]
    lines = recipes[0][:MAX_INGREDIENT_COUNT] if len(recipes) == 1 else []
    return tuple(
        filter(None, (collapse_whitespace(_get_property_text(line, "name")) for line in lines))
    )


def declares_live_blog(sources: list[str]) -> bool:
    return any('"LiveBlogPosting"' in source for source in sources)


def declares_paywall(sources: list[str]) -> bool:
    access = next(filter(None, map(FREE_ACCESS.search, sources)), None)
    return access is not None and access[1].lower() == "false"


def _read_script(source: str) -> dict[str, str]:
    articles = list(filter(_is_article, _parse_entities(source)))
    if not articles:
        return {}
    return {
        f"ld:{name}": _get_property_text(articles[0].get(name), text_key)
        for name, text_key in PROPERTY_TEXT_KEYS.items()
    }


def _is_article(entity: dict[str, object]) -> bool:
    value = entity.get("@type")
    names = value if isinstance(value, list) else [value]
    return any(isinstance(name, str) and ARTICLE_TYPE.search(name) for name in names)


def _parse_entities(source: str) -> list[dict[str, object]]:
    """Return no entities if `source` is malformed, since the page has other metadata."""
    try:
        value = json.loads(source, strict=False)
    except (ValueError, RecursionError):
        return []
    if isinstance(value, dict):
        value = value.get("@graph", value)
    entities = value if isinstance(value, list) else [value]
    return [entity for entity in entities if isinstance(entity, dict)]


def _get_property_text(value: object, text_key: str) -> str:
    if isinstance(value, list) and value:
        value = value[0]
    if isinstance(value, dict):
        value = value.get(text_key)
    return remove_invalid_characters(unescape(value)) if isinstance(value, str) else ""
