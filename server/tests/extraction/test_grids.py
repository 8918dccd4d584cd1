import pytest

from tests.extraction.pages import extract_in_long_article, list_inserted_blocks, select_all

SCORES = [("Speed", "4/5"), ("Noise", "2/5"), ("Value", "5/5")]


def build_rows(rows, attributes=""):
    return "".join(f"<div {attributes}><p>{first}</p><p>{last}</p></div>" for first, last in rows)


def test_converts_rows_of_scores_to_a_table():
    article = extract_in_long_article(build_rows(SCORES))

    assert [tuple(row.xpath("td/text()")) for row in select_all(article, "table//tr")] == SCORES


def test_converts_declared_rows_of_words_to_a_table():
    markup = build_rows([("Oak", "hard"), ("Elm", "tough"), ("Pine", "soft")], 'role="row"')

    assert list_inserted_blocks(markup) == [("table", "Oak hard Elm tough Pine soft")]


@pytest.mark.parametrize(
    ("markup", "expected"),
    [
        (build_rows(SCORES[:1]), ["Speed: 4/5"]),
        (build_rows([("1/2", "cup of flour")] * 3), ["1/2 cup of flour"] * 3),
        (build_rows([("Flour", "50 g")] * 3, 'class="ingredient"'), ["Flour: 50 g"] * 3),
        ("<dl><dt>Timber</dt><dd>Oak</dd></dl>", ["Timber: Oak"]),
    ],
    ids=["single row", "quantities", "ingredients", "description list"],
)
def test_joins_two_cells_into_one_line(markup, expected):
    assert list_inserted_blocks(markup) == [("p", line) for line in expected]


def test_speaks_numbered_steps():
    markup = build_rows([("1", "Open the gate"), ("2", "Wait"), ("3", "Grind")])

    assert list_inserted_blocks(markup)[0] == ("p", "1. Open the gate")


@pytest.mark.parametrize(
    "row",
    [
        pytest.param(("March 1912", "The mill opens"), id="timeline"),
        pytest.param(("Grease the axle", "Allow 30 minutes a day"), id="tips"),
        pytest.param(("The tide comes in,", "the wheel goes round,", "the flour falls"), id="poem"),
    ],
)
def test_speaks_rows_of_phrases(row):
    cells = "".join(f"<p>{text}</p>" for text in row)

    assert list_inserted_blocks(f"<div>{cells}</div>" * 3) == [("p", text) for text in row] * 3


@pytest.mark.parametrize(
    ("markup", "expected"),
    [
        ("<dt>Is it open?</dt><dd>Yes.</dd>", ["Is it open?", "Yes."]),
        ("<dt>Timber</dt><dd><p>Oak</p><p>Elm</p></dd>", ["Timber", "Oak", "Elm"]),
    ],
    ids=["question", "several lines"],
)
def test_keeps_the_lines_of_a_definition_that_is_not_a_field(markup, expected):
    assert list_inserted_blocks(f"<dl>{markup}</dl>") == [("p", line) for line in expected]
