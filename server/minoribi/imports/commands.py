from collections.abc import Sequence
from datetime import date
from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import Progress, SpinnerColumn, track
from sqlalchemy import Engine
from sqlmodel import select

from minoribi.clock import get_system_time, to_japan_date
from minoribi.database import open_command_engine, open_session
from minoribi.imports.cells import MIN_DATE
from minoribi.imports.data_report import find_data_problems
from minoribi.imports.datasets import DatasetKind
from minoribi.imports.importer import ImportOptions, ImportSummary, import_file
from minoribi.imports.normals_builder import MIN_YEAR_COUNT, build_normals
from minoribi.imports.problems import MAX_PROBLEM_COUNT, ImportRefusedError, quote_text
from minoribi.imports.staging import RowCounts
from minoribi.weather.models import StationRecord

commands = typer.Typer()

FILE_ARGUMENT = typer.Argument(exists=True, dir_okay=False, metavar="FILE")
FilePath = Annotated[Path, FILE_ARGUMENT]
FilePaths = Annotated[list[Path], FILE_ARGUMENT]
StationOption = Annotated[
    str | None, typer.Option("--station", help="The station of files without a station column.")
]
ClearMissingOption = Annotated[
    bool, typer.Option("--clear-missing", help="Erase a stored value where the file has none.")
]
DryRunOption = Annotated[bool, typer.Option("--dry-run", help="Report, but write nothing.")]
YearOption = Annotated[int, typer.Option(min=MIN_DATE.year, max=date.max.year)]


@commands.command()
def import_stations(path: FilePath, dry_run: DryRunOption = False) -> None:
    """Add and update stations."""
    _import_files([path], ImportOptions(DatasetKind.STATIONS), dry_run)


@commands.command()
def import_observations(
    paths: FilePaths,
    station_id: StationOption = None,
    clear_missing: ClearMissingOption = False,
    dry_run: DryRunOption = False,
) -> None:
    """Add and update daily observations, all or nothing per file."""
    options = ImportOptions(DatasetKind.OBSERVATIONS, station_id, clear_missing)
    _import_files(paths, options, dry_run)


@commands.command()
def import_normals(
    paths: FilePaths,
    station_id: StationOption = None,
    clear_missing: ClearMissingOption = False,
    dry_run: DryRunOption = False,
) -> None:
    """Add and update daily normals, all or nothing per file."""
    _import_files(paths, ImportOptions(DatasetKind.NORMALS, station_id, clear_missing), dry_run)


@commands.command("build-normals")
def build_station_normals(
    from_year: YearOption,
    to_year: YearOption,
    station_id: Annotated[str | None, typer.Option("--station", help="Default: all.")] = None,
    dry_run: DryRunOption = False,
) -> None:
    """Replace daily normals with ones computed from the stored observations."""
    if to_year - from_year + 1 < MIN_YEAR_COUNT:
        raise typer.BadParameter(f"--from-year to --to-year must span {MIN_YEAR_COUNT} years")
    with open_command_engine() as engine, open_session(engine) as session:
        station_ids = sorted(session.exec(select(StationRecord.id)))
        if station_id is not None:
            if station_id not in station_ids:
                raise typer.BadParameter(f"unknown station {quote_text(station_id)}")
            station_ids = [station_id]
        console = Console(stderr=True)
        tracked_ids = track(
            station_ids, "Normals", console=console, transient=True, disable=not console.is_terminal
        )
        summary = build_normals(session, tracked_ids, from_year, to_year)
        if dry_run:
            session.rollback()

    for refused_id, year_count in summary.refused_year_counts.items():
        typer.echo(
            f"{refused_id}: refused, too few years; every calendar day needs {MIN_YEAR_COUNT} "
            f"means in {from_year}-{to_year}, and one has {year_count}",
            err=True,
        )
    typer.echo(f"Normals: {_format_row_counts(summary.row_counts, dry_run)}")
    if summary.refused_year_counts:
        raise typer.Exit(1)


@commands.command()
def report_data(
    max_age_days: Annotated[
        int, typer.Option(min=1, help="A last observation older than this is stale.")
    ] = 2,
    gap_window_days: Annotated[
        int, typer.Option(min=1, max=50_000, help="How far back to look for gaps.")
    ] = 365,
) -> None:
    """List stations with stale data, gaps or no normals. Exits with 1 if there are any."""
    with open_command_engine() as engine, open_session(engine) as session:
        today = to_japan_date(get_system_time())
        stations = find_data_problems(session, today, max_age_days, gap_window_days)
    for station in stations:
        typer.echo(f"{station.station_id} {station.name}: {'; '.join(station.findings)}")
    typer.echo(f"Stations with problems: {len(stations)}")
    if stations:
        raise typer.Exit(1)


def _import_files(paths: Sequence[Path], options: ImportOptions, dry_run: bool) -> None:
    has_refused_file = False
    with open_command_engine() as engine:
        for path in paths:
            try:
                summary = _import_with_progress(engine, path, options, dry_run)
            except ImportRefusedError as error:
                has_refused_file = True
                _print_refusal(path, error)
                continue
            typer.echo(f"{path}: {_format_row_counts(summary.row_counts, dry_run)}")
            if summary.ignored_columns:
                labels = ", ".join(map(quote_text, summary.ignored_columns))
                typer.echo(f"{path}: ignored columns {labels}", err=True)
    if has_refused_file:
        raise typer.Exit(1)


def _import_with_progress(
    engine: Engine, path: Path, options: ImportOptions, dry_run: bool
) -> ImportSummary:
    console = Console(stderr=True)
    progress = Progress(
        SpinnerColumn(),
        *Progress.get_default_columns(),
        console=console,
        transient=True,
        disable=not console.is_terminal,
    )
    file_size = path.stat().st_size
    task_id = progress.add_task("Reading", total=file_size)

    def report_progress(byte_count: int) -> None:
        progress.update(task_id, completed=byte_count)
        if byte_count == file_size:
            progress.add_task("Checking and writing", total=None)

    with progress, open_session(engine) as session:
        today = to_japan_date(get_system_time())
        summary = import_file(session, path, options, today, report_progress)
        if dry_run:
            session.rollback()
    return summary


def _print_refusal(path: Path, error: ImportRefusedError) -> None:
    for problem in error.problems:
        typer.echo(problem.format_text(str(path)), err=True)
    if len(error.problems) == MAX_PROBLEM_COUNT:
        typer.echo(f"{path}: stopped after {MAX_PROBLEM_COUNT} problems", err=True)
    typer.echo(f"{path}: refused, nothing written", err=True)


def _format_row_counts(counts: RowCounts, dry_run: bool) -> str:
    suffix = " (dry run, nothing written)" if dry_run else ""
    return f"{counts.added} added, {counts.changed} changed, {counts.unchanged} unchanged{suffix}"
