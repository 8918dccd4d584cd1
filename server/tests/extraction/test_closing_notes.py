import pytest

from tests.extraction.pages import BODY, CLOSING, FILLER, OPENING, extract_content, get_block_texts

BIOGRAPHY = "Edda Quill is a senior staff writer who covers rural life."


@pytest.mark.parametrize(
    "text",
    [
        BIOGRAPHY,
        "Edda M. Quill is the Gazette's rural affairs editor.",
        "Edda Quill ist seit 2015 freie Journalistin und lebt am Meer.",
        "If you enjoyed this article, please consider making a donation.",
        "The Gazette is free thanks to readers like you.",
        "Unterstützen Sie unsere Arbeit mit einem kleinen Beitrag.",
    ],
)
def test_removes_a_closing_biography_or_donation_appeal(text):
    assert get_block_texts(extract_content(f"{BODY}<p>{text}</p>")) == [OPENING, CLOSING]


def test_removes_the_section_under_a_biography_heading():
    article = extract_content(f"{BODY}<h3>About the author</h3><p>{FILLER}</p>")

    assert get_block_texts(article) == [OPENING, CLOSING]


@pytest.mark.parametrize(
    "text",
    [
        "Tom Weir is the first miller since 1966.",
        "Tom Weir is married to a journalist.",
        "The Creek Museum is a writer's paradise.",
        "Villagers donated the oak for the wheel.",
        "The miller said: “Please consider donating, and support our work.”",
    ],
)
def test_keeps_a_last_paragraph_that_resembles_a_note(text):
    assert get_block_texts(extract_content(f"{BODY}<p>{text}</p>"))[-1] == text


def test_keeps_a_biographical_sentence_inside_the_article():
    assert BIOGRAPHY in get_block_texts(extract_content(f"{BODY}<p>{BIOGRAPHY}</p>{BODY * 3}"))
