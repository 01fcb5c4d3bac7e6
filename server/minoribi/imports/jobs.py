"""Runs uploaded imports. A job's result commits with its data, so an interrupted job reruns."""

from datetime import timedelta

from sqlmodel import Session, col, delete, func, select

from minoribi.clock import to_japan_date
from minoribi.database import open_session
from minoribi.imports.datasets import DatasetKind
from minoribi.imports.importer import ImportOptions, import_file
from minoribi.imports.models import ImportJobRecord, ImportStatus
from minoribi.imports.problems import ImportRefusedError
from minoribi.imports.upload_storage import UploadStorage
from minoribi.jobs.job import Job, JobContext

# Arbitrary, but unique among the server's advisory locks.
RUNNER_LOCK_ID = 7_301_002
# Bounds how long a job that always crashes holds up the later ones.
MAX_ATTEMPT_COUNT = 5
RETENTION = timedelta(days=30)


def run_pending_imports(context: JobContext) -> None:
    """Run the unfinished jobs in upload order, unless another worker is doing so."""
    storage = UploadStorage(context.settings.imports.import_directory)
    with open_session(context.engine) as lock_session:
        # PostgreSQL releases the lock when this process dies.
        if not lock_session.exec(select(func.pg_try_advisory_xact_lock(RUNNER_LOCK_ID))).one():
            return
        while job := _start_next_job(context):
            _run_job(context, storage, job)
        _delete_expired_jobs(context, storage)


def _start_next_job(context: JobContext) -> ImportJobRecord | None:
    with open_session(context.engine) as session:
        job = session.exec(
            select(ImportJobRecord)
            .where(col(ImportJobRecord.finished_at).is_(None))
            .order_by(col(ImportJobRecord.sequence_number))
            .limit(1)
        ).first()
        if job is not None:
            job.status = ImportStatus.RUNNING
            job.attempt_count += 1
        return job


def _run_job(context: JobContext, storage: UploadStorage, job: ImportJobRecord) -> None:
    with open_session(context.engine) as session:
        if job.attempt_count > MAX_ATTEMPT_COUNT:
            job.status = ImportStatus.FAILED
            job.message = f"{MAX_ATTEMPT_COUNT} attempts did not finish; see the worker's log"
        else:
            _import_upload(context, session, storage, job)
        job.finished_at = context.clock()
        session.add(job)
    if job.status is not ImportStatus.FAILED:
        storage.get_upload_path(job.id).unlink(missing_ok=True)


def _import_upload(
    context: JobContext, session: Session, storage: UploadStorage, job: ImportJobRecord
) -> None:
    options = ImportOptions(DatasetKind(job.kind), job.station_id, job.clear_missing)
    today = to_japan_date(context.clock())
    try:
        summary = import_file(session, storage.get_upload_path(job.id), options, today)
    except ImportRefusedError as error:
        session.rollback()
        storage.write_error_report(job.id, job.file_name, error.problems)
        job.status = ImportStatus.REFUSED
        job.message = error.problems[0].format_text(job.file_name)
        return
    if job.dry_run:
        session.rollback()
    job.status = ImportStatus.SUCCEEDED
    job.added_count = summary.row_counts.added
    job.changed_count = summary.row_counts.changed
    job.unchanged_count = summary.row_counts.unchanged
    job.ignored_columns = summary.ignored_columns


def _delete_expired_jobs(context: JobContext, storage: UploadStorage) -> None:
    cutoff = context.clock() - RETENTION
    with open_session(context.engine) as session:
        session.exec(delete(ImportJobRecord).where(col(ImportJobRecord.finished_at) < cutoff))
    storage.delete_files_before(cutoff)


RUN_PENDING_IMPORTS = Job("run_pending_imports", run_pending_imports, timedelta(minutes=1))
IMPORT_JOBS = [RUN_PENDING_IMPORTS]
