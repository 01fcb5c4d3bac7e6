from sqlalchemy import text
from sqlmodel import Session

REFRESH_STATEMENT = text("""
    UPDATE station
    SET first_observation_date = span.first_date, last_observation_date = span.last_date
    FROM (
        SELECT id, first_date, last_date
        FROM station, LATERAL (
            SELECT min(date) AS first_date, max(date) AS last_date
            FROM daily_observation WHERE station_id = station.id
        ) AS bounds
    ) AS span
    WHERE station.id = span.id
      AND (first_observation_date, last_observation_date)
          IS DISTINCT FROM (span.first_date, span.last_date)
""")


def refresh_observation_dates(session: Session) -> None:
    """Set each station's first and last observation date. Costs two index lookups a station."""
    session.execute(REFRESH_STATEMENT)
