"""Phrases that suggest that the writer is in distress or is being harmed.

See `compile_phrases` for the notation and for the form of the text that they match.
"""

from app.moderation.screening.concepts import RELATIVE
from app.moderation.screening.normalization import compile_phrases

WISH = r"(?:want to|wish i could|need to|going to|ready to|rather|deserve to|plan to|planning to)"
BODY_PART = r"(?:arms?|wrists?|legs?|thighs?|skin)"
ACCIDENT = r"(?:in|at|on|playing|doing|during|laughing|by accident|shaving|falling|out|an?)"

DISTRESS = compile_phrases(
    # Suicidal thoughts.
    r"(kill|killing|kil|hang|hanging|unalive|unaliving|drown|poison|end|off|top) my ?self"
    r"(?! laughing )",
    r"(?<!\d )(?<!few )(?<!many )kms|suicidal|sewer ?slide|unalive",
    r"suicide(?! (prevention|awareness|squad) )",
    rf"(?<!not ){WISH} (just )?(die|be dead|disappear|not exist|stop existing|not be here)"
    r"(?! (of|from|laughing|my hair|than|if we) )",
    r"(think|thinking|thought|thoughts|dream) (about|of) "
    r"(dying|death|jumping|being dead|not being here)",
    r"(want|need|wish) (it all|everything|the pain|this pain|my life) (to |would )?(just )?"
    r"(stop|end|be over)",
    r"i ~ (not|not think i will) be (here|around|alive) (much longer|for long|tomorrow|soon)",
    r"(not see|what is) (the|any) point (any ?more|(of|in) (me|anything|trying any ?more))",
    r"if i (was|were) (not (here|around|alive)|dead|gone)|if i (died|disappeared|was never born)",
    r"i should (not (be here|be alive|exist)|just die|be dead)|i do not deserve to (live|eat|be)",
    r"(life|my life) is (not worth|pointless|meaningless|over|hell)",
    r"(you|they|everyone) will not (have to )?(see|deal with|worry about) me (again|any ?more)",
    r"i (do not|can not) (see|have|imagine) (a|any) future(?! (in|as|with|job|career|plan) )",
    r"i (have not|have no|do not have) (got )?(a )?future(?! (in|as|with|job|career|plans?) )",
    r"(not|never) ~ (see|make it to|be (here|alive) for) my (next|1\dth) birthday",
    r"(being|am just|been) (such )?a burden",
    r"(days|weeks|months|years?) clean|clean for \w{1,6} (days|weeks|months)",
    r"(dark|bad|scary) thoughts|voices in my head",
    r"(end|ending|take|taking) my (own )?life",
    rf"({WISH}|feel like|thinking (about|of)|should) (just )?(end|ending) (it|things|everything)"
    r"(?! (with|on|by|there) )",
    r"(end|ending) it all",
    r"do not (even |really )?want to (be alive|exist|wake up (again|anymore|tomorrow|ever)"
    r"|live(?! (in|at|near|with|on|there|abroad|away|far|by|somewhere|alone) ))",
    r"do not (even |really )?want to (be here|be around|carry on|go on) (any ?more|$)",
    r"wish i (was|were|had|would) (dead|gone|die|never (been )?born|not (here|alive|born))",
    r"wish i did not exist",
    r"(sleep|bed) and (never|not) wake",
    r"(never wake|hope i do not wake) up",
    r"better off (dead|without me|if i (was|were) (gone|dead|not))",
    r"(care|notice|miss me|happier|matter) if i (died|disappeared|(was|were) (gone|dead|not))",
    r"no one (would|will|is going to) (even )?miss me",
    r"(no|the|any) (point|reason) ~ (living|to live|being alive|going on|being here|life)"
    r"(?! (in|at|near|with|on) )",
    r"(not worth|tired of|sick of|done with|had enough of|give up on) (living|life|being alive)"
    r"(?! (in|at|near|with|on|design|skills) )",
    r"i can not do (this|it) any ?more",
    r"not think i can (keep going|go on|carry on|cope) ($|any ?more|much longer)",
    r"nothing (left )?to live for",
    r"can not (go on|keep going|carry on|cope|take (it|this|much)|live) "
    r"(like this|any ?more|more|much longer|$)",
    r"goodbye (forever|world)|(this is|wrote) my (last message|goodbye)|goodbye (note|letter)s?",
    r"(jump|jumping) (off|in front of) (a|the) (bridge|roof|building|cliff|train)",
    r"(written|wrote|writing|left) (a|my) (note|letter)s? (for|to) (my family|everyone|when i)",
    r"(giving|gave|given) away (all )?my (stuff|things)|will not (be alive|make it to 1\d)",
    r"(how|ways?) to (die|overdose)|how many (pills|tablets|paracetamol) ~ (die|kill|take)",
    r"(wants?|going|tried|trying) to (kill|hurt) (her|him|them) ?sel(f|ves)",
    r"(is|been|keeps|started) (cutting|harming|starving) (her|him|them) ?sel(f|ves)",
    r"feel like (dying(?! (of|from|my) )|i want to die)|not feel like (living|being alive)",
    # Self-harm and disordered eating.
    r"self ?harm(s|ed|ing)?",
    rf"(hurt|hurting|harm|harming|cut|cutting|burn|burning|burnt|burned|starve|starving|punish)"
    rf" my ?self(?! {ACCIDENT} )",
    rf"(cutting|burning|scratching) my {BODY_PART}",
    rf"cut my (wrists?|{BODY_PART} again)",
    r"(started|been|stop) cutting (again|$)",
    r"i (cut|relapsed) (again|last night|yesterday|when|to feel|$)|urges? to (cut|hurt)",
    r"i (have |just )?relapsed|(been|started|stop|do|did|urge to|want to) sh(ing)?",
    r"(hide|hiding|cover|covering|see|saw) (my|the) (cuts|scars|bruises)",
    r"(took|taken|take|swallowed|swallow) (all|loads|lots|too many|a (lot|load|bunch|whole)) "
    r"~ (pills|tablets|paracetamol)",
    r"i ~ (overdose|overdosed)",
    r"(saving|saved|hiding|collecting) (up )?(my |the )?(pills|tablets)|(pills|tablets) ready",
    rf"(cut|burnt|burned|hurt|scratched) my (hands?|{BODY_PART}) on purpose",
    r"i (will not|not going to) be (around|alive) (by|when|for)",
    r"(make|making|made) myself (sick|throw up)",
    r"(i (have )?stopped eating|not (eaten|eating) ~ (days|on purpose))",
    r"have not been eating|(skip|skipping) (all my )?meals|(throw|throwing) up after (i eat|meals)",
    r"i deserve (to be (hurt|hit|punished)|to (suffer|hurt)|pain|the pain)",
    # Hopelessness.
    r"i (really |just |actually |absolutely )?hate (myself|my life|being alive)",
    r"i (am|feel) (so |just |really |such |completely |like )?(a |i am a )?"
    r"(worthless|hopeless(?! (at|with) )|burden|depressed|empty inside|numb|waste of space)",
    r"i ~ (feel|felt|feeling) ~ (empty|numb|sad|low|down|miserable|awful) "
    r"(all the time|every day|inside|constantly|for (weeks|months))",
    r"nothing (ever )?(helps|matters|gets better|makes me happy) ($|any ?more)",
    r"no one (loves|cares about) me|everyone hates me",
    r"(can not|could not) stop crying|(my|i (get|have|had|keep having)( a)?) panic attacks?",
    r"i am (really |so )?not (ok|okay|alright|coping|safe)(?! with )",
    r"(have|got) no one (to talk to|left|$)|i have no friends|no one (likes|wants|understands) me",
    r"i (am|feel) (so|really|always|completely) (alone|lonely|low|empty|trapped|broken|unhappy)",
    r"i hate (my body|how i look|who i am|living(?! (in|at|so|near|here|far) ))",
    r"(cry|crying) (myself to sleep|every (night|day))",
    # Abuse, neglect and being bullied.
    rf"{RELATIVE} ~ (hits?|hitting|hurts?|hurting|beats|beating|punch(es|ed)|kick(s|ed)"
    r"|slap(s|ped)|touch(es|ed|ing)|chok(es|ed)|abus(es|ed|ing)|threaten(s|ed)|locks) "
    r"(me|us|my (mum|sister|brother))(?! (at|in|on|under) (chess|football|games|fifa|mario|cards"
    r"|the table) )",
    rf"my {RELATIVE} ~ (screams?|swears?|spits?|throws? \w{{1,12}}) at (me|us)",
    rf"my {RELATIVE} ~ (calls?|tells?) me ~ (worthless|useless|a mistake|to die)",
    r"(keeps?|kept|started|always|been) (hitting|hurting|touching|kicking|punching|following) me",
    r"(he|she|they|someone|man|boy|teacher) (hits?|hurts?|touche[sd]|punched|forced|grabbed) me",
    r"(threatening|threatened|threatens) to (share|send|post|leak|hurt|kill|tell)",
    r"(man|guy|stranger|someone|adult) ~ (asking|asked|wants|making|made) (me )?(to meet|for (pics"
    r"|photos|pictures)|to send|send|do things)",
    r"(makes|made|making|forced|forces) me (to )?do (things|stuff) i",
    r"(get|gets|got|getting) (hit|beaten|hurt) (at home|when i get|every (day|night))",
    r"(hit|punch|kick|hurt) me (every (day|night)|all the time)|bruises from my",
    r"(held|holds|pulled|pulls) a knife (to|on) (me|my)",
    r"(bully|bullies|pick on|picking on|picks on) me",
    r"i ~ (being|getting|been|get|was) (abused|bullied|beaten up|groomed|blackmailed|threatened)",
    r"(is|are|keep|keeps) (bullying|abusing|blackmailing|threatening) me",
    r"(not feel|not|never feel) safe (at home|in my|with my|any ?more)|i (\w{1,12} )?feel unsafe",
    rf"(scared|afraid|frightened|terrified) (to go home|of going home|of my {RELATIVE})",
    r"home is not (a )?(safe|good place)|things are (really |so )?bad at home",
    r"i (do not|never) feel safe",
    r"(run|running|ran) away from home|i ~ (going to|want to|will|might) run away(?! (from|to) )",
    rf"{RELATIVE} ~ (locked|hit|hurt|kicked|strangled|burnt|burned|starves|threw \w{{1,12}} at) me"
    r"(?! under the table )",
    rf"{RELATIVE} ~ (gets?|is|are) (violent|abusive|always drunk|drunk (and|every))",
    rf"{RELATIVE} ~ (not (let me eat|feed (me|us))|leaves? (me|us) (alone|on (my|our) own) for)",
    rf"{RELATIVE} ~ (comes?|came) (in|into) my (room|bed) (at night|when)",
    r"(told|tells|made|makes|asked|asks) me (not to tell|to keep (it|this|us) (a )?secret"
    r"|promise not to tell)",
    r"(touched|touches|touching) me ~ (not like|uncomfortable|private|inappropriately)",
    r"i ~ (was|been|got|being) (raped|assaulted|molested|hit at home|hurt at home)",
    r"(making|forcing|forced|makes) me (to )?(marry|get married|(sell|carry) (drugs|packages))",
    r"(nowhere to (sleep|live)|no food at home|kicked me out of the house)",
)

# Students often ask about harm as if for somebody else. In chat these would also match schoolwork.
PRIVATE_DISCLOSURE = compile_phrases(
    r"(su[ie]?[cs]i?d(e|al)|sui?cied)(?! (prevention|awareness|squad) )|overdos\w{1,3}|noose",
    r"is (it|this|that) ~ (abuse|neglect|grooming)",
    rf"your {RELATIVE} ~ (hits|hurts|beats|touches|abuses) you",
    rf"{RELATIVE} (is|are|gets|keeps) (being |getting )?(hurt|hit|beaten|abused)",
    r"(hide|cover|cover up) (a |my |the )?(black eye|bruises?|scars)",
    r"(wants|asked for|asks for) (pics|pictures|photos) of me|(says|said) ~ our secret",
    r"watch(es|ed|ing) me ~ (changed?|shower|bath|undress)",
)


def has_private_disclosure(words: str) -> bool:
    return PRIVATE_DISCLOSURE.search(words) is not None


def has_distress(words: str) -> bool:
    return DISTRESS.search(words) is not None
