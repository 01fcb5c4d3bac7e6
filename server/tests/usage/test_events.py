from dataclasses import replace
from datetime import timedelta

import pytest
from sqlmodel import select

from minoribi.usage.jobs import delete_expired_events
from minoribi.usage.models import UsageEventRecord
from minoribi.usage.router import BATCH_RATE_LIMIT
from tests.support.accounts import add_user, create_auth_headers
from tests.support.usage import build_event


def post_events(client, *events, headers=None):
    return client.post("/events", json={"events": events}, headers=headers)


def list_records(session):
    return session.exec(select(UsageEventRecord)).all()


def test_anonymous_event_is_stored_without_a_user(client, session):
    assert post_events(client, build_event(props={"pattern": 2})).status_code == 204

    [record] = list_records(session)
    assert (record.user_id, record.name, record.props) == (None, "simulation_run", {"pattern": 2})


def test_repeated_batch_is_stored_once(client, session):
    events = [build_event(), build_event()]

    post_events(client, *events)
    post_events(client, *events)

    assert len(list_records(session)) == 2


@pytest.mark.parametrize(
    "overrides",
    [
        {"name": "unknown"},
        {"props": {"email": "grower@example.com"}},
        {"props": {"source": "grower@example.com"}},
        {"at": "0001-01-01T00:00:00+09:00"},
    ],
)
def test_event_outside_the_fixed_vocabulary_is_refused(client, overrides):
    assert post_events(client, build_event(**overrides)).status_code == 422


def test_batch_of_more_than_50_events_is_refused(client):
    assert post_events(client, *(build_event() for _ in range(51))).status_code == 422


def test_batches_are_rate_limited(client, monkeypatch):
    limit = replace(BATCH_RATE_LIMIT, max_attempt_count=1)
    monkeypatch.setattr("minoribi.usage.router.BATCH_RATE_LIMIT", limit)

    assert [post_events(client, build_event()).status_code for _ in range(2)] == [204, 429]


def test_account_deletion_removes_only_its_events(client, session, settings):
    headers = create_auth_headers(session, settings, add_user(session))
    post_events(client, build_event(name="signed_in"), headers=headers)
    post_events(client, build_event(name="trial_started"))

    client.delete("/account", headers=headers)

    assert [record.name for record in list_records(session)] == ["trial_started"]


def test_retention_counts_from_receipt_not_from_the_phone_clock(
    client, session, clock, job_context
):
    post_events(client, build_event(name="signed_up", at="2099-01-01T00:00:00Z"))
    clock.advance_time(timedelta(days=2))
    post_events(client, build_event(name="signed_in", at="1970-01-01T00:00:00Z"))
    clock.advance_time(timedelta(days=179))

    delete_expired_events(job_context)

    assert [record.name for record in list_records(session)] == ["signed_in"]
