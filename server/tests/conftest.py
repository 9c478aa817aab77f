import pytest
from hypothesis import settings

from tests.factories import create_client, create_event

settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def _enable_database(db):
    pass


@pytest.fixture
def event():
    return create_event()


@pytest.fixture
def owner_client(event):
    return create_client(event.owner)
