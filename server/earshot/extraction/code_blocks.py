"""Converts preformatted text."""

from html import escape

from earshot.extraction.blocks import Block
from earshot.extraction.document import Element


def convert_code(element: Element) -> list[Block]:
    """Return the block for `element`, or none if it is empty or only numbers another's lines."""
    for line_break in element.iter("br"):
        line_break.text = "\n"
    code = "".join(element.itertext())
    # An editor's markup has an element for each line, in place of line breaks.
    if "\n" not in code.strip():
        for line in element.iterdescendants("div", "p"):
            if not line.tail:
                line.tail = "\n"
        code = "".join(element.itertext())
    code = code.strip("\n").rstrip()
    is_in_table = next(element.iterancestors("td"), None) is not None
    is_gutter = is_in_table and all(map(str.isdigit, code.split()))
    return [Block("pre", escape(code), code)] if code and not is_gutter else []
