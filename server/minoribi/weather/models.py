import datetime as dt

from sqlalchemy import Double, Index, Text, text
from sqlmodel import Field, SQLModel


class StationIdText(Text):
    """Station ids compare bytewise, which is faster in indexes than a locale's collation."""

    def __init__(self) -> None:
        super().__init__(collation="C")


class RegionRecord(SQLModel, table=True):
    __tablename__ = "region"

    id: str = Field(primary_key=True)
    prefecture_code: int
    name: str
    name_en: str
    sort_order: int = Field(unique=True)


class StationRecord(SQLModel, table=True):
    __tablename__ = "station"
    __table_args__ = (
        Index(
            "station_single_trial_idx", "is_trial", unique=True, postgresql_where=text("is_trial")
        ),
    )

    id: str = Field(primary_key=True, sa_type=StationIdText)
    region_id: str = Field(foreign_key="region.id")
    prefecture_code: int
    name: str
    name_kana: str
    name_en: str
    lat: float = Field(sa_type=Double)
    lon: float = Field(sa_type=Double)
    elevation_m: float = Field(sa_type=Double)
    has_sunshine: bool
    is_trial: bool
    first_observation_date: dt.date | None = None
    last_observation_date: dt.date | None = None


class DailyObservation(SQLModel, table=True):
    __tablename__ = "daily_observation"

    # No foreign key: its per-row trigger would dominate a bulk import, which checks the ids itself.
    station_id: str = Field(primary_key=True, sa_type=StationIdText)
    date: dt.date = Field(primary_key=True)
    mean_c: float | None = Field(default=None, sa_type=Double)
    max_c: float | None = Field(default=None, sa_type=Double)
    min_c: float | None = Field(default=None, sa_type=Double)
    precip_mm: float | None = Field(default=None, sa_type=Double)
    sunshine_h: float | None = Field(default=None, sa_type=Double)


class DailyNormal(SQLModel, table=True):
    __tablename__ = "daily_normal"

    station_id: str = Field(primary_key=True, sa_type=StationIdText, foreign_key="station.id")
    month_day: str = Field(primary_key=True, max_length=5)
    mean_c: float = Field(sa_type=Double)
    max_c: float | None = Field(default=None, sa_type=Double)
    min_c: float | None = Field(default=None, sa_type=Double)
    precip_mm: float | None = Field(default=None, sa_type=Double)
    sunshine_h: float | None = Field(default=None, sa_type=Double)
