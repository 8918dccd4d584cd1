import pytest

from tests.extraction.pages import (
    CLOSING,
    OPENING,
    extract_between_paragraphs,
    extract_content,
    get_block_texts,
    select_all,
)


def extract_texts(markup):
    return get_block_texts(extract_between_paragraphs(markup))[1:-1]


@pytest.mark.parametrize(
    ("markup", "expected"),
    [
        (
            '<p><span class="drop-cap">T</span>\n<span>he wheel turns.</span></p>',
            "The wheel turns.",
        ),
        ('<div class="dropcap">A</div><p>fter dark it stops.</p>', "After dark it stops."),
        ('<p><img class="initial" alt="T" src="/t.png">he wheel turns.</p>', "The wheel turns."),
        ('<p><span class="dropcap">A</span> wheel turns.</p>', "A wheel turns."),
        ('<p class="dropcap">The wheel turns.</p>', "The wheel turns."),
    ],
)
def test_joins_a_drop_cap_with_its_word(markup, expected):
    assert extract_texts(markup) == [expected]


@pytest.mark.parametrize(
    ("markup", "expected"),
    [
        ("<b>The Millers</b><em>Low Water</em>", "The Millers Low Water"),
        ("<b>Flour:</b>Two sacks", "Flour: Two sacks"),
        ("<span>Serves</span><span>4</span>", "Serves 4"),
        ("<span>Marlow TV</span><span>2018</span>", "Marlow TV 2018"),
        ("It turns.<b>Then it stops.</b>", "It turns. Then it stops."),
    ],
)
def test_separates_words_that_only_css_separates(markup, expected):
    assert extract_texts(f"<p>{markup}</p>") == [expected]


@pytest.mark.parametrize(
    ("markup", "expected"),
    [
        ("Mc<b>Weir</b>", "McWeir"),
        ("4 km<sup>2</sup>", "4 km2"),
        ("<code>get<span>Flour</span></code>", "getFlour"),
        ("<b>Tide</b>water", "Tidewater"),
    ],
)
def test_keeps_a_word_with_markup_inside_whole(markup, expected):
    assert extract_texts(f"<p>{markup}</p>") == [expected]


def test_breaks_lines_at_an_element_that_is_styled_as_a_line_break():
    line_break = '<span class="br"></span>'

    assert extract_texts(f"<p>The wheel{line_break * 2}It turns.</p>") == ["The wheel", "It turns."]


@pytest.mark.parametrize(
    ("code", "expected"),
    [("01756e6c416c686d6d2f75647275", "tom@mill.test"), ("not hex", "[email protected]")],
)
def test_decodes_an_email_address_that_a_script_would_decode(code, expected):
    address = f'<a class="__cf_email__" data-cfemail="{code}">[email protected]</a>'

    assert extract_texts(f"<p>It came from {address}.</p>") == [f"It came from {expected}."]


def test_moves_an_item_number_into_its_heading():
    assert extract_texts("<div>#2</div><h2>Marlow Creek</h2>") == ["2. Marlow Creek"]


def test_keeps_the_label_of_a_checklist_item():
    assert extract_texts('<ul><li><label><input type="checkbox">2 eggs</label></ul>') == ["2 eggs"]


@pytest.mark.parametrize("reference", ["#footnote-1", "https://gazette.example/mill#fn1"])
def test_removes_a_footnote_mark_that_is_a_plain_number(reference):
    assert extract_texts(f'<p>It turns.<a href="{reference}">1</a></p>') == ["It turns."]


def test_moves_the_number_of_each_step_into_its_paragraph():
    markup = "<div>1</div><p>Mix.</p><div>2</div><p>Bake.</p>"

    assert extract_texts(markup) == ["1. Mix.", "2. Bake."]


def test_keeps_a_statistic_apart_from_its_label():
    assert extract_texts("<div>45</div><p>Mills remain.</p>") == ["45", "Mills remain."]


def test_keeps_the_date_of_a_timeline_entry():
    entry = "The wheel stopped, and the last miller left the creek."

    texts = extract_texts(f'<ul><li><div class="date">May 1966</div><p>{entry}</p></li></ul>')

    assert texts == [f"May 1966 {entry}"]


def test_keeps_an_adjustable_quantity():
    assert extract_texts('<p>Makes <span class="tooltip">2</span> loaves</p>') == ["Makes 2 loaves"]


def test_removes_the_number_that_a_list_item_repeats():
    article = extract_between_paragraphs("<ol><li><span>1</span><p>Open the sluice.</p></li></ol>")

    assert select_all(article, "ol/li/text()") == ["Open the sluice."]


def test_keeps_the_last_line_of_a_numbered_series():
    article = extract_content(f"<p>1) {OPENING}</p><p>2) {CLOSING}</p><p>3) Upton mill</p>")

    assert get_block_texts(article)[-1] == "3) Upton mill"
