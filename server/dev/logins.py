"""Routes for the preview's panel and the end-to-end tests."""

from ipaddress import ip_address

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from dev.seed.people import TEST_LOGINS
from turnout.accounts.serializers import AuthSessionSerializer
from turnout.accounts.services import get_or_create_user, issue_token, update_profile
from turnout.attendees.counts import IS_CHECKED_IN
from turnout.attendees.models import Attendee
from turnout.core.errors import ForbiddenError
from turnout.core.serializers import EmailField, LineField, Serializer, validate_body
from turnout.core.views import PublicView
from turnout.portal.links import build_portal_url

SAMPLE_PASS_COUNT = 6


class LoginSerializer(Serializer):
    email = EmailField()
    device_id = LineField()
    display_name = LineField(required=False)


class LoopbackView(PublicView):
    """The dev server also listens on the LAN, for phones. These routes are not for the LAN."""

    def check_permissions(self, request: Request) -> None:
        if not ip_address(request.META["REMOTE_ADDR"]).is_loopback:
            raise ForbiddenError("forbidden", "This route accepts only loopback requests.")


@extend_schema(exclude=True)
class LoginView(LoopbackView):
    def get(self, request: Request) -> Response:
        return Response([login._asdict() for login in TEST_LOGINS])

    def post(self, request: Request) -> Response:
        """Sign in as `email` without a code."""
        body = validate_body(request, LoginSerializer)
        user = get_or_create_user(email=body["email"])
        if display_name := body.get("display_name"):
            update_profile(user=user, display_name=display_name)
        token = issue_token(user=user, device_id=body["device_id"])
        return Response(AuthSessionSerializer({"token": token, "user": user}).data)


@extend_schema(exclude=True)
class SamplePassView(LoopbackView):
    def get(self, request: Request) -> Response:
        """Return passes of the event `eventId` in each state, or the pass of `attendeeId`."""
        attendees = Attendee.objects.exclude_deleted().select_related("ticket_type")
        if attendee_id := request.query_params.get("attendeeId"):
            return Response([_describe_pass(attendees.get(id=attendee_id), "Pass")])

        attendees = attendees.filter(event_id=request.query_params["eventId"])
        in_person = attendees.filter(ticket_type__attendance_mode="in_person")
        valid = in_person.filter_seat_holders().exclude(payment_status="pending")
        samples = {
            "Valid": valid.exclude(IS_CHECKED_IN).order_by("-staff_note")[:SAMPLE_PASS_COUNT],
            "Checked in": valid.filter(IS_CHECKED_IN)[:1],
            "Unpaid": in_person.filter_seat_holders().filter(payment_status="pending")[:1],
            "Cancelled": in_person.filter(status="cancelled")[:1],
            "Online ticket": attendees.filter(ticket_type__attendance_mode="virtual")[:1],
        }
        return Response(
            [_describe_pass(item, state) for state, matches in samples.items() for item in matches]
        )


def _describe_pass(attendee: Attendee, state: str) -> dict[str, str]:
    return {
        "name": attendee.full_name,
        "state": state,
        "payload": attendee.qr_payload,
        "portal_url": build_portal_url(attendee),
    }
