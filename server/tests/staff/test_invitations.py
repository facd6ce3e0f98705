import pytest
from fastapi.testclient import TestClient
from httpx2 import Response
from sqlalchemy import select
from sqlalchemy.orm import Session
from typer.testing import CliRunner

from app.cli import cli
from app.schools.models import School
from app.staff.invitations import invite_staff
from app.users.models import Role
from tests.schools.factories import create_school
from tests.support.clock import START_TIME, FakeClock
from tests.support.mail import get_link, get_queued_mail
from tests.users.factories import PASSWORD, create_student

EMAIL = "okafor@example.com"
CREATE_SCHOOL = ["schools", "create", "Ysgol Glan", "--region", "wales"]


def invite_teacher(session: Session) -> str:
    invite_staff(session, EMAIL, Role.TEACHER, create_school(session), START_TIME)
    session.commit()
    return get_link(get_queued_mail()[-1])


def submit_form(client: TestClient, link: str, name: str = "Ms Okafor") -> Response:
    return client.post(link, data={"name": name, "password": PASSWORD, "confirmation": PASSWORD})


def test_an_accepted_invitation_signs_in_as_staff(session: Session, client: TestClient) -> None:
    submit_form(client, invite_teacher(session))

    user = client.post("/auth/login", json={"email": EMAIL, "password": PASSWORD}).json()["user"]

    assert (user["role"], user["displayName"]) == ("teacher", "Ms Okafor")
    assert user["school"]["name"] == "Harbour Academy"


def test_a_link_works_once(session: Session, client: TestClient) -> None:
    link = invite_teacher(session)

    assert [submit_form(client, link).status_code for _ in range(2)] == [200, 410]


def test_a_link_expires(session: Session, client: TestClient, clock: FakeClock) -> None:
    link = invite_teacher(session)
    clock.advance(days=7)

    assert client.get(link).status_code == 410


def test_a_new_invitation_replaces_the_last(session: Session, client: TestClient) -> None:
    links = [invite_teacher(session), invite_teacher(session)]

    assert [client.get(link).status_code for link in links] == [410, 200]


def test_a_link_never_promotes_an_existing_account(session: Session, client: TestClient) -> None:
    link = invite_teacher(session)
    create_student(session, email=EMAIL)

    assert submit_form(client, link).status_code == 410


def test_a_refused_name_is_shown_again_as_text(session: Session, client: TestClient) -> None:
    response = submit_form(client, invite_teacher(session), "<b>" * 30)

    assert response.status_code == 422
    assert "&lt;b&gt;" in response.text


def test_creating_a_school_invites_its_moderator(session: Session) -> None:
    result = CliRunner().invoke(cli, [*CREATE_SCHOOL, "--moderator-email", EMAIL])

    (mail,) = get_queued_mail()
    assert session.scalars(select(School)).one().code in result.stdout
    assert "moderator for Ysgol Glan" in mail.text


@pytest.mark.parametrize("options", [[], ["--moderator-email", "nobody"]])
def test_a_school_needs_a_moderators_address(session: Session, options: list[str]) -> None:
    result = CliRunner().invoke(cli, [*CREATE_SCHOOL, *options])

    assert result.exit_code == 2
    assert session.scalar(select(School)) is None


def test_the_command_invites_a_teacher(session: Session) -> None:
    code = create_school(session).code

    CliRunner().invoke(cli, ["staff", "invite", EMAIL, "--role", "teacher", "--school", code])

    assert [mail.recipient for mail in get_queued_mail()] == [EMAIL]


@pytest.mark.usefixtures("database")
@pytest.mark.parametrize(
    "options",
    [
        ["--role", "moderator"],
        ["--role", "teacher", "--platform"],
        ["--role", "student", "--platform"],
        ["--role", "teacher", "--school", "ZZZZZZ"],
    ],
)
def test_the_command_refuses_an_unclear_scope(options: list[str]) -> None:
    result = CliRunner().invoke(cli, ["staff", "invite", EMAIL, *options])

    assert (result.exit_code, get_queued_mail()) == (2, [])
