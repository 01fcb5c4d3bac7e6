from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response, status

from minoribi.accounts.dependencies import CurrentUser
from minoribi.api.dependencies import DatabaseSession, RequestTime
from minoribi.simulations import service
from minoribi.simulations.models import SimulationRecord
from minoribi.simulations.schemas import Simulation, SimulationCreate, SimulationUpdate

SimulationIdPath = Annotated[UUID, Path(alias="id")]

router = APIRouter(prefix="/simulations", tags=["simulations"])


@router.get("")
def list_simulations(session: DatabaseSession, user: CurrentUser) -> list[Simulation]:
    """Return the caller's simulations, newest first."""
    return [to_public_simulation(record) for record in service.list_simulations(session, user.id)]


@router.post(
    "",
    status_code=status.HTTP_201_CREATED,
    responses={200: {"model": Simulation, "description": "The id was already stored"}},
)
def create_simulation(
    draft: SimulationCreate,
    response: Response,
    session: DatabaseSession,
    user: CurrentUser,
    now: RequestTime,
) -> Simulation:
    record, is_new = service.create_simulation(session, user.id, draft, now)
    if not is_new:
        response.status_code = status.HTTP_200_OK
    return to_public_simulation(record)


@router.patch("/{id}")
def update_simulation(
    simulation_id: SimulationIdPath,
    update: SimulationUpdate,
    session: DatabaseSession,
    user: CurrentUser,
    now: RequestTime,
) -> Simulation:
    record = service.update_simulation(session, user.id, simulation_id, update, now)
    return to_public_simulation(record)


@router.delete("/{id}", status_code=status.HTTP_204_NO_CONTENT)
def delete_simulation(
    simulation_id: SimulationIdPath, session: DatabaseSession, user: CurrentUser
) -> None:
    """Delete the simulation. Every later request for its id answers 410."""
    service.delete_simulation(session, user.id, simulation_id)


def to_public_simulation(record: SimulationRecord) -> Simulation:
    return Simulation.model_validate(record.model_dump())
