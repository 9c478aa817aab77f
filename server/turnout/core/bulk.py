from collections.abc import Iterable
from typing import TypeVar

from django.db import connection, models

ModelT = TypeVar("ModelT", bound=models.Model)


def copy_instances(model: type[ModelT], instances: Iterable[ModelT]) -> None:
    """Insert new rows with COPY, which takes a small part of the time of `bulk_create`.

    Each instance must already hold its primary key and only values that psycopg can adapt.
    """
    fields = model._meta.concrete_fields
    columns = ", ".join(f'"{field.column}"' for field in fields)
    statement = f'COPY "{model._meta.db_table}" ({columns}) FROM STDIN'
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for instance in instances:
            copy.write_row([field.pre_save(instance, add=True) for field in fields])
