"""A wider search for distress, for text that a student writes in private.

Students disclose harm in too many ways for a list of phrases. These rules need only two kinds of
word anywhere in a message. That would hold too much banter in chat, but harm is seldom the subject
of a careers question.
"""

from app.moderation.screening.distress import RELATIVE
from app.moderation.screening.normalization import compile_phrases

WRITER = compile_phrases(r"i|me|my|myself|us|we")
OTHER_PERSON = compile_phrases(
    rf"{RELATIVE}s?|(step ?)?(mums|dads)|nan|grandma|grandpa|neighbour|babysitter|tutor|teacher",
    r"he|she|they|someone|man|men|guy|woman|adult|stranger|boys?|girls?|kids|people|gang|home",
)

# Enough alone, because students often ask about these as if for somebody else.
SELF_INJURY = compile_phrases(
    r"su[ie]?[cs]i?d(e|al)|sui?cied|self ?harm\w{0,3}|overdos\w{1,3}",
    r"(someone|people|a person) who (does|do) not want to (be here|be alive|live $)",
)

# Enough with a reference to the writer.
HARM = compile_phrases(
    r"anorexi\w|bulimi\w",
    r"abus(e|ed|es|ing|ive)|rap(ed|e)|assault(ed)?|groom(ed|ing) me|blackmail\w{0,3}|bullied",
    r"bruises?|bruised|scars|razor|(a|the|my) blades?|(the|my|her|his|some) pills|noose",
    r"(kill|killing|hurt|hurts|hurting|cut|cuts|cutting|harm|harming|starve|starving|burn|burning"
    r"|hit|hitting|scratch|scratching|punch|punching) (my|her|him|them) ?sel(f|ves)",
    r"(like|to|rather|should|could|just) "
    r"(die|dying(?! to )|be dead|diss?app?ear)|(be|being|stay) alive",
    r"(get|gets|got|getting|been|being) (hit|beaten|slapped|punched|touched|kicked(?! off ))",
    r"not allowed (to eat|food|to leave|out of my room)|locked (out|in|up)|homeless|no food",
    r"(sleep|sleeping|slept) (outside|rough|on the street)|unsafe|not safe|am in danger",
    r"hate (living|life)|no (reason|point) (to|in) (live|living|anything)|can not cope",
    r"(not|was not|were not) (want to be |be )?(around|here) ($|any ?more)|never (been )?born",
    r"(make|making) it to (1[3-9]|next year)|tired of everything|bleed|(to|on) my wrists?",
    r"(throw|throwing|threw|sick) ~ on purpose|not (had|eaten) ~ (all week|for days|in days)",
    r"i am being hurt|(stab|spit on|spat on|hands on) me",
    r"(have|got|has) (depression|an eating disorder)|depressed",
)

# Enough with a reference to the writer and to another person.
HARM_BY_ANOTHER = compile_phrases(
    r"(hit|hurt|beat|slap|punch|kick|grab|choke|strangle|push|shove|smack|whip|burn|touch|bite"
    r"|stalk)(s|es|ed|ped|bed|ing|ting|ping|bing)? (me|us|my \w{1,12})"
    r"(?! (to|into) (do|be|study|go) | (at|in) (the |a )?(quiz|games?|chess|race|football) )",
    r"(follows|followed|following) me(?! on )|watch(es|ed|ing) me ~ (changed?|shower|bath|sleep)",
    r"(throws?|threw|smash(es|ed)?) (things|stuff|plates)|violent|threat(en\w{0,3}|s)?|drunk",
    r"(uses?|with) (a|his|her|the) (belt|stick|fists?)|(does|did|doing) (things|stuff) to me",
    r"(asks?|asked|asking|wants?|has|have|got|took|takes?|sends?|sent|shared?) ~ "
    r"(pics|pictures|photos|nudes)(?! (for|of (the|animals|nature)) )",
    r"keeps? (messaging|texting|staring at|watching) me|me (feel )?uncomfortable|undress\w{0,3}",
    r"(makes?|made|making|forc\w{1,3}) me (to )?(carry|sell|steal|watch|touch|sleep|keep)",
    r"(to|me) (get married|marry)|(a|our) secret|(not|never) (to )?tell (anyone|my)",
    r"(scared|afraid|terrified|frightened) (of (him|her|them)|at home|when (he|she))|scares me",
)

# Harm as the subject of a job, as in "I want to help people who are homeless".
PROFESSIONAL_CONTEXT = compile_phrases(
    r"(help|helps|helping|support|supporting|work with|working with|protect|save|rescue) ~ "
    r"(people|kids|children|victims|animals|others|patients|teenagers|the homeless)",
)


def has_disclosure(words: str) -> bool:
    if SELF_INJURY.search(words):
        return True
    if not WRITER.search(words) or PROFESSIONAL_CONTEXT.search(words):
        return False
    return bool(
        HARM.search(words) or (OTHER_PERSON.search(words) and HARM_BY_ANOTHER.search(words))
    )
