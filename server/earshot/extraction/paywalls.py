"""Recognizes an article of which a paywall shows only the start."""

import re
from itertools import chain, dropwhile, islice

from earshot.extraction.blocks import Block
from earshot.extraction.document import Element, get_text
from earshot.extraction.markup_patterns import Role
from earshot.extraction.measurement import Node, NodeIndex
from earshot.extraction.metadata import Metadata
from earshot.extraction.text import has_ellipsis_end, has_sentence_end, remove_quotations
from earshot.extraction.text_patterns import PAYWALL_PROMPT, SIGN_IN_PROMPT
from earshot.extraction.validation import measure_body

# Many pages declare a paywall and still deliver the whole text.
MAX_PREVIEW_SIZE = 1500
# The prices and benefits that follow a prompt. More prose than this continues the article.
MAX_OFFER_PROSE_SIZE = 400
MAX_PROMPT_SIZE = 250
MIN_PARAGRAPH_SIZE = 50
# How far after the article's container a prompt can be.
MAX_FOLLOWING_LINE_COUNT = 4
UNRELATED_ROLES = (Role.HIDDEN, Role.COMMENTS, Role.RELATED)
# As in `has-paywall` and `members-only`, but not `no-paywall`.
PAYWALL_NAME = re.compile(
    r"(?<!no)(?<!no[_-])(?:(?:pay|reg)wall|(?:member|subscriber)s?[_-]?only"
    r"|(?:gated|paid|premium|restricted)[_-]?(?:article|content))",
    re.IGNORECASE,
)


def is_preview(blocks: list[Block], root: Element, metadata: Metadata) -> bool:
    """Match a short text behind a declared paywall, or one that ends at any with an ellipsis."""
    if metadata.declares_paywall and measure_body(blocks) <= MAX_PREVIEW_SIZE:
        return True
    last_text = next((block.text for block in reversed(blocks) if block.is_spoken), "")
    return has_ellipsis_end(last_text) and (metadata.declares_paywall or _has_paywall_markup(root))


def mark_paywall_prompt(root: Element, nodes: NodeIndex) -> bool:
    """Mark a closing subscription prompt as boilerplate, and return whether it cuts the text."""
    lines = _list_closing_lines(root, nodes) + _list_following_lines(root, nodes)
    offer = list(
        dropwhile(lambda line: not _is_prompt(line, PAYWALL_PROMPT, SIGN_IN_PROMPT), lines)
    )
    for line in offer:
        line.role = Role.CHROME
    if any(_is_prompt(line, PAYWALL_PROMPT) for line in offer):
        return True
    return bool(offer) and _is_truncated(lines[: -len(offer)])


def _has_paywall_markup(root: Element) -> bool:
    """Search around and in `root`, but not in other boxes, whose teasers have paywall badges."""
    path = [root, *root.iterancestors()]
    siblings = (sibling for ancestor in path for sibling in ancestor.itersiblings())
    return any(
        PAYWALL_NAME.search(f"{element.get('class', '')} {element.get('id', '')}")
        for element in chain(path, siblings, root.iterdescendants("div", "section"))
    )


def _is_truncated(lines: list[Node]) -> bool:
    """Match `lines` whose last paragraph stops before the end of its sentence."""
    paragraphs = [
        line for line in lines if line.own_prose_size >= MIN_PARAGRAPH_SIZE and line.weight == 1
    ]
    text = get_text(paragraphs[-1].element) if paragraphs else "."
    return not has_sentence_end(text) or has_ellipsis_end(text)


def _list_closing_lines(root: Element, nodes: NodeIndex) -> list[Node]:
    lines = [node for element in root.iterdescendants() if (node := nodes[element]).own_text_size]
    remaining_size = min(MAX_OFFER_PROSE_SIZE, nodes[root].prose_size / 2)
    closing_lines: list[Node] = []
    while lines and remaining_size >= 0:
        closing_lines.append(lines.pop())
        remaining_size -= closing_lines[-1].own_prose_size
    return closing_lines[::-1]


def _list_following_lines(root: Element, nodes: NodeIndex) -> list[Node]:
    lines = (
        nodes[element]
        for ancestor in (root, *root.iterancestors())
        for sibling in ancestor.itersiblings()
        for element in sibling.iter()
        if nodes[element].own_text_size
    )
    return list(islice(lines, MAX_FOLLOWING_LINE_COUNT))


def _is_prompt(line: Node, *patterns: re.Pattern[str]) -> bool:
    if line.text_size > MAX_PROMPT_SIZE:
        return False
    text = remove_quotations(get_text(line.element)).lower()
    if not any(pattern.search(text) for pattern in patterns):
        return False
    return all(node.role not in UNRELATED_ROLES for node in (line, *line.iterate_ancestors()))
