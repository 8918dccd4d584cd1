from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image

from earshot.errors import ApiError
from earshot.images.resizing import INPUT_FORMATS, resize_image
from tests.media import build_image


def resize_and_open(content, max_width=160):
    return Image.open(BytesIO(resize_image(content, max_width)))


def get_outcome(content):
    try:
        return resize_and_open(content).format
    except ApiError as error:
        return error.code


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "CMYK"), ("JPEG", "L"), ("PNG", "1"), ("GIF", "P"), ("WEBP", "RGB"), ("AVIF", "RGB")],
)
def test_resizes_each_format(image_format, mode):
    assert resize_and_open(build_image((320, 160), image_format, mode)).size == (160, 80)


def test_applies_the_exif_orientation():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert resize_and_open(build_image((800, 400), exif=exif)).size == (160, 320)


def test_keeps_transparency():
    assert resize_and_open(build_image(image_format="PNG", mode="RGBA")).mode == "RGBA"


def test_refuses_too_many_pixels():
    assert get_outcome(build_image((7000, 7000), "PNG", "1")) == "contentTooLarge"


def test_refuses_an_animation_rather_than_freezing_it():
    second_frame = Image.new("RGB", (8, 8), "red")
    content = build_image((8, 8), "GIF", save_all=True, append_images=[second_frame])

    assert get_outcome(content) == "unsupportedContent"


def test_refuses_16_bit_greyscale_rather_than_clipping_it():
    assert get_outcome(build_image((8, 8), "PNG", "I;16")) == "unsupportedContent"


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg></svg>", build_image(image_format="TIFF"), build_image()[:1000]],
    ids=["empty", "svg", "tiff", "truncated"],
)
def test_refuses_unsupported_content(content):
    assert get_outcome(content) == "unsupportedContent"


@pytest.mark.parametrize("image_format", INPUT_FORMATS)
@given(byte_by_offset=st.dictionaries(st.integers(0, 700), st.integers(0, 255), max_size=4))
def test_resizes_or_refuses_a_corrupted_file(image_format, byte_by_offset):
    content = bytearray(build_image((16, 16), image_format))
    for offset, byte in byte_by_offset.items():
        content[offset % len(content)] = byte

    assert get_outcome(bytes(content)) in ("WEBP", "unsupportedContent", "contentTooLarge")
