import typer

from app.courses.importing.commands import InputFile, open_import
from app.open_days.importer import import_open_days

open_days = typer.Typer(name="open-days", help="Manage providers' open days.")


@open_days.command("import")
def import_open_day_file(file: InputFile) -> None:
    """Load open days from CSV. They replace the earlier dates of the providers in the file."""
    with open_import() as session:
        day_count = import_open_days(session, file)
    typer.echo(f"Imported open days. Dates: {day_count:,}.")
