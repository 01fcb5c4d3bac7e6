"""Request body limit. Starlette's own answers in plain text instead of the API's error body."""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

DEFAULT_MAX_BODY_BYTES = 128 * 1024
SCOPE_KEY = "minoribi.max_body_bytes"


def set_body_limit(request: Request, max_body_bytes: int) -> None:
    """Replace the default limit for `request`. Call it before the body is read."""
    request.scope[SCOPE_KEY] = max_body_bytes


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        received_bytes = 0

        def check_size(size_bytes: int) -> None:
            max_body_bytes = scope.get(SCOPE_KEY, DEFAULT_MAX_BODY_BYTES)
            if size_bytes > max_body_bytes:
                # FastAPI turns any other exception raised while it reads a body into a 400.
                raise HTTPException(413, f"Request body exceeds {max_body_bytes} bytes")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
