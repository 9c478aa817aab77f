from collections.abc import Callable
from typing import ParamSpec, TypeVar

from asgiref.sync import sync_to_async
from django.db import connection

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")


async def call_with_database(
    function: Callable[Parameters, ResultT], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> ResultT:
    """Run ORM code in a thread and release its connection, since no request cycle does."""

    def call_function() -> ResultT:
        try:
            return function(*args, **kwargs)
        finally:
            connection.close()

    return await sync_to_async(call_function)()
