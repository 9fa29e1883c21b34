from sqlalchemy import text

from tests.support.api import list_all_items, read_json, upload_file
from tyresetu.models import Base


def build_registration_body(photo_url, **overrides):
    return {
        "shopName": "Patil Tyre Works",
        "ownerName": "Ramesh Patil",
        "address": "Old Highway, Chinchwad",
        "pincode": "411019",
        "lat": 18.63,
        "lng": 73.8,
        "locationAccuracyM": 12,
        "photoUrl": photo_url,
        **overrides,
    }


async def post_registration(client, **overrides):
    body = build_registration_body(await upload_file(client), **overrides)
    return await client.post("/registrations", json=body)


async def register_expert(client, **overrides):
    """Register the client of a `Registrant`, give it the user token and return its account."""
    token = read_json(await post_registration(client, **overrides))["token"]
    client.headers["Authorization"] = f"Bearer {token}"
    return read_json(await client.get("/me"))


def build_assignment(team):
    return {"territoryId": str(team.territory.id), "teamLeaderId": str(team.leader.id)}


async def post_registration_review(client, shop_id, decision, **fields):
    body = {"decision": decision, **fields}
    return await client.post(f"/admin/registrations/{shop_id}/review", json=body)


async def patch_user(client, user, **changes):
    return await client.patch(f"/admin/users/{user.id}", json=changes)


async def patch_territory(client, territory, **changes):
    return await client.patch(f"/admin/territories/{territory.id}", json=changes)


async def post_mapping(client, leader, dealer):
    body = {"teamLeaderId": str(leader.id), "dealerId": str(dealer.id)}
    return await client.post("/admin/dealer-mappings", json=body)


async def list_field(client, path, field, **params):
    return [item[field] for item in await list_all_items(client, path, **params)]


async def find_tables_containing(fetch_all, *substrings):
    """Return the tables in which any column contains one of `substrings`, ignoring case."""
    table_names = []
    for table_name in Base.metadata.tables:
        rows = await fetch_all(text(f"SELECT lower(record::text) FROM {table_name} AS record"))
        if any(substring.lower() in row for row in rows for substring in substrings):
            table_names.append(table_name)
    return table_names


def list_stored_files(settings, *urls):
    media_ids = [url.removeprefix("/media/").partition(".")[0] for url in urls]
    return [path for path in settings.media_directory.rglob("*") if path.stem in media_ids]
