from datetime import timedelta

import pytest
from appstoreserverlibrary.models.Status import Status

from tests.billing.certificate_chain import CertificateChain
from tests.billing.customer import PERIOD, format_time
from tests.support.errors import get_error


@pytest.fixture
def send_notification(client):
    def send_notification(signed_payload):
        return client.post("/purchases/apple-notifications", json={"signedPayload": signed_payload})

    return send_notification


@pytest.fixture
def subscriber(customer, app_store):
    customer.verify_purchase("apple", app_store.buy_plan(customer.id))
    return customer


def test_purchase_that_the_app_never_sent_is_delivered(customer, app_store, send_notification):
    app_store.buy_plan(customer.id)

    send_notification(app_store.create_notification("SUBSCRIBED"))

    assert customer.list_open_stations() == ["tokyo", "osaka"]


def test_renewal_extends_access(subscriber, app_store, clock, send_notification):
    clock.advance_time(PERIOD)
    app_store.buy_plan(subscriber.id)

    send_notification(app_store.create_notification("DID_RENEW"))

    assert subscriber.list_open_stations() == ["tokyo", "osaka"]


def test_grace_period_sets_the_expiry(subscriber, app_store, clock, send_notification):
    grace_period_end = clock() + PERIOD + timedelta(days=16)
    app_store.start_grace_period(grace_period_end)

    send_notification(app_store.create_notification("DID_FAIL_TO_RENEW"))

    assert subscriber.get_entitlement()["expiresAt"] == format_time(grace_period_end)


@pytest.mark.parametrize("status", [Status.EXPIRED, Status.BILLING_RETRY])
def test_failed_renewal_ends_access(subscriber, app_store, send_notification, status):
    app_store.status = status

    send_notification(app_store.create_notification("DID_FAIL_TO_RENEW"))

    assert subscriber.list_open_stations() == []


def test_refund_ends_access(subscriber, app_store, send_notification):
    app_store.refund_transaction()

    send_notification(app_store.create_notification("REFUND"))

    assert subscriber.list_open_stations() == []


def test_reversed_refund_reinstates_access(subscriber, app_store, send_notification):
    paid_transaction = app_store.transaction
    app_store.refund_transaction()
    send_notification(app_store.create_notification("REFUND"))
    app_store.status, app_store.transaction = Status.ACTIVE, paid_transaction

    send_notification(app_store.create_notification("REFUND_REVERSED"))

    assert subscriber.list_open_stations() == ["tokyo", "osaka"]


def test_renewal_arriving_after_its_refund_opens_nothing(subscriber, app_store, send_notification):
    delayed_renewal = app_store.create_notification("DID_RENEW")
    app_store.refund_transaction()
    send_notification(app_store.create_notification("REFUND"))

    send_notification(delayed_renewal)

    assert subscriber.list_open_stations() == []


def test_refund_of_an_earlier_period_keeps_access(subscriber, app_store, clock, send_notification):
    app_store.refund_transaction()
    earlier_refund = app_store.create_notification("REFUND")
    clock.advance_time(PERIOD)
    app_store.buy_plan(subscriber.id)

    send_notification(earlier_refund)

    assert subscriber.list_open_stations() == ["tokyo", "osaka"]


def test_notification_from_another_root_is_rejected(customer, app_store, send_notification):
    app_store.buy_plan(customer.id)
    app_store.chain = CertificateChain()

    response = send_notification(app_store.create_notification("SUBSCRIBED"))

    assert get_error(response) == (422, "invalid_receipt")


def test_notification_for_another_app_is_rejected(customer, app_store, send_notification):
    app_store.buy_plan(customer.id)

    response = send_notification(app_store.create_notification("SUBSCRIBED", appAppleId=9))

    assert get_error(response) == (422, "invalid_receipt")


def test_notification_without_a_transaction_is_accepted(app_store, send_notification):
    assert send_notification(app_store.create_notification("TEST")).status_code == 204


def test_notification_for_a_deleted_account_is_accepted(subscriber, app_store, send_notification):
    subscriber.send_request("DELETE", "/account")

    assert send_notification(app_store.create_notification("DID_RENEW")).status_code == 204


def test_outage_makes_apple_send_again(subscriber, app_store, send_notification):
    app_store.failure = 500

    response = send_notification(app_store.create_notification("DID_RENEW"))

    assert get_error(response) == (503, "store_unavailable")
