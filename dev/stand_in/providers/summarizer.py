"""An extractive summary: the opening sentences of each article, after its source and title."""

import re

from stand_in.sentences import split_sentences

ARTICLE_SEPARATOR = "\n\n---\n\n"
ARTICLE_HEADER = re.compile(r"Source: (?P<source>.*)\nTitle: (?P<title>.*)")
SINGLE_ARTICLE_SENTENCE_COUNT = 5
DIGEST_SENTENCE_COUNT = 2


def summarize_text(text: str) -> str:
    articles = text.split(ARTICLE_SEPARATOR)
    sentence_count = SINGLE_ARTICLE_SENTENCE_COUNT if len(articles) == 1 else DIGEST_SENTENCE_COUNT
    return "\n\n".join(summarize_article(article, sentence_count) for article in articles)


def summarize_article(article: str, sentence_count: int) -> str:
    header = ARTICLE_HEADER.match(article)
    body = article[header.end() :] if header else article
    opening = " ".join(split_sentences(body)[:sentence_count])
    return f"{header['source']} reports: {header['title']}. {opening}" if header else opening
