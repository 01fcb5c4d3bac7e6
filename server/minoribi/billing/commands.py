from datetime import datetime
from typing import Annotated

import typer

from minoribi.accounts.users import find_user_by_email
from minoribi.billing.products import Scope
from minoribi.billing.service import grant_entitlement
from minoribi.clock import JAPAN_TIME_ZONE
from minoribi.database import open_command_engine, open_session
from minoribi.weather.constants import PREFECTURE_COUNT

DATE_FORMATS = ["%Y-%m-%d", "%Y-%m-%dT%H:%M:%S%z"]
YEAR_RANGE = range(1970, 2201)

commands = typer.Typer()


@commands.command("grant-entitlement")
def run_grant_entitlement(
    email: str,
    scope: Annotated[Scope, typer.Option()],
    expires_at: Annotated[
        datetime,
        typer.Option(formats=DATE_FORMATS, help="A date alone means 00:00 in Japan on that day."),
    ],
    prefecture_codes: Annotated[
        list[int] | None,
        typer.Option("--prefecture", min=1, max=PREFECTURE_COUNT, help="JIS code; repeatable."),
    ] = None,
) -> None:
    """Give an account a plan without a purchase, replacing its previous grant.

    To withdraw a grant, repeat the command with a past date.
    """
    if (scope is Scope.PREFECTURE) != bool(prefecture_codes):
        raise typer.BadParameter(
            "required with --scope prefecture, and not allowed with --scope all",
            param_hint="--prefecture",
        )
    if expires_at.year not in YEAR_RANGE:
        raise typer.BadParameter(
            f"the year must be from {YEAR_RANGE[0]} to {YEAR_RANGE[-1]}", param_hint="--expires-at"
        )
    if expires_at.tzinfo is None:
        expires_at = expires_at.replace(tzinfo=JAPAN_TIME_ZONE)

    with open_command_engine() as engine, open_session(engine) as session:
        user = find_user_by_email(session, email)
        if user is None:
            raise typer.BadParameter(f"no account has the address {email}", param_hint="EMAIL")
        grant_entitlement(session, user.id, scope, prefecture_codes or [], expires_at)
    typer.echo(f"Granted scope '{scope}' to {user.email} until {expires_at.isoformat()}")
