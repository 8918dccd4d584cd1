"""Recognizes product cards."""

import re
from html import escape

from earshot.extraction.blocks import Block, render_blocks, render_link
from earshot.extraction.document import get_text, iterate_links
from earshot.extraction.images import convert_image
from earshot.extraction.measurement import Node

CURRENCY = r"(?:(?:US|CA|AU|[RAC])?\$|[€£¥₹₩円元]|USD|EUR|GBP|CHF|zł|kr\b)"
AMOUNT = r"\d{1,7}(?:[.,]\d{2,3}){0,3}"
PRICE = re.compile(rf"{CURRENCY} ?{AMOUNT}|{AMOUNT} ?{CURRENCY}")
NAME_XPATH = (
    ".//*[self::h2 or self::h3 or self::h4 or self::h5 or self::strong or @itemprop='name'"
    " or contains(@class, 'title') or contains(@class, 'name')]"
)
PRICE_XPATH = ".//*[@itemprop='price' or contains(@class, 'price')]"
PURCHASE_LABEL = re.compile(r"\b(?:buy|shop|price|deal|kaufen|angebot|acheter|comprar)", re.I)
# A longer element is a review with its own prose, which a card would discard.
MAX_CARD_SIZE = 500
MAX_CARD_PROSE_SIZE = 140


def convert_product(node: Node, base_url: str) -> Block | None:
    """Return a card if `node` names one product and has a link with a price or a buy label."""
    if not _is_single_card(node):
        return None
    element = node.element
    text = " ".join(element.itertext())
    links = [link for link in iterate_links(element, base_url) if link.text]
    name = next(filter(None, map(get_text, element.xpath(NAME_XPATH))), None)
    if not name or not links:
        return None
    price_texts = [*map(get_text, element.xpath(PRICE_XPATH)), text]
    price = next(filter(None, map(PRICE.search, price_texts)), None)
    purchase_link = next((link for link in links if PURCHASE_LABEL.search(link.text)), None)
    if not price and not purchase_link:
        return None
    figures = (convert_image(image, base_url) for image in element.iter("img"))
    fields = (
        next(filter(None, figures), None),
        Block("h3", escape(name)),
        Block("p", escape(price[0]), attributes={"data-field": "price"}) if price else None,
        Block("p", render_link(purchase_link or links[-1])),
    )
    html = render_blocks(filter(None, fields))
    return Block("section", html, attributes={"data-block": "product"})


def _is_single_card(node: Node) -> bool:
    if node.text_size > MAX_CARD_SIZE or node.prose_size > MAX_CARD_PROSE_SIZE:
        return False
    return all(
        node.element.xpath(f"count(descendant::{tag}[not(parent::noscript)]) <= 1")
        for tag in ("h2", "h3", "h4", "img")
    )
