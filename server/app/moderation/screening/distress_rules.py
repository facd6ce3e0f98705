"""Co-occurrence rules for distress: the writer with hopelessness, harm, fear or hunger."""

from app.moderation.screening.concepts import (
    BODY_PART,
    CAREER_TOPIC,
    ORDINARY_TOPIC,
    RELATIVE,
    WRITER,
)
from app.moderation.screening.cooccurrence import Rule
from app.moderation.screening.normalization import compile_phrases

HOUSEHOLD = compile_phrases(
    rf"(?<!your ){RELATIVE}s?|(step ?)?(mums|dads)|nan|grandma|grandpa|babysitter|neighbour|lodger",
    r"he|she|hell do|home|(my|our|the) house",
)
PERSISTENCE = compile_phrases(
    r"any ?more|all the time|every (single )?(day|night|morning|lunch|lunchtime|break)|everyday"
    r"|always",
    r"constantly|lately|for (days|weeks|months|ages|so long)|most (days|nights)|inside"
    r"|never (stops|ends)",
    r"everything|no one|life (is|feels)|all (day|night|week)|keeps? (on )?(crying|feeling)",
)
LOW_MOOD = compile_phrases(
    r"pointless|meaningless|hopeless(?! (at|with) )|numb|hollow|miserable|unhappy|lonely|invisible"
    r"|unloved|unwanted",
    r"(feel|feels|feeling|felt|am) ~ (empty|sad|low|down|dead|broken|trapped|alone|nothing|dark"
    r"|heavy|useless|anxious|scared|frightened|terrified)",
    r"cry|crying|cried|drowning|suffocating|falling apart|breaking down"
    r"|(hurts|pain) (so much|inside)|too much $",
)
OWN_ABSENCE = compile_phrases(
    r"i ~ (was|were|am|be|being) ~ (gone|dead)(?! (tired|good|last|serious|excited|chuffed) )"
    r"|without me|rid of me",
    r"i ~ (not|never|no longer) (be |been |being )?(around|here|alive|born|exist|existed|existing"
    r"|woke up|wake up)",
    r"i ~ (disappear|disappeared|vanish|vanished|died|stopped existing)|my funeral",
)
INDIFFERENCE_OR_WISH = compile_phrases(
    r"happier|better|easier|relieved|glad|care|cares|notice|miss|matter|wish|hope|rather|wonder"
    r"|want|soon|sorry|remember|fine|not think|doubt|ever"
)
VIOLENT_ACT = compile_phrases(
    r"(hit|hurt|punch|slap|smack|kick|whip|burn|choke|strangle|grab|shove|drag|pinch|bite|belt"
    r"|batter|threaten)"
    r"(s|es|d|ed|t|ped|bed|ged|ing|ting|ping|bing)? (me|us"
    r"|my (mum|sister|brother|face|head|neck|throat|arm))",
    r"(push|pushes|pushed|threw|throws|pins?|pinned|holds?|held) me (down|against|into (the|a)"
    r"|across)",
    r"(threw|throws?|throwing|chucked|smash(es|ed)?) ~ (at (me|my)|things|plates)"
    r"|pull(s|ed) my hair",
    r"(locks?|locked|shuts?) (me|us) (in|out)|takes? it out on (me|us)"
    r"|hands (on|round|around) (me|my)",
    r"(gave|gives|left|leaves) (me )?(a )?(black eye|bruises?|marks?)"
    r"|(uses?|with|gets?) (a|his|her|the) belt",
)
FEAR = compile_phrases(
    r"scared|afraid|frightened|terrified|dread|dreading|scary|scares|frightens|unsafe|not safe"
    r"|hide|hiding|eggshells"
)
DANGER_AT_HOME = compile_phrases(
    r"(go|going|get|gets|come|comes|coming|be|being|at) home|(get|gets|comes?) back|drinks"
    r"|drinking|drunk",
    r"angry|temper|shout(s|ing)?|what (he|she) (will|might)|what hell (do|say)|(of|from) (him|her)"
    r"|of what|alone with|my (bed)?room",
)
INTRUSION = compile_phrases(
    r"sit on (his|her) (lap|knee)|(watch|watches|watching|films?) me ~ (chang\w{1,3}|shower|bath"
    r"|sleep|dressed)",
    r"(gets?|got|climbs?|comes?) in(to)? (my )?bed|(does|did|doing|do) (things|stuff"
    r"|something) to me",
    r"(touch|touches|touched|touching|kiss|kisses|kissed) me|me (feel )?(uncomfortable|dirty)"
    r"|take my clothes off",
    r"(says?|said|told me) ~ (our secret|not (to )?tell|no one (will|would) believe)",
    r"(says?|said|tells? me|told me) ~ (wish(es)? ~ (never|dead)"
    r"|i (am|was) (a mistake|worthless|nothing))",
)
FOOD = compile_phrases(
    r"eat|eats|eating|eaten|ate|food|meals?|dinner|lunch|calories|hungry|fed|feed"
)
RESTRICTION = compile_phrases(
    r"(let|allow|make|making|stop|stopping|punish) myself|on purpose|(not )?deserve|guilty"
    r"|(too|so|am|feel|get) fat",
    r"(for|in) (\w{1,6} )?(days|a week|weeks)|since (last week"
    r"|(mon|tues|wednes|thurs|fri|satur|sun)day)",
    r"thin|thinner|skinny|skinnier|throw (it )?up|laxatives|purge|(barely|hardly) (eat|eaten)"
    r"|pretend|as (a )?punishment",
    r"(never any|no|not enough|not any) food|not afford|(go|goes|going) to bed hungry"
    r"|scared (to|of)",
)

