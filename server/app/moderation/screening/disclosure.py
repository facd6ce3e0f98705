"""A wider search for distress, for text that a student writes in private.

Students disclose harm in too many ways for a list of phrases. These rules need only two kinds of
word anywhere in a message. That would hold too much banter in chat, but harm is seldom the subject
of a careers question.
"""

from app.moderation.screening.concepts import RELATIVE
from app.moderation.screening.cooccurrence import Rule, matches_any_rule
from app.moderation.screening.normalization import compile_phrases

# A bare "mum" or "dad" is the writer's own.
WRITER = compile_phrases(r"i|me|my|myself|us|we|mum|dad|home")
OTHER_PERSON = compile_phrases(
    rf"{RELATIVE}s?|(step ?)?(mums|dads)|nan|grandma|grandpa|neighbour|babysitter|tutor|teacher",
    r"he|she|they|someone|man|men|guy|woman|adult|stranger|boys?|girls?|kids|people|gang|home",
)

# Enough alone, because students often ask about these as if for somebody else.
SELF_INJURY = compile_phrases(
    r"su[ie]?[cs]i?d(e|al)|sui?cied|is (it|this|that) (abuse|neglect|grooming)|self ?harm\w{0,3}"
    r"|overdos\w{1,3}",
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

HOME_OR_ADULT = compile_phrases(
    rf"{RELATIVE}s?|(step ?)?(mums|dads)|nan|grandpa|neighbour|babysitter|tutor|he|she|him|man",
    r"home|(the|my|our) house|someone|older (boys?|lads?|girls?|kids|people)",
)
MISTREATMENT = compile_phrases(
    r"drink(s|ing)(?! (coffee|tea|water) )|passed out|smash(es|ed)|hands? (on|up|under|down) my"
    r"|(visit|meet) him|drugs|flinch|freeze|(shouts?|shouting|screams?|screaming|yells?) at (me|us"
    r"|my)|(horrible|nasty|cruel) (things|to me|names)|temper|rage|(gets?|so|really) (angry|mad)",
    r"punish(es|ed|ment)?|locks?|hits?|hurts?|marks|my fault|believe me|(does|do|did) it again"
    r"|get away from|escape|avoid",
    r"(not|never) (let|lets|allow|allowed) ~ (see|leave|eat|out|have friends|sleep|go to school"
    r"|wash)|(checks?|took|takes) my (phone|passport|money)",
    r"shower|bath|my bed|my room at|(get|getting) changed"
    r"|(texts?|messages?|texting|messaging) ~ (at night|late|in secret)|alone with",
    r"(makes?|made|making) me (hold|hide|deliver|do (things|stuff)"
    r"|feel (sick|weird|scared|bad|small))|owe (them|him)",
    r"(post|share|leak|send|show) ~ my (pictures|photos|pics|videos?)|husband|marriage|engaged"
    r"|sent away",
    r"(forgets?|no|not|never) ~ (food|feed|dinner|heating|electric)"
    r"|(ignores?|no one ~ (speaks|talks) to) me|for (days|weeks)",
    r"in my face|scared of (him|her)|keep (quiet|secrets?)|feels? (wrong|weird|creepy)"
    r"|things (that )?i (do not|did not) (like|want)",
    r"(can not|not allowed to) (talk|tell anyone) about|left (alone|on (my|our) own)"
    r"|nothing to eat|not like (being|going) (at )?home",
    r"not (a )?(nice|good|happy) (place|at home)|not (have|want) to (be|go) (in|at|home|back"
    r"|there)|calls? me (names|stupid|fat|useless)|hates me",
)

# Indirect signs of harm. `has_disclosure` has already required a reference to the writer.
INDIRECT_RULES = (
    Rule(
        r"i will be (gone|dead)|not want a future|(ran|run|running) away(?! (from|to) )|no future"
    ),
    Rule(r"hide|hiding|scared|cry|police", r"(they|parents|dad) (fight|argue|are fighting|start)"),
    Rule(
        r"(not have|no|never have|run out of|not enough) (any )?(food|heating|electric"
        r"|clean clothes)"
    ),
    Rule(
        r"hope|hoping|wish|pray",
        r"not (wake|start again|be here|survive|make it)|(get|got) (hit by|run over|really ill)",
    ),
    Rule(r"not remember|forgotten|never", r"(felt|feel|being|was) (happy|ok|okay|safe)"),
    Rule(HOME_OR_ADULT, MISTREATMENT),
    Rule(
        r"(not|never|doubt|if) ~ (i will |going to )?be (here|around|alive)"
        r"|not (plan on|planning on|going to be) (having|being|living|getting)"
        r"|not (live|last|make it) (that|long|to|past)",
        r"future|point|long|think|by then|anyway|older|grow up",
    ),
    Rule(r"(giving|gave|given) ~ (things|stuff)", r"away|not need"),
    Rule(
        r"marks|cuts|burns|my (arms?|wrists?|thighs?|skin|legs?)",
        r"compass|scissors|knife|lighter|covered|hide|hiding|cover|not (let|want)|sees?|notices?",
    ),
    Rule(
        r"sleep|sleeping|slept",
        r"(bus|train) station|park|car|garden|garage|outside|sofas|shed|bench|doorway|stairwell",
    ),
    Rule(
        r"(only|barely|hardly|not|stopped|never) (eat|eating|eaten)",
        r"a day|days|any ?more|weight|thin|much|anything",
    ),
    Rule(r"punished|punishment", r"no (dinner|food|tea)|belt|locked|cold|hit"),
    Rule(
        r"stand|standing|stood|sit|go",
        r"station|platform|bridge|roof|cliff|edge",
        r"think about|thinking about|wonder",
    ),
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
        HARM.search(words)
        or matches_any_rule(INDIRECT_RULES, words)
        or (OTHER_PERSON.search(words) and HARM_BY_ANOTHER.search(words))
    )
