from rest_framework import serializers

from turnout.core.serializers import Serializer
from turnout.messaging.models import Channel

ATTENDEE_CHANNELS = [Channel.EMAIL, Channel.SMS]


class ResentPassSerializer(Serializer):
    channel = serializers.ChoiceField(ATTENDEE_CHANNELS)


class ResentLinksSerializer(Serializer):
    recipient_count = serializers.IntegerField()
