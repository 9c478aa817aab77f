from functools import cache
from typing import Any
from zoneinfo import available_timezones

import phonenumbers
from babel.numbers import is_currency
from django.core.validators import URLValidator
from rest_framework import serializers

from turnout.attendees.counts import EventCounts
from turnout.core.serializers import InstantField, LineField, Serializer
from turnout.events.models import (
    AttendanceMode,
    EventFormat,
    EventStatus,
    Membership,
    PassRule,
    Role,
)

MAX_SEAT_COUNT = 1_000_000
MAX_PRICE_CENTS = 2_000_000_000
MAX_TICKET_TYPE_COUNT = 30
MAX_CHECK_IN_OPENS_MIN = 7 * 24 * 60
# Files of the zone database that a phone's Intl rejects.
NON_LOCATION_ZONE_NAMES = {"Factory", "localtime"}

get_time_zone_names = cache(available_timezones)


class TicketTypeInputSerializer(Serializer):
    id = serializers.UUIDField(
        required=False, help_text="An unknown id creates a ticket type, which gets a new id."
    )
    name = LineField(max_length=60)
    attendance_mode = serializers.ChoiceField(AttendanceMode.choices, required=False)
    price_cents = serializers.IntegerField(min_value=0, max_value=MAX_PRICE_CENTS, required=False)
    currency = serializers.RegexField(r"^[A-Z]{3}$", required=False)
    quota = serializers.IntegerField(
        min_value=0, max_value=MAX_SEAT_COUNT, required=False, allow_null=True
    )
    is_public = serializers.BooleanField(required=False)

    def validate_currency(self, currency: str) -> str:
        if not is_currency(currency):
            raise serializers.ValidationError(f"{currency} is not an ISO 4217 code.")
        return currency

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        # A PATCH makes nested fields optional too, but each list item is a whole ticket type.
        if "name" not in attrs:
            raise serializers.ValidationError({"name": "This field is required."}, code="required")
        return attrs


class EventInputSerializer(Serializer):
    name = LineField(max_length=120)
    description = serializers.CharField(max_length=5000, required=False, allow_blank=True)
    format = serializers.ChoiceField(EventFormat.choices)
    starts_at = InstantField()
    ends_at = InstantField()
    time_zone = serializers.CharField(max_length=64)
    venue_name = LineField(max_length=120, required=False, allow_null=True)
    venue_address = LineField(max_length=240, required=False, allow_null=True)
    venue_latitude = serializers.FloatField(
        min_value=-90, max_value=90, required=False, allow_null=True
    )
    venue_longitude = serializers.FloatField(
        min_value=-180, max_value=180, required=False, allow_null=True
    )
    country_code = serializers.RegexField(r"^[A-Z]{2}$", required=False, allow_null=True)
    virtual_url = serializers.CharField(
        max_length=2000,
        required=False,
        allow_null=True,
        validators=[URLValidator(schemes=["https", "http"])],
    )
    capacity = serializers.IntegerField(
        min_value=1, max_value=MAX_SEAT_COUNT, required=False, allow_null=True
    )
    pass_rule = serializers.ChoiceField(PassRule.choices, required=False)
    check_in_opens_min = serializers.IntegerField(
        min_value=0, max_value=MAX_CHECK_IN_OPENS_MIN, required=False
    )
    registration_enabled = serializers.BooleanField(required=False)
    signage_enabled = serializers.BooleanField(required=False)
    crm_sync_enabled = serializers.BooleanField(required=False)
    ticket_types = serializers.ListField(
        child=TicketTypeInputSerializer(), max_length=MAX_TICKET_TYPE_COUNT, required=False
    )

    def validate_ticket_types(self, ticket_types: list[dict[str, Any]]) -> list[dict[str, Any]]:
        ids = [ticket_type["id"] for ticket_type in ticket_types if "id" in ticket_type]
        if len(ids) != len(set(ids)):
            raise serializers.ValidationError("Each id may occur only once.")
        return ticket_types

    def validate_time_zone(self, time_zone: str) -> str:
        if time_zone not in get_time_zone_names() - NON_LOCATION_ZONE_NAMES:
            raise serializers.ValidationError(f"{time_zone} is not an IANA time zone.")
        return time_zone

    def validate_country_code(self, country_code: str | None) -> str | None:
        if country_code and country_code not in phonenumbers.SUPPORTED_REGIONS:
            raise serializers.ValidationError(f"{country_code} is not a supported country code.")
        return country_code


