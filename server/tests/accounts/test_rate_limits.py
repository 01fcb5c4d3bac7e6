from dataclasses import replace
from datetime import timedelta

import pytest

from minoribi.accounts import service
from minoribi.accounts.rate_limits import get_client_network
from minoribi.mail.models import OutboxMail
from tests.support.accounts import (
    add_user,
    build_auth_headers,
    count_rows,
    deliver_link,
    request_reset,
    sign_in,
    sign_up,
)
from tests.support.concurrency import run_simultaneously
from tests.support.errors import get_error
from tests.support.reverse_proxy import build_proxy_headers, create_proxied_client


@pytest.fixture
def client(app):
    with create_proxied_client(app) as client:
        yield client


def exhaust_sign_in_attempts(client, headers=None):
    for _ in range(10):
        sign_in(client, password="wrong password", headers=headers)


def test_sign_in_after_ten_failures_is_429_with_the_remaining_time(client, clock):
    sign_up(client)
    exhaust_sign_in_attempts(client)
    clock.advance_time(timedelta(minutes=5))

    response = sign_in(client)

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "600"


def test_unknown_email_is_limited_like_a_known_one(client):
    exhaust_sign_in_attempts(client)

    assert sign_in(client).status_code == 429


def test_limit_ends_with_its_window(client, clock):
    sign_up(client)
    exhaust_sign_in_attempts(client)

    clock.advance_time(timedelta(minutes=15))

    assert sign_in(client).status_code == 200


def test_successful_sign_ins_are_not_counted(client):
    sign_up(client)

    assert {sign_in(client).status_code for _ in range(12)} == {200}


def test_failures_from_another_client_do_not_lock_the_owner_out(client):
    sign_up(client)
    exhaust_sign_in_attempts(client, build_proxy_headers("198.51.100.1"))

    assert sign_in(client, headers=build_proxy_headers("198.51.100.2")).status_code == 200


def test_address_that_the_client_adds_to_the_proxy_header_is_ignored(client):
    exhaust_sign_in_attempts(client, build_proxy_headers("198.51.100.1"))

    response = sign_in(client, headers=build_proxy_headers("203.0.113.9", "198.51.100.1"))

    assert response.status_code == 429


def test_failures_for_different_emails_share_the_client_limit(client, monkeypatch):
    limit = replace(service.FAILED_SIGN_INS_PER_CLIENT, max_attempt_count=2)
    monkeypatch.setattr(service, "FAILED_SIGN_INS_PER_CLIENT", limit)

    responses = [sign_in(client, email=f"grower{index}@example.com") for index in range(3)]

    assert [response.status_code for response in responses] == [401, 401, 429]


def test_concurrent_attempts_cannot_exceed_the_limit(client):
    responses = run_simultaneously(*[lambda: sign_in(client)] * 14)

    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 4


def test_sign_ups_are_limited_including_refused_ones(client, settings):
    settings.accounts.sign_ups_per_hour = 2

    assert [sign_up(client).status_code for _ in range(3)] == [201, 409, 429]


def test_confirmation_resends_are_limited(client):
    headers = build_auth_headers(sign_up(client).json()["token"])

    responses = [client.post("/auth/confirmation-mail", headers=headers) for _ in range(4)]

    assert [response.status_code for response in responses] == [204, 204, 204, 429]


@pytest.mark.parametrize("email", ["grower@example.com", "unknown@example.com"])
def test_reset_requests_are_limited_whether_or_not_the_account_exists(client, session, email):
    add_user(session)

    assert [request_reset(client, email).status_code for _ in range(4)] == [204, 204, 204, 429]


def request_resets_from_different_clients(client, client_count):
    return [
        request_reset(client, headers=build_proxy_headers(f"198.51.100.{index}"))
        for index in range(client_count)
    ]


def test_reset_mail_to_one_address_is_capped_silently(client, session):
    add_user(session)

    responses = request_resets_from_different_clients(client, 8)

    assert {response.status_code for response in responses} == {204}
    assert count_rows(session, OutboxMail) == 6


def test_owner_has_a_valid_link_while_reset_mail_is_capped(client, session, clock, job_context):
    add_user(session)
    request_resets_from_different_clients(client, 8)
    link = deliver_link(job_context)

    clock.advance_time(service.RESET_MAILS_PER_EMAIL.window)

    assert client.get(link).status_code == 200


@pytest.mark.parametrize(
    ("client_host", "expected"),
    [
        ("198.51.100.7", "198.51.100.7"),
        ("::ffff:198.51.100.7", "198.51.100.7"),
        ("2001:db8:1:2:aaaa::1", "2001:db8:1:2::/64"),
        ("fe80::1%eth0", "fe80::/64"),
        ("", ""),
    ],
)
def test_client_network_groups_the_addresses_of_one_subscriber(client_host, expected):
    assert get_client_network(client_host) == expected
