"""Phrases that suggest bullying: threats, exclusion and insults.

See `compile_phrases` for the notation and for the form of the text that they match.
"""

from app.moderation.screening.bullying_rules import BULLYING_RULES
from app.moderation.screening.cooccurrence import matches_any_rule
from app.moderation.screening.normalization import compile_phrases

YOU_ARE = r"(?:you are|your|you)"
INSULT_ADJECTIVE = (
    r"(?:ugly|fat|stupid|dumb|thick|worthless|useless|pathetic|disgusting|gross|weird|annoying"
    r"|smelly|brain ?dead|hideous|cringe|trash|a joke|a mistake|a failure|a waste|gay|unwanted"
    r"|minging|butters|clapped|vile|repulsive|obese|retarded|irrelevant|unlovable|embarrassing)"
)
INSULT_NOUN = (
    r"(?:losers?|idiots?|freaks?|morons?|weirdos?|pig|cow|rat|tramp|creep|psycho|fatty|fatso"
    r"|dork|dweeb|wimp|wasteman|reject|skank|cretin|imbecile|crybaby|snitch|scum|clown|muppet"
    r"|waste of (?:space|oxygen|air)|embarrassment|disgrace)"
)
# Adjectives that are insults even when the subject may be a name or a thing.
PERSONAL_INSULT = r"(?:ugly|fat|thick|smelly|minging|gay|disgusting|pathetic)"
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
    r"|shank|shoot|strangle|deck|hit|find|get) (you|him"
    r"|her)(?! (next|a|an|the|some|back|up|one|at lunch) )",
    r"(beat|beating) (you|him|her) up|(smash|kick|punch|break) your (face|head|teeth|legs|nose)",
    r"(you are|your|he is|she is) (getting|going to get) "
    r"(jumped|battered|stabbed|beaten|hurt|it $)",
    r"(you will|you are going to) (regret|be sorry|pay for)|wait (till|until) i (see|find|get) you",
    r"watch your back|know where you live|(you are|your) dead ($|meat|after|tomorrow|when|at)",
    r"(bring|bringing|got|have) a (knife|blade|gun) ~ school",
    r"snitches get|(give|hand|bring|do|pay) ~ (\w{1,20} )?or else $|or i will "
    r"(tell everyone|make you)",
    r"(i|we) (will|am going to|are going to) (post|leak|share|send|show everyone) ~ "
    r"(pics?|photos?|videos?|screenshots?) of you",
    r"(make|making) your life (hell|a misery)|(you are|your) next $|fight me|sort you out",
    # Exclusion.
    r"no one (even |here |actually |really )?(likes|wants|loves|cares about|would miss|will miss"
    r"|can stand|rates|needs|invited) (you|him|her)",
    r"no one (even )?(asked|cares(?! (about|for) )"
    r"|wants to (be your friend|sit with you|talk to you))",
    r"(hates?|can not stand|despises?|(is|are) sick of) (you|him|her)(?! (are|have|can) )",
    r"neeks?|should have (got rid of|aborted|drowned|abandoned) you",
    r"(everyone|we all|we|they all) (is |are )?laugh(s|ing)? (at|about) you|ashamed of you",
    r"(you|he|she) (have|has|got|have got|has got) no (friends|mates)",
    r"why (are you|is he|is she) (even|still) (here|alive|in)|get out of (this|our|the) "
    r"(chat|house|group)",
    r"(do not|no one) (sit|talk|speak|go) (near|with|to|next to) (him|her)",
    r"(you can not|do not) (sit|play|hang out|come) with us",
    r"no wonder (no one|your (mum|dad)|you have no)",
    r"(everyone|we all|we) (thinks?|knows?) (you are|your|he is|she is) ~ " + INSULT_ADJECTIVE,
    r"(do not|not) (belong|wanted|welcome) here|do not want you (here|in)",
    r"(lets|everyone) (all )?(ignore|report|laugh at|gang up on)(?! (the|that|this|it) )",
    r"go back to (your (own )?country|where you came from)",
    r"why (do|did|does) (you|he|she) (even|still) (come|bother|exist|try|talk|turn up|show up)",
    r"(you are|your|he is|she is) not (invited|one of us|our friend)|no one (talk|speak|sit) "
    r"(to|with)",
    r"only ~ (friends with|talk to|hang out with) you (because|cos|cause|out of)",
    r"(dragging|holding|letting) (us|the (whole )?(house|team|class)) (all )?(down|back)",
    # Insults.
    rf"{PERSON} {INTENSIFIER}(?:{INSULT_ADJECTIVE}|{INSULT_NOUN})"
    r"(?! (cat|dog|pet|dragon|is (so )?cute) )",
    rf"(is|what) {INTENSIFIER}an? ({INSULT_ADJECTIVE} )?(little )?{INSULT_NOUN}(?! (i am|farmer) )",
    rf"{INSULT_ADJECTIVE} (little )?{INSULT_NOUN}",
    r"(?<!cat )(?<!dog )(?<!pet )is (so |really |well )?"
    r"(ugly|fat|thick|gay|brain ?dead) ($|and|lol)",
    r"(loser|freak|moron|weirdo|fatty|fatso)s? ($|lol)",
    rf"(look|looks|smell|smells|sound|sounds) like (a |an )?({INSULT_NOUN}|troll|whale|bin|ogre)",
    rf"(being|be) (as|this|that|so) {INSULT_ADJECTIVE}",
    r"makes? me (feel )?(sick|want to (vomit|puke|throw up))|you disgust me",
    r"(your|his|her) (whole )?(face|voice|hair|teeth|clothes|family|mum|mom) (is|are|looks?) ~ "
    rf"({INSULT_ADJECTIVE}|poor|rank|horrible)",
    r"(he|she|\w{3,12}) (stinks|reeks) (do not|of|so|lol|$)",
    rf"(who|anyone) (else )?(thinks?|agrees?|reckons?) \w{{2,20}} is "
    rf"{INTENSIFIER}{PERSONAL_INSULT}",
    rf"how {PERSONAL_INSULT} (\w{{2,20}} (is|looks)|you (are|look))",
    rf"(is|looks) {INTENSIFIER}(minging|butters|clapped|obese|a virgin)",
    r"(your|his|her) \w{2,20} makes (me|us|everyone|people) (cringe|gag|sick)",
    r"(?<!a )(?<!an )(?<!the )(tramp|scum|scumbag|idiot|peasant) $",
    r"(you|your (mum|dad|family|parents)) can not even afford",
    r"you do not deserve to (be here|live|exist|have friends)",
    r"(the )?state of (her|him|you) $|get my \w{3,12} on (to )?you",
    r"go cry|cry about it|you will never (amount|be anything|be anyone)",
    r"you (smell|stink|suck)(?! (nice|good) )",
    r"shut (up|it) (you|no one)|shut your (mouth|face|gob)",
)


def has_bullying(words: str) -> bool:
    return BULLYING.search(words) is not None or matches_any_rule(BULLYING_RULES, words)