class TicketMoveSerializer(Serializer):
    from_id = serializers.UUIDField(help_text="A ticket type that is deleted or changes its mode.")
    to_id = serializers.UUIDField(help_text="The id of an item of ticketTypes.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs.keys() != self.fields.keys():
            raise serializers.ValidationError("fromId and toId are required.", code="required")
        return attrs


class EventChangesSerializer(EventInputSerializer):
    ticket_moves = serializers.ListField(
        child=TicketMoveSerializer(), max_length=MAX_TICKET_TYPE_COUNT, required=False
    )
    notify_attendees = serializers.BooleanField(
        required=False, help_text="Tell attendees when the time, the venue or the format changes."
    )


class TicketTypeSerializer(Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    attendance_mode = serializers.ChoiceField(AttendanceMode.choices)
    is_priced = serializers.BooleanField()
    price_cents = serializers.IntegerField(required=False, help_text="Only the owner receives it.")
    currency = serializers.CharField()
    quota = serializers.IntegerField(allow_null=True)
    is_public = serializers.BooleanField(help_text="Whether attendee pages offer it.")


class EventCountsSerializer(Serializer):
    registered = serializers.IntegerField(help_text="Attendees who hold a seat.")
    attended = serializers.IntegerField(help_text="People admitted or joined online, each once.")


class EventDetailsSerializer(Serializer):
    id = serializers.UUIDField()
    owner_id = serializers.UUIDField()
    name = serializers.CharField()
    description = serializers.CharField()
    format = serializers.ChoiceField(EventFormat.choices)
    status = serializers.ChoiceField(EventStatus.choices)
    starts_at = serializers.DateTimeField()
    ends_at = serializers.DateTimeField()
    time_zone = serializers.CharField()
    venue_name = serializers.CharField(allow_null=True)
    venue_address = serializers.CharField(allow_null=True)
    venue_latitude = serializers.FloatField(allow_null=True)
    venue_longitude = serializers.FloatField(allow_null=True)
    country_code = serializers.CharField(allow_null=True)
    virtual_url = serializers.CharField(allow_null=True, help_text="Null except for the owner.")
    capacity = serializers.IntegerField(allow_null=True)
    pass_rule = serializers.ChoiceField(PassRule.choices)
    check_in_opens_min = serializers.IntegerField()
    registration_enabled = serializers.BooleanField()
    signage_enabled = serializers.BooleanField()
    crm_sync_enabled = serializers.BooleanField()
    public_url = serializers.CharField(help_text="The address of the registration page.")
    erased_at = serializers.DateTimeField(allow_null=True)
    updated_at = serializers.DateTimeField()
    ticket_types = TicketTypeSerializer(many=True)


class EventSerializer(EventDetailsSerializer):
    role = serializers.ChoiceField(Role.choices, help_text="The caller's role.")
    sponsor_id = serializers.UUIDField(allow_null=True, help_text="The sponsor of a sponsor rep.")
    counts = EventCountsSerializer()


class EventDeletionSerializer(Serializer):
    is_deleted = serializers.BooleanField(help_text="False when the event was archived instead.")


def serialize_event(*, membership: Membership, counts: EventCounts) -> dict[str, Any]:
    """Return the membership's event as that member may see it."""
    data = {
        **EventDetailsSerializer(membership.event).data,
        "role": membership.role,
        "sponsor_id": membership.sponsor_id,
        "counts": counts._asdict(),
    }
    if membership.role != Role.OWNER:
        data["virtual_url"] = None
        for ticket_type in data["ticket_types"]:
            del ticket_type["price_cents"]
    return data
