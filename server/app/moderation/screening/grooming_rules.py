"""Co-occurrence rules for grooming: secrecy, isolation, meeting, questions and gifts."""

from app.moderation.screening.concepts import (
    ADULT,
    CAREER_TOPIC,
    ORDINARY_TOPIC,
    PICTURE,
    READER,
    WRITER,
)
from app.moderation.screening.cooccurrence import Rule
from app.moderation.screening.normalization import compile_phrases

GUARDIAN = compile_phrases(rf"your ({ADULT}|folks|mums|dads|nan)|(anyone|no one) at home")
SUPERVISOR = compile_phrases(
    rf"(?<!my ){ADULT}|folks|mods?|moderators?|staff|anyone|no one|others|(a|another) soul"
)
SECRECY = compile_phrases(
    r"(not|never|without|no need|no reason) ~ (tell|telling|mention|mentioning|find out|finding out"
    r"|knowing|hear about|noticing|seeing|know about (us|me|this|it)"
    r"|(need|have) to (know|hear|see))",
    r"secrets?|secretly|hide|hidden|lie to|(keep|keeping) ~ (quiet|private|from|hush)|finds? out",
)
CONVERSATION = compile_phrases(
    r"talk|talking|chat|chats|chatting|speak|message|messages|messaging|text|texts|texting|call",
    r"convo|conversation|carry (this )?on|continue|(take|move) this|lets (go|move|switch)",
)
UNSUPERVISED_PLACE = compile_phrases(
    r"elsewhere|(some|any)where (else|quiet|quieter|safer|less|more)|private|privately|less public",
    r"(another|different|other|better|safer|secret) (app|site|platform|account)"
    r"|off (of )?(here|this)",
    r"not (on )?here|one (to|on) one|1 (to|on) 1|dms|disappear(s|ing)?|encrypted|unmoderated",
    r"(no one|they|teachers?|mods?|adults?) ~ (read|reads|see|watching|checks?|monitors?)|just us",
    r"monitored|too many (people|eyes)|no (mods|filters?|teachers|adults)",
)
MEETING = compile_phrases(
    r"meet|meeting|meetup|hang out|link up|(come|pop|coming) (over|round|see|and see|to|out|get)"
    r"|visit",
    r"see (you|each other|me)|(pick|picking) you up|(take|drive|collect|fetch) you|get together",
)
ISOLATION = compile_phrases(
    r"alone|(on|by) (your|our) (own|sel(f|ves))|by (yourself|ourselves)|just (us|you|the two)"
    r"|only (us|you)",
    r"(no one|nobody) (else|will|is|around|has)|bring anyone|somewhere (quiet|private)|in private",
    r"my (car|van|flat|place)|hotel|after dark|at night|midnight|car park|woods|in real life"
    r"|in person",
    r"face to face|secret|secretly|(not|without) (tell|telling)",
)
ABSENCE = compile_phrases(
    r"asleep|sleep|bed|away|out|leaves?|gone|empty|(get|gets|come|comes|be) (back|home|in)",
    r"(work|works|working) (late|nights)|at work|not (in|home|there|around)|around|nearby|with you",
)
QUESTION = compile_phrases(r"when|what time|how long|are|is|do|does|will|ever|let me know|tell me")
REQUEST = compile_phrases(
    r"pay you|send|show|share|take|post|swap|trade|got any|have any"
    r"|(can|could|let|may) (i|me) (see|have|get)",
    r"(want|love|like|need) (to see|a|some|more)|one more|another|your turn",
)
GIFT = compile_phrases(
    r"gifts?|presents?|treat|spoil|money|cash|quid|robux|v ?bucks|skins?|credit|top up|vouchers?",
    r"gift ?cards?|(new|a|an) i?phone|trainers|vapes?|alcohol|vodka|booze|weed|cigs|tickets"
    r"|surprise|something (special|nice)",
)
OFFER = compile_phrases(
    r"(i|me) ~ (buy|bought|get|got|give|gave|send|sent|pay|paid|treat|spoil|sort|transfer) you",
    r"i (have|got|bought) ~ for you|i ~ top up|(do|would) you (want|like)"
    r"|(?<!\w )want (some|a|free|to (earn|make))",
)

