from datetime import UTC
from unittest.mock import Mock

from sqlmodel import select, text, update

from minoribi.accounts import passwords, service
from minoribi.accounts.models import User
from tests.support.accounts import EMAIL, build_auth_headers, sign_in, sign_up
from tests.support.errors import get_error


def test_sign_in_returns_a_working_token(client):
    sign_up(client)

    token = sign_in(client, email=" Grower@Example.com ").json()["token"]

    assert client.get("/account", headers=build_auth_headers(token)).json()["email"] == EMAIL


def test_wrong_password_is_refused(client):
    sign_up(client)

    response = sign_in(client, password="wrong password")

    assert get_error(response) == (401, "invalid_credentials")


def test_unknown_email_gets_the_same_answer_as_a_wrong_password(client):
    sign_up(client)

    wrong_password = sign_in(client, password="wrong password")
    unknown_email = sign_in(client, email="unknown@example.com")

    assert unknown_email.status_code == wrong_password.status_code
    assert unknown_email.content == wrong_password.content


def test_unknown_email_costs_a_hash_verification(client, monkeypatch):
    hasher = Mock(wraps=passwords._hasher)
    monkeypatch.setattr(passwords, "_hasher", hasher)

    sign_in(client, email="unknown@example.com")

    assert hasher.verify.call_count == 1


def test_password_that_is_replaced_during_verification_starts_no_session(
    client, session, monkeypatch
):
    sign_up(client)

    def replace_password_and_verify(password, password_hash):
        session.exec(update(User).values(password_hash=passwords.hash_password("new password")))
        session.commit()
        return passwords.verify_password(password, password_hash)

    monkeypatch.setattr(service, "verify_password", replace_password_and_verify)

    assert sign_in(client).status_code == 401


def test_creation_time_is_in_utc_whatever_the_database_time_zone(client, session):
    sign_up(client)

    session.exec(text("SET LOCAL TIME ZONE 'Asia/Tokyo'"))

    assert session.exec(select(User.created_at)).one().tzinfo == UTC
