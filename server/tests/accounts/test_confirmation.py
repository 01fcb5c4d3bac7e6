from datetime import timedelta

import pytest
from sqlmodel import select

from minoribi.accounts.models import LinkToken
from minoribi.mail.models import OutboxMail
from tests.support.accounts import build_auth_headers, count_rows, deliver_link, sign_up


@pytest.fixture
def headers(client):
    return build_auth_headers(sign_up(client).json()["token"])


@pytest.fixture
def link(headers, job_context):
    return deliver_link(job_context)


def is_email_confirmed(client, headers):
    return client.get("/account", headers=headers).json()["isEmailConfirmed"]


def test_opening_the_link_does_not_confirm(client, headers, link):
    assert client.get(link).status_code == 200

    assert not is_email_confirmed(client, headers)


def test_button_confirms_after_a_scanner_has_opened_the_link(client, headers, link):
    client.get(link)

    client.post(link)

    assert is_email_confirmed(client, headers)


def test_link_works_once(client, link):
    assert [client.post(link).status_code for _ in range(2)] == [200, 410]


def test_link_expires_after_72_hours(client, clock, link):
    clock.advance_time(timedelta(hours=72))

    assert client.post(link).status_code == 410


@pytest.mark.parametrize("query", ["", "?token=unknown", "?token=%00%ff"])
def test_damaged_link_gets_an_explanation(client, query):
    response = client.get(f"/auth/confirm-email{query}")

    assert response.status_code == 410
    assert "このリンクは使えません" in response.text


def test_token_is_not_stored_in_plain_text(session, link):
    assert session.exec(select(LinkToken.token_hash)).one() not in link


def test_resend_delivers_a_new_working_link(client, job_context, headers, link):
    client.post("/auth/confirmation-mail", headers=headers)

    new_link = deliver_link(job_context)

    assert new_link != link
    assert client.post(new_link).status_code == 200


def test_resend_keeps_the_earlier_link_valid(client, job_context, headers, link):
    client.post("/auth/confirmation-mail", headers=headers)
    deliver_link(job_context)

    assert client.post(link).status_code == 200


def test_resend_to_a_confirmed_address_queues_nothing(client, session, headers, link):
    client.post(link)

    client.post("/auth/confirmation-mail", headers=headers)

    assert count_rows(session, OutboxMail) == 0
