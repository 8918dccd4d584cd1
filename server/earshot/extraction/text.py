"""Measurement and comparison of plain text."""

import re

# Control characters and lone surrogates, which XML, UTF-8 or PostgreSQL reject.
INVALID_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ud800-\udfff\ufffe\uffff]")
NON_WORD_CHARACTERS = re.compile(r"\W+")
QUOTATION = re.compile(r'["“„«].*?(?:["”“»]|$)')
# The stem of a word that is longer than most particles, or a character of an unspaced script.
SIGNIFICANT_WORD = re.compile(r"[\u3040-\ud7af]|\b[^\W\u3040-\ud7af]{4,5}")
# Informal writing ends sentences with an emoji or an emoticon.
SENTENCE_END = re.compile(r"(?:[.!?…。！？؟।☀-➿🇦-🫿\ufe0f]|[:;=]-?[)D])[\"'”’“»«)\]」』）]*$")


def collapse_whitespace(text: str) -> str:
    # The space is the only printable whitespace, and these tests are cheaper than splitting.
    if text.isprintable() and "  " not in text:
        return text.strip()
    return " ".join(text.split())


def remove_invalid_characters(text: str) -> str:
    return INVALID_CHARACTERS.sub("", text)


def remove_quotations(text: str) -> str:
    return QUOTATION.sub("…", text)


def measure_text(text: str) -> int:
    """Return the UTF-8 size of `text`, so that one threshold suits both Latin and CJK scripts."""
    return len(text.strip().encode())


def normalize_text(text: str) -> str:
    """Return a comparison key that ignores case, punctuation and whitespace."""
    return NON_WORD_CHARACTERS.sub("", text).casefold()


def measure_word_overlap(first_text: str, second_text: str) -> float:
    """Return the share of the shorter text's significant words that the other text has too."""
    first, second = (
        set(SIGNIFICANT_WORD.findall(text.lower())) for text in (first_text, second_text)
    )
    return len(first & second) / max(min(len(first), len(second)), 1)


def has_sentence_end(text: str) -> bool:
    return SENTENCE_END.search(text[-5:]) is not None


def has_ellipsis_end(text: str) -> bool:
    return text.rstrip("])").endswith(("…", "..."))
