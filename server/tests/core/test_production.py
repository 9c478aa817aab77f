"""Runs the production settings in a subprocess, as an operator would."""

import os
import secrets
import subprocess
import sys

import pytest
from django.conf import settings

REQUIRED_VARIABLES = {
    "SECRET_KEY": secrets.token_urlsafe(48),
    "PUBLIC_URL": "https://turnout.example.org",
    "DATABASE_URL": "postgresql://localhost/turnout",
    "EMAIL_URL": "smtp://127.0.0.1:25",
    "DEFAULT_FROM_EMAIL": "hello@example.org",
}


def run_python(*args, variables=REQUIRED_VARIABLES):
    environment = {"PATH": os.environ["PATH"], "DJANGO_SETTINGS_MODULE": "config.settings"}
    return subprocess.run(
        [sys.executable, *args],
        cwd=settings.BASE_DIR,
        env=environment | variables,
        capture_output=True,
        text=True,
    )


def test_deployment_checks_pass():
    result = run_python("manage.py", "check", "--deploy", "--fail-level", "WARNING")

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("missing_name", REQUIRED_VARIABLES)
def test_settings_refuse_to_load_without_a_required_variable(missing_name):
    variables = {name: value for name, value in REQUIRED_VARIABLES.items() if name != missing_name}

    result = run_python("-c", "import config.settings", variables=variables)

    assert f"Set the {missing_name} environment variable" in result.stderr


def test_production_loads_and_names_nothing_from_dev_or_tests():
    script = """
import sys
import config.asgi, config.settings, config.urls
print(*sys.modules, *(value for value in vars(config.settings).values() if isinstance(value, str)))
"""
    names = run_python("-c", script).stdout.split()

    assert "turnout.sync.views" in names
    assert [name for name in names if name.split(".")[0] in ("dev", "tests")] == []
