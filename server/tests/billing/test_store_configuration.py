import json
from hashlib import sha256

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import ValidationError

from minoribi.billing.errors import InvalidReceiptError
from minoribi.billing.settings import BillingSettings
from minoribi.billing.stores import Store
from minoribi.billing.verifiers import create_store_verifiers
from tests.billing.certificate_chain import serialize_key
from tests.billing.mock_app_store import APP_APPLE_ID, BUNDLE_ID, ISSUER_ID, KEY_ID
from tests.billing.mock_google_play import PACKAGE_NAME, create_service_account_key
from tests.support.errors import get_error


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


@pytest.fixture
def apple_settings(tmp_path, app_store, monkeypatch):
    """Settings from the environment, with the mock's root certificate and API key."""
    certificate_path, key_path = tmp_path / "root.cer", tmp_path / "key.p8"
    certificate_path.write_bytes(app_store.chain.root)
    key_path.write_bytes(serialize_key(app_store.api_key))
    monkeypatch.setenv("APPLE_BUNDLE_ID", BUNDLE_ID)
    monkeypatch.setenv("APPLE_APP_ID", str(APP_APPLE_ID))
    monkeypatch.setenv("APPLE_ISSUER_ID", ISSUER_ID)
    monkeypatch.setenv("APPLE_KEY_ID", KEY_ID)
    monkeypatch.setenv("APPLE_PRIVATE_KEY_FILE", str(key_path))
    monkeypatch.setenv("APPLE_ROOT_CERTIFICATE_FILE", str(certificate_path))
    return BillingSettings()


def test_empty_variable_counts_as_unset(monkeypatch):
    monkeypatch.setenv("APPLE_APP_ID", "")

    assert BillingSettings().apple_app_id is None


def test_root_certificate_other_than_apples_is_refused(apple_settings):
    with pytest.raises(ValueError, match="APPLE_ROOT_CERTIFICATE_FILE has SHA-256"):
        create_store_verifiers(apple_settings)


def test_pinned_root_certificate_enables_the_app_store(apple_settings, app_store, monkeypatch):
    fingerprint = sha256(app_store.chain.root).hexdigest()
    monkeypatch.setattr("minoribi.billing.verifiers.APPLE_ROOT_SHA256", fingerprint)
    app_store.buy_plan(None)

    verifier = create_store_verifiers(apple_settings)[Store.APPLE]

    # A notification uses every setting: a transaction alone does not carry the app's Apple ID.
    assert verifier.verify_notification(app_store.create_notification("SUBSCRIBED")).is_entitled


def test_service_account_file_enables_google_play(tmp_path, google_play):
    key_path = tmp_path / "key.json"
    key_path.write_text(json.dumps(create_service_account_key()))
    verifiers = create_store_verifiers(
        BillingSettings(
            google_play_package_name=PACKAGE_NAME, google_play_service_account_file=key_path
        )
    )

    assert verifiers[Store.GOOGLE].verify_receipt(google_play.buy_plan(None)).is_entitled


@pytest.mark.parametrize("store", Store)
@given(receipt=st.text() | st.from_regex(r"[\w-]+\.[\w-]+\.[\w-]*", fullmatch=True))
def test_arbitrary_text_is_an_invalid_receipt(store_verifiers, store, receipt):
    with pytest.raises(InvalidReceiptError):
        store_verifiers[store].verify_receipt(receipt)
