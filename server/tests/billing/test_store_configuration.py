import json

import pytest
from hypothesis import given, strategies
from pydantic import ValidationError

from minoribi.billing.errors import InvalidReceiptError
from minoribi.billing.settings import BillingSettings
from minoribi.billing.stores import Store
from minoribi.billing.verifiers import create_store_verifiers
from tests.billing.customer import get_error
from tests.billing.mock_google_play import PACKAGE_NAME, create_service_account_key


@pytest.fixture
def fake_receipt(customer):
    """A receipt that the development verifier would accept."""
    return json.dumps(
        {
            "subscriptionId": "fake",
            "planId": "all",
            "userId": str(customer.id),
            "purchasedAt": "2026-01-01T00:00:00Z",
            "expiresAt": "2099-01-01T00:00:00Z",
        }
    )


@pytest.mark.parametrize("store", ["apple", "google"])
def test_real_verifier_rejects_a_fake_receipt(customer, fake_receipt, store):
    assert get_error(customer.verify_purchase(store, fake_receipt)) == (422, "invalid_receipt")


class TestWithoutCredentials:
    @pytest.fixture
    def store_verifiers(self):
        return create_store_verifiers(BillingSettings())

    @pytest.mark.parametrize("store", ["apple", "google"])
    def test_purchase_is_refused(self, customer, fake_receipt, store):
        response = customer.verify_purchase(store, fake_receipt)

        assert get_error(response) == (503, "store_not_configured")


def test_incomplete_settings_name_what_is_missing():
    with pytest.raises(ValidationError, match="GOOGLE_PLAY_SERVICE_ACCOUNT_FILE"):
        BillingSettings(google_play_package_name=PACKAGE_NAME)


def test_root_certificate_other_than_apples_is_refused(tmp_path, app_store):
    certificate_path = tmp_path / "root.cer"
    certificate_path.write_bytes(app_store.chain.root)
    settings = BillingSettings(
        apple_bundle_id="com.example.minoribi",
        apple_app_id=1,
        apple_issuer_id="issuer",
        apple_key_id="key",
        apple_private_key_file=certificate_path,
        apple_root_certificate_file=certificate_path,
    )

    with pytest.raises(ValueError, match="APPLE_ROOT_CERTIFICATE_FILE has SHA-256"):
        create_store_verifiers(settings)


def test_service_account_file_enables_google_play(tmp_path, google_play):
    key_path = tmp_path / "key.json"
    key_path.write_text(json.dumps(create_service_account_key()))
    verifiers = create_store_verifiers(
        BillingSettings(
            google_play_package_name=PACKAGE_NAME, google_play_service_account_file=key_path
        )
    )

    assert verifiers[Store.GOOGLE].verify_receipt(google_play.buy(None)).is_entitled


@pytest.mark.parametrize("store", Store)
@given(receipt=strategies.text() | strategies.from_regex(r"[\w-]+\.[\w-]+\.[\w-]*", fullmatch=True))
def test_arbitrary_text_is_an_invalid_receipt(store_verifiers, store, receipt):
    with pytest.raises(InvalidReceiptError):
        store_verifiers[store].verify_receipt(receipt)
