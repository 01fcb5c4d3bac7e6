"""Drains the outbox. Delivery is at least once: a worker that dies after SMTP accepted a mail
causes a duplicate, never a loss."""

import logging
from datetime import datetime, timedelta

from sqlmodel import select

from minoribi.accounts.link_tokens import create_link_token
from minoribi.accounts.models import User
from minoribi.database import open_session
from minoribi.jobs.job import Job, JobContext
from minoribi.mail.mailer import MailDeliveryError, MailMessage, RecipientRejectedError
from minoribi.mail.messages import compose_message
from minoribi.mail.models import OutboxMail
from minoribi.mail.outbox import claim_due_mail, delete_outbox_mail, schedule_retry

logger = logging.getLogger(__name__)


def send_pending_mail(context: JobContext) -> None:
    # Mail that fails in this run becomes due after started_at, so the loop always ends.
    started_at = context.clock()
    while mail := _claim_mail(context, started_at):
        _deliver_mail(context, mail)


def _claim_mail(context: JobContext, due_at: datetime) -> OutboxMail | None:
    with open_session(context.engine) as session:
        return claim_due_mail(session, due_at, context.clock())


def _deliver_mail(context: JobContext, mail: OutboxMail) -> None:
    message = _prepare_message(context, mail)
    if message is None:
        return
    with open_session(context.engine) as session:
        try:
            context.mailer.send_message(message)
        except MailDeliveryError as error:
            logger.warning("Attempt %d of mail %s failed: %s", mail.attempt_count, mail.id, error)
            schedule_retry(session, mail, context.clock())
            return
        except RecipientRejectedError as error:
            logger.error("Discarding mail %s: %s", mail.id, error)
        delete_outbox_mail(session, mail)


def _prepare_message(context: JobContext, mail: OutboxMail) -> MailMessage | None:
    """Commit a link token and return its message, or None if the account was just deleted."""
    with open_session(context.engine) as session:
        email = session.exec(
            select(User.email)
            .where(User.id == mail.user_id)
            .with_for_update(read=True, key_share=True)
        ).first()
        if email is None:
            return None
        token = create_link_token(session, mail.user_id, mail.purpose, context.clock())
    return compose_message(mail, email, token, context.settings.accounts.public_url)


SEND_PENDING_MAIL = Job("send_pending_mail", send_pending_mail, timedelta(seconds=10))
MAIL_JOBS = [SEND_PENDING_MAIL]
