"""Optimistic concurrency for documents that several devices edit, such as a statement or a CV."""

from typing import Generic, TypeVar

from pydantic import Field

from app.core.errors import ConflictError
from app.core.schemas import ApiModel, RequestModel

INITIAL_REVISION = 0

ContentT = TypeVar("ContentT")


class Document(ApiModel, Generic[ContentT]):
    content: ContentT
    revision: int


class DocumentSave(RequestModel, Generic[ContentT]):
    content: ContentT
    base_revision: int = Field(ge=INITIAL_REVISION)


def advance_revision(stored_revision: int, base_revision: int) -> int:
    """Return the revision of a save, or raise when it was edited from another revision."""
    if base_revision != stored_revision:
        raise ConflictError(
            "revision_conflict", "This was changed on another device. Choose which version to keep."
        )
    return stored_revision + 1
