"""Assembles styled text runs into a paragraph or heading."""

import re
from html import escape
from itertools import groupby
from typing import NamedTuple

from earshot.extraction.blocks import Block, Link, render_tag
from earshot.extraction.text import collapse_whitespace

# The HTML parser replaces NUL, so no text from the page can contain this marker.
LINE_BREAK = "\0"
OUTER_LINE_BREAK = re.compile(r"^((?:<[^>]+>| )*)\0|\0((?:<[^>]+>| )*)$")


class TextStyle(NamedTuple):
    tags: tuple[str, ...] = ()
    url: str | None = None


class TextRun(NamedTuple):
    text: str
    style: TextStyle


def build_paragraph(tag: str, runs: list[TextRun]) -> Block | None:
    """Return a `tag` block of `runs`, or None if they hold only whitespace."""
    text = _join_text(runs)
    if not text.strip("\u200b\ufeff "):
        return None
    fragments, links = [], []
    for url, group in groupby(runs, key=lambda run: run.style.url):
        group_runs = list(group)
        fragment = _render_runs(group_runs)
        if url and (link_text := _join_text(group_runs)):
            links.append(Link(link_text, url))
            fragment = render_tag("a", fragment, {"href": url})
        fragments.append(fragment)
    html = collapse_whitespace("".join(fragments))
    if LINE_BREAK in html:
        html = OUTER_LINE_BREAK.sub(r"\1\2", html).replace(LINE_BREAK, "<br>\n").strip()
    return Block(tag, html, text, tuple(links))


def _join_text(runs: list[TextRun]) -> str:
    return collapse_whitespace("".join([run.text for run in runs]).replace(LINE_BREAK, " "))


def _render_runs(runs: list[TextRun]) -> str:
    fragments = []
    for tags, group in groupby(runs, key=lambda run: run.style.tags):
        fragment = escape("".join([run.text for run in group]), quote=False)
        if not fragment.isspace():
            for tag in reversed(tags):
                fragment = f"<{tag}>{fragment}</{tag}>"
        fragments.append(fragment)
    return "".join(fragments)
