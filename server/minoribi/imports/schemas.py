from datetime import datetime
from uuid import UUID

from pydantic import ConfigDict

from minoribi.imports.datasets import DatasetKind
from minoribi.imports.models import ImportStatus
from minoribi.schemas import ApiSchema
from minoribi.weather.schemas import StationId


class ImportJobCreate(ApiSchema):
    # A misspelt dryRun must not be ignored, because the import would then write.
    model_config = ConfigDict(extra="forbid")

    kind: DatasetKind
    station_id: StationId | None = None
    clear_missing: bool = False
    dry_run: bool = False


class ImportJob(ApiSchema):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    file_name: str
    kind: DatasetKind
    station_id: str | None
    clear_missing: bool
    dry_run: bool
    status: ImportStatus
    message: str | None
    added_count: int | None
    changed_count: int | None
    unchanged_count: int | None
    ignored_columns: list[str]
    created_at: datetime
    finished_at: datetime | None
