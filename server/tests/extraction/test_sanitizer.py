from html import escape
from html.parser import HTMLParser

from hypothesis import given, settings
from hypothesis import strategies as st

from earshot.extraction import sanitize_html
from tests.extraction.pages import BODY, extract_content

ACTIVE_TAGS = [
    "script",
    "style",
    "iframe",
    "object",
    "embed",
    "svg",
    "math",
    "form",
    "base",
    "link",
]
PASSIVE_TAGS = ["a", "img", "video", "audio", "source", "figure", "p", "pre", "table", "noscript"]
URL_ATTRIBUTES = ["href", "src", "poster", "data-url", "data-src", "srcset", "action", "xlink:href"]
ACTIVE_ATTRIBUTES = ["onclick", "onerror", "onload", "style", "srcdoc"]
URL_PREFIXES = [
    *("javascript:", " JaVaScRiPt:", "java\tscript:", "&#106;avascript:", "vbscript:", "data:,"),
    *("file:///", "mailto:", "//gazette.example/", "/", "https://gazette.example/", ""),
]

values = st.builds(str.__add__, st.sampled_from(URL_PREFIXES), st.text(max_size=8).map(escape))
attribute_lists = st.lists(
    st.builds(' {}="{}"'.format, st.sampled_from(URL_ATTRIBUTES + ACTIVE_ATTRIBUTES), values),
    max_size=4,
).map("".join)
fragments = st.recursive(
    st.text(max_size=8) | st.sampled_from(["<!--", "-->", '">', "</", "&lt;script&gt;"]),
    lambda children: st.builds(
        "<{0}{1}>{2}</{0}>".format,
        st.sampled_from(PASSIVE_TAGS + ACTIVE_TAGS),
        attribute_lists,
        st.lists(children, max_size=3).map("".join),
    ),
)


class ActiveContentFinder(HTMLParser):
    def __init__(self):
        super().__init__()
        self.findings = []

    def handle_starttag(self, tag, attrs):
        if tag in ACTIVE_TAGS:
            self.findings.append(tag)
        for name, value in attrs:
            is_http = value.lower().startswith(("http://", "https://"))
            if name in ACTIVE_ATTRIBUTES or (name in URL_ATTRIBUTES and not is_http):
                self.findings.append(f"{name}={value}")


def find_active_content(html):
    finder = ActiveContentFinder()
    finder.feed(html)
    return finder.findings


@settings(max_examples=400)
@given(fragments)
def test_sanitized_html_has_no_script_handler_or_non_http_url(fragment):
    assert find_active_content(sanitize_html(fragment)) == []


@given(fragments)
def test_extracted_html_has_no_script_handler_or_non_http_url(fragment):
    assert find_active_content(extract_content(BODY + fragment).html) == []


def test_removes_a_script_url_from_an_embed():
    html = sanitize_html('<figure data-block="embed" data-url="javascript:go()"></figure>')

    assert html == '<figure data-block="embed"></figure>'


def test_preserves_an_image_id():
    html = '<figure><img src="https://gazette.example/mill.jpg" data-image-id="4a"></figure>'

    assert sanitize_html(html) == html
