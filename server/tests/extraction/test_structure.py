import pytest

from tests.extraction.pages import (
    CLOSING,
    FILLER,
    OPENING,
    SITE_URL,
    extract_between_paragraphs,
    select_all,
)


def convert_markup(markup):
    html = extract_between_paragraphs(markup).html.replace("\n<", "<").replace(">\n", ">")
    return html.removeprefix(f"<p>{OPENING}</p>").removesuffix(f"<p>{CLOSING}</p>")


@pytest.mark.parametrize(
    "markup",
    [
        "<h3>The wheel</h3>",
        "<ul><li>Oak<ul><li>Green oak</li></ul></li><li>Elm</li></ul>",
        '<ol start="3"><li>Open the sluice.</li></ol>',
        "<blockquote><p>It sings.</p></blockquote>",
        "<pre>if tide &gt; 2:\n    grind()</pre>",
        "<hr>",
        "<p>It took [the volunteers] four winters [with n=30].</p>",
        '<p>Type <code>[map zoom="4"]</code>.</p>',
        "<p>H<sub>2</sub>O covers 9 m<sup>2</sup>,<br> says <code>gauge</code>.</p>",
        '<table><caption>Tides</caption><thead><tr><th colspan="2">Monday</th></tr></thead>'
        "<tbody><tr><td>High</td><td>06:10</td></tr></tbody></table>",
    ],
)
def test_preserves_allowed_markup(markup):
    assert convert_markup(markup) == markup


@pytest.mark.parametrize(
    ("markup", "expected"),
    [
        ("<h6>The wheel</h6>", "<h4>The wheel</h4>"),
        ("<div><b>Oak</b> and <i>elm</i></div>", "<p><strong>Oak</strong> and <em>elm</em></p>"),
        ("High tide.<br> <br>Low tide.", "<p>High tide.</p><p>Low tide.</p>"),
        ('<p>A <a href="../map">map</a>.</p>', f'<p>A <a href="{SITE_URL}/map">map</a>.</p>'),
        ('<p>A <a href="javascript:go()">map</a>.</p>', "<p>A map.</p>"),
        ('<p>A <a href="http://[">map</a>.</p>', "<p>A map.</p>"),
        ('<p>[box  color="blue"]It is oak.[/box]</p>', "<p>It is oak.</p>"),
        ('<pre><span class="comment"># ebb</span></pre>', "<pre># ebb</pre>"),
    ],
)
def test_normalizes_other_markup(markup, expected):
    assert convert_markup(markup) == expected


def test_reads_a_layout_table_as_paragraphs():
    row = f"<tr><td>{FILLER * 5}</td><td></td></tr>"

    article = extract_between_paragraphs(f"<table>{row * 2}</table>")

    assert select_all(article, "p/text()").count((FILLER * 5).strip()) == 2


def test_converts_a_product_card():
    html = convert_markup(
        '<div class="product-card"><img src="/flour.jpg"><h4>Rye flour</h4><span>$4.50</span>'
        '<a class="button" href="https://shop.example/rye">Buy</a></div>'
    )

    assert html == (
        f'<section data-block="product"><figure><img src="{SITE_URL}/flour.jpg"></figure>'
        '<h3>Rye flour</h3><p data-field="price">$4.50</p>'
        '<p><a href="https://shop.example/rye">Buy</a></p></section>'
    )


def test_keeps_the_prose_of_a_product_review():
    html = convert_markup(
        f'<div class="product"><h3>Rye flour</h3><p>{FILLER * 2}</p><a href="/rye">$4.50</a></div>'
    )

    assert FILLER in html


@pytest.mark.parametrize(
    ("first", "second", "expected"),
    [("Heritage", "The wheel", "Heritage The wheel"), ("T", "he wheel", "The wheel")],
)
def test_separates_adjacent_labels_but_not_a_drop_cap(first, second, expected):
    markup = f"<h2><span>{first}</span><span>{second}</span></h2>"

    assert convert_markup(markup) == f"<h2>{expected}</h2>"


def test_keeps_the_numbers_of_a_list_that_images_divide():
    steps = "".join(
        f'<li>Turn the {part}.<img src="/{part}.jpg"></li>' for part in ("key", "wheel")
    )

    assert select_all(extract_between_paragraphs(f"<ol>{steps}</ol>"), "ol/@start") == ["1", "2"]


def test_keeps_the_numbers_of_a_list_that_counts_down():
    html = convert_markup("<ol reversed><li>Rye</li><li>Spelt</li></ol>")

    assert html == '<ol start="2"><li>Rye</li></ol><ol start="1"><li>Spelt</li></ol>'


def test_does_not_number_a_nested_list_that_follows_its_item():
    html = convert_markup("<ol><li>Open</li><ul><li>Slowly</li></ul><li>Grind</li></ol>")

    assert html == "<ol><li>Open<ul><li>Slowly</li></ul></li><li>Grind</li></ol>"


def test_keeps_the_text_that_a_list_has_outside_its_items():
    html = convert_markup("<ul>Bring these:<li>Rye</li>or spelt<ul>and salt</ul></ul>")

    assert html == "<p>Bring these:</p><ul><li>Rye<p>or spelt</p></li><li>and salt</li></ul>"
