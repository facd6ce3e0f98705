import hashlib
from collections.abc import Callable
from threading import Lock
from typing import Any, Generic, TypeVar

from cachetools import LRUCache, cached
from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.orm import Session

from app.catalogue.importer import Importer
from app.catalogue.models import StoredDocument
from app.core.errors import UnavailableError
from app.core.import_versions import cache_import_version, expire_import_versions

ContentT = TypeVar("ContentT")


@cache_import_version
def _get_checksums(session: Session) -> dict[str, str]:
    """Return every document's checksum by name."""
    return dict(session.execute(select(StoredDocument.name, StoredDocument.checksum)).all())


def cache_until_import(derive: Callable[[Session], ContentT]) -> Callable[[Session], ContentT]:
    """Cache a value that derives from content documents alone. Callers must not mutate it."""

    def get_key(session: Session) -> tuple[str, ...]:
        return tuple(_get_checksums(session).values())

    return cached(LRUCache(maxsize=1), key=get_key, lock=Lock())(derive)


class ContentDocument(Generic[ContentT]):
    """Content that is always read whole, so it needs no table of its own.

    It is stored as one JSON value, and each process parses it again only when an import changes it.
    """

    def __init__(
        self,
        name: str,
        content_type: type[ContentT],
        load: Callable[..., ContentT],
        requires: tuple[Importer[Any], ...] = (),
    ) -> None:
        self.name = name
        self.importer = Importer(name, load, self._store, requires)
        self._adapter = TypeAdapter(content_type)
        self._cache: tuple[str, ContentT] | None = None

    def get(self, session: Session) -> ContentT:
        """Return the imported content. It is shared between requests: do not mutate it."""
        checksum = _get_checksums(session).get(self.name)
        if checksum is None:
            raise UnavailableError("content_missing", "This isn't ready yet. Try again later.")
        if self._cache is None or self._cache[0] != checksum:
            document = session.get_one(StoredDocument, self.name)
            self._cache = (document.checksum, self._adapter.validate_json(document.json_text))
        return self._cache[1]

    def _store(self, session: Session, content: ContentT) -> None:
        json_bytes = self._adapter.dump_json(content, by_alias=False, round_trip=True)
        checksum = hashlib.sha256(json_bytes).hexdigest()
        session.merge(
            StoredDocument(name=self.name, checksum=checksum, json_text=json_bytes.decode())
        )
        expire_import_versions(session)
