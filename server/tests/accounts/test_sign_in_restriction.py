"""The sign-in limit per e-mail, and the exemptions that keep it from locking the owner out."""

from dataclasses import replace
from datetime import timedelta

import pytest

from minoribi.accounts import service
from minoribi.accounts.jobs import delete_expired_records
from minoribi.accounts.models import SignInExemption
from minoribi.accounts.sign_in_exemptions import ALL_NETWORKS_LIFETIME, KNOWN_NETWORK_LIFETIME
from tests.support.accounts import (
    EMAIL,
    PASSWORD,
    count_rows,
    deliver_link,
    request_reset,
    sign_in,
    sign_up,
    submit_new_password,
)
from tests.support.errors import get_error
from tests.support.reverse_proxy import build_proxy_headers, create_proxied_client

MAX_FAILURE_COUNT = 3
NEW_NETWORK = build_proxy_headers("203.0.113.1")
RESTRICTED = (429, "sign_in_restricted")


@pytest.fixture
def client(app, monkeypatch):
    """A client whose account was created on its default network."""
    limit = replace(service.FAILED_SIGN_INS_PER_EMAIL, max_attempt_count=MAX_FAILURE_COUNT)
    monkeypatch.setattr(service, "FAILED_SIGN_INS_PER_EMAIL", limit)
    with create_proxied_client(app) as client:
        sign_up(client)
        yield client


@pytest.fixture
def reset_password(client, job_context):
    def reset_password():
        request_reset(client)
        submit_new_password(client, deliver_link(job_context), PASSWORD).raise_for_status()

    # Sends the confirmation mail, so that the next link is the reset link.
    deliver_link(job_context)
    return reset_password


def exhaust_email_limit(client, email=EMAIL):
    for index in range(MAX_FAILURE_COUNT):
        sign_in(client, email, "wrong password", build_proxy_headers(f"198.51.100.{index}"))


@pytest.mark.parametrize("email", [EMAIL, "unknown@example.com"])
def test_failures_from_many_networks_restrict_the_address(client, email):
    exhaust_email_limit(client, email)

    assert get_error(sign_in(client, email, headers=NEW_NETWORK)) == RESTRICTED


def test_restriction_ends_after_an_hour(client, clock):
    exhaust_email_limit(client)

    clock.advance_time(timedelta(hours=1))

    assert sign_in(client, headers=NEW_NETWORK).status_code == 200


def test_network_of_the_sign_up_is_exempt(client):
    exhaust_email_limit(client)

    assert sign_in(client).status_code == 200


def test_network_of_an_earlier_sign_in_is_exempt(client):
    sign_in(client, headers=NEW_NETWORK)

    exhaust_email_limit(client)

    assert sign_in(client, headers=NEW_NETWORK).status_code == 200


def test_sign_in_to_another_account_gives_no_exemption(client):
    sign_up(client, "other@example.com")
    sign_in(client, "other@example.com", headers=NEW_NETWORK)

    exhaust_email_limit(client)

    assert get_error(sign_in(client, headers=NEW_NETWORK)) == RESTRICTED


def test_password_reset_exempts_every_network(client, reset_password):
    reset_password()

    exhaust_email_limit(client)

    assert sign_in(client, headers=NEW_NETWORK).status_code == 200


def test_password_reset_lifts_a_restriction(client, reset_password):
    exhaust_email_limit(client)

    reset_password()

    assert sign_in(client, headers=NEW_NETWORK).status_code == 200


def test_exemption_from_a_password_reset_expires(client, clock, reset_password):
    reset_password()
    clock.advance_time(ALL_NETWORKS_LIFETIME)

    exhaust_email_limit(client)

    assert get_error(sign_in(client, headers=NEW_NETWORK)) == RESTRICTED


def test_cleanup_deletes_an_expired_exemption(client, session, clock, job_context):
    clock.advance_time(KNOWN_NETWORK_LIFETIME)

    delete_expired_records(job_context)

    assert count_rows(session, SignInExemption) == 0


def test_deletion_form_points_to_the_password_reset(client):
    exhaust_email_limit(client)

    response = client.post(
        "/legal/delete-account?lang=en",
        data={"email": EMAIL, "password": PASSWORD},
        headers=NEW_NETWORK,
    )

    assert "Reset your password to continue now" in response.text
