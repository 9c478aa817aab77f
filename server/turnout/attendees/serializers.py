from uuid import UUID

from rest_framework import serializers

from turnout.attendees.feed import FeedCursor
from turnout.attendees.models import (
    MAX_COMPANY_LENGTH,
    MAX_NAME_LENGTH,
    MAX_STAFF_NOTE_LENGTH,
    PASS_CODE_PATTERN,
    AttendeeSource,
    AttendeeStatus,
    PaymentStatus,
)
from turnout.checkins.models import CheckInResult, ReviewReason, ScanReason
from turnout.core.serializers import LineField, Serializer


class AttendeeChangesSerializer(Serializer):
    first_name = LineField(max_length=MAX_NAME_LENGTH, required=False)
    last_name = LineField(max_length=MAX_NAME_LENGTH, required=False, allow_blank=True)
    email = LineField(max_length=254, required=False, allow_null=True)
    phone = LineField(max_length=40, required=False, allow_null=True)
    company = LineField(max_length=MAX_COMPANY_LENGTH, required=False, allow_null=True)
    staff_note = LineField(max_length=MAX_STAFF_NOTE_LENGTH, required=False, allow_blank=True)
    ticket_type_id = serializers.UUIDField(required=False)


class NewAttendeeSerializer(AttendeeChangesSerializer):
    id = serializers.UUIDField(required=False, help_text="Makes the request idempotent.")
    pass_code = serializers.RegexField(PASS_CODE_PATTERN, required=False)
    first_name = LineField(max_length=MAX_NAME_LENGTH)


class CheckInSerializer(Serializer):
    id = serializers.UUIDField()
    scanned_at = serializers.DateTimeField()
    scanned_by = serializers.UUIDField(allow_null=True)
    scanned_by_name = serializers.CharField(allow_null=True)
    device_id = serializers.CharField()
    admitted = serializers.BooleanField(help_text="Whether staff saw a green card.")
    result = serializers.ChoiceField(CheckInResult.choices)
    reason = serializers.ChoiceField(ScanReason.choices, allow_null=True)
    review_reason = serializers.ChoiceField(ReviewReason.choices, allow_null=True)
    undone_at = serializers.DateTimeField(allow_null=True)
    undone_by_name = serializers.CharField(allow_null=True)


class AttendeeSerializer(Serializer):
    id = serializers.UUIDField()
    event_id = serializers.UUIDField()
    first_name = serializers.CharField()
    last_name = serializers.CharField()
    email = serializers.CharField(allow_null=True)
    phone = serializers.CharField(allow_null=True)
    company = serializers.CharField(allow_null=True)
    staff_note = serializers.CharField()
    ticket_type_id = serializers.UUIDField()
    status = serializers.ChoiceField(AttendeeStatus.choices)
    payment_status = serializers.ChoiceField(PaymentStatus.choices)
    pass_code = serializers.CharField()
    replaced_pass_codes = serializers.ListField(child=serializers.CharField())
    wallet_added = serializers.BooleanField()
    source = serializers.ChoiceField(AttendeeSource.choices)  # type: ignore[assignment]
    seat_taken_at = serializers.DateTimeField(allow_null=True)
    joined_online_at = serializers.DateTimeField(allow_null=True)
    revision = serializers.IntegerField()
    created_at = serializers.DateTimeField()
    updated_at = serializers.DateTimeField()
    deleted_at = serializers.DateTimeField(allow_null=True)
    check_ins = CheckInSerializer(many=True)


class FeedQuerySerializer(Serializer):
    cursor = serializers.RegexField(
        r"^[0-9]{1,18}\.[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$",
        required=False,
        allow_blank=True,
        help_text="The cursor of the previous page. Omit it to start from the beginning.",
    )

    def validate_cursor(self, cursor: str) -> FeedCursor:
        if not cursor:
            return FeedCursor()
        revision, attendee_id = cursor.split(".")
        return FeedCursor(int(revision), UUID(attendee_id))


class FeedPageSerializer(Serializer):
    results = AttendeeSerializer(many=True)
    cursor = serializers.CharField()
    has_more = serializers.BooleanField()
