from collections.abc import Callable
from typing import Generic, TypeVar

from sqlalchemy.orm import Session

from app.core.discovery import import_domain_modules

EventT = TypeVar("EventT")


class Signal(Generic[EventT]):
    """Notifies other domains of an event, inside the sender's transaction.

    Receivers are declared with `@signal.connect` in `app/<domain>/listeners.py`, so the sender
    imports none of them.
    """

    def __init__(self) -> None:
        self._receivers: list[Callable[[Session, EventT], None]] = []

    def connect(
        self, receiver: Callable[[Session, EventT], None]
    ) -> Callable[[Session, EventT], None]:
        self._receivers.append(receiver)
        return receiver

    def send(self, session: Session, event: EventT) -> None:
        import_domain_modules("listeners")
        for receiver in self._receivers:
            receiver(session, event)
