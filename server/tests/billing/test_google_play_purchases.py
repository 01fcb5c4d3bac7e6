import pytest
import requests

from tests.billing.customer import PERIOD
from tests.support.errors import get_error


@pytest.mark.parametrize("state", ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"])
def test_paid_state_opens_the_stations(customer, google_play, state):
    token = google_play.buy_plan(customer.id)
    google_play.set_state(token, state)

    customer.verify_purchase("google", token)

    assert customer.list_open_stations() == ["tokyo", "osaka"]


@pytest.mark.parametrize(
    "state", ["PENDING", "PENDING_PURCHASE_CANCELED", "ON_HOLD", "PAUSED", "EXPIRED", "UNSPECIFIED"]
)
def test_unpaid_state_opens_nothing(customer, google_play, state):
    token = google_play.buy_plan(customer.id)
    google_play.set_state(token, state)

    customer.verify_purchase("google", token)

    assert customer.list_open_stations() == []


def test_expired_period_opens_nothing(customer, google_play, clock):
    token = google_play.buy_plan(customer.id)
    clock.advance_time(PERIOD)

    response = customer.verify_purchase("google", token)

    assert response.json()["status"] == "expired"
    assert customer.list_open_stations() == []


def test_token_replayed_after_a_refund_opens_nothing(customer, google_play):
    token = google_play.buy_plan(customer.id)
    customer.verify_purchase("google", token)
    google_play.set_state(token, "EXPIRED")

    customer.verify_purchase("google", token)

    assert customer.list_open_stations() == []


def test_pending_purchase_leaves_no_entitlement(customer, google_play):
    token = google_play.buy_plan(customer.id)
    google_play.set_state(token, "PENDING")

    response = customer.verify_purchase("google", token)

    assert get_error(response) == (409, "purchase_pending")
    assert customer.get_entitlement() is None


def test_delivered_purchase_is_acknowledged(customer, google_play):
    token = google_play.buy_plan(customer.id)

    customer.verify_purchase("google", token)

    assert google_play.is_acknowledged(token)


def test_unpaid_purchase_is_not_acknowledged(customer, google_play):
    token = google_play.buy_plan(customer.id)
    google_play.set_state(token, "PENDING")

    customer.verify_purchase("google", token)

    assert not google_play.is_acknowledged(token)


def test_failed_acknowledgement_still_delivers_the_plan(customer, google_play):
    google_play.acknowledgement_failure = 500

    response = customer.verify_purchase("google", google_play.buy_plan(customer.id))

    assert response.json()["status"] == "active"


def test_unknown_token_is_rejected(customer):
    assert get_error(customer.verify_purchase("google", "unknown")) == (422, "invalid_receipt")


@pytest.mark.parametrize("receipt", ["..", "a/b", "a?b", "a b", "トークン"])
def test_malformed_token_is_rejected_without_a_request(customer, http_mock, receipt):
    response = customer.verify_purchase("google", receipt)

    assert get_error(response) == (422, "invalid_receipt")
    assert len(http_mock.calls) == 0


def test_unknown_product_is_rejected(customer, google_play):
    response = customer.verify_purchase("google", google_play.buy_plan(customer.id, "other"))

    assert get_error(response) == (422, "invalid_receipt")


def test_line_item_that_is_not_owned_yet_grants_nothing(customer, google_play):
    token = google_play.buy_plan(customer.id, "prefecture")
    deferred_item = {"productId": "minoribi.all.yearly", "expiryTime": "2099-01-01T00:00:00Z"}
    google_play.purchases[token]["lineItems"].append(deferred_item)

    assert customer.verify_purchase("google", token).json()["scope"] == "prefecture"


def test_replaced_token_cannot_be_replayed(customer, google_play):
    old_token = google_play.buy_plan(customer.id, "all")
    customer.verify_purchase("google", old_token)
    new_token = google_play.buy_plan(customer.id, "prefecture", linkedPurchaseToken=old_token)
    customer.verify_purchase("google", new_token)

    assert customer.verify_purchase("google", old_token).json()["scope"] == "prefecture"


def test_unpaid_replacement_keeps_the_old_plan(customer, google_play):
    old_token = google_play.buy_plan(customer.id, "all")
    customer.verify_purchase("google", old_token)
    new_token = google_play.buy_plan(customer.id, "prefecture", linkedPurchaseToken=old_token)
    google_play.set_state(new_token, "PENDING_PURCHASE_CANCELED")

    customer.verify_purchase("google", new_token)

    assert customer.list_open_stations() == ["tokyo", "osaka"]


@pytest.mark.parametrize("failure", [401, 403, 429, 500, 503, requests.Timeout()], ids=repr)
def test_outage_grants_nothing(customer, google_play, failure):
    google_play.failure = failure

    response = customer.verify_purchase("google", google_play.buy_plan(customer.id))

    assert get_error(response) == (503, "store_unavailable")
    assert customer.list_open_stations() == []


def test_outage_keeps_existing_access(customer, google_play):
    token = google_play.buy_plan(customer.id)
    customer.verify_purchase("google", token)
    google_play.failure = 500

    customer.verify_purchase("google", token)

    assert customer.list_open_stations() == ["tokyo", "osaka"]
