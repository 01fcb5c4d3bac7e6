from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from sqlmodel import Session, col, func, select

from minoribi.accounts.sessions import InvalidTokenError
from minoribi.accounts.users import lock_user
from minoribi.errors import (
    ConflictError,
    GoneError,
    NotFoundError,
    ValidationFailedError,
)
from minoribi.realtime.publish import publish_simulations_change
from minoribi.schemas import FieldError
from minoribi.simulations.models import SimulationRecord, SimulationTombstone
from minoribi.simulations.rules import check_simulation_rules
from minoribi.simulations.schemas import SimulationCreate, SimulationFields, SimulationUpdate
from minoribi.weather.models import StationRecord

MAX_SIMULATIONS_PER_USER = 2000


def list_simulations(session: Session, user_id: UUID) -> Sequence[SimulationRecord]:
    return session.exec(
        select(SimulationRecord)
        .where(SimulationRecord.user_id == user_id)
        .order_by(col(SimulationRecord.created_at).desc(), col(SimulationRecord.id))
    ).all()


def create_simulation(
    session: Session, user_id: UUID, draft: SimulationCreate, now: datetime
) -> tuple[SimulationRecord, bool]:
    """Return the stored simulation and whether it is new. A repeated id changes nothing."""
    if record := _lock_simulation(session, user_id, draft.id):
        return record, False
    _check_simulation(session, draft)
    _check_simulation_count(session, user_id)
    record = SimulationRecord(
        **draft.model_dump(by_alias=False, exclude={"created_at"}),
        user_id=user_id,
        created_at=draft.created_at or now,
        updated_at=now,
    )
    session.add(record)
    publish_simulations_change(session, user_id)
    return record, True


def update_simulation(
    session: Session, user_id: UUID, simulation_id: UUID, update: SimulationUpdate, now: datetime
) -> SimulationRecord:
    record = _lock_existing_simulation(session, user_id, simulation_id)
    stored = SimulationFields.model_validate(record.model_dump())
    try:
        merged = SimulationFields.model_validate(
            stored.model_dump() | update.model_dump(exclude_unset=True)
        )
    except ValidationError as error:
        errors = [item | {"loc": ("body", *item["loc"])} for item in error.errors()]
        raise RequestValidationError(errors) from error
    if merged != stored:
        _check_simulation(session, merged)
        record.sqlmodel_update(merged.model_dump(by_alias=False) | {"updated_at": now})
        publish_simulations_change(session, user_id)
    return record


def delete_simulation(session: Session, user_id: UUID, simulation_id: UUID) -> None:
    session.delete(_lock_existing_simulation(session, user_id, simulation_id))
    session.add(SimulationTombstone(user_id=user_id, id=simulation_id))
    publish_simulations_change(session, user_id)


def _lock_simulation(
    session: Session, user_id: UUID, simulation_id: UUID
) -> SimulationRecord | None:
    """Lock the owner's row, which serializes their writes even to an id that has no row yet."""
    if not lock_user(session, user_id):
        raise InvalidTokenError
    key = {"user_id": user_id, "id": simulation_id}
    if session.get(SimulationTombstone, key):
        raise GoneError("simulation_deleted", f"Simulation {simulation_id} has been deleted")
    return session.get(SimulationRecord, key)


def _lock_existing_simulation(
    session: Session, user_id: UUID, simulation_id: UUID
) -> SimulationRecord:
    record = _lock_simulation(session, user_id, simulation_id)
    if record is None:
        raise NotFoundError("simulation_not_found", f"Simulation {simulation_id} does not exist")
    return record


def _check_simulation(session: Session, simulation: SimulationFields) -> None:
    check_simulation_rules(simulation)
    if session.get(StationRecord, simulation.station_id) is None:
        message = f"station {simulation.station_id!r} does not exist"
        raise ValidationFailedError(
            FieldError(field="stationId", code="station_not_found", message=message)
        )


def _check_simulation_count(session: Session, user_id: UUID) -> None:
    count_statement = select(func.count()).where(SimulationRecord.user_id == user_id)
    if session.exec(count_statement).one() >= MAX_SIMULATIONS_PER_USER:
        message = f"An account can hold at most {MAX_SIMULATIONS_PER_USER} simulations"
        raise ConflictError("simulation_limit_reached", message)
