"""Keeps the background text that an article sets beside its paragraphs."""

from itertools import takewhile

from earshot.extraction.blocks import NOTE_ATTRIBUTE
from earshot.extraction.document import HEADING_TAGS, Element, mark_as_note
from earshot.extraction.markup_patterns import BOILERPLATE_ROLES, Role
from earshot.extraction.measurement import Node, NodeIndex
from earshot.extraction.roles import list_role_names

# A shorter `aside` is usually a pull quote or a promotion.
MIN_FACT_BOX_SIZE = 300
MAX_LINK_DENSITY = 0.15
# Bounds the searches for the end of a section.
MAX_MOVED_BOX_COUNT = 20


def keep_fact_boxes(root: Element, nodes: NodeIndex) -> None:
    """Move each fact box to the end of the section that it interrupts, or else make it a note."""
    boxes = filter(_is_fact_box, [nodes[element] for element in root.iterdescendants("aside")])
    # Two boxes that move behind one paragraph keep their order if the later one moves first.
    for index, box in reversed(list(enumerate(boxes))):
        box.role = None
        # The second limit keeps `wrapper` inside `root` when `box` has all of its text.
        wrapper = box.find_wrapper(min(box.text_size, nodes[root].text_size - 1)).element
        paragraph = _find_section_end(wrapper, nodes) if index < MAX_MOVED_BOX_COUNT else None
        if paragraph is None:
            mark_as_note(box.element)
        else:
            paragraph.addnext(wrapper)


def _is_fact_box(node: Node) -> bool:
    """Match an `aside` of prose that only its tag marks as boilerplate."""
    if node.role is not Role.TEASER or node.prose_size < MIN_FACT_BOX_SIZE:
        return False
    return node.link_density <= MAX_LINK_DENSITY and not list_role_names(node.element, Role.TEASER)


def _find_section_end(box: Element, nodes: NodeIndex) -> Element | None:
    """Return the last prose above the next heading, if prose precedes and follows `box`."""
    following_nodes = [nodes[sibling] for sibling in box.itersiblings()]
    preceding_nodes = (nodes[sibling] for sibling in box.itersiblings(preceding=True))
    is_interruption = any(map(_is_prose, preceding_nodes)) and any(map(_is_prose, following_nodes))
    # lxml moves an element's tail with it.
    if not is_interruption or (box.tail or "").strip():
        return None
    section = takewhile(lambda node: not _is_section_start(node), following_nodes)
    paragraphs = list(filter(_is_prose, section))
    return paragraphs[-1].element if paragraphs else box.getprevious()


def _is_prose(node: Node) -> bool:
    return node.prose_size > 0 and _is_running_text(node)


def _is_section_start(node: Node) -> bool:
    return node.has_tag(*HEADING_TAGS) and _is_running_text(node)


def _is_running_text(node: Node) -> bool:
    is_note = node.element.get(NOTE_ATTRIBUTE) is not None
    return not is_note and node.role not in BOILERPLATE_ROLES and not node.has_tag("aside")
