from dataclasses import replace
from datetime import timedelta

import pytest
from sqlmodel import select

from minoribi.billing.models import EntitlementRecord
from minoribi.billing.stores import Store
from minoribi.billing.subscriptions import deliver_subscription
from tests.billing.customer import PERIOD
from tests.support.concurrency import run_simultaneously
from tests.support.errors import get_error

OWNED_BY_ANOTHER_ACCOUNT = (409, "purchase_owned_by_another_account")


@pytest.fixture(params=["apple", "google"])
def store(request):
    return request.param


@pytest.fixture
def buy_plan(store, app_store, google_play):
    return {"apple": app_store.buy_plan, "google": google_play.buy_plan}[store]


def test_another_users_receipt_is_refused(customer, other_customer, store, buy_plan):
    response = other_customer.verify_purchase(store, buy_plan(customer.id))

    assert get_error(response) == OWNED_BY_ANOTHER_ACCOUNT
    assert other_customer.list_open_stations() == []


def test_refused_claim_leaves_the_owner_its_access(customer, other_customer, store, buy_plan):
    receipt = buy_plan(customer.id)
    customer.verify_purchase(store, receipt)

    other_customer.verify_purchase(store, receipt)

    assert customer.list_open_stations() == ["tokyo", "osaka"]


def test_purchase_made_outside_the_app_has_one_owner(customer, other_customer, store, buy_plan):
    receipt = buy_plan(None)
    customer.verify_purchase(store, receipt)

    assert get_error(other_customer.verify_purchase(store, receipt)) == OWNED_BY_ANOTHER_ACCOUNT


def test_subscription_moves_after_account_deletion(customer, other_customer, store, buy_plan):
    receipt = buy_plan(customer.id)
    customer.verify_purchase(store, receipt)
    customer.send_request("DELETE", "/account")

    other_customer.verify_purchase(store, receipt)

    assert other_customer.list_open_stations() == ["tokyo", "osaka"]


def test_resubscription_belongs_to_its_buyer(customer, other_customer, clock, store, buy_plan):
    customer.verify_purchase(store, buy_plan(customer.id))
    clock.advance_time(PERIOD * 2)

    other_customer.verify_purchase(store, buy_plan(other_customer.id))

    assert other_customer.list_open_stations() == ["tokyo", "osaka"]
    assert customer.list_open_stations() == []


def test_play_store_resubscription_stays_with_its_account(customer, other_customer, google_play):
    identifiers = {"obfuscatedExternalAccountId": str(customer.id)}
    token = google_play.buy_plan(
        None, outOfAppPurchaseContext={"expiredExternalAccountIdentifiers": identifiers}
    )

    assert get_error(other_customer.verify_purchase("google", token)) == OWNED_BY_ANOTHER_ACCOUNT


def test_concurrent_identical_purchases_give_one_row(customer, session, store, buy_plan):
    receipt = buy_plan(customer.id)

    responses = run_simultaneously(*[lambda: customer.verify_purchase(store, receipt)] * 8)

    assert [response.status_code for response in responses] == [200] * 8
    assert len(session.exec(select(EntitlementRecord)).all()) == 1


def test_concurrent_claims_have_one_winner(customer, other_customer, store, buy_plan):
    receipt = buy_plan(None)

    responses = run_simultaneously(
        lambda: customer.verify_purchase(store, receipt),
        lambda: other_customer.verify_purchase(store, receipt),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_slow_answer_does_not_overwrite_a_newer_one(customer, app_store, job_context, clock):
    verifier = job_context.store_verifiers[Store.APPLE]
    paid_state = verifier.verify_receipt(app_store.buy_plan(customer.id))
    deliver_subscription(job_context, replace(paid_state, is_revoked=True), clock())

    deliver_subscription(job_context, paid_state, clock() - timedelta(seconds=1))

    assert customer.list_open_stations() == []


def test_scope_and_expiry_from_the_client_are_ignored(customer, store, buy_plan):
    receipt = buy_plan(customer.id, "prefecture")
    expected_entitlement = customer.verify_purchase(store, receipt).json()

    customer.verify_purchase(store, receipt, scope="all", expiresAt="2099-01-01T00:00:00Z")

    assert customer.get_entitlement() == expected_entitlement
