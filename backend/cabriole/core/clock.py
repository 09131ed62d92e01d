from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

PARIS_TIME_ZONE = ZoneInfo("Europe/Paris")


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_paris_date(instant: datetime) -> date:
    return instant.astimezone(PARIS_TIME_ZONE).date()


def get_paris_midnight(day: date) -> datetime:
    return datetime.combine(day, time.min, PARIS_TIME_ZONE)
