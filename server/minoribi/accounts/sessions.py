"""Session tokens: a JWT that names a `user_session` row, which holds the expiry."""

from datetime import datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import ColumnElement
from sqlmodel import Session, col, delete, select, update
from sqlmodel.sql.expression import SelectOfScalar

from minoribi.accounts.models import User, UserSession
from minoribi.accounts.settings import AccountSettings
from minoribi.errors import UnauthorizedError

SESSION_LIFETIME = timedelta(days=180)
# Extending the expiry at most this often keeps nearly all requests free of writes.
RENEWAL_INTERVAL = timedelta(days=1)
JWT_ALGORITHM = "HS256"
JWT_AUDIENCE = "minoribi-session"


class InvalidTokenError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_token", "The bearer token is missing, invalid or revoked")


def create_session_token(
    session: Session, settings: AccountSettings, user_id: UUID, now: datetime
) -> str:
    user_session = UserSession(user_id=user_id, expires_at=now + SESSION_LIFETIME)
    session.add(user_session)
    claims = {"jti": str(user_session.id), "aud": JWT_AUDIENCE}
    return jwt.encode(claims, _load_key(settings))


def decode_session_id(token: str, settings: AccountSettings) -> UUID:
    """Verify the signature only; `select_session_user_id` tells whether the session is live."""
    try:
        claims = jwt.decode(
            token, _load_key(settings), audience=JWT_AUDIENCE, options={"require": ["jti"]}
        )
        return UUID(claims["jti"])
    except (jwt.InvalidTokenError, ValueError) as error:
        raise InvalidTokenError from error


def select_session_user_id(
    session_id: UUID | ColumnElement[UUID], now: datetime | ColumnElement[datetime]
) -> SelectOfScalar[UUID]:
    """Select the user id of a live session, as a statement that a larger query can embed."""
    return select(UserSession.user_id).where(_match_live_session(session_id, now))


def load_session_user(session: Session, session_id: UUID, now: datetime) -> User:
    """Return the user of a live session, and extend the session if that is due."""
    statement = select(User, UserSession.expires_at).join(UserSession)
    row = session.exec(statement.where(_match_live_session(session_id, now))).first()
    if row is None:
        raise InvalidTokenError
    user, expires_at = row
    if expires_at <= now + SESSION_LIFETIME - RENEWAL_INTERVAL:
        session.exec(
            update(UserSession)
            .where(col(UserSession.id) == session_id)
            .values(expires_at=now + SESSION_LIFETIME)
        )
        # Releases the row lock, which would otherwise be held for the whole request.
        session.commit()
    return user


def revoke_session(session: Session, session_id: UUID) -> None:
    session.exec(delete(UserSession).where(col(UserSession.id) == session_id))


def revoke_user_sessions(session: Session, user_id: UUID) -> None:
    session.exec(delete(UserSession).where(col(UserSession.user_id) == user_id))


def _load_key(settings: AccountSettings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value(), JWT_ALGORITHM)


def _match_live_session(
    session_id: UUID | ColumnElement[UUID], now: datetime | ColumnElement[datetime]
) -> ColumnElement[bool]:
    return (col(UserSession.id) == session_id) & (col(UserSession.expires_at) > now)
