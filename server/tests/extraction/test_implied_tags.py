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


@pytest.mark.parametrize("text", ["It cost $4.", "Parking costs $4 a day", '"Never again" it read'])
def test_speaks_prose_in_a_monospaced_typeface(text):
    assert list_inserted_blocks(f'<p class="font-mono">{text}</p>') == [("p", text)]


def test_speaks_a_sentence_in_a_code_element():
    assert list_inserted_blocks(f"<p><code>{TEXT}</code></p>") == [("p", TEXT)]


def test_keeps_a_sentence_whole_around_an_element_that_is_displayed_as_a_block():
    markup = '<p>The winner was <b class="block">Edda Quill</b><i>, the miller.</i></p>'

    assert list_inserted_blocks(markup) == [("p", "The winner was Edda Quill, the miller.")]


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


def test_keeps_the_comment_of_the_author_outside_a_quotation():
    markup = f"<div><blockquote>{TEXT}</blockquote><p>That was untrue.</p></div>"

    assert list_inserted_blocks(markup) == [("blockquote", TEXT), ("p", "That was untrue.")]


@pytest.mark.parametrize("class_name", ["stock-quote", "after-quote"])
def test_keeps_a_paragraph_whose_class_only_mentions_a_quote(class_name):
    assert list_inserted_blocks(f'<p class="{class_name}">{TEXT}</p>') == [("p", TEXT)]
