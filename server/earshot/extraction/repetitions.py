"""Removes the text that a page's layout displays twice."""

import re
from html import unescape

from earshot.extraction.blocks import Block
from earshot.extraction.document import Element, get_text
from earshot.extraction.markup_patterns import Role
from earshot.extraction.measurement import Node, NodeIndex
from earshot.extraction.text import QUOTATION, normalize_text

TAG = re.compile(r"<[^>]*>")
MIN_PULL_QUOTE_LENGTH = 25
PULL_QUOTE_DISTANCE = 10
MAX_ATTRIBUTION_LENGTH = 100
# A shorter text can recur in a caption, in a pull quote or in several items.
MIN_COPY_SIZE = 800


def remove_pull_quotes(blocks: list[Block]) -> list[Block]:
    """Remove each quotation that repeats a passage of a nearby paragraph."""
    return [
        block
        for index, block in enumerate(blocks)
        if block.tag != "blockquote" or not _is_pull_quote(blocks, index)
    ]


def mark_layout_copies(root: Element, nodes: NodeIndex) -> None:
    """Hide each box that repeats an earlier one in other markup, as a copy for phones does."""
    boxes_by_size: dict[int, Node] = {}
    for element in root.iterdescendants("div", "section"):
        box = nodes[element]
        is_wrapped = box.parent is not None and box.parent.prose_size == box.prose_size
        if box.prose_size >= MIN_COPY_SIZE and box.weight >= nodes[root].weight and not is_wrapped:
            original = boxes_by_size.setdefault(box.prose_size, box).element
            if original.get("class") != element.get("class") and _has_same_text(original, element):
                box.role = Role.HIDDEN


def _has_same_text(first: Element, second: Element) -> bool:
    return normalize_text(get_text(first)) == normalize_text(get_text(second))


def _is_pull_quote(blocks: list[Block], index: int) -> bool:
    key = normalize_text(_remove_attribution(blocks[index]))
    neighbours = blocks[max(index - PULL_QUOTE_DISTANCE, 0) : index + PULL_QUOTE_DISTANCE]
    texts = (block.text for block in neighbours if block.tag == "p" and len(block.text) >= len(key))
    return len(key) >= MIN_PULL_QUOTE_LENGTH and any(key in normalize_text(text) for text in texts)


def _remove_attribution(quote: Block) -> str:
    """Return the text in the quotation marks or the first paragraph, if only a name follows it."""
    quotation = QUOTATION.match(quote.text)
    text = quotation[0] if quotation else unescape(TAG.sub("", quote.inner_html.partition("\n")[0]))
    return text if len(quote.text) - len(text) <= MAX_ATTRIBUTION_LENGTH else quote.text
