from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from app.core.import_versions import cache_import_version, expire_import_versions
from app.courses.models import CatalogueState

STATE_ID = 1


@cache_import_version
def get_catalogue_version(session: Session) -> UUID | None:
    return session.scalar(select(CatalogueState.version))


def get_archive_digest(session: Session) -> str | None:
    return session.scalar(select(CatalogueState.archive_digest))


def mark_catalogue_changed(session: Session, archive_digest: str | None = None) -> None:
    """Call first in an import: the row lock makes concurrent imports run one after another."""
    values: dict[str, object] = {"version": uuid4()}
    if archive_digest is not None:
        values["archive_digest"] = archive_digest
    session.execute(
        insert(CatalogueState).values(id=STATE_ID, **values).on_duplicate_key_update(**values)
    )
    expire_import_versions(session)
