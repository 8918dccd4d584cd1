"""Reads an article's title, site, author, date, language and lead image."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, datetime

from earshot.extraction.document import Element, get_text
from earshot.extraction.linked_data import (
    declares_live_blog,
    declares_paywall,
    list_linked_data_sources,
    read_ingredients,
    read_linked_data,
)
from earshot.extraction.site_names import find_site_name
from earshot.extraction.text import collapse_whitespace
from earshot.extraction.titles import find_headline, remove_site_name, select_title
from earshot.extraction.urls import get_site_name, resolve_url

TITLE_KEYS = ("og:title", "ld:headline", "twitter:title", "html:title")
SITE_NAME_KEYS = ("og:site_name", "ld:publisher")
AUTHOR_KEYS = ("ld:author", "author", "article:author", "dc.creator", "html:author")
DATE_KEYS = ("article:published_time", "ld:datePublished", "datepublished", "date", "html:time")
LANGUAGE_KEYS = ("html:lang", "content-language", "og:locale", "ld:inLanguage")
DESCRIPTION_KEYS = ("og:description", "description", "twitter:description", "ld:description")
IMAGE_KEYS = ("og:image", "twitter:image", "ld:image")

MARKUP_XPATHS = {
    "html:lang": "@lang",
    "html:title": "descendant::title[1]",
    "html:base": "head/base/@href",
    "html:time": "descendant::time[1]/@datetime",
    "html:author": "descendant::a[@rel = 'author'][1]",
}
BYLINE_PREFIX = re.compile(r"^(?:[Bb]y|BY|Von|Par|Por|Door):? ")
LANGUAGE_TAG = re.compile(r"[A-Za-z]{2,3}(?:[-_][A-Za-z0-9]{2,8})*")


@dataclass(frozen=True)
class Metadata:
    title: str
    headline: Element | None
    # Unlike `title`, this includes a kicker.
    headline_text: str
    # The headline and its ancestors.
    headline_path: frozenset[Element]
    # The innermost `article` element around the headline.
    article: Element | None
    descriptions: tuple[str, ...]
    is_live_blog: bool
    declared_body: str
    declares_paywall: bool
    ingredients: tuple[str, ...]
    site_name: str | None
    author: str | None
    published_at: datetime | None
    language: str | None
    lead_image_url: str | None
    url: str
    base_url: str


def read_metadata(document: Element, url: str) -> Metadata:
    sources = list_linked_data_sources(document)
    fields = _read_meta_tags(document) | read_linked_data(sources)

    def iterate_values(keys: tuple[str, ...]) -> Iterator[str]:
        for key in keys:
            xpath = MARKUP_XPATHS.get(key)
            text = document.xpath(f"string({xpath})") if xpath else fields.get(key, "")
            if value := collapse_whitespace(text):
                yield value

    base_url = resolve_url(next(iterate_values(("html:base",)), None), url) or url
    titles = list(iterate_values(TITLE_KEYS))
    site_names = (fields.get("og:site_name", ""), get_site_name(url))
    headline = find_headline(document, titles, site_names)
    headline_path = [] if headline is None else [headline, *headline.iterancestors()]
    title = remove_site_name(next(iter(titles), ""), site_names)
    authors = (
        BYLINE_PREFIX.sub("", name) for name in iterate_values(AUTHOR_KEYS) if "://" not in name
    )
    languages = filter(LANGUAGE_TAG.fullmatch, iterate_values(LANGUAGE_KEYS))
    image_urls = (resolve_url(reference, base_url) for reference in iterate_values(IMAGE_KEYS))
    return Metadata(
        title=select_title(title, headline, site_names),
        headline=headline,
        headline_text="" if headline is None else get_text(headline),
        headline_path=frozenset(headline_path),
        article=next((element for element in headline_path if element.tag == "article"), None),
        descriptions=tuple(iterate_values(DESCRIPTION_KEYS)),
        is_live_blog=declares_live_blog(sources),
        declared_body=fields.get("ld:articleBody", ""),
        declares_paywall=declares_paywall(sources),
        ingredients=read_ingredients(sources),
        site_name=find_site_name(list(iterate_values(SITE_NAME_KEYS)), titles, url),
        author=next(authors, None),
        published_at=next(filter(None, map(_parse_date, iterate_values(DATE_KEYS))), None),
        language=next((tag.replace("_", "-") for tag in languages), None),
        lead_image_url=next(filter(None, image_urls), None),
        url=url,
        base_url=base_url,
    )


def _read_meta_tags(document: Element) -> dict[str, str]:
    fields: dict[str, str] = {}
    for tag in document.iter("meta"):
        key = tag.get("property") or tag.get("name") or tag.get("itemprop") or tag.get("http-equiv")
        if key and (content := tag.get("content")):
            fields.setdefault(key.lower(), content)
    return fields


def _parse_date(text: str) -> datetime | None:
    try:
        date = datetime.fromisoformat(text)
    except ValueError:
        return None
    return date if date.tzinfo else date.replace(tzinfo=UTC)
