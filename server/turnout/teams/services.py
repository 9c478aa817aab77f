from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from turnout.accounts.services import get_or_create_user
from turnout.core.errors import ConflictError, InvalidFieldError, NotFoundError
from turnout.core.mail import build_email, send_email_now
from turnout.core.rate_limits import consume_rate_limit
from turnout.events.formatting import format_event_schedule
from turnout.events.models import TEAM_ROLES, Event, Membership, Role
from turnout.messaging.daily_limit import consume_daily_send
from turnout.realtime.emitter import close_sockets_on_commit
from turnout.realtime.rooms import get_member_room
from turnout.sponsors.models import Sponsor

INVITATION_WINDOW = timedelta(days=1)
MAX_INVITATIONS_PER_INVITER = 200
MAX_INVITATIONS_PER_RECIPIENT = 10


def invite_member(
    *, inviter: Membership, email: str, role: str, sponsor_id: UUID | None = None
) -> Membership:
    """Add the address to the team and email it. If the email fails, nobody is added."""
    event = inviter.event
    if event.erased_at:
        raise ConflictError("event_erased", f"The personal data of event {event.id} was erased.")
    sponsor = _get_sponsor(event=event, role=role, sponsor_id=sponsor_id)
    _consume_invitation_limits(inviter=inviter, email=email)
    with transaction.atomic():
        membership, is_created = Membership.objects.select_for_update().get_or_create(
            event=event, user=get_or_create_user(email=email), defaults={"role": role}
        )
        if not is_created and membership.removed_at is None:
            raise InvalidFieldError(
                field="email", code="already_member", message="The address is already a member."
            )
        membership.role = role
        membership.sponsor = sponsor
        membership.removed_at = None
        membership.save()
        _send_invitation(inviter=inviter, membership=membership)
    return membership


@transaction.atomic
def change_role(
    *, event: Event, membership_id: UUID, role: str, sponsor_id: UUID | None = None
) -> Membership:
    membership = _lock_membership(event=event, membership_id=membership_id)
    if membership.has_team_access and role not in TEAM_ROLES:
        membership.team_access_ended_at = timezone.now()
    membership.role = role
    membership.sponsor = _get_sponsor(event=event, role=role, sponsor_id=sponsor_id)
    _save_access(membership)
    return membership


@transaction.atomic
def remove_member(*, event: Event, membership_id: UUID) -> None:
    membership = _lock_membership(event=event, membership_id=membership_id)
    now = timezone.now()
    if membership.has_team_access:
        membership.team_access_ended_at = now
    membership.removed_at = now
    _save_access(membership)


def _lock_membership(*, event: Event, membership_id: UUID) -> Membership:
    memberships = event.memberships.filter_active().select_for_update()
    membership = memberships.filter(id=membership_id).first()
    if membership is None:
        raise NotFoundError("member_not_found", f"Membership {membership_id} was not found.")
    if membership.user_id == event.owner_id:
        raise ConflictError("creator_required", "The membership of ownerId cannot be changed.")
    return membership


def _save_access(membership: Membership) -> None:
    membership.save()
    # A socket's rooms are chosen when it connects, so it must connect again under the new role.
    close_sockets_on_commit(
        room=get_member_room(event_id=membership.event_id, user_id=membership.user_id)
    )


def _get_sponsor(*, event: Event, role: str, sponsor_id: UUID | None) -> Sponsor | None:
    if role != Role.SPONSOR_REP:
        return None
    if sponsor_id and (sponsor := event.sponsors.filter(id=sponsor_id).first()):
        return sponsor
    raise InvalidFieldError(
        field="sponsorId",
        code="sponsor_required",
        message=f"Role sponsor_rep requires the id of a sponsor of event {event.id}.",
    )


def _consume_invitation_limits(*, inviter: Membership, email: str) -> None:
    key = f"team_invitation:{inviter.user_id}"
    consume_rate_limit(key=key, limit=MAX_INVITATIONS_PER_INVITER, window=INVITATION_WINDOW)
    consume_rate_limit(
        key=f"{key}:{email}", limit=MAX_INVITATIONS_PER_RECIPIENT, window=INVITATION_WINDOW
    )


def _send_invitation(*, inviter: Membership, membership: Membership) -> None:
    event = inviter.event
    consume_daily_send(owner_id=event.owner_id)
    inviter_name = inviter.user.display_name or inviter.user.email
    send_email_now(
        build_email(
            to=membership.user.email,
            subject=f"{inviter_name} added you to the team of {event.name}",
            template_name="emails/team_invitation",
            context={
                "event": event,
                "schedule": format_event_schedule(event),
                "inviter_name": inviter_name,
                "membership": membership,
            },
            reply_to=[inviter.user.email],
        )
    )
