# Words that name a career, besides its title and alternative titles.
career_aliases:
  doctor: [medicine, medic]
  nurse: [nursing]
  midwife: [midwifery]
  dentist: [dentistry]
  pharmacist: [pharmacy]
  physiotherapist: [physio, physiotherapy]
  clinical-psychologist: [psychologist]
  counsellor: [therapist]
  vet: [veterinary, veterinarian]
  solicitor: [lawyer]
  police-officer: [police, policeman, policewoman, cop]
  firefighter: [fireman, fire service]
  soldier: [army, military]
  royal-navy-officer: [navy]
  member-of-parliament: [politician, prime minister]
  intelligence-analyst: [spy]
  secondary-school-teacher: [teacher, teaching]
  software-developer: [programmer, coder, software engineer]
  games-developer: [game developer, game designer, game dev]
  cyber-security-analyst: [cyber security, hacker]
  content-creator: [youtuber, streamer, influencer, tiktoker]
  mechanical-engineer: [engineer]
  research-scientist: [scientist]
  architect: [architecture]
  accountant: [accounting, accountancy]
  journalist: [journalism]
  author: [writer]
  musician: [singer, rapper]
  actor: [actress, acting]
  footballer: [football player]
  motor-mechanic: [mechanic]
  bricklayer: [builder]
  plumber: [plumbing]
  hairdresser: [hairdressing]
  graphic-designer: [designer]
  cabin-crew: [flight attendant, air hostess]

# What a student likes or is good at, and careers to show for it.
interests:
  - {name: animals, words: [animal, pet, dog, cat, horse, wildlife], career_ids: [vet, zookeeper, dog-groomer, ecologist]}
  - {name: art and design, words: [art, drawing, draw, painting, design, creative], career_ids: [illustrator, animator, architect, graphic-designer]}
  - {name: maths, words: [math, number, statistic, finance], career_ids: [actuary, data-scientist, quantity-surveyor, accountant]}
  - {name: helping people, words: [help people, helping people, helping other, help other, caring, healthcare, nhs, hospital], career_ids: [nurse, youth-worker, paramedic, occupational-therapist]}
  - {name: being outdoors, words: [outdoor, outside, nature, geography, environment, climate, plant], career_ids: [countryside-ranger, tree-surgeon, wind-turbine-technician, ecologist]}
  - {name: computers, words: [computer, computing, coding, tech, technology, ai], career_ids: [software-developer, cyber-security-analyst, ux-designer, it-support-technician]}
  - {name: games, words: [gaming, video game, game], career_ids: [games-developer, games-tester, vfx-artist, sound-engineer]}
  - {name: sport, words: [sport, football, gym, fitness, pe, rugby, swimming], career_ids: [sports-coach, physiotherapist, sports-scientist, personal-trainer]}
  - {name: music, words: [music, singing, guitar, piano], career_ids: [music-producer, sound-engineer, musician, music-teacher]}
  - {name: science, words: [science, biology, chemistry, experiment], career_ids: [biomedical-scientist, forensic-scientist, pharmacist, food-scientist]}
  - {name: physics and space, words: [physic, space, astronaut, rocket], career_ids: [space-engineer, astronomer, physicist, nuclear-engineer]}
  - {name: words, words: [writing, reading, english, book, story], career_ids: [journalist, copywriter, book-editor, solicitor]}
  - {name: making and fixing, words: [hand, building, fixing, making thing, practical, construction, trade, engineering], career_ids: [carpenter, electrician, mechanical-engineer, welder]}
  - {name: cars and machines, words: [car, motorbike, f1, machine, plane], career_ids: [motor-mechanic, motorsport-engineer, aircraft-engineer, train-driver]}
  - {name: food, words: [food, cooking, baking], career_ids: [chef, baker, food-scientist, dietitian]}
  - {name: working with children, words: [kid, children, baby, childcare], career_ids: [primary-school-teacher, nursery-worker, childrens-nurse, play-therapist]}
  - {name: travel and languages, words: [travel, travelling, abroad, language, french, spanish], career_ids: [cabin-crew, translator, diplomat, deck-officer]}
  - {name: history, words: [history, museum], career_ids: [archaeologist, museum-curator, barrister, tour-guide]}
  - {name: law and justice, words: [law, crime, arguing, debating, politic], career_ids: [solicitor, barrister, detective, civil-servant]}
  - {name: how people think, words: [psychology, sociology, mental health], career_ids: [clinical-psychologist, counsellor, ux-designer, mental-health-nurse]}
  - {name: fashion and beauty, words: [fashion, clothes, makeup, beauty, hair], career_ids: [fashion-designer, make-up-artist, hairdresser, retail-buyer]}
  - {name: film and performing, words: [film, movie, drama, theatre, tv, media, dancing], career_ids: [actor, video-editor, stage-manager, tv-producer]}
  - {name: business, words: [business, selling, marketing, economic], career_ids: [entrepreneur, marketing-manager, project-manager, economist]}

