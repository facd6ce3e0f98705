from datetime import UTC, datetime, timedelta

# A Wednesday, when UK time equals UTC.
START_TIME = datetime(2027, 1, 13, 10, 0, tzinfo=UTC)


class FakeClock:
    def __init__(self) -> None:
        self._now = START_TIME

    def now(self) -> datetime:
        return self._now

    def set(self, instant: datetime | str) -> None:
        self._now = datetime.fromisoformat(instant) if isinstance(instant, str) else instant

    def advance(self, **duration: float) -> None:
        """Move forward by the arguments of a timedelta, such as `days=1`."""
        self._now += timedelta(**duration)
