import pytest

from dev.logins import TEST_PASSWORD, seed_test_logins
from tests.support.accounts import build_auth_headers, sign_in


@pytest.mark.parametrize(
    ("email", "expected"),
    [
        ("no-plan@example.com", None),
        ("tokyo@example.com", ("active", "prefecture", [13])),
        ("all@example.com", ("active", "all", [])),
        ("expired@example.com", ("expired", "all", [])),
    ],
)
def test_login_has_its_plan_after_repeated_seeding(client, engine, clock, email, expected):
    seed_test_logins(engine, clock.now)
    seed_test_logins(engine, clock.now)
    headers = build_auth_headers(sign_in(client, email, TEST_PASSWORD).json()["token"])

    plan = client.get("/entitlement", headers=headers).json()

    assert (plan and (plan["status"], plan["scope"], plan["prefectureCodes"])) == expected
