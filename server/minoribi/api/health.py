from typing import Literal

from fastapi import APIRouter
from sqlmodel import literal, select

from minoribi.api.dependencies import DatabaseSession
from minoribi.schemas import ApiSchema

router = APIRouter(tags=["health"])


class Health(ApiSchema):
    status: Literal["ok"]


@router.get("/health")
def get_health(session: DatabaseSession) -> Health:
    """Answer 200 while the database is reachable, and 503 otherwise."""
    session.exec(select(literal(1)))
    return Health(status="ok")
