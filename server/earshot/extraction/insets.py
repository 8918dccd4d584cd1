"""Finds the promotions, cards and notices that a page's template inserts into an article.

Only their structure identifies them, which leaves doubt, so they are shown but not spoken.
"""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import dropwhile, pairwise

from earshot.extraction.advertisements import (
    BUTTON_NAME,
    is_advertisement,
    is_in_nested_boilerplate,
)
from earshot.extraction.article_links import has_article_path, is_same_page
from earshot.extraction.document import HEADING_TAGS, Element, get_text, mark_as_note
from earshot.extraction.listicles import (
    MAX_EXCERPT_SIZE,
    find_counted_items,
    find_items,
    is_named_teaser,
    is_numbered_item,
    is_short_item,
)
from earshot.extraction.markup_patterns import BOILERPLATE_ROLES, Role
from earshot.extraction.measurement import Node, NodeIndex
from earshot.extraction.metadata import Metadata
from earshot.extraction.outline import Part, find_sections, get_style_key, list_parts
from earshot.extraction.scoring import TEXT_TAGS
from earshot.extraction.text import has_ellipsis_end
from earshot.extraction.urls import is_same_site, resolve_url

# Insets with more of the prose than this are the article itself, such as a roundup of cards.
MAX_INSET_SHARE = 0.4
MAX_BANNER_SIZE = 300
MAX_NOTICE_SIZE = 600
MAX_MEDIA_LABEL_SIZE = 200
# These two bound the work on a page with very many boxes.
MAX_FOOTER_PART_COUNT = 30
MAX_GRID_LENGTH = 20
MEDIA_NAME = re.compile(r"embed|video|player|galler|slideshow|carousel", re.IGNORECASE)
EDITORIAL_NAME = re.compile(
    "answer|conclusion|correction|faq|fazit|ingredient|paragraph|quote|recipe|summary|takeaway"
    "|verdict|paywall|premium|gated",
    re.IGNORECASE,
)


def mark_insets(root: Element, nodes: NodeIndex, metadata: Metadata) -> None:
    boxes = list(_InsetFinder(nodes[root], nodes, metadata).iterate_insets())
    items = find_counted_items(boxes, metadata)
    insets = [box for box in boxes if box not in items and not is_numbered_item(box)]
    size = sum(box.weighted_prose_size for box in insets)
    if size <= nodes[root].weighted_prose_size * MAX_INSET_SHARE:
        for box in insets:
            mark_as_note(box.element)


