- id: care-worker
  title: Care worker
  alternative_titles: [Carer, Care assistant, Support worker]
  sector: care
  art: older_person_medium_skin_tone
  summary: Help older and disabled people to live the way they choose.
  soc_code: '6135'
  pay:
    measure: starter_to_experienced
    low: 20000
    high: 25000
    source: National Careers Service
    year: 2026
  hours:
    low: 35
    high: 45
    pattern: Shifts, including early mornings and weekends
    source: National Careers Service
    year: 2026
  day:
    - time: '07:00'
      text: Let yourself in at your first visit and help a woman out of bed and into the shower.
    - time: '10:00'
      text: Go shopping with a young man who is learning to manage his own money.
    - time: '13:00'
      text: Realise that a client has stopped drinking enough, and phone the nurse.
    - time: '18:30'
      text: Heat some supper and listen to a story about the shipyards.
  skills: [empathy, resilience, communication]
  school_subjects: [Health and social care, English]
  routes:
    - kind: work
      detail: Employers look for kindness and reliability, run a background check, and train you.
    - kind: apprenticeship
      detail: The adult care worker apprenticeship leads on to senior and lead roles.
  similar_career_ids: [healthcare-assistant, care-home-manager, family-support-worker]
  interests:
    realistic: 3.51
    investigative: 1.8
    artistic: 1.79
    social: 6.19
    enterprising: 2.55
    conventional: 3.92
    onet_code: '31-1122.00'
  course_subject_codes: [CAH15-04-03]
  course_title_phrases: [care]
  apprenticeship_references: [ST0005, ST0006, FA0007]

- id: care-home-manager
  title: Care home manager
  alternative_titles: [Registered manager]
  sector: care
  art: house_with_garden
  summary: Run a home where dozens of people are safe, well cared for and treated as individuals.
  soc_code: '1232'
  pay:
    measure: starter_to_experienced
    low: 25000
    high: 55000
    source: National Careers Service
    year: 2026
  hours:
    low: 39
    high: 41
    pattern: Mainly daytime, but on call for emergencies
    source: National Careers Service
    year: 2026
  day:
    - time: '08:00'
      text: Greet residents at breakfast and read the night report.
    - time: '10:30'
      text: Show a family round and answer honestly about the fees.
    - time: '13:30'
      text: Find out why there were three falls in one corridor, then get the lighting fixed.
    - time: '16:00'
      text: Fill the gaps in next week’s rota.
  skills: [leadership, empathy, communication]
  school_subjects: [Health and social care, Business]
  routes:
    - kind: work
      detail: Most managers started as care workers or nurses and led a team first.
    - kind: apprenticeship
      detail: The level 5 leader in adult care apprenticeship prepares you to run a service.
  similar_career_ids: [care-worker, nurse, social-worker]
  interests:
    realistic: 2.05
    investigative: 3.75
    artistic: 1.45
    social: 4.4
    enterprising: 5.95
    conventional: 5.17
    onet_code: '11-9111.00'
  course_subject_codes: [CAH15-04-03]
  course_title_phrases: [care]
  apprenticeship_references: [ST0008]

- id: social-worker
  title: Social worker
  alternative_titles: [Children’s social worker]
  sector: care
  art: open_hands_medium_skin_tone
  summary: Protect children and adults at risk, and help families through their hardest times.
  soc_code: '2461'
  pay:
    measure: starter_to_experienced
    low: 32000
    high: 48000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 45
    pattern: Office hours, with some evenings and emergencies
    source: National Careers Service
    year: 2026
  day:
    - time: '09:00'
      text: Read a school’s concerns about a boy who keeps arriving hungry.
    - time: '11:00'
      text: Visit his home, talk with his mum and work out what support would help.
    - time: '14:00'
      text: Chair a meeting where a teacher, a nurse and the family agree one plan.
    - time: '16:30'
      text: Take a girl in foster care for a milkshake and ask what she wants to happen.
  skills: [empathy, resilience, communication]
  school_subjects: [Sociology, Psychology, Law]
  routes:
    - kind: university
      detail: You need an approved social work degree, or a master’s after another subject.
    - kind: apprenticeship
      detail: Councils offer a three-year social worker degree apprenticeship.
  similar_career_ids: [family-support-worker, probation-officer, youth-worker]
  interests:
    realistic: 1.7
    investigative: 3.32
    artistic: 2.9
    social: 6.85
    enterprising: 2.94
    conventional: 3.57
    onet_code: '21-1021.00'
  course_subject_codes: [CAH15-04-01]
  course_title_phrases: [social work]
  apprenticeship_references: [ST0510]

