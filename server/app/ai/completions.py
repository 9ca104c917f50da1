"""Parsing of a chat completion. The SDK validates neither the envelope nor the content."""

from typing import TypeVar

from pydantic import BaseModel, Field, ValidationError

from app.ai.errors import AiInvalidOutputError, AiRefusedError

Output = TypeVar("Output", bound=BaseModel)


class Message(BaseModel):
    content: str | None = None
    refusal: str | None = None


class Choice(BaseModel):
    message: Message = Message()
    finish_reason: str | None = None


class Completion(BaseModel):
    choices: list[Choice] = Field(min_length=1)


def parse_completion(response_body: str, output_type: type[Output]) -> Output:
    choice = validate_json(response_body, Completion).choices[0]
    if choice.message.refusal or choice.finish_reason == "content_filter":
        raise AiRefusedError("Provider refused the request")
    if choice.finish_reason == "length":
        raise AiInvalidOutputError("Provider output is truncated: finish_reason=length")
    return validate_json(extract_json_object(choice.message.content or ""), output_type)


def extract_json_object(content: str) -> str:
    """Return `content` without the reasoning block, code fence or prose around its object."""
    if content.lstrip().startswith("<think>"):
        content = content.partition("</think>")[2]
    return content[content.find("{") : content.rfind("}") + 1]


def validate_json(text: str, model_type: type[Output]) -> Output:
    try:
        return model_type.model_validate_json(text)
    except ValidationError as error:
        # The ValidationError quotes its input, which holds user text.
        detail = error.errors()[0]
        location = ".".join(map(str, (model_type.__name__, *detail["loc"])))
        raise AiInvalidOutputError(
            f"Provider output is invalid at {location}: {detail['msg']}"
        ) from None
