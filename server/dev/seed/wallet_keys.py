from django.conf import settings

from tests.fakes.wallet_keys import write_wallet_keys


def seed_wallet_keys() -> None:
    if not (settings.DEV_STATE_DIRECTORY / "google-service-account.json").exists():
        write_wallet_keys(settings.DEV_STATE_DIRECTORY)
