"""The phrases that signal each part of an answer, including common spellings by children."""

import re
from collections.abc import Iterable


def compile_phrases(*phrases: str) -> re.Pattern[str]:
    """Match any of `phrases` as whole words. An apostrophe may be curly or absent."""
    alternatives = "|".join(phrases).replace("'", "['’]?")
    return re.compile(rf"\b(?:{alternatives})\b", re.IGNORECASE)


def compile_terms(terms: Iterable[str]) -> re.Pattern[str]:
    """Match any word that starts with one of `terms`. A number must match whole."""
    alternatives = (re.escape(term) + (r"(?!\d)" if term[-1].isdigit() else "") for term in terms)
    return re.compile(rf"(?<!\w)(?:{'|'.join(alternatives)})", re.IGNORECASE)


_MONTH = "january|february|march|april|may|june|july|august|september|october|november|december"
_WEEKDAY = "(?:mon|tues|wednes|thurs|fri|satur|sun)day"
_PERIOD = (
    f"{_MONTH}|{_WEEKDAY}|day|night|week|weekend|month|term|year|season|holidays?"
    "|spring|summer|autumn|winter|christmas|easter|eid|diwali|half term"
)
_PAST_VERB = (
    "[a-z]{2,}ed|began|bought|broke|brought|built|came up|chose|cut|did|drew|found|gave|got|held"
    "|kept|led|made|met|put|ran|rang|read|sat|sent|set|sold|spent|split|spoke|stood|taught|told"
    "|took|went|wrote"
)
_STATE_VERB = "wanted|needed|liked|loved|hated|enjoyed|learned|failed|realised|need|used to"
_ADVERB = "(?:(?:also|then|just|first|even|[a-z]+ly) )?"
_ACTION_VERB = f"{_ADVERB}(?!(?:{_STATE_VERB})\\b)(?:{_PAST_VERB})"

SITUATION = compile_phrases(
    f"(?:last|this|one|in|over the|in the|at|on) (?:{_PERIOD})",
    r"(?:year|yr|y) ?\d+",
    "when (?:i was|we were|my|our)|during|ago|yesterday|one time|recently",
    "(?:at|in) (?:my|our) [a-z]+|at (?:school|home|work|scouts|guides|cadets|camp)",
    "in (?:maths|english|science|history|geography|drama|art|music|pe|dt|computing|class)",
    "(?:after|before) school|on (?:holiday|a trip)",
    "(?:at|for|before|in) (?:the|a) (?:[a-z]+ )?(?:match|show|final|club|lesson|competition|trip)",
)
VAGUE_SITUATION = compile_phrases("once|when|there was|sometimes|always|usually")
TASK = compile_phrases(
    "(?:my|our|the) (?:job|role|task|aim|goal|target|challenge|responsibility|part)",
    "i (?:had to|needed|wanted)",
    "i was (?:asked|responsible|in charge|chosen|picked|meant|supposed|the [a-z]+)",
    "(?:asked|told) (?:me|us) (?:to|if)|asked if i|(?:up|down) to me|i was trying to",
)
GROUP_TASK = compile_phrases("(?:we|our [a-z]+) (?:had|needed|wanted) to")
VAGUE_TASK = compile_phrases("had to|needed|problem|trying to|supposed to")
OWN_ACTION = compile_phrases(f"i {_ACTION_VERB}")
FURTHER_ACTION = compile_phrases(f"(?:i|and|then) {_ACTION_VERB}")
GROUP_ACTION = compile_phrases(f"we (?:all )?{_ACTION_VERB}")
HYPOTHETICAL_ACTION = compile_phrases("i would|i will|i'd|i always|i usually")
RESULT = compile_phrases(
    "as a result|in the end|(?:which|this|that) meant|eventually|ended up|afterwards|since then",
    "(?:i|we) (?:learned|learnt|realised|won|raised|passed|managed|achieved)|taught me",
    "now (?:i|we|he|she|they|it|my|our)|(?:i|we|he|she|they) (?:can )?now",
    "we (?:came|got|finished) (?:first|second|third|top|full|[0-9][a-z0-9]*)",
    "(?:which|that|it) (?:saved|helped|fixed|solved|made)|turned out|paid off|thanked me",
    "said (?:it|that|i|we) (?:was|were|had)|(?:was|felt) (?:really |so |very )?(?:proud|pleased)",
)
VAGUE_RESULT = compile_phrases(
    "went (?:well|ok|okay|fine)|it was (?:good|great|fun|fine)|it worked"
)
DETAIL = compile_phrases(
    r"\d[\w.,]*",
    "two|three|four|five|six|seven|eight|nine|ten|twelve|twenty|fifty|hundred|twice",
    _MONTH.replace("|may", ""),
    _WEEKDAY,
)
PROPER_NOUN = re.compile(r"(?<=[a-z,] )[A-Z][a-z]{2,}")

PREFERENCE = compile_phrases(
    "i (?:really |most |just |usually |always )?(?:love|like|enjoy|prefer|tend|feel|find|am|get)",
    "i'm|i'd rather|i would (?:rather|say)|my favourite|would say|(?:gives|makes|keeps) me",
    "(?:come to|ask|call|describe) me|(?:feels|comes) (?:natural|naturally|easy|easily)|my best",
)
UNCERTAINTY = compile_phrases("don't know|dunno|idk|not sure|maybe|i guess|whatever|don't mind")
REASON = compile_phrases(
    "(?:because|becuase|becos|cause|cos|coz|bc|since|so that|otherwise|as it|as i|as they)"
    r"(?: \S+){2} \w+",
    "(?:that|this) way|(?:which|that|this) means|the reason|in case|to make sure|so (?:we|i|they)",
    "so (?:everyone|everybody|nobody|no one|people|it)|as (?:those|these|that|this|we)",
)
EXAMPLE = compile_phrases(
    SITUATION.pattern, "for (?:example|instance)|like (?:when|i)|when i [a-z]+ed"
)
ACKNOWLEDGEMENT = compile_phrases(
    "agree|(?:good|great|fair|interesting) (?:point|idea|question)s?|building on|thanks|thank you",
    "(?:is|are|you're) right|i like|i see|i understand|could (?:be fun|work)|is interesting",
    "(?:got|has|have) a point|good (?:shout|call|thinking)|(?:is|that's) true|makes sense",
)
DISMISSAL = compile_phrases(
    "(?:is|are|that's|you're|so|a) (?:stupid|dumb|rubbish|useless|pathetic|idiots?)",
    "shut up|who cares|nobody cares|no one cares|be quiet",
)
PROPOSAL = compile_phrases(
    "i (?:suggest|recommend|propose|think|would)|(?:we|you) (?:could|should)|let's",
    "what (?:if|about)|how about|why don't we|why not|my idea|maybe we|we (?:can|need to)",
)
INVITATION = re.compile(
    r"\w\?|\b(?:shall we|what do you|do you (?:all )?agree|does (?:anyone|everyone)|everyone ok)\b",
    re.IGNORECASE,
)
NEXT_STEP = compile_phrases(f"next|then|after that|trial|measure|start by|by (?:{_PERIOD})")
_SEQUENCE_WORD = compile_phrases(
    "first|firstly|then|next|after that|finally|second|secondly|lastly|step|so|imagine"
)
# The technical room sends its steps as lines that start with "1) ", "2) " and so on.
SEQUENCE = re.compile(rf"^\d\) .*|{_SEQUENCE_WORD.pattern}", re.IGNORECASE | re.MULTILINE)
