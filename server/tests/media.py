"""Builds image and audio files."""

import wave
from io import BytesIO

from PIL import Image

SAMPLE_RATE = 24_000


def build_image(
    size: tuple[int, int] = (800, 400),
    image_format: str = "JPEG",
    mode: str = "RGB",
    **save_options: object,
) -> bytes:
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()


def build_wav(duration_seconds: float) -> bytes:
    output = BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setparams((1, 2, SAMPLE_RATE, 0, "NONE", ""))
        writer.writeframes(bytes(2 * round(SAMPLE_RATE * duration_seconds)))
    return output.getvalue()
