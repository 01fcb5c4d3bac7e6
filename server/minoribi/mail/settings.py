from typing import Annotated

from pydantic import AnyUrl, NameEmail, Secret, UrlConstraints
from pydantic_settings import BaseSettings, SettingsConfigDict

SmtpUrl = Annotated[
    AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtp+starttls", "smtps"], host_required=True)
]


class MailSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    smtp_url: Secret[SmtpUrl] | None = None
    mail_from: NameEmail | None = None
