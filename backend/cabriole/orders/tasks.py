from cabriole.core.jobs import Job, Queue
from cabriole.orders.renewal import renew_authorizations

JOBS = [Job(renew_authorizations, interval_s=2, queue=Queue.PAYMENTS)]
