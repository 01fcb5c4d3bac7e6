"""Whatever a request holds, the answer is a success or a 4xx that names the cause."""

import json
from copy import deepcopy
from datetime import timedelta
from urllib.parse import quote, urlencode
from uuid import uuid4

import pytest
from fastapi.routing import APIRoute, iter_route_contexts
from hypothesis import given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from pydantic import SecretStr

from minoribi.api.body_limit import DEFAULT_MAX_BODY_BYTES
from minoribi.billing.stores import Store
from minoribi.imports.settings import ImportSettings
from tests.api.sample_requests import SAMPLE_REQUESTS, SAVED_ID
from tests.support.accounts import OPERATOR_TOKEN, add_user, create_auth_headers
from tests.support.simulations import build_simulation

INPUT_PARTS = ("path", "query", "json", "form", "upload")
JSON_TYPE = "application/json"
FORM_TYPE = "application/x-www-form-urlencoded"
MULTIPART_TYPE = "multipart/form-data; boundary=boundary"

EXTREME_VALUES = [
    *(None, True, [], {}, "", " ", "\x00", "a\x00b", "\ud800", "%", "\r\n", "🌾" * 300, "a" * 5000),
    *(float("nan"), float("inf"), 1e308, -1e308, 5e-324, -1, 0, 2**31, 2**63, 10**400, "NaN"),
    *("0000-01-01", "0001-01-01", "9999-12-31", "2026-02-30"),
    *("0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2026-01-01T00:00:00+23:59"),
]
MALFORMED_BODIES = [
    b"",
    b"\x00",
    b"\xff\xfe\xfd",
    b'{"email": "\xff"}',
    b'{"unterminated": ',
    b"1" * 5000,
    b"[" * 200 + b"]" * 200,
    b"[" * 50_000 + b"]" * 50_000,
    b'{"name":' * 900 + b"1" + b"}" * 900,
    b'{"\\ud800": 1, "\\u0000": 1}',
    b"email=%ff%00&" * 2000,
    b"--boundary\r\n\r\n",
    b" " * (DEFAULT_MAX_BODY_BYTES + 1),
]

json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(),
    lambda children: st.lists(children) | st.dictionaries(st.text(), children),
    max_leaves=4,
)
input_values = st.sampled_from(EXTREME_VALUES) | json_values


def list_locations(value, prefix):
    """List the key path of every value nested in `value`."""
    if isinstance(value, list):
        value = dict(enumerate(value))
    if not isinstance(value, dict):
        return []
    return [
        location
        for key, child in value.items()
        for location in [(*prefix, key), *list_locations(child, (*prefix, key))]
    ]


def replace_value(sample, location, value):
    parent = changed = deepcopy(sample)
    for key in location[:-1]:
        parent = parent[key]
    parent[location[-1]] = value
    return changed


def to_bytes(value):
    return str(value).encode(errors="surrogatepass")


def encode_fields(fields):
    return urlencode({name: to_bytes(value) for name, value in fields.items()})


def encode_body(sample):
    if "form" in sample:
        return FORM_TYPE, encode_fields(sample["form"])
    if "upload" in sample:
        disposition = 'form-data; name="{name}"; filename="{filename}"'.format(**sample["upload"])
        part = f"--boundary\r\nContent-Disposition: {disposition}\r\n\r\ndate\r\n--boundary--\r\n"
        return MULTIPART_TYPE, to_bytes(part)
    return JSON_TYPE, json.dumps(sample["json"]) if "json" in sample else None


def assert_no_server_error(response):
    assert response.status_code < 500, response.text
    if response.status_code >= 400 and "text/html" not in response.headers["Content-Type"]:
        assert response.json()["code"]
        assert response.json()["message"]


@pytest.fixture
def settings(settings, tmp_path):
    imports = ImportSettings(operator_token=SecretStr(OPERATOR_TOKEN), import_directory=tmp_path)
    return settings.model_copy(update={"imports": imports})


@pytest.fixture
def store_verifiers(real_store_verifiers):
    return real_store_verifiers


@pytest.fixture
def send_request(client, session, settings, clock, stations):
    def send_request(route, sample, body=None):
        # A new user and new rate limit windows keep earlier requests from masking this one.
        clock.advance_time(timedelta(hours=2))
        user = add_user(session, f"{uuid4().hex}@example.com")
        auth_headers = create_auth_headers(session, settings, user, clock())
        if route.endswith("/simulations/{id}"):
            client.post("/simulations", json=build_simulation(id=SAVED_ID), headers=auth_headers)

        method, template = route.split()
        segments = {
            name: quote(to_bytes(value), safe="") for name, value in sample.get("path", {}).items()
        }
        url = f"{template.format(**segments)}?{encode_fields(sample.get('query', {}))}"
        content_type, content = body or encode_body(sample)
        headers = auth_headers | {"Content-Type": content_type} | sample.get("headers", {})
        return client.request(method, url, content=content, headers=headers)

    return send_request


def test_every_route_has_a_sample(app):
    routes = {
        f"{method} {route.path}"
        for route in iter_route_contexts(app.routes)
        if isinstance(route.original_route, APIRoute)
        for method in route.methods
    }

    assert routes == set(SAMPLE_REQUESTS)


@pytest.mark.parametrize("route", SAMPLE_REQUESTS)
def test_sample_passes_validation(send_request, route):
    assert "validation_failed" not in send_request(route, SAMPLE_REQUESTS[route]).text


@pytest.mark.parametrize("route", [route for route, sample in SAMPLE_REQUESTS.items() if sample])
@hypothesis_settings(max_examples=40)
@given(data=st.data())
def test_no_parameter_value_causes_a_server_error(send_request, route, data):
    sample = SAMPLE_REQUESTS[route]
    locations = [
        location for part in INPUT_PARTS for location in list_locations(sample.get(part), (part,))
    ]

    changed = replace_value(sample, data.draw(st.sampled_from(locations)), data.draw(input_values))

    assert_no_server_error(send_request(route, changed))


@hypothesis_settings(max_examples=60)
@given(store=st.sampled_from(Store), receipt=input_values)
def test_no_receipt_causes_a_server_error(send_request, store, receipt):
    sample = {"json": {"store": store, "receipt": receipt}}

    assert_no_server_error(send_request("POST /purchases/verify", sample))


@pytest.mark.parametrize(
    "route", [route for route, sample in SAMPLE_REQUESTS.items() if encode_body(sample)[1]]
)
def test_no_malformed_body_causes_a_server_error(send_request, route):
    sample = SAMPLE_REQUESTS[route]
    for content_type in {encode_body(sample)[0], MULTIPART_TYPE}:
        for content in MALFORMED_BODIES:
            assert_no_server_error(send_request(route, sample, (content_type, content)))


@given(
    route=st.sampled_from(list(SAMPLE_REQUESTS)),
    name=st.sampled_from(["Authorization", "Content-Type", "If-None-Match", "Accept-Language"]),
    prefix=st.sampled_from([b"", b"Bearer ", b"Bearer e30.e30.", b"multipart/form-data; charset="]),
    suffix=st.binary(max_size=20),
)
def test_no_header_value_causes_a_server_error(send_request, route, name, prefix, suffix):
    sample = SAMPLE_REQUESTS[route]
    headers = sample.get("headers", {}) | {name: prefix + suffix}

    assert_no_server_error(send_request(route, sample | {"headers": headers}))
