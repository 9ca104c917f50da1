"""A scripted chat completions endpoint on loopback, for tests and benchmarks.

Run `python -m dev.provider_mock --port N`, and set AI_BASE_URL=http://127.0.0.1:N/v1.
"""

import argparse
import asyncio
import json
from collections import deque
from http import HTTPStatus
from typing import Any

import uvicorn
from fastapi import FastAPI, Request, Response
from fastapi.responses import JSONResponse

from app.schemas import ApiModel

MAX_RECORDED_REQUESTS = 100


class QueuedResponse(ApiModel):
    """One response, for the next request whose user text contains `match`; null matches any."""

    match: str | None = None
    content: dict[str, Any] | str | None = None
    status: int = HTTPStatus.OK
    delay_seconds: float = 0
    finish_reason: str = "stop"
    refusal: str | None = None
    error_code: str | None = None
    raw_body: str | None = None

    def matches_text(self, user_text: str) -> bool:
        # The user text is JSON, so quotes and line breaks in `match` are escaped alike.
        return json.dumps(self.match or "", ensure_ascii=False)[1:-1] in user_text

    def create_http_response(self) -> Response:
        if self.raw_body is not None:
            return Response(self.raw_body, self.status, media_type="application/json")
        text = json.dumps(self.content) if isinstance(self.content, dict) else self.content
        if self.status != HTTPStatus.OK:
            return JSONResponse({"error": {"message": text, "code": self.error_code}}, self.status)
        message = {"role": "assistant", "content": text, "refusal": self.refusal}
        return JSONResponse(
            {
                "id": "chatcmpl-mock",
                "object": "chat.completion",
                "created": 0,
                "model": "mock",
                "choices": [{"index": 0, "message": message, "finish_reason": self.finish_reason}],
            }
        )


# A 429 makes the app sort on the device.
DEFAULT_RESPONSE = QueuedResponse(status=HTTPStatus.TOO_MANY_REQUESTS, content="No response queued")


def get_user_text(request_body: dict[str, Any]) -> str:
    content = request_body["messages"][-1]["content"]
    if isinstance(content, str):
        return content
    return "".join(part["text"] for part in content if part["type"] == "text")


def create_mock_app() -> FastAPI:
    app = FastAPI(openapi_url=None, telemetry={"auto_configure": False})
    queue: list[QueuedResponse] = []
    recorded_requests: deque[dict[str, Any]] = deque(maxlen=MAX_RECORDED_REQUESTS)

    def dequeue_response(user_text: str) -> QueuedResponse:
        for index, response in enumerate(queue):
            if response.matches_text(user_text):
                return queue.pop(index)
        return DEFAULT_RESPONSE

    @app.get("/health")
    async def check_health() -> dict[str, str]:
        return {"status": "ok"}

    @app.post("/responses", status_code=HTTPStatus.NO_CONTENT)
    async def enqueue_response(response: QueuedResponse) -> None:
        queue.append(response)

    @app.delete("/responses", status_code=HTTPStatus.NO_CONTENT)
    async def reset_mock() -> None:
        queue.clear()
        recorded_requests.clear()

    @app.get("/requests")
    async def get_requests() -> list[dict[str, Any]]:
        return list(recorded_requests)

    @app.post("/v1/chat/completions")
    async def create_completion(body: dict[str, Any], request: Request) -> Response:
        recorded_requests.append({"headers": dict(request.headers), "body": body})
        response = dequeue_response(get_user_text(body))
        await asyncio.sleep(response.delay_seconds)
        return response.create_http_response()

    return app


def create_mock_server(port: int) -> uvicorn.Server:
    config = uvicorn.Config(
        create_mock_app(),
        host="127.0.0.1",
        port=port,
        log_config=None,
        # Shutdown does not wait for stalled responses.
        timeout_graceful_shutdown=0,
    )
    return uvicorn.Server(config)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, required=True)
    create_mock_server(parser.parse_args().port).run()


if __name__ == "__main__":
    main()
