import pytest

from earshot.catalog.opml import InvalidOpmlError, OpmlFeed, parse_opml

DOCUMENT = """<?xml version="1.0" encoding="UTF-8"?>
<opml version="2.0">
  <body>
    <outline text="Food &amp; Drink">
      <outline text="Le Café" xmlUrl="https://cafe.example/feed" htmlUrl="https://cafe.example" />
    </outline>
  </body>
</opml>
"""
EXPECTED_FEED = OpmlFeed(
    feed_url="https://cafe.example/feed",
    site_url="https://cafe.example",
    title="Le Café",
    language="",
    folder_name="Food & Drink",
)


def parse_body(body):
    return parse_opml(f"<opml><body>{body}</body></opml>".encode())


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(DOCUMENT.encode(), id="clean"),
        pytest.param(DOCUMENT.encode("utf-8-sig"), id="byte order mark"),
        pytest.param(DOCUMENT.encode("utf-16"), id="UTF-16"),
        pytest.param(DOCUMENT.replace("UTF-8", "ISO-8859-1").encode("latin-1"), id="Latin-1"),
        pytest.param(f"\n\n{DOCUMENT}".replace("\n", "\r\n").encode(), id="leading CRLF"),
        pytest.param(DOCUMENT.replace("xmlUrl", "XMLURL").encode(), id="attribute case"),
        pytest.param(DOCUMENT.replace('"', "'").encode(), id="single quotes"),
        pytest.param(DOCUMENT.replace("&amp;", "&").encode(), id="bare ampersand"),
        pytest.param(DOCUMENT.replace(" />", "></outline>").encode(), id="end tag"),
    ],
)
def test_reads_each_form_of_a_file_alike(content):
    assert parse_opml(content) == [EXPECTED_FEED]


def test_keeps_url_parameters_that_resemble_entities():
    [feed] = parse_body('<outline xmlUrl="https://a.example/?id=1&region=eu&amp;copy=2"/>')

    assert feed.feed_url == "https://a.example/?id=1&region=eu&copy=2"


def test_keeps_unescaped_quotes_in_a_title():
    [feed] = parse_body('<outline text="The "Long" Table" xmlUrl="https://a.example"/>')

    assert feed.title == 'The "Long" Table'


def test_reads_past_unescaped_html_in_an_attribute():
    [feed] = parse_body(
        '<outline title="Ledger" description="<a href="/about" title="About">Us</a><br/>"'
        ' xmlUrl="https://a.example"/>'
    )

    assert (feed.title, feed.feed_url) == ("Ledger", "https://a.example")


def test_assigns_each_feed_its_innermost_folder():
    feeds = parse_body(
        '<outline text="News"><outline text="Local"><outline xmlUrl="https://a.example"/></outline>'
        '<outline text="Empty"/><outline xmlUrl="https://b.example"/></outline>'
        '<outline xmlUrl="https://c.example"/>'
    )

    assert [feed.folder_name for feed in feeds] == ["Local", "News", ""]


def test_keeps_the_first_outline_of_a_repeated_feed():
    feeds = parse_body(
        '<outline text="First" xmlUrl="https://a.example"/>'
        '<outline text="Second" xmlUrl="https://a.example"/>'
    )

    assert [feed.title for feed in feeds] == ["First"]


def test_ignores_an_outline_in_a_comment():
    assert parse_body('<!-- <outline xmlUrl="https://a.example"/> -->') == []


@pytest.mark.parametrize("content", [b"", b"<html></html>", b"\x89PNG\r\n"])
def test_rejects_content_without_an_opml_element(content):
    with pytest.raises(InvalidOpmlError):
        parse_opml(content)
