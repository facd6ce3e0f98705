from uuid import UUID

from app.core.schemas import ApiModel
from app.core.vocabulary import Region
from app.users.avatar import Avatar
from app.users.models import Role, UserStatus


class SchoolIdentity(ApiModel):
    """`code` is the permanent code, which is used to sign in."""

    name: str
    code: str
    region_code: Region


class Profile(ApiModel):
    id: UUID
    role: Role
    status: UserStatus
    display_name: str
    email: str | None
    username: str | None
    parent_email: str | None
    house_id: int | None
    school: SchoolIdentity | None
    region_code: Region | None
    avatar: Avatar
    is_onboarded: bool
    is_under_13: bool
    must_change_password: bool
