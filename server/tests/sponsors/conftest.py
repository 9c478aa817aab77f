import pytest

from tests.factories import create_attendee
from tests.sponsors.helpers import create_rep_client, create_sponsor


@pytest.fixture
def sponsor(event):
    return create_sponsor(event)


@pytest.fixture
def rep_client(sponsor):
    return create_rep_client(sponsor)


@pytest.fixture
def attendee(event):
    return create_attendee(event, email="amara@example.org")
