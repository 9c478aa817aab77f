from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from turnout.core.serializers import validate_body, validate_query
from turnout.events.base_views import EventView
from turnout.events.models import OWNER_ROLES, TEAM_ROLES, Event
from turnout.messaging import passes, previews, selectors, serializers, services
from turnout.messaging.automations import list_automations, switch_automation
from turnout.messaging.daily_limit import get_daily_usage
from turnout.messaging.merge_fields import MERGE_FIELD_NAMES
from turnout.messaging.models import Message
from turnout.messaging.sms import is_sms_available
from turnout.messaging.wording import list_composer_templates


def build_message_response(message: Message, *, status: int = 200) -> Response:
    [entry] = selectors.build_log_entries([message])
    return Response(serializers.MessageSerializer(entry).data, status=status)


def build_settings_response(event: Event) -> Response:
    messaging_settings = {
        "is_sms_available": is_sms_available(),
        "daily_usage": get_daily_usage(owner_id=event.owner_id),
        "automations": list_automations(event),
        "templates": list_composer_templates(),
        "merge_fields": MERGE_FIELD_NAMES,
    }
    return Response(serializers.MessagingSettingsSerializer(messaging_settings).data)


class MessagingSettingsView(EventView):
    roles = {"GET": OWNER_ROLES}

    @extend_schema(responses=serializers.MessagingSettingsSerializer)
    def get(self, request: Request, event_id: UUID) -> Response:
        return build_settings_response(self.event)


class AutomationSwitchView(EventView):
    roles = {"POST": OWNER_ROLES}

    @extend_schema(
        request=serializers.AutomationSwitchSerializer,
        responses=serializers.MessagingSettingsSerializer,
    )
    def post(self, request: Request, event_id: UUID) -> Response:
        body = validate_body(request, serializers.AutomationSwitchSerializer)
        switch_automation(event=self.event, **body)
        return build_settings_response(self.event)


class MessageListView(EventView):
    roles = {"GET": OWNER_ROLES, "POST": OWNER_ROLES}

    @extend_schema(responses=serializers.MessageSerializer(many=True))
    def get(self, request: Request, event_id: UUID) -> Response:
        """Return the send log."""
        entries = selectors.list_log_entries(self.event)
        return Response(serializers.MessageSerializer(entries, many=True).data)

    @extend_schema(
        request=serializers.NewMessageSerializer, responses={201: serializers.MessageSerializer}
    )
    def post(self, request: Request, event_id: UUID) -> Response:
        body = validate_body(request, serializers.NewMessageSerializer)
        return build_message_response(services.create_message(event=self.event, **body), status=201)


class MessageDetailView(EventView):
    roles = {"PUT": OWNER_ROLES, "DELETE": OWNER_ROLES}

    @extend_schema(
        request=serializers.MessageInputSerializer, responses=serializers.MessageSerializer
    )
    def put(self, request: Request, event_id: UUID, message_id: UUID) -> Response:
        """Replace a message that has not started."""
        body = validate_body(request, serializers.MessageInputSerializer)
        message = services.update_message(event=self.event, message_id=message_id, **body)
        return build_message_response(message)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, event_id: UUID, message_id: UUID) -> Response:
        """Cancel a message that has not started."""
        services.cancel_message(event=self.event, message_id=message_id)
        return Response(status=204)


class MessageRetryView(EventView):
    roles = {"POST": OWNER_ROLES}

    @extend_schema(request=None, responses=serializers.MessageSerializer)
    def post(self, request: Request, event_id: UUID, message_id: UUID) -> Response:
        """Send again to the recipients whose delivery failed, and to nobody else."""
        message = services.retry_failed_deliveries(event=self.event, message_id=message_id)
        return build_message_response(message)


class DeliveryListView(EventView):
    roles = {"GET": OWNER_ROLES}

    @extend_schema(
        parameters=[serializers.DeliveryQuerySerializer],
        responses=serializers.DeliveryPageSerializer,
    )
    def get(self, request: Request, event_id: UUID, message_id: UUID) -> Response:
        query = validate_query(request, serializers.DeliveryQuerySerializer)
        message = selectors.get_message(messages=self.event.messages.all(), message_id=message_id)
        page = selectors.read_delivery_page(message=message, **query)
        return Response(serializers.DeliveryPageSerializer(page).data)


class MessagePreviewView(EventView):
    roles = {"POST": OWNER_ROLES}

    @extend_schema(
        request=serializers.MessagePreviewInputSerializer,
        responses=serializers.MessagePreviewSerializer,
    )
    def post(self, request: Request, event_id: UUID) -> Response:
        """Count the audience and render the message for one recipient. Nothing is stored."""
        body = validate_body(request, serializers.MessagePreviewInputSerializer)
        preview = previews.build_preview(event=self.event, **body)
        return Response(serializers.MessagePreviewSerializer(preview).data)


class MessageTestView(EventView):
    roles = {"POST": OWNER_ROLES}

    @extend_schema(request=serializers.MessageTestSerializer, responses={204: None})
    def post(self, request: Request, event_id: UUID) -> Response:
        """Send an email to the organizer's own address, or an SMS to `phone`."""
        body = validate_body(request, serializers.MessageTestSerializer)
        previews.send_test_message(event=self.event, **body)
        return Response(status=204)


class PassResendView(EventView):
    roles = {"POST": TEAM_ROLES}

    @extend_schema(request=None, responses=serializers.ResentPassSerializer)
    def post(self, request: Request, event_id: UUID, attendee_id: UUID) -> Response:
        """Send the attendee's link again: by email, or by SMS if they have only a phone number."""
        return Response({"channel": passes.resend_pass(event=self.event, attendee_id=attendee_id)})


class LinksResendView(EventView):
    roles = {"POST": OWNER_ROLES}

    @extend_schema(request=None, responses=serializers.ResentLinksSerializer)
    def post(self, request: Request, event_id: UUID) -> Response:
        """Send their link again to every seat holder who has not attended."""
        return Response({"recipient_count": passes.resend_links(event=self.event)})
