import pytest

from tests.billing.customer import Customer
from tests.support.accounts import add_user, create_auth_headers


@pytest.fixture
def store_verifiers(real_store_verifiers):
    return real_store_verifiers


@pytest.fixture
def create_customer(client, session, settings, stations):
    def create_customer(email):
        user = add_user(session, email)
        return Customer(client, user, create_auth_headers(session, settings, user))

    return create_customer


@pytest.fixture
def customer(create_customer):
    return create_customer("customer@example.com")


@pytest.fixture
def other_customer(create_customer):
    return create_customer("other@example.com")
