"""Statements whose result is a finished JSON body.

PostgreSQL builds the JSON, because converting each value to a Python object and back would take
most of a request's time. The keys come from the response schemas.
"""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Date,
    Integer,
    ScalarSelect,
    Select,
    String,
    Text,
    bindparam,
    cast,
    func,
    literal_column,
    select,
)
from sqlmodel import SQLModel

from minoribi.schemas import ApiSchema
from minoribi.weather.constants import NORMAL_DAY_COUNT
from minoribi.weather.models import DailyNormal, DailyObservation, RegionRecord, StationRecord
from minoribi.weather.schemas import MeanSeries, NormalSeries, Region, Station, StationCatalog

station_id = bindparam("station_id", type_=String)
start_date = bindparam("start_date", type_=Date)
end_date = bindparam("end_date", type_=Date)

regions = SQLModel.metadata.tables[str(RegionRecord.__tablename__)]
stations = SQLModel.metadata.tables[str(StationRecord.__tablename__)]
observations = SQLModel.metadata.tables[str(DailyObservation.__tablename__)]
normals = SQLModel.metadata.tables[str(DailyNormal.__tablename__)]


def select_fields(
    schema: type[ApiSchema], columns: Mapping[str, ColumnElement[Any]]
) -> Select[*tuple[Any, ...]]:
    """Select the entry of `columns` for each field of `schema`, labelled with its JSON key."""
    return select(
        *(columns[name].label(field.alias) for name, field in schema.model_fields.items())
    )


def to_json_object(single_row: Select[*tuple[Any, ...]]) -> ScalarSelect[str]:
    row = single_row.subquery().table_valued()
    return select(cast(func.row_to_json(row), Text)).scalar_subquery()


def to_json_array(rows: Select[*tuple[Any, ...]]) -> ScalarSelect[Any]:
    row = rows.subquery().table_valued()
    array_json = func.coalesce(func.array_to_json(func.array_agg(row)), literal_column("'[]'"))
    return select(array_json).scalar_subquery()


def aggregate_columns(rows: Select[*tuple[Any, ...]]) -> dict[str, ColumnElement[Any]]:
    """Collect each column of the ordered `rows` in an array."""
    return {column.name: func.array_agg(column) for column in rows.subquery().columns}


def select_catalog_json() -> ScalarSelect[str]:
    region_rows = select_fields(Region, {**regions.columns, "order": regions.c.sort_order})
    station_rows = select_fields(Station, {**stations.columns})
    columns = {
        "regions": to_json_array(region_rows.order_by(regions.c.sort_order)),
        "stations": to_json_array(station_rows.order_by(stations.c.id)),
    }
    return to_json_object(select_fields(StationCatalog, columns))


def select_series_json(schema: type[MeanSeries]) -> ScalarSelect[str]:
    """Build `schema` for the parameters station_id, start_date and end_date."""
    last_index = cast(end_date - start_date, Integer)
    days = func.generate_series(0, last_index).table_valued("day_index").render_derived()
    stored = (
        select(observations)
        .where(
            observations.c.station_id == station_id,
            observations.c.date.between(start_date, end_date),
        )
        .subquery()
    )
    # FULL gives the same rows as LEFT here, but rules out a nested loop, which the planner picks
    # when its statistics are stale and which takes quadratic time.
    joined = days.join(stored, stored.c.date - start_date == days.c.day_index, full=True)
    elements = [column for column in stored.columns if not column.primary_key]
    rows = (
        select(*(column for column in elements if column.name in schema.model_fields))
        .select_from(joined)
        .order_by(days.c.day_index)
    )
    columns = {**aggregate_columns(rows), "station_id": station_id, "start_date": start_date}
    return to_json_object(select_fields(schema, columns))


def select_normals_json() -> ColumnElement[str]:
    """Build NormalSeries for the parameter station_id, or an empty string if any day is missing."""
    rows = (
        select(normals)
        .where(normals.c.station_id == station_id, normals.c.month_day != "02-29")
        .order_by(normals.c.month_day)
    )
    series = select_fields(NormalSeries, {**aggregate_columns(rows), "station_id": station_id})
    return func.coalesce(to_json_object(series.having(func.count() == NORMAL_DAY_COUNT)), "")
