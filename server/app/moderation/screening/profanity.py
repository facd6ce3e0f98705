"""Profanity and slurs: glin-profanity's English list, adjusted for British schools."""

import re

from glin_profanity import Filter

from app.moderation.screening.normalization import join_spaced_characters

# British terms that the list lacks, and common abbreviations.
ADDITIONAL_WORDS = """
    arse arses arsed bellend bellends bint bollock bollocking bugger chav chink clunge dickhead
    dickheads dyke fag fags fck fcking ffs fk fkn fking fkin fuckwit gtfo gyppo knob knobhead mong
    minge minger munter nobhead nonce nonces nudes paedo pedo pikey piss poofter prick pricks
    shag shagging shagged sket skank slag slags slapper spastic spaz tosspot whore horny
    dck fuc pisstake pisshead fuk fuxk fux fvck fook fookin fkr shyt biatch biotch stfu wtaf mofo
    batty bellends bollox cnt dickwad fcked fcker feck fecking fkd fml fuckoff fuckyou fukin fuking
    knobend nob pissoff scrote sht slutty sluts tard tossers twatty whores retards
""".split()  # noqa: SIM905

# The list has few inflections, so each of these stems is added with every suffix.
INFLECTED_STEMS = ("fuck", "shit", "shitt", "wank", "bitch", "cunt", "twat", "bastard", "dick")
SUFFIXES = ("s", "ed", "er", "ers", "in", "ing", "y", "head", "face")

# Listed terms that students use innocently when they talk about school and work.
ALLOWED_WORDS = [
    "big black",
    "bs",
    "butt",
    "dicker",
    "domination",
    "escort",
    "girl on",
    "hard core",
    "hardcore",
    "how to kill",
    "jelly donut",
    "snatch",
    "snowballing",
    "suck",
    "sucks",
    "taste my",
    "tied up",
    "xx",
    "xxx",
]

# Removed before matching. A number is not a word in disguise: 455 must not be read as letters.
INNOCENT_TEXT = re.compile(
    r"\b\d+(?:st|nd|rd|th|k|s|xp)?\b"
    r"|\bsex (?:ed|education|discrimination|cells?)\b|\b(?:same|single|opposite)[ -]sex\b"
    r"|\b(?:blue|great|coal) tits?\b|\bmoby[ -]dick\b|\bmaine coons?\b|\bcum laude\b"
    r"|\bspotted dick\b|\bdick (?:whittington|turpin|van dyke|king[ -]smith)\b"
    r"|\b(?:garden|stone|iron|diamond|wooden) hoe\b|\bhoe (?:for|to|and) (?:a )?"
    r"(?:weed|farm|till|garden|rake|spade)"
    r"|\b(?:finger|pin|skin) prick\b|\b(?:door|volume|gear) knob\b|\bknob of butter\b"
    r"|\b[a-e]{0,3}(?:a\*){1,4}(?:s|[a-e]{1,3})?(?!\w)"
)

WORD_FILTER = Filter(
    {
        "languages": ["english"],
        "custom_words": [
            *ADDITIONAL_WORDS,
            *(stem + suffix for stem in INFLECTED_STEMS for suffix in SUFFIXES),
        ],
        "ignore_words": ALLOWED_WORDS,
        "detect_leetspeak": True,
    }
)

# A word whose letters the writer replaced with asterisks, such as "f***", or cut to one letter.
# A grade (A*) has a single asterisk.
MASKED_WORD = re.compile(
    r"\b[bcfstw][a-z]?\*{2,}|\b(?:f|eff) (?:off|you|u|ur ?self|yourself)\b|\bthe f\W*$"
)

# These roots occur in no ordinary word, so any compound or respelling of one is profane.
PROFANE_ROOT = re.compile(
    r"(?:f|ph)uck|\bf(?:uk(?!u)|uq|ck|kn)|\bwank|\bb[i1]?a?tch(?<!batch)|bollock|\btwat"
    r"|\b(?:bull|dog|dip|horse|ape|gob|bat|holy|oh|no|jack|chicken)?shit(?!ak|tim)|\b(?:dumb|jack|smart|fat)(?:ass|arse)"
    r"|\b(?:kn|n)ob(?:head|jock|end|ber)|\b(?:dik|dic|dck) ?head"
    r"|\b(?:arse|ass)(?:wipe|hat|face|lick)"
    r"|\b(?:fu ck|f uck|fuc k|sh it|bi tch|wan ker|son of a b)\b"
    r"|\b(?:fcuk|fukc|effing|effin\b|c[v0]nts?\b|bell ends?\b|shti\b|b[iy]+sh\b|wnak)"
    r"|\N{REVERSED HAND WITH MIDDLE FINGER EXTENDED}"
)


def has_profanity(characters: str) -> bool:
    text = INNOCENT_TEXT.sub(" ", characters)
    return bool(
        MASKED_WORD.search(text)
        or PROFANE_ROOT.search(join_spaced_characters(text))
        or WORD_FILTER.is_profane(text)
    )
