from typing import Any

from httpx2 import Response

from tests.support.client import UserClient
from tests.support.clock import FakeClock

LONG_ANSWER = "a" * 400


def save_statement(student: UserClient, base_revision: int = 0, **answers: str) -> Response:
    content = {"motivation": "", "studies": "", "experience": ""} | answers
    return student.put("/statement", json={"content": content, "baseRevision": base_revision})


def write_all_answers(student: UserClient) -> None:
    save_statement(student, motivation=LONG_ANSWER, studies=LONG_ANSWER, experience=LONG_ANSWER)


def get_studio(student: UserClient) -> Any:
    return student.get("/statement/studio").json()


def test_a_new_student_has_an_empty_statement(student: UserClient) -> None:
    assert student.get("/statement").json() == {
        "content": {"motivation": "", "studies": "", "experience": ""},
        "revision": 0,
    }


def test_an_emoji_as_the_4000th_character_is_saved(student: UserClient) -> None:
    text = "a" * 3999 + "\U0001f600"

    save_statement(student, motivation=text)

    assert student.get("/statement").json()["content"]["motivation"] == text


def test_whitespace_and_markup_are_saved_as_typed(student: UserClient) -> None:
    text = " Siân, C# & <b>art</b>\n\n"

    save_statement(student, studies=text)

    assert student.get("/statement").json()["content"]["studies"] == text


def test_the_limit_applies_to_the_three_answers_together(student: UserClient) -> None:
    response = save_statement(student, motivation="a" * 2000, studies="a" * 2000, experience="a")

    assert (response.status_code, response.json()["code"]) == (422, "statement_too_long")


def test_an_edit_of_an_old_revision_conflicts_and_changes_nothing(student: UserClient) -> None:
    for revision in range(5):
        save_statement(student, revision, motivation="From the tablet")

    response = save_statement(student, 3, motivation="From the phone")

    assert response.status_code == 409
    assert student.get("/statement").json()["content"]["motivation"] == "From the tablet"


def test_the_studio_has_six_examples(student: UserClient) -> None:
    assert len(get_studio(student)["examples"]) == 6


def test_every_example_meets_the_length_rules(student: UserClient) -> None:
    for example in get_studio(student)["examples"]:
        lengths = [
            len(" ".join(passage["text"] for passage in passages))
            for passages in example["answers"].values()
        ]
        assert min(lengths) >= 350, example["id"]
        assert sum(lengths) <= 4000, example["id"]


def test_a_rubric_item_pays_once(student: UserClient) -> None:
    write_all_answers(student)
    first_reward = student.put("/statement/rubric/real-opening").json()["reward"]
    student.delete("/statement/rubric/real-opening")

    second_reward = student.put("/statement/rubric/real-opening").json()["reward"]

    assert (first_reward["xp"], second_reward) == (20, None)


def test_a_rubric_item_can_be_unticked(student: UserClient) -> None:
    write_all_answers(student)
    student.put("/statement/rubric/real-opening")

    student.delete("/statement/rubric/real-opening")

    assert get_studio(student)["tickedItemIds"] == []


def test_a_rubric_item_needs_text_in_its_own_answer(student: UserClient) -> None:
    save_statement(student, studies=LONG_ANSWER)

    assert student.put("/statement/rubric/real-opening").json()["code"] == "answer_too_short"


def test_a_challenge_item_also_ticks_the_rubric(student: UserClient) -> None:
    write_all_answers(student)
    item_id = get_studio(student)["challenge"]["itemIds"][0]

    student.put(f"/statement/challenge/{item_id}")

    studio = get_studio(student)
    assert studio["challenge"]["doneItemIds"] == studio["tickedItemIds"] == [item_id]


def test_a_challenge_item_pays_once_a_week(student: UserClient) -> None:
    write_all_answers(student)
    url = f"/statement/challenge/{get_studio(student)['challenge']['itemIds'][0]}"
    student.put(url)

    assert student.put(url).json()["reward"] is None


def test_last_weeks_item_is_refused_this_week(student: UserClient, clock: FakeClock) -> None:
    write_all_answers(student)
    item_id = get_studio(student)["challenge"]["itemIds"][0]
    clock.advance(weeks=1)

    assert student.put(f"/statement/challenge/{item_id}").json()["code"] == "not_in_challenge"


def test_an_offline_tick_counts_in_the_week_it_was_made(
    student: UserClient, clock: FakeClock
) -> None:
    write_all_answers(student)
    item_id = get_studio(student)["challenge"]["itemIds"][0]
    clock.set("2027-01-18T08:00Z")

    response = student.put(f"/statement/challenge/{item_id}", occurred_at="2027-01-17T20:00:00Z")

    assert response.json()["reward"] is not None
