"""Operations on a page's element tree."""

from collections.abc import Iterator
from itertools import islice
from typing import TypeAlias

from lxml import etree

from earshot.extraction.blocks import NOTE_ATTRIBUTE, Link
from earshot.extraction.text import collapse_whitespace
from earshot.extraction.urls import resolve_url

Element: TypeAlias = etree._Element

HEADING_TAGS = ("h1", "h2", "h3", "h4", "h5", "h6")
BLOCK_TAGS = {
    *("html", "body", "main", "article", "section", "div", "header", "footer", "aside", "nav"),
    *("p", *HEADING_TAGS, "blockquote", "pre", "address", "center", "hr"),
    *("ul", "ol", "li", "dl", "dt", "dd", "table", "caption", "tbody", "tr", "td", "th"),
    *("figure", "figcaption", "details", "summary", "form", "fieldset"),
}


def get_text(element: Element) -> str:
    text = etree.tostring(element, method="text", encoding="unicode", with_tail=False)
    return collapse_whitespace(text)


def get_preceding_text(element: Element) -> str:
    """Return the text between `element` and its previous sibling or its parent's start."""
    sibling = element.getprevious()
    return (element.getparent().text if sibling is None else sibling.tail) or ""


def iterate_links(element: Element, base_url: str) -> Iterator[Link]:
    for anchor in element.iter("a"):
        if url := resolve_url(anchor.get("href"), base_url):
            # A card's link also wraps its excerpt and date, and a kicker can precede the title.
            titles = list(islice(filter(_is_title, anchor.iterdescendants()), 2)) or [anchor]
            texts = (collapse_whitespace(" ".join(title.itertext())) for title in titles)
            yield Link(max(texts, key=len), url)


def _is_title(element: Element) -> bool:
    return element.tag in HEADING_TAGS or element.get("class", "").endswith(("title", "headline"))


def mark_as_note(element: Element) -> None:
    element.set(NOTE_ATTRIBUTE, "")


def remove_text(element: Element) -> None:
    element.text = None
    for descendant in element.iterdescendants():
        descendant.text = descendant.tail = None


def remove_element(element: Element) -> None:
    """Empty `element` in place, so that its tail and any paragraph break at it are preserved."""
    element.tag = "div" if element.tag in BLOCK_TAGS else "span"
    element.clear(keep_tail=True)
