"""Parsing of a page, and operations on its element tree."""

from typing import TypeAlias

from lxml import etree

from earshot.extraction.text import collapse_whitespace

Element: TypeAlias = etree._Element

NON_CONTENT_TAGS = (
    *("title", "script", "style", "template", "svg", "canvas", "link", "meta", "map"),
    *("input", "select", "textarea", "dialog", "noframes", "noembed", "rt", "rp", "annotation"),
)
BLOCK_TAGS = {
    *("html", "body", "main", "article", "section", "div", "header", "footer", "aside", "nav"),
    *("p", "h1", "h2", "h3", "h4", "h5", "h6", "blockquote", "pre", "address", "center", "hr"),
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


def limit_depth(root: Element) -> None:
    """Reduce the elements deeper than `MAX_DEPTH` to text, which bounds recursion over `root`."""
    for element in root.xpath("/".join("*" * MAX_DEPTH)):
        etree.strip_tags(element, "*")


def get_text(element: Element) -> str:
    text = etree.tostring(element, method="text", encoding="unicode", with_tail=False)
    return collapse_whitespace(text)


def remove_element(element: Element) -> None:
    """Empty `element` in place, so that its tail and any paragraph break at it are preserved."""
    element.tag = "div" if element.tag in BLOCK_TAGS else "span"
    element.clear(keep_tail=True)
