from datetime import timedelta

from fastapi import APIRouter, status

from minoribi.accounts.dependencies import ClientNetwork, OptionalUser
from minoribi.accounts.rate_limits import RateLimit, RateLimiter
from minoribi.api.dependencies import Context, DatabaseSession, RequestTime
from minoribi.usage.schemas import UsageEventBatch
from minoribi.usage.service import store_events

BATCH_RATE_LIMIT = RateLimit("usage-events", max_attempt_count=300, window=timedelta(hours=1))

router = APIRouter(tags=["usage"])


@router.post("/events", status_code=status.HTTP_204_NO_CONTENT)
def create_events(
    batch: UsageEventBatch,
    client_network: ClientNetwork,
    context: Context,
    session: DatabaseSession,
    user: OptionalUser,
    now: RequestTime,
) -> None:
    rate_limiter = RateLimiter(session, context.settings.accounts.secret_key, now)
    rate_limiter.count_attempt(BATCH_RATE_LIMIT, str(user.id) if user else client_network)
    store_events(session, user.id if user else None, batch.events, now)
