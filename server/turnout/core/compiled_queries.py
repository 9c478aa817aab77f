"""Querysets that are compiled to SQL once and then run with different arguments.

Building and compiling a queryset costs several times as much as running it. Only the scan path and
the change feed need this; other code uses plain querysets.
"""

from functools import cached_property
from typing import Any, Generic, TypeVar

from django.db.models import Expression, F, Field, Lookup, Model, QuerySet

from turnout.core.prepared_statements import open_prepared_cursor

ModelT = TypeVar("ModelT", bound=Model)


class Argument(Expression):
    """A placeholder in a queryset for the keyword argument `name` of each run."""

    def __init__(self, name: str) -> None:
        super().__init__(output_field=Field())
        self.name = name

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, Any]:
        return "%s", [self]


class IsInList(Lookup):
    """Like `__in` with a list argument, but the SQL does not depend on the list's length."""

    def __init__(self, field_name: str, argument_name: str) -> None:
        super().__init__(F(field_name), Argument(argument_name))

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, Any]:
        column_sql, column_params = self.process_lhs(compiler, connection)
        return f"{column_sql} = ANY(%s)", [*column_params, self.rhs]


class CompiledQuery:
    """Runs a `values_list` queryset. Values are as psycopg returns them."""

    def __init__(self, queryset: QuerySet[Any, Any]) -> None:
        self._queryset = queryset

    @cached_property
    def _statement(self) -> tuple[str, Any]:
        return self._queryset.query.sql_with_params()

    def fetch_rows(self, **arguments: Any) -> list[tuple[Any, ...]]:
        sql, params = self._statement
        values = [arguments[item.name] if isinstance(item, Argument) else item for item in params]
        with open_prepared_cursor() as cursor:
            cursor.execute(sql, values)
            return list(cursor.fetchall())


class CompiledModelQuery(Generic[ModelT]):
    """Returns instances with their annotations, and with the non-null foreign key `related`."""

    def __init__(self, queryset: QuerySet[ModelT], *, related: str | None = None) -> None:
        self._model = queryset.model
        self._related = related
        related_model: Any = related and self._model._meta.get_field(related).related_model
        self._related_model = related_model
        self._own_columns = _list_columns(self._model)
        self._related_columns = _list_columns(related_model) if related else []
        self._annotations = list(queryset.query.annotations)
        related_paths = [f"{related}__{column}" for column in self._related_columns]
        self._query = CompiledQuery(
            queryset.values_list(*self._own_columns, *related_paths, *self._annotations)
        )

    def fetch_instances(self, **arguments: Any) -> list[ModelT]:
        return [self._build_instance(row) for row in self._query.fetch_rows(**arguments)]

    def _build_instance(self, row: tuple[Any, ...]) -> ModelT:
        own_end = len(self._own_columns)
        related_end = own_end + len(self._related_columns)
        instance = self._model.from_db("default", self._own_columns, row[:own_end])
        if self._related:
            values = row[own_end:related_end]
            related = self._related_model.from_db("default", self._related_columns, values)
            setattr(instance, self._related, related)
        vars(instance).update(zip(self._annotations, row[related_end:], strict=True))
        return instance


def _list_columns(model: type[Model]) -> list[str]:
    return [field.attname for field in model._meta.concrete_fields]
