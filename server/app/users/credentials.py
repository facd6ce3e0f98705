"""Request field types for email addresses, usernames and passwords."""

import re
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, StringConstraints

from app.users.models import EMAIL_LENGTH, USERNAME_LENGTH

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
MIN_USERNAME_LENGTH = 3


def normalize_email(value: str) -> str:
    try:
        address = validate_email(value, allow_smtputf8=False, check_deliverability=False)
    except EmailNotValidError as error:
        raise ValueError("Enter an email address like name@example.com.") from error
    return address.ascii_email or address.normalized


def check_username(value: str) -> str:
    if not re.fullmatch(r"[a-z0-9._-]+", value):
        raise ValueError("Use only letters, numbers, dots and dashes, with no spaces.")
    return value


# An email address or username as typed at sign-in, where its format is not checked.
Identifier = Annotated[
    str,
    StringConstraints(strip_whitespace=True, to_lower=True, min_length=1, max_length=EMAIL_LENGTH),
]
EmailAddress = Annotated[Identifier, AfterValidator(normalize_email)]
Username = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        to_lower=True,
        min_length=MIN_USERNAME_LENGTH,
        max_length=USERNAME_LENGTH,
    ),
    AfterValidator(check_username),
]
Password = Annotated[str, StringConstraints(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[
    str, StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
]
