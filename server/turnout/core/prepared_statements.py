import psycopg
from django.db import DEFAULT_DB_ALIAS, connections
from django.db.backends.utils import CursorWrapper


def open_prepared_cursor() -> CursorWrapper:
    """Return a cursor whose statements psycopg prepares once per connection.

    Django's own cursors bind parameters on the client, so PostgreSQL parses each statement anew.
    """
    connection = connections[DEFAULT_DB_ALIAS]
    if connection.queries_logged:
        # Django's query log cannot read the SQL of a prepared statement.
        return connection.cursor()
    connection.close_if_health_check_failed()
    connection.ensure_connection()
    cursor = psycopg.Cursor(connection.connection)
    # Binary timestamps and UUIDs load several times as fast as their text forms.
    cursor.format = psycopg.pq.Format.BINARY
    return CursorWrapper(cursor, connection)
