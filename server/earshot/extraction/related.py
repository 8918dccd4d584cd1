"""Gathers the links to other articles into the related box."""

from itertools import pairwise

from earshot.extraction.article_links import (
    LEADING_LABEL,
    is_article_link,
    is_internal_article_link,
    remove_link_label,
)
from earshot.extraction.blocks import Block, Link, render_link, wrap_blocks
from earshot.extraction.listicles import ITEM_NUMBER, has_item_count
from earshot.extraction.teasers import MIN_LISTICLE_ITEM_COUNT
from earshot.extraction.text import measure_word_overlap
from earshot.extraction.text_patterns import RELATED_PREFIX

MAX_LABEL_LENGTH = 60
MAX_ITEM_NAME_LENGTH = 35
MIN_LINK_DENSITY = 0.8
# Allows for a bold kicker before each headline.
MIN_LIST_LINK_DENSITY = 0.6
MAX_LINK_COUNT = 30
MIN_TITLE_OVERLAP = 0.6


def separate_link_blocks(
    blocks: list[Block], page_url: str, title: str
) -> tuple[list[Block], list[Link]]:
    """Return `blocks` without those that only point to other articles, and the links of those."""
    kept_blocks: list[Block] = []
    links: list[Link] = []
    follows_label = False
    item_titles = _find_item_titles(blocks, title)
    for index, block in enumerate(blocks):
        is_title = index in item_titles
        if not is_title and (article_links := _get_article_links(block, page_url, follows_label)):
            links += article_links
            if kept_blocks and (
                _is_label(kept_blocks[-1]) or _is_list_title(blocks[index - 1], block)
            ):
                kept_blocks.pop()
            elif index and blocks[index - 1].text.endswith(":"):
                kept_blocks.append(block)
        else:
            kept_blocks.append(block)
            follows_label = _is_label(block)
    return kept_blocks, links


def deduplicate_links(links: list[Link]) -> list[Link]:
    links_by_url: dict[str, Link] = {}
    for link in links:
        links_by_url.setdefault(link.url, link)
    links_by_text = {link.text: link for link in links_by_url.values()}
    return list(links_by_text.values())[:MAX_LINK_COUNT]


def build_related_box(links: list[Link]) -> Block:
    items = wrap_blocks("ul", [Block("li", render_link(link)) for link in links])
    return wrap_blocks("aside", [items], {"data-block": "related", "data-skip-tts": ""})


def _is_list_title(block: Block, link_block: Block) -> bool:
    is_list = link_block.tag in ("ul", "ol") and len(link_block.links) > 1
    is_title = block.is_heading or block.is_emphasized or block.text.endswith(":")
    is_short = len(block.text) <= MAX_LABEL_LENGTH and not _is_sentence(block)
    return is_list and is_title and is_short and not block.links


def _find_item_titles(blocks: list[Block], title: str) -> set[int]:
    """Return the indexes of a listicle's subheadings, each of which links to its item."""
    indexes = {
        index
        for index, (block, next_block) in enumerate(pairwise(blocks))
        if block.links
        and _may_be_item_title(block)
        and not next_block.is_heading
        and not _is_labelled_line(block)
    }
    if len(indexes) >= MIN_LISTICLE_ITEM_COUNT or has_item_count(title, len(indexes)):
        return indexes
    return {
        index
        for index in indexes
        if ITEM_NUMBER.match(blocks[index].text) or _is_described_below(blocks, index)
    }


def _is_described_below(blocks: list[Block], index: int) -> bool:
    """Match a heading whose words recur in the next text, unlike another story's headline."""
    heading = blocks[index]
    text = next((block.text for block in blocks[index + 1 : index + 3] if block.text), "")
    is_described = (
        len(text) > len(heading.text)
        and measure_word_overlap(heading.text, text) >= MIN_TITLE_OVERLAP
    )
    return heading.is_heading and is_described


def _may_be_item_title(block: Block) -> bool:
    is_bulleted_name = block.tag in ("ul", "ol") and len(block.text) <= MAX_ITEM_NAME_LENGTH
    return block.is_heading or block.text.endswith(":") or is_bulleted_name


def _get_article_links(block: Block, page_url: str, follows_label: bool) -> list[Link]:
    if not block.links or block.tag == "table":
        return []
    links = map(remove_link_label, block.links)
    may_have_kickers = block.tag == "ul" and "<li><strong>" in block.inner_html
    min_density = MIN_LIST_LINK_DENSITY if may_have_kickers else MIN_LINK_DENSITY
    is_link_only = block.link_density >= min_density and not _is_sentence(block)
    if _is_labelled_line(block) or (follows_label and (is_link_only or block.tag == "ul")):
        return [link for link in links if is_article_link(link, page_url)]
    is_pointer = is_link_only or _has_uppercase_label(block)
    return (
        [link for link in links if is_internal_article_link(link, page_url)] if is_pointer else []
    )


def _is_sentence(block: Block) -> bool:
    return block.tag == "p" and block.text.endswith((".", "。")) and not block.text.endswith("...")


def _is_label(block: Block) -> bool:
    is_short = len(block.text) <= MAX_LABEL_LENGTH and not _is_sentence(block)
    return is_short and RELATED_PREFIX.match(block.text.lower()) is not None


def _is_labelled_line(block: Block) -> bool:
    """Match `Read more: <a>Headline</a>`, but not a sentence that starts with the same words."""
    unlinked_length = len(block.text) * (1 - block.link_density)
    if unlinked_length > MAX_LABEL_LENGTH or not RELATED_PREFIX.match(block.text.lower()):
        return False
    return LEADING_LABEL.match(block.text) is not None or not _is_sentence(block)


def _has_uppercase_label(block: Block) -> bool:
    """Match `LABEL: <a>Headline</a>` in a language that has no list of labels."""
    label = block.text.removesuffix(block.links[0].text)
    return block.tag == "p" and label.isupper() and LEADING_LABEL.fullmatch(label) is not None
