from collections.abc import Iterator, Sequence
from datetime import date, timedelta

from rich.console import Console
from rich.progress import track
from sqlalchemy import Engine, text
from sqlmodel import Session, func, select

from dev.demo.stations import DEMO_ID_PREFIX, TRIAL_STATION_ID, DemoStation, load_demo_stations
from dev.demo.weather import Elements, generate_normals, generate_observations
from minoribi.database import open_session
from minoribi.imports.bulk_copy import copy_rows
from minoribi.imports.observation_dates import refresh_observation_dates
from minoribi.realtime.publish import publish_weather_change
from minoribi.weather.models import DailyObservation, StationRecord

LONG_RECORD_YEAR_COUNT = 17
SHORT_RECORD_YEAR_COUNT = 3
ELEMENT_TYPES = dict.fromkeys(Elements._fields, "float8")
NORMAL_COLUMN_TYPES = {"station_id": "text", "month_day": "text", **ELEMENT_TYPES}
OBSERVATION_COLUMN_TYPES = {"station_id": "text", "date": "date", **ELEMENT_TYPES}
# Without a terminal there is no progress bar, so a line is printed after this many stations.
PROGRESS_LINE_INTERVAL = 100

console = Console(highlight=False)


def seed_demo_data(
    engine: Engine, today: date, stations: Sequence[DemoStation] | None = None
) -> None:
    """Add the missing ones of `stations` (default: all) and their weather up to yesterday."""
    stations = load_demo_stations() if stations is None else stations
    with open_session(engine) as session:
        # Waits for a concurrent seeding or station import.
        session.execute(text("LOCK TABLE station IN SHARE ROW EXCLUSIVE MODE"))
        last_dates = _get_last_dates(session)
        if any(not station_id.startswith(DEMO_ID_PREFIX) for station_id in last_dates):
            console.print("The database holds imported stations, so it gets no demo data.")
            return

        new_stations = [station for station in stations if station.id not in last_dates]
        if new_stations:
            console.print(f"Generating demo weather for {len(new_stations)} stations")
            _add_stations(session, new_stations)
        tracked_stations = _track_progress(stations) if new_stations else stations
        rows = (
            (station.id, day, *elements)
            for station in tracked_stations
            for day, elements in generate_observations(
                station,
                first_date=_get_first_missing_date(station, last_dates.get(station.id), today),
                last_date=today - timedelta(days=1),
            )
        )
        copy_rows(session, "daily_observation", OBSERVATION_COLUMN_TYPES, rows)
        if new_stations:
            session.execute(text("ANALYZE station, daily_normal, daily_observation"))
        refresh_observation_dates(session)
        publish_weather_change(session)


def _get_last_dates(session: Session) -> dict[str, date | None]:
    last_date = select(func.max(DailyObservation.date)).where(
        DailyObservation.station_id == StationRecord.id
    )
    return dict(session.exec(select(StationRecord.id, last_date.scalar_subquery())).all())


def _get_first_missing_date(station: DemoStation, last_date: date | None, today: date) -> date:
    if last_date is not None:
        return last_date + timedelta(days=1)
    year_count = LONG_RECORD_YEAR_COUNT if station.has_long_record else SHORT_RECORD_YEAR_COUNT
    return date(today.year - year_count, 1, 1)


def _add_stations(session: Session, stations: Sequence[DemoStation]) -> None:
    session.add_all(
        StationRecord.model_validate(station, update={"is_trial": station.id == TRIAL_STATION_ID})
        for station in stations
    )
    session.flush()
    rows = (
        (station.id, month_day, *elements)
        for station in stations
        for month_day, elements in generate_normals(station)
    )
    copy_rows(session, "daily_normal", NORMAL_COLUMN_TYPES, rows)


def _track_progress(stations: Sequence[DemoStation]) -> Iterator[DemoStation]:
    if console.is_terminal:
        yield from track(stations, description="Demo weather", console=console)
        return
    for station_count, station in enumerate(stations, start=1):
        yield station
        if station_count % PROGRESS_LINE_INTERVAL == 0 or station_count == len(stations):
            console.print(f"Demo weather: {station_count} of {len(stations)} stations")
