"""An in-process mock of the Play Developer API and of its OAuth token endpoint."""

import json
import re
from functools import cache

from cryptography.hazmat.primitives.asymmetric import rsa

from minoribi.billing.google_play import GooglePlayVerifier
from tests.billing.certificate_chain import serialize_key
from tests.billing.customer import PERIOD

PACKAGE_NAME = "com.example.minoribi"
TOKEN_URL = "https://oauth.invalid/token"
ACCESS_TOKEN = "mock-access-token"
PURCHASES_URL = re.escape(
    f"https://androidpublisher.googleapis.com/androidpublisher/v3/applications/{PACKAGE_NAME}/purchases"
)
GET_PATTERN = re.compile(f"{PURCHASES_URL}/subscriptionsv2/tokens/(?P<token>[^/]+)$")
ACKNOWLEDGE_PATTERN = re.compile(
    rf"{PURCHASES_URL}/subscriptions/minoribi\.\w+\.yearly/tokens/(?P<token>[^/]+):acknowledge$"
)
ACKNOWLEDGED = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"


@cache
def create_service_account_key():
    key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
    return {
        "type": "service_account",
        "client_email": "billing@example.com",
        "token_uri": TOKEN_URL,
        "private_key": serialize_key(key).decode(),
    }


class MockGooglePlay:
    def __init__(self, http_mock, clock):
        self.failure = None
        self.acknowledgement_failure = None
        self.purchases = {}
        self._clock = clock
        http_mock.post(TOKEN_URL, json={"access_token": ACCESS_TOKEN, "expires_in": 3600})
        http_mock.add_callback("GET", GET_PATTERN, self._answer_get)
        http_mock.add_callback("POST", ACKNOWLEDGE_PATTERN, self._answer_acknowledge)

    def create_verifier(self):
        return GooglePlayVerifier(
            package_name=PACKAGE_NAME, service_account_key=create_service_account_key()
        )

    def buy_plan(self, user_id, plan="all", **fields):
        """Start a subscription now and return its purchase token."""
        token = f"token-{len(self.purchases)}.AO-J1_x"
        self.purchases[token] = {
            "subscriptionState": "SUBSCRIPTION_STATE_ACTIVE",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "lineItems": [
                {"productId": f"minoribi.{plan}.yearly", "latestSuccessfulOrderId": "GPA.1"}
            ],
            **fields,
        }
        if user_id:
            identifiers = {"obfuscatedExternalAccountId": str(user_id)}
            self.purchases[token]["externalAccountIdentifiers"] = identifiers
        self.renew_subscription(token)
        return token

    def renew_subscription(self, token):
        expires_at = self._clock() + PERIOD
        self.purchases[token]["lineItems"][0]["expiryTime"] = expires_at.isoformat()

    def set_state(self, token, state):
        self.purchases[token]["subscriptionState"] = f"SUBSCRIPTION_STATE_{state}"

    def is_acknowledged(self, token):
        return self.purchases[token]["acknowledgementState"] == ACKNOWLEDGED

    def _answer_get(self, request):
        if isinstance(self.failure, Exception):
            return self.failure
        if self.failure:
            return self.failure, {}, ""
        if request.headers["Authorization"] != f"Bearer {ACCESS_TOKEN}":
            return 401, {}, ""
        purchase = self.purchases.get(GET_PATTERN.match(request.url)["token"])
        return (200, {}, json.dumps(purchase)) if purchase else (404, {}, "")

    def _answer_acknowledge(self, request):
        if self.acknowledgement_failure:
            return self.acknowledgement_failure, {}, ""
        token = ACKNOWLEDGE_PATTERN.match(request.url)["token"]
        self.purchases[token]["acknowledgementState"] = ACKNOWLEDGED
        return 204, {}, ""
