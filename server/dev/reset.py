"""Deletes the database and Redis keys that the settings name, then prepares them again."""

from app.core.provisioning import drop_database
from app.core.redis import build_key, get_redis
from dev import prepare


def main() -> None:
    prepare.connect_to_services()
    drop_database()
    redis = get_redis()
    for key in redis.scan_iter(match=build_key("*")):
        redis.delete(key)
    prepare.main()


if __name__ == "__main__":
    main()
