"""Writes openapi.json, or with --check fails if the file is stale."""

import json
import sys
from pathlib import Path

from app.main import create_app
from dev.settings import DevSettings

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def main() -> None:
    app = create_app(DevSettings(), provider=None, mailer=None)
    document = json.dumps(app.openapi(), indent=2) + "\n"
    if "--check" not in sys.argv:
        OPENAPI_PATH.write_text(document)
    elif OPENAPI_PATH.read_text() != document:
        sys.exit("server/openapi.json is stale. Run: npm run generate:api")


if __name__ == "__main__":
    main()
