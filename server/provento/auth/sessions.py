"""Session tokens. A token is a JWT that names a session row, and has no expiry of its own."""

from dataclasses import dataclass
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from provento.accounts.models import DeletedUser, User
from provento.accounts.schemas import Account
from provento.auth.models import UserSession
from provento.auth.schemas import SessionResponse
from provento.errors import AccountDeletedError, UnauthorizedError

JWT_ALGORITHM = "HS256"

_SELECT_SESSION_USER = select(User).join(UserSession).where(UserSession.id == bindparam("id"))


@dataclass(frozen=True)
class Caller:
    user: User
    session_id: UUID


def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), JWT_ALGORITHM)


async def create_session(database: AsyncSession, secret: SecretStr, user: User) -> SessionResponse:
    session = UserSession(user_id=user.id)
    database.add(session)
    await database.flush()
    claims = {"sub": str(user.id), "sid": str(session.id)}
    token = jwt.encode(claims, _load_key(secret), JWT_ALGORITHM)
    return SessionResponse(token=token, account=Account.model_validate(user))


async def authenticate_token(database: AsyncSession, secret: SecretStr, token: str) -> Caller:
    try:
        claims = jwt.decode(
            token, _load_key(secret), [JWT_ALGORITHM], options={"require": ["sub", "sid"]}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error

    session_id = UUID(claims["sid"])
    if user := await database.scalar(_SELECT_SESSION_USER, {"id": session_id}):
        return Caller(user, session_id)
    if await database.get(DeletedUser, UUID(claims["sub"])):
        raise AccountDeletedError
    raise UnauthorizedError


async def revoke_session(database: AsyncSession, session_id: UUID) -> None:
    await database.execute(delete(UserSession).where(UserSession.id == session_id))


async def revoke_other_sessions(
    database: AsyncSession, user_id: UUID, kept_session_id: UUID | None
) -> None:
    await database.execute(
        delete(UserSession).where(UserSession.user_id == user_id, UserSession.id != kept_session_id)
    )
