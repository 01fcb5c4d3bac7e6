"""Imports one file inside the caller's transaction, which makes it all or nothing."""

from dataclasses import dataclass
from datetime import date
from pathlib import Path

from sqlmodel import Session, select

from minoribi.imports.checks import StagingChecks
from minoribi.imports.datasets import (
    Dataset,
    DatasetKind,
    define_normals,
    define_observations,
    define_stations,
)
from minoribi.imports.lines import ProgressCallback, read_lines
from minoribi.imports.observation_dates import refresh_observation_dates
from minoribi.imports.problems import ImportRefusedError, Problem
from minoribi.imports.reader import RowReader
from minoribi.imports.staging import RowCounts, Staging
from minoribi.realtime.publish import publish_weather_change
from minoribi.weather.models import RegionRecord, StationRecord


@dataclass(frozen=True)
class ImportOptions:
    kind: DatasetKind
    # The station of every row, for observations or normals without a station column.
    station_id: str | None = None
    clear_missing: bool = False


@dataclass(frozen=True)
class ImportSummary:
    row_counts: RowCounts
    ignored_columns: list[str]


def import_file(
    session: Session,
    path: Path,
    options: ImportOptions,
    today: date,
    report_progress: ProgressCallback = lambda _byte_count: None,
) -> ImportSummary:
    """Raise ImportRefusedError if anything in the file is wrong."""
    dataset = _define_dataset(session, options, today)
    staging = Staging(session, dataset)
    with path.open("rb") as file:
        reader = RowReader(read_lines(file, report_progress), dataset, options.station_id)
        staging.load_rows(reader.columns, reader)
    if staging.row_count == 0:
        raise ImportRefusedError([Problem("no rows below the header")])

    checks = StagingChecks(staging, reader.header)
    checks.remove_repeated_rows()
    staging.compute_changes(overwritten_columns=reader.columns if options.clear_missing else [])
    checks.check_required_values()
    row_counts = _apply_changes(options.kind, staging, checks)

    if row_counts.added or row_counts.changed:
        if options.kind is DatasetKind.OBSERVATIONS:
            refresh_observation_dates(session)
        publish_weather_change(session)
    return ImportSummary(row_counts, reader.header.list_ignored_labels())


def _define_dataset(session: Session, options: ImportOptions, today: date) -> Dataset:
    if options.kind is DatasetKind.STATIONS:
        return define_stations(set(session.exec(select(RegionRecord.id))))
    station_ids = set(session.exec(select(StationRecord.id)))
    if options.station_id is not None and options.station_id not in station_ids:
        message = "the given station is unknown; load it with import-stations first"
        raise ImportRefusedError([Problem(message, value=options.station_id)])
    if options.kind is DatasetKind.NORMALS:
        return define_normals(station_ids)
    return define_observations(station_ids, today)


def _apply_changes(kind: DatasetKind, staging: Staging, checks: StagingChecks) -> RowCounts:
    if kind is DatasetKind.STATIONS:
        checks.check_prefecture_codes()
        checks.check_single_trial_station()
        # The unique index is checked row by row, so the previous trial station is cleared first.
        staging.execute_statement("""
            UPDATE station SET is_trial = false
            WHERE is_trial AND id IN (SELECT id FROM import_change WHERE NOT is_trial)
        """)
        return staging.apply_changes()

    checks.check_temperature_order()
    row_counts = staging.apply_changes()
    if kind is DatasetKind.NORMALS:
        checks.check_complete_normals()
    return row_counts
