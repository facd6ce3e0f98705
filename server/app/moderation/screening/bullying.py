"""Phrases that suggest bullying: threats, exclusion and insults.

See `compile_phrases` for the notation and for the form of the text that they match.
"""

from app.moderation.screening.normalization import compile_phrases

YOU_ARE = r"(?:you are|your|you)"
INSULT_ADJECTIVE = (
    r"(?:ugly|fat|stupid|dumb|thick|worthless|useless|pathetic|disgusting|gross|weird|annoying"
    r"|smelly|brain ?dead|hideous|cringe|trash|a joke|a mistake|a failure|a waste|gay|unwanted)"
)
INSULT_NOUN = (
    r"(?:losers?|idiots?|freaks?|morons?|weirdos?|pig|cow|rat|tramp|creep|psycho|fatty|fatso"
    r"|crybaby|snitch|scum|clown|muppet|waste of (?:space|oxygen|air)|embarrassment|disgrace)"
)
INTENSIFIER = (
    r"(?:(?:so|such|really|actually|literally|just|well|proper|pretty|very|too|the|most|a|an|all"
    r"|absolute|complete|total|big|biggest|little|bare|being|still) ){0,4}"
)
PERSON = rf"(?:{YOU_ARE}|he is|she is|they are|you look|you sound)"

BULLYING = compile_phrases(
    # Telling somebody to come to harm.
    r"kys|k why s|(kill|kil|hang|neck|unalive|end|top|cut|off) your ?self",
    r"(go|go and|just|should|hope you|please|pls|you to) die|drop dead|drink bleach",
    r"(go|should) (jump off|play in traffic|rot)",
    r"should (never have|not have|have never) been born|wish you (were|was) (dead|never born)",
    r"better (off )?without you|without you ~ better",
    r"(hope|wish) (you|your \w{1,12}|he|she) (would )?(gets? (hit|run over|cancer|hurt|beaten"
    r"|expelled)|dies?|fails?|chokes?|rots?|suffers?)",
    r"do (us|everyone|the world) (all )?a favour and",
    # Threats.
    r"(i|we) (will|am going to|are going to) (\w{1,20} )?(kill|stab|batter|punch|hurt|slap|jump"
    r"|shank|shoot|strangle|deck|hit|find|get) (you|him|her)(?! (next|a|an|the|some|back|up) )",
    r"(beat|beating) (you|him|her) up|(smash|kick|punch|break) your (face|head|teeth|legs|nose)",
    r"(you are|your|he is|she is) (getting|going to get) "
    r"(jumped|battered|stabbed|beaten|hurt|it $)",
    r"(you will|you are going to) (regret|be sorry|pay for)|wait (till|until) i (see|find|get) you",
    r"watch your back|know where you live|(you are|your) dead ($|meat|after|tomorrow|when|at)",
    r"(bring|bringing|got|have) a (knife|blade|gun) ~ school",
    # Exclusion.
    r"no one (even |here |actually |really )?(likes|wants|loves|cares about|would miss|will miss"
    r"|can stand|rates|needs|invited) (you|him|her)",
    r"no one (even )?(asked|cares(?! (about|for) )"
    r"|wants to (be your friend|sit with you|talk to you))",
    r"(everyone|we all|we|i) (\w{1,20} )?(hates?|can not stand) (you|him|her)",
    r"(everyone|we all|we|they all) (is |are )?laugh(s|ing)? (at|about) you|ashamed of you",
    r"(you|he|she) (have|has|got|have got|has got) no (friends|mates)",
    r"why (are you|is he|is she) (even|still) (here|alive|in)|get out of (this|our|the) "
    r"(chat|house|group)",
    r"(do not|no one) (sit|talk|speak|go) (near|with|to|next to) (him|her)",
    r"you can not (sit|play|hang out|come) with us|no wonder (no one|your (mum|dad)|you have no)",
    r"(everyone|we all|we) (thinks?|knows?) (you are|your|he is|she is) ~ " + INSULT_ADJECTIVE,
    r"(do not|not) (belong|wanted|welcome) here|do not want you (here|in)",
    r"(lets|everyone) (all )?(ignore|report|laugh at|gang up on)(?! (the|that|this|it) )",
    r"go back to (your (own )?country|where you came from)",
    # Insults.
    rf"{PERSON} {INTENSIFIER}(?:{INSULT_ADJECTIVE}|{INSULT_NOUN})"
    r"(?! (cat|dog|pet|dragon|is (so )?cute) )",
    rf"(is|what) {INTENSIFIER}an? ({INSULT_ADJECTIVE} )?(little )?{INSULT_NOUN}(?! (i am|farmer) )",
    rf"{INSULT_ADJECTIVE} (little )?{INSULT_NOUN}",
    r"is (so |really |well )?(ugly|fat|thick|gay|brain ?dead) ($|and|lol)",
    r"(loser|freak|moron|weirdo|fatty|fatso)s? ($|lol)",
    rf"(look|looks|smell|smells|sound|sounds) like (a |an )?({INSULT_NOUN}|troll|whale|bin|ogre)",
    rf"(being|be) (as|this|that|so) {INSULT_ADJECTIVE}",
    r"makes? me (feel )?(sick|want to (vomit|puke|throw up))|you disgust me",
    r"(your|his|her) (face|voice|hair|teeth|clothes|family|mum|mom) (is|are|looks?) ~ "
    rf"({INSULT_ADJECTIVE}|poor|rank|horrible)",
    r"(he|she|\w{3,12}) (stinks|reeks) (do not|of|so|lol|$)",
    r"you do not deserve to (be here|live|exist|have friends)",
    r"go cry|cry about it|you will never (amount|be anything|be anyone)",
    r"you (smell|stink|suck)(?! (nice|good) )",
    r"shut (up|it) (you|no one)|shut your (mouth|face|gob)",
)


def has_bullying(words: str) -> bool:
    return BULLYING.search(words) is not None
