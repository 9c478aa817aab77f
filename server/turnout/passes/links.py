from datetime import timedelta

from django.core.signing import BadSignature, TimestampSigner

from turnout.attendees.models import Attendee
from turnout.core.links import build_public_url
from turnout.passes.models import BadgeBatch
from turnout.passes.signed_links import LinkScope

BADGE_SCOPE = LinkScope("badge", lifetime=timedelta(minutes=30))
# The attendee receives this link and prints later, so it lasts longer.
HOME_PRINT_SCOPE = LinkScope("home_print", lifetime=timedelta(days=3))
BATCH_SALT = "badge_batch"


def build_badge_links(attendee: Attendee, *, size: str) -> dict[str, str]:
    token = BADGE_SCOPE.create_token(attendee)
    home_print_token = HOME_PRINT_SCOPE.create_token(attendee)
    return {
        "pdf_url": build_public_url("badge-pdf", token=token, size=size),
        "print_url": build_public_url("badge-print", token=token, size=size),
        "home_print_url": build_public_url("signed-home-print", token=home_print_token),
    }


def build_batch_url(batch: BadgeBatch) -> str:
    token = TimestampSigner(salt=BATCH_SALT).sign(batch.id.hex)
    return build_public_url("badge-batch-pdf", token=token)


def find_ready_batch(token: str) -> BadgeBatch | None:
    try:
        batch_id = TimestampSigner(salt=BATCH_SALT).unsign(token, max_age=BADGE_SCOPE.lifetime)
    except BadSignature:
        return None
    return BadgeBatch.objects.filter(id=batch_id, status=BadgeBatch.Status.READY).first()
