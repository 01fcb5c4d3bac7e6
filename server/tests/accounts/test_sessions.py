from datetime import timedelta

import jwt
import pytest
from pydantic import SecretStr, ValidationError
from sqlmodel import select

from minoribi.accounts.jobs import delete_expired_records
from minoribi.accounts.models import UserSession
from minoribi.accounts.sessions import JWT_ALGORITHM
from minoribi.accounts.settings import AccountSettings
from tests.support.accounts import (
    build_auth_headers,
    count_rows,
    create_auth_headers,
    create_token,
)
from tests.support.errors import get_error


@pytest.mark.parametrize(
    "bad_headers",
    [{}, {"Authorization": "Bearer"}, {"Authorization": "Basic abc"}, build_auth_headers("a.b.c")],
)
def test_missing_or_malformed_token_is_401(client, bad_headers):
    response = client.get("/account", headers=bad_headers)

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.from_secret("k" * 32), JWT_ALGORITHM), (None, "none")]
)
def test_token_without_our_signature_is_401(client, session, settings, user, key, algorithm):
    claims = jwt.decode(create_token(session, settings, user), options={"verify_signature": False})

    response = client.get(
        "/account", headers=build_auth_headers(jwt.encode(claims, key, algorithm))
    )

    assert response.status_code == 401


def test_sign_out_revokes_the_token(client, auth_headers):
    assert client.post("/auth/signout", headers=auth_headers).status_code == 204

    assert client.get("/account", headers=auth_headers).status_code == 401


def test_sign_out_keeps_the_session_of_another_device(
    client, session, settings, user, auth_headers
):
    other_headers = create_auth_headers(session, settings, user)

    client.post("/auth/signout", headers=auth_headers)

    assert client.get("/account", headers=other_headers).status_code == 200


def test_session_expires_after_180_days_without_use(client, clock, auth_headers):
    clock.advance_time(timedelta(days=180))

    assert client.get("/account", headers=auth_headers).status_code == 401


def test_use_extends_the_session(client, clock, auth_headers):
    clock.advance_time(timedelta(days=179))
    client.get("/account", headers=auth_headers)

    clock.advance_time(timedelta(days=179))

    assert client.get("/account", headers=auth_headers).status_code == 200


def test_use_within_a_day_writes_nothing(client, session, clock, auth_headers):
    expires_at = session.exec(select(UserSession.expires_at)).one()
    clock.advance_time(timedelta(hours=23))

    client.get("/account", headers=auth_headers)

    assert session.exec(select(UserSession.expires_at)).one() == expires_at


def test_cleanup_deletes_only_expired_sessions(session, settings, clock, job_context, user):
    create_token(session, settings, user, clock.now - timedelta(days=180))
    create_token(session, settings, user, clock.now - timedelta(days=179))

    delete_expired_records(job_context)

    assert count_rows(session, UserSession) == 1


def test_short_secret_key_is_refused():
    with pytest.raises(ValidationError, match="secret_key"):
        AccountSettings(secret_key=SecretStr("short"), public_url="https://example.com")
