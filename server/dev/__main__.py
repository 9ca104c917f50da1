"""Development entry point: uses the fake provider and console mailer unless real ones are set."""

import uvicorn

from app.ai.provider import create_provider
from app.auth.mailer import create_mailer
from app.main import create_app
from dev.console_mailer import ConsoleMailer
from dev.fake_provider import FakeProvider, mark_sample_response
from dev.settings import DevSettings


def main() -> None:
    settings = DevSettings()
    provider = create_provider(settings) or FakeProvider()
    mailer = create_mailer(settings) or ConsoleMailer()
    app = create_app(settings, provider, mailer)
    if isinstance(provider, FakeProvider):
        app.middleware("http")(mark_sample_response)
    uvicorn.run(app, host=settings.api_host, port=settings.api_port)


if __name__ == "__main__":
    main()
