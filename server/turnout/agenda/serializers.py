import base64
import math
from typing import Any

from djangorestframework_camel_case.util import camelize
from rest_framework import serializers

from turnout.agenda.models import MAX_ANNOUNCEMENT_LENGTH, Announcement, Session
from turnout.agenda.photos import MAX_PHOTO_BYTES, convert_photo
from turnout.core.serializers import InstantField, LineField, Serializer

MAX_TEXT_LENGTH = 1000
MAX_SESSION_SPEAKER_COUNT = 12
MAX_PHOTO_BASE64_LENGTH = math.ceil(MAX_PHOTO_BYTES / 3) * 4


class SessionInputSerializer(Serializer):
    title = LineField(max_length=120)
    description = serializers.CharField(max_length=MAX_TEXT_LENGTH, required=False, allow_null=True)
    starts_at = InstantField()
    ends_at = InstantField()
    room = LineField(max_length=60, required=False, allow_null=True)
    speaker_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_SESSION_SPEAKER_COUNT, required=False
    )


class SessionSerializer(Serializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    description = serializers.CharField(allow_null=True)
    starts_at = serializers.DateTimeField()
    ends_at = serializers.DateTimeField()
    room = serializers.CharField(allow_null=True)
    speaker_ids = serializers.SerializerMethodField()

    def get_speaker_ids(self, session: Session) -> list[str]:
        return [str(speaker.id) for speaker in session.speaker_list]


class SpeakerInputSerializer(Serializer):
    name = LineField(max_length=120)
    headline = LineField(max_length=120, required=False, allow_null=True)
    bio = serializers.CharField(max_length=MAX_TEXT_LENGTH, required=False, allow_null=True)
    photo_base64 = serializers.CharField(
        source="photo",
        required=False,
        allow_null=True,
        help_text="A JPEG, PNG or WebP image of at most 10 MB. Null removes the photo.",
    )

    def validate_photo_base64(self, text: str | None) -> bytes | None:
        if text is None:
            return None
        if len(text) > MAX_PHOTO_BASE64_LENGTH:
            raise serializers.ValidationError(
                f"The photo exceeds {MAX_PHOTO_BYTES} bytes.", code="photo_too_large"
            )
        try:
            content = base64.b64decode(text)
        except ValueError as error:
            raise serializers.ValidationError(
                "The value is not base64.", code="photo_unreadable"
            ) from error
        return convert_photo(content)


class SpeakerSerializer(Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    headline = serializers.CharField(allow_null=True)
    bio = serializers.CharField(allow_null=True)
    photo_url = serializers.CharField(allow_null=True, help_text="Relative to the server's origin.")


class AnnouncementInputSerializer(Serializer):
    text = LineField(max_length=MAX_ANNOUNCEMENT_LENGTH)
    to_signage = serializers.BooleanField(default=True)


class AnnouncementSerializer(Serializer):
    id = serializers.UUIDField()
    event_id = serializers.UUIDField()
    text = serializers.CharField()
    to_signage = serializers.BooleanField()
    posted_at = serializers.DateTimeField()


class AgendaSerializer(Serializer):
    sessions = SessionSerializer(many=True, help_text="Ordered by start time.")
    speakers = SpeakerSerializer(many=True, help_text="Ordered by name.")
    announcements = AnnouncementSerializer(many=True, help_text="The latest 50, latest first.")


def build_announcement_message(announcement: Announcement) -> dict[str, Any]:
    """Return the data of the `announcement` and `push` socket events."""
    return dict(camelize(AnnouncementSerializer(announcement).data))
