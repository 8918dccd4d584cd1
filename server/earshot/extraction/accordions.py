"""Reveals the sections of an article that a button expands."""

from earshot.extraction.document import HEADING_TAGS, Element, get_text
from earshot.extraction.markup_patterns import Role
from earshot.extraction.measurement import Node, NodeIndex


def expand_accordions(root: Element, nodes: NodeIndex) -> None:
    """Clear the role of each collapsed panel of prose, and of the button that is its title."""
    panels = {
        panel_id: node
        for element in root.iter("div", "section", "dd", "p")
        if (node := nodes[element]).role is Role.HIDDEN
        and node.prose_size
        and (panel_id := element.get("id"))
    }
    for button in root.iter("button"):
        if panel := panels.get(button.get("aria-controls", "")):
            panel.role = None
        if panel or _is_section_title(nodes[button]):
            nodes[button].role = None


def _is_section_title(button: Node) -> bool:
    block = button.get_block()
    fills_heading = block.tag in HEADING_TAGS and block.text_size == button.text_size
    has_heading = next(button.element.iter(*HEADING_TAGS), None) is not None
    return fills_heading or has_heading or get_text(button.element).endswith(("?", "？"))
