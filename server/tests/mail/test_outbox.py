from collections.abc import Iterator
from pathlib import Path

import pytest
from aiosmtpd.controller import Controller
from sqlalchemy.orm import Session

from app.core.settings import Settings
from app.integrations.mail import SmtpMailSender
from app.mail.delivery import deliver_due_mail, deliver_mail
from app.mail.service import MailLink, queue_mail
from dev.mail_sink import MailFileWriter
from tests.support.clock import FakeClock
from tests.support.mail import get_queued_mail
from tests.support.outages import reserve_closed_port

LINK_URL = f"https://example.com/consent/{'a' * 90}"


def create_sender(port: int) -> SmtpMailSender:
    return SmtpMailSender(Settings(smtp_host="127.0.0.1", smtp_port=port, smtp_username=None))


@pytest.fixture
def sender(tmp_path: Path) -> Iterator[SmtpMailSender]:
    """Sends to a real SMTP server, which writes each mail to `tmp_path`."""
    with reserve_closed_port() as port:
        controller = Controller(MailFileWriter(tmp_path), "127.0.0.1", port)
    controller.start()
    yield create_sender(port)
    controller.stop()


@pytest.fixture
def mail_id(session: Session) -> int:
    queue_mail(
        session,
        recipient="parent@example.com",
        subject="Hello",
        paragraphs=["Siân <b>says</b> hi"],
        link=MailLink("Open", LINK_URL),
    )
    session.commit()
    return get_queued_mail()[0].id


def test_mail_arrives_with_its_text_and_link(
    mail_id: int, sender: SmtpMailSender, clock: FakeClock, tmp_path: Path
) -> None:
    deliver_mail(mail_id, sender, clock.now())

    (path,) = tmp_path.iterdir()
    assert f"Siân <b>says</b> hi\n\nOpen:\n{LINK_URL}" in path.read_text(encoding="utf-8")


@pytest.mark.usefixtures("mail_id")
def test_text_is_escaped_in_the_html_part() -> None:
    assert "&lt;b&gt;says" in get_queued_mail()[0].html


def test_the_task_and_the_sweep_send_a_mail_once(
    mail_id: int, sender: SmtpMailSender, clock: FakeClock, tmp_path: Path
) -> None:
    deliver_due_mail(sender, clock.now())
    deliver_mail(mail_id, sender, clock.now())

    assert (len(list(tmp_path.iterdir())), get_queued_mail()) == (1, [])


def test_mail_waits_while_smtp_is_down_and_is_sent_after_the_delay(
    mail_id: int, sender: SmtpMailSender, clock: FakeClock
) -> None:
    with reserve_closed_port() as port:
        retry_delay = deliver_mail(mail_id, create_sender(port), clock.now())
    assert retry_delay is not None

    deliver_due_mail(sender, clock.now())
    assert len(get_queued_mail()) == 1

    deliver_due_mail(sender, clock.now() + retry_delay)
    assert get_queued_mail() == []
