import typer

from app.courses.importing.commands import InputFile, open_import
from app.league_tables.importer import import_rankings

rankings = typer.Typer(name="rankings", help="Manage imported league tables.")


@rankings.command("import")
def import_ranking_file(file: InputFile) -> None:
    """Load a publisher's league tables from CSV. They replace the app's own."""
    with open_import() as session:
        rank_count = import_rankings(session, file)
    typer.echo(f"Imported rankings. Ranks: {rank_count:,}.")
