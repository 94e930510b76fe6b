from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, String, func
from sqlalchemy.orm import Mapped, mapped_column

from provento.database import Base, BigInt, create_enum_type
from provento.schemas import MAX_NAME_LENGTH, Language
from provento.tax_ids import CPF_PATTERN

REFERRAL_CODE_LENGTH = 8


class User(Base):
    __tablename__ = "users"
    __table_args__ = (CheckConstraint(f"cpf ~ '^{CPF_PATTERN}$'", name="cpf"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    language: Mapped[Language] = mapped_column(create_enum_type(Language, "language"))
    display_name: Mapped[str | None] = mapped_column(String(MAX_NAME_LENGTH))
    cpf: Mapped[str | None]
    referral_code: Mapped[str] = mapped_column(String(REFERRAL_CODE_LENGTH), unique=True)
    # The last revision given to one of the user's records. Pull cursors count in these.
    revision: Mapped[BigInt] = mapped_column(server_default="0")
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class DeletedUser(Base):
    """The random id of a deleted account, and nothing else.

    Devices erase their data on `account_deleted`, so that answer needs positive evidence: a user
    row can also be missing because the database was restored from a backup.
    """

    __tablename__ = "deleted_users"

    id: Mapped[UUID] = mapped_column(primary_key=True)
