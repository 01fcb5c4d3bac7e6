from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from threading import Event

import pytest
import requests

from dev.processes import wait_until
from minoribi.billing import subscriptions
from minoribi.billing.request_limiter import MAX_CONCURRENT_REQUEST_COUNT
from tests.support.errors import get_error

# More than the 40 worker threads of an API process.
PURCHASE_COUNT = 45


@pytest.mark.parametrize("store", ["apple", "google"])
def test_unresponsive_store_does_not_block_other_routes(
    client, customer, app_store, google_play, store, monkeypatch
):
    receipt = {"apple": app_store, "google": google_play}[store].buy_plan(customer.id)
    has_timed_out = Event()

    def wait_for_timeout(*_arguments, **_options):
        has_timed_out.wait()
        raise requests.Timeout

    monkeypatch.setattr(requests.Session, "send", wait_for_timeout)

    with ThreadPoolExecutor(PURCHASE_COUNT) as executor:
        purchases = [
            executor.submit(customer.verify_purchase, store, receipt) for _ in range(PURCHASE_COUNT)
        ]
        try:
            wait_until(
                lambda: (
                    sum(not purchase.done() for purchase in purchases)
                    <= MAX_CONCURRENT_REQUEST_COUNT
                )
            )
            assert client.get("/health").status_code == 200
        finally:
            has_timed_out.set()


def test_receipts_are_rate_limited_per_user(customer, other_customer, monkeypatch):
    limit = replace(subscriptions.RECEIPTS_PER_USER, max_attempt_count=1)
    monkeypatch.setattr(subscriptions, "RECEIPTS_PER_USER", limit)

    responses = [
        sender.verify_purchase("google", "unknown")
        for sender in (customer, customer, other_customer)
    ]

    assert [get_error(response) for response in responses] == [
        (422, "invalid_receipt"),
        (429, "rate_limited"),
        (422, "invalid_receipt"),
    ]
