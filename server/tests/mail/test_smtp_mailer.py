from dataclasses import replace

import pytest
from pydantic import ValidationError

from minoribi.mail.mailer import (
    MailDeliveryError,
    MailMessage,
    RecipientRejectedError,
    SmtpMailer,
    build_connection_config,
)
from minoribi.mail.settings import MailSettings

MESSAGE = MailMessage("grower@example.com", "確認", "本文", "<p>本文</p>")


def build_config(smtp_url):
    return build_connection_config(MailSettings(smtp_url=smtp_url, mail_from="mail@example.com"))


def test_japanese_headers_arrive_intact(smtp_sink, mail_settings):
    SmtpMailer(mail_settings).send_message(MESSAGE)

    [message] = smtp_sink.messages
    assert [message["From"], message["To"], message["Subject"]] == [
        "みのりび <no-reply@example.com>",
        "grower@example.com",
        "確認",
    ]


def test_message_has_a_text_part_and_then_an_html_part(smtp_sink, mail_settings):
    SmtpMailer(mail_settings).send_message(MESSAGE)

    parts = [part for part in smtp_sink.messages[0].walk() if not part.is_multipart()]
    assert [(part.get_content_type(), part.get_content()) for part in parts] == [
        ("text/plain", "本文"),
        ("text/html", "<p>本文</p>"),
    ]


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [
        ("451 Try later", MailDeliveryError),
        ("550 No such user", RecipientRejectedError),
        ("554 5.7.1 Relay access denied", MailDeliveryError),
    ],
)
def test_refusal_is_classified_by_its_reply_code(smtp_sink, mail_settings, reply, expected_error):
    smtp_sink.recipient_reply = reply

    with pytest.raises(expected_error):
        SmtpMailer(mail_settings).send_message(MESSAGE)


def test_refusal_of_the_content_does_not_quote_the_address(smtp_sink, mail_settings):
    smtp_sink.data_reply = f"554 Message to {MESSAGE.recipient} was refused"

    with pytest.raises(MailDeliveryError, match=r"^SMTP reply 554 to DATA$"):
        SmtpMailer(mail_settings).send_message(MESSAGE)


def test_internationalized_domain_is_sent_in_punycode(smtp_sink, mail_settings):
    SmtpMailer(mail_settings).send_message(replace(MESSAGE, recipient="grower@例え.example.com"))

    assert smtp_sink.messages[0]["To"] == "grower@xn--r8jz45g.example.com"


def test_smtp_url_without_a_sender_is_refused():
    with pytest.raises(ValidationError, match="MAIL_FROM"):
        MailSettings(smtp_url="smtp://localhost", mail_from=None)


def test_credentials_are_not_sent_without_tls(smtp_sink):
    smtp_url = f"smtp://user:secret@127.0.0.1:{smtp_sink.port}"
    mailer = SmtpMailer(MailSettings(smtp_url=smtp_url, mail_from="mail@example.com"))

    with pytest.raises(MailDeliveryError, match="STARTTLS"):
        mailer.send_message(MESSAGE)


def test_mailer_without_settings_names_them():
    with pytest.raises(MailDeliveryError, match="SMTP_URL and MAIL_FROM"):
        SmtpMailer(MailSettings(smtp_url=None, mail_from=None)).send_message(MESSAGE)


@pytest.mark.parametrize(
    ("scheme", "expected"),
    [
        ("smtp", (25, False, False)),
        ("smtp+starttls", (587, True, False)),
        ("smtps", (465, False, True)),
    ],
)
def test_scheme_selects_the_port_and_encryption(scheme, expected):
    config = build_config(f"{scheme}://localhost")

    assert expected == (config.MAIL_PORT, config.MAIL_STARTTLS, config.MAIL_SSL_TLS)


def test_credentials_are_percent_decoded():
    config = build_config("smtps://mail%40example.com:a%2Fb@localhost")

    assert config.MAIL_USERNAME == "mail@example.com"
    assert config.MAIL_PASSWORD.get_secret_value() == "a/b"


def test_invalid_url_is_refused_without_quoting_its_password():
    with pytest.raises(ValidationError) as error:
        MailSettings(smtp_url="imap://user:hunter2@localhost")

    assert "hunter2" not in str(error.value)
