import contextlib
import smtplib

from django.core.mail import EmailMessage, get_connection

from turnout.messaging.errors import (
    PermanentSendError,
    SendError,
    ServerUnavailableError,
    TemporarySendError,
)

SERVICE_NOT_AVAILABLE = 421


class SmtpSender:
    """Sends emails over one connection, which it opens on first use and after a disconnect."""

    def __init__(self) -> None:
        self._connection = get_connection()

    def send_email(self, email: EmailMessage) -> None:
        try:
            self._connection.open()
        except OSError as error:
            self.close()
            raise ServerUnavailableError(f"SMTP connect failed: {error!r}") from error
        try:
            self._connection.send_messages([email])
        except OSError as error:
            send_error = _convert_smtp_error(error)
            if not isinstance(send_error, PermanentSendError):
                self.close()
            raise send_error from error

    def close(self) -> None:
        # A failed QUIT does not affect the emails that the server has accepted.
        with contextlib.suppress(OSError):
            self._connection.close()


def _convert_smtp_error(error: OSError) -> SendError:
    """Classify the error by its reply code. The reply's text is omitted: it names the address."""
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        [(code, _)] = error.recipients.values()
    elif isinstance(error, smtplib.SMTPResponseException):
        code = error.smtp_code
    else:
        return TemporarySendError(f"The SMTP connection failed: {type(error).__name__}")
    description = f"The SMTP server replied {code}."
    # The sender address is the same in every email, so its refusal is not one recipient's failure.
    if code == SERVICE_NOT_AVAILABLE or isinstance(error, smtplib.SMTPSenderRefused):
        return ServerUnavailableError(description)
    return PermanentSendError(description) if code >= 500 else TemporarySendError(description)
