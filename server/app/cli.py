"""The `someday` command. Each named Typer in `app/<domain>/cli.py` becomes a command group."""

import json
from pathlib import Path

import typer

from app.core.discovery import import_domain_modules
from app.core.settings import SERVER_DIRECTORY

cli = typer.Typer(
    help="Operate a Someday Isles server.", no_args_is_help=True, pretty_exceptions_enable=False
)

for module in import_domain_modules("cli"):
    for value in vars(module).values():
        if isinstance(value, typer.Typer):
            cli.add_typer(value)


@cli.command("openapi")
def write_openapi(output: Path = SERVER_DIRECTORY / "openapi.json") -> None:
    """Write the OpenAPI file from which the app's API client is generated."""
    # Imported here because the other commands need no routers.
    from app.main import create_app

    schema_text = json.dumps(create_app().openapi(), indent=2, ensure_ascii=False)
    output.write_text(schema_text + "\n", encoding="utf-8")
