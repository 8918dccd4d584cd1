"""Gives an element the tag that its class or its style stands for."""

import re

from earshot.extraction.document import (
    BLOCK_TAGS,
    HEADING_TAGS,
    Element,
    get_preceding_text,
    get_text,
    remove_element,
)
from earshot.extraction.markup_patterns import Role
from earshot.extraction.measurement import LABEL_SIZE, Node, NodeIndex
from earshot.extraction.text import has_sentence_end

SCRIPT_TAGS = {"msub": "sub", "msup": "sup"}
NON_CODE_TAGS = ("pre", "table", "img", "iframe", *HEADING_TAGS)
# Some pages set all of their prose in a monospaced typeface.
MAX_CODE_SHARE = 0.3
MAX_SYMBOL_SIZE = 12
MIN_QUOTATION_SIZE = 50
MAX_QUOTATION_SIZE = 1000
# An operator, a call or a shell's prompt.
CODE_SYNTAX = re.compile(r"[={}<>_\\]|\w\(|\$\D")


def restore_tags(root: Element, nodes: NodeIndex, marked_nodes: list[Node]) -> None:
    for node in marked_nodes:
        if node.role is Role.CODE:
            node.role = None
            if node.text_size <= nodes[root].text_size * MAX_CODE_SHARE and _is_code_block(node):
                node.tag = node.element.tag = "pre"
        elif node.role is Role.QUOTE:
            node.role = None
            if _is_quotation(node):
                node.tag = node.element.tag = "blockquote"
        elif node.role is Role.BLOCK:
            node.role = None
            if _is_separate_line(node):
                node.element.tag = "div"
    for element in root.iterdescendants("code", "math"):
        if element.tag == "math":
            _restore_formula(nodes[element])
        elif _is_listing(nodes[element]):
            element.tag = "pre"


def _restore_formula(formula: Node) -> None:
    for script in formula.element.iter(*SCRIPT_TAGS):
        if len(script) == 2:
            script[1].tag = SCRIPT_TAGS[script.tag]
    # A sentence needs the text of a symbol that the page hides and displays as an image.
    wrapper = formula.parent
    if wrapper and wrapper.role is Role.HIDDEN and wrapper.text_size <= MAX_SYMBOL_SIZE:
        image = wrapper.element.getnext()
        if image is not None and image.tag == "img":
            wrapper.role = None
            remove_element(image)


def _is_code_block(node: Node) -> bool:
    if node.tag not in ("div", "p") or node.has_tag(*NON_CODE_TAGS):
        return False
    text = get_text(node.element)
    is_prose = has_sentence_end(text) or (text.endswith(":") and text[-2:-1].isalpha())
    return not is_prose and CODE_SYNTAX.search(text) is not None


def _is_quotation(node: Node) -> bool:
    """Reject a button such as "Get a quote", and a callout with a link."""
    if node.tag not in ("div", "p") or node.link_size or node.has_tag("form", "button"):
        return False
    is_nested = node.element.xpath("boolean(ancestor::blockquote | descendant::blockquote)")
    return MIN_QUOTATION_SIZE <= node.text_size <= MAX_QUOTATION_SIZE and not is_nested


def _is_listing(code: Node) -> bool:
    """Match a `code` element that is the whole text of a paragraph, unless it is a sentence."""
    block = code.get_block()
    fills_block = LABEL_SIZE < code.text_size == block.text_size and not block.link_size
    is_paragraph = fills_block and block.tag in ("div", "figure", "p")
    return is_paragraph and not has_sentence_end(get_text(code.element))


def _is_separate_line(node: Node) -> bool:
    """Match an inline element, unless its line break only wraps a sentence or a heading."""
    if node.tag in BLOCK_TAGS or node.tag == "a" or not node.text_size:
        return False
    preceding_text = get_preceding_text(node.element).strip()
    if preceding_text and not has_sentence_end(preceding_text):
        return False
    is_in_text = bool((node.element.tail or "").strip()) or get_text(node.element)[:1].islower()
    return not is_in_text and node.get_block().tag not in ("pre", *HEADING_TAGS)
