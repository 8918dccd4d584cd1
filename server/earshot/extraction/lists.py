"""Converts bulleted and numbered lists."""

from collections.abc import Callable
from html import escape
from typing import TypeAlias

from earshot.extraction.blocks import NOTE_ATTRIBUTE, Block, has_only_text, wrap_blocks, wrap_inline
from earshot.extraction.document import Element
from earshot.extraction.text import collapse_whitespace

ChildConverter: TypeAlias = Callable[[Element], list[Block]]

MAX_NUMBER_LENGTH = 4


def is_list(element: Element) -> bool:
    return element.tag in ("ol", "ul") and element.find("li") is not None


def convert_list(element: Element, convert_children: ChildConverter) -> list[Block]:
    """Return `element` as one block, or as several if it counts down or has media or notes."""
    items = _convert_items(element, convert_children)
    return _convert_bare_text(element.text) + _wrap_items(element, items)


def _convert_items(element: Element, convert_children: ChildConverter) -> list[list[Block]]:
    """Many editors put a nested list or further text after its `li`, and not inside it."""
    items: list[list[Block]] = []
    for child in element:
        if items and is_list(child) and NOTE_ATTRIBUTE not in child.attrib:
            items[-1] += convert_list(child, convert_children)
        else:
            items.append(convert_children(child))
        items[-1] += _convert_bare_text(child.tail)
    return [item for item in items if item]


def _convert_bare_text(text: str | None) -> list[Block]:
    line = collapse_whitespace(text or "")
    return [Block("p", escape(line, quote=False), line)] if any(map(str.isalnum, line)) else []


def _wrap_items(element: Element, items: list[list[Block]]) -> list[Block]:
    if element.tag == "ol":
        numbers = _list_numbers(element, len(items))
        items = list(map(_remove_number, items, numbers))
        if numbers.step < 0 or not all(map(has_only_text, items)):
            return [block for item in map(_split_item, items, numbers) for block in item]
    blocks = [block for item in items for block in item]
    if not has_only_text(blocks):
        return blocks
    children = [wrap_inline("li", item) for item in items]
    return [wrap_blocks(element.tag, children, {"start": element.get("start")})]


def _list_numbers(element: Element, item_count: int) -> range:
    start, is_reversed = element.get("start", ""), "reversed" in element.attrib
    has_start = start.isdecimal() and len(start) <= MAX_NUMBER_LENGTH
    if is_reversed:
        first_number = int(start) if has_start else item_count
        return range(first_number, first_number - item_count, -1)
    first_number = int(start) if has_start else 1
    return range(first_number, first_number + item_count)


def _remove_number(item: list[Block], number: int) -> list[Block]:
    """Remove the block in which a template repeats the `number` of a list's `item`."""
    return item[1:] if len(item) > 1 and item[0].text.rstrip(".)") == str(number) else item


def _split_item(item: list[Block], number: int) -> list[Block]:
    """Return the opening paragraph of `item` as a list that starts at `number`, then the rest."""
    if item[0].tag != "p":
        return item
    return [wrap_blocks("ol", [wrap_inline("li", item[:1])], {"start": str(number)}), *item[1:]]
