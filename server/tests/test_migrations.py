import pytest
from alembic import command
from sqlalchemy import inspect, text
from sqlmodel import Session, select

from dev.database import build_alembic_config, create_temporary_database, migrate_database
from minoribi.database import create_database_engine
from minoribi.simulations.models import SimulationRecord
from tests.support.accounts import add_user

INSERT_EARLY_SIMULATION = """
    INSERT INTO simulation (
        user_id, id, name, station_id, pattern, start_date, target_cd, base_c, reference_today,
        result_start, result_total, status, is_reference_date_fixed, created_at, updated_at
    ) VALUES (
        :user_id, gen_random_uuid(), 'Plot A', 'yokohama', 2, '2026-04-01', 1000, 10, '2026-08-25',
        '2026-04-01', 1012.3, 'reached', false, now(), now()
    )
"""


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


def test_simulation_saved_before_the_advanced_settings_keeps_its_meaning(empty_engine):
    migrate_database(empty_engine, "0006")
    with Session(empty_engine) as session:
        user = add_user(session)
        session.exec(text(INSERT_EARLY_SIMULATION), params={"user_id": user.id})
        session.commit()

    migrate_database(empty_engine)

    with Session(empty_engine) as session:
        record = session.exec(select(SimulationRecord)).one()
    assert (record.base_c, record.base_method, record.upper_cutoff_c) == (10, "threshold", None)
    assert (record.field_offset_c, record.forecast_offset_c) == (0, 0)
