"""Co-occurrence rules for contact details that have no recognisable shape."""

from app.moderation.screening.concepts import CAREER_TOPIC, ORDINARY_TOPIC
from app.moderation.screening.cooccurrence import Rule
from app.moderation.screening.normalization import compile_phrases

MESSAGING_PLATFORM = (
    r"(?:snaps?|snapchats?|sc|instas?|instagram|ig|discord|disc|whatsapp|telegram|kik|socials)"
)
PLATFORM = (
    r"(?:snap|snapchat|snap chat|sc|insta|instagram|ig|tiktok|tik tok|tt|discord|whatsapp"
    r"|whats app|what is app|telegram|kik|facebook|fb|messenger|twitter|twitch|youtube|yt|roblox"
    r"|fortnite|minecraft|xbox|psn|playstation|steam|skype|facetime|bereal|yubo|wizz|omegle"
    r"|socials|the gram|pinterest|reddit|wattpad|imessage|ps[45]|(?:ghost|yellow|green) app)"
)
HANDLE_NOUN = r"(?:user|username|user name|name|handle|tag|gamertag|gamer tag|account|acc|code)"
STREET_TYPE = (
    r"(?:road|rd|street|avenue|ave|lane|close|crescent|terrace|gardens|drive|way|court|place"
    r"|grove|square|hill|mews|walk|row|view|st)"
)

CONNECTION = compile_phrases(
    r"add|adding|added|follow|dm|dms|pm|message|text|hmu|friend (me|request)|request|accept|invite"
    r"|join|sub|subscribe",
    r"(find|search|reach|catch|contact|get|call|ring) (me|us)|search|look (me )?up|talk|chat"
    r"|carry on|(move|switch) to",
    r"user|username|handle|tag|same name|my name|i am called|i go by|under (the name|my)|swap"
    r"|in (my )?bio|i am live|come watch",
)
HOME = compile_phrases(
    r"(i|we) (live|stay)|i am on \w{3,20} (road|street|avenue|lane)|i am (staying|living)"
    r"|(my|our) (house|flat|home|place|road|street|block|estate)|we (just )?moved to"
    r"|(the|in the) house with|(come|pop) (round|over)|(to|at) mine|mines|ours is"
)
LOCATION = compile_phrases(
    r"opposite|next (door )?to|behind|above|across from|round the corner"
    r"|(end|top|bottom|corner) of|doors? (down|from)",
    r"(red|blue|green|black|white|yellow|purple) (front )?(door|gate)|(number|no) \d{1,3}"
    r"|\w{1,6} floor|(at|is) \d{1,3} the",
    r"(?!the |a |my |our |this |that |same |main )\w{3,20} (road|rd|street|avenue|ave|lane"
    r"|crescent|terrace|estate|towers?|flats)",
)

