"""Measures the text under every element of a page."""

from collections.abc import Iterator
from dataclasses import dataclass
from typing import TypeAlias

from earshot.extraction.document import BLOCK_TAGS, HEADING_TAGS, Element
from earshot.extraction.markup_patterns import Role
from earshot.extraction.roles import classify_element, list_role_names
from earshot.extraction.text import measure_text

# Deducted from every block's prose, so that many short labels do not add up to an article.
LABEL_SIZE = 25
LIST_TAGS = {"aside", "div", "nav", "ol", "section", "ul"}


@dataclass(slots=True, eq=False)
class Node:
    """An element's text sizes. Prose is unlinked text; the `own_` sizes exclude nested blocks."""

    element: Element
    parent: "Node | None"
    tag: str
    role: Role | None = None
    text_size: int = 0
    link_size: int = 0
    prose_size: int = 0
    own_text_size: int = 0
    own_link_size: int = 0
    own_prose_size: int = 0
    # Scoring sets the rest. A node's region is its nearest ancestor with a boilerplate role.
    region_size: int = 0
    weight: float = 1
    weighted_text_size: float = 0
    weighted_prose_size: float = 0
    score: float = 0

    @property
    def link_density(self) -> float:
        return self.link_size / max(self.text_size, 1)

    def has_tag(self, *tags: str) -> bool:
        """Return whether the element or one of its descendants has one of `tags`."""
        return next(self.element.iter(*tags), None) is not None

    def get_block(self) -> "Node":
        """Return this node or, if it is inline, its nearest block-level ancestor."""
        block = self
        while block.tag not in BLOCK_TAGS and block.parent:
            block = block.parent
        return block

    def find_wrapper(self, max_size: float) -> "Node":
        """Return the outermost ancestor inside the body with at most `max_size`, or this node."""
        node = self
        while (
            node.parent and node.parent.text_size <= max_size and node.parent.role is not Role.BODY
        ):
            node = node.parent
        return node

    def iterate_ancestors(self) -> Iterator["Node"]:
        ancestor = self.parent
        while ancestor:
            yield ancestor
            ancestor = ancestor.parent


NodeIndex: TypeAlias = dict[Element, Node]


def measure_document(document: Element) -> NodeIndex:
    """Return a node for each element of `document`, in document order."""
    nodes: NodeIndex = {}
    _measure_element(document, None, nodes)
    return nodes


def classify_descendants(root: Element, nodes: NodeIndex, layout_names: set[str]) -> list[Node]:
    """Set the roles that `measure_document` skips, and return the nodes under `root` with one."""
    marked_nodes = []
    for element in root.iterdescendants():
        node = nodes[element]
        if not node.prose_size and not node.role:
            node.role = classify_element(element)
            if node.role and layout_names and _has_only_layout_names(node, layout_names):
                node.role = None
        if node.role:
            marked_nodes.append(node)
    return marked_nodes


def _has_only_layout_names(node: Node, layout_names: set[str]) -> bool:
    names = list_role_names(node.element, node.role)
    return bool(names) and layout_names.issuperset(names) and not node.link_size


def _measure_element(element: Element, parent: Node | None, nodes: NodeIndex) -> None:
    node = nodes[element] = Node(element, parent, element.tag)
    size = measure_text(text) if (text := element.text) and not text.isspace() else 0
    # Slicing is cheaper than lxml's child iterator, and this runs for every element.
    for child in element[:]:
        _measure_element(child, node, nodes)
        if (tail := child.tail) and not tail.isspace():
            size += measure_text(tail)
    node.text_size += size
    node.own_text_size += size
    if node.text_size and parent:
        _add_to_parent(node, parent)
        # Classification is the costliest step, and most elements are menu items.
        if node.prose_size or (node.link_size > LABEL_SIZE and node.tag in LIST_TAGS):
            node.role = classify_element(element)


def _add_to_parent(node: Node, parent: Node) -> None:
    if node.tag == "a" and node.element.get("href") is not None:
        node.link_size, node.own_link_size = node.text_size, node.own_text_size
    if node.tag not in BLOCK_TAGS:
        parent.own_text_size += node.own_text_size
        parent.own_link_size += node.own_link_size
        node.own_text_size = node.own_link_size = 0
    elif node.own_text_size > LABEL_SIZE and node.tag not in HEADING_TAGS:
        node.own_prose_size = max(node.own_text_size - node.own_link_size - LABEL_SIZE, 0)
        node.prose_size += node.own_prose_size
    parent.text_size += node.text_size
    parent.link_size += node.link_size
    parent.prose_size += node.prose_size
