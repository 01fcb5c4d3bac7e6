"""Seeded daily weather. A value depends only on its station and date, never on the range asked."""

import math
from collections.abc import Iterator
from datetime import date, timedelta
from functools import cache
from random import Random
from statistics import NormalDist
from typing import NamedTuple

from dev.demo.climate import SUNSHINE_EXPONENT, DayClimate, build_climate
from dev.demo.stations import DemoStation

# The normals describe this year's climate; later years are warmer.
NORMALS_MIDPOINT_YEAR = 2005
WARMING_C_PER_YEAR = 0.04
OUTAGE_PROBABILITY_PER_YEAR = 0.25
MAX_OUTAGE_DAYS = 4
COMMON_YEAR_START = date(2001, 1, 1)
STANDARD_NORMAL = NormalDist()


class Elements(NamedTuple):
    mean_c: float
    max_c: float
    min_c: float
    precip_mm: float
    sunshine_h: float | None


class RegionalDay(NamedTuple):
    day: date
    anomaly_c: float
    # A standard normal variable; high values mean cloud and rain.
    wetness: float


def generate_normals(station: DemoStation) -> Iterator[tuple[str, Elements]]:
    """Yield ("MM-DD", elements) for the 365 days of a common year."""
    for day_index, climate in enumerate(build_climate(station)[:365]):
        month_day = (COMMON_YEAR_START + timedelta(day_index)).strftime("%m-%d")
        sunshine_h = climate.sunshine_h if station.has_sunshine else None
        yield (
            month_day,
            _build_elements(climate.mean_c, climate.diurnal_range_c, climate.precip_mm, sunshine_h),
        )


def generate_observations(
    station: DemoStation, first_date: date, last_date: date
) -> Iterator[tuple[date, Elements]]:
    """Yield the days from first_date to last_date, except those of the station's outages."""
    if first_date > last_date:
        return
    climate = build_climate(station)
    for year in range(first_date.year, last_date.year + 1):
        random = Random(f"{station.id}:{year}")
        outage = _draw_outage(random)
        for day_index, regional_day in enumerate(_generate_regional_year(station.region_id, year)):
            if regional_day.day > last_date:
                return
            # Drawn for skipped days too, so that a later day gets the same random numbers.
            elements = _draw_elements(station, climate[day_index], regional_day, random)
            if regional_day.day >= first_date and day_index not in outage:
                yield regional_day.day, elements


def _draw_outage(random: Random) -> range:
    if random.random() >= OUTAGE_PROBABILITY_PER_YEAR:
        return range(0)
    first_day_index = random.randrange(20, 340)
    return range(first_day_index, first_day_index + random.randint(1, MAX_OUTAGE_DAYS))


def _draw_elements(
    station: DemoStation, climate: DayClimate, regional_day: RegionalDay, random: Random
) -> Elements:
    cloudiness = STANDARD_NORMAL.cdf(0.95 * regional_day.wetness + random.uniform(-0.5, 0.5))
    # Given a wet day this quantile is uniform, which makes the amounts exponential.
    wet_quantile = (1 - cloudiness) / climate.wet_probability
    precip_mm = -math.log(min(wet_quantile, 1)) * climate.wet_day_precip_mm
    clear_fraction = max(1 - cloudiness / climate.overcast_cloudiness, 0)
    sunshine_h = climate.clear_sky_sunshine_h * clear_fraction**SUNSHINE_EXPONENT
    anomaly_c = climate.variability * (regional_day.anomaly_c + random.uniform(-0.6, 0.6))
    return _build_elements(
        mean_c=climate.mean_c + anomaly_c,
        diurnal_range_c=climate.diurnal_range_c * (1.45 - 0.9 * cloudiness),
        # Rain gauges tip every 0.5 mm.
        precip_mm=round(precip_mm * 2) / 2,
        sunshine_h=sunshine_h if station.has_sunshine else None,
    )


def _build_elements(
    mean_c: float, diurnal_range_c: float, precip_mm: float, sunshine_h: float | None
) -> Elements:
    return Elements(
        _round_to_tenth(mean_c),
        _round_to_tenth(mean_c + 0.55 * diurnal_range_c),
        _round_to_tenth(mean_c - 0.45 * diurnal_range_c),
        _round_to_tenth(precip_mm),
        None if sunshine_h is None else _round_to_tenth(sunshine_h),
    )


def _round_to_tenth(value: float) -> float:
    # round(value, 1) is several times slower, and returns -0.0 for small negative values.
    return round(value * 10) / 10


@cache
def _generate_regional_year(region_id: str, year: int) -> list[RegionalDay]:
    """Combine nationwide and regional series, so that neighbouring stations share their weather."""
    warming_c = WARMING_C_PER_YEAR * (year - NORMALS_MIDPOINT_YEAR)
    seasonal = _generate_persistent_series("seasonal", year, persistence=0.97)
    national = _generate_persistent_series("national", year, persistence=0.72)
    regional = _generate_persistent_series(f"temperature:{region_id}", year, persistence=0.6)
    wetness = _generate_persistent_series(f"wetness:{region_id}", year, persistence=0.35)
    return [
        RegionalDay(
            day=date(year, 1, 1) + timedelta(index),
            anomaly_c=warming_c + 0.8 * seasonal[index] + 1.5 * national[index] + regional[index],
            wetness=wetness[index],
        )
        for index in range(_count_days(year))
    ]


@cache
def _generate_persistent_series(seed: str, year: int, persistence: float) -> list[float]:
    """Return one year of a first-order autoregressive series with variance 1.

    The previous year is run first and dropped, so the series has no jump at 1 January.
    """
    innovation_scale = math.sqrt(1 - persistence**2)
    value = 0.0
    series = []
    for series_year in (year - 1, year):
        random = Random(f"{seed}:{series_year}")
        for _ in range(_count_days(series_year)):
            value = persistence * value + random.gauss(0, innovation_scale)
            series.append(value)
    return series[_count_days(year - 1) :]


def _count_days(year: int) -> int:
    return (date(year + 1, 1, 1) - date(year, 1, 1)).days
