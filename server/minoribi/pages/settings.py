from pydantic import EmailStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class PageSettings(BaseSettings):
    """The operator's details on the legal pages. A detail that is not set is left out."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    operator_name: str | None = None
    operator_address: str | None = None
    operator_email: EmailStr | None = None
