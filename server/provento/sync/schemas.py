from typing import Annotated, Literal
from uuid import UUID

from pydantic import (
    Field,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
    field_validator,
)
from pydantic_core import InitErrorDetails, PydanticCustomError

from provento.entries.schemas import Entry, Receipts
from provento.schemas import CalendarDate, Schema, Timestamp
from provento.sources.schemas import Source

MAX_RECORD_COUNT = 500


class BaseOperation(Schema):
    id: UUID
    timestamp: Timestamp


class UpsertSourceOperation(BaseOperation):
    type: Literal["upsertSource"]
    source: Source


class DeleteSourceOperation(BaseOperation):
    type: Literal["deleteSource"]
    source_id: UUID


class UpsertEntryOperation(BaseOperation):
    type: Literal["upsertEntry"]
    entry: Entry


class DeleteEntryOperation(BaseOperation):
    type: Literal["deleteEntry"]
    entry_id: UUID


class ReceiptsUpdate(Schema):
    entry_id: UUID
    installment_id: UUID
    receipts: Receipts


class SetReceiptsOperation(BaseOperation):
    type: Literal["setReceipts"]
    updates: Annotated[list[ReceiptsUpdate], Field(max_length=MAX_RECORD_COUNT)]


class PayoutStatusUpdate(Schema):
    entry_id: UUID
    payout_id: UUID
    paid_at: CalendarDate | None


class SetPayoutStatusesOperation(BaseOperation):
    type: Literal["setPayoutStatuses"]
    updates: Annotated[list[PayoutStatusUpdate], Field(max_length=MAX_RECORD_COUNT)]


def _omit_tag_from_error_paths(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    """Pydantic starts each error path in a tagged union with the tag, which is not a JSON key."""
    try:
        return validate(value)
    except ValidationError as error:
        details = [
            InitErrorDetails(
                type=PydanticCustomError(detail["type"], detail["msg"]),
                loc=detail["loc"][1:],
                input=detail["input"],
            )
            for detail in error.errors()
        ]
        raise ValidationError.from_exception_data(error.title, details) from error


StatusOperation = SetReceiptsOperation | SetPayoutStatusesOperation
Operation = Annotated[
    UpsertSourceOperation
    | DeleteSourceOperation
    | UpsertEntryOperation
    | DeleteEntryOperation
    | StatusOperation,
    Field(discriminator="type"),
    WrapValidator(_omit_tag_from_error_paths),
]


class PushRequest(Schema):
    operations: Annotated[list[Operation], Field(max_length=MAX_RECORD_COUNT)]

    @field_validator("operations")
    @classmethod
    def limit_record_count(cls, operations: list[Operation]) -> list[Operation]:
        record_count = sum(
            len(operation.updates) if isinstance(operation, StatusOperation) else 1
            for operation in operations
        )
        if record_count > MAX_RECORD_COUNT:
            raise PydanticCustomError("too_long", "The operations write too many records")
        return operations


class PushResponse(Schema):
    revision: int
    server_time: Timestamp


class PullResponse(Schema):
    sources: list[Source]
    entries: list[Entry]
    deleted_source_ids: list[UUID]
    deleted_entry_ids: list[UUID]
    cursor: int
    has_more: bool
    server_time: Timestamp
