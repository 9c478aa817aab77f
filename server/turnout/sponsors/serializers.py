from rest_framework import serializers

from turnout.attendees.models import PASS_CODE_PATTERN
from turnout.core.serializers import EmailField, InstantField, LineField, Serializer

MAX_NOTE_LENGTH = 4000


class SponsorInputSerializer(Serializer):
    name = LineField(max_length=120)
    contact_email = EmailField()


class SponsorSerializer(Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    contact_email = serializers.CharField()
    lead_count = serializers.IntegerField()
    undelivered_count = serializers.IntegerField()
    delivery_status = serializers.ChoiceField(["sending", "sent", "failed"], allow_null=True)
    delivered_at = serializers.DateTimeField(allow_null=True)


class LeadNotesSerializer(Serializer):
    note = serializers.CharField(max_length=MAX_NOTE_LENGTH, allow_blank=True)
    rating = serializers.IntegerField(min_value=1, max_value=5, allow_null=True)


class LeadCaptureSerializer(LeadNotesSerializer):
    pass_code = serializers.RegexField(PASS_CODE_PATTERN)
    captured_at = InstantField()


class LeadUpdateSerializer(LeadNotesSerializer):
    lead_id = serializers.UUIDField()


class LeadSerializer(Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField(source="attendee.full_name")
    email = serializers.CharField(source="attendee.email", allow_null=True)
    phone = serializers.CharField(source="attendee.phone", allow_null=True)
    company = serializers.CharField(source="attendee.company", allow_null=True)
    pass_code_prefix = serializers.CharField(help_text="Empty unless a rep scanned the badge.")
    note = serializers.CharField()
    rating = serializers.IntegerField(allow_null=True)
    captured_at = serializers.DateTimeField()
    captured_by_name = serializers.CharField(source="captured_by.display_name", allow_null=True)
    delivered_at = serializers.DateTimeField(allow_null=True)


class LeadListSerializer(Serializer):
    sponsor_name = serializers.CharField()
    leads = LeadSerializer(many=True)
