from functools import cache
from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
CONTENT_DIRECTORY = SERVER_DIRECTORY / "content"
ENV_FILE = SERVER_DIRECTORY.parent / ".env"
PLACEHOLDER_SECRET_KEY = "placeholder-secret-key-for-development-only"
MIN_SECRET_KEY_LENGTH = 32


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_file=ENV_FILE, env_ignore_empty=True, extra="ignore")

    environment: Literal["development", "production"] = "production"
    secret_key: SecretStr = SecretStr(PLACEHOLDER_SECRET_KEY)
    database_url: str = "mysql+pymysql://root@127.0.0.1:3306/someday_isles"
    database_pool_size: int = Field(default=10, ge=1, le=30)
    redis_url: str = "redis://127.0.0.1:6379/0"
    api_port: int = 8000
    public_url: str | None = None
    password_hash_cost: int = Field(default=11, ge=4)
    smtp_host: str = "127.0.0.1"
    smtp_port: int = 2525
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str = "Someday Isles <hello@somedayisles.example>"
    language_model_url: str | None = None
    language_model_name: str | None = None
    language_model_api_key: SecretStr | None = None
    # The app gives up after 10 seconds.
    language_model_timeout_seconds: float = Field(default=8, gt=0, le=9)


@cache
def get_settings() -> Settings:
    return Settings()


def build_public_url(path: str) -> str:
    """Return the absolute URL of a server page, for use in mail."""
    settings = get_settings()
    base_url = settings.public_url or f"http://127.0.0.1:{settings.api_port}"
    return base_url.rstrip("/") + path


def check_production_settings(settings: Settings) -> None:
    """Raise RuntimeError when a production API would start with unsafe settings."""
    if settings.environment != "production":
        return
    secret_key = settings.secret_key.get_secret_value()
    if secret_key == PLACEHOLDER_SECRET_KEY or len(secret_key) < MIN_SECRET_KEY_LENGTH:
        raise RuntimeError(
            f"SECRET_KEY must be a random value of at least {MIN_SECRET_KEY_LENGTH} characters "
            "when ENVIRONMENT is production"
        )
    if not (settings.public_url or "").startswith("https://"):
        raise RuntimeError("PUBLIC_URL must be an https:// URL when ENVIRONMENT is production")
