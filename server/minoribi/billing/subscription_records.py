"""Writes what a store reports to the entitlement table."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Session, func, select

from minoribi.accounts.users import lock_user
from minoribi.billing.models import (
    EntitlementRecord,
    EntitlementSource,
    PrefectureChoiceRecord,
)
from minoribi.billing.products import Scope
from minoribi.billing.stores import SubscriptionState
from minoribi.realtime.publish import publish_entitlement_change


def save_subscription(
    session: Session, state: SubscriptionState, checked_at: datetime, claimant_id: UUID | None
) -> UUID | None:
    """Record state for its owner and return the owner's id, or None if it has no owner.

    The owner is the first existing account among the buyer, the current owner and claimant_id.
    So a subscription moves only when it is paid for again, or when its account was deleted.
    """
    lock_key = func.hashtextextended(f"subscription:{state.receipt_ref}", 0)
    session.exec(select(func.pg_advisory_xact_lock(lock_key)))
    source = EntitlementSource(state.store)
    record = session.get(EntitlementRecord, (source, state.receipt_ref))
    if record and (record.is_replaced or (record.checked_at or checked_at) > checked_at):
        return record.user_id

    replaced_record = None
    if state.replaced_receipt_ref:
        replaced_record = session.get(EntitlementRecord, (source, state.replaced_receipt_ref))
    previous_record = record or replaced_record
    candidate_ids = (state.buyer_id, previous_record and previous_record.user_id, claimant_id)
    owner_id = next(
        (user_id for user_id in candidate_ids if user_id and lock_user(session, user_id)), None
    )
    if owner_id is None:
        return None

    new_record = build_record(session, state, owner_id, checked_at, record)
    if record is None or not has_same_access(record, new_record):
        for user_id in {owner_id, record.user_id if record else owner_id}:
            publish_entitlement_change(session, user_id)
    session.merge(new_record)
    if replaced_record and state.is_entitled and not replaced_record.is_replaced:
        replaced_record.is_replaced = True
        replaced_record.expires_at = min(replaced_record.expires_at, checked_at)
        publish_entitlement_change(session, replaced_record.user_id)
    return owner_id


def build_record(
    session: Session,
    state: SubscriptionState,
    owner_id: UUID,
    checked_at: datetime,
    current_record: EntitlementRecord | None,
) -> EntitlementRecord:
    expires_at = state.expires_at
    if state.is_revoked or not state.is_entitled:
        # Access ended when it was first denied, not at each later check.
        expires_at = min(expires_at, checked_at, (current_record or state).expires_at)
    choice = session.get(PrefectureChoiceRecord, owner_id)
    has_prefecture = state.scope is Scope.PREFECTURE
    return EntitlementRecord(
        source=EntitlementSource(state.store),
        receipt_ref=state.receipt_ref,
        user_id=owner_id,
        scope=state.scope,
        prefecture_codes=[choice.prefecture_code] if choice and has_prefecture else [],
        expires_at=expires_at,
        checked_at=checked_at,
        is_revoked=state.is_revoked,
        is_sandbox=state.is_sandbox,
    )


def has_same_access(first: EntitlementRecord, second: EntitlementRecord) -> bool:
    return first.model_dump(exclude={"checked_at"}) == second.model_dump(exclude={"checked_at"})
