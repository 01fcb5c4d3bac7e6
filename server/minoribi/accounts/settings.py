from pydantic import SecretStr
from pydantic_settings import BaseSettings


class AccountSettings(BaseSettings):
    secret_key: SecretStr
    public_url: str
