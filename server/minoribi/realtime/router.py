"""The /updates WebSocket.

The client sends `{"token": string | null}` as its first message, which keeps the token out of URLs
and logs. The server answers `{"type": "ready"}`, then sends `{"type": UpdateType}` per change.
"""

import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy import exc as sqlalchemy_errors

from minoribi.accounts.sessions import InvalidTokenError, decode_session_id, select_session_user_id
from minoribi.api.dependencies import AppContext, Context
from minoribi.realtime.hub import Subscription
from minoribi.schemas import ApiSchema

HANDSHAKE_TIMEOUT_SECONDS = 10
INVALID_TOKEN_CLOSE_CODE = 4401

router = APIRouter()


class Handshake(ApiSchema):
    token: str | None = None


@router.websocket("/updates")
async def stream_updates(websocket: WebSocket, context: Context) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.accept()
        try:
            await serve_client(websocket, context)
        except InvalidTokenError as error:
            await websocket.close(INVALID_TOKEN_CLOSE_CODE, error.code)
        except ValidationError:
            await websocket.close(status.WS_1008_POLICY_VIOLATION, "invalid_handshake")
        except (TimeoutError, sqlalchemy_errors.OperationalError, sqlalchemy_errors.TimeoutError):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def serve_client(websocket: WebSocket, context: AppContext) -> None:
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        token = Handshake.model_validate_json(await receive_text(websocket)).token
        await context.update_hub.wait_until_listening()
    session_id = None if token is None else decode_session_id(token, context.settings.accounts)
    user_id = await fetch_user_id(context, session_id) if session_id else None

    with context.update_hub.open_subscription(user_id) as subscription:
        await websocket.send_json({"type": "ready"})
        tasks = [
            asyncio.create_task(send_updates(websocket, context, subscription, session_id)),
            asyncio.create_task(wait_for_disconnect(websocket)),
        ]
        try:
            await next(asyncio.as_completed(tasks))
        finally:
            for task in tasks:
                task.cancel()


async def send_updates(
    websocket: WebSocket, context: AppContext, subscription: Subscription, session_id: UUID | None
) -> None:
    while True:
        for update_type in await subscription.take_updates():
            # A revoked session must not learn of the account's later activity.
            if session_id and update_type != "observations":
                await fetch_user_id(context, session_id)
            await websocket.send_json({"type": update_type})


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while True:
        await receive_text(websocket)


async def receive_text(websocket: WebSocket) -> str:
    """Like `WebSocket.receive_text`, but a binary frame gives an empty string, not a KeyError."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def fetch_user_id(context: AppContext, session_id: UUID) -> UUID:
    statement = select_session_user_id(session_id, context.clock())
    user_id: UUID | None = (await context.read_pool.execute_statement(statement)).scalar()
    if user_id is None:
        raise InvalidTokenError
    return user_id
