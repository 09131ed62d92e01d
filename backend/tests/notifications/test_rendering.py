from typing import get_args

import pytest

from cabriole.core.enums import HandoverMethod, Language, OrderType
from cabriole.notifications import messages
from cabriole.notifications.rendering import render_email
from cabriole.notifications.translations import load_catalog
from dev.settings import DevSettings
from tests.notifications.samples import DELIVERY, INSTANT, RIDE, SAMPLE_MESSAGES, TOUR

SETTINGS = DevSettings()
MARKUP = '<a href="https://example.com">{code}</a>'


def render_message(message, language=Language.ENGLISH):
    return render_email(message, language, SETTINGS)


def test_samples_cover_every_message_class():
    assert {type(message) for message in SAMPLE_MESSAGES} == set(get_args(messages.Message))


def test_catalogs_have_the_same_keys():
    french, english = (
        {name: set(table) for name, table in load_catalog(language).tables.items()}
        for language in Language
    )

    assert french == english


@pytest.mark.parametrize(
    ("table_name", "enum_class"), [("order_types", OrderType), ("handover_methods", HandoverMethod)]
)
def test_catalog_translates_every_enum_member(table_name, enum_class):
    assert set(load_catalog(Language.FRENCH).tables[table_name]) == set(enum_class)


@pytest.mark.parametrize("message", SAMPLE_MESSAGES, ids=lambda message: message.kind)
def test_stored_message_renders_in_both_languages(message):
    stored = messages.MESSAGE_ADAPTER.validate_python(message.model_dump(mode="json"))

    french, english = (render_message(stored, language) for language in Language)

    assert french.subject != english.subject
    assert "Une question" in french.text
    assert "Any questions" in english.html


@pytest.mark.parametrize(
    ("language", "expected"), [(Language.FRENCH, "11,10\xa0€"), (Language.ENGLISH, "€11.10")]
)
def test_amount_follows_the_language(language, expected):
    email = render_message(messages.OrderConfirmedMessage(order=RIDE), language)

    assert expected in email.text
    assert expected in email.html


def test_scheduled_time_is_in_the_paris_time_zone():
    email = render_message(messages.OrderConfirmedMessage(order=TOUR))

    assert "Pickup time: Monday 29 March at 08:00" in email.text


def test_tour_has_no_dropoff():
    assert "Drop-off" not in render_message(messages.OrderConfirmedMessage(order=TOUR)).html


def test_code_is_in_the_subject_and_both_bodies():
    email = render_message(messages.CodeMessage(purpose="sign_in", code="042917"))

    assert email.subject.startswith("042917")
    assert "\n042917\n" in email.text
    assert ">042917</p>" in email.html


@pytest.mark.parametrize(
    ("fee_cents", "expected"), [(0, "You haven’t been charged"), (300, "Cancellation fee: €3.00")]
)
def test_cancellation_states_the_charge(fee_cents, expected):
    message = messages.OrderCancelledMessage(order=RIDE, reason="Rain", fee_cents=fee_cents)

    assert expected in render_message(message).text


def test_handover_states_the_time_and_the_receiver():
    message = messages.HandoverMessage(
        order=DELIVERY, at=INSTANT, method="receiver_name", receiver_name="Léa Roux"
    )

    assert "Monday 29 March at 08:00\nReceived by: Léa Roux" in render_message(message).text


def test_invitation_links_to_the_app_with_the_encoded_email():
    email = render_message(messages.InvitationMessage(role="support", email="a+b@example.com"))

    assert f'href="{SETTINGS.web_url}/invitation?email=a%2Bb%40example.com"' in email.html


def test_user_text_stays_text():
    order = RIDE.model_copy(update={"pickup_address": MARKUP})

    email = render_message(messages.OrderCancelledMessage(order=order, reason=MARKUP, fee_cents=0))

    assert email.html.count("&lt;a href=") == 2
    assert email.text.count(MARKUP) == 2


def test_empty_cancellation_reason_is_omitted():
    message = messages.OrderCancelledMessage(order=RIDE, reason="", fee_cents=0)

    assert "Reason" not in render_message(message).text
