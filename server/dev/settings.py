import os

from pydantic import SecretStr

from minoribi.accounts.settings import AccountSettings
from minoribi.database import DatabaseSettings
from minoribi.settings import Settings

DEVELOPMENT_SECRET_KEY = "development-secret-key-that-protects-nothing"
DEFAULT_PUBLIC_URL = "http://localhost:8000"


def create_development_settings(database: DatabaseSettings) -> Settings:
    accounts = AccountSettings(
        secret_key=SecretStr(os.environ.get("SECRET_KEY", DEVELOPMENT_SECRET_KEY)),
        public_url=os.environ.get("PUBLIC_URL", DEFAULT_PUBLIC_URL),
    )
    return Settings(database=database, accounts=accounts)
