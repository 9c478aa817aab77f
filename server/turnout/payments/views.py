from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from turnout.payments.serializers import PaymentSettingsSerializer


class PaymentSettingsView(APIView):
    @extend_schema(responses=PaymentSettingsSerializer)
    def get(self, request: Request) -> Response:
        return Response({"is_provider_configured": bool(settings.PAYMENT_PROVIDER)})
