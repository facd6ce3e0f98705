"""Runs the API for development, on the loopback interface."""

import os

import uvicorn

from app.core.settings import get_settings


def main() -> None:
    os.environ.setdefault("ENVIRONMENT", "development")
    uvicorn.run(
        "app.main:create_app", factory=True, port=get_settings().api_port, log_level="warning"
    )


if __name__ == "__main__":
    main()
