import pytest

from tests.factories import create_event


@pytest.fixture
def event():
    return create_event(signage_enabled=True)
