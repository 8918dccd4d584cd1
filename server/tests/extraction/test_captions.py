import pytest

from tests.extraction.pages import (
    OPENING,
    extract_between_paragraphs,
    get_block_texts,
    select_all,
)

IMAGE = '<p><img src="/wheel.jpg"></p>'


@pytest.mark.parametrize(
    "text",
    ["Figure 2. The wheel at low tide.", "Pictured: the miller.", "Von links: Edda und Tom."],
)
def test_labelled_paragraph_below_an_image_becomes_its_caption(text):
    article = extract_between_paragraphs(f"{IMAGE}<p><b>{text}</b></p>")

    assert select_all(article, "figure/figcaption/text()") == [text]


@pytest.mark.parametrize(
    "text", ["Figure 2 shows the wheel at low tide.", "<em>“Will it ever turn?”</em>"]
)
def test_sentence_below_an_image_is_not_its_caption(text):
    assert select_all(extract_between_paragraphs(f"{IMAGE}<p>{text}</p>"), "//figcaption") == []


def test_attaches_a_line_in_small_type_to_the_image_above():
    article = extract_between_paragraphs('<img src="/pond.jpg"><p class="text-sm">The pond</p>')

    assert select_all(article, "figure/figcaption/text()") == ["The pond"]


def test_speaks_long_captions_that_are_most_of_the_article():
    text = " ".join([OPENING] * 3)
    figure = f'<figure><img src="/pond.jpg"><figcaption>{text}</figcaption></figure>'

    assert get_block_texts(extract_between_paragraphs(figure * 3)).count(text) == 3
