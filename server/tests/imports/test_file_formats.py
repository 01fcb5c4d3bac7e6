"""However a spreadsheet saves a file, it imports like the clean one."""

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from minoribi.imports.lines import BLOCK_SIZE
from minoribi.imports.problems import ImportRefusedError
from minoribi.imports.staging import RowCounts
from tests.imports.files import (
    CLEAN_LINES,
    STATION_HEADER,
    build_long_observations,
    build_observations,
    join_lines,
)

TO_FULL_WIDTH_DIGITS = str.maketrans("0123456789.", "０１２３４５６７８９．")


def map_cells(lines, convert_cells):
    return join_lines(*(",".join(convert_cells(line.split(","))) for line in lines))


def encode_with_title(lines, encoding):
    return join_lines("観測所の一覧", *lines).encode(encoding)


VARIANTS = {
    "utf-8 with a byte order mark": lambda lines: join_lines(*lines).encode("utf-8-sig"),
    "utf-16": lambda lines: join_lines(*lines).encode("utf-16"),
    "big-endian utf-16": lambda lines: f"\ufeff{join_lines(*lines)}".encode("utf-16-be"),
    "cp932": lambda lines: encode_with_title(lines, "cp932"),
    "crlf": lambda lines: "\r\n".join(lines),
    "cr": lambda lines: "\r".join(lines),
    "tabs": lambda lines: join_lines(*lines).replace(",", "\t"),
    "semicolons": lambda lines: join_lines(*lines).replace(",", ";"),
    "empty rows": lambda lines: join_lines("", lines[0], "", ",,,,,,", *lines[1:], " ", ""),
    "title": lambda lines: join_lines("Weather; July, 2026", "date,2026-08-01", "", *lines),
    "header case and spaces": lambda lines: join_lines(
        lines[0].upper().replace("_", " ").replace(",", " , "), *lines[1:]
    ),
    "repeated header": lambda lines: join_lines(*lines[:2], f"\ufeff{lines[0]}", *lines[2:]),
    "reordered columns": lambda lines: map_cells(lines, reversed),
    "extra columns": lambda lines: map_cells(lines, lambda cells: ["memo", *cells, '"a,\nb"']),
    "trailing delimiters": lambda lines: join_lines(lines[0], *(f"{line},," for line in lines[1:])),
    "quoted cells": lambda lines: map_cells(lines, lambda cells: (f'"{cell}"' for cell in cells)),
    "full-width digits": lambda lines: join_lines(*lines).translate(TO_FULL_WIDTH_DIGITS),
}


@pytest.mark.parametrize("kind", CLEAN_LINES)
@pytest.mark.parametrize("variant", VARIANTS)
def test_variant_stores_what_the_clean_file_holds(run_import, kind, variant):
    lines = CLEAN_LINES[kind]
    run_import(kind, VARIANTS[variant](lines))

    summary = run_import(kind, join_lines(*lines))

    assert summary.row_counts == RowCounts(added=0, changed=0, unchanged=len(lines) - 1)


@pytest.mark.parametrize("date_header", ["年月日", "日付"])
@pytest.mark.parametrize("encoding", ["utf-8", "utf-16", "cp932"])
def test_japanese_headers_name_the_elements(run_import, read_table, date_header, encoding):
    content = join_lines(
        f"{date_header},平均気温(℃),最高気温,最低気温（℃）,降水量,日照時間(時間)",
        "2026年7月1日,25.3,29.9),×,--,8.1",
    )

    run_import("observations", content.encode(encoding), station_id="tokyo")

    columns = "date::text, mean_c, max_c, min_c, precip_mm, sunshine_h"
    assert read_table("observations", columns) == [("2026-07-01", 25.3, 29.9, None, 0, 8.1)]


@pytest.mark.parametrize("encoding", ["utf-8", "cp932"])
def test_first_non_ascii_character_may_come_late(run_import, encoding):
    content = build_long_observations("tokyo", 8000) + "tokyo,2026-07-01,25.3,×,,,\n"
    assert len(content) > 2 * BLOCK_SIZE

    assert run_import("observations", content.encode(encoding)).row_counts.added == 8001


@pytest.mark.parametrize("encoding", ["utf-8", "utf-16", "cp932"])
@pytest.mark.parametrize("title", ["", "a", "ab"])
def test_characters_may_span_read_blocks(run_import, encoding, title):
    content = f"{title}\n{build_long_observations('tokyo', 4000)}".translate(TO_FULL_WIDTH_DIGITS)

    assert run_import("observations", content.encode(encoding)).row_counts.added == 4000


@settings(max_examples=60)
@given(
    name=st.text("海老名練馬十勝表示能登髙ソポぁんー", min_size=1, max_size=6),
    encoding=st.sampled_from(["utf-8", "utf-8-sig", "utf-16", "cp932"]),
)
def test_name_survives_each_encoding(run_import, read_table, name, encoding):
    line = f"ebina,kanagawa,14,{name},エビナ,Ebina,35.45,139.39,20,true,false"

    run_import("stations", join_lines(STATION_HEADER, line).encode(encoding))

    assert ("ebina", name) in read_table("stations", "id, name")


def test_utf_8_that_is_also_valid_cp932_is_read_as_utf_8(run_import, read_table):
    run_import("stations", "station_id,name\ntokyo,支笏湖畔\n")

    assert ("tokyo", "支笏湖畔") in read_table("stations", "id, name")


@given(st.binary(max_size=40) | st.text('tokyo,;"\t\r\n\x002026-1.').map(str.encode))
def test_arbitrary_bytes_never_crash_the_import(run_import, content):
    valid_content = build_observations("tokyo,2026-07-01,25.3,,,,").encode()
    try:
        summary = run_import("observations", valid_content + content)
    except ImportRefusedError as error:
        problem_count = len(error.problems)
        assert problem_count > 0
    else:
        assert summary.row_counts.added + summary.row_counts.unchanged >= 1


def test_unrecognized_columns_are_reported(run_import):
    summary = run_import("observations", "station_id,date,mean_c,maxx\ntokyo,2026-07-01,25,30\n")

    assert summary.ignored_columns == ["maxx"]
