from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from minoribi.column_types import create_enum_type


class Language(StrEnum):
    JAPANESE = "ja"
    ENGLISH = "en"


class LinkPurpose(StrEnum):
    EMAIL_CONFIRMATION = "email_confirmation"
    PASSWORD_RESET = "password_reset"


class User(SQLModel, table=True):
    __tablename__ = "user_profile"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    password_hash: str = Field(repr=False)
    language: Language = Field(default=Language.JAPANESE, sa_type=create_enum_type(Language))
    last_station_id: str | None = None
    email_confirmed_at: datetime | None = None
    created_at: datetime


class UserSession(SQLModel, table=True):
    """The row behind a session token. Deleting it revokes the token."""

    __tablename__ = "user_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="user_profile.id", ondelete="CASCADE", index=True)
    expires_at: datetime


class LinkToken(SQLModel, table=True):
    """The hash of a single-use token that was mailed to a user."""

    __tablename__ = "link_token"

    token_hash: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="user_profile.id", ondelete="CASCADE", index=True)
    purpose: LinkPurpose = Field(sa_type=create_enum_type(LinkPurpose))
    expires_at: datetime


class RateLimitCounter(SQLModel, table=True):
    __tablename__ = "rate_limit_counter"

    key_hash: str = Field(primary_key=True)
    attempt_count: int
    expires_at: datetime


class SignInExemption(SQLModel, table=True):
    """A network from which the user can sign in while others' failures restrict the account."""

    __tablename__ = "sign_in_exemption"

    user_id: UUID = Field(primary_key=True, foreign_key="user_profile.id", ondelete="CASCADE")
    network_hash: str = Field(primary_key=True)
    expires_at: datetime
