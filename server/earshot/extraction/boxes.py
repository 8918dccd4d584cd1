"""Finds the boxes in an article by their structure, where no class names their role."""

import re
from collections import defaultdict

from earshot.extraction.document import HEADING_TAGS, Element, mark_as_note
from earshot.extraction.labels import find_labelled_box, mark_list_labels
from earshot.extraction.markup_patterns import Role
from earshot.extraction.measurement import LABEL_SIZE, Node, NodeIndex

AUTHOR_PAGE_URL = re.compile(r"/(?:authors?|autor(?:en)?|contributors?)/")
MEDIA_TITLE_NAME = re.compile("galler|video|player", re.IGNORECASE)
BOX_TAGS = ("div", "section")
MAX_BOX_SIZE = 800
MAX_BOX_SHARE = 0.3
MIN_CONTENTS_LINK_COUNT = 3
MIN_CONTENTS_LINK_DENSITY = 0.8
MIN_BODY_SHARE = 0.6
MAX_NOTE_SHARE = 0.5
INDIVISIBLE_TAGS = ("blockquote", "li", "table", *HEADING_TAGS)


def mark_boxes(root: Element, nodes: NodeIndex, marked_nodes: list[Node]) -> None:
    """`marked_nodes` are the descendants of `root` that have a role, in document order."""
    _mark_sign_up_and_author_boxes(root, nodes)
    for element in root.iterdescendants("aside", "div", "ol", "ul"):
        node = nodes[element]
        if _is_table_of_contents(node):
            node.role = Role.CHROME
            mark_list_labels([node], nodes)
    _mark_boxes_after_body(root, nodes, marked_nodes)
    _mark_named_notes(nodes[root], marked_nodes)
    mark_list_labels(marked_nodes, nodes)


def _mark_sign_up_and_author_boxes(root: Element, nodes: NodeIndex) -> None:
    max_size = min(MAX_BOX_SIZE, nodes[root].text_size * MAX_BOX_SHARE)
    preceding_size = 0
    for element in root.iterdescendants():
        node = nodes[element]
        preceding_size += node.own_prose_size
        # Above the body, an author's link is the byline, whose box can hold the standfirst too.
        follows_body = preceding_size > nodes[root].prose_size / 2
        if node.tag == "form" or (node.tag == "a" and follows_body and _is_author_link(node)):
            box = node.find_wrapper(max_size)
            if box.tag in BOX_TAGS:
                box.role = box.role or Role.CHROME


def _is_author_link(link: Node) -> bool:
    """Match a link to an author's page, unless a sentence mentions that author."""
    element = link.element
    if element.get("rel") != "author" and not AUTHOR_PAGE_URL.search(element.get("href", "")):
        return False
    return not link.get_block().own_prose_size


def _is_table_of_contents(node: Node) -> bool:
    if node.link_density < MIN_CONTENTS_LINK_DENSITY:
        return False
    references = [link.get("href", "") for link in node.element.iter("a")]
    has_only_fragments = all(reference.startswith("#") for reference in references)
    return has_only_fragments and len(references) >= MIN_CONTENTS_LINK_COUNT


def _mark_named_notes(root: Node, marked_nodes: list[Node]) -> None:
    groups = defaultdict(list)
    for node in marked_nodes:
        if node.text_size and _is_named_note(node) and not _is_phrase(node):
            groups[node.tag, node.element.get("class")].append(node)
    for notes in groups.values():
        # The sections of a review can each be named after their rating.
        title_count = sum(note.has_tag("h1", "h2", "h3") for note in notes)
        prose_size = sum(note.prose_size for note in notes)
        if title_count <= 1 and prose_size <= root.prose_size * MAX_NOTE_SHARE:
            for note in notes:
                mark_as_note((find_labelled_box(note) if note.prose_size else note).element)


def _is_named_note(node: Node) -> bool:
    # A caption with a heading is not moved into its figure.
    if node.role is Role.CAPTION:
        return node.has_tag("h1", "h2", "h3")
    if node.role in (Role.GALLERY, Role.FIGURE) and node.tag in ("h2", "h3"):
        return MEDIA_TITLE_NAME.search(node.element.get("class", "")) is not None
    return node.role is Role.NOTE


def _is_phrase(note: Node) -> bool:
    """Match words that their sentence, list or table needs, unlike the text of a footnote."""
    if next(note.element.iterancestors(*INDIVISIBLE_TAGS), None) is not None:
        return True
    block = note.get_block()
    if block is note or block.own_text_size <= note.text_size:
        return False
    return note.text_size <= LABEL_SIZE or "note" not in note.element.get("class", "").lower()


def _mark_boxes_after_body(root: Element, nodes: NodeIndex, marked_nodes: list[Node]) -> None:
    """Mark as notes the boxes that follow the elements that the page itself calls its body."""
    bodies = [node for node in (nodes[root], *marked_nodes) if node.role is Role.BODY]
    if not any(body.prose_size > nodes[root].prose_size * MIN_BODY_SHARE for body in bodies):
        return
    path = [bodies[-1].element, *bodies[-1].element.iterancestors()]
    outermost_body = next(body.element for body in bodies if body.element in path)
    for element in path[path.index(outermost_body) : path.index(root)]:
        for box in element.itersiblings(*BOX_TAGS):
            mark_as_note(box)
