from fastapi import APIRouter

from minoribi.accounts.dependencies import CurrentUser, CurrentUserId
from minoribi.api.dependencies import Context, DatabaseSession, RequestTime
from minoribi.billing.prefecture_choice import read_prefecture_choice, save_prefecture_choice
from minoribi.billing.schemas import (
    AppleNotification,
    Entitlement,
    PrefectureChoice,
    PrefectureChoiceUpdate,
    PurchaseReceipt,
)
from minoribi.billing.service import get_effective_entitlement
from minoribi.billing.stores import Store
from minoribi.billing.subscriptions import (
    apply_notification,
    recheck_lapsed_subscriptions,
    redeem_receipt,
)
from minoribi.database import open_session

router = APIRouter(tags=["billing"])


@router.get("/entitlement")
def get_entitlement(user_id: CurrentUserId, context: Context) -> Entitlement | None:
    recheck_lapsed_subscriptions(context, user_id)
    with open_session(context.engine) as session:
        return get_effective_entitlement(session, user_id, context.clock())


@router.post("/purchases/verify")
def verify_purchase(
    purchase: PurchaseReceipt, user_id: CurrentUserId, context: Context
) -> Entitlement | None:
    """Verify a receipt with its store and answer once the entitlement is committed."""
    redeem_receipt(context, user_id, purchase.store, purchase.receipt)
    with open_session(context.engine) as session:
        return get_effective_entitlement(session, user_id, context.clock())


@router.get("/prefecture-choice")
def get_prefecture_choice(
    user: CurrentUser, session: DatabaseSession, now: RequestTime
) -> PrefectureChoice:
    return read_prefecture_choice(session, user.id, now)


@router.put("/prefecture-choice")
def set_prefecture_choice(
    update: PrefectureChoiceUpdate, user: CurrentUser, session: DatabaseSession, now: RequestTime
) -> PrefectureChoice:
    return save_prefecture_choice(session, user.id, update.prefecture_code, now)


@router.post("/purchases/apple-notifications", status_code=204, include_in_schema=False)
def receive_apple_notification(notification: AppleNotification, context: Context) -> None:
    """Take an App Store Server Notification (version 2). Apple resends it after an error."""
    apply_notification(context, Store.APPLE, notification.signed_payload)
