from tests.support.api import read_json

PHONE = "+919876500011"


class SignInDriver:
    """Calls the sign-in routes and reads the codes that the fake SMS sender received."""

    def __init__(self, client, sms_sender):
        self.client = client
        self.sms_sender = sms_sender

    async def request_code(self, phone=PHONE):
        return await self.client.post("/auth/otp/request", json={"phone": phone})

    async def receive_code(self, phone=PHONE):
        read_json(await self.request_code(phone))
        return self.sms_sender.codes_by_phone[phone]

    async def verify_code(self, code, phone=PHONE):
        return await self.client.post("/auth/otp/verify", json={"phone": phone, "code": code})

    async def verify_wrong_code(self, *, attempt_count=1, phone=PHONE):
        wrong_code = f"{(int(self.sms_sender.codes_by_phone[phone]) + 1) % 1_000_000:06d}"
        for _ in range(attempt_count):
            response = await self.verify_code(wrong_code, phone)
        return response

    async def sign_in(self, phone=PHONE):
        return await self.verify_code(await self.receive_code(phone), phone)
