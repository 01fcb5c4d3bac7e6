"""One log line per request, and a request id on every line that the request causes."""

import logging
import re
import time
from contextvars import ContextVar
from uuid import uuid4

from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from minoribi.api.error_handlers import build_error_response

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[\w-]{8,64}", re.ASCII)
LOG_FORMAT = "%(asctime)s %(levelname)s [%(request_id)s] %(name)s: %(message)s"

current_request_id: ContextVar[str] = ContextVar("request_id", default="-")


def add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = current_request_id.get()
    return True


def configure_logging(level: int) -> None:
    handler = logging.StreamHandler()
    handler.addFilter(add_request_id)
    # Libraries stay at WARNING: at INFO, HTTP clients log URLs that contain purchase tokens.
    logging.basicConfig(format=LOG_FORMAT, handlers=[handler], level=logging.WARNING)
    logging.getLogger("minoribi").setLevel(level)
    # Uvicorn's access log prints query strings, and the links in mails carry a token there.
    logging.getLogger("uvicorn.access").disabled = True


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = _choose_request_id(scope)
        context_token = current_request_id.set(request_id)
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append(REQUEST_ID_HEADER, request_id)
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception:
            logger.exception("Unhandled exception")
            if status_code is None:
                message = f"Internal server error in request {request_id}"
                response = build_error_response(500, "internal_error", message)
                await response(scope, receive, send_with_request_id)
        finally:
            # The route's template rather than the URL, which may hold a token.
            route_path = getattr(scope.get("route"), "path", "(no route)")
            duration_ms = (time.perf_counter() - start_time) * 1000
            logger.info("%s %s %s %.1f ms", scope["method"], route_path, status_code, duration_ms)
            current_request_id.reset(context_token)


def _choose_request_id(scope: Scope) -> str:
    """Reuse the proxy's request id if it is well-formed."""
    forwarded_id = Headers(scope=scope).get(REQUEST_ID_HEADER, "")
    return forwarded_id if REQUEST_ID_PATTERN.fullmatch(forwarded_id) else uuid4().hex
