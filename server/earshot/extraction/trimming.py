"""Removes the title, bylines and interface labels that surround an article's prose."""

import re
from itertools import islice, pairwise, takewhile, zip_longest

from earshot.extraction.blocks import Block, build_note
from earshot.extraction.listicles import ITEM_NUMBER
from earshot.extraction.text import has_sentence_end, normalize_text
from earshot.extraction.titles import measure_overlap

TITLE_SEARCH_BLOCK_COUNT = 10
MIN_TITLE_OVERLAP = 0.8
MIN_PROSE_SIZE = 100
MIN_PHRASE_SIZE = 45
MAX_LINK_DENSITY = 0.6
# More short lines than this are content, such as a poem or a list of results.
MAX_TRIMMED_LINE_COUNT = 6
MAX_TRIMMED_SHARE = 0.15
# Further down, "By Edda Quill" more often names the author of a reviewed work.
BYLINE_SEARCH_BLOCK_COUNT = 4
# A date and a time, which a second timestamp or a reading time can follow.
TIMESTAMP_LINE = re.compile(
    r"(?:\w+:? ){0,2}\d\d?[./]\d\d?[./]\d{4}\W{1,3}\d\d?:\d\d(?:\D{1,20}\d[\d\W]{0,16})?\D{0,5}"
)
NAME_WORD = r"[A-ZÀ-Þ][\w.'’-]*"
BYLINE = re.compile(
    rf"(?i:by|von|par|por|di|door):? {NAME_WORD} {NAME_WORD}"
    rf"(?:(?:,| and| und| et| y| e| en| &)? {NAME_WORD}){{0,12}}(?<!\.)"
)
# The verb makes this a byline, whichever titles and affiliations follow the name.
CONTRIBUTOR_LINE = re.compile(
    r"(?i:(?:written|words|posted|edited|authored|fact.checked|(?:\w+ )?reviewed) by):? "
    rf"{NAME_WORD} .{{2,200}}\w"
)


def remove_title(blocks: list[Block], titles: set[str]) -> list[Block]:
    """Remove the block that repeats one of `titles`, and the labels above it."""
    title_keys = list(map(normalize_text, titles))
    max_length = 2 * max(map(len, titles))
    for index, block in enumerate(blocks[:TITLE_SEARCH_BLOCK_COUNT]):
        key = normalize_text(block.text) if len(block.text) <= max_length else ""
        if any(measure_overlap(key, title_key) >= MIN_TITLE_OVERLAP for title_key in title_keys):
            content = [other for other in blocks[:index] if other.is_media or _is_prose(other)]
            return content + blocks[index + 1 :]
    return blocks


def remove_byline(blocks: list[Block]) -> list[Block]:
    """Remove a byline or a timestamp below the lead, which `trim_edges` does not reach."""
    text_indexes = (index for index, block in enumerate(blocks) if block.text)
    end = next(islice(text_indexes, BYLINE_SEARCH_BLOCK_COUNT, None), len(blocks))
    head, rest = blocks[:end], blocks[end:]
    bylines = [block for block in head if _is_byline(block)]
    # A roundup of books has such a line below each title.
    if not bylines or any(
        block.is_heading and BYLINE.fullmatch(line.text) for block, line in pairwise(rest)
    ):
        return blocks
    # A heading above both the byline and the prose is a kicker or a subtitle.
    header = list(takewhile(lambda block: not _is_prose(block), head[: head.index(bylines[-1])]))
    return [
        build_note([block]) if block.is_heading and block in header else block
        for block in head
        if block not in bylines
    ] + rest


def trim_edges(blocks: list[Block]) -> list[Block]:
    """Remove the text fragments before the first block of prose and after the last."""
    indexes = range(len(blocks))
    end = next((index + 1 for index in reversed(indexes) if _is_prose(blocks[index])), 0)
    if not end:
        return blocks
    start = next(
        index for index in indexes if _is_prose(blocks[index]) or _is_lead_in(blocks[index])
    )
    head, body, tail = blocks[:start], blocks[start:end], blocks[end:]
    if head and _is_marginal(head, blocks):
        head = [
            block
            for index, block in enumerate(head)
            if _is_unspoken(block) or _is_introduction(block, head) or _is_section_text(head, index)
        ]
    if tail and _is_marginal(tail, blocks):
        # A field such as "Price: £4" belongs to the last item if the other items have it too.
        labels = {
            block.text.partition(":")[0] for block in body if block.tag == "p" and ":" in block.text
        }
        item_numbers = set(filter(None, map(_read_item_number, body)))
        tail = [
            block
            for block, next_block in zip_longest(tail, tail[1:])
            if _is_unspoken(block)
            or _introduces_media(block, next_block)
            or block.text.partition(": ")[0] in labels
            or _read_item_number(block) - 1 in item_numbers
        ]
    return head + body + tail


def _is_byline(block: Block) -> bool:
    patterns = () if block.is_heading else (BYLINE, CONTRIBUTOR_LINE, TIMESTAMP_LINE)
    return any(pattern.fullmatch(block.text) for pattern in patterns)


def _is_prose(block: Block) -> bool:
    if block.is_heading or not block.text:
        return False
    size = block.unlinked_size
    if size >= MIN_PROSE_SIZE or block.tag in ("table", "pre"):
        return True
    if block.link_density > MAX_LINK_DENSITY:
        return False
    is_phrase = size >= MIN_PHRASE_SIZE and not any(mark in block.text for mark in ":|·•/")
    return has_sentence_end(block.text) or (not block.links and (is_phrase or block.tag != "p"))


def _read_item_number(block: Block) -> int:
    """Return the number that opens the line in `block`, or 0."""
    match = ITEM_NUMBER.match(block.text) if block.tag == "p" else None
    return int(match[1]) if match else 0


def _is_lead_in(block: Block) -> bool:
    return block.tag == "p" and block.text.endswith(":") and block.unlinked_size >= MIN_PHRASE_SIZE


def _is_unspoken(block: Block) -> bool:
    return block.is_media or block.is_note


def _is_introduction(block: Block, head: list[Block]) -> bool:
    """Match a heading, or a salutation or lead-in directly above the prose."""
    is_lead_in = block is head[-1] and block.text.endswith((",", ":", "："))
    return is_lead_in or (block.is_heading and not block.links)


def _is_section_text(head: list[Block], index: int) -> bool:
    """Match an unlinked line between two headings of one level."""
    if not 0 < index < len(head) - 1:
        return False
    heading, line, next_block = head[index - 1 : index + 2]
    return heading.is_heading and heading.tag == next_block.tag and not heading.links + line.links


def _introduces_media(block: Block, next_block: Block | None) -> bool:
    return block.tag == "p" and not block.links and next_block is not None and next_block.is_media


def _is_marginal(edge: list[Block], blocks: list[Block]) -> bool:
    line_count = sum(block.tag == "p" and not block.links for block in edge)
    max_size = sum(block.unlinked_size for block in blocks) * MAX_TRIMMED_SHARE
    size = sum(block.unlinked_size for block in edge)
    return line_count <= MAX_TRIMMED_LINE_COUNT and size <= max_size
