"""Fixtures for tests that run the real verifiers against mocks of the stores' APIs."""

import pytest
import responses

from minoribi.billing.stores import Store
from tests.billing.mock_app_store import MockAppStore
from tests.billing.mock_google_play import MockGooglePlay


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
def real_store_verifiers(app_store, google_play):
    return {Store.APPLE: app_store.create_verifier(), Store.GOOGLE: google_play.create_verifier()}
