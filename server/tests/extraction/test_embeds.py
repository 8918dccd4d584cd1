import pytest

from tests.extraction.pages import (
    CLOSING,
    OPENING,
    SITE_URL,
    extract_between_paragraphs,
    get_block_texts,
    select_all,
)

EMBED_URL_XPATH = "figure[@data-block='embed']/@data-url"
VIDEO_URL = "https://www.youtube.com/watch?v=mill-000001"
CONSENT_WRAPPER = (
    '<div class="consent-gate"><p>This video needs your permission before it can load.</p>'
    '<iframe data-src="https://www.youtube.com/embed/mill-000001"></iframe></div>'
)


@pytest.mark.parametrize(
    ("source", "expected"),
    [
        ("//www.youtube-nocookie.com/embed/mill-000001?rel=0", VIDEO_URL),
        ("https://player.vimeo.com/video/42", "https://vimeo.com/42"),
        ("https://platform.twitter.com/embed/Tweet.html?id=42", "https://x.com/i/status/42"),
        ("https://www.instagram.com/p/Mill/embed/", "https://www.instagram.com/p/Mill/"),
        (
            "https://www.facebook.com/plugins/post.php?href=https%3A%2F%2Ffacebook.com%2Fmill&w=5",
            "https://facebook.com/mill",
        ),
        ("https://social.example/@mill/42/embed", "https://social.example/@mill/42"),
        ("https://open.spotify.com/embed/episode/4a", "https://open.spotify.com/episode/4a"),
        (
            "https://w.soundcloud.com/player/?url=https%3A//soundcloud.com/mill/wheel&color=0",
            "https://soundcloud.com/mill/wheel",
        ),
        (
            "https://embed.podcasts.apple.com/us/podcast/id42",
            "https://podcasts.apple.com/us/podcast/id42",
        ),
        ("https://films.example/embed/42", "https://films.example/embed/42"),
    ],
)
def test_derives_the_canonical_url_of_a_frame(source, expected):
    article = extract_between_paragraphs(f'<iframe src="{source}"></iframe>')

    assert select_all(article, EMBED_URL_XPATH) == [expected]


@pytest.mark.parametrize(
    ("class_name", "url"),
    [
        ("twitter-tweet", "https://x.com/mill/status/42"),
        ("instagram-media", "https://www.instagram.com/reel/Mill/"),
        ("tiktok-embed", "https://www.tiktok.com/@mill/video/42"),
        ("fb-xfbml-parse-ignore", "https://www.facebook.com/mill/posts/42"),
        ("reddit-embed-bq", "https://www.reddit.com/r/mills/comments/4a/wheel/"),
        ("bluesky-embed", "https://bsky.app/profile/mill.example/post/4a"),
        ("mastodon-embed", "https://social.example/@mill/42"),
    ],
)
def test_keeps_a_quoted_post_with_its_text(class_name, url):
    article = extract_between_paragraphs(
        f'<blockquote class="{class_name}"><p>It turns!</p><a href="{url}">3 May</a></blockquote>'
    )

    assert select_all(article, f"figure[@data-url='{url}']/blockquote/p[1]/text()") == ["It turns!"]


@pytest.mark.parametrize(
    "markup",
    [
        CONSENT_WRAPPER,
        '<lite-youtube videoid="mill-000001"></lite-youtube>',
        f'<div class="video-placeholder" data-url="{VIDEO_URL}"></div>',
    ],
)
def test_keeps_a_deferred_player(markup):
    assert select_all(extract_between_paragraphs(markup), EMBED_URL_XPATH) == [VIDEO_URL]


def test_removes_the_consent_notice_around_a_player():
    assert get_block_texts(extract_between_paragraphs(CONSENT_WRAPPER)) == [OPENING, CLOSING]


@pytest.mark.parametrize(
    "source", ["https://ads.example/slot?id=4", "https://www.facebook.com/plugins/like.php"]
)
def test_removes_a_frame_that_is_not_a_player(source):
    article = extract_between_paragraphs(f'<iframe src="{source}"></iframe>')

    assert select_all(article, "figure") == []


@pytest.mark.parametrize("tag", ["video", "audio"])
def test_keeps_a_native_player_without_its_fallback_text(tag):
    article = extract_between_paragraphs(f'<{tag}><source src="/wheel.mp4">Unsupported</{tag}>')

    assert f'<{tag} src="{SITE_URL}/wheel.mp4"></{tag}>' in article.html


@pytest.mark.parametrize(
    ("path", "attribute"),
    [
        ("/podcast/7", ""),
        ("/audio/7", ""),
        ("/frame/7", "allowfullscreen"),
        ("/frame/7", 'allow="autoplay"'),
        ("/frame/7", 'title="Podcast: the mill"'),
    ],
)
def test_keeps_the_player_of_the_publisher(path, attribute):
    article = extract_between_paragraphs(f'<iframe src="{path}" {attribute}></iframe>')

    assert select_all(article, EMBED_URL_XPATH) == [SITE_URL + path]


@pytest.mark.parametrize(
    "markup",
    [
        '<img src="https://i.ytimg.com/vi/mill-000001/0.jpg">',
        '<div class="youtube-player" data-id="mill-000001"></div>',
        '<div class="video" data-settings=\'{"url":"https:\\/\\/youtu.be\\/mill-000001"}\'></div>',
        f'<div class="embed-wrapper">{VIDEO_URL}</div>',
        f'<oembed url="{VIDEO_URL}"></oembed>',
    ],
    ids=["thumbnail", "id", "JSON settings", "URL as text", "oembed"],
)
def test_derives_a_video_from_its_placeholder(markup):
    assert select_all(extract_between_paragraphs(markup), EMBED_URL_XPATH) == [VIDEO_URL]


@pytest.mark.parametrize(
    ("markup", "expected"),
    [
        ('<script src="https://gist.github.com/e/42.js"></script>', "https://gist.github.com/e/42"),
        ('<iframe data-lazy-src="/player/42" src="about:blank"></iframe>', f"{SITE_URL}/player/42"),
        (
            '<div class="wistia_embed wistia_async_42"></div>',
            "https://fast.wistia.net/embed/iframe/42",
        ),
        (
            '<div class="flourish-embed" data-src="visualisation/42"></div>',
            "https://flo.uri.sh/visualisation/42/embed",
        ),
    ],
)
def test_keeps_content_that_a_script_would_load(markup, expected):
    assert select_all(extract_between_paragraphs(markup), EMBED_URL_XPATH) == [expected]
