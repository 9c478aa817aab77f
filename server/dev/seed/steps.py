from collections.abc import Callable

from dev.seed.agenda import seed_agenda
from dev.seed.attendees import seed_attendees
from dev.seed.events import seed_events
from dev.seed.follow_up import seed_follow_up
from dev.seed.messages import seed_messages
from dev.seed.payments import seed_payments
from dev.seed.sponsors import seed_sponsors
from dev.seed.wallet_keys import seed_wallet_keys

SEED_STEPS: list[Callable[[], None]] = [
    seed_events,
    seed_attendees,
    seed_wallet_keys,
    seed_payments,
    seed_messages,
    seed_agenda,
    seed_sponsors,
    seed_follow_up,
]
