"""The only messages that a UK-wide room accepts. None asks for or gives personal information."""

PHRASES = {
    "hello": "Hi everyone!",
    "go-team": "Let's win the house cup!",
    "well-done": "Well done!",
    "good-luck": "Good luck, everyone!",
    "you-can-do-it": "You've got this!",
    "thanks": "Thank you!",
    "me-too": "Me too!",
    "levelled-up": "I just levelled up!",
    "new-badge": "I earned a new badge!",
    "quests-done": "All my quests are done for today.",
    "found-career": "I found a job I'd never heard of.",
    "high-score": "New high score at Arcade Pier!",
    "try-taster": "The course tasters are worth a go.",
    "try-work-experience": "Try the Work Experience Hub!",
    "started-business": "I've started a business in Startup Bay.",
    "still-deciding": "Still working out what I want to do.",
    "tricky": "That one was tricky!",
    "goodbye": "See you later!",
}
