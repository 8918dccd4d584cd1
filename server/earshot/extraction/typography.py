"""Restores the text that only a page's style sheet or script would make readable."""

import re

from earshot.extraction.document import BLOCK_TAGS, Element, get_text, remove_element
from earshot.extraction.markup_patterns import Role
from earshot.extraction.measurement import Node
from earshot.extraction.text import remove_invalid_characters

DROP_CAP = re.compile(r"\W?[^\W\d]")
ONE_LETTER_WORDS = "AÀEÈÉIOYÅVWZВИОСУЯ"
# Cloudflare's encoding of an email address: a key byte, then each byte XORed with that key.
ENCODED_ADDRESS = re.compile(r"(?:[\da-f]{2}){2,255}")
# Bounds the searches for the text that follows a drop cap.
MAX_DROP_CAP_COUNT = 50


def restore_text(marked_nodes: list[Node]) -> None:
    for node in marked_nodes:
        if node.role is Role.ENCODED_ADDRESS:
            _decode_address(node.element)
        elif node.role is Role.LINE_BREAK and not node.text_size and not len(node.element):
            node.element.tag = "br"
    drop_caps = [node for node in marked_nodes if node.role is Role.DROP_CAP]
    for node in drop_caps[:MAX_DROP_CAP_COUNT]:
        _join_drop_cap(node.element)


def _decode_address(element: Element) -> None:
    if code := ENCODED_ADDRESS.fullmatch(element.get("data-cfemail", "")):
        key, *content = bytes.fromhex(code[0])
        remove_element(element)
        address = bytes(byte ^ key for byte in content).decode(errors="replace")
        element.text = remove_invalid_characters(address)


def _join_drop_cap(element: Element) -> None:
    """Move the letter in `element`, which can be an image or a block, to the rest of its word."""
    letter = element.get("alt") or get_text(element)
    if not DROP_CAP.fullmatch(letter):
        return
    # Text in uppercase is not the word's rest, but a copy for screen readers or an avatar's name.
    texts = element.xpath("following::text()[normalize-space()][1]")
    if texts and (text := texts[0]).lstrip()[:1].islower():
        is_spaced = element.tag not in BLOCK_TAGS and (element.tail or text)[0].isspace()
        separator = " " if is_spaced and letter[-1] in ONE_LETTER_WORDS else ""
        joined_text = remove_invalid_characters(letter + separator + text.lstrip())
        setattr(text.getparent(), "tail" if text.is_tail else "text", joined_text)
        remove_element(element)
