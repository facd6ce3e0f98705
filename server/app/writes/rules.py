from datetime import UTC, datetime, timedelta

MAX_WRITE_AGE = timedelta(days=14)
# A smaller difference can be the time that the request spent in transit.
MAX_CLOCK_ERROR = timedelta(minutes=5)


def resolve_occurred_at(occurred_at_text: str, sent_at_text: str | None, now: datetime) -> datetime:
    """Return the server time of a write, within the last 14 days, from two device times.

    The device's clock error is the difference between `sent_at_text` and `now`.
    """
    occurred_at = _parse_time(occurred_at_text) or now
    sent_at = _parse_time(sent_at_text or "") or now
    age = now - occurred_at if abs(now - sent_at) <= MAX_CLOCK_ERROR else sent_at - occurred_at
    return now - min(max(age, timedelta()), MAX_WRITE_AGE)


def _parse_time(text: str) -> datetime | None:
    try:
        instant = datetime.fromisoformat(text)
    except ValueError:
        return None
    return instant if instant.tzinfo else instant.replace(tzinfo=UTC)
