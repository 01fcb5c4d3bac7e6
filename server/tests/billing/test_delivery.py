import psycopg
import pytest

from minoribi.billing.stores import Store
from minoribi.realtime.publish import UPDATES_CHANNEL, Notification


@pytest.fixture
def list_notifications(database_settings):
    """Return a function that lists the live updates committed since its previous call."""
    with psycopg.connect(database_settings.libpq_url, autocommit=True) as connection:
        payloads = []
        connection.add_notify_handler(lambda notify: payloads.append(notify.payload))
        connection.execute(f"LISTEN {UPDATES_CHANNEL}")

        def list_since_previous_call():
            # Notifications arrive in commit order, so this marker follows all earlier ones.
            connection.execute(f"NOTIFY {UPDATES_CHANNEL}, 'marker'")
            notifications = [Notification.model_validate_json(text) for text in payloads[:-1]]
            payloads.clear()
            return notifications

        yield list_since_previous_call


def test_purchase_is_announced_to_its_owner(customer, app_store, list_notifications):
    customer.verify_purchase("apple", app_store.buy_plan(customer.id))

    assert list_notifications() == [Notification(type="entitlement", user_id=customer.id)]


def test_unchanged_subscription_is_not_announced(customer, app_store, list_notifications):
    receipt = app_store.buy_plan(customer.id)
    customer.verify_purchase("apple", receipt)
    list_notifications()

    customer.verify_purchase("apple", receipt)

    assert list_notifications() == []


def test_store_call_holds_no_database_connection(
    app, customer, app_store, store_verifiers, monkeypatch
):
    verifier = store_verifiers[Store.APPLE]
    verify_receipt = verifier.verify_receipt
    connection_counts = []

    def verify_and_count_connections(receipt):
        connection_counts.append(app.state.context.engine.pool.checkedout())
        return verify_receipt(receipt)

    monkeypatch.setattr(verifier, "verify_receipt", verify_and_count_connections)

    customer.verify_purchase("apple", app_store.buy_plan(customer.id))

    assert connection_counts == [0]
