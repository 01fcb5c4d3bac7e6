"""The prefecture that a user's prefecture subscription opens. The stores do not know it."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Session

from minoribi.accounts.users import lock_user
from minoribi.billing.models import EntitlementRecord, EntitlementSource, PrefectureChoiceRecord
from minoribi.billing.products import Scope
from minoribi.billing.schemas import PrefectureChoice
from minoribi.billing.service import filter_active_records, list_entitlement_records
from minoribi.errors import ConflictError
from minoribi.realtime.publish import publish_entitlement_change


def list_prefecture_subscriptions(
    session: Session, user_id: UUID, now: datetime
) -> list[EntitlementRecord]:
    return [
        record
        for record in filter_active_records(list_entitlement_records(session, user_id), now)
        if record.scope is Scope.PREFECTURE and record.source is not EntitlementSource.GRANT
    ]


def read_prefecture_choice(session: Session, user_id: UUID, now: datetime) -> PrefectureChoice:
    choice = session.get(PrefectureChoiceRecord, user_id)
    if choice is None:
        return PrefectureChoice(prefecture_code=None, locked_until=None)
    # A refund ends the paid period early, and the lock with it.
    is_locked = (
        choice.locked_until is not None
        and now < choice.locked_until
        and list_prefecture_subscriptions(session, user_id, now)
    )
    locked_until = choice.locked_until if is_locked else None
    return PrefectureChoice(prefecture_code=choice.prefecture_code, locked_until=locked_until)


def save_prefecture_choice(
    session: Session, user_id: UUID, prefecture_code: int, now: datetime
) -> PrefectureChoice:
    """Save the choice. Under a subscription, a change is allowed once per paid period."""
    lock_user(session, user_id)
    current_choice = read_prefecture_choice(session, user_id, now)
    if current_choice.prefecture_code == prefecture_code:
        return current_choice
    if current_choice.locked_until:
        raise ConflictError(
            "prefecture_change_limit",
            f"prefectureCode cannot change again before {current_choice.locked_until.isoformat()}",
        )

    subscriptions = list_prefecture_subscriptions(session, user_id, now)
    locked_until = max(
        (record.expires_at for record in subscriptions if record.prefecture_codes), default=None
    )
    session.merge(
        PrefectureChoiceRecord(
            user_id=user_id, prefecture_code=prefecture_code, locked_until=locked_until
        )
    )
    for record in subscriptions:
        record.prefecture_codes = [prefecture_code]
    if subscriptions:
        publish_entitlement_change(session, user_id)
    return read_prefecture_choice(session, user_id, now)