@dataclass(frozen=True)
class _InsetFinder:
    root: Node
    nodes: NodeIndex
    metadata: Metadata

    def iterate_insets(self) -> Iterator[Node]:
        """Yield the insets that follow the first prose."""
        parts = list_parts(self.root, self.nodes)
        body = list(dropwhile(lambda part: not self._measure_prose(part.node), parts))
        promotions = [part for part in body[1:] if part.is_box and self._is_promotion(part)]
        items = find_items(promotions)
        # Where every paragraph has a box of its own, a larger one is a section of the article.
        insets = {
            part
            for part in set(promotions) - items
            if part.is_in_running_text or part.node.text_size <= MAX_BANNER_SIZE
        }
        yield from (part.node for part in insets)
        yield from self._iterate_footers([part for part in body if part not in insets])

    def _iterate_footers(self, body: list[Part]) -> Iterator[Node]:
        """Yield the cards, profiles and notices below the article's last prose."""
        sections = find_sections(body)
        for part, previous_part in pairwise(reversed(body[-MAX_FOOTER_PART_COUNT:])):
            box = part.node
            if part.is_box and (
                self._is_in_card_grid(box)
                or self._is_excerpt(box)
                or self._is_author_profile(box)
                or (part not in sections and self._is_notice(box, previous_part.node))
            ):
                yield box
            elif self._measure_prose(box):
                return

    def _is_promotion(self, part: Part) -> bool:
        box = part.node
        if _is_editorial(box):
            return False
        if part.is_in_running_text:
            is_linked = (
                self._is_banner(box)
                or self._is_card(box)
                or is_advertisement(box, self.nodes, self.metadata)
            )
            return (is_linked and not is_short_item(box, self.nodes)) or _is_media_label(box)
        return self._is_banner(box) or (
            box.link_size > 0 and is_named_teaser(box) and self._is_card(box)
        )

    def _is_notice(self, box: Node, previous_node: Node) -> bool:
        """Match a short box with a class, unless it is a quotation, has a title or is announced."""
        is_paragraph = box.own_prose_size > 0 or not box.element.get("class")
        if is_paragraph or _is_editorial(box) or box.has_tag("blockquote"):
            return False
        if _is_title(previous_node) or get_text(previous_node.element).endswith(":"):
            return False
        is_section = box.has_tag(*HEADING_TAGS) and not box.has_tag("a")
        return (box.text_size <= MAX_NOTICE_SIZE and not is_section) or self._is_banner(box)

    def _measure_prose(self, box: Node) -> int:
        """Return the size of the prose in `box` that is not boilerplate."""
        nodes = (self.nodes[element] for element in box.element.iter()) if box.prose_size else ()
        paragraphs = (node for node in nodes if node.own_prose_size)
        return sum(node.own_prose_size for node in paragraphs if node.weight >= self.root.weight)

    def _is_author_profile(self, box: Node) -> bool:
        lines = map(str.strip, box.element.itertext())
        return box.has_tag("img") and any(line == self.metadata.author for line in lines)

    def _is_banner(self, box: Node) -> bool:
        """Match a text with a button that leads to another page of this site."""
        return any(
            element.tag == "button" or BUTTON_NAME.search(element.get("class", ""))
            for link, _ in self._iterate_site_links(box)
            for element in (link, link.getparent(), *link)
        )

    def _is_card(self, box: Node) -> bool:
        """Match a title or a thumbnail with a link to another article, and at most an excerpt."""
        if not self._links_to_article(box):
            return False
        title_count = self._count_titles(box)
        is_short = self._measure_prose(box) <= MAX_EXCERPT_SIZE * max(title_count, 1)
        return is_short and (title_count > 0 or box.has_tag("img"))

    def _is_excerpt(self, box: Node) -> bool:
        """Match a link to another article beside only truncated paragraphs."""
        nodes = (self.nodes[element] for element in box.element.iter())
        texts = [get_text(node.element) for node in nodes if node.own_prose_size]
        is_truncated = bool(texts) and all(map(has_ellipsis_end, texts))
        return is_truncated and self._links_to_article(box)

    def _links_to_article(self, box: Node) -> bool:
        return any(has_article_path(url) for _, url in self._iterate_site_links(box))

    def _count_titles(self, box: Node) -> int:
        headings = (self.nodes[element] for element in box.element.iter(*HEADING_TAGS))
        return sum(heading.text_size < box.text_size for heading in headings)

    def _is_in_card_grid(self, box: Node) -> bool:
        """Match a row of illustrated cards, or one whose siblings of the same style are cards."""
        if not (box.has_tag("img") and box.has_tag(*HEADING_TAGS) and self._is_card(box)):
            return False
        if (
            len({url for _, url in self._iterate_site_links(box)}) > 1
            and self._count_titles(box) > 1
        ):
            return True
        key = get_style_key(box.element)
        siblings = box.element.getparent()[:MAX_GRID_LENGTH]
        cards = [self.nodes[sibling] for sibling in siblings if get_style_key(sibling) == key]
        return len(cards) > 1 and all(map(self._is_card, cards))

    def _iterate_site_links(self, box: Node) -> Iterator[tuple[Element, str]]:
        """Yield each link outside a sentence to a page of this site, unless it is an image's."""
        for link in box.element.iter("a"):
            node = self.nodes[link]
            is_in_sentence = node.get_block().own_prose_size and node.role not in BOILERPLATE_ROLES
            is_image = not node.text_size and node.has_tag("img")
            if not (is_in_sentence or is_image or is_in_nested_boilerplate(node, box)):
                url = resolve_url(link.get("href"), self.metadata.base_url)
                if url and self._is_other_page_of_site(url):
                    yield link, url

    def _is_other_page_of_site(self, url: str) -> bool:
        return is_same_site(url, self.metadata.url) and not is_same_page(url, self.metadata.url)


def _is_media_label(box: Node) -> bool:
    """Match the title of a player, a gallery or a figure."""
    if box.prose_size > MAX_MEDIA_LABEL_SIZE or box.has_tag("blockquote", "table", "pre"):
        return False
    if box.role in (Role.FIGURE, Role.GALLERY) and box.has_tag("img"):
        return True
    return bool(MEDIA_NAME.search(box.element.get("class", ""))) and not box.has_tag(*TEXT_TAGS)


def _is_editorial(box: Node) -> bool:
    return box.role is Role.BODY or bool(EDITORIAL_NAME.search(box.element.get("class", "")))


def _is_title(node: Node) -> bool:
    return not node.prose_size and node.has_tag(*HEADING_TAGS)
