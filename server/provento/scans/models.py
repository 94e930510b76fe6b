from datetime import date, datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import JSON, CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from provento.accounts.models import User
from provento.database import Base, create_enum_type
from provento.scans.schemas import ScanStatus


class Scan(Base):
    """A scan job. The upload is kept here until it is read: API and worker share no disk."""

    __tablename__ = "scans"
    __table_args__ = (CheckConstraint("content IS NULL OR status = 'uploading'", name="content"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    status: Mapped[ScanStatus] = mapped_column(create_enum_type(ScanStatus, "status"))
    name: Mapped[str]
    reference_date: Mapped[date]
    content: Mapped[bytes | None] = mapped_column(deferred=True)
    # Everyone's shifts, so that choosing another name needs neither the file nor a second read.
    assignments: Mapped[list[Any]] = mapped_column(JSON, default=list)
    error: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(index=True)
