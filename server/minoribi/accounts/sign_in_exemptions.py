"""Exemptions from the sign-in limit per e-mail, which anyone can exhaust.

Only the account's owner can obtain one: by signing in, or through a password reset link.
"""

from dataclasses import dataclass
from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from minoribi.accounts.models import SignInExemption, User
from minoribi.accounts.rate_limits import hash_key

KNOWN_NETWORK_LIFETIME = timedelta(days=180)
# The browser that opened the reset link and the app can be on different networks.
ALL_NETWORKS = "*"
ALL_NETWORKS_LIFETIME = timedelta(hours=1)


@dataclass(frozen=True)
class SignInExemptions:
    session: Session
    secret_key: SecretStr
    now: datetime

    def exempt_network(self, user: User, network: str) -> None:
        self._save_exemption(user, network, KNOWN_NETWORK_LIFETIME)

    def exempt_all_networks(self, user: User) -> None:
        self._save_exemption(user, ALL_NETWORKS, ALL_NETWORKS_LIFETIME)

    def is_exempt(self, email: str, network: str) -> bool:
        network_hashes = [self._hash_network(email, name) for name in (network, ALL_NETWORKS)]
        statement = (
            select(SignInExemption.user_id)
            .join(User)
            .where(
                User.email == email,
                col(SignInExemption.network_hash).in_(network_hashes),
                SignInExemption.expires_at > self.now,
            )
        )
        return self.session.exec(statement).first() is not None

    def _save_exemption(self, user: User, network: str, lifetime: timedelta) -> None:
        key = {"user_id": user.id, "network_hash": self._hash_network(user.email, network)}
        expiry = {"expires_at": self.now + lifetime}
        statement = insert(SignInExemption).values(key | expiry)
        self.session.exec(statement.on_conflict_do_update(index_elements=list(key), set_=expiry))

    def _hash_network(self, email: str, network: str) -> str:
        # With the email in the hash, rows do not show which accounts share a network.
        return hash_key(self.secret_key, "sign-in-exemption", email, network)
