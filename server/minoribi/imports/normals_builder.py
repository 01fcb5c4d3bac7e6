"""Computes daily normals from stored observations."""

import math
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from statistics import fmean

from sqlalchemy import text
from sqlmodel import Session

from minoribi.imports.datasets import define_normals
from minoribi.imports.staging import RowCounts, Staging
from minoribi.realtime.publish import publish_weather_change
from minoribi.weather.constants import NORMAL_DAY_COUNT

MIN_YEAR_COUNT = 8
SMOOTHING_WINDOW_DAYS = 9
SMOOTHING_PASS_COUNT = 3
MONTH_DAYS = [f"{date(2001, 1, 1) + timedelta(index):%m-%d}" for index in range(NORMAL_DAY_COUNT)]

DAILY_MEANS_QUERY = text("""
    SELECT ARRAY[count(mean_c), count(max_c), count(min_c), count(precip_mm), count(sunshine_h)],
           ARRAY[avg(mean_c), avg(max_c), avg(min_c), avg(precip_mm), avg(sunshine_h)]
    FROM daily_observation
    WHERE station_id = :station_id AND date BETWEEN :first_date AND :last_date
      AND (date_part('month', date), date_part('day', date)) <> (2, 29)
    GROUP BY date_part('month', date), date_part('day', date)
    ORDER BY date_part('month', date), date_part('day', date)
""")


@dataclass(frozen=True)
class NormalsSummary:
    row_counts: RowCounts
    # The stations that got no normals, each with the years of its least observed calendar day.
    refused_year_counts: dict[str, int]


def build_normals(
    session: Session, station_ids: Iterable[str], from_year: int, to_year: int
) -> NormalsSummary:
    """Replace the normals of each station that has MIN_YEAR_COUNT means for every calendar day."""
    refused_year_counts: dict[str, int] = {}
    dataset = define_normals(station_ids=())
    staging = Staging(session, dataset)
    for station_id in station_ids:
        elements = _get_daily_means(session, station_id, from_year, to_year)
        mean_year_count = elements[0].year_count
        if mean_year_count < MIN_YEAR_COUNT:
            refused_year_counts[station_id] = mean_year_count
            continue
        days = zip(MONTH_DAYS, *map(_compute_normals, elements), strict=True)
        staging.load_rows(dataset.columns, ((0, station_id, *day) for day in days))

    # An element with too few years keeps its stored normals.
    staging.compute_changes(overwritten_columns=[])
    row_counts = staging.apply_changes()
    if row_counts.added or row_counts.changed:
        publish_weather_change(session)
    return NormalsSummary(row_counts, refused_year_counts)


def smooth_annual_cycle(values: Sequence[float]) -> list[float]:
    """Apply the moving average, with 31 December next to 1 January."""
    half_window = SMOOTHING_WINDOW_DAYS // 2
    smoothed = list(values)
    for _ in range(SMOOTHING_PASS_COUNT):
        padded = smoothed[-half_window:] + smoothed + smoothed[:half_window]
        smoothed = [
            fmean(padded[index : index + SMOOTHING_WINDOW_DAYS]) for index in range(len(values))
        ]
    return smoothed


@dataclass(frozen=True)
class DailyMeans:
    # The number of years behind the calendar day that has the fewest.
    year_count: int
    values: list[float]


def _get_daily_means(
    session: Session, station_id: str, from_year: int, to_year: int
) -> list[DailyMeans]:
    """Return one entry per element, the mean temperature first."""
    parameters = {
        "station_id": station_id,
        "first_date": date(from_year, 1, 1),
        "last_date": date(to_year, 12, 31),
    }
    days = session.connection().execute(DAILY_MEANS_QUERY, parameters).all()
    if len(days) < NORMAL_DAY_COUNT:
        return [DailyMeans(0, [])]
    return [
        DailyMeans(min(counts[index] for counts, _ in days), [means[index] for _, means in days])
        for index in range(len(days[0][0]))
    ]


def _compute_normals(daily_means: DailyMeans) -> Sequence[float | None]:
    if daily_means.year_count < MIN_YEAR_COUNT:
        return [None] * NORMAL_DAY_COUNT
    # Rounded half up to 0.1, the resolution of the observations.
    return [math.floor(value * 10 + 0.5) / 10 for value in smooth_annual_cycle(daily_means.values)]
