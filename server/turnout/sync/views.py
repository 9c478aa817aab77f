from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from turnout.accounts.authentication import get_device_token, get_user
from turnout.core.renderers import JSONRenderer
from turnout.core.serializers import validate_body
from turnout.sync.serializers import SyncResultSerializer, SyncSerializer
from turnout.sync.services import apply_operations, record_device_sync


class SyncView(APIView):
    # Results already have their JSON names.
    renderer_classes = [JSONRenderer]

    @extend_schema(request=SyncSerializer, responses=SyncResultSerializer)
    def post(self, request: Request) -> Response:
        """Apply a phone's queued operations. An empty list only records that the phone synced."""
        body = validate_body(request, SyncSerializer)
        results = apply_operations(
            user=get_user(request), device_id=body["device_id"], raw_operations=body["operations"]
        )
        if not results:
            record_device_sync(device_token=get_device_token(request))
        return Response({"results": results, "serverTime": timezone.now()})
