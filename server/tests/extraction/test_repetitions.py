from tests.extraction.pages import (
    CLOSING,
    FILLER,
    OPENING,
    extract_between_paragraphs,
    extract_content,
    get_block_texts,
)


def test_removes_the_copy_of_a_section_for_another_screen_size():
    section = f"<h2>Flour</h2><p>{FILLER * 10}</p>"

    article = extract_content(
        f'<p>{OPENING * 6}</p><div class="wide">{section}</div><div class="narrow">{section}</div>'
    )

    assert get_block_texts(article)[1:] == ["Flour", (FILLER * 10).strip()]


def test_keeps_a_refrain():
    article = extract_between_paragraphs(
        f'<div class="verse">{FILLER}</div><div class="chorus">{FILLER}</div>'
    )

    assert get_block_texts(article).count(FILLER.strip()) == 2


def test_removes_a_pull_quote_with_an_attribution():
    quote = "<blockquote>“The miller expects to work two tides a day”<br>Edda Quill</blockquote>"

    assert get_block_texts(extract_between_paragraphs(quote)) == [OPENING, CLOSING]


def test_removes_a_paragraph_that_repeats_the_caption_above_it():
    caption = "The rebuilt wheel, seen from the sluice gate."
    figure = f'<figure><img src="/wheel.jpg"><figcaption>{caption}</figcaption></figure>'

    article = extract_between_paragraphs(f"{figure}<p>{caption}</p>")

    assert get_block_texts(article) == [OPENING, CLOSING]
