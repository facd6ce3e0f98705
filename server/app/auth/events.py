from dataclasses import dataclass
from datetime import datetime

from app.core.signals import Signal
from app.users.models import User


@dataclass(frozen=True)
class CodeSignup:
    """`code` is as the student typed it."""

    user: User
    code: str
    now: datetime


student_joined_by_code = Signal[CodeSignup]()
