"""Converts an element tree into a flat list of blocks."""

import re
from collections.abc import Mapping

from earshot.extraction.blocks import (
    NOTE_ATTRIBUTE,
    Block,
    has_only_text,
    wrap_blocks,
    wrap_text_as_notes,
)
from earshot.extraction.code_blocks import convert_code
from earshot.extraction.document import BLOCK_TAGS, Element
from earshot.extraction.lists import convert_list, is_list
from earshot.extraction.paragraphs import (
    LINE_BREAK,
    PLAIN_STYLE,
    SPACE,
    TextRun,
    TextStyle,
    build_paragraphs,
    extend_style,
    needs_space,
)
from earshot.extraction.parsing import parse_document, strip_non_content
from earshot.extraction.tables import convert_table, is_data_table
from earshot.extraction.text import has_sentence_end

OUTPUT_HEADING_TAGS = {
    **{"h1": "h2", "h2": "h2", "h3": "h3"},
    **dict.fromkeys(("h4", "h5", "h6", "summary"), "h4"),
}
SENTENCE_REST = re.compile(r"\s*[a-zß-ÿ,.;)]")
CONTAINER_TAGS = {"div", "figure", "header", "section"}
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
        self._container_class = ""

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
            # A footnote or an image in the middle of a sentence follows its paragraph.
            if tag in BLOCK_TAGS or (element in self._media and not self._is_in_sentence(element)):
                self._end_paragraph(block_tag)
        elif tag in BLOCK_TAGS:
            self._end_paragraph(block_tag)
            child_block_tag = OUTPUT_HEADING_TAGS.get(tag, "p" if tag == "p" else block_tag)
            outer_class = self._container_class
            is_container = tag in CONTAINER_TAGS and child_block_tag == "p"
            self._container_class = element.get("class", outer_class) if is_container else ""
            self._visit_children(element, style, child_block_tag)
            self._end_paragraph(child_block_tag)
            # The text that follows a `p` in its container is the author's too.
            self._container_class = "" if tag == "p" else outer_class
        elif tag == "br":
            self._runs.append(LINE_BREAK)
        elif tag not in FALLBACK_TAGS:
            self._visit_children(element, extend_style(style, element, self._base_url), block_tag)

    def _is_in_sentence(self, element: Element) -> bool:
        text = self._runs[-1].text.rstrip() if self._runs else ""
        continues = SENTENCE_REST.match(element.tail or "") is not None
        return continues and bool(text) and not has_sentence_end(text)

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
                return convert_code(element)
            case "blockquote":
                children = self._convert_nested(element)
                return (
                    [wrap_blocks("blockquote", children)] if has_only_text(children) else children
                )
            case "ul" | "ol" if is_list(element):
                return convert_list(element, self._convert_nested)
            case "table" if is_data_table(element):
                return [convert_table(element, self._convert_nested)]
        return None

    def _end_paragraph(self, tag: str) -> None:
        if self._runs:
            self._blocks += build_paragraphs(tag, self._runs, self._container_class)
            self._runs = []
        if self._pending_blocks:
            self._blocks += self._pending_blocks
            self._pending_blocks = []
