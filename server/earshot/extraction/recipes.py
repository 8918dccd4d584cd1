"""Restores a recipe's ingredients, which pages put in a sidebar, a form or a table."""

import re
from html import escape

from earshot.extraction.blocks import Block, wrap_blocks
from earshot.extraction.text_patterns import INGREDIENTS_HEADING, METHOD_HEADING

WORD = re.compile(r"\d+|[^\W\d]+")
# The share of the declared words that the page's own list of ingredients has.
MIN_WORD_SHARE = 0.7
MAX_LINE_LENGTH = 80


def restore_ingredients(blocks: list[Block], ingredients: tuple[str, ...]) -> list[Block]:
    """Add the declared `ingredients` to `blocks` as a list, unless these already speak them."""
    if not ingredients:
        return blocks
    words = _list_words(" ".join(ingredients))

    def has_ingredients(text: str) -> bool:
        return len(words & _list_words(text)) >= len(words) * MIN_WORD_SHARE

    if has_ingredients(" ".join(block.text for block in blocks if _may_list_ingredients(block))):
        return blocks
    items = wrap_blocks("ul", [Block("li", escape(line), line) for line in ingredients])
    for index, block in enumerate(blocks):
        if block.tag == "table" and has_ingredients(block.text):
            return [*blocks[:index], items, *blocks[index + 1 :]]
    index = _find_insertion_index(blocks)
    return [*blocks[:index], items, *blocks[index:]]


def _list_words(text: str) -> set[str]:
    return set(WORD.findall(text.lower()))


def _may_list_ingredients(block: Block) -> bool:
    has_lines = block.tag in ("ul", "ol") or "<br>" in block.inner_html
    line_count = block.inner_html.count("<li>") + block.inner_html.count("<br>") if has_lines else 1
    return block.is_spoken and len(block.text) <= MAX_LINE_LENGTH * line_count


def _find_insertion_index(blocks: list[Block]) -> int:
    """Return the index below the ingredients' heading, or else above the method."""
    for pattern, offset in ((INGREDIENTS_HEADING, 1), (METHOD_HEADING, 0)):
        for index, block in enumerate(blocks):
            if pattern.match(block.text.lower()):
                return index + offset
    steps = (
        index
        for index, block in enumerate(blocks)
        if block.tag == "ol" or block.text.startswith("1. ")
    )
    return next(steps, len(blocks))
