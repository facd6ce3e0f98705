"""Caches the reads that tell a process whether an editor has imported new content."""

from collections.abc import Callable
from threading import Lock
from typing import Any, TypeVar

from cachetools import TTLCache, cached
from sqlalchemy.orm import Session

from app.core.database import run_after_commit

# An import reaches the other processes within this time.
MAX_AGE_SECONDS = 2

VersionT = TypeVar("VersionT")

_cache = TTLCache[Any, Any](maxsize=8, ttl=MAX_AGE_SECONDS)
_lock = Lock()


def cache_import_version(read: Callable[[Session], VersionT]) -> Callable[[Session], VersionT]:
    return cached(_cache, key=lambda session: read, lock=_lock)(read)


def clear_import_versions() -> None:
    with _lock:
        _cache.clear()


def expire_import_versions(session: Session) -> None:
    """Make this process see the import of `session` at once, and again when it commits."""
    clear_import_versions()
    run_after_commit(session, clear_import_versions)
