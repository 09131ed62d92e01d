import pytest

from cabriole.core.phones import parse_french_phone


@pytest.mark.parametrize(
    "text",
    [
        "06 12 34 56 78",
        "06.12.34.56.78",
        "06-12-34-56-78",
        "+33 (0)6 12 34 56 78",
        "0033612345678",
        "06\u00a012\u202f34 56 78",
    ],
)
def test_accepts_a_number_as_people_type_it(text):
    assert parse_french_phone(text) == "+33612345678"


@pytest.mark.parametrize(
    ("text", "expected_phone"),
    [("0692 12 34 56", "+262692123456"), ("+590 690 12 34 56", "+590690123456")],
)
def test_accepts_an_overseas_number(text, expected_phone):
    assert parse_french_phone(text) == expected_phone


@pytest.mark.parametrize("text", ["06 12 34", "+44 20 7946 0958", "phone", ""])
def test_refuses_anything_else(text):
    assert parse_french_phone(text) is None
