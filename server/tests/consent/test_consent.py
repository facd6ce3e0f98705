from uuid import UUID

import pytest
from fastapi.testclient import TestClient
from httpx2 import Response
from sqlalchemy import select
from sqlalchemy.orm import Session

from app.consent.service import require_consent, review_waiting_accounts
from app.users.models import User, UserStatus
from tests.support.client import SignIn, UserClient
from tests.support.clock import FakeClock
from tests.support.mail import get_link, get_queued_mail
from tests.users.factories import BIRTH_DATE_AGE_12, PASSWORD, create_student

CHILD_EMAIL = "sam.jones@gmail.com"
PARENT_EMAIL = "parent@example.com"


def sign_up_child(client: TestClient, parent_email: str = PARENT_EMAIL) -> Response:
    body = {
        "birthDate": BIRTH_DATE_AGE_12.isoformat(),
        "password": PASSWORD,
        "email": CHILD_EMAIL,
        "parentEmail": parent_email,
    }
    return client.post("/auth/signup", json=body)


def get_latest_link() -> str:
    return get_link(get_queued_mail()[-1])


def submit_decision(client: TestClient, decision: str, link: str | None = None) -> Response:
    return client.post(link or get_latest_link(), data={"decision": decision})


def get_status(session: Session, user: User) -> UserStatus | None:
    return session.scalar(select(User.status).where(User.id == user.id))


@pytest.fixture
def child(client: TestClient, session: Session, sign_in: SignIn) -> UserClient:
    user_id = UUID(sign_up_child(client).json()["user"]["id"])
    return sign_in(session.get_one(User, user_id))


@pytest.fixture
def paused_child(session: Session, sign_in: SignIn, clock: FakeClock) -> UserClient:
    user = create_student(session, birth_date=BIRTH_DATE_AGE_12)
    require_consent(session, user, clock.now())
    session.commit()
    return sign_in(user)


def test_sign_up_mails_the_parent_and_leaves_the_account_pending(child: UserClient) -> None:
    profile = child.get("/me").json()

    assert (profile["status"], profile["parentEmail"]) == ("pending_consent", PARENT_EMAIL)
    assert [mail.recipient for mail in get_queued_mail()] == [PARENT_EMAIL]


@pytest.mark.parametrize("url", ["/world", "/careers", "/onboarding", "/pins", "/grades"])
def test_a_pending_account_reaches_no_game_data(child: UserClient, url: str) -> None:
    assert child.get(url).json()["code"] == "consent_required"


def test_a_pending_account_cannot_write(child: UserClient) -> None:
    assert child.post("/careers/paramedic/exploration").status_code == 403


@pytest.mark.parametrize("parent_email", ["Sam.Jones@gmail.com", "samjones+mum@googlemail.com"])
def test_the_parents_address_cannot_be_the_childs(
    client: TestClient, session: Session, parent_email: str
) -> None:
    assert sign_up_child(client, parent_email).json()["code"] == "parent_email_is_own"
    assert session.scalar(select(User)) is None


def test_opening_the_link_explains_and_does_not_consent(
    client: TestClient, child: UserClient
) -> None:
    assert "What we collect" in client.get(get_latest_link()).text
    assert child.get("/world").status_code == 403


def test_consent_lets_the_child_play(client: TestClient, child: UserClient) -> None:
    submit_decision(client, "grant")

    assert child.get("/world").status_code == 200


@pytest.mark.usefixtures("child")
def test_the_link_works_once(client: TestClient) -> None:
    link = get_latest_link()
    submit_decision(client, "grant", link)

    assert submit_decision(client, "refuse", link).status_code == 410


@pytest.mark.usefixtures("child")
def test_the_link_expires_after_a_week(client: TestClient, clock: FakeClock) -> None:
    clock.advance(days=7)

    assert submit_decision(client, "grant").status_code == 410


def test_refusal_deletes_a_new_account(
    client: TestClient, session: Session, child: UserClient
) -> None:
    submit_decision(client, "refuse")

    assert get_status(session, child.user) is None


def test_correcting_the_address_replaces_the_link(client: TestClient, child: UserClient) -> None:
    old_link = get_latest_link()

    child.post("/me/consent-request", json={"parentEmail": "carer@example.com"})

    assert get_queued_mail()[-1].recipient == "carer@example.com"
    assert client.get(old_link).status_code == 410


def test_resending_is_limited(child: UserClient) -> None:
    statuses = [child.post("/me/consent-request", json={}).status_code for _ in range(5)]

    assert statuses == [200, 200, 200, 200, 429]


def test_the_withdrawal_link_still_closes_the_account_a_year_later(
    client: TestClient, session: Session, clock: FakeClock, child: UserClient
) -> None:
    submit_decision(client, "grant")
    clock.advance(days=365)
    client.get(get_latest_link())
    assert get_status(session, child.user) == UserStatus.ACTIVE

    client.post(get_latest_link())

    assert get_status(session, child.user) == UserStatus.DISABLED


@pytest.mark.parametrize(("day_count", "expected"), [(13, UserStatus.PENDING_CONSENT), (14, None)])
def test_an_account_never_consented_to_is_purged_after_14_days(
    session: Session,
    clock: FakeClock,
    child: UserClient,
    day_count: int,
    expected: UserStatus | None,
) -> None:
    clock.advance(days=day_count)

    review_waiting_accounts(session, clock.now())

    assert get_status(session, child.user) == expected


def test_a_paused_school_account_survives_refusal_and_the_purge(
    client: TestClient, session: Session, clock: FakeClock, paused_child: UserClient
) -> None:
    paused_child.post("/me/consent-request", json={"parentEmail": PARENT_EMAIL})
    submit_decision(client, "refuse")
    clock.advance(days=60)

    review_waiting_accounts(session, clock.now())

    assert get_status(session, paused_child.user) == UserStatus.PENDING_CONSENT


def test_a_paused_account_resumes_on_the_13th_birthday(
    session: Session, clock: FakeClock, paused_child: UserClient
) -> None:
    clock.set("2027-06-01T03:00Z")

    review_waiting_accounts(session, clock.now())

    assert get_status(session, paused_child.user) == UserStatus.ACTIVE
