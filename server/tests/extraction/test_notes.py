import pytest

from tests.extraction.pages import (
    BODY,
    CLOSING,
    FILLER,
    OPENING,
    TITLE,
    extract_between_paragraphs,
    extract_content,
    extract_page,
    get_block_texts,
    get_note_texts,
    select_all,
)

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
def test_closing_biography_or_donation_appeal_becomes_a_note(text):
    article = extract_content(f"{BODY}<p>{text}</p>")

    assert (get_block_texts(article), get_note_texts(article)) == ([OPENING, CLOSING], [text])


def test_does_not_speak_the_section_under_a_biography_heading():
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


@pytest.mark.parametrize("template", ["{0}{1}{0}", "{0}{0}{1}", "{1}{0}{0}"])
@pytest.mark.parametrize(
    "text",
    [
        "If a message like this lands in your inbox, do not open the attachment.",
        "The song appeared first on her 1998 album, and became a hit only ten years later.",
        "Images by the Webb telescope show that the galaxy formed far earlier than thought.",
        "Estate agents may earn a higher commission under the new rules, the regulator said.",
        "No comment.",
    ],
)
def test_speaks_prose_with_the_words_of_an_appeal_or_credit(template, text):
    assert text in get_block_texts(extract_content(template.format(BODY, f"<p>{text}</p>")))


@pytest.mark.parametrize(
    "text",
    [
        "Few visitors ever sign up for the trust's newsletter, the miller admits.",
        "Photos by the first miller show a smaller wheel.",
        "The regulator found that the trust's partners use cookies without asking.",
    ],
)
def test_speaks_a_paragraph_whose_only_signal_is_a_phrase(text):
    assert text in get_block_texts(extract_between_paragraphs(f"<p>{text}</p>"))


def test_speaks_a_list_in_which_one_step_has_a_phrase():
    steps = ["Sign up for the newsletter.", "Go to your inbox and open the confirmation mail."]

    article = extract_between_paragraphs(f"<ol><li>{steps[0]}</li><li>{steps[1]}</li></ol>")

    assert select_all(article, "ol/li/text()") == steps


def test_phrase_with_one_more_signal_becomes_a_note():
    text = "This post has affiliate links."

    assert get_note_texts(extract_between_paragraphs(f"<p><i>{text}</i></p>")) == [text]


def test_phrase_with_several_more_signals_is_removed():
    article = extract_content(f'{BODY}<p>Sign up for <a href="/mail">our newsletter</a>.</p>')

    assert "newsletter" not in article.html


@pytest.mark.parametrize(
    "markup",
    [
        'Ready to bake your own bread? <a href="/shop">Get started</a> with our flour today.',
        'Listen to Mill Talk live on weekdays at noon, or <a href="/radio">catch up</a> later.',
        "<em>Edda Quill is a professor of history at Marlow College.</em>",
        "Disclaimer: This article is no substitute for the advice of a millwright.",
    ],
)
def test_closing_invitation_or_notice_becomes_a_note(markup):
    article = extract_content(f"{BODY}<p>{markup}</p>")

    assert (get_block_texts(article), len(get_note_texts(article))) == ([OPENING, CLOSING], 1)


@pytest.mark.parametrize(
    "markup",
    [
        "Ready to give up? The volunteers never were.",
        f'{FILLER}Learn more <a href="/trust">here</a>.',
    ],
)
def test_speaks_a_conclusion_that_has_the_words_of_an_invitation(markup):
    assert len(get_block_texts(extract_content(f"{BODY}<p>{markup}</p>"))) == 3


def test_shows_an_opening_sentence_that_starts_like_an_appeal():
    text = "Sign up for a milling course in January and you will probably have left by March."

    assert text in extract_content(f"<p>{text}</p>{BODY}").html


def test_shows_an_emphasized_lead_that_starts_like_a_credit():
    text = "Reporting by two newspapers showed that the council knew of the flaw for years."

    assert text in extract_content(f"<p><strong>{text}</strong></p>{BODY}").html


def test_closing_paragraph_about_the_declared_author_becomes_a_note():
    text = "Edda Quill lives by the creek with two dogs."

    article = extract_page(
        f"<article>{BODY}<p>{text}</p></article>", head='<meta name="author" content="Edda Quill">'
    )

    assert get_note_texts(article) == [text]


def test_linked_text_below_the_only_divider_becomes_a_note():
    article = extract_content(f'{BODY * 3}<hr><p>Our <a href="/almanac">almanac</a> is out.</p>')

    assert get_note_texts(article) == ["Our almanac is out."]


def test_speaks_a_conclusion_below_a_divider():
    assert get_block_texts(extract_content(f"{BODY * 3}<hr><p>It turns.</p>"))[-1] == "It turns."


def test_closing_disclaimer_becomes_a_note():
    article = extract_content(f"{BODY}<h2>Disclaimer:</h2><p>{FILLER}</p>")

    assert get_block_texts(article) == [OPENING, CLOSING]


def test_keeps_a_closing_statement_of_the_declared_author():
    statement = "Marlow Council said that the footpath will reopen in May."

    article = extract_page(
        f"<article><h1>{TITLE}</h1>{BODY}<p>{statement}</p></article>",
        head='<meta name="author" content="Marlow Council">',
    )

    assert get_block_texts(article)[-1] == statement


def test_keeps_a_long_conclusion_that_opens_like_an_invitation():
    article = extract_content(
        f'{BODY}<p>Want to bake with <a href="/rye">rye</a>? {FILLER * 4}</p>'
    )

    assert get_block_texts(article)[-1].startswith("Want to bake with rye?")