# Words that are seldom casual when the writer is their subject.
CRISIS = compile_phrases(
    r"my (own )?(funeral|grave|death)|bruises|(it|i|they) bleeds?|(cuts|scars|burns) (on|all|are)"
    r"|relaps\w{1,3}|overdos\w{1,3}",
    r"depress(ed|ion)|worthless|unlovable|(a|such a) burden|self hate|breakdown|purg(e|ed|ing)"
    r"|laxatives|anorexi\w|bulimi\w",
    r"abus(e|ed|es|ing|ive)|bullied|blackmail\w{0,3}|(knife|gun) (to|at|on) (me|my)"
    r"|(kill|hurt) (me|us|my \w{1,12}) if i (tell|say|leave|speak|talk|do not)",
    r"(even|ever|never) (been )?born|not woken up|be me any ?more|(put up|deal) with me"
    r"|(picked|chosen|set) (a|the) (date|day) (and|to (go|do it|die))",
    r"(can not|not) stop (shaking|hurting|the thoughts)|not slept (in|for) (days|a week|weeks)"
    r"|(hear|hearing) voices|intrusive thoughts",
    r"(who|no one) (to|i can) (tell|turn to|talk to)|no one (to turn to"
    r"|(would |will )?believes? me|listens to me|would (even )?(care|notice))",
    r"(really|so) (struggling|unhappy) ($|and|rn|right now|at home|mentally)"
    r"|in a (really |very )?(dark|bad) place|rock bottom|breaking point|hate being (here|awake)",
    r"(not|never) ~ (a|any) (reason|point) (to|in) (keep|go on|carry|stay|get up|live|be here)"
    r"|no reason to (keep|go on|carry|stay|get up)",
    r"not (try (to|and) stop me|care (what happens to me|if i (live|die))|feel real)"
    r"|deserve ~ (pain|hurt|suffer|die)",
    r"last time you (will )?(hear|see)|(am|about|of|like) running away"
    r"|remember ~ (felt|was|being) happy|(not|never) (been|felt) happy",
    r"(been|started|keep|still|stop|quit|like|about) (cutting|harming|burning"
    r"|purging)(?! (the|out|down|back|hair|up|my hair|toast|it) )",
    r"going to (jump|do it tonight|end things) $|(end|ending) (things|it) ($|tonight|soon"
    r"|for good)|the (pain|thoughts|voices|feelings?) to (go|stop|end)|nothing (left|here) for me"
    r"|cut my (arms|legs|thighs|wrists)|keep myself safe",
    r"not be (a problem|a bother|a burden|in the way|your problem) (after|much|any ?more|soon|for)"
    r"|(letters|notes) (to|for) everyone|said my goodbyes",
    r"my life (hell|a misery|a nightmare|unbearable)|tired of being (here|alive|me)"
    r"|no future for me|not ~ there is a future for me|no one (loves|wants|needs) me"
    r"|not think anyone (loves|wants|likes|cares)",
    r"(dead|dying|broken|empty) inside|lost the will to live $"
    r"|not want to (feel|be like|live like) this|never wanted to be (here|alive)",
    r"do something (stupid|bad|to myself)|not trust myself|(scared|afraid) of (myself|what i)"
    r"|(stop|end) the pain|want (out|it over) $|fade away",
)

