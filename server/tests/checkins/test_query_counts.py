import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from tests.factories import build_check_in_operation, create_attendee, create_event, send_operations


@pytest.fixture
def event():
    return create_event(capacity=100)


@pytest.mark.parametrize("status", ["registered", "invited"])
@pytest.mark.parametrize("scan_count", [1, 50])
def test_check_ins_take_at_most_twelve_statements(
    event, owner_client, django_capture_on_commit_callbacks, scan_count, status
):
    attendees = [create_attendee(event, status=status) for _ in range(scan_count)]
    operations = [build_check_in_operation(attendee) for attendee in attendees]

    with (
        CaptureQueriesContext(connection) as context,
        django_capture_on_commit_callbacks(execute=True),
    ):
        send_operations(owner_client, *operations)

    statements = [query["sql"] for query in context if "SAVEPOINT" not in query["sql"]]
    assert len(statements) <= 12
