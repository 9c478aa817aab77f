from typing import Any

from turnout.core.errors import ConflictError, InvalidFieldError
from turnout.events.models import AttendanceMode, Event, TicketType

DEFAULT_NAMES = {AttendanceMode.IN_PERSON: "General", AttendanceMode.VIRTUAL: "Online"}


def get_default_ticket_types(event: Event) -> list[dict[str, Any]]:
    return [
        {"name": DEFAULT_NAMES[mode], "attendance_mode": mode} for mode in event.attendance_modes
    ]


def replace_ticket_types(*, event: Event, definitions: list[dict[str, Any]]) -> None:
    """Make `definitions` the event's ticket types: update by `id`, create and delete the rest."""
    unlisted_types = {ticket_type.id: ticket_type for ticket_type in event.ticket_types.all()}
    for position, definition in enumerate(definitions):
        fields = {name: value for name, value in definition.items() if name != "id"}
        ticket_type = unlisted_types.pop(definition["id"], None) if "id" in definition else None
        ticket_type = ticket_type or TicketType(
            event=event, attendance_mode=event.attendance_modes[0]
        )
        for name, value in {**fields, "position": position}.items():
            setattr(ticket_type, name, value)
        ticket_type.save()
    for ticket_type in unlisted_types.values():
        _delete_ticket_type(ticket_type)


def validate_ticket_types(event: Event) -> None:
    ticket_types = list(event.ticket_types.all())
    for index, ticket_type in enumerate(ticket_types):
        if ticket_type.attendance_mode not in event.attendance_modes:
            raise InvalidFieldError(
                field=f"ticketTypes.{index}.attendanceMode",
                code="mode_not_allowed",
                message=f"Format {event.format} does not allow mode {ticket_type.attendance_mode}.",
            )
    if len({ticket_type.currency for ticket_type in ticket_types if ticket_type.is_priced}) > 1:
        raise InvalidFieldError(
            field="ticketTypes",
            code="mixed_currencies",
            message="All priced ticket types of an event must have the same currency.",
        )


def _delete_ticket_type(ticket_type: TicketType) -> None:
    if ticket_type.attendees.exists():
        raise ConflictError(
            "ticket_type_in_use",
            f"Ticket type {ticket_type.id} has attendees.",
            {"name": ticket_type.name},
        )
    ticket_type.delete()
