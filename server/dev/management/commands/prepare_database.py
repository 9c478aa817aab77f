from typing import Any

import psycopg
from django.conf import settings
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import connection, transaction
from psycopg import sql

from dev.seed.agenda import move_live_sessions_to_today
from dev.seed.events import move_live_event_to_today
from dev.seed.steps import SEED_STEPS
from turnout.accounts.models import User


class Command(BaseCommand):
    help = "Create and migrate the database at DATABASE_URL, and seed it if it has no user."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Drop the database first.")
        parser.add_argument("--no-seed", action="store_true")

    def handle(self, *args: Any, reset: bool, no_seed: bool, **options: Any) -> None:
        try:
            create_database(drop_existing=reset)
        except psycopg.Error as error:
            cause = str(error).splitlines()[0]
            raise CommandError(f"PostgreSQL at DATABASE_URL is not usable: {cause}") from error
        call_command("migrate", verbosity=0)
        call_command("prepare_broker")
        settings.DEV_STATE_DIRECTORY.mkdir(exist_ok=True)
        if not no_seed and not User.objects.exists():
            with transaction.atomic():
                for seed_step in SEED_STEPS:
                    seed_step()
        move_live_event_to_today()
        move_live_sessions_to_today()


def create_database(*, drop_existing: bool) -> None:
    parameters = connection.get_connection_params()
    name = parameters["dbname"]
    with psycopg.connect(autocommit=True, **{**parameters, "dbname": "postgres"}) as maintenance:
        if drop_existing:
            maintenance.execute(
                sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name))
            )
        if not maintenance.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            maintenance.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
