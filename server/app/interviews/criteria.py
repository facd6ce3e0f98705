"""One function per criterion. Each rates an answer and quotes the passage that it judged."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum

from app.interviews import cues
from app.interviews.answer_text import AnswerText, find_quote, quote_ending, quote_opening


class Rating(StrEnum):
    MET = "met"
    PARTIAL = "partial"
    MISSING = "missing"


@dataclass(frozen=True)
class Finding:
    label: str
    rating: Rating
    quote: str | None
    advice: str


def rate_situation(answer: AnswerText) -> Finding:
    label = "Situation"
    if quote := find_quote(answer, cues.SITUATION):
        return Finding(label, Rating.MET, quote, "This tells the interviewer when or where it was.")
    if quote := find_quote(answer, cues.VAGUE_SITUATION):
        return Finding(label, Rating.PARTIAL, quote, "Pin this down. When and where was it?")
    advice = "You start without setting the scene. Try opening with “Last term, at…”."
    return Finding(label, Rating.MISSING, quote_opening(answer), advice)


def rate_task(answer: AnswerText) -> Finding:
    label = "Task"
    if quote := find_quote(answer, cues.TASK) or find_quote(answer, cues.GROUP_TASK):
        return Finding(label, Rating.MET, quote, "This makes it clear what needed doing.")
    if quote := find_quote(answer, cues.VAGUE_TASK):
        return Finding(label, Rating.PARTIAL, quote, "There is a goal here. Which part was yours?")
    advice = "After this opening, say what you were trying to do: “My job was to…”."
    return Finding(label, Rating.MISSING, quote_opening(answer), advice)


def rate_action(answer: AnswerText) -> Finding:
    label = "Action"
    if quote := find_quote(answer, cues.OWN_ACTION):
        if len(cues.FURTHER_ACTION.findall(answer.original)) > 1:
            return Finding(label, Rating.MET, quote, "You describe steps that you took yourself.")
        return Finding(label, Rating.PARTIAL, quote, "That is one step. What did you do next?")
    if quote := find_quote(answer, cues.GROUP_ACTION):
        advice = "This is what the group did. Swap “we” for “I” and give your own part."
        return Finding(label, Rating.PARTIAL, quote, advice)
    if quote := find_quote(answer, cues.HYPOTHETICAL_ACTION):
        advice = "This is what you might do. Describe one time that you really did it."
        return Finding(label, Rating.MISSING, quote, advice)
    advice = "No steps of your own stand out. Add two: “I asked…, then I made…”."
    return Finding(label, Rating.MISSING, None, advice)


def rate_result(answer: AnswerText) -> Finding:
    label = "Result"
    if quote := find_quote(answer, cues.RESULT):
        return Finding(label, Rating.MET, quote, "You show what came of it.")
    if quote := find_quote(answer, cues.VAGUE_RESULT):
        return Finding(label, Rating.PARTIAL, quote, "How could you tell? Say what changed.")
    advice = "You stop here. Finish with what changed or what you learned: “In the end…”."
    return Finding(label, Rating.MISSING, quote_ending(answer), advice)


def rate_specifics(answer: AnswerText, expected_count: int) -> Finding:
    label = "Specifics"
    patterns = (cues.DETAIL, cues.PROPER_NOUN)
    details = {
        detail.lower() for pattern in patterns for detail in pattern.findall(answer.original)
    }
    quote = find_quote(answer, cues.DETAIL) or find_quote(answer, cues.PROPER_NOUN)
    if len(details) >= expected_count:
        return Finding(label, Rating.MET, quote, "Details like this make you easy to believe.")
    if details:
        return Finding(label, Rating.PARTIAL, quote, "One good detail. Can you add another?")
    advice = "There are no numbers or names yet. How many? How long? How often?"
    return Finding(label, Rating.MISSING, None, advice)


def rate_length(answer: AnswerText, min_word_count: int, max_word_count: int) -> Finding:
    label = "Length"
    word_count = len(answer.words)
    if word_count > max_word_count:
        advice = f"You used {word_count} words. Trim it to {max_word_count} to hold attention."
        return Finding(label, Rating.PARTIAL, None, advice)
    if word_count >= min_word_count:
        return Finding(label, Rating.MET, None, f"Your {word_count} words are a good length.")
    rating = Rating.PARTIAL if word_count * 2 >= min_word_count else Rating.MISSING
    advice = f"You used {word_count} words. Aim for at least {min_word_count}."
    return Finding(label, rating, None, advice)


def rate_relevance(answer: AnswerText, topic_terms: Sequence[str]) -> Finding:
    label = "On topic"
    if quote := find_quote(answer, cues.compile_terms(topic_terms)):
        return Finding(label, Rating.MET, quote, "This links your story to the question.")
    advice = "The link to the question is hard to spot. Use one of its key words early on."
    return Finding(label, Rating.MISSING, quote_opening(answer), advice)


def rate_preference(answer: AnswerText) -> Finding:
    label = "Clear answer"
    if quote := find_quote(answer, cues.UNCERTAINTY):
        return Finding(label, Rating.PARTIAL, quote, "This sounds unsure. Pick one and back it.")
    if quote := find_quote(answer, cues.PREFERENCE):
        return Finding(label, Rating.MET, quote, "You say plainly what you are like.")
    advice = "Start with a direct answer about you: “I love…” or “I am…”."
    return Finding(label, Rating.MISSING, quote_opening(answer), advice)


def rate_reason(answer: AnswerText) -> Finding:
    if quote := find_quote(answer, cues.REASON):
        return Finding("Reason", Rating.MET, quote, "You explain why, which shows your thinking.")
    advice = "Say why. Try adding “because…” to this."
    return Finding("Reason", Rating.MISSING, quote_opening(answer), advice)


def rate_example(answer: AnswerText) -> Finding:
    if quote := find_quote(answer, cues.EXAMPLE):
        return Finding("Example", Rating.MET, quote, "A real moment backs up what you say.")
    advice = "Follow this with one real moment: “Last week I…”."
    return Finding("Example", Rating.MISSING, quote_ending(answer), advice)


def rate_listening(answer: AnswerText, candidate_names: Sequence[str]) -> Finding:
    label = "Listening"
    if quote := find_quote(answer, cues.DISMISSAL):
        advice = "This would shut someone down. Question the idea and stay kind to the person."
        return Finding(label, Rating.MISSING, quote, advice)
    name_quote = find_quote(answer, cues.compile_terms(candidate_names))
    acknowledgement_quote = find_quote(answer, cues.ACKNOWLEDGEMENT)
    if name_quote and acknowledgement_quote:
        return Finding(label, Rating.MET, acknowledgement_quote, "You show that you heard them.")
    if quote := name_quote or acknowledgement_quote:
        advice = "Use a person's name and say what was good about their point."
        return Finding(label, Rating.PARTIAL, quote, advice)
    advice = f"You go straight to your own view. Try “{candidate_names[0]} has a point…”."
    return Finding(label, Rating.MISSING, quote_opening(answer), advice)


def rate_proposal(answer: AnswerText) -> Finding:
    if quote := find_quote(answer, cues.PROPOSAL):
        return Finding("Your idea", Rating.MET, quote, "You put forward something to act on.")
    advice = "Add a clear idea of your own: “I suggest…”."
    return Finding("Your idea", Rating.MISSING, quote_opening(answer), advice)


def rate_invitation(answer: AnswerText) -> Finding:
    label = "Including others"
    if quote := find_quote(answer, cues.INVITATION):
        return Finding(label, Rating.MET, quote, "A question keeps everyone involved.")
    advice = "The discussion stops here. End with a question for the group."
    return Finding(label, Rating.MISSING, quote_ending(answer), advice)


def rate_next_step(answer: AnswerText) -> Finding:
    if quote := find_quote(answer, cues.NEXT_STEP):
        return Finding("Next step", Rating.MET, quote, "They know what happens next.")
    advice = "After this, say what should happen next, and by when."
    return Finding("Next step", Rating.MISSING, quote_ending(answer), advice)


def rate_sequence(answer: AnswerText) -> Finding:
    label = "Step by step"
    quote = find_quote(answer, cues.SEQUENCE)
    if len(cues.SEQUENCE.findall(answer.original)) > 1:
        return Finding(label, Rating.MET, quote, "Your steps come in a clear order.")
    if quote:
        return Finding(label, Rating.PARTIAL, quote, "Good start. Signpost the next step too.")
    advice = "Walk through it in order: “First…, then…, finally…”."
    return Finding(label, Rating.MISSING, quote_opening(answer), advice)


def rate_key_point(answer: AnswerText, label: str, pattern: re.Pattern[str]) -> Finding:
    if quote := find_quote(answer, pattern):
        return Finding(label, Rating.MET, quote, "The interviewer was listening for this.")
    advice = "This did not come up in your answer. See how the model answer covers it."
    return Finding(label, Rating.MISSING, None, advice)
