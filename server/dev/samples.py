"""Access to the sample pages and canned responses, which the fake server shares."""

import json
from pathlib import Path
from typing import Any

SAMPLES_DIRECTORY = Path(__file__).parents[2] / "dev" / "samples"
FIRST_PAGE_NAME = "weekly-page"
LATER_PAGE_NAME = "weekly-page-later"


def read_sample_json(name: str) -> Any:  # noqa: ANN401
    return json.loads((SAMPLES_DIRECTORY / f"{name}.json").read_bytes())


def read_sample_photo(name: str) -> bytes:
    return (SAMPLES_DIRECTORY / f"{name}.jpg").read_bytes()
