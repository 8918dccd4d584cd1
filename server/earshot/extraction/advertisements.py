"""Recognizes an advertisement among an article's paragraphs by its button."""

import re
from itertools import takewhile

from earshot.extraction.document import HEADING_TAGS, get_text
from earshot.extraction.listicles import MAX_EXCERPT_SIZE
from earshot.extraction.markup_patterns import BOILERPLATE_ROLES, Role
from earshot.extraction.measurement import Node, NodeIndex
from earshot.extraction.metadata import Metadata
from earshot.extraction.outline import get_style_key
from earshot.extraction.urls import is_same_site, resolve_url

BUTTON_NAME = re.compile(r"btn|button|(?<![a-z])cta|cta(?![a-z])", re.IGNORECASE)
MAX_BUTTON_SIZE = 40


def is_advertisement(box: Node, nodes: NodeIndex, metadata: Metadata) -> bool:
    """Match a short text that is one link, or that has a button."""
    if not 0 < box.prose_size <= MAX_EXCERPT_SIZE or _has_similar_neighbour(box):
        return False
    controls = (nodes[element] for element in box.element.iter("a", "button"))
    return any(
        _is_call_to_action(control, box, metadata)
        for control in controls
        if control.text_size and not is_in_nested_boilerplate(control, box)
    )


def is_in_nested_boilerplate(link: Node, box: Node) -> bool:
    """Such a `link` belongs to a box of its own, and says nothing about the rest of `box`."""
    return any(
        node.role in (Role.RELATED, Role.TEASER)
        or (node.role in BOILERPLATE_ROLES and node.prose_size)
        for node in takewhile(lambda ancestor: ancestor is not box, link.iterate_ancestors())
    )


def _has_similar_neighbour(box: Node) -> bool:
    """Match one of a roundup's items, which follow each other and share a class."""
    neighbours = (box.element.getprevious(), box.element.getnext())
    keys = (get_style_key(element) for element in neighbours if element is not None)
    return get_style_key(box.element) in keys


def _is_call_to_action(control: Node, box: Node, metadata: Metadata) -> bool:
    has_title = box.has_tag(*HEADING_TAGS)
    if control.tag == "button":
        return control.role is Role.WIDGET and has_title and _ends_box(control, box)
    url = resolve_url(control.element.get("href"), metadata.base_url)
    if url is None or control.get_block().own_prose_size:
        return False
    if control.prose_size == box.prose_size:
        return True
    # A titled text with a link to a shop is the review of a product.
    if has_title and not is_same_site(url, metadata.url):
        return False
    elements = (control.element, control.element.getparent())
    return any(BUTTON_NAME.search(element.get("class", "")) for element in elements)


def _ends_box(control: Node, box: Node) -> bool:
    """Match a short `control` below the prose of `box`, which has no other link."""
    if box.link_size > control.link_size or control.text_size > MAX_BUTTON_SIZE:
        return False
    return get_text(box.element).endswith(get_text(control.element))
