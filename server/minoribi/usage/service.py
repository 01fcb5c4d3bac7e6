from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete

from minoribi.usage.models import UsageEventRecord
from minoribi.usage.schemas import UsageEvent


def store_events(
    session: Session, user_id: UUID | None, events: Sequence[UsageEvent], now: datetime
) -> None:
    rows = [
        {
            "id": event.id,
            "user_id": user_id,
            "name": event.name,
            "at": event.at,
            "props": event.props.model_dump(exclude_none=True),
            "received_at": now,
        }
        for event in events
    ]
    session.exec(insert(UsageEventRecord).values(rows).on_conflict_do_nothing())


def delete_events_before(session: Session, cutoff: datetime) -> None:
    session.exec(delete(UsageEventRecord).where(col(UsageEventRecord.received_at) < cutoff))
