from datetime import timedelta

import pytest

from minoribi.billing.products import Scope
from minoribi.billing.service import grant_entitlement
from tests.billing.customer import PERIOD, format_time
from tests.support.errors import get_error

DAY = timedelta(days=1)


@pytest.fixture
def grant_plan(session, customer, clock):
    def grant_plan(scope, prefecture_codes=(), duration=DAY):
        grant_entitlement(session, customer.id, scope, prefecture_codes, clock() + duration)
        session.commit()

    return grant_plan


def test_user_without_a_plan_has_no_entitlement(customer):
    assert customer.get_entitlement() is None


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/entitlement"),
        ("POST", "/purchases/verify"),
        ("GET", "/prefecture-choice"),
        ("PUT", "/prefecture-choice"),
    ],
)
def test_route_requires_a_session(client, method, path):
    assert get_error(client.request(method, path)) == (401, "invalid_token")


def test_grant_is_reported(customer, grant_plan, clock):
    grant_plan(Scope.PREFECTURE, [13])

    assert customer.get_entitlement() == {
        "scope": "prefecture",
        "prefectureCodes": [13],
        "status": "active",
        "expiresAt": format_time(clock() + DAY),
        "source": "grant",
        "subscription": None,
    }


def test_grant_opens_nothing_for_another_user(other_customer, grant_plan):
    grant_plan(Scope.ALL)

    assert other_customer.list_open_stations() == []


def test_plan_expires_exactly_at_expires_at(customer, grant_plan, clock):
    grant_plan(Scope.ALL)
    clock.advance_time(DAY)

    assert customer.get_entitlement()["status"] == "expired"
    assert customer.list_open_stations() == []


def test_new_grant_replaces_the_previous_one(customer, grant_plan):
    grant_plan(Scope.ALL)

    grant_plan(Scope.PREFECTURE, [27])

    assert customer.list_open_stations() == ["osaka"]


def test_all_scope_outranks_a_longer_prefecture_plan(customer, grant_plan, app_store):
    customer.verify_purchase("apple", app_store.buy_plan(customer.id, "prefecture"))
    grant_plan(Scope.ALL)

    entitlement = customer.get_entitlement()

    assert (entitlement["scope"], entitlement["source"]) == ("all", "grant")


def test_outranked_subscription_is_still_reported(customer, grant_plan, app_store):
    customer.verify_purchase("apple", app_store.buy_plan(customer.id, "prefecture"))
    grant_plan(Scope.ALL)

    assert customer.get_entitlement()["subscription"] == {"store": "apple", "scope": "prefecture"}


def test_subscription_takes_over_when_a_grant_expires(customer, grant_plan, app_store, clock):
    customer.verify_purchase("apple", app_store.buy_plan(customer.id, "prefecture"))
    grant_plan(Scope.ALL)
    clock.advance_time(DAY)

    entitlement = customer.get_entitlement()

    assert (entitlement["source"], entitlement["status"]) == ("apple", "active")


def test_prefectures_of_a_grant_and_a_subscription_add_up(customer, grant_plan, app_store):
    customer.choose_prefecture(27)
    customer.verify_purchase("apple", app_store.buy_plan(customer.id, "prefecture"))
    grant_plan(Scope.PREFECTURE, [13])

    assert customer.get_entitlement()["prefectureCodes"] == [13, 27]


def test_refund_leaves_a_grant_in_force(customer, grant_plan, app_store):
    grant_plan(Scope.PREFECTURE, [13], PERIOD)
    receipt = app_store.buy_plan(customer.id)
    app_store.refund_transaction()

    customer.verify_purchase("apple", receipt)

    assert customer.list_open_stations() == ["tokyo"]
