from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Double
from sqlmodel import Field, SQLModel


class SimulationRecord(SQLModel, table=True):
    __tablename__ = "simulation"

    # Clients choose the id. With the owner in the key, a reused id cannot reach another user's row.
    user_id: UUID = Field(primary_key=True, foreign_key="user_profile.id", ondelete="CASCADE")
    id: UUID = Field(primary_key=True)
    name: str
    station_id: str
    pattern: int
    start_date: date | None
    end_date: date | None
    target_cd: float | None = Field(sa_type=Double)
    base_c: float | None = Field(sa_type=Double)
    reference_today: date
    result_start: date
    result_end: date | None
    result_total: float = Field(sa_type=Double)
    status: str
    is_reference_date_fixed: bool
    base_method: str
    upper_cutoff_c: float | None = Field(sa_type=Double)
    field_offset_c: float = Field(sa_type=Double)
    forecast_offset_c: float = Field(sa_type=Double)
    second_target_cd: float | None = Field(sa_type=Double)
    preset_id: str | None
    reminder_days_before: int | None
    created_at: datetime
    updated_at: datetime


class SimulationTombstone(SQLModel, table=True):
    """Keeps a phone that was offline from restoring a simulation deleted on another."""

    __tablename__ = "simulation_tombstone"

    user_id: UUID = Field(primary_key=True, foreign_key="user_profile.id", ondelete="CASCADE")
    id: UUID = Field(primary_key=True)
