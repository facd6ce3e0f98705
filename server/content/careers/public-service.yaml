- id: police-officer
  title: Police officer
  alternative_titles: [Police constable, PC]
  sector: public-service
  art: woman_police_officer_medium_dark_skin_tone
  summary: Keep people safe, calm things down and investigate crime.
  soc_code: '3312'
  pay:
    measure: starter_to_experienced
    low: 30000
    high: 48000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 40
    pattern: Early, late and night shifts
    source: National Careers Service
    year: 2026
  day:
    - time: '07:00'
      text: Hear at the briefing about a missing teenager.
    - time: '09:30'
      text: Find her at the bus station and ask what she is running from.
    - time: '13:00'
      text: Step between two shouting neighbours and get both to talk.
    - time: '15:30'
      text: Make an arrest for shoplifting, then spend two hours on the paperwork.
  skills: [communication, resilience, empathy]
  school_subjects: [Law, Psychology, PE]
  routes:
    - kind: apprenticeship
      detail: In England and Wales you can join at 18 on the police constable degree apprenticeship.
    - kind: work
      detail: Forces also recruit directly, with fitness tests and background checks. Cadets get an early taste.
  similar_career_ids: [detective, prison-officer, firefighter]
  interests:
    realistic: 5.36
    investigative: 2.76
    artistic: 1.07
    social: 3.45
    enterprising: 4.08
    conventional: 4.35
    onet_code: '33-3051.00'
  course_subject_codes: [CAH15-01, CAH16-01]
  course_title_phrases: [policing]
  apprenticeship_references: [ST0304, ST0509]

- id: detective
  title: Detective
  alternative_titles: [Detective constable, Criminal investigator]
  sector: public-service
  art: woman_detective_light_skin_tone
  summary: Piece together serious crimes and build a case that will stand up in court.
  soc_code: '3312'
  pay:
    measure: varies
  hours:
    pattern: Shifts, and long days when a case breaks
  day:
    - time: '08:00'
      text: Watch hours of camera footage for one blue van.
    - time: '11:00'
      text: Take a statement from a victim, at her pace.
    - time: '14:00'
      text: Interview a suspect and show him the evidence bit by bit.
    - time: '18:00'
      text: Follow up a lead that might prove him innocent.
  skills: [problem_solving, communication, resilience]
  school_subjects: [Law, Psychology, English]
  routes:
    - kind: work
      detail: Most serve as uniformed officers first, then pass an investigators’ exam.
    - kind: university
      detail: Many forces have a direct detective route for graduates.
  similar_career_ids: [police-officer, forensic-scientist, intelligence-analyst]
  interests:
    realistic: 4.18
    investigative: 4.9
    artistic: 1.2
    social: 2.73
    enterprising: 4.04
    conventional: 4.83
    onet_code: '33-3021.00'
  course_subject_codes: [CAH15-01, CAH16-01]
  course_title_phrases: [policing, criminal investigation]
  apprenticeship_references: [ST0304, ST0512]

- id: firefighter
  title: Firefighter
  alternative_titles: [Fire officer, Fireman, Firewoman]
  sector: public-service
  art: fire_engine
  summary: Rescue people from fires, crashes and floods, and stop emergencies before they start.
  soc_code: '3313'
  pay:
    measure: starter_to_experienced
    low: 28000
    high: 42000
    source: National Careers Service
    year: 2026
  hours:
    low: 42
    high: 48
    pattern: Day and night shifts
    source: National Careers Service
    year: 2026
  day:
    - time: '08:00'
      text: Test your breathing set and every tool on the engine.
    - time: '10:00'
      text: Practise a search in a smoke-filled training house.
    - time: '13:30'
      text: Fit smoke alarms for a man who lives alone.
    - time: '16:45'
      text: The bells go. You cut the roof off a car to free its driver.
  skills: [teamwork, resilience, leadership]
  school_subjects: [PE, Science, Maths]
  routes:
    - kind: work
      detail: Apply to a fire service at 18 and pass its strength, fitness and written tests.
    - kind: apprenticeship
      detail: Many services train recruits through the operational firefighter apprenticeship.
  similar_career_ids: [paramedic, police-officer, coastguard-officer]
  interests:
    realistic: 6.49
    investigative: 2.92
    artistic: 1.31
    social: 3.39
    enterprising: 3.01
    conventional: 3.47
    onet_code: '33-2011.00'
  course_subject_codes: []
  apprenticeship_references: [ST0486]

