from cabriole.core.jobs import Job, Queue
from cabriole.payments.authorizations import release_abandoned_payments
from cabriole.payments.cards import reconcile_card_setups
from cabriole.payments.charges import charge_due_bills
from cabriole.payments.refunds import reconcile_refunds
from cabriole.payments.tokens import delete_unused_tokens

JOBS = [
    Job(charge_due_bills, interval_s=1, queue=Queue.PAYMENTS),
    Job(release_abandoned_payments, interval_s=2, queue=Queue.PAYMENTS),
    Job(reconcile_refunds, interval_s=5, queue=Queue.PAYMENTS),
    Job(reconcile_card_setups, interval_s=30, queue=Queue.PAYMENTS),
    Job(delete_unused_tokens, interval_s=30, queue=Queue.PAYMENTS),
]
