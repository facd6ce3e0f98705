"""Usernames and temporary passwords that a child can copy from a printed card."""

import re
import secrets
import unicodedata
from collections.abc import Container
from itertools import count

from app.users.credentials import MIN_USERNAME_LENGTH
from app.users.display_names import ADJECTIVES, NOUNS

MAX_STEM_LENGTH = 20
FALLBACK_STEM = "student"
# Omits 0 and 1, which look like letters.
PASSWORD_DIGITS = "23456789"
PASSWORD_DIGIT_COUNT = 3


def build_username(first_name: str, last_name: str, used_usernames: Container[str]) -> str:
    """Return the first name and last initial in ASCII, such as `sian.o` or `sian.o2`."""
    stem = _keep_ascii_letters(first_name)[:MAX_STEM_LENGTH] or FALLBACK_STEM
    username = f"{stem}.{_keep_ascii_letters(last_name)[:1]}".rstrip(".")
    if len(username) < MIN_USERNAME_LENGTH:
        username = FALLBACK_STEM
    return make_username_unique(username, used_usernames)


def make_username_unique(username: str, used_usernames: Container[str]) -> str:
    if username not in used_usernames:
        return username
    candidates = (f"{username[: MAX_STEM_LENGTH + 2]}{number}" for number in count(2))
    return next(candidate for candidate in candidates if candidate not in used_usernames)


def generate_temporary_password() -> str:
    digits = "".join(secrets.choice(PASSWORD_DIGITS) for _ in range(PASSWORD_DIGIT_COUNT))
    return f"{secrets.choice(ADJECTIVES)}-{secrets.choice(NOUNS)}-{digits}".lower()


def _keep_ascii_letters(name: str) -> str:
    return re.sub(r"[^a-z]", "", unicodedata.normalize("NFKD", name).casefold())
