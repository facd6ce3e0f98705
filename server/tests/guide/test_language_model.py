from concurrent.futures import ThreadPoolExecutor
from time import sleep

import pytest

from app.core.database import get_engine
from app.guide.prompts import INSTRUCTIONS
from dev.canned_model import CANNED_REPLY, build_completion
from tests.guide.factories import count_remaining, get_reply, send_message


def test_the_request_holds_only_the_message_the_memory_and_catalogue_facts(student, model):
    student.post("/guide/memories", json={"text": "Work by the sea"})
    send_message(student, "An earlier turn about chefs")

    send_message(student, "What do footballers earn?")

    request = model.requests[-1]
    expected_instructions = (
        f"{INSTRUCTIONS}\n\nThe student's saved goals and finished activities:\n"
        "- goal: Work by the sea\n\nLibrary notes:\n"
        "Pay for a footballer varies a lot, and I have no reliable figure for it."
    )
    assert (request.path, request.authorization) == ("/v1/chat/completions", "Bearer test-key")
    assert request.body == {
        "model": "test-model",
        "messages": [
            {"role": "system", "content": expected_instructions},
            {"role": "user", "content": "What do footballers earn?"},
        ],
        "max_tokens": 400,
        "temperature": 0.3,
        "stream": False,
    }


def test_the_reply_has_the_text_of_the_model_and_the_cards_of_the_library(student, model):
    reply = get_reply(student, "What do vets earn?")

    assert (reply["text"], reply["extras"]["cards"][0]["id"]) == (CANNED_REPLY, "vet")


@pytest.mark.parametrize("text", ["Which courses fit my grades?", "Write my personal statement"])
def test_a_final_answer_does_not_call_the_model(student, model, courses, text):
    send_message(student, text)

    assert model.requests == []


def test_output_that_the_text_filter_flags_is_replaced(student, model):
    model.body = build_completion("Ring me on 07700 900123")

    assert "no reliable figure" in get_reply(student, "What do footballers earn?")["text"]


@pytest.mark.parametrize(
    ("status_code", "body"),
    [
        (503, {"error": {"code": 503, "message": "Loading model", "type": "unavailable_error"}}),
        (404, {"error": {"message": "model not found"}}),
        (200, {"choices": []}),
        (200, "not a completion"),
        (200, build_completion(None)),
        (200, build_completion("  ")),
        (200, build_completion("Vets earn", finish_reason="length")),
    ],
)
def test_a_failure_says_that_the_guide_is_resting_and_uses_no_message(
    student, model, status_code, body
):
    model.status_code, model.body = status_code, body

    response = send_message(student, "What do vets earn?")

    assert response.json()["message"] == "The guide is resting, try again soon"
    assert count_remaining(student) == 50


def test_a_timeout_says_that_the_guide_is_resting(student, model):
    model.is_responding.clear()
    model.provider.timeout_seconds = 0.2

    assert send_message(student, "What do vets earn?").json()["code"] == "guide_resting"


def test_no_connection_is_held_while_the_model_works(student, model):
    model.is_responding.clear()
    expected_count = get_engine().pool.checkedout()

    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(send_message, student, "What do vets earn?")
        while not model.requests and not future.done():
            sleep(0.01)
        connection_count = get_engine().pool.checkedout()
        model.is_responding.set()

    assert (connection_count, future.result().status_code) == (expected_count, 200)
