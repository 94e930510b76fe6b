"""Errors that reach the client, each with an HTTP status and a stable code."""

from collections.abc import Mapping, Sequence

from provento.schemas import Schema


class FieldError(Schema):
    path: list[str | int]
    code: str

    def nest_under(self, *parent_path: str | int) -> "FieldError":
        return FieldError(path=[*parent_path, *self.path], code=self.code)


class ErrorResponse(Schema):
    code: str
    message: str
    errors: list[FieldError]


class ApiError(Exception):
    """Answers the request with an `ErrorResponse`. `message` is for developers, not users."""

    def __init__(
        self,
        status_code: int,
        code: str,
        message: str,
        errors: Sequence[FieldError] = (),
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.message = message
        self.errors = list(errors)
        self.headers = headers


class ValidationFailedError(ApiError):
    def __init__(self, errors: Sequence[FieldError]) -> None:
        super().__init__(422, "validation_failed", "The request has invalid fields.", errors)


class InvalidFieldError(ValidationFailedError):
    def __init__(self, path: Sequence[str | int], code: str) -> None:
        super().__init__([FieldError(path=list(path), code=code)])


class UnauthorizedError(ApiError):
    def __init__(
        self, code: str = "unauthorized", message: str = "The token is missing or revoked."
    ) -> None:
        super().__init__(401, code, message, headers={"WWW-Authenticate": "Bearer"})


class AccountDeletedError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("account_deleted", "The token's account was deleted.")


class NotFoundError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(404, "not_found", message)


class ServiceUnavailableError(ApiError):
    def __init__(self, service_name: str) -> None:
        super().__init__(503, "service_unavailable", f"{service_name} is unavailable.")
