"""The stages of extraction, in order."""

from dataclasses import dataclass
from datetime import datetime

from earshot.extraction.accordions import expand_accordions
from earshot.extraction.blocks import Block, render_blocks
from earshot.extraction.boxes import mark_boxes
from earshot.extraction.captions import attach_caption_paragraphs, attach_captions
from earshot.extraction.conversion import convert_children, convert_text
from earshot.extraction.document import Element
from earshot.extraction.errors import InterstitialError, NoArticleError
from earshot.extraction.fact_boxes import keep_fact_boxes
from earshot.extraction.filtering import join_item_numbers, remove_labels
from earshot.extraction.grids import convert_grids
from earshot.extraction.implied_tags import restore_tags
from earshot.extraction.insets import mark_insets
from earshot.extraction.interstitials import find_redirect_url
from earshot.extraction.link_collection import collect_article_links
from earshot.extraction.listicles import keep_product_items
from earshot.extraction.measurement import Node, NodeIndex, classify_descendants, measure_document
from earshot.extraction.media import convert_media, group_galleries, remove_duplicate_media
from earshot.extraction.metadata import Metadata, read_metadata
from earshot.extraction.misnamed_content import keep_misnamed_content
from earshot.extraction.notes import separate_notes
from earshot.extraction.pagination import find_next_page_url
from earshot.extraction.parsing import parse_document, strip_non_content
from earshot.extraction.paywalls import is_preview, mark_paywall_prompt
from earshot.extraction.popups import hide_popups
from earshot.extraction.pruning import prune_boilerplate
from earshot.extraction.quotations import join_attributions
from earshot.extraction.recipes import restore_ingredients
from earshot.extraction.related import (
    build_related_box,
    deduplicate_links,
    separate_link_blocks,
)
from earshot.extraction.repetitions import mark_layout_copies, remove_pull_quotes
from earshot.extraction.sanitizer import sanitize_html
from earshot.extraction.scoring import score_nodes
from earshot.extraction.selection import select_content
from earshot.extraction.teasers import mark_teasers
from earshot.extraction.template_lines import classify_template_lines
from earshot.extraction.trimming import remove_byline, remove_title, trim_edges
from earshot.extraction.typography import restore_text
from earshot.extraction.validation import is_article, is_conclusive, is_rendered_by_script
from earshot.extraction.wrappers import clear_wrapper_roles


@dataclass(frozen=True)
class ExtractedArticle:
    title: str
    html: str
    related_count: int
    site_name: str | None
    author: str | None
    published_at: datetime | None
    language: str | None
    lead_image_url: str | None
    next_page_url: str | None
    # A paywall withholds the rest of the text.
    is_preview: bool


def extract_article(html: str, url: str, is_further_page: bool = False) -> ExtractedArticle:
    """Return the article in `html`, the page at `url`, or raise `NoArticleError`.

    The error is an `InterstitialError` if the page only redirects to another.
    `is_further_page` says that `url` is the `next_page_url` of an earlier page.
    """
    document = parse_document(html)
    metadata = read_metadata(document, url)
    redirect_url = find_redirect_url(document, url)
    next_page_url = find_next_page_url(document, url, metadata.base_url, is_further_page)
    strip_non_content(document)
    nodes = measure_document(document)
    mark_teasers(document, nodes, metadata)
    layout_names = clear_wrapper_roles(nodes, metadata)
    score_nodes(nodes, metadata)
    root = select_content(nodes, metadata)
    marked_nodes = classify_descendants(root, nodes, layout_names)
    restore_text(marked_nodes)
    restore_tags(root, nodes, marked_nodes)
    is_cut_off = mark_paywall_prompt(root, nodes)
    collected_links = collect_article_links(root, nodes, metadata)
    expand_accordions(nodes, marked_nodes)
    join_attributions(root, nodes)
    hide_popups(root, nodes)
    keep_misnamed_content(nodes, marked_nodes)
    mark_boxes(root, nodes, marked_nodes)
    mark_layout_copies(root, nodes)
    mark_insets(root, nodes, metadata)
    keep_fact_boxes(root, nodes)
    keep_product_items(marked_nodes, metadata)
    blocks = _convert_content(root, nodes, marked_nodes, metadata.base_url)
    if is_rendered_by_script(blocks, metadata):
        blocks = convert_text(metadata.declared_body, metadata.base_url)
    blocks, standalone_links = separate_link_blocks(blocks, url, metadata.title)
    blocks = _clean_blocks(blocks, metadata)
    if redirect_url and not is_conclusive(blocks):
        raise InterstitialError(redirect_url)
    if not is_article(blocks, nodes[root], metadata):
        raise NoArticleError(f"No article text found at url={url!r}")
    if related_links := deduplicate_links(standalone_links + collected_links):
        blocks.append(build_related_box(related_links))
    return ExtractedArticle(
        title=metadata.title,
        html=sanitize_html(render_blocks(blocks)),
        related_count=len(related_links),
        site_name=metadata.site_name,
        author=metadata.author,
        published_at=metadata.published_at,
        language=metadata.language,
        lead_image_url=metadata.lead_image_url,
        next_page_url=next_page_url,
        is_preview=is_cut_off or is_preview(blocks, root, metadata),
    )


def _convert_content(
    root: Element, nodes: NodeIndex, marked_nodes: list[Node], base_url: str
) -> list[Block]:
    media = convert_media(root, nodes, base_url)
    attach_captions(root, nodes, media, base_url)
    group_galleries(marked_nodes, media)
    prune_boilerplate(root, nodes, media)
    convert_grids(root, nodes, media, base_url)
    return remove_duplicate_media(convert_children(root, media, base_url))


def _clean_blocks(blocks: list[Block], metadata: Metadata) -> list[Block]:
    blocks = remove_title(blocks, {metadata.title, metadata.headline_text})
    blocks = attach_caption_paragraphs(blocks)
    blocks = remove_labels(blocks)
    blocks = join_item_numbers(blocks)
    blocks = remove_byline(blocks)
    blocks = remove_pull_quotes(blocks)
    blocks = separate_notes(blocks, metadata.author)
    blocks = restore_ingredients(blocks, metadata.ingredients)
    return classify_template_lines(trim_edges(blocks))