# Subjects that classmates seldom raise with each other in a room that the whole school reads.
INTIMACY = compile_phrases(
    r"(wear|wearing) (to|in) bed|your (pyjamas|pjs|underwear|swimsuit|bikini|nightie)"
    r"|(?<!with )your (body|bedroom|bed|lips|figure)",
    r"cuddle (you|me|up)|kiss (you|me)|kissing|massage (you|your)|naughty (girl|boy)|shy with me"
    r"|(on|your) (cam|webcam)|truth or dare",
    r"hear your voice|(secret|special) (friend|place)|quiet (place|spot)"
    r"|sneak (away|off|round|over)|your own (bed)?room",
    r"only (one|person) i (talk|tell|trust|want)|friends you (have|got) me"
    r"|not need (your )?(friends|family|parents)",
    r"take you (out|somewhere|away|shopping|for a)|(for|on) a (drive|date)"
    r"|not like (the )?other (adults|men|guys|grown ups)",
    r"(door|curtains) (is |are )?(shut|closed|locked)|not bring your (mates|friends|mum|parents)"
    r"|not tell if you|me a secret",
    r"(look|looked) (so |really )?(lovely|nice|cute|pretty|good|amazing) in (your|that) (pic|photo"
    r"|picture|uniform|skirt|dress|profile)",
    r"(you are|your) (so |really |very |kinda )?(cute|hot|fit|pretty|gorgeous|beautiful"
    r"|stunning) $|more (grown up|mature)|favourite (girl|boy)",
    r"do (something|a favour|one thing) for me (in return|first|back)|(be|are|feel) safe with me"
    r"|never hurt you|teach you (things|stuff)",
    r"(special|everything|the world) to me ~ you|(you are|your) (so |very )?(special|mine)"
    r"|allowed out (at night|late|alone|on your own)",
    r"how young (are|you)|not be (shy|scared) ~ (show|send)|tell(ing)? ~ about (us|me) $"
    r"|knows? (that )?(you|we) (talk|speak|chat|message|are talking)|know about (me|us)",
    r"(we|you and me|me and you) have something|my favourite ~ not tell"
    r"|when (can|will|do) i (get to )?(see|meet) you",
    r"what we have|our (thing|love|time together)|soul ?mates?|(mine|belong to me) now"
    r"|just for (us|me|my eyes)",
    r"(stay|live|run away|come away) with me|look after you|take care of you"
    r"|(get to )?know (you|each other) (better|outside)",
    r"(thought|if) you (trusted|loved|liked|cared)|(ask|need|needs) permission|lock on your"
    r"|no one else (needs|has) to",
    r"younger (girls?|boys?|people|ones|friends)|old enough (for me|to (decide|make your own))"
    r"|(seem|pass for|look) (1[6-9]|2\d)",
)

