from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel


class UsageEventRecord(SQLModel, table=True):
    __tablename__ = "usage_event"

    id: UUID = Field(primary_key=True)
    user_id: UUID | None = Field(foreign_key="user_profile.id", ondelete="CASCADE", index=True)
    name: str
    at: datetime
    props: dict[str, str | int] = Field(sa_type=JSONB)
    # Retention counts from here, because `at` comes from the phone's clock.
    received_at: datetime = Field(index=True)
