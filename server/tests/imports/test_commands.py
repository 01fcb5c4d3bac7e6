import pytest

from tests.imports.files import CLEAN_LINES, build_observations, join_lines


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
    invalid_path = write_file(build_observations("osaka,2026-07-01,999,,,,"), "wrong.csv")
    valid_path = write_file(build_observations("tokyo,2026-07-01,25,,,,"), "valid.csv")

    run_command("import-observations", invalid_path, valid_path)

    assert read_table("observations", "station_id") == [("tokyo",)]


def test_station_and_clear_missing_options_apply(run_command, run_import, write_file, read_table):
    run_import("observations", build_observations("tokyo,2026-07-01,25,30,,,"))
    path = write_file("date,max_c\n2026-07-01,\n")

    run_command("import-observations", path, "--station", "tokyo", "--clear-missing")

    assert read_table("observations", "mean_c, max_c") == [(25, None)]
