# Written for the app: the applicants are fictional. Each answer is a list of passages,
# and a passage's `note` says why it works.
- id: nursing
  subject: Adult Nursing
  art: man_health_worker_medium_skin_tone
  background: BTEC Health and Social Care, with a weekend job in a care home
  answers:
    motivation:
      - text: After my grandad's stroke, a district nurse noticed that he had stopped finishing his tea. We thought he was being fussy. She suspected that swallowing had become difficult, arranged an assessment and turned out to be right.
        note: One small, real moment. It shows a nurse using judgement, not only kindness.
      - text: I wanted to know how she knew, so I read the NHS pages on stroke recovery and asked her about the signs she looks for. I want to learn to notice like that, and I am especially interested in nursing people in their own homes.
        note: Curiosity leads to action, then to a clear reason for the course.
    studies:
      - text: My anatomy and physiology unit taught me to measure pulse, breathing rate and blood pressure. My first readings were all over the place, so I practised at lunchtimes until they matched my teacher's. I learned that a number only helps if you can trust how it was taken.
        note: Admits a difficulty, fixes it and draws a lesson that matters on a ward.
      - text: For an assignment on consent I compared two case studies about patients refusing treatment. It changed my view that the safest choice is always the right one for the person.
        note: Shows a change of mind, which is good evidence of thinking.
    experience:
      - text: On Saturdays I serve meals in a care home. One resident with dementia often pushed her plate away. I noticed that she ate more when the television was off, told the senior carer, and it was added to her care plan.
        note: An ordinary job, with one action that was clearly the writer's own.
      - text: The work is tiring and some days are sad. I have learned to talk to my supervisor instead of taking worries home, a habit I expect to need on placement.
        note: Realistic about the hard parts, and looks ahead.
- id: computer-science
  subject: Computer Science
  art: laptop
  background: A levels in Maths, Physics and Computer Science
  answers:
    motivation:
      - text: I wrote a program to make the fixtures for our five-a-side league. It was instant with six teams and still running the next morning with twelve. Finding out why introduced me to the idea that some problems grow faster than any computer can keep up with.
        note: A failure makes a better opening than a boast.
      - text: I replaced my brute-force search with a round-robin method that I could prove correct on paper. That proof pleased me more than the working app, which is why I want a degree with plenty of algorithms and theory.
        note: Says which part of the subject appeals, without naming a university.
    studies:
      - text: Proof by contradiction in Maths changed how I debug. Instead of changing lines until the error goes away, I assume that a function is right and look for the input that shows it cannot be.
        note: Links two subjects with a specific idea.
      - text: For my coursework I built a revision timetable that stores its data in three linked tables. My first design repeated information and soon contradicted itself, so I learned normalisation by needing it. I now sketch the data before I write any code.
        note: Explains what was learned instead of listing programming languages.
    experience:
      - text: I help at a library coding club for nine-year-olds. When a girl could not follow my explanation of loops, I had her give me instructions for climbing the stairs until she got bored and said "just keep doing that". It taught me to start from what the other person already understands.
        note: Proves communication skills without using the words.
      - text: I also fixed a small bug in an open-source game. My change was sent back twice, and I am looking forward to more of that kind of review in team projects.
        note: Modest, believable and shows that feedback is welcome.
- id: law
  subject: Law
  art: balance_scale
  background: Scottish Highers, with experience of translating for family
  answers:
    motivation:
      - text: When our landlord kept our deposit, I read the tenancy agreement aloud to my mum, translating as I went. The whole dispute turned on four words, "fair wear and tear", and nobody could tell me exactly what they meant.
        note: Goes straight to a legal question from the writer's own life.
      - text: I read published deposit decisions to see how adjudicators apply the phrase. At first its vagueness seemed a flaw, but I came to see that no list could cover every carpet. I want to study how law balances certainty against fairness.
        note: Moves from a personal story to an idea that the degree explores.
    studies:
      - text: Higher History taught me to ask who made a source and why before I believe it. In my assignment on votes for women I had to drop my favourite argument because the evidence did not support it, and the essay was stronger for it.
        note: Law needs no particular subject. The writer shows a skill that carries over.
      - text: In English I learned how much can hang on a single word, and in Modern Studies I compared prison with community sentences. Arguing the side I disagreed with showed me the gaps in my own case.
        note: Each subject gets one clear point.
    experience:
      - text: I have interpreted for my parents at appointments since I was twelve. I have to be accurate when I am nervous, ask officials to slow down, and pass on what was said even when it is not what we hoped to hear.
        note: Family responsibilities count as experience.
      - text: I spent two days in the public seats of the sheriff court. I expected speeches and mostly saw preparation, patience and paperwork. I left keener than I arrived, and ready for a degree built on careful reading.
        note: A free visit, with an honest reflection.
