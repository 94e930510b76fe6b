from typing import Annotated

from pydantic import (
    EmailStr,
    StringConstraints,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)
from pydantic_core import PydanticCustomError

from provento.accounts.schemas import Account
from provento.schemas import Language, Schema, StorableText

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128


def _normalize_email(value: object, validate: ValidatorFunctionWrapHandler) -> str:
    """Replaces Pydantic's generic `value_error` with a code that the app can translate."""
    try:
        email: str = validate(value)
    except ValidationError as error:
        raise PydanticCustomError("invalid_email", "Expected an e-mail address") from error
    return email.lower()


Email = Annotated[EmailStr, WrapValidator(_normalize_email), StorableText]
Password = Annotated[str, StringConstraints(max_length=MAX_PASSWORD_LENGTH), StorableText]
NewPassword = Annotated[
    str,
    StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH),
    StorableText,
]
Code = Annotated[
    str, StringConstraints(strip_whitespace=True, to_upper=True, max_length=32), StorableText
]


class SignUpRequest(Schema):
    email: Email
    password: NewPassword
    language: Language
    referral_code: Code | None = None


class SignInRequest(Schema):
    email: Email
    password: Password


class PasswordResetRequest(Schema):
    """Without `language`, the mail is in the language of sign-up."""

    email: Email
    language: Language | None = None


class PasswordResetConfirmation(Schema):
    email: Email
    code: Code
    password: NewPassword


class PasswordChangeRequest(Schema):
    current_password: Password
    new_password: NewPassword


class SessionResponse(Schema):
    token: str
    account: Account
