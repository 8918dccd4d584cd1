"""The allowlist for all article HTML that the server returns."""

import re

import nh3

ALLOWED_TAGS = {
    *("p", "h2", "h3", "h4", "ul", "ol", "li", "blockquote", "pre", "hr"),
    *("table", "caption", "thead", "tbody", "tr", "th", "td"),
    *("a", "strong", "em", "code", "sub", "sup", "del", "br"),
    *("figure", "figcaption", "img", "video", "audio", "section", "aside"),
}
ALLOWED_ATTRIBUTES = {
    "*": set(),
    "a": {"href"},
    "aside": {"data-skip-tts"},
    "audio": {"src"},
    "figure": {"data-url"},
    "img": {"src", "data-image-id", "width", "height", "alt"},
    "ol": {"start"},
    "td": {"colspan", "rowspan"},
    "th": {"colspan", "rowspan"},
    "video": {"src", "poster"},
}
ALLOWED_ATTRIBUTE_VALUES = {
    "aside": {"data-block": {"related"}},
    "figure": {"data-block": {"gallery", "embed"}},
    "p": {"data-field": {"price"}},
    "section": {"data-block": {"product"}},
}
URL_ATTRIBUTES = {"href", "src", "poster", "data-url"}
HTTP_URL = re.compile(r"https?://[^\s/]", re.IGNORECASE | re.ASCII)


def _filter_attribute(_tag: str, name: str, value: str) -> str | None:
    # nh3's own scheme check skips `data-url` and accepts relative URLs.
    return None if name in URL_ATTRIBUTES and not HTTP_URL.match(value) else value


_CLEANER = nh3.Cleaner(
    tags=ALLOWED_TAGS,
    attributes=ALLOWED_ATTRIBUTES,
    tag_attribute_values=ALLOWED_ATTRIBUTE_VALUES,
    attribute_filter=_filter_attribute,
    link_rel=None,
)


def sanitize_html(html: str) -> str:
    """Return `html` with only allowlisted tags and attributes and absolute http(s) URLs."""
    return _CLEANER.clean(html)
