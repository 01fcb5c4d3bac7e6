import unicodedata
from datetime import datetime
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field

from minoribi.accounts.models import Language, User
from minoribi.schemas import ApiSchema

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
MAX_EMAIL_LENGTH = 254


def normalize_email(email: str) -> str:
    """Return the stored form of an address, or raise ValueError if it is not one.

    NFKC converts the full-width letters and at sign of a Japanese keyboard.
    """
    if len(email) > MAX_EMAIL_LENGTH:
        raise ValueError(f"email must have at most {MAX_EMAIL_LENGTH} characters")
    address = validate_email(
        unicodedata.normalize("NFKC", email).strip(),
        allow_smtputf8=False,
        check_deliverability=False,
    )
    return address.normalized.lower()


Email = Annotated[str, Field(max_length=MAX_EMAIL_LENGTH), AfterValidator(normalize_email)]


class NewPassword(ApiSchema):
    password: str = Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)


class SignUpRequest(NewPassword):
    email: Email
    language: Language = Language.JAPANESE


class SignInRequest(ApiSchema):
    email: Email
    password: str = Field(max_length=MAX_PASSWORD_LENGTH)


class PasswordResetRequest(ApiSchema):
    email: Email
    language: Language | None = Field(default=None, description="Defaults to the account's")


class AccountUpdate(ApiSchema):
    """A field that is left out keeps its stored value."""

    last_station_id: str | None = Field(default=None, min_length=1, max_length=64)
    language: Language = Language.JAPANESE


class UserProfile(ApiSchema):
    user_id: UUID
    email: str
    created_at: datetime
    last_station_id: str | None
    language: Language
    is_email_confirmed: bool


class AuthSession(ApiSchema):
    token: str
    user: UserProfile


def build_user_profile(user: User) -> UserProfile:
    return UserProfile(
        user_id=user.id,
        email=user.email,
        created_at=user.created_at,
        last_station_id=user.last_station_id,
        language=user.language,
        is_email_confirmed=user.email_confirmed_at is not None,
    )