- id: soldier
  title: Soldier
  alternative_titles: [Army, Armed forces, Military]
  sector: public-service
  art: military_helmet
  summary: Serve in the Army, learning a trade and training for operations that can include combat.
  soc_code: '3311'
  pay:
    measure: varies
  hours:
    pattern: Set days in barracks, and months away on operations
  day:
    - time: '06:30'
      text: Run five kilometres with your section.
    - time: '09:00'
      text: Service the vehicle that you are responsible for.
    - time: '13:00'
      text: Practise first aid under pressure.
    - time: '21:00'
      text: Navigate across moorland in the dark on an exercise.
  skills: [teamwork, resilience, leadership]
  school_subjects: [PE, Maths, Geography]
  routes:
    - kind: work
      detail: You can join from 16 with a parent’s consent. You commit to years of service, so read the terms carefully.
    - kind: apprenticeship
      detail: Most soldiers complete an apprenticeship in their trade.
  similar_career_ids: [royal-navy-officer, police-officer, firefighter]
  interests:
    realistic: 5.36
    investigative: 2.76
    artistic: 1.07
    social: 3.45
    enterprising: 4.08
    conventional: 4.35
    onet_code: '33-3051.00'
  course_subject_codes: []
  apprenticeship_references: [ST0222, ST0414]

- id: royal-navy-officer
  title: Royal Navy officer
  alternative_titles: [Naval officer, Navy]
  sector: public-service
  art: anchor
  summary: Lead sailors on a warship or submarine, anywhere in the world.
  soc_code: '1161'
  pay:
    measure: varies
  hours:
    pattern: Watches round the clock, with months at sea
  day:
    - time: '04:00'
      text: Take charge of the bridge while most of the ship sleeps.
    - time: '09:00'
      text: Brief the captain on the route through a narrow channel.
    - time: '13:00'
      text: Direct a firefighting drill below deck.
    - time: '17:00'
      text: Help one of your sailors with a problem back home.
  skills: [leadership, resilience, teamwork]
  school_subjects: [Maths, Physics, Geography]
  routes:
    - kind: training
      detail: After selection, officers train at the naval college in Dartmouth.
    - kind: university
      detail: You can apply with A levels or Highers, though engineers and doctors need a degree.
  similar_career_ids: [soldier, deck-officer, marine-engineer]
  interests:
    realistic: 5.61
    investigative: 2.64
    artistic: 1.0
    social: 1.88
    enterprising: 4.22
    conventional: 4.56
    onet_code: '53-5021.00'
  course_subject_codes: [CAH10-01]
  apprenticeship_references: []

- id: prison-officer
  title: Prison officer
  alternative_titles: [Custody officer]
  sector: public-service
  art: locked
  summary: Keep a prison safe and help the people in it to leave crime behind.
  soc_code: '3314'
  pay:
    measure: median
    median: 41287
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Prison service officers (below principal officer)
  hours:
    low: 37
    high: 39
    pattern: Shifts, including nights and holidays
    source: National Careers Service
    year: 2020
  day:
    - time: '07:30'
      text: Unlock the wing and count everyone.
    - time: '10:00'
      text: Sense an argument building and talk it down.
    - time: '14:00'
      text: Encourage a man to sign up for reading classes.
    - time: '17:00'
      text: Check on a new arrival who is struggling with his first day.
  skills: [resilience, communication, empathy]
  school_subjects: [Psychology, Sociology, PE]
  routes:
    - kind: work
      detail: You apply directly from 18 and are tested on judgement and fitness.
    - kind: training
      detail: Paid training covers security, safety and calming conflict.
  similar_career_ids: [probation-officer, police-officer, youth-worker]
  interests:
    realistic: 5.33
    investigative: 1.69
    artistic: 1.05
    social: 3.86
    enterprising: 3.16
    conventional: 4.81
    onet_code: '33-3012.00'
  course_subject_codes: [CAH15-01]
  course_title_phrases: [criminology, criminal justice]
  apprenticeship_references: []

