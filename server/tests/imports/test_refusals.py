"""get_problems also asserts that a refused file writes nothing."""

import pytest

from minoribi.imports.problems import MAX_PROBLEM_COUNT, Problem
from tests.imports.files import (
    CLEAN_LINES,
    EBINA_LINE,
    NERIMA_LINE,
    STATION_HEADER,
    build_long_observations,
    build_observations,
    join_lines,
)

VALID_LINE = "tokyo,2026-07-01,25.3,29.9,21.6,0.0,8.1"


def get_location(problem):
    return problem.line_number, problem.column, problem.value


@pytest.mark.parametrize(
    ("line", "column", "value", "cause"),
    [
        ("nowhere,2026-07-02,25,,,,", "station_id", "nowhere", "unknown station"),
        ("tokyo,2026-08-26,25,,,,", "date", "2026-08-26", "future"),
        ("tokyo,03/04/2026,25,,,,", "date", "03/04/2026", "ambiguous"),
        ("tokyo,2026-07-02,999,,,,", "mean_c", "999", "outside the range"),
        ("tokyo,2026-07-02,NaN,,,,", "mean_c", "NaN", "not a number"),
        ("tokyo,2026-07-02,25,20.5,21.5,,", "min_c", "21.5", "above the maximum"),
        ("tokyo,2026-07-02,25,,,-1,", "precip_mm", "-1", "outside the range"),
        ("tokyo,2026-07-02,25,,,,24.1", "sunshine_h", "24.1", "outside the range"),
        ("tokyo,2026/7/1,26,,,,", "date", "2026-07-01", "repeats line 2"),
        ("tokyo,2026-07-02,2", None, "tokyo,2026-07-02,2", "3 cells"),
        ("tokyo,2026-07-02,25,3,29,9,0,8", None, "tokyo,2026-07-02,25,3,29,9,0,8", "8 cells"),
        ('tokyo,2026-07-02,"25,,,,', None, None, "malformed CSV"),
    ],
)
def test_invalid_observation_is_located(get_problems, line, column, value, cause):
    [problem] = get_problems("observations", build_observations(VALID_LINE, line))

    assert get_location(problem) == (3, column, value)
    assert cause in problem.message


@pytest.mark.parametrize(
    ("valid_cell", "invalid_cell", "column", "cause"),
    [
        ("nerima", "neri ma", "station_id", "not an id"),
        ("nerima", "ebina", "station_id", "repeats line 2"),
        ("tokyo", "edo", "region_id", "unknown region"),
        ("13", "27", "prefecture_code", "region tokyo is in prefecture 13"),
        ("練馬", "", "name", "required"),
        ("練馬", "練\x00馬", "name", "control character"),
        ("35.74", "139.65", "lat", "outside the range"),
        ("false", "maybe", "has_sunshine", "not true or false"),
    ],
)
def test_invalid_station_is_located(get_problems, valid_cell, invalid_cell, column, cause):
    line = NERIMA_LINE.replace(valid_cell, invalid_cell, 1)

    [problem] = get_problems("stations", join_lines(STATION_HEADER, EBINA_LINE, line))

    assert get_location(problem) == (3, column, invalid_cell)
    assert cause in problem.message


@pytest.mark.parametrize(
    ("line", "column", "value", "cause"),
    [
        ("nowhere,02-29,5,,,,", "station_id", "nowhere", "unknown station"),
        ("tokyo,02-30,5,,,,", "month_day", "02-30", "no such day"),
        ("tokyo,02-29,,9,1,,", "mean_c", "", "required"),
        ("tokyo,02-29,5,1.5,9.5,,", "min_c", "9.5", "above the maximum"),
        ("tokyo,1/1,5,,,,", "month_day", "01-01", "repeats line 2"),
        ("osaka,01-01,5,,,,", "station_id", "osaka", "364 of 365 days, the first being 01-02"),
    ],
)
def test_invalid_normal_is_located(get_problems, line, column, value, cause):
    [problem] = get_problems("normals", join_lines(*CLEAN_LINES["normals"], line))

    assert get_location(problem) == (367, column, value)
    assert cause in problem.message


def test_new_station_needs_every_column(get_problems):
    [problem] = get_problems("stations", "station_id,region_id\nebina,kanagawa\n")

    assert (problem.column, problem.message) == (
        "prefecture_code",
        "a new row requires this column",
    )


def test_second_trial_station_is_refused(get_problems):
    line = EBINA_LINE.replace("true,false", "true,true")

    [problem] = get_problems("stations", join_lines(STATION_HEADER, line))

    assert get_location(problem) == (2, "is_trial", "true")
    assert "yokohama is the trial station" in problem.message


def test_maximum_below_the_stored_minimum_is_refused(run_import, get_problems):
    run_import("observations", build_observations(VALID_LINE))

    [problem] = get_problems("observations", "日付,最高気温\n2026/7/1,20.5\n", station_id="tokyo")

    assert get_location(problem) == (2, "最高気温", "20.5")


@pytest.mark.parametrize(
    ("content", "cause"),
    [
        ("年月日,平均気温(℃),平均気温(℃)\n2026/7/1,24.0,8\n", "repeated column"),
        ("日,日平均気温(℃)\n1,24.0\n", "day number without a year and month"),
        ("date,mean_c (°F)\n2026-07-01,50\n", "unsupported unit"),
        ("date,humidity\n2026-07-01,50\n", "no value column"),
        ("mean_c,max_c\n20,25\n", "no date column"),
        ("date,mean_c\n", "no rows"),
        ("2026-07-01,20\n", "no header"),
        ("", "no header"),
        ("station_id,date,mean_c\nosaka,2026-07-01,20\n", "differs from the given station"),
        (b"PK\x03\x04\x81\x00\x98\x20\xc3\x28", "not a text file"),
        pytest.param("x" * 1_000_000, "a line is longer than", id="endless line"),
    ],
)
def test_invalid_layout_names_its_cause(get_problems, content, cause):
    [problem] = get_problems("observations", content, station_id="tokyo")

    assert cause in problem.message


def test_first_of_two_tables_is_not_taken_for_a_title(get_problems):
    content = join_lines("date,mean_c", "2026-07-01,20", "date,mean_c,max_c", "2026-07-02,21,25")

    assert get_problems("observations", content, station_id="tokyo")[0].line_number == 3


def test_file_without_a_station_points_to_the_option(get_problems):
    [problem] = get_problems("observations", "date,mean_c\n2026-07-01,20\n")

    assert "--station" in problem.message


def test_unknown_given_station_is_refused(get_problems):
    [problem] = get_problems("observations", "date,mean_c\n2026-07-01,20\n", station_id="nowhere")

    assert problem.value == "nowhere"


def test_line_numbers_count_titles_and_empty_rows(get_problems):
    content = "Title\n\n" + build_observations("", "tokyo,2026-07-01,999,,,,")

    assert get_problems("observations", content)[0].line_number == 5


def test_every_invalid_cell_of_a_row_is_reported(get_problems):
    problems = get_problems("observations", build_observations("tokyo,2026-07-01,999,,,,25"))

    assert [problem.column for problem in problems] == ["mean_c", "sunshine_h"]


def test_problem_list_is_capped(get_problems):
    problems = get_problems("observations", build_long_observations("nowhere", 500))

    assert len(problems) == MAX_PROBLEM_COUNT


def test_problem_text_escapes_terminal_control_characters():
    problem = Problem("not a number", 3, "mean_c", "\x1b[2J")

    expected = "a.csv, line 3, column 'mean_c', value '\\x1b[2J': not a number"
    assert problem.format_text("a.csv") == expected
