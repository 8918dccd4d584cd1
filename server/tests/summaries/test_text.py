import pytest
from hypothesis import given
from hypothesis import strategies as st

from earshot.summaries.input_limits import ARTICLE_SEPARATOR, truncate_evenly
from earshot.summaries.spoken_text import remove_markup

article_texts = st.lists(st.text(max_size=50), min_size=1).map(ARTICLE_SEPARATOR.join)


def test_gives_long_articles_the_length_that_short_ones_leave():
    text = ARTICLE_SEPARATOR.join(["a" * 100, "b" * 10, "c" * 200])

    truncated_text = truncate_evenly(text, 90 + 2 * len(ARTICLE_SEPARATOR))

    assert truncated_text.split(ARTICLE_SEPARATOR) == ["a" * 40, "b" * 10, "c" * 40]


@given(article_texts, st.integers(0, 300))
def test_never_exceeds_the_maximum_length(text, max_length):
    assert len(truncate_evenly(text, max_length)) <= max_length


@given(article_texts)
def test_keeps_text_that_fits(text):
    assert truncate_evenly(text, len(text)) == text


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("# News\n\nThe ferry returns.", "News\n\nThe ferry returns."),
        ("- One.\n* Two.", "One.\nTwo."),
        ("**Bold**, *italic*, __strong__ and `code`.", "Bold, italic, strong and code."),
        ("据**港口邮报**报道。", "据港口邮报报道。"),
        ("[Harbor Post](https://harborpost.test) reports.", "Harbor Post reports."),
        ("```text\nOne.\n\n---\n\nTwo.\n```", "One.\n\nTwo."),
        ("<think>Notes.\nMore notes.</think>\nThe ferry returns.", "The ferry returns."),
    ],
)
def test_removes_markup(text, expected_text):
    assert remove_markup(text) == expected_text


@pytest.mark.parametrize(
    "text", ["2 * 3 * 4", "user_name_field", "#1 in C#", "-5 degrees", "3. Mai"]
)
def test_keeps_punctuation_that_is_not_markup(text):
    assert remove_markup(text) == text
