import pytest
from sqlmodel import delete

from minoribi.accounts.dependencies import get_current_user, get_optional_user
from minoribi.accounts.models import User
from minoribi.api.body_limit import DEFAULT_MAX_BODY_BYTES
from minoribi.api.dependencies import DatabaseSession
from tests.support.accounts import add_user
from tests.support.errors import get_error
from tests.support.usage import build_event

JSON_HEADERS = {"Content-Type": "application/json"}


def test_unknown_path_has_the_error_body(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_wrong_method_has_the_error_body(client):
    assert get_error(client.put("/stations")) == (405, "method_not_allowed")


def test_declared_oversize_body_is_refused(client):
    body = b" " * (DEFAULT_MAX_BODY_BYTES + 1)

    response = client.post("/auth/signin", content=body, headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")


def test_chunked_oversize_body_is_refused(client):
    chunks = iter([b" " * DEFAULT_MAX_BODY_BYTES, b" "])

    response = client.post("/auth/signin", content=chunks, headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")


def test_validation_error_does_not_echo_the_password(client):
    response = client.post(
        "/auth/signup", json={"email": "grower@example.com", "password": "s3cr3t"}
    )

    assert response.json()["fieldErrors"][0]["field"] == "password"
    assert "s3cr3t" not in response.text


def test_unexpected_exception_reveals_only_the_request_id(app, client):
    @app.get("/failing")
    def raise_error():
        raise RuntimeError("internal detail")

    response = client.get("/failing")

    assert response.json() == {
        "code": "internal_error",
        "message": f"Internal server error in request {response.headers['X-Request-ID']}",
    }


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [("POST", "/events", {"events": [build_event()]}), ("PATCH", "/account", {"language": "en"})],
)
def test_write_that_races_with_account_deletion_gives_401(app, client, session, method, path, body):
    user_id = add_user(session).id

    def load_and_delete_user(request_session: DatabaseSession):
        user = request_session.get(User, user_id)
        session.exec(delete(User))
        session.commit()
        return user

    app.dependency_overrides[get_current_user] = load_and_delete_user
    app.dependency_overrides[get_optional_user] = load_and_delete_user

    assert get_error(client.request(method, path, json=body)) == (401, "invalid_token")
