"""Finds cards that advertise another story by their structure, whatever their class."""

from earshot.extraction.document import HEADING_TAGS, Element, iterate_links
from earshot.extraction.markup_patterns import Role
from earshot.extraction.measurement import Node, NodeIndex
from earshot.extraction.metadata import Metadata
from earshot.extraction.story_links import is_internal_story_link

MAX_CARD_SIZE = 600
MIN_LINK_DENSITY = 0.9


def mark_teasers(document: Element, nodes: NodeIndex, metadata: Metadata) -> None:
    _mark_cards(document, nodes, metadata)
    _mark_article_lists(document, nodes, metadata.headline_path)


def _mark_cards(document: Element, nodes: NodeIndex, metadata: Metadata) -> None:
    """Mark each small container of a heading that links to another story."""
    for heading in document.iter(*HEADING_TAGS):
        title = nodes[next(heading.iterancestors("a"), heading)]
        if title.link_size <= title.text_size * MIN_LINK_DENSITY or heading is metadata.headline:
            continue
        card = _find_card(title, metadata.headline_path)
        if card.prose_size and card.role is not Role.RELATED:
            links = iterate_links(title.element, metadata.base_url)
            if any(is_internal_story_link(link, metadata.url) for link in links):
                card.role = Role.TEASER


def _mark_article_lists(
    document: Element, nodes: NodeIndex, headline_path: frozenset[Element]
) -> None:
    """Mark the runs of `article` elements outside the one that has the headline."""
    own_articles = {element for element in headline_path if element.tag == "article"}
    for article in document.iter("article") if own_articles else ():
        neighbours = (article.getprevious(), article.getnext())
        is_listed = any(other is not None and other.tag == "article" for other in neighbours)
        if is_listed and own_articles.isdisjoint((article, *neighbours, *article.iterancestors())):
            nodes[article].role = nodes[article].role or Role.TEASER


def _find_card(title: Node, headline_path: frozenset[Element]) -> Node:
    card = title
    while (
        (parent := card.parent)
        and parent.text_size <= MAX_CARD_SIZE
        and parent.role is not Role.BODY
        and parent.element not in headline_path
    ):
        card = parent
    return card
