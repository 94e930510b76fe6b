"""Applies a device's operations in one transaction."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, update
from sqlalchemy.ext.asyncio import AsyncSession

from provento.accounts.models import User
from provento.billing.access import refuse_operations_after_expiry
from provento.clock import get_timestamp
from provento.errors import AccountDeletedError, FieldError, ValidationFailedError
from provento.json_sql import insert_json_rows
from provento.sync.merge import merge_operation
from provento.sync.models import AppliedOperation
from provento.sync.record_ids import collect_record_ids
from provento.sync.repository import load_working_set, save_working_set
from provento.sync.schemas import Operation, PushResponse

_RESERVE_REVISIONS = (
    update(User)
    .where(User.id == bindparam("user_id"))
    .values(revision=User.revision + bindparam("revision_count"))
    .returning(User.revision)
    .execution_options(synchronize_session=False)
)
_INSERT_APPLIED_OPERATIONS = (
    insert_json_rows(AppliedOperation)
    .on_conflict_do_nothing()
    .returning(AppliedOperation.__table__.c.id)
)


async def apply_operations(
    database: AsyncSession, user_id: UUID, operations: Sequence[Operation]
) -> PushResponse:
    """Raises a 402 or 422 `ApiError` naming every refused operation; the caller rolls back."""
    ids = collect_record_ids(operations)
    last_revision = await _reserve_revisions(database, user_id, ids.written_count)
    server_time = get_timestamp()
    unapplied_ids = await _record_operations(database, user_id, operations)
    timestamps_by_index = {
        index: operation.timestamp
        for index, operation in enumerate(operations)
        if operation.id in unapplied_ids
    }
    await refuse_operations_after_expiry(database, user_id, timestamps_by_index)
    stored = await load_working_set(database, user_id, ids)

    merged = stored.copy()
    errors: list[FieldError] = []
    for index, operation in enumerate(operations):
        if operation.id in unapplied_ids:
            unapplied_ids.remove(operation.id)
            operation_errors = merge_operation(merged, operation, server_time)
            errors.extend(error.nest_under("operations", index) for error in operation_errors)
    if errors:
        raise ValidationFailedError(errors)

    first_revision = last_revision - ids.written_count + 1
    await save_working_set(
        database, user_id, ids, stored=stored, merged=merged, first_revision=first_revision
    )
    return PushResponse(revision=last_revision, server_time=server_time)


async def _reserve_revisions(database: AsyncSession, user_id: UUID, revision_count: int) -> int:
    """Returns the last reserved revision.

    The update locks the user's row until the commit. One user's pushes therefore commit in
    revision order, and a pull can never move its cursor past a write that is still in flight.
    """
    last_revision = await database.scalar(
        _RESERVE_REVISIONS, {"user_id": user_id, "revision_count": revision_count}
    )
    if last_revision is None:
        raise AccountDeletedError
    return last_revision


async def _record_operations(
    database: AsyncSession, user_id: UUID, operations: Sequence[Operation]
) -> set[UUID]:
    """Returns the ids of the operations that no earlier push has applied."""
    rows = [{"user_id": user_id, "id": operation.id} for operation in operations]
    return set(
        await database.scalars(_INSERT_APPLIED_OPERATIONS, {"applied_operations_rows": rows})
    )
