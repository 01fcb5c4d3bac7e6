"""Base class of all request and response bodies, and the error body."""

import re
from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import AwareDatetime, BaseModel, BeforeValidator, ConfigDict, Field, field_validator
from pydantic.alias_generators import to_camel

# PostgreSQL text cannot hold NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")
ISO_DATE_PATTERN = re.compile(r"\d{4}-\d{2}-\d{2}", re.ASCII)


def require_iso_date(value: object) -> object:
    """Reject the Unix timestamps that Pydantic would otherwise read as dates."""
    if isinstance(value, date) or (isinstance(value, str) and ISO_DATE_PATTERN.fullmatch(value)):
        return value
    raise ValueError("date must have the format YYYY-MM-DD")


IsoDateValidator = BeforeValidator(require_iso_date)

DeviceTime = Annotated[
    AwareDatetime, Field(ge=datetime(1900, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC))
]
"""A time from a phone's clock, which may be far off."""


class ApiSchema(BaseModel):
    """camelCase JSON that rejects NaN, infinity and text that PostgreSQL cannot store."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )

    @field_validator("*")
    @classmethod
    def reject_unstorable_text(cls, value: object) -> object:
        if isinstance(value, str) and UNSTORABLE_CHARACTER.search(value):
            raise ValueError("text must not contain NUL or a lone surrogate")
        return value


class FieldError(ApiSchema):
    field: str = Field(description="Dotted path of the parameter or body field")
    code: str
    message: str


class ErrorBody(ApiSchema):
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    code: str = Field(description="Stable identifier that the app translates")
    message: str = Field(description="English text for developers")
    field_errors: list[FieldError] | None = None
