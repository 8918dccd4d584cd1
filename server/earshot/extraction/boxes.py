"""Finds the boxes in an article by their structure, where no class names their role."""

import re
from collections import defaultdict
from collections.abc import Iterator

from earshot.extraction.document import HEADING_TAGS, Element, mark_as_note
from earshot.extraction.labels import find_labelled_box, mark_list_labels, mark_related_boxes
from earshot.extraction.markup_patterns import Role
from earshot.extraction.measurement import LABEL_SIZE, Node, NodeIndex

AUTHOR_PAGE_URL = re.compile(r"/(?:authors?|autor(?:en)?|contributors?)/")
MEDIA_TITLE_NAME = re.compile("galler|video|player", re.IGNORECASE)
BOX_TAGS = ("div", "section")
MAX_BOX_SIZE = 800
MAX_BOX_SHARE = 0.3
MIN_CONSENT_LABEL_SIZE = 80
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
        if node.link_size and _is_table_of_contents(node):
            node.role = Role.CHROME
            mark_list_labels([node], nodes)
    mark_related_boxes(root, nodes, nodes[root].text_size * MAX_BOX_SHARE)
    _mark_boxes_after_body(root, nodes, marked_nodes)
    _mark_named_notes(nodes[root], marked_nodes)
    mark_list_labels(marked_nodes, nodes)


def _mark_sign_up_and_author_boxes(root: Element, nodes: NodeIndex) -> None:
    max_size = min(MAX_BOX_SIZE, nodes[root].text_size * MAX_BOX_SHARE)
    candidates = [nodes[element] for element in root.iterdescendants("a", "form", "label")]
    markers = [node for node in candidates if node.tag == "form" or _is_consent_label(node)]
    if author_links := {node for node in candidates if node.tag == "a" and _is_author_link(node)}:
        # Above the body, an author's link is the byline, whose box can hold the standfirst too.
        markers += author_links.intersection(_iterate_second_half(root, nodes))
    for marker in markers:
        box = marker.find_wrapper(max_size)
        if box.tag in BOX_TAGS:
            box.role = box.role or Role.CHROME


def _iterate_second_half(root: Element, nodes: NodeIndex) -> Iterator[Node]:
    remaining_size = nodes[root].prose_size / 2
    for element in root.iterdescendants():
        remaining_size -= nodes[element].own_prose_size
        if remaining_size < 0:
            yield nodes[element]


def _is_consent_label(node: Node) -> bool:
    """Match the sentence beside a checkbox, unless it is an item of a checklist."""
    if node.tag != "label" or node.text_size < MIN_CONSENT_LABEL_SIZE:
        return False
    return next(node.element.iterancestors("li"), None) is None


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
        is_note = node.text_size and (_is_named_note(node) or _is_carousel(node))
        if is_note and not _is_phrase(node):
            groups[node.tag, node.element.get("class")].append(node)
    for notes in groups.values():
        # The sections of a review can each be named after their rating.
        title_count = sum(note.has_tag("h1", "h2", "h3") for note in notes)
        prose_size = sum(note.prose_size for note in notes)
        max_share = MAX_BOX_SHARE if notes[0].role is Role.GALLERY else MAX_NOTE_SHARE
        if title_count <= 1 and prose_size <= root.prose_size * max_share:
            for note in notes:
                mark_as_note((find_labelled_box(note) if note.prose_size else note).element)


def _is_named_note(node: Node) -> bool:
    # A caption with a heading is not moved into its figure.
    if node.role is Role.CAPTION:
        return node.has_tag("h1", "h2", "h3")
    if node.role in (Role.GALLERY, Role.FIGURE) and node.tag in ("h2", "h3"):
        return MEDIA_TITLE_NAME.search(node.element.get("class", "")) is not None
    return node.role is Role.NOTE


def _is_carousel(node: Node) -> bool:
    """Match the outermost box of slides, which hold testimonials, products, teasers or captions."""
    if node.role is not Role.GALLERY or node.tag not in BOX_TAGS:
        return False
    return all(ancestor.role is not Role.GALLERY for ancestor in node.iterate_ancestors())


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
