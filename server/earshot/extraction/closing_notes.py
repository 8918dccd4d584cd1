"""Removes the author biographies and donation appeals that follow an article without markup."""

import re

from earshot.extraction.blocks import Block
from earshot.extraction.text_patterns import BIOGRAPHY_HEADING, BIOGRAPHY_PREDICATE, DONATION_APPEAL

# Earlier in an article, the same phrases are usually its subject.
MAX_NOTE_BLOCK_COUNT = 5
MIN_BODY_BLOCK_COUNT = 2
MAX_NOTE_LENGTH = 800

QUOTATION = re.compile(r'["“„«].*?(?:["”“»]|$)')
# Two to four capitalized words, of which the first does not start an ordinary sentence.
PERSON_NAME = re.compile(r"(?!(?:The|But|And|Now|Auch|Der|Die) )(?:[A-ZÀ-Þ][\w.'’-]* ){2,4}")


def remove_closing_notes(blocks: list[Block]) -> list[Block]:
    text_indexes = [index for index, block in enumerate(blocks) if block.text]
    closing_indexes = text_indexes[MIN_BODY_BLOCK_COUNT:][-MAX_NOTE_BLOCK_COUNT:]
    kept_blocks = []
    for index, block in enumerate(blocks):
        is_closing = index in closing_indexes
        if is_closing and BIOGRAPHY_HEADING.match(block.text.lower()):
            break
        if not (is_closing and _is_note(block)):
            kept_blocks.append(block)
    return kept_blocks


def _is_note(block: Block) -> bool:
    if block.tag != "p" or len(block.text) > MAX_NOTE_LENGTH:
        return False
    unquoted_text = QUOTATION.sub("", block.text).lower()
    return _is_biography(block.text) or DONATION_APPEAL.search(unquoted_text) is not None


def _is_biography(text: str) -> bool:
    name = PERSON_NAME.match(text)
    return name is not None and BIOGRAPHY_PREDICATE.match(text[name.end() :].lower()) is not None
