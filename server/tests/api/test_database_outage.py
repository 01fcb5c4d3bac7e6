import pytest

from dev.settings import create_development_settings
from minoribi.realtime.publish import publish_weather_change
from tests.support.accounts import add_user, create_auth_headers
from tests.support.database_proxy import DatabaseProxy
from tests.support.errors import get_error
from tests.support.updates import connect_to_updates


@pytest.fixture
def proxy(database_settings, engine):
    proxy = DatabaseProxy(database_settings)
    proxy.start_forwarding()
    yield proxy
    proxy.stop_forwarding()


@pytest.fixture
def settings(proxy):
    return create_development_settings(proxy.settings)


@pytest.fixture(
    params=[
        "/health",
        "/stations",
        "/observations?stationId=yokohama&from=2026-01-01&to=2026-01-02",
        "/entitlement",
        "/simulations",
    ]
)
def send_request(request, client, session, settings, stations):
    headers = create_auth_headers(session, settings, add_user(session))
    # Leaves a connection in the pool for the outage to break.
    client.get(request.param, headers=headers).raise_for_status()
    return lambda: client.get(request.param, headers=headers)


def test_outage_gives_503(send_request, proxy):
    proxy.stop_forwarding()

    response = send_request()

    assert get_error(response) == (503, "database_unavailable")


def test_first_request_after_a_restart_succeeds(send_request, proxy):
    proxy.stop_forwarding()
    proxy.start_forwarding()

    assert send_request().status_code == 200


def test_failed_requests_do_not_exhaust_the_pool(send_request, proxy, settings):
    proxy.stop_forwarding()
    for _ in range(3 * settings.database.database_pool_size):
        send_request()
    proxy.start_forwarding()

    assert send_request().status_code == 200


def test_open_socket_is_told_to_refresh_after_a_restart(client, proxy):
    with connect_to_updates(client) as websocket:
        proxy.stop_forwarding()
        proxy.start_forwarding()

        assert websocket.receive_json() == {"type": "observations"}


def test_live_updates_resume_after_a_restart(client, proxy, session):
    with connect_to_updates(client) as websocket:
        proxy.stop_forwarding()
        proxy.start_forwarding()
        websocket.receive_json()

        publish_weather_change(session)
        session.commit()

        assert websocket.receive_json() == {"type": "observations"}
