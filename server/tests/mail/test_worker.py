"""Runs the production worker as a process, with a private Redis and a local SMTP sink."""

import socket
import sys

import pytest
from celery import Celery
from sqlmodel import update

from dev.processes import SERVER_DIRECTORY, build_environment, wait_until
from minoribi.jobs.celery_queue import CeleryJobQueue
from minoribi.jobs.settings import JobSettings
from minoribi.mail.models import OutboxMail
from tests.support.accounts import EMAIL, sign_up
from tests.support.worker_fixtures import kill_process_group


@pytest.fixture
def job_queue(redis_url):
    return CeleryJobQueue(JobSettings(redis_url=redis_url))


@pytest.fixture
def start_worker(start_process, settings, redis_url, smtp_sink, tmp_path):
    environment = build_environment(settings) | {
        "REDIS_URL": redis_url,
        "SMTP_URL": smtp_sink.url,
        "MAIL_FROM": "no-reply@example.com",
    }

    def start_worker(*, has_scheduler):
        command = [sys.executable, "-m", "celery", "-A", "minoribi.worker", "worker", "-c", "1"]
        if has_scheduler:
            command += ["--beat", "--schedule", tmp_path / "schedule"]
        return start_process(*command, cwd=SERVER_DIRECTORY, env=environment)

    return start_worker


def wait_for_recipients(smtp_sink, message_count=1):
    wait_until(lambda: len(smtp_sink.messages) >= message_count, timeout_seconds=120)
    return [message["To"] for message in smtp_sink.messages]


def test_worker_sends_the_mail_that_the_api_enqueues(
    client, smtp_sink, redis_url, start_redis, start_worker
):
    start_redis()
    start_worker(has_scheduler=False)
    with Celery(broker=redis_url, set_as_current=False) as celery:
        wait_until(celery.control.ping, timeout_seconds=120)

    sign_up(client)

    assert wait_for_recipients(smtp_sink) == [EMAIL]


def test_sign_up_succeeds_while_redis_does_not_answer(client, redis_port, caplog):
    with socket.create_server(("127.0.0.1", redis_port)):
        response = sign_up(client)

    assert response.status_code == 201
    assert "Timeout" in caplog.text


def test_mail_of_a_sign_up_during_a_redis_outage_arrives_afterwards(
    client, smtp_sink, start_redis, start_worker
):
    redis = start_redis()
    start_worker(has_scheduler=True)
    sign_up(client, "before@example.com")
    wait_for_recipients(smtp_sink)
    kill_process_group(redis)
    assert sign_up(client, "during@example.com").status_code == 201

    start_redis()

    assert wait_for_recipients(smtp_sink, 2) == ["before@example.com", "during@example.com"]


def test_mail_of_a_killed_worker_is_sent_by_the_next(
    client, session, clock, smtp_sink, start_redis, start_worker
):
    smtp_sink.should_hang_once = True
    start_redis()
    worker = start_worker(has_scheduler=True)
    sign_up(client)
    wait_until(smtp_sink.is_hanging.is_set, timeout_seconds=120)
    kill_process_group(worker)

    # Ends the dead worker's lease, instead of waiting for it.
    session.exec(update(OutboxMail).values(next_attempt_at=clock.now))
    session.commit()
    start_worker(has_scheduler=True)

    assert wait_for_recipients(smtp_sink) == [EMAIL]
