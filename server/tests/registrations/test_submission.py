import pytest
from sqlalchemy import select

from tests.support.administration import (
    post_registration,
    register_expert,
)
from tests.support.api import assert_error, read_json, upload_file
from tests.support.sign_in import PHONE
from tyresetu.authorization.tokens import Registrant
from tyresetu.models import User


async def test_submission_signs_in_a_pending_expert(registrant_client):
    result = read_json(await post_registration(registrant_client))

    assert (result["role"], result["status"]) == ("expert", "pending")


async def test_account_takes_the_owner_name_phone_and_language(registrant_client):
    account = await register_expert(registrant_client, ownerName="முருகன்", languageCode="ta")

    assert (account["name"], account["phone"], account["languageCode"]) == ("முருகன்", PHONE, "ta")


@pytest.mark.parametrize(
    ("field", "typed_value", "expected"),
    [
        ("pincode", "৭০০ ০০১", "700001"),
        ("secondaryPhone", "098765 00022", "+919876500022"),
        ("secondaryPhone", " ", None),
        ("shopName", " Om Tyres ", "Om Tyres"),
    ],
)
async def test_typed_value_is_normalized(registrant_client, field, typed_value, expected):
    account = await register_expert(registrant_client, **{field: typed_value})

    assert account["shop"][field] == expected


@pytest.mark.parametrize(
    ("field", "value", "code"),
    [
        ("shopName", " ", "required"),
        ("ownerName", "x" * 121, "text_too_long"),
        ("address", "", "required"),
        ("pincode", "41101", "invalid_pincode"),
        ("secondaryPhone", "12345", "invalid_phone"),
        ("lat", 91, "out_of_range"),
        ("locationAccuracyM", 100, "location_inaccurate"),
        ("photoUrl", "/media/unknown.jpg", "media_not_found"),
    ],
)
async def test_invalid_field_creates_nothing(registrant_client, fetch_all, field, value, code):
    response = await post_registration(registrant_client, **{field: value})

    assert_error(response, 422, code, field=field)
    assert await fetch_all(select(User)) == []


async def test_manual_pin_is_accepted_with_any_accuracy(registrant_client):
    account = await register_expert(registrant_client, locationAccuracyM=450, isLocationManual=True)

    assert account["shop"]["locationAccuracyM"] == 450


async def test_location_without_accuracy_counts_as_manual(registrant_client):
    account = await register_expert(registrant_client, locationAccuracyM=None)

    assert account["shop"]["isLocationManual"] is True


async def test_photo_of_another_registrant_is_refused(registrant_client, create_client):
    photo_url = await upload_file(create_client(Registrant("+919876500099")))

    response = await post_registration(registrant_client, photoUrl=photo_url)

    assert_error(response, 422, "media_not_found", field="photoUrl")


async def test_pending_expert_downloads_the_shop_photo(registrant_client, shop):
    assert (await registrant_client.get(shop["photoUrl"])).status_code == 200
