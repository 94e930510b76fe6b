"""Single-use codes that let the owner of an e-mail address set a new password."""

import hmac
import secrets
from datetime import timedelta

from pydantic import SecretStr
from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from provento.accounts.models import User
from provento.auth.models import PasswordResetCode
from provento.digests import compute_digest
from provento.errors import InvalidFieldError
from provento.schemas import Language

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 15
MAX_ATTEMPT_COUNT = 5

_MAIL_TEMPLATES: dict[Language, tuple[str, str]] = {
    "en": (
        "Your Provento password reset code",
        "Enter this code in Provento to choose a new password:\n\n"
        "{code}\n\n"
        "It works once and expires in {minutes} minutes.\n"
        "If you did not ask for it, ignore this message. Your password stays the same.\n",
    ),
    "pt-BR": (
        "Seu código para redefinir a senha do Provento",
        "Digite este código no Provento para criar uma nova senha:\n\n"
        "{code}\n\n"
        "Ele só pode ser usado uma vez e expira em {minutes} minutos.\n"
        "Se você não pediu o código, ignore esta mensagem. Sua senha continua a mesma.\n",
    ),
}


def render_reset_mail(code: str, language: Language) -> tuple[str, str]:
    """Returns the subject and the body."""
    subject, body = _MAIL_TEMPLATES[language]
    return subject, body.format(code=code, minutes=CODE_LIFETIME_MINUTES)


async def issue_reset_code(database: AsyncSession, secret: SecretStr, user: User) -> str:
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    values = {
        "code_digest": _compute_code_digest(secret, user, code),
        "expires_at": func.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        "attempt_count": 0,
    }
    await database.execute(
        insert(PasswordResetCode)
        .values(user_id=user.id, **values)
        .on_conflict_do_update(index_elements=[PasswordResetCode.user_id], set_=values)
    )
    return code


async def verify_reset_code(
    database: AsyncSession, secret: SecretStr, email: str, code: str
) -> User:
    """Counts an attempt. The user's row stays locked, so concurrent attempts run in turn."""
    user = await database.scalar(
        select(User).where(User.email == email).with_for_update(key_share=True)
    )
    if user:
        stored_digest = await database.scalar(
            update(PasswordResetCode)
            .where(
                PasswordResetCode.user_id == user.id,
                PasswordResetCode.expires_at > func.now(),
                PasswordResetCode.attempt_count < MAX_ATTEMPT_COUNT,
            )
            .values(attempt_count=PasswordResetCode.attempt_count + 1)
            .returning(PasswordResetCode.code_digest)
        )
        if hmac.compare_digest(stored_digest or "", _compute_code_digest(secret, user, code)):
            return user
    # The error rolls the request's transaction back, and the attempt must still count.
    await database.commit()
    raise InvalidFieldError(["code"], "invalid_code")


def _compute_code_digest(secret: SecretStr, user: User, code: str) -> str:
    return compute_digest(secret, f"password-reset:{user.id}", code)
