"""Random, expiring, single-use tokens for the links in mail. Only their hashes are stored."""

import hashlib
import secrets
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, delete, select
from sqlmodel.sql.expression import SelectOfScalar

from minoribi.accounts.models import LinkPurpose, LinkToken, User

LINK_LIFETIMES = {
    LinkPurpose.EMAIL_CONFIRMATION: timedelta(hours=72),
    LinkPurpose.PASSWORD_RESET: timedelta(hours=2),
}
LINK_PATHS = {
    LinkPurpose.EMAIL_CONFIRMATION: "/auth/confirm-email",
    LinkPurpose.PASSWORD_RESET: "/auth/reset-password",
}


def create_link_token(session: Session, user_id: UUID, purpose: LinkPurpose, now: datetime) -> str:
    """Earlier tokens stay valid, so that a third party's request cannot revoke the owner's link."""
    token = secrets.token_urlsafe(32)
    session.add(
        LinkToken(
            token_hash=_hash_token(token),
            user_id=user_id,
            purpose=purpose,
            expires_at=now + LINK_LIFETIMES[purpose],
        )
    )
    return token


def find_link_user(
    session: Session, token: str, purpose: LinkPurpose, now: datetime
) -> User | None:
    """Return the user of a valid token without consuming it."""
    return session.exec(_select_link_user(token, purpose, now)).first()


def consume_link_token(
    session: Session, token: str, purpose: LinkPurpose, now: datetime
) -> User | None:
    """Return the user of a valid token, and delete all of the user's tokens for `purpose`."""
    # Locking the user first orders concurrent requests, also those with different tokens.
    user = session.exec(_select_link_user(token, purpose, now).with_for_update(of=User)).first()
    if user is None:
        return None
    deleted_hashes = session.scalars(
        delete(LinkToken)
        .where(col(LinkToken.user_id) == user.id, col(LinkToken.purpose) == purpose)
        .returning(col(LinkToken.token_hash))
    ).all()
    return user if _hash_token(token) in deleted_hashes else None


def _select_link_user(token: str, purpose: LinkPurpose, now: datetime) -> SelectOfScalar[User]:
    return (
        select(User)
        .join(LinkToken)
        .where(
            LinkToken.token_hash == _hash_token(token),
            LinkToken.purpose == purpose,
            LinkToken.expires_at > now,
        )
    )


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
