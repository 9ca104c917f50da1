"""Comparison of a provider's classification with an expected one."""

import re
from dataclasses import dataclass
from difflib import SequenceMatcher

from app.ai.schemas import Classification, ClassifiedItem

MIN_TITLE_SIMILARITY = 0.8
IGNORED_DEADLINE_WORDS = {"at", "by", "due", "on", "the", "until"}


@dataclass
class CheckResult:
    name: str
    differences: list[str]


def compare_classifications(expected: Classification, actual: Classification) -> list[CheckResult]:
    """Return one result per expected item, and one per actual item that matches none of them."""
    unmatched_items = actual.tasks + actual.wins
    results = []
    for expected_item in expected.tasks + expected.wins:
        actual_item = next(
            (item for item in unmatched_items if is_same_title(expected_item.title, item.title)),
            None,
        )
        if actual_item is None:
            results.append(CheckResult(expected_item.title, ["missing"]))
            continue
        unmatched_items.remove(actual_item)
        actual_fields = get_compared_fields(actual_item, actual)
        differences = [
            f"{name}={actual_fields[name]!r}, expected {expected_value!r}"
            for name, expected_value in get_compared_fields(expected_item, expected).items()
            if actual_fields[name] != expected_value
        ]
        results.append(CheckResult(expected_item.title, differences))
    return results + [CheckResult(item.title, ["unexpected"]) for item in unmatched_items]


def is_same_title(expected: str, actual: str) -> bool:
    """Allow a misread letter, and a deadline phrase that only one of the titles contains."""
    expected, actual = expected.casefold(), actual.casefold()
    similarity = SequenceMatcher(None, expected, actual).ratio()
    return expected in actual or actual in expected or similarity >= MIN_TITLE_SIMILARITY


def get_compared_fields(item: ClassifiedItem, classification: Classification) -> dict[str, object]:
    return {
        "isWin": item in classification.wins,
        "isUrgent": item.is_urgent,
        "header": (item.header or "").casefold(),
        "deadline": normalize_deadline(item.deadline_text or ""),
        "zone": item.zone,
        "hasQuestion": any(question.item_id == item.id for question in classification.questions),
    }


def normalize_deadline(deadline_text: str) -> str:
    """Map both "by Friday at 3pm" and "Fri 3 pm" to "fri 3 pm"."""
    tokens = re.findall(r"\d+|[^\W\d]+", deadline_text.casefold())
    return " ".join(token[:3] for token in tokens if token not in IGNORED_DEADLINE_WORDS)
