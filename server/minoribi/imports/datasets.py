"""The three kinds of file: their columns, accepted headers and limits."""

from collections.abc import Callable, Collection
from dataclasses import dataclass, replace
from datetime import date
from enum import StrEnum
from functools import partial

from minoribi.imports import cells

CellParser = Callable[[str], object]


class DatasetKind(StrEnum):
    STATIONS = "stations"
    OBSERVATIONS = "observations"
    NORMALS = "normals"


@dataclass(frozen=True)
class Column:
    name: str
    sql_type: str
    parse: CellParser
    # The first header is the documented one.
    headers: tuple[str, ...]
    # The units that may follow a value, or a header in brackets, in normalized form.
    units: tuple[str, ...] = ()
    is_required: bool = False


@dataclass(frozen=True)
class Dataset:
    table_name: str
    key_columns: tuple[Column, ...]
    value_columns: tuple[Column, ...]

    @property
    def columns(self) -> tuple[Column, ...]:
        return self.key_columns + self.value_columns


def _define_temperature(name: str, *headers: str) -> Column:
    units = ("°c", "c", "degc", "度")
    parse = partial(cells.parse_number, minimum=-60, maximum=60, units=units)
    return Column(name, "float8", parse, (name, *headers), units)


def _define_amount(name: str, maximum: int, units: tuple[str, ...], *headers: str) -> Column:
    parse = partial(cells.parse_number, minimum=0, maximum=maximum, units=units, is_amount=True)
    return Column(name, "float8", parse, (name, *headers), units)


def _define_position(
    name: str, minimum: int, maximum: int, units: tuple[str, ...], *headers: str
) -> Column:
    parse = partial(cells.parse_number, minimum=minimum, maximum=maximum, decimals=6, units=units)
    return Column(name, "float8", parse, (name, *headers), units)


STATION_ID_HEADERS = ("station_id", "地点番号", "観測所番号", "地点id")
DEGREE_UNITS = ("°", "deg", "度")

MEAN_COLUMN = _define_temperature("mean_c", "平均気温", "日平均気温")
OTHER_ELEMENT_COLUMNS = (
    _define_temperature("max_c", "最高気温", "日最高気温"),
    _define_temperature("min_c", "最低気温", "日最低気温"),
    _define_amount("precip_mm", 1500, ("mm",), "降水量", "日降水量", "降水量の合計"),
    _define_amount("sunshine_h", 24, ("h", "hr", "hours", "時間"), "日照時間"),
)


def define_stations(region_ids: Collection[str]) -> Dataset:
    parse_region_id = partial(cells.parse_region_id, region_ids=region_ids)
    value_columns = (
        Column("region_id", "text", parse_region_id, ("region_id", "地域id")),
        Column(
            "prefecture_code",
            "int4",
            cells.parse_prefecture_code,
            ("prefecture_code", "都道府県コード"),
        ),
        Column("name", "text", cells.parse_name, ("name", "地点名", "観測所名")),
        Column("name_kana", "text", cells.parse_name, ("name_kana", "カナ", "カタカナ名")),
        Column("name_en", "text", cells.parse_name, ("name_en", "ローマ字", "英語名")),
        # The ranges cover Japan, so swapped coordinates are refused.
        _define_position("lat", 20, 46, DEGREE_UNITS, "latitude", "緯度"),
        _define_position("lon", 122, 154, DEGREE_UNITS, "longitude", "経度"),
        _define_position("elevation_m", -100, 4000, ("m",), "標高"),
        Column("has_sunshine", "bool", cells.parse_boolean, ("has_sunshine",)),
        Column("is_trial", "bool", cells.parse_boolean, ("is_trial",)),
    )
    return Dataset(
        table_name="station",
        key_columns=(Column("id", "text", cells.parse_identifier, STATION_ID_HEADERS),),
        value_columns=tuple(replace(column, is_required=True) for column in value_columns),
    )


def define_observations(station_ids: Collection[str], today: date) -> Dataset:
    # "日" is recognized so that a table of day numbers is refused with that cause.
    headers = ("date", "年月日", "日付", "日")
    date_column = Column("date", "date", partial(cells.parse_past_date, today=today), headers)
    return Dataset(
        table_name="daily_observation",
        key_columns=(_define_station_reference(station_ids), date_column),
        value_columns=(MEAN_COLUMN, *OTHER_ELEMENT_COLUMNS),
    )


def define_normals(station_ids: Collection[str]) -> Dataset:
    headers = ("month_day", "月日", "日付", "年月日", "日")
    month_day_column = Column("month_day", "text", cells.parse_month_day, headers)
    return Dataset(
        table_name="daily_normal",
        key_columns=(_define_station_reference(station_ids), month_day_column),
        value_columns=(replace(MEAN_COLUMN, is_required=True), *OTHER_ELEMENT_COLUMNS),
    )


def _define_station_reference(station_ids: Collection[str]) -> Column:
    parse = partial(cells.parse_station_id, station_ids=station_ids)
    return Column("station_id", "text", parse, STATION_ID_HEADERS)
