from datetime import date, timedelta

import pytest
from sqlalchemy import text

from minoribi.database import open_session
from minoribi.imports import commands
from minoribi.imports.datasets import DatasetKind
from minoribi.imports.importer import ImportOptions, import_file
from minoribi.imports.problems import ImportRefusedError
from minoribi.imports.settings import ImportSettings
from tests.imports.files import join_lines
from tests.support.accounts import OPERATOR_TOKEN
from tests.support.fakes import TODAY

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


@pytest.fixture
def run_command(invoke_cli, stations, clock, monkeypatch):
    monkeypatch.setattr(commands, "get_system_time", clock)
    return invoke_cli


@pytest.fixture
def import_means(run_import):
    def import_means(first_date, last_date, get_mean, station_id="tokyo"):
        first_day, last_day = date.fromisoformat(first_date), date.fromisoformat(last_date)
        days = (first_day + timedelta(index) for index in range((last_day - first_day).days + 1))
        content = join_lines("date,mean_c", *(f"{day},{get_mean(day)}" for day in days))
        run_import("observations", content, station_id=station_id)

    return import_means
