import pytest


@pytest.fixture
def run_grant(invoke_cli):
    return lambda email, options: invoke_cli("grant-entitlement", email, *options.split())


def test_prefecture_grant_opens_that_prefecture(customer, run_grant):
    run_grant(customer.email, "--scope prefecture --prefecture 13 --expires-at 2030-01-01")

    assert customer.list_open_stations() == ["tokyo"]


def test_date_means_midnight_in_japan(customer, run_grant):
    run_grant(customer.email, "--scope all --expires-at 2030-04-01")

    assert customer.get_entitlement()["expiresAt"] == "2030-03-31T15:00:00Z"


def test_past_date_withdraws_the_grant(customer, run_grant):
    run_grant(customer.email, "--scope all --expires-at 2030-01-01")

    run_grant(customer.email, "--scope all --expires-at 2020-01-01")

    assert customer.get_entitlement()["status"] == "expired"


def test_email_is_normalized(customer, run_grant):
    run_grant(f" {customer.email.upper()} ", "--scope all --expires-at 2030-01-01")

    assert customer.list_open_stations() == ["tokyo", "osaka"]


@pytest.mark.usefixtures("customer")
@pytest.mark.parametrize("email", ["nobody@example.com", "not an address"])
def test_unknown_email_is_reported(run_grant, email):
    result = run_grant(email, "--scope all --expires-at 2030-01-01")

    assert result.exit_code == 2
    assert f"no account has the address {email}" in result.output


@pytest.mark.parametrize(
    "options",
    [
        "--scope prefecture --expires-at 2030-01-01",
        "--scope prefecture --prefecture 48 --expires-at 2030-01-01",
        "--scope all --prefecture 13 --expires-at 2030-01-01",
        "--scope all --expires-at 2030-02-30",
        "--scope all --expires-at 0001-01-01",
    ],
)
def test_invalid_options_grant_nothing(customer, run_grant, options):
    assert run_grant(customer.email, options).exit_code == 2
    assert customer.get_entitlement() is None