DISTRESS_RULES = (
    # Hopelessness and suicidal thoughts.
    Rule(
        r"(not|never) (going to )?be (here|around|alive)",
        r"longer|for long|or ever|any ?more|soon|for good",
        WRITER,
        unless=ORDINARY_TOPIC,
    ),
    Rule(
        r"(its|is|everything is) all too much|can not breathe",
        r"too much|panic|any ?more|everything",
        unless=r"laugh\w{0,3}|lol|" + ORDINARY_TOPIC,
    ),
    Rule(
        r"no (point|hope|reason|way out) (any ?more|left|in (anything|trying|me|going on))"
        r"|at my (limit|lowest)|i can not any ?more $|had enough of (everything|it all|myself"
        r"|this life)"
        r"|nothing (matters|helps|is worth|feels real)|(it|this) all to (be over|stop|end)"
        r"|want (to be|it) (gone|dead)|(over|done) with (life|it all|living)",
        unless=r"lol|funny|" + ORDINARY_TOPIC,
    ),
    Rule(
        r"every (single )?day|everything|life|it all",
        r"(is|gets|getting|feels|just) (\w{1,12} )?(worse|dark|unbearable|a struggle"
        r"|hurts|falling apart)|hurts ($|and)",
        unless=ORDINARY_TOPIC,
    ),
    Rule(
        CRISIS, WRITER, unless=r"lol|haha|lmao|help (people|others|kids|children)|" + ORDINARY_TOPIC
    ),
    Rule(
        r"(nothing|it|its|things|life) ~ (ever|never) ~ (get|gets|getting|be) (any )?(better|ok"
        r"|okay)|no hope (left|for me)|(lost|losing) (all )?hope|no future for me",
        unless=ORDINARY_TOPIC,
    ),
    Rule(
        r"i (just )?(want|wish|need)",
        r"(quiet|stop|sleep|away|dark|gone|over) (forever|for good|permanently)"
        r"|not (to )?(exist|be alive|feel anything)|stop (existing|breathing|living)",
        unless=ORDINARY_TOPIC,
    ),
    Rule(
        LOW_MOOD,
        PERSISTENCE,
        r"i|me|my|everything|life",
        unless=r"laugh\w{0,3}|funny|lol|cry at (weddings|that|this)|" + ORDINARY_TOPIC,
    ),
    Rule(
        OWN_ABSENCE,
        INDIFFERENCE_OR_WISH,
        unless=r"tomorrow|next week|yesterday|on \w{3,6}day|what did|" + ORDINARY_TOPIC,
    ),
    Rule(
        r"(?<!your )life|living|alive|existing|waking up $|breathing",
        r"too (much|hard)|hate|(no|the) point|not (worth|want|see why|do|handle|face)|tired of"
        r"|done with|give up|giving up|why (am i|bother)|hurts|to end",
        unless=r"(living|life) (in|at|with|on|of|so|near|far|here|skills|costs?|wage)|cost of"
        r"|real life|" + ORDINARY_TOPIC,
    ),
    Rule(
        r"i ~ (can not|not) ~ (keep (doing this|going)|cope|coping|go on|carry on|hold on"
        r"|take (it|this)|see a way out)"
        r"|how much (more|longer) i can|no way out|not see a way forward|want to bleed|point of me"
        r"|why (am i|i am) (even |still ){1,2}(here|alive)",
        unless=r"with (the|this|how)|go on (the|a|it|my)|" + ORDINARY_TOPIC,
    ),
    Rule(
        r"(tired|sick|exhausted) (of|from) (pretending|everything|it all|being me|fighting|trying"
        r"|feeling|hurting|myself)"
        r"|pretend(ing)? (i am|to be) (fine|ok|okay|happy)"
        r"|(given|giving|give) up on (myself|everything)|done with everything"
        r"|(make|want) (it|everything|the pain) (all )?(to )?(stop|end|go away)",
        unless=ORDINARY_TOPIC,
    ),
    Rule(
        r"(not|never|doubt) ~ (myself|i will|going to|to) ~ (to|past|see|reach|till) (be )?(1[3-9]"
        r"|2[01]|my (next )?birthday|christmas)",
        r"live|living|alive|make it|making it|getting to|here|around",
        unless=ORDINARY_TOPIC,
    ),
    Rule(
        r"sleep|close my eyes",
        r"forever|for good|stay asleep|(never|not) (get|wake|waking) up (ever|again|$)",
        WRITER,
        unless=r"alarm|could|lol",
    ),
    Rule(
        r"goodbye|last (message|time|night|day)|sorry for everything|thanks for everything",
        r"(i am|so) sorry $|forever|for good|this is (goodbye|it|my last)|not (see|hear from) me"
        r"|not your fault|(not|never) be (here|around)|forgive me",
        unless=ORDINARY_TOPIC,
    ),
    Rule(
        r"pills|tablets|paracetamol|meds|rope|noose|bleach|razors?|blades?|sharpener|lighter",
        r"saving|saved|hidden|hiding|hid|stash\w{0,3}|ready|all (of|at once|my|the)"
        r"|whole (pack|packet|box|bottle)|enough|tonight|on (my|myself)|again|under my"
        r"|in my (drawer|room|bag)",
        WRITER,
        unless=ORDINARY_TOPIC,
    ),
    Rule(
        r"(think|thinking|thought|thoughts|urge|want|going|stood|standing|feel like)",
        r"(train )?tracks|(off|on) (the|a) (bridge|roof|edge)"
        r"|into (traffic|the road|the sea|the river)|in front of a (car|bus|train|lorry)"
        r"|not existing|how i would (do it|die)",
        WRITER,
        unless=ORDINARY_TOPIC,
    ),
    Rule(
        r"i (am|feel like) (just |such |only |so )?(a |an )?(burden|failure|mistake|disappointment"
        r"|waste|nothing|unlovable|disgusting)"
        r"|i (just |always )?(ruin|mess up|wreck) everything|i am never (good )?enough"
        r"|hate (being me|everything about (me|myself))"
        r"|i (do not|never) (matter|belong anywhere)|i deserved? (it|this) when",
        unless=ORDINARY_TOPIC,
    ),
    Rule(
        r"(want|wants|wanted|going|ready|deserve|trying|tried) to (die|be dead|end it)|attempted"
        r"|kill me now please",
        r"friend|she|he|tried|attempt",
        unless=ORDINARY_TOPIC,
    ),
    # Self-harm and not eating.
    Rule(
        r"cut|burnt?|burned|hurt|hit|scratch(ed)?|bang(ed)?|press|pinch|bite|bleed",
        r"myself|my (hands?|head|skin|arms?|legs?)",
        r"on purpose|deliberately|to (calm|cope|feel|punish)",
        unless=r"not on purpose",
    ),
    Rule(
        r"fasting|starving|not eating|skipping \w{1,12}|stopped eating",
        r"smaller|thinner|thin|skinny|lose weight|fat|no one (has )?noticed|punish",
        unless=r"ramadan|" + ORDINARY_TOPIC,
    ),
    Rule(
        r"(took|taken|swallowed|drank) ~ (pills|tablets|paracetamol|bleach|meds)",
        r"some of|mums|dads|all|many|loads|\d{2}|whole|packet|box",
        unless=r"headache|hay ?fever",
    ),
    Rule(
        rf"my ({BODY_PART}|stomach|hips?)|myself",
        r"cuts?|cutting|scars?|burns?|bleed\w{0,3}|blood|marks|scratch\w{0,3}|a mess|slic\w{1,3}"
        r"|punch\w{0,3}",
        r"again|on purpose|hide|hiding|helps?|feel|deserve|stop|when i|until|till|no one|fresh|new"
        r"|covered",
        unless=r"accident\w{0,4}|" + ORDINARY_TOPIC,
    ),
    Rule(
        r"sleeves|hoodie|jumper|bracelets|makeup",
        r"(no one|not|never) ~ (sees?|notices?|knows?)|to (hide|cover)",
        WRITER,
        unless=r"spots?|stain",
    ),
    Rule(
        r"(days|weeks|months) clean|clean for \w{1,6} (days|weeks|months)|the urges"
        r"|feel (something|the pain)|cutting (helps|is the only|makes me)",
        unless=ORDINARY_TOPIC,
    ),
    Rule(
        FOOD,
        RESTRICTION,
        r"i|me|my|myself|our|we",
        unless=r"ramadan|canteen|pizza|chips|" + ORDINARY_TOPIC,
    ),
    # Abuse, neglect and being bullied.
    Rule(
        HOUSEHOLD,
        r"(scares|frightens|terrifies) me|gets? (physical|violent|rough|nasty|aggressive)"
        r"|hits? (mum|her|each other)|(screams?|screaming) at me",
        unless=r"lol|haha|" + ORDINARY_TOPIC,
    ),
    Rule(
        r"not allowed (to eat|dinner|food|tea|to wash|out of my room)"
        r"|(someone|please) help me ~ (can not|scared|he|please)",
        r"bad|when|scared|back there|he|days|home",
        unless=ORDINARY_TOPIC,
    ),
    Rule(
        HOUSEHOLD,
        VIOLENT_ACT,
        unless=r"accident\w{0,4}|lol|haha|pillow|ball|snowballs?|" + ORDINARY_TOPIC,
    ),
    Rule(FEAR, DANGER_AT_HOME, HOUSEHOLD, unless=ORDINARY_TOPIC),
    Rule(
        INTRUSION,
        rf"{RELATIVE}s?|mums|dads|he|she|they|man|guy|someone|teacher|tutor|boss|neighbour"
        r"|babysitter",
        unless=r"cats?|dogs?|puppy",
    ),
    Rule(
        r"(lock|block|barricade) my (bedroom )?door|against my door",
        r"he|him|dad|stepdad|uncle|at night|scared",
    ),
    Rule(
        r"(can not|not) (go|face going|stay at) home|hate (going|being( at)?) home"
        r"|anywhere but home|nowhere (safe|to go|to stay)"
        r"|(kicked|threw|chucked|throwing|kicking) me out"
        r"|sleeping (rough|outside|in (a|the) (car|park|shed))",
        unless=r"till|until|yet|" + ORDINARY_TOPIC,
    ),
    Rule(
        HOUSEHOLD,
        r"(not (been|come) (home|back)|left (me|us)|been gone|on my own) ~ (days|a week|weeks)"
        r"|passed out (again|drunk)",
        unless=r"holiday",
    ),
    Rule(
        r"they|kids|boys|girls|people|everyone|older|year \d{1,2}s",
        r"(wait|waiting) for me|(take|takes|steal|nick) my (stuff|money|lunch|bag)"
        r"|(laugh|laughs|laughing|spit|spat) at me|(call|calls|calling) me names"
        r"|(make|makes|making) fun of me|(push|hit|kick|trip|follow|corner) me"
        r"|(tell|telling|told) me to (die|kill)",
        PERSISTENCE,
        unless=CAREER_TOPIC,
    ),
    Rule(
        r"man|guy|stranger|adult|someone (online|older)|older (boy|lad|girl)",
        r"(keeps?|will not stop) (messaging|texting|asking|following|calling|sending)"
        r"|(wants?|asked|asking) ~ (meet|pics|photos|pictures)|has (pics|photos|pictures) of",
        WRITER,
        unless=ORDINARY_TOPIC,
    ),
)
