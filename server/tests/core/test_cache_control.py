from fastapi import FastAPI, Response
from fastapi.testclient import TestClient

from app.core.cache_control import NoStoreMiddleware


def get_cache_policy(route_headers):
    app = FastAPI()
    app.add_middleware(NoStoreMiddleware)
    app.get("/")(lambda: Response(headers=route_headers))
    return TestClient(app).get("/").headers["Cache-Control"]


def test_a_response_without_a_policy_is_not_stored():
    assert get_cache_policy({}) == "no-store"


def test_a_route_keeps_its_own_policy():
    assert get_cache_policy({"Cache-Control": "max-age=60"}) == "max-age=60"
