"""Runs the built wheel from a directory outside the checkout, as an operator would."""

import asyncio
import re
import subprocess
import sys
from email import message_from_bytes

import pytest
from aiosmtpd.smtp import SMTP

from tests.support.database import create_temporary_database
from tests.support.processes import SERVER_DIRECTORY


class FakeSmsGateway:
    """An SMTP handler with the `codes_by_phone` of `FakeSmsSender`."""

    def __init__(self):
        self.codes_by_phone = {}

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        national_number = envelope.rcpt_tos[0].partition("@")[0]
        body = message_from_bytes(envelope.content).get_payload()
        self.codes_by_phone[f"+91{national_number}"] = re.search("[0-9]{6}", body)[0]
        return "250 OK"


@pytest.fixture(scope="module")
def install_directory(tmp_path_factory):
    wheel_directory = tmp_path_factory.mktemp("wheel")
    directory = tmp_path_factory.mktemp("installation")
    build_arguments = ["build", "--wheel", "--no-isolation", "--outdir", wheel_directory]
    subprocess.run([sys.executable, "-m", *build_arguments, SERVER_DIRECTORY], check=True)
    [wheel_path] = wheel_directory.iterdir()
    # The dependencies come from the test environment, so no network is needed.
    pip_arguments = ["pip", "install", "--no-index", "--no-deps", "--target", directory]
    subprocess.run([sys.executable, "-m", *pip_arguments, wheel_path], check=True)
    return directory


@pytest.fixture(scope="module")
def sms_gateway():
    return FakeSmsGateway()


@pytest.fixture(scope="module")
async def release_environment(environment, sms_gateway, tmp_path_factory):
    """Settings for an empty database, an empty media directory and a local SMTP server."""
    smtp_server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(sms_gateway, hostname="gateway.example"), "127.0.0.1", 0
    )
    async with smtp_server:
        with create_temporary_database() as database_url:
            yield {
                **environment,
                "DATABASE_URL": database_url,
                "MEDIA_DIRECTORY": str(tmp_path_factory.mktemp("media")),
                "SMTP_PORT": str(smtp_server.sockets[0].getsockname()[1]),
                "SMTP_SECURITY": "none",
            }