PHONE_RULES = (
    Rule(r"you (got|have) a (number|mobile) $|hit my (line|phone)|(bell|buzz) me"),
    Rule(
        r"(my|your|his|her) (new |mums |dads )?(phone |mobile )?(number|numba|digits|mobile|mob"
        r"|landline|house phone|no $)",
        r"ring|call|text|message|pass|send|give|gimme|save|swap|want|have|get|here|ends|starts"
        r"|rest of|what",
        unless=r"number (one|1|of)|" + ORDINARY_TOPIC,
    ),
    Rule(
        r"(have|get|give me|send me|swap|what is) (your )?contact (details|info|$)"
        r"|how (can|do) i (contact|reach|text|call) you",
        unless=CAREER_TOPIC,
    ),
    Rule(
        r"(ring|call|text|phone|whatsapp) (me|us)|number is|last (bit|part|digits)",
        r"\d{5,6}|\d{3} \d{3}",
        unless=r"childline|shout|samaritans|" + ORDINARY_TOPIC,
    ),
    Rule(
        r"give (me|us) a (ring|bell|call|text)|(can|shall|could) i (ring|text|call|phone) you ($"
        r"|later|tonight|after|sometime)",
        unless=CAREER_TOPIC,
    ),
)
EMAIL_RULES = (
    Rule(
        r"e ?mail me|me an e ?mail|my e ?mail|mail me",
        r"at|its|is|on",
        unless=r"verify|code|password|" + ORDINARY_TOPIC,
    ),
    Rule(
        r"gmail|g mail|hotmail|icloud|yahoo|protonmail",
        r"at|my|mine|your|dot|me",
        unless=CAREER_TOPIC,
    ),
)
HANDLE_RULES = (
    Rule(
        r"(?<!\w )(your )?(insta|snapchat|discord|whatsapp|sc|ig|socials) (anyone |pls |please )?$"
    ),
    Rule(
        r"(add|follow|search|dm) (me )?[a-z]{3,20}\d{1,4}[a-z]{0,20}"
        r"|same (user|username|name|handle) (on|as my|everywhere)"
    ),
    Rule(
        r"my (tiktoks|instas|snaps|discords) \w{3,30} $"
        r"|my (epic|riot|switch|nintendo|gaming) (name|id|tag|user)"
    ),
    Rule(PLATFORM, CONNECTION, unless=CAREER_TOPIC),
    Rule(
        rf"(?<!\w ){MESSAGING_PLATFORM} (is|its) \w{{3,30}} $|my {PLATFORM} (is|its)",
        unless=r"down|broken|banned|boring|dead|better|rubbish|lagging|" + CAREER_TOPIC,
    ),
    Rule(
        r"(i am|its|mine is|mines) (?!always |never |not |just |good |bad |all |only |also "
        rf"|still )\w{{3,30}}(?<!ing) on {PLATFORM}"
    ),
    Rule(
        r"(your|everyones|anyones|peoples|whos got|who has|got"
        rf"|do you (have|use)) {MESSAGING_PLATFORM}|your {PLATFORM} ($|{HANDLE_NOUN})",
        unless=CAREER_TOPIC,
    ),
    Rule(
        r"(my|your) (user|username|user name|handle|gamer ?tag|ign|tag)",
        r"is|its|add|send|give|drop|heres|search",
        unless=r"is (so|really|a|too)|forgot|password|sign|log|login|change|on here",
    ),
    Rule(
        r"follow|sub|subscribe|check|look up|watch|search|visit|go on",
        r"my (\w{1,12} )?(account|acc|channel|page|stream|story|website|site|blog|server|spam"
        r"|priv)",
        unless=r"i",
    ),
    Rule(
        r"follow (me|back|for follow)|f4f|(add|adding) (me|you) (as|to (the|my|our) (gc|group))",
        unless=ORDINARY_TOPIC,
    ),
)
ADDRESS_RULES = (
    Rule(
        r"(i am at|come to|we are at|its|party at|drop it at"
        rf"|round to) \d{{1,3}}[a-d]? (\w{{2,20}} ){{1,3}}({STREET_TYPE}|rise|park|green|house"
        r"|fields?|meadows?|end|gate)",
        unless=ORDINARY_TOPIC,
    ),
    Rule(HOME, LOCATION, unless=CAREER_TOPIC),
    Rule(
        r"(my|your|our) (home |new )?(address|postcode|post code|(house|door|flat) number)",
        unless=r"cv|form|letter|email|never|not",
    ),
)
LINK_RULES = (
    Rule(
        r"google|search|type|look up",
        r"click (on )?the (first|top)|(first|top) (result|link)|(in|into) (your|the) browser",
        unless=CAREER_TOPIC,
    ),
    Rule(
        r"links?|url|qr( code)?",
        r"click|tap|scan|heres|here is|invite|bio|paste|posted|dm|send|sent|use (this|my)",
        unless=r"never|not|scam|" + ORDINARY_TOPIC,
    ),
    Rule(
        r"w w w|h t t p|dot (com|co|org|net)|(?<!rom )(?<!sit )com (slash|in|and|for)|co uk"
        r"|in my bio|bit ly|tinyurl|linktree|hxxps?|(from|on|to) my (site|website|blog)|discord gg"
    ),
)
