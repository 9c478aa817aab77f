from typing import Any

from django import forms
from django.http import QueryDict

from turnout.attendees.contacts import MAX_EMAIL_LENGTH, parse_email, parse_phone
from turnout.events.models import Event
from turnout.portal.registration import TicketOffer

INVALID_EMAIL_MESSAGE = "Enter an email address like name@example.com."
UNAVAILABLE_TICKET_MESSAGE = "That ticket is no longer available. Choose another one."


def _build_input(autocomplete: str, **attributes: str) -> forms.TextInput:
    return forms.TextInput({"autocomplete": autocomplete, **attributes})


class EmailForm(forms.Form):
    email = forms.EmailField(
        label="Email",
        max_length=MAX_EMAIL_LENGTH,
        widget=_build_input("email", type="email"),
        error_messages={"required": "Enter your email address.", "invalid": INVALID_EMAIL_MESSAGE},
    )

    def clean_email(self) -> str:
        if email := parse_email(self.cleaned_data["email"]):
            return email
        raise forms.ValidationError(INVALID_EMAIL_MESSAGE)


class RegistrationForm(EmailForm):
    ticket_type_id = forms.ChoiceField(
        error_messages={
            "required": "Choose a ticket.",
            "invalid_choice": UNAVAILABLE_TICKET_MESSAGE,
        }
    )
    first_name = forms.CharField(
        label="First name",
        max_length=100,
        widget=_build_input("given-name"),
        error_messages={"required": "Enter your first name."},
    )
    last_name = forms.CharField(
        label="Last name", max_length=100, required=False, widget=_build_input("family-name")
    )
    company = forms.CharField(
        label="Company",
        max_length=120,
        required=False,
        empty_value=None,
        widget=_build_input("organization"),
    )
    phone = forms.CharField(
        label="Mobile number",
        max_length=40,
        required=False,
        widget=_build_input("tel", type="tel"),
    )

    def __init__(self, data: QueryDict | None, *, event: Event, offers: list[TicketOffer]) -> None:
        self.event = event
        self.ticket_types_by_id = {
            str(offer.ticket_type.id): offer.ticket_type
            for offer in offers
            if not offer.is_sold_out
        }
        initial: dict[str, Any] = {"ticket_type_id": next(iter(self.ticket_types_by_id), None)}
        super().__init__(data, initial=initial)
        self.fields["ticket_type_id"].choices = self.ticket_types_by_id  # type: ignore[attr-defined]

    def clean_phone(self) -> str | None:
        if not (text := self.cleaned_data["phone"]):
            return None
        if phone := parse_phone(text, country_code=self.event.country_code):
            return phone
        raise forms.ValidationError("Enter a number with its country code, like +44 7700 900123.")
