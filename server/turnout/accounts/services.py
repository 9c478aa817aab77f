import secrets
from datetime import timedelta

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from turnout.accounts.authentication import hash_token
from turnout.accounts.models import DeviceToken, SignInCode, User
from turnout.core.errors import ServiceError
from turnout.core.mail import build_email, send_email_now
from turnout.core.rate_limits import consume_rate_limit

CODE_LIFETIME = timedelta(minutes=10)
MAX_CODE_ATTEMPTS = 5
TOKEN_LIFETIME = timedelta(days=30)
CODE_REQUEST_WINDOW = timedelta(minutes=15)
MAX_CODE_REQUESTS_PER_EMAIL = 5
# A whole team signs in from one venue network.
MAX_CODE_REQUESTS_PER_IP_ADDRESS = 300


def send_sign_in_code(*, email: str, ip_address: str) -> None:
    consume_rate_limit(
        key=f"sign_in_ip:{ip_address}",
        limit=MAX_CODE_REQUESTS_PER_IP_ADDRESS,
        window=CODE_REQUEST_WINDOW,
    )
    consume_rate_limit(
        key=f"sign_in_email:{email}", limit=MAX_CODE_REQUESTS_PER_EMAIL, window=CODE_REQUEST_WINDOW
    )
    code = f"{secrets.randbelow(1_000_000):06d}"
    SignInCode.objects.update_or_create(
        email=email,
        defaults={
            "code_digest": _hash_code(email=email, code=code),
            "attempt_count": 0,
            "expires_at": timezone.now() + CODE_LIFETIME,
        },
    )
    send_email_now(
        build_email(
            to=email,
            subject=f"{code} is your Turnout code",
            template_name="emails/sign_in_code",
            context={"code": code, "lifetime_minutes": CODE_LIFETIME // timedelta(minutes=1)},
        )
    )


def verify_sign_in_code(*, email: str, code: str, device_id: str) -> tuple[str, User]:
    """Consume the code, and return a new session token with its user."""
    _consume_code(email=email, code=code)
    user = get_or_create_user(email=email)
    return issue_token(user=user, device_id=device_id), user


def get_or_create_user(*, email: str) -> User:
    user, _ = User.objects.get_or_create(email=email, defaults={"password": make_password(None)})
    return user


@transaction.atomic
def issue_token(*, user: User, device_id: str) -> str:
    token = secrets.token_urlsafe(32)
    DeviceToken.objects.filter(user=user, device_id=device_id).delete()
    DeviceToken.objects.create(
        key=hash_token(token),
        user=user,
        device_id=device_id,
        expires_at=timezone.now() + TOKEN_LIFETIME,
    )
    return token


def revoke_token(*, device_token: DeviceToken) -> None:
    device_token.delete()


def update_profile(*, user: User, display_name: str) -> User:
    user.display_name = display_name
    user.save(update_fields=["display_name"])
    return user


def _consume_code(*, email: str, code: str) -> None:
    with transaction.atomic():
        stored_code = SignInCode.objects.select_for_update().filter(email=email).first()
        if stored_code is None or stored_code.expires_at <= timezone.now():
            raise ServiceError("code_expired", "The code has expired or has already been used.")
        if stored_code.attempt_count >= MAX_CODE_ATTEMPTS:
            raise ServiceError("code_locked", f"The code had {MAX_CODE_ATTEMPTS} failed attempts.")
        if constant_time_compare(stored_code.code_digest, _hash_code(email=email, code=code)):
            stored_code.delete()
            return
        stored_code.attempt_count += 1
        stored_code.save(update_fields=["attempt_count"])
    # Raised outside the transaction, so that the failed attempt is committed.
    raise ServiceError("code_invalid", "The code does not match.")


def _hash_code(*, email: str, code: str) -> str:
    return salted_hmac("sign_in_code", f"{email}:{code}", algorithm="sha256").hexdigest()
