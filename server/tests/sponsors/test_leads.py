import base64

from tests.factories import (
    build_check_in_operation,
    build_operation,
    create_attendee,
    create_event,
    send_operations,
)
from tests.sponsors.helpers import (
    build_capture,
    create_rep_client,
    create_sponsor,
    list_leads,
    opt_out,
    scan_badge,
)
from turnout.checkins.models import CheckIn


def export_leads(client, event):
    content = client.get(f"/events/{event.id}/leads/export").json()["contentBase64"]
    return base64.b64decode(content).decode("utf-8-sig")


def test_scan_returns_the_contact_details(rep_client, attendee):
    lead = scan_badge(rep_client, attendee).json()

    assert (lead["name"], lead["email"]) == ("Amara Okafor", "amara@example.org")


def test_scan_checks_nobody_in(rep_client, attendee):
    scan_badge(rep_client, attendee)

    assert not CheckIn.objects.exists()


def test_repeat_scan_returns_the_existing_lead(rep_client, attendee):
    first_lead = scan_badge(rep_client, attendee, note="Wants a demo", rating=4).json()

    assert scan_badge(rep_client, attendee).json() == first_lead


def test_lead_does_not_reveal_the_pass_code(event, rep_client, attendee):
    scan_badge(rep_client, attendee)

    assert attendee.pass_code not in str(list_leads(rep_client, event))


def test_badge_of_another_event_is_refused(event, rep_client):
    stranger = create_attendee(create_event())

    response = rep_client.post(f"/events/{event.id}/leads", build_capture(stranger))

    assert response.json()["code"] == "unknown_badge"


def test_offline_note_is_appended_to_a_colleagues_note(event, sponsor, rep_client, attendee):
    scan_badge(create_rep_client(sponsor), attendee, note="Wants a demo")
    payload = build_capture(attendee, note="Send pricing")

    send_operations(rep_client, build_operation(event, "capture_lead", payload))

    assert list_leads(rep_client, event)[0]["note"] == "Wants a demo\nSend pricing"


def test_queued_capture_returns_no_attendee(event, rep_client, attendee):
    operation = build_operation(event, "capture_lead", build_capture(attendee))

    [result] = send_operations(rep_client, operation)

    assert (result["status"], result["attendee"]) == ("applied", None)


def test_replayed_edit_does_not_overwrite_a_later_edit(event, rep_client, attendee):
    lead_id = scan_badge(rep_client, attendee).json()["id"]
    edit = build_operation(event, "update_lead", {"leadId": lead_id, "note": "old", "rating": 1})
    send_operations(rep_client, edit)
    rep_client.put(f"/events/{event.id}/leads/{lead_id}", {"note": "new", "rating": 5})

    send_operations(rep_client, edit)

    assert list_leads(rep_client, event)[0]["note"] == "new"


def test_rep_cannot_check_anyone_in(rep_client, attendee):
    [result] = send_operations(rep_client, build_check_in_operation(attendee))

    assert (result["code"], "attendee" in result) == ("forbidden", False)


def test_rep_cannot_read_another_sponsors_leads(event, rep_client, attendee):
    scan_badge(create_rep_client(create_sponsor(event, "Rival")), attendee)

    assert list_leads(rep_client, event) == []
    assert attendee.email not in export_leads(rep_client, event)


def test_rep_cannot_edit_another_sponsors_lead(event, rep_client, attendee):
    lead = scan_badge(create_rep_client(create_sponsor(event, "Rival")), attendee).json()

    response = rep_client.put(f"/events/{event.id}/leads/{lead['id']}", {"note": "", "rating": 1})

    assert response.status_code == 404


def test_scan_after_an_opt_out_is_refused(client, rep_client, attendee):
    opt_out(client, attendee)

    assert scan_badge(rep_client, attendee).json()["code"] == "sharing_declined"


def test_opt_out_removes_an_earlier_lead_from_list_and_export(client, event, rep_client, attendee):
    scan_badge(rep_client, attendee)

    opt_out(client, attendee)

    assert list_leads(rep_client, event) == []
    assert attendee.email not in export_leads(rep_client, event)


def test_attendee_shares_details_from_their_page(client, event, sponsor, rep_client, attendee):
    client.post(f"/p/{attendee.portal_token}/sponsors/{sponsor.id}")

    assert [lead["email"] for lead in list_leads(rep_client, event)] == [attendee.email]


def test_formula_in_a_note_is_exported_as_text(event, rep_client, attendee):
    scan_badge(rep_client, attendee, note="=1+1")

    assert ",'=1+1," in export_leads(rep_client, event)


def test_deleting_a_sponsor_removes_its_reps(event, owner_client, sponsor, rep_client):
    owner_client.delete(f"/events/{event.id}/sponsors/{sponsor.id}")

    assert rep_client.get(f"/events/{event.id}").status_code == 404
