import json

import pytest

from tests.extraction.pages import BODY, TITLE, extract_page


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
