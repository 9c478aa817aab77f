import base64
from typing import Any

from django.core.validators import URLValidator
from rest_framework import serializers

from turnout.content.models import ContentAudience, ContentKind
from turnout.core.serializers import LineField, Serializer


def build_url_field() -> serializers.CharField:
    validator = URLValidator(schemes=["https", "http"])
    return serializers.CharField(max_length=2000, required=False, validators=[validator])


class NewContentItemSerializer(Serializer):
    """Takes either `url`, or `fileName` with `contentBase64`."""

    kind = serializers.ChoiceField(ContentKind.choices)
    title = LineField(max_length=120)
    audience = serializers.ChoiceField(ContentAudience.choices, required=False)
    url = build_url_field()
    file_name = LineField(max_length=200, required=False)
    content_base64 = serializers.CharField(source="content", required=False)

    def validate_content_base64(self, text: str) -> bytes:
        try:
            return base64.b64decode(text, validate=True)
        except ValueError:
            raise serializers.ValidationError("The value is not base64.") from None

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs.keys() & {"url", "file_name", "content"} not in (
            {"url"},
            {"file_name", "content"},
        ):
            raise serializers.ValidationError("Send either url, or fileName with contentBase64.")
        return attrs


class ContentItemChangesSerializer(Serializer):
    kind = serializers.ChoiceField(ContentKind.choices)
    title = LineField(max_length=120)
    audience = serializers.ChoiceField(ContentAudience.choices)
    url = build_url_field()


class ContentItemSerializer(Serializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(ContentKind.choices)
    title = serializers.CharField()
    audience = serializers.ChoiceField(ContentAudience.choices)
    url = serializers.CharField(allow_null=True, help_text="Null for an uploaded file.")
    file_name = serializers.CharField(allow_null=True)
    byte_count = serializers.IntegerField(allow_null=True)


class CertificateSettingsSerializer(Serializer):
    is_enabled = serializers.BooleanField()
    title = LineField(max_length=60)
    signer_name = LineField(max_length=80, allow_blank=True)
    signer_role = LineField(max_length=80, allow_blank=True)


class EventContentSerializer(Serializer):
    items = ContentItemSerializer(many=True)
    certificate = CertificateSettingsSerializer()
    max_file_byte_count = serializers.IntegerField()
    file_suffixes = serializers.ListField(
        child=serializers.CharField(), help_text='The file types that can be uploaded, as ".pdf".'
    )


class CertificateSampleSerializer(Serializer):
    url = serializers.CharField(help_text="Needs no session token, and expires after 10 minutes.")
