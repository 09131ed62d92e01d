import csv
from datetime import UTC, datetime

import pytest

from cabriole.receipts import export


@pytest.fixture
def request_export(create_payer, create_account):
    async def request_period(first_day="2027-03-01", last_day="2027-03-01"):
        admin = await create_account("admin")
        parameters = {"from": first_day, "to": last_day}
        return await admin.client.get("/admin/receipts/export", params=parameters)

    return request_period


def read_rows(response):
    return list(csv.DictReader(response.content.decode("utf-8-sig").splitlines(), delimiter=";"))


async def test_file_is_in_the_dialect_of_french_excel(payer, request_export):
    order = await payer.complete_ride()

    header, row, end = (await request_export()).content.decode().split("\r\n")

    assert header.startswith("\ufeffNuméro;Type;")
    assert row == (
        f"F-2027-000001;Reçu;01/03/2027;;{order['orderReference']};Camille Martin;Course;Lyon;"
        "01/03/2027;10,00;10,09;1,01;11,10"
    )
    assert end == ""


async def test_credit_note_is_negative(payer, request_export):
    await payer.refund_order(await payer.complete_ride(), 30)

    _, note = read_rows(await request_export())

    assert (note["Total HT (€)"], note["Total TTC (€)"]) == ("-0,27", "-0,30")


@pytest.mark.parametrize(
    ("first_name", "expected_cell"),
    [
        ("=1+1", "'=1+1 Martin"),
        ("@SUM(A1)", "'@SUM(A1) Martin"),
        ("-2", "'-2 Martin"),
        ('Zoé;"Z"\n=1', 'Zoé;"Z" =1 Martin'),
    ],
)
async def test_name_stays_text(create_payer, request_export, first_name, expected_cell):
    await (await create_payer(first_name=first_name)).complete_ride()

    [row] = read_rows(await request_export())

    assert row["Client"] == expected_cell


async def test_days_are_those_of_paris(payer, request_export):
    payer.clock.move_to(datetime(2027, 3, 1, 23, 30, tzinfo=UTC))
    await payer.complete_ride()

    assert read_rows(await request_export("2027-03-01", "2027-03-01")) == []
    assert len(read_rows(await request_export("2027-03-02", "2027-03-02"))) == 1


async def test_batches_skip_and_repeat_no_row(payer, request_export, monkeypatch):
    monkeypatch.setattr(export, "BATCH_SIZE", 2)
    for _ in range(3):
        await payer.complete_ride()

    rows = read_rows(await request_export())

    assert [row["Numéro"] for row in rows] == ["F-2027-000001", "F-2027-000002", "F-2027-000003"]


@pytest.mark.parametrize(
    "days",
    [("2027-03-02", "2027-03-01"), ("0001-01-01", "2027-03-01"), ("2027-03-01", "9999-12-31")],
)
async def test_invalid_range_is_refused(request_export, days):
    assert (await request_export(*days)).status_code == 422
