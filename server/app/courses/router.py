import threading
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, FastAPI, Query

from app.core.database import DatabaseSession
from app.core.pagination import Page
from app.core.routing import TransactionRoute
from app.courses import details, service
from app.courses.schemas import (
    ComparisonRequest,
    CourseDetail,
    CourseFilters,
    CoursePage,
    CourseSubject,
    StrongestFits,
)
from app.courses.snapshot import preload_snapshot
from app.progression.schemas import WriteResponse
from app.users.dependencies import CurrentUser
from app.writes.dependencies import QueuedWrite


@asynccontextmanager
async def preload_courses(app: FastAPI) -> AsyncIterator[None]:
    thread = threading.Thread(target=preload_snapshot, name="course-preload")
    thread.start()
    yield
    thread.join()


router = APIRouter(tags=["courses"], lifespan=preload_courses, route_class=TransactionRoute)


@router.get("/courses")
def search_courses(
    user: CurrentUser, session: DatabaseSession, filters: Annotated[CourseFilters, Query()]
) -> CoursePage:
    return service.search_courses(session, user, filters)


@router.get("/course-subjects")
def list_course_subjects(user: CurrentUser, session: DatabaseSession) -> Page[CourseSubject]:
    subjects = service.list_subjects(session)
    return Page(items=subjects, total_count=len(subjects))


@router.get("/courses/strongest-fits")
def get_strongest_fits(user: CurrentUser, session: DatabaseSession) -> StrongestFits:
    return service.find_strongest_fits(session, user)


@router.post("/courses/comparisons")
def record_course_comparison(body: ComparisonRequest, write: QueuedWrite) -> WriteResponse:
    reward = details.record_comparison(
        write.session, write.user, body.course_ids, write.occurred_at
    )
    return write.respond(WriteResponse(reward=reward))


@router.get("/courses/{course_id}")
def get_course(course_id: str, user: CurrentUser, session: DatabaseSession) -> CourseDetail:
    return details.get_course_detail(session, user, course_id)


@router.post("/courses/{course_id}/exploration")
def explore_course(course_id: str, write: QueuedWrite) -> WriteResponse:
    reward = details.record_exploration(write.session, write.user, course_id, write.occurred_at)
    return write.respond(WriteResponse(reward=reward))
