from datetime import datetime

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from turnout.core.serializers import EmailField, Serializer
from turnout.events.models import Membership, Role


class MemberRoleSerializer(Serializer):
    role = serializers.ChoiceField(Role.choices)
    sponsor_id = serializers.UUIDField(
        required=False, allow_null=True, help_text="Required for a sponsor rep."
    )


class MemberInvitationSerializer(MemberRoleSerializer):
    email = EmailField()


class MemberSerializer(Serializer):
    id = serializers.UUIDField(help_text="The id of the membership.")
    user_id = serializers.UUIDField()
    email = serializers.EmailField(source="user.email")
    display_name = serializers.CharField(
        source="user.display_name", help_text="Empty until the first sign-in."
    )
    role = serializers.ChoiceField(Role.choices)
    sponsor_id = serializers.UUIDField(allow_null=True)
    sponsor_name = serializers.CharField(source="sponsor.name", allow_null=True)
    device_sync_times = serializers.SerializerMethodField(
        help_text="The last sync of each phone that has synced since the invitation, latest first."
    )

    @extend_schema_field(serializers.ListField(child=serializers.DateTimeField()))
    def get_device_sync_times(self, membership: Membership) -> list[datetime]:
        sync_times = (token.last_synced_at for token in membership.user.device_tokens.all())
        return sorted(
            (time for time in sync_times if time and time >= membership.created_at), reverse=True
        )
