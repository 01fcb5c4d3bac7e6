"""Fixed-window rate limits, counted in PostgreSQL so that all API processes share them."""

import hmac
import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from ipaddress import IPv6Address, ip_address, ip_network

from pydantic import SecretStr
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, case, col, update

from minoribi.accounts.models import RateLimitCounter
from minoribi.errors import RateLimitedError

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempt_count: int
    window: timedelta
    error_code: str = "rate_limited"


def get_client_network(client_host: str) -> str:
    """Group IPv6 addresses by prefix, because one subscriber can use any address within it."""
    try:
        address = ip_address(client_host)
    except ValueError:
        return client_host
    if not isinstance(address, IPv6Address):
        return str(address)
    if address.ipv4_mapped:
        return str(address.ipv4_mapped)
    return str(ip_network((address.packed, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))


def hash_key(secret_key: SecretStr, *parts: str) -> str:
    """Return a key that is safe to store: it reveals no e-mail or IP address among `parts`."""
    message = "\n".join(parts).encode()
    return hmac.digest(secret_key.get_secret_value().encode(), message, "sha256").hex()


@dataclass(frozen=True)
class RateLimiter:
    session: Session
    secret_key: SecretStr
    now: datetime

    def count_attempt(self, limit: RateLimit, *subjects: str) -> None:
        """Raise RateLimitedError if `subjects` have exhausted `limit` in the current window."""
        window_end = self.now + limit.window
        is_expired = col(RateLimitCounter.expires_at) <= self.now
        attempt_count, expires_at = self.session.exec(
            insert(RateLimitCounter)
            .values(
                key_hash=self._hash_key(limit, subjects), attempt_count=1, expires_at=window_end
            )
            .on_conflict_do_update(
                index_elements=["key_hash"],
                set_={
                    "attempt_count": case(
                        (is_expired, 1), else_=RateLimitCounter.attempt_count + 1
                    ),
                    "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
                },
            )
            .returning(col(RateLimitCounter.attempt_count), col(RateLimitCounter.expires_at))
        ).one()
        if attempt_count > limit.max_attempt_count:
            retry_after_seconds = math.ceil((expires_at - self.now).total_seconds())
            raise RateLimitedError(limit.error_code, retry_after_seconds)

    def decrement_attempt_count(self, limit: RateLimit, *subjects: str) -> None:
        self.session.exec(
            update(RateLimitCounter)
            .where(col(RateLimitCounter.key_hash) == self._hash_key(limit, subjects))
            .values(attempt_count=RateLimitCounter.attempt_count - 1)
        )

    def _hash_key(self, limit: RateLimit, subjects: tuple[str, ...]) -> str:
        return hash_key(self.secret_key, limit.name, *subjects)
