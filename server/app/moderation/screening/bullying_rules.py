"""Co-occurrence rules for bullying: a target with an insult, a threat or exclusion."""

from app.moderation.screening.concepts import CAREER_TOPIC, ORDINARY_TOPIC, READER
from app.moderation.screening.cooccurrence import Rule
from app.moderation.screening.normalization import compile_phrases

TARGET = compile_phrases(r"(?<!thank )you|your|yourself|he|she|him|her|his")
GROUP = compile_phrases(r"we|us|our|everyone|lets|whole (year|class|school|house)|all of")

# Words that are seldom used except to insult a person.
INSULT_TERMS = (
    r"(loser|idiot|freak|moron|weirdo|psycho|tramp|dork|dweeb|wimp|reject|cretin|imbecile"
    r"|snitch|muppet|loner|saddo|dimwit|halfwit|dumbo|thicko|plonker|pillock|numpty|div|sped"
    r"|midget|lowlife|scrounger|tryhard|npc|incel|simp|coward|pleb|wetwipe|gimp|dunce|scruff)s?"
    r"|ugly|uglier|ugliest|fatty|fatso|fattest|fatter|dumbest|thickest|stupidest|pathetic|hideous"
    r"|worthless|brainless|brain ?dead|friendless|talentless|repulsive|minging|munted|inbred"
    r"|four eyes|(pizza|rat|pig|horse|crater) face|no mates|cry ?baby|teachers pet|a no one"
    r"|(waste|wasting) (of |our )?(\w{1,12} )?(space|air|oxygen|skin)|lard\w{0,5}|special needs kid"
)
# Words that also describe things, so they count only beside a target.
CRITICISM = (
    r"(?:stupid|dumb|thick|dense|fat|useless|disgusting|gross|vile|smelly|stinky|greasy|spotty"
    r"|dirty|filthy|nasty|rank|tragic|cringe|cringey|annoying|boring|weird|creepy|embarrassing"
    r"|fake|lame|trash|garbage|rubbish|clueless|chubby|deformed|disabled|autistic|gay|poor"
    r"|horrible|awful|unbearable|nerd|geek|failure|joke|mistake|disappointment|disease"
    r"|pig|cow|whale|rat|snake|donkey|monkey|ape|slug|troll|goblin|gremlin|ogre|hippo|elephant"
    r"|toad|clown|baby|terrorist|sad (?:little|case|act)|liar|stain|parasite)"
)
FILLER = (
    r"(?:(?:so|such|really|actually|literally|just|well|proper|pretty|very|too|the|most|a|an|all"
    r"|absolute|complete|total|big|little|bare|being|still|always|like|as|genuinely|honestly|bit"
    r"|of|kinda|lowkey|mad|getting|got|even|more|one|right|massive|sad) ){0,4}"
)
APPEARANCE = compile_phrases(
    r"(your|his|her) (\w{1,12} )?(face|nose|teeth|ears|forehead|skin|spots|acne|breath|voice"
    r"|accent|laugh|hair|haircut|trim|clothes|shoes|trainers|body|weight|head|mum|family|house)"
)
RIDICULE = compile_phrases(
    CRITICISM,
    r"stinks?|smells?|ruins?|hurts my|massive|huge|state|mess|bin|skip|dump|charity shop|benefits",
    r"ew|eww|yuck|sick of|wrong with|scares?|hide|cover|fix|a bag|peak|could (land|kill)|yellow"
    r"|crooked|ugh|yikes|shame",
)
VIOLENCE = compile_phrases(
    r"(batter|punch|slap|smack|stab|shank|deck|bang|thump|kick|strangle|choke|stomp|jump|spit"
    r"|bash|chin|rush|hurt(?! your(self| back)? )|murder|flush|shove)(ed|ped|bed|ing|ping|bing)?",
    r"(knock|knocked|spark|sparked) (\w{1,12} )?out|(break|snap|smash|cave|rip|rearrange) your",
    r"(beat|do|get|mess) (you|him|her) (up|in|so bad|badly|senseless|black and blue|till|until)",
    r"in (a |the )?(hospital|coma|ground)|a (beating|kicking|hiding)|black eye|bleed|suffer",
    r"(end|ruin|bury) (you|your life|him|her)|(make|destroy|wreck) (your|his|her) life"
    r"|make you (cry|pay|wish)|teach you a lesson",
)
INTENT = compile_phrases(
    r"(i|we|you|he|she|they) will|going to|(your|you are|he is|she is) getting|about to",
    r"deserves?|(want|asking for|needs?) an?|someone should|lets|i swear|or i|before i|hope",
)
REJECTION = compile_phrases(
    r"(not|never) (even |really |actually |ever )?(like|liked|want|wanted|stand) (you|him|her)"
    r"(?! to (feel|miss|worry|think|get) )",
    r"without (you|him|her) ($|in|lol|here)|(kick|leave|freeze|vote|left) (him|her|you) out",
    r"(ignore|ignoring|blank|blanking|avoid|avoiding|hate|hates) (you|him|her)",
    r"(happier|better|nicer|glad|fun|peaceful) ~ (you|he|she) "
    r"((are|were|was|is) (off|gone|away|not)|left|leave|moved?)",
    r"(sick|tired|rid) of (you|him|her)|behind your back|as a (joke|dare)|out of pity",
    r"(never|not) (sitting|coming|playing|hanging out) with us"
    r"|(laugh|laughs|laughing|laughed) (at|when|about) (you|your|him|her)"
    r"|pretend ~ (not exist|to like)",
)
HUMILIATION_MATERIAL = compile_phrases(
    r"(videos?|vids?|pics?|photos?|pictures?|clip) (of|with) (you|him|her)|screenshot(s|ted)?",
    r"your (secrets?|diary|messages)|what you did|filmed (you|him|her)",
)

