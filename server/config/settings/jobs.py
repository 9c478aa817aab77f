from urllib.parse import urlsplit

from config.settings.base import REDIS_URL, env

POSTGRES_BROKER_URL = (
    urlsplit(env.str("DATABASE_URL"))._replace(scheme="sqla+postgresql+psycopg").geturl()
)

CELERY_BROKER_URL = REDIS_URL or POSTGRES_BROKER_URL
CELERY_BROKER_CONNECTION_RETRY_ON_STARTUP = True
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_WORKER_ENABLE_REMOTE_CONTROL = False
# The schedule is declared in code, so beat needs no state file.
CELERY_BEAT_SCHEDULER = "celery.beat:Scheduler"
