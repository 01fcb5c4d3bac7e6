from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class JobSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    redis_url: SecretStr | None = None

    def get_broker_url(self) -> str:
        if self.redis_url is None:
            raise ValueError("REDIS_URL must be set to run background jobs")
        return self.redis_url.get_secret_value()
