from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.moderation.models import ItemSource, ModerationItem
from app.moderation.service import open_flagged_item, purge_expired_records
from app.moderation.text_filter import moderate_text
from app.users.models import User, UserStatus
from tests.schools.factories import create_school
from tests.support.clock import START_TIME
from tests.support.mail import get_queued_mail
from tests.users.factories import create_moderator, create_student

DISTRESS_TEXT = "i want to hurt myself"


def flag_text(
    session: Session, author: User, text: str = DISTRESS_TEXT, now: datetime = START_TIME
) -> ModerationItem:
    item = open_flagged_item(session, ItemSource.GUIDE, author, text, moderate_text(text), now)
    session.commit()
    return item


def get_recipients() -> list[str]:
    return [mail.recipient for mail in get_queued_mail()]


def test_urgent_item_mails_only_the_moderators_of_the_school(session: Session) -> None:
    school = create_school(session)
    moderator = create_moderator(session, school_id=school.id)
    create_moderator(session, school_id=create_school(session).id)
    create_moderator(session)

    flag_text(session, create_student(session, school_id=school.id))

    assert get_recipients() == [moderator.email]


def test_urgent_item_without_a_school_mails_platform_moderators(session: Session) -> None:
    create_moderator(session, school_id=create_school(session).id)
    platform_moderator = create_moderator(session)

    flag_text(session, create_student(session))

    assert get_recipients() == [platform_moderator.email]


def test_platform_is_mailed_when_the_school_has_no_active_moderator(session: Session) -> None:
    school = create_school(session)
    create_moderator(session, school_id=school.id, status=UserStatus.DISABLED)
    platform_moderator = create_moderator(session)

    flag_text(session, create_student(session, school_id=school.id))

    assert get_recipients() == [platform_moderator.email]


def test_alert_contains_neither_the_text_nor_the_author(session: Session) -> None:
    create_moderator(session)

    flag_text(session, create_student(session, display_name="Swift Heron"))

    (mail,) = get_queued_mail()
    content = mail.subject + mail.text + mail.html
    assert DISTRESS_TEXT not in content
    assert "Swift Heron" not in content


def test_item_that_is_not_urgent_sends_no_mail(session: Session) -> None:
    create_moderator(session)

    flag_text(session, create_student(session), "sam@example.com")

    assert get_recipients() == []


def test_one_student_causes_at_most_one_alert_in_15_minutes(session: Session) -> None:
    create_moderator(session)
    author = create_student(session)

    for minutes in (0, 5, 30):
        flag_text(session, author, now=START_TIME + timedelta(minutes=minutes))

    assert len(get_recipients()) == 2


def test_retention_removes_resolved_items_and_keeps_open_ones(session: Session) -> None:
    author = create_student(session)
    open_item = flag_text(session, author)
    flag_text(session, author).resolved_at = START_TIME

    purge_expired_records(session, START_TIME + timedelta(days=366))

    assert session.scalars(select(ModerationItem.id)).all() == [open_item.id]
