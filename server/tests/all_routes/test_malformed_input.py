"""No input causes a 5xx. Each test corrupts one part of a valid request at a time."""

import json
import re
from copy import deepcopy
from functools import reduce
from operator import getitem
from random import Random
from urllib.parse import quote
from uuid import UUID

import pytest

from tests.support.route_cases import ROUTE_CASES
from tests.support.scenario import TEAM_CALLERS
from tyresetu.core.pagination import encode_cursor

UNUSED_ID = str(UUID(int=0))
EXTREME_NUMBERS_AND_DATES = ["9" * 3000, "-1", "NaN", "1e999999", "0001-01-01", "9999-12-31"]
TEXT_VALUES = ["", "a\x00b", "a\ud800b", "'\"%_\\{}", UNUSED_ID, *EXTREME_NUMBERS_AND_DATES]
JSON_VALUES = [*TEXT_VALUES, None, True, 0, 2**63, 1e-320, float("nan"), [], [None], {"\ud800": 1}]
CURSOR_KEYS = [
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "9999-12-31",
    "\x00",
    2**63,
]
CURSORS = [
    encode_cursor([key, *remaining_keys])
    for key in CURSOR_KEYS
    for remaining_keys in ([], [UNUSED_ID], ["a", UNUSED_ID])
]


def generate_text(random):
    limits = random.choices([0x80, 0x1000, 0x110000], k=random.randint(1, 30))
    return "".join(chr(random.randrange(limit)) for limit in limits)


def list_value_paths(value):
    """List the key path of every nested value, descending into the first item of each list."""
    keys = value if isinstance(value, dict) else [0] if isinstance(value, list) else []
    return [(key, *path) for key in keys for path in [(), *list_value_paths(value[key])]]


def generate_bodies(body, field_names, random):
    yield from JSON_VALUES
    for *parent_keys, key in list_value_paths(dict.fromkeys(field_names) | body):
        for value in [*JSON_VALUES, generate_text(random)]:
            corrupted_body = deepcopy(body)
            reduce(getitem, parent_keys, corrupted_body)[key] = value
            yield corrupted_body


def generate_urls(url, path_template, parameters, random):
    for parameter in parameters:
        name = parameter["name"]
        for value in [*TEXT_VALUES, generate_text(random), *(CURSORS if name == "cursor" else [])]:
            encoded_value = quote(value, safe="", errors="surrogatepass")
            if parameter["in"] == "path":
                yield re.sub(r"{\w+}", encoded_value, path_template)
            else:
                yield f"{url}{'&' if '?' in url else '?'}{name}={encoded_value}"


def get_body_field_names(openapi, operation):
    reference = operation["requestBody"]["content"]["application/json"]["schema"]["$ref"]
    return openapi["components"]["schemas"][reference.rpartition("/")[2]]["properties"]


@pytest.mark.parametrize("case", {case.route: case for case in ROUTE_CASES}.values(), ids=str)
async def test_corrupted_request_causes_no_server_error(
    app, scenario, resolve_case, send_and_roll_back, case
):
    random = Random(case.route)
    caller = scenario.callers[min(case.allowed & TEAM_CALLERS or case.allowed)]
    method, valid_url, valid_body = await resolve_case(case, caller)
    path_template = case.route.split()[1]
    operation = app.openapi()["paths"][path_template][method.lower()]
    urls = generate_urls(valid_url, path_template, operation.get("parameters", []), random)
    requests = [(url, valid_body) for url in [valid_url, *urls]]
    if valid_body:
        bodies = generate_bodies(valid_body, get_body_field_names(app.openapi(), operation), random)
        requests += [(valid_url, body) for body in bodies]

    headers = {"Content-Type": "application/json"}
    for url, body in requests:
        content = json.dumps(body)
        response = await send_and_roll_back(caller, method, url, content=content, headers=headers)

        assert response.status_code < 500, (url, content)
