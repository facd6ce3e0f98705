# Students tick these themselves. An item without `question_id` is about the whole statement.
# The weekly challenge steps through this list in order, so neighbours are about different answers.
- {id: real-opening, question_id: motivation, skill: creativity, title: I open with something only I could write, hint: "A moment, question or problem from your own life."}
- {id: named-topic, question_id: studies, skill: communication, title: I name a topic or project from my studies, hint: Say which piece of work it was and what you did.}
- {id: own-part, question_id: experience, skill: leadership, title: I say what I did myself, hint: 'Swap "we" for "I" where the action was yours.'}
- {id: read-aloud, skill: communication, title: I have read it aloud, hint: Shorten any sentence that leaves you out of breath.}
- {id: explored-further, question_id: motivation, skill: problem_solving, title: I show how I explored the subject, hint: "A book, talk, visit or experiment, and what you made of it."}
- {id: skill-evidence, question_id: studies, skill: communication, title: Each skill comes with proof, hint: Put an example next to every skill that you claim.}
- {id: lesson-learned, question_id: experience, skill: empathy, title: I explain what an experience taught me, hint: Spend as many words on the lesson as on the story.}
- {id: no-stock-phrases, skill: creativity, title: I have cut the stock phrases, hint: 'Look for "passionate", "from a young age" and "in today''s world".'}
- {id: course-link, question_id: motivation, skill: problem_solving, title: I link my interest to the course, hint: Mention a topic that all your choices teach.}
- {id: challenge-met, question_id: studies, skill: resilience, title: I describe something I found hard, hint: Then say what you changed and how it turned out.}
- {id: looking-ahead, question_id: experience, skill: leadership, title: I end by looking ahead, hint: One line on what you are ready for is enough.}
- {id: second-reader, skill: teamwork, title: Someone I trust has read it, hint: Ask what they remember most. Keep the words your own.}
