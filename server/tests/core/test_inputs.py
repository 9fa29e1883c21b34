import json

import pytest
from pydantic import TypeAdapter, ValidationError

from tests.support.api import assert_error, build_lead_body, post_lead, read_json
from tests.support.input_cases import INPUT_CASES
from tyresetu.core.inputs import Phone, Pincode, RegNumber, Serial

TYPE_AND_ERROR_CODE_BY_KIND = {
    "phone": (Phone, "invalid_phone"),
    "pincode": (Pincode, "invalid_pincode"),
    "registrationNumber": (RegNumber, "invalid_reg_number"),
    "serial": (Serial, "invalid_serial"),
}
CASES = [
    *(
        (kind, case["input"], case["expected"])
        for kind in TYPE_AND_ERROR_CODE_BY_KIND
        for case in INPUT_CASES[kind]
    ),
    ("phone", "9176500011", "+919176500011"),
    ("phone", "۹۸۷۶۵۰۰۰۱۱", "+919876500011"),
    ("phone", "௯௮௭௬௫௦௦௦௧௧", "+919876500011"),
    ("registrationNumber", "एमएच12", None),
]


@pytest.mark.parametrize(("kind", "text", "expected"), [case for case in CASES if case[2]])
def test_input_is_normalized(kind, text, expected):
    input_type, _ = TYPE_AND_ERROR_CODE_BY_KIND[kind]

    assert TypeAdapter(input_type).validate_python(text) == expected


@pytest.mark.parametrize(("kind", "text"), [case[:2] for case in CASES if not case[2]])
def test_invalid_input_names_the_cause(kind, text):
    input_type, expected_code = TYPE_AND_ERROR_CODE_BY_KIND[kind]

    with pytest.raises(ValidationError) as error:
        TypeAdapter(input_type).validate_python(text)

    assert error.value.errors()[0]["ctx"]["error"].code == expected_code


class TestOverHttp:
    @pytest.fixture
    def client(self, create_client, team):
        return create_client(team.expert)

    async def test_normalized_values_are_stored(self, client):
        response = await post_lead(client, customerPhone="098765 00011", regNumber="mrj 4821")

        lead = read_json(response)
        assert (lead["customerPhone"], lead["regNumber"]) == ("+919876500011", "MRJ4821")

    async def test_error_names_the_field(self, client):
        response = await post_lead(client, customerPhone="5876500011")

        assert_error(response, 422, "invalid_phone", field="customerPhone")

    @pytest.mark.parametrize("name", ["लक्ष्\u200dमण", "D'Souza & <Sons>; --", "அ" * 120])
    async def test_name_is_stored_as_typed(self, client, name):
        assert read_json(await post_lead(client, customerName=f" {name}\n"))["customerName"] == name

    async def test_name_without_visible_characters_is_missing(self, client):
        response = await post_lead(client, customerName="\u200b \u200d")

        assert_error(response, 422, "required", field="customerName")

    @pytest.mark.parametrize(("field", "max_length"), [("customerName", 120), ("notes", 2000)])
    async def test_text_above_its_limit_is_refused(self, client, field, max_length):
        response = await post_lead(client, **{field: "a" * (max_length + 1)})

        assert_error(response, 422, "text_too_long", field=field, maxLength=max_length)

    @pytest.mark.parametrize("notes", ["a\x00b", "a\ud800b"], ids=["NUL", "lone surrogate"])
    async def test_unstorable_text_is_refused(self, client, notes):
        response = await client.post(
            "/leads",
            content=json.dumps(build_lead_body("/media/photo.jpg", notes=notes)),
            headers={"Content-Type": "application/json"},
        )

        assert_error(response, 422, "invalid_text", field="notes")
