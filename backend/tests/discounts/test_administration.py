import pytest
from sqlalchemy import select

from cabriole.audit.models import StaffAction
from tests.scenarios import create_discount_body, format_time_from_now, get_json, read_body

PATH = "/admin/discount-codes"


async def post_code(admin, **fields):
    return await admin.client.post(PATH, json=create_discount_body(**fields))


async def test_code_is_stored_in_upper_case(admin):
    assert read_body(await post_code(admin, code=" hiver "))["code"] == "HIVER"


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"percentOff": 51}, {"percentOff": "too_large"}),
        ({"percentOff": None}, {"percentOff": "invalid"}),
        ({"amountOffCents": 100}, {"percentOff": "invalid"}),
        ({"validTo": format_time_from_now(days=-3)}, {"validTo": "too_soon"}),
    ],
)
async def test_invalid_terms_name_their_field(admin, fields, expected_errors):
    assert (await post_code(admin, **fields)).json()["fields"] == expected_errors


async def test_duplicate_code_is_a_field_error(admin):
    await post_code(admin)

    assert (await post_code(admin, code="ete27")).json()["fields"] == {"code": "already_exists"}


async def test_update_replaces_the_terms(admin):
    code = read_body(await post_code(admin))

    await admin.client.put(f"{PATH}/{code['id']}", json=create_discount_body(maxUses=5))

    assert (await get_json(admin, PATH))["items"][0]["maxUses"] == 5


async def test_change_is_recorded_with_its_author(admin, context):
    await post_code(admin)

    action = (await context.database.execute(select(StaffAction))).one()

    assert (action.actor_id, action.action) == (admin.id, "save_discount_code")
