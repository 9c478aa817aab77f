import uuid
from typing import Any

from rest_framework import serializers

from turnout.attendees.models import AttendeeStatus
from turnout.core.serializers import InstantField, LineField, Serializer
from turnout.events.models import AttendanceMode
from turnout.messaging.merge_fields import MERGE_FIELD_NAMES
from turnout.messaging.models import (
    Automation,
    Channel,
    DeliveryReason,
    DeliveryStatus,
    MessageKind,
    MessageStatus,
    Template,
)
from turnout.messaging.wording import COMPOSER_WORDING

ATTENDEE_CHANNELS = [Channel.EMAIL, Channel.SMS]
MAX_SUBJECT_LENGTH = 200
MAX_EMAIL_BODY_LENGTH = 10_000
MAX_SMS_BODY_LENGTH = 500
MAX_OFFSET = 10_000_000


class AudienceFilterSerializer(Serializer):
    """Attendees who meet every given condition. With no `statuses`: all but the cancelled."""

    statuses = serializers.ListField(
        child=serializers.ChoiceField(AttendeeStatus.values), max_length=10, required=False
    )
    ticket_type_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=100, required=False
    )
    attendance_mode = serializers.ChoiceField(
        AttendanceMode.values, allow_null=True, required=False
    )
    has_attended = serializers.BooleanField(allow_null=True, required=False)

    def validate_ticket_type_ids(self, ids: list[uuid.UUID]) -> list[str]:
        """Return the ids as strings, because the filter is stored as JSON."""
        return [str(ticket_type_id) for ticket_type_id in ids]


class MessageTextSerializer(Serializer):
    channel = serializers.ChoiceField(ATTENDEE_CHANNELS)
    template = serializers.ChoiceField(list(COMPOSER_WORDING))
    subject = LineField(max_length=MAX_SUBJECT_LENGTH, allow_blank=True, required=False)
    body = serializers.CharField(max_length=MAX_EMAIL_BODY_LENGTH, allow_blank=True)
    audience_filter = AudienceFilterSerializer(required=False)


class CompleteMessageSerializer(MessageTextSerializer):
    body = serializers.CharField(max_length=MAX_EMAIL_BODY_LENGTH)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["channel"] == Channel.EMAIL and not attrs.get("subject"):
            raise serializers.ValidationError({"subject": "An email needs a subject."}, "required")
        if attrs["channel"] == Channel.SMS and len(attrs["body"]) > MAX_SMS_BODY_LENGTH:
            message = f"An SMS has at most {MAX_SMS_BODY_LENGTH} characters."
            raise serializers.ValidationError({"body": message}, "max_length")
        return attrs


class MessageInputSerializer(CompleteMessageSerializer):
    scheduled_at = InstantField(
        allow_null=True, required=False, help_text="Null sends the message now."
    )


class NewMessageSerializer(MessageInputSerializer):
    id = serializers.UUIDField(required=False, help_text="Makes a repeated request send once.")


class MessageTestSerializer(CompleteMessageSerializer):
    phone = LineField(max_length=40, allow_blank=True, required=False, help_text="For an SMS.")


class MessagePreviewInputSerializer(MessageTextSerializer):
    recipient_index = serializers.IntegerField(min_value=0, max_value=MAX_OFFSET, required=False)


class SkippedCountSerializer(Serializer):
    reason = serializers.ChoiceField(DeliveryReason.values)
    count = serializers.IntegerField()


class MessagePreviewSerializer(Serializer):
    recipient_count = serializers.IntegerField()
    skipped = SkippedCountSerializer(many=True)
    recipient_name = serializers.CharField(source="recipient.full_name")
    ticket_name = serializers.CharField(source="recipient.ticket_type.name")
    subject = serializers.CharField(source="content.subject")
    body = serializers.CharField(source="content.body")
    action_label = serializers.CharField(source="content.action.label")
    action_hint = serializers.CharField(source="content.action.hint")
    has_qr_code = serializers.BooleanField(source="content.has_qr_code")
    segment_count = serializers.IntegerField()
    is_unicode = serializers.BooleanField()
    unknown_fields = serializers.ListField(child=serializers.CharField())


class MessageSerializer(Serializer):
    """Serializes a `selectors.LogEntry`."""

    id = serializers.UUIDField(source="message.id")
    event_id = serializers.UUIDField(source="message.event_id")
    kind = serializers.ChoiceField(MessageKind.values, source="message.kind")
    channel = serializers.ChoiceField(Channel.values, source="message.channel")
    template = serializers.ChoiceField(Template.values, source="message.template")
    subject = serializers.CharField(source="message.subject")
    body = serializers.CharField(source="message.body")
    audience_filter = AudienceFilterSerializer(source="message.audience_filter")
    scheduled_at = serializers.DateTimeField(source="message.scheduled_at")
    started_at = serializers.DateTimeField(source="message.started_at", allow_null=True)
    status = serializers.ChoiceField(MessageStatus.values)
    sent_count = serializers.IntegerField()
    failed_count = serializers.IntegerField(source="counts.failed")
    skipped_count = serializers.IntegerField(source="counts.skipped")
    pending_count = serializers.IntegerField(source="counts.pending")
    retryable_count = serializers.IntegerField()
    delay_reason = serializers.ChoiceField(DeliveryReason.values, allow_null=True)


class DeliveryQuerySerializer(Serializer):
    status = serializers.ChoiceField(DeliveryStatus.values, required=False)
    offset = serializers.IntegerField(min_value=0, max_value=MAX_OFFSET, required=False)


class DeliverySerializer(Serializer):
    id = serializers.UUIDField()
    attendee_id = serializers.UUIDField()
    attendee_name = serializers.CharField(source="attendee.full_name")
    address = serializers.CharField(allow_null=True)
    channel = serializers.ChoiceField(ATTENDEE_CHANNELS)
    status = serializers.ChoiceField(DeliveryStatus.values)
    reason = serializers.ChoiceField(DeliveryReason.values, allow_null=True)
    ended_at = serializers.DateTimeField(allow_null=True)


class DeliveryPageSerializer(Serializer):
    results = DeliverySerializer(many=True)
    next_offset = serializers.IntegerField(allow_null=True)


class AutomationSwitchSerializer(Serializer):
    automation = serializers.ChoiceField(Automation.values)
    is_enabled = serializers.BooleanField()


class AutomationStateSerializer(AutomationSwitchSerializer):
    due_at = serializers.DateTimeField(allow_null=True)


class MessageTemplateSerializer(Serializer):
    template = serializers.ChoiceField(list(COMPOSER_WORDING))
    subject = serializers.CharField()
    email_body = serializers.CharField()
    sms_body = serializers.CharField()
    audience_filter = AudienceFilterSerializer()


class DailyUsageSerializer(Serializer):
    send_count = serializers.IntegerField()
    limit = serializers.IntegerField()
    bulk_limit = serializers.IntegerField(help_text="The count at which bulk sends pause.")
    resets_at = serializers.DateTimeField()


class MessagingSettingsSerializer(Serializer):
    is_sms_available = serializers.BooleanField()
    daily_usage = DailyUsageSerializer()
    automations = AutomationStateSerializer(many=True)
    templates = MessageTemplateSerializer(many=True)
    merge_fields = serializers.ListField(child=serializers.ChoiceField(MERGE_FIELD_NAMES))


class ResentPassSerializer(Serializer):
    channel = serializers.ChoiceField(ATTENDEE_CHANNELS)


class ResentLinksSerializer(Serializer):
    recipient_count = serializers.IntegerField()
