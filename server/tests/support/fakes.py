from datetime import UTC, datetime, timedelta

from tyresetu.adapters.sms_sender import SmsDeliveryError

# 12:00 in India.
START_TIME = datetime(2026, 6, 15, 6, 30, tzinfo=UTC)


class FakeClock:
    def __init__(self):
        self.now = START_TIME

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)


class FakeSmsSender:
    def __init__(self):
        self.codes_by_phone = {}
        self.is_available = True

    async def send_otp(self, phone, code):
        if not self.is_available:
            raise SmsDeliveryError
        self.codes_by_phone[phone] = code
