import pytest
from sqlmodel import select

from minoribi.simulations.models import SimulationRecord, SimulationTombstone
from tests.support.accounts import add_user, create_auth_headers
from tests.support.simulations import build_simulation


@pytest.fixture
def other_headers(session, settings):
    return create_auth_headers(session, settings, add_user(session, "other@example.com"))


def test_list_requires_a_session(client):
    del client.headers["Authorization"]

    assert client.get("/simulations").status_code == 401


def test_other_user_does_not_see_the_simulation(client, saved_simulation, other_headers):
    assert client.get("/simulations", headers=other_headers).json() == []


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_other_user_cannot_change_the_simulation(
    client, saved_simulation, saved_path, other_headers, method
):
    response = client.request(method, saved_path, json={"name": "Taken"}, headers=other_headers)

    assert response.status_code == 404
    assert client.get("/simulations").json() == [saved_simulation]


def test_reused_id_creates_a_separate_simulation(client, saved_simulation, other_headers):
    response = client.post(
        "/simulations", json=saved_simulation | {"name": "Other"}, headers=other_headers
    )

    assert response.json()["name"] == "Other"
    assert client.get("/simulations").json() == [saved_simulation]


def test_deleting_a_reused_id_leaves_the_original_editable(
    client, saved_simulation, saved_path, other_headers
):
    client.post("/simulations", json=saved_simulation, headers=other_headers)
    client.delete(saved_path, headers=other_headers)

    assert client.patch(saved_path, json={"name": "Plot B"}).status_code == 200


def test_account_deletion_removes_simulations_and_tombstones(client, session, saved_path):
    client.delete(saved_path)
    client.post("/simulations", json=build_simulation())

    client.delete("/account")

    assert session.exec(select(SimulationRecord)).all() == []
    assert session.exec(select(SimulationTombstone)).all() == []
