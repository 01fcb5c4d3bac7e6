from datetime import date
from typing import Annotated

from pydantic import Field

from minoribi.schemas import ApiSchema

StationId = Annotated[str, Field(min_length=1, max_length=64, pattern=r"^[^\x00-\x1f]*$")]


class Region(ApiSchema):
    id: str
    prefecture_code: int
    name: str
    name_en: str
    order: int


class Station(ApiSchema):
    id: str
    region_id: str
    prefecture_code: int
    name: str
    name_kana: str
    name_en: str
    lat: float
    lon: float
    elevation_m: float
    has_sunshine: bool
    is_trial: bool
    first_observation_date: date | None
    last_observation_date: date | None


class StationCatalog(ApiSchema):
    regions: list[Region]
    stations: list[Station]


class MeanSeries(ApiSchema):
    """One entry per calendar day from `startDate` on; null where no value is stored."""

    station_id: str
    start_date: date
    mean_c: list[float | None]


class ObservationSeries(MeanSeries):
    """One entry per calendar day from `startDate` on; null where no value is stored."""

    max_c: list[float | None]
    min_c: list[float | None]
    precip_mm: list[float | None]
    sunshine_h: list[float | None]


class NormalSeries(ApiSchema):
    """365 entries, from 01-01 to 12-31 without 02-29."""

    station_id: str
    month_day: list[str]
    mean_c: list[float]
    max_c: list[float | None]
    min_c: list[float | None]
    precip_mm: list[float | None]
    sunshine_h: list[float | None]
