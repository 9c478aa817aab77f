from typing import Any

from django.core.validators import URLValidator
from rest_framework import serializers

from turnout.content.models import LISTED_KINDS, ContentAudience, ContentKind
from turnout.core.serializers import Base64Field, LineField, Serializer


def build_url_field() -> serializers.CharField:
    validator = URLValidator(schemes=["https", "http"])
    return serializers.CharField(max_length=2000, required=False, validators=[validator])


class NewContentItemSerializer(Serializer):
    """Takes either `fileUrl`, or `fileName` with `contentBase64`."""

    kind = serializers.ChoiceField(LISTED_KINDS)
    title = LineField(max_length=120)
    audience = serializers.ChoiceField(ContentAudience.choices, required=False)
    file_url = build_url_field()
    file_name = LineField(max_length=200, required=False)
    content_base64 = Base64Field(source="content", required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs.keys() & {"file_url", "file_name", "content"} not in (
            {"file_url"},
            {"file_name", "content"},
        ):
            raise serializers.ValidationError(
                "Send either fileUrl, or fileName with contentBase64."
            )
        return attrs


class ContentItemChangesSerializer(Serializer):
    kind = serializers.ChoiceField(LISTED_KINDS)
    title = LineField(max_length=120)
    audience = serializers.ChoiceField(ContentAudience.choices)
    file_url = build_url_field()


class BaseContentItemSerializer(Serializer):
    id = serializers.UUIDField()
    event_id = serializers.UUIDField()
    file_url = serializers.CharField(
        allow_null=True,
        help_text="Null for an upload and for the certificate, whose address is personal.",
    )


class ContentItemSerializer(BaseContentItemSerializer):
    kind = serializers.ChoiceField(LISTED_KINDS)
    title = serializers.CharField()
    audience = serializers.ChoiceField(ContentAudience.choices)
    file_name = serializers.CharField(allow_null=True)
    byte_count = serializers.IntegerField(allow_null=True)


class CertificateSettingsSerializer(Serializer):
    is_enabled = serializers.BooleanField()
    title = LineField(max_length=60)
    signer_name = LineField(max_length=80, allow_blank=True)
    signer_role = LineField(max_length=80, allow_blank=True)


class CertificateSerializer(BaseContentItemSerializer, CertificateSettingsSerializer):
    kind = serializers.ChoiceField([ContentKind.CERTIFICATE])


class EventContentSerializer(Serializer):
    items = ContentItemSerializer(many=True)
    certificate = CertificateSerializer()
    max_file_byte_count = serializers.IntegerField()
    file_suffixes = serializers.ListField(
        child=serializers.CharField(), help_text='The file types that can be uploaded, as ".pdf".'
    )


class CertificateSampleSerializer(Serializer):
    url = serializers.CharField(help_text="Needs no session token, and expires after 10 minutes.")
