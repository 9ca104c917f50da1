"""Request and response bodies of the sync protocol."""

from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator, with_config
from typing_extensions import TypedDict

from app.schemas import ApiModel
from app.sync.records import (
    RecordKind,
    StepRecord,
    TagRecord,
    TaskRecord,
    TaskTagRecord,
    Tombstone,
    UsageRecord,
    WeekRecord,
)

MAX_RECORDS_PER_REQUEST = 500

Revision = Annotated[int, Field(ge=0, lt=2**53)]


class RecordsByKind(ApiModel):
    """Records grouped by kind. A kind without records may be omitted."""

    week: list[WeekRecord | Tombstone] = Field(default_factory=list)
    task: list[TaskRecord | Tombstone] = Field(default_factory=list)
    step: list[StepRecord | Tombstone] = Field(default_factory=list)
    tag: list[TagRecord | Tombstone] = Field(default_factory=list)
    task_tag: list[TaskTagRecord | Tombstone] = Field(default_factory=list)
    usage: list[UsageRecord | Tombstone] = Field(default_factory=list)


@with_config(extra="allow")
class UnvalidatedRecord(TypedDict):
    """A pushed record before it is checked against its kind's schema."""

    id: Annotated[str, Field(max_length=200)]


class PullResponse(ApiModel):
    records: RecordsByKind
    cursor: Revision = Field(description="The `since` of the next request")
    has_more: bool


class PushRequest(ApiModel):
    push_id: UUID = Field(description="An idempotency key: repeat it only with the same records")
    since: Revision = Field(description="The cursor of the latest response that the client stored")
    # Each record is validated separately, so that an invalid one blocks no other.
    records: dict[RecordKind, list[UnvalidatedRecord]]

    @field_validator("records", mode="before", json_schema_input_type=RecordsByKind)
    @classmethod
    def check_record_count(cls, records: object) -> object:
        groups = records.values() if isinstance(records, dict) else []
        record_count = sum(len(group) for group in groups if isinstance(group, list))
        if record_count > MAX_RECORDS_PER_REQUEST:
            raise ValueError(
                f"record_count={record_count} exceeds "
                f"MAX_RECORDS_PER_REQUEST={MAX_RECORDS_PER_REQUEST}"
            )
        return records


class RejectedRecord(ApiModel):
    kind: RecordKind
    id: str
    message: str


class PushResponse(ApiModel):
    cursor: Revision = Field(
        description="The `since` of the next request. It is past the pushed records unless the "
        "client has other records to pull first."
    )
    rejected: list[RejectedRecord]


class AuthenticationFrame(ApiModel):
    token: str
