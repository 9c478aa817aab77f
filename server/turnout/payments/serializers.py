from rest_framework import serializers

from turnout.core.serializers import Serializer


class PaymentSettingsSerializer(Serializer):
    is_provider_configured = serializers.BooleanField()
