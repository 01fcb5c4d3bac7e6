"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from pydantic import SecretStr
from sqlalchemy import Engine, make_url

from minoribi.database import CONNECT_TIMEOUT_SECONDS, DatabaseSettings

DEFAULT_DATABASE_URL = "postgresql://localhost/minoribi"
ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"


def load_database_settings() -> DatabaseSettings:
    database_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    return DatabaseSettings(database_url=SecretStr(database_url))


def create_database_if_missing(settings: DatabaseSettings) -> None:
    name = str(settings.sqlalchemy_url.database)
    with _connect_to_server(settings) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(settings: DatabaseSettings) -> None:
    name = str(settings.sqlalchemy_url.database)
    with _connect_to_server(settings) as connection:
        # WITH (FORCE) fails for a role that is no superuser while autovacuum runs in the database.
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = %s AND backend_type = 'client backend'",
            [name],
        )
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {}").format(sql.Identifier(name)))


@contextmanager
def create_temporary_database() -> Iterator[DatabaseSettings]:
    """Yield an empty, randomly named database on the server that DATABASE_URL names."""
    url = make_url(load_database_settings().libpq_url).set(database=f"minoribi_{uuid4().hex}")
    settings = DatabaseSettings(database_url=SecretStr(url.render_as_string(hide_password=False)))
    create_database_if_missing(settings)
    try:
        yield settings
    finally:
        drop_database(settings)


def build_alembic_config(engine: Engine) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"engine": engine})


def migrate_database(engine: Engine, revision: str = "head") -> None:
    command.upgrade(build_alembic_config(engine), revision)


def _connect_to_server(settings: DatabaseSettings) -> psycopg.Connection:
    return psycopg.connect(
        settings.libpq_url,
        dbname="postgres",
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    )
