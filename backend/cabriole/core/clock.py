from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

PARIS_TIME_ZONE = ZoneInfo("Europe/Paris")


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_paris_date(instant: datetime) -> date:
    return instant.astimezone(PARIS_TIME_ZONE).date()


def get_paris_midnight(day: date) -> datetime:
    return datetime.combine(day, time.min, PARIS_TIME_ZONE)


def list_recent_days(day_count: int) -> list[date]:
    """Return the last `day_count` days in Paris, today last."""
    today = get_paris_date(get_current_time())
    return [today - timedelta(days=offset) for offset in reversed(range(day_count))]
