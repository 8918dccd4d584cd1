"""Moves captions and credits out of the running text and into their figures."""

import re
from collections import defaultdict
from collections.abc import Iterator
from html import escape
from itertools import islice

from lxml import etree

from earshot.extraction.blocks import Block
from earshot.extraction.conversion import convert_children
from earshot.extraction.document import Element, get_text, remove_text
from earshot.extraction.markup_patterns import Role
from earshot.extraction.measurement import LABEL_SIZE, Node, NodeIndex
from earshot.extraction.media import MediaIndex
from earshot.extraction.scoring import TEXT_TAGS
from earshot.extraction.text_patterns import CAPTION_LABEL, CAPTION_PREFIX, TRAILING_CREDIT

MAX_CAPTION_SIZE = 800
MAX_UNLABELLED_CAPTION_SIZE = 300
MAX_CAPTION_SHARE = 0.7
MAX_ITALIC_CAPTION_LENGTH = 140
MAX_STYLED_CAPTION_SIZE = 160
MAX_CONTROLS_LENGTH = 60
MAX_FIGURE_ELEMENT_COUNT = 100
MAX_DISTANCE = 3
MAX_LINE_COUNT = 10
NON_CAPTION_TAG = re.compile(r"<(?!/?(?:a|br|sub|sup)\b)[^>]*>")
# Centered, small or muted text.
CAPTION_STYLE = re.compile(
    r"(?:^| )(?:center|small)(?: |$)|text-(?:(?:align\W+)?center|xs\b|sm\b|small|muted)|small-font"
    r"|font-size: ?(?:(?:[89]|1[0-2])px|(?:x+-)?small|0?\.[5-8]\d*r?em)"
)
PARENTHESIZED_LABEL = re.compile(r"\([^().!?]{1,60}\)")
HAS_OWN_TEXT = etree.XPath("boolean(text()[normalize-space()])")
CAPTION_ROLES = {Role.CAPTION, Role.FIGURE}
STRUCTURE_TAGS = ("table", "pre", "blockquote", "h1", "h2", "h3")


def attach_captions(root: Element, nodes: NodeIndex, media: MediaIndex, base_url: str) -> None:
    """Add a `figcaption` to the figures in `media`, and remove the caption text from `root`."""
    _mark_unlabelled_figures(root, nodes, media)
    _mark_styled_captions(nodes, media)
    captions: dict[Element, list[Block]] = defaultdict(list)
    elements = list(_find_captions(root, nodes, media))
    for element in _exclude_article_text(elements, nodes[root], nodes):
        lines = _read_caption(element, nodes, base_url)
        figure = _find_figure(element, media) if lines else None
        if figure is not None:
            captions[figure] += lines
        remove_text(element)
    _remove_figure_controls(root)
    for figure, lines in captions.items():
        if media[figure].tag == "figure":
            media[figure] = _add_caption(
                media[figure], _remove_repeated_lines(lines[:MAX_LINE_COUNT])
            )


def attach_caption_paragraphs(blocks: list[Block]) -> list[Block]:
    """Turn a paragraph below an image into its caption if it is italic, credited or the `alt`."""
    merged_blocks: list[Block] = []
    for block in blocks:
        if merged_blocks and _is_caption_paragraph(block, merged_blocks[-1]):
            merged_blocks[-1] = _add_caption(merged_blocks[-1], [block])
        elif not (merged_blocks and _repeats_caption(block, merged_blocks[-1])):
            merged_blocks.append(block)
    return merged_blocks


def _mark_unlabelled_figures(root: Element, nodes: NodeIndex, media: MediaIndex) -> None:
    containers = {
        next((node for node in nodes[element].iterate_ancestors() if node.text_size), nodes[root])
        for element in media
    }
    for container in containers - {nodes[root]}:
        if _has_only_caption_text(container):
            container.role = container.role or Role.FIGURE


def _mark_styled_captions(nodes: NodeIndex, media: MediaIndex) -> None:
    """Mark each line in `CAPTION_STYLE` below an image, unless it is a title or starts a poem."""
    images = (nodes[element] for element, block in media.items() if block.is_image)
    for line in {nodes.get(image.find_wrapper(0).element.getnext()) for image in images}:
        if line and _is_styled_line(line):
            line.role = line.role or Role.CAPTION


def _is_styled_line(line: Node) -> bool:
    def has_caption_style(element: Element | None) -> bool:
        return element is not None and bool(
            CAPTION_STYLE.search(element.get("style") or " ".join(element.values()))
        )

    if (
        line.tag != "p"
        or line.text_size > MAX_STYLED_CAPTION_SIZE
        or not has_caption_style(line.element)
    ):
        return False
    is_bold = line.has_tag("b", "strong")
    return not is_bold and not has_caption_style(line.element.getnext())


def _has_only_caption_text(container: Node) -> bool:
    """Match a short text that has an element of its own, but not a paragraph's or a heading's."""
    if container.tag not in ("div", "span") or container.text_size > MAX_UNLABELLED_CAPTION_SIZE:
        return False
    return not container.has_tag(*TEXT_TAGS) and not HAS_OWN_TEXT(container.element)


