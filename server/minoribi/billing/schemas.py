from datetime import datetime

from pydantic import Field

from minoribi.billing.models import EntitlementSource, EntitlementStatus
from minoribi.billing.products import Scope
from minoribi.billing.stores import Store
from minoribi.schemas import ApiSchema
from minoribi.weather.constants import PREFECTURE_COUNT

# An App Store transaction with its certificate chain takes about 6,000 characters.
MAX_RECEIPT_LENGTH = 16_000


class StoreSubscription(ApiSchema):
    store: Store
    scope: Scope


class Entitlement(ApiSchema):
    scope: Scope
    prefecture_codes: list[int] = Field(
        description="Empty for the all scope, and for a paid plan whose prefecture is not chosen"
    )
    status: EntitlementStatus
    expires_at: datetime
    source: EntitlementSource
    subscription: StoreSubscription | None = Field(
        description="The active store subscription, even when a grant outranks it"
    )


class PurchaseReceipt(ApiSchema):
    store: Store
    receipt: str = Field(
        min_length=1,
        max_length=MAX_RECEIPT_LENGTH,
        description="Apple's signed transaction or Google's purchase token",
    )


class PrefectureChoice(ApiSchema):
    prefecture_code: int | None
    locked_until: datetime | None = Field(description="Null while the prefecture can be changed")


class PrefectureChoiceUpdate(ApiSchema):
    prefecture_code: int = Field(strict=True, ge=1, le=PREFECTURE_COUNT)


class AppleNotification(ApiSchema):
    signed_payload: str
