"""Mono PCM audio, spoken by espeak-ng where it is installed and silent elsewhere."""

import shutil
import subprocess
import wave
from io import BytesIO

ESPEAK_SAMPLE_RATE = 22_050
ESPEAK_SAMPLE_WIDTH = 2
WORDS_PER_MINUTE = 175


def synthesize_speech(text: str, espeak_voice: str, speed: float = 1) -> bytes:
    """Return the signed 16-bit frames of `text` at `ESPEAK_SAMPLE_RATE`."""
    words_per_minute = round(WORDS_PER_MINUTE * speed)
    executable = shutil.which("espeak-ng")
    if executable is None:
        duration_seconds = len(text.split()) * 60 / words_per_minute
        return bytes(round(duration_seconds * ESPEAK_SAMPLE_RATE) * ESPEAK_SAMPLE_WIDTH)
    command = [executable, "--stdin", "--stdout", "-v", espeak_voice, "-s", str(words_per_minute)]
    process = subprocess.run(command, input=f"{text}\n".encode(), capture_output=True, check=True)
    with wave.open(BytesIO(process.stdout), "rb") as reader:
        return reader.readframes(reader.getnframes())


def encode_wav(frames: bytes, *, sample_rate: int, sample_width: int) -> bytes:
    output = BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setnchannels(1)
        writer.setsampwidth(sample_width)
        writer.setframerate(sample_rate)
        writer.writeframes(frames)
    return output.getvalue()
