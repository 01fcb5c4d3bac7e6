from pydantic import SecretStr
from pydantic_settings import BaseSettings


class JobSettings(BaseSettings):
    redis_url: SecretStr | None = None
