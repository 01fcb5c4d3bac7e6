"""Runs `uvicorn minoribi.main:app` in a process of its own."""

import asyncio

import httpx2
import pytest

from dev.processes import HOST, build_environment, run_uvicorn, wait_until
from dev.settings import create_development_settings
from minoribi.clock import get_system_time
from tests.support.accounts import (
    PASSWORD,
    add_user,
    build_auth_headers,
    create_auth_headers,
    sign_up,
)


@pytest.fixture(scope="module")
def environment(database_settings, migrated_engine):
    return build_environment(create_development_settings(database_settings)) | {"REDIS_URL": ""}


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("api") / "output.log"


@pytest.fixture(scope="module")
def base_url(environment, log_path):
    with run_uvicorn("minoribi.main:app", environment, log_path) as port:
        yield f"http://{HOST}:{port}"


@pytest.fixture
def client(base_url, engine):
    with httpx2.Client(base_url=base_url, timeout=60, trust_env=False) as client:
        yield client


def wait_for_log_line(log_path, response):
    marker = f"[{response.headers['X-Request-ID']}] minoribi.api.request_log"
    lines = wait_until(
        lambda: [line for line in log_path.read_text().splitlines() if marker in line]
    )
    return lines[0]


def test_log_line_carries_the_request_id_route_and_status(client, log_path):
    assert "GET /health 200" in wait_for_log_line(log_path, client.get("/health"))


def test_request_id_of_the_proxy_is_kept(client):
    response = client.get("/health", headers={"X-Request-ID": "proxy-12345"})

    assert response.headers["X-Request-ID"] == "proxy-12345"


def test_malformed_request_id_is_replaced(client):
    response = client.get("/health", headers={"X-Request-ID": "] forged log line"})

    assert response.headers["X-Request-ID"].isalnum()


def test_log_holds_no_password_token_or_address(client, log_path, environment):
    token = sign_up(client).json()["token"]
    client.get("/account", headers=build_auth_headers(token))
    wait_for_log_line(
        log_path, client.get("/auth/confirm-email", params={"token": "mail-link-token"})
    )

    secrets = [PASSWORD, token, "mail-link-token", "@example.com", environment["SECRET_KEY"]]
    assert [secret for secret in secrets if secret in log_path.read_text()] == []


def test_browser_origins_are_not_allowed(client):
    response = client.get("/health", headers={"Origin": "https://example.com"})

    assert "Access-Control-Allow-Origin" not in response.headers


@pytest.mark.parametrize("path", ["/simulations", "/entitlement", "/stations"])
def test_200_concurrent_requests_all_succeed(base_url, session, settings, path):
    headers = create_auth_headers(session, settings, add_user(session), get_system_time())

    async def send_requests():
        limits = httpx2.Limits(max_connections=200, max_keepalive_connections=0)
        async with httpx2.AsyncClient(limits=limits, timeout=60, trust_env=False) as client:
            requests = [client.get(base_url + path, headers=headers) for _ in range(200)]
            return await asyncio.gather(*requests)

    assert {response.status_code for response in asyncio.run(send_requests())} == {200}


def test_start_is_refused_without_a_secret_key(environment, tmp_path):
    with (
        pytest.raises(RuntimeError, match="secret_key"),
        run_uvicorn("minoribi.main:app", environment | {"SECRET_KEY": ""}, tmp_path / "output.log"),
    ):
        pass
