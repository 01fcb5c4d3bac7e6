"""Finds stations whose data would give growers a poor result."""

from dataclasses import dataclass
from datetime import date, timedelta

from sqlalchemy import text
from sqlmodel import Session

from minoribi.weather.constants import NORMAL_DAY_COUNT

# A gap is a day without a mean between the station's first and last observation.
STATIONS_QUERY = text("""
    SELECT id, name, last_observation_date, gap_count, first_gap_date, normal_count
    FROM station
    CROSS JOIN LATERAL (
        SELECT count(*) AS gap_count, min(day) AS first_gap_date
        FROM (
            SELECT first_date + generate_series(0, last_observation_date - first_date)
            FROM greatest(first_observation_date, :gap_start_date) AS first_date
            EXCEPT
            SELECT date FROM daily_observation
            WHERE station_id = station.id AND date >= :gap_start_date AND mean_c IS NOT NULL
        ) AS gap (day)
    ) AS gaps
    CROSS JOIN LATERAL (
        SELECT count(*) AS normal_count FROM daily_normal
        WHERE station_id = station.id AND month_day <> '02-29'
    ) AS normals
    ORDER BY id
""")


@dataclass(frozen=True)
class StationFindings:
    station_id: str
    name: str
    findings: list[str]


def find_data_problems(
    session: Session, today: date, max_age_days: int, gap_window_days: int
) -> list[StationFindings]:
    parameters = {"gap_start_date": today - timedelta(days=gap_window_days)}
    stations = []
    for row in session.connection().execute(STATIONS_QUERY, parameters):
        findings = []
        last_date = row.last_observation_date
        if last_date is None:
            findings.append("no observations")
        elif (age_days := (today - last_date).days) > max_age_days:
            findings.append(f"stale: last observation {last_date}, {age_days} days ago")
        if row.gap_count:
            findings.append(f"gaps: {row.gap_count}, the first on {row.first_gap_date}")
        if row.normal_count < NORMAL_DAY_COUNT:
            findings.append("no normals")
        if findings:
            stations.append(StationFindings(row.id, row.name, findings))
    return stations
