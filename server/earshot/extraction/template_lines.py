"""Classifies the short lines that a page's template, rather than its author, marks up.

An author's editor writes paragraphs, headings and lists. A line in a `div` with a class is a
heading in other markup, a heading's kicker, or the label of a widget, such as a price or a button.
"""

import re
from collections import defaultdict
from html import escape
from itertools import groupby

from earshot.extraction.blocks import Block, build_note
from earshot.extraction.text import has_sentence_end, measure_text

MAX_LINE_SIZE = 100
MIN_STATEMENT_WORD_COUNT = 6
MIN_SERIES_LENGTH = 3
# More labels than this are the article itself, such as a poem or a list of results.
MAX_LABEL_SHARE = 0.02
MAX_LABEL_LENGTH = 200
# Images and notes can lie between a heading and its text.
MAX_NEIGHBOUR_DISTANCE = 3
HEADING_NAME = re.compile(
    r"tit(?:le|el|re|[uo]lo)|head(?!er[_-])|question|name(?![\w-])|\bh[1-6]\b", re.I
)
CONTENT_NAME = re.compile(
    r"ingredient|instruction|\bparagraph\b|poem|verse|stanza|lyric|rich-?text", re.I
)
ATTRIBUTION_DASHES = ("—", "–", "-")
KICKER_START = re.compile(r"[^\W\d]{2}")
# A lead-in, a field such as "Price: £4", or several sentences.
CLAUSE_BREAK = re.compile(r"[:：](?: |$)|\w\w[.!?] [A-Z]")


def classify_template_lines(blocks: list[Block]) -> list[Block]:
    """Turn each line of `blocks` that a template marks up into a heading or into a note."""
    blocks = blocks.copy()
    groups = _group_lines(blocks)
    for index in [index for indexes in groups for index in _find_headings(blocks, indexes)]:
        blocks[index] = blocks[index]._replace(tag="h4")
    kickers = {index for indexes in groups for index in _find_kickers(blocks, indexes)}
    for index in kickers:
        heading_index = _find_text_index(blocks, index, 1)
        blocks[heading_index] = _add_kicker(blocks[heading_index], blocks[index].text)
    labels = {index for indexes in groups for index in indexes if _is_label(blocks, index)}
    label_length = sum(len(blocks[index].text) for index in labels - kickers)
    text_length = sum(len(block.text) for block in blocks)
    if label_length > max(text_length * MAX_LABEL_SHARE, min(MAX_LABEL_LENGTH, text_length / 5)):
        labels.clear()
    single_lines = (index for index in labels if labels.isdisjoint((index - 1, index + 1)))
    labels -= {index for index in single_lines if _is_statement(blocks[index])}
    classified_blocks: list[Block] = []
    kept_indexes = (index for index in range(len(blocks)) if index not in kickers)
    for is_label, run_indexes in groupby(kept_indexes, key=lambda index: index in labels):
        run = [blocks[index] for index in run_indexes]
        classified_blocks += [build_note(run)] if is_label else run
    return classified_blocks


def _group_lines(blocks: list[Block]) -> list[list[int]]:
    """Return the indexes of the lines of each class that is not a style of the author's text."""
    indexes_by_class = defaultdict(list)
    for index, block in enumerate(blocks):
        if block.container_class:
            indexes_by_class[block.container_class].append(index)
    return [
        indexes
        for class_name, indexes in indexes_by_class.items()
        if not (_is_text_style(blocks, indexes) or CONTENT_NAME.search(class_name))
    ]


def _is_text_style(blocks: list[Block], indexes: list[int]) -> bool:
    """Match the blocks of one class if they include a paragraph, or three phrases in a row."""
    if any(measure_text(blocks[index].text) > MAX_LINE_SIZE for index in indexes):
        return True
    phrases = {index for index in indexes if blocks[index].text.count(" ") > 2}
    return any({index + 1, index + 2} <= phrases for index in phrases)


def _find_text_index(blocks: list[Block], index: int, step: int) -> int:
    """Return the index of the nearest text in the direction of `step`, or else `index`."""
    neighbours = range(index + step, index + step * (MAX_NEIGHBOUR_DISTANCE + 1), step)
    indexes = (other for other in neighbours if 0 <= other < len(blocks) and blocks[other].text)
    return next(indexes, index)


def _is_series(blocks: list[Block], indexes: list[int]) -> bool:
    return len({blocks[index].text for index in indexes}) >= max(
        MIN_SERIES_LENGTH, len(indexes) - 1
    )


def _find_headings(blocks: list[Block], indexes: list[int]) -> list[int]:
    """Return those of `indexes` that open a list, or a section if named, bold or in a series."""
    titles = [index for index in indexes if _opens_section(blocks, index)]
    if len(titles) <= len(indexes) / 2:
        return []
    previous_texts = (blocks[_find_text_index(blocks, index, -1)].text for index in titles)
    is_series = _is_series(blocks, titles) and any(map(has_sentence_end, previous_texts))
    if is_series or HEADING_NAME.search(blocks[indexes[0]].container_class):
        return titles
    return [
        index
        for index in titles
        if blocks[index].inner_html.startswith("<strong>")
        or blocks[_find_text_index(blocks, index, 1)].tag in ("ol", "ul")
    ]


def _opens_section(blocks: list[Block], index: int) -> bool:
    line, next_block = blocks[index], blocks[_find_text_index(blocks, index, 1)]
    is_partly_bold = "<strong>" in line.inner_html and not line.is_emphasized
    is_value = sum(map(str.isalpha, line.text)) <= len(line.text) / 2
    is_attribution = line.text.startswith(ATTRIBUTION_DASHES) or " | " in line.text
    if is_partly_bold or is_value or is_attribution or line.text.endswith((".", ":")):
        return False
    is_text = not next_block.container_class or has_sentence_end(next_block.text)
    return is_text and next_block.is_spoken and not next_block.is_heading and next_block is not line


def _find_kickers(blocks: list[Block], indexes: list[int]) -> list[int]:
    """Return those of `indexes` that give each item of a roundup its award or its date."""
    kickers = [
        index
        for index in indexes
        if KICKER_START.match(blocks[index].text)
        and _is_label(blocks, index)
        and blocks[_find_text_index(blocks, index, 1)].is_heading
    ]
    # A line that closes each item follows the last heading too.
    is_leading = indexes[-1] in kickers and not blocks[indexes[0]].links
    return kickers if is_leading and _is_series(blocks, kickers) else []


def _add_kicker(heading: Block, kicker: str) -> Block:
    html = f"{escape(kicker, quote=False)}: {heading.inner_html}"
    return heading._replace(inner_html=html, text=f"{kicker}: {heading.text}")


def _is_label(blocks: list[Block], index: int) -> bool:
    """Reject a heading, prose, and the line that completes the paragraph above it."""
    line, previous_block = blocks[index], blocks[_find_text_index(blocks, index, -1)]
    is_unfinished = previous_block.tag == "p" and not has_sentence_end(previous_block.text)
    is_continuation = previous_block.text.endswith(":") or (
        is_unfinished and line.text[0].islower()
    )
    is_announced = is_continuation and not previous_block.container_class
    is_prose = has_sentence_end(line.text) or CLAUSE_BREAK.search(line.text)
    return not (line.is_heading or is_announced or is_prose)


def _is_statement(line: Block) -> bool:
    """Match an attribution, or a warning or a verdict, which has no link and no number."""
    words = line.text.split()
    is_phrase = len(words) >= MIN_STATEMENT_WORD_COUNT and all(word[0].isalpha() for word in words)
    return (is_phrase and not line.links) or line.text.startswith(ATTRIBUTION_DASHES)
