"""Accounts with a known password, one for each state of a plan."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import Engine

from minoribi.accounts.models import User
from minoribi.accounts.passwords import hash_password
from minoribi.accounts.users import find_user_by_email
from minoribi.billing.products import Scope
from minoribi.billing.service import grant_entitlement
from minoribi.database import open_session

TEST_PASSWORD = "minoribi-dev"
TOKYO_PREFECTURE_CODE = 13


@dataclass(frozen=True)
class Grant:
    scope: Scope
    prefecture_codes: list[int]
    remaining_duration: timedelta


TEST_LOGINS = {
    "no-plan@example.com": None,
    "tokyo@example.com": Grant(Scope.PREFECTURE, [TOKYO_PREFECTURE_CODE], timedelta(days=365)),
    "all@example.com": Grant(Scope.ALL, [], timedelta(days=365)),
    "expired@example.com": Grant(Scope.ALL, [], timedelta(days=-30)),
}


def seed_test_logins(engine: Engine, now: datetime) -> None:
    """Create the logins that are missing, and set each plan's expiry relative to `now`."""
    with open_session(engine) as session:
        for email, grant in TEST_LOGINS.items():
            user = find_user_by_email(session, email) or _build_user(email, now)
            session.add(user)
            session.flush()
            if grant is not None:
                expires_at = now + grant.remaining_duration
                grant_entitlement(session, user.id, grant.scope, grant.prefecture_codes, expires_at)


def _build_user(email: str, now: datetime) -> User:
    return User(
        email=email,
        password_hash=hash_password(TEST_PASSWORD),
        email_confirmed_at=now,
        created_at=now,
    )
