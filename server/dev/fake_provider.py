"""A provider that answers with the canned JSON in dev/samples."""

import math
from collections.abc import Awaitable, Callable, Sequence
from http import HTTPStatus
from io import BytesIO

from fastapi import Request, Response
from PIL import Image

from app.ai.errors import AiNotConfiguredError
from app.ai.schemas import ClassifierOutput, Plan, PlanRequest, ReviseRequest, Revision, SortRequest
from dev.samples import FIRST_PAGE_NAME, LATER_PAGE_NAME, read_sample_json, read_sample_photo

SAMPLE_HEADER = "X-Sample-Response"
ASPECT_RATIO_TOLERANCE = 0.005


class FakeProvider:
    async def classify_capture(
        self, request: SortRequest, photos: Sequence[bytes]
    ) -> ClassifierOutput:
        # A canned reading would discard typed text; this error makes the app sort it on the device.
        if request.text:
            raise AiNotConfiguredError("The fake provider does not sort text")
        page_name = LATER_PAGE_NAME if any(map(is_later_page, photos)) else FIRST_PAGE_NAME
        return ClassifierOutput.model_validate(read_sample_json(page_name))

    async def generate_plan(self, request: PlanRequest) -> Plan:
        plans = read_sample_json("plans")
        words = request.title.lower().split()
        keyword = next((key for key in plans if key in words), "default")
        return Plan.model_validate(plans[keyword])

    async def revise_plan(self, request: ReviseRequest) -> Revision:
        """Replace the first undone step with the sample steps, and keep the others."""
        undone_steps = [step.model_dump() for step in request.steps if not step.is_done]
        return Revision(steps=read_sample_json("revision")["steps"] + undone_steps[1:])


def get_aspect_ratio(photo: bytes) -> float:
    with Image.open(BytesIO(photo)) as image:
        return image.width / image.height


def is_later_page(photo: bytes) -> bool:
    """Recognize the later sample page by its aspect ratio, which survives resizing."""
    expected_ratio = get_aspect_ratio(read_sample_photo(LATER_PAGE_NAME))
    return math.isclose(get_aspect_ratio(photo), expected_ratio, abs_tol=ASPECT_RATIO_TOLERANCE)


async def mark_sample_response(
    request: Request, call_next: Callable[[Request], Awaitable[Response]]
) -> Response:
    """Middleware that adds SAMPLE_HEADER to the responses of FakeProvider."""
    response = await call_next(request)
    if request.url.path.startswith("/ai/") and response.status_code == HTTPStatus.OK:
        response.headers[SAMPLE_HEADER] = "true"
        response.headers.append("Access-Control-Expose-Headers", SAMPLE_HEADER)
    return response
