"""Creates or drops the database and the Redis keys that the server's settings name.

Usage: python data_stores.py create|drop. A failure is reported as one line on stderr.
"""

import os
import sys

import psycopg
import redis
from psycopg import sql
from sqlalchemy import URL, make_url

CONNECT_TIMEOUT_SECONDS = 5
MAINTENANCE_DATABASE = "postgres"


def connect_to_database(url: URL) -> psycopg.Connection:
    return psycopg.connect(
        url.set(drivername="postgresql").render_as_string(hide_password=False),
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    )


def execute_database_statement(url: URL, statement: sql.SQL) -> None:
    with connect_to_database(url.set(database=MAINTENANCE_DATABASE)) as connection:
        connection.execute(statement.format(sql.Identifier(url.database or "")))


def create_stores(url: URL, redis_client: redis.Redis) -> None:
    redis_client.ping()
    try:
        # A role without CREATEDB can still use a database that exists.
        connect_to_database(url).close()
    except psycopg.OperationalError:
        execute_database_statement(url, sql.SQL("CREATE DATABASE {}"))


def drop_stores(url: URL, redis_client: redis.Redis) -> None:
    execute_database_statement(url, sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)"))
    for key in redis_client.scan_iter(f"{os.environ['REDIS_NAMESPACE']}*", count=1000):
        redis_client.delete(key)


def main() -> None:
    action = sys.argv[1]
    url = make_url(os.environ["DATABASE_URL"])
    redis_client = redis.Redis.from_url(
        os.environ["REDIS_URL"], socket_connect_timeout=CONNECT_TIMEOUT_SECONDS
    )
    try:
        {"create": create_stores, "drop": drop_stores}[action](url, redis_client)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"Cannot {action} {url} ({reason}). Start PostgreSQL or set DATABASE_URL.")
    except redis.RedisError as error:
        sys.exit(f"Cannot reach Redis ({error}). Start Redis or set REDIS_URL.")


if __name__ == "__main__":
    main()
