from alembic import context
from sqlalchemy import Engine

from minoribi.database import open_command_engine
from minoribi.metadata import metadata


def run_migrations(engine: Engine) -> None:
    with engine.connect() as connection:
        context.configure(connection=connection, target_metadata=metadata)
        with context.begin_transaction():
            context.run_migrations()


# Callers in Python pass an engine; the `alembic` command uses DATABASE_URL.
if "engine" in context.config.attributes:
    run_migrations(context.config.attributes["engine"])
else:
    with open_command_engine() as command_engine:
        run_migrations(command_engine)
