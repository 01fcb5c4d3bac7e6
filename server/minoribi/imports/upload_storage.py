"""The files of uploaded imports in IMPORT_DIRECTORY. Their names come only from job ids."""

import asyncio
import csv
import os
from collections.abc import Iterable
from datetime import datetime
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os
from starlette.datastructures import UploadFile

from minoribi.imports.problems import Problem

CHUNK_BYTES = 1024 * 1024
UPLOAD_SUFFIX = ".upload"
ERROR_REPORT_SUFFIX = ".errors.csv"
FORMULA_PREFIXES = ("=", "+", "-", "@", "＝", "＋", "－", "＠")


class UploadStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def get_upload_path(self, job_id: UUID) -> Path:
        return self._directory / f"{job_id}{UPLOAD_SUFFIX}"

    def get_error_report_path(self, job_id: UUID) -> Path:
        return self._directory / f"{job_id}{ERROR_REPORT_SUFFIX}"

    async def save_upload(self, job_id: UUID, upload: UploadFile) -> None:
        await aiofiles.os.makedirs(self._directory, exist_ok=True)
        async with aiofiles.open(self.get_upload_path(job_id), "wb") as file:
            while chunk := await upload.read(CHUNK_BYTES):
                await file.write(chunk)
            # The job row is durable once committed, so its file must be too.
            await file.flush()
            await asyncio.to_thread(os.fsync, file.fileno())

    def write_error_report(self, job_id: UUID, file_name: str, problems: Iterable[Problem]) -> None:
        # The byte order mark makes Excel read the report as UTF-8.
        with self.get_error_report_path(job_id).open("w", encoding="utf-8-sig", newline="") as file:
            writer = csv.writer(file)
            writer.writerow(["file", "line", "column", "value", "problem"])
            for problem in problems:
                cells = [file_name, problem.line_number, problem.column, problem.value]
                writer.writerow(map(_escape_formula, [*cells, problem.message]))

    def delete_files_before(self, cutoff: datetime) -> None:
        for suffix in (UPLOAD_SUFFIX, ERROR_REPORT_SUFFIX):
            for path in self._directory.glob(f"*{suffix}"):
                if path.stat().st_mtime < cutoff.timestamp():
                    path.unlink(missing_ok=True)


def _escape_formula(cell: str | int | None) -> str | int | None:
    """Keep a spreadsheet from evaluating text that came from the uploaded file."""
    is_formula = isinstance(cell, str) and cell.lstrip().startswith(FORMULA_PREFIXES)
    return f"'{cell}" if is_formula else cell
