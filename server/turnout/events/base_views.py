from typing import Any, ClassVar

from rest_framework.exceptions import MethodNotAllowed
from rest_framework.request import Request
from rest_framework.views import APIView

from turnout.accounts.authentication import get_user
from turnout.core.errors import ForbiddenError
from turnout.events.models import Event, Membership, Role
from turnout.events.selectors import get_membership


class EventView(APIView):
    """Base of every view under /events/<event_id>. It resolves the caller's membership.

    `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
    """

    roles: ClassVar[dict[str, frozenset[Role]]] = {}
    membership: Membership
    event: Event

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        method = str(request.method)
        if method not in self.allowed_methods:
            raise MethodNotAllowed(method)
        self.membership = get_membership(user=get_user(request), event_id=kwargs["event_id"])
        self.event = self.membership.event
        if self.membership.role not in self.roles.get(method, ()):
            raise ForbiddenError(
                "forbidden", f"Role {self.membership.role} may not call {method} on this route."
            )
