"""Recovers the lead and the opening photo, which many pages place outside the article's body."""

import re
from itertools import dropwhile, islice, takewhile

from earshot.extraction.document import HEADING_TAGS, Element, get_text, mark_as_note
from earshot.extraction.images import is_wide_image, links_to_page
from earshot.extraction.markup_patterns import BOILERPLATE_ROLES, Role
from earshot.extraction.measurement import Node, NodeIndex
from earshot.extraction.metadata import Metadata
from earshot.extraction.roles import classify_element
from earshot.extraction.text import has_sentence_end, normalize_text, remove_invalid_characters

LEAD_NAME = re.compile(r"standfirst|ingress|chapo|vorspann|(?<![a-z])(?:lead|lede|intro)(?![a-z])")
SUBTITLE_NAME = re.compile(
    r"sub-?(?:title|head)|(?<![a-z])dec?k(?![a-z])|(?:post|entry)-(?:excerpt|summary)"
)
MIN_STANDFIRST_SIZE = 40
MAX_STANDFIRST_SIZE = 1000
# A description is often truncated, so only its start is compared.
DESCRIPTION_KEY_LENGTH = 30
# A shorter standfirst is a subtitle. It restates the headline, so it is shown but not spoken.
MIN_LEAD_SIZE = 130
MAX_LEAD_COUNT = 2
MAX_FIGURE_TEXT_SIZE = 600
MAX_FIGURE_COUNT = 5


def move_opening_elements(root: Element, nodes: NodeIndex, metadata: Metadata) -> None:
    """Move the first photo and the paragraphs between the headline and `root` into `root`."""
    preceding_nodes = takewhile(lambda node: node.element is not root, nodes.values())
    wrappers = set(root.iterancestors())
    candidates = [
        node
        for node in dropwhile(lambda node: node.element is not metadata.headline, preceding_nodes)
        if node.element not in wrappers and node.element is not metadata.headline
    ]
    figures = islice(filter(_is_figure, candidates), MAX_FIGURE_COUNT)
    photo = next((node for node in figures if _is_photo(node, wrappers)), None)
    for lead in reversed(_find_leads(candidates, metadata)):
        _prepend_element(root, lead.element)
    if photo:
        _prepend_element(root, photo.element)


def _find_leads(candidates: list[Node], metadata: Metadata) -> list[Node]:
    lines = [
        node
        for node in candidates
        if node.own_text_size - node.own_link_size >= MIN_STANDFIRST_SIZE
        or (node.tag == "span" and node.element.getprevious() is metadata.headline)
    ]
    standfirst = next((node for node in lines if _is_standfirst(node, metadata)), None)
    leads = [node for node in lines if node is standfirst or _is_long_sentence(node)]
    if standfirst and standfirst.element not in metadata.headline_path:
        _convert_to_paragraph(standfirst)
    return leads if len(leads) <= MAX_LEAD_COUNT else [node for node in leads if node is standfirst]


def _convert_to_paragraph(standfirst: Node) -> None:
    is_subtitle = not _has_name(standfirst, LEAD_NAME) and (
        standfirst.text_size < MIN_LEAD_SIZE or _has_name(standfirst, SUBTITLE_NAME)
    )
    standfirst.element.tag = "p"
    standfirst.element.attrib.clear()
    standfirst.role = None
    if is_subtitle:
        mark_as_note(standfirst.element)


def _has_name(node: Node, pattern: re.Pattern[str]) -> bool:
    elements = (node.element, node.element.getparent())
    return any(pattern.search(element.get("class", "").lower()) for element in elements)


def _is_standfirst(node: Node, metadata: Metadata) -> bool:
    """Match a text by its class, as a long heading, or because the description repeats it."""
    if node.role in (Role.CAPTION, Role.HIDDEN) or node.text_size > MAX_STANDFIRST_SIZE:
        return False
    if node.weight == 1 and (_has_name(node, LEAD_NAME) or _has_name(node, SUBTITLE_NAME)):
        return True
    if node.tag in HEADING_TAGS and node.text_size >= MIN_LEAD_SIZE:
        return True
    key = normalize_text(get_text(node.element))
    starts = (normalize_text(text)[:DESCRIPTION_KEY_LENGTH] for text in metadata.descriptions)
    return any(len(start) == DESCRIPTION_KEY_LENGTH and start in key for start in starts)


def _is_long_sentence(node: Node) -> bool:
    is_long = node.own_prose_size >= MIN_LEAD_SIZE
    return is_long and node.weight == 1 and has_sentence_end(get_text(node.element))


def _is_figure(node: Node) -> bool:
    return node.tag == "figure" or (is_wide_image(node.element) and not links_to_page(node.element))


def _is_photo(figure: Node, wrappers: set[Element]) -> bool:
    ancestors = takewhile(lambda element: element not in wrappers, figure.element.iterancestors())
    is_photo = figure.has_tag("img") and figure.text_size <= MAX_FIGURE_TEXT_SIZE
    return is_photo and BOILERPLATE_ROLES.isdisjoint(map(classify_element, ancestors))


def _prepend_element(parent: Element, child: Element) -> None:
    # lxml parses control characters, but raises ValueError when they are assigned.
    child.tail = remove_invalid_characters(parent.text or "")
    parent.text = None
    parent.insert(0, child)
