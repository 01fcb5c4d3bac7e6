import pytest

from tests.support.accounts import add_user, create_auth_headers
from tests.support.simulations import build_simulation


@pytest.fixture
def client(client, session, settings, stations):
    """A client that is signed in."""
    client.headers.update(create_auth_headers(session, settings, add_user(session)))
    return client


@pytest.fixture
def saved(client):
    return client.post("/simulations", json=build_simulation()).json()


@pytest.fixture
def saved_path(saved):
    return f"/simulations/{saved['id']}"
