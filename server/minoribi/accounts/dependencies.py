from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from minoribi.accounts.models import User
from minoribi.accounts.rate_limits import get_client_network
from minoribi.accounts.service import AccountService
from minoribi.accounts.sessions import InvalidTokenError, decode_session_id, load_session_user
from minoribi.api.dependencies import Context, DatabaseSession, RequestTime
from minoribi.database import open_session

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_bearer_token(request: Request, credentials: BearerCredentials) -> str | None:
    if credentials is not None:
        return credentials.credentials
    if "Authorization" in request.headers:
        raise InvalidTokenError
    return None


BearerToken = Annotated[str | None, Depends(get_bearer_token)]


async def get_session_id(token: BearerToken, context: Context) -> UUID:
    if token is None:
        raise InvalidTokenError
    return decode_session_id(token, context.settings.accounts)


SessionId = Annotated[UUID, Depends(get_session_id)]


def get_current_user(session_id: SessionId, session: DatabaseSession, now: RequestTime) -> User:
    return load_session_user(session, session_id, now)


def get_current_user_id(session_id: SessionId, context: Context, now: RequestTime) -> UUID:
    """Authenticate without holding a connection, for routes that wait for another service."""
    with open_session(context.engine) as session:
        return load_session_user(session, session_id, now).id


def get_optional_user(
    token: BearerToken, context: Context, session: DatabaseSession, now: RequestTime
) -> User | None:
    """Return None without a token. A token that is sent must be valid."""
    if token is None:
        return None
    return load_session_user(session, decode_session_id(token, context.settings.accounts), now)


async def get_request_network(request: Request) -> str:
    # Uvicorn takes the client from X-Forwarded-For only if the peer is in FORWARDED_ALLOW_IPS.
    return get_client_network(request.client.host if request.client else "")


ClientNetwork = Annotated[str, Depends(get_request_network)]


async def get_account_service(
    client_network: ClientNetwork, context: Context, session: DatabaseSession, now: RequestTime
) -> AccountService:
    return AccountService(session, context.settings.accounts, client_network, now)


CurrentUser = Annotated[User, Depends(get_current_user)]
CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]
OptionalUser = Annotated[User | None, Depends(get_optional_user)]
Accounts = Annotated[AccountService, Depends(get_account_service)]
