from fastapi import APIRouter, Response, WebSocket

from app.auth.errors import UnauthorizedError
from app.auth.tokens import AccountIdDependency
from app.dependencies import EngineDependency, SettingsDependency
from app.errors import describe_errors
from app.sync.live import serve_revisions
from app.sync.pull import read_page
from app.sync.push import SyncConflictError, store_records
from app.sync.schemas import PullResponse, PushRequest, PushResponse, Revision

router = APIRouter(tags=["sync"])


@router.get("/sync", response_model=PullResponse, responses=describe_errors(UnauthorizedError))
async def pull_records(
    account_id: AccountIdDependency, engine: EngineDependency, since: Revision = 0
) -> Response:
    """Return one page of the records that changed after revision `since`."""
    page = await read_page(engine, account_id, since)
    return Response(page, media_type="application/json", headers={"Cache-Control": "no-store"})


@router.post("/sync", responses=describe_errors(UnauthorizedError, SyncConflictError))
async def push_records(
    body: PushRequest, account_id: AccountIdDependency, engine: EngineDependency
) -> PushResponse:
    """Store up to 500 records. On 409 nothing is stored: pull, merge and push again."""
    return await store_records(engine, account_id, body)


@router.websocket("/sync/live")
async def stream_revisions(
    websocket: WebSocket, settings: SettingsDependency, engine: EngineDependency
) -> None:
    await serve_revisions(websocket, settings, engine, websocket.app.state.change_listener)
