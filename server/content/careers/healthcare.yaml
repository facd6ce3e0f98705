- id: doctor
  title: Doctor
  alternative_titles: [Hospital doctor, Resident doctor, Medic, Physician]
  sector: healthcare
  art: woman_health_worker_medium_dark_skin_tone
  summary: Work out what is making someone ill, then lead the plan to get them well again.
  soc_code: '2211'
  pay:
    measure: middle_half
    low: 43727
    high: 68946
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Generalist medical practitioners
  hours:
    low: 42
    high: 48
    pattern: Long shifts, with nights, weekends and time on call
    source: National Careers Service
    year: 2020
  day:
    - time: '08:00'
      text: Hear from the night team which patients became more unwell while you slept.
    - time: '09:00'
      text: Go bed to bed on the ward round, examining people and changing their medicines.
    - time: '13:30'
      text: A blood test explains why a man is so confused. You start antibiotics straight away.
    - time: '16:30'
      text: Sit down with a worried family and explain a scan without any jargon.
  skills: [problem_solving, empathy, resilience]
  school_subjects: [Biology, Chemistry, Maths]
  routes:
    - kind: university
      detail: A medicine degree takes five or six years. Most ask for top grades in chemistry or biology and an admissions test.
    - kind: training
      detail: Two paid foundation years in hospitals come next, and then you train in a specialty.
  similar_career_ids: [gp, surgeon, psychiatrist, nurse]
  interests:
    realistic: 3.55
    investigative: 4.58
    artistic: 1.64
    social: 6.27
    enterprising: 3.14
    conventional: 3.9
    onet_code: '29-1229.02'
  course_subject_codes: [CAH01-01-02]
  course_title_phrases: [medicine, medical degree]
  apprenticeship_references: []

- id: gp
  title: GP
  alternative_titles: [General practitioner, Family doctor]
  sector: healthcare
  art: stethoscope
  summary: Be the first doctor people turn to, for everything from a rash to a worry they have told nobody else.
  soc_code: '2211'
  pay:
    measure: starter_to_experienced
    low: 79000
    high: 119000
    source: National Careers Service
    year: 2026
  hours:
    low: 42
    high: 50
    pattern: Mostly weekdays, with some evening and weekend clinics
    source: National Careers Service
    year: 2026
  day:
    - time: '08:00'
      text: Read the overnight test results and pick out two people who need a call today.
    - time: '09:30'
      text: See a baby with a fever, a builder with back pain and a student who cannot sleep.
    - time: '13:00'
      text: Drive out to a patient of 92 who is too frail to reach the surgery.
    - time: '17:30'
      text: Write an urgent referral for a mole that has changed shape.
  skills: [empathy, problem_solving, communication]
  school_subjects: [Biology, Chemistry, Psychology]
  routes:
    - kind: university
      detail: Start with a medicine degree, followed by two foundation years as a paid doctor.
    - kind: training
      detail: GP training takes three more years, split between hospitals and local surgeries.
  similar_career_ids: [doctor, pharmacist, nurse]
  interests:
    realistic: 3.75
    investigative: 6.08
    artistic: 1.45
    social: 6.21
    enterprising: 2.34
    conventional: 3.95
    onet_code: '29-1215.00'
  course_subject_codes: [CAH01-01-02]
  course_title_phrases: [medicine, medical degree]
  apprenticeship_references: []

- id: surgeon
  title: Surgeon
  alternative_titles: [Consultant surgeon, Brain surgeon, Heart surgeon]
  sector: healthcare
  art: man_health_worker_dark_skin_tone
  summary: Repair the human body with steady hands, in operations that can last minutes or all day.
  soc_code: '2212'
  pay:
    measure: starter_to_experienced
    low: 40000
    high: 145000
    source: National Careers Service
    year: 2026
  hours:
    low: 40
    high: 45
    pattern: Long days, with nights and weekends on call
    source: National Careers Service
    year: 2026
  day:
    - time: '07:30'
      text: Meet today’s patients, answer their last questions and mark where you will operate.
    - time: '08:45'
      text: Scrub your hands and lead the theatre team through the safety checklist.
    - time: '11:00'
      text: Remove a gallbladder through four tiny cuts, steering by a camera.
    - time: '17:00'
      text: Visit the recovery ward to tell each person how their operation went.
  skills: [resilience, leadership, problem_solving]
  school_subjects: [Biology, Chemistry, Physics]
  routes:
    - kind: university
      detail: Every surgeon first earns a medicine degree and finishes two foundation years.
    - kind: training
      detail: Surgical training then takes about eight years, with exams, and you are paid throughout.
  similar_career_ids: [doctor, operating-department-practitioner, dentist]
  interests:
    realistic: 5.08
    investigative: 6.5
    artistic: 1.48
    social: 4.82
    enterprising: 2.36
    conventional: 3.91
    onet_code: '29-1242.00'
  course_subject_codes: [CAH01-01-02]
  course_title_phrases: [medicine, medical degree]
  apprenticeship_references: []

