"""Valid bodies, for the routes that validate a body before they check the caller or the record."""

from typing import Any

from tests.users.factories import PASSWORD

PRIVATE_TEXT = "Marzipan telescope"
ROSTER = {"text": "First name,Last name,Date of birth\nAda,Quill,21/11/2012"}
NEW_ID = "7f3c1d52-8a44-4b0e-9d51-2c6f0e9b7a13"

VALID_BODIES: dict[str, dict[str, Any]] = {
    "answerModerationQuestion": {"text": "Yes, you can."},
    "assignStudent": {"classId": NEW_ID},
    "changePassword": {"password": PASSWORD, "newPassword": "another-long-password"},
    "createClassQuest": {
        "activity": {"kind": "career_explored"},
        "dueOn": "2027-01-20",
        "rewardSize": "small",
    },
    "createLetter": {"answers": {"hope": {"text": PRIVATE_TEXT}}},
    "decideModerationItem": {"decision": "hide"},
    "importRoster": ROSTER,
    "muteItemAuthor": {"period": "hour"},
    "previewRoster": ROSTER,
    "renameClass": {"name": "9 Oak"},
    "renameStudent": {"firstName": "Ada", "lastName": "Quill"},
    "reportChatMessage": {"reason": "unkind"},
    "requestAccountDeletion": {"password": PASSWORD},
    "saveApprenticeshipApplication": {
        "reference": None,
        "title": PRIVATE_TEXT,
        "employer": "A workshop",
        "stage": "interested",
        "closingDate": None,
        "notes": PRIVATE_TEXT,
    },
    "savePassportEntry": {
        "category": "club",
        "skill": "empathy",
        "title": PRIVATE_TEXT,
        "note": PRIVATE_TEXT,
    },
    "savePin": {"kind": "note", "text": PRIVATE_TEXT},
    "savePlacement": {
        "organisation": PRIVATE_TEXT,
        "role": "Assistant",
        "startedOn": "2026-07-06",
        "dayCount": 5,
        "skill": "empathy",
        "reflection": PRIVATE_TEXT,
    },
    "sendChatMessage": {"clientId": NEW_ID, "text": "Hello"},
    "sendGuideMessage": {"text": "What does a vet do?"},
    "setChatReaction": {"kind": "like"},
    "suggestCvWording": {"kind": "profile", "text": "i like fixing bikes"},
}
