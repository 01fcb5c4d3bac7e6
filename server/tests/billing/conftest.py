import pytest
import responses

from minoribi.billing.stores import Store
from tests.billing.customer import Customer
from tests.billing.mock_app_store import MockAppStore
from tests.billing.mock_google_play import MockGooglePlay
from tests.support.accounts import add_user, create_auth_headers


@pytest.fixture
def http_mock():
    """Replace the transport of `requests`, so that no store request opens a socket."""
    with responses.RequestsMock(assert_all_requests_are_fired=False) as mock:
        yield mock


@pytest.fixture
def app_store(http_mock, clock):
    return MockAppStore(http_mock, clock)


@pytest.fixture
def google_play(http_mock, clock):
    return MockGooglePlay(http_mock, clock)


@pytest.fixture
def store_verifiers(app_store, google_play):
    return {Store.APPLE: app_store.create_verifier(), Store.GOOGLE: google_play.create_verifier()}


@pytest.fixture
def create_customer(client, session, settings, stations):
    def create(email):
        user = add_user(session, email)
        return Customer(client, user, create_auth_headers(session, settings, user))

    return create


@pytest.fixture
def customer(create_customer):
    return create_customer("customer@example.com")


@pytest.fixture
def other_customer(create_customer):
    return create_customer("other@example.com")