- id: nurse
  title: Nurse
  alternative_titles: [Adult nurse, Staff nurse, Registered nurse]
  sector: healthcare
  art: man_health_worker_medium_skin_tone
  summary: Treat and look after people who are ill, and be the first to notice when something changes.
  soc_code: '2237'
  pay:
    measure: starter_to_experienced
    low: 32000
    high: 48000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 42
    pattern: Shifts of up to 12 hours, including nights and weekends
    source: National Careers Service
    year: 2026
  day:
    - time: '07:00'
      text: Take over eight patients from the night nurse and decide who to see first.
    - time: '08:30'
      text: Give the morning medicines, matching every dose to a wristband.
    - time: '13:00'
      text: Notice that a woman is breathing faster than before, give oxygen and call the doctor.
    - time: '18:00'
      text: Teach a man how to dress his wound so that he can finally go home.
  skills: [empathy, resilience, teamwork]
  school_subjects: [Biology, Psychology, Health and social care]
  routes:
    - kind: university
      detail: On a three-year nursing degree, about half of your time is spent with real patients.
    - kind: apprenticeship
      detail: The registered nurse degree apprenticeship pays you while you qualify. Some start as nursing associates.
  similar_career_ids: [childrens-nurse, mental-health-nurse, midwife, paramedic]
  interests:
    realistic: 3.46
    investigative: 4.71
    artistic: 1.34
    social: 5.57
    enterprising: 2.38
    conventional: 4.75
    onet_code: '29-1141.00'
  course_subject_codes: [CAH02-04-02]
  apprenticeship_references: [ST0781, ST0827]

- id: childrens-nurse
  title: Children’s nurse
  alternative_titles: [Paediatric nurse, Neonatal nurse]
  sector: healthcare
  art: teddy_bear
  summary: Nurse babies, children and teenagers, who cannot always tell you where it hurts.
  soc_code: '2236'
  pay:
    measure: starter_to_experienced
    low: 32000
    high: 48000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 40
    pattern: Day and night shifts, any day of the week
    source: National Careers Service
    year: 2026
  day:
    - time: '07:30'
      text: Weigh a toddler, because every dose here depends on the size of the child.
    - time: '10:00'
      text: Put a bandage on a teddy first, so that its owner lets you change hers.
    - time: '14:00'
      text: Coach a 14-year-old with diabetes through his first injection on his own.
    - time: '18:30'
      text: Set up a camp bed for a dad who is staying the night.
  skills: [empathy, communication, teamwork]
  school_subjects: [Biology, Psychology, Health and social care]
  routes:
    - kind: university
      detail: Choose a nursing degree in the children’s field when you apply.
    - kind: apprenticeship
      detail: Some hospitals train their own healthcare assistants through the nursing degree apprenticeship.
  similar_career_ids: [nurse, midwife, play-therapist]
  interests:
    realistic: 3.46
    investigative: 4.71
    artistic: 1.34
    social: 5.57
    enterprising: 2.38
    conventional: 4.75
    onet_code: '29-1141.00'
  course_subject_codes: [CAH02-04-05]
  apprenticeship_references: [ST0781]

- id: mental-health-nurse
  title: Mental health nurse
  alternative_titles: [Psychiatric nurse]
  sector: healthcare
  art: brain
  summary: Stand beside people through a mental illness and help them rebuild everyday life.
  soc_code: '2235'
  pay:
    measure: starter_to_experienced
    low: 32000
    high: 48000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 40
    pattern: Shifts on a ward, or mainly daytime in the community
    source: National Careers Service
    year: 2026
  day:
    - time: '08:30'
      text: Agree with the team who is most at risk and needs a visit today.
    - time: '10:00'
      text: Walk round the park with a man who has not left his flat for a month.
    - time: '13:30'
      text: Ask a student about the side effects of her new tablets, and really listen.
    - time: '16:00'
      text: Write a plan together for what she will do if things get bad again.
  skills: [empathy, resilience, communication]
  school_subjects: [Psychology, Biology, Sociology]
  routes:
    - kind: university
      detail: A mental health nursing degree mixes lectures with placements on wards and in people’s homes.
    - kind: apprenticeship
      detail: NHS trusts offer a paid nursing apprenticeship, often to their support workers first.
  similar_career_ids: [psychiatrist, counsellor, nurse]
  interests:
    realistic: 2.59
    investigative: 5.9
    artistic: 2.82
    social: 6.07
    enterprising: 2.04
    conventional: 3.35
    onet_code: '29-1141.02'
  course_subject_codes: [CAH02-04-07]
  apprenticeship_references: [ST0781]

