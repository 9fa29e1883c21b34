from codecs import BOM_UTF8

import pytest

from tests.support.api import assert_error, post_file, read_json, upload_file
from tests.support.files import build_pdf, build_photo, read_fixture
from tyresetu.authorization.tokens import Registrant
from tyresetu.core.limits import MAX_UPLOAD_BYTES

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}


@pytest.fixture
def client(create_client, team):
    return create_client(team.expert)


@pytest.mark.parametrize(
    "content",
    [
        read_fixture("signed.pdf"),
        read_fixture("encrypted_with_user_password.pdf"),
        BOM_UTF8 + b"\r\n" + build_pdf(),
    ],
    ids=["signed", "encrypted", "leading_bytes"],
)
async def test_pdf_is_stored_byte_identical(client, content):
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
