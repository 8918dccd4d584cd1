import re

SENTENCE_BOUNDARY = re.compile(r"(?<!Dr\.)(?<!Mr\.)(?<!Ms\.)(?<!Mrs\.)(?<=[.!?])\s+|\s*\n\s*")


def split_sentences(text: str) -> list[str]:
    """Split `text` at sentence punctuation and line breaks; adequate for the sample content."""
    return [sentence for sentence in SENTENCE_BOUNDARY.split(text.strip()) if sentence]
