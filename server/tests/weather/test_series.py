from datetime import date, timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from sqlmodel import delete

from minoribi.weather.models import DailyObservation
from tests.support.errors import get_error
from tests.support.weather import add_normals, add_observation

pytestmark = pytest.mark.usefixtures("stations")


def get_series(client, start_date, end_date, path="/observations", headers=None):
    parameters = {"stationId": "yokohama", "from": start_date, "to": end_date}
    return client.get(path, params=parameters, headers=headers)


def get_normals(client):
    return client.get("/normals", params={"stationId": "yokohama"})


def test_series_has_one_entry_per_day_and_null_for_gaps(client, session):
    add_observation(session, "yokohama", "2024-03-01", mean_c=-0.4, precip_mm=0, sunshine_h=9.9)
    add_observation(session, "yokohama", "2024-02-28", mean_c=12.3, max_c=15.1, min_c=8)

    assert get_series(client, "2024-02-28", "2024-03-02").json() == {
        "stationId": "yokohama",
        "startDate": "2024-02-28",
        "meanC": [12.3, None, -0.4, None],
        "maxC": [15.1, None, None, None],
        "minC": [8, None, None, None],
        "precipMm": [None, None, 0, None],
        "sunshineH": [None, None, 9.9, None],
    }


def test_series_leaves_out_other_stations(client, session):
    add_observation(session, "tokyo", "2024-03-01", mean_c=5)

    assert get_series(client, "2024-03-01", "2024-03-01").json()["meanC"] == [None]


def test_mean_history_holds_only_means(client, session):
    add_observation(session, "yokohama", "2024-03-01", mean_c=5, max_c=9)

    assert get_series(client, "2024-03-01", "2024-03-02", "/observations/means").json() == {
        "stationId": "yokohama",
        "startDate": "2024-03-01",
        "meanC": [5, None],
    }


@settings(max_examples=25)
@given(means_by_index=st.dictionaries(st.integers(-5, 405), st.floats(-50, 50), max_size=60))
def test_each_stored_value_comes_back_at_its_day(client, session, means_by_index):
    start_date = date(2023, 12, 1)
    session.exec(delete(DailyObservation))
    session.add_all(
        DailyObservation(station_id="yokohama", date=start_date + timedelta(index), mean_c=mean)
        for index, mean in means_by_index.items()
    )
    session.commit()

    series = get_series(client, start_date, start_date + timedelta(399)).json()

    assert series["meanC"] == [means_by_index.get(index) for index in range(400)]


def test_range_of_7500_days_is_served(client):
    assert len(get_series(client, "2000-01-01", "2020-07-13").json()["meanC"]) == 7500


@pytest.mark.parametrize(
    ("start_date", "end_date", "field", "code"),
    [
        ("2000-01-01", "2020-07-14", "to", "range_too_long"),
        ("2024-03-02", "2024-03-01", "to", "date_order"),
        ("0001-01-01", "0001-01-02", "from", "greater_than_equal"),
        ("9999-12-30", "9999-12-31", "to", "less_than_equal"),
        ("0", "1970-01-02", "from", "value_error"),
        ("2023-02-29", "2023-03-01", "from", "date_from_datetime_parsing"),
    ],
)
def test_invalid_range_names_the_parameter(client, start_date, end_date, field, code):
    response = get_series(client, start_date, end_date)

    assert response.status_code == 422
    assert [(error["field"], error["code"]) for error in response.json()["fieldErrors"]] == [
        (field, code)
    ]


def test_unchanged_series_revalidates_with_304(client):
    headers = {"If-None-Match": get_series(client, "2024-03-01", "2024-03-02").headers["ETag"]}

    response = get_series(client, "2024-03-01", "2024-03-02", headers=headers)

    assert (response.status_code, response.content) == (304, b"")


def test_changed_series_is_sent_again(client, session):
    headers = {"If-None-Match": get_series(client, "2024-03-01", "2024-03-02").headers["ETag"]}
    add_observation(session, "yokohama", "2024-03-01", mean_c=5)

    assert get_series(client, "2024-03-01", "2024-03-02", headers=headers).status_code == 200


def test_shared_caches_must_not_store_a_series(client):
    assert "private" in get_series(client, "2024-03-01", "2024-03-02").headers["Cache-Control"]


def test_normals_skip_29_february(client, session):
    add_normals(session, "yokohama")

    normals = get_normals(client).json()

    assert len(normals["monthDay"]) == 365
    assert normals["monthDay"][58:60] == ["02-28", "03-01"]
    assert normals["meanC"][58:60] == [5.8, 6.0]


@pytest.mark.parametrize("stored_day_count", [0, 365])
def test_absent_or_incomplete_normals_are_reported_as_missing(client, session, stored_day_count):
    add_normals(session, "yokohama", stored_day_count)

    response = get_normals(client)

    assert get_error(response) == (404, "normals_missing")
