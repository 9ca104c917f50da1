"""The provider for any endpoint that implements OpenAI's chat completions API."""

import base64
import json
import os
from collections.abc import Mapping, Sequence
from datetime import UTC, datetime

from openai import APIConnectionError, APIStatusError, AsyncOpenAI, RateLimitError
from openai.types.chat import ChatCompletionContentPartParam, ChatCompletionUserMessageParam

from app.ai import prompts
from app.ai.completions import Output, parse_completion
from app.ai.errors import AiInvalidOutputError, AiRefusedError, AiUnavailableError
from app.ai.schemas import (
    ClassifierOutput,
    Plan,
    PlanRequest,
    ReviseRequest,
    Revision,
    SortRequest,
    TaskSummary,
)
from app.errors import ApiError
from app.rate_limits.service import RateLimitedError

# The SDK requires a key even for an endpoint that has no authentication.
PLACEHOLDER_API_KEY = "unused"


class OpenAiProvider:
    def __init__(self, base_url: str, model: str, api_key: str | None) -> None:
        delete_sdk_environment_variables()
        self.model = model
        # AiService owns the retry and the timeout; the SDK's timeout would apply to each read.
        client = AsyncOpenAI(
            base_url=base_url, api_key=api_key or PLACEHOLDER_API_KEY, max_retries=0, timeout=None
        )
        self.completions = client.chat.completions.with_raw_response

    async def classify_capture(
        self, request: SortRequest, photos: Sequence[bytes]
    ) -> ClassifierOutput:
        prompt = prompts.SORT_PHOTOS_PROMPT if photos else prompts.SORT_TEXT_PROMPT
        data = request.model_dump(mode="json", exclude={"media_ids"})
        message = build_user_message(data | {"weekday": f"{request.captured_on:%A}"}, photos)
        return await self.request_completion(prompt, message, ClassifierOutput)

    async def generate_plan(self, request: PlanRequest) -> Plan:
        return await self.request_completion(prompts.PLAN_PROMPT, build_task_message(request), Plan)

    async def revise_plan(self, request: ReviseRequest) -> Revision:
        message = build_task_message(request)
        return await self.request_completion(prompts.REVISE_PROMPT, message, Revision)

    async def request_completion(
        self, system_prompt: str, message: ChatCompletionUserMessageParam, output_type: type[Output]
    ) -> Output:
        try:
            # No temperature, token limit or `store`: each is rejected by some providers or models.
            response = await self.completions.create(
                model=self.model,
                messages=[{"role": "system", "content": system_prompt}, message],
                response_format={"type": "json_object"},
            )
        except APIStatusError as error:
            raise convert_status_error(error) from None
        except APIConnectionError:
            raise AiUnavailableError("Connection to AI_BASE_URL failed") from None
        return parse_completion(response.text, output_type)


def delete_sdk_environment_variables() -> None:
    """Keep the SDK from sending another account's keys, ids and headers to AI_BASE_URL."""
    for name in list(os.environ):
        if name.startswith("OPENAI_"):
            del os.environ[name]


def build_task_message(request: TaskSummary) -> ChatCompletionUserMessageParam:
    today = datetime.now(UTC).date().isoformat()
    return build_user_message(request.model_dump(mode="json") | {"today": today})


def build_user_message(
    data: Mapping[str, object], photos: Sequence[bytes] = ()
) -> ChatCompletionUserMessageParam:
    text = json.dumps(data, ensure_ascii=False)
    if not photos:
        return {"role": "user", "content": text}

    parts: list[ChatCompletionContentPartParam] = [{"type": "text", "text": text}]
    for photo in photos:
        url = f"data:image/jpeg;base64,{base64.b64encode(photo).decode()}"
        parts.append({"type": "image_url", "image_url": {"url": url}})
    return {"role": "user", "content": parts}


def convert_status_error(error: APIStatusError) -> ApiError:
    """Return the ApiError for `error` without the provider's message, which may quote user text."""
    message = f"Provider responded with status_code={error.status_code}"
    if isinstance(error, RateLimitError):
        return RateLimitedError(message)
    if error.code == "json_validate_failed":
        return AiInvalidOutputError(f"{message}, code=json_validate_failed")
    if error.code == "content_filter":
        return AiRefusedError(f"{message}, code=content_filter")
    return AiUnavailableError(message)
