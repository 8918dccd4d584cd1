import pytest

from tests.extraction.pages import BODY, FILLER, list_inserted_blocks

TEXT = FILLER.strip()
TITLES = ("The wheel", "The stones", "The pond")


@pytest.mark.parametrize(
    "markup",
    [
        pytest.param('<div class="cross-title">The wheel</div>', id="named"),
        pytest.param('<div class="x1"><b>The wheel</b></div>', id="bold"),
        pytest.param('<div class="x1">The wheel</div><ul><li>Oak</li></ul>', id="above a list"),
    ],
)
def test_converts_a_line_that_opens_a_section_to_a_heading(markup):
    assert list_inserted_blocks(markup)[0] == ("h4", "The wheel")


def test_converts_a_series_of_lines_to_headings():
    markup = "".join(f'<div class="x1">{title}</div>{BODY}' for title in TITLES)

    assert list_inserted_blocks(markup) == [("h4", title) for title in TITLES]


def test_joins_each_award_to_the_heading_below_it():
    awards = ("Best overall", "Best value", "Best for boats")
    markup = "".join(f'<div class="x1">{award}</div><h2>A mill</h2>{BODY}' for award in awards)

    assert list_inserted_blocks(markup) == [("h2", f"{award}: A mill") for award in awards]


def test_does_not_speak_the_label_of_a_widget():
    assert list_inserted_blocks('<div class="x1">Swipe left</div>') == [("aside", "Swipe left")]


@pytest.mark.parametrize(
    "markup",
    [
        pytest.param('<div class="x1">It turned.</div>', id="sentence"),
        pytest.param('<div class="x1">Height: 4 m</div>', id="field"),
        pytest.param('<div class="x1">Never open the sluice at high tide</div>', id="warning"),
        pytest.param('<div class="x1">— Edda, age 8</div>', id="attribution"),
        pytest.param(f'<div class="x1"><p>{TEXT}</p>Yours, Edda</div>', id="beside paragraphs"),
        pytest.param('<p>Power is</p><div class="x1">head times flow</div>', id="continuation"),
        pytest.param("<div>And then the tide</div>", id="no class"),
        pytest.param('<p>It read:</p><div class="x1">No entry</div>', id="announced"),
        pytest.param('<div class="x1">the tide comes in</div>' * 3, id="verse"),
        pytest.param(f'<div class="x1">Or so</div><div class="x1">{TEXT * 2}</div>', id="prose"),
    ],
)
def test_speaks_a_line_of_the_author(markup):
    assert {tag for tag, _ in list_inserted_blocks(markup)} == {"p"}


def test_speaks_lines_that_are_a_large_part_of_the_article():
    markup = '<div class="x1">Marlow 3</div>' * 40

    assert list_inserted_blocks(markup) == [("p", "Marlow 3")] * 40
