from rest_framework import serializers

from turnout.core.serializers import EmailField, LineField, Serializer


class UserSerializer(Serializer):
    id = serializers.UUIDField()
    email = serializers.EmailField()
    display_name = serializers.CharField()
    created_at = serializers.DateTimeField()


class SignInSerializer(Serializer):
    email = EmailField()


class VerificationSerializer(Serializer):
    email = EmailField()
    code = serializers.RegexField(r"^[0-9]{6}$")
    device_id = serializers.CharField(max_length=64)


class AuthSessionSerializer(Serializer):
    token = serializers.CharField()
    user = UserSerializer()


class ProfileSerializer(Serializer):
    display_name = LineField(max_length=60)
