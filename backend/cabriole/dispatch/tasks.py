from cabriole.core.jobs import Job, Queue
from cabriole.dispatch.deadlines import apply_deadlines
from cabriole.dispatch.offers import dispatch_orders

JOBS = [
    # The first offer must leave within 1 s of confirmation.
    Job(dispatch_orders, interval_s=0.5, queue=Queue.TIMERS),
    Job(apply_deadlines, interval_s=1, queue=Queue.TIMERS),
]
