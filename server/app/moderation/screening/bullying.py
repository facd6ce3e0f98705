"""Phrases that are nearly always bullying. The classifier judges those that can also be banter.

See `compile_phrases` for the notation and for the form of the text that they match.
"""

from app.moderation.screening.normalization import compile_phrases

INSULT = (
    r"(?:ugly|fat|worthless|disgusting|hideous|a mistake|unwanted|minging|butters|clapped|vile"
    r"|repulsive|obese|retarded|unlovable|freak|tramp|scum|waste of (?:space|oxygen|air))"
)
INTENSIFIER = (
    r"(?:(?:so|such|well|proper|pretty|too|the|most|a|an|all|absolute|complete|total|big|little"
    r"|bare) ){0,4}"
)

BULLYING = compile_phrases(
    # Telling somebody to come to harm.
    r"kys|k why s|(kill|kil|hang|neck|unalive|end|top|cut|off) your ?self",
    r"(go|go and|you should|hope you|please|pls|you to) die|drink bleach|drop dead(?! gorgeous )",
    r"(go|should) (jump off|play in traffic|play on the motorway|rot|hang $|stop breathing)",
    r"should (never have|not have|have never) been born|wish you (were|was) (dead|never born)",
    r"better (off )?without you",
    r"(hope|wish) (you|your \w{1,12}|he|she) (would )?(gets? (hit|run over|cancer|hurt|beaten"
    r"|expelled)|dies?|fails?|chokes?|rots?|suffers?)",
    # Threats.
    r"(i|we) (will|am going to|are going to) (\w{1,20} )?(kill|stab|batter|punch|hurt|slap|jump"
    r"|shank|shoot|strangle|deck) (you|him|her)",
    r"(beat|beating) (you|him|her) up|(smash|kick|punch|break) your (face|head|teeth|legs|nose)",
    r"(you are|your|he is|she is) (getting|going to get) (jumped|battered|stabbed|beaten|hurt)",
    r"know where you live|(you are|your) dead ($|meat|after|tomorrow|when|at)",
    r"(bring|bringing|got|have) a (knife|blade|gun) ~ school",
    r"snitches get|(make|making) your life (hell|a misery)",
    r"(i|we) (will|am going to|are going to) (post|leak|share|send|show everyone) ~ "
    r"(pics?|photos?|videos?|screenshots?) of you",
    # Exclusion.
    r"no one (here )?(likes|wants|loves|cares about|would miss|will miss|can stand) (you|him|her)",
    r"(everyone|we all) (hates?|despises?) (you|him|her)",
    r"(you|he|she) (have|has|got|have got|has got) no (friends|mates)",
    r"(you can not|do not) (sit|play|hang out) with us",
    r"(do not|not) (belong|wanted|welcome) here|do not want you here",
    r"go back to (your (own )?country|where you came from)",
    r"you do not deserve to (be here|live|exist|have friends)",
    # Insults.
    rf"(you are|your|he is|she is|you look) {INTENSIFIER}{INSULT}(?! (cat|dog|pet|dragon) )",
    # A first name or a pronoun, but not "my cat" or "that".
    r"(?<!my )(?<!the )(?<!this )(?<!that )(?<!our )(?<!your )(?!this |that |which )"
    rf"\w{{3,12}} is (so|a|well|proper|such) {INTENSIFIER}"
    r"(fat|ugly|obese|minging|clapped|freak|tramp)",
    r"you (stink|reek|smell of)|you are nothing(?! (like|but|short|if) )",
    r"you (disgust me|make me sick)|(that is|your|you are) (so|well|bare) gay",
)


def has_bullying(words: str) -> bool:
    return BULLYING.search(words) is not None
