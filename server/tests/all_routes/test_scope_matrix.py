import pytest

from tests.support.route_cases import ROUTE_CASES
from tests.support.scenario import ALL_CALLERS, INACTIVE_CALLERS
from tyresetu.main import ROUTERS

# Callers who pass authorisation and are then stopped by a business rule.
BUSINESS_RULE_STATUSES = {("DELETE /me", "admin"): 409, ("DELETE /me", "leader"): 422}


def get_expected_outcome(case, caller_name):
    if caller_name in case.allowed:
        return BUSINESS_RULE_STATUSES.get((case.route, caller_name), case.error_status or "success")
    if caller_name in INACTIVE_CALLERS | {"anonymous"}:
        return 401
    return 404 if caller_name in case.out_of_scope else 403


@pytest.fixture
def send_as_every_caller(scenario, resolve_case, send_and_roll_back):
    async def collect_responses(case):
        responses = {}
        for name, caller in scenario.callers.items():
            method, url, body = await resolve_case(case, caller)
            responses[name] = await send_and_roll_back(
                caller, method, url, json=body, files=case.files
            )
        return responses

    return collect_responses


def test_every_route_has_a_case(running_app):
    paths = running_app.openapi()["paths"]
    routes = {f"{method.upper()} {path}" for path in paths for method in paths[path]}

    assert {case.route for case in ROUTE_CASES} == routes


def test_only_the_websocket_is_absent_from_the_openapi_file():
    routes = [route for router in ROUTERS for route in router.routes]

    assert [route.path for route in routes if not getattr(route, "include_in_schema", False)] == [
        "/live"
    ]


@pytest.mark.parametrize("case", ROUTE_CASES, ids=str)
async def test_route_admits_only_its_callers(send_as_every_caller, case):
    responses = await send_as_every_caller(case)

    outcomes = {
        name: "success" if response.is_success else response.status_code
        for name, response in responses.items()
    }
    assert outcomes == {name: get_expected_outcome(case, name) for name in ALL_CALLERS}


@pytest.mark.parametrize("case", [case for case in ROUTE_CASES if case.listed_value], ids=str)
async def test_list_shows_a_record_only_in_its_scope(send_as_every_caller, scenario, case):
    responses = await send_as_every_caller(case)

    record_id = scenario.values[case.listed_value]
    assert {name for name in responses if record_id in responses[name].text} == case.listed_for
