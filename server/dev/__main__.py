import sys

import psycopg
import typer

from dev.database import (
    create_database_if_missing,
    drop_database,
    load_database_settings,
    migrate_database,
)
from dev.demo.seeding import seed_demo_data
from dev.logins import seed_test_logins
from minoribi.clock import get_system_time, to_japan_date
from minoribi.database import create_database_engine

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.command("prepare")
def prepare_database() -> None:
    """Create the database if it is missing, migrate it, and add demo data and test logins."""
    settings = load_database_settings()
    try:
        create_database_if_missing(settings)
    except psycopg.Error as error:
        sys.exit(
            f"Cannot create or reach the database {settings.sqlalchemy_url}: start PostgreSQL, or "
            f"set DATABASE_URL to a role that may create databases ({str(error).splitlines()[0]})."
        )
    engine = create_database_engine(settings)
    now = get_system_time()
    migrate_database(engine)
    seed_demo_data(engine, to_japan_date(now))
    seed_test_logins(engine, now)
    engine.dispose()


@cli.command("drop")
def drop_development_database() -> None:
    """Drop the database that DATABASE_URL names."""
    drop_database(load_database_settings())


cli(prog_name="python -m dev")
