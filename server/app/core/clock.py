from datetime import UTC, date, datetime, time, timedelta
from typing import Annotated, Protocol
from zoneinfo import ZoneInfo

from fastapi import Depends
from fastapi.requests import HTTPConnection

UK_TIME_ZONE = ZoneInfo("Europe/London")


class Clock(Protocol):
    def now(self) -> datetime: ...


class SystemClock:
    def now(self) -> datetime:
        return datetime.now(UTC)


async def get_now(connection: HTTPConnection) -> datetime:
    clock: Clock = connection.app.state.clock
    return clock.now()


Now = Annotated[datetime, Depends(get_now)]


def to_uk_date(instant: datetime) -> date:
    return instant.astimezone(UK_TIME_ZONE).date()


def get_uk_day_start(day: date) -> datetime:
    """Return the UTC instant at which `day` begins in the UK."""
    return datetime.combine(day, time.min, UK_TIME_ZONE).astimezone(UTC)


def get_next_uk_midnight(instant: datetime) -> datetime:
    return get_uk_day_start(to_uk_date(instant) + timedelta(days=1))


def get_uk_week_start(instant: datetime) -> date:
    """Return the Monday of the UK week that contains `instant`."""
    day = to_uk_date(instant)
    return day - timedelta(days=day.weekday())
