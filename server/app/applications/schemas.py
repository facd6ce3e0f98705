from app.applications.content import DeadlineContent
from app.applications.rules import ChoiceStatus, OfferReply
from app.core.schemas import ApiModel, RequestModel
from app.courses.schemas import CourseId, CourseSummary


class CourseChoice(ApiModel):
    slot: int
    status: ChoiceStatus
    reply: OfferReply | None
    has_early_deadline: bool
    course: CourseSummary


class ApplicationDeadline(DeadlineContent):
    """`days_left` counts UK dates, and is null without a confirmed date or once it has passed."""

    days_left: int | None
    has_passed: bool


class ApplicationCycle(ApiModel):
    entry_year: int
    is_provisional: bool
    deadlines: list[ApplicationDeadline]


class CourseApplication(ApiModel):
    max_choices: int
    choices: list[CourseChoice]
    likely_entry_year: int | None
    cycles: list[ApplicationCycle]


class ChoiceCreate(RequestModel):
    course_id: CourseId


class ChoiceUpdate(RequestModel):
    status: ChoiceStatus
    reply: OfferReply | None = None
