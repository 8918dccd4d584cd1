"""Turns a web page into a sanitized article. Nothing in this package performs I/O."""

from earshot.extraction.errors import NoArticleError
from earshot.extraction.pipeline import ExtractedArticle, extract_article
from earshot.extraction.sanitizer import sanitize_html

__all__ = ["ExtractedArticle", "NoArticleError", "extract_article", "sanitize_html"]
