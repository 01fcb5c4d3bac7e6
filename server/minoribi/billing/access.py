from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, any_, exists, or_
from sqlmodel import col

from minoribi.billing.models import EntitlementRecord
from minoribi.billing.products import Scope


def build_access_condition(
    user_id: SQLColumnExpression[UUID] | UUID,
    prefecture_code: SQLColumnExpression[int] | int,
    now: SQLColumnExpression[datetime] | datetime,
) -> ColumnElement[bool]:
    """Build the SQL condition "the user has an active entitlement to the prefecture".

    Arguments may be columns of an enclosing query, so that one statement can check and read.
    """
    return exists().where(
        col(EntitlementRecord.user_id) == user_id,
        col(EntitlementRecord.expires_at) > now,
        ~col(EntitlementRecord.is_revoked),
        or_(
            col(EntitlementRecord.scope) == Scope.ALL,
            any_(col(EntitlementRecord.prefecture_codes)) == prefecture_code,
        ),
    )
