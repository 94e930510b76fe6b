from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from provento.accounts.models import User
from provento.auth.sessions import Caller, authenticate_token
from provento.dependencies import AppResources, DatabaseSession
from provento.errors import UnauthorizedError

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_caller(
    credentials: BearerCredentials, database: DatabaseSession, resources: AppResources
) -> Caller:
    if credentials is None:
        raise UnauthorizedError
    secret = resources.settings.session_secret
    return await authenticate_token(database, secret, credentials.credentials)


CurrentCaller = Annotated[Caller, Depends(get_caller)]


async def get_current_user(caller: CurrentCaller) -> User:
    return caller.user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_client_ip(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientIp = Annotated[str, Depends(get_client_ip)]


async def limit_auth_rate(client_ip: ClientIp, resources: AppResources) -> None:
    rate_limit = resources.settings.rate_limit_auth_per_ip
    await resources.rate_limiter.enforce_limit(rate_limit, "auth", client_ip)


async def limit_upload_rate(user: CurrentUser, resources: AppResources) -> None:
    rate_limit = resources.settings.rate_limit_upload
    await resources.rate_limiter.enforce_limit(rate_limit, "upload", str(user.id))
