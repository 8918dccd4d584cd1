"""Gathers the links to other stories into the related box."""

import re
from collections.abc import Iterable, Iterator
from itertools import dropwhile, islice

from earshot.extraction.blocks import Block, Link, render_link, wrap_blocks
from earshot.extraction.document import Element, iterate_links
from earshot.extraction.markup_patterns import Role
from earshot.extraction.measurement import Node, NodeIndex
from earshot.extraction.metadata import Metadata
from earshot.extraction.story_links import is_internal_story_link, is_story_link
from earshot.extraction.text_patterns import RELATED_PREFIX

LEADING_LABEL = re.compile(r"[^:：|]{0,30}[:：|]\s*")
MAX_LABEL_LENGTH = 60
MIN_LINK_DENSITY = 0.8
BOX_ROLES = (Role.RELATED, Role.TEASER)
LIST_TAGS = {"aside", "div", "nav", "ol", "section", "ul"}
MIN_LIST_LINK_SIZE = 30
# Lists around the article can be long, so only their first links are taken.
MAX_SURROUNDING_LINK_COUNT = 6


def collect_boxed_links(root: Element, nodes: NodeIndex, metadata: Metadata) -> list[Link]:
    """Return the stories linked from boxes inside `root` and from the page's related lists."""
    inner_nodes = (nodes[element] for element in root.iterdescendants())
    inner_boxes = (node for node in inner_nodes if node.link_size and node.role in BOX_ROLES)
    page_boxes = filter(
        _is_related_list, dropwhile(lambda node: node.element is not root, nodes.values())
    )
    return [
        *_iterate_story_links(inner_boxes, metadata),
        *islice(_iterate_story_links(page_boxes, metadata), MAX_SURROUNDING_LINK_COUNT),
    ]


def separate_link_blocks(blocks: list[Block], page_url: str) -> tuple[list[Block], list[Link]]:
    """Return `blocks` without those that only point to other stories, and the links of those."""
    kept_blocks: list[Block] = []
    links: list[Link] = []
    follows_label = False
    for block in blocks:
        if story_links := _get_story_links(block, page_url, follows_label):
            links += story_links
            if kept_blocks and _is_label(kept_blocks[-1]):
                kept_blocks.pop()
        else:
            kept_blocks.append(block)
            follows_label = _is_label(block)
    return kept_blocks, links


def deduplicate_links(links: list[Link]) -> list[Link]:
    links_by_url: dict[str, Link] = {}
    for link in links:
        links_by_url.setdefault(link.url, link)
    return list({link.text: link for link in links_by_url.values()}.values())


def build_related_box(links: list[Link]) -> Block:
    items = wrap_blocks("ul", [Block("li", render_link(link)) for link in links])
    return wrap_blocks("aside", [items], {"data-block": "related", "data-skip-tts": ""})


def _is_related_list(node: Node) -> bool:
    return (
        node.link_size >= MIN_LIST_LINK_SIZE and node.tag in LIST_TAGS and node.role is Role.RELATED
    )


def _iterate_story_links(boxes: Iterable[Node], metadata: Metadata) -> Iterator[Link]:
    visited_elements: set[Element] = set()
    for box in boxes:
        if box.link_size and box.element not in visited_elements:
            visited_elements.update(box.element.iter())
            links = map(_remove_label, iterate_links(box.element, metadata.base_url))
            yield from (link for link in links if is_internal_story_link(link, metadata.url))


def _get_story_links(block: Block, page_url: str, follows_label: bool) -> list[Link]:
    if not block.links or block.tag == "table":
        return []
    links = map(_remove_label, block.links)
    is_link_only = block.link_density >= MIN_LINK_DENSITY and not _is_sentence(block)
    if _is_labelled_line(block) or (follows_label and (is_link_only or block.tag == "ul")):
        return [link for link in links if is_story_link(link, page_url)]
    return [link for link in links if is_link_only and is_internal_story_link(link, page_url)]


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


def _remove_label(link: Link) -> Link:
    label = LEADING_LABEL.match(link.text)
    if label and RELATED_PREFIX.match(label[0].lower()):
        return Link(link.text[label.end() :], link.url)
    return link