def _find_captions(parent: Element, nodes: NodeIndex, media: MediaIndex) -> Iterator[Element]:
    for element in parent[:]:
        node = nodes[element]
        if node.role in CAPTION_ROLES and _is_caption(node, nodes, media):
            yield element
        elif node.text_size and len(element):
            yield from _find_captions(element, nodes, media)


def _exclude_article_text(captions: list[Element], root: Node, nodes: NodeIndex) -> list[Element]:
    """Return `captions` without the long ones, if those are most of the article's prose."""
    long_captions = {
        caption for caption in captions if nodes[caption].prose_size > MAX_UNLABELLED_CAPTION_SIZE
    }
    size = sum(nodes[caption].prose_size for caption in long_captions)
    is_article_text = size > root.prose_size * MAX_CAPTION_SHARE
    return [caption for caption in captions if not (is_article_text and caption in long_captions)]


def _read_caption(caption: Element, nodes: NodeIndex, base_url: str) -> list[Block]:
    """Return the lines of `caption` without interface labels."""
    for element in list(caption.iterdescendants()):
        if _is_caption_label(nodes[element]):
            remove_text(element)
            element.text = " "
    return convert_children(caption, {}, base_url)


def _remove_repeated_lines(lines: list[Block]) -> list[Block]:
    """Remove each of `lines` that another one contains, such as a truncated variant."""
    lines_by_text = {line.text: line for line in lines}
    return [
        line
        for text, line in lines_by_text.items()
        if not any(
            len(other) > len(text) and text.rstrip(".… ") in other for other in lines_by_text
        )
    ]


def _is_caption_label(node: Node) -> bool:
    """Match a screen-reader label by its role or, as a style sheet can hide it, by its text."""
    if node.text_size > LABEL_SIZE:
        return False
    if node.role is Role.HIDDEN:
        return True
    is_in_sentence = bool((node.element.tail or "").strip())
    return not is_in_sentence and CAPTION_LABEL.match(get_text(node.element).lower()) is not None


def _remove_figure_controls(root: Element) -> None:
    """Remove the labels beside a `figcaption`, such as a counter or a player's status."""
    for figure in root.iterfind(".//figure[figcaption]"):
        has_structure = next(figure.iter(*STRUCTURE_TAGS), None) is not None
        if not has_structure and len(get_text(figure)) <= MAX_CONTROLS_LENGTH:
            remove_text(figure)


def _add_caption(figure: Block, lines: list[Block]) -> Block:
    html = "<br> ".join(NON_CAPTION_TAG.sub("", line.inner_html) for line in lines)
    return figure._replace(inner_html=f"{figure.inner_html}<figcaption>{html}</figcaption>")


def _repeats_caption(block: Block, previous_block: Block) -> bool:
    if block.tag != "p" or len(block.text) <= LABEL_SIZE or not previous_block.has_caption:
        return False
    return f"<figcaption>{escape(block.text, quote=False)}" in previous_block.inner_html


def _is_caption_paragraph(block: Block, previous_block: Block) -> bool:
    if not previous_block.is_image or previous_block.has_caption:
        return False
    if block.tag != "p" or len(block.text) > MAX_UNLABELLED_CAPTION_SIZE:
        return False
    if block.text.rstrip('"”').endswith((":", "?")):
        return False
    if PARENTHESIZED_LABEL.fullmatch(block.text) or CAPTION_PREFIX.match(block.text.lower()):
        return True
    is_italic_line = len(block.text) <= MAX_ITALIC_CAPTION_LENGTH and block.is_italic
    repeats_alt_text = f' alt="{escape(block.text)}"' in previous_block.inner_html
    return (
        is_italic_line or repeats_alt_text or TRAILING_CREDIT.search(block.text.lower()) is not None
    )


def _is_caption(node: Node, nodes: NodeIndex, media: MediaIndex) -> bool:
    if not 0 < node.text_size <= MAX_CAPTION_SIZE:
        return False
    if next(node.element.iterdescendants(*STRUCTURE_TAGS), None) is not None:
        return node.tag == "figcaption"
    media_keys = {media[element].media_key for element in node.element.iter() if element in media}
    if node.role is Role.CAPTION:
        return len(media_keys) <= 1
    has_label = any(nodes[element].role is Role.CAPTION for element in node.element.iter())
    is_unlabelled_figure = len(media_keys) == 1 and not has_label
    is_credited_text = not media_keys and has_label
    is_short = node.text_size <= MAX_UNLABELLED_CAPTION_SIZE
    return is_short and (is_unlabelled_figure or is_credited_text)


def _find_figure(caption: Element, media: MediaIndex) -> Element | None:
    for container in _iterate_nearby_elements(caption):
        elements = islice(container.iter(), MAX_FIGURE_ELEMENT_COUNT)
        if figures := [element for element in elements if element in media]:
            return figures[-1]
    return None


def _iterate_nearby_elements(caption: Element) -> Iterator[Element]:
    """Yield `caption`, then the siblings before and after it and its ancestors, nearest first."""
    yield caption
    for element in (caption, *islice(caption.iterancestors(), MAX_DISTANCE)):
        yield from islice(element.itersiblings(preceding=True), MAX_DISTANCE)
        yield from islice(element.itersiblings(), 1)
