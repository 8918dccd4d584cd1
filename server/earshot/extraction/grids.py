"""Converts the rows of ratings, prices or specifications that a page lays out without a `table`."""

import re
from itertools import groupby

from earshot.extraction.blocks import NOTE_ATTRIBUTE, Block, wrap_blocks, wrap_inline
from earshot.extraction.conversion import convert_children
from earshot.extraction.document import BLOCK_TAGS, Element, get_text, remove_element
from earshot.extraction.filtering import ITEM_NUMBER
from earshot.extraction.measurement import Node, NodeIndex
from earshot.extraction.media import MediaIndex
from earshot.extraction.products import PRICE
from earshot.extraction.roles import MAX_ATTRIBUTE_LENGTH
from earshot.extraction.text import has_sentence_end, remove_invalid_characters

MIN_ROW_COUNT = 3
MAX_MEAN_CELL_SIZE = 50
MAX_ROW_SIZE = 400
STRUCTURE_TAGS = ("h1", "h2", "h3", "ul", "ol", "table", "pre")
# An amount, a score or a range, with at most a short unit.
VALUE = re.compile(r"\W{0,2}[\d¼-¾⅐-⅞][\d\W]{0,18}[^\W\d]{0,6}\W?")
INGREDIENT_NAME = re.compile("ingredient|zutat", re.IGNORECASE)


def convert_grids(root: Element, nodes: NodeIndex, media: MediaIndex, base_url: str) -> None:
    """Add to `media` a table for each run of similar rows, and join the cells of a single row."""
    rows = {
        node.find_wrapper(node.text_size): cells
        for element in root.iterdescendants("div", "li", "dl")
        if (cells := _list_cells(node := nodes[element], nodes))
    }
    for parent in filter(None, dict.fromkeys(row.parent for row in rows)):
        children = [node for child in parent.element if (node := nodes[child]).text_size]
        for cell_count, group in groupby(children, key=lambda child: len(rows.get(child, ()))):
            if cell_count:
                _convert_rows({row: rows[row] for row in group}, media, base_url)
    for term in list(root.iter("dt")):
        _join_definition(term, nodes, media)


def _join_definition(term: Element, nodes: NodeIndex, media: MediaIndex) -> None:
    """Join `term` and its definition, if that is one short line and `term` is not a question."""
    definition, label = nodes.get(term.getnext()), get_text(term).rstrip(": ")
    if not definition or definition.tag != "dd" or not label or has_sentence_end(label):
        return
    if 0 < definition.text_size <= MAX_MEAN_CELL_SIZE and not definition.has_tag("br", "li", "p"):
        _replace_cells(
            [term, definition.element], f"{label}: {get_text(definition.element)}", media
        )


def _list_cells(row: Node, nodes: NodeIndex) -> list[Element]:
    """Return the cells of `row`, or none if it is not a row of short values."""
    if row.own_text_size or not row.text_size or len(row.element) < 2:
        return []
    if row.element.get("role") == "row":
        return list(row.element)
    if row.text_size > MAX_ROW_SIZE:
        return []
    cells = [cell for cell in row.element if nodes[cell].text_size]
    is_row = len(cells) > 1 and all(cell.tag in BLOCK_TAGS for cell in cells)
    is_short = row.text_size <= MAX_MEAN_CELL_SIZE * len(cells)
    return cells if is_row and is_short and not row.has_tag(*STRUCTURE_TAGS) else []


def _convert_rows(rows: dict[Node, list[Element]], media: MediaIndex, base_url: str) -> None:
    first_row = next(iter(rows))
    path = list(rows[first_row][0].iterancestors())
    if any(element.get(NOTE_ATTRIBUTE) is not None for element in path):
        return
    texts = [[get_text(cell) for cell in cells] for cells in rows.values()]
    class_names = (element.get("class", "")[:MAX_ATTRIBUTE_LENGTH] for element in path)
    is_recipe = any(map(INGREDIENT_NAME.search, class_names))
    is_declared = any(element.get("role") == "row" for element in path[:1])
    if len(rows) >= MIN_ROW_COUNT and not is_recipe and (is_declared or _is_data(texts)):
        media[first_row.element] = _build_table(list(rows.values()), media, base_url)
        for row in rows:
            remove_element(row.element)
    elif len(texts[0]) == 2:
        for cells, (first_text, second_text) in zip(rows.values(), texts, strict=True):
            if line := _join_cells(first_text, second_text, is_recipe):
                _replace_cells(cells, line, media)


def _replace_cells(cells: list[Element], line: str, media: MediaIndex) -> None:
    """Replace the text of `cells` with `line`, unless that would lose a link or an image."""
    if not any(element in media or element.tag == "a" for cell in cells for element in cell.iter()):
        for cell in cells:
            remove_element(cell)
        cells[0].text = remove_invalid_characters(line)


def _is_data(texts: list[list[str]]) -> bool:
    """Match rows that give a label its value or its price, unlike steps, stanzas and dates."""

    def has_value(cells: list[str]) -> bool:
        return any(map(VALUE.match, cells[1:])) or any(map(PRICE.search, cells))

    return sum(map(has_value, texts)) > len(texts) / 2


def _join_cells(first_text: str, second_text: str, is_recipe: bool) -> str | None:
    """Return a label and its value, or a quantity and its noun, as one line."""
    if VALUE.fullmatch(first_text):
        is_step = ITEM_NUMBER.fullmatch(first_text) and not second_text[:1].islower()
        return f"{first_text} {second_text}" if is_recipe or not is_step else None
    is_field = first_text and VALUE.fullmatch(second_text) and not has_sentence_end(first_text)
    return f"{first_text.rstrip(': ')}: {second_text}" if is_field else None


def _build_table(rows: list[list[Element]], media: MediaIndex, base_url: str) -> Block:
    def build_row(cells: list[Element]) -> Block:
        contents = (convert_children(cell, media, base_url) for cell in cells)
        return wrap_blocks("tr", [wrap_inline("td", blocks) for blocks in contents])

    return wrap_blocks("table", [wrap_blocks("tbody", list(map(build_row, rows)))])
