import logging
from typing import Any

from django.core.mail import EmailMultiAlternatives
from django.template.loader import render_to_string

from turnout.core.errors import UnavailableError

logger = logging.getLogger(__name__)


def build_email(
    *, to: str, subject: str, template_name: str, context: dict[str, Any], **options: Any
) -> EmailMultiAlternatives:
    """Return a rendered email. `options` go to EmailMultiAlternatives."""
    email = EmailMultiAlternatives(to=[to], **options)
    render_email(email, subject=subject, template_name=template_name, context=context)
    return email


def render_email(
    email: EmailMultiAlternatives, *, subject: str, template_name: str, context: dict[str, Any]
) -> None:
    """Set a single-line subject, and the bodies from `<template_name>.txt` and `.html`."""
    email.subject = " ".join(subject.split())
    email.body = render_to_string(f"{template_name}.txt", context)
    email.attach_alternative(render_to_string(f"{template_name}.html", context), "text/html")


def send_email_now(email: EmailMultiAlternatives) -> None:
    """Send within the request, so that the email never waits behind a bulk send."""
    try:
        email.send()
    except OSError as error:
        logger.error("SMTP delivery failed: %s", type(error).__name__)
        raise UnavailableError("mail_unavailable", "The SMTP delivery failed.") from error
