from pydantic import Field, SecretStr, field_validator

from minoribi.environment import EnvironmentSettings


class AccountSettings(EnvironmentSettings):
    # RFC 7518 requires an HS256 key of at least 256 bits.
    secret_key: SecretStr = Field(min_length=32)
    public_url: str = Field(pattern=r"^https?://[^\s?#]+$")
    sign_ups_per_hour: int = Field(default=30, ge=1, description="Limit per client address")

    @field_validator("public_url")
    @classmethod
    def remove_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")
