"""Decodes and resizes an image. Runs in the process pool."""

from io import BytesIO

from PIL import ExifTags, Image, ImageOps

from earshot.errors import ApiError, ErrorCode

INPUT_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "AVIF")
MAX_PIXEL_COUNT = 40_000_000
MAX_WEBP_DIMENSION = 16383
# The EXIF orientations that swap width and height.
ROTATED_ORIENTATIONS = (5, 6, 7, 8)


def resize_image(content: bytes, max_width: int) -> bytes:
    """Return `content` as an upright WebP image of at most `max_width` pixels, without EXIF."""
    try:
        with open_image(content) as image:
            # Lets the JPEG decoder downscale to no less than `max_width`.
            is_rotated = image.getexif().get(ExifTags.Base.Orientation) in ROTATED_ORIENTATIONS
            image.draft(None, (1, max_width) if is_rotated else (max_width, 1))
            ImageOps.exif_transpose(image, in_place=True)
            return encode_thumbnail(image, max_width)
    except Image.DecompressionBombError as error:
        message = f"The image exceeds {MAX_PIXEL_COUNT} pixels."
        raise ApiError(ErrorCode.CONTENT_TOO_LARGE, message) from error
    except (OSError, ValueError, SyntaxError, RuntimeError) as error:
        message = f"The content is not a valid image in one of {', '.join(INPUT_FORMATS)}."
        raise ApiError(ErrorCode.UNSUPPORTED_CONTENT, message) from error


def open_image(content: bytes) -> Image.Image:
    """Read and check the header, before any pixel is decoded."""
    image = Image.open(BytesIO(content), formats=INPUT_FORMATS)
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise Image.DecompressionBombError
    # The further frames of an MPO file, which is a camera's JPEG, are previews or depth maps.
    if image.format != "MPO" and getattr(image, "is_animated", False):
        raise ApiError(ErrorCode.UNSUPPORTED_CONTENT, "Animated images are not resized.")
    # Pillow converts this mode by clipping, which turns the image white.
    if image.mode == "I;16":
        raise ApiError(ErrorCode.UNSUPPORTED_CONTENT, "16-bit greyscale images are not resized.")
    return image


def encode_thumbnail(image: Image.Image, max_width: int) -> bytes:
    icc_profile = image.info.get("icc_profile") if image.mode in ("RGB", "RGBA") else None
    thumbnail = image.convert("RGBA" if image.has_transparency_data else "RGB")
    thumbnail.thumbnail((max_width, MAX_WEBP_DIMENSION))
    output = BytesIO()
    thumbnail.save(output, "WEBP", quality=80, method=2, icc_profile=icc_profile)
    return output.getvalue()
