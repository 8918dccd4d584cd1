"""Stored translations of the German publisher's sentences, and a marked copy of any other text."""

import html

from bs4 import BeautifulSoup

from stand_in.content_files import ContentModel, load_content_file
from stand_in.publishers.models import PUBLISHERS
from stand_in.sentences import split_sentences

GERMAN_PUBLISHER = PUBLISHERS["kuestenblatt"]
UNTRANSLATED_SELECTOR = "[translate=no], address, audio, code, script, style, time, video"


class ArticleTranslation(ContentModel):
    title: str
    caption: str
    body: str


def load_german_to_english() -> dict[str, str]:
    dictionary: dict[str, str] = {}
    for slug, english in load_content_file("translations.toml", ArticleTranslation).items():
        german = GERMAN_PUBLISHER.articles[slug]
        german_sentences = split_sentences(BeautifulSoup(german.body_html, "html.parser").text)
        dictionary.update(zip(german_sentences, split_sentences(english.body), strict=True))
        dictionary[german.title] = english.title
        if german.image:
            dictionary[german.image.caption] = english.caption
    return dictionary


GERMAN_TO_ENGLISH = load_german_to_english()
DICTIONARIES_BY_TARGET = {
    "en": GERMAN_TO_ENGLISH,
    "de": {english: german for german, english in GERMAN_TO_ENGLISH.items()},
}


def translate_text(text: str, target: str) -> str:
    """Return the stored translation of `text`, or else `text` with the prefix "[`target`]"."""
    if not any(character.isalpha() for character in text):
        return text
    dictionary = DICTIONARIES_BY_TARGET.get(target, {})
    sentences = split_sentences(text)
    if all(sentence in dictionary for sentence in sentences):
        translation = " ".join(dictionary[sentence] for sentence in sentences)
    else:
        translation = f"[{target}] {text.strip()}"
    return text.replace(text.strip(), translation)


def translate_html(markup: str, target: str) -> str:
    document = BeautifulSoup(markup, "html.parser")
    for node in document.find_all(string=True):
        if node.parent and not node.parent.css.closest(UNTRANSLATED_SELECTOR):
            node.replace_with(translate_text(str(node), target))
    # LibreTranslate also unescapes its result, which is why callers must sanitize it.
    return html.unescape(str(document))
