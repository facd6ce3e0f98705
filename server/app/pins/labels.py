from collections.abc import Callable
from dataclasses import dataclass

from sqlalchemy.orm import Session

from app.careers.service import get_career, get_sector_names
from app.courses.snapshot import get_snapshot
from app.pins.models import PinKind
from app.pins.schemas import PinRequest


@dataclass(frozen=True)
class PinLabel:
    ref_id: str | None
    title: str
    subtitle: str
    art: str


def build_career_label(session: Session, career_id: str) -> PinLabel:
    career = get_career(session, career_id)
    return PinLabel(career.id, career.title, get_sector_names(session)[career.sector], career.art)


def build_course_label(session: Session, course_id: str) -> PinLabel:
    snapshot = get_snapshot(session)
    course = snapshot.get_listing(course_id)
    return PinLabel(course.id, course.title, course.provider_name, snapshot.get_art(course))


# Each function raises NotFoundError for an unknown id.
CATALOGUE_LABEL_BUILDERS: dict[PinKind, Callable[[Session, str], PinLabel]] = {
    PinKind.CAREER: build_career_label,
    PinKind.COURSE: build_course_label,
}


def build_label(session: Session, request: PinRequest) -> PinLabel:
    if request.kind == PinKind.NOTE:
        return PinLabel(ref_id=None, title=request.text or "", subtitle="Note", art="memo")
    return CATALOGUE_LABEL_BUILDERS[request.kind](session, request.ref_id or "")
