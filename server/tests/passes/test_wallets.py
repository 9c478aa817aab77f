import hashlib
import io
import json
import subprocess
import zipfile
from datetime import datetime, timedelta

import jwt
import pytest
import time_machine
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from django.test import Client
from django.utils import timezone

from tests.factories import create_attendee, create_event
from tests.fakes import wallet_keys
from tests.payments.helpers import create_paid_event, get_scan_reason
from turnout.attendees.services import reissue_pass
from turnout.passes.google import SAVE_URL


@pytest.fixture(scope="module")
def key_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("wallet_keys")
    wallet_keys.write_wallet_keys(directory)
    return directory


@pytest.fixture(autouse=True)
def _configure_issuers(settings, key_directory):
    settings.APPLE_WALLET_ISSUER = "turnout.passes.apple.AppleWalletIssuer"
    settings.APPLE_WALLET_CERTIFICATE_FILE = key_directory / "apple-certificate.pem"
    settings.APPLE_WALLET_KEY_FILE = key_directory / "apple-key.pem"
    settings.APPLE_WALLET_WWDR_FILE = key_directory / "apple-wwdr.pem"
    settings.GOOGLE_WALLET_ISSUER = "turnout.passes.google.GoogleWalletIssuer"
    settings.GOOGLE_WALLET_ISSUER_ID = "3388000000000000000"
    settings.GOOGLE_WALLET_SERVICE_ACCOUNT_FILE = key_directory / "google-service-account.json"


@pytest.fixture
def attendee(event):
    return create_attendee(event)


def add_to_wallet(attendee, wallet_name):
    return Client().post(f"/p/{attendee.portal_token}/wallet/{wallet_name}")


def download_pkpass(attendee):
    response = add_to_wallet(attendee, "apple")
    assert response["Content-Type"] == "application/vnd.apple.pkpass"
    return zipfile.ZipFile(io.BytesIO(response.content))


def read_apple_pass(attendee):
    return json.loads(download_pkpass(attendee).read("pass.json"))


def get_google_jwt(attendee):
    return add_to_wallet(attendee, "google").url.removeprefix(SAVE_URL)


def read_google_payload(attendee):
    return jwt.decode(get_google_jwt(attendee), options={"verify_signature": False})["payload"]


def read_personal_page(attendee):
    return Client().get(f"/p/{attendee.portal_token}").text


def run_openssl_cms(directory, *arguments):
    command = ["openssl", "cms", "-inform", "DER", "-in", "signature", *arguments]
    return subprocess.run(command, cwd=directory, capture_output=True, text=True, check=True)


def test_openssl_verifies_the_pkpass_signature(attendee, key_directory, tmp_path):
    download_pkpass(attendee).extractall(tmp_path)
    trust_arguments = ["-CAfile", key_directory / "apple-wwdr.pem"]

    result = run_openssl_cms(
        tmp_path, "-verify", "-binary", "-content", "manifest.json", *trust_arguments
    )

    assert "Verification successful" in result.stderr


def test_pkpass_signature_has_a_signing_time_and_the_intermediate(attendee, tmp_path):
    download_pkpass(attendee).extractall(tmp_path)

    structure = run_openssl_cms(tmp_path, "-cmsout", "-print").stdout

    assert "signingTime" in structure
    assert "subject: CN=Throwaway WWDR" in structure


def test_pkpass_manifest_lists_the_digest_of_every_file(attendee):
    archive = download_pkpass(attendee)
    names = set(archive.namelist()) - {"manifest.json", "signature"}

    assert {"pass.json", "icon.png", "icon@2x.png", "icon@3x.png", "logo.png"} <= names
    assert json.loads(archive.read("manifest.json")) == {
        name: hashlib.sha1(archive.read(name)).hexdigest() for name in names
    }


def test_apple_pass_takes_its_identifiers_from_the_certificate(attendee):
    apple_pass = read_apple_pass(attendee)

    assert apple_pass["passTypeIdentifier"] == wallet_keys.PASS_TYPE_IDENTIFIER
    assert apple_pass["teamIdentifier"] == wallet_keys.TEAM_IDENTIFIER


def test_both_wallets_carry_the_web_pass_payload(attendee):
    [ticket] = read_google_payload(attendee)["eventTicketObjects"]

    assert ticket["barcode"] == {"type": "QR_CODE", "value": attendee.qr_payload}
    assert read_apple_pass(attendee)["barcodes"][0]["message"] == attendee.qr_payload


