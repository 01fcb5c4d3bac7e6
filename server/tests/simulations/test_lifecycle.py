from datetime import timedelta

import pytest

from tests.support.concurrency import run_simultaneously
from tests.support.errors import get_error
from tests.support.simulations import build_simulation

ADVANCED_SETTINGS = {
    "baseMethod": "subtract",
    "baseC": 8.3,
    "upperCutoffC": 30,
    "fieldOffsetC": -1.2,
    "forecastOffsetC": 0.5,
    "secondTargetCD": 1100,
    "presetId": "rice",
    "isReferenceDateFixed": True,
    "reminderDaysBefore": 0,
}


def test_every_field_survives_a_save(client):
    draft = build_simulation(**ADVANCED_SETTINGS, createdAt="2026-05-01T00:00:00Z")

    assert client.post("/simulations", json=draft).status_code == 201
    assert client.get("/simulations").json()[0].items() >= draft.items()


def test_omitted_settings_get_defaults(saved_simulation):
    assert {field: saved_simulation[field] for field in ADVANCED_SETTINGS} == {
        "baseMethod": "threshold",
        "baseC": None,
        "upperCutoffC": None,
        "fieldOffsetC": 0,
        "forecastOffsetC": 0,
        "secondTargetCD": None,
        "presetId": None,
        "isReferenceDateFixed": False,
        "reminderDaysBefore": None,
    }


def test_list_is_newest_first(client, clock, saved_simulation):
    clock.advance_time(timedelta(minutes=1))
    client.post("/simulations", json=build_simulation(name="Plot B"))

    assert [item["name"] for item in client.get("/simulations").json()] == ["Plot B", "Plot A"]


def test_locked_station_is_accepted(client):
    assert client.post("/simulations", json=build_simulation(stationId="osaka")).status_code == 201


def test_repeated_create_does_not_undo_a_later_rename(client, saved_simulation, saved_path):
    client.patch(saved_path, json={"name": "Renamed"})

    response = client.post("/simulations", json=saved_simulation)

    assert (response.status_code, response.json()["name"]) == (200, "Renamed")


def test_concurrent_identical_creates_store_one_row(client):
    draft = build_simulation()

    responses = run_simultaneously(*[lambda: client.post("/simulations", json=draft)] * 8)

    assert sorted(response.status_code for response in responses) == [200] * 7 + [201]
    assert len(client.get("/simulations").json()) == 1


def test_update_changes_only_the_given_fields(client, clock, saved_simulation, saved_path):
    clock.advance_time(timedelta(hours=1))

    client.patch(saved_path, json={"name": "Plot B"})

    expected = saved_simulation | {"name": "Plot B", "updatedAt": "2026-08-25T04:00:00Z"}
    assert client.get("/simulations").json() == [expected]


def test_update_can_change_every_setting(client, saved_path):
    response = client.patch(saved_path, json=ADVANCED_SETTINGS)

    assert response.json().items() >= ADVANCED_SETTINGS.items()


def test_null_clears_a_nullable_field(client, saved_path):
    client.patch(saved_path, json={"baseC": 10})

    assert client.patch(saved_path, json={"baseC": None}).json()["baseC"] is None


def test_concurrent_updates_of_different_fields_both_apply(client, saved_path):
    run_simultaneously(
        lambda: client.patch(saved_path, json={"name": "Plot B"}),
        lambda: client.patch(saved_path, json={"targetCD": 900}),
    )

    [stored] = client.get("/simulations").json()
    assert (stored["name"], stored["targetCD"]) == ("Plot B", 900)


def test_deleted_simulation_leaves_the_list(client, saved_path):
    assert client.delete(saved_path).status_code == 204
    assert client.get("/simulations").json() == []


@pytest.mark.parametrize("method", ["POST", "PATCH", "DELETE"])
def test_deleted_id_stays_gone(client, saved_simulation, saved_path, method):
    client.delete(saved_path)

    response = client.request(
        method, "/simulations" if method == "POST" else saved_path, json=saved_simulation
    )

    assert get_error(response) == (410, "simulation_deleted")


def test_concurrent_deletes_succeed_once(client, saved_path):
    responses = run_simultaneously(*[lambda: client.delete(saved_path)] * 4)

    assert sorted(response.status_code for response in responses) == [204, 410, 410, 410]


def test_simulation_beyond_the_limit_is_refused(client, saved_simulation, monkeypatch):
    monkeypatch.setattr("minoribi.simulations.service.MAX_SIMULATIONS_PER_USER", 1)

    response = client.post("/simulations", json=build_simulation())

    assert get_error(response) == (409, "simulation_limit_reached")
