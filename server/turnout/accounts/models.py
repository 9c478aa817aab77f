from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.utils import timezone

from turnout.core.models import UUIDModel


class User(UUIDModel, AbstractBaseUser):
    email = models.EmailField(unique=True)
    display_name = models.CharField(max_length=60, blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    objects = BaseUserManager()

    USERNAME_FIELD = "email"


class SignInCode(models.Model):
    """The latest code sent to an address. A new request replaces it, and use deletes it."""

    email = models.EmailField(primary_key=True)
    code_digest = models.CharField(max_length=64)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()


class DeviceToken(models.Model):
    """The session of one user on one device. Only the token's digest is stored."""

    key = models.CharField(primary_key=True, max_length=64)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="device_tokens")
    device_id = models.CharField(max_length=64)
    expires_at = models.DateTimeField()
    last_synced_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "device_id"], name="one_token_per_device")
        ]
