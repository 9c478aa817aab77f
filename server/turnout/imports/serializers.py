from typing import Any
from uuid import UUID

from rest_framework import serializers

from turnout.attendees.models import AttendeeStatus
from turnout.core.exports import FileSerializer
from turnout.core.serializers import Base64Field, LineField, Serializer
from turnout.imports.rows import SkipReason
from turnout.imports.tables import MAX_COLUMN_COUNT
from turnout.imports.vocabulary import ImportField

FIELD_CHOICES = [field.value for field in ImportField]
MAX_TICKET_MAPPING_COUNT = 200


class ImportColumnMappingSerializer(Serializer):
    column_index = serializers.IntegerField(min_value=0)
    field = serializers.ChoiceField(FIELD_CHOICES)


class ImportTicketMappingSerializer(Serializer):
    name = LineField(help_text="A value of the file's ticket type column, in any case.")
    ticket_type_id = serializers.UUIDField()


class ImportSerializer(Serializer):
    file_name = LineField(max_length=255)
    content_base64 = Base64Field(allow_blank=True)
    dry_run = serializers.BooleanField()
    column_mapping = serializers.ListField(
        child=ImportColumnMappingSerializer(),
        max_length=MAX_COLUMN_COUNT,
        required=False,
        help_text="The columns to read. Several may feed one field. Omit it to detect them.",
    )
    ticket_type_mapping = serializers.ListField(
        child=ImportTicketMappingSerializer(),
        max_length=MAX_TICKET_MAPPING_COUNT,
        required=False,
        help_text="Overrides the matching of ticket types by name.",
    )
    default_ticket_type_id = serializers.UUIDField(
        required=False, help_text="For rows with no matched ticket type. Defaults to the first."
    )
    status = serializers.ChoiceField(
        [AttendeeStatus.INVITED.value, AttendeeStatus.REGISTERED.value],
        required=False,
        help_text="Defaults to invited. Registered rows beyond the seats left are invited.",
    )
    mark_paid = serializers.BooleanField(
        required=False, help_text="Records a payment made elsewhere for each priced row."
    )
    send_invitations = serializers.BooleanField(
        required=False, help_text="Sends invited rows an invitation, and registered rows a pass."
    )

    def validate_column_mapping(self, items: list[dict[str, Any]]) -> dict[int, ImportField]:
        return {item["column_index"]: ImportField(item["field"]) for item in items}

    def validate_ticket_type_mapping(self, items: list[dict[str, Any]]) -> dict[str, UUID]:
        return {item["name"]: item["ticket_type_id"] for item in items}


class ImportColumnSerializer(Serializer):
    index = serializers.IntegerField()
    header = serializers.CharField()
    field = serializers.ChoiceField(FIELD_CHOICES, allow_null=True)
    samples = serializers.ListField(child=serializers.CharField())


class ImportTicketNameSerializer(Serializer):
    name = serializers.CharField()
    row_count = serializers.IntegerField()
    ticket_type_id = serializers.UUIDField(allow_null=True, help_text="Null takes the default.")


class ImportRowSerializer(Serializer):
    number = serializers.IntegerField(help_text="The row number that a spreadsheet shows.")
    name = serializers.CharField()
    contact = serializers.CharField(allow_null=True)
    ticket_type_id = serializers.UUIDField()
    outcome = serializers.ChoiceField(["valid", "duplicate", "invalid"])
    reason = serializers.ChoiceField(SkipReason.choices, allow_null=True)
    value = serializers.CharField(
        help_text="The cell that caused the skip, or the number of the row that this one repeats."
    )


class ImportResultSerializer(Serializer):
    row_count = serializers.IntegerField(help_text="The sum of the next three counts.")
    valid_count = serializers.IntegerField()
    duplicate_count = serializers.IntegerField()
    invalid_count = serializers.IntegerField()
    created_count = serializers.IntegerField()
    over_capacity_count = serializers.IntegerField(help_text="Valid rows with no seat left.")
    priced_count = serializers.IntegerField(help_text="Valid rows with a priced ticket type.")
    header_row_number = serializers.IntegerField(allow_null=True)
    columns = ImportColumnSerializer(many=True)
    ticket_names = ImportTicketNameSerializer(many=True)
    default_ticket_type_id = serializers.UUIDField()
    rows = ImportRowSerializer(many=True)
    skipped_file = FileSerializer(allow_null=True)