- id: youth-worker
  title: Youth worker
  alternative_titles: [Youth leader]
  sector: care
  art: basketball
  summary: Be an adult whom teenagers choose to trust, outside home and school.
  soc_code: '3221'
  pay:
    measure: starter_to_experienced
    low: 24000
    high: 37000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 42
    pattern: Afternoons, evenings and some weekends
    source: National Careers Service
    year: 2026
  day:
    - time: '13:00'
      text: Write a funding bid to keep the music studio open.
    - time: '15:30'
      text: Meet a 15-year-old who has been excluded, and talk about what comes next.
    - time: '18:00'
      text: Open the youth club and settle an argument over the pool table.
    - time: '20:00'
      text: Help a group to rehearse their case to the council for a skate park.
  skills: [empathy, communication, leadership]
  school_subjects: [Sociology, Drama, PE]
  routes:
    - kind: apprenticeship
      detail: Start as a youth support worker apprentice, then go on to the degree-level one.
    - kind: university
      detail: A youth and community work degree gives you professional status.
  similar_career_ids: [social-worker, sports-coach, careers-adviser]
  interests:
    realistic: 1.28
    investigative: 2.8
    artistic: 1.95
    social: 6.09
    enterprising: 3.61
    conventional: 4.57
    onet_code: '21-1093.00'
  course_subject_codes: [CAH15-04-01, CAH15-04-02]
  course_title_phrases: [youth work, youth and community, community and youth]
  apprenticeship_references: [ST0522, ST0906]

- id: counsellor
  title: Counsellor
  alternative_titles: [Therapist, Talking therapist]
  sector: care
  art: couch_and_lamp
  summary: Give people a private space to talk, and help them find their own way forward.
  soc_code: '3224'
  pay:
    measure: median
    median: 31124
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Counsellors
  hours:
    low: 35
    high: 40
    pattern: Booked sessions, often including evenings
    source: National Careers Service
    year: 2020
  day:
    - time: '09:30'
      text: Explain to a new client what stays confidential and what cannot.
    - time: '11:00'
      text: Stay with a long silence while a man finds words for his grief.
    - time: '14:00'
      text: Discuss your cases, without names, with your own supervisor.
    - time: '18:00'
      text: Hold a last session with a client and look back at how far she has come.
  skills: [empathy, communication, resilience]
  school_subjects: [Psychology, English, Sociology]
  routes:
    - kind: college
      detail: Training goes in stages from an introductory course to a diploma with supervised practice.
    - kind: university
      detail: Some universities offer counselling degrees. Many people come to this as a second career.
  similar_career_ids: [clinical-psychologist, play-therapist, mental-health-nurse]
  interests:
    realistic: 1.31
    investigative: 4.42
    artistic: 3.06
    social: 6.79
    enterprising: 2.96
    conventional: 3.43
    onet_code: '21-1014.00'
  course_subject_codes: [CAH02-06-07]
  course_title_phrases: [counselling, psychotherapy]
  apprenticeship_references: []

- id: family-support-worker
  title: Family support worker
  alternative_titles: [Early help worker]
  sector: care
  art: houses
  summary: Give parents practical help before small problems turn into big ones.
  soc_code: '3221'
  pay:
    measure: middle_half
    low: 27248
    high: 37934
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Youth and community workers
  hours:
    low: 36
    high: 38
    pattern: Weekdays, with some early and late visits
    source: National Careers Service
    year: 2020
  day:
    - time: '07:45'
      text: Join a family’s morning to help them get everyone to school on time.
    - time: '10:30'
      text: Fill in a housing form with a dad who finds reading hard.
    - time: '13:00'
      text: Run a parents’ group on handling tantrums.
    - time: '16:00'
      text: Make a picture chart for bedtime with a six-year-old.
  skills: [empathy, communication, problem_solving]
  school_subjects: [Health and social care, Sociology]
  routes:
    - kind: apprenticeship
      detail: The early intervention practitioner apprenticeship is designed for this work.
    - kind: college
      detail: Take a childcare or social care course, then build experience with families.
  similar_career_ids: [social-worker, youth-worker, nursery-worker]
  interests:
    realistic: 1.28
    investigative: 2.8
    artistic: 1.95
    social: 6.09
    enterprising: 3.61
    conventional: 4.57
    onet_code: '21-1093.00'
  course_subject_codes: [CAH15-04-02]
  apprenticeship_references: [ST0868, ST0088]

- id: nursery-worker
  title: Nursery worker
  alternative_titles: [Nursery nurse, Early years educator, Childcare worker]
  sector: care
  art: playground_slide
  summary: Help babies and toddlers to learn through play, in the years when they change fastest.
  soc_code: '6111'
  pay:
    measure: middle_half
    low: 20341
    high: 27945
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Early education and childcare assistants
  hours:
    low: 38
    high: 40
    pattern: Weekday shifts, with early starts
    source: National Careers Service
    year: 2020
  day:
    - time: '07:45'
      text: Comfort a two-year-old who does not want to say goodbye.
    - time: '10:00'
      text: Count, pour and get soaked at the water tray.
    - time: '12:15'
      text: Check every plate against the allergy list before lunch.
    - time: '17:00'
      text: Tell a parent that their son put three words together today.
  skills: [empathy, creativity, teamwork]
  school_subjects: [Childcare, Health and social care, Art and design]
  routes:
    - kind: apprenticeship
      detail: The early years educator apprenticeship trains you in a nursery from 16.
    - kind: college
      detail: The early years T Level mixes college with a long nursery placement.
  similar_career_ids: [early-years-teacher, nanny, teaching-assistant]
  interests:
    realistic: 3.08
    investigative: 1.48
    artistic: 3.58
    social: 6.18
    enterprising: 2.75
    conventional: 3.44
    onet_code: '39-9011.00'
  course_subject_codes: [CAH15-04-02]
  apprenticeship_references: [ST0135, ST0888]

