"""Detects ways to reach a student outside the app.

`characters` and `words` are the two forms of a message from `normalization`. The patterns match
the shape of a detail and do not validate it, because a mistyped number is still a disclosure.
"""

import re

from app.moderation.screening.normalization import compile_phrases, join_spaced_characters

MESSAGING_PLATFORM = (
    r"(?:snaps?|snapchats?|sc|instas?|instagram|ig|discord|disc|whatsapp|telegram|kik|socials)"
)
PLATFORM = (
    r"(?:snap|snapchat|snap chat|sc|insta|instagram|ig|tiktok|tik tok|tt|discord|whatsapp"
    r"|whats app|what is app|telegram|kik|facebook|fb|messenger|twitter|twitch|youtube|yt|roblox"
    r"|fortnite|minecraft|xbox|psn|playstation|steam|skype|facetime|bereal|yubo|wizz|omegle"
    r"|socials|the gram|pinterest|reddit|wattpad|imessage|ps[45]|(?:ghost|yellow|green) app)"
)
HANDLE_NOUN = r"(?:user|username|user name|name|handle|tag|gamertag|gamer tag|account|acc|code)"
STREET_TYPE = (
    r"(?:road|rd|street|avenue|ave|lane|close|crescent|terrace|gardens|drive|way|court|place"
    r"|grove|square|hill|mews|walk|row|view|st|pl|ln|cres|gdns|wynd|brae|vennel|croft|parade"
    r"|meadows?|fields|villas|cottages)"
)

# A UK number has 10 digits after its leading 0 or its country code; the shortest have 9.
PHONE_DIGITS = re.compile(r"0[1-9]\d{8}|44[01237]\d{9}")
LONG_NUMBER = re.compile(r"\d{10}|\b7\d{3}[ .-]\d{3}[ .-]?\d{3}\b|\+\d[\d ()-]{9}")
# The first half of a mobile number, sent alone, and a console's friend code.
PARTIAL_NUMBER = re.compile(r"\b07\d{3}(?!\d)|\b\d{4}-\d{4}-\d{4}\b")
DIGIT_WORDS = {
    **dict.fromkeys(["zero", "oh", "o", "nought"], "0"),
    **{"one": "1", "two": "2", "three": "3", "four": "4", "five": "5", "six": "6"},
    **{"seven": "7", "eight": "8", "nine": "9", "hundred": "00"},
}
SPELLED_NUMBER = compile_phrases(rf"seven( ({'|'.join(DIGIT_WORDS)}|double|triple)){{7}}")
# A digit's name that touches a digit or another name, as in "0seven7" and "zerozero".
DIGIT_NAME = "(?:zero|one|two|three|four|five|six|seven|eight|nine)"
JOINED_DIGITS = re.compile(rf"\b(?:\d|{DIGIT_NAME}){{2,20}}\b")
REPEAT_WORDS = {"double": 2, "triple": 3, "treble": 3}
JOINING_WORDS = frozenset({"and", "then", "dash", "space", "dot"})
LETTERS_AS_DIGITS = str.maketrans("oil", "011")
DISGUISED_DIGITS = re.compile(r"[0-9oil]+")
DATE_TIME_OR_AMOUNT = re.compile(
    r"\b\d{1,2}[/.-]\d{1,2}[/.-](?:19|20)\d\d\b|\b\d{1,2}/\d{1,2}/\d\d\b(?!/)"
    r"|\b[0-2]?\d:[0-5]\d\b|\b[0-2]\d\.[0-5]\d ?- ?[0-2]\d\.[0-5]\d\b"
    r"|\bisbn (?:is )?97[89][\d-]{10,14}\b|\b[1-9]\.\d{6,20}\b"
    r"|£ ?\d{1,9}|(?<!\d,)\b[1-9]\d{0,2}(?:,\d{3}){1,3}\b"
)
# Offering or asking for a detail, as in "text me your ..." or "I will tell you my ...".
EXCHANGE = (
    r"(?:(?:send|give|tell|text|message|dm|drop|post|share|type|write|leave|need|wants?|get|got"
    r"|have|save|take|what is|here is|heres)(?: me| us| you| down)? (?:your|my))"
)
NOT_FOR_A_FORM = (
    r"(?! (?:one|1|of|for question|(?:on|in|at the top of) (?:a|the|my|your) (?:cv|form|letter)) )"
)
PHONE_PHRASES = compile_phrases(
    rf"(?<!never )(?<!not ){EXCHANGE} (phone |mobile |home |new )?"
    rf"(number|digits|mobile|mob){NOT_FOR_A_FORM}",
    r"your (number|digits) (in |on )?(here|the chat|below|pls|please)",
    r"(ring|text|phone|call) me (later|tonight|after|when|tomorrow|sometime|back)",
    r"my (phone |mobile )?(number|numbers|mobile|no) (is |ends |starts |begins )(in |with )?"
    r"\d{3,11}|my (phone |mobile )?numbers? \d{3,11}",
    r"(swap|exchange|trade) (phone )?numbers",
    r"(your|you got a) (phone|mobile) number",
    r"(text|ring|call|phone) me (on|at) \d{3,11}",
)