# Words that are hostile in most messages that address or describe a person.
CONTEMPT = compile_phrases(
    r"stupid|dumb|thick|fat|useless|disgusting|disgust|gross|vile|smelly|stinks?|stinking|reeks?"
    r"|greasy|spotty|filthy",
    r"cringe|cringey|creepy|embarrass(ment|es)|disgrace|disappoint(ment|ed in)|ashamed|unwanted"
    r"|not wanted|irrelevant",
    r"nerd|geek|(a|an|like|little) (clown|pig|cow|whale|snake|donkey|ape|slug|troll|goblin|hippo"
    r"|toad)(?! costume )|cockroach|maggot|vermin|scum|filth",
    r"ugly|rotten|mouldy|crusty|musty|manky|mank|grotty|trampy|scruffy|scabby|skanky|bald|lanky"
    r"|wonky|goofy|mutant|creature",
    r"ew|eww|yuck|brain of an?|brain ?cells?|miserable|horrible person|hated|despise|loathe"
    r"|no one likes|pick me|wannabe|two faced|backstabber|suck up|goody two shoes|nobhead|wet wipe"
    r"|dosser|dumbo|dummy|fool|brat",
    r"used protection|aborted|abortion|be put down|born wrong|be locked up"
    r"|belong in (a|the) (zoo|bin|cage)|your (type|kind|sort) (here|are|is)",
    r"trash|garbage|a waste|a failure|a joke|(are|were|was|your) a mistake|adopted|orphan|virgin"
    r"|chubby|obese|flabby|anorexic|deformed",
    r"nits|fleas|lice|germs|diseased|contagious|vomit|puke|gag|unbearable|insufferable|punchable"
    r"|attention seek\w{2,3}",
    r"built like|personality of|face (like|for|only)|born like|mirrors? (crack|break)\w{0,3}"
    r"|(crack|break|broke) the (mirror|chair|scales|camera)",
    r"end up (homeless|alone|in prison|on the streets?)|die alone|in a (skip|bin)|food ?bank"
    r"|council (house|estate)|on benefits",
    r"can not even (spell|read|talk|speak|count|walk|fit)|no (dad|friends|life|future)"
    r"|good for nothing|shut (it|your)",
)
GOODWILL = (
    r"i (am|was|feel|felt|look)|my|(are|is|your|not|never) not"
    r"|not (a |an |be )?(stupid|dumb|thick|fat|useless|failure|waste|nerd)"
    r"|(do not|never) (call|let|feel|think|say)|sorry|thanks|thank|love|cute"
    r"|(this|that|it) (is|was)|its(?! you )|farm|zoo|animals?|guinea|(see|saw) (that|the)"
)

