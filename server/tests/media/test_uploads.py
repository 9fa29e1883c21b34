import struct
import zlib
from io import BytesIO
from random import Random

import pytest
from PIL import ExifTags, Image

from tests.support.api import assert_error, post_file, read_json, upload_file
from tests.support.files import build_pdf, build_photo, encode_image
from tyresetu.authorization.tokens import Registrant
from tyresetu.core.limits import MAX_UPLOAD_BYTES

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}


@pytest.fixture
def client(create_client, team):
    return create_client(team.expert)


async def upload_and_open(client, content):
    response = await client.get(await upload_file(client, content))
    return Image.open(BytesIO(response.content))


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


@pytest.mark.parametrize(
    ("mode", "image_format"), [("CMYK", "JPEG"), ("L", "JPEG"), ("P", "PNG"), ("RGB", "WEBP")]
)
async def test_other_image_types_become_rgb_jpeg(client, mode, image_format):
    photo = await upload_and_open(client, encode_image(Image.new(mode, (8, 8)), image_format))

    assert (photo.format, photo.mode) == ("JPEG", "RGB")


async def test_transparency_becomes_white(client):
    photo = await upload_and_open(client, encode_image(Image.new("RGBA", (8, 8)), "PNG"))

    assert photo.getpixel((4, 4)) == (255, 255, 255)


async def test_thumbnail_of_random_noise_is_at_most_15_kb(client):
    noise = Image.frombytes("RGB", (320, 320), Random(1).randbytes(320 * 320 * 3))
    url = await upload_file(client, encode_image(noise, "PNG"))

    response = await client.get(url, params={"variant": "thumbnail"})

    assert response.headers["Content-Type"] == "image/jpeg"
    assert len(response.content) <= 15_000


@pytest.mark.parametrize(
    "incremental_update",
    [
        b"9 0 obj\n<</Type/Sig/ByteRange[0 840 960 240]/Contents<3082>>>\nendobj\n%%EOF\n",
        b"9 0 obj\n<</Filter/Standard/V 5/R 6>>\nendobj\ntrailer\n<</Encrypt 9 0 R>>\n%%EOF\n",
    ],
    ids=["signature", "encryption"],
)
async def test_pdf_is_stored_byte_identical(client, incremental_update):
    content = build_pdf() + incremental_update

    response = await client.get(await upload_file(client, content))

    assert (response.headers["Content-Type"], response.content) == ("application/pdf", content)


@pytest.mark.parametrize("variant", ["thumbnail", "preview"])
async def test_pdf_has_no_image_until_it_is_rendered(client, variant):
    url = await upload_file(client, build_pdf())

    assert_error(await client.get(url, params={"variant": variant}), 404, "not_found")


@pytest.mark.parametrize(
    ("build_content", "file_name", "extension"),
    [(build_photo, "bill.pdf", ".jpg"), (build_pdf, "../photo.jpg", ".pdf")],
)
async def test_type_comes_from_the_content(client, build_content, file_name, extension):
    assert read_json(await post_file(client, build_content(), file_name))["url"].endswith(extension)


@pytest.mark.parametrize("content", [b"Invoice 412", b"", b"<svg/>", b"GIF89a"])
async def test_unsupported_content_is_refused(client, content):
    response = await post_file(client, content, "bill.pdf")

    assert_error(response, 415, "unsupported_file_type", field="file")


async def test_truncated_photo_is_refused(client):
    response = await post_file(client, build_photo(size=(800, 600))[:2000])

    assert_error(response, 422, "corrupt_image", field="file")


@pytest.mark.parametrize("size", [(10_000, 5001), (100_000, 100_000)])
async def test_image_above_50_megapixels_is_refused_before_decoding(client, size):
    response = await post_file(client, build_png_with_declared_size(*size))

    assert_error(response, 413, "image_too_large", maxMegapixels=50)


async def test_file_at_the_size_limit_is_accepted(client):
    assert (await post_file(client, build_pdf().ljust(MAX_UPLOAD_BYTES))).status_code == 201


async def test_file_above_the_size_limit_is_refused(client):
    response = await post_file(client, build_pdf().ljust(MAX_UPLOAD_BYTES + 1))

    assert_error(response, 413, "file_too_large", maxBytes=MAX_UPLOAD_BYTES)


async def test_file_field_is_required(client):
    response = await client.post("/media", files={"photo": build_photo()})

    assert_error(response, 422, "required", field="file")


async def test_malformed_multipart_body_is_refused(client):
    response = await client.post("/media", content=b"not multipart", headers=MULTIPART_HEADERS)

    assert_error(response, 400, "malformed_request")


async def test_slow_upload_holds_no_database_connection(client, connection_pool):
    connection_counts = []

    async def stream_body():
        connection_counts.append(connection_pool.checkedout())
        yield b"--boundary--\r\n"

    await client.post("/media", content=stream_body(), headers=MULTIPART_HEADERS)

    assert connection_counts == [0]


@pytest.mark.parametrize("setting", ["upload_daily_file_limit", "upload_daily_byte_limit"])
async def test_daily_quota_refuses_until_midnight_in_india(client, override_settings, setting):
    override_settings(**{setting: 1})
    await upload_file(client)

    response = await post_file(client, build_photo())

    assert_error(response, 429, "upload_quota_exceeded", retryAfterSeconds=12 * 3600)


async def test_daily_quota_resets(client, override_settings, clock):
    override_settings(upload_daily_file_limit=1)
    await upload_file(client)
    clock.advance(hours=12)

    assert (await post_file(client, build_photo())).status_code == 201


async def test_registration_token_cannot_upload_a_pdf(create_client):
    response = await post_file(create_client(Registrant("+919876500011")), build_pdf())

    assert_error(response, 422, "photo_required")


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
