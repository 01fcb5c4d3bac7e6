"""App Store verification.

A signature proves only that a transaction once existed: it still verifies after a refund, and
notifications arrive in any order. So signed data only identifies a subscription, and its state
always comes from the App Store Server API.
"""

from collections.abc import Callable
from datetime import UTC, datetime
from typing import TypeVar

import requests
from appstoreserverlibrary.api_client import APIException, AppStoreServerAPIClient
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.JWSTransactionDecodedPayload import JWSTransactionDecodedPayload
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import SignedDataVerifier, VerificationException

from minoribi.billing.errors import InvalidReceiptError, StoreUnavailableError
from minoribi.billing.request_limiter import StoreRequestLimiter
from minoribi.billing.stores import (
    Store,
    StoreVerifier,
    SubscriptionState,
    parse_buyer_id,
    validate_product_id,
)

# App Review and TestFlight buy in the sandbox. Xcode's environments are unsigned and left out.
ACCEPTED_ENVIRONMENTS = (Environment.PRODUCTION, Environment.SANDBOX)

Payload = TypeVar("Payload")


class AppStoreVerifier(StoreVerifier):
    def __init__(
        self,
        *,
        root_certificate: bytes,
        bundle_id: str,
        app_apple_id: int,
        issuer_id: str,
        key_id: str,
        private_key: bytes,
    ) -> None:
        # No OCSP: the state is read from Apple's API over TLS, not taken from the caller's data.
        self._signature_verifiers = [
            SignedDataVerifier(
                [root_certificate],
                enable_online_checks=False,
                environment=environment,
                bundle_id=bundle_id,
                app_apple_id=app_apple_id,
            )
            for environment in ACCEPTED_ENVIRONMENTS
        ]
        self._api_clients = {
            environment: AppStoreServerAPIClient(
                private_key, key_id, issuer_id, bundle_id, environment
            )
            for environment in ACCEPTED_ENVIRONMENTS
        }
        self._request_limiter = StoreRequestLimiter()

    def verify_receipt(self, receipt: str) -> SubscriptionState:
        transaction = self._decode_signed_data(
            SignedDataVerifier.verify_and_decode_signed_transaction, receipt
        )
        validate_product_id(transaction.productId)
        if transaction.originalTransactionId is None:
            raise InvalidReceiptError("The transaction has no originalTransactionId")
        subscription, latest_transaction = self._fetch_latest_state(
            transaction.originalTransactionId,
            is_sandbox=transaction.environment is Environment.SANDBOX,
        )
        # A success here would let the app finish a transaction that has not been delivered.
        if (latest_transaction.purchaseDate or 0) < (transaction.purchaseDate or 0):
            raise StoreUnavailableError("The App Store does not report the transaction yet")
        return subscription

    def fetch_subscription(self, receipt_ref: str, *, is_sandbox: bool) -> SubscriptionState:
        subscription, _ = self._fetch_latest_state(receipt_ref, is_sandbox=is_sandbox)
        return subscription

    def verify_notification(self, signed_payload: str) -> SubscriptionState | None:
        data = self._decode_signed_data(
            SignedDataVerifier.verify_and_decode_notification, signed_payload
        ).data
        if data is None or data.signedTransactionInfo is None:
            return None
        return self.verify_receipt(data.signedTransactionInfo)

    def _decode_signed_data(
        self, decode: Callable[[SignedDataVerifier, str], Payload], signed_data: str
    ) -> Payload:
        failures = []
        for verifier in self._signature_verifiers:
            try:
                return decode(verifier, signed_data)
            except VerificationException as error:
                failures.append(error.status.name)
        reasons = ", ".join(dict.fromkeys(failures))
        raise InvalidReceiptError(f"The App Store's signed data was rejected: {reasons}")

    def _fetch_latest_state(
        self, receipt_ref: str, *, is_sandbox: bool
    ) -> tuple[SubscriptionState, JWSTransactionDecodedPayload]:
        item = self._fetch_status(receipt_ref, is_sandbox=is_sandbox)
        transaction = self._decode_signed_data(
            SignedDataVerifier.verify_and_decode_signed_transaction,
            item.signedTransactionInfo or "",
        )
        expiry_ms = transaction.expiresDate
        if item.status is Status.BILLING_GRACE_PERIOD:
            expiry_ms = self._decode_signed_data(
                SignedDataVerifier.verify_and_decode_renewal_info, item.signedRenewalInfo or ""
            ).gracePeriodExpiresDate
        if expiry_ms is None:
            raise InvalidReceiptError("The subscription has no expiry date")
        subscription = SubscriptionState(
            store=Store.APPLE,
            receipt_ref=receipt_ref,
            product_id=validate_product_id(transaction.productId),
            expires_at=datetime.fromtimestamp(expiry_ms / 1000, UTC),
            is_entitled=item.status in (Status.ACTIVE, Status.BILLING_GRACE_PERIOD),
            is_revoked=item.status is Status.REVOKED or transaction.revocationDate is not None,
            is_sandbox=is_sandbox,
            buyer_id=parse_buyer_id(transaction.appAccountToken),
        )
        return subscription, transaction

    def _fetch_status(self, receipt_ref: str, *, is_sandbox: bool) -> LastTransactionsItem:
        client = self._api_clients[Environment.SANDBOX if is_sandbox else Environment.PRODUCTION]
        try:
            with self._request_limiter.reserve_request():
                response = client.get_all_subscription_statuses(receipt_ref)
        except APIException as error:
            # Apple signed this id, so a 404 too is temporary.
            raise StoreUnavailableError(
                f"The App Store answered with status {error.http_status_code}"
            ) from error
        except requests.RequestException as error:
            raise StoreUnavailableError(
                f"The App Store request failed with {type(error).__name__}"
            ) from error
        for group in response.data or []:
            for item in group.lastTransactions or []:
                if item.originalTransactionId == receipt_ref:
                    return item
        raise StoreUnavailableError("The App Store does not report the subscription yet")
