"""Google Play verification through the Play Developer API."""

import re
from http import HTTPStatus

import requests
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import AuthorizedSession
from google.oauth2.service_account import Credentials
from pydantic import AliasPath, AwareDatetime, BaseModel, Field, ValidationError

from minoribi.billing.errors import InvalidReceiptError, PurchasePendingError, StoreUnavailableError
from minoribi.billing.request_limiter import StoreRequestLimiter
from minoribi.billing.stores import (
    Store,
    StoreVerifier,
    SubscriptionState,
    parse_buyer_id,
    validate_product_id,
)

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
REQUEST_TIMEOUT_SECONDS = 10

# A token becomes a URL path segment, so it may neither contain a separator nor be "..".
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]*", re.ASCII)
INVALID_TOKEN_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)
ENTITLED_STATES = (
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    # Renewal is off, and the paid period still runs.
    "SUBSCRIPTION_STATE_CANCELED",
)


class LineItem(BaseModel):
    product_id: str = Field(validation_alias="productId")
    expiry_time: AwareDatetime | None = Field(None, validation_alias="expiryTime")
    # Absent from an item that is not owned yet, such as the target of a deferred replacement.
    order_id: str | None = Field(None, validation_alias="latestSuccessfulOrderId")


class SubscriptionPurchase(BaseModel):
    """The fields that we read from Google's SubscriptionPurchaseV2."""

    state: str = Field(validation_alias="subscriptionState")
    line_items: list[LineItem] = Field([], validation_alias="lineItems")
    acknowledgement_state: str | None = Field(None, validation_alias="acknowledgementState")
    linked_purchase_token: str | None = Field(None, validation_alias="linkedPurchaseToken")
    test_purchase: dict[str, object] | None = Field(None, validation_alias="testPurchase")
    account_id: str | None = Field(
        None,
        validation_alias=AliasPath("externalAccountIdentifiers", "obfuscatedExternalAccountId"),
    )
    # A resubscription made in the Play Store names the account of the expired subscription.
    previous_account_id: str | None = Field(
        None,
        validation_alias=AliasPath(
            "outOfAppPurchaseContext",
            "expiredExternalAccountIdentifiers",
            "obfuscatedExternalAccountId",
        ),
    )


class GooglePlayVerifier(StoreVerifier):
    def __init__(self, *, package_name: str, service_account_key: dict[str, str]) -> None:
        self._purchases_url = f"{API_URL}/applications/{package_name}/purchases"
        self._credentials = Credentials.from_service_account_info(  # type: ignore[no-untyped-call]
            service_account_key, scopes=[OAUTH_SCOPE]
        )
        self._request_limiter = StoreRequestLimiter()

    def verify_receipt(self, receipt: str) -> SubscriptionState:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(receipt):
            raise InvalidReceiptError("receipt is not a Google Play purchase token")
        response = self._send_request("GET", f"subscriptionsv2/tokens/{receipt}")
        try:
            purchase = SubscriptionPurchase.model_validate_json(response.content)
        except ValidationError:
            raise StoreUnavailableError("Google Play sent an unreadable subscription") from None
        return build_subscription_state(receipt, purchase)

    def fetch_subscription(self, receipt_ref: str, *, is_sandbox: bool) -> SubscriptionState:
        return self.verify_receipt(receipt_ref)

    def acknowledge_purchase(self, subscription: SubscriptionState) -> None:
        self._send_request(
            "POST",
            f"subscriptions/{subscription.product_id}/tokens/{subscription.receipt_ref}:acknowledge",
            body={},
        )

    def _send_request(
        self, method: str, path: str, body: dict[str, str] | None = None
    ) -> requests.Response:
        try:
            # A session per request, because sessions are not thread-safe.
            with (
                self._request_limiter.reserve_request(),
                AuthorizedSession(self._credentials) as session,  # type: ignore[no-untyped-call]
            ):
                response: requests.Response = session.request(  # type: ignore[no-untyped-call]
                    method,
                    f"{self._purchases_url}/{path}",
                    json=body,
                    timeout=REQUEST_TIMEOUT_SECONDS,
                )
        except (requests.RequestException, GoogleAuthError) as error:
            # Not chained: the original message holds the URL, and with it the purchase token.
            raise StoreUnavailableError(
                f"The Google Play request failed with {type(error).__name__}"
            ) from None
        if response.status_code in INVALID_TOKEN_STATUSES:
            raise InvalidReceiptError(
                f"Google Play rejected the purchase token with status {response.status_code}"
            )
        if not response.ok:
            raise StoreUnavailableError(f"Google Play answered with status {response.status_code}")
        return response


def build_subscription_state(token: str, purchase: SubscriptionPurchase) -> SubscriptionState:
    if purchase.state == "SUBSCRIPTION_STATE_PENDING":
        raise PurchasePendingError()
    owned_items = [
        (item.expiry_time, item.product_id)
        for item in purchase.line_items
        if item.order_id and item.expiry_time
    ]
    if not owned_items:
        raise InvalidReceiptError("The purchase has no paid line item")
    expires_at, product_id = max(owned_items)
    is_entitled = purchase.state in ENTITLED_STATES
    is_unacknowledged = purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
    return SubscriptionState(
        store=Store.GOOGLE,
        receipt_ref=token,
        product_id=validate_product_id(product_id),
        expires_at=expires_at,
        is_entitled=is_entitled,
        is_sandbox=purchase.test_purchase is not None,
        buyer_id=parse_buyer_id(purchase.account_id or purchase.previous_account_id),
        replaced_receipt_ref=purchase.linked_purchase_token,
        needs_acknowledgement=is_entitled and is_unacknowledged,
    )
