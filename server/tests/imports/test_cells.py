import math
from contextlib import suppress
from datetime import date
from functools import partial

import pytest
from hypothesis import given
from hypothesis import strategies as st

from minoribi.imports import cells
from tests.support.fakes import TODAY

TO_FULL_WIDTH = {code: code + 0xFEE0 for code in range(0x21, 0x7F)}

parse_temperature = partial(cells.parse_number, minimum=-60, maximum=60, units=["°c"])
parse_precipitation = partial(cells.parse_number, minimum=0, maximum=1500, is_amount=True)
parse_date = partial(cells.parse_past_date, today=TODAY)

past_dates = st.dates(date(1900, 1, 1), date(2026, 8, 24))
temperatures = st.integers(-600, 600).map(lambda tenths: tenths / 10)
cell_texts = st.text() | st.text("0123456789.,+-/)] e年月日−３")


@pytest.mark.parametrize("cell", ["", "  ", "///", "×", "NA", "n/a", "12.3]", "12.3 ]"])
def test_missing_marker_gives_no_value(cell):
    assert parse_temperature(cell) is None


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("12.3)", 12.3),
        ("12.3 )", 12.3),
        ("\u30001２．３ ", 12.3),
        ("+4", 4),
        ("-2.4E+00", -2.4),
        ("12.3 ℃", 12.3),
        ("−2.5", -2.5),
        ("－2.5", -2.5),
        ("12.300000000000001", 12.3),
    ],
)
def test_number_is_read(cell, expected):
    assert parse_temperature(cell) == expected


@pytest.mark.parametrize("cell", ["--", "-- )"])
def test_double_dash_is_zero_for_an_amount(cell):
    assert parse_precipitation(cell) == 0


def test_thousands_separator_is_read():
    assert parse_precipitation("1,012.5") == 1012.5


def test_decimal_comma_is_named():
    with pytest.raises(ValueError, match="decimal comma"):
        parse_temperature("12,3")


def test_numeric_id_written_as_a_float_is_read():
    assert cells.parse_identifier("12345.0") == "12345"


def test_negative_zero_becomes_zero():
    assert math.copysign(1, parse_temperature("-0.0")) == 1


@pytest.mark.parametrize("cell", ["NaN", "inf", "50°F", "0x10", "1_0", "12abc", "--", "1.2.3", "٣"])
def test_other_text_is_not_a_temperature(cell):
    with pytest.raises(ValueError, match="not a number"):
        parse_temperature(cell)


@given(temperatures)
def test_number_survives_full_width_digits(value):
    assert parse_temperature(str(value).translate(TO_FULL_WIDTH)) == value


@given(cell_texts)
def test_any_text_gives_a_number_in_range_or_a_value_error(cell):
    with suppress(ValueError):
        value = parse_temperature(cell)
        assert value is None or -60 <= value <= 60


@given(
    past_dates,
    st.sampled_from(
        [
            "{0:%Y-%m-%d}",
            "{0:%Y%m%d}",
            "{0.year}/{0.month}/{0.day}",
            "{0.year}.{0.month}.{0.day}",
            "{0.year}年{0.month}月{0.day}日",
            "{0.year}年{0.month}月{0.day}日(月)",
            "{0:%Y-%m-%d} 00:00:00",
        ]
    ),
    st.sampled_from([{}, TO_FULL_WIDTH]),
)
def test_date_is_read_in_each_format(day, template, translation):
    assert parse_date(template.format(day).translate(translation)) == day


@pytest.mark.parametrize(
    ("cell", "expected"), [("令和8年7月1日", "2026-07-01"), ("平成元年2月3日", "1989-02-03")]
)
def test_era_date_is_read(cell, expected):
    assert parse_date(cell).isoformat() == expected


@pytest.mark.parametrize(
    ("cell", "cause"),
    [
        ("03/04/2026", "ambiguous"),
        ("26/7/1", "ambiguous"),
        ("7", "day number without a year and month"),
        ("2026-02-29", "no such day"),
        ("2026-08-25", "unfinished"),
        ("9999-12-31", "future"),
        ("0001-01-01", "before 1900"),
        ("2026-07-01 15:00", "not a date"),
        ("", "not a date"),
    ],
)
def test_invalid_date_names_its_cause(cell, cause):
    with pytest.raises(ValueError, match=cause):
        parse_date(cell)


@given(cell_texts)
def test_any_text_gives_a_past_date_or_a_value_error(cell):
    with suppress(ValueError):
        assert cells.MIN_DATE <= parse_date(cell) < TODAY


@given(
    st.dates(date(2000, 1, 1), date(2000, 12, 31)),
    st.sampled_from(["{0:%m-%d}", "{0:%m%d}", "{0.month}/{0.day}", "{0.month}月{0.day}日"]),
)
def test_month_day_is_read_in_each_format(day, template):
    assert cells.parse_month_day(template.format(day)) == f"{day:%m-%d}"


def test_half_width_kana_become_full_width():
    assert cells.parse_name(" ｴﾋﾞﾅ ") == "エビナ"


@given(st.text())
def test_any_text_gives_a_storable_name_or_a_value_error(cell):
    with suppress(ValueError):
        name = cells.parse_name(cell)
        assert name is None or (name.isprintable() and len(name) <= cells.MAX_NAME_LENGTH)
