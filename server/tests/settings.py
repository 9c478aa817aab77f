import os

os.environ["SECRET_KEY"] = "test-only-secret-key-that-protects-no-real-data-at-all"
os.environ.setdefault("DATABASE_URL", "postgresql:///turnout_dev")
os.environ["PUBLIC_URL"] = "http://testserver"
os.environ["EMAIL_URL"] = "memorymail://"
os.environ["DEFAULT_FROM_EMAIL"] = "Turnout <hello@turnout.example>"

from config.settings import *

STATIC_ROOT = None
STORAGES = {
    "default": {"BACKEND": "django.core.files.storage.InMemoryStorage"},
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
REST_FRAMEWORK = {
    **REST_FRAMEWORK,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "DEFAULT_THROTTLE_RATES": {"user": "100000/second"},
}

PAYMENT_PROVIDER = "tests.fakes.payments.FakePaymentProvider"
SMS_SENDER = "tests.fakes.sms.FakeSmsSender"
SIGNAGE_FEED = "tests.fakes.signage.FakeSignageFeed"
CRM_EXPORT = "tests.fakes.crm.FakeCrmExport"
