from collections.abc import Iterator, Sequence
from datetime import date, timedelta

from rich.console import Console
from rich.progress import track
from sqlalchemy import Engine, text
from sqlmodel import Session, func, select

from dev.demo.places import DEMO_ID_PREFIX, TRIAL_STATION_ID, Place, load_places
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


def seed_demo_data(engine: Engine, today: date, places: Sequence[Place] | None = None) -> None:
    """Add the missing stations of `places` (default: all) and their weather up to yesterday."""
    places = load_places() if places is None else places
    with open_session(engine) as session:
        # Waits for a concurrent seeding or station import.
        session.execute(text("LOCK TABLE station IN SHARE ROW EXCLUSIVE MODE"))
        last_dates = _get_last_dates(session)
        if any(not station_id.startswith(DEMO_ID_PREFIX) for station_id in last_dates):
            console.print("The database holds imported stations, so it gets no demo data.")
            return

        new_places = [place for place in places if place.station_id not in last_dates]
        if new_places:
            console.print(f"Generating demo weather for {len(new_places)} stations")
            _add_stations(session, new_places)
        tracked_places = _track_progress(places) if new_places else places
        rows = (
            (place.station_id, day, *elements)
            for place in tracked_places
            for day, elements in generate_observations(
                place,
                first_date=_get_first_missing_date(place, last_dates.get(place.station_id), today),
                last_date=today - timedelta(days=1),
            )
        )
        copy_rows(session, "daily_observation", OBSERVATION_COLUMN_TYPES, rows)
        if new_places:
            session.execute(text("ANALYZE station, daily_normal, daily_observation"))
        refresh_observation_dates(session)
        publish_weather_change(session)


def _get_last_dates(session: Session) -> dict[str, date | None]:
    last_date = select(func.max(DailyObservation.date)).where(
        DailyObservation.station_id == StationRecord.id
    )
    return dict(session.exec(select(StationRecord.id, last_date.scalar_subquery())).all())


def _get_first_missing_date(place: Place, last_date: date | None, today: date) -> date:
    if last_date is not None:
        return last_date + timedelta(days=1)
    year_count = LONG_RECORD_YEAR_COUNT if place.has_long_record else SHORT_RECORD_YEAR_COUNT
    return date(today.year - year_count, 1, 1)


def _add_stations(session: Session, places: Sequence[Place]) -> None:
    session.add_all(
        StationRecord.model_validate(
            place, update={"id": place.station_id, "is_trial": place.station_id == TRIAL_STATION_ID}
        )
        for place in places
    )
    session.flush()
    rows = (
        (place.station_id, month_day, *elements)
        for place in places
        for month_day, elements in generate_normals(place)
    )
    copy_rows(session, "daily_normal", NORMAL_COLUMN_TYPES, rows)


def _track_progress(places: Sequence[Place]) -> Iterator[Place]:
    if console.is_terminal:
        yield from track(places, description="Demo weather", console=console)
        return
    for station_count, place in enumerate(places, start=1):
        yield place
        if station_count % PROGRESS_LINE_INTERVAL == 0 or station_count == len(places):
            console.print(f"Demo weather: {station_count} of {len(places)} stations")
