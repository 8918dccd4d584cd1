"""Divides an article into its paragraphs and the small boxes between them."""

from collections import defaultdict
from collections.abc import Iterator
from typing import NamedTuple

from earshot.extraction.document import BLOCK_TAGS, Element
from earshot.extraction.markup_patterns import BOILERPLATE_ROLES
from earshot.extraction.measurement import Node, NodeIndex
from earshot.extraction.scoring import TEXT_TAGS

MAX_BOX_SIZE = 1000
MAX_BOX_SHARE = 0.4
# An element whose own paragraphs have this share of the prose holds the running text.
MIN_RUNNING_TEXT_SHARE = 0.3
MIN_SERIES_LENGTH = 3


class Part(NamedTuple):
    node: Node
    is_box: bool
    # The article's paragraphs are siblings of `node`.
    is_in_running_text: bool


def list_parts(root: Node, nodes: NodeIndex) -> list[Part]:
    """Return the text elements and the outermost small boxes under `root`, in document order."""
    max_size = min(MAX_BOX_SIZE, root.text_size * MAX_BOX_SHARE)

    def iterate_parts(parent: Node) -> Iterator[Part]:
        children = [nodes[element] for element in parent.element[:]]
        size = parent.own_prose_size + sum(node.prose_size for node in children if node.tag == "p")
        is_running_text = size > min(root.prose_size * MIN_RUNNING_TEXT_SHARE, MAX_BOX_SIZE)
        # `parent` stands for the text that has no element of its own.
        if parent.own_prose_size:
            yield Part(parent, False, is_running_text)
        for child in children:
            if child.text_size and child.role not in BOILERPLATE_ROLES:
                is_container = _is_container(child)
                if is_container and child.text_size > max_size:
                    yield from iterate_parts(child)
                else:
                    yield Part(child, is_container, is_running_text)
            if parent.own_prose_size and (child.element.tail or "").strip():
                yield Part(parent, False, is_running_text)

    return list(iterate_parts(root))


def find_series(parts: list[Part]) -> set[Part]:
    """Return the boxes that share their style with other boxes, as an article's sections do."""
    groups = defaultdict(list)
    for part in parts:
        if part.is_box:
            groups[get_style_key(part.node.element)].append(part)
    return {
        box
        for boxes in groups.values()
        # A promotion can recur too, but always with the same text.
        if len({box.node.text_size for box in boxes}) >= MIN_SERIES_LENGTH
        for box in boxes
    }


def find_sections(parts: list[Part]) -> set[Part]:
    """Return the boxes that look like the article's text: all, if it has no running text."""
    containers = {part.node.parent for part in parts if part.is_in_running_text}
    text_styles = {
        get_style_key(node.element)
        for container in filter(None, containers)
        for node in (container, *container.iterate_ancestors())
    }
    return find_series(parts) | {
        part
        for part in parts
        if part.is_box
        and not part.is_in_running_text
        and (not text_styles or get_style_key(part.node.element) in text_styles)
    }


def get_style_key(element: Element) -> tuple[str, ...]:
    """Return the tag and the first class, because further classes often differ per instance."""
    return (element.tag, *element.get("class", "").split()[:1])


def _is_container(node: Node) -> bool:
    if node.tag in TEXT_TAGS or not len(node.element):
        return False
    return node.tag in BLOCK_TAGS or node.prose_size > 0
