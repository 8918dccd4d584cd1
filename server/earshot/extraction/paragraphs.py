"""Assembles styled text runs into paragraphs and headings."""

import re
from collections.abc import Iterator
from html import escape
from itertools import groupby
from operator import attrgetter
from typing import NamedTuple

from earshot.extraction.blocks import Block, Link
from earshot.extraction.text import collapse_whitespace

INVISIBLE_CHARACTERS = " \u200b\u200c\u200d\u2060\ufeff"
# The end of one word and the start of another, with `|` at the boundary of their elements.
JOINED_WORDS = re.compile(
    r"[a-zß-ÿ]{2}(?:[.,:!?]?\|[A-ZÀ-Þ][\w ’]|:?\|\d)|(?:\d[.:]?|[A-Z]{2}:?)\|[A-ZÀ-Þ][a-zß-ÿ]{2}"
)
UNSPACED_TAGS = {"code", "sub", "sup"}


class TextStyle(NamedTuple):
    tags: tuple[str, ...] = ()
    url: str | None = None


class TextRun(NamedTuple):
    text: str
    style: TextStyle


PLAIN_STYLE = TextStyle()
LINE_BREAK = TextRun(" ", TextStyle(("br",)))
SPACE = TextRun(" ", PLAIN_STYLE)


def needs_space(previous: TextRun, run: TextRun) -> bool:
    """Match the runs of `<b>Kicker</b><span>Title</span>`, which only CSS separates."""
    if not (run.text[0].isupper() or run.text[0].isdigit()) or previous.text[-1].isspace():
        return False
    is_joined = JOINED_WORDS.search(f"{previous.text[-4:]}|{run.text[:3]}") is not None
    return is_joined and UNSPACED_TAGS.isdisjoint(previous.style.tags + run.style.tags)


def build_paragraphs(tag: str, runs: list[TextRun]) -> Iterator[Block]:
    """Yield `runs` as `tag` blocks, starting a new block after each blank line."""
    run_groups = _split_at_blank_lines(runs) if LINE_BREAK in runs else [runs]
    for paragraph_runs in run_groups:
        text = _join_text(paragraph_runs)
        if text.strip(INVISIBLE_CHARACTERS):
            yield _build_paragraph(tag, paragraph_runs, text)


def _split_at_blank_lines(runs: list[TextRun]) -> Iterator[list[TextRun]]:
    paragraph_runs: list[TextRun] = []
    break_count = 0
    for run in runs:
        if run is LINE_BREAK:
            break_count += 1
        elif not (break_count and run.text.isspace()):
            if break_count > 1:
                yield paragraph_runs
                paragraph_runs = []
            paragraph_runs += [LINE_BREAK, run] if break_count and paragraph_runs else [run]
            break_count = 0
    yield paragraph_runs


def _build_paragraph(tag: str, runs: list[TextRun], text: str) -> Block:
    if all(run.style is PLAIN_STYLE for run in runs):
        return Block(tag, escape(text, quote=False), text)
    fragments, links = [], []
    for url, group in groupby(runs, key=attrgetter("style.url")):
        group_runs = list(group)
        fragment = "".join(map(_render_run, group_runs))
        if url and (link_text := _join_text(group_runs)):
            links.append(Link(link_text, url))
            fragment = f'<a href="{escape(url)}">{fragment}</a>'
        fragments.append(fragment)
    return Block(tag, collapse_whitespace("".join(fragments)), text, tuple(links))


def _join_text(runs: list[TextRun]) -> str:
    return collapse_whitespace("".join([run.text for run in runs]))


def _render_run(run: TextRun) -> str:
    if run is LINE_BREAK:
        return "<br> "
    html = escape(run.text, quote=False)
    if html.isspace():
        return html
    for tag in reversed(run.style.tags):
        html = f"<{tag}>{html}</{tag}>"
    return html
