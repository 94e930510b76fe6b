"""Disposable databases and Redis namespaces on the servers in DATABASE_URL and REDIS_URL."""

import secrets
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from redis import Redis
from sqlalchemy import NullPool, create_engine, text

from provento.database import parse_database_url
from provento.settings import DatabaseSettings, Settings
from tests.support.network import LOOPBACK_HOST

SERVER_DIRECTORY = Path(__file__).parents[2]
BILLING_SECRET = secrets.token_hex(32)


def create_alembic_config(database_url):
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


@contextmanager
def create_migrated_database():
    """Yields the URL of a new database, and drops the database afterwards."""
    server_url = parse_database_url(DatabaseSettings().database_url)
    name = f"provento_test_{uuid4().hex}"
    database_url = server_url.set(database=name).render_as_string(hide_password=False)
    engine = create_engine(
        server_url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name}"))
    try:
        command.upgrade(create_alembic_config(database_url), "head")
        yield database_url
    finally:
        with engine.connect() as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


@contextmanager
def create_isolated_settings(database_url, **overrides):
    """Yields settings with a unique Redis namespace, and deletes its keys afterwards."""
    settings = Settings(
        database_url=database_url,
        redis_namespace=f"provento-test-{uuid4().hex}",
        session_secret=secrets.token_hex(32),
        billing_secret=BILLING_SECRET,
        billing_checkout_url="https://pay.example.com/checkout",
        smtp_host=LOOPBACK_HOST,
        smtp_sender="Provento <provento@example.com>",
        smtp_username=None,
        **overrides,
    )
    try:
        yield settings
    finally:
        with Redis.from_url(settings.redis_url) as redis:
            for key in redis.scan_iter(f"*{settings.redis_namespace}*", count=1000):
                redis.delete(key)
