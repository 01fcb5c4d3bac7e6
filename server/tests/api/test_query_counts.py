import pytest
from sqlalchemy import Engine, event

from tests.support.accounts import add_user, create_auth_headers, request_reset
from tests.support.simulations import build_simulation


@pytest.fixture
def client(client, auth_headers, stations):
    client.headers.update(auth_headers)
    return client


def count_statements(send_request):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    try:
        send_request().raise_for_status()
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)
    return len(statements)


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/simulations"),
        ("POST", "/simulations"),
        ("PATCH", "/simulations/{id}"),
        ("DELETE", "/simulations/{id}"),
        ("DELETE", "/account"),
    ],
)
def test_statement_count_does_not_grow_with_simulations(client, session, settings, method, path):
    def count_for_new_user(simulation_count):
        user = add_user(session, f"owner-{simulation_count}@example.com")
        client.headers.update(create_auth_headers(session, settings, user))
        for _ in range(simulation_count):
            saved = client.post("/simulations", json=build_simulation()).json()
        body = build_simulation(name="Plot B")
        return count_statements(lambda: client.request(method, path.format(**saved), json=body))

    assert count_for_new_user(10) == count_for_new_user(1)


def test_catalog_takes_one_statement(client):
    assert count_statements(lambda: client.get("/stations")) == 1


def test_observations_with_their_access_check_take_one_statement(client):
    path = "/observations?stationId=yokohama&from=2025-01-01&to=2025-12-31"

    assert count_statements(lambda: client.get(path)) == 1


def test_reset_request_takes_as_many_statements_for_an_unknown_address(client):
    unknown_count = count_statements(lambda: request_reset(client, "unknown@example.com"))

    assert unknown_count == count_statements(lambda: request_reset(client))
