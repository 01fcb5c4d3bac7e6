from datetime import date
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response
from sqlalchemy import select

from minoribi.api.dependencies import Context
from minoribi.api.revalidation import build_revalidated_response
from minoribi.errors import NotFoundError, ValidationFailedError
from minoribi.schemas import FieldError, IsoDateValidator
from minoribi.weather.access import StationReader, restrict_to_accessible_station
from minoribi.weather.queries import select_catalog_json, select_normals_json, select_series_json
from minoribi.weather.schemas import (
    MeanSeries,
    NormalSeries,
    ObservationSeries,
    StationCatalog,
    StationId,
)

MAX_DAY_COUNT = 7500

CATALOG_STATEMENT = select(select_catalog_json())
OBSERVATIONS_STATEMENT = restrict_to_accessible_station(select_series_json(ObservationSeries))
MEANS_STATEMENT = restrict_to_accessible_station(select_series_json(MeanSeries))
NORMALS_STATEMENT = restrict_to_accessible_station(select_normals_json())

StationIdQuery = Annotated[StationId, Query(alias="stationId")]
FromQuery = Annotated[date, Query(alias="from", ge=date(1800, 1, 1)), IsoDateValidator]
ToQuery = Annotated[date, Query(alias="to", le=date(2199, 12, 31)), IsoDateValidator]

router = APIRouter(tags=["weather"])


@router.get("/stations", response_model=StationCatalog)
async def list_stations(request: Request, context: Context) -> Response:
    result = await context.read_pool.execute_statement(CATALOG_STATEMENT)
    return build_revalidated_response(request, result.scalar_one())


@router.get("/observations", response_model=ObservationSeries)
async def get_observations(
    request: Request,
    reader: StationReader,
    station_id: StationIdQuery,
    start_date: FromQuery,
    end_date: ToQuery,
) -> Response:
    """Return all elements for the days `from` to `to`, inclusive: at most 7,500 days."""
    check_date_range(start_date, end_date)
    body = await reader.fetch_json(
        OBSERVATIONS_STATEMENT, station_id, start_date=start_date, end_date=end_date
    )
    return build_revalidated_response(request, body)


@router.get("/observations/means", response_model=MeanSeries)
async def get_mean_history(
    request: Request,
    reader: StationReader,
    station_id: StationIdQuery,
    start_date: FromQuery,
    end_date: ToQuery,
) -> Response:
    """Return mean temperatures for the days `from` to `to`, inclusive: at most 7,500 days."""
    check_date_range(start_date, end_date)
    body = await reader.fetch_json(
        MEANS_STATEMENT, station_id, start_date=start_date, end_date=end_date
    )
    return build_revalidated_response(request, body)


@router.get("/normals", response_model=NormalSeries)
async def get_normals(
    request: Request, reader: StationReader, station_id: StationIdQuery
) -> Response:
    body = await reader.fetch_json(NORMALS_STATEMENT, station_id)
    if not body:
        raise NotFoundError("normals_missing", f"Station {station_id!r} has no complete normals")
    return build_revalidated_response(request, body)


def check_date_range(start_date: date, end_date: date) -> None:
    day_count = (end_date - start_date).days + 1
    if day_count < 1:
        message = f"{end_date} is earlier than from ({start_date})"
        raise ValidationFailedError(FieldError(field="to", code="date_order", message=message))
    if day_count > MAX_DAY_COUNT:
        message = f"the range has {day_count} days; the maximum is {MAX_DAY_COUNT}"
        raise ValidationFailedError(FieldError(field="to", code="range_too_long", message=message))
