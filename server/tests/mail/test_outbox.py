from dataclasses import replace
from datetime import timedelta

import pytest

from minoribi.accounts.models import LinkPurpose
from minoribi.mail.jobs import send_pending_mail
from minoribi.mail.mailer import SmtpMailer
from minoribi.mail.models import OutboxMail
from minoribi.mail.outbox import LEASE_DURATION, add_outbox_mail, claim_due_mail
from tests.support.accounts import EMAIL, add_user, count_rows, extract_link, sign_up
from tests.support.concurrency import run_simultaneously


@pytest.fixture
def smtp_context(job_context, mail_settings):
    return replace(job_context, mailer=SmtpMailer(mail_settings))


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [
        ("ja", "【みのりび】メールアドレスの確認"),
        ("en", "Confirm your e-mail address for Minoribi"),
    ],
)
def test_sign_up_mails_a_confirmation_in_the_users_language(
    client, job_queue, job_context, mailer, language, expected_subject
):
    sign_up(client, language=language)

    job_queue.run_enqueued_jobs(job_context)

    assert [(mail.recipient, mail.subject) for mail in mailer.messages] == [
        (EMAIL, expected_subject)
    ]


def test_text_and_html_parts_hold_the_same_link(client, job_context, mailer):
    sign_up(client)

    send_pending_mail(job_context)

    [message] = mailer.messages
    assert f'href="{extract_link(message.text_body).replace("&", "&amp;")}"' in message.html_body


def test_sent_mail_is_erased(client, session, job_context):
    sign_up(client)

    send_pending_mail(job_context)

    assert count_rows(session, OutboxMail) == 0


def test_mail_arrives_with_a_valid_link_after_a_long_smtp_outage(
    client, clock, smtp_sink, smtp_context
):
    smtp_sink.stop_server()
    sign_up(client)
    for _ in range(8):
        send_pending_mail(smtp_context)
        clock.advance_time(timedelta(days=1))

    smtp_sink.start_server()
    send_pending_mail(smtp_context)

    [message] = smtp_sink.messages
    assert client.post(extract_link(message.get_body("plain").get_content())).status_code == 200


def test_failed_mail_waits_before_its_next_attempt(client, smtp_sink, smtp_context):
    smtp_sink.recipient_reply = "451 Try later"
    sign_up(client)
    send_pending_mail(smtp_context)

    smtp_sink.recipient_reply = "250 OK"
    send_pending_mail(smtp_context)

    assert smtp_sink.messages == []


def test_mail_to_a_permanently_rejected_address_is_discarded(
    client, session, smtp_sink, smtp_context
):
    smtp_sink.recipient_reply = "550 No such user"
    sign_up(client)

    send_pending_mail(smtp_context)

    assert count_rows(session, OutboxMail) == 0


@pytest.mark.parametrize(
    ("elapsed", "expected_count"), [(LEASE_DURATION - timedelta(seconds=1), 0), (LEASE_DURATION, 1)]
)
def test_claimed_mail_is_sent_by_another_worker_only_after_its_lease(
    client, session, clock, job_context, mailer, elapsed, expected_count
):
    sign_up(client)
    claim_due_mail(session, clock.now, clock.now)
    session.commit()

    clock.advance_time(elapsed)
    send_pending_mail(job_context)

    assert len(mailer.messages) == expected_count


def test_concurrent_workers_send_each_mail_once(session, clock, job_context, mailer):
    emails = [f"grower{index:02}@example.com" for index in range(20)]
    for email in emails:
        add_user(session, email)
        add_outbox_mail(session, email, LinkPurpose.PASSWORD_RESET, clock.now)
    session.commit()

    run_simultaneously(*[lambda: send_pending_mail(job_context)] * 4)

    assert sorted(message.recipient for message in mailer.messages) == emails
