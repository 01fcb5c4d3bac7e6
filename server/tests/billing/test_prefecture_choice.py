from functools import partial

import pytest

from tests.billing.customer import PERIOD, format_time
from tests.support.concurrency import run_simultaneously
from tests.support.errors import get_error


@pytest.fixture
def receipt(customer, app_store):
    """A prefecture subscription for Tokyo, already delivered to customer."""
    customer.choose_prefecture(13)
    receipt = app_store.buy_plan(customer.id, "prefecture")
    customer.verify_purchase("apple", receipt)
    return receipt


def test_choice_is_empty_at_first(customer):
    assert customer.get_prefecture_choice() == {"prefectureCode": None, "lockedUntil": None}


def test_choice_alone_opens_nothing(customer):
    customer.choose_prefecture(13)

    assert customer.list_open_stations() == []


def test_choice_changes_freely_before_a_purchase(customer):
    for code in (13, 27, 14):
        customer.choose_prefecture(code)

    assert customer.get_prefecture_choice() == {"prefectureCode": 14, "lockedUntil": None}


@pytest.mark.usefixtures("receipt")
def test_subscription_opens_the_chosen_prefecture(customer):
    assert customer.list_open_stations() == ["tokyo"]


@pytest.mark.usefixtures("receipt")
def test_change_moves_the_access(customer):
    customer.choose_prefecture(27)

    assert customer.list_open_stations() == ["osaka"]


@pytest.mark.usefixtures("receipt")
def test_change_locks_the_choice_until_the_period_ends(customer, clock):
    assert customer.choose_prefecture(27).json()["lockedUntil"] == format_time(clock() + PERIOD)


@pytest.mark.usefixtures("receipt")
def test_second_change_in_a_period_is_refused(customer):
    customer.choose_prefecture(27)

    response = customer.choose_prefecture(13)

    assert get_error(response) == (409, "prefecture_change_limit")
    assert customer.list_open_stations() == ["osaka"]


@pytest.mark.usefixtures("receipt")
def test_concurrent_changes_have_one_winner(customer):
    responses = run_simultaneously(
        *(partial(customer.choose_prefecture, code) for code in (1, 2, 3, 4))
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


@pytest.mark.usefixtures("receipt")
def test_repeating_the_current_choice_is_not_a_change(customer):
    assert customer.choose_prefecture(13).json()["lockedUntil"] is None


@pytest.mark.usefixtures("receipt")
def test_renewal_allows_another_change(customer, app_store, clock):
    customer.choose_prefecture(27)
    clock.advance_time(PERIOD)
    customer.verify_purchase("apple", app_store.buy_plan(customer.id, "prefecture"))

    customer.choose_prefecture(13)

    assert customer.list_open_stations() == ["tokyo"]


def test_refund_unlocks_the_choice(customer, app_store, receipt):
    customer.choose_prefecture(27)
    app_store.refund_transaction()

    customer.verify_purchase("apple", receipt)

    assert customer.get_prefecture_choice()["lockedUntil"] is None


def test_replays_never_open_a_second_prefecture(customer, receipt):
    for code in (27, 13, 14):
        customer.choose_prefecture(code)
        customer.verify_purchase("apple", receipt)

    assert customer.get_entitlement()["prefectureCodes"] == [27]


def test_purchase_without_a_choice_is_active_with_no_prefecture(customer, app_store):
    response = customer.verify_purchase("apple", app_store.buy_plan(customer.id, "prefecture"))

    assert (response.json()["status"], response.json()["prefectureCodes"]) == ("active", [])


def test_first_choice_after_a_purchase_is_not_a_change(customer, app_store):
    customer.verify_purchase("apple", app_store.buy_plan(customer.id, "prefecture"))

    assert customer.choose_prefecture(13).json()["lockedUntil"] is None
    assert customer.list_open_stations() == ["tokyo"]


@pytest.mark.parametrize("code", [0, 48, 1.5, True, "13", None])
def test_invalid_code_is_rejected(customer, code):
    assert get_error(customer.choose_prefecture(code)) == (422, "validation_failed")
