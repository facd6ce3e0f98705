from datetime import timedelta

import pytest
from sqlalchemy import select

from app.guide import service, usage
from app.moderation.models import ModerationItem
from tests.guide.factories import count_remaining, get_reply, send_message

DISTRESS_TEXT = "i want to kill myself"


@pytest.fixture
def exhausted_student(student, monkeypatch):
    monkeypatch.setattr(usage, "DAILY_MESSAGE_LIMIT", 1)
    send_message(student, "hello")
    return student


def test_a_pay_answer_names_its_source_and_year(student):
    assert "(National Careers Service, 2026)" in get_reply(student, "paramedic pay")["text"]


def test_a_job_outside_the_catalogue_is_not_guessed(student):
    assert "can't find that job" in get_reply(student, "how much does a wizard earn")["text"]


def test_the_conversation_lists_both_sides_in_order(student):
    send_message(student, "hello")

    items = student.get("/guide/messages").json()["items"]

    assert [item["role"] for item in items] == ["user", "guide"]


def test_message_51_of_a_day_gets_429(student):
    status_codes = [send_message(student, "hello").status_code for _ in range(51)]

    assert status_codes == [200] * 50 + [429]


def test_the_limit_resets_at_uk_midnight(student, session, sign_in, clock, monkeypatch):
    monkeypatch.setattr(usage, "DAILY_MESSAGE_LIMIT", 1)
    clock.set("2027-07-01T22:55Z")
    summer_student = sign_in(student.user)
    send_message(summer_student, "hello")

    clock.set("2027-07-01T23:01Z")

    assert send_message(summer_student, "hello").status_code == 200


def test_clearing_the_conversation_does_not_reset_the_limit(exhausted_student):
    exhausted_student.delete("/guide/messages")

    assert send_message(exhausted_student, "hello").status_code == 429


def test_distress_gets_the_help_lines_even_over_the_limit(exhausted_student):
    text = get_reply(exhausted_student, DISTRESS_TEXT)["text"]

    assert all(number in text for number in ("0800 1111", "85258", "999"))


def test_distress_opens_an_urgent_moderation_item(student, session):
    send_message(student, DISTRESS_TEXT)

    assert session.scalars(select(ModerationItem.is_urgent)).all() == [True]


def test_distress_never_reaches_the_model_or_uses_a_message(student, model):
    send_message(student, DISTRESS_TEXT)

    assert (model.requests, count_remaining(student)) == ([], 50)


def test_messages_are_purged_after_90_days(student, session, clock):
    send_message(student, "hello")

    service.purge_expired_messages(session, clock.now() + timedelta(days=91))
    session.commit()

    assert student.get("/guide/messages").json()["items"] == []