- id: midwife
  title: Midwife
  alternative_titles: [Community midwife]
  sector: healthcare
  art: baby
  summary: Guide parents through pregnancy, birth and the first days with a new baby.
  soc_code: '2231'
  pay:
    measure: starter_to_experienced
    low: 32000
    high: 48000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 40
    pattern: Shifts around the clock, sometimes on call
    source: National Careers Service
    year: 2026
  day:
    - time: '07:30'
      text: Introduce yourself to a woman in early labour and read her birth plan.
    - time: '10:00'
      text: Listen to the baby’s heartbeat every 15 minutes and help her try new positions.
    - time: '14:20'
      text: Deliver a girl, and lay her straight on her mother’s chest.
    - time: '17:00'
      text: Check the newborn from head to toe and help with the first feed.
  skills: [empathy, resilience, communication]
  school_subjects: [Biology, Psychology, Health and social care]
  routes:
    - kind: university
      detail: A three-year midwifery degree includes supporting real births under supervision.
    - kind: apprenticeship
      detail: The midwife degree apprenticeship is often taken by maternity support workers.
  similar_career_ids: [nurse, childrens-nurse, doctor]
  interests:
    realistic: 3.98
    investigative: 3.54
    artistic: 1.91
    social: 6.04
    enterprising: 2.7
    conventional: 3.26
    onet_code: '29-9099.01'
  course_subject_codes: [CAH02-04-04]
  apprenticeship_references: [ST0948]

- id: paramedic
  title: Paramedic
  alternative_titles: [Ambulance paramedic, Emergency medic]
  sector: healthcare
  art: ambulance
  summary: Reach people in an emergency and make fast decisions that keep them alive.
  soc_code: '2255'
  pay:
    measure: starter_to_experienced
    low: 32000
    high: 48000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 42
    pattern: Shifts, including nights and weekends
    source: National Careers Service
    year: 2026
  day:
    - time: '06:30'
      text: Test the defibrillator, count the medicines and tell control that you are ready.
    - time: '08:15'
      text: Lift an older man who fell in his kitchen, and find out why he fell.
    - time: '12:40'
      text: A heart trace shows a heart attack. You take her straight to the specialist unit on blue lights.
    - time: '17:45'
      text: Clean and restock the ambulance, and talk over the hardest call with your crewmate.
  skills: [resilience, empathy, teamwork]
  school_subjects: [Biology, PE, Psychology]
  routes:
    - kind: university
      detail: A paramedic science degree takes three years, with shifts on real ambulances.
    - kind: apprenticeship
      detail: Ambulance services take on support workers, who can move up through the paramedic degree apprenticeship.
  similar_career_ids: [emergency-call-handler, nurse, firefighter]
  interests:
    realistic: 5.2
    investigative: 5.03
    artistic: 1.0
    social: 5.49
    enterprising: 1.91
    conventional: 3.42
    onet_code: '29-2043.00'
  course_subject_codes: [CAH02-06-01]
  course_title_phrases: [paramedic]
  apprenticeship_references: [ST0567, ST0627]

- id: dentist
  title: Dentist
  alternative_titles: [Dental surgeon, Orthodontist]
  sector: healthcare
  art: tooth
  summary: Keep mouths healthy with tiny, exact repairs, and put nervous people at ease while you do it.
  soc_code: '2253'
  pay:
    measure: starter_to_experienced
    low: 55000
    high: 117000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 40
    pattern: Weekdays, with some evenings and Saturdays
    source: National Careers Service
    year: 2026
  day:
    - time: '08:45'
      text: Spot decay hiding between two teeth on an X-ray.
    - time: '10:30'
      text: Numb the gum, drill, and shape a filling to match the bite.
    - time: '14:00'
      text: Rebuild a front tooth that was chipped in a hockey match.
    - time: '16:30'
      text: Agree a stop signal with a patient who has avoided dentists for ten years.
  skills: [problem_solving, empathy, communication]
  school_subjects: [Biology, Chemistry, Art and design]
  routes:
    - kind: university
      detail: A dentistry degree lasts five years and asks for high grades in the sciences.
    - kind: training
      detail: A paid foundation year in a practice lets you go on to work for the NHS.
  similar_career_ids: [dental-nurse, doctor, optometrist]
  interests:
    realistic: 5.23
    investigative: 5.48
    artistic: 1.17
    social: 4.41
    enterprising: 2.0
    conventional: 3.71
    onet_code: '29-1021.00'
  course_subject_codes: [CAH01-01-04]
  course_title_phrases: [dentistry, dental surgery]
  apprenticeship_references: []

