import re
from datetime import timedelta

import pytest
from django.core import mail
from rest_framework.test import APIClient

from tests.factories import create_client, create_user
from turnout.accounts.models import DeviceToken, SignInCode

EMAIL = "maya@example.org"


def request_code(email=EMAIL):
    APIClient().post("/auth/request", {"email": email})
    return re.search(r"\d{6}", mail.outbox[-1].body).group()


def verify_code(code, email=EMAIL):
    return APIClient().post("/auth/verify", {"email": email, "code": code, "deviceId": "phone"})


def get_wrong_code(code):
    return "000000" if code != "000000" else "111111"


def test_emailed_code_gives_a_working_token():
    token = verify_code(request_code()).json()["token"]

    response = APIClient().get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == EMAIL


def test_address_is_case_insensitive():
    user = create_user(email=EMAIL)

    response = verify_code(request_code("Maya@Example.org"))

    assert response.json()["user"]["id"] == str(user.id)


def test_wrong_code_is_refused():
    response = verify_code(get_wrong_code(request_code()))

    assert (response.status_code, response.json()["code"]) == (400, "code_invalid")


def test_code_works_once():
    code = request_code()
    verify_code(code)

    assert verify_code(code).json()["code"] == "code_expired"


def test_code_expires_after_ten_minutes(time_machine):
    time_machine.move_to(0)
    code = request_code()
    time_machine.shift(timedelta(minutes=10, seconds=1))

    assert verify_code(code).json()["code"] == "code_expired"


def test_five_wrong_attempts_lock_the_code():
    code = request_code()
    for _ in range(5):
        verify_code(get_wrong_code(code))

    assert verify_code(code).json()["code"] == "code_locked"


def test_code_and_token_are_stored_only_as_digests():
    code = request_code()
    assert SignInCode.objects.get().code_digest != code

    token = verify_code(code).json()["token"]
    assert DeviceToken.objects.get().key != token


def test_sixth_code_request_for_one_address_is_throttled():
    for _ in range(5):
        request_code()

    response = APIClient().post("/auth/request", {"email": EMAIL})

    assert (response.status_code, response.json()["code"]) == (429, "throttled")


def test_unreachable_smtp_server_is_reported(monkeypatch):
    def refuse_connection(*_):
        raise ConnectionRefusedError

    monkeypatch.setattr(mail.EmailMessage, "send", refuse_connection)

    response = APIClient().post("/auth/request", {"email": EMAIL})

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


def test_token_expires_after_thirty_days(time_machine):
    time_machine.move_to(0)
    client = create_client(create_user())
    time_machine.shift(timedelta(days=30, seconds=1))

    response = client.get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "session_expired")


def test_sign_out_revokes_only_that_device():
    user = create_user()
    phone, tablet = create_client(user), create_client(user)

    phone.post("/auth/sign-out")

    assert (phone.get("/me").status_code, tablet.get("/me").status_code) == (401, 200)


@pytest.mark.parametrize(
    "body",
    [
        b"",
        b"{",
        b"[]",
        b"null",
        b'{"email": 5}',
        b'{"email": "a\\u0000@b.org"}',
        b"\xff",
        b"[" * 9999,
    ],
    ids=lambda body: repr(body[:24]),
)
def test_malformed_body_gets_the_error_body(body):
    response = APIClient().post("/auth/verify", body, content_type="application/json")

    assert response.status_code == 400
    assert set(response.json()) == {"code", "message", "details"}
