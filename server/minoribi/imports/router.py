"""The operator's routes. They are left out of the OpenAPI document, which types the app."""

import secrets
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, BackgroundTasks, Depends, Query, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse
from starlette.datastructures import UploadFile

from minoribi.accounts.dependencies import BearerCredentials
from minoribi.api.body_limit import set_body_limit
from minoribi.api.dependencies import AppContext, Context, DatabaseSession
from minoribi.database import open_session
from minoribi.errors import ForbiddenError, NotFoundError, UnauthorizedError, ValidationFailedError
from minoribi.imports.datasets import DatasetKind
from minoribi.imports.jobs import RUN_PENDING_IMPORTS
from minoribi.imports.models import ImportJobRecord, ImportStatus
from minoribi.imports.schemas import ImportJob, ImportJobCreate
from minoribi.imports.upload_storage import UploadStorage
from minoribi.schemas import FieldError

MAX_FILE_NAME_LENGTH = 255


async def require_operator(context: Context, credentials: BearerCredentials) -> None:
    operator_token = context.settings.imports.operator_token
    if operator_token is None:
        raise ForbiddenError("uploads_disabled", "Uploads are closed: OPERATOR_TOKEN is not set")
    given_token = credentials.credentials if credentials else ""
    if not secrets.compare_digest(given_token.encode(), operator_token.get_secret_value().encode()):
        raise UnauthorizedError("invalid_token", "The bearer token is not OPERATOR_TOKEN")


async def get_storage(context: Context) -> UploadStorage:
    return UploadStorage(context.settings.imports.import_directory)


def get_job(job_id: UUID, session: DatabaseSession) -> ImportJobRecord:
    job = session.get(ImportJobRecord, job_id)
    if job is None:
        raise NotFoundError("import_not_found", f"No import has the id {job_id}")
    return job


Storage = Annotated[UploadStorage, Depends(get_storage)]
StoredJob = Annotated[ImportJobRecord, Depends(get_job)]

router = APIRouter(
    prefix="/imports", dependencies=[Depends(require_operator)], include_in_schema=False
)


@router.post("", status_code=202)
async def create_import(
    request: Request,
    options: Annotated[ImportJobCreate, Query()],
    context: Context,
    storage: Storage,
    background_tasks: BackgroundTasks,
) -> ImportJob:
    if options.kind is DatasetKind.STATIONS and (options.station_id or options.clear_missing):
        message = "stationId and clearMissing do not apply to stations"
        raise ValidationFailedError(FieldError(field="kind", code="invalid", message=message))
    job_id = uuid4()
    set_body_limit(request, context.settings.imports.import_max_upload_bytes)
    # With an UploadFile parameter, FastAPI would read the body before it checks the token.
    async with request.form(max_files=1, max_fields=0) as form:
        upload = form.get("file")
        if not isinstance(upload, UploadFile):
            message = "send the file as multipart/form-data in the field 'file'"
            raise ValidationFailedError(FieldError(field="file", code="missing", message=message))
        await storage.save_upload(job_id, upload)

    job = ImportJobRecord(
        id=job_id,
        file_name="".join(filter(str.isprintable, upload.filename or ""))[:MAX_FILE_NAME_LENGTH],
        created_at=context.clock(),
        **options.model_dump(by_alias=False),
    )
    # The session opens only now, so that a slow upload holds no database connection.
    await run_in_threadpool(_add_job, context, job)
    background_tasks.add_task(context.job_queue.enqueue_job, RUN_PENDING_IMPORTS)
    return ImportJob.model_validate(job)


@router.get("/{job_id}")
async def get_import(job: StoredJob) -> ImportJob:
    return ImportJob.model_validate(job)


@router.get("/{job_id}/errors")
def get_import_errors(job: StoredJob, storage: Storage) -> FileResponse:
    path = storage.get_error_report_path(job.id)
    if job.status != ImportStatus.REFUSED or not path.is_file():
        raise NotFoundError("report_not_found", f"The {job.status} import has no error report")
    return FileResponse(path, media_type="text/csv", filename=path.name)


def _add_job(context: AppContext, job: ImportJobRecord) -> None:
    with open_session(context.engine) as session:
        session.add(job)
