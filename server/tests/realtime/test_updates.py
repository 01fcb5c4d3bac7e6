import pytest
from fastapi import WebSocketDisconnect
from sqlmodel import func, select

from minoribi.realtime.publish import (
    UPDATES_CHANNEL,
    publish_entitlement_change,
    publish_weather_change,
)
from tests.support.accounts import add_user, build_auth_headers, create_token
from tests.support.simulations import build_simulation
from tests.support.updates import connect_to_updates


@pytest.fixture
def token(session, settings, user):
    return create_token(session, settings, user)


def receive_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        websocket.receive_json()
    return disconnect.value.code


def test_weather_change_reaches_an_anonymous_client(client, session):
    with connect_to_updates(client) as websocket:
        publish_weather_change(session)
        session.commit()

        assert websocket.receive_json() == {"type": "observations"}


@pytest.mark.parametrize("method", ["POST", "PATCH", "DELETE"])
def test_simulation_change_reaches_its_owner(client, stations, token, method):
    client.headers.update(build_auth_headers(token))
    simulation_id = client.post("/simulations", json=build_simulation()).json()["id"]
    path = "/simulations" if method == "POST" else f"/simulations/{simulation_id}"

    with connect_to_updates(client, token) as websocket:
        client.request(method, path, json=build_simulation(name="Plot B"))

        assert websocket.receive_json() == {"type": "simulations"}


def test_change_of_another_user_is_not_announced(client, session, token):
    other_user = add_user(session, "other@example.com")

    with connect_to_updates(client, token) as websocket:
        publish_entitlement_change(session, other_user.id)
        publish_weather_change(session)
        session.commit()

        assert websocket.receive_json() == {"type": "observations"}


def test_rolled_back_change_is_not_announced(client, session, user, token):
    with connect_to_updates(client, token) as websocket:
        publish_entitlement_change(session, user.id)
        session.rollback()
        publish_weather_change(session)
        session.commit()

        assert websocket.receive_json() == {"type": "observations"}


def test_unknown_notification_does_not_stop_the_listener(client, session):
    with connect_to_updates(client) as websocket:
        session.exec(select(func.pg_notify(UPDATES_CHANNEL, '{"type": "unknown"}')))
        publish_weather_change(session)
        session.commit()

        assert websocket.receive_json() == {"type": "observations"}


def test_revoked_session_is_disconnected_instead_of_notified(client, session, user, token):
    with connect_to_updates(client, token) as websocket:
        client.post("/auth/signout", headers=build_auth_headers(token))
        publish_entitlement_change(session, user.id)
        session.commit()

        assert receive_close_code(websocket) == 4401


@pytest.mark.parametrize(
    ("frame", "expected_code"),
    [
        ({"text": '{"token": "malformed"}'}, 4401),
        ({"text": '{"token": 1}'}, 1008),
        ({"text": "[" * 10_000}, 1008),
        ({"bytes": b"\x00"}, 1008),
    ],
)
def test_invalid_handshake_closes_the_socket(client, frame, expected_code):
    with client.websocket_connect("/updates") as websocket:
        websocket.send({"type": "websocket.receive", **frame})

        assert receive_close_code(websocket) == expected_code


def test_silent_client_is_disconnected(client, monkeypatch):
    monkeypatch.setattr("minoribi.realtime.router.HANDSHAKE_TIMEOUT_SECONDS", 0)

    with client.websocket_connect("/updates") as websocket:
        assert receive_close_code(websocket) == 1013
