import asyncio
from dataclasses import dataclass
from typing import Protocol
from urllib.parse import unquote

from aiosmtplib import SMTPDataError, SMTPException, SMTPRecipientsRefused
from email_validator import validate_email
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from fastapi_mail.schemas import MultipartSubtypeEnum
from pydantic import NameEmail, SecretStr

from minoribi.mail.settings import MailSettings

SMTP_TIMEOUT_SECONDS = 15
DEFAULT_PORTS = {"smtp": 25, "smtp+starttls": 587, "smtps": 465}
FIRST_PERMANENT_REPLY_CODE = 500
# RFC 3463. A refusal such as "5.7.1 Relay access denied" ends when the operator fixes the relay.
POLICY_STATUS_PREFIX = "5.7."


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    text_body: str
    html_body: str


class MailDeliveryError(Exception):
    """The message was not accepted, but a later attempt may succeed."""


class RecipientRejectedError(Exception):
    """The SMTP server refused the recipient permanently."""


class Mailer(Protocol):
    def send_message(self, message: MailMessage) -> None:
        """Raise MailDeliveryError or RecipientRejectedError unless `message` was accepted."""


class SmtpMailer:
    def __init__(self, settings: MailSettings) -> None:
        self._settings = settings

    def send_message(self, message: MailMessage) -> None:
        client = FastMail(build_connection_config(self._settings))
        # A relay without SMTPUTF8 accepts an internationalized domain only in Punycode.
        recipient = validate_email(message.recipient, check_deliverability=False).ascii_email
        # The last part of a multipart/alternative message is the preferred one.
        schema = MessageSchema(
            recipients=[NameEmail("", str(recipient))],
            subject=message.subject,
            body=message.text_body,
            alternative_body=message.html_body,
            subtype=MessageType.plain,
            multipart_subtype=MultipartSubtypeEnum.alternative,
            headers={"Auto-Submitted": "auto-generated"},
        )
        try:
            asyncio.run(client.send_message(schema))
        # Only a reply's code is reported, because its text can quote the address.
        except SMTPRecipientsRefused as error:
            reply = error.recipients[0]
            is_policy_refusal = reply.message.startswith(POLICY_STATUS_PREFIX)
            if reply.code >= FIRST_PERMANENT_REPLY_CODE and not is_policy_refusal:
                raise RecipientRejectedError(f"SMTP reply {reply.code} to RCPT") from None
            raise MailDeliveryError(f"SMTP reply {reply.code} to RCPT") from None
        except SMTPDataError as error:
            raise MailDeliveryError(f"SMTP reply {error.code} to DATA") from None
        except (ConnectionErrors, SMTPException, OSError) as error:
            raise MailDeliveryError(str(error)) from error


def build_connection_config(settings: MailSettings) -> ConnectionConfig:
    if settings.smtp_url is None or settings.mail_from is None:
        raise MailDeliveryError("SMTP_URL and MAIL_FROM must be set to send mail")
    url = settings.smtp_url.get_secret_value()
    has_credentials = url.username is not None
    return ConnectionConfig(
        MAIL_SERVER=str(url.host).strip("[]"),
        MAIL_PORT=url.port or DEFAULT_PORTS[url.scheme],
        MAIL_SSL_TLS=url.scheme == "smtps",
        # A password is never sent over an unencrypted connection.
        MAIL_STARTTLS=url.scheme == "smtp+starttls" or (url.scheme == "smtp" and has_credentials),
        USE_CREDENTIALS=has_credentials,
        MAIL_USERNAME=unquote(url.username or ""),
        MAIL_PASSWORD=SecretStr(unquote(url.password or "")),
        MAIL_FROM=settings.mail_from.email,
        MAIL_FROM_NAME=settings.mail_from.name,
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )
