- id: primary-school-teacher
  title: Primary school teacher
  alternative_titles: [Primary teacher]
  sector: education
  art: man_teacher_medium_dark_skin_tone
  summary: Teach one class nearly every subject, and watch them grow over a year.
  soc_code: '2314'
  pay:
    measure: starter_to_experienced
    low: 34000
    high: 53000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 45
    pattern: Term time, with planning in evenings and holidays
    source: National Careers Service
    year: 2026
  day:
    - time: '08:00'
      text: Cut up paper pizzas for a lesson on fractions.
    - time: '10:00'
      text: Hear a boy read a whole page by himself for the first time.
    - time: '13:30'
      text: Take 30 children outside to hunt for minibeasts.
    - time: '16:00'
      text: Mark their books and change tomorrow’s plan to suit.
  skills: [communication, empathy, creativity]
  school_subjects: [English, Maths, Science]
  routes:
    - kind: university
      detail: Take a primary education degree, or any degree and a year of teacher training.
    - kind: apprenticeship
      detail: Teacher apprenticeships let you qualify while working in a school.
  similar_career_ids: [early-years-teacher, teaching-assistant, secondary-school-teacher]
  interests:
    realistic: 2.64
    investigative: 3.35
    artistic: 3.87
    social: 7.0
    enterprising: 2.57
    conventional: 3.78
    onet_code: '25-2021.00'
  course_subject_codes: [CAH22-01]
  course_title_phrases: [primary]
  apprenticeship_references: [ST1502, ST0490]

- id: secondary-school-teacher
  title: Secondary school teacher
  alternative_titles: [Teacher, High school teacher]
  sector: education
  art: woman_teacher_medium_light_skin_tone
  summary: Share a subject that you love with people who may not love it yet.
  soc_code: '2313'
  pay:
    measure: starter_to_experienced
    low: 34000
    high: 53000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 45
    pattern: Term time, with marking outside school hours
    source: National Careers Service
    year: 2026
  day:
    - time: '08:30'
      text: Take the register and notice that one student is not herself.
    - time: '10:00'
      text: Try a third way of explaining, and see it finally click.
    - time: '13:15'
      text: Run a lunchtime revision club.
    - time: '16:30'
      text: Phone a parent with good news for a change.
  skills: [communication, leadership, resilience]
  school_subjects: [The subject you want to teach, English, Maths]
  routes:
    - kind: university
      detail: Get a degree in your subject, then train for a year. Some subjects come with a bursary.
    - kind: apprenticeship
      detail: Schools can also employ you as an apprentice teacher.
  similar_career_ids: [primary-school-teacher, pe-teacher, college-lecturer]
  interests:
    realistic: 2.73
    investigative: 3.19
    artistic: 3.77
    social: 7.0
    enterprising: 2.9
    conventional: 3.61
    onet_code: '25-2031.00'
  course_subject_codes: [CAH22-01]
  course_title_phrases: [secondary]
  apprenticeship_references: [ST0490, ST1502]

- id: pe-teacher
  title: PE teacher
  alternative_titles: [Physical education teacher, Sports teacher]
  sector: education
  art: running_shoe
  summary: Help every student to find a way of being active that they enjoy.
  soc_code: '2313'
  pay:
    measure: starter_to_experienced
    low: 34000
    high: 53000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 45
    pattern: School days, plus clubs and fixtures
    source: National Careers Service
    year: 2026
  day:
    - time: '08:15'
      text: Check the pitch for frost and set out the cones.
    - time: '10:00'
      text: Change the rules of a game so that a wheelchair user can compete.
    - time: '13:30'
      text: Teach an exam class how muscles get their energy.
    - time: '15:45'
      text: Drive the minibus to an away match.
  skills: [leadership, communication, empathy]
  school_subjects: [PE, Biology]
  routes:
    - kind: university
      detail: A sport degree followed by teacher training is the usual path.
    - kind: training
      detail: Coaching awards and helping at clubs make your application stronger.
  similar_career_ids: [sports-coach, secondary-school-teacher, personal-trainer]
  interests:
    realistic: 2.73
    investigative: 3.19
    artistic: 3.77
    social: 7.0
    enterprising: 2.9
    conventional: 3.61
    onet_code: '25-2031.00'
  course_subject_codes: [CAH03-02, CAH22-01]
  course_title_phrases: [physical education, PE]
  apprenticeship_references: [ST0490]

- id: early-years-teacher
  title: Early years teacher
  alternative_titles: [Nursery teacher]
  sector: education
  art: crayon
  summary: Plan the play that teaches under-fives to talk, count and get along.
  soc_code: '2315'
  pay:
    measure: median
    median: 37593
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Nursery education teaching professionals
  hours:
    pattern: Weekdays in a nursery or school
  day:
    - time: '08:00'
      text: Turn the home corner into a vet’s surgery.
    - time: '10:00'
      text: Clap out the sounds in everybody’s name.
    - time: '13:00'
      text: Note how a quiet child solves the problem of a toppling tower.
    - time: '15:30'
      text: Share ideas with parents for talking more at home.
  skills: [empathy, creativity, leadership]
  school_subjects: [Childcare, Psychology, English]
  routes:
    - kind: university
      detail: Early years teacher training follows, or forms part of, a degree.
    - kind: apprenticeship
      detail: Nursery staff can step up through the early years lead practitioner apprenticeship. It is a step towards teacher training.
  similar_career_ids: [nursery-worker, primary-school-teacher, play-therapist]
  interests:
    realistic: 2.94
    investigative: 2.76
    artistic: 3.98
    social: 7.0
    enterprising: 2.49
    conventional: 3.61
    onet_code: '25-2011.00'
  course_subject_codes: [CAH22-01, CAH15-04-02]
  course_title_phrases: [early years, early childhood]
  apprenticeship_references: [ST0551]

- id: special-needs-teacher
  title: Special needs teacher
  alternative_titles: [SEN teacher, SEND teacher, Additional support needs teacher]
  sector: education
  art: rainbow
  summary: Teach disabled children and those who learn differently, in the way that suits each one.
  soc_code: '2316'
  pay:
    measure: middle_half
    low: 36845
    high: 52484
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Special and additional needs education teaching professionals
  hours:
    pattern: Term time, with meetings after school
  day:
    - time: '08:45'
      text: Go through the day with a picture timetable, signing as you speak.
    - time: '10:30'
      text: Teach money by taking the class to a real shop.
    - time: '13:30'
      text: See that a pupil is overwhelmed and find him somewhere quiet.
    - time: '15:45'
      text: Review a girl’s support plan with her family and therapist.
  skills: [empathy, creativity, resilience]
  school_subjects: [Psychology, English, Health and social care]
  routes:
    - kind: university
      detail: Qualify as a teacher first, then add specialist training.
    - kind: work
      detail: Time as a teaching assistant in a special school is excellent preparation.
  similar_career_ids: [teaching-assistant, speech-and-language-therapist, primary-school-teacher]
  interests:
    realistic: 2.39
    investigative: 3.81
    artistic: 3.76
    social: 7.0
    enterprising: 1.93
    conventional: 3.52
    onet_code: '25-2058.00'
  course_subject_codes: [CAH22-01]
  course_title_phrases: [special, inclusion, inclusive, SEND, SEN]
  apprenticeship_references: [ST0490, ST0966]

