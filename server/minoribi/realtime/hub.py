"""Forwards PostgreSQL notifications to the WebSocket clients of this process."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from typing import get_args
from uuid import UUID

import psycopg
from pydantic import ValidationError

from minoribi.database import CONNECTION_OPTIONS, DatabaseSettings
from minoribi.realtime.publish import UPDATES_CHANNEL, Notification, UpdateType

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1


class Subscription:
    """The pending updates of one client. Repeats coalesce, so a slow client needs no buffer."""

    def __init__(self, user_id: UUID | None) -> None:
        self.user_id = user_id
        self._pending_types: set[UpdateType] = set()
        self._has_pending = asyncio.Event()

    def add_update(self, update_type: UpdateType) -> None:
        self._pending_types.add(update_type)
        self._has_pending.set()

    async def take_updates(self) -> list[UpdateType]:
        await self._has_pending.wait()
        self._has_pending.clear()
        update_types = sorted(self._pending_types)
        self._pending_types.clear()
        return update_types


class UpdateHub:
    def __init__(self, settings: DatabaseSettings) -> None:
        self._settings = settings
        self._subscriptions: set[Subscription] = set()
        self._is_listening = asyncio.Event()

    @asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_and_reconnect())
        try:
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])

    async def wait_until_listening(self) -> None:
        await self._is_listening.wait()

    @contextmanager
    def open_subscription(self, user_id: UUID | None) -> Iterator[Subscription]:
        subscription = Subscription(user_id)
        self._subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions.remove(subscription)

    async def _listen_and_reconnect(self) -> None:
        while True:
            try:
                await self._forward_notifications()
            except psycopg.Error as error:
                logger.warning("Cannot listen on %s: %s", UPDATES_CHANNEL, error)
            self._is_listening.clear()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _forward_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._settings.libpq_url, autocommit=True, **CONNECTION_OPTIONS
        ) as connection:
            await connection.execute(f"LISTEN {UPDATES_CHANNEL}")
            self._announce_missed_updates()
            self._is_listening.set()
            async for notify in connection.notifies():
                self._dispatch_notification(notify.payload)

    def _announce_missed_updates(self) -> None:
        """PostgreSQL keeps no notifications for a disconnected listener, so assume every kind."""
        for subscription in self._subscriptions:
            for update_type in get_args(UpdateType):
                if subscription.user_id or update_type == "observations":
                    subscription.add_update(update_type)

    def _dispatch_notification(self, payload: str) -> None:
        try:
            notification = Notification.model_validate_json(payload)
        except ValidationError:
            # During an upgrade, a newer process may publish a type that this one does not know.
            logger.warning("Ignoring the unknown notification %r", payload)
            return
        for subscription in self._subscriptions:
            if notification.user_id in (None, subscription.user_id):
                subscription.add_update(notification.type)
