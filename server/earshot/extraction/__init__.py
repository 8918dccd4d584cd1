"""Turns a web page into a sanitized article. Nothing in this package performs I/O."""

from earshot.extraction.errors import InterstitialError, NoArticleError
from earshot.extraction.joining import join_pages
from earshot.extraction.pipeline import ExtractedArticle, extract_article
from earshot.extraction.sanitizer import sanitize_html

__all__ = [
    "ExtractedArticle",
    "InterstitialError",
    "NoArticleError",
    "extract_article",
    "join_pages",
    "sanitize_html",
]
