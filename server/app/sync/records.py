"""The schema of each record kind. They mirror the app's src/domain/records.js and limits.js."""

from datetime import datetime
from typing import Annotated, Literal, Self

from pydantic import AfterValidator, ConfigDict, Field, model_validator

from app.schemas import ApiModel

# The largest value of a JavaScript Date.
MAX_INSTANT = 8_640_000_000_000_000
# The app computes these strings, so the user cannot shorten one that is refused.
MAX_DERIVED_TEXT_LENGTH = 400_000

UUID_PATTERN = "[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}"
DATE_PATTERN = "[0-9]{4}-[0-9]{2}-[0-9]{2}"
TIME_PATTERN = "[0-9]{2}:[0-9]{2}"
DAY_OF_MONTH_PATTERN = "([1-9]|[12][0-9]|3[01])"


def check_calendar_date(value: str) -> str:
    datetime.fromisoformat(value)
    return value


Id = Annotated[str, Field(pattern=f"^{UUID_PATTERN}$")]
Instant = Annotated[int, Field(ge=0, le=MAX_INSTANT, description="Epoch milliseconds")]
Count = Annotated[int, Field(ge=0, lt=2**31)]
Zone = Annotated[int, Field(ge=1, le=4)]
LocalDate = Annotated[str, Field(pattern=f"^{DATE_PATTERN}$"), AfterValidator(check_calendar_date)]
Deadline = Annotated[
    str, Field(pattern=f"^{DATE_PATTERN}(T{TIME_PATTERN})?$"), AfterValidator(check_calendar_date)
]
RecurrenceRule = Annotated[
    str, Field(pattern=f"^(daily|weekdays|weekly:[0-6]|monthly:{DAY_OF_MONTH_PATTERN})$")
]
Color = Annotated[str, Field(pattern="^#[0-9a-fA-F]{6}$")]
TagKind = Literal["project", "role", "deliverable"]
Minutes = Annotated[int, Field(ge=0, le=1440)]

# The SQLite database of a device cannot store NUL. Pydantic rejects lone surrogates by itself.
StorableText = Annotated[str, Field(pattern=r"^[^\x00]*$")]
Title = Annotated[StorableText, Field(min_length=1, max_length=200)]
Note = Annotated[StorableText, Field(max_length=10_000)]
DelegateName = Annotated[StorableText, Field(max_length=100)]
StepText = Annotated[StorableText, Field(min_length=1, max_length=200)]
TagName = Annotated[StorableText, Field(min_length=1, max_length=30)]
DerivedText = Annotated[StorableText, Field(max_length=MAX_DERIVED_TEXT_LENGTH)]


class StrictModel(ApiModel):
    """Converts no value, so every device receives exactly what the writing device holds."""

    model_config = ConfigDict(strict=True)


class Record(StrictModel):
    id: Id
    updated_at: Instant
    deleted_at: Instant | None
    purged_at: Instant | None


class Tombstone(Record):
    """A purged record of any kind. It has no content."""

    id: Annotated[str, Field(pattern=f"^{UUID_PATTERN}(:{UUID_PATTERN})?$")]
    purged_at: Instant


class TaskContent(StrictModel):
    title: Title
    zone: Zone
    is_done: bool
    done_at: Instant | None
    is_win: bool
    deadline: Deadline | None
    note: Note | None
    delegated_to: DelegateName | None
    unsorted: bool
    recurrence_rule: RecurrenceRule | None
    created_at: Instant


class StepContent(StrictModel):
    text: StepText
    minutes: Minutes | None
    is_done: bool


class TagContent(StrictModel):
    name: TagName
    color: Color
    kind: TagKind


class SnapshotStep(StepContent):
    id: Id


class SnapshotTask(TaskContent):
    id: Id
    rollover_count: Count
    tag_ids: list[Id]
    steps: list[SnapshotStep]


class SnapshotTag(TagContent):
    id: Id


class Snapshot(StrictModel):
    version: Literal[1]
    tasks: list[SnapshotTask]
    tags: list[SnapshotTag]


class WeekRecord(Record):
    sequence_number: Count
    start_date: LocalDate
    end_date: LocalDate
    next_start_date: LocalDate
    closed_at: Instant
    snapshot: Snapshot


class TaskRecord(TaskContent, Record):
    deferred_until: LocalDate | None
    source_capture_id: Id | None
    source_fingerprint: DerivedText | None
    source_is_urgent: bool
    source_deadline_text: DerivedText | None


class StepRecord(StepContent, Record):
    task_id: Id
    order: int = Field(gt=-(2**53), lt=2**53)
    origin: Literal["user", "ai"]


class TagRecord(TagContent, Record):
    aliases: list[DerivedText]
    retired_at: Instant | None


class TaskTagRecord(Record):
    id: Annotated[str, Field(pattern=f"^{UUID_PATTERN}:{UUID_PATTERN}$")]
    task_id: Id
    tag_id: Id

    @model_validator(mode="after")
    def check_id(self) -> Self:
        if self.id != f"{self.task_id}:{self.tag_id}":
            raise ValueError("id must equal taskId:tagId")
        return self


class UsageRecord(Record):
    feature: Literal["scan", "aiPlan"]
    used_at: Instant


RecordKind = Literal["week", "task", "step", "tag", "taskTag", "usage"]

RECORD_SCHEMAS: dict[RecordKind, type[Record]] = {
    "week": WeekRecord,
    "task": TaskRecord,
    "step": StepRecord,
    "tag": TagRecord,
    "taskTag": TaskTagRecord,
    "usage": UsageRecord,
}
