from datetime import date

from minoribi.imports import bulk_copy
from minoribi.imports.staging import RowCounts
from tests.imports.files import (
    CLEAN_LINES,
    EBINA_LINE,
    STATION_HEADER,
    build_long_observations,
    build_observations,
    join_lines,
)
from tests.support.updates import connect_to_updates

FULL_DAY = "tokyo,2026-07-01,25.3,29.9,21.6,12.5,8.1"
ELEMENTS = "mean_c, max_c, min_c, precip_mm, sunshine_h"
SPAN = "id, first_observation_date::text, last_observation_date::text"


def test_observation_is_stored_as_written(run_import, read_table):
    run_import("observations", build_observations(FULL_DAY))

    assert read_table("observations") == [("tokyo", date(2026, 7, 1), 25.3, 29.9, 21.6, 12.5, 8.1)]


def test_station_is_stored_as_written(run_import, read_table):
    run_import("stations", join_lines(STATION_HEADER, EBINA_LINE))

    expected = (
        "ebina",
        "kanagawa",
        14,
        "海老名",
        "エビナ",
        "Ebina",
        35.45,
        139.39,
        20,
        True,
        False,
    )
    assert read_table("stations")[0] == (*expected, None, None)


def test_imported_normals_are_served(run_import, client):
    content = join_lines(*CLEAN_LINES["normals"]).replace("tokyo", "yokohama")
    run_import("normals", content + "yokohama,02-29,7.0,,,,\n")

    assert client.get("/normals?stationId=yokohama").json()["meanC"] == [15.5] * 365


def test_summary_counts_added_changed_and_unchanged_rows(run_import):
    run_import("observations", build_long_observations("tokyo", 5))
    corrected = build_long_observations("tokyo", 7).replace("15.0", "15.5", 1)

    assert run_import("observations", corrected).row_counts == RowCounts(2, 1, 4)


def test_rows_of_every_copy_batch_are_stored(run_import, read_table, monkeypatch):
    monkeypatch.setattr(bulk_copy, "BATCH_ROW_COUNT", 3)

    run_import("observations", build_long_observations("tokyo", 10))

    assert len(read_table("observations")) == 10


def test_identical_repeat_of_a_row_is_stored_once(run_import):
    summary = run_import("observations", build_observations(FULL_DAY, FULL_DAY))

    assert summary.row_counts == RowCounts(added=1, changed=0, unchanged=1)


def test_absent_columns_keep_their_stored_values(run_import, read_table):
    run_import("observations", build_observations(FULL_DAY))

    run_import("observations", "年月日,平均気温(℃)\n2026/7/1,26\n", station_id="tokyo")

    assert read_table("observations", ELEMENTS) == [(26, 29.9, 21.6, 12.5, 8.1)]


def test_missing_value_keeps_the_stored_one(run_import, read_table):
    run_import("observations", build_observations(FULL_DAY))

    run_import("observations", build_observations("tokyo,2026-07-01,26,///,,NA,3.0]"))

    assert read_table("observations", ELEMENTS) == [(26, 29.9, 21.6, 12.5, 8.1)]


def test_clear_missing_erases_only_the_columns_of_the_file(run_import, read_table):
    run_import("observations", build_observations(FULL_DAY))

    run_import("observations", "date,max_c\n2026-07-01,\n", station_id="tokyo", clear_missing=True)

    assert read_table("observations", ELEMENTS) == [(25.3, None, 21.6, 12.5, 8.1)]


def test_clearing_every_value_removes_the_day(run_import, read_table):
    run_import("observations", build_observations(FULL_DAY))

    run_import("observations", build_observations("tokyo,2026-07-01,,,,,"), clear_missing=True)

    assert read_table("observations") == []


def test_clear_missing_cannot_erase_a_normal_mean(run_import, get_problems):
    run_import("normals", join_lines(*CLEAN_LINES["normals"]))

    content = "station_id,month_day,mean_c\ntokyo,01-01,\n"
    [problem] = get_problems("normals", content, clear_missing=True)

    assert problem.column == "mean_c"


def test_partial_normals_file_corrects_stored_normals(run_import, read_table):
    run_import("normals", join_lines(*CLEAN_LINES["normals"]))

    run_import("normals", "月日,最高気温\n1月1日,18\n", station_id="tokyo")

    assert read_table("normals", ELEMENTS)[0] == (15.5, 18, -1.2, 4, 5.5)


def test_partial_stations_file_corrects_a_stored_station(run_import, read_table):
    run_import("stations", "station_id,name_en\ntokyo,Central Tokyo\n")

    assert ("tokyo", "観測所", "Central Tokyo") in read_table("stations", "id, name, name_en")


def test_trial_can_move_to_another_station(run_import, read_table):
    run_import("stations", "station_id,is_trial\nosaka,true\nyokohama,false\n")

    expected = [("osaka", True), ("tokyo", False), ("yokohama", False)]
    assert read_table("stations", "id, is_trial") == expected


def test_station_span_covers_the_days_with_values(run_import, read_table):
    lines = ["tokyo,2026-07-09,,,,,", "tokyo,2026-07-04,24,,,,", FULL_DAY]

    run_import("observations", build_observations(*lines))

    assert ("tokyo", "2026-07-01", "2026-07-04") in read_table("stations", SPAN)


def test_station_update_keeps_its_span(run_import, read_table):
    run_import("observations", build_observations(FULL_DAY))

    run_import("stations", "station_id,elevation_m\ntokyo,25\n")

    assert ("tokyo", "2026-07-01", "2026-07-01") in read_table("stations", SPAN)


def test_import_is_announced_to_open_apps(run_import, client):
    with connect_to_updates(client) as websocket:
        run_import("observations", build_observations(FULL_DAY))

        assert websocket.receive_json()["type"] == "observations"
