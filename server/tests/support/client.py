from collections.abc import Callable
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from fastapi.testclient import TestClient
from httpx2 import Response

from app.core.security import AccessClaims, create_access_token
from app.users.models import User
from tests.support.clock import FakeClock


class UserClient:
    """Calls the API as one user, with a fresh token and the headers of a queued write.

    Requests take the arguments of httpx, such as `json` and `params`, plus `key` and `occurred_at`.
    """

    def __init__(self, client: TestClient, clock: FakeClock, user: User) -> None:
        self.user = user
        self._client = client
        self._clock = clock
        self._claims = AccessClaims(user.id, user.token_version)

    @property
    def access_token(self) -> str:
        return create_access_token(self._claims, self._clock.now())

    def request(
        self,
        method: str,
        url: str,
        *,
        key: UUID | None = None,
        occurred_at: datetime | str | None = None,
        headers: dict[str, str] | None = None,
        **options: Any,
    ) -> Response:
        device_time = occurred_at or self._clock.now()
        default_headers = {
            "Authorization": f"Bearer {self.access_token}",
            "Idempotency-Key": str(key or uuid4()),
            "Occurred-At": device_time if isinstance(device_time, str) else device_time.isoformat(),
        }
        return self._client.request(
            method, url, headers=default_headers | (headers or {}), **options
        )

    def get(self, url: str, **options: Any) -> Response:
        return self.request("GET", url, **options)

    def post(self, url: str, **options: Any) -> Response:
        return self.request("POST", url, **options)

    def put(self, url: str, **options: Any) -> Response:
        return self.request("PUT", url, **options)

    def patch(self, url: str, **options: Any) -> Response:
        return self.request("PATCH", url, **options)

    def delete(self, url: str, **options: Any) -> Response:
        return self.request("DELETE", url, **options)


SignIn = Callable[[User], UserClient]
