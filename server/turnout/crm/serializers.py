from rest_framework import serializers

from turnout.core.serializers import Serializer
from turnout.crm.payloads import CrmMessageType
from turnout.webhooks.models import DeliveryStatus, FailureReason


class CrmDeliverySerializer(Serializer):
    id = serializers.UUIDField()
    type = serializers.ChoiceField(CrmMessageType.choices)
    record_count = serializers.IntegerField()
    status = serializers.ChoiceField(DeliveryStatus.choices)
    failure_reason = serializers.ChoiceField(
        FailureReason.choices, allow_null=True, help_text="Why the last attempt failed."
    )
    created_at = serializers.DateTimeField()
    delivered_at = serializers.DateTimeField(allow_null=True)


class CrmStatusSerializer(Serializer):
    is_configured = serializers.BooleanField(help_text="Whether the operator has set up a CRM.")
    has_unqueued_changes = serializers.BooleanField()
    delivered_count = serializers.IntegerField()
    pending_count = serializers.IntegerField()
    failed_count = serializers.IntegerField()
    last_delivered_at = serializers.DateTimeField(allow_null=True)
    deliveries = CrmDeliverySerializer(
        many=True, help_text="At most 20: those with a failure first, then the latest."
    )
