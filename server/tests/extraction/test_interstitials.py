import pickle

import pytest

from earshot.extraction import InterstitialError, NoArticleError
from tests.extraction.pages import BODY, FILLER, PAGE_URL, SITE_URL, extract_page

TARGET_URL = "https://courier.example/news/ferry-returns"


@pytest.mark.parametrize(
    "head",
    [
        f'<meta http-equiv="refresh" content="0; url={TARGET_URL}">',
        f"""<noscript><meta http-equiv="Refresh" content="3;URL='{TARGET_URL}'"></noscript>""",
        f'<script>window.location.href = "{TARGET_URL}";</script>',
        f"<script>document.location='{TARGET_URL}'</script>",
        r'<script>location.replace("https:\/\/courier.example\/news\/ferry-returns")</script>',
    ],
)
def test_interstitial_reports_its_target(head):
    with pytest.raises(InterstitialError) as failure:
        extract_page(f"<p>You are being redirected. {FILLER}</p>", head=head)

    assert failure.value.target_url == TARGET_URL


def test_relative_target_is_resolved():
    with pytest.raises(InterstitialError) as failure:
        extract_page("", head='<meta http-equiv="refresh" content="0;url=/moved">')

    assert failure.value.target_url == f"{SITE_URL}/moved"


@pytest.mark.parametrize(
    "head",
    [
        '<meta http-equiv="refresh" content="5">',
        f'<meta http-equiv="refresh" content="0;url={PAGE_URL}">',
        f'<meta http-equiv="refresh" content="900;url={TARGET_URL}">',
        '<meta http-equiv="refresh" content="0;url=javascript:start()">',
        '<script>location.href = "/search?q=" + query;</script>',
    ],
)
def test_reload_or_unusable_target_is_not_a_redirect(head):
    with pytest.raises(NoArticleError) as failure:
        extract_page("", head=head)

    assert not isinstance(failure.value, InterstitialError)


def test_article_with_a_redirect_script_is_extracted():
    head = f'<script>if (isMobile) location.href = "{TARGET_URL}";</script>'

    assert "tide mill" in extract_page(BODY * 2, head=head).html


def test_error_crosses_a_process_boundary():
    assert pickle.loads(pickle.dumps(InterstitialError(TARGET_URL))).target_url == TARGET_URL
