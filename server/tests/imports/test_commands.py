from datetime import date, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st
from typer.testing import CliRunner

from minoribi.cli import cli
from minoribi.imports import commands
from minoribi.imports.normals_builder import smooth_annual_cycle
from tests.imports.files import CLEAN_LINES, build_observations, join_lines

BUILD_NORMALS = ["build-normals", "--from-year", "2011", "--to-year", "2020"]


@pytest.fixture
def run_command(database_settings, stations, clock, monkeypatch):
    monkeypatch.setattr(commands, "get_system_time", clock)

    def run_command(*arguments):
        environment = {"DATABASE_URL": database_settings.libpq_url, "COLUMNS": "200"}
        return CliRunner().invoke(cli, list(map(str, arguments)), env=environment)

    return run_command


@pytest.fixture
def import_means(run_import):
    def import_means(first_date, last_date, get_mean, station_id="tokyo"):
        first_day, last_day = date.fromisoformat(first_date), date.fromisoformat(last_date)
        days = (first_day + timedelta(index) for index in range((last_day - first_day).days + 1))
        content = join_lines("date,mean_c", *(f"{day},{get_mean(day)}" for day in days))
        run_import("observations", content, station_id=station_id)

    return import_means


@pytest.mark.parametrize("kind", CLEAN_LINES)
def test_command_prints_its_summary(run_command, write_file, kind):
    path = write_file(join_lines(*CLEAN_LINES[kind]))

    result = run_command(f"import-{kind}", path)

    added_count = len(CLEAN_LINES[kind]) - 1
    assert result.stdout == f"{path}: {added_count} added, 0 changed, 0 unchanged\n"


@pytest.mark.parametrize("kind", CLEAN_LINES)
def test_dry_run_writes_nothing(run_command, write_file, read_table, kind):
    rows_before = read_table(kind)

    result = run_command(f"import-{kind}", write_file(join_lines(*CLEAN_LINES[kind])), "--dry-run")

    assert f"{len(CLEAN_LINES[kind]) - 1} added" in result.stdout
    assert read_table(kind) == rows_before


def test_refusal_names_file_line_column_and_value(run_command, write_file):
    path = write_file(build_observations("tokyo,2026-07-01,999,,,,"))

    result = run_command("import-observations", path)

    assert result.exit_code == 1
    assert f"{path}, line 2, column 'mean_c', value '999': outside the range" in result.stderr


def test_refused_file_does_not_stop_the_next(run_command, write_file, read_table):
    wrong_path = write_file(build_observations("osaka,2026-07-01,999,,,,"), "wrong.csv")
    valid_path = write_file(build_observations("tokyo,2026-07-01,25,,,,"), "valid.csv")

    run_command("import-observations", wrong_path, valid_path)

    assert read_table("observations", "station_id") == [("tokyo",)]


def test_station_and_clear_missing_options_apply(run_command, run_import, write_file, read_table):
    run_import("observations", build_observations("tokyo,2026-07-01,25,30,,,"))
    path = write_file("date,max_c\n2026-07-01,\n")

    run_command("import-observations", path, "--station", "tokyo", "--clear-missing")

    assert read_table("observations", "mean_c, max_c") == [(25, None)]


def test_normals_average_only_the_given_years(run_command, import_means, read_table):
    import_means("2009-01-01", "2021-12-31", lambda day: day.year - 2000)

    run_command(*BUILD_NORMALS, "--station", "tokyo")

    assert read_table("normals", "mean_c") == [(15.5,)] * 365


def test_normals_leave_out_29_february(run_command, import_means, read_table):
    import_means("2011-01-01", "2020-12-31", lambda day: 60 if f"{day:%m%d}" == "0229" else 0)

    run_command(*BUILD_NORMALS, "--station", "tokyo")

    assert read_table("normals", "mean_c") == [(0,)] * 365


def test_normals_are_smoothed_across_the_year_end(run_command, import_means, read_table):
    import_means("2011-01-01", "2020-12-31", lambda day: 60 if f"{day:%m%d}" == "0101" else 0)

    run_command(*BUILD_NORMALS, "--station", "tokyo")

    # Three 9-day passes give the centre day a weight of 61/729 and its neighbours 60/729.
    normals = dict(read_table("normals", "month_day, mean_c"))
    assert [normals[day] for day in ("12-31", "01-01", "01-02", "01-14")] == [4.9, 5.0, 4.9, 0]


def test_unobserved_element_gets_no_normal(run_command, import_means, read_table):
    import_means("2011-01-01", "2020-12-31", lambda day: 15)

    run_command(*BUILD_NORMALS, "--station", "tokyo")

    assert set(read_table("normals", "sunshine_h")) == {(None,)}


def test_unobserved_element_keeps_its_stored_normal(
    run_command, run_import, import_means, read_table
):
    run_import("normals", join_lines(*CLEAN_LINES["normals"]))
    import_means("2011-01-01", "2020-12-31", lambda day: 12)

    run_command(*BUILD_NORMALS, "--station", "tokyo")

    assert set(read_table("normals", "mean_c, sunshine_h")) == {(12, 5.5)}


def test_station_with_too_few_years_is_refused(run_command, import_means, read_table):
    import_means("2011-01-01", "2020-12-31", lambda day: 15)
    import_means("2013-06-01", "2020-12-31", lambda day: 15, station_id="osaka")

    result = run_command(*BUILD_NORMALS)

    assert result.exit_code == 1
    assert "osaka: refused, too few years" in result.stderr
    assert set(read_table("normals", "station_id")) == {("tokyo",)}


@given(st.lists(st.floats(-40, 40), min_size=9, max_size=60))
def test_smoothing_keeps_the_annual_total(values):
    assert sum(smooth_annual_cycle(values)) == pytest.approx(sum(values), abs=1e-6)


def get_report_line(result, station_id):
    return next((line for line in result.stdout.splitlines() if line.startswith(station_id)), None)


def test_report_lists_a_station_without_data(run_command):
    result = run_command("report-data")

    assert result.exit_code == 1
    assert get_report_line(result, "tokyo") == "tokyo 観測所: no observations; no normals"


def test_report_lists_stale_data(run_command, import_means):
    import_means("2026-08-01", "2026-08-20", lambda day: 25)

    line = get_report_line(run_command("report-data"), "tokyo")

    assert "stale: last observation 2026-08-20, 5 days ago" in line


def test_report_counts_gaps_inside_the_window(run_command, import_means):
    import_means("2026-06-01", "2026-08-24", lambda day: "" if day.day in (10, 11) else 25)

    line = get_report_line(run_command("report-data", "--gap-window-days", "60"), "tokyo")

    assert "gaps: 4, the first on 2026-07-10" in line


def test_report_omits_a_complete_station(run_command, run_import, import_means):
    import_means("2026-08-01", "2026-08-24", lambda day: 25)
    run_import("normals", join_lines(*CLEAN_LINES["normals"]))

    assert get_report_line(run_command("report-data"), "tokyo") is None