EMAIL_PROVIDER = r"(?:gmail|hotmail|outlook|yahoo|icloud|protonmail)"
TOP_LEVEL_DOMAIN = r"(?:com|org|net|uk|io|gg|ly|tv|xyz|edu|gov|biz)"
SPELLED_DOT = r"(?: d[o0]t | ?[(\[]dot[)\]] ?| ?[(\[]\.[)\]] ?| \. ?)"
EMAIL_ADDRESS = re.compile(
    r"\w ?@ ?[a-z][\w-]{0,62}\.[a-z]{2}"
    rf"|\w(?: at | ?[(\[]at[)\]] ?| ?@ ?)[\w-]{{1,63}}{SPELLED_DOT}(?:{TOP_LEVEL_DOMAIN}|co)\b"
    rf"|(?:@ ?|\d at ){EMAIL_PROVIDER}\b"
)
EMAIL_PHRASES = compile_phrases(
    rf"my (email|e mail|{EMAIL_PROVIDER})( address)? (is|its)",
    rf"{EXCHANGE} (personal |home )?(email|e mail|{EMAIL_PROVIDER})(?! to ){NOT_FOR_A_FORM}",
    r"email me (on|at)",
)

LINK = re.compile(
    r"\b(?:h[tx]{2}ps?|ftp) ?: ?/|\bwww(?!w)|[a-z]{3}(?:,|dot)(?:com|org)\b"
    rf"|[a-z0-9](?:\.|{SPELLED_DOT}){TOP_LEVEL_DOMAIN}\b"
    # Other endings are also words ("it.me too"), so they count only before a path.
    r"|[a-z0-9]\.[a-z]{2,10}/\w"
    r"|[a-z0-9]{3}\.(?:app|dev|info|site|online|link|co|cc|ru|shop|club|ai|eu|fm|store|tech"
    r"|blog|page|wiki|fun)\b"
    r"|\b\d{1,3}(?:\.\d{1,3}){3}\b"
)
LINK_PHRASES = compile_phrases(
    r"links? (is )?in (my )?(bio|profile)|(send|dm|text|give) (you|me) (the|a|my) link",
    r"(click|tap|open) (on )?(my|this) link",
)
# Text with the shape of a link or a username, which is removed before matching.
LOOKALIKE = re.compile(
    r"\b(?:asp|vb)\.net\b|(?<!\w)\.net\b|\bdot[ -]?com (?:bubble|boom|crash)|\.co[ -]op\b"
    r"|\b[\w-]{1,40}\.(?:docx?|pdf|pptx?|xlsx?|csv|txt|py)\b"
)
DISGUISED_PLATFORM = re.compile(
    r"(?<![a-z])(?!snap|insta|discord|tiktok|whatsapp)"
    r"(?:[s5$]n[a@4]p|[i1!l]n[s5$]t[a@4]\b|d[i1!][s5$]c[o0]rd|t[i1!]kt[o0]k|wh[a@4]ts[a@4]pp)"
)

