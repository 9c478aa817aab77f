from rest_framework import serializers

from turnout.attendees.models import Attendee
from turnout.core.serializers import Serializer
from turnout.payments.models import Payment
from turnout.payments.settlement import is_pass_cancelled_by_refund

RECORDABLE_METHODS = [Payment.Method.CASH, Payment.Method.TRANSFER, Payment.Method.COMPLIMENTARY]


class PaymentSettingsSerializer(Serializer):
    is_provider_configured = serializers.BooleanField()


class PaymentLinkSerializer(Serializer):
    url = serializers.CharField()


class RecordedPaymentSerializer(Serializer):
    method = serializers.ChoiceField(RECORDABLE_METHODS)


class PaymentSerializer(Serializer):
    id = serializers.UUIDField()
    attendee_id = serializers.UUIDField()
    attendee_name = serializers.CharField(source="attendee.full_name")
    amount_cents = serializers.IntegerField(source="charged_cents")
    currency = serializers.CharField(source="charged_currency")
    status = serializers.ChoiceField(Payment.Status.choices)
    method = serializers.ChoiceField(Payment.Method.choices)
    provider_ref = serializers.CharField(allow_null=True)
    recorded_by_name = serializers.CharField(source="recorded_by.display_name", allow_null=True)
    is_expired = serializers.BooleanField()
    is_refundable = serializers.BooleanField()
    refund_cancels_pass = serializers.SerializerMethodField()
    refund_status = serializers.ChoiceField(Payment.RefundStatus.choices, allow_null=True)
    review_reason = serializers.ChoiceField(Payment.ReviewReason.choices, allow_null=True)
    created_at = serializers.DateTimeField()
    refunded_at = serializers.DateTimeField(allow_null=True)

    def get_refund_cancels_pass(self, payment: Payment) -> bool:
        return is_pass_cancelled_by_refund(payment)


class PaymentStatementSerializer(Serializer):
    attendee_name = serializers.CharField(source="full_name")
    ticket_type_name = serializers.CharField(source="ticket_type.name")
    currency = serializers.CharField(source="ticket_type.currency")
    is_cancelled = serializers.BooleanField()
    amount_due_cents = serializers.IntegerField()
    amount_owed_cents = serializers.SerializerMethodField()
    payments = PaymentSerializer(many=True)

    def get_amount_owed_cents(self, attendee: Attendee) -> int:
        return 0 if attendee.is_cancelled else attendee.amount_owed_cents
