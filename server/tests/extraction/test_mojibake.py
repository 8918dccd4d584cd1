import pytest

from tests.extraction.pages import (
    BODY,
    extract_between_paragraphs,
    extract_page,
    get_block_texts,
)

TEXT = "The miller’s café charges £3 – or €4."


@pytest.mark.parametrize("encoding", ["latin-1", "windows-1252"])
def test_repairs_text_that_was_decoded_with_another_encoding(encoding):
    article = extract_between_paragraphs(f"<p>{TEXT.encode().decode(encoding)}</p>")

    assert get_block_texts(article)[1] == TEXT


def test_repairs_the_title():
    title = TEXT.encode().decode("windows-1252")

    assert extract_page(BODY, head=f"<title>{title}</title>").title == TEXT


@pytest.mark.parametrize("text", ["“ATÉ AMANHÃ”, disse a irmã.", "Le château, au Moyen Âge…"])
def test_keeps_correct_accents(text):
    assert get_block_texts(extract_between_paragraphs(f"<p>{text}</p>"))[1] == text
