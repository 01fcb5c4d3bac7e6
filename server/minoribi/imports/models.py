from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import JSON, BigInteger, Column, Identity, String
from sqlmodel import Field, SQLModel


class ImportStatus(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    SUCCEEDED = "succeeded"
    # The file is wrong; the error report says where.
    REFUSED = "refused"
    # Every attempt was interrupted or hit a server error.
    FAILED = "failed"


class ImportJobRecord(SQLModel, table=True):
    __tablename__ = "import_job"

    id: UUID = Field(primary_key=True)
    # Uploads run in this order, so that a correction is applied after the file that it corrects.
    sequence_number: int | None = Field(
        default=None, sa_column=Column(BigInteger, Identity(), nullable=False)
    )
    file_name: str
    kind: str
    station_id: str | None
    clear_missing: bool
    dry_run: bool
    status: ImportStatus = Field(default=ImportStatus.QUEUED, sa_type=String)
    attempt_count: int = 0
    message: str | None = None
    added_count: int | None = None
    changed_count: int | None = None
    unchanged_count: int | None = None
    ignored_columns: list[str] = Field(default_factory=list, sa_type=JSON)
    created_at: datetime
    finished_at: datetime | None = None
