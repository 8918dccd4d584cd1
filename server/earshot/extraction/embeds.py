"""Recognizes third-party players and posts, and derives their canonical URLs."""

import re
from collections.abc import Iterator
from functools import lru_cache
from urllib.parse import unquote

from earshot.extraction.document import Element
from earshot.extraction.urls import MAX_URL_LENGTH, resolve_url

# A pattern for a player's or post's URL, and the template of its canonical URL. First match wins.
CANONICAL_URL_TEMPLATES = {
    r"youtube(?:-nocookie)?\.com/embed/videoseries\?(?:\S*&)?list=([\w-]+)": (
        r"https://www.youtube.com/playlist?list=\1"
    ),
    r"(?:youtube(?:-nocookie)?\.com/(?:embed/|v/|shorts/|watch\?v=)|youtu\.be/)([\w-]+)": (
        r"https://www.youtube.com/watch?v=\1"
    ),
    r"(?:img\.youtube|ytimg)\.com/vi(?:_webp)?/([\w-]+)": r"https://www.youtube.com/watch?v=\1",
    r"vimeo\.com/video/(\d+)\?h=(\w+)": r"https://vimeo.com/\1/\2",
    r"vimeo\.com/(?:video/)?(\d+)": r"https://vimeo.com/\1",
    r"[/.](?:twitter|x)\.com/(\w+)/(?:web/)?status(?:es)?/(\d+)": r"https://x.com/\1/status/\2",
    r"platform\.(?:twitter|x)\.com/embed/\S*[?&]id=(\d+)": r"https://x.com/i/status/\1",
    r"instagram\.com/(?:[\w.]+/)?(p|reel|tv)/([\w-]+)": r"https://www.instagram.com/\1/\2/",
    r"tiktok\.com/(@[\w.-]*/video/\d+)": r"https://www.tiktok.com/\1",
    r"tiktok\.com/(?:embed|player)/(?:v\d/)?(\d+)": r"https://www.tiktok.com/@/video/\1",
    r"facebook\.com/(?:v[\d.]+/)?plugins/(?:post|video)\.php\S*?href=(https?[^&]+)": r"\1",
    r"facebook\.com/((?:[\w.-]+/(?:posts|videos|photos)|watch|reel|photo|permalink)\b\S+)": (
        r"https://www.facebook.com/\1"
    ),
    r"reddit(?:media)?\.com/(r/\w+/comments/[\w/]+)": r"https://www.reddit.com/\1",
    r"bsky\.app/profile/([\w.:-]+)/post/(\w+)": r"https://bsky.app/profile/\1/post/\2",
    r"/([\w.:-]+)/app\.bsky\.feed\.post/(\w+)": r"https://bsky.app/profile/\1/post/\2",
    # Mastodon runs on any host, so only the form of the path identifies it.
    r"^(https://[\w.-]+/@[\w.@-]+/\d+)(?:/embed)?/?$": r"\1",
    r"open\.spotify\.com/(?:embed(?:-podcast)?/)?(\w+/\w+)": r"https://open.spotify.com/\1",
    r"w\.soundcloud\.com/player/?\?(?:\S*&)?url=(https?[^&]+api\.soundcloud[^&]+)": (
        r"https://w.soundcloud.com/player/?url=\1"
    ),
    r"w\.soundcloud\.com/player/?\?(?:\S*&)?url=(https?[^&]+)": r"\1",
    r"embed\.(podcasts\.apple\.com/\S+)": r"https://\1",
    r"(fast\.wistia\.net/embed/iframe/\w+)": r"https://\1",
    r"(play\.vidyard\.com/[\w-]+)": r"https://\1",
    r"threads\.(?:net|com)/(@[\w.]+/post/[\w-]+)": r"https://www.threads.com/\1",
    r"^((?:visualisation|story)/\d+)": r"https://flo.uri.sh/\1/embed",
    r"//(gist\.github\.com/[\w/-]+)\.js": r"https://\1",
}
PROVIDERS = [(re.compile(source), template) for source, template in CANONICAL_URL_TEMPLATES.items()]
OTHER_PLAYER_URL = re.compile(
    r"^[^?]*(?:player|//embed\.|/embed(?:ded)?(?:[/?]|\.\w+\?)\w|//datawrapper\."
    r"|[/.](?:videos?|audios?|podcasts?|episodes?|media|mediathek|listen|watch)(?:[/.?]|$))",
    re.I,
)
PLAYER_PERMISSION = re.compile(r"autoplay|fullscreen|encrypted-media|picture-in-picture")
PLAYER_LABEL = re.compile(r"player|video|audio|podcast", re.I)

