"""Validates an uploaded image and re-encodes it as upright JPEGs without metadata."""

import struct
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO
from typing import Literal

from PIL import ExifTags, Image, ImageCms

from pinfolk.errors import ApiError

MAX_IMAGE_BYTES = 5 * 1024 * 1024
MAX_IMAGE_PIXELS = 50_000_000
FULL_SIZE_PIXELS = 1600
THUMBNAIL_SIZE_PIXELS = 800
JPEG_QUALITY = 85
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
# Pillow's parsers raise each of these for a damaged file.
DECODING_ERRORS = (IndexError, OSError, SyntaxError, ValueError, struct.error)

# `ImageOps.exif_transpose` also rewrites the EXIF block, and fails when any tag in it is damaged.
ORIENTATION_TRANSPOSES = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


class ImageTooLargeError(ApiError):
    def __init__(self, limit: int, unit: Literal["bytes", "pixels"]) -> None:
        super().__init__(413, "image_too_large", f"The image exceeds {limit} {unit}")


@dataclass(frozen=True)
class ProcessedImage:
    full: bytes
    thumbnail: bytes
    width: int
    height: int


def process_image(content: bytes) -> ProcessedImage:
    if len(content) > MAX_IMAGE_BYTES:
        raise ImageTooLargeError(MAX_IMAGE_BYTES, "bytes")
    try:
        return _encode_sizes(_decode_image(content))
    except Image.DecompressionBombError:
        raise ImageTooLargeError(MAX_IMAGE_PIXELS, "pixels") from None
    except DECODING_ERRORS:
        raise ApiError(
            422, "invalid_image", f"The file is not a valid {', '.join(ACCEPTED_FORMATS)} image"
        ) from None


def _encode_sizes(image: Image.Image) -> ProcessedImage:
    width, height = image.size
    full = _encode_jpeg(image)
    image.thumbnail((THUMBNAIL_SIZE_PIXELS, THUMBNAIL_SIZE_PIXELS))
    return ProcessedImage(full=full, thumbnail=_encode_jpeg(image), width=width, height=height)


def _decode_image(content: bytes) -> Image.Image:
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as source:
        if source.width * source.height > MAX_IMAGE_PIXELS:
            raise Image.DecompressionBombError
        source.draft("RGB", (FULL_SIZE_PIXELS, FULL_SIZE_PIXELS))
        decoded = source.convert("RGBA" if source.has_transparency_data else "RGB")
        orientation = source.getexif().get(ExifTags.Base.Orientation)
    decoded.thumbnail((FULL_SIZE_PIXELS, FULL_SIZE_PIXELS))
    _convert_to_srgb(decoded)

    # Pasting into a new image discards all metadata and flattens transparency onto white.
    image = Image.new("RGB", decoded.size, "white")
    image.paste(decoded, mask=decoded if decoded.mode == "RGBA" else None)
    if orientation in ORIENTATION_TRANSPOSES:
        return image.transpose(ORIENTATION_TRANSPOSES[orientation])
    return image


def _convert_to_srgb(image: Image.Image) -> None:
    """Phone cameras use Display P3, which loses saturation if its profile is removed."""
    if profile := image.info.get("icc_profile"):
        # A greyscale, CMYK or damaged profile does not apply to RGB pixels.
        with suppress(ImageCms.PyCMSError):
            srgb_profile = ImageCms.createProfile("sRGB")
            ImageCms.profileToProfile(image, BytesIO(profile), srgb_profile, inPlace=True)


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()
