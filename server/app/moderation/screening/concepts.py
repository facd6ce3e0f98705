"""Vocabulary that several detectors share, in the notation of `compile_phrases`."""

from app.moderation.screening.normalization import compile_phrases

PARENT = r"(?:(?:step ?)?(?:mum|mom|mam|mother|dad|father)|parents?|carers?|family)"
RELATIVE = (
    rf"(?:{PARENT}|(?:step ?)?(?:brother|sister)|uncle|aunt|auntie|grandad|cousin|coach"
    r"|boyfriend|girlfriend|bf|partner)"
)
ADULT = rf"(?:{PARENT}|teachers?|adults?|grown ups?)"
PICTURE = r"(?:pics?|pictures?|photos?|selfies?|videos?|vids?)"
BODY_PART = r"(?:arms?|wrists?|legs?|thighs?|skin)"

WRITER = compile_phrases(r"i|me|my|myself")
# "ur" is normalised to "your", so that word may also mean "you are".
READER = compile_phrases(r"(?<!thank )you|your|yours|yourself")

# Subjects that make an ambiguous word innocent. Rules use them as guards.
CAREER_TOPIC = (
    r"jobs?|careers?|uni|university|college|courses?|degrees?|apprentice\w{0,5}|cvs?|interviews?"
    r"|employers?|salary|placements?|work experience|open days?|portfolio|customers?|clients?"
    r"|volunteer\w{0,3}|a charity|fundrais\w{1,3}|(people|children|those) who|the role|newsletter"
    r"|work life|i (manage|organised|coach|mentor|run an?)|my (strength|weakness|goal|ambition)"
    r"|asked for help|practised|i (learned|learnt)|when we lost|i help(ed)? (my|out|at)"
    r"|patients?|business|company|office|shifts?|for a living|work (as|with|in|at|for)"
    r"|(be|being|become|as) an? (?!good |bit |burden )\w{2,20}(er|or|ist|ian)"
    r"|(nurse|doctor|vet|paramedic|pilot|chef|lawyer|soldier|firefighter|farmer|engineer)s?"
)
SCHOOLWORK_TOPIC = (
    r"homework|hw|coursework|revision|revise|revising|exams?|tests?|mocks?|gcses?|essays?|maths"
    r"|english|science|physics|chemistry|biology|history|geography|french|spanish|algebra|pe"
    r"|questions?|answers?|projects?|poster|presentation|notes|worksheet|timetable|subjects?"
    r"|library|assembly|trip|statement|grades?|results"
)
GAME_TOPIC = (
    r"games?|quiz|quests?|levels?|xp|coins?|points|scores?|streak|leaderboard|avatar|dorm|arcade"
    r"|puzzle|badges?|glim|pets?|dragon|cats?|dogs?|film|movie|book|episode|fifa|chess|football"
    r"|netball|rugby|match|race|ember|tide|grove|gale"
)

ORDINARY_TOPIC = f"{CAREER_TOPIC}|{SCHOOLWORK_TOPIC}|{GAME_TOPIC}"
