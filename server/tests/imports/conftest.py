from datetime import date

import pytest
from sqlalchemy import text

from minoribi.database import open_session
from minoribi.imports.datasets import DatasetKind
from minoribi.imports.importer import ImportOptions, import_file
from minoribi.imports.problems import ImportRefusedError
from minoribi.imports.settings import ImportSettings
from tests.support.worker_fixtures import (  # noqa: F401
    redis_port,
    redis_url,
    start_process,
    start_redis,
)

TODAY = date(2026, 8, 25)
OPERATOR_TOKEN = "operator-token-of-the-tests"
TABLE_NAMES = {
    "stations": "station",
    "observations": "daily_observation",
    "normals": "daily_normal",
}


@pytest.fixture
def write_file(tmp_path):
    def write_file(content, name="input.csv"):
        path = tmp_path / name
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        return path

    return write_file


@pytest.fixture
def run_import(engine, stations, write_file):
    def run_import(kind, content, **options):
        with open_session(engine) as session:
            import_options = ImportOptions(DatasetKind(kind), **options)
            return import_file(session, write_file(content), import_options, TODAY)

    return run_import


@pytest.fixture
def read_table(engine):
    def read_table(kind, columns="*"):
        with engine.connect() as connection:
            rows = connection.execute(
                text(f"SELECT {columns} FROM {TABLE_NAMES[kind]} AS stored ORDER BY stored")
            )
            return [tuple(row) for row in rows]

    return read_table


@pytest.fixture
def get_problems(run_import, read_table):
    """Import a file that must be refused without any write, and return its problems."""

    def get_problems(kind, content, **options):
        rows_before = read_table(kind)
        with pytest.raises(ImportRefusedError) as refusal:
            run_import(kind, content, **options)
        assert read_table(kind) == rows_before
        return refusal.value.problems

    return get_problems


@pytest.fixture
def settings(settings, tmp_path):
    settings.imports = ImportSettings(
        operator_token=OPERATOR_TOKEN,
        import_directory=tmp_path / "uploads",
        import_max_upload_bytes=300_000,
    )
    return settings


@pytest.fixture
def operator_client(client):
    client.headers["Authorization"] = f"Bearer {OPERATOR_TOKEN}"
    return client


@pytest.fixture
def upload_file(operator_client, stations):
    def upload_file(content, file_name="morning.csv", **parameters):
        parameters = {"kind": "observations"} | parameters
        return operator_client.post(
            "/imports", params=parameters, files={"file": (file_name, content.encode())}
        )

    return upload_file
