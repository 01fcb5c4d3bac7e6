from datetime import datetime, timedelta

from sqlmodel import Session, col, delete, func, insert, literal, select, update

from minoribi.accounts.models import Language, LinkPurpose, User
from minoribi.mail.models import OutboxMail

# How long other workers skip a claimed mail. If its worker dies, it is sent again after this.
LEASE_DURATION = timedelta(minutes=2)
RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (5, 15, 30, 60, 120, 300)]


def add_outbox_mail(
    session: Session,
    email: str,
    purpose: LinkPurpose,
    now: datetime,
    language: Language | None = None,
) -> None:
    """Queue a mail if `email` has an account. `language` defaults to the account's."""
    row = select(
        col(User.id),
        literal(purpose.value),
        func.coalesce(language and language.value, User.language),
        literal(now),
    )
    # The lock makes a concurrent deletion of the account yield no row instead of an error.
    row = row.where(User.email == email).with_for_update(read=True, key_share=True)
    columns = ["user_id", "purpose", "language", "next_attempt_at"]
    session.exec(insert(OutboxMail).from_select(columns, row))


def claim_due_mail(session: Session, due_at: datetime, now: datetime) -> OutboxMail | None:
    """Lease the mail that has waited longest among those due at `due_at`."""
    mail = session.exec(
        select(OutboxMail)
        .where(OutboxMail.next_attempt_at <= due_at)
        .order_by(col(OutboxMail.next_attempt_at))
        .limit(1)
        .with_for_update(skip_locked=True)
    ).first()
    if mail is not None:
        mail.attempt_count += 1
        mail.next_attempt_at = now + LEASE_DURATION
    return mail


def schedule_retry(session: Session, mail: OutboxMail, now: datetime) -> None:
    delay = RETRY_DELAYS[min(mail.attempt_count, len(RETRY_DELAYS)) - 1]
    session.exec(
        update(OutboxMail).where(col(OutboxMail.id) == mail.id).values(next_attempt_at=now + delay)
    )


def delete_outbox_mail(session: Session, mail: OutboxMail) -> None:
    session.exec(delete(OutboxMail).where(col(OutboxMail.id) == mail.id))