- id: dental-nurse
  title: Dental nurse
  alternative_titles: [Dental assistant]
  sector: healthcare
  art: toothbrush
  summary: Be the dentist’s second pair of hands and the patient’s calm voice.
  soc_code: '6133'
  pay:
    measure: starter_to_experienced
    low: 28000
    high: 39000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 40
    pattern: Surgery hours, sometimes with Saturdays
    source: National Careers Service
    year: 2026
  day:
    - time: '08:15'
      text: Lay out sterile instruments for the first six appointments.
    - time: '10:00'
      text: Hold the suction and pass each tool a moment before it is asked for.
    - time: '13:30'
      text: Mix the paste that takes a mould of a teenager’s teeth for braces.
    - time: '17:00'
      text: Run everything through the steriliser and log the cycle.
  skills: [teamwork, empathy, communication]
  school_subjects: [Biology, Health and social care]
  routes:
    - kind: apprenticeship
      detail: The level 3 dental nurse apprenticeship trains you inside a practice.
    - kind: college
      detail: You can also take an approved diploma part time while working as a trainee.
  similar_career_ids: [dentist, healthcare-assistant, pharmacy-technician]
  interests:
    realistic: 4.48
    investigative: 3.55
    artistic: 1.0
    social: 4.37
    enterprising: 1.34
    conventional: 5.43
    onet_code: '31-9091.00'
  course_subject_codes: [CAH02-04-06]
  course_title_phrases: [dental nursing]
  apprenticeship_references: [ST1431, ST0542]

- id: pharmacist
  title: Pharmacist
  alternative_titles: [Community pharmacist, Hospital pharmacist]
  sector: healthcare
  art: pill
  summary: Make sure that every medicine is the right one, at the right dose, for the person taking it.
  soc_code: '2251'
  pay:
    measure: starter_to_experienced
    low: 40000
    high: 65000
    source: National Careers Service
    year: 2026
  hours:
    low: 38
    high: 42
    pattern: Shop or hospital hours, with some weekends
    source: National Careers Service
    year: 2026
  day:
    - time: '09:00'
      text: Catch two prescriptions that would be dangerous together, and ring the GP.
    - time: '11:00'
      text: Look at a sore throat in the consulting room and decide whether it needs treating.
    - time: '14:00'
      text: Show a boy how to use his inhaler so that the medicine reaches his lungs.
    - time: '17:00'
      text: Track down another supply of a drug that has run short.
  skills: [problem_solving, communication, empathy]
  school_subjects: [Chemistry, Biology, Maths]
  routes:
    - kind: university
      detail: The Master of Pharmacy degree takes four years, and chemistry is the key subject.
    - kind: training
      detail: After a paid training year, you sit the registration exam.
  similar_career_ids: [pharmacy-technician, pharmacologist, gp]
  interests:
    realistic: 2.82
    investigative: 5.67
    artistic: 1.48
    social: 4.88
    enterprising: 2.62
    conventional: 4.56
    onet_code: '29-1051.00'
  course_subject_codes: [CAH02-02-03]
  course_title_phrases: [pharmacy]
  apprenticeship_references: []

- id: pharmacy-technician
  title: Pharmacy technician
  alternative_titles: [Dispensing technician]
  sector: healthcare
  art: adhesive_bandage
  summary: Prepare and check medicines, in a job where one wrong label matters.
  soc_code: '3212'
  pay:
    measure: starter_to_experienced
    low: 28000
    high: 39000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 40
    pattern: Daytime, with a weekend rota
    source: National Careers Service
    year: 2026
  day:
    - time: '08:30'
      text: Record the fridge temperature, since warm vaccines stop working.
    - time: '10:00'
      text: Ask a new hospital patient about everything that she takes at home.
    - time: '13:30'
      text: Measure, label and double-check a child’s liquid medicine.
    - time: '16:00'
      text: Pack the tablets for three people who are going home tonight.
  skills: [teamwork, problem_solving, communication]
  school_subjects: [Chemistry, Maths]
  routes:
    - kind: apprenticeship
      detail: The pharmacy technician apprenticeship takes about two years and lets you register.
    - kind: work
      detail: Many begin on the counter as a pharmacy assistant and train from there.
  similar_career_ids: [pharmacist, dental-nurse, laboratory-technician]
  interests:
    realistic: 4.21
    investigative: 2.99
    artistic: 1.0
    social: 3.32
    enterprising: 2.52
    conventional: 7.0
    onet_code: '29-2052.00'
  course_subject_codes: []
  apprenticeship_references: [ST0300, ST0299]

