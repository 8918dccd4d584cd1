"""Distinguishes data tables from layout tables, and converts the former."""

from collections.abc import Callable

from earshot.extraction.blocks import Block, wrap_blocks, wrap_inline
from earshot.extraction.document import Element, get_text

# Narration skips tables, so a table that holds prose has to be read as paragraphs.
MAX_CELL_LENGTH = 400
SPAN_ATTRIBUTES = ("colspan", "rowspan")


def is_data_table(table: Element) -> bool:
    if table.get("role") == "presentation" or table.xpath("boolean(.//table | .//pre)"):
        return False
    if table.find(".//th") is not None:
        return True
    multi_column_row_count = sum(len(row) > 1 for row in table.iter("tr"))
    return multi_column_row_count > 1 and all(
        len(get_text(cell)) <= MAX_CELL_LENGTH for cell in table.iter("td")
    )


def convert_table(table: Element, convert_children: Callable[[Element], list[Block]]) -> Block:
    def convert_cell(cell: Element) -> Block:
        spans = {name: value for name, value in cell.items() if name in SPAN_ATTRIBUTES}
        return wrap_inline(cell.tag, convert_children(cell), spans)

    sections: dict[str, list[Block]] = {"thead": [], "tbody": []}
    for row in table.iter("tr"):
        if cells := [convert_cell(cell) for cell in row.iterchildren("th", "td")]:
            section_tag = "thead" if row.getparent().tag == "thead" else "tbody"
            sections[section_tag].append(wrap_blocks("tr", cells))
    children = [convert_cell(caption) for caption in table.iterchildren("caption")]
    children += [wrap_blocks(tag, rows) for tag, rows in sections.items() if rows]
    return wrap_blocks("table", children)
