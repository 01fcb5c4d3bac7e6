"""Interrupts real import processes after they have written their rows but not yet committed."""

import sys
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from dev.processes import SERVER_DIRECTORY, build_environment, wait_until
from minoribi.database import open_session
from minoribi.imports.datasets import DatasetKind
from minoribi.imports.importer import ImportOptions, import_file
from minoribi.imports.jobs import RUN_PENDING_IMPORTS, run_pending_imports
from minoribi.jobs.celery_queue import CeleryJobQueue
from minoribi.jobs.settings import JobSettings
from tests.imports.files import build_long_observations, build_observations
from tests.support.concurrency import run_simultaneously
from tests.support.fakes import TODAY
from tests.support.worker_fixtures import kill_process_group

DAY_COUNT = 500
NEW_FILE = build_long_observations("yokohama", DAY_COUNT)
OBSERVATIONS = ImportOptions(DatasetKind.OBSERVATIONS)


class ImportBreakpoint:
    """Locks the station row that an import updates as its last step."""

    def __init__(self, engine):
        self._engine = engine
        self._connection = engine.connect()
        self._connection.execute(text("SELECT FROM station FOR NO KEY UPDATE"))
        self._backend_id = self._connection.scalar(text("SELECT pg_backend_pid()"))

    def wait_for_import(self):
        wait_until(self._count_blocked_backends, timeout_seconds=120)

    def release_lock(self):
        self._connection.close()

    def _count_blocked_backends(self):
        query = "SELECT count(*) FROM pg_stat_activity WHERE :id = ANY(pg_blocking_pids(pid))"
        with self._engine.connect() as connection:
            return connection.scalar(text(query), {"id": self._backend_id})


@pytest.fixture
def import_breakpoint(engine, run_import):
    """One of NEW_FILE's days is stored already, with the mean 3.0."""
    run_import("observations", build_observations("yokohama,2026-01-01,3.0,,,,"))
    import_breakpoint = ImportBreakpoint(engine)
    yield import_breakpoint
    import_breakpoint.release_lock()


@pytest.fixture
def start_module(start_process, settings, redis_url):
    environment = build_environment(settings) | {
        "REDIS_URL": redis_url,
        "IMPORT_DIRECTORY": str(settings.imports.import_directory),
    }

    def start_module(*arguments):
        command = [sys.executable, "-m", *arguments]
        return start_process(*command, cwd=SERVER_DIRECTORY, env=environment)

    return start_module


@pytest.fixture
def paused_import(import_breakpoint, start_module, write_file):
    process = start_module("minoribi", "import-observations", write_file(NEW_FILE))
    import_breakpoint.wait_for_import()
    return process


def test_killed_import_leaves_nothing(paused_import, import_breakpoint, run_import, read_table):
    kill_process_group(paused_import)
    import_breakpoint.release_lock()

    # Another import waits until the killed one's transaction has ended.
    run_import("observations", build_observations("tokyo,2026-01-01,4.0,,,,"))

    assert read_table("observations", "station_id, mean_c") == [("tokyo", 4), ("yokohama", 3)]


def test_readers_get_the_previous_data_during_an_import(paused_import, client):
    path = "/observations?stationId=yokohama&from=2025-12-31&to=2026-01-01"

    response = ThreadPoolExecutor().submit(client.get, path).result(timeout=30)

    assert response.json()["meanC"] == [None, 3]


def test_simultaneous_imports_of_one_file_add_its_rows_once(engine, stations, write_file):
    path = write_file(NEW_FILE)

    def get_added_count():
        with open_session(engine) as session:
            return import_file(session, path, OBSERVATIONS, TODAY).row_counts.added

    assert sorted(run_simultaneously(get_added_count, get_added_count)) == [0, DAY_COUNT]


def test_connection_lost_during_copy_is_a_database_error(engine, session, stations, write_file):
    path = write_file(build_long_observations("yokohama", 20_000))
    backend_id = session.scalar(text("SELECT pg_backend_pid()"))

    def terminate_backend(byte_count):
        if byte_count > path.stat().st_size / 2:
            with engine.connect() as connection:
                connection.execute(text("SELECT pg_terminate_backend(:id)"), {"id": backend_id})

    with pytest.raises(OperationalError):
        import_file(session, path, OBSERVATIONS, TODAY, terminate_backend)


def test_second_worker_leaves_a_running_import_alone(
    import_breakpoint, upload_file, job_context, session
):
    upload_file(NEW_FILE)
    with ThreadPoolExecutor() as executor:
        executor.submit(run_pending_imports, job_context)
        import_breakpoint.wait_for_import()

        run_pending_imports(job_context)
        import_breakpoint.release_lock()

    assert session.scalar(text("SELECT attempt_count FROM import_job")) == 1


def test_import_of_a_killed_worker_is_completed_by_the_next(
    import_breakpoint, upload_file, operator_client, start_redis, start_module, redis_url
):
    def start_worker():
        # The scheduler sends this message every minute.
        CeleryJobQueue(JobSettings(redis_url=redis_url)).enqueue_job(RUN_PENDING_IMPORTS)
        return start_module("celery", "-A", "minoribi.worker", "worker", "-c", "1")

    def get_finished_job():
        job = operator_client.get(f"/imports/{job_id}").json()
        return job if job["finishedAt"] else None

    start_redis()
    job_id = upload_file(NEW_FILE).json()["id"]
    worker = start_worker()
    import_breakpoint.wait_for_import()
    kill_process_group(worker)
    import_breakpoint.release_lock()

    start_worker()

    job = wait_until(get_finished_job, timeout_seconds=120)
    assert (job["status"], job["addedCount"]) == ("succeeded", DAY_COUNT - 1)