- id: probation-officer
  title: Probation officer
  alternative_titles: [Probation practitioner]
  sector: public-service
  art: seedling
  summary: Supervise people who have broken the law, and protect the public while they change.
  soc_code: '2462'
  pay:
    measure: varies
  hours:
    low: 36
    high: 38
    pattern: Mainly weekdays
    source: National Careers Service
    year: 2020
  day:
    - time: '09:00'
      text: Meet a man on his first morning out of prison.
    - time: '11:00'
      text: Ring round to find him somewhere safe to sleep.
    - time: '14:00'
      text: Write a report to help a judge choose a sentence.
    - time: '16:00'
      text: Decide what to do about someone who has missed two appointments.
  skills: [empathy, resilience, problem_solving]
  school_subjects: [Psychology, Sociology, Law]
  routes:
    - kind: training
      detail: In England and Wales, paid training leads to the probation qualification. In Scotland, social workers do this job.
    - kind: apprenticeship
      detail: The probation service practitioner apprenticeship is a first step.
  similar_career_ids: [prison-officer, social-worker, police-officer]
  interests:
    realistic: 2.35
    investigative: 3.44
    artistic: 2.15
    social: 5.56
    enterprising: 3.92
    conventional: 4.18
    onet_code: '21-1092.00'
  course_subject_codes: [CAH15-01, CAH04-01]
  course_title_phrases: [criminology, criminal justice, probation]
  apprenticeship_references: [ST0494]

- id: border-force-officer
  title: Border Force officer
  alternative_titles: [Customs officer, Immigration officer]
  sector: public-service
  art: passport_control
  summary: Check the people and goods that enter the UK.
  soc_code: '3319'
  pay:
    measure: middle_half
    low: 35435
    high: 54944
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Protective service associate professionals n.e.c.
  hours:
    low: 38
    high: 42
    pattern: Shifts at ports and airports
    source: National Careers Service
    year: 2020
  day:
    - time: '06:00'
      text: Check passports from three overnight flights.
    - time: '09:30'
      text: Spot a forged page under ultraviolet light.
    - time: '12:30'
      text: Search a lorry after the sniffer dog takes an interest.
    - time: '15:00'
      text: Make sure that a child travelling with a stranger is safe.
  skills: [communication, problem_solving, resilience]
  school_subjects: [Languages, Law, Geography]
  routes:
    - kind: work
      detail: Apply through the Civil Service from 18, and pass security and medical checks.
    - kind: college
      detail: A public services course is useful preparation.
  similar_career_ids: [police-officer, coastguard-officer, intelligence-analyst]
  interests:
    realistic: 3.39
    investigative: 2.64
    artistic: 1.0
    social: 2.6
    enterprising: 4.29
    conventional: 5.27
    onet_code: '33-3051.04'
  course_subject_codes: []
  apprenticeship_references: []

- id: civil-servant
  title: Civil servant
  alternative_titles: [Policy adviser, Government officer]
  sector: public-service
  art: office_building
  summary: Turn the government’s plans into services that work, whichever party is in power.
  soc_code: '3560'
  pay:
    measure: middle_half
    low: 34538
    high: 46806
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Public services associate professionals
  hours:
    low: 37
    high: 40
    pattern: Office hours, often flexible
    source: National Careers Service
    year: 2020
  day:
    - time: '09:00'
      text: Read what 400 parents said about school meals.
    - time: '11:00'
      text: Set out three options for a minister, with the drawbacks of each.
    - time: '14:00'
      text: Ask councils whether the favourite could really be delivered.
    - time: '16:30'
      text: Draft an answer to a question asked in Parliament.
  skills: [problem_solving, communication, teamwork]
  school_subjects: [Politics, English, Economics]
  routes:
    - kind: apprenticeship
      detail: Departments across the UK recruit apprentices.
    - kind: university
      detail: Graduates of any subject can apply directly or try for the Fast Stream.
  similar_career_ids: [diplomat, economist, member-of-parliament]
  interests:
    realistic: 1.0
    investigative: 6.71
    artistic: 3.87
    social: 3.42
    enterprising: 3.61
    conventional: 3.52
    onet_code: '19-3094.00'
  course_subject_codes: [CAH15-03, CAH15-01-03]
  apprenticeship_references: [ST0526, ST0070]

- id: diplomat
  title: Diplomat
  alternative_titles: [Diplomatic service officer, Ambassador]
  sector: public-service
  art: globe_showing_europe_africa
  summary: Represent the UK abroad and look after British people there.
  soc_code: '3560'
  pay:
    measure: varies
  hours:
    low: 37
    high: 40
    pattern: Office hours and evening events, moving country every few years
    source: National Careers Service
    year: 2020
  day:
    - time: '08:00'
      text: Read the local papers in the language that you were taught for this posting.
    - time: '10:30'
      text: Negotiate one paragraph of a climate agreement.
    - time: '14:00'
      text: Visit a British tourist in hospital.
    - time: '19:00'
      text: Learn more at a reception than you did all day, and report it to London.
  skills: [communication, resilience, leadership]
  school_subjects: [Languages, Politics, History]
  routes:
    - kind: university
      detail: Many join through the Civil Service Fast Stream after any degree.
    - kind: work
      detail: You can also start in a Foreign Office support job and apply for postings.
  similar_career_ids: [civil-servant, translator, intelligence-analyst]
  interests:
    realistic: 1.0
    investigative: 6.71
    artistic: 3.87
    social: 3.42
    enterprising: 3.61
    conventional: 3.52
    onet_code: '19-3094.00'
  course_subject_codes: [CAH15-03, CAH19-04]
  apprenticeship_references: [ST0526]

