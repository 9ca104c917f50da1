from uuid import uuid4


def build_metadata():
    return {"id": str(uuid4()), "updatedAt": 1000, "deletedAt": None, "purgedAt": None}


def build_task_content():
    return {
        "title": "File taxes",
        "zone": 1,
        "isDone": False,
        "doneAt": None,
        "isWin": False,
        "deadline": "2027-01-15T17:00",
        "note": None,
        "delegatedTo": None,
        "unsorted": False,
        "recurrenceRule": "monthly:31",
        "createdAt": 1000,
    }


def build_task(**overrides):
    source = {
        "deferredUntil": "9999-12-31",
        "sourceCaptureId": None,
        "sourceFingerprint": "file taxes",
        "sourceIsUrgent": False,
        "sourceDeadlineText": "Friday 5pm",
    }
    return build_metadata() | build_task_content() | source | overrides


def build_step(task, **overrides):
    content = {"order": 0, "text": "Find receipts", "minutes": 10, "isDone": False, "origin": "ai"}
    return build_metadata() | content | {"taskId": task["id"]} | overrides


def build_tag(**overrides):
    content = {"name": "Home", "color": "#3584E4", "kind": "role", "aliases": [], "retiredAt": None}
    return build_metadata() | content | overrides


def build_task_tag(task, tag):
    return build_metadata() | {
        "id": f"{task['id']}:{tag['id']}",
        "taskId": task["id"],
        "tagId": tag["id"],
    }


def build_usage():
    return build_metadata() | {"feature": "aiPlan", "usedAt": 1000}


def build_week(task_count=1, **task_overrides):
    tag = {"id": str(uuid4()), "name": "Home", "color": "#3584E4", "kind": "role"}
    step = {"id": str(uuid4()), "text": "Find receipts", "minutes": None, "isDone": True}
    task = build_task_content() | {"rolloverCount": 2, "tagIds": [tag["id"]], "steps": [step]}
    tasks = [task | {"id": str(uuid4())} | task_overrides for _ in range(task_count)]
    return build_metadata() | {
        "sequenceNumber": 1,
        "startDate": "2027-01-04",
        "endDate": "2027-01-10",
        "nextStartDate": "2027-01-11",
        "closedAt": 1000,
        "snapshot": {"version": 1, "tasks": tasks, "tags": [tag]},
    }


def build_tombstone(record):
    return {field: record[field] for field in build_metadata()} | {"purgedAt": 5000}


class SyncClient:
    """Makes the requests of one signed-in account."""

    def __init__(self, http_client, token):
        self.http_client = http_client
        self.token = token
        self.headers = {"Authorization": f"Bearer {token}"}

    def push_records(self, since=0, push_id=None, **records):
        body = {"pushId": str(push_id or uuid4()), "since": since, "records": records}
        return self.http_client.post("/sync", json=body, headers=self.headers)

    def pull_page(self, since=0):
        return self.http_client.get("/sync", params={"since": since}, headers=self.headers)

    def pull_records(self, since=0):
        return self.pull_page(since).json()["records"]

    def delete_data(self):
        return self.http_client.delete("/me/data", headers=self.headers)
