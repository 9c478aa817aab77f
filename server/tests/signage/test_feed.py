from tests.agenda.factories import create_session, create_speaker, post_announcement
from tests.factories import create_event
from tests.fakes.signage import FakeSignageFeed
from tests.webhooks.receiver import SECRET, run_receiver
from turnout.events.services import update_event
from turnout.signage.tasks import publish_signage_messages


def run_feed():
    FakeSignageFeed.reset_state()
    publish_signage_messages()
    return list(FakeSignageFeed.messages)


def test_announcement_for_signage_is_published(event):
    post_announcement(event, "Lunch is served")

    [message] = run_feed()

    assert message.data["announcements"][0]["text"] == "Lunch is served"


def test_announcement_not_for_signage_is_not_published(event):
    post_announcement(event, to_signage=False)

    assert run_feed() == []


def test_event_without_signage_publishes_nothing():
    create_session(create_event())

    assert run_feed() == []


def test_enabling_signage_publishes_the_existing_agenda():
    event = create_event()
    create_session(event, title="Pricing")

    update_event(event=event, signage_enabled=True)

    [message] = run_feed()
    assert message.data["sessions"][0]["title"] == "Pricing"


def test_disabling_signage_replaces_a_waiting_update(event):
    create_session(event)

    update_event(event=event, signage_enabled=False)

    [message] = run_feed()
    assert (message.type, message.data) == ("signage.disabled", {"event": {"id": event.id}})


def test_unconfigured_feed_queues_nothing(event, settings):
    settings.SIGNAGE_FEED = ""

    create_session(event)

    assert not event.webhook_deliveries.exists()


def test_adapter_sends_a_signed_payload_with_absolute_photo_urls(event, settings):
    speaker = create_speaker(event, photo=b"jpeg")
    create_session(event, speaker_ids=[speaker.id])

    with run_receiver() as receiver:
        settings.SIGNAGE_FEED = "turnout.signage.feed.WebhookSignageFeed"
        settings.SIGNAGE_WEBHOOK_URL = receiver.url
        settings.SIGNAGE_WEBHOOK_SECRET = SECRET
        publish_signage_messages()

    [session] = receiver.list_verified_payloads()[-1]["data"]["sessions"]
    assert session["speakers"][0]["photoUrl"] == f"http://testserver{speaker.photo_url}"
