import pytest

from tests.factories import create_attendee
from tests.payments.helpers import create_paid_event, start_payment


@pytest.fixture
def event():
    return create_paid_event()


@pytest.fixture
def attendee(event):
    return create_attendee(event)


@pytest.fixture
def payment(attendee):
    return start_payment(attendee)
