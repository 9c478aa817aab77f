from uuid import UUID

from django.conf import settings
from django.db.models import Prefetch
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from turnout.attendees.selectors import get_attendee
from turnout.core.errors import NotFoundError
from turnout.core.serializers import validate_body
from turnout.core.views import PublicView
from turnout.events.base_views import EventView
from turnout.events.models import OWNER_ROLES, TEAM_ROLES, Event
from turnout.payments import services
from turnout.payments.links import build_payment_link
from turnout.payments.models import Payment
from turnout.payments.provider import get_payment_provider
from turnout.payments.provider_reports import apply_provider_report
from turnout.payments.serializers import (
    PaymentLinkSerializer,
    PaymentSerializer,
    PaymentSettingsSerializer,
    PaymentStatementSerializer,
    RecordedPaymentSerializer,
)

MAX_FLAGGED_PAYMENTS = 100


def build_statement_response(event: Event, attendee_id: UUID, *, status: int = 200) -> Response:
    """Deleted attendees are included, because their payments may still need a refund."""
    payments = Payment.objects.select_related("recorded_by").order_by("-created_at")
    attendees = event.attendees.select_related("ticket_type")
    attendee = (
        attendees.prefetch_related(Prefetch("payments", payments)).filter(id=attendee_id).first()
    )
    if attendee is None:
        raise NotFoundError("attendee_not_found", f"Attendee {attendee_id} was not found.")
    return Response(PaymentStatementSerializer(attendee).data, status=status)


class PaymentSettingsView(APIView):
    @extend_schema(responses=PaymentSettingsSerializer)
    def get(self, request: Request) -> Response:
        return Response({"is_provider_configured": bool(settings.PAYMENT_PROVIDER)})


class PaymentWebhookView(PublicView):
    @extend_schema(request=OpenApiTypes.OBJECT, responses={200: OpenApiTypes.OBJECT})
    def post(self, request: Request) -> Response:
        """Receive a signed webhook from the payment provider."""
        if not settings.PAYMENT_PROVIDER:
            raise NotFoundError("not_found", "No payment provider is configured.")
        report = get_payment_provider().handle_webhook(body=request.body, headers=request.headers)
        if report:
            apply_provider_report(report=report)
        return Response({})


class AttendeePaymentsView(EventView):
    roles = {"GET": OWNER_ROLES, "POST": OWNER_ROLES}

    @extend_schema(responses=PaymentStatementSerializer)
    def get(self, request: Request, event_id: UUID, attendee_id: UUID) -> Response:
        return build_statement_response(self.event, attendee_id)

    @extend_schema(request=RecordedPaymentSerializer, responses={201: PaymentStatementSerializer})
    def post(self, request: Request, event_id: UUID, attendee_id: UUID) -> Response:
        """Record that everything owed was paid elsewhere, or is complimentary."""
        body = validate_body(request, RecordedPaymentSerializer)
        services.record_payment(
            event=self.event, attendee_id=attendee_id, recorded_by=self.membership.user, **body
        )
        return build_statement_response(self.event, attendee_id, status=201)


class PaymentLinkView(EventView):
    roles = {"GET": TEAM_ROLES}

    @extend_schema(responses=PaymentLinkSerializer)
    def get(self, request: Request, event_id: UUID, attendee_id: UUID) -> Response:
        """Return a link that opens only the attendee's payment page, for one hour."""
        attendee = get_attendee(event=self.event, attendee_id=attendee_id)
        return Response({"url": build_payment_link(attendee)})


class FlaggedPaymentsView(EventView):
    roles = {"GET": OWNER_ROLES}

    @extend_schema(responses=PaymentSerializer(many=True))
    def get(self, request: Request, event_id: UUID) -> Response:
        """Return the 100 oldest payments that need the owner's decision."""
        payments = self.event.payments.exclude(review_reason=None).order_by("created_at")
        payments = payments.select_related("attendee", "recorded_by")[:MAX_FLAGGED_PAYMENTS]
        return Response(PaymentSerializer(payments, many=True).data)


class RefundView(EventView):
    roles = {"POST": OWNER_ROLES}

    @extend_schema(request=None, responses=PaymentStatementSerializer)
    def post(self, request: Request, event_id: UUID, payment_id: UUID) -> Response:
        """Refund the whole payment. `refundStatus` is `pending` until the provider confirms."""
        payment = services.refund_payment(event=self.event, payment_id=payment_id)
        return build_statement_response(self.event, payment.attendee_id)


class PaymentReviewView(EventView):
    roles = {"DELETE": OWNER_ROLES}

    @extend_schema(responses={200: PaymentStatementSerializer})
    def delete(self, request: Request, event_id: UUID, payment_id: UUID) -> Response:
        """Clear the payment's `reviewReason`."""
        payment = services.dismiss_review(event=self.event, payment_id=payment_id)
        return build_statement_response(self.event, payment.attendee_id)
