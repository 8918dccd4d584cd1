"""Moves captions and credits out of the running text and into their figures."""

from collections import defaultdict
from dataclasses import replace
from html import escape
from itertools import islice

from earshot.extraction.blocks import Block
from earshot.extraction.conversion import convert_children
from earshot.extraction.document import Element, remove_text
from earshot.extraction.markup_patterns import Role
from earshot.extraction.measurement import Node, NodeIndex
from earshot.extraction.media import MediaIndex

MAX_CAPTION_SIZE = 800
MAX_UNLABELLED_CAPTION_SIZE = 300
MAX_ITALIC_CAPTION_LENGTH = 140
MAX_ANCESTOR_COUNT = 3
STRUCTURE_TAGS = ("table", "pre", "blockquote", "h1", "h2", "h3")


def attach_captions(root: Element, nodes: NodeIndex, media: MediaIndex) -> None:
    """Add a `figcaption` to the figures in `media`, and remove the caption text from `root`."""
    texts_by_figure: dict[Element, list[str]] = defaultdict(list)
    for element in root.iterdescendants():
        if not _is_caption(nodes[element], nodes, media):
            continue
        text = " ".join(block.text for block in convert_children(element, {}, ""))
        figure = _find_figure(element, media)
        if figure is not None and text not in " ".join(texts_by_figure[figure]):
            texts_by_figure[figure].append(text)
        remove_text(element)
    for figure, texts in texts_by_figure.items():
        if texts and media[figure].tag == "figure":
            media[figure] = _add_caption(media[figure], " ".join(texts))


def attach_italic_captions(blocks: list[Block]) -> list[Block]:
    """Turn a short italic line directly below an image into its caption."""
    result: list[Block] = []
    for block in blocks:
        if result and _is_italic_caption(block, result[-1]):
            result[-1] = _add_caption(result[-1], block.text)
        else:
            result.append(block)
    return result


def _add_caption(figure: Block, text: str) -> Block:
    return replace(figure, inner_html=f"{figure.inner_html}<figcaption>{escape(text)}</figcaption>")


def _is_italic_caption(block: Block, previous_block: Block) -> bool:
    if not previous_block.is_image or previous_block.has_caption:
        return False
    return block.tag == "p" and len(block.text) <= MAX_ITALIC_CAPTION_LENGTH and block.is_italic


def _is_caption(node: Node, nodes: NodeIndex, media: MediaIndex) -> bool:
    if node.role not in (Role.CAPTION, Role.FIGURE) or not 0 < node.text_size <= MAX_CAPTION_SIZE:
        return False
    if next(node.element.iterdescendants(*STRUCTURE_TAGS), None) is not None:
        return node.tag == "figcaption"
    media_keys = {media[element].media_key for element in node.element.iter() if element in media}
    if node.role is Role.CAPTION:
        return len(media_keys) <= 1
    has_label = any(nodes[element].role is Role.CAPTION for element in node.element.iter())
    return len(media_keys) == 1 and not has_label and node.text_size <= MAX_UNLABELLED_CAPTION_SIZE


def _find_figure(caption: Element, media: MediaIndex) -> Element | None:
    """Return the media element inside `caption`, just before it, or else just after it."""
    for element in (caption, *islice(caption.iterancestors(), MAX_ANCESTOR_COUNT)):
        for container in (caption, *_get_adjacent_siblings(element)):
            if figures := [child for child in container.iter() if child in media]:
                return figures[-1]
    return None


def _get_adjacent_siblings(element: Element) -> list[Element]:
    return [*islice(element.itersiblings(preceding=True), 3), *islice(element.itersiblings(), 1)]
