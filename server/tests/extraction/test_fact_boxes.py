import pytest

from tests.extraction.pages import (
    BODY,
    FILLER,
    OPENING,
    extract_content,
    get_block_texts,
    get_note_texts,
)

FACTS = (FILLER * 4).strip()
BOX = f"<aside><h3>Facts</h3><p>{FACTS}</p></aside>"


@pytest.mark.parametrize("box", [BOX, f"<div><div>{BOX}</div></div>"], ids=["bare", "wrapped"])
def test_fact_box_moves_to_the_end_of_its_section(box):
    article = extract_content(f"{BODY}{box}<p>{OPENING}</p><h2>Flour</h2>{BODY}")

    assert get_block_texts(article)[2:6] == [OPENING, "Facts", FACTS, "Flour"]


def test_fact_boxes_of_one_section_keep_their_order():
    second_box = BOX.replace("Facts", "Figures")

    article = extract_content(f"{BODY}{BOX}<p>{OPENING}</p>{second_box}<p>{FILLER}</p>")

    assert get_block_texts(article)[-4:] == ["Facts", FACTS, "Figures", FACTS]


def test_fact_box_below_the_last_paragraph_becomes_a_note():
    assert get_note_texts(extract_content(BODY + BOX)) == [f"Facts {FACTS}"]
