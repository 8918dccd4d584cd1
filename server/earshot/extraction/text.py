"""Measurement and comparison of plain text."""

import re

# Control characters and lone surrogates, which XML, UTF-8 or PostgreSQL reject.
INVALID_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ud800-\udfff\ufffe\uffff]")
NON_WORD_CHARACTERS = re.compile(r"\W+")
# Informal writing ends sentences with an emoji or an emoticon.
SENTENCE_END = re.compile(r"(?:[.!?…。！？؟।☀-➿🌀-🫿]|[:;=]-?[)D])[\"'”’“»«)\]」』）]*$")


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def remove_invalid_characters(text: str) -> str:
    return INVALID_CHARACTERS.sub("", text)


def measure_text(text: str) -> int:
    """Return the UTF-8 size of `text`, so that one threshold suits both Latin and CJK scripts."""
    return len(text.strip().encode())


def normalize_text(text: str) -> str:
    """Return a comparison key that ignores case, punctuation and whitespace."""
    return NON_WORD_CHARACTERS.sub("", text).casefold()


def has_sentence_end(text: str) -> bool:
    return SENTENCE_END.search(text[-5:]) is not None
