from typing import Any

from django.core.management.base import BaseCommand

from turnout.messaging.sms import count_segments, get_sms_sender

SAMPLE_TEXTS = [
    "Your pass: https://example.org/p/a_b-c?x=1&y=2",
    "Café Müller costs €5 {ok}",
    "Dvořák 東京 🎉",
    "0123456789" * 35,
    "Привет, мир! " * 12,
]


class Command(BaseCommand):
    help = "Send ASCII, GSM-7, Unicode and long texts to fictional numbers through the SmsSender."

    def handle(self, *args: Any, **options: Any) -> None:
        for index, text in enumerate(SAMPLE_TEXTS, start=1):
            number = f"+44770090010{index}"
            get_sms_sender().send_sms(to=number, text=text)
            self.stdout.write(f"{number}: {count_segments(text)} segment(s)")
