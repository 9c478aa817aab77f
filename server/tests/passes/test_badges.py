from datetime import timedelta

import pypdfium2
import pytest
import time_machine
from django.test import Client
from django.utils import timezone

from tests.factories import (
    build_check_in_operation,
    create_attendee,
    create_client,
    create_event,
    create_member,
    send_operations,
)
from tests.passes.helpers import DOTS_PER_INCH, rasterize_pages, read_qr_codes, read_text
from tests.payments.helpers import create_paid_event
from turnout.attendees.services import cancel_attendee, reissue_pass

SIZES = ["4x3", "a6", "label"]
LONG_NAME = "Maria Wolfeschlegelsteinhausenbergerdorff de Featherstonehaw"


@pytest.fixture
def attendee(event):
    return create_attendee(event, company="Northwind Studio")


def get_links(attendee, size="4x3"):
    client = create_client(create_member(attendee.event).user)
    path = f"/events/{attendee.event_id}/attendees/{attendee.id}/badge"
    return client.get(path, {"size": size}).json()


def download_badge(attendee, size):
    return Client().get(get_links(attendee, size)["pdfUrl"]).content


@pytest.mark.parametrize("size", SIZES)
def test_rasterized_badge_scans_green(owner_client, attendee, size):
    [code] = read_qr_codes(download_badge(attendee, size))
    operation = build_check_in_operation(attendee)
    operation["payload"]["passCode"] = code.text.removeprefix(f"{str(attendee.event_id)[:8]}.")

    [result] = send_operations(owner_client, operation)

    assert result["result"] == "accepted"


@pytest.mark.parametrize(
    ("size", "expected_millimeters"), [("4x3", [102, 76]), ("a6", [105, 148]), ("label", [100, 62])]
)
def test_page_has_the_badge_size(attendee, size, expected_millimeters):
    page_size = pypdfium2.PdfDocument(download_badge(attendee, size))[0].get_size()

    assert [round(points / 72 * 25.4) for points in page_size] == expected_millimeters


@pytest.mark.parametrize("size", SIZES)
def test_badge_names_the_person_company_ticket_and_event(attendee, size):
    text = read_text(download_badge(attendee, size))

    for expected in [
        "Amara Okafor",
        "Northwind Studio",
        attendee.ticket_type.name,
        "Product Summit",
    ]:
        assert expected in text


@pytest.mark.parametrize("size", SIZES)
def test_sixty_character_name_is_printed_whole(event, size):
    attendee = create_attendee(event, first_name=LONG_NAME, last_name="")

    text = read_text(download_badge(attendee, size))

    assert LONG_NAME.replace(" ", "") in text.replace(" ", "")


@pytest.mark.parametrize("size", SIZES)
def test_longest_texts_leave_the_quiet_zone_white(size):
    event = create_event(name="W" * 120, ticket_types=[{"name": "W" * 60}])
    attendee = create_attendee(event, first_name="g" * 100, last_name="g" * 100, company="W" * 120)
    pdf = download_badge(attendee, size)
    [image], [code] = rasterize_pages(pdf), read_qr_codes(pdf)
    start, end = code.position.top_left, code.position.bottom_right
    quiet_zone = round((end.x - start.x) * 4 / 29)

    image.paste("white", (start.x - 2, start.y - 2, end.x + 2, end.y + 2))
    box = (start.x - quiet_zone, start.y - quiet_zone, end.x + quiet_zone, end.y + quiet_zone)

    assert image.crop(box).convert("L").getextrema() == (255, 255)
    assert 25 <= (end.x - start.x) / DOTS_PER_INCH * 25.4 <= 30


@pytest.mark.parametrize("paper", ["a4", "letter"])
def test_home_print_sheet_has_two_upright_faces_in_its_upper_half(client, attendee, paper):
    pdf = client.get(f"/p/{attendee.portal_token}/badge/{paper}.pdf").content
    [image], codes = rasterize_pages(pdf), read_qr_codes(pdf)

    assert [(code.text, code.rotation) for code in codes] == [(attendee.qr_payload, 0)] * 2
    assert all(code.position.bottom_right.y < image.height / 2 for code in codes)


def test_unpaid_attendee_cannot_print_at_home(client):
    attendee = create_attendee(create_paid_event())

    assert client.get(f"/p/{attendee.portal_token}/badge/a4.pdf").status_code == 302


def test_virtual_ticket_has_no_badge():
    assert get_links(create_attendee(create_event(format="virtual")))["code"] == "no_badge"


@pytest.mark.parametrize("link_name", ["pdfUrl", "printUrl", "homePrintUrl"])
def test_staff_link_never_reveals_the_portal_token(client, attendee, link_name):
    url = get_links(attendee)[link_name]

    response = client.get(url)

    assert response.status_code == 200
    assert attendee.portal_token.encode() not in url.encode() + response.serialize()


def test_badge_link_expires(client, attendee):
    url = get_links(attendee)["pdfUrl"]

    with time_machine.travel(timezone.now() + timedelta(minutes=31)):
        assert client.get(url).status_code == 404


@pytest.mark.parametrize("revoke_pass", [reissue_pass, cancel_attendee])
def test_home_print_link_ends_with_the_pass(client, event, attendee, revoke_pass):
    url = get_links(attendee)["homePrintUrl"]

    revoke_pass(event=event, attendee_id=attendee.id)

    assert client.get(url).status_code == 404


def test_home_print_token_does_not_open_the_payment_page(client, attendee):
    url = get_links(attendee)["homePrintUrl"]

    assert client.get(url.replace("/home-print/", "/pay/")).status_code == 404


def test_link_does_not_open_another_attendees_badge(client, event, attendee):
    url = get_links(attendee)["pdfUrl"]

    assert (
        client.get(url.replace(attendee.id.hex, create_attendee(event).id.hex)).status_code == 404
    )
