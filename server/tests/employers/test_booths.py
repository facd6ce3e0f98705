from tests.support.client import UserClient


def test_a_visit_marks_only_that_booth(student: UserClient) -> None:
    student.post("/employers/bbc/visit")

    booths = student.get("/employers").json()["items"]
    assert [booth["id"] for booth in booths if booth["isVisited"]] == ["bbc"]


def test_only_the_first_visit_pays(student: UserClient) -> None:
    rewards = [student.post("/employers/bbc/visit").json()["reward"] for _ in range(2)]

    assert [reward is not None for reward in rewards] == [True, False]


def test_an_unknown_employer_is_not_found(student: UserClient) -> None:
    assert student.post("/employers/nobody/visit").status_code == 404
