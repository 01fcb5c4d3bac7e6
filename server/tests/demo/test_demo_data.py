from datetime import date, timedelta
from statistics import correlation, fmean

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from sqlmodel import func, select

from dev.demo.seeding import seed_demo_data
from dev.demo.stations import load_demo_stations
from dev.demo.weather import generate_observations
from minoribi.weather.models import DailyObservation, RegionRecord, StationRecord
from tests.support.fakes import TODAY

STATIONS = {station.id.removeprefix("demo-"): station for station in load_demo_stations()}


def generate_means(name, first_year=2010, last_year=2025):
    days = generate_observations(STATIONS[name], date(first_year, 1, 1), date(last_year, 12, 31))
    return [elements.mean_c for _, elements in days]


def get_station(client, station_id):
    catalog = client.get("/stations").json()
    return next(station for station in catalog["stations"] if station["id"] == station_id)


def test_there_are_more_than_600_stations():
    assert len(STATIONS) > 600


def test_every_region_has_a_long_record(session):
    regions = {(region.id, region.prefecture_code) for region in session.exec(select(RegionRecord))}

    assert regions == {
        (station.region_id, station.prefecture_code)
        for station in STATIONS.values()
        if station.has_long_record
    }


@pytest.mark.parametrize(
    ("colder", "warmer"), [("sapporo", "tokyo"), ("tokyo", "naha"), ("hakone", "odawara")]
)
def test_north_and_high_ground_are_colder(colder, warmer):
    assert fmean(generate_means(colder)) + 2 < fmean(generate_means(warmer))


def test_climate_warms():
    assert fmean(generate_means("tokyo", 2030, 2049)) > fmean(generate_means("tokyo", 2000, 2019))


def test_weather_persists_from_day_to_day():
    days = generate_observations(STATIONS["tokyo"], date(2010, 1, 1), date(2025, 12, 31))
    # The seasonal cycle is flat in the second half of January.
    means = [elements.mean_c for day, elements in days if day.month == 1 and day.day > 15]

    assert correlation(means[:-1], means[1:]) > 0.4


def test_record_has_a_few_gaps():
    assert 0 < 16 * 365 + 4 - len(generate_means("osaka")) < 60


@settings(max_examples=25)
@given(st.sampled_from(list(STATIONS.values())), st.dates(date(2010, 1, 1), date(2040, 1, 1)))
def test_a_day_does_not_depend_on_the_generated_range(station, split_date):
    first_date, last_date = split_date - timedelta(200), split_date + timedelta(200)

    earlier_days = list(generate_observations(station, first_date, split_date))
    later_days = list(generate_observations(station, split_date + timedelta(1), last_date))

    assert earlier_days + later_days == list(generate_observations(station, first_date, last_date))


def test_trial_station_has_17_years_up_to_yesterday(engine, client):
    seed_demo_data(engine, TODAY, [STATIONS["yokohama"]])

    station = get_station(client, "demo-yokohama")
    assert station["isTrial"]
    assert station["firstObservationDate"] == "2009-01-01"
    assert station["lastObservationDate"] == "2026-08-24"


def test_trial_station_has_normals(engine, client):
    seed_demo_data(engine, TODAY, [STATIONS["yokohama"]])

    assert len(client.get("/normals?stationId=demo-yokohama").json()["meanC"]) == 365


def test_station_without_a_recorder_has_no_sunshine(engine, session):
    seed_demo_data(engine, TODAY, [STATIONS["hakone"]])

    assert session.exec(select(func.count(DailyObservation.sunshine_h))).one() == 0


def test_later_start_tops_up_to_yesterday(engine, client):
    seed_demo_data(engine, TODAY, [STATIONS["otaru"]])

    seed_demo_data(engine, date(2027, 1, 3), [STATIONS["otaru"]])

    assert get_station(client, "demo-otaru")["lastObservationDate"] == "2027-01-02"


def test_database_with_imported_stations_is_left_alone(engine, session, stations):
    seed_demo_data(engine, TODAY)

    assert set(session.exec(select(StationRecord.id))) == {station.id for station in stations}
