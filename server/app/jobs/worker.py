"""Entry point for `celery --app app.jobs.worker`."""

from app.config import Settings
from app.jobs.cleanup import create_celery_app

app = create_celery_app(Settings())
