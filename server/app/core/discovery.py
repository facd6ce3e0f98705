from functools import cache
from importlib import import_module
from types import ModuleType

from app.core.settings import SERVER_DIRECTORY


@cache
def import_domain_modules(name_pattern: str) -> tuple[ModuleType, ...]:
    """Import each `app/<domain>/<name_pattern>.py`, in alphabetical order."""
    paths = sorted((SERVER_DIRECTORY / "app").glob(f"*/{name_pattern}.py"))
    return tuple(import_module(f"app.{path.parent.name}.{path.stem}") for path in paths)
