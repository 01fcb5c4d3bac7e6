"""Sends each job's schedule entry through a private Redis to a Celery worker in this process."""

from datetime import timedelta

import pytest
from celery.beat import Scheduler
from celery.contrib.testing.worker import start_worker
from celery.signals import setup_logging

from dev.processes import wait_until
from minoribi.accounts.models import UserSession
from minoribi.billing.subscriptions import RECHECK_INTERVAL
from minoribi.jobs.celery_worker import create_worker_app
from minoribi.jobs.registry import ALL_JOBS
from minoribi.jobs.settings import JobSettings
from minoribi.usage.models import UsageEventRecord
from tests.billing.customer import Customer
from tests.support.accounts import count_rows
from tests.support.usage import build_event


@setup_logging.connect
def keep_logging_configuration(**_arguments):
    """Without a receiver, Celery reconfigures the root logger, which breaks caplog."""


@pytest.fixture
def store_verifiers(real_store_verifiers):
    return real_store_verifiers


@pytest.fixture
def send_scheduled_task(job_context, start_redis, redis_url):
    start_redis()
    job_context.settings.jobs = JobSettings(redis_url=redis_url)
    with (
        create_worker_app(ALL_JOBS, job_context) as celery,
        start_worker(celery, perform_ping_check=False),
    ):
        scheduler = Scheduler(celery)
        yield lambda job_name: scheduler.apply_async(scheduler.schedule[job_name])


@pytest.mark.usefixtures("stations")
def test_subscription_recheck_finds_a_refund(
    send_scheduled_task, client, user, auth_headers, google_play, clock
):
    customer = Customer(client, user, auth_headers)
    token = google_play.buy_plan(customer.id)
    customer.verify_purchase("google", token).raise_for_status()
    google_play.set_state(token, "EXPIRED")
    clock.advance_time(RECHECK_INTERVAL)

    send_scheduled_task("recheck_subscriptions")

    assert wait_until(lambda: customer.list_open_stations() == [])


def test_usage_retention_deletes_an_old_event(send_scheduled_task, client, session, clock):
    client.post("/events", json={"events": [build_event()]}).raise_for_status()
    clock.advance_time(timedelta(days=181))

    send_scheduled_task("delete_expired_events")

    assert wait_until(lambda: count_rows(session, UsageEventRecord) == 0)


@pytest.mark.usefixtures("auth_headers")
def test_account_cleanup_deletes_an_expired_session(send_scheduled_task, session, clock):
    clock.advance_time(timedelta(days=181))

    send_scheduled_task("delete_expired_account_records")

    assert wait_until(lambda: count_rows(session, UserSession) == 0)
