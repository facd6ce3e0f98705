from datetime import datetime
from typing import Any

from app.auth.schemas import Device
from app.core.schemas import ApiModel, RequestModel
from app.core.vocabulary import Region
from app.onboarding.schemas import RegionOption
from app.users.credentials import NewPassword, Password


class AccountSettings(ApiModel):
    region_code: Region | None
    is_hidden_from_leaderboards: bool
    regions: list[RegionOption]


class AccountSettingsChange(RequestModel):
    """An omitted field keeps its value."""

    region_code: Region | None = None
    is_hidden_from_leaderboards: bool | None = None


class PasswordChange(RequestModel):
    password: Password
    new_password: NewPassword
    device: Device | None = None


class DeletionRequest(RequestModel):
    password: Password


class AccountExport(ApiModel):
    exported_at: datetime
    records: dict[str, list[dict[str, Any]]]