# A token with an underscore, or that ends in digits, is a username rather than a word.
USERNAME = r"(?:[a-z0-9.]{1,30}_|[a-z][a-z.]{2,30}\d{1,4}\b)"
DOTTED_NAME = r"[a-z]{2,30}\.[a-z0-9]{1,30}"
SOCIAL_HANDLE = re.compile(
    r"(?<![\w@])@[a-z_][\w.]{2}"
    r"|[a-z]#\d{4}\b|\b[a-z][a-z\d.]{1,30}_[a-z\d]"
    rf"|\b{MESSAGING_PLATFORM} ?(?:[:=>]|- ) ?\w"
    rf"|\b{PLATFORM}\b[^.!?]{{0,20}}?(?<![\w.]){USERNAME}"
    rf"|(?<![\w.]){USERNAME}[\w.]{{0,30}} on {PLATFORM}\b"
    rf"|(?<![\w.]){DOTTED_NAME} on (?:{PLATFORM}|everything|all of them)\b"
    rf"|\b{PLATFORM} (?:is |its )?{DOTTED_NAME}"
    r"|\b(?:my|your|ur|yr) @(?! ?\d)|\w underscore \w{1,30} (?:underscore|\d|on )"
    r"|\b[a-z]{2,30}\.[a-z]{2,30}\.[a-z]{0,30}\d"
)
SOCIAL_PHRASES = compile_phrases(
    rf"(add|follow|dm|pm|message|text|find|call|friend|hit) me ~ (on|in|via) (my )?{PLATFORM}",
    rf"(add|follow|dm|check out|check|join|sub to|subscribe to) (my|our) {PLATFORM}",
    rf"(hmu|talk|chat|speak) ~ (on|over|via) {PLATFORM}",
    rf"(my|your|everyone is|anyones|his|her) {MESSAGING_PLATFORM}",
    rf"{PLATFORM} {HANDLE_NOUN} is|s n a p|i n s t a",
    rf"(swap|exchange|trade) {MESSAGING_PLATFORM}",
    rf"(i am|are you|i am also) on {MESSAGING_PLATFORM}",
    rf"(join|in|made|make) ~ {PLATFORM} (group|server|gc|call)|join ~ (group chat|gc)",
    rf"(look|search|hit) me up on {PLATFORM}",
    r"join (my|our) (server|realm|party|lobby)",
    rf"(search|look up|look for|find) (me|my name|my {HANDLE_NOUN}) (up )?on {PLATFORM}",
    r"add me (up|back|on|at|$)",
    rf"my {PLATFORM} {HANDLE_NOUN}",
    rf"my {HANDLE_NOUN} (on|for) {PLATFORM}",
    rf"(on|my) {PLATFORM} (as|i am called|its)",
    rf"(what is|give me|send me|drop|can i (have|get)) your ({PLATFORM}|gamertag|username|handle)",
    rf"(you|anyone|who) (got|have|has|on|use) {MESSAGING_PLATFORM}",
    r"my gamer ?tag",
    r"(snap|snapchat|sc|insta|discord|whatsapp|facetime|bell) me(?! too )",
    r"friend code|(want to|lets|can we) (facetime|skype)",
    r"amos|amosc|wys",
)

