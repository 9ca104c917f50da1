"""Runs the samples through the configured provider and prints what matched. Needs no database."""

import asyncio
import sys
import time
from collections.abc import Awaitable, Callable
from datetime import date
from functools import partial

from app.ai.provider import Provider, create_provider
from app.ai.schemas import Classification, IdentifiedStep, PlanRequest, ReviseRequest, SortRequest
from app.ai.service import run_with_retry
from app.errors import ApiError
from app.media.images import normalize_photo
from dev.compare_classifications import CheckResult, compare_classifications
from dev.samples import FIRST_PAGE_NAME, LATER_PAGE_NAME, read_sample_json, read_sample_photo
from dev.settings import DevSettings

# The expected zones assume this Monday.
CAPTURED_ON = date(2027, 1, 11)

Check = Callable[[Provider], Awaitable[list[CheckResult]]]


def create_result(name: str, is_match: bool, actual: object) -> CheckResult:
    return CheckResult(name, [] if is_match else [f"actual={actual!r}"])


async def check_text(text: str, expected: object, provider: Provider) -> list[CheckResult]:
    actual = await provider.classify_capture(SortRequest(text=text, captured_on=CAPTURED_ON), [])
    return compare_classifications(Classification.model_validate(expected), actual)


async def check_page(name: str, provider: Provider) -> list[CheckResult]:
    request = SortRequest(media_ids=[name], captured_on=CAPTURED_ON)
    actual = await provider.classify_capture(request, [normalize_photo(read_sample_photo(name))])
    return compare_classifications(Classification.model_validate(read_sample_json(name)), actual)


async def check_plan(provider: Provider) -> list[CheckResult]:
    steps = (await provider.generate_plan(PlanRequest(title="File my tax return"))).steps
    minutes = steps[0].minutes
    return [
        create_result("has 3 to 7 steps", 3 <= len(steps) <= 7, len(steps)),
        create_result("first step takes at most 5 minutes", minutes in range(1, 6), minutes),
    ]


async def check_revision(provider: Provider) -> list[CheckResult]:
    request = ReviseRequest(
        title="Run the team workshop",
        steps=[
            IdentifiedStep(id="date", text="Agree on a date", minutes=5, is_done=True),
            IdentifiedStep(id="room", text="Book a meeting room", minutes=5, is_done=False),
            IdentifiedStep(id="agenda", text="Write the agenda", minutes=30, is_done=False),
        ],
        change="The workshop is online now",
    )
    steps = (await provider.revise_plan(request)).steps
    ids = [step.id for step in steps]
    texts = [step.text for step in steps]
    return [
        create_result("omits the done step", "date" not in ids, ids),
        create_result("keeps the unaffected step", "agenda" in ids, ids),
        create_result("replaces the affected step", "Book a meeting room" not in texts, texts),
    ]


def create_checks() -> dict[str, Check]:
    checks: dict[str, Check] = {
        sample["name"]: partial(check_text, sample["text"], sample["expected"])
        for sample in read_sample_json("texts")
    }
    for name in (FIRST_PAGE_NAME, LATER_PAGE_NAME):
        checks[f"{name}.jpg"] = partial(check_page, name)
    return checks | {"Plan": check_plan, "Revision": check_revision}


async def run_checks(provider: Provider, timeout_seconds: float) -> int:
    """Print the result of every check, and return the number of requests that failed."""
    checks = create_checks()
    all_results = []
    failure_count = 0
    for name, check in checks.items():
        start_time = time.perf_counter()
        try:
            results = await run_with_retry(partial(check, provider), timeout_seconds)
        except ApiError as error:
            print(f"{name}: FAILED with {error.code}: {error.detail}")
            failure_count += 1
            continue
        print(f"{name} ({time.perf_counter() - start_time:.1f} s)")
        for result in results:
            if result.differences:
                print(f"  DIFFERS  {result.name}: {'; '.join(result.differences)}")
            else:
                print(f"  matches  {result.name}")
        all_results += results

    match_count = sum(not result.differences for result in all_results)
    print(f"\n{len(checks) - failure_count} of {len(checks)} requests succeeded.")
    print(f"{match_count} of their {len(all_results)} results matched.")
    return failure_count


def main() -> None:
    settings = DevSettings()
    provider = create_provider(settings)
    if provider is None:
        sys.exit("Set AI_BASE_URL, AI_MODEL and, if the provider needs one, AI_API_KEY.")
    failure_count = asyncio.run(run_checks(provider, settings.ai_timeout_seconds))
    sys.exit(1 if failure_count else 0)


if __name__ == "__main__":
    main()
