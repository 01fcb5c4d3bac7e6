from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from minoribi.accounts.models import Language, LinkPurpose
from minoribi.column_types import create_enum_type


class OutboxMail(SQLModel, table=True):
    """A mail that is still to be sent.

    The link is created at delivery, so its token is never stored in plain text and an SMTP
    outage does not shorten its lifetime.
    """

    __tablename__ = "outbox_mail"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="user_profile.id", ondelete="CASCADE", index=True)
    purpose: LinkPurpose = Field(sa_type=create_enum_type(LinkPurpose))
    language: Language = Field(sa_type=create_enum_type(Language))
    attempt_count: int = 0
    next_attempt_at: datetime = Field(index=True)
