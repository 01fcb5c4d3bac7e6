from dataclasses import dataclass
from typing import Protocol

from minoribi.mail.settings import MailSettings


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    text_body: str


class Mailer(Protocol):
    def send_message(self, message: MailMessage) -> None: ...


class SmtpMailer:
    def __init__(self, settings: MailSettings) -> None:
        self._settings = settings

    def send_message(self, message: MailMessage) -> None:
        raise NotImplementedError
