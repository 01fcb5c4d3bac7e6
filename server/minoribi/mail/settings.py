from typing import Annotated, Self

from pydantic import AnyUrl, NameEmail, Secret, UrlConstraints, model_validator

from minoribi.environment import EnvironmentSettings

SmtpUrl = Annotated[
    AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtp+starttls", "smtps"], host_required=True)
]


class MailSettings(EnvironmentSettings):
    smtp_url: Secret[SmtpUrl] | None = None
    mail_from: NameEmail | None = None

    @model_validator(mode="after")
    def require_sender(self) -> Self:
        if self.smtp_url is not None and self.mail_from is None:
            raise ValueError("MAIL_FROM must be set with SMTP_URL")
        return self
