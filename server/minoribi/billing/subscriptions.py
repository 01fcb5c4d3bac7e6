"""Keeps entitlements in step with the stores.

No database connection is held while a store is called, so a slow store cannot exhaust the pool.
"""

import logging
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, func, or_, select

from minoribi.accounts.rate_limits import RateLimit, RateLimiter
from minoribi.billing.models import EntitlementRecord, EntitlementSource
from minoribi.billing.stores import Store, SubscriptionState
from minoribi.billing.subscription_records import save_subscription
from minoribi.billing.verifiers import get_verifier
from minoribi.database import open_session
from minoribi.errors import ApiError, ConflictError
from minoribi.jobs.job import JobContext

logger = logging.getLogger(__name__)

# Google refunds a purchase that stays unacknowledged for three days, so this allows several tries.
RECHECK_INTERVAL = timedelta(hours=12)
# A renewal can appear in a store's API slightly after the period has ended.
RENEWAL_DELAY = timedelta(hours=1)
# Both stores give up on a failed renewal within 60 days.
MAX_BILLING_RETRY_PERIOD = timedelta(days=60)
# Below the job's interval, so that runs do not overlap and occupy every worker during an outage.
MAX_RECHECK_DURATION = timedelta(minutes=10)
# Google's quota is shared by all users. The app sends a receipt at most every 30 seconds.
RECEIPTS_PER_USER = RateLimit("receipt", 60, timedelta(minutes=10))


def redeem_receipt(context: JobContext, user_id: UUID, store: Store, receipt: str) -> None:
    checked_at = context.clock()
    with open_session(context.engine) as session:
        rate_limiter = RateLimiter(session, context.settings.accounts.secret_key, checked_at)
        rate_limiter.count_attempt(RECEIPTS_PER_USER, str(user_id))
    state = get_verifier(context.store_verifiers, store).verify_receipt(receipt)
    if deliver_subscription(context, state, checked_at, claimant_id=user_id) != user_id:
        raise ConflictError(
            "purchase_owned_by_another_account", "The subscription belongs to another account"
        )


def apply_notification(context: JobContext, store: Store, signed_payload: str) -> None:
    checked_at = context.clock()
    state = get_verifier(context.store_verifiers, store).verify_notification(signed_payload)
    if state:
        deliver_subscription(context, state, checked_at)


def recheck_due_subscriptions(context: JobContext) -> None:
    now = context.clock()
    recheck_subscriptions(
        context,
        or_(
            col(EntitlementRecord.checked_at) <= now - RECHECK_INTERVAL,
            build_lapsed_condition(now),
        ),
    )


def recheck_lapsed_subscriptions(context: JobContext, user_id: UUID) -> None:
    """Look for a renewal before the user is told of an expiry. Google announces none."""
    recheck_subscriptions(
        context, col(EntitlementRecord.user_id) == user_id, build_lapsed_condition(context.clock())
    )


def build_lapsed_condition(now: datetime) -> ColumnElement[bool]:
    """Match expired subscriptions that the store may have renewed since it was last asked."""
    expires_at = col(EntitlementRecord.expires_at)
    return (expires_at <= now) & (col(EntitlementRecord.checked_at) < expires_at + RENEWAL_DELAY)


def recheck_subscriptions(context: JobContext, *conditions: ColumnElement[bool]) -> None:
    """Refresh the matching subscriptions. One that fails keeps its state until the next check."""
    started_at = context.clock()
    sources = [EntitlementSource(store) for store in context.store_verifiers]
    statement = (
        select(EntitlementRecord)
        .where(
            col(EntitlementRecord.source).in_(sources),
            ~col(EntitlementRecord.is_replaced),
            col(EntitlementRecord.expires_at) > started_at - MAX_BILLING_RETRY_PERIOD,
            *conditions,
        )
        # In a fixed order, the same failing subscriptions could take up every run.
        .order_by(func.random())
    )
    with open_session(context.engine) as session:
        records = session.exec(statement).all()
    for record in records:
        checked_at = context.clock()
        if checked_at - started_at >= MAX_RECHECK_DURATION:
            logger.warning(
                "Re-check stopped after %s; the next run continues", MAX_RECHECK_DURATION
            )
            return
        try:
            state = context.store_verifiers[Store(record.source)].fetch_subscription(
                record.receipt_ref, is_sandbox=record.is_sandbox
            )
        except ApiError as error:
            logger.warning("Re-check failed for user_id %s: %s", record.user_id, error)
        else:
            deliver_subscription(context, state, checked_at)


def deliver_subscription(
    context: JobContext,
    state: SubscriptionState,
    checked_at: datetime,
    claimant_id: UUID | None = None,
) -> UUID | None:
    """Commit state, then acknowledge it to the store. Return the owner's id."""
    with open_session(context.engine) as session:
        owner_id = save_subscription(session, state, checked_at, claimant_id)
    if owner_id and state.needs_acknowledgement:
        try:
            context.store_verifiers[state.store].acknowledge_purchase(state)
        except ApiError as error:
            # The user has the plan, and the next check acknowledges again.
            logger.warning("Acknowledgement failed for user_id %s: %s", owner_id, error)
    return owner_id
