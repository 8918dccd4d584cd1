"""Recovers the lead and the opening photo, which many pages place outside the article's body."""

from itertools import dropwhile, islice, takewhile

from earshot.extraction.document import Element, get_text
from earshot.extraction.images import is_wide_image, links_to_page
from earshot.extraction.markup_patterns import BOILERPLATE_ROLES
from earshot.extraction.measurement import Node, NodeIndex
from earshot.extraction.roles import classify_element
from earshot.extraction.text import has_sentence_end, remove_invalid_characters

# A shorter text is a subtitle, which restates the headline.
MIN_LEAD_SIZE = 130
MAX_LEAD_COUNT = 2
MAX_FIGURE_TEXT_SIZE = 600
MAX_FIGURE_COUNT = 5


def move_opening_elements(root: Element, nodes: NodeIndex, headline: Element | None) -> None:
    """Move the first photo and the paragraphs between `headline` and `root` into `root`."""
    preceding_nodes = takewhile(lambda node: node.element is not root, nodes.values())
    wrappers = set(root.iterancestors())
    candidates = [
        node
        for node in dropwhile(lambda node: node.element is not headline, preceding_nodes)
        if node.element not in wrappers
    ]
    figures = islice(filter(_is_figure, candidates), MAX_FIGURE_COUNT)
    photo = next((node for node in figures if _is_photo(node, wrappers)), None)
    leads = list(filter(_is_lead, candidates))
    if len(leads) <= MAX_LEAD_COUNT:
        for lead in reversed(leads):
            _prepend_element(root, lead.element)
    if photo:
        _prepend_element(root, photo.element)


def _is_lead(node: Node) -> bool:
    is_long = node.own_prose_size >= MIN_LEAD_SIZE
    return is_long and node.weight == 1 and has_sentence_end(get_text(node.element))


def _is_figure(node: Node) -> bool:
    return node.tag == "figure" or (is_wide_image(node.element) and not links_to_page(node.element))


def _is_photo(figure: Node, wrappers: set[Element]) -> bool:
    ancestors = takewhile(lambda element: element not in wrappers, figure.element.iterancestors())
    has_image = next(figure.element.iter("img"), None) is not None
    is_photo = has_image and figure.text_size <= MAX_FIGURE_TEXT_SIZE
    return is_photo and BOILERPLATE_ROLES.isdisjoint(map(classify_element, ancestors))


def _prepend_element(parent: Element, child: Element) -> None:
    # lxml parses control characters, but raises ValueError when they are assigned.
    child.tail = remove_invalid_characters(parent.text or "")
    parent.text = None
    parent.insert(0, child)
