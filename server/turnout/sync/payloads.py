from rest_framework import serializers

from turnout.attendees.models import PASS_CODE_PATTERN
from turnout.attendees.serializers import AttendeeChangesSerializer, NewAttendeeSerializer
from turnout.checkins.models import ScanReason
from turnout.core.serializers import InstantField, Serializer


class ScanPayloadSerializer(Serializer):
    scanned_at = InstantField()
    admitted = serializers.BooleanField(
        allow_null=True,
        help_text="Null asks the server to decide. A boolean reports the card that staff saw.",
    )
    reason = serializers.ChoiceField(ScanReason.choices, required=False, allow_null=True)


class CheckInPayloadSerializer(ScanPayloadSerializer):
    pass_code = serializers.RegexField(PASS_CODE_PATTERN)


class QueuedAttendeeSerializer(NewAttendeeSerializer):
    id = serializers.UUIDField()
    pass_code = serializers.RegexField(PASS_CODE_PATTERN)
    ticket_type_id = serializers.UUIDField()


class WalkInPayloadSerializer(ScanPayloadSerializer):
    attendee = QueuedAttendeeSerializer()


class UndoPayloadSerializer(Serializer):
    check_in_ids = serializers.ListField(
        child=serializers.UUIDField(), min_length=1, max_length=500
    )


class CreateAttendeePayloadSerializer(Serializer):
    attendee = QueuedAttendeeSerializer()
    registered_at = InstantField()


class UpdateAttendeePayloadSerializer(Serializer):
    attendee_id = serializers.UUIDField()
    changes = AttendeeChangesSerializer()
