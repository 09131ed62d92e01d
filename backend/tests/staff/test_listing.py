import pytest

from cabriole.cities.seed import get_city_id


@pytest.fixture(autouse=True)
async def members(admin, create_account):
    await create_account("customer", first_name="Camille")
    await create_account("support", first_name="Élodie", last_name="Noël", phone="01 99 00 56 78")
    await create_account("driver", first_name="Karim", vehicle_label="Tricycle 7")
    await create_account("driver", first_name="Yanis", city_name="Nice")


def get_first_names(page):
    return [member["firstName"] for member in page["items"]]


async def get_page(admin, **parameters):
    return (await admin.client.get("/admin/staff", params=parameters)).json()


@pytest.mark.parametrize(
    ("parameters", "expected"),
    [
        ({}, ["Yanis", "Karim", "Élodie", "Hugo"]),
        ({"role": "driver"}, ["Yanis", "Karim"]),
        ({"role": ["support", "admin"]}, ["Élodie", "Hugo"]),
        ({"role": "customer"}, []),
        ({"cityId": str(get_city_id("Nice"))}, ["Yanis"]),
        ({"search": " elodie  NOËL "}, ["Élodie"]),
        ({"search": "01.99.00.56.78"}, ["Élodie"]),
        ({"search": "tricycle"}, ["Karim"]),
        ({"search": "%"}, []),
    ],
)
async def test_filters_select_the_members(admin, parameters, expected):
    assert get_first_names(await get_page(admin, **parameters)) == expected


async def test_cursor_continues_the_list(admin):
    first_page = await get_page(admin, limit=3)

    last_page = await get_page(admin, limit=3, cursor=first_page["nextCursor"])

    assert (get_first_names(last_page), last_page["nextCursor"]) == (["Hugo"], None)


async def test_null_character_in_the_search_is_a_field_error(admin):
    assert (await get_page(admin, search="a\x00"))["fields"] == {"search": "invalid"}
