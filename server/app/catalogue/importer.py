"""Imports the catalogue. Each domain lists its `IMPORTERS` in `app/<domain>/content.py`."""

from collections.abc import Callable
from dataclasses import dataclass
from graphlib import TopologicalSorter
from pathlib import Path
from typing import Any, Generic, TypeVar

from sqlalchemy.orm import Session

from app.catalogue.reader import ContentError, ContentReader
from app.core.discovery import import_domain_modules

ContentT = TypeVar("ContentT")


@dataclass(frozen=True, eq=False)
class Importer(Generic[ContentT]):
    """`load` validates without a database; `store` runs once every importer has loaded.

    `load` receives the reader, then the loaded content of each importer in `requires`.
    """

    name: str
    load: Callable[..., ContentT]
    store: Callable[[Session, ContentT], None]
    requires: tuple["Importer[Any]", ...] = ()


def load_catalogue(directory: Path) -> dict[Importer[Any], Any]:
    """Return each importer's content in dependency order, or raise ContentError."""
    dependencies = {
        importer: importer.requires
        for module in import_domain_modules("content")
        for importer in getattr(module, "IMPORTERS", ())
    }
    reader = ContentReader(directory)
    catalogue: dict[Importer[Any], Any] = {}
    for importer in TopologicalSorter(dependencies).static_order():
        if all(requirement in catalogue for requirement in importer.requires):
            required_content = [catalogue[requirement] for requirement in importer.requires]
            try:
                catalogue[importer] = importer.load(reader, *required_content)
            except ContentError as error:
                reader.problems = list(dict.fromkeys(reader.problems + error.problems))
    if reader.problems:
        raise ContentError(reader.problems)
    return catalogue


def import_catalogue(session: Session, directory: Path) -> list[str]:
    """Validate, then store, everything in `directory`. Return the names of the importers."""
    catalogue = load_catalogue(directory)
    for importer, content in catalogue.items():
        importer.store(session, content)
        session.flush()
    return [importer.name for importer in catalogue]
