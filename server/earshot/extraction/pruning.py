"""Removes boilerplate elements from the article's container."""

from earshot.extraction.document import Element, remove_element
from earshot.extraction.measurement import NodeIndex
from earshot.extraction.roles import BOILERPLATE_ROLES

MAX_REMOVED_SHARE = 0.5


def prune_boilerplate(root: Element, nodes: NodeIndex) -> None:
    max_size = nodes[root].text_size * MAX_REMOVED_SHARE
    pending = list(root)
    while pending:
        node = nodes[pending.pop()]
        if node.role in BOILERPLATE_ROLES and node.text_size <= max_size:
            remove_element(node.element)
        else:
            pending.extend(node.element)
