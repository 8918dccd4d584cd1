"""Converts an element tree into a flat list of blocks."""

from earshot.extraction.blocks import Block
from earshot.extraction.document import BLOCK_TAGS, Element
from earshot.extraction.images import convert_image
from earshot.extraction.paragraphs import LINE_BREAK, TextRun, TextStyle, build_paragraph
from earshot.extraction.urls import resolve_url

HEADING_TAGS = {"h1": "h2", "h2": "h2", "h3": "h3", "h4": "h4", "h5": "h4", "h6": "h4"}
STYLE_TAGS = {
    "b": "strong",
    "strong": "strong",
    "i": "em",
    "em": "em",
    "code": "code",
    "sub": "sub",
    "sup": "sup",
}


def convert_children(element: Element, base_url: str) -> list[Block]:
    converter = _Converter(base_url)
    converter.visit_children(element, TextStyle(), "p")
    converter.end_paragraph("p")
    return converter.blocks


class _Converter:
    def __init__(self, base_url: str) -> None:
        self.base_url = base_url
        self.blocks: list[Block] = []
        self.runs: list[TextRun] = []

    def visit_children(self, element: Element, style: TextStyle, block_tag: str) -> None:
        if element.text:
            self.runs.append(TextRun(element.text, style))
        for child in element:
            self.visit_element(child, style, block_tag)
            if child.tail:
                self.runs.append(TextRun(child.tail, style))

    def visit_element(self, element: Element, style: TextStyle, block_tag: str) -> None:
        tag = element.tag
        if tag == "br":
            self.runs.append(TextRun(LINE_BREAK, style))
        elif tag == "img" and (figure := convert_image(element, self.base_url)):
            self.end_paragraph(block_tag)
            self.blocks.append(figure)
        elif tag in BLOCK_TAGS:
            self.end_paragraph(block_tag)
            block_tag = HEADING_TAGS.get(tag, block_tag)
            self.visit_children(element, style, block_tag)
            self.end_paragraph(block_tag)
        else:
            if tag == "a":
                style = TextStyle(style.tags, resolve_url(element.get("href"), self.base_url))
            elif tag in STYLE_TAGS:
                style = TextStyle((*style.tags, STYLE_TAGS[tag]), style.url)
            self.visit_children(element, style, block_tag)

    def end_paragraph(self, tag: str) -> None:
        if paragraph := build_paragraph(tag, self.runs):
            self.blocks.append(paragraph)
        self.runs = []
