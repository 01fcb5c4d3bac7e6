"""The interface between entitlements and the stores that sell them."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from minoribi.billing.errors import InvalidReceiptError
from minoribi.billing.products import PRODUCT_SCOPES, Scope


class Store(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


@dataclass(frozen=True)
class SubscriptionState:
    """A subscription as its store reports it now."""

    store: Store
    # Stable across renewals: Apple's originalTransactionId or Google's purchase token.
    receipt_ref: str
    product_id: str
    # The end of access, including a grace period.
    expires_at: datetime
    # False when the store denies access whatever expires_at says, as during an account hold.
    is_entitled: bool = True
    is_revoked: bool = False
    is_sandbox: bool = False
    # The user id that the app attached to the latest purchase.
    buyer_id: UUID | None = None
    replaced_receipt_ref: str | None = None
    needs_acknowledgement: bool = False

    @property
    def scope(self) -> Scope:
        return PRODUCT_SCOPES[self.product_id]


class StoreVerifier(Protocol):
    """Methods raise InvalidReceiptError for bad input and StoreUnavailableError for an outage."""

    def verify_receipt(self, receipt: str) -> SubscriptionState:
        """Return the current state of the subscription that receipt belongs to."""

    def fetch_subscription(self, receipt_ref: str, *, is_sandbox: bool) -> SubscriptionState:
        """Return the current state of a subscription that was verified before."""

    def verify_notification(self, signed_payload: str) -> SubscriptionState | None:
        """Return the current state of the subscription that a notification names, if any."""
        raise InvalidReceiptError("This store sends no notifications")

    def acknowledge_purchase(self, subscription: SubscriptionState) -> None:
        """Confirm delivery to a store that sets needs_acknowledgement."""
        return


def validate_product_id(product_id: str | None) -> str:
    if product_id is None or product_id not in PRODUCT_SCOPES:
        raise InvalidReceiptError(f"productId {product_id!r} is not a Minoribi plan")
    return product_id


def parse_buyer_id(account_token: str | None) -> UUID | None:
    """Return None for a purchase made outside the app, which carries no user id."""
    try:
        return UUID(account_token) if account_token else None
    except ValueError:
        return None
