from datetime import timedelta
from unittest.mock import Mock

import pytest
import requests

from minoribi.billing.errors import StoreUnavailableError
from minoribi.billing.stores import Store
from minoribi.billing.subscriptions import (
    MAX_RECHECK_DURATION,
    RECHECK_INTERVAL,
    recheck_due_subscriptions,
)
from tests.billing.customer import PERIOD


@pytest.fixture
def token(customer, google_play):
    token = google_play.buy_plan(customer.id)
    customer.verify_purchase("google", token)
    return token


def test_job_finds_a_renewal(customer, token, google_play, clock, job_context):
    clock.advance_time(PERIOD)
    google_play.renew_subscription(token)

    recheck_due_subscriptions(job_context)

    assert customer.list_open_stations() == ["tokyo", "osaka"]


def test_job_finds_a_renewal_that_appears_late(customer, token, google_play, clock, job_context):
    clock.advance_time(PERIOD)
    recheck_due_subscriptions(job_context)
    clock.advance_time(timedelta(minutes=15))
    google_play.renew_subscription(token)

    recheck_due_subscriptions(job_context)

    assert customer.list_open_stations() == ["tokyo", "osaka"]


def test_job_finds_a_google_play_refund(customer, token, google_play, clock, job_context):
    google_play.set_state(token, "EXPIRED")
    clock.advance_time(RECHECK_INTERVAL)

    recheck_due_subscriptions(job_context)

    assert customer.list_open_stations() == []


def test_job_finds_an_app_store_refund(customer, app_store, clock, job_context):
    customer.verify_purchase("apple", app_store.buy_plan(customer.id, environment="Sandbox"))
    app_store.refund_transaction()
    clock.advance_time(RECHECK_INTERVAL)

    recheck_due_subscriptions(job_context)

    assert customer.list_open_stations() == []


def test_job_retries_an_acknowledgement(customer, google_play, clock, job_context):
    google_play.acknowledgement_failure = 500
    token = google_play.buy_plan(customer.id)
    customer.verify_purchase("google", token)
    google_play.acknowledgement_failure = None
    clock.advance_time(RECHECK_INTERVAL)

    recheck_due_subscriptions(job_context)

    assert google_play.is_acknowledged(token)


@pytest.mark.parametrize("elapsed_time", [timedelta(hours=1), PERIOD + timedelta(days=61)], ids=str)
@pytest.mark.usefixtures("token")
def test_job_skips_what_is_not_due(http_mock, clock, job_context, elapsed_time):
    clock.advance_time(elapsed_time)
    http_mock.calls.reset()

    recheck_due_subscriptions(job_context)

    assert len(http_mock.calls) == 0


@pytest.mark.usefixtures("token")
def test_outage_keeps_access(customer, google_play, clock, job_context):
    google_play.failure = 503
    clock.advance_time(RECHECK_INTERVAL)

    recheck_due_subscriptions(job_context)

    assert customer.list_open_stations() == ["tokyo", "osaka"]


@pytest.mark.usefixtures("token")
def test_outage_of_one_store_does_not_stop_the_job(
    other_customer, app_store, google_play, clock, job_context
):
    other_customer.verify_purchase("apple", app_store.buy_plan(other_customer.id))
    app_store.refund_transaction()
    google_play.failure = 503
    clock.advance_time(RECHECK_INTERVAL)

    recheck_due_subscriptions(job_context)

    assert other_customer.list_open_stations() == []


def test_failure_log_omits_the_purchase_token(token, google_play, clock, job_context, caplog):
    google_play.failure = requests.ConnectionError(f"Cannot reach /tokens/{token}")
    clock.advance_time(RECHECK_INTERVAL)

    recheck_due_subscriptions(job_context)

    assert "Re-check failed" in caplog.text
    assert token not in caplog.text


def test_entitlement_route_finds_a_renewal_before_the_job(customer, token, google_play, clock):
    clock.advance_time(PERIOD)
    google_play.renew_subscription(token)

    assert customer.get_entitlement()["status"] == "active"


@pytest.mark.usefixtures("token")
def test_entitlement_route_answers_during_an_outage(customer, google_play, clock):
    clock.advance_time(PERIOD)
    google_play.failure = 503

    assert customer.get_entitlement()["status"] == "expired"


@pytest.mark.usefixtures("token")
def test_entitlement_route_does_not_check_a_long_expired_subscription(customer, http_mock, clock):
    clock.advance_time(PERIOD + timedelta(days=61))
    http_mock.calls.reset()

    customer.get_entitlement()

    assert len(http_mock.calls) == 0


@pytest.mark.usefixtures("token")
def test_job_stops_at_its_time_limit(other_customer, google_play, clock, job_context, monkeypatch):
    other_customer.verify_purchase("google", google_play.buy_plan(other_customer.id))
    clock.advance_time(RECHECK_INTERVAL)

    def exceed_time_limit(_receipt_ref, *, is_sandbox):
        clock.advance_time(MAX_RECHECK_DURATION)
        raise StoreUnavailableError("Timeout")

    fetch_subscription = Mock(side_effect=exceed_time_limit)
    verifier = job_context.store_verifiers[Store.GOOGLE]
    monkeypatch.setattr(verifier, "fetch_subscription", fetch_subscription)

    recheck_due_subscriptions(job_context)

    assert fetch_subscription.call_count == 1
