import asyncio
import socket
import ssl
from contextlib import AsyncExitStack
from email import message_from_bytes, policy

import pytest
import trustme
from aiosmtpd.smtp import SMTP, AuthResult
from pydantic import SecretStr

from tyresetu.adapters.sms_sender import SmsDeliveryError, SmtpSmsSender

PHONE = "+919876500011"
CODE = "048151"


class RecordingHandler:
    def __init__(self):
        self.envelopes = []
        self.logins = []
        self.reply = "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return self.reply

    def authenticate_login(self, _server, _session, _envelope, _mechanism, credentials):
        self.logins.append(tuple(credentials))
        return AuthResult(success=True)

    def parse_message(self):
        [envelope] = self.envelopes
        return message_from_bytes(envelope.content, policy=policy.default)


@pytest.fixture
def handler():
    return RecordingHandler()


@pytest.fixture
def trusted_authority(monkeypatch):
    authority = trustme.CA()
    with authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield authority


@pytest.fixture
async def send_otp(settings, handler, trusted_authority):
    """Start a local SMTP server and send one passcode to it."""

    async def send_to_local_server(security="none", *, certificate=None, **overrides):
        tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        (certificate or trusted_authority.issue_cert("127.0.0.1")).configure_cert(tls_context)
        server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(
                handler,
                hostname="gateway.example",
                tls_context=tls_context if security == "starttls" else None,
                authenticator=handler.authenticate_login,
            ),
            "127.0.0.1",
            0,
            ssl=tls_context if security == "tls" else None,
        )
        exit_stack.callback(server.close)
        address = {"smtp_port": server.sockets[0].getsockname()[1], "smtp_security": security}
        await SmtpSmsSender(settings.model_copy(update=address | overrides)).send_otp(PHONE, CODE)

    async with AsyncExitStack() as exit_stack:
        yield send_to_local_server


@pytest.mark.parametrize("security", ["starttls", "tls", "none"])
async def test_message_reaches_the_gateway_address(send_otp, handler, security):
    await send_otp(security)

    [envelope] = handler.envelopes
    assert envelope.rcpt_tos == ["9876500011@gateway.example"]


async def test_message_is_plain_text_with_the_code(send_otp, handler):
    await send_otp()

    message = handler.parse_message()
    assert message.get_content_type() == "text/plain"
    assert message.get_content().startswith(f"{CODE} is your TyreSetu code.")


async def test_subject_follows_its_template(send_otp, handler):
    await send_otp(sms_subject_template="{e164_number}")

    assert handler.parse_message()["Subject"] == PHONE


async def test_body_of_160_characters_is_not_wrapped(send_otp, handler):
    await send_otp(sms_body_template="{code}" + " a" * 77)

    assert (CODE + " a" * 77).encode() in handler.envelopes[0].content


async def test_body_may_be_in_an_indian_script(send_otp, handler):
    await send_otp(sms_body_template="आपका कोड {code} है")

    assert handler.parse_message().get_content().strip() == f"आपका कोड {CODE} है"


async def test_credentials_are_sent(send_otp, handler):
    await send_otp("starttls", smtp_username="account", smtp_password=SecretStr("secret"))

    assert handler.logins == [(b"account", b"secret")]


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_certificate_of_an_unknown_authority_is_refused(send_otp, security):
    with pytest.raises(SmsDeliveryError) as error:
        await send_otp(security, certificate=trustme.CA().issue_cert("127.0.0.1"))

    assert isinstance(error.value.__cause__, ssl.SSLCertVerificationError)


async def test_certificate_for_another_host_is_refused(send_otp, trusted_authority):
    with pytest.raises(SmsDeliveryError) as error:
        await send_otp("starttls", certificate=trusted_authority.issue_cert("other.example"))

    assert isinstance(error.value.__cause__, ssl.SSLCertVerificationError)


async def test_missing_starttls_does_not_fall_back_to_plain_text(send_otp, handler):
    with pytest.raises(SmsDeliveryError):
        await send_otp("none", smtp_security="starttls")

    assert handler.envelopes == []


async def test_rejected_message_is_a_delivery_error(send_otp, handler):
    handler.reply = "554 Template mismatch"

    with pytest.raises(SmsDeliveryError):
        await send_otp()


async def test_unresponsive_gateway_times_out(settings):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        overrides = {"smtp_port": listener.getsockname()[1], "smtp_timeout_seconds": 0.01}

        with pytest.raises(SmsDeliveryError):
            await SmtpSmsSender(settings.model_copy(update=overrides)).send_otp(PHONE, CODE)