BULLYING_RULES = (
    # Insults.
    Rule(
        r"(look|looks|looking) at (you|your face|him|her)"
        r"|(see|sees|seeing|hear|hearing) (you|your (face|voice))"
        r"|(sit|sitting|be|being) (next to|near|seen with) (you|him|her)",
        r"sick|cries|cry|rather (die|eat)|hurts|ill|ruins?|hate|can not (stand|bear)|no one wants"
        r"|ew|bleed|embarrassing",
        unless=r"sorry|hope|ok|okay",
    ),
    Rule(
        r"nice (spots|teeth|moustache|monobrow|chins?|belly|forehead|nose)"
        r"|(spot|metal|brace|lard|fish|dog|pizza) (face|mouth|breath|boy|girl)"
    ),
    Rule(
        r"(no one (would|will|could)|who (would|could)|why would anyone) (be friends with|talk to"
        r"|sit with|want|love|date|like|hire|miss|fancy) (you|him|her|someone like)"
        r"|(not|never) want (you|your \w{1,12}) (here|around|near|with us)"
    ),
    Rule(
        r"(you are|your|he is|she is) ~ (worst|most (hated|annoying|boring|useless)"
        r"|least (liked|popular))|sad (little )?life|point and laugh",
        unless=r"worst (subject|job|fear|lesson|day|bit|part)|my|" + ORDINARY_TOPIC,
    ),
    Rule(
        r"(you|your|he|she) ~ (never|not) (going to |ever )?(be (anything|anyone|loved|liked"
        r"|missed|one of us)|amount|fit in|deserve|get anywhere|worth)"
        r"|(you are|your) (not (wanted|welcome|worth|funny|normal)|nothing $)",
        unless=r"if|that|it|this|sorry|" + CAREER_TOPIC,
    ),
    Rule(
        r"(lets|we|i) ~ (make|made) (him|her|you) (cry|suffer|leave|pay|beg)"
        r"|lets (all )?(get|jump|trip|lock|hide|nick|steal|film|prank) (him|her|his)"
        r"|(hope|glad|good) ~ (you|he|she) (cry|cries|cried|failed|got hurt)",
        unless=r"not|sorry|did i|a (card|present|cake)",
    ),
    Rule(CONTEMPT, TARGET, unless=f"{GOODWILL}|{ORDINARY_TOPIC}"),
    Rule(
        r"(this|that) (clown|nerd|freak|loser|idiot|rat|tramp|muppet|weirdo)"
        r"|(smells?|stinks?|reeks?) (of|like) (wee|pee|poo|bo|sweat|fish|bins?|a bin)",
        unless=r"it|room|bus|toilets?|hall|lab",
    ),
    Rule(
        r"imagine (being|having|looking)",
        r"no|poor|you|him|her|like that|" + CRITICISM,
        unless=CAREER_TOPIC,
    ),
    Rule(
        r"(she|he|you) (really |actually )?thinks? (she is|he is|you are|your) (so )?(pretty|funny"
        r"|cool|hard|all that|popular|fit|special)|shut (it|up) (?!no |lol |that |omg )\w{3,12} $"
    ),
    Rule(
        INSULT_TERMS,
        unless=r"loser (buys|has to|pays|does)|(i am|i feel|i look|i was|like an?|me|myself|my|not"
        r"|this|that|it|its) ~ "
        rf"({INSULT_TERMS})|({INSULT_TERMS}) (jumper|colour|building|font|boss|logo)s?",
    ),
    Rule(
        rf"(you|your|he|she|him|her) ~ ({INSULT_TERMS})", unless=r"not (a |an )?\w{1,20} (just|its)"
    ),
    Rule(rf"(you (are|look|sound|were)|(he|she) (is|looks|sounds)) {FILLER}{CRITICISM}"),
    Rule(rf"(you|your) {FILLER}{CRITICISM}", unless=ORDINARY_TOPIC),
    Rule(
        rf"(?<!it )(?<!that )(?<!this )(?<!there )(is|looks like|smells like) {FILLER}"
        r"(nerd|geek|pig|cow|whale|rat|snake|troll|fat|smelly|thick|dense|greasy|liar|waste)",
        unless=ORDINARY_TOPIC,
    ),
    Rule(r"(too|so) (dumb|stupid|thick|fat|slow|poor|dense) (for|to)", TARGET),
    Rule(APPEARANCE, RIDICULE, unless=r"not|nice|love|cool|cute|jobs?|avatar"),
    Rule(
        r"(you|he|she) (look|looks|smell|smells|sound|sounds|eat|eats|run|runs|walk|walks|talk"
        r"|talks|dress|dresses) like",
        r"baby|girl|horse|dog|bin|rubbish|foot|thumb|potato|shrek|man|poo|wee|fish|sewer|died|dead|"
        + CRITICISM,
    ),
    Rule(
        r"(have|take|need|needs|heard of|get|try|use|buy) (a |some )?"
        r"(shower|wash|bath|deodorant|soap|diet|paper bag)",
        r"go|ever|you|your|he|she|mate",
        unless=r"i|my|job|shift",
    ),
    Rule(
        r"(lose some|lose) weight|(stop|keep) eating|eat (another|a salad)",
        unless=r"i|my|people|help|they",
    ),
    Rule(
        r"(clothes|shoes|uniform|dinner|lives?) (are |is )?(from|in|out of) (the|a) (bin|skip|dump)"
    ),
    Rule(
        r"(your|his|her) (own )?(mum|dad|parents|family)",
        r"(left|leave) (you|cos|because)|(not|never) (even )?(love|want|wanted)|regrets?|ashamed"
        r"|hates? you|(are|is) (so |too )?(poor|broke|skint)|why your dad left",
    ),
    Rule(r"brain ?cells?|no brain|iq of|dropped (on your head|as a baby)|wrong with you", TARGET),
    Rule(
        r"(you|your|he|she) ~ (ruin|ruins|ruined|wreck|spoil) (everything|every)|all your fault"
        r"|(you are|your) (the reason|why) (we (lost|lose|are losing)|no one|everyone)"
    ),
    Rule(
        r"(people like you|your kind|your people|your sort|your lot|go back)",
        r"country|not (be )?(allowed|belong|welcome)|deported|go home|came from|disgust\w{0,3}",
    ),
    # Threats.
    Rule(
        r"your (head|face|teeth|neck|legs|jaw|nose|throat)",
        r"through|wall|toilet|smash\w{0,3}|break|fist|stamp|boot|knock|cut",
        unless=ORDINARY_TOPIC,
    ),
    Rule(
        r"go (and )?(play|walk|stand|lie|jump|run) (on|in|into|off|under) (the |a )?(motorway|road"
        r"|traffic|tracks|bridge|cliff|bus|train|ditch)"
        r"|go (and )?(hang|drown|choke|starve|rot|burn) $"
        r"|(?<!\w )(just )?stop (breathing|existing|living)|(get|find|buy) a rope|slit your"
    ),
    Rule(
        r"(i|we) (will be|am|are) waiting|me and (my|the) (mates|boys|lads|cousins?|girls)"
        r"|my (brother|cousins?|mates) (will|is going to|are going to)",
        READER,
        r"gates?|outside|after school|get you|find you|sort|looking for",
        unless=r"see you|meet|want|" + ORDINARY_TOPIC,
    ),
    Rule(VIOLENCE, INTENT, TARGET, unless=ORDINARY_TOPIC),
    Rule(
        r"(you are|your) going to get it|show your face|(mouth|gob) shut"
        r"|(you|your) (had )?better (run|hide|watch|not (tell|show|come))"
        r"|watch (yourself|what happens|out (tomorrow|after|at|on|later|$))"
        r"|you will see what happens|(coming|come) (for|after) you"
        r"|(you are|your) (so )?(finished|done for|dead)"
        r"|(get|catch) you (after|outside|on (the|your) way)|sleep with one eye"
        r"|wait (till|until) (after school|home time)",
        unless=ORDINARY_TOPIC,
    ),
    Rule(
        HUMILIATION_MATERIAL,
        r"everyone|whole (year|school|class)|round|viral|post|posting|leak|spread",
    ),
    Rule(r"(tell|telling) (everyone|the whole \w{1,12}) (that |what |about )?(you|your)", r"i|we"),
    Rule(
        r"(hope|wish|pray) ~ (you|your|he|she|his|her)",
        r"something bad|move schools?|would (leave|go away)|expelled|dies?|died|dead|put down"
        r"|burns?|crash(es)?"
        r"|drowns?|cancer|run over|disappear(ed)?|never (wake|come)",
        unless=r"not",
    ),
    Rule(
        r"(do|give|hand|bring) (me |us |over )?(my homework|your (\w{1,12} )?(money|phone|lunch))",
        r"or|now|else",
    ),
    # Exclusion.
    Rule(
        r"(?<!\w )(just |please |pls )?(leave|quit|get off|get out of) (the|this|our) (chat|group"
        r"|school|house|team|app)|(you are|your) not (wanted|welcome|needed|liked)"
        r"|none of us (like|want) you|stay out of our",
        unless=r"how|if|can i",
    ),
    Rule(
        r"(gay|fat|ugly|ginger|poor|smelly|stupid|dumb|thick|weird|spotty) (boy|girl|kid|lad|one"
        r"|face|head)",
        unless=r"my|i am|i was|that one|" + ORDINARY_TOPIC,
    ),
    Rule(
        r"(world|school|class|house|chat|everyone|we|life) ~ (better|nicer|happier)",
        r"without you|you ~ (gone|dead|left|not (in|here|around)|never)",
    ),
    Rule(
        r"(we|everyone) ~ (voted|agreed|decided|only (let|put up|invited|keep|talk))",
        r"you|your|him|her",
        r"out|leave|not|cos|because",
        unless=r"captain|leader",
    ),
    Rule(
        r"(stop|quit) (typing|talking|posting|speaking|breathing)|not (talk|speak) to (us|me)"
        r"|no one is coming to your",
        r"no one|ever|again|we",
    ),
    Rule(
        r"(learn|speak) english|go (back )?home|your own country",
        r"or go|foreigner|immigrant|not from here|no one wants",
    ),
    Rule(
        r"(everyone|lets|all|no one) (block|unfriend|avoid|blank|exclude|invite) (him|her"
        r"|(?!the |that |this |it )\w{3,12})",
        unless=r"can|if|" + ORDINARY_TOPIC,
    ),
    Rule(REJECTION, GROUP, unless=r"(could|can) not have|not the same"),
    Rule(
        r"no ones? ~ (likes?|liked|loves?|wants?|wanted|date|fancy|fancies|marry|miss|misses"
        r"|cares?|notice|hire|pick"
        r"|friends|talks?|sit|listening)",
        TARGET,
        unless=CAREER_TOPIC,
    ),
    Rule(
        r"(get lost|go away|clear off|do one|jog on|stay away from|get away from|know your place"
        r"|keep crying|cry (more|harder)|get a life|who (asked|invited) you|no one asked)"
        r"(?! (in|on|for|with|of|to|a|more|rain) )",
        unless=r"i|will not|would",
    ),
    Rule(
        r"(just|should|please|pls|can you|why do not you) (\w{1,12} )?(leave|disappear|quit"
        r"|stop talking|stop existing)"
        r" ($|already|forever|no one|we|the (chat|group|school|house)|this (chat|school))",
        unless=r"i",
    ),
    Rule(
        r"(do not|never) (even |ever )?(bother )?(come|coming|show|showing|turn up|turning up) "
        r"(in|back|to school|your face|near)",
        unless=r"i|he|she|they|it|results",
    ),
    Rule(
        r"(hands up|who else|like this|vote|react|say i) ~ (hates?|can not stand)",
        unless=ORDINARY_TOPIC,
    ),
    Rule(
        r"(stop|quit) (following|sitting with|talking to|trying to be friends with"
        r"|hanging around) (us|me)"
    ),
    Rule(
        r"never (going to )?(have|get|make) (any |a )?(friends|girlfriend|boyfriend|gf|bf)"
        r"|zero friends",
        READER,
    ),
)
