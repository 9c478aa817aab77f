from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field
from rest_framework import serializers

from turnout.attendees.serializers import AttendeeSerializer
from turnout.checkins.models import CheckInResult, ScanReason
from turnout.core.serializers import Serializer
from turnout.sync.handlers import OPERATION_TYPES

MAX_OPERATION_COUNT = 1000


def _build_operation_serializer(type_name: str) -> type[Serializer]:
    fields = {
        "id": serializers.UUIDField(),
        "type": serializers.ChoiceField([type_name]),
        "event_id": serializers.UUIDField(),
        "payload": OPERATION_TYPES[type_name].payload_serializer(),
    }
    return type(f"{type_name.title().replace('_', '')}OperationSerializer", (Serializer,), fields)


OPERATION_SERIALIZERS = {name: _build_operation_serializer(name) for name in OPERATION_TYPES}


@extend_schema_field(
    PolymorphicProxySerializer(
        component_name="Operation",
        serializers=list(OPERATION_SERIALIZERS.values()),
        resource_type_field_name=None,
    )
)
class UnvalidatedOperationField(serializers.DictField):
    """The sync service validates each operation, so that an invalid one blocks no other."""


class SyncSerializer(Serializer):
    device_id = serializers.CharField(max_length=64)
    operations = serializers.ListField(
        child=UnvalidatedOperationField(), max_length=MAX_OPERATION_COUNT
    )


class OperationResultSerializer(Serializer):
    id = serializers.CharField(allow_null=True)
    status = serializers.ChoiceField(["applied", "rejected", "retry"])
    result = serializers.ChoiceField(CheckInResult.choices, required=False, allow_null=True)
    reason = serializers.ChoiceField(ScanReason.choices, required=False, allow_null=True)
    attendee = AttendeeSerializer(required=False, allow_null=True)
    code = serializers.CharField(required=False, help_text="The error code, unless applied.")
    message = serializers.CharField(required=False)
    details = serializers.DictField(required=False)


class SyncResultSerializer(Serializer):
    results = OperationResultSerializer(many=True)
    server_time = serializers.DateTimeField(help_text="Phones correct their clock with it.")
