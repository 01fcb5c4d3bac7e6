"""Announces changes to open apps. PostgreSQL delivers a notification only on commit."""

from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlmodel import Session, func, select

UPDATES_CHANNEL = "minoribi_updates"

UpdateType = Literal["observations", "entitlement", "simulations"]


class Notification(BaseModel):
    type: UpdateType
    user_id: UUID | None = None
    """The only recipient, or None for every connected app."""


def publish_weather_change(session: Session) -> None:
    """Announce changed stations, observations or normals."""
    _send_notification(session, Notification(type="observations"))


def publish_entitlement_change(session: Session, user_id: UUID) -> None:
    _send_notification(session, Notification(type="entitlement", user_id=user_id))


def publish_simulations_change(session: Session, user_id: UUID) -> None:
    _send_notification(session, Notification(type="simulations", user_id=user_id))


def _send_notification(session: Session, notification: Notification) -> None:
    session.exec(select(func.pg_notify(UPDATES_CHANNEL, notification.model_dump_json())))
