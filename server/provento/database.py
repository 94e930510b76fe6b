"""The declarative base, shared column helpers and the engine."""

from datetime import datetime
from typing import Annotated, Any, ClassVar, TypeVar, get_args
from uuid import UUID

from psycopg import AsyncConnection, OperationalError
from psycopg.abc import PQGen
from pydantic_core import from_json, to_json
from sqlalchemy import URL, BigInteger, DateTime, Enum, ForeignKey, MetaData, Text, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column

from provento.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 3
PING_TIMEOUT_SECONDS = 2
POOL_TIMEOUT_SECONDS = 5
STATEMENT_TIMEOUT_SECONDS = 10
# Above the statement timeout, so that a responsive server cancels a slow statement itself.
RESPONSE_TIMEOUT_SECONDS = STATEMENT_TIMEOUT_SECONDS + 1

Result = TypeVar("Result")

# Clients choose record ids, so the owner is part of every primary and foreign key: the same id
# under two users names two unrelated rows.
OwnerKey = Annotated[
    UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
]
BigInt = Annotated[int, mapped_column(BigInteger)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(referred_table_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True), str: Text}


def create_enum_type(literal_type: object, name: str) -> Enum:
    """Returns a text type that a check constraint limits to the values of `literal_type`."""
    return Enum(
        *get_args(literal_type), name=name, native_enum=False, create_constraint=True, length=32
    )


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


class TimeLimitedConnection(AsyncConnection[Any]):
    """Fails when PostgreSQL keeps the socket open but stops responding.

    libpq has no read timeout, and cancelling a psycopg call waits for the server too.
    """

    async def wait(
        self,
        gen: PQGen[Result],
        interval: float = 0.1,
        timeout: float | None = None,  # noqa: ASYNC109 (psycopg's signature)
    ) -> Result:
        # The pool's pre-ping is the only statement that runs in autocommit mode.
        default_timeout = PING_TIMEOUT_SECONDS if self.autocommit else RESPONSE_TIMEOUT_SECONDS
        try:
            return await super().wait(gen, interval, timeout or default_timeout)
        except OperationalError:
            # SQLAlchemy discards the pool's connections once it finds one closed.
            await self.close()
            raise


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        parse_database_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        hide_parameters=True,
        json_serializer=to_json,
        json_deserializer=from_json,
        connect_args={
            "async_creator_fn": TimeLimitedConnection.connect,
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            # A stalled request must not hold a user's row lock, or wait for one, indefinitely.
            "options": (
                f"-c statement_timeout={STATEMENT_TIMEOUT_SECONDS}s "
                "-c idle_in_transaction_session_timeout=60s"
            ),
        },
    )
