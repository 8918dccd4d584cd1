"""Repairs UTF-8 text that a publishing system has decoded as Latin-1 or Windows-1252."""

import re

# Each character that stands for a UTF-8 continuation byte in either encoding, and that byte.
CONTINUATION_BYTES = {
    character: byte
    for byte in range(0x80, 0xC0)
    for character in (chr(byte), *bytes([byte]).decode("windows-1252", errors="ignore"))
}
CONTINUATION = f"[{''.join(CONTINUATION_BYTES)}]"
# Punctuation, the euro sign and the Latin-1 characters. An `Ã` after a capital can end a word.
MOJIBAKE = re.compile(f"(?:â[\x80\x82€‚]|Â|Ã(?<![A-ZÇ]Ã)){CONTINUATION}")


def repair_mojibake(text: str) -> str:
    if "â" not in text and "Ã" not in text and "Â" not in text:
        return text
    return MOJIBAKE.sub(_decode_sequence, text)


def _decode_sequence(match: re.Match[str]) -> str:
    lead, continuation = match[0][0], match[0][1:]
    return bytes([ord(lead), *map(CONTINUATION_BYTES.__getitem__, continuation)]).decode()
