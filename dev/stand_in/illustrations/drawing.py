"""Generated images. Each is drawn once and then cached in memory."""

import math
import textwrap
from functools import lru_cache
from io import BytesIO
from pathlib import Path
from random import Random

from PIL import Image, ImageDraw, ImageFont, ImageOps

from stand_in.content_files import ContentModel, load_content_file

ILLUSTRATION_SIZE = (1200, 675)
ICON_SIZE = 128
ARTWORK_SIZE = 900
ARTWORK_LINE_LENGTH = 12
ARTWORK_FONT_PATH = (
    Path(__file__).parents[3]
    / "node_modules/@expo-google-fonts/newsreader/500Medium/Newsreader_500Medium.ttf"
)
# ImageDraw does not antialias shapes, so they are drawn larger and then reduced.
SUPERSAMPLING_FACTOR = 2


class Palette(ContentModel):
    sky_top: str
    sky_bottom: str
    sun: str
    far_hill: str
    near_hill: str


PALETTES = load_content_file("palettes.toml", Palette)


@lru_cache
def render_illustration(palette: Palette, seed: str) -> bytes:
    return encode_png(draw_landscape(palette, seed, ILLUSTRATION_SIZE))


@lru_cache
def render_artwork(palette: Palette, title: str) -> bytes:
    image = draw_landscape(palette, title, (ARTWORK_SIZE, ARTWORK_SIZE))
    font = ImageFont.truetype(ARTWORK_FONT_PATH, ARTWORK_SIZE * 0.135)
    lines = textwrap.fill(title, ARTWORK_LINE_LENGTH)
    bottom_left = (ARTWORK_SIZE * 0.09, ARTWORK_SIZE * 0.93)
    ImageDraw.Draw(image).multiline_text(bottom_left, lines, "white", font, anchor="ld", spacing=32)
    return encode_png(image)


@lru_cache
def render_icon(letter: str, color: str) -> bytes:
    image = Image.new("RGB", (ICON_SIZE, ICON_SIZE), color)
    font = ImageFont.load_default(ICON_SIZE * 0.6)
    center = (ICON_SIZE / 2, ICON_SIZE / 2)
    ImageDraw.Draw(image).text(center, letter, "white", font, anchor="mm", stroke_width=2)
    return encode_png(image)


def draw_landscape(palette: Palette, seed: str, size: tuple[int, int]) -> Image.Image:
    random = Random(seed)
    width, height = (side * SUPERSAMPLING_FACTOR for side in size)
    sky = ImageOps.colorize(Image.linear_gradient("L"), palette.sky_top, palette.sky_bottom)
    image = sky.resize((width, height), Image.Resampling.NEAREST)
    # The sun stays near the middle, so that a square thumbnail includes it.
    sun_center = (
        width / 2 + height * random.uniform(-0.2, 0.2),
        height * random.uniform(0.28, 0.38),
    )
    ImageDraw.Draw(image).circle(sun_center, height * 0.125, palette.sun)
    draw_hill(image, palette.far_hill, random, baseline=0.61, amplitude=0.085)
    draw_hill(image, palette.near_hill, random, baseline=0.78, amplitude=0.05)
    return image.reduce(SUPERSAMPLING_FACTOR)


def draw_hill(
    image: Image.Image, color: str, random: Random, *, baseline: float, amplitude: float
) -> None:
    """Fill `image` below a sine wave. `baseline` and `amplitude` are fractions of its height."""
    width, height = image.size
    phase = random.uniform(0, math.tau)
    frequency = math.tau / (height * random.uniform(1.2, 1.9))
    ridge = [
        (x, height * (baseline + amplitude * math.sin(phase + x * frequency)))
        for x in range(width + 1)
    ]
    ImageDraw.Draw(image).polygon([*ridge, (width, height), (0, height)], color)


def encode_png(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()
