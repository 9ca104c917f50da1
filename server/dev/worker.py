"""Development entry point of the cleanup jobs: a Celery worker and its schedule in one process."""

import logging
import signal
from threading import Thread

from celery.beat import Service

from app.jobs.cleanup import create_celery_app
from dev.settings import DevSettings


def main() -> None:
    # Every job is idempotent, so the process may end at any point without a warm shutdown.
    signal.signal(signal.SIGINT, signal.SIG_DFL)
    app = create_celery_app(DevSettings())
    app.log.setup(loglevel=logging.WARNING)
    Thread(target=Service(app).start, daemon=True).start()
    app.WorkController(pool_cls="solo").start()


if __name__ == "__main__":
    main()
