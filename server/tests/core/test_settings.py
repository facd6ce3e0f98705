import pytest
from fastapi.testclient import TestClient
from pydantic import SecretStr

from app.core.settings import (
    PLACEHOLDER_SECRET_KEY,
    Settings,
    check_production_settings,
    get_settings,
)
from app.main import create_app

SECRET_KEY = SecretStr("k" * 32)


@pytest.mark.parametrize("secret_key", [PLACEHOLDER_SECRET_KEY, "changeme"])
def test_production_refuses_to_start_with_a_placeholder_secret(
    monkeypatch: pytest.MonkeyPatch, secret_key: str
) -> None:
    monkeypatch.setattr(get_settings(), "environment", "production")
    monkeypatch.setattr(get_settings(), "secret_key", SecretStr(secret_key))

    with pytest.raises(RuntimeError, match="SECRET_KEY"), TestClient(create_app()):
        pass


def test_production_refuses_plain_http_links() -> None:
    settings = Settings(environment="production", secret_key=SECRET_KEY, public_url="http://a.uk")

    with pytest.raises(RuntimeError, match="PUBLIC_URL"):
        check_production_settings(settings)


def test_production_accepts_a_long_secret_and_https() -> None:
    settings = Settings(environment="production", secret_key=SECRET_KEY, public_url="https://a.uk")

    check_production_settings(settings)
