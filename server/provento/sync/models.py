from typing import Literal
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from provento.database import Base, BigInt, OwnerKey, create_enum_type

RecordType = Literal["source", "entry"]


class Tombstone(Base):
    """A deleted record's id and time of deletion, without its content."""

    __tablename__ = "tombstones"
    __table_args__ = (Index(None, "user_id", "revision"),)

    user_id: Mapped[OwnerKey]
    record_type: Mapped[RecordType] = mapped_column(
        create_enum_type(RecordType, "record_type"), primary_key=True
    )
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    deleted_at: Mapped[BigInt]
    revision: Mapped[BigInt]


class AppliedOperation(Base):
    """Makes a resend harmless. Timestamps cannot: a clamped one is later on each arrival."""

    __tablename__ = "applied_operations"

    user_id: Mapped[OwnerKey]
    id: Mapped[UUID] = mapped_column(primary_key=True)
