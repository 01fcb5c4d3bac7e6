"""Shared fixtures. Tests commit for real, and the tables are emptied after each test."""

import hypothesis
import pytest
from fastapi.testclient import TestClient
from sqlmodel import Session
from typer.testing import CliRunner

from dev.database import create_temporary_database, migrate_database
from dev.settings import create_development_settings
from dev.store_verifier import create_fake_store_verifiers
from minoribi.app import create_app
from minoribi.cli import cli
from minoribi.database import create_database_engine
from minoribi.jobs.job import JobContext
from minoribi.metadata import metadata
from tests.support.accounts import add_user, create_auth_headers
from tests.support.fakes import FakeClock, RecordingJobQueue, RecordingMailer
from tests.support.weather import add_station

pytest_plugins = ["tests.support.store_fixtures", "tests.support.worker_fixtures"]

hypothesis.settings.register_profile(
    "deterministic",
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
hypothesis.settings.load_profile("deterministic")


@pytest.fixture(scope="session")
def database_settings():
    with create_temporary_database() as settings:
        yield settings


@pytest.fixture(scope="session")
def migrated_engine(database_settings):
    engine = create_database_engine(database_settings)
    migrate_database(engine)
    yield engine
    engine.dispose()


@pytest.fixture
def engine(migrated_engine):
    yield migrated_engine
    with migrated_engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            if table.name != "region":
                connection.execute(table.delete())


@pytest.fixture
def session(engine):
    with Session(engine, expire_on_commit=False) as session:
        yield session


@pytest.fixture
def settings(database_settings, engine):
    return create_development_settings(database_settings)


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def job_queue():
    return RecordingJobQueue()


@pytest.fixture
def store_verifiers():
    return create_fake_store_verifiers()


@pytest.fixture
def job_context(settings, engine, mailer, store_verifiers, clock):
    return JobContext(settings, engine, mailer, store_verifiers, clock)


@pytest.fixture
def app(settings, mailer, job_queue, store_verifiers, clock):
    return create_app(settings, mailer, job_queue, store_verifiers, clock)


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def stations(session):
    """The trial station "yokohama", "tokyo" in prefecture 13 and "osaka" in prefecture 27."""
    return [
        add_station(session, "yokohama", 14, is_trial=True),
        add_station(session, "tokyo", 13),
        add_station(session, "osaka", 27),
    ]


@pytest.fixture
def user(session):
    return add_user(session)


@pytest.fixture
def auth_headers(session, settings, user):
    return create_auth_headers(session, settings, user)


@pytest.fixture
def invoke_cli(database_settings):
    def invoke_cli(*arguments):
        environment = {"DATABASE_URL": database_settings.libpq_url, "COLUMNS": "200"}
        return CliRunner().invoke(cli, list(map(str, arguments)), env=environment)

    return invoke_cli
