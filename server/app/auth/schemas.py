from datetime import date
from typing import Annotated

from pydantic import StringConstraints

from app.auth.rules import AgeBand
from app.core.schemas import ApiModel, RequestModel
from app.profiles.schemas import Profile
from app.users.credentials import EmailAddress, Identifier, NewPassword, Password, Username

SchoolCode = Annotated[str, StringConstraints(min_length=1, max_length=20)]


class Device(RequestModel):
    model: str | None = None
    system_name: str | None = None
    system_version: str | None = None
    app_version: str | None = None

    def format_label(self) -> str:
        return " ".join(value for _, value in self if value)


class AgeCheckRequest(RequestModel):
    birth_date: date


class AgeCheck(ApiModel):
    band: AgeBand


class SchoolLookupRequest(RequestModel):
    code: SchoolCode


class SignupRequest(RequestModel):
    birth_date: date
    password: NewPassword
    email: EmailAddress | None = None
    username: Username | None = None
    school_code: SchoolCode | None = None
    parent_email: EmailAddress | None = None
    device: Device | None = None


class LoginRequest(RequestModel):
    email: Identifier
    password: Password
    device: Device | None = None


class SchoolLoginRequest(RequestModel):
    school_code: SchoolCode
    username: Identifier
    password: Password
    device: Device | None = None


class RefreshRequest(RequestModel):
    refresh_token: Annotated[str, StringConstraints(max_length=1000)]


class PasswordResetRequest(RequestModel):
    email: EmailAddress


class SignInResponse(ApiModel):
    access_token: str
    refresh_token: str
    user: Profile
