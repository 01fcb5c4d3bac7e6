from datetime import timedelta

import pytest

from minoribi.billing.products import Scope
from minoribi.billing.service import grant_entitlement
from tests.support.accounts import add_user, build_auth_headers, create_auth_headers
from tests.support.errors import get_error
from tests.support.fakes import START_TIME
from tests.support.weather import add_normals

PLAN_DURATION = timedelta(days=30)


@pytest.fixture(params=["/observations", "/observations/means", "/normals"])
def request_station(request, client, session, stations):
    if request.param == "/normals":
        for station in stations:
            add_normals(session, station.id)

    def send_request(station_id, headers=None):
        parameters = {"stationId": station_id, "from": "2026-01-01", "to": "2026-01-02"}
        return client.get(request.param, params=parameters, headers=headers)

    return send_request


@pytest.fixture
def create_subscriber(session, settings):
    def create_headers(scope, prefecture_codes=()):
        user = add_user(session, "subscriber@example.com")
        grant_entitlement(session, user.id, scope, prefecture_codes, START_TIME + PLAN_DURATION)
        return create_auth_headers(session, settings, user)

    return create_headers


def test_anonymous_caller_reads_the_trial_station(request_station):
    assert request_station("yokohama").status_code == 200


def test_other_stations_are_locked_for_an_anonymous_caller(request_station):
    response = request_station("tokyo")

    assert get_error(response) == (403, "station_locked")


def test_unknown_station_is_not_found(request_station):
    response = request_station("atlantis")

    assert get_error(response) == (404, "station_not_found")


def test_prefecture_plan_opens_only_its_prefecture(request_station, create_subscriber):
    headers = create_subscriber(Scope.PREFECTURE, [13])

    assert request_station("tokyo", headers).status_code == 200
    assert request_station("osaka", headers).status_code == 403


def test_all_plan_opens_any_prefecture(request_station, create_subscriber):
    assert request_station("osaka", create_subscriber(Scope.ALL)).status_code == 200


def test_plan_of_another_user_opens_nothing(request_station, create_subscriber, session, settings):
    create_subscriber(Scope.ALL)
    headers = create_auth_headers(session, settings, add_user(session))

    assert request_station("tokyo", headers).status_code == 403


def test_station_locks_at_expiry_even_for_a_revalidation(request_station, create_subscriber, clock):
    headers = create_subscriber(Scope.ALL)
    headers["If-None-Match"] = request_station("tokyo", headers).headers["ETag"]

    clock.advance_time(PLAN_DURATION)

    assert request_station("tokyo", headers).status_code == 403


def test_revoked_token_is_refused_even_for_the_trial_station(
    request_station, create_subscriber, client
):
    headers = create_subscriber(Scope.ALL)
    client.post("/auth/signout", headers=headers)

    assert request_station("yokohama", headers).status_code == 401


def test_malformed_token_is_refused(request_station):
    response = request_station("yokohama", build_auth_headers("malformed"))

    assert get_error(response) == (401, "invalid_token")