- id: physiotherapist
  title: Physiotherapist
  alternative_titles: [Physio, Sports physio, Physical therapist]
  sector: healthcare
  art: leg
  summary: Get people moving again after an injury, an operation or an illness.
  soc_code: '2221'
  pay:
    measure: starter_to_experienced
    low: 32000
    high: 48000
    source: National Careers Service
    year: 2026
  hours:
    low: 35
    high: 40
    pattern: Mostly daytime, with some weekends
    source: National Careers Service
    year: 2026
  day:
    - time: '08:30'
      text: Help a woman stand for the first time on her new hip.
    - time: '11:00'
      text: Test a netballer’s knee to find which ligament is hurt.
    - time: '14:00'
      text: Lead a class in the warm pool, where stiff joints move more easily.
    - time: '16:00'
      text: Film three exercises on a patient’s phone for him to practise at home.
  skills: [empathy, communication, problem_solving]
  school_subjects: [Biology, PE, Psychology]
  routes:
    - kind: university
      detail: A physiotherapy degree includes around 1,000 hours on placement.
    - kind: apprenticeship
      detail: Therapy assistants can qualify through the physiotherapist degree apprenticeship.
  similar_career_ids: [occupational-therapist, sports-scientist, personal-trainer]
  interests:
    realistic: 4.33
    investigative: 4.87
    artistic: 2.17
    social: 5.91
    enterprising: 2.49
    conventional: 3.07
    onet_code: '29-1123.00'
  course_subject_codes: [CAH02-06-05]
  course_title_phrases: [physiotherapy]
  apprenticeship_references: [ST0519]

- id: occupational-therapist
  title: Occupational therapist
  alternative_titles: [OT]
  sector: healthcare
  art: manual_wheelchair
  summary: Find clever ways for people to do the things that matter to them, despite illness or disability.
  soc_code: '2222'
  pay:
    measure: starter_to_experienced
    low: 32000
    high: 48000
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
      text: Watch a man make tea after his stroke, to see which steps trip him up.
    - time: '11:00'
      text: Measure a bathroom for rails and a shower seat.
    - time: '13:30'
      text: Mould a splint from warm plastic to support a guitarist’s wrist.
    - time: '15:30'
      text: Plan a gradual return to work with a patient and her boss.
  skills: [empathy, creativity, problem_solving]
  school_subjects: [Biology, Psychology, Design and technology]
  routes:
    - kind: university
      detail: An approved occupational therapy degree takes three or four years.
    - kind: apprenticeship
      detail: Councils and NHS trusts run a degree apprenticeship for this job.
  similar_career_ids: [physiotherapist, speech-and-language-therapist, social-worker]
  interests:
    realistic: 3.57
    investigative: 4.23
    artistic: 3.07
    social: 6.08
    enterprising: 1.83
    conventional: 3.12
    onet_code: '29-1122.00'
  course_subject_codes: [CAH02-06-07]
  course_title_phrases: [occupational therapy]
  apprenticeship_references: [ST0517]

- id: speech-and-language-therapist
  title: Speech and language therapist
  alternative_titles: [Speech therapist]
  sector: healthcare
  art: left_speech_bubble
  summary: Help children and adults who find it hard to talk, understand or swallow.
  soc_code: '2223'
  pay:
    measure: starter_to_experienced
    low: 32000
    high: 57000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 40
    pattern: Weekdays, in clinics, schools and wards
    source: National Careers Service
    year: 2026
  day:
    - time: '09:00'
      text: Play a fishing game that secretly practises the sound k.
    - time: '11:00'
      text: Set up a tablet that speaks for a girl when she looks at its symbols.
    - time: '13:00'
      text: Check whether a stroke patient can swallow his lunch safely.
    - time: '15:30'
      text: Rehearse a job interview with a teenager who stammers.
  skills: [communication, empathy, problem_solving]
  school_subjects: [English, Biology, Psychology]
  routes:
    - kind: university
      detail: Take a speech and language therapy degree, or a two-year master’s after another subject.
    - kind: apprenticeship
      detail: A smaller number qualify through a paid degree apprenticeship in the NHS.
  similar_career_ids: [audiologist, occupational-therapist, special-needs-teacher]
  interests:
    realistic: 2.62
    investigative: 5.57
    artistic: 3.0
    social: 6.09
    enterprising: 1.44
    conventional: 4.03
    onet_code: '29-1127.00'
  course_subject_codes: [CAH02-06-01, CAH02-06-05]
  course_title_phrases: [speech]
  apprenticeship_references: [ST0618]

