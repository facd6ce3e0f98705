from datetime import timedelta
from typing import Any
from uuid import NAMESPACE_URL, uuid4, uuid5

import httpx

from app.core.clock import SystemClock
from app.progression.rules import ACTIVITY_RULES, ActivityKind
from tests.support.processes import TIMEOUT_SECONDS, ApiProcess
from tests.users.factories import PASSWORD

EXPLORATION_XP = ACTIVITY_RULES[ActivityKind.CAREER_EXPLORED].xp


def send_request(api: ApiProcess, method: str, path: str, **options: Any) -> httpx.Response:
    url = f"http://{api.address}{path}"
    return httpx.request(method, url, timeout=TIMEOUT_SECONDS, trust_env=False, **options)


def sign_up(api: ApiProcess, age: int, **fields: str) -> httpx.Response:
    birth_date = SystemClock().now().date() - timedelta(days=366 * age)
    body = {"birthDate": str(birth_date), "email": f"{uuid4().hex}@example.com", **fields}
    response = send_request(api, "POST", "/auth/signup", json={**body, "password": PASSWORD})
    return response.raise_for_status()


class Device:
    """The app of a new student. A repeated write has the same key, as in the app's queue."""

    def __init__(self, api: ApiProcess) -> None:
        self._api = api
        self._headers = {"Authorization": f"Bearer {sign_up(api, age=15).json()['accessToken']}"}

    def explore_career(self, career_id: str) -> httpx.Response:
        path = f"/careers/{career_id}/exploration"
        write_headers = {
            "Idempotency-Key": str(uuid5(NAMESPACE_URL, path)),
            "Occurred-At": SystemClock().now().isoformat(),
        }
        return send_request(self._api, "POST", path, headers=self._headers | write_headers)

    def get_xp(self) -> int:
        world = send_request(self._api, "GET", "/world", headers=self._headers).json()
        return int(world["stats"]["xp"])