- id: engineering
  subject: Mechanical Engineering
  art: gear
  background: T Level in Engineering, with an industry placement
  answers:
    motivation:
      - text: The pedal crank on my bike snapped on a flat road, under far less force than it had survived on hills. The broken face had smooth, curved marks across half of it. Looking them up, I found that a crack had been growing for months.
        note: Sharp observation. The reader can see the broken part.
      - text: Since then I have read accident reports about metal fatigue and started noticing rounded corners on everything. I want the maths and materials science to predict a failure, not only explain it afterwards.
        note: Names what the degree adds to what the writer can already do.
    studies:
      - text: In my design project I modelled a bracket, calculated the load it should carry and then tested it. It failed at two thirds of my figure. I traced the gap to the direction of the printed layers, turned the part and tested it again.
        note: Calculate, test, explain, improve. This is how engineers work.
      - text: Calculus was the hardest part of my course, so I worked through extra problems twice a week with a friend. Using it to find where a beam bends most was the moment it became a tool instead of a topic.
        note: Deals directly with the maths that tutors will look for.
    experience:
      - text: Outside college I volunteer at a repair cafe, where I have mended eleven vacuum cleaners and been beaten by three. Most had failed at one cheap part that was glued in place. It made me think that designing for repair is part of designing well.
        note: Numbers and a little humour, followed by an opinion of her own.
      - text: As goalkeeper and captain of my hockey team I have learned to give short, clear instructions and to own my mistakes quickly. I hope to bring both to a student design team.
        note: A hobby earns its place by linking to the course.
- id: psychology
  subject: Psychology
  art: brain
  background: A levels in Biology, Sociology and English
  answers:
    motivation:
      - text: My sister and I both remember being the one who got lost at the seaside. Only one of us can be right, yet we are equally sure. That argument led me to research on false memories, and to the uncomfortable finding that feeling certain is not the same as being accurate.
        note: A puzzle makes the reader want to go on.
      - text: I then learned that some well-known studies have been hard to repeat. Instead of putting me off, it made me want to understand research methods well enough to judge the evidence myself.
        note: Understands that psychology is a science, with a lot of statistics.
    studies:
      - text: My school does not offer Psychology, so I used my extended project to ask whether music affects recall. I tested twenty-four volunteers and found no clear difference. Writing that up honestly taught me about sample size, order effects and informed consent.
        note: Turns a missing subject into evidence of initiative.
      - text: Biology has given me a grounding in the nervous system and in statistical tests, while Sociology makes me ask who was left out of a study before I accept what it says about everyone.
        note: Shows what each subject brings, in one sentence.
    experience:
      - text: I coach beginners at a swimming club. One boy would not put his face in the water, and encouragement only made it worse. I broke the task into tiny steps and let him choose when to move on. Six weeks later he swam a width.
        note: Describes behaviour carefully and does not diagnose anyone.
      - text: I cannot be sure that my method was the cause, as he might simply have got used to the pool. Wanting to know the difference is exactly why I am ready to study psychology.
        note: The ending returns to the theme of evidence.
- id: graphic-design
  subject: Graphic Design
  art: artist_palette
  background: College diploma in Art and Design, with a part-time job in a takeaway
  answers:
    motivation:
      - text: I once watched three people in a row misread the timetable at my bus stop. All the information was there, and none of it could be found. That evening I redrew it, and discovered that taking things out is much harder than putting them in.
        note: Treats design as solving a problem for other people.
      - text: I have since filled two sketchbooks with signs that work and signs that do not, and studied how British road signs were made readable at speed. I want to learn typography properly and design information that people use without noticing.
        note: Shows steady interest and a direction to grow in.
    studies:
      - text: For a college brief on food waste I made forty thumbnails before choosing one. In the group critique nobody understood my favourite, which stung. I tested three new versions on people in the canteen and kept the one that they could explain back to me.
        note: Process and response to criticism, which a portfolio cannot show alone.
      - text: Screen printing with only two inks taught me to plan and to use empty space. Writing about other designers has given me the words to explain why I made a choice, instead of saying that it looked right.
        note: Covers both making and thinking.
    experience:
      - text: I work three evenings a week in a takeaway, where customers kept asking which dishes were vegetarian. I persuaded the owner to let me redesign the menu. I had to fit ninety dishes on one sheet, keep his red and meet the printer's deadline.
        note: A real client and real limits, found in an everyday job.
      - text: The questions have mostly stopped, though I now think the prices are too small. I am ready for a course where people will keep pushing me to see things like that.
        note: Judges the result honestly and ends looking ahead.
