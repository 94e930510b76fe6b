"""Signing up, signing in and changing a password."""

from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from provento.accounts.models import User
from provento.accounts.service import create_user, find_user_by_email
from provento.auth.models import PasswordResetCode
from provento.auth.passwords import PasswordHasher
from provento.auth.schemas import PasswordChangeRequest, SignInRequest, SignUpRequest
from provento.auth.sessions import Caller, revoke_other_sessions
from provento.errors import InvalidFieldError, UnauthorizedError


async def register_user(
    database: AsyncSession, hasher: PasswordHasher, request: SignUpRequest
) -> User:
    return await create_user(
        database,
        email=request.email,
        password_hash=await hasher.hash_password(request.password),
        language=request.language,
        referrer_code=request.referral_code,
    )


async def authenticate_credentials(
    database: AsyncSession, hasher: PasswordHasher, request: SignInRequest
) -> User:
    user = await find_user_by_email(database, request.email)
    is_correct = await _verify_password(database, hasher, user, request.password)
    if user is None or not is_correct:
        raise UnauthorizedError("invalid_credentials", "The e-mail or password is wrong.")
    return user


async def change_password(
    database: AsyncSession, hasher: PasswordHasher, caller: Caller, request: PasswordChangeRequest
) -> None:
    if not await _verify_password(database, hasher, caller.user, request.current_password):
        raise InvalidFieldError(["currentPassword"], "wrong_password")
    password_hash = await hasher.hash_password(request.new_password)
    await replace_password(database, caller.user.id, password_hash, caller.session_id)


async def replace_password(
    database: AsyncSession, user_id: UUID, password_hash: str, kept_session_id: UUID | None = None
) -> None:
    """Stores `password_hash`, and revokes the reset code and the sessions other than the kept."""
    await database.execute(
        update(User).where(User.id == user_id).values(password_hash=password_hash)
    )
    await database.execute(delete(PasswordResetCode).where(PasswordResetCode.user_id == user_id))
    await revoke_other_sessions(database, user_id, kept_session_id)


async def _verify_password(
    database: AsyncSession, hasher: PasswordHasher, user: User | None, password: str
) -> bool:
    """On success the user's row is locked, so the password stays current until the commit."""
    # Hashes queue up. Ending the transaction returns the connection to the pool meanwhile.
    await database.commit()
    is_correct = await hasher.verify_password(password, user.password_hash if user else None)
    if user is None or not is_correct:
        return False
    current_hash = await database.scalar(
        select(User.password_hash).where(User.id == user.id).with_for_update(key_share=True)
    )
    return current_hash == user.password_hash