- id: radiographer
  title: Radiographer
  alternative_titles: [X-ray technician, Diagnostic radiographer]
  sector: healthcare
  art: x_ray
  summary: Use X-rays and scanners to see inside the body, or to treat cancer.
  soc_code: '2254'
  pay:
    measure: starter_to_experienced
    low: 32000
    high: 48000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 40
    pattern: Shifts that can include nights
    source: National Careers Service
    year: 2026
  day:
    - time: '08:00'
      text: Run test images to prove that the scanner is accurate.
    - time: '09:30'
      text: Position a broken wrist gently enough to get two clear X-rays.
    - time: '13:00'
      text: Talk a frightened patient through 30 noisy minutes in the MRI scanner.
    - time: '16:15'
      text: Scan a cyclist from a road crash while the trauma team waits for the pictures.
  skills: [problem_solving, empathy, teamwork]
  school_subjects: [Physics, Biology, Maths]
  routes:
    - kind: university
      detail: Pick a degree in diagnostic radiography for imaging, or therapeutic radiography for cancer care.
    - kind: apprenticeship
      detail: Hospitals offer degree apprenticeships in both kinds of radiography.
  similar_career_ids: [doctor, biomedical-engineer, audiologist]
  interests:
    realistic: 5.9
    investigative: 4.88
    artistic: 1.0
    social: 3.41
    enterprising: 1.0
    conventional: 5.08
    onet_code: '29-2034.00'
  course_subject_codes: [CAH02-05-01]
  course_title_phrases: [radiography, radiotherapy]
  apprenticeship_references: [ST0619, ST0620]

- id: dietitian
  title: Dietitian
  alternative_titles: [Nutritionist, Dietician]
  sector: healthcare
  art: broccoli
  summary: Turn the science of food into meals that treat illness.
  soc_code: '2259'
  pay:
    measure: starter_to_experienced
    low: 32000
    high: 48000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 40
    pattern: Mainly weekdays
    source: National Careers Service
    year: 2026
  day:
    - time: '08:45'
      text: Calculate a tube feed for a patient in intensive care.
    - time: '11:00'
      text: Teach a family to read labels now that their son has coeliac disease.
    - time: '14:00'
      text: Adapt a kidney patient’s favourite curry so that he can still enjoy it.
    - time: '16:00'
      text: Review the hospital’s new menu with its chefs.
  skills: [communication, empathy, problem_solving]
  school_subjects: [Biology, Chemistry, Food and nutrition]
  routes:
    - kind: university
      detail: You need an approved dietetics degree, which usually asks for biology.
    - kind: apprenticeship
      detail: Dietetic assistants can train on the job through a degree apprenticeship.
  similar_career_ids: [food-scientist, sports-scientist, nurse]
  interests:
    realistic: 3.03
    investigative: 4.8
    artistic: 2.4
    social: 5.5
    enterprising: 3.42
    conventional: 3.35
    onet_code: '29-1031.00'
  course_subject_codes: [CAH02-06-02]
  course_title_phrases: [dietetics]
  apprenticeship_references: [ST0599]

- id: optometrist
  title: Optometrist
  alternative_titles: [Optician, Eye specialist]
  sector: healthcare
  art: glasses
  summary: Test people’s sight and catch eye disease before they notice it.
  soc_code: '2252'
  pay:
    measure: starter_to_experienced
    low: 40000
    high: 65000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 40
    pattern: Shop hours, often with Saturdays
    source: National Careers Service
    year: 2026
  day:
    - time: '09:00'
      text: Swap lenses until a nine-year-old can read the bottom line for the first time.
    - time: '11:30'
      text: Study a scan of the back of an eye for signs of diabetes.
    - time: '14:00'
      text: Fit contact lenses for a goalkeeper who is tired of broken glasses.
    - time: '16:15'
      text: Send a man who is seeing flashes to the eye hospital today.
  skills: [problem_solving, communication, empathy]
  school_subjects: [Biology, Physics, Maths]
  routes:
    - kind: university
      detail: Study optometry at university, usually with two sciences at A level or equivalent.
    - kind: training
      detail: Supervised, paid practice and assessments come before you can register.
  similar_career_ids: [audiologist, dentist, pharmacist]
  interests:
    realistic: 4.8
    investigative: 5.78
    artistic: 1.6
    social: 5.02
    enterprising: 2.27
    conventional: 3.92
    onet_code: '29-1041.00'
  course_subject_codes: [CAH02-06-03]
  course_title_phrases: [optometry]
  apprenticeship_references: []

