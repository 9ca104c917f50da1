"""The Celery application and its periodic cleanup jobs. No job takes an argument."""

from celery import Celery
from celery.schedules import crontab
from sqlalchemy import NullPool, create_engine, delete, func, inspect, text

from app.auth.service import delete_expired_codes
from app.config import Settings
from app.database import parse_database_url
from app.media.service import delete_expired_photos
from app.rate_limits.models import RateLimitWindow
from app.sync.models import PushReceipt
from app.sync.purge import purge_expired_records

EVERY_MINUTE = crontab()
EVERY_HOUR = crontab(minute=0)


def create_celery_app(settings: Settings) -> Celery:
    database_url = parse_database_url(settings.database_url)
    # Without a pool, forked worker processes share no connection.
    engine = create_engine(database_url, poolclass=NullPool, hide_parameters=True)
    default_broker_url = f"sqla+{database_url.render_as_string(hide_password=False)}"

    app = Celery("quadrille", broker=settings.celery_broker_url or default_broker_url)
    app.conf.update(
        broker_connection_max_retries=None,
        # A crontab needs no record of earlier runs, so the scheduler keeps no file.
        beat_scheduler="celery.beat:Scheduler",
    )

    @app.task(name="clean_photos", shared=False)
    def clean_photos() -> None:
        with engine.begin() as connection:
            delete_expired_photos(connection)

    @app.task(name="clean_sign_in_codes", shared=False)
    def clean_sign_in_codes() -> None:
        with engine.begin() as connection:
            delete_expired_codes(connection)

    @app.task(name="clean_rate_limits", shared=False)
    def clean_rate_limits() -> None:
        with engine.begin() as connection:
            is_expired = RateLimitWindow.expires_at <= func.now()
            connection.execute(delete(RateLimitWindow).where(is_expired))

    @app.task(name="clean_push_receipts", shared=False)
    def clean_push_receipts() -> None:
        with engine.begin() as connection:
            connection.execute(delete(PushReceipt).where(PushReceipt.expires_at <= func.now()))

    @app.task(name="clean_records", shared=False)
    def clean_records() -> None:
        purge_expired_records(engine)

    @app.task(name="clean_broker_messages", shared=False)
    def clean_broker_messages() -> None:
        """The PostgreSQL broker hides a consumed message but never deletes it."""
        with engine.begin() as connection:
            if inspect(connection).has_table("kombu_message"):
                connection.execute(text("DELETE FROM kombu_message WHERE NOT visible"))

    app.add_periodic_task(EVERY_MINUTE, clean_photos.s(), name=clean_photos.name)
    for task in (
        clean_sign_in_codes,
        clean_rate_limits,
        clean_push_receipts,
        clean_records,
        clean_broker_messages,
    ):
        app.add_periodic_task(EVERY_HOUR, task.s(), name=task.name)
    return app
