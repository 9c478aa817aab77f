"""Provider classes by dotted path. An empty path means that the provider is not configured."""

from config.settings.base import env

HYPERSWITCH_URL: str = env.str("HYPERSWITCH_URL", default="")
HYPERSWITCH_API_KEY: str = env.str("HYPERSWITCH_API_KEY") if HYPERSWITCH_URL else ""
HYPERSWITCH_WEBHOOK_KEY: str = env.str("HYPERSWITCH_WEBHOOK_KEY") if HYPERSWITCH_URL else ""
PAYMENT_PROVIDER = "turnout.payments.hyperswitch.HyperswitchProvider" if HYPERSWITCH_URL else ""

APPLE_WALLET_CERTIFICATE_FILE: str = env.str("APPLE_WALLET_CERTIFICATE_FILE", default="")
APPLE_WALLET_KEY_FILE: str = (
    env.str("APPLE_WALLET_KEY_FILE") if APPLE_WALLET_CERTIFICATE_FILE else ""
)
APPLE_WALLET_WWDR_FILE: str = (
    env.str("APPLE_WALLET_WWDR_FILE") if APPLE_WALLET_CERTIFICATE_FILE else ""
)
APPLE_WALLET_ISSUER = (
    "turnout.passes.apple.AppleWalletIssuer" if APPLE_WALLET_CERTIFICATE_FILE else ""
)

GOOGLE_WALLET_ISSUER_ID: str = env.str("GOOGLE_WALLET_ISSUER_ID", default="")
GOOGLE_WALLET_SERVICE_ACCOUNT_FILE: str = (
    env.str("GOOGLE_WALLET_SERVICE_ACCOUNT_FILE") if GOOGLE_WALLET_ISSUER_ID else ""
)
GOOGLE_WALLET_ISSUER = "turnout.passes.google.GoogleWalletIssuer" if GOOGLE_WALLET_ISSUER_ID else ""

KANNEL_URL: str = env.str("KANNEL_URL", default="")
KANNEL_USERNAME: str = env.str("KANNEL_USERNAME") if KANNEL_URL else ""
KANNEL_PASSWORD: str = env.str("KANNEL_PASSWORD") if KANNEL_URL else ""
KANNEL_SENDER: str = env.str("KANNEL_SENDER", default="Turnout")
SMS_SENDER = "turnout.messaging.kannel.KannelSender" if KANNEL_URL else ""
DAILY_SEND_LIMIT: int = env.int("DAILY_SEND_LIMIT", default=5_000)

SIGNAGE_WEBHOOK_URL: str = env.str("SIGNAGE_WEBHOOK_URL", default="")
SIGNAGE_WEBHOOK_SECRET: str = env.str("SIGNAGE_WEBHOOK_SECRET") if SIGNAGE_WEBHOOK_URL else ""
SIGNAGE_FEED = "turnout.signage.feed.WebhookSignageFeed" if SIGNAGE_WEBHOOK_URL else ""

CRM_WEBHOOK_URL: str = env.str("CRM_WEBHOOK_URL", default="")
CRM_WEBHOOK_SECRET: str = env.str("CRM_WEBHOOK_SECRET") if CRM_WEBHOOK_URL else ""
CRM_EXPORT = "turnout.crm.export.WebhookCrmExport" if CRM_WEBHOOK_URL else ""
