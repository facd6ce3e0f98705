from pathlib import Path
from typing import Annotated

import typer

from app.catalogue.importer import import_catalogue
from app.catalogue.reader import ContentError
from app.core.database import open_transaction

content = typer.Typer(name="content", help="Manage the catalogue that editors write.")


@content.command("import")
def import_content(
    directory: Annotated[Path, typer.Argument(exists=True, file_okay=False)],
) -> None:
    """Validate every file in DIRECTORY, then replace the catalogue in one transaction."""
    try:
        with open_transaction() as session:
            importer_names = import_catalogue(session, directory)
    except ContentError as error:
        typer.echo(error, err=True)
        typer.echo(f"Nothing was imported. Errors: {len(error.problems)}.", err=True)
        raise typer.Exit(1) from error
    typer.echo(f"Imported {', '.join(importer_names)}.")
