"""Validates an uploaded image and re-encodes it as upright JPEGs without metadata."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps

from pinfolk.errors import ApiError

MAX_IMAGE_BYTES = 5 * 1024 * 1024
MAX_IMAGE_PIXELS = 50_000_000
FULL_SIZE_PIXELS = 1600
THUMBNAIL_SIZE_PIXELS = 480
JPEG_QUALITY = 85
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")


@dataclass(frozen=True)
class ProcessedImage:
    full: bytes
    thumbnail: bytes
    width: int
    height: int


def process_image(content: bytes) -> ProcessedImage:
    if len(content) > MAX_IMAGE_BYTES:
        raise ApiError(413, "image_too_large", f"The image exceeds {MAX_IMAGE_BYTES} bytes")
    try:
        image = _decode_image(content)
    except Image.DecompressionBombError:
        raise ApiError(
            413, "image_too_large", f"The image exceeds {MAX_IMAGE_PIXELS} pixels"
        ) from None
    except (OSError, SyntaxError, ValueError):
        raise ApiError(
            422, "invalid_image", f"The file is not a valid {', '.join(ACCEPTED_FORMATS)} image"
        ) from None

    width, height = image.size
    full = _encode_jpeg(image)
    image.thumbnail((THUMBNAIL_SIZE_PIXELS, THUMBNAIL_SIZE_PIXELS))
    return ProcessedImage(full=full, thumbnail=_encode_jpeg(image), width=width, height=height)


def _decode_image(content: bytes) -> Image.Image:
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as source:
        if source.width * source.height > MAX_IMAGE_PIXELS:
            raise Image.DecompressionBombError
        source.draft("RGB", (FULL_SIZE_PIXELS, FULL_SIZE_PIXELS))
        upright = ImageOps.exif_transpose(source)
    upright = upright.convert("RGBA" if upright.has_transparency_data else "RGB")
    upright.thumbnail((FULL_SIZE_PIXELS, FULL_SIZE_PIXELS))

    # Pasting into a new image leaves all metadata behind and flattens transparency onto white.
    image = Image.new("RGB", upright.size, "white")
    image.paste(upright, mask=upright if upright.mode == "RGBA" else None)
    return image


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()
