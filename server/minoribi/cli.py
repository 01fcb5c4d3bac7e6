import json
from pathlib import Path

import typer

from minoribi.billing.commands import commands as billing_commands
from minoribi.imports.commands import commands as import_commands

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"

cli = typer.Typer(
    help="Operator commands. They connect to the database that DATABASE_URL names.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
cli.add_typer(import_commands)
cli.add_typer(billing_commands)


@cli.command()
def export_openapi(output_path: Path = OPENAPI_PATH) -> None:
    """Write the OpenAPI document from which the app's API client is generated."""
    # Imported here so that the other commands do not load the web stack.
    from minoribi.app import create_routed_app

    document = json.dumps(create_routed_app().openapi(), indent=2, ensure_ascii=False)
    output_path.write_text(f"{document}\n", encoding="utf-8")
