from datetime import UTC, datetime, timedelta

MAX_WRITE_AGE = timedelta(days=14)


def resolve_occurred_at(header_value: str, now: datetime) -> datetime:
    """Clamp a device's ISO 8601 time to the last 14 days. An unreadable time counts as `now`."""
    try:
        device_time = datetime.fromisoformat(header_value)
    except ValueError:
        return now
    if device_time.tzinfo is None:
        device_time = device_time.replace(tzinfo=UTC)
    return min(max(device_time, now - MAX_WRITE_AGE), now).astimezone(UTC)
