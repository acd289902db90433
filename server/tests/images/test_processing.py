from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageChops, ImageCms, ImageOps

from pinfolk.errors import ApiError
from pinfolk.images.processing import MAX_IMAGE_BYTES, process_image
from tests.support import encode_image

ROTATE_90_DEGREES_CLOCKWISE = 6


def open_image(content):
    return Image.open(BytesIO(content))


def serialize_image(image, image_format="PNG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def get_error_code(content):
    with pytest.raises(ApiError) as error:
        process_image(content)
    return error.value.code


def test_large_image_is_resized_with_a_thumbnail():
    image = process_image(encode_image((4000, 3000)))

    assert (image.width, image.height) == open_image(image.full).size == (1600, 1200)
    assert open_image(image.thumbnail).size == (800, 600)


def test_small_image_is_not_enlarged():
    assert open_image(process_image(encode_image((64, 48))).full).size == (64, 48)


@pytest.mark.parametrize("orientation", range(1, 9))
def test_exif_orientation_is_applied(orientation):
    source = Image.new("RGB", (64, 32), "white")
    source.paste("black", (0, 0, 16, 16))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    content = serialize_image(source, "JPEG", exif=exif)

    upright = open_image(process_image(content).full)

    expected = ImageOps.exif_transpose(open_image(content))
    assert upright.size == expected.size
    assert ImageChops.difference(upright, expected).getbbox() is None


def test_damaged_exif_tag_does_not_block_the_upload():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_DEGREES_CLOCKWISE
    exif[ExifTags.Base.Make] = "Camera"
    # Relabel the text tag Make (0x010F) as the rational tag XResolution (0x011A).
    damaged_exif = exif.tobytes().replace(b"\x01\x0f", b"\x01\x1a")

    image = process_image(encode_image((64, 48), exif=damaged_exif))

    assert (image.width, image.height) == (48, 64)


def test_colour_profile_is_applied():
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    swapped = profile.replace(b"rXYZ", b"swap").replace(b"bXYZ", b"rXYZ").replace(b"swap", b"bXYZ")

    image = process_image(serialize_image(Image.new("RGB", (8, 8), "red"), icc_profile=swapped))

    assert open_image(image.full).getpixel((4, 4)) == pytest.approx((0, 0, 255), abs=5)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_output_is_jpeg_without_metadata(image_format):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSMapDatum: "secret"}
    source = encode_image(image_format=image_format, exif=exif, comment="secret", xmp=b"secret")
    assert b"secret" in source

    image = process_image(source)

    for content in (image.full, image.thumbnail):
        assert open_image(content).format == "JPEG"
        assert not open_image(content).getexif()
        assert b"secret" not in content


def test_transparency_becomes_white():
    image = process_image(serialize_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0))))

    assert open_image(image.full).getpixel((4, 4)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", encode_image(image_format="TIFF"), encode_image((800, 600))[:2000]],
    ids=["empty", "svg", "tiff", "truncated"],
)
def test_unsupported_or_damaged_file_is_refused(content):
    assert get_error_code(content) == "invalid_image"


def test_file_over_5_mb_is_refused():
    assert get_error_code(encode_image().ljust(MAX_IMAGE_BYTES + 1)) == "image_too_large"


def test_image_over_50_megapixels_is_refused():
    assert get_error_code(serialize_image(Image.new("1", (10_000, 5_001)))) == "image_too_large"
