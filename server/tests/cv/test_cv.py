import json

from dev.canned_model import build_completion


def save_profile(student, text, base_revision):
    sections = [{"kind": "profile", "text": text, "entries": []}]
    content = {"layout": "classic", "fullName": "Siân", "contact": "", "sections": sections}
    return student.put("/cv", json={"content": content, "baseRevision": base_revision})


def suggest_wording(student, kind, text):
    return student.post("/cv/suggest", json={"kind": kind, "text": text}).json()


def test_a_saved_cv_is_read_back_with_the_next_revision(student):
    save_profile(student, "C# & <b>art</b>", 0)

    cv = student.get("/cv").json()

    assert (cv["content"]["sections"][0]["text"], cv["revision"]) == ("C# & <b>art</b>", 1)


def test_a_save_from_an_old_revision_gets_409(student):
    save_profile(student, "From the tablet", 0)

    assert save_profile(student, "From the phone", 0).json()["code"] == "revision_conflict"


def test_a_complete_section_pays_once(student):
    text = "I enjoy science and coach a junior team."

    rewards = [save_profile(student, text, revision).json()["reward"] for revision in (0, 1)]

    assert [reward is not None for reward in rewards] == [True, False]


def test_experience_is_reworded_as_lines_that_start_with_a_verb(student):
    text = "i helped out with the kids and stuff. I ran the tuck shop"

    suggestion = suggest_wording(student, "experience", text)

    assert suggestion["text"] == "Helped with the children\nRan the tuck shop"


def test_an_empty_section_gets_blanks_to_fill_in_and_no_claim(student, model):
    suggestion = suggest_wording(student, "skills", "")

    assert (suggestion["text"], model.requests) == ("[A skill]: [a time when you used it]", [])


def test_a_profile_mentions_the_saved_goal(student):
    student.post("/guide/memories", json={"text": "Be an architect"})

    suggestion = suggest_wording(student, "profile", "i like drawing")

    assert suggestion["text"] == "I like drawing. I am working towards a career as an architect."


def test_text_that_needs_no_change_gets_only_tips(student):
    suggestion = suggest_wording(student, "experience", "Served customers")

    assert (suggestion["text"], len(suggestion["tips"])) == (None, 2)


def test_contact_details_stay_out_of_the_request_and_in_the_suggestion(student, model):
    suggestion = suggest_wording(
        student, "profile", "I like drawing.\nsam@example.com 07700 900123"
    )

    assert "example.com" not in json.dumps(model.requests[0].body)
    assert suggestion["text"].endswith("sam@example.com 07700 900123")


def test_a_number_that_the_model_invented_is_discarded(student, model):
    model.body = build_completion("Raised sales by 40%")

    assert (
        suggest_wording(student, "experience", "i worked in a shop")["text"] == "Worked in a shop"
    )


def test_a_model_failure_says_that_the_guide_is_resting(student, model):
    model.status_code = 500

    assert suggest_wording(student, "profile", "I like art")["code"] == "guide_resting"
