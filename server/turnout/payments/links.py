from datetime import timedelta

from turnout.attendees.models import Attendee
from turnout.core.links import build_public_url
from turnout.passes.signed_links import LinkScope

PAYMENT_SCOPE = LinkScope("payment", lifetime=timedelta(hours=1))


def build_payment_link(attendee: Attendee) -> str:
    return build_public_url("signed-payment", token=PAYMENT_SCOPE.create_token(attendee))
