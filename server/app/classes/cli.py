import asyncio
from pathlib import Path
from typing import Annotated

import typer

from app.classes.passwords import create_temporary_passwords
from app.classes.roster_import import apply_import, count_new_students, plan_import
from app.core.clock import SystemClock
from app.core.database import open_transaction
from app.core.spreadsheets import write_spreadsheet
from app.schools.roster import RosterError, parse_roster
from app.schools.service import find_class_by_code

roster = typer.Typer(name="roster", help="Create students' accounts from class lists.")


@roster.command("import")
def import_roster_file(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    class_code: Annotated[str, typer.Option("--class", help="The class's join code.")],
    encoding: Annotated[str, typer.Option(help="Such as cp1252 or utf-16.")] = "utf-8-sig",
    is_preview: Annotated[bool, typer.Option("--preview", help="Change nothing.")] = False,
) -> None:
    """Import FILE. Each row's status goes to stderr, and the sign-in cards to stdout as CSV."""
    try:
        rows = parse_roster(file.read_text(encoding=encoding))
    except (UnicodeError, LookupError) as error:
        message = f"{file.name} cannot be read as {encoding}."
        raise typer.BadParameter(message, param_hint="--encoding") from error
    except RosterError as error:
        typer.echo("\n".join([*error.problems, "Nothing was imported."]), err=True)
        raise typer.Exit(1) from error

    now = SystemClock().now()
    with open_transaction() as session:
        school_class = find_class_by_code(session, class_code)
        if school_class is None:
            raise typer.BadParameter(f"No class has the code {class_code!r}.", param_hint="--class")
        previews = [row.preview for row in plan_import(session, school_class, rows, now)]
    for row in previews:
        typer.echo(f"{row.status}\t{row.first_name} {row.last_name}\t{row.birth_date}", err=True)
    if is_preview:
        return

    passwords = asyncio.run(create_temporary_passwords(count_new_students(previews)))
    with open_transaction() as session:
        result = apply_import(session, school_class, rows, passwords, now)
    header = ("Name", "School code", "Username", "Password")
    cards = [(card.name, result.school_code, card.username, card.password) for card in result.cards]
    typer.echo(write_spreadsheet(header, cards), nl=False)
