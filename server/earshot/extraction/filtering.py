"""Removes the blocks whose text is not part of the article."""

from earshot.extraction.blocks import Block
from earshot.extraction.text import has_sentence_end, normalize_text
from earshot.extraction.text_patterns import (
    CALL_TO_ACTION,
    CONSENT_NOTICE,
    CREDIT_LINE,
    INTERFACE_LABEL,
    METADATA_LINE,
    RELATED_LABEL,
    SOLICITATION,
)

MAX_LABEL_LENGTH = 60
MAX_LINE_LENGTH = 300
MAX_NOTICE_LENGTH = 800
MIN_BUTTON_LINK_DENSITY = 0.9
MIN_PULL_QUOTE_LENGTH = 25
PULL_QUOTE_DISTANCE = 10
OPENING_QUOTES = ('"', "“", "„", "«")


def remove_boilerplate_text(blocks: list[Block]) -> list[Block]:
    return [block for block in blocks if not _is_boilerplate(block)]


def remove_pull_quotes(blocks: list[Block]) -> list[Block]:
    """Remove each quotation that repeats a passage of a nearby paragraph."""
    return [
        block
        for index, block in enumerate(blocks)
        if block.tag != "blockquote" or not _is_repeated(blocks, index)
    ]


def _is_repeated(blocks: list[Block], index: int) -> bool:
    key = normalize_text(blocks[index].text)
    neighbours = blocks[max(index - PULL_QUOTE_DISTANCE, 0) : index + PULL_QUOTE_DISTANCE]
    return len(key) >= MIN_PULL_QUOTE_LENGTH and any(
        key in normalize_text(block.text) for block in neighbours if block.tag == "p"
    )


def _is_boilerplate(block: Block) -> bool:
    if not 0 < len(block.text) <= MAX_NOTICE_LENGTH or block.tag in ("pre", "table"):
        return False
    text = block.text.lower()
    if text.startswith(OPENING_QUOTES) and len(text) > 1:
        return False
    if block.link_density > MIN_BUTTON_LINK_DENSITY and CALL_TO_ACTION.search(text):
        return True
    return _is_label(text) or _is_site_line(text) or _is_consent_notice(text)


def _is_label(text: str) -> bool:
    return len(text) <= MAX_LABEL_LENGTH and bool(
        INTERFACE_LABEL.match(text) or RELATED_LABEL.match(text)
    )


def _is_site_line(text: str) -> bool:
    if len(text) > MAX_LINE_LENGTH:
        return False
    is_metadata = METADATA_LINE.match(text) and not has_sentence_end(text)
    return bool(is_metadata or CREDIT_LINE.match(text) or SOLICITATION.search(text))


def _is_consent_notice(text: str) -> bool:
    return "cookie" in text and CONSENT_NOTICE.search(text) is not None