- id: nanny
  title: Nanny
  alternative_titles: [Au pair, Childminder]
  sector: care
  art: baby_bottle
  summary: Care for one family’s children in their own home.
  soc_code: '6116'
  pay:
    measure: median
    median: 38447
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Nannies and au pairs
  hours:
    pattern: Long days that fit around the parents’ jobs
  day:
    - time: '07:30'
      text: Find a missing shoe, plait hair and do the school run.
    - time: '10:30'
      text: Take the baby to rhyme time at the library.
    - time: '15:45'
      text: Hear the eldest read while you cook fish pie.
    - time: '18:30'
      text: Finish bath time and tell the parents about the day.
  skills: [empathy, resilience, creativity]
  school_subjects: [Childcare, Food and nutrition]
  routes:
    - kind: college
      detail: A childcare diploma and a children’s first aid certificate are what families look for.
    - kind: work
      detail: Nursery work or regular babysitting gives you the references that you need.
  similar_career_ids: [nursery-worker, early-years-teacher, childrens-nurse]
  interests:
    realistic: 2.91
    investigative: 2.19
    artistic: 3.5
    social: 6.3
    enterprising: 2.68
    conventional: 3.34
    onet_code: '39-9011.01'
  course_subject_codes: []
  apprenticeship_references: [ST0135]

- id: play-therapist
  title: Play therapist
  alternative_titles: [Child therapist]
  sector: care
  art: kite
  summary: Help children to work through frightening experiences using toys instead of words.
  soc_code: '2229'
  pay:
    measure: starter_to_experienced
    low: 31000
    high: 53000
    source: National Careers Service
    year: 2026
  hours:
    low: 35
    high: 40
    pattern: Mostly school hours
    source: National Careers Service
    year: 2026
  day:
    - time: '08:45'
      text: Set out the sand tray and puppets exactly where they were last week.
    - time: '10:00'
      text: Follow a boy’s lead as he rescues the same toy dog again and again.
    - time: '13:00'
      text: Write down the themes that keep appearing in his play.
    - time: '15:30'
      text: Show his foster carer a game that helps him feel safe.
  skills: [empathy, creativity, communication]
  school_subjects: [Psychology, Drama, Art and design]
  routes:
    - kind: university
      detail: You need a related degree, experience with children and then a postgraduate course.
    - kind: work
      detail: Most play therapists first worked in teaching, nursing or social work.
  similar_career_ids: [counsellor, clinical-psychologist, special-needs-teacher]
  interests:
    realistic: 2.99
    investigative: 3.67
    artistic: 5.49
    social: 5.64
    enterprising: 2.32
    conventional: 2.86
    onet_code: '29-1129.01'
  course_subject_codes: [CAH15-04-02, CAH04-01-03]
  apprenticeship_references: [ST0905]

- id: funeral-director
  title: Funeral director
  alternative_titles: [Undertaker]
  sector: care
  art: dove
  summary: Care for someone who has died and guide their family through saying goodbye.
  soc_code: '6138'
  pay:
    measure: median
    median: 30894
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Undertakers, mortuary and crematorium assistants
  hours:
    low: 41
    high: 43
    pattern: Daytime, plus nights on call
    source: National Careers Service
    year: 2020
  day:
    - time: '08:30'
      text: Check the name, the flowers and the route for this morning’s service.
    - time: '11:00'
      text: Walk ahead of the hearse and quietly keep everything on time.
    - time: '14:00'
      text: Ask a widow about her husband, and plan a farewell with his favourite songs.
    - time: '16:30'
      text: Arrange a burial for tomorrow, as the family’s faith requires.
  skills: [empathy, communication, leadership]
  school_subjects: [English, Religious studies, Business]
  routes:
    - kind: apprenticeship
      detail: The level 3 funeral director apprenticeship is taken while you work in a funeral home.
    - kind: work
      detail: Many start as a driver or a funeral arranger.
  similar_career_ids: [counsellor, events-manager, florist]
  interests:
    realistic: 3.55
    investigative: 1.4
    artistic: 1.75
    social: 4.41
    enterprising: 4.66
    conventional: 4.67
    onet_code: '39-4031.00'
  course_subject_codes: []
  apprenticeship_references: [ST0584]
