from tests.imports.files import CLEAN_LINES, join_lines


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
