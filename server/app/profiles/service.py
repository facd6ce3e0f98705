from datetime import datetime

from sqlalchemy.orm import Session

from app.consent.models import ParentConsent
from app.core.clock import to_uk_date
from app.profiles.schemas import Profile, SchoolIdentity
from app.schools.models import School
from app.users.models import User
from app.users.rules import is_under_13


def build_profile(session: Session, user: User, now: datetime) -> Profile:
    school = session.get(School, user.school_id) if user.school_id else None
    consent = session.get(ParentConsent, user.id)
    return Profile(
        id=user.id,
        role=user.role,
        status=user.status,
        display_name=user.display_name,
        email=user.email,
        username=user.username,
        parent_email=consent.parent_email if consent else None,
        house_id=user.house_id,
        school=SchoolIdentity.model_validate(school) if school else None,
        region_code=user.region_code,
        avatar=user.avatar,
        is_onboarded=user.is_onboarded,
        is_under_13=is_under_13(user.birth_date, to_uk_date(now)),
        must_change_password=user.must_change_password,
    )
