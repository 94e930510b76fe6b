from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from provento.database import Base, OwnerKey


class UserSession(Base):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class PasswordResetCode(Base):
    """A user has at most one code: a new request replaces it."""

    __tablename__ = "password_reset_codes"

    user_id: Mapped[OwnerKey]
    code_digest: Mapped[str]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int]