- id: teaching-assistant
  title: Teaching assistant
  alternative_titles: [TA, Classroom assistant, Learning support assistant]
  sector: education
  art: pencil
  summary: Give extra help to the pupils who need it most.
  soc_code: '6112'
  pay:
    measure: starter_to_experienced
    low: 19000
    high: 26000
    source: National Careers Service
    year: 2026
  hours:
    low: 16
    high: 37
    pattern: School hours in term time
    source: National Careers Service
    year: 2026
  day:
    - time: '08:40'
      text: Meet a boy at the gate who finds mornings hard.
    - time: '09:30'
      text: Practise letter sounds with a group of four.
    - time: '12:30'
      text: Patch up a grazed knee and a broken friendship.
    - time: '14:30'
      text: Tell the teacher who is still stuck on subtraction.
  skills: [empathy, teamwork, communication]
  school_subjects: [English, Maths, Childcare]
  routes:
    - kind: apprenticeship
      detail: The teaching assistant apprenticeship is at level 3.
    - kind: college
      detail: Take a course in supporting teaching and learning, with a school placement.
  similar_career_ids: [primary-school-teacher, special-needs-teacher, nursery-worker]
  interests:
    realistic: 2.55
    investigative: 2.3
    artistic: 2.78
    social: 6.52
    enterprising: 2.98
    conventional: 4.25
    onet_code: '25-9042.00'
  course_subject_codes: [CAH22-01]
  apprenticeship_references: [ST0454, ST1414]

- id: university-lecturer
  title: University lecturer
  alternative_titles: [Professor, Academic]
  sector: education
  art: graduation_cap
  summary: Become an expert in one subject, add to it, and teach it to adults.
  soc_code: '2311'
  pay:
    measure: starter_to_experienced
    low: 37000
    high: 65000
    source: National Careers Service
    year: 2026
  hours:
    low: 36
    high: 40
    pattern: Flexible, but often more than office hours
    source: National Careers Service
    year: 2026
  day:
    - time: '09:00'
      text: Give a lecture to 200 first-year students.
    - time: '11:00'
      text: Lead a seminar in which a student changes your mind.
    - time: '14:00'
      text: Protect two quiet hours for your own research.
    - time: '16:30'
      text: Help a final-year student to narrow down her project.
  skills: [communication, problem_solving, creativity]
  school_subjects: [The subject you want to research, English]
  routes:
    - kind: university
      detail: You usually need a good degree, then a master’s and a PhD.
    - kind: work
      detail: In subjects such as nursing and law, experienced professionals move into lecturing.
  similar_career_ids: [research-scientist, college-lecturer, author]
  interests:
    realistic: 2.57
    investigative: 5.71
    artistic: 3.58
    social: 6.7
    enterprising: 2.53
    conventional: 3.27
    onet_code: '25-1067.00'
  course_subject_codes: []
  apprenticeship_references: []

- id: college-lecturer
  title: College lecturer
  alternative_titles: [Further education teacher, College tutor]
  sector: education
  art: open_book
  summary: Pass on a trade or subject to people aged 16 and over.
  soc_code: '2312'
  pay:
    measure: starter_to_experienced
    low: 28000
    high: 47000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 40
    pattern: Weekdays, with some evening classes
    source: National Careers Service
    year: 2026
  day:
    - time: '09:00'
      text: Demonstrate a brake repair, then hand over the tools.
    - time: '11:30'
      text: Assess each student’s practical work against the standard.
    - time: '14:00'
      text: Visit an apprentice at the garage where she works.
    - time: '18:00'
      text: Teach adults who are changing career.
  skills: [communication, empathy, leadership]
  school_subjects: [The subject or trade you want to teach, English]
  routes:
    - kind: work
      detail: Colleges want people with real experience of the job that they teach.
    - kind: apprenticeship
      detail: You can gain the teaching qualification as a learning and skills teacher apprentice.
  similar_career_ids: [secondary-school-teacher, university-lecturer, careers-adviser]
  interests:
    realistic: 3.75
    investigative: 4.15
    artistic: 3.15
    social: 6.61
    enterprising: 2.11
    conventional: 3.29
    onet_code: '25-1194.00'
  course_subject_codes: []
  apprenticeship_references: [ST0149]

- id: careers-adviser
  title: Careers adviser
  alternative_titles: [Career coach]
  sector: education
  art: round_pushpin
  summary: Help people to work out what they want to do and how to get there.
  soc_code: '3572'
  pay:
    measure: starter_to_experienced
    low: 25000
    high: 40000
    source: National Careers Service
    year: 2026
  hours:
    low: 35
    high: 40
    pattern: Mainly weekdays
    source: National Careers Service
    year: 2026
  day:
    - time: '09:00'
      text: Start with a student who says that he has no idea, and find three.
    - time: '11:00'
      text: Run practice interviews for a Year 11 class.
    - time: '14:00'
      text: Ring local firms to find work experience places.
    - time: '16:00'
      text: Help a woman of 50 to rewrite her CV after redundancy.
  skills: [empathy, communication, problem_solving]
  school_subjects: [Psychology, English, Sociology]
  routes:
    - kind: university
      detail: A postgraduate course in career development follows any degree.
    - kind: work
      detail: You can start in employment support and qualify on the job.
  similar_career_ids: [youth-worker, recruitment-consultant, counsellor]
  interests:
    realistic: 1.0
    investigative: 3.3
    artistic: 3.13
    social: 7.0
    enterprising: 3.92
    conventional: 4.09
    onet_code: '21-1012.00'
  course_subject_codes: [CAH04-01, CAH22-01]
  apprenticeship_references: [ST0663]

- id: librarian
  title: Librarian
  alternative_titles: [Information specialist, Archivist]
  sector: education
  art: books
  summary: Connect people with books and with information that they can trust.
  soc_code: '2471'
  pay:
    measure: median
    median: 38068
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Librarians
  hours:
    low: 36
    high: 38
    pattern: Daytime, with some evenings and Saturdays
    source: National Careers Service
    year: 2020
  day:
    - time: '09:00'
      text: Choose which new books this month’s budget will buy.
    - time: '11:00'
      text: Help a man with no computer to apply for a job.
    - time: '14:00'
      text: Show a class how to tell a good source from a bad one.
    - time: '16:30'
      text: Find the right graphic novel for someone who says she hates reading.
  skills: [communication, empathy, problem_solving]
  school_subjects: [English, History, Computing]
  routes:
    - kind: university
      detail: Take a degree or master’s in library and information studies.
    - kind: apprenticeship
      detail: Start as a library assistant apprentice and work towards professional registration.
  similar_career_ids: [museum-curator, book-editor, author]
  interests:
    realistic: 2.32
    investigative: 3.63
    artistic: 2.65
    social: 4.04
    enterprising: 2.75
    conventional: 5.83
    onet_code: '25-4022.00'
  course_subject_codes: [CAH24-01-01]
  course_title_phrases: [library]
  apprenticeship_references: [ST0664]

- id: music-teacher
  title: Music teacher
  alternative_titles: [Instrument tutor, Singing teacher]
  sector: education
  art: musical_keyboard
  summary: Teach people to play or sing, from first notes to first concert.
  soc_code: '2319'
  pay:
    measure: middle_half
    low: 28753
    high: 43208
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Teaching professionals n.e.c.
  hours:
    pattern: School hours, evenings and Saturdays
  day:
    - time: '09:00'
      text: Tune 15 small violins for a beginners’ class.
    - time: '11:30'
      text: Slow down two tricky bars until a pupil’s fingers learn them.
    - time: '15:30'
      text: Conduct the school band.
    - time: '18:00'
      text: Teach a retired bus driver the song that he has always wanted to play.
  skills: [communication, creativity, empathy]
  school_subjects: [Music, English]
  routes:
    - kind: university
      detail: Study music at university or a conservatoire. Classroom posts need teacher training too.
    - kind: training
      detail: Private tutors rely on high grades on their instrument and often a teaching diploma.
  similar_career_ids: [musician, secondary-school-teacher, music-producer]
  interests:
    realistic: 2.51
    investigative: 2.97
    artistic: 4.18
    social: 7.0
    enterprising: 3.2
    conventional: 3.08
    onet_code: '25-3021.00'
  course_subject_codes: [CAH25-02-02]
  apprenticeship_references: []
