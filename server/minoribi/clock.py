from collections.abc import Callable
from datetime import UTC, date, datetime, timedelta, timezone

Clock = Callable[[], datetime]
"""Returns the current time as a timezone-aware datetime."""

# Japan has no daylight saving time, so a fixed offset needs no time zone database.
JAPAN_TIME_ZONE = timezone(timedelta(hours=9))


def get_system_time() -> datetime:
    return datetime.now(UTC)


def to_japan_date(timestamp: datetime) -> date:
    return timestamp.astimezone(JAPAN_TIME_ZONE).date()
