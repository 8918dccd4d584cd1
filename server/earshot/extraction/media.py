"""Converts the article's images, players, embeds, product cards and galleries into blocks."""

from typing import TypeAlias

from earshot.extraction.blocks import Block, render_blocks, wrap_blocks
from earshot.extraction.conversion import convert_children
from earshot.extraction.document import Element, get_text, remove_element
from earshot.extraction.embeds import CARRIER_TAGS, find_embed_url, find_thumbnail_video_url
from earshot.extraction.images import convert_image, is_image
from earshot.extraction.markup_patterns import Role
from earshot.extraction.measurement import Node, NodeIndex
from earshot.extraction.products import convert_product
from earshot.extraction.urls import resolve_url

MediaIndex: TypeAlias = dict[Element, Block]

MEDIA_TAGS = {"video", "audio", *CARRIER_TAGS}
MAX_PLACEHOLDER_SIZE = 600
# Allows for a slide's counter and buttons. More text than this is part of the article.
MAX_TEXT_LENGTH_PER_SLIDE = 60


def convert_media(root: Element, nodes: NodeIndex, base_url: str) -> MediaIndex:
    """Return a block for each media element in `root`, and empty those elements."""
    media: MediaIndex = {}
    pending = list(reversed(root))
    while pending:
        element = pending.pop()
        node = nodes[element]
        may_be_media = node.tag in MEDIA_TAGS or node.role or not node.text_size
        if may_be_media and (block := _convert_node(node, base_url)):
            media[element] = block
            remove_element(element)
        elif node.tag != "pre":
            pending += element[::-1]
    return media


def group_galleries(marked_nodes: list[Node], media: MediaIndex) -> None:
    """Add to `media` one gallery block for each element that holds several images and no prose."""
    for node in marked_nodes:
        if (element := node.element).tag != "figure" and node.role is not Role.GALLERY:
            continue
        blocks = [media[descendant] for descendant in element.iter() if descendant in media]
        figures = remove_duplicate_media(blocks)
        if _is_gallery(element, figures):
            html = render_blocks(figures)
            media[element] = Block("figure", html, attributes={"data-block": "gallery"})
            remove_element(element)


def remove_duplicate_media(blocks: list[Block]) -> list[Block]:
    """Merge the copies that lazy loaders and carousels add, keeping the one with a caption."""
    unique_blocks: dict[str | int, Block] = {}
    for index, block in enumerate(blocks):
        key = block.media_key or index
        if key not in unique_blocks or block.has_caption:
            unique_blocks[key] = block
    return list(unique_blocks.values())


def _is_gallery(element: Element, figures: list[Block]) -> bool:
    if len(figures) < 2 or not all(figure.is_image for figure in figures):
        return False
    return len(get_text(element)) <= MAX_TEXT_LENGTH_PER_SLIDE * len(figures)


def _convert_node(node: Node, base_url: str) -> Block | None:
    if not node.text_size and is_image(node.element):
        figure = convert_image(node.element, base_url)
        video_url = find_thumbnail_video_url(figure.media_key or "") if figure else None
        return _build_embed(video_url, "") if video_url else figure
    if node.tag in ("video", "audio"):
        return _convert_player(node.element, base_url)
    if node.link_size and node.role is Role.PRODUCT:
        return convert_product(node, base_url)
    is_container = node.tag == "div" and node.prose_size > MAX_PLACEHOLDER_SIZE
    return (
        _convert_embed(node.element, base_url)
        if node.tag in CARRIER_TAGS and not is_container
        else None
    )


def _convert_player(player: Element, base_url: str) -> Block | None:
    references = player.xpath("(. | .//source)/@*[name()='src' or name()='data-src']")
    url = next(filter(None, (resolve_url(reference, base_url) for reference in references)), None)
    attributes = {"src": url, "poster": resolve_url(player.get("poster"), base_url)}
    return Block(player.tag, attributes=attributes, media_key=url) if url else None


def _convert_embed(element: Element, base_url: str) -> Block | None:
    url = find_embed_url(element, base_url)
    if url is None:
        return None
    quote = next(element.iter("blockquote"), None)
    paragraphs = [] if quote is None else convert_children(quote, {}, base_url)
    html = render_blocks([wrap_blocks("blockquote", paragraphs)]) if paragraphs else ""
    return _build_embed(url, html)


def _build_embed(url: str, html: str) -> Block:
    return Block("figure", html, attributes={"data-block": "embed", "data-url": url}, media_key=url)
