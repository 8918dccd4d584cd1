"""Separates appeals, credits and biographies that have no class from the author's prose.

A phrase alone decides nothing, because an author can write any phrase. With one further signal a
block becomes a note, which is shown but not spoken, and with more it is removed.
"""

import re
from itertools import accumulate

from earshot.extraction.blocks import Block, build_note, wrap_text_as_notes
from earshot.extraction.text import has_sentence_end, remove_quotations
from earshot.extraction.text_patterns import (
    BIOGRAPHY_PREDICATE,
    CONSENT_NOTICE,
    COPULA,
    CREDIT_LINE,
    DONATION_APPEAL,
    FOOTER_HEADING,
    INVITATION,
    METADATA_LINE,
    SOLICITATION,
)

MAX_LINE_LENGTH = 300
MAX_NOTE_LENGTH = 800
# A block is at an edge of the article if at most this much text lies beyond it.
MAX_EDGE_SHARE = 0.15
MAX_EDGE_LENGTH = 800
MIN_LINK_DENSITY = 0.25

# Two to four capitalized words, of which the first does not start an ordinary sentence.
PERSON_NAME = re.compile(r"(?!(?:The|But|And|Now|Auch|Der|Die) )(?:[A-ZÀ-Þ][\w.'’-]* ){2,4}")
# A press release quotes the person or the organization that it names as its author.
STATEMENT = re.compile(r'\b(?:said|says|added|sagte?)\b|: ?["“„«]')


def separate_notes(blocks: list[Block], author: str | None) -> list[Block]:
    offsets = list(accumulate((len(block.text) for block in blocks), initial=0))
    edge_length = min(offsets[-1] * MAX_EDGE_SHARE, MAX_EDGE_LENGTH)
    footer_index = _find_footer(blocks)
    kept_blocks: list[Block] = []
    for index, block in enumerate(blocks):
        remaining_length = offsets[-1] - offsets[index + 1]
        is_last_section = remaining_length <= min(MAX_NOTE_LENGTH, offsets[index])
        is_closing = remaining_length <= edge_length
        if (is_last_section and FOOTER_HEADING.match(block.text.lower())) or (
            is_closing and (_introduces_author(block, author) or index == footer_index)
        ):
            return [*kept_blocks, *wrap_text_as_notes(blocks[index:])]
        signal_count = _count_signals(block, is_closing or offsets[index] <= edge_length)
        if signal_count == 1 or (not signal_count and is_closing and _is_closing_note(block)):
            kept_blocks.append(build_note([block]))
        elif not signal_count:
            kept_blocks.append(block)
    return kept_blocks


def _introduces_author(block: Block, author: str | None) -> bool:
    """Match a paragraph that opens with the name of `author`, unless as a speaker."""
    if not author or " " not in author or block.tag != "p" or len(block.text) > MAX_NOTE_LENGTH:
        return False
    return block.text.startswith((f"{author} ", f"{author},")) and not STATEMENT.search(block.text)


def _find_footer(blocks: list[Block]) -> int | None:
    """Return the index of the first divider, if each paragraph below it is linked or italic."""
    index = next((index for index, block in enumerate(blocks) if block.tag == "hr"), len(blocks))
    paragraphs = [block for block in blocks[index:] if block.is_spoken and not block.is_heading]
    return index if all(block.links or block.is_italic for block in paragraphs) else None


def _count_signals(block: Block, is_at_edge: bool) -> int:
    """Return the number of signals that confirm a phrase in `block`, or 0 if it has no phrase."""
    if not (block.tag == "p" or block.is_heading) or len(block.text) > MAX_NOTE_LENGTH:
        return 0
    text = remove_quotations(block.text).lower()
    if len(text) > MAX_LINE_LENGTH and "cookie" not in text:
        return 0
    is_linked = block.link_density >= MIN_LINK_DENSITY
    is_fragment = not block.is_heading and not has_sentence_end(block.text)
    # A lead is both at an edge and emphasized, so these two are one signal.
    signal_count = sum((is_at_edge or block.is_emphasized, is_linked, is_fragment))
    appeals = [SOLICITATION] if len(text) <= MAX_LINE_LENGTH else []
    if "cookie" in text:
        appeals.append(CONSENT_NOTICE)
    # An appeal that opens the block addresses the visitor, which is enough for a note.
    if any(appeal.match(text) for appeal in appeals):
        return max(signal_count, 1)
    if signal_count and (_is_credit(text) or any(appeal.search(text) for appeal in appeals)):
        return signal_count
    return 0


def _is_credit(text: str) -> bool:
    is_metadata = METADATA_LINE.match(text) and not has_sentence_end(text)
    return len(text) <= MAX_LINE_LENGTH and bool(is_metadata or CREDIT_LINE.match(text))


def _is_closing_note(block: Block) -> bool:
    """Match a biography, an appeal, or the linked italics that are customary for both."""
    if block.tag != "p" or len(block.text) > MAX_NOTE_LENGTH:
        return False
    text = remove_quotations(block.text).lower()
    if DONATION_APPEAL.search(text) or (block.is_italic and block.links):
        return True
    return _is_biography(block) or (
        bool(block.links or block.is_emphasized) and _is_invitation(text)
    )


def _is_invitation(text: str) -> bool:
    """A long `text`, or one whose second half invites, has the author's own conclusion too."""
    invitation = INVITATION.search(text) if len(text) <= MAX_LINE_LENGTH else None
    return invitation is not None and invitation.start() <= len(text) / 2


def _is_biography(block: Block) -> bool:
    """Match `Name is …` with a writer's occupation, or in italics."""
    name = PERSON_NAME.match(block.text)
    predicate = COPULA if block.is_italic else BIOGRAPHY_PREDICATE
    return name is not None and predicate.match(block.text[name.end() :].lower()) is not None
