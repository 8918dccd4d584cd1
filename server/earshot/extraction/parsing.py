"""Parses a page into an element tree of bounded size and depth."""

import re
from itertools import chain, islice

from lxml import etree

from earshot.extraction.document import BLOCK_TAGS, Element, remove_element
from earshot.extraction.errors import NoArticleError

NON_CONTENT_TAGS = (
    *("title", "script", "style", "template", "svg", "canvas", "link", "meta", "map"),
    *("input", "select", "textarea", "dialog", "noframes", "noembed", "rt", "rp", "annotation"),
)
# Allows for a server's warning before the first tag, but not for JSON that quotes markup.
MARKUP_START = re.compile(r"[^<{]{0,2000}<[a-z!?]", re.IGNORECASE)
# libxml2 ends the document at `</html>`, and a script at `<script/>`. Browsers do neither.
DOCUMENT_END_TAG = re.compile(rb"</(?:html|body|HTML|BODY)\s*>")
SELF_CLOSED_SCRIPT = re.compile(rb"<script\b[^<>]*/>")
SCRIPT_TAG = re.compile(rb"<(/?)script")
# React streams a part of the page as a hidden `S:1`, which a script moves to `B:1` or `P:1`.
STREAM_PLACEHOLDER_ID = re.compile(r"[BP](:\w+)")
STREAMED_SEGMENTS = etree.XPath("body/div[@hidden][starts-with(@id, 'S:')]")
MENU_NAME = re.compile(r"(?<![a-z])(?:(?:sub)?menu|nav|navbar|navigation)(?![a-z])")
GIST_ORIGIN = "https://gist.github.com/"
MIN_MENU_LINK_COUNT = 10
MAX_SEGMENT_COUNT = 200
MAX_ELEMENT_COUNT = 60_000
# Keeps the recursive conversion into blocks within Python's recursion limit.
MAX_DEPTH = 100
ELEMENT_COUNT = etree.XPath("count(/descendant::*) - 1")
DEEPEST_ELEMENTS = etree.XPath("/".join("*" * MAX_DEPTH))


def parse_document(html: str) -> Element:
    """Return the root element of `html`, or raise `NoArticleError` if it is not a web page."""
    if not MARKUP_START.match(html):
        raise NoArticleError("html does not start with markup")
    # Without `huge_tree`, libxml2 silently drops content nested deeper than 256 elements.
    parser = etree.HTMLParser(
        encoding="utf-8", remove_comments=True, remove_pis=True, huge_tree=True, collect_ids=False
    )
    content = _repair_markup(html.encode(errors="replace"))
    document = etree.fromstring(content, parser)
    if document is None:
        raise NoArticleError("html has no elements")
    if ELEMENT_COUNT(document) > MAX_ELEMENT_COUNT:
        raise NoArticleError(f"html has more than {MAX_ELEMENT_COUNT} elements")
    # libxml2 starts another root element after an end tag that `_repair_markup` does not match.
    document.extend(list(document.itersiblings()))
    _insert_streamed_segments(document)
    for element in DEEPEST_ELEMENTS(document):
        _flatten_descendants(element)
    return document


def strip_non_content(root: Element) -> None:
    _retag_markers(root)
    etree.strip_elements(root, *NON_CONTENT_TAGS, with_tail=False)
    # Menus hold a large share of a page's elements, so they are removed before measurement.
    for tags in (("nav", "header", "footer"), ("ul",)):
        for element in list(root.iter(*tags)):
            if _is_menu(element):
                remove_element(element)


def _retag_markers(root: Element) -> None:
    """Keep the only trace of a sign-up box without a `form`, and of a listing that is a script."""
    for element in list(root.iter("input", "script")):
        if element.tag == "script":
            if element.get("src", "").startswith(GIST_ORIGIN):
                element.tag = "iframe"
        elif element.get("type") == "email" or "mail" in element.get("placeholder", "").lower():
            element.tag = "form"


def _repair_markup(html: bytes) -> bytes:
    def open_script(start_tag: re.Match[bytes]) -> bytes:
        next_tag = SCRIPT_TAG.search(html, start_tag.end())
        return b"<script>" if next_tag and next_tag[1] else start_tag[0]

    return DOCUMENT_END_TAG.sub(b"", SELF_CLOSED_SCRIPT.sub(open_script, html))


def _insert_streamed_segments(document: Element) -> None:
    segments = STREAMED_SEGMENTS(document)[:MAX_SEGMENT_COUNT]
    if not segments:
        return
    placeholders = {
        f"S{match[1]}": template
        for template in document.iter("template")
        if (match := STREAM_PLACEHOLDER_ID.fullmatch(template.get("id", "")))
    }
    for segment in segments:
        placeholder = placeholders.get(segment.get("id"))
        segment.attrib.clear()
        if placeholder is not None and segment not in placeholder.iterancestors():
            placeholder.addprevious(segment)


def _is_menu(element: Element) -> bool:
    """An unclosed menu can hold the article, and an article's `footer` its related links."""
    if element.tag == "ul" and not MENU_NAME.search(element.get("class", "")):
        return False
    if element.tag == "header" and not list(
        islice(element.iter("a"), MIN_MENU_LINK_COUNT - 1, MIN_MENU_LINK_COUNT)
    ):
        return False
    content_tags = ("h1", "article") if element.tag == "footer" else ("p", "br", "h1", "h2", "h3")
    is_edge = element.tag in ("header", "footer")
    landmarks = element.iterancestors("article", "main") if is_edge else ()
    return next(chain(landmarks, element.iter(*content_tags)), None) is None


def _flatten_descendants(root: Element) -> None:
    """Reduce the content of `root` to text, images and a blank line before each former block."""
    strip_non_content(root)
    for element in list(root.iterdescendants()):
        if element.tag in BLOCK_TAGS:
            element.addprevious(etree.Element("br"))
            element.addprevious(etree.Element("br"))
        if element.tag not in ("br", "img"):
            element.tag = "span"
    etree.strip_tags(root, "span")
