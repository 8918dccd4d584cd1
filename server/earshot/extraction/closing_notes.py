"""Removes the author biographies and donation appeals that follow an article without markup."""

import re

from earshot.extraction.blocks import Block
from earshot.extraction.text import compile_alternatives

# Earlier in an article, the same phrases are usually its subject.
MAX_NOTE_BLOCK_COUNT = 5
MIN_BODY_BLOCK_COUNT = 2
MAX_NOTE_LENGTH = 800

QUOTATION = re.compile(r'["“„«].*?(?:["”“»]|$)')
# Two to four capitalized words, of which the first does not start an ordinary sentence.
PERSON_NAME = re.compile(r"(?!(?:The|But|And|Now|Auch|Der|Die) )(?:[A-ZÀ-Þ][\w.'’-]* ){2,4}")
# The lowercase text after a `PERSON_NAME`.
BIOGRAPHY_PREDICATE = compile_alternatives(
    r"""
    writer  reporter  editor  journalist(?:in|e)?  correspondent  columnist  contributor
    author_of  \w*redakteur(?:in)?  autor(?:in)?  korrespondent(?:in)?  periodista
    """,
    r"(?:is|ist|est|es|arbeitet) (?:(?!not |nicht |suing |to |by )[\w'’-]+ ){0,5}{}\b(?!['’])",
)
BIOGRAPHY_HEADING = compile_alternatives(
    r"""
    about_the_(?:author|writer)s?  (?:über_d(?:en|ie)|zu[mr])_autor(?:in|en)?
    à_propos_de_l.aut(?:eur|rice)  sobre_(?:el|la|o|a)_autora?
    """,
    r"{}\W*$",
)
DONATION_APPEAL = compile_alternatives(
    r"""
    (?:please|you)_consider_(?:\w+_){0,3}(?:donat|supporting_(?:us|our|me|my)\b)
    support_(?:us|me)_(?:on|via|with_a_\w*donation)\b  support_our_(?:work|reporting|newsroom)
    make_a_tax.deductible  buy_(?:me|us)_a_coffee  ^become_a_(?:member|patron|supporter)
    (?:thanks_to|(?:funded|supported)_by|support_(?:of|from))_readers_like_you
    (?:deine|eure)r?_spende  spenden_(?:könnt_ihr|kannst_du|können_sie)
    unterstütze(?:n_sie)?_uns(?:_mit|er\w*_(?:arbeit|magazin|journalismus|redaktion))\b
    soutenez.nous  faites_un_don  hazte_(?:socio|miembro)
    """,
    r"\b{}",
)


def remove_closing_notes(blocks: list[Block]) -> list[Block]:
    text_indexes = [index for index, block in enumerate(blocks) if block.text]
    closing_indexes = text_indexes[MIN_BODY_BLOCK_COUNT:][-MAX_NOTE_BLOCK_COUNT:]
    kept_blocks = []
    for index, block in enumerate(blocks):
        is_closing = index in closing_indexes
        if is_closing and BIOGRAPHY_HEADING.match(block.text.lower()):
            break
        if not (is_closing and _is_note(block)):
            kept_blocks.append(block)
    return kept_blocks


def _is_note(block: Block) -> bool:
    if block.tag != "p" or len(block.text) > MAX_NOTE_LENGTH:
        return False
    unquoted_text = QUOTATION.sub("", block.text).lower()
    return _is_biography(block.text) or DONATION_APPEAL.search(unquoted_text) is not None


def _is_biography(text: str) -> bool:
    name = PERSON_NAME.match(text)
    return name is not None and BIOGRAPHY_PREDICATE.match(text[name.end() :].lower()) is not None
