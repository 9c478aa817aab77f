from typing import Any

from celery import current_app
from django.core.management.base import BaseCommand


class Command(BaseCommand):
    help = "Create Celery's broker tables. Processes that start together would race to create them."

    def handle(self, *args: Any, **options: Any) -> None:
        with current_app.connection_for_write() as connection:
            connection.SimpleQueue(current_app.conf.task_default_queue).close()
