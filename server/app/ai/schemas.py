"""Bodies of the /ai routes. The response models also validate the provider's output."""

from datetime import date
from typing import Annotated, Self

from pydantic import ConfigDict, Field, model_validator

from app.schemas import ApiModel
from app.sync.records import Deadline, Minutes, Note, StepText, StorableText, TagName, Title, Zone

MAX_CAPTURE_LENGTH = 20_000
MAX_CAPTURE_ITEMS = 500
MAX_CAPTURE_PHOTOS = 5
MAX_TAG_COUNT = 1000
MAX_STEPS_PER_TASK = 100
MAX_ID_LENGTH = 100

NonEmptyText = Annotated[StorableText, Field(min_length=1)]
Identifier = Annotated[NonEmptyText, Field(max_length=MAX_ID_LENGTH)]


class TrimmedModel(ApiModel):
    model_config = ConfigDict(str_strip_whitespace=True)


class OutputModel(TrimmedModel):
    """A body that a language model writes, so equivalent spellings of a value are accepted."""

    model_config = ConfigDict(coerce_numbers_to_str=True)

    @model_validator(mode="before")
    @classmethod
    def omit_empty_fields(cls, data: object) -> object:
        if not isinstance(data, dict):
            return data
        return {name: value for name, value in data.items() if value not in (None, "")}


class SortRequest(TrimmedModel):
    text: Annotated[StorableText, Field(max_length=MAX_CAPTURE_LENGTH)] | None = None
    media_ids: list[Identifier] = Field([], max_length=MAX_CAPTURE_PHOTOS)
    tag_names: list[TagName] = Field([], max_length=MAX_TAG_COUNT)
    captured_on: date

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.text and not self.media_ids:
            raise ValueError("text or mediaIds must be non-empty")
        return self


class ClassifiedItem(OutputModel):
    id: Identifier
    title: NonEmptyText
    zone: Zone
    is_urgent: bool = False
    reason: StorableText = "Best guess"
    deadline_text: StorableText | None = None
    recurrence_text: StorableText | None = None
    header: StorableText | None = None
    tag_names: list[NonEmptyText] = Field([])
    steps: list[NonEmptyText] = Field([])
    note: StorableText | None = None


class TranscriptionOption(OutputModel):
    """Choosing the option overrides the item's fields with those that are not null."""

    label: NonEmptyText
    title: NonEmptyText | None = None
    is_done: bool | None = None
    is_urgent: bool | None = None


class TranscriptionQuestion(OutputModel):
    item_id: Identifier
    prompt: NonEmptyText
    options: list[TranscriptionOption] = Field(min_length=1)


class Classification(OutputModel):
    tasks: list[ClassifiedItem]
    wins: list[ClassifiedItem] = Field([])
    questions: list[TranscriptionQuestion] = Field([])

    @model_validator(mode="after")
    def check_item_ids(self) -> Self:
        item_ids = {item.id for item in self.tasks + self.wins}
        if len(item_ids) < len(self.tasks) + len(self.wins):
            raise ValueError("id must be unique across tasks and wins")
        if any(question.item_id not in item_ids for question in self.questions):
            raise ValueError("itemId must be the id of a task or win")
        return self


class ClassifierOutput(Classification):
    unreadable_photo_numbers: list[int] = Field([])


class PlannedStep(OutputModel):
    text: StepText
    minutes: Minutes | None = None


class Plan(OutputModel):
    """The steps to add to a task."""

    steps: list[PlannedStep] = Field(min_length=1)


class RevisedStep(PlannedStep):
    id: Identifier | None = Field(None, description="The id of a kept step; null for a new one.")


class Revision(OutputModel):
    """All undone steps of a task after a change."""

    steps: list[RevisedStep]


class ExistingStep(TrimmedModel):
    text: StepText
    minutes: Minutes | None = None
    is_done: bool


class IdentifiedStep(ExistingStep):
    id: Identifier


class TaskSummary(TrimmedModel):
    title: Title
    deadline: Deadline | None = None


class PlanRequest(TaskSummary):
    # A plan adds at least one step.
    steps: list[ExistingStep] = Field([], max_length=MAX_STEPS_PER_TASK - 1)


class ReviseRequest(TaskSummary):
    steps: list[IdentifiedStep] = Field(max_length=MAX_STEPS_PER_TASK)
    change: Note = Field(min_length=1)
