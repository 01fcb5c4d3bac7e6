"""The effective entitlement, derived from a user's subscriptions and grant."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import Session, select

from minoribi.accounts.users import lock_user
from minoribi.billing.models import EntitlementRecord, EntitlementSource, EntitlementStatus
from minoribi.billing.products import Scope
from minoribi.billing.schemas import Entitlement, StoreSubscription
from minoribi.billing.stores import Store
from minoribi.realtime.publish import publish_entitlement_change


def list_entitlement_records(session: Session, user_id: UUID) -> Sequence[EntitlementRecord]:
    return session.exec(select(EntitlementRecord).where(EntitlementRecord.user_id == user_id)).all()


def filter_active_records(
    records: Iterable[EntitlementRecord], now: datetime
) -> list[EntitlementRecord]:
    return [record for record in records if record.get_status(now) is EntitlementStatus.ACTIVE]


def get_effective_entitlement(session: Session, user_id: UUID, now: datetime) -> Entitlement | None:
    """Combine the active records, or report the one that ended last when none is active."""
    records = list_entitlement_records(session, user_id)
    if not records:
        return None
    # The widest scope first, then the latest expiry.
    active_records = sorted(
        filter_active_records(records, now),
        key=lambda record: (record.scope is Scope.ALL, record.expires_at),
        reverse=True,
    )
    ranked_records = active_records or [max(records, key=lambda record: record.expires_at)]
    primary_record = ranked_records[0]
    prefecture_codes = {code for record in ranked_records for code in record.prefecture_codes}
    subscriptions = (
        StoreSubscription(store=Store(record.source), scope=record.scope)
        for record in active_records
        if record.source is not EntitlementSource.GRANT
    )
    return Entitlement(
        scope=primary_record.scope,
        prefecture_codes=[] if primary_record.scope is Scope.ALL else sorted(prefecture_codes),
        status=primary_record.get_status(now),
        expires_at=primary_record.expires_at,
        source=primary_record.source,
        subscription=next(subscriptions, None),
    )


def grant_entitlement(
    session: Session,
    user_id: UUID,
    scope: Scope,
    prefecture_codes: Sequence[int],
    expires_at: datetime,
) -> None:
    """Replace the user's grant. Store subscriptions are unaffected."""
    lock_user(session, user_id)
    session.merge(
        EntitlementRecord(
            source=EntitlementSource.GRANT,
            receipt_ref=str(user_id),
            user_id=user_id,
            scope=scope,
            prefecture_codes=sorted(set(prefecture_codes)),
            expires_at=expires_at,
        )
    )
    publish_entitlement_change(session, user_id)