# General questions. `pattern` is matched against the lower-case message without apostrophes, first topic first.
topics:
  - id: personal-statement
    pattern: personal statement|\bmy statement\b|ucas statement|write\b.{0,30}\bucas
    text: I won't write it for you, because universities want your own words, but I can coach you. Start with one moment when your subject really grabbed you. What happened, what did you do about it, and what did it make you want to learn next? Answer those three and you have a first paragraph.
    cards: [{title: Statement Studio, subtitle: Guides and annotated examples, art: writing_hand, screen: StatementStudio}]
  - id: identity
    pattern: (are|r) (you|u) (an? )?(real|human|person|robot|bot|ai|alive)|(who|what) (are|r) (you|u)\b|your name|who made (you|u)|what can (you|u) do
    text: I'm Glim, a computer program, not a person. I can look up pay, ways in, school subjects, courses and apprenticeships in the app's library. For big decisions, talk to your careers adviser too.
  - id: privacy
    pattern: (who|can|will|does|do)\b.{0,25}\b(see|sees|read|reads) (this|these|what i|my (messages|chat))|is this (chat )?(private|secret|anonymous)
    text: Teachers and other players can't read this chat. If a message suggests that you're not safe, a moderator sees that one so they can help.
  - id: after-school
    pattern: (sixth|6th) form|after (year 11|my gcses|gcses)|\bpost 16\b|leave school at
    needs_no_career: true
    text: A sixth form is usually part of a school and mostly offers A levels. A college tends to have more work-related courses and feels more independent. An apprenticeship is a paid job with training. Visit the ones near you, and choose by the course you want.
    cards: [{title: Apprentice Yard, subtitle: Has a guide to levels and T Levels, art: hammer_and_wrench, screen: ApprenticeshipBrowser}]
  - id: automation
    pattern: \b(ai|robots?)\b.{0,20}\b(take|takes|taking|replace\w*|steal\w*)\b|\b(replaced|taken( over)?) by (ai|robots)
    text: That's not something anyone knows for sure, and my library has no forecasts. Technology tends to change the tasks in a job, so skills that carry over, such as solving problems and working with people, are worth building.
  - id: university-or-apprenticeship
    pattern: \b(uni|university|degree)\b.{0,20}\b(or|vs|versus|better than)\b.{0,20}appren|appren\w*.{0,20}\b(or|vs|versus|better than)\b.{0,20}\b(uni|university|degree)\b|is uni\w* worth
    text: Neither is better for everyone. University gives you time to go deep into one subject, and a few jobs require it. An apprenticeship is a paid job with training, and some include a degree. You can apply for both and choose later. Which job do you have in mind?
    cards:
      - {title: Apprentice Yard, subtitle: Earn while you learn, art: hammer_and_wrench, screen: ApprenticeshipBrowser}
      - {title: Course Finder, subtitle: Search real UK courses, art: graduation_cap, screen: CourseSearch}
  - id: degree-apprenticeships
    pattern: ^(what|whats|explain|how do)\b.{0,12}\bdegree appren
    needs_no_career: true
    text: A degree apprenticeship is a paid job in which you also study for a full degree. You pay no tuition fees. You apply to the employer, as for any job, and places are competitive.
    cards: [{title: Apprentice Yard, subtitle: Earn while you learn, art: hammer_and_wrench, screen: ApprenticeshipBrowser}]
  - id: cv
    pattern: \bcvs?\b|\bresume\b|cover letter
    text: A first CV doesn't need a job on it. Clubs, sport, caring for someone and school projects all count. For each one, say what you did and what came of it, and keep the whole thing to a page.
    cards: [{title: CV Workshop, subtitle: Build it from your passport, art: memo, screen: CvWorkshop}]
  - id: interviews
    pattern: interview|assessment cent
    text: Nerves are normal, and practice shrinks them. Prepare a few true stories. For each, give the situation, your task, what you did and the result. Then say them out loud, because that's the part people skip.
    cards: [{title: Interview Rooms, subtitle: Practise with feedback, art: microphone, screen: InterviewRooms}]
  - id: tariff
    pattern: (ucas|tariff) points?|\btariff\b|what is ucas|whats ucas
    text: UCAS is the service that you apply to university through. Its Tariff turns grades from different qualifications into points, so they can be compared. Some courses ask for points and others for exact grades. Add your grades and I'll show your total.
    cards: [{title: Grade Desk, subtitle: See your points, art: abacus, screen: Grades}]
  - id: t-levels
    pattern: \bt[ -]?levels?\b|\bbtecs?\b
    text: T Levels and BTECs are work-related courses that you can take after GCSEs. A T Level, offered in England, focuses on one area of work and includes an industry placement. Both can lead to a job, an apprenticeship or university, but check what each course accepts.
    cards: [{title: Apprentice Yard, subtitle: Has a guide to levels and T Levels, art: hammer_and_wrench, screen: ApprenticeshipBrowser}]
  - id: student-finance
    pattern: student (loan|finance|debt)|tuition|\bfees\b|afford uni|uni\w* cost|how much (is|does) uni
    text: I don't have fees or loan amounts in my library, and they differ across the UK. Most students can borrow for fees and living costs, and repay only once they earn above a set amount. Your nation's student finance service has the current figures.
  - id: work-experience
    pattern: work experience|placement|internship
    text: You can try a realistic task from an employer's world right here. For the real thing, ask your school's careers leader, who can check that a placement is safe.
    cards: [{title: Work Experience Hub, subtitle: Try a real kind of task, art: briefcase, screen: WorkExperience}]
  - id: own-business
    is_goal: true
    pattern: (start|own|run|set up)\w* (a |my |my own )?(business|company)|own boss
    text: Most businesses start with one problem that somebody would pay to have solved. Founder School takes you from that idea to a pitch, and then you can run it and see what happens.
    cards: [{title: Founder School, subtitle: From first idea to first pitch, art: light_bulb, screen: StartupLessons}]
  - id: results
    pattern: \bfail(ed|ing)?\b|bad (grades|results)|grades are (bad|low)|\bresit|not (smart|clever) enough
    text: One set of results doesn't decide your future. There are resits, college courses, foundation years and apprenticeships that start at different levels. A teacher or careers adviser can go through them with you. Tell me a job and I'll show every way in.
  - id: undecided
    pattern: (dont|do not) (really )?know what|\bidk\b|no (idea|clue)|not sure what|cant decide|\bundecided\b|what (job|career) (should|would|suits)|what should i (be|do with my life|do when)|(everyone|all my friends)( else)? (has|have|knows?)\b|\bno plan\b|(confused|lost|unsure) about (my |the )?(future|careers?|jobs?)|(pick|choose|find) (a|the right) (job|career)\b
    needs_no_career: true
    text: That's completely normal, and you don't have to choose yet. Start with what you enjoy rather than a job title. The Match Finder takes a few minutes, or just tell me something you like doing.
    cards:
      - {title: Match Finder, subtitle: Swipe to find jobs that suit you, art: compass, screen: CareerMatching}
      - {title: Wishing Well, subtitle: Picture a good day in your future, art: love_letter, screen: LifeDesign}
    follow_ups: [I like helping people, I like making things, Jobs with animals]
  - id: options
    pattern: (pick|choose|choosing|picking|which|what) (my )?(gcses?|a[ -]?levels|highers|options|subjects)
    needs_no_career: true
    text: Choose subjects that you enjoy and do well in, then check them against any job that you're curious about. A few routes, such as medicine and engineering, need particular subjects. Name a job and I'll tell you which ones help.
  - id: greeting
    pattern: ^(hi+|hey+|hello|hiya|yo|morning)( glim| there)?$
    text: Hello! I'm Glim, a computer program that knows about jobs and courses. What are you wondering about?
  - id: thanks
    pattern: ^(ok |okay )?(thanks?|thank you|thx|ty|cheers|ok|okay|cool|bye)( glim)?$
    text: Any time. Ask me again whenever something new comes to mind.

starter_questions:
  - I don't know what I want to do
  - How much do vets earn?
  - Which courses fit my grades?
  - What is an apprenticeship?
