from fastapi import APIRouter
from redis import RedisError
from sqlalchemy import select

from app.core.database import DatabaseSession
from app.core.redis import get_redis
from app.core.routing import TransactionRoute
from app.core.schemas import ApiModel

router = APIRouter(tags=["health"], route_class=TransactionRoute)


class Health(ApiModel):
    is_alive: bool


class Readiness(ApiModel):
    is_redis_reachable: bool


@router.get("/health")
async def get_health() -> Health:
    return Health(is_alive=True)


@router.get("/health/ready")
def get_readiness(session: DatabaseSession) -> Readiness:
    """Answer 503 without MySQL. Redis is only reported, because play continues without it."""
    session.execute(select(1))
    try:
        get_redis().ping()
    except RedisError:
        return Readiness(is_redis_reachable=False)
    return Readiness(is_redis_reachable=True)