- id: clinical-psychologist
  title: Clinical psychologist
  alternative_titles: [Psychologist, Child psychologist]
  sector: healthcare
  art: thought_balloon
  summary: Use evidence about the mind to help people change thoughts and habits that hurt them.
  soc_code: '2225'
  pay:
    measure: starter_to_experienced
    low: 49000
    high: 65000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 39
    pattern: Mainly weekdays
    source: National Careers Service
    year: 2026
  day:
    - time: '09:00'
      text: Sketch out with a teenager how her panic attacks keep themselves going.
    - time: '11:00'
      text: Give memory tests to a man recovering from a head injury.
    - time: '14:00'
      text: Help ward staff to understand why one patient refuses every meal.
    - time: '16:00'
      text: Look at the scores from a therapy group to see if it is working.
  skills: [empathy, communication, problem_solving]
  school_subjects: [Psychology, Biology, Maths]
  routes:
    - kind: university
      detail: Begin with an accredited psychology degree, then gain experience as an assistant.
    - kind: training
      detail: The final step is a paid three-year doctorate, and places are very competitive.
  similar_career_ids: [psychiatrist, counsellor, sport-psychologist]
  interests:
    realistic: 1.05
    investigative: 5.58
    artistic: 3.06
    social: 6.57
    enterprising: 2.65
    conventional: 3.49
    onet_code: '19-3033.00'
  course_subject_codes: [CAH04-01]
  apprenticeship_references: [ST0568]

- id: psychiatrist
  title: Psychiatrist
  alternative_titles: [Mental health doctor]
  sector: healthcare
  art: woman_health_worker_light_skin_tone
  summary: Be the doctor who diagnoses and treats illnesses of the mind.
  soc_code: '2212'
  pay:
    measure: starter_to_experienced
    low: 40000
    high: 151000
    source: National Careers Service
    year: 2026
  hours:
    low: 40
    high: 43
    pattern: Weekdays, plus an on-call rota
    source: National Careers Service
    year: 2026
  day:
    - time: '09:00'
      text: Spend a full hour hearing a new patient’s life story.
    - time: '11:30'
      text: Order blood tests, because a thyroid problem can look like depression.
    - time: '14:00'
      text: Decide with a man and his family that he is well enough to leave hospital.
    - time: '16:30'
      text: Advise the emergency department about someone in crisis.
  skills: [empathy, problem_solving, leadership]
  school_subjects: [Biology, Chemistry, Psychology]
  routes:
    - kind: university
      detail: Psychiatrists are medical doctors, so the route starts with a medicine degree.
    - kind: training
      detail: After two foundation years, psychiatry training takes about six more.
  similar_career_ids: [clinical-psychologist, mental-health-nurse, doctor]
  interests:
    realistic: 2.3
    investigative: 6.59
    artistic: 2.65
    social: 5.83
    enterprising: 1.95
    conventional: 3.6
    onet_code: '29-1223.00'
  course_subject_codes: [CAH01-01-02]
  course_title_phrases: [medicine, medical degree]
  apprenticeship_references: []

- id: healthcare-assistant
  title: Healthcare assistant
  alternative_titles: [HCA, Nursing assistant, Healthcare support worker]
  sector: healthcare
  art: hospital
  summary: Give hospital patients the hands-on care that keeps them comfortable and safe.
  soc_code: '6131'
  pay:
    measure: starter_to_experienced
    low: 25000
    high: 27000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 40
    pattern: Early, late and night shifts
    source: National Careers Service
    year: 2026
  day:
    - time: '07:15'
      text: Help six patients to wash and dress, at their own speed.
    - time: '10:00'
      text: Take temperatures and blood pressures, and report one that looks wrong.
    - time: '12:30'
      text: Sit with a woman who needs help to eat her lunch.
    - time: '16:00'
      text: Walk the length of the ward with a man who is getting his strength back.
  skills: [empathy, teamwork, resilience]
  school_subjects: [Health and social care, Biology]
  routes:
    - kind: work
      detail: Hospitals hire people with no experience and train them on the ward.
    - kind: apprenticeship
      detail: A healthcare support apprenticeship can be the first step towards nursing.
  similar_career_ids: [nurse, care-worker, dental-nurse]
  interests:
    realistic: 4.58
    investigative: 2.72
    artistic: 1.0
    social: 5.7
    enterprising: 1.77
    conventional: 4.24
    onet_code: '31-1131.00'
  course_subject_codes: [CAH15-04-03]
  course_title_phrases: [care]
  apprenticeship_references: [ST0216, ST0217, FA0007]

