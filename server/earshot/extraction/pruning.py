"""Removes boilerplate elements from the article's container."""

import re

from earshot.extraction.document import (
    HEADING_TAGS,
    Element,
    get_preceding_text,
    get_text,
    remove_element,
    remove_text,
)
from earshot.extraction.images import links_to_page
from earshot.extraction.markup_patterns import BOILERPLATE_ROLES, Role
from earshot.extraction.measurement import Node, NodeIndex
from earshot.extraction.media import MediaIndex
from earshot.extraction.roles import list_role_names
from earshot.extraction.text import has_sentence_end

# An element with more than this share of the prose is a wrapper, whatever its class says.
MAX_REMOVED_SHARE = 0.4
MAX_PHRASE_SIZE = 100
MIN_SENTENCE_SIZE = 40
MAX_MARKER_SIZE = 8
# The text of a footnote reference, of its back link or of a heading's permalink.
MARKER_TEXT = re.compile(r"\W*\d*\W*")
TOOLTIP_MARKERS = ("?", "*", "i")
# The number of a figure, an equation, a section or a table is a word of its sentence.
CROSS_REFERENCE_URL = re.compile(
    r"#(?:fig|eq|sec|tab|tbl|step|chap)(?!.*(?:note|fn))", re.IGNORECASE
)
FOOTNOTE_URL = re.compile(r"#[\w-]{0,20}?(?:note|fn|ftn|edn|ref|cite)", re.IGNORECASE)


def prune_boilerplate(root: Element, nodes: NodeIndex, media: MediaIndex) -> None:
    max_size = nodes[root].weighted_prose_size * MAX_REMOVED_SHARE
    pending = list(root)
    while pending:
        node = nodes[pending.pop()]
        # Syntax highlighters use class names such as `comment` and `meta`.
        if node.tag in ("pre", "code") and node.role is not Role.HIDDEN:
            continue
        is_candidate = node.role or node.tag in ("a", "form")
        is_kept = not is_candidate or node.weighted_prose_size > max_size
        if is_kept or not _is_boilerplate(node) or _is_section_title(node, nodes):
            pending += node.element[:]
        elif _holds_article_media(node, media):
            remove_text(node.element)
        else:
            media.pop(node.element, None)
            remove_element(node.element)


def _is_boilerplate(node: Node) -> bool:
    # Prose under a name such as `read-more` is collapsed text, unless it leads somewhere.
    if node.role is Role.RELATED and node.prose_size and node.element.find(".//a") is None:
        return False
    if node.role in BOILERPLATE_ROLES:
        return not _is_part_of_text(node)
    return node.tag == "form" or (node.tag == "a" and _is_marker_link(node))


def _is_section_title(node: Node, nodes: NodeIndex) -> bool:
    """Match a heading above the article's prose, whatever a class such as `toc-target` suggests."""
    if node.tag not in ("h2", "h3") or not any(
        "toc" in name.lower() for name in list_role_names(node.element, node.role)
    ):
        return False
    sibling = nodes.get(node.element.getnext())
    return sibling is not None and (sibling.prose_size > 0 or sibling.tag in HEADING_TAGS)


def _is_marker_link(node: Node) -> bool:
    if not 0 < node.text_size <= MAX_MARKER_SIZE:
        return False
    reference, text = node.element.get("href", ""), get_text(node.element)
    is_plain_number = text.isdigit() and not node.element.xpath("sup | parent::sup")
    is_marker = FOOTNOTE_URL.search(reference) or (
        reference.startswith(("#", "javascript:")) and not is_plain_number
    )
    return bool(is_marker and MARKER_TEXT.fullmatch(text)) and not CROSS_REFERENCE_URL.match(
        reference
    )


def _is_part_of_text(node: Node) -> bool:
    """Match a table cell or a phrase inside a sentence, such as a date or an author's name."""
    if node.role is Role.HIDDEN or not 0 < node.text_size <= MAX_PHRASE_SIZE:
        return False
    if node.text_size == 1 and get_text(node.element) in TOOLTIP_MARKERS:
        return False
    block = node.get_block()
    surrounding_size = block.own_text_size - max(block.own_link_size, node.text_size)
    # A recipe's quantities are controls that the visitor can adjust.
    if surrounding_size > 0 and node.role is Role.WIDGET and get_text(node.element).isdigit():
        return True
    is_in_sentence = surrounding_size >= MIN_SENTENCE_SIZE and not _is_between_sentences(node)
    return is_in_sentence or block.tag in ("td", "th") or _is_list_content(node)


def _is_between_sentences(node: Node) -> bool:
    # A link shows later stages that its paragraph is an appeal.
    if node.link_size:
        return False
    element = node.find_wrapper(node.text_size).element
    before, after = get_preceding_text(element).strip(), (element.tail or "").strip()
    follows_sentence = has_sentence_end(before) or (not before and element.getprevious() is None)
    return follows_sentence and (after[:1].isupper() or (not after and element.getnext() is None))


def _is_list_content(node: Node) -> bool:
    """Match the label of a checklist's item, or the date of a timeline's."""
    item = next((ancestor for ancestor in node.iterate_ancestors() if ancestor.tag == "li"), None)
    if node.role is not Role.WIDGET or item is None:
        return False
    is_date = item is node.parent and list_role_names(node.element, node.role) == ["date"]
    return node.tag == "label" or (is_date and item.prose_size > 0)


def _holds_article_media(node: Node, media: MediaIndex) -> bool:
    """Lazy loaders, lightboxes and consent managers wrap the article's media in their markup."""
    if node.role not in (Role.HIDDEN, Role.WIDGET, Role.TEASER):
        return False
    return any(
        not block.is_image
        or node.tag in ("noscript", "img")
        or block.has_caption
        or not (node.prose_size or links_to_page(element))
        for element in node.element.iter()
        if (block := media.get(element))
    )
