from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    """Treats an empty variable as unset, and keeps values, which can be secrets, out of errors."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)