def test_pass_of_a_three_day_event_is_valid_on_day_three():
    now = timezone.now()
    attendee = create_attendee(create_event(starts_at=now, ends_at=now + timedelta(hours=56)))
    day_three = now + timedelta(hours=52)

    apple_pass = read_apple_pass(attendee)

    intervals = [
        (datetime.fromisoformat(item["startDate"]), datetime.fromisoformat(item["endDate"]))
        for item in apple_pass["relevantDates"]
    ]
    assert datetime.fromisoformat(apple_pass["expirationDate"]) > attendee.event.closes_at
    assert any(start <= day_three <= end for start, end in intervals)
    assert all(end - start <= timedelta(hours=24) for start, end in intervals)
    with time_machine.travel(day_three):
        assert get_scan_reason(attendee) is None


def test_google_jwt_verifies(attendee, key_directory):
    account = json.loads((key_directory / "google-service-account.json").read_text())
    public_key = load_pem_private_key(account["private_key"].encode(), None).public_key()

    claims = jwt.decode(
        get_google_jwt(attendee), jwt.Key.load(public_key, "RS256"), ["RS256"], audience="google"
    )

    assert (claims["iss"], claims["typ"]) == (account["client_email"], "savetowallet")


@pytest.mark.parametrize("character", ["W", "ж", "会", "🎉", '"'])
def test_google_jwt_fits_with_a_120_character_event_name(character):
    event = create_event(name=character * 120, venue_address="Long Street " * 20)
    attendee = create_attendee(event, first_name=character * 100)

    assert len(get_google_jwt(attendee)) < 1800


def test_google_pass_keeps_its_optional_fields_when_they_fit():
    attendee = create_attendee(create_event(venue_address="Avenida de Brasília 12, Lisbon"))

    payload = read_google_payload(attendee)

    assert {"venue", "dateTime"} <= payload["eventTicketClasses"][0].keys()
    assert payload["eventTicketObjects"][0]["ticketHolderName"] == "Amara Okafor"


def test_google_object_id_changes_with_a_reissue(event, attendee):
    [first_ticket] = read_google_payload(attendee)["eventTicketObjects"]
    reissue_pass(event=event, attendee_id=attendee.id)

    [second_ticket] = read_google_payload(attendee)["eventTicketObjects"]

    assert first_ticket["id"] != second_ticket["id"]


@pytest.mark.parametrize(("method", "is_added"), [("post", True), ("get", False)])
def test_only_a_post_sets_wallet_added(client, settings, attendee, method, is_added):
    settings.GOOGLE_WALLET_ISSUER = "tests.fakes.wallet.FakeWalletPassIssuer"

    client.generic(method.upper(), f"/p/{attendee.portal_token}/wallet/google")

    attendee.refresh_from_db()
    assert attendee.wallet_added is is_added


def test_only_configured_issuers_have_a_button(settings, attendee):
    settings.APPLE_WALLET_ISSUER = ""

    page = read_personal_page(attendee)

    assert "Google Wallet" in page
    assert "Apple Wallet" not in page


def test_expired_certificate_hides_the_button_and_is_logged(caplog):
    with time_machine.travel(timezone.now() + wallet_keys.CERTIFICATE_LIFETIME * 2):
        page = read_personal_page(create_attendee(create_event()))

    assert "Google Wallet" in page
    assert "Apple Wallet" not in page
    assert "certificate expired" in caplog.text


def test_missing_key_file_hides_the_button(settings, attendee, tmp_path):
    settings.GOOGLE_WALLET_SERVICE_ACCOUNT_FILE = tmp_path / "missing.json"

    assert "Google Wallet" not in read_personal_page(attendee)


@pytest.mark.parametrize(
    "create_ineligible_attendee",
    [
        lambda: create_attendee(create_paid_event()),
        lambda: create_attendee(create_event(format="virtual")),
        lambda: create_attendee(create_event(), status="cancelled"),
    ],
    ids=["unpaid", "virtual", "cancelled"],
)
def test_no_wallet_pass_without_a_valid_venue_pass(create_ineligible_attendee):
    attendee = create_ineligible_attendee()

    assert add_to_wallet(attendee, "google").url == f"/p/{attendee.portal_token}"
    assert "Google Wallet" not in read_personal_page(attendee)
