"""Finds the title of a list of links, which would introduce nothing once the list is removed."""

from collections.abc import Iterable

from lxml import etree

from earshot.extraction.document import HEADING_TAGS, Element, get_text
from earshot.extraction.markup_patterns import BOILERPLATE_ROLES, Role
from earshot.extraction.measurement import Node, NodeIndex
from earshot.extraction.text_patterns import RELATED_LABEL

LIST_ROLES = (Role.CHROME, Role.RELATED, Role.TEASER)
MAX_LABEL_SIZE = 50
MIN_LINK_DENSITY = 0.1
MEDIA_COUNT = etree.XPath("count(.//img) + count(.//iframe) + count(.//video)")


def mark_list_labels(marked_nodes: list[Node], nodes: NodeIndex) -> None:
    for link_list in filter(_is_link_list, marked_nodes):
        box = find_labelled_box(link_list)
        box.role = box.role or link_list.role
        if title := _find_title(box, nodes):
            title.role = link_list.role


def mark_related_boxes(root: Element, nodes: NodeIndex, max_size: float) -> None:
    """Mark each box of at most `max_size` that has links below a title such as "Read next"."""
    for heading in root.iterdescendants(*HEADING_TAGS):
        title = nodes[heading].find_wrapper(nodes[heading].text_size)
        box = title.parent
        if not box or not box.link_size or box.text_size > max_size or not box.element.get("class"):
            continue
        label = get_text(heading)
        is_titled = RELATED_LABEL.match(label.lower()) and get_text(box.element).startswith(label)
        if is_titled and _has_headline_links(box, nodes):
            box.role = Role.RELATED


def find_labelled_box(node: Node) -> Node:
    """Return the wrapper that adds only a label, such as "Topics", to `node`, or else `node`."""
    box = node.find_wrapper(node.text_size + MAX_LABEL_SIZE)
    if box is node or box.tag not in ("div", "section") or box.prose_size > node.prose_size:
        return node
    return node if MEDIA_COUNT(box.element) > MEDIA_COUNT(node.element) else box


def _has_headline_links(box: Node, nodes: NodeIndex) -> bool:
    """A review's section can be titled "Recommended" too, but its few links are in sentences."""
    blocks = (nodes[link].get_block() for link in box.element.iter("a"))
    return box.link_density >= MIN_LINK_DENSITY or not all(block.own_prose_size for block in blocks)


def _is_link_list(node: Node) -> bool:
    if node.link_size <= MAX_LABEL_SIZE or node.role not in LIST_ROLES:
        return False
    is_nested = any(ancestor.role in BOILERPLATE_ROLES for ancestor in node.iterate_ancestors())
    return not is_nested and len(node.element.findall(".//a")) > 1


def _find_title(box: Node, nodes: NodeIndex) -> Node | None:
    """Return the heading of the section that consists of `box`, which may also interrupt one."""

    def find_heading(siblings: Iterable[Element]) -> Node | None:
        node = next((nodes[sibling] for sibling in siblings if nodes[sibling].text_size), None)
        return node if node and node.tag in HEADING_TAGS else None

    title = find_heading(box.element.itersiblings(preceding=True))
    next_title = find_heading(box.element.itersiblings())
    has_bare_text = box.parent is not None and box.parent.own_prose_size > 0
    is_section = title and next_title and next_title.tag <= title.tag and not has_bare_text
    return title if is_section else None
