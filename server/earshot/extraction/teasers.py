"""Finds cards that advertise another article by their structure, whatever their class."""

from collections import Counter
from collections.abc import Iterator

from earshot.extraction.article_links import is_internal_article_link
from earshot.extraction.document import HEADING_TAGS, Element, get_text, iterate_links
from earshot.extraction.listicles import find_counted_items
from earshot.extraction.markup_patterns import Role
from earshot.extraction.measurement import Node, NodeIndex
from earshot.extraction.metadata import Metadata

MAX_CARD_SIZE = 600
# This many cards in the article body are the article, such as a list of best recipes.
MIN_LISTICLE_ITEM_COUNT = 4
MIN_LISTICLE_SHARE = 0.4
MIN_LINK_DENSITY = 0.9


def mark_teasers(document: Element, nodes: NodeIndex, metadata: Metadata) -> None:
    cards = dict.fromkeys(_find_cards(document, nodes, metadata)).keys()
    card_counts = Counter(card.parent for card in cards)
    listicles = {
        parent
        for parent, card_count in card_counts.items()
        if parent and card_count >= MIN_LISTICLE_ITEM_COUNT and _is_main_content(parent, metadata)
    }
    for card in cards - find_counted_items(cards, metadata):
        if card.parent not in listicles and card.role is not Role.RELATED:
            card.role = Role.TEASER
    # A live blog's entries are `article` elements too.
    if not metadata.is_live_blog:
        _mark_article_lists(document, nodes, metadata.headline_path)
        _mark_preloaded_articles(nodes, metadata)


def _find_cards(document: Element, nodes: NodeIndex, metadata: Metadata) -> Iterator[Node]:
    """Yield each small container of an excerpt and a title that links to another article."""
    for article in () if metadata.is_live_blog else document.iter("article"):
        card = nodes[article]
        is_small = card.text_size <= MAX_CARD_SIZE and article not in metadata.headline_path
        if is_small and card.prose_size and _links_to_article(card, metadata):
            yield card
    for heading in document.iter(*HEADING_TAGS):
        title = nodes[next(heading.iterancestors("a"), heading)]
        if title.link_size <= title.text_size * MIN_LINK_DENSITY or heading is metadata.headline:
            continue
        card = _find_card(title, metadata.headline_path)
        if card.prose_size and _links_to_article(title, metadata):
            yield card


def _links_to_article(node: Node, metadata: Metadata) -> bool:
    links = iterate_links(node.element, metadata.base_url)
    return any(is_internal_article_link(link, metadata.url) for link in links)


def _is_main_content(card_list: Node, metadata: Metadata) -> bool:
    path = (card_list, *card_list.iterate_ancestors())
    bodies = (node for node in path if node.role is Role.BODY or node.element is metadata.article)
    body = next(bodies, None)
    return body is not None and card_list.prose_size >= body.prose_size * MIN_LISTICLE_SHARE


def _mark_article_lists(
    document: Element, nodes: NodeIndex, headline_path: frozenset[Element]
) -> None:
    """Mark the runs of `article` elements outside the one that has the headline."""
    own_articles = {element for element in headline_path if element.tag == "article"}
    if not own_articles:
        return
    for article in document.iter("article"):
        neighbours = (article.getprevious(), article.getnext())
        is_listed = any(other is not None and other.tag == "article" for other in neighbours)
        if is_listed and own_articles.isdisjoint((article, *neighbours, *article.iterancestors())):
            nodes[article].role = nodes[article].role or Role.TEASER


def _mark_preloaded_articles(nodes: NodeIndex, metadata: Metadata) -> None:
    """Mark the articles that an infinite scroll appends, each with an `h1` of its own."""
    if metadata.article is None:
        return
    for article in metadata.article.xpath("following::article[.//h1]"):
        if get_text(article.find(".//h1")) != metadata.title:
            nodes[article].role = nodes[article].role or Role.TEASER


def _find_card(title: Node, headline_path: frozenset[Element]) -> Node:
    card = title
    while (
        (parent := card.parent)
        and parent.text_size <= MAX_CARD_SIZE
        and parent.role is not Role.BODY
        # A paragraph that a card is floated in is not the card's excerpt.
        and parent.tag != "p"
        and parent.element not in headline_path
    ):
        card = parent
    return card
