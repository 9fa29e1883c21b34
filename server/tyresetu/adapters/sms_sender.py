import smtplib
import ssl
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

from anyio import CapacityLimiter, to_thread

from tyresetu.core.settings import Settings, render_sms_template

DEFAULT_PORT_BY_SECURITY = {"starttls": 587, "tls": 465, "none": 25}
MAX_CONCURRENT_CONNECTIONS = 20
# The default of 78 would insert line breaks into text that must match a registered template.
UNWRAPPED_POLICY = SMTP.clone(max_line_length=998)


class SmsDeliveryError(Exception):
    """The gateway did not accept the message."""


class SmsSender(Protocol):
    async def send_otp(self, phone: str, code: str) -> None:
        """Send `code` to the E.164 number `phone`, or raise `SmsDeliveryError`."""


class SmtpSmsSender:
    """Sends SMS through an email-to-SMS gateway."""

    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        # A separate limiter keeps a stalled gateway from occupying the threads of file I/O.
        self.limiter = CapacityLimiter(MAX_CONCURRENT_CONNECTIONS)
        # Without an explicit context, smtplib verifies no certificate.
        self.tls_context = ssl.create_default_context()

    async def send_otp(self, phone: str, code: str) -> None:
        message = self.build_message(phone, code)
        try:
            await to_thread.run_sync(self.deliver_message, message, limiter=self.limiter)
        except OSError as error:
            raise SmsDeliveryError from error

    def build_message(self, phone: str, code: str) -> EmailMessage:
        settings = self.settings
        _, sender_address = parseaddr(settings.smtp_sender)
        message = EmailMessage(UNWRAPPED_POLICY)
        message["From"] = settings.smtp_sender
        message["To"] = render_sms_template(settings.sms_recipient_template, phone=phone, code=code)
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
        if subject := render_sms_template(settings.sms_subject_template, phone=phone, code=code):
            message["Subject"] = subject
        message.set_content(render_sms_template(settings.sms_body_template, phone=phone, code=code))
        return message

    def open_connection(self) -> smtplib.SMTP:
        host, timeout = self.settings.smtp_host, self.settings.smtp_timeout_seconds
        port = self.settings.smtp_port or DEFAULT_PORT_BY_SECURITY[self.settings.smtp_security]
        if self.settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=timeout, context=self.tls_context)
        return smtplib.SMTP(host, port, timeout=timeout)

    def deliver_message(self, message: EmailMessage) -> None:
        settings = self.settings
        with self.open_connection() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=self.tls_context)
            if settings.smtp_username and settings.smtp_password:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message)
