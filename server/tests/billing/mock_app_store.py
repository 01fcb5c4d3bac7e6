"""An in-process mock of the App Store: its signatures, notifications and subscription statuses."""

import json
import re
from itertools import count
from uuid import uuid4

import jwt
from appstoreserverlibrary.models.Status import Status

from minoribi.billing.app_store import AppStoreVerifier
from tests.billing.certificate_chain import CertificateChain, generate_key, serialize_key
from tests.billing.customer import PERIOD

BUNDLE_ID = "com.example.minoribi"
APP_APPLE_ID = 1234
ISSUER_ID = "issuer"
KEY_ID = "key"
ORIGINAL_TRANSACTION_ID = "1000"
API_HOSTS = {"Production": "api.storekit.apple.com", "Sandbox": "api.storekit-sandbox.apple.com"}


def to_milliseconds(time):
    return int(time.timestamp() * 1000)


class MockAppStore:
    """Holds the one subscription of one Apple account."""

    def __init__(self, http_mock, clock):
        self.chain = CertificateChain()
        self.failure = None
        self.status = Status.ACTIVE
        self.transaction = None
        self.renewal_info = {}
        self._clock = clock
        self.api_key = generate_key()
        self._transaction_ids = count(int(ORIGINAL_TRANSACTION_ID))
        url_pattern = re.compile(r"https://api\.storekit(-sandbox)?\.apple\.com/.*")
        http_mock.add_callback(
            "GET", url_pattern, self._answer_status_request, content_type="application/json"
        )

    def create_verifier(self):
        return AppStoreVerifier(
            root_certificate=self.chain.root,
            bundle_id=BUNDLE_ID,
            app_apple_id=APP_APPLE_ID,
            issuer_id=ISSUER_ID,
            key_id=KEY_ID,
            private_key=serialize_key(self.api_key),
        )

    def buy_plan(self, user_id, plan="all", **fields):
        """Start a period now and return its signed transaction."""
        now = self._clock()
        self.status = Status.ACTIVE
        self.transaction = {
            "originalTransactionId": ORIGINAL_TRANSACTION_ID,
            "transactionId": str(next(self._transaction_ids)),
            "bundleId": BUNDLE_ID,
            "environment": "Production",
            "productId": f"minoribi.{plan}.yearly",
            "appAccountToken": user_id and str(user_id),
            "purchaseDate": to_milliseconds(now),
            "expiresDate": to_milliseconds(now + PERIOD),
            "signedDate": to_milliseconds(now),
            **fields,
        }
        return self.chain.sign_payload(self.transaction)

    def refund_transaction(self):
        self.status = Status.REVOKED
        self.transaction = {**self.transaction, "revocationDate": to_milliseconds(self._clock())}

    def start_grace_period(self, ends_at):
        self.status = Status.BILLING_GRACE_PERIOD
        self.renewal_info = {"gracePeriodExpiresDate": to_milliseconds(ends_at)}

    def create_notification(self, notification_type, transaction=None, **data_fields):
        data = {"bundleId": BUNDLE_ID, "appAppleId": APP_APPLE_ID, "environment": "Production"}
        if transaction := transaction or self.transaction:
            data["signedTransactionInfo"] = self.chain.sign_payload(transaction)
        return self.chain.sign_payload(
            {
                "notificationType": notification_type,
                "notificationUUID": str(uuid4()),
                "signedDate": to_milliseconds(self._clock()),
                "data": {**data, **data_fields},
            }
        )

    def _answer_status_request(self, request):
        if isinstance(self.failure, Exception):
            return self.failure
        if self.failure:
            return self.failure, {}, ""
        token = request.headers["Authorization"].removeprefix("Bearer ")
        public_key = jwt.Key.load(self.api_key.public_key(), "ES256")
        jwt.decode(token, public_key, ["ES256"], audience="appstoreconnect-v1", issuer=ISSUER_ID)
        assert jwt.get_unverified_header(token)["kid"] == KEY_ID
        environment = self.transaction["environment"]
        path = f"/inApps/v1/subscriptions/{ORIGINAL_TRANSACTION_ID}"
        if request.url != f"https://{API_HOSTS[environment]}{path}":
            return 404, {}, json.dumps({"errorCode": 4040010, "errorMessage": "Not found"})
        renewal_info = {"environment": environment, **self.renewal_info}
        item = {
            "originalTransactionId": ORIGINAL_TRANSACTION_ID,
            "status": self.status,
            "signedTransactionInfo": self.chain.sign_payload(self.transaction),
            "signedRenewalInfo": self.chain.sign_payload(renewal_info),
        }
        return 200, {}, json.dumps({"data": [{"lastTransactions": [item]}]})
