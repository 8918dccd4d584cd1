import pytest
from hypothesis import given
from hypothesis import strategies as st

from earshot.articles.parsing import MAX_IMAGE_ID_COUNT, decode_page, parse_page
from earshot.errors import ApiError
from tests.publisher import PARAGRAPH, build_page

PAGE_URL = "https://harborpost.test/news/ferry-returns"
TAGS = [
    "div",
    "p",
    "a",
    "h1",
    "article",
    "nav",
    "aside",
    "figure",
    "img",
    "table",
    "td",
    "ul",
    "li",
]
ATTRIBUTES = [
    *("", "hidden", 'class="caption"', 'class="related"', 'class="gallery"', 'class="a\x01"'),
    *('href="/news/new-tide-tables"', 'href="http://[a]/"', 'src="/a.jpg"', 'srcset=", 2x"'),
]

fragments = st.recursive(
    st.sampled_from([PARAGRAPH * 3, "Ferry returns", "Read more: ", "\x00\x01\ufffe", "</html>"]),
    lambda children: st.builds(
        "<{0} {1}>{2}</{0}>".format,
        st.sampled_from(TAGS),
        st.sampled_from(ATTRIBUTES),
        st.lists(children, max_size=4).map("".join),
    ),
    max_leaves=20,
)


def parse_html(html):
    return parse_page(html.encode(), "utf-8", PAGE_URL, b"key")


def build_images(image_count):
    return "".join(f'<img src="{index}.jpg">' for index in range(image_count))


@pytest.mark.parametrize(
    ("content", "charset", "expected_text"),
    [
        ("Brücke ".encode() + b"\xe9", "utf-8", "Brücke"),
        ('<meta charset="utf-8">Brücke '.encode() + b"\xe9", None, "Brücke"),
        ("渡轮 镕".encode("gbk"), "gb2312", "渡轮"),
    ],
)
def test_keeps_the_declared_encoding_despite_an_invalid_byte(content, charset, expected_text):
    assert expected_text in decode_page(content, charset)


@pytest.mark.parametrize("charset", [None, "windows-1252"])
def test_decodes_windows_1252(charset):
    assert decode_page("Brücke".encode("cp1252"), charset) == "Brücke"


def test_limits_the_number_of_image_ids():
    page = parse_html(build_page(extra_html=build_images(MAX_IMAGE_ID_COUNT + 1)))

    assert len(page.image_url_by_id) == MAX_IMAGE_ID_COUNT


def test_refuses_a_small_page_that_expands_to_an_oversized_article():
    base = f'<base href="/{"a" * 2000}/">'
    html = build_page(extra_html=build_images(1500)).replace("<head>", f"<head>{base}")

    with pytest.raises(ApiError, match="article exceeds"):
        parse_html(html)


@given(fragments)
def test_returns_storable_html_for_malformed_markup(fragment):
    page = parse_html(build_page(extra_html=fragment))

    assert b"\x00" not in page.article.html.encode()
