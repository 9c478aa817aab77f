"""Writes that bypass the ORM's SQL compiler, which takes longer than PostgreSQL takes to run them.

Each instance must already hold its primary key and only values that psycopg can adapt. No field's
`pre_save` runs, so `auto_now` has no effect.
"""

from collections.abc import Callable, Iterable, Sequence
from operator import attrgetter
from typing import Any, TypeVar

from django.db import connection, models

from turnout.core.prepared_statements import open_prepared_cursor

ModelT = TypeVar("ModelT", bound=models.Model)


def copy_instances(model: type[ModelT], instances: Iterable[ModelT]) -> None:
    """Insert new rows with COPY."""
    statement = f"COPY {_format_table_columns(model)} FROM STDIN"
    get_values = _build_values_getter(model)
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for instance in instances:
            copy.write_row(get_values(instance))


def upsert_instances(
    model: type[ModelT], instances: Sequence[ModelT], *, update_columns: Sequence[str]
) -> None:
    """Insert the rows in order. A row whose `id` is stored gets only its `update_columns`."""
    if not instances:
        return
    placeholders = ", ".join("%s" for _ in model._meta.concrete_fields)
    assignments = ", ".join(f'"{column}" = EXCLUDED."{column}"' for column in update_columns)
    statement = (
        f"INSERT INTO {_format_table_columns(model)} VALUES ({placeholders})"
        f" ON CONFLICT (id) DO UPDATE SET {assignments}"
    )
    with open_prepared_cursor() as cursor:
        cursor.executemany(statement, list(map(_build_values_getter(model), instances)))


def _format_table_columns(model: type[models.Model]) -> str:
    columns = ", ".join(f'"{field.column}"' for field in model._meta.concrete_fields)
    return f'"{model._meta.db_table}" ({columns})'


def _build_values_getter(model: type[ModelT]) -> Callable[[ModelT], tuple[Any, ...]]:
    return attrgetter(*(field.attname for field in model._meta.concrete_fields))
