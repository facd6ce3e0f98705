"""The socket protocol.

The client sends `{"token": "<access token>"}`, which keeps the token out of URLs and logs. The
server answers `{"type": "ready"}` and then sends events. It ignores further client messages.
"""

import asyncio
from collections.abc import Callable, Collection
from contextlib import suppress
from datetime import datetime

import anyio
from fastapi import WebSocket, WebSocketDisconnect
from pydantic import BaseModel, ValidationError
from sqlalchemy.orm import Session

from app.core.clock import get_now
from app.core.database import run_in_transaction
from app.core.errors import AppError, UnauthorizedError
from app.core.security import AccessClaims, InvalidTokenError, decode_access_token
from app.realtime.hub import CloseCode, Hub, Subscriber
from app.realtime.publishing import build_user_topic
from app.users.models import User
from app.users.service import authenticate_user, authorize_user

AUTHENTICATION_TIMEOUT_SECONDS = 10

# Returns the topics that an active user may receive, or raises an AppError.
TopicSelector = Callable[[Session, User, datetime], Collection[str]]


class Authentication(BaseModel):
    token: str


async def serve_socket(websocket: WebSocket, select_topics: TopicSelector) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            close_code = await _run_session(websocket, select_topics)
        except UnauthorizedError:
            close_code = CloseCode.UNAUTHORIZED
        except AppError:
            close_code = CloseCode.FORBIDDEN
        if close_code is not None:
            await websocket.close(close_code)


async def _run_session(websocket: WebSocket, select_topics: TopicSelector) -> CloseCode | None:
    """Return the code to close with, or None when the client has disconnected."""
    token = await _receive_token(websocket)
    now = await get_now(websocket)
    claims = decode_access_token(token, now)
    hub: Hub = websocket.app.state.hub
    if not await hub.connect():
        return CloseCode.TRY_AGAIN_LATER
    subscriber = Subscriber(claims.user_id)
    # Subscribed before authorising, so that a revocation in between is not missed.
    hub.subscribe(subscriber, [build_user_topic(claims.user_id)])
    try:
        hub.subscribe(subscriber, await run_in_transaction(_authorize, claims, select_topics, now))
        await websocket.send_json({"type": "ready"})
        return await _forward_events(websocket, subscriber)
    finally:
        hub.unsubscribe(subscriber)


async def _receive_token(websocket: WebSocket) -> str:
    try:
        message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return Authentication.model_validate_json(message.get("text") or "").token
    except (TimeoutError, ValidationError) as error:
        raise InvalidTokenError from error


def _authorize(
    session: Session, claims: AccessClaims, select_topics: TopicSelector, now: datetime
) -> Collection[str]:
    return select_topics(session, authorize_user(authenticate_user(session, claims)), now)


async def _forward_events(websocket: WebSocket, subscriber: Subscriber) -> CloseCode | None:
    close_code = None
    async with anyio.create_task_group() as task_group:

        async def cancel_on_disconnect() -> None:
            while (await websocket.receive())["type"] != "websocket.disconnect":
                pass
            task_group.cancel_scope.cancel()

        task_group.start_soon(cancel_on_disconnect)
        with suppress(WebSocketDisconnect):
            while isinstance(item := await subscriber.queue.get(), str):
                await websocket.send_text(item)
            close_code = item
        task_group.cancel_scope.cancel()
    return close_code
