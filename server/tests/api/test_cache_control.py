import pytest


@pytest.mark.parametrize("path", ["/account", "/entitlement", "/simulations", "/prefecture-choice"])
def test_account_data_must_not_be_cached(client, auth_headers, path):
    assert client.get(path, headers=auth_headers).headers["Cache-Control"] == "no-store"


def test_error_must_not_be_cached(client):
    assert client.get("/normals?stationId=unknown").headers["Cache-Control"] == "no-store"


def test_route_keeps_its_own_header(client):
    assert client.get("/stations").headers.get_list("Cache-Control") == ["private, no-cache"]
