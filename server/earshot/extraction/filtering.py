"""Removes interface labels and stray numbers."""

import re

from earshot.extraction.blocks import Block
from earshot.extraction.text_patterns import CALL_TO_ACTION, INTERFACE_LABEL, RELATED_LABEL

MAX_LABEL_LENGTH = 60
MIN_BUTTON_LINK_DENSITY = 0.9
ITEM_NUMBER = re.compile(r"[#0]?([1-9]\d?)[.)]?")
# A tag such as `[ad_1]` or `{{cta}}` that the publishing system failed to expand.
TEMPLATE_TAG = re.compile(r"\[[a-z]+(?:[_-]\w+| \w+=)[^\]]*\]|\{\{[^{}]+\}\}")
QUOTATION_OR_SENTENCE = re.compile(r'^["“„«].|\w\w\.$')


def remove_labels(blocks: list[Block]) -> list[Block]:
    return [block for block in blocks if not _is_label(block)]


def join_item_numbers(blocks: list[Block]) -> list[Block]:
    """Move the number of an item or a step, which has a block of its own, into the next block."""
    joined_blocks: list[Block] = []
    number = None
    last_number = 0
    for block in blocks:
        # Above a paragraph, a number out of sequence is a statistic.
        is_step = number == last_number + 1 and block.tag == "p" and block.text[:1].isupper()
        if number and (block.is_heading or is_step):
            html, text = f"{number}. {block.inner_html}", f"{number}. {block.text}"
            joined_blocks[-1] = block._replace(inner_html=html, text=text)
            last_number = number
        else:
            joined_blocks.append(block)
        match = ITEM_NUMBER.fullmatch(joined_blocks[-1].text)
        number = int(match[1]) if match else None
    return joined_blocks


def _is_label(block: Block) -> bool:
    """Match a block that is a button, or whose whole text is a label."""
    if not block.is_spoken:
        return False
    if block.link_density > MIN_BUTTON_LINK_DENSITY and CALL_TO_ACTION.search(block.text.lower()):
        return True
    if len(block.text) > MAX_LABEL_LENGTH or QUOTATION_OR_SENTENCE.search(block.text):
        return False
    if TEMPLATE_TAG.fullmatch(block.inner_html):
        return True
    return any(pattern.match(block.text.lower()) for pattern in (INTERFACE_LABEL, RELATED_LABEL))
