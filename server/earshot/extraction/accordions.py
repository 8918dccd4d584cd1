"""Reveals the sections of an article that a button expands, and keeps their titles."""

import re
from collections import defaultdict
from itertools import chain, islice

from earshot.extraction.document import HEADING_TAGS, get_text
from earshot.extraction.markup_patterns import BOILERPLATE_ROLES, Role
from earshot.extraction.measurement import Node, NodeIndex
from earshot.extraction.roles import list_role_names

BUTTON_TAGS = {"a", "div", "dt", "span", "summary", *HEADING_TAGS}
BUTTON_NAME = re.compile("button|btn", re.IGNORECASE)
# An icon such as `+` can follow the question.
QUESTION_END = re.compile(r"[?？]\W{0,4}$")
MAX_TITLE_SIZE = 150
# A longer line that is neither a button nor a heading is a notice or a pull quote.
MAX_LINE_SIZE = 40
# Images and empty elements can lie between a title and its text.
MAX_PANEL_DISTANCE = 4


def expand_accordions(nodes: NodeIndex, marked_nodes: list[Node]) -> None:
    """Clear the role of each collapsed panel of prose, and of the button that is its title."""
    panels = {
        panel_id: node
        for node in marked_nodes
        if node.role is Role.HIDDEN and node.prose_size and (panel_id := node.element.get("id"))
    }
    titles = [node for node in marked_nodes if node.role in (Role.WIDGET, Role.CHROME)]
    _keep_title_series(titles, nodes)
    for button in filter(_is_button, titles):
        if panel := panels.get(button.element.get("aria-controls", "")):
            panel.role = None
        if panel or _is_section_title(button):
            button.role = None


def _keep_title_series(titles: list[Node], nodes: NodeIndex) -> None:
    """Keep the lines of one name, such as buttons or dates, that each give a section its title.

    Boilerplate recurs too, but always with the same text.
    """
    series: dict[tuple[str, ...], dict[Node, Node]] = defaultdict(dict)
    for title in titles:
        is_short = 0 < title.text_size <= MAX_TITLE_SIZE and not title.link_size
        if is_short and (panel := _find_panel(title, nodes)):
            names = list_role_names(title.element, title.role)
            series[title.tag, *names[:1]][title] = panel
    for panels in series.values():
        if len({get_text(title.element) for title in panels}) > 1:
            for title, panel in panels.items():
                _keep_title(title, panel)


def _keep_title(title: Node, panel: Node) -> None:
    is_toggle = title.tag == "label" or _is_button(title)
    is_heading = title.has_tag(*HEADING_TAGS) or title.get_block().tag in HEADING_TAGS
    # An item's date or rating is named as a widget, unlike an advertisement's label or a byline.
    is_item_detail = title.role is Role.WIDGET and title.text_size <= MAX_LINE_SIZE
    if is_toggle or is_heading or is_item_detail:
        title.role = None
        if not is_heading:
            title.element.tag = "h4" if is_toggle else "p"
    if is_toggle and panel.role is Role.HIDDEN:
        panel.role = None


def _find_panel(title: Node, nodes: NodeIndex) -> Node | None:
    siblings = title.find_wrapper(title.text_size).element.itersiblings()
    following_nodes = (nodes[sibling] for sibling in islice(siblings, MAX_PANEL_DISTANCE))
    panel = next((node for node in following_nodes if node.text_size), None)
    if panel is None or not panel.prose_size:
        return None
    return panel if panel.role is Role.HIDDEN or panel.role not in BOILERPLATE_ROLES else None


def _is_button(node: Node) -> bool:
    """Match a `button`, or an element that is named as one and does not lead to another page."""
    if node.tag == "button":
        return True
    if node.role is not Role.WIDGET or node.tag not in BUTTON_TAGS:
        return False
    links = chain(node.element.iter("a"), node.element.iterancestors("a"))
    is_toggle = all(link.get("href", "#").startswith(("#", "javascript:")) for link in links)
    return is_toggle and all(map(BUTTON_NAME.search, list_role_names(node.element, Role.WIDGET)))


def _is_section_title(button: Node) -> bool:
    block = button.get_block()
    fills_heading = block.tag in (*HEADING_TAGS, "dt") and block.text_size == button.text_size
    has_heading = button.has_tag(*HEADING_TAGS)
    return fills_heading or has_heading or bool(QUESTION_END.search(get_text(button.element)))
