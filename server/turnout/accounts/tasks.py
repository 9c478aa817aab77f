from datetime import timedelta

from django.utils import timezone

from turnout.accounts.models import DeviceToken, SignInCode
from turnout.core.jobs import periodic_task


@periodic_task(interval=timedelta(hours=1))
def delete_expired_credentials() -> None:
    now = timezone.now()
    SignInCode.objects.filter(expires_at__lt=now).delete()
    DeviceToken.objects.filter(expires_at__lt=now).delete()
