import json

import pytest

from tests.extraction.pages import (
    BODY,
    CLOSING,
    TITLE,
    extract_content,
    extract_page,
    get_block_texts,
)


def extract_declared(content, is_free):
    entity = json.dumps({"@type": "NewsArticle", "isAccessibleForFree": is_free})
    head = f'<script type="application/ld+json">{entity}</script>'
    return extract_page(f"<article><h1>{TITLE}</h1>{content}</article>", head=head)


@pytest.mark.parametrize("is_free", [False, "False", "https://schema.org/False"])
def test_short_text_behind_a_declared_paywall_is_a_preview(is_free):
    assert extract_declared(BODY, is_free).is_preview


def test_long_text_behind_a_declared_paywall_is_complete():
    assert not extract_declared(BODY * 10, is_free=False).is_preview


def test_short_free_text_is_complete():
    assert not extract_declared(BODY, is_free=True).is_preview


@pytest.mark.parametrize(
    "prompt",
    [
        "<p>Subscribe to continue reading.</p>",
        '<div class="subscribe"><h2>This post is for paid subscribers</h2><p>£5 a month.</p></div>',
        "<div>Il vous reste 80% de cet article à lire.</div>",
    ],
)
@pytest.mark.parametrize("template", ["<div>{}{}</div>", "<div>{}</div>{}"])
def test_text_that_ends_at_a_subscription_prompt_is_a_preview(template, prompt):
    article = extract_content(template.format(BODY * 6, prompt))

    assert (article.is_preview, get_block_texts(article)[-1]) == (True, CLOSING)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(f"<p>This article is for subscribers.</p>{BODY * 3}", id="text continues"),
        pytest.param(f"{BODY}<div hidden>Subscribe to continue reading.</div>", id="hidden"),
        pytest.param(f"{BODY}<p>Subscribe to our newsletter.</p>", id="newsletter"),
        pytest.param(f"{BODY}<p>“Subscribe to continue reading,” it said.</p>", id="quotation"),
    ],
)
def test_text_that_no_prompt_cuts_off_is_complete(content):
    assert not extract_content(content).is_preview


SIGN_IN_PROMPT = '<p>Already a subscriber? <a href="/login">Sign in</a></p>'


def test_whole_text_above_a_sign_in_prompt_is_complete():
    article = extract_content(BODY + SIGN_IN_PROMPT)

    assert (article.is_preview, get_block_texts(article)[-1]) == (False, CLOSING)


@pytest.mark.parametrize("ending", ["…", " [...]", " and"])
def test_truncated_text_above_a_sign_in_prompt_is_a_preview(ending):
    assert extract_content(f"{BODY}<p>{CLOSING[:-1]}{ending}</p>{SIGN_IN_PROMPT}").is_preview


TRUNCATED_BODY = f"{BODY * 6}<p>{CLOSING[:-1]}…</p>"


def test_long_text_that_ends_with_an_ellipsis_behind_a_declared_paywall_is_a_preview():
    assert extract_declared(TRUNCATED_BODY, is_free=False).is_preview


@pytest.mark.parametrize(
    "template",
    [
        pytest.param('<div class="has-paywall">{}</div>', id="around the text"),
        pytest.param('<div>{}<div id="regwall"></div></div>', id="in its container"),
        pytest.param('<div>{}</div><div class="membersOnly"></div>', id="below its container"),
    ],
)
def test_text_that_ends_with_an_ellipsis_at_paywall_markup_is_a_preview(template):
    assert extract_content(template.format(TRUNCATED_BODY)).is_preview


@pytest.mark.parametrize(
    "template",
    [
        pytest.param("{}", id="no markup"),
        pytest.param('<div class="no-paywall">{}</div>', id="negated name"),
        pytest.param('<div>{}</div><aside><i class="icon-paywall"></i></aside>', id="badge"),
    ],
)
def test_free_text_that_ends_with_an_ellipsis_is_complete(template):
    assert not extract_content(template.format(TRUNCATED_BODY)).is_preview


def test_whole_text_in_paywall_markup_is_complete():
    assert not extract_content(f'<div class="paywall">{BODY}</div>').is_preview
