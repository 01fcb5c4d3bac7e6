import pytest

from tests.support.simulations import build_simulation

INVALID_CHANGES = [
    ({"name": " \u3000 "}, "name"),
    ({"name": "🌾" * 41}, "name"),
    ({"name": "Plot\x00A"}, "name"),
    ({"name": None}, "name"),
    ({"stationId": "atlantis"}, "stationId"),
    ({"targetCD": 0}, "targetCD"),
    ({"targetCD": 20_000.1}, "targetCD"),
    ({"targetCD": None}, "targetCD"),
    ({"baseC": -2}, "baseC"),
    ({"baseC": 10.1}, "baseC"),
    ({"baseC": 10.15, "baseMethod": "subtract"}, "baseC"),
    ({"pattern": 3}, "endDate"),
    ({"pattern": 1, "endDate": "2026-03-31"}, "endDate"),
    ({"pattern": 1, "endDate": "2028-04-01"}, "endDate"),
    ({"secondTargetCD": 1000}, "secondTargetCD"),
    ({"pattern": 3, "endDate": "2026-09-01", "secondTargetCD": 1100}, "secondTargetCD"),
    ({"startDate": "0001-01-01"}, "startDate"),
    ({"referenceToday": 0}, "referenceToday"),
]


def get_invalid_fields(response):
    assert response.status_code == 422
    return [error["field"] for error in response.json()["fieldErrors"]]


@pytest.mark.parametrize(("changes", "field"), INVALID_CHANGES)
def test_invalid_create_names_the_field(client, changes, field):
    response = client.post("/simulations", json=build_simulation(**changes))

    assert get_invalid_fields(response) == [field]


@pytest.mark.parametrize(("changes", "field"), INVALID_CHANGES)
def test_invalid_update_names_the_field(client, saved_path, changes, field):
    assert get_invalid_fields(client.patch(saved_path, json=changes)) == [field]


@pytest.mark.parametrize(
    "changes",
    [
        {"name": "🌾" * 40},
        {"name": "=1+1'); --"},
        {"baseC": 0},
        {"pattern": 1, "targetCD": None, "endDate": "2028-03-31"},
    ],
)
def test_boundary_value_is_stored_unchanged(client, changes):
    client.post("/simulations", json=build_simulation(**changes))

    assert client.get("/simulations").json()[0].items() >= changes.items()


def test_name_is_trimmed(client):
    response = client.post("/simulations", json=build_simulation(name="\u3000Plot A "))

    assert response.json()["name"] == "Plot A"
