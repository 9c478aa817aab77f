import logging
from typing import Any

from django.core.mail import EmailMultiAlternatives
from django.template.loader import render_to_string

from turnout.core.errors import UnavailableError

logger = logging.getLogger(__name__)


def build_email(
    *, to: str, subject: str, template_name: str, context: dict[str, Any], **options: Any
) -> EmailMultiAlternatives:
    """Render `<template_name>.txt` and `.html`. `options` go to EmailMultiAlternatives."""
    email = EmailMultiAlternatives(
        subject=" ".join(subject.split()),
        body=render_to_string(f"{template_name}.txt", context),
        to=[to],
        **options,
    )
    email.attach_alternative(render_to_string(f"{template_name}.html", context), "text/html")
    return email


def send_email_now(email: EmailMultiAlternatives) -> None:
    """Send within the request, so that the email never waits behind a bulk send."""
    try:
        email.send()
    except OSError as error:
        logger.error("SMTP delivery failed: %s", type(error).__name__)
        raise UnavailableError("mail_unavailable", "The SMTP delivery failed.") from error
