"""What the four import commands share."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated

import typer
from sqlalchemy.orm import Session

from app.core.database import open_transaction
from app.core.errors import UnavailableError
from app.core.spreadsheets import SpreadsheetError
from app.courses.importing.archive_tables import ArchiveError

InputFile = Annotated[Path, typer.Argument(exists=True, dir_okay=False)]


@contextmanager
def open_import() -> Iterator[Session]:
    """Yield a transaction. A bad file rolls it back and exits with the cause."""
    try:
        with open_transaction() as session:
            yield session
    except (ArchiveError, SpreadsheetError) as error:
        typer.echo(f"{error}\nNothing was imported.", err=True)
        raise SystemExit(1) from error
    except UnavailableError as error:
        typer.echo("The subject and provider tables are missing: run `content import`.", err=True)
        raise SystemExit(1) from error
