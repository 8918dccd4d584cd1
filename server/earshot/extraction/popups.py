"""Separates a glossary's popups from the sentences whose terms they explain."""

import re
from itertools import takewhile

from earshot.extraction.document import Element
from earshot.extraction.markup_patterns import Role
from earshot.extraction.measurement import LABEL_SIZE, Node, NodeIndex

POPUP_NAME = re.compile(
    r"(?:tooltip|popover|popup|glossary)[_-]{0,2}(?:text|content|body|inner|box|bubble|def)", re.I
)


def hide_popups(root: Element, nodes: NodeIndex) -> None:
    """Hide each popup, and keep its term, whose wrapper is often named after the popup too."""
    for element in root.iterdescendants("span"):
        span = nodes[element]
        if span.text_size > LABEL_SIZE and span.role is not Role.NOTE and _is_popup(span):
            span.role = Role.HIDDEN
            for wrapper in _list_inline_ancestors(span):
                wrapper.role = None if wrapper.role is Role.WIDGET else wrapper.role


def _list_inline_ancestors(span: Node) -> list[Node]:
    block = span.get_block()
    return list(takewhile(lambda node: node is not block, span.iterate_ancestors()))


def _is_popup(span: Node) -> bool:
    is_named = span.element.get("role") == "tooltip" or POPUP_NAME.search(
        span.element.get("class", "")
    )
    return bool(is_named) and span.get_block().own_text_size - span.text_size > LABEL_SIZE
