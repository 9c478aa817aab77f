import io
from datetime import timedelta
from typing import NamedTuple

from django.db.models import F
from django.utils import timezone
from PIL import Image, ImageDraw

from dev.seed.events import ENDED_IN_PERSON_ID, LIVE_HYBRID_ID, UPCOMING_VIRTUAL_ID
from turnout.agenda.photos import convert_photo
from turnout.agenda.services import create_session, create_speaker, post_announcement
from turnout.events.models import Event
from turnout.events.services import update_event


class SeedSession(NamedTuple):
    start_minute: int
    duration_minutes: int
    title: str
    room: str | None
    speaker_names: tuple[str, ...] = ()
    description: str | None = None


class Portrait(NamedTuple):
    background: str
    skin: str
    hair: str
    shirt: str
    has_long_hair: bool


# Headline, bio and portrait by name.
SPEAKERS: dict[str, tuple[str, str | None, Portrait | None]] = {
    "Amara Okafor": (
        "Chief Product Officer, Northwind Labs",
        "Amara took Northwind from one product to five, and closed three of them on purpose.",
        Portrait("#FFD9BD", "#8D5A3B", "#1F1512", "#B84A00", True),
    ),
    "Jonas Lindqvist": (
        "Head of Pricing, Atlas Freight",
        "Jonas has run more than sixty pricing experiments and writes about the ones that failed.",
        Portrait("#CFE4F7", "#F1C7A5", "#C08A3E", "#1565C0", False),
    ),
    "Mei Tanaka": (
        "Research Lead, Kite Studio",
        "Mei teaches teams without a researcher how to learn from five interviews a month.",
        Portrait("#DCD0F5", "#EFCBA8", "#17141C", "#5B35B1", True),
    ),
    "Omar Rahman": (
        "Principal Engineer, Orbit",
        "Omar builds software for ships, farms and other places with no signal.",
        Portrait("#CDEBDD", "#C28A5E", "#241A15", "#1B6B55", False),
    ),
    "Beatriz Conceição": (
        "Founder, Maré",
        "Beatriz started Maré in a Lisbon kitchen. It now serves customers in nineteen countries.",
        Portrait("#FBD5DC", "#D9A57C", "#4A2A1A", "#A8284B", True),
    ),
    "Dmitri Kovalenko": ("Design Systems Lead, Lumen", None, None),
}

SESSIONS = {
    LIVE_HYBRID_ID: [
        SeedSession(
            0, 45, "Opening keynote: build less, learn more", "Main Stage", ("Amara Okafor",)
        ),
        SeedSession(
            60,
            60,
            "What sixty pricing experiments taught us",
            "Main Stage",
            ("Jonas Lindqvist",),
            "The tests that moved revenue, the ones that only moved opinions, and how to tell.",
        ),
        SeedSession(
            60,
            90,
            "Workshop: interviews that change the roadmap",
            "River Room",
            ("Mei Tanaka",),
            "Bring a question about your customers and leave with a script. Laptops stay closed.",
        ),
        SeedSession(120, 45, "Designing for no signal", "Main Stage", ("Omar Rahman",)),
        SeedSession(180, 60, "Lunch", "Terrace"),
        SeedSession(
            240,
            50,
            "Panel: when to say no to your biggest customer",
            "Main Stage",
            ("Amara Okafor", "Beatriz Conceição", "Jonas Lindqvist"),
        ),
        SeedSession(
            240, 90, "Workshop: a design system in a week", "River Room", ("Dmitri Kovalenko",)
        ),
        SeedSession(345, 45, "Lightning talks", "Main Stage"),
        SeedSession(
            420,
            45,
            "Closing keynote: from one kitchen to 19 countries",
            "Main Stage",
            ("Beatriz Conceição",),
        ),
        SeedSession(480, 60, "Drinks by the river", "Terrace"),
    ],
    UPCOMING_VIRTUAL_ID: [
        SeedSession(0, 20, "Why components drift", None, ("Dmitri Kovalenko",)),
        SeedSession(20, 55, "Five live reviews", None, ("Dmitri Kovalenko", "Mei Tanaka")),
        SeedSession(75, 15, "Your questions", None),
    ],
    ENDED_IN_PERSON_ID: [
        SeedSession(0, 60, "Your first ten hires", "Halle 1", ("Beatriz Conceição",)),
        SeedSession(90, 60, "Pricing before product-market fit", "Halle 1", ("Jonas Lindqvist",)),
        SeedSession(270, 120, "Investor office hours", "Galerie"),
    ],
}

