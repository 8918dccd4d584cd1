"""Converts an element tree into a flat list of blocks."""

import re
from collections.abc import Mapping
from html import escape

from earshot.extraction.blocks import (
    NOTE_ATTRIBUTE,
    Block,
    wrap_blocks,
    wrap_inline,
    wrap_text_as_notes,
)
from earshot.extraction.document import BLOCK_TAGS, Element
from earshot.extraction.paragraphs import (
    LINE_BREAK,
    PLAIN_STYLE,
    SPACE,
    TextRun,
    TextStyle,
    build_paragraphs,
    needs_space,
)
from earshot.extraction.parsing import parse_document, strip_non_content
from earshot.extraction.tables import convert_table, is_data_table
from earshot.extraction.urls import resolve_url

OUTPUT_HEADING_TAGS = {
    **{"h1": "h2", "h2": "h2", "h3": "h3"},
    **dict.fromkeys(("h4", "h5", "h6", "summary"), "h4"),
}
STYLE_TAGS = {
    **{tag: tag for tag in ("strong", "em", "code", "sub", "sup")},
    **{"b": "strong", "i": "em", "kbd": "code", "samp": "code", "tt": "code"},
}
# The content of these is a fallback that browsers do not display.
FALLBACK_TAGS = {"audio", "iframe", "video"}
# A tag such as `[button size="big"]` or `[/button]` that the publishing system failed to expand.
SHORTCODE = re.compile(r"\[(?:[a-z][\w-]+\s+[\w-]+=[\"'“”„″][^\[\]]*|/[a-z][\w-]+)\]")


def convert_children(
    element: Element, media: Mapping[Element, Block], base_url: str
) -> list[Block]:
    """Return the content of `element` as blocks, with those of `media` at their positions."""
    return _Converter(media, base_url).convert_element(element)


def convert_text(text: str, base_url: str) -> list[Block]:
    """Return the blocks of `text`, which has one paragraph per line and may contain markup."""
    document = parse_document("<div>" + text.replace("\n", "<br><br>"))
    strip_non_content(document)
    return convert_children(document, {}, base_url)


class _Converter:
    def __init__(self, media: Mapping[Element, Block], base_url: str) -> None:
        self._media = media
        self._base_url = base_url
        self._blocks: list[Block] = []
        self._runs: list[TextRun] = []
        self._pending_blocks: list[Block] = []

    def convert_element(self, element: Element) -> list[Block]:
        self._visit_children(element, PLAIN_STYLE, "p")
        self._end_paragraph("p")
        return self._blocks

    def _convert_nested(self, element: Element) -> list[Block]:
        if element in self._media:
            return [self._media[element]]
        return convert_children(element, self._media, self._base_url)

    def _visit_children(self, element: Element, style: TextStyle, block_tag: str) -> None:
        if text := element.text:
            self._add_text(text, style)
        for child in element[:]:
            self._visit_element(child, style, block_tag)
            if tail := child.tail:
                self._add_text(tail, style)

    def _add_text(self, text: str, style: TextStyle) -> None:
        if "[" in text and "code" not in style.tags:
            text = SHORTCODE.sub("", text)
        if text and (self._runs or not text.isspace()):
            run = TextRun(text, style)
            if self._runs and needs_space(self._runs[-1], run):
                self._runs.append(SPACE)
            self._runs.append(run)

    def _visit_element(self, element: Element, style: TextStyle, block_tag: str) -> None:
        tag = element.tag
        if (blocks := self._convert_structure(element, tag)) is not None:
            self._pending_blocks += blocks
            # A footnote in the middle of a paragraph follows that paragraph.
            if tag in BLOCK_TAGS or element in self._media:
                self._end_paragraph(block_tag)
        elif tag in BLOCK_TAGS:
            self._end_paragraph(block_tag)
            child_block_tag = OUTPUT_HEADING_TAGS.get(tag, "p" if tag == "p" else block_tag)
            self._visit_children(element, style, child_block_tag)
            self._end_paragraph(child_block_tag)
        elif tag == "br":
            self._runs.append(LINE_BREAK)
        elif tag not in FALLBACK_TAGS:
            self._visit_children(element, self._extend_style(style, element), block_tag)

    def _extend_style(self, style: TextStyle, element: Element) -> TextStyle:
        if element.tag == "a":
            return TextStyle(style.tags, resolve_url(element.get("href"), self._base_url))
        tag = STYLE_TAGS.get(element.tag)
        return TextStyle((*style.tags, tag), style.url) if tag and tag not in style.tags else style

    def _convert_structure(self, element: Element, tag: str) -> list[Block] | None:
        """Return the blocks of an element that keeps its structure, or None for any other."""
        if element in self._media:
            return [self._media[element]]
        if element.get(NOTE_ATTRIBUTE) is not None:
            return list(wrap_text_as_notes(self._convert_nested(element)))
        match tag:
            case "hr":
                return [Block("hr")]
            case "pre":
                return _convert_code(element)
            case "blockquote":
                children = self._convert_nested(element)
                return [wrap_blocks("blockquote", children)] if _is_prose(children) else children
            case "ul" | "ol" if element.find("li") is not None:
                return self._convert_list(element)
            case "table" if is_data_table(element):
                return [convert_table(element, self._convert_nested)]
        return None

    def _convert_list(self, element: Element) -> list[Block]:
        items = [blocks for child in element if (blocks := self._convert_nested(child))]
        flattened_blocks = [block for blocks in items for block in blocks]
        if not _is_prose(flattened_blocks):
            return flattened_blocks
        if element.tag == "ol":
            items = [_remove_number(blocks, number) for number, blocks in enumerate(items, 1)]
        children = [wrap_inline("li", blocks) for blocks in items]
        return [wrap_blocks(element.tag, children, {"start": element.get("start")})]

    def _end_paragraph(self, tag: str) -> None:
        if self._runs:
            self._blocks += build_paragraphs(tag, self._runs)
            self._runs = []
        if self._pending_blocks:
            self._blocks += self._pending_blocks
            self._pending_blocks = []


def _is_prose(blocks: list[Block]) -> bool:
    return bool(blocks) and all(block.text for block in blocks)


def _remove_number(item: list[Block], number: int) -> list[Block]:
    """Remove the block in which a template repeats the `number` of a list's `item`."""
    return item[1:] if len(item) > 1 and item[0].text.rstrip(".)") == str(number) else item


def _convert_code(element: Element) -> list[Block]:
    for line_break in element.iter("br"):
        line_break.text = "\n"
    code = "".join(element.itertext()).strip("\n").rstrip()
    return [Block("pre", escape(code), code)] if code else []
