import pytest

from tests.fakes.sms import delete_sent_sms


@pytest.fixture(autouse=True)
def _empty_sms_inbox():
    delete_sent_sms()
