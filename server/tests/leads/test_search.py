import pytest

from tests.support.api import list_all_items, post_lead, read_json
from tests.support.input_cases import INPUT_CASES

SEARCH_CASES = [
    *((case["stored"], case["query"], case["expected"]) for case in INPUT_CASES["search"]),
    ("Anita", "ni", True),
    ("Anita", "in", False),
    ("सुनीता", "नी", True),
    ("Anita", "-", True),
    ("Anita", "_", False),
    ("Anita", "\\", False),
    ("100% Tyres", "0% t", True),
    ("+919876500011", "098765 00011", True),
    ("+919876500011", "+91 98765-00011", True),
    ("\u095b\u093e\u0930\u093e", "\u091c\u093c\u093e", True),
]


@pytest.mark.parametrize(("stored", "query", "expected"), SEARCH_CASES)
async def test_search_ignores_formatting(create_client, team, factory, stored, query, expected):
    await factory.create_lead(team.expert, customer_name=stored, customer_phone="", reg_number="")

    # An expert's search and a leader's search use different SQL.
    for user in (team.expert, team.leader):
        assert bool(await list_all_items(create_client(user), "/leads", search=query)) is expected


@pytest.mark.parametrize("query", ["deshmukh", "98765", "mh 12 ab"])
async def test_search_covers_name_phone_and_registration_number(expert_client, query):
    await post_lead(expert_client)

    assert len(await list_all_items(expert_client, "/leads", search=query)) == 1


class TestDuplicateCheck:
    @pytest.fixture(autouse=True)
    async def existing_lead(self, factory):
        other_team = await factory.create_team()
        return await factory.create_lead(
            other_team.expert, customer_phone="+919876500011", reg_number="MH12AB1234"
        )

    @pytest.fixture
    def check_duplicate(self, expert_client):
        async def post_check(**overrides):
            body = {"customerPhone": "98765 00011", "regNumber": "mh 12 ab 1234", **overrides}
            return read_json(await expert_client.post("/leads/duplicate-check", json=body))

        return post_check

    async def test_finds_the_lead_of_another_expert_and_reveals_nothing(self, check_duplicate):
        assert await check_duplicate() == {"isDuplicate": True}

    @pytest.mark.parametrize("change", [{"customerPhone": "9876500022"}, {"regNumber": "MRJ4821"}])
    async def test_needs_both_values_to_match(self, check_duplicate, change):
        assert await check_duplicate(**change) == {"isDuplicate": False}

    @pytest.mark.parametrize(("age_days", "expected"), [(30, True), (31, False)])
    async def test_covers_thirty_days(self, check_duplicate, clock, age_days, expected):
        clock.advance(days=age_days)

        assert await check_duplicate() == {"isDuplicate": expected}

    async def test_ignores_closed_leads(self, check_duplicate, existing_lead, factory, clock):
        await factory.update_record(existing_lead, status="lost", closed_at=clock())

        assert await check_duplicate() == {"isDuplicate": False}

    async def test_never_blocks_saving(self, expert_client):
        assert (await post_lead(expert_client)).status_code == 201
