import pytest
from alembic import command
from sqlalchemy import inspect

from dev.database import build_alembic_config, create_temporary_database, migrate_database
from minoribi.database import create_database_engine


@pytest.fixture
def empty_engine():
    with create_temporary_database() as settings:
        engine = create_database_engine(settings)
        yield engine
        engine.dispose()


def test_migrations_match_the_models(engine):
    command.check(build_alembic_config(engine))


def test_downgrade_removes_every_table(empty_engine):
    migrate_database(empty_engine)

    command.downgrade(build_alembic_config(empty_engine), "base")

    assert inspect(empty_engine).get_table_names() == ["alembic_version"]
