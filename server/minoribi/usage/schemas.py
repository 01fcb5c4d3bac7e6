from typing import Annotated, Literal
from uuid import UUID

from pydantic import ConfigDict, Field

from minoribi.schemas import ApiSchema, DeviceTime

MAX_BATCH_SIZE = 50

UsageEventName = Literal[
    "trial_started",
    "signed_up",
    "signed_in",
    "station_selected",
    "weather_searched",
    "simulation_run",
    "simulation_saved",
    "preset_selected",
    "reminder_enabled",
    "csv_exported",
    "plans_viewed",
    "purchase_finished",
    "purchases_restored",
]


class UsageEventProps(ApiSchema):
    """Every value is an enumeration, so an event cannot carry personal data."""

    model_config = ConfigDict(extra="forbid")

    data_type: Literal["mean", "maxMin", "precipitation", "sunshine"] | None = None
    pattern: Literal[1, 2, 3] | None = None
    source: Literal["search", "simulation", "savedList"] | None = None
    plan_id: Literal["prefecture", "all"] | None = None
    outcome: Literal["purchased", "pending", "cancelled", "failed"] | None = None


class UsageEvent(ApiSchema):
    id: UUID = Field(description="Made by the client, so that a repeated batch is stored once")
    name: UsageEventName
    at: DeviceTime
    props: UsageEventProps = Field(default_factory=UsageEventProps)


class UsageEventBatch(ApiSchema):
    events: Annotated[list[UsageEvent], Field(min_length=1, max_length=MAX_BATCH_SIZE)]
