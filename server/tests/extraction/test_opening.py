import pytest

from tests.extraction.pages import (
    BODY,
    FILLER,
    SITE_URL,
    extract_content,
    get_block_texts,
    select_all,
)


def test_includes_a_lead_outside_the_body():
    article = extract_content(f"<p>{FILLER * 2}</p><div>{BODY * 5}</div>")

    assert get_block_texts(article)[0] == (FILLER * 2).strip()


def test_includes_an_opening_photo_outside_the_body():
    article = extract_content(
        f'<figure><img src="/mill.jpg"><figcaption>The mill</figcaption></figure><div>{BODY}</div>'
    )

    assert select_all(article, "*[1]/figcaption/text()") == ["The mill"]


def test_includes_a_wide_opening_photo_without_a_figure_element():
    article = extract_content(f'<div><img src="/mill.jpg" width="900"></div><div>{BODY}</div>')

    assert select_all(article, "*[1]/img/@src") == [f"{SITE_URL}/mill.jpg"]


@pytest.mark.parametrize(
    "markup",
    [
        pytest.param('<img src="/quill.jpg" width="96">', id="portrait"),
        pytest.param('<a href="/shop/"><img src="/sale.jpg" width="900"></a>', id="banner"),
    ],
)
def test_excludes_another_image_above_the_body(markup):
    assert select_all(extract_content(f"<div>{markup}</div><div>{BODY}</div>"), ".//img") == []
