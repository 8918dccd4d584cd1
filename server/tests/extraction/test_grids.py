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


def test_does_not_speak_a_grid_of_product_cards():
    card = '<div><a href="/sack"><img src="/sack.jpg"><h3>Sack</h3></a><span>£4</span></div>'

    assert {tag for tag, _ in list_inserted_blocks(f"<div>{card * 3}</div>")} == {"figure", "aside"}
