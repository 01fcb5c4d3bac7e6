from datetime import timedelta

import pytest
import requests

from tests.billing.certificate_chain import CertificateChain
from tests.billing.customer import PERIOD, format_time
from tests.support.errors import get_error


def test_purchase_answers_with_the_entitlement(customer, app_store, clock):
    response = customer.verify_purchase("apple", app_store.buy_plan(customer.id))

    assert response.json() == {
        "scope": "all",
        "prefectureCodes": [],
        "status": "active",
        "expiresAt": format_time(clock() + PERIOD),
        "source": "apple",
        "subscription": {"store": "apple", "scope": "all"},
    }


def test_purchase_opens_the_stations(customer, app_store):
    customer.verify_purchase("apple", app_store.buy_plan(customer.id))

    assert customer.list_open_stations() == ["tokyo", "osaka"]


def test_sandbox_purchase_is_accepted(customer, app_store):
    customer.verify_purchase("apple", app_store.buy_plan(customer.id, environment="Sandbox"))

    assert customer.list_open_stations() == ["tokyo", "osaka"]


def test_receipt_from_another_root_is_rejected(customer, app_store):
    app_store.buy_plan(customer.id)

    response = customer.verify_purchase(
        "apple", CertificateChain().sign_payload(app_store.transaction)
    )

    assert get_error(response) == (422, "invalid_receipt")
    assert customer.list_open_stations() == []


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "com.example.other"},
        {"productId": "other.product"},
        {"environment": "Xcode"},
        {"environment": "LocalTesting"},
    ],
    ids=str,
)
def test_receipt_of_another_app_or_environment_is_rejected(customer, app_store, fields):
    response = customer.verify_purchase("apple", app_store.buy_plan(customer.id, **fields))

    assert get_error(response) == (422, "invalid_receipt")
    assert customer.list_open_stations() == []


def test_receipt_with_an_altered_payload_is_rejected(customer, app_store):
    header, _, signature = app_store.buy_plan(customer.id, "prefecture").split(".")
    _, altered_payload, _ = app_store.buy_plan(customer.id, "all").split(".")

    response = customer.verify_purchase("apple", f"{header}.{altered_payload}.{signature}")

    assert get_error(response) == (422, "invalid_receipt")
    assert customer.list_open_stations() == []


def test_expired_receipt_opens_nothing(customer, app_store, clock):
    receipt = app_store.buy_plan(customer.id)
    clock.advance_time(PERIOD)

    response = customer.verify_purchase("apple", receipt)

    assert response.json()["status"] == "expired"
    assert customer.list_open_stations() == []


def test_receipt_replayed_after_a_refund_opens_nothing(customer, app_store):
    receipt = app_store.buy_plan(customer.id)
    customer.verify_purchase("apple", receipt)
    app_store.refund_transaction()

    response = customer.verify_purchase("apple", receipt)

    assert response.json()["status"] == "revoked"
    assert customer.list_open_stations() == []


def test_refund_survives_account_deletion(customer, other_customer, app_store):
    receipt = app_store.buy_plan(customer.id)
    customer.verify_purchase("apple", receipt)
    app_store.refund_transaction()
    customer.send_request("DELETE", "/account")

    response = other_customer.verify_purchase("apple", receipt)

    assert response.json()["status"] == "revoked"
    assert other_customer.list_open_stations() == []


def test_receipt_replayed_after_an_upgrade_keeps_the_upgrade(customer, app_store, clock):
    old_receipt = app_store.buy_plan(customer.id, "prefecture")
    clock.advance_time(timedelta(days=1))
    customer.verify_purchase("apple", app_store.buy_plan(customer.id, "all"))

    response = customer.verify_purchase("apple", old_receipt)

    assert response.json()["scope"] == "all"


def test_upgrade_that_apple_does_not_report_yet_is_retryable(customer, app_store, clock):
    app_store.buy_plan(customer.id, "prefecture")
    reported_transaction = app_store.transaction
    clock.advance_time(timedelta(days=1))
    upgrade_receipt = app_store.buy_plan(customer.id, "all")
    app_store.transaction = reported_transaction

    response = customer.verify_purchase("apple", upgrade_receipt)

    assert get_error(response) == (503, "store_unavailable")


@pytest.mark.parametrize("failure", [401, 429, 500, 503, requests.Timeout()], ids=repr)
def test_outage_grants_nothing(customer, app_store, failure):
    receipt = app_store.buy_plan(customer.id)
    app_store.failure = failure

    response = customer.verify_purchase("apple", receipt)

    assert get_error(response) == (503, "store_unavailable")
    assert customer.list_open_stations() == []


def test_outage_keeps_existing_access(customer, app_store):
    receipt = app_store.buy_plan(customer.id)
    customer.verify_purchase("apple", receipt)
    app_store.failure = 500

    customer.verify_purchase("apple", receipt)

    assert customer.list_open_stations() == ["tokyo", "osaka"]
