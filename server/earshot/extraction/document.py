"""Parsing of a page, and operations on its element tree."""

from collections.abc import Iterator
from typing import TypeAlias

from lxml import etree

from earshot.extraction.blocks import Link
from earshot.extraction.text import collapse_whitespace
from earshot.extraction.urls import resolve_url

Element: TypeAlias = etree._Element

NON_CONTENT_TAGS = (
    *("title", "script", "style", "template", "svg", "canvas", "link", "meta", "map"),
    *("input", "select", "textarea", "dialog", "noframes", "noembed", "rt", "rp", "annotation"),
)
HEADING_TAGS = ("h1", "h2", "h3", "h4", "h5", "h6")
BLOCK_TAGS = {
    *("html", "body", "main", "article", "section", "div", "header", "footer", "aside", "nav"),
    *("p", *HEADING_TAGS, "blockquote", "pre", "address", "center", "hr"),
    *("ul", "ol", "li", "dl", "dt", "dd", "table", "caption", "tbody", "tr", "td", "th"),
    *("figure", "figcaption", "details", "summary", "form", "fieldset"),
}
MAX_DEPTH = 80


def parse_document(html: str) -> Element:
    """Return the root element of `html`, which is empty if `html` holds no markup or text."""
    # Without `huge_tree`, libxml2 silently drops content nested deeper than 256 elements.
    parser = etree.HTMLParser(
        encoding="utf-8", remove_comments=True, remove_pis=True, huge_tree=True, collect_ids=False
    )
    root = etree.fromstring(html.encode(errors="replace"), parser)
    return etree.Element("html") if root is None else root


def strip_non_content(document: Element) -> None:
    etree.strip_elements(document, *NON_CONTENT_TAGS, with_tail=False)
    # Menus hold a large share of a page's elements. An unclosed `nav` can hold the article too.
    for menu in list(document.iter("nav")):
        if next(menu.iter("p", "br", "h1", "h2", "h3"), None) is None:
            remove_element(menu)


def limit_depth(root: Element) -> None:
    """Reduce the elements deeper than `MAX_DEPTH` to text, which bounds recursion over `root`."""
    for element in root.xpath("/".join("*" * MAX_DEPTH)):
        etree.strip_tags(element, "*")


def get_text(element: Element) -> str:
    text = etree.tostring(element, method="text", encoding="unicode", with_tail=False)
    return collapse_whitespace(text)


def iterate_links(element: Element, base_url: str) -> Iterator[Link]:
    for anchor in element.iter("a"):
        if url := resolve_url(anchor.get("href"), base_url):
            # A card's link also wraps its excerpt and date.
            titles = (child for child in anchor.iterdescendants() if _is_title(child))
            yield Link(get_text(next(titles, anchor)), url)


def _is_title(element: Element) -> bool:
    return element.tag in HEADING_TAGS or element.get("class", "").endswith(("title", "headline"))


def remove_text(element: Element) -> None:
    element.text = None
    for descendant in element.iterdescendants():
        descendant.text = descendant.tail = None


def remove_element(element: Element) -> None:
    """Empty `element` in place, so that its tail and any paragraph break at it are preserved."""
    element.tag = "div" if element.tag in BLOCK_TAGS else "span"
    element.clear(keep_tail=True)
