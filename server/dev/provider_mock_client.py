from typing import Any

import httpx2


class ProviderMockClient:
    """Scripts and inspects the provider mock that `http_client` has as its base URL."""

    def __init__(self, http_client: httpx2.Client) -> None:
        self.http_client = http_client
        self.ai_base_url = str(http_client.base_url.join("/v1"))

    def enqueue_response(self, content: object = None, **fields: object) -> None:
        """Queue one response; `fields` are those of QueuedResponse."""
        self.http_client.post("/responses", json={"content": content, **fields}).raise_for_status()

    def get_requests(self) -> list[dict[str, Any]]:
        return list(self.http_client.get("/requests").json())

    def reset_mock(self) -> None:
        self.http_client.delete("/responses").raise_for_status()