# Attributes that hold only an id, by element, and the URL that the id belongs in.
ID_ATTRIBUTES = {
    "amp-instagram": ("data-shortcode", "https://instagram.com/p/{}"),
    "amp-twitter": ("data-tweetid", "https://x.com/i/status/{}"),
    "amp-vimeo": ("data-videoid", "https://vimeo.com/{}"),
    "amp-youtube": ("data-videoid", "https://youtu.be/{}"),
    "lite-vimeo": ("videoid", "https://vimeo.com/{}"),
    "lite-youtube": ("videoid", "https://youtu.be/{}"),
    "oembed": ("url", "{}"),
    "wistia-player": ("media-id", "https://fast.wistia.net/embed/iframe/{}"),
}
# A placeholder that a script replaces with the player has the video's id or its thumbnail.
YOUTUBE_ID_ATTRIBUTE = re.compile(r"data-(?:(?:youtube|yt|video)-?)?id|data-embed")
YOUTUBE_ID_LENGTH = 11
THUMBNAIL_URL = re.compile(r"https?://(?:(?:img\.youtube|\w+\.ytimg)\.com/vi|play\.vidyard\.com/)")
WISTIA_CLASS = re.compile(r"wistia_async_(\w+)")
FRAME_TAGS = {"iframe", "amp-iframe", "embed"}
CARRIER_TAGS = {"blockquote", "div", *FRAME_TAGS, *ID_ATTRIBUTES}
POST_CLASS = re.compile(
    r"twitter-(?:tweet|video)|instagram-media|fb-(?:post|video|xfbml)"
    r"|(?:tiktok|reddit|bluesky|mastodon)-(?:embed|card)|text-post-media|^tweet$"
)
PLACEHOLDER_CLASS = re.compile(r"youtube|vimeo|video|embed|player|consent|facade")
# Bounds the size of the cache keys.
MAX_CLASS_LENGTH = 300


def find_embed_url(element: Element, base_url: str) -> str | None:
    """Return the canonical URL of the player or post that `element` embeds, if it embeds one."""
    if element.tag == "div" and not _may_name_embed(element.get("class", "")[:MAX_CLASS_LENGTH]):
        return None
    for reference in _iterate_references(element):
        # A page builder stores the player's settings as JSON, which escapes slashes.
        if "/" in reference and (url := _find_canonical_url(reference.replace("\\/", "/"))):
            return resolve_url(url, base_url)
    if element.tag not in FRAME_TAGS:
        return None
    # Sorting puts a lazy loader's `data-src` before the `src` that holds its placeholder.
    sources = (value for name, value in sorted(element.items()) if name.endswith("src") and value)
    url = resolve_url(next(sources, None), base_url)
    return url if url and (OTHER_PLAYER_URL.search(url) or _is_player_frame(element)) else None


def find_thumbnail_video_url(image_url: str) -> str | None:
    """Return the canonical URL of the video whose thumbnail is at `image_url`, if there is one."""
    return _find_canonical_url(image_url) if THUMBNAIL_URL.match(image_url) else None


def _find_canonical_url(reference: str) -> str | None:
    for pattern, template in PROVIDERS:
        if match := pattern.search(reference, 0, MAX_URL_LENGTH):
            return unquote(match.expand(template))
    return None


@lru_cache(maxsize=1024)
def _may_name_embed(class_names: str) -> bool:
    return any(pattern.search(class_names.lower()) for pattern in (PLACEHOLDER_CLASS, POST_CLASS))


def _is_player_frame(frame: Element) -> bool:
    """Match a player at any URL by the permissions that it asks for, or by its label."""
    if "allowfullscreen" in frame.attrib or PLAYER_PERMISSION.search(frame.get("allow", "")):
        return True
    return any(PLAYER_LABEL.search(frame.get(name, "")) for name in ("title", "class", "id"))


def _iterate_references(element: Element) -> Iterator[str]:
    class_names = element.get("class", "")
    if element.tag in ID_ATTRIBUTES:
        attribute, template = ID_ATTRIBUTES[element.tag]
        yield template.format(element.get(attribute, ""))
    elif POST_CLASS.search(class_names):
        yield from element.values()
        # A post's permalink follows the links in its text.
        yield from reversed(element.xpath(".//a/@href"))
    elif element.tag in FRAME_TAGS or (
        element.tag == "div" and PLACEHOLDER_CLASS.search(class_names.lower())
    ):
        yield from element.values()
        yield from _iterate_placeholder_references(element, class_names)


def _iterate_placeholder_references(placeholder: Element, class_names: str) -> Iterator[str]:
    # A publishing system leaves the URL as text if it fails to fetch the player's markup.
    if (text := (placeholder.text or "").strip()).startswith("https://"):
        yield text
    if video_id := WISTIA_CLASS.search(class_names):
        yield ID_ATTRIBUTES["wistia-player"][1].format(video_id[1])
    for name, value in placeholder.items() if "youtube" in class_names.lower() else ():
        if len(value) == YOUTUBE_ID_LENGTH and YOUTUBE_ID_ATTRIBUTE.fullmatch(name):
            yield f"https://youtu.be/{value}"
