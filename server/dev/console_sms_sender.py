from datetime import datetime

from tyresetu.core.clock import get_system_time
from tyresetu.core.schemas import Schema


class SentOtp(Schema):
    phone: str
    code: str
    sent_at: datetime


class ConsoleSmsSender:
    """Prints each code, and keeps the latest one per phone number for the /dev routes."""

    def __init__(self) -> None:
        self.otps_by_phone: dict[str, SentOtp] = {}

    async def send_otp(self, phone: str, code: str) -> None:
        self.otps_by_phone[phone] = SentOtp(phone=phone, code=code, sent_at=get_system_time())
        print(f"OTP for {phone}: {code}", flush=True)
