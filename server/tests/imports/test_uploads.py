import csv
import io
import os
from contextlib import suppress
from datetime import timedelta
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from minoribi.imports.jobs import MAX_ATTEMPT_COUNT, RETENTION, run_pending_imports
from tests.imports.files import (
    CLEAN_LINES,
    build_long_observations,
    build_observations,
    join_lines,
)

VALID_FILE = build_observations("tokyo,2026-07-01,25.3,,,,")
INVALID_FILE = build_observations("tokyo,2026-07-01,=1+1,,,,")


@pytest.fixture
def complete_upload(upload_file, operator_client, job_queue, job_context):
    def complete_upload(content, **parameters):
        job_id = upload_file(content, **parameters).json()["id"]
        job_queue.run_enqueued_jobs(job_context)
        return operator_client.get(f"/imports/{job_id}").json()

    return complete_upload


def test_upload_is_queued(upload_file):
    response = upload_file(VALID_FILE)

    assert (response.status_code, response.json()["status"]) == (202, "queued")


@pytest.mark.parametrize("kind", CLEAN_LINES)
def test_status_reports_the_row_counts(complete_upload, kind):
    job = complete_upload(join_lines(*CLEAN_LINES[kind]), kind=kind)

    assert (job["status"], job["addedCount"]) == ("succeeded", len(CLEAN_LINES[kind]) - 1)


def test_options_reach_the_importer(complete_upload, read_table):
    complete_upload(build_observations("tokyo,2026-07-01,25,30,,,"))

    complete_upload("date,max_c\n2026-07-01,\n", stationId="tokyo", clearMissing=True)

    assert read_table("observations", "mean_c, max_c") == [(25, None)]


def test_dry_run_writes_nothing(complete_upload, read_table):
    assert complete_upload(VALID_FILE, dryRun=True)["addedCount"] == 1
    assert read_table("observations") == []


def test_uploads_run_in_order(upload_file, job_context, read_table):
    for mean_c in range(10):
        upload_file(build_observations(f"tokyo,2026-07-01,{mean_c},,,,"))

    run_pending_imports(job_context)

    assert read_table("observations", "mean_c") == [(9,)]


def test_refused_upload_names_its_first_problem(complete_upload):
    job = complete_upload(INVALID_FILE)

    assert job["status"] == "refused"
    assert job["message"].startswith("morning.csv, line 2, column 'mean_c'")


@pytest.fixture
def error_report_row(complete_upload, operator_client):
    response = operator_client.get(f"/imports/{complete_upload(INVALID_FILE)['id']}/errors")
    return next(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"))))


def test_error_report_locates_the_problem(error_report_row):
    location = [error_report_row[name] for name in ("file", "line", "column")]

    assert location == ["morning.csv", "2", "mean_c"]


def test_error_report_keeps_a_formula_as_text(error_report_row):
    assert error_report_row["value"] == "'=1+1"


def test_successful_upload_has_no_error_report(complete_upload, operator_client):
    response = operator_client.get(f"/imports/{complete_upload(VALID_FILE)['id']}/errors")

    assert response.json()["code"] == "report_not_found"


def test_unknown_import_is_not_found(operator_client):
    assert operator_client.get(f"/imports/{uuid4()}").json()["code"] == "import_not_found"


def test_finished_upload_is_deleted_from_disk(complete_upload, settings):
    complete_upload(VALID_FILE)

    assert list(settings.imports.import_directory.iterdir()) == []


def test_job_and_report_expire(complete_upload, operator_client, job_context, clock, settings):
    job = complete_upload(INVALID_FILE)
    [report_path] = settings.imports.import_directory.iterdir()
    os.utime(report_path, (clock.now.timestamp(), clock.now.timestamp()))
    clock.advance_time(RETENTION + timedelta(days=1))

    run_pending_imports(job_context)

    assert operator_client.get(f"/imports/{job['id']}").status_code == 404
    assert not report_path.exists()


def test_job_that_keeps_crashing_fails_and_frees_the_queue(
    upload_file, operator_client, job_context, settings
):
    job_ids = [upload_file(VALID_FILE).json()["id"] for _ in range(2)]
    (settings.imports.import_directory / f"{job_ids[0]}.upload").unlink()

    for _ in range(MAX_ATTEMPT_COUNT + 1):
        with suppress(FileNotFoundError):
            run_pending_imports(job_context)

    statuses = [operator_client.get(f"/imports/{job_id}").json()["status"] for job_id in job_ids]
    assert statuses == ["failed", "succeeded"]


@pytest.mark.parametrize("authorization", ["", "Bearer ", "Bearer wrong-token", b"Bearer \xe9"])
@pytest.mark.parametrize(
    ("method", "path"),
    [("POST", "/imports"), ("GET", "/imports/1"), ("GET", "/imports/1/errors")],
)
def test_routes_need_the_operator_token(client, method, path, authorization):
    response = client.request(method, path, headers={"Authorization": authorization})

    assert response.status_code == 401


def test_routes_are_closed_without_a_configured_token(upload_file, settings):
    settings.imports.operator_token = None

    assert upload_file(VALID_FILE).json()["code"] == "uploads_disabled"


def test_token_is_checked_before_the_body_is_read(client):
    read_chunks = []

    def generate_body():
        read_chunks.append(b"chunk")
        yield b"chunk"

    headers = {"Content-Type": "multipart/form-data; boundary=b"}
    response = client.post("/imports?kind=normals", content=generate_body(), headers=headers)

    assert (response.status_code, read_chunks) == (401, [])


def test_upload_may_exceed_the_general_body_limit(upload_file):
    assert upload_file(build_long_observations("tokyo", 5000)).status_code == 202


def test_upload_above_the_size_limit_is_refused(upload_file):
    response = upload_file(build_long_observations("tokyo", 10_000))

    assert response.status_code == 413
    assert "300000 bytes" in response.json()["message"]


@pytest.mark.parametrize(
    "parameters",
    [
        {"kind": "weather"},
        {"dryrun": True},
        {"stationId": "a\x00"},
        {"kind": "stations", "clearMissing": True},
    ],
)
def test_invalid_parameter_is_refused(upload_file, parameters):
    assert upload_file(VALID_FILE, **parameters).json()["code"] == "validation_failed"


def test_option_sent_as_a_form_field_is_refused(operator_client):
    response = operator_client.post(
        "/imports?kind=observations", data={"dryRun": "true"}, files={"file": VALID_FILE.encode()}
    )

    assert response.status_code == 400


@given(
    body=st.binary(max_size=60).map(lambda tail: b"--b\r\n" + tail) | st.binary(max_size=60),
    content_type=st.sampled_from(
        ["multipart/form-data; boundary=b", "multipart/form-data", "application/json", "text/csv"]
    ),
)
def test_malformed_body_is_a_client_error(operator_client, body, content_type):
    response = operator_client.post(
        "/imports?kind=observations", content=body, headers={"Content-Type": content_type}
    )

    assert response.status_code in (400, 422)
