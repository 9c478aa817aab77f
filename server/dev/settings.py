"""Development settings: defaults for every secret, fake providers and the dev-only routes."""

import os
from pathlib import Path

PORT_OFFSET = int(os.environ.get("PORT_OFFSET", "0"))

os.environ.setdefault("SECRET_KEY", "development-only-secret-key-that-protects-no-real-data")
os.environ.setdefault("PUBLIC_URL", f"http://localhost:{8000 + PORT_OFFSET}")
os.environ.setdefault("DATABASE_URL", "postgresql:///turnout_dev")
os.environ.setdefault("EMAIL_URL", f"smtp://127.0.0.1:{1025 + PORT_OFFSET}")
os.environ.setdefault("DAILY_SEND_LIMIT", "50000")
os.environ.setdefault("DEFAULT_FROM_EMAIL", "Turnout <hello@turnout.example>")

from config.settings import *

DEBUG = True
# A phone on the LAN reaches the server by the computer's address.
ALLOWED_HOSTS = ["*"]
ROOT_URLCONF = "dev.urls"
INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]

# The browser preview runs on its own port.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]

STORAGES = {
    **STORAGES,
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
STATIC_ROOT = None  # type: ignore[assignment]

# Files that development creates: uploads, throwaway signing keys and the fakes' records.
DEV_STATE_DIRECTORY = Path(__file__).parent / ".state"
MEDIA_ROOT = str(DEV_STATE_DIRECTORY / "media")

PAYMENT_PROVIDER = PAYMENT_PROVIDER or "tests.fakes.payments.FakePaymentProvider"
SMS_SENDER = SMS_SENDER or "tests.fakes.sms.FakeSmsSender"
SIGNAGE_FEED = SIGNAGE_FEED or "tests.fakes.signage.FakeSignageFeed"
CRM_EXPORT = CRM_EXPORT or "tests.fakes.crm.FakeCrmExport"

if "APPLE_WALLET_CERTIFICATE_FILE" not in os.environ:
    APPLE_WALLET_ISSUER = "turnout.passes.apple.AppleWalletIssuer"
    APPLE_WALLET_CERTIFICATE_FILE = str(DEV_STATE_DIRECTORY / "apple-certificate.pem")
    APPLE_WALLET_KEY_FILE = str(DEV_STATE_DIRECTORY / "apple-key.pem")
    APPLE_WALLET_WWDR_FILE = str(DEV_STATE_DIRECTORY / "apple-wwdr.pem")
if "GOOGLE_WALLET_ISSUER_ID" not in os.environ:
    GOOGLE_WALLET_ISSUER = "turnout.passes.google.GoogleWalletIssuer"
    GOOGLE_WALLET_ISSUER_ID = "3388000000000000000"
    GOOGLE_WALLET_SERVICE_ACCOUNT_FILE = str(DEV_STATE_DIRECTORY / "google-service-account.json")
