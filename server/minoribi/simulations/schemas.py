from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StrictBool, StrictFloat, StrictInt, StringConstraints

from minoribi.schemas import ApiSchema, DeviceTime, IsoDateValidator
from minoribi.weather.schemas import StationId

Name = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=40)]
Pattern = Literal[1, 2, 3]
Status = Literal["reached", "notReached"]
BaseMethod = Literal["threshold", "subtract"]
InputDate = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2100, 12, 31)), IsoDateValidator]
# A result can fall up to 731 days outside the range of InputDate.
ResultDate = Annotated[date, Field(ge=date(1897, 1, 1), le=date(2103, 12, 31)), IsoDateValidator]
Target = Annotated[StrictFloat, Field(gt=0, le=20_000)]
Total = Annotated[StrictFloat, Field(ge=-100_000, le=100_000)]
BaseTemperature = Annotated[StrictFloat, Field(ge=0, le=40)]
UpperCutoff = Annotated[StrictFloat, Field(ge=0, le=50)]
Offset = Annotated[StrictFloat, Field(ge=-10, le=10)]
PresetId = Annotated[str, Field(max_length=64)]
ReminderDays = Annotated[StrictInt, Field(ge=0, le=30)]


class SimulationFields(ApiSchema):
    name: Name
    station_id: StationId
    pattern: Pattern
    start_date: InputDate | None = None
    end_date: InputDate | None = None
    target_cd: Target | None = Field(default=None, alias="targetCD")
    base_c: BaseTemperature | None = None
    reference_today: InputDate
    result_start: ResultDate
    result_end: ResultDate | None = None
    result_total: Total
    status: Status
    is_reference_date_fixed: StrictBool = False
    base_method: BaseMethod = "threshold"
    upper_cutoff_c: UpperCutoff | None = None
    field_offset_c: Offset = 0
    forecast_offset_c: Offset = 0
    second_target_cd: Target | None = Field(default=None, alias="secondTargetCD")
    preset_id: PresetId | None = None
    reminder_days_before: ReminderDays | None = None


class SimulationCreate(SimulationFields):
    id: UUID
    created_at: DeviceTime | None = None


class Simulation(SimulationFields):
    id: UUID
    user_id: UUID
    created_at: datetime
    updated_at: datetime


class SimulationUpdate(ApiSchema):
    """The changed fields only. Null clears a field that is nullable in Simulation."""

    name: Name | None = None
    station_id: StationId | None = None
    pattern: Pattern | None = None
    start_date: InputDate | None = None
    end_date: InputDate | None = None
    target_cd: Target | None = Field(default=None, alias="targetCD")
    base_c: BaseTemperature | None = None
    reference_today: InputDate | None = None
    result_start: ResultDate | None = None
    result_end: ResultDate | None = None
    result_total: Total | None = None
    status: Status | None = None
    is_reference_date_fixed: StrictBool | None = None
    base_method: BaseMethod | None = None
    upper_cutoff_c: UpperCutoff | None = None
    field_offset_c: Offset | None = None
    forecast_offset_c: Offset | None = None
    second_target_cd: Target | None = Field(default=None, alias="secondTargetCD")
    preset_id: PresetId | None = None
    reminder_days_before: ReminderDays | None = None
