"""The fault script's checks report each kind of wrong outcome."""

from dataclasses import replace
from types import SimpleNamespace

import pytest

from benchmarks.faults.invariants import FinalState, list_violations
from benchmarks.faults.workload import ExpectedOrder

ORDER = ExpectedOrder("order", "CAB-1", "customer@example.com", "completed", 1110)
RECEIPT = {"order_id": "order", "kind": "receipt", "number": "F-2027-000001", "total_cents": 1110}


def create_payment(payment_id="first", status="captured", captured_cents=1110):
    return SimpleNamespace(
        id=payment_id, status=status, captured_cents=captured_cents, refunded_cents=0
    )


def create_mail(subject, *filenames):
    attachments = [SimpleNamespace(filename=filename) for filename in filenames]
    return SimpleNamespace(
        recipient=ORDER.customer_email, subject=subject, text="CAB-1", attachments=attachments
    )


CONFIRMATION_MAIL = create_mail("Order CAB-1 confirmed")
RECEIPT_MAIL = create_mail("Your receipt", "F-2027-000001.pdf")
CORRECT_STATE = FinalState(
    orders_by_id={"order": {"state": "completed", "charged_cents": 1110, "refunded_cents": 0}},
    order_ids_by_payment_id={"first": "order", "second": "order"},
    receipts=[RECEIPT],
    ledger=[create_payment()],
    mails=[CONFIRMATION_MAIL, RECEIPT_MAIL],
)


def test_correct_outcome_has_no_violation():
    assert list_violations(CORRECT_STATE, [ORDER]) == []


@pytest.mark.parametrize(
    ("changes", "expected_text"),
    [
        ({"orders_by_id": {}}, "(state, charged, refunded) None"),
        ({"ledger": [create_payment(captured_cents=1109)]}, "[(1109, 0)]"),
        ({"ledger": [create_payment(), create_payment("second")]}, "[(1110, 0), (1110, 0)]"),
        ({"ledger": [create_payment(), create_payment("second", "authorized", 0)]}, "is still"),
        ({"ledger": [create_payment(), create_payment("other")]}, "only at the gateway"),
        ({"receipts": []}, "has the documents []"),
        ({"receipts": [{**RECEIPT, "number": "F-2027-000002"}]}, "have a gap"),
        ({"mails": [RECEIPT_MAIL]}, "no email with 'confirmed'"),
        ({"mails": [CONFIRMATION_MAIL]}, "was not emailed"),
    ],
)
def test_wrong_outcome_is_reported(changes, expected_text):
    violations = list_violations(replace(CORRECT_STATE, **changes), [ORDER])

    assert expected_text in "\n".join(violations)
