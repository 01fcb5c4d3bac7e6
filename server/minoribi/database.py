import re
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from pydantic import Field, SecretStr, field_validator
from sqlalchemy import URL, Engine, make_url
from sqlmodel import Session, create_engine

from minoribi.environment import EnvironmentSettings

POSTGRESQL_URL_PATTERN = re.compile(r"postgres(ql)?(\+psycopg)?://")
CONNECT_TIMEOUT_SECONDS = 5

# The keepalives detect, within a minute, a server that vanished without closing its connections.
CONNECTION_OPTIONS: dict[str, Any] = {
    "connect_timeout": CONNECT_TIMEOUT_SECONDS,
    "keepalives_idle": 30,
    "keepalives_interval": 10,
    "keepalives_count": 3,
}


class DatabaseSettings(EnvironmentSettings):
    database_url: SecretStr
    database_pool_size: int = Field(default=10, ge=1, le=30)

    @field_validator("database_url")
    @classmethod
    def require_postgresql_url(cls, database_url: SecretStr) -> SecretStr:
        if not POSTGRESQL_URL_PATTERN.match(database_url.get_secret_value()):
            raise ValueError("the URL must start with postgresql://")
        return database_url

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url.get_secret_value()).set(drivername="postgresql+psycopg")

    @property
    def libpq_url(self) -> str:
        """The URL in the form that `psycopg.connect` and `psql` accept."""
        url = self.sqlalchemy_url.set(drivername="postgresql")
        return url.render_as_string(hide_password=False)


def create_database_engine(settings: DatabaseSettings) -> Engine:
    return create_engine(
        settings.sqlalchemy_url,
        pool_size=settings.database_pool_size,
        max_overflow=settings.database_pool_size,
        # Replaces the connections that a PostgreSQL restart has closed.
        pool_pre_ping=True,
        # Keeps e-mail addresses and hashes out of logged exceptions.
        hide_parameters=True,
        connect_args=CONNECTION_OPTIONS,
    )


@contextmanager
def open_session(engine: Engine) -> Iterator[Session]:
    """Yield a session that commits when the block ends and rolls back when it raises."""
    with Session(engine, expire_on_commit=False) as session:
        yield session
        session.commit()


@contextmanager
def open_command_engine() -> Iterator[Engine]:
    """Yield an engine on DATABASE_URL, the only setting that operator commands need."""
    engine = create_database_engine(DatabaseSettings())
    try:
        yield engine
    finally:
        engine.dispose()