- id: operating-department-practitioner
  title: Operating department practitioner
  alternative_titles: [ODP, Theatre practitioner]
  sector: healthcare
  art: syringe
  summary: Look after a patient from the moment they fall asleep for surgery until they wake.
  soc_code: '2259'
  pay:
    measure: starter_to_experienced
    low: 32000
    high: 48000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 40
    pattern: Shifts, with emergency cover
    source: National Careers Service
    year: 2026
  day:
    - time: '07:30'
      text: Test the anaesthetic machine and set out breathing tubes.
    - time: '09:00'
      text: Chat about holidays to steady a patient as the anaesthetic starts.
    - time: '12:30'
      text: Count every swab and needle before the surgeon closes the wound.
    - time: '15:30'
      text: Watch a child’s breathing in recovery until she asks for an ice lolly.
  skills: [teamwork, resilience, problem_solving]
  school_subjects: [Biology, Health and social care]
  routes:
    - kind: university
      detail: A degree in operating department practice takes three years.
    - kind: apprenticeship
      detail: Many theatres train their own staff through the degree apprenticeship.
  similar_career_ids: [surgeon, nurse, paramedic]
  interests:
    realistic: 6.26
    investigative: 3.22
    artistic: 1.0
    social: 3.82
    enterprising: 1.61
    conventional: 4.85
    onet_code: '29-2055.00'
  course_subject_codes: [CAH02-06-01, CAH02-04-09]
  course_title_phrases: [operating department]
  apprenticeship_references: [ST0582]

- id: audiologist
  title: Audiologist
  alternative_titles: [Hearing specialist]
  sector: healthcare
  art: ear_with_hearing_aid
  summary: Measure hearing and balance, and fit the technology that brings sound back.
  soc_code: '2259'
  pay:
    measure: starter_to_experienced
    low: 32000
    high: 57000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 40
    pattern: Weekday clinics
    source: National Careers Service
    year: 2026
  day:
    - time: '09:00'
      text: Test a sleeping baby’s hearing with sensors on her head.
    - time: '11:00'
      text: Plot the quietest beeps that a retired drummer can hear.
    - time: '14:00'
      text: Tune his new hearing aids and watch him notice the clock ticking.
    - time: '15:45'
      text: Track a dizzy patient’s eye movements to find the cause.
  skills: [empathy, problem_solving, communication]
  school_subjects: [Physics, Biology, Maths]
  routes:
    - kind: university
      detail: Look for an audiology or healthcare science degree with clinic placements.
    - kind: apprenticeship
      detail: There are apprenticeships for hearing aid dispensers and healthcare science practitioners.
  similar_career_ids: [speech-and-language-therapist, optometrist, sound-engineer]
  interests:
    realistic: 3.98
    investigative: 5.93
    artistic: 2.18
    social: 5.92
    enterprising: 1.81
    conventional: 3.97
    onet_code: '29-1181.00'
  course_subject_codes: [CAH02-05-02]
  course_title_phrases: [audiology]
  apprenticeship_references: [ST0413, ST0600]

- id: emergency-call-handler
  title: Emergency call handler
  alternative_titles: [999 operator, Emergency medical dispatcher]
  sector: healthcare
  art: telephone_receiver
  summary: Answer 999 calls and be the steady voice that helps until the ambulance arrives.
  soc_code: '7213'
  pay:
    measure: starter_to_experienced
    low: 26000
    high: 31000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 42
    pattern: Shifts through the day and night
    source: National Careers Service
    year: 2026
  day:
    - time: '07:00'
      text: Put on your headset. The first call comes in eleven seconds later.
    - time: '09:40'
      text: Count chest compressions aloud for a woman whose husband has collapsed.
    - time: '13:00'
      text: Work out where a lost, injured walker is from what he can see.
    - time: '16:30'
      text: Take ten quiet minutes with your team leader after a tough call.
  skills: [communication, resilience, empathy]
  school_subjects: [English, Health and social care]
  routes:
    - kind: work
      detail: Ambulance services recruit from age 18 and test your typing and listening.
    - kind: apprenticeship
      detail: The emergency contact handler apprenticeship covers police, fire and ambulance control rooms.
  similar_career_ids: [paramedic, coastguard-officer, police-officer]
  interests:
    realistic: 4.33
    investigative: 2.91
    artistic: 1.0
    social: 3.65
    enterprising: 2.89
    conventional: 5.52
    onet_code: '43-5031.00'
  course_subject_codes: []
  apprenticeship_references: [ST0483]
