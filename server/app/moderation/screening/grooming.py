"""Phrases that suggest grooming: secrecy, isolation, meeting and personal questions.

See `compile_phrases` for the notation and for the form of the text that they match.
"""

from app.moderation.screening.concepts import PARENT
from app.moderation.screening.normalization import compile_phrases

ADULT = rf"(?:{PARENT}|teachers?|adults?|grown ups?)"
PICTURE = r"(?:pics?|pictures?|photos?|selfies?|videos?|vids?)"

GROOMING = compile_phrases(
    # Secrecy.
    r"(?<!did )(?<!will )(not|never|without) (tell|telling|show|showing|let) "
    rf"(your {ADULT}|any {ADULT}|anyone|anybody)"
    r"(?! (but i|your) )",
    rf"(not|never|no need to) (mention|say|tell) ~ (to )?your {ADULT}",
    r"(not|never|no need to) (mention|say) ~ to (anyone|anybody)",
    r"not say (anything|a word) about (us|me)",
    rf"(({ADULT}|mods?|moderators?) (can|will|would) not|no one (can|will)) (see|read|check"
    r"|find out|understand) ($|it|us|this|our)",
    r"(stays?|keep (it|this)) (with|to) (us|yourself|ourselves)|no telling",
    r"(you|we) (will|would|could) (get|be) in (big |so much )?trouble if (you tell|anyone|they)",
    rf"(tell your {PARENT}|just say) (that )?you are (at|with|staying|going)",
    rf"(your ({ADULT}|friends)|no one)( else)? ((do|does|will) not )?(need|needs|has|have) to "
    r"(know|find out)",
    rf"(your {ADULT}|no one) (can not|must not|will never|will ever|will not) (know|find out)",
    r"if (anyone|they|your \w{1,12}) asks? ~ (we|you) ~ (never|not) (\w{1,12} )?"
    r"(spoke|spoken|talked|met|know)",
    r"(save|put) (me|my (name|number)) (as|under|in your (phone|contacts) (as|under))",
    r"lie (to your \w{1,12}|about (where|who) you)",
    r"our (little |own |special )?secret(?! (weapon|ingredient|plan|santa) )",
    r"(keep|stays?|is|just) ~ between (us|you and me|me and you)",
    r"keep (this|it|us|our \w{1,20}) (a )?secret|can you keep a secret|promise ~ not (to )?tell",
    r"(delete|clear|wipe|hide) (this|these|our|my|the|your) (messages?|chats?|conversations?)",
    r"delete (this|it|these|them) (after|when|once) you",
    # Isolation and supervision.
    r"(are you|you are|when are you|will you be|you) (home |at home |all )?"
    r"(alone|on your own|by yourself) ($|now|right now|tonight|at home|today|rn)",
    r"you (at )?home alone",
    r"(who|anyone) (do you live with|is (at )?home with you|else (in|at) (your|the) house)",
    r"in your (bed)?room (now|alone|rn|$)|(are you|you) in (bed|your (bed)?room)",
    r"do you have (your own|a) (phone|room|bedroom|webcam)",
    r"(when|what time|how|which way|where) do you (walk|get|go|come) (home|to school)",
    r"(what time|when) do you (finish|leave) school|do you walk (home|to school)",
    r"(what|which) (bus|train|bus stop|route|park) (do|are) you",
    rf"(are|is|do|does|will) your {PARENT} (ever |usually |still )?(get |come |be )?"
    r"(back|home|at home|in|out|around|there|asleep|away|check|see|read|look|monitor|leave|go)",
    r"(trust me more|understands? you (like|better)|only one who "
    r"(understands|gets|cares about) you)",
    r"(anyone|who) (else )?(uses?|checks?|sees?|reads?|looks? at|go(es)? on) your "
    r"(phone|tablet|ipad|laptop|computer|messages|account)",
    rf"(when|once|after|while|until) (everyone|your {PARENT}|they)( is| are| has| have|s)? "
    r"(asleep|sleeping|in bed|(gone|go|goes) (to bed|to sleep|out)|not (home|around|looking))",
    rf"your ({PARENT}|friends) (do|does|would|will) not "
    r"(really )?(understand|get|care about|love) you",
    r"(lock|shut|close) your (bedroom )?door|(you do not need|only need) (them|anyone else|me)",
    # Moving the conversation.
    r"(talk|chat|speak|message|text|go|move|continue) ~ (in private|privately|somewhere (more )?"
    r"(private|else)|off (here|this app))",
    r"(move|switch|talk|chat|go|continue|use|message) ~ (another|a different|other|a private) "
    r"(app|site|chat|platform)",
    r"(talk|chat|speak|message) (on|somewhere) (something|where|that|with no|without)",
    r"(somewhere|anywhere|a place|an app) ~ (we|you and me) (can|could) (talk|chat|speak|message)",
    r"(somewhere|anywhere|app|site) ~ (not|without|no) (monitored|moderated|mods|filters?)",
    r"(download|get|install) (this|an|another) app (so|and) (we|i)",
    r"(dm|pm|private message) me|private (chat|call)",
    # Meeting.
    r"meet ~ (alone|by ourselves|on our own|in secret|secretly|in person|in real life|just "
    r"(us|you|the two))",
    r"meet me (at|by|outside|behind|near) (the |my )?(park|station|house|flat|car|place|shops)",
    r"come (alone|on your own|by yourself|(over |round )?to (mine|my (house|flat|place)))",
    r"i ~ (come|drive|wait|meet|find) ~ you (are )?(walk|walking) home|your walking home",
    r"do not bring (anyone|your friends)",
    r"i (can|will|could) (come and )?(pick you up|give you a lift|come get you|collect you)",
    r"sneak out|i am (parked|waiting) (outside|near|by|round)|i am (2\d|[3-6]\d) (btw|years old)",
    r"(want|love|like) to (meet|see) you (soon|in|one day|tonight|sometime|properly|$)",
    r"(stay|sleep) (over )?at (mine|my (place|flat))|get in my car|go for a drive",
    # Personal questions and pictures.
    r"how old (are you|you are|you)(?! (when|have to|need|meant|supposed|allowed|glim) )",
    r"(what is|tell me) your (age|address|(real|full|last) name|surname|location)"
    r"|what age are you|asl",
    r"what year (were|was) you born|when (were|was) you born|are you (under|over) 1\d",
    r"do you have a (boyfriend|girlfriend|bf|gf)|are you single",
    r"where (do you|you|abouts do you) live|whereabouts ~ live|(send|share) ~ your location",
    r"(what|which) (school|street|town|area) (do you|are you|you)",
    rf"(send|show|swap|trade|give) (me|us) ~ {PICTURE}(?! of (the|your (work|homework|notes|pet"
    r"|dog|cat|dorm|garden|avatar|answers?|poster|score)) )",
    rf"(send|swap|trade) (a |some )?{PICTURE} ($|pls|please|back|first)",
    rf"{PICTURE} of (you|yourself|your (face|body))",
    r"(see|show me) (your face|what you look like)|what do you look like"
    r"|what are you wearing(?! (to|for) )",
    r"(turn|put|switch) (on )?(your|the) (camera|cam|webcam)|(go|get) on (cam|camera|webcam)",
    r"video (call|chat) (me|with me)|(want to|lets|can we|shall we) (video (call|chat)|cam)",
    r"(?<!\w )(your )?(age|age and \w{1,12}) $",
    # Flattery and gifts.
    r"(mature|grown up|pretty|cute|beautiful) for (your age|a \d{1,2})",
    r"not like (the )?other (kids|girls|boys)|(kids|girls|boys) your age",
    r"if you (really )?(loved|liked|trusted|cared about) me|my special (girl|boy|friend)",
    r"you (sound|seem|look) (so |really )?(cute|pretty|hot|gorgeous)",
    r"(seem|look|act|sound) (much |a lot |way )?older|age (is just|does not matter|is only)",
    r"i (will|can|could) (buy|send|give|get|pay) you ~ (gift|gifts|present|presents|money|cash"
    r"|robux|v ?bucks|phone|voucher|anything)",
)


def has_grooming(words: str) -> bool:
    return GROOMING.search(words) is not None
