import struct
import zlib
from io import BytesIO
from random import Random

import pytest
from PIL import ExifTags, Image, ImageChops

from tests.support.api import assert_error, post_file, upload_file
from tests.support.files import build_photo, encode_image


@pytest.fixture
def client(create_client, team):
    return create_client(team.expert)


async def upload_and_open(client, content):
    response = await client.get(await upload_file(client, content))
    assert response.headers["Content-Type"] == "image/jpeg"
    return Image.open(BytesIO(response.content), formats=["JPEG"])


def build_sideways_photo():
    """A landscape file, white on the left, that EXIF displays as a portrait, white on top."""
    image = Image.new("RGB", (80, 40), "black")
    image.paste("white", (0, 0, 40, 40))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (18, 37, 48)
    return encode_image(image, exif=exif, comment="owner's phone", xmp=b"<location/>")


def build_png_with_declared_size(width, height):
    png = encode_image(Image.new("1", (1, 1)), "PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + png[24:29]
    return png[:12] + header + struct.pack(">I", zlib.crc32(header)) + png[33:]


async def test_sideways_photo_is_stored_upright(client):
    photo = (await upload_and_open(client, build_sideways_photo())).convert("1")

    assert photo.size == (40, 80)
    assert (photo.getpixel((20, 10)), photo.getpixel((20, 70))) == (255, 0)


async def test_photo_is_stored_without_metadata(client):
    photo = await upload_and_open(client, build_sideways_photo())

    assert not photo.info.keys() & {"exif", "comment", "xmp"}


async def test_large_photo_is_reduced_to_1600_pixels(client):
    assert (await upload_and_open(client, build_photo(size=(4000, 3000)))).size == (1600, 1200)


async def test_large_photo_keeps_each_region_in_position(client):
    gradient = Image.radial_gradient("L")

    photo = await upload_and_open(client, encode_image(gradient.resize((3300, 1100)), "PNG"))

    difference = ImageChops.difference(photo.convert("L"), gradient.resize(photo.size))
    assert difference.getextrema()[1] <= 8


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "options"),
    [
        ("CMYK", (0, 0, 0, 127), "JPEG", {}),
        ("L", "gray", "JPEG", {}),
        ("RGB", "gray", "JPEG", {"progressive": True}),
        ("RGB", "gray", "JPEG", {"comment": "Converted from %PDF-1.4"}),
        ("RGB", "gray", "JPEG", {"exif": b"Exif\0\0malformed", "dpi": (72, 72)}),
        ("RGB", "gray", "MPO", {"append_images": [Image.new("RGB", (8, 8))]}),
        ("P", "gray", "PNG", {}),
        ("LA", "gray", "PNG", {}),
        ("I;16", 0x8080, "PNG", {}),
        ("RGB", "gray", "WEBP", {}),
    ],
)
async def test_each_encoding_becomes_an_rgb_jpeg_of_the_same_color(
    client, mode, color, image_format, options
):
    content = encode_image(Image.new(mode, (3200, 16), color), image_format, **options)

    photo = await upload_and_open(client, content)

    assert photo.getpixel((4, 4)) == pytest.approx((128, 128, 128), abs=2)


@pytest.mark.parametrize("mode", ["1", "P"])
async def test_thin_line_of_a_large_scan_stays_visible(client, mode):
    scan = Image.new("L", (3200, 16), "white")
    scan.paste("black", (100, 0, 101, 16))

    photo = await upload_and_open(client, encode_image(scan.convert(mode), "PNG"))

    assert photo.getpixel((50, 4)) == pytest.approx((128, 128, 128), abs=10)


@pytest.mark.parametrize(("mode", "options"), [("RGBA", {}), ("P", {"transparency": 0})])
async def test_transparency_becomes_white(client, mode, options):
    photo = await upload_and_open(client, encode_image(Image.new(mode, (8, 8)), "PNG", **options))

    assert photo.getpixel((4, 4)) == (255, 255, 255)


async def test_thumbnail_of_random_noise_is_at_most_15_kb(client):
    noise = Image.frombytes("RGB", (320, 320), Random(1).randbytes(320 * 320 * 3))
    url = await upload_file(client, encode_image(noise, "PNG"))

    response = await client.get(url, params={"variant": "thumbnail"})

    assert response.headers["Content-Type"] == "image/jpeg"
    assert len(response.content) <= 15_000


async def test_truncated_photo_is_refused(client):
    response = await post_file(client, build_photo(size=(800, 600))[:2000])

    assert_error(response, 422, "corrupt_image", field="file")


@pytest.mark.parametrize("size", [(10_000, 5001), (100_000, 100_000), (1, 65_536)])
async def test_oversized_image_is_refused_before_decoding(client, size):
    response = await post_file(client, build_png_with_declared_size(*size))

    assert_error(response, 413, "image_too_large", maxMegapixels=50)


async def test_webp_above_13_megapixels_is_refused(client):
    webp = encode_image(Image.new("RGB", (16, 16)), "WEBP")

    response = await post_file(client, webp[:26] + struct.pack("<HH", 4000, 3251) + webp[30:])

    assert_error(response, 413, "image_too_large", maxMegapixels=13)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@pytest.mark.filterwarnings("ignore::Warning:PIL")
async def test_corrupted_image_causes_no_server_error(client, image_format):
    random = Random(image_format)
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    valid_content = encode_image(Image.new("RGB", (16, 16)), image_format, exif=exif)

    for _ in range(30):
        content = bytearray(valid_content)
        content[random.randrange(min(len(content), 256))] = random.randrange(256)
        response = await post_file(client, bytes(content))

        assert response.status_code < 500, content.hex()