- id: member-of-parliament
  title: Member of Parliament
  alternative_titles: [MP, Politician, Prime minister]
  sector: public-service
  art: ballot_box_with_ballot
  summary: Speak up for the people of your area and vote on the country’s laws.
  soc_code: '1112'
  pay:
    measure: varies
  hours:
    pattern: Long days, split between Westminster and home
  day:
    - time: '08:30'
      text: Go through messages from people who need help with housing.
    - time: '11:30'
      text: Question a minister about a hospital closure.
    - time: '14:30'
      text: Examine a new law line by line in committee.
    - time: '19:00'
      text: Hurry to vote when the bell rings.
  skills: [communication, leadership, resilience]
  school_subjects: [Politics, History, English]
  routes:
    - kind: work
      detail: You can stand for election at 18 and need no qualifications. Most do another job first.
    - kind: training
      detail: Youth councils, campaigning and being a local councillor all teach the work.
  similar_career_ids: [civil-servant, journalist, barrister]
  interests:
    realistic: 1.54
    investigative: 3.35
    artistic: 2.7
    social: 3.69
    enterprising: 5.52
    conventional: 3.62
    onet_code: '11-1031.00'
  course_subject_codes: [CAH15-03]
  apprenticeship_references: []

- id: intelligence-analyst
  title: Intelligence analyst
  alternative_titles: [Spy, Intelligence officer, Crime analyst]
  sector: public-service
  art: eye
  summary: Join up scraps of information to warn of crimes and threats before they happen.
  soc_code: '2434'
  pay:
    measure: middle_half
    low: 34995
    high: 49985
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Business and related research professionals
  hours:
    low: 37
    high: 40
    pattern: Mainly office hours, with urgent spells
    source: National Careers Service
    year: 2020
  day:
    - time: '08:30'
      text: Lock your phone away and read the overnight reports.
    - time: '10:30'
      text: Chart who contacts whom in a smuggling gang.
    - time: '14:00'
      text: Ask what else could explain the pattern.
    - time: '16:00'
      text: Brief senior officers on what you know, and how sure you are.
  skills: [problem_solving, communication, teamwork]
  school_subjects: [Maths, Languages, History]
  routes:
    - kind: apprenticeship
      detail: Police forces and government bodies offer the intelligence analyst apprenticeship.
    - kind: university
      detail: Any degree that trains careful thinking helps. Security checks take months.
  similar_career_ids: [detective, cyber-security-analyst, diplomat]
  interests:
    realistic: 2.33
    investigative: 5.77
    artistic: 2.11
    social: 1.91
    enterprising: 3.84
    conventional: 5.37
    onet_code: '33-3021.06'
  course_subject_codes: [CAH15-03, CAH15-01]
  apprenticeship_references: [ST0516]

- id: coastguard-officer
  title: Coastguard officer
  alternative_titles: [Maritime operations officer, Search and rescue coordinator]
  sector: public-service
  art: ring_buoy
  summary: Coordinate rescues at sea and along the coast.
  soc_code: '3319'
  pay:
    measure: varies
  hours:
    low: 41
    high: 43
    pattern: Twelve-hour watches, day and night
    source: National Careers Service
    year: 2020
  day:
    - time: '07:00'
      text: Take over the watch and broadcast a gale warning.
    - time: '11:20'
      text: Answer a call about a paddleboarder blown out to sea.
    - time: '11:25'
      text: Use wind and tide to work out where he has drifted, and send the lifeboat.
    - time: '15:00'
      text: Log each decision, now that he is safely ashore.
  skills: [leadership, resilience, communication]
  school_subjects: [Geography, Maths, English]
  routes:
    - kind: work
      detail: HM Coastguard recruits trainees and teaches them search planning.
    - kind: training
      detail: From 18 you can volunteer with a local coastal rescue team.
  similar_career_ids: [emergency-call-handler, deck-officer, lifeguard]
  interests:
    realistic: 4.33
    investigative: 2.91
    artistic: 1.0
    social: 3.65
    enterprising: 2.89
    conventional: 5.52
    onet_code: '43-5031.00'
  course_subject_codes: []
  apprenticeship_references: []
