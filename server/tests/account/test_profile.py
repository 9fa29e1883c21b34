from tests.support.api import assert_error, read_json


async def test_expert_sees_territory_team_leader_and_shop(create_client, factory, team):
    shop = await factory.create_shop(team.expert)

    account = read_json(await create_client(team.expert).get("/me"))

    assert account["territory"]["name"] == team.territory.name
    assert account["teamLeader"]["phone"] == team.leader.phone
    assert account["shop"]["photoUrl"] == f"/media/{shop.photo_id}.jpg"


async def test_admin_has_no_territory_team_leader_or_shop(admin_client):
    account = read_json(await admin_client.get("/me"))

    assert (account["territory"], account["teamLeader"], account["shop"]) == (None, None, None)


async def test_language_is_saved(admin_client):
    await admin_client.patch("/me", json={"languageCode": "mai"})

    assert read_json(await admin_client.get("/me"))["languageCode"] == "mai"


async def test_unsupported_language_is_refused(admin_client):
    response = await admin_client.patch("/me", json={"languageCode": "fr"})

    assert_error(response, 422, "invalid_value", field="languageCode")


async def test_user_cannot_change_their_own_role(create_client, team):
    changes = {"languageCode": "hi", "role": "admin"}

    account = read_json(await create_client(team.expert).patch("/me", json=changes))

    assert account["role"] == "expert"


async def test_support_contact_needs_no_token(create_client, settings):
    support = read_json(await create_client().get("/support"))

    assert support == {"supportContact": settings.support_contact}


async def test_privacy_page_shows_the_escaped_contact(create_client, override_settings):
    override_settings(support_contact="Help desk <help@tyresetu.example>")

    response = await create_client().get("/privacy")

    assert response.headers["content-type"] == "text/html; charset=utf-8"
    assert "Help desk &lt;help@tyresetu.example&gt;" in response.text
