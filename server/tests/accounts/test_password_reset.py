from datetime import timedelta

import pytest

from minoribi.mail.models import OutboxMail
from tests.support.accounts import (
    EMAIL,
    build_auth_headers,
    count_rows,
    deliver_link,
    request_reset,
    sign_in,
    sign_up,
    submit_new_password,
)
from tests.support.concurrency import run_simultaneously

NEW_PASSWORD = "battery staple"


@pytest.fixture
def confirmation_link(client, job_context):
    sign_up(client, language="en")
    return deliver_link(job_context)


@pytest.fixture
def link(client, job_context, confirmation_link):
    request_reset(client)
    return deliver_link(job_context)


def test_new_password_replaces_the_old_one(client, link):
    submit_new_password(client, link, NEW_PASSWORD)

    assert sign_in(client, password=NEW_PASSWORD).status_code == 200
    assert sign_in(client).status_code == 401


def test_reset_revokes_existing_sessions(client, link):
    headers = build_auth_headers(sign_in(client).json()["token"])

    submit_new_password(client, link, NEW_PASSWORD)

    assert client.get("/account", headers=headers).status_code == 401


def test_reset_confirms_the_address(client, link):
    submit_new_password(client, link, NEW_PASSWORD)

    assert sign_in(client, password=NEW_PASSWORD).json()["user"]["isEmailConfirmed"]


def test_opening_the_link_does_not_consume_it(client, link):
    client.get(link)

    assert submit_new_password(client, link, NEW_PASSWORD).status_code == 200


def test_concurrent_submissions_consume_the_link_once(client, link):
    responses = run_simultaneously(*[lambda: submit_new_password(client, link, NEW_PASSWORD)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 410, 410, 410]


def test_reset_revokes_the_other_reset_links(client, job_context, link):
    request_reset(client)

    submit_new_password(client, deliver_link(job_context), NEW_PASSWORD)

    assert client.get(link).status_code == 410


def test_link_expires_after_two_hours(client, clock, link):
    clock.advance_time(timedelta(hours=2))

    assert submit_new_password(client, link, NEW_PASSWORD).status_code == 410


def test_confirmation_token_cannot_reset_a_password(client, confirmation_link):
    link = confirmation_link.replace("confirm-email", "reset-password")

    assert submit_new_password(client, link, NEW_PASSWORD).status_code == 410


@pytest.mark.parametrize(
    ("password", "confirmation", "expected_text"),
    [
        ("short", "short", "Use 8 to 128 characters."),
        (NEW_PASSWORD, "battery stable", "The passwords don’t match."),
    ],
)
def test_refused_password_is_explained(client, link, password, confirmation, expected_text):
    response = submit_new_password(client, link, password, confirmation)

    assert response.status_code == 422
    assert expected_text in response.text


def test_refused_password_keeps_the_link_valid(client, link):
    submit_new_password(client, link, "short")

    assert submit_new_password(client, link, NEW_PASSWORD).status_code == 200


def test_unknown_address_is_accepted_but_gets_no_mail(client, session):
    assert request_reset(client, "unknown@example.com").status_code == 204

    assert count_rows(session, OutboxMail) == 0


@pytest.mark.usefixtures("confirmation_link")
def test_requested_language_overrides_the_account_language(client, job_context):
    request_reset(client, language="ja")

    assert deliver_link(job_context).endswith("lang=ja")


@pytest.mark.usefixtures("confirmation_link")
def test_web_form_sends_a_reset_link(client, job_context):
    client.post("/auth/forgot-password", data={"email": EMAIL.upper()})

    assert "/auth/reset-password?" in deliver_link(job_context)


@pytest.mark.usefixtures("confirmation_link")
def test_web_form_answers_the_same_for_an_unknown_address(client):
    known = client.post("/auth/forgot-password", data={"email": EMAIL})
    unknown = client.post("/auth/forgot-password", data={"email": "unknown@example.com"})

    assert (unknown.status_code, unknown.text) == (known.status_code, known.text)
