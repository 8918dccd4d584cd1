"""Finds the boxes in an article by their structure, where no class names their role."""

import re

from earshot.extraction.document import Element, mark_as_note
from earshot.extraction.markup_patterns import Role
from earshot.extraction.measurement import Node, NodeIndex
from earshot.extraction.roles import list_role_names

AUTHOR_PAGE_URL = re.compile(r"/(?:authors?|autor(?:en)?|contributors?)/")
BOX_TAGS = ("div", "section")
MAX_BOX_SIZE = 800
MAX_BOX_SHARE = 0.3
MIN_CONTENTS_LINK_COUNT = 3
MIN_CONTENTS_LINK_DENSITY = 0.8
# A shorter `aside` is usually a pull quote or a promotion.
MIN_FACT_BOX_SIZE = 300
MAX_FACT_BOX_LINK_DENSITY = 0.15
MIN_BODY_SHARE = 0.6


def mark_boxes(root: Element, nodes: NodeIndex) -> None:
    _mark_sign_up_and_author_boxes(root, nodes)
    for element in root.iterdescendants("aside", "div", "ol", "ul"):
        node = nodes[element]
        if _is_table_of_contents(node):
            node.role = Role.CHROME
        elif _is_fact_box(node):
            node.role = None
            mark_as_note(element)
    _mark_boxes_after_body(root, nodes)


def _mark_sign_up_and_author_boxes(root: Element, nodes: NodeIndex) -> None:
    max_size = min(MAX_BOX_SIZE, nodes[root].text_size * MAX_BOX_SHARE)
    preceding_size = 0
    for element in root.iterdescendants():
        node = nodes[element]
        preceding_size += node.own_prose_size
        # Above the body, an author's link is the byline, whose box can hold the standfirst too.
        follows_body = preceding_size > nodes[root].prose_size / 2
        if node.tag == "form" or (node.tag == "a" and follows_body and _is_author_link(node)):
            box = _find_box(node, max_size)
            if box.tag in BOX_TAGS:
                box.role = box.role or Role.CHROME


def _is_author_link(link: Node) -> bool:
    """Match a link to an author's page, unless a sentence mentions that author."""
    element = link.element
    if element.get("rel") != "author" and not AUTHOR_PAGE_URL.search(element.get("href", "")):
        return False
    return not link.get_block().own_prose_size


def _find_box(node: Node, max_size: float) -> Node:
    while node.parent and node.parent.text_size <= max_size and node.parent.role is not Role.BODY:
        node = node.parent
    return node


def _is_table_of_contents(node: Node) -> bool:
    if node.link_density < MIN_CONTENTS_LINK_DENSITY:
        return False
    references = [link.get("href", "") for link in node.element.iter("a")]
    has_only_fragments = all(reference.startswith("#") for reference in references)
    return has_only_fragments and len(references) >= MIN_CONTENTS_LINK_COUNT


def _is_fact_box(node: Node) -> bool:
    """Match an `aside` of prose that only its tag marks as boilerplate."""
    if node.tag != "aside" or node.role is not Role.TEASER or node.prose_size < MIN_FACT_BOX_SIZE:
        return False
    is_prose = node.link_density <= MAX_FACT_BOX_LINK_DENSITY
    return is_prose and not list_role_names(node.element, Role.TEASER)


def _mark_boxes_after_body(root: Element, nodes: NodeIndex) -> None:
    """Mark as notes the boxes that follow the elements that the page itself calls its body."""
    bodies = [nodes[element] for element in root.iter() if nodes[element].role is Role.BODY]
    if not any(body.prose_size > nodes[root].prose_size * MIN_BODY_SHARE for body in bodies):
        return
    path = [bodies[-1].element, *bodies[-1].element.iterancestors()]
    outermost_body = next(body.element for body in bodies if body.element in path)
    for element in path[path.index(outermost_body) : path.index(root)]:
        for box in element.itersiblings(*BOX_TAGS):
            mark_as_note(box)