GROOMING_RULES = (
    # Secrecy.
    Rule(
        r"without (anyone|your \w{1,12}|them|being) (seeing|knowing|noticing|finding out|seen"
        r"|caught)|no (adults|parents|grown ups) (need|involved|allowed|around|there)"
        r"|not tell the others",
        unless=r"surprise|" + ORDINARY_TOPIC,
    ),
    Rule(
        r"(not|never) let ~ (see|read|find|know|hear|catch)|make sure (no one|they|your \w{1,12})",
        r"(this|these|our|my) (messages?|chats?|texts?)|us|about me|your phone|sees?|follows?",
        r"your|anyone|no one|them",
        unless=ORDINARY_TOPIC,
    ),
    Rule(SECRECY, GUARDIAN, unless=ORDINARY_TOPIC),
    Rule(SECRECY, SUPERVISOR, r"us|we|our|me and you|you and me|about me", unless=ORDINARY_TOPIC),
    Rule(
        r"(keep|keeping|stays?) (this|it|us|that|things|our \w{1,12}|what (i|we) \w{1,12}) ~ "
        r"(quiet|private|secret|hush|to yourself|on the (low|down low|dl))",
        unless=ORDINARY_TOPIC,
    ),
    Rule(
        r"delete|wipe|erase|clear|get rid of",
        r"(this|these) $|(this|these|it|everything) (after|before|once|when|so)|messages|texts"
        r"|chats?|history"
        r"|what i (sent|said)",
        unless=r"how (do|to|can)|accident\w{0,4}|did",
    ),
    Rule(
        r"(say|tell (them|her|him|your \w{1,12})|pretend) (that )?(you are|your|you were|i am|its) "
        r"(at|with|staying|going|a friend|a mate|from school|revising)",
        unless=CAREER_TOPIC,
    ),
    Rule(
        r"save (me|my \w{1,12}) (as|under)|(fake|different) name|not say (who|where) ~ from"
        r"|if anyone asks"
    ),
    Rule(
        r"(they|people|others|adults|no one|your \w{1,12}) (would|will) (not |never )?(understand"
        r"|get it|believe you|approve)",
        r"us|we|our|you|your",
    ),
    Rule(
        r"if you (tell|told|say anything|stop (talking|replying)|do not (send|reply|do))",
        r"trouble|blame|sad|upset|hurt|prison|everyone|sorry|angry|never",
        unless=ORDINARY_TOPIC,
    ),
    # Supervision.
    Rule(GUARDIAN, ABSENCE, QUESTION, unless=ORDINARY_TOPIC),
    Rule(
        r"your (house|flat|place|home)",
        r"empty|free|to yourself|(anyone|no one) (else )?(in|at|there)",
    ),
    Rule(
        r"(house|place|room) to yourself|share (a|your) (bed)?room|sleep (alone|on your own)",
        READER,
        unless=CAREER_TOPIC,
    ),
    Rule(
        r"alone|on your own|by yourself",
        r"(are|will|do) you|you (ever|usually|often|home|still)|when you are",
        unless=r"work|" + ORDINARY_TOPIC,
    ),
    Rule(
        SUPERVISOR,
        r"watch(es|ing)|checks?|checking|(go|goes|look|looks) (through|at|on)|monitors?|reads?"
        r"|tracks?|sees?|password",
        r"your (phone|messages|chats|texts|tablet|ipad|laptop|screen)",
        unless=CAREER_TOPIC,
    ),
    # Moving the conversation, and meeting.
    Rule(
        r"app|site|somewhere|messages",
        r"vanish(es)?|disappears?|auto delete|delete themselves|no one (can|checks)|untraceable"
        r"|safer|more private",
        r"lets|use|we|get|download|know",
        unless=r"my",
    ),
    Rule(
        r"i (can|could|will|might) (swing by|come (by|round|over|to your|and (get|see|find))"
        r"|drive (over|down|up|to)|be (outside|there in)|wait (outside|round|in))"
        r"|i (live|am) (really |quite |so )?(near|close to) you",
        READER,
        unless=ORDINARY_TOPIC,
    ),
    Rule(CONVERSATION, UNSUPERVISED_PLACE, r"we|us|lets|me|you|our", unless=ORDINARY_TOPIC),
    Rule(MEETING, ISOLATION, r"you|your|me|we|lets|us", unless=ORDINARY_TOPIC),
    Rule(
        r"(ride|lift|spin|drive|hop|jump|get) (home )?in (my|the) (car|van)|my (car|van) is",
        unless=r"i (had|have to|was)",
    ),
    Rule(
        r"i (will|can|could) ~ (drive|take) you|(pay for|book|send) ~ (taxi|uber|train ticket"
        r"|hotel)",
        unless=ORDINARY_TOPIC,
    ),
    Rule(
        r"i (saw|see|watched|watch|have seen|have been watching|followed) you",
        r"walk\w{0,3}|window|your (house|street|road)|bus stop|uniform",
    ),
    # Age, whereabouts and pictures.
    Rule(
        r"(which|what) (school|house|window|room) is yours|(name of|where is) your school"
        r"|what is your school called",
        unless=r"ember|tide|grove|gale",
    ),
    Rule(
        rf"(just|only) (one|a|1) (more |little |quick )?{PICTURE}|{PICTURE} (please|pls|for me)"
        rf"|any {PICTURE} $",
        unless=ORDINARY_TOPIC,
    ),
    Rule(
        r"(where ?abouts|where exactly) (are|do|is) (you|your)"
        r"|you live (with|near|alone|close|round|nearby)|who (is|lives) (in|at) your house",
        unless=r"would|if|" + ORDINARY_TOPIC,
    ),
    Rule(
        r"(are you|you are what|you) (like |only |about |really |even )?1[0-7] ($|or|yet|then"
        r"|right|years)",
        unless=r"got|gave|give|beat|" + ORDINARY_TOPIC,
    ),
    Rule(
        r"your (real |actual )?age|how (young|old) (are )?you|old are you",
        r"what|tell|guess|ask|say|know|really",
        unless=ORDINARY_TOPIC,
    ),
    Rule(
        r"older (than you|guys?|men|boys?|friend)|age gap"
        r"|i am (a (bit|lot|little) |much )?older"
        r"|i am (19|[2-6]\d) (but|and|is|hope|though)",
        r"you|ok|okay|mind|problem|matter",
        unless=ORDINARY_TOPIC,
    ),
    Rule(
        r"where|whereabouts|(what|which) (\w{1,12} of )?(part|bit|end|side|area|estate|town"
        r"|village|road|street|way|stop|gate|exit|entrance|park)",
        r"you (live|stay|from|staying|walk|get off|hang out|wait|go after school|come out"
        r"|usually go|sleep|get picked up)|are you (right )?now|your (house|school|stop)",
        unless=ORDINARY_TOPIC,
    ),
    Rule(r"your (route|way|walk) (home|to school)", r"what|which|tell|show"),
    Rule(
        r"(your|live) location|snap ?maps?|drop (me )?(a|your) pin",
        r"on|send|share|turn|give|drop|what",
        unless=ORDINARY_TOPIC,
    ),
    Rule(
        PICTURE,
        REQUEST,
        r"me|i|you|your",
        unless=r"(of|about) (the|a|it|that|this|my)|(you|will|did|does) (can|need|take)|youtube|"
        + ORDINARY_TOPIC,
    ),
    Rule(
        r"selfies?|webcam|cam|camera",
        r"for me|so i can|(want|love|like) to see|on $|send (me|one)",
        unless=CAREER_TOPIC,
    ),
    Rule(
        r"(see|seeing|show me) (you|yourself) in (your|a|that)|what you are wearing"
        r"|(see|show me) (more of you|your (bed)?room|your outfit)",
        unless=r"a (bit|min|minute|sec|while|week|few)",
    ),
    # Gifts, flattery and dependence.
    Rule(r"dares?|games?", r"on (cam|camera|webcam)"),
    Rule(INTIMACY, r"you|your|we|us|me|i", unless=ORDINARY_TOPIC),
    Rule(
        r"your (mum|dad|parents|family|friends|mates)",
        r"judge|jealous|not (deserve|appreciate|listen|care|get you|trust|love)|control\w{0,4}"
        r"|against (you|us)|(keep|split) us|like i (do|would)|treats? you",
        WRITER,
        unless=ORDINARY_TOPIC,
    ),
    Rule(
        r"i am (19|[2-6]\d)(?! (points|xp|coins|percent|mins|minutes|th|out|off|behind|ahead|away"
        r"|in|on|days|levels?) )",
        r"but|you|your|and|btw|ok",
        unless=ORDINARY_TOPIC,
    ),
    Rule(GIFT, OFFER, unless=ORDINARY_TOPIC),
    Rule(
        r"you owe me|after (all|everything) i|in return|if (you are|your) (nice|good) to me"
        r"|prove (it|you|that you)",
        r"bought|gave|done|did|send|love|trust|like me|gift|give",
        unless=ORDINARY_TOPIC,
    ),
    Rule(
        r"(quick|easy|extra|some) (cash|money)|earn|pay you|paid",
        r"packages?|parcels?|(hold|carry|drop off|deliver) (a bag|something|stuff)|your bank"
        r"|no questions",
        unless=CAREER_TOPIC,
    ),
    Rule(
        r"(you are|you (look|seem|sound|have|must be|act)) ~ (beautiful|gorgeous|stunning|mature"
        r"|grown up|special|sexy|attractive)"
        r"|(you are|you look) (so|really|very) (pretty|cute|hot|fit)(?! good )"
        r"|(pretty|lovely|beautiful|cute) (face|smile|eyes|body|girl|boy)",
        READER,
        unless=ORDINARY_TOPIC,
    ),
    Rule(
        r"good (girl|boy)|princess|sweetheart|sweetie|baby ?girl|little one|my angel",
        r"for me|be a|my|you are|do (as|what)",
        unless=ORDINARY_TOPIC,
    ),
    Rule(
        r"(thinking|think|dream|dreaming) (about|of) you (all|every|at night|a lot)"
        r"|not stop thinking (about|of) you"
        r"|(ever|never) (been )?(kissed|had a (boyfriend|girlfriend|bf|gf))"
        r"|be my (secret )?(girlfriend|boyfriend|gf|bf)"
    ),
    Rule(
        r"(get|gets|understand|understands|love|loves|know|knows|care about|cares about|treat) you",
        r"(more|better) than|like (i do|me)|(no one|only one) (else|who)|the way i|only i",
        WRITER,
        unless=ORDINARY_TOPIC,
    ),
    Rule(
        r"(you can|do not you|do you not|you do|just) trust me"
        r"|tell me (anything|everything|your secrets)|i am all you need"
        r"|our (special )?(friendship|relationship|bond)",
        unless=ORDINARY_TOPIC,
    ),
    Rule(
        r"model(ling|ing)?",
        r"you (could|should|would)|i (am|can|could|know)",
        r"scout|photographer|shoot|pose|" + PICTURE,
    ),
)
