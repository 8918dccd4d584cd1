import pytest

from tests.extraction.pages import (
    FILLER,
    OPENING,
    extract_in_long_article,
    list_inserted_blocks,
    select_all,
)

TEXT = FILLER.strip()
CODE = "height = read_gauge()\nopen_sluice(height)"
LINES = "".join(f"<div>{line}</div>" for line in CODE.splitlines())


@pytest.mark.parametrize(
    "markup",
    [
        pytest.param(f'<div style="font-family: Menlo, monospace">{LINES}</div>', id="style"),
        pytest.param(f'<div class="terminal">{LINES}</div>', id="class"),
        pytest.param(f"<p><code>{CODE}</code></p>", id="whole paragraph"),
        pytest.param(f'<div class="code-toolbar"><pre>{CODE}</pre></div>', id="in a toolbar"),
        pytest.param(
            f"<table><tr><td><pre>1\n2</pre></td><td><pre>{CODE}</pre></td></tr></table>",
            id="beside line numbers",
        ),
    ],
)
def test_converts_a_listing_to_one_code_block(markup):
    assert select_all(extract_in_long_article(markup), "pre/text()") == [CODE]


def test_speaks_prose_in_a_monospaced_typeface():
    assert list_inserted_blocks('<p class="font-mono">It cost $4.</p>') == [("p", "It cost $4.")]


def test_separates_inline_elements_that_are_displayed_as_blocks():
    markup = f'<div><span style="display: block">{TEXT}</span><b class="block">Next.</b></div>'

    assert list_inserted_blocks(markup) == [("p", TEXT), ("p", "Next.")]


@pytest.mark.parametrize(
    ("markup", "tag"),
    [
        ("<s>oak</s>", "del"),
        ('<span style="text-decoration: line-through">oak</span>', "del"),
        ('<span style="font-weight:700">oak</span>', "strong"),
        ('<span style="font-style: italic">oak</span>', "em"),
        ("<math><msup><mi>x</mi><mi>oak</mi></msup></math>", "sup"),
    ],
)
def test_keeps_the_style_of_a_word(markup, tag):
    article = extract_in_long_article(f"<p>It is {markup} now.</p>")

    assert select_all(article, f"p/{tag}/text()") == ["oak"]


@pytest.mark.parametrize(
    "markup",
    [
        f"<figure><blockquote>{TEXT}</blockquote><figcaption>Edda Quill</figcaption></figure>",
        f"<blockquote><p>{TEXT}</p><footer>Edda Quill</footer></blockquote>",
        f'<div class="quote"><p>{TEXT}</p><p class="author">Edda Quill</p></div>',
    ],
    ids=["figcaption", "footer", "class"],
)
def test_keeps_the_speaker_inside_a_quotation(markup):
    assert list_inserted_blocks(markup) == [("blockquote", f"{TEXT} Edda Quill")]


def test_removes_the_speaker_with_a_pull_quote():
    markup = f"<div><blockquote>{OPENING[:80]}</blockquote><div>Edda Quill</div></div>"

    assert list_inserted_blocks(markup) == []
