from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, delete, select, update

from minoribi.accounts.models import Language, LinkPurpose
from minoribi.mail.models import OutboxMail

# How long other workers skip a claimed mail. If its worker dies, it is sent again after this.
LEASE_DURATION = timedelta(minutes=2)
RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (5, 15, 30, 60, 120, 300)]


def add_outbox_mail(
    session: Session, user_id: UUID, purpose: LinkPurpose, language: Language, now: datetime
) -> None:
    session.add(
        OutboxMail(user_id=user_id, purpose=purpose, language=language, next_attempt_at=now)
    )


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
