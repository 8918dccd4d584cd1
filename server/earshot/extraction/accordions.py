"""Reveals the sections of an article that a button expands."""

import re
from itertools import chain

from earshot.extraction.document import HEADING_TAGS, Element, get_text
from earshot.extraction.markup_patterns import Role
from earshot.extraction.measurement import Node, NodeIndex
from earshot.extraction.roles import list_role_names

BUTTON_TAGS = ("button", "a", "div", "dt", "span", "summary", *HEADING_TAGS)
BUTTON_NAME = re.compile("button|btn", re.IGNORECASE)
# An icon such as `+` can follow the question.
QUESTION_END = re.compile(r"[?？]\W{0,4}$")


def expand_accordions(root: Element, nodes: NodeIndex) -> None:
    """Clear the role of each collapsed panel of prose, and of the button that is its title."""
    panels = {
        panel_id: node
        for element in root.iter("div", "section", "dd", "p")
        if (node := nodes[element]).role is Role.HIDDEN
        and node.prose_size
        and (panel_id := element.get("id"))
    }
    for button in filter(_is_button, (nodes[element] for element in root.iter(*BUTTON_TAGS))):
        if panel := panels.get(button.element.get("aria-controls", "")):
            panel.role = None
        if panel or _is_section_title(button):
            button.role = None


def _is_button(node: Node) -> bool:
    """Match a `button`, or an element that is named as one and does not lead to another page."""
    if node.tag == "button":
        return True
    if node.role is not Role.WIDGET:
        return False
    links = chain(node.element.iter("a"), node.element.iterancestors("a"))
    is_toggle = all(link.get("href", "#").startswith(("#", "javascript:")) for link in links)
    return is_toggle and all(map(BUTTON_NAME.search, list_role_names(node.element, Role.WIDGET)))


def _is_section_title(button: Node) -> bool:
    block = button.get_block()
    fills_heading = block.tag in (*HEADING_TAGS, "dt") and block.text_size == button.text_size
    has_heading = next(button.element.iter(*HEADING_TAGS), None) is not None
    return fills_heading or has_heading or bool(QUESTION_END.search(get_text(button.element)))
