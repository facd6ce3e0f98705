"""Password hashes, access tokens and single-purpose random tokens."""

import asyncio
import hashlib
import os
import secrets
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache, lru_cache
from typing import Any
from uuid import UUID

import jwt
from passlib.context import CryptContext

from app.core.errors import UnauthorizedError
from app.core.settings import get_settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
JWT_ALGORITHM = "HS256"
TOKEN_HASH_LENGTH = 64

# Hashing is CPU-bound: more threads than cores would only starve other requests.
_hash_executor = ThreadPoolExecutor(os.cpu_count(), thread_name_prefix="password-hash")


class InvalidTokenError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_token", "Please sign in again.")
        self.headers["WWW-Authenticate"] = "Bearer"


@dataclass(frozen=True)
class AccessClaims:
    user_id: UUID
    token_version: int


@cache
def _get_password_context() -> CryptContext:
    return CryptContext(["bcrypt_sha256"], bcrypt_sha256__rounds=get_settings().password_hash_cost)


def compute_password_hash(password: str) -> str:
    """Hash on the calling thread, for commands. Routes await `hash_password`."""
    return _get_password_context().hash(password)


async def hash_password(password: str) -> str:
    """Hash off the event loop. Call it outside a transaction."""
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(_hash_executor, compute_password_hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Check a password. A missing hash takes as long, so timing reveals no accounts."""
    if password_hash is None:
        await hash_password(password)
        return False
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(
        _hash_executor, _get_password_context().verify, password, password_hash
    )


@cache
def _get_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), JWT_ALGORITHM)


def sign_claims(claims: dict[str, Any]) -> str:
    return jwt.encode(claims, _get_signing_key(), JWT_ALGORITHM)


def verify_claims(token: str, required_names: list[str]) -> dict[str, Any]:
    """Check the signature, and that the token is of the kind that has `required_names`."""
    try:
        return jwt.decode(
            token,
            _get_signing_key(),
            algorithms=[JWT_ALGORITHM],
            # PyJWT would compare `exp` with the system clock, not the injected one.
            options={"require": required_names, "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error


def create_access_token(claims: AccessClaims, now: datetime) -> str:
    expires_at = now + ACCESS_TOKEN_LIFETIME
    return sign_claims({"sub": str(claims.user_id), "ver": claims.token_version, "exp": expires_at})


def decode_access_token(token: str, now: datetime) -> AccessClaims:
    claims, expiry_timestamp = _verify_access_token(token)
    if expiry_timestamp <= now.timestamp():
        raise InvalidTokenError
    return claims


# Only valid signatures are cached. Expiry and revocation are checked on every request.
@lru_cache(maxsize=4096)
def _verify_access_token(token: str) -> tuple[AccessClaims, int]:
    payload = verify_claims(token, ["sub", "ver", "exp"])
    return AccessClaims(UUID(payload["sub"]), payload["ver"]), payload["exp"]


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> str:
    """Return the form in which a random token is stored."""
    return hashlib.sha256(token.encode()).hexdigest()
