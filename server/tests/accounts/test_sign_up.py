import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlmodel import select

from minoribi.accounts.models import User
from minoribi.accounts.schemas import normalize_email
from minoribi.mail.models import OutboxMail
from tests.support.accounts import EMAIL, build_auth_headers, count_rows, sign_in, sign_up
from tests.support.concurrency import run_simultaneously
from tests.support.errors import get_error


def test_sign_up_returns_the_new_profile(client, session):
    response = sign_up(client, language="en")

    assert response.status_code == 201
    assert response.json()["user"] == {
        "userId": str(session.exec(select(User.id)).one()),
        "email": EMAIL,
        "createdAt": "2026-08-25T03:00:00Z",
        "lastStationId": None,
        "language": "en",
        "isEmailConfirmed": False,
    }


def test_token_works_before_the_address_is_confirmed(client):
    headers = build_auth_headers(sign_up(client).json()["token"])

    assert client.get("/account", headers=headers).json()["email"] == EMAIL


def test_password_is_stored_as_an_argon2id_hash(client, session):
    sign_up(client)

    assert session.exec(select(User.password_hash)).one().startswith("$argon2id$")


@pytest.mark.parametrize("spelling", [" Grower@Example.com ", "ｇｒｏｗｅｒ＠example.com　"])
def test_another_spelling_of_an_address_is_the_same_account(client, spelling):
    sign_up(client)

    response = sign_up(client, email=spelling)

    assert get_error(response) == (409, "email_taken")


def test_refused_sign_up_keeps_the_existing_password(client):
    sign_up(client)

    sign_up(client, password="another password")

    assert sign_in(client).status_code == 200


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", ""),
        ("email", "grower"),
        ("email", "grower@example"),
        ("email", "grower@example.com\r\nBcc: other@example.com"),
        ("email", "農家@example.com"),
        ("email", "a" * 250 + "@example.com"),
        ("password", "1234567"),
        ("password", "a" * 129),
        ("password", "password\x00"),
        ("language", "fr"),
    ],
)
def test_invalid_field_is_named(client, field, value):
    response = sign_up(client, **{field: value})

    assert response.status_code == 422
    assert [error["field"] for error in response.json()["fieldErrors"]] == [field]


@pytest.mark.parametrize("password", ["12345678", "🌱" * 128, " with spaces "])
def test_accepted_password_signs_in(client, password):
    sign_up(client, password=password)

    assert sign_in(client, password=password).status_code == 200


def test_concurrent_identical_sign_ups_create_one_account_and_one_mail(client, session):
    responses = run_simultaneously(*[lambda: sign_up(client)] * 8)

    assert sorted(response.status_code for response in responses) == [201] + [409] * 7
    assert (count_rows(session, User), count_rows(session, OutboxMail)) == (1, 1)


@given(st.from_regex(r"[A-Za-z0-9+_Ａ-Ｚ]{1,20}[@＠][A-Za-z]{1,20}\.(jp|COM)", fullmatch=True))
def test_normalizing_an_email_twice_changes_nothing(email):
    normalized_email = normalize_email(email)

    assert normalize_email(normalized_email) == normalized_email
