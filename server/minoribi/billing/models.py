from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, Integer
from sqlmodel import Field, SQLModel

from minoribi.billing.products import Scope
from minoribi.column_types import create_enum_type


class EntitlementSource(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"
    GRANT = "grant"


class EntitlementStatus(StrEnum):
    ACTIVE = "active"
    EXPIRED = "expired"
    REVOKED = "revoked"


class EntitlementRecord(SQLModel, table=True):
    """One store subscription, or a user's grant. The key gives a subscription a single owner."""

    __tablename__ = "entitlement"

    source: EntitlementSource = Field(primary_key=True, sa_type=create_enum_type(EntitlementSource))
    # The store's subscription id; for a grant, the user id.
    receipt_ref: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="user_profile.id", ondelete="CASCADE", index=True)
    scope: Scope = Field(sa_type=create_enum_type(Scope))
    prefecture_codes: list[int] = Field(sa_type=ARRAY(Integer))
    expires_at: datetime
    # When the store was asked for this state; None for a grant.
    checked_at: datetime | None = None
    is_revoked: bool = False
    is_sandbox: bool = False
    # Superseded by a newer purchase, which ends it for good.
    is_replaced: bool = False

    def get_status(self, now: datetime) -> EntitlementStatus:
        if self.is_revoked:
            return EntitlementStatus.REVOKED
        return EntitlementStatus.ACTIVE if now < self.expires_at else EntitlementStatus.EXPIRED


class PrefectureChoiceRecord(SQLModel, table=True):
    __tablename__ = "prefecture_choice"

    user_id: UUID = Field(primary_key=True, foreign_key="user_profile.id", ondelete="CASCADE")
    prefecture_code: int
    # The end of the paid period in which the prefecture was last changed.
    locked_until: datetime | None = None
