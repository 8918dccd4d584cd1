import pytest

from tests.extraction.pages import (
    BODY,
    CLOSING,
    FILLER,
    OPENING,
    TITLE,
    extract_between_paragraphs,
    extract_page,
    get_block_texts,
)


@pytest.mark.parametrize(
    "markup",
    [
        pytest.param("</body></html>", id="early end of the document"),
        pytest.param(f'<script src="a.js"/>show("{FILLER}");</script>', id="script with content"),
        pytest.param('<script src="a.js"/>', id="empty XHTML script"),
    ],
)
def test_reads_past_a_misplaced_end_or_self_closed_script(markup):
    assert get_block_texts(extract_between_paragraphs(markup)) == [OPENING, CLOSING]


def test_accepts_content_after_a_malformed_end_of_the_document():
    article = extract_page(f"<article><h1>{TITLE}</h1>{BODY}</article></html lang><p>Contact</p>")

    assert get_block_texts(article) == [OPENING, CLOSING]


def test_moves_a_streamed_segment_to_its_placeholder():
    article = extract_page(
        f'<article><h1>{TITLE}</h1><template id="B:0"></template><p>{CLOSING}</p></article>'
        f'<div hidden id="S:0"><p>{OPENING}</p></div>'
    )

    assert get_block_texts(article) == [OPENING, CLOSING]


@pytest.mark.parametrize("placeholder", ["", '<template id="B:0"></template>'])
def test_reveals_a_streamed_segment_that_has_no_placeholder_outside_it(placeholder):
    article = extract_page(f'<div>{FILLER}</div><div hidden id="S:0">{placeholder}{BODY}</div>')

    assert get_block_texts(article) == [OPENING, CLOSING]