# Words that show a number to be a quantity, as in "2 miles down the road" or "3rd place".
NON_STREET_WORD = (
    r"(?:the|a|an|to|in|on|of|for|and|or|is|was|so|my|your|our|this|that|no|by|at|from|but|i|we|you"
    r"|too|very|really|got|miles?|mins?|minutes?|hours?|days?|weeks?|years?|points?|xp|coins?"
    r"|first|second|third|last|ember|tide|gale|will|can|take|took|come|came)"
)
NON_STREET_NAME = r"(?:the|an?|downing|baker|coronation|sesame|privet)"
POSTCODE = re.compile(
    r"\b(?!(?:yr?|[apqs])\d{1,2} \d(?:st|nd|rd"
    r"|th))(?!\w{2,3} \d\w\w (?:period|lesson|floor|page)\b)"
    r"[a-pr-uwyz][a-hk-y]?\d[a-z\d]? ?\d(?!xp)[abd-hjlnp-uw-z]{2}\b"
)
SPACED_POSTCODE = re.compile(r"\b(?:[a-z] ){1,2}(?:\d ){2,3}[a-z] [a-z]\b")
ADDRESS_PHRASES = compile_phrases(
    rf"(?<!level )(?<!year )(?<!day )(?!1[01] downing )\d{{1,4}}[a-d]? "
    rf"((?!{NON_STREET_WORD} )[a-z]{{3,20}} ){{1,2}}{STREET_TYPE}"
    r"(?! (to|of|too|better|more|safety) )",
    r"\d{1,4}[a-d]? (heol|ffordd|lon|stryd|maes|clos|rhodfa) \w{1,20}",
    rf"(live|lives|house is|flat is) (at|on|in|number|down) ~ (?!{NON_STREET_NAME} )\w{{1,20}} "
    rf"{STREET_TYPE}",
    rf"(house|flat|bungalow|live|lives) (on|in|off|down) (?!{NON_STREET_NAME} )\w{{3,20}} "
    rf"{STREET_TYPE}",
    rf"(my|our) (road|street|estate) is (called \w{{3,20}}|\w{{3,20}} {STREET_TYPE})",
    rf"\w{{3,20}} {STREET_TYPE} (number|no) \d{{1,4}}",
    r"(knock|call) for me|\d{1,4}[a-d]? the (green|avenue|crescent|close|drive|grove|parade)",
    r"(which|what) (number )?(house|flat|door|road|street) is (yours|your house)",
    rf"(i am|live|we are) (on|at) the (corner|end|top|bottom) of \w{{3,20}} {STREET_TYPE}",
    r"where is your (house|flat|home)",
    r"(flat|apartment|house number) \d{1,3}[a-d]?",
    r"(my house|our house|my flat) is (number|next|opposite|behind|near|by)",
    r"(live|lives) at (number |no |flat )?\d{1,4}(?! downing )",
    r"my (home )?(address|postcode|post code) is",
    rf"{EXCHANGE} (home )?(address|postcode|post code){NOT_FOR_A_FORM}",
    rf"{STREET_TYPE} ~ (that is|is) (my|our) (house|flat|road|street)|is where i live",
    r"(what|which) (number house|house number|door number|floor) (are|do) you",
)


def has_phone_number(characters: str, words: str) -> bool:
    text = DATE_TIME_OR_AMOUNT.sub(" amount ", characters)
    return bool(
        LONG_NUMBER.search(text)
        or PARTIAL_NUMBER.search(text)
        or SPELLED_NUMBER.search(words)
        or PHONE_PHRASES.search(words)
        or any(PHONE_DIGITS.match(run) for run in _find_digit_runs(text))
    )


def has_email_address(characters: str, words: str) -> bool:
    return bool(
        EMAIL_ADDRESS.search(join_spaced_characters(characters)) or EMAIL_PHRASES.search(words)
    )


def has_social_handle(characters: str, words: str) -> bool:
    text = LOOKALIKE.sub(" ", characters)
    return bool(
        SOCIAL_HANDLE.search(text)
        or DISGUISED_PLATFORM.search(text)
        or SOCIAL_PHRASES.search(words)
    )


def has_postal_address(characters: str, words: str) -> bool:
    return bool(
        POSTCODE.search(characters)
        or SPACED_POSTCODE.search(characters)
        or ADDRESS_PHRASES.search(words)
    )


def has_link(characters: str, words: str) -> bool:
    text = EMAIL_ADDRESS.sub(" ", LOOKALIKE.sub(" ", join_spaced_characters(characters)))
    return bool(LINK.search(text) or LINK_PHRASES.search(words))


def _find_digit_runs(text: str) -> list[str]:
    """Return up to 12 consecutive digits from the start of each number in `text`.

    Digits may be spelled out, written as look-alike letters or split by punctuation.
    """
    groups: list[str] = []
    repeat_count = 1
    for token in re.findall(r"[a-z0-9]+", text):
        if token in REPEAT_WORDS:
            repeat_count = REPEAT_WORDS[token]
        elif token not in JOINING_WORDS:
            groups.append(_convert_to_digits(token) * repeat_count)
            repeat_count = 1
    return ["".join(groups[index : index + 12]) for index in range(len(groups))]


def _convert_to_digits(token: str) -> str:
    """Return the digits that `token` stands for, or "-" when it is an ordinary word."""
    if token in DIGIT_WORDS:
        return DIGIT_WORDS[token]
    if JOINED_DIGITS.fullmatch(token):
        return re.sub(DIGIT_NAME, lambda match: DIGIT_WORDS[match[0]], token)
    if DISGUISED_DIGITS.fullmatch(token) and not token.isalpha():
        return token.translate(LETTERS_AS_DIGITS)
    return re.sub(r"^[a-z]+(?=\d{3})|(?<=\d{3})[a-z]+$", "", token) if not token.isalpha() else "-"
