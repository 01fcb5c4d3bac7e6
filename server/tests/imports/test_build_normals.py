import pytest
from hypothesis import given
from hypothesis import strategies as st

from minoribi.imports.normals_builder import smooth_annual_cycle
from tests.imports.files import CLEAN_LINES, join_lines

BUILD_NORMALS = ["build-normals", "--from-year", "2011", "--to-year", "2020"]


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
