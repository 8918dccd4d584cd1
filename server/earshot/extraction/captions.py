"""Moves captions and credits out of the running text and into their figures."""

from collections import defaultdict
from collections.abc import Iterator
from html import escape
from itertools import islice

from earshot.extraction.blocks import Block
from earshot.extraction.conversion import convert_children
from earshot.extraction.document import Element, get_text, remove_text
from earshot.extraction.markup_patterns import Role
from earshot.extraction.measurement import LABEL_SIZE, Node, NodeIndex
from earshot.extraction.media import MediaIndex
from earshot.extraction.text_patterns import CAPTION_LABEL, TRAILING_CREDIT

MAX_CAPTION_SIZE = 800
MAX_UNLABELLED_CAPTION_SIZE = 300
MAX_ITALIC_CAPTION_LENGTH = 140
MAX_CONTROLS_LENGTH = 60
MAX_FIGURE_ELEMENT_COUNT = 100
MAX_DISTANCE = 3
CAPTION_ROLES = {Role.CAPTION, Role.FIGURE}
STRUCTURE_TAGS = ("table", "pre", "blockquote", "h1", "h2", "h3")


def attach_captions(root: Element, nodes: NodeIndex, media: MediaIndex) -> None:
    """Add a `figcaption` to the figures in `media`, and remove the caption text from `root`."""
    captions: dict[Element, str] = defaultdict(str)
    for element in _find_captions(root, nodes, media):
        text = _read_caption(element, nodes)
        figure = _find_figure(element, media) if text else None
        if figure is not None and text not in captions[figure]:
            captions[figure] = f"{captions[figure]}\n{text}".lstrip()[: 2 * MAX_CAPTION_SIZE]
        remove_text(element)
    _remove_figure_controls(root)
    for figure, text in captions.items():
        if media[figure].tag == "figure":
            media[figure] = _add_caption(media[figure], text)


def attach_caption_paragraphs(blocks: list[Block]) -> list[Block]:
    """Turn a paragraph below an image into its caption if it is italic, credited or the `alt`."""
    merged_blocks: list[Block] = []
    for block in blocks:
        if merged_blocks and _is_caption_paragraph(block, merged_blocks[-1]):
            merged_blocks[-1] = _add_caption(merged_blocks[-1], block.text)
        else:
            merged_blocks.append(block)
    return merged_blocks


def _find_captions(parent: Element, nodes: NodeIndex, media: MediaIndex) -> Iterator[Element]:
    for element in parent:
        if _is_caption(nodes[element], nodes, media):
            yield element
        elif nodes[element].text_size and len(element):
            yield from _find_captions(element, nodes, media)


def _read_caption(caption: Element, nodes: NodeIndex) -> str:
    """Return the lines of `caption` without interface labels and truncated variants."""
    for element in list(caption.iterdescendants()):
        if _is_caption_label(nodes[element]):
            remove_text(element)
            element.text = " "
    texts = dict.fromkeys(block.text for block in convert_children(caption, {}, ""))
    return "\n".join(
        text
        for text in texts
        if not any(
            len(other) > len(text) and other.startswith(text.rstrip(".… ")) for other in texts
        )
    )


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


def _add_caption(figure: Block, text: str) -> Block:
    html = escape(text).replace("\n", "<br> ")
    return figure._replace(inner_html=f"{figure.inner_html}<figcaption>{html}</figcaption>")


def _is_caption_paragraph(block: Block, previous_block: Block) -> bool:
    if not previous_block.is_image or previous_block.has_caption:
        return False
    if block.tag != "p" or len(block.text) > MAX_UNLABELLED_CAPTION_SIZE:
        return False
    is_italic_line = len(block.text) <= MAX_ITALIC_CAPTION_LENGTH and block.is_italic
    repeats_alt_text = f' alt="{escape(block.text)}"' in previous_block.inner_html
    return (
        is_italic_line or repeats_alt_text or TRAILING_CREDIT.search(block.text.lower()) is not None
    )


def _is_caption(node: Node, nodes: NodeIndex, media: MediaIndex) -> bool:
    if node.role not in CAPTION_ROLES or not 0 < node.text_size <= MAX_CAPTION_SIZE:
        return False
    if next(node.element.iterdescendants(*STRUCTURE_TAGS), None) is not None:
        return node.tag == "figcaption"
    media_keys = {media[element].media_key for element in node.element.iter() if element in media}
    if node.role is Role.CAPTION:
        return len(media_keys) <= 1
    has_label = any(nodes[element].role is Role.CAPTION for element in node.element.iter())
    return len(media_keys) == 1 and not has_label and node.text_size <= MAX_UNLABELLED_CAPTION_SIZE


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