# Age in minutes, text, and whether it goes to signage.
SUMMIT_ANNOUNCEMENTS = [
    (75, "Welcome! The Wi-Fi network is HarbourGuest, and it needs no password.", True),
    (40, "Watching online? Post your questions in the stream’s chat and we’ll read them.", False),
    (6, "Lunch moves to the Terrace. Vegan and gluten-free plates are at the far counter.", True),
]


def seed_agenda() -> None:
    for event_id, sessions in SESSIONS.items():
        _create_sessions(Event.objects.get(id=event_id), sessions)
    summit = Event.objects.get(id=LIVE_HYBRID_ID)
    update_event(event=summit, signage_enabled=True, crm_sync_enabled=True)
    for age_minutes, text, to_signage in SUMMIT_ANNOUNCEMENTS:
        announcement = post_announcement(event=summit, text=text, to_signage=to_signage)
        announcement.posted_at = timezone.now() - timedelta(minutes=age_minutes)
        announcement.save()


def move_live_sessions_to_today() -> None:
    """Shift the sessions that `move_live_event_to_today` has left before the event's start."""
    event = Event.objects.filter(id=LIVE_HYBRID_ID).first()
    if event and (first := event.sessions.first()) and first.ends_at < event.starts_at:
        shift = event.starts_at - first.starts_at
        event.sessions.update(starts_at=F("starts_at") + shift, ends_at=F("ends_at") + shift)


def _create_sessions(event: Event, sessions: list[SeedSession]) -> None:
    speaker_ids = {}
    for name in {name for session in sessions for name in session.speaker_names}:
        headline, bio, portrait = SPEAKERS[name]
        photo = _draw_portrait(portrait) if portrait else None
        speaker = create_speaker(event=event, name=name, headline=headline, bio=bio, photo=photo)
        speaker_ids[name] = speaker.id
    for session in sessions:
        starts_at = event.starts_at + timedelta(minutes=session.start_minute)
        create_session(
            event=event,
            title=session.title,
            description=session.description,
            room=session.room,
            starts_at=starts_at,
            ends_at=starts_at + timedelta(minutes=session.duration_minutes),
            speaker_ids=[speaker_ids[name] for name in session.speaker_names],
        )


def _draw_portrait(portrait: Portrait) -> bytes:
    image = Image.new("RGB", (1000, 1000), portrait.background)
    canvas = ImageDraw.Draw(image)
    hair_bottom = 740 if portrait.has_long_hair else 520
    canvas.rounded_rectangle((290, 150, 710, hair_bottom), radius=200, fill=portrait.hair)
    canvas.ellipse((150, 730, 850, 1330), fill=portrait.shirt)
    canvas.rounded_rectangle((430, 560, 570, 810), radius=70, fill=portrait.skin)
    canvas.ellipse((335, 240, 665, 660), fill=portrait.skin)
    canvas.chord((320, 190, 680, 500), start=170, end=350, fill=portrait.hair)
    for left in (420, 550):
        canvas.ellipse((left, 440, left + 30, 476), fill="#1F1F1F")
    canvas.arc((440, 490, 560, 585), start=25, end=155, fill="#1F1F1F", width=12)
    output = io.BytesIO()
    image.save(output, "JPEG", quality=95)
    return convert_photo(output.getvalue())
