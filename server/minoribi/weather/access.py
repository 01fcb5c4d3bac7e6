"""Reads a station's data. Session and entitlement are checked in the same statement."""

from dataclasses import dataclass
from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import ColumnElement, DateTime, Select, Uuid, bindparam, case, select

from minoribi.accounts.dependencies import BearerToken
from minoribi.accounts.sessions import InvalidTokenError, decode_session_id, select_session_user_id
from minoribi.api.dependencies import AppContext, Context
from minoribi.billing.access import build_access_condition
from minoribi.errors import ForbiddenError, NotFoundError
from minoribi.weather import queries

RestrictedStatement = Select[UUID | None, bool, str | None]


def restrict_to_accessible_station(json_body: ColumnElement[str]) -> RestrictedStatement:
    """Select the caller's user id, whether the station exists, and `json_body` if it is open."""
    now = bindparam("now", type_=DateTime(timezone=True))
    session_user = select_session_user_id(bindparam("session_id", type_=Uuid), now)
    caller = select(session_user.scalar_subquery().label("user_id")).subquery("caller")
    station = queries.stations.c
    is_open = station.is_trial | build_access_condition(
        caller.c.user_id, station.prefecture_code, now
    )
    return select(
        caller.c.user_id, station.id.is_not(None), case((is_open, json_body))
    ).select_from(caller.outerjoin(queries.stations, station.id == queries.station_id))


@dataclass(frozen=True)
class RestrictedReader:
    context: AppContext
    session_id: UUID | None

    async def fetch_json(
        self, statement: RestrictedStatement, station_id: str, **dates: date
    ) -> str:
        parameters = {
            "session_id": self.session_id,
            "now": self.context.clock(),
            "station_id": station_id,
            **dates,
        }
        result = await self.context.read_pool.execute_statement(statement, parameters)
        user_id, station_exists, body = result.one()
        if self.session_id and user_id is None:
            raise InvalidTokenError
        if not station_exists:
            raise NotFoundError("station_not_found", f"Station {station_id!r} does not exist")
        if body is None:
            raise ForbiddenError("station_locked", f"No active plan covers station {station_id!r}")
        return str(body)


async def get_restricted_reader(context: Context, token: BearerToken) -> RestrictedReader:
    session_id = decode_session_id(token, context.settings.accounts) if token else None
    return RestrictedReader(context, session_id)


StationReader = Annotated[RestrictedReader, Depends(get_restricted_reader)]
