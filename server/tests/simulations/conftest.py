import pytest

from tests.support.simulations import build_simulation


@pytest.fixture
def client(client, auth_headers, stations):
    """A client that is signed in."""
    client.headers.update(auth_headers)
    return client


@pytest.fixture
def saved_simulation(client):
    return client.post("/simulations", json=build_simulation()).json()


@pytest.fixture
def saved_path(saved_simulation):
    return f"/simulations/{saved_simulation['id']}"
