"""The schedule of a failed charge. Only a refusal by the bank advances it, never an outage."""

from datetime import datetime, timedelta

from cabriole.payments.models import Bill, BillStatus

# Counted from the first failure.
RETRY_DELAYS = (timedelta(hours=1), timedelta(hours=6), timedelta(hours=24))
# Keeps the retries that a long outage has delayed from running back to back.
MIN_RETRY_INTERVAL = timedelta(hours=1)


def schedule_retry(bill: Bill, failed_at: datetime) -> None:
    """Count a failure, then set the bill's next retry, or flag it when none remains."""
    bill.failure_count += 1
    if bill.first_failed_at is None:
        bill.first_failed_at = failed_at
        bill.retry_at = failed_at + RETRY_DELAYS[0]
    elif bill.retry_at is not None and bill.retry_at <= failed_at:
        bill.retry_count += 1
        bill.retry_at = None
        if bill.retry_count < len(RETRY_DELAYS):
            scheduled_at = bill.first_failed_at + RETRY_DELAYS[bill.retry_count]
            bill.retry_at = max(scheduled_at, failed_at + MIN_RETRY_INTERVAL)
    bill.due_at = bill.retry_at
    bill.status = BillStatus.FLAGGED if bill.retry_at is None else BillStatus.DUE
