import asyncio
import json

import pytest
from sqlalchemy import select, text
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from tests.support.api import assert_error, build_lead_body, read_json, upload_file
from tests.support.database import build_database_url, execute_on_server
from tests.support.server import serve_on_loopback
from tyresetu.core.database import create_database_engine, create_session_factory
from tyresetu.core.limits import MAX_JSON_BODY_BYTES
from tyresetu.models import Lead

JSON_HEADERS = {"Content-Type": "application/json"}
MEBIBYTE = 1024 * 1024


async def test_health_needs_no_token(create_client):
    assert read_json(await create_client().get("/health")) == {"status": "ok"}


async def test_connectivity_probe_answers_204(create_client):
    assert (await create_client().head("/health")).status_code == 204


async def test_unknown_route_has_the_error_shape(create_client):
    assert_error(await create_client().get("/unknown"), 404, "not_found")


async def test_unsupported_method_has_the_error_shape(create_client):
    assert_error(await create_client().delete("/leads"), 405, "method_not_allowed")


@pytest.mark.parametrize("method", ["GET", "OPTIONS"])
async def test_cors_is_off(create_client, method):
    headers = {"Origin": "https://other.example", "Access-Control-Request-Method": "GET"}

    response = await create_client().request(method, "/health", headers=headers)

    assert "Access-Control-Allow-Origin" not in response.headers


async def test_json_responses_are_not_cacheable(create_client, team):
    assert (await create_client(team.expert).get("/leads")).headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(
    "content",
    [b'{"phone":', b"\xff\xfe\xfd", b"[" * 100_000 + b"]" * 100_000, b"1" * 5000],
    ids=["truncated", "invalid encoding", "deeply nested", "huge number"],
)
async def test_unparseable_json_is_refused(create_client, content):
    client = create_client()

    response = await client.post("/auth/otp/request", content=content, headers=JSON_HEADERS)

    assert_error(response, 400, "malformed_request")


async def test_json_body_above_256_kb_is_refused(create_client):
    body = {"phone": "9" * MAX_JSON_BODY_BYTES}

    response = await create_client().post("/auth/otp/request", json=body)

    assert_error(response, 413, "request_too_large", maxBytes=MAX_JSON_BODY_BYTES)


@pytest.mark.parametrize(
    ("has_token", "expected_code"), [(True, "file_too_large"), (False, "invalid_token")]
)
async def test_300_mb_upload_is_refused_before_its_body_is_sent(
    app, create_client, team, has_token, expected_code
):
    authorization = create_client(team.expert).headers["Authorization"] if has_token else ""
    async with serve_on_loopback(app) as port:
        reader, writer = await asyncio.open_connection("127.0.0.1", port)
        writer.write(
            f"POST /media HTTP/1.1\r\nHost: localhost\r\nAuthorization: {authorization}\r\n"
            "Content-Type: multipart/form-data; boundary=boundary\r\nConnection: close\r\n"
            f"Content-Length: {300 * MEBIBYTE}\r\n\r\n".encode()
        )
        _, _, body = (await asyncio.wait_for(reader.read(), 30)).partition(b"\r\n\r\n")
        writer.close()

    assert json.loads(body)["code"] == expected_code


async def test_upload_of_undeclared_length_is_read_only_up_to_the_limit(create_client, team):
    sent_mebibytes = 0

    async def stream_body():
        nonlocal sent_mebibytes
        yield b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
        while sent_mebibytes < 300:
            sent_mebibytes += 1
            yield bytes(MEBIBYTE)

    response = await create_client(team.expert).post(
        "/media",
        content=stream_body(),
        headers={"Content-Type": "multipart/form-data; boundary=boundary"},
    )

    assert_error(response, 413, "file_too_large")
    assert sent_mebibytes == 11


async def test_failed_commit_is_not_a_success(create_client, team, fetch_all, monkeypatch):
    async def fail_commit(_session):
        raise OperationalError("COMMIT", None, OSError())

    client = create_client(team.expert)
    body = build_lead_body(await upload_file(client))
    monkeypatch.setattr(AsyncSession, "commit", fail_commit)

    assert_error(await client.post("/leads", json=body), 503, "service_unavailable")
    assert await fetch_all(select(Lead)) == []


async def test_unavailable_database_returns_503(app, create_client, monkeypatch):
    engine = create_database_engine(build_database_url("tyresetu_test_missing"), pool_size=1)
    monkeypatch.setattr(app.state, "session_factory", create_session_factory(engine))

    assert_error(await create_client().get("/health"), 503, "service_unavailable")


async def test_terminated_connection_is_replaced(create_client, fetch_all, connection_pool):
    [process_id] = await fetch_all(text("SELECT pg_backend_pid()"))
    execute_on_server(f"SELECT pg_terminate_backend({process_id}, 10000)")

    responses = [await create_client().get("/health") for _ in range(connection_pool.size())]

    assert {response.status_code for response in responses} == {200}
