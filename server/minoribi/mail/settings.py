from pydantic import SecretStr
from pydantic_settings import BaseSettings


class MailSettings(BaseSettings):
    smtp_url: SecretStr | None = None
    mail_from: str | None = None
