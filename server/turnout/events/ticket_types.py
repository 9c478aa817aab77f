"""Changes to an event's ticket types. Each function requires the event's lock or a new event."""

from typing import Any
from uuid import UUID

from turnout.core.errors import ConflictError, InvalidFieldError
from turnout.events.models import DEFAULT_CURRENCY, AttendanceMode, Event, TicketType
from turnout.events.ticket_moves import move_ticket_holders

DEFAULT_NAMES = {AttendanceMode.IN_PERSON: "General", AttendanceMode.VIRTUAL: "Online"}


def replace_ticket_types(
    *, event: Event, definitions: list[dict[str, Any]], moves: dict[UUID, UUID]
) -> None:
    """Make `definitions` the event's ticket types: update by `id`, create and delete the rest.

    `moves` maps a stored type's id to the `id` of the definition that its attendees move to. A type
    that has attendees needs a move when it is deleted or changes its mode, even a move to itself.
    """
    definitions = definitions or _get_default_definitions(event)
    previous_types = list(event.ticket_types.all())
    currency = _resolve_currency(event=event, definitions=definitions, stored_types=previous_types)
    saved_types = _save_definitions(event=event, definitions=definitions, currency=currency)
    types_by_definition_id = {
        definition.get("id"): ticket_type
        for definition, ticket_type in zip(definitions, saved_types, strict=True)
    }
    if not set(moves.values()) <= types_by_definition_id.keys():
        raise InvalidFieldError(
            field="ticketMoves",
            code="unknown_ticket_type",
            message="Each toId must be the id of an item of ticketTypes.",
        )
    for previous_type in previous_types:
        kept_type = types_by_definition_id.get(previous_type.id)
        if kept_type and kept_type.attendance_mode == previous_type.attendance_mode:
            continue
        if previous_type.id in moves:
            target_type = types_by_definition_id[moves[previous_type.id]]
        else:
            _require_no_attendees(previous_type)
            # Soft-deleted attendees still refer to a ticket type.
            target_type = kept_type or saved_types[0]
        move_ticket_holders(event=event, source_type=previous_type, target_type=target_type)
        if kept_type is None:
            previous_type.delete()


def validate_attendance_modes(event: Event) -> None:
    for index, ticket_type in enumerate(event.ticket_types.all()):
        if ticket_type.attendance_mode not in event.attendance_modes:
            raise InvalidFieldError(
                field=f"ticketTypes.{index}.attendanceMode",
                code="mode_not_allowed",
                message=f"Format {event.format} does not allow mode {ticket_type.attendance_mode}.",
            )


def _get_default_definitions(event: Event) -> list[dict[str, Any]]:
    return [
        {"name": DEFAULT_NAMES[mode], "attendance_mode": mode} for mode in event.attendance_modes
    ]


def _save_definitions(
    *, event: Event, definitions: list[dict[str, Any]], currency: str
) -> list[TicketType]:
    stored_types = event.ticket_types.in_bulk()
    saved_types = []
    for position, definition in enumerate(definitions):
        fields = {**definition, "currency": currency, "position": position}
        ticket_type = stored_types.get(fields.pop("id", None)) or TicketType(
            event=event, attendance_mode=event.attendance_modes[0]
        )
        for name, value in fields.items():
            setattr(ticket_type, name, value)
        ticket_type.save()
        saved_types.append(ticket_type)
    return saved_types


def _resolve_currency(
    *, event: Event, definitions: list[dict[str, Any]], stored_types: list[TicketType]
) -> str:
    """Return the one currency of all ticket types. The priced definitions decide, if any."""
    stored_currency = stored_types[0].currency if stored_types else DEFAULT_CURRENCY
    with_currency = [definition for definition in definitions if "currency" in definition]
    priced = [definition for definition in with_currency if definition.get("price_cents")]
    currencies = {definition["currency"] for definition in priced or with_currency[:1]}
    if len(currencies) > 1:
        raise InvalidFieldError(
            field="ticketTypes",
            code="mixed_currencies",
            message="All priced ticket types of an event must have the same currency.",
        )
    currency: str = next(iter(currencies), stored_currency)
    if currency != stored_currency and _has_amounts(event):
        raise ConflictError(
            "currency_locked",
            f"Attendees owe or have paid amounts in {stored_currency}.",
            {"currency": stored_currency},
        )
    return currency


def _has_amounts(event: Event) -> bool:
    priced_attendees = event.attendees.exclude_deleted().filter(amount_due_cents__gt=0)
    return priced_attendees.exists() or event.payments.exists()


def _require_no_attendees(ticket_type: TicketType) -> None:
    if ticket_type.attendees.exclude_deleted().exists():
        raise ConflictError(
            "ticket_type_in_use",
            f"Ticket type {ticket_type.id} has attendees, and ticketMoves has no entry for it.",
            {"name": ticket_type.name},
        )
