import pytest
from sqlalchemy import inspect

from minoribi.accounts.models import User
from minoribi.accounts.users import find_user_by_email
from minoribi.billing.products import Scope
from minoribi.billing.service import grant_entitlement
from minoribi.metadata import metadata
from tests.support.accounts import (
    EMAIL,
    add_user,
    build_auth_headers,
    count_rows,
    create_auth_headers,
    deliver_link,
    request_reset,
    sign_in,
    sign_up,
)
from tests.support.simulations import build_simulation
from tests.support.usage import build_event


@pytest.fixture
def headers(client):
    return build_auth_headers(sign_up(client, language="en").json()["token"])


def test_last_station_follows_the_account_to_another_device(client, headers):
    client.patch("/account", json={"lastStationId": "tokyo"}, headers=headers)

    assert sign_in(client).json()["user"]["lastStationId"] == "tokyo"


def test_update_keeps_a_field_that_is_left_out(client, headers):
    response = client.patch("/account", json={"lastStationId": "tokyo"}, headers=headers)

    assert response.json()["language"] == "en"


def test_update_cannot_change_the_email(client, headers):
    response = client.patch("/account", json={"email": "other@example.com"}, headers=headers)

    assert response.json()["email"] == EMAIL


def test_null_language_is_refused(client, headers):
    assert client.patch("/account", json={"language": None}, headers=headers).status_code == 422


def test_deletion_revokes_every_session(client, headers):
    other_headers = build_auth_headers(sign_in(client).json()["token"])

    assert client.delete("/account", headers=headers).status_code == 204

    assert client.get("/account", headers=other_headers).status_code == 401


def list_tables_with_user_rows(session):
    owned_tables = [table for table in metadata.sorted_tables if "user_id" in table.columns]
    return {table.name for table in [*owned_tables, User.__table__] if count_rows(session, table)}


@pytest.mark.usefixtures("stations")
def test_deletion_leaves_no_row_of_the_account(client, session, clock, job_context, headers):
    client.post("/events", json={"events": [build_event()]}, headers=headers)
    client.post("/simulations", json=build_simulation(), headers=headers)
    grant_entitlement(session, find_user_by_email(session, EMAIL).id, Scope.ALL, [], clock.now)
    session.commit()
    deliver_link(job_context)
    request_reset(client)
    assert list_tables_with_user_rows(session) >= {
        "entitlement",
        "link_token",
        "outbox_mail",
        "sign_in_exemption",
        "simulation",
        "usage_event",
        "user_session",
    }

    client.delete("/account", headers=headers)

    assert list_tables_with_user_rows(session) == set()


def test_every_user_id_column_in_the_database_cascades_on_deletion(engine):
    inspector = inspect(engine)
    owned_tables = {
        table
        for table in inspector.get_table_names()
        if "user_id" in [column["name"] for column in inspector.get_columns(table)]
    }

    cascading_tables = {
        table
        for table in owned_tables
        for key in inspector.get_foreign_keys(table)
        if key["referred_table"] == "user_profile" and key["options"] == {"ondelete": "CASCADE"}
    }

    assert cascading_tables == owned_tables


def test_deletion_keeps_other_accounts(client, session, settings, headers):
    other_headers = create_auth_headers(session, settings, add_user(session, "other@example.com"))

    client.delete("/account", headers=headers)

    assert client.get("/account", headers=other_headers).status_code == 200


def test_address_of_a_deleted_account_can_sign_up_again(client, headers):
    client.delete("/account", headers=headers)

    assert sign_up(client).status_code == 201
