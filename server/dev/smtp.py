from aiosmtpd.smtp import SMTP, Envelope, Session


class RecipientPrinter:
    """An aiosmtpd handler that prints the recipients of each email and discards it."""

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        print(*envelope.rcpt_tos, sep="\n", flush=True)
        return "250 OK"
