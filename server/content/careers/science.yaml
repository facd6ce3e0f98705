- id: research-scientist
  title: Research scientist
  alternative_titles: [Scientist, Biologist, Researcher]
  sector: science
  art: woman_scientist_dark_skin_tone
  summary: Ask a question that nobody has answered, and design experiments to find out.
  soc_code: '2119'
  pay:
    measure: starter_to_experienced
    low: 27000
    high: 48000
    source: National Careers Service
    year: 2026
  hours:
    low: 39
    high: 41
    pattern: Lab hours, set by your experiments
    source: National Careers Service
    year: 2026
  day:
    - time: '09:00'
      text: Look at the cells that you treated yesterday. The result is not what you predicted.
    - time: '11:00'
      text: Set it up again with a better control.
    - time: '14:00'
      text: Let your lab group pick holes in your idea.
    - time: '16:00'
      text: Write part of a bid for three more years of funding.
  skills: [problem_solving, resilience, creativity]
  school_subjects: [Biology, Chemistry, Physics, Maths]
  routes:
    - kind: university
      detail: A science degree is usually followed by a PhD, which often comes with funding.
    - kind: apprenticeship
      detail: Companies train laboratory scientists through a degree apprenticeship.
  similar_career_ids: [geneticist, chemist, physicist, university-lecturer]
  interests:
    realistic: 4.27
    investigative: 7.0
    artistic: 2.42
    social: 3.29
    enterprising: 2.22
    conventional: 3.7
    onet_code: '19-1042.00'
  course_subject_codes: [CAH03-01, CAH07-04]
  apprenticeship_references: [ST0626, ST0759]

- id: biomedical-scientist
  title: Biomedical scientist
  alternative_titles: [Hospital scientist]
  sector: science
  art: drop_of_blood
  summary: Run the lab tests that tell doctors what is wrong.
  soc_code: '2113'
  pay:
    measure: starter_to_experienced
    low: 30000
    high: 53000
    source: National Careers Service
    year: 2026
  hours:
    low: 38
    high: 40
    pattern: Shifts, because hospital labs never close
    source: National Careers Service
    year: 2026
  day:
    - time: '08:00'
      text: Check the analysers against samples with known answers.
    - time: '10:00'
      text: See unusual white cells under the microscope and phone the ward at once.
    - time: '13:15'
      text: Match blood for a patient who is already in surgery.
    - time: '16:00'
      text: Stain slices of tissue thinner than paper.
  skills: [problem_solving, teamwork, resilience]
  school_subjects: [Biology, Chemistry]
  routes:
    - kind: university
      detail: Choose an accredited biomedical science degree, ideally with a hospital placement.
    - kind: apprenticeship
      detail: NHS laboratories offer a degree apprenticeship.
  similar_career_ids: [microbiologist, laboratory-technician, geneticist]
  interests:
    realistic: 5.81
    investigative: 6.15
    artistic: 1.13
    social: 2.77
    enterprising: 1.51
    conventional: 4.99
    onet_code: '29-2011.00'
  course_subject_codes: [CAH02-05-03]
  apprenticeship_references: [ST1314, ST0220]

- id: forensic-scientist
  title: Forensic scientist
  alternative_titles: [CSI, Crime scene investigator]
  sector: science
  art: dna
  summary: Examine tiny traces from a crime and report only what they prove.
  soc_code: '2112'
  pay:
    measure: starter_to_experienced
    low: 27000
    high: 45000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 40
    pattern: Lab hours, sometimes on call
    source: National Careers Service
    year: 2026
  day:
    - time: '08:30'
      text: Put on a mask and two pairs of gloves, so that your own DNA stays out of it.
    - time: '10:00'
      text: Search a jacket, centimetre by centimetre, for glass and fibres.
    - time: '13:30'
      text: Compare a DNA profile and calculate how likely a chance match is.
    - time: '15:30'
      text: Answer a barrister’s questions about last year’s case.
  skills: [problem_solving, communication, resilience]
  school_subjects: [Chemistry, Biology, Maths]
  routes:
    - kind: university
      detail: Chemistry, biology or an accredited forensic science degree will all do.
    - kind: work
      detail: Jobs are scarce, so many start as laboratory assistants.
  similar_career_ids: [detective, digital-forensics-analyst, chemist]
  interests:
    realistic: 5.18
    investigative: 5.94
    artistic: 1.77
    social: 1.5
    enterprising: 1.59
    conventional: 4.98
    onet_code: '19-4092.00'
  course_subject_codes: [CAH07-04-02]
  course_title_phrases: [forensic]
  apprenticeship_references: [ST0626]

- id: chemist
  title: Chemist
  alternative_titles: [Analytical chemist, Research chemist]
  sector: science
  art: test_tube
  summary: Make new substances, and find out exactly what is in existing ones.
  soc_code: '2111'
  pay:
    measure: starter_to_experienced
    low: 26000
    high: 40000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 42
    pattern: Laboratory hours
    source: National Careers Service
    year: 2026
  day:
    - time: '08:45'
      text: Plan a reaction for a plastic that will rot in compost.
    - time: '10:30'
      text: Add one liquid to another, drop by drop, behind a safety screen.
    - time: '14:00'
      text: Read the peaks on a chart to learn what you really made.
    - time: '16:30'
      text: Record every step so that someone else could repeat it.
  skills: [problem_solving, creativity, teamwork]
  school_subjects: [Chemistry, Maths, Physics]
  routes:
    - kind: university
      detail: Chemistry degrees take three years, or four with a master’s.
    - kind: apprenticeship
      detail: Medicine and materials companies run scientist degree apprenticeships.
  similar_career_ids: [pharmacologist, chemical-engineer, food-scientist]
  interests:
    realistic: 5.67
    investigative: 6.71
    artistic: 1.52
    social: 1.14
    enterprising: 1.6
    conventional: 4.81
    onet_code: '19-2031.00'
  course_subject_codes: [CAH07-02]
  apprenticeship_references: [ST0626, ST0248]

- id: physicist
  title: Physicist
  alternative_titles: [Particle physicist, Quantum physicist]
  sector: science
  art: atom_symbol
  summary: Work out the rules that govern light, energy and matter, and put them to use.
  soc_code: '2114'
  pay:
    measure: median
    median: 55518
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Physical scientists
  hours:
    low: 39
    high: 41
    pattern: Mostly weekdays, with long experiment runs
    source: National Careers Service
    year: 2020
  day:
    - time: '09:00'
      text: Line up a laser through a table full of mirrors.
    - time: '11:30'
      text: Discover that the noise in your data is the lift next door.
    - time: '14:00'
      text: Write code to compare the measurements with the theory.
    - time: '16:30'
      text: Argue happily over an equation with a team in Geneva.
  skills: [problem_solving, resilience, creativity]
  school_subjects: [Physics, Maths, Further maths]
  routes:
    - kind: university
      detail: Study physics, then a PhD if you want to lead research.
    - kind: apprenticeship
      detail: National laboratories take science apprentices.
  similar_career_ids: [astronomer, nuclear-engineer, data-scientist]
  interests:
    realistic: 4.94
    investigative: 7.0
    artistic: 2.75
    social: 2.12
    enterprising: 1.77
    conventional: 4.8
    onet_code: '19-2012.00'
  course_subject_codes: [CAH07-01-01]
  apprenticeship_references: [ST0626]

- id: astronomer
  title: Astronomer
  alternative_titles: [Astrophysicist, Space scientist]
  sector: science
  art: telescope
  summary: Study stars, planets and galaxies from the faint light that reaches us.
  soc_code: '2114'
  pay:
    measure: varies
  hours:
    pattern: Mainly daytime, with occasional observing nights
  day:
    - time: '09:30'
      text: Download last night’s data from a telescope in Chile.
    - time: '11:00'
      text: Search it for the tiny dip in starlight that a planet makes.
    - time: '14:30'
      text: Make your case for six hours on a space telescope.
    - time: '19:00'
      text: Show Saturn’s rings to visitors at an open evening.
  skills: [problem_solving, resilience, communication]
  school_subjects: [Physics, Maths, Computer science]
  routes:
    - kind: university
      detail: Begin with a degree in physics or astrophysics.
    - kind: training
      detail: Almost every research post needs a PhD, which takes three or four more years.
  similar_career_ids: [physicist, space-engineer, meteorologist]
  interests:
    realistic: 5.07
    investigative: 7.0
    artistic: 3.28
    social: 2.71
    enterprising: 1.87
    conventional: 4.04
    onet_code: '19-2011.00'
  course_subject_codes: [CAH07-01-02]
  apprenticeship_references: []

- id: geneticist
  title: Geneticist
  alternative_titles: [Genomic scientist]
  sector: science
  art: man_scientist_medium_skin_tone
  summary: Read the instructions inside living things to explain and treat disease.
  soc_code: '2113'
  pay:
    measure: starter_to_experienced
    low: 35000
    high: 58000
    source: National Careers Service
    year: 2026
  hours:
    low: 38
    high: 40
    pattern: Weekdays in a lab
    source: National Careers Service
    year: 2026
  day:
    - time: '09:00'
      text: Extract DNA from samples given by a child and both her parents.
    - time: '11:00'
      text: Use software to sift millions of differences down to five.
    - time: '14:00'
      text: Find the one change that explains her illness.
    - time: '16:00'
      text: Discuss with her doctors what it means for treatment.
  skills: [problem_solving, communication, teamwork]
  school_subjects: [Biology, Chemistry, Computer science]
  routes:
    - kind: university
      detail: Take genetics or another bioscience, usually followed by a higher degree.
    - kind: training
      detail: The NHS Scientist Training Programme pays graduates to specialise in genomics.
  similar_career_ids: [biomedical-scientist, microbiologist, research-scientist]
  interests:
    realistic: 4.05
    investigative: 7.0
    artistic: 2.95
    social: 2.91
    enterprising: 1.61
    conventional: 4.78
    onet_code: '19-1029.03'
  course_subject_codes: [CAH03-01-07]
  apprenticeship_references: [ST0649]

- id: microbiologist
  title: Microbiologist
  alternative_titles: [Virologist, Bacteriologist]
  sector: science
  art: microbe
  summary: Study living things too small to see, both the dangerous and the useful.
  soc_code: '2112'
  pay:
    measure: starter_to_experienced
    low: 23000
    high: 45000
    source: National Careers Service
    year: 2026
  hours:
    low: 38
    high: 40
    pattern: Lab hours, with some weekend checks
    source: National Careers Service
    year: 2026
  day:
    - time: '08:30'
      text: Open the incubator to see what grew overnight.
    - time: '10:30'
      text: Test which antibiotics can still kill it.
    - time: '13:30'
      text: Link six cases of food poisoning to the same batch of salad.
    - time: '16:00'
      text: Sterilise everything that you touched.
  skills: [problem_solving, resilience, teamwork]
  school_subjects: [Biology, Chemistry]
  routes:
    - kind: university
      detail: A microbiology or biology degree is the usual start.
    - kind: apprenticeship
      detail: You can work up from a laboratory technician apprenticeship.
  similar_career_ids: [biomedical-scientist, geneticist, food-scientist]
  interests:
    realistic: 5.29
    investigative: 7.0
    artistic: 1.92
    social: 1.98
    enterprising: 1.07
    conventional: 3.85
    onet_code: '19-1022.00'
  course_subject_codes: [CAH03-01-04]
  apprenticeship_references: [ST0626, ST0248]

- id: pharmacologist
  title: Pharmacologist
  alternative_titles: [Drug discovery scientist]
  sector: science
  art: petri_dish
  summary: Discover how medicines act on the body, and help to invent better ones.
  soc_code: '2112'
  pay:
    measure: starter_to_experienced
    low: 27000
    high: 55000
    source: National Careers Service
    year: 2026
  hours:
    low: 38
    high: 40
    pattern: Weekdays in a lab
    source: National Careers Service
    year: 2026
  day:
    - time: '09:00'
      text: Set a robot to test 300 possible drugs on lung cells.
    - time: '11:30'
      text: Plot how the effect changes as the dose rises.
    - time: '14:00'
      text: Drop a promising one because it could harm the heart.
    - time: '16:00'
      text: Help to choose a safe first dose for a trial.
  skills: [problem_solving, teamwork, resilience]
  school_subjects: [Chemistry, Biology, Maths]
  routes:
    - kind: university
      detail: Study pharmacology or biochemistry. Many researchers add a PhD.
    - kind: apprenticeship
      detail: The clinical trials specialist apprenticeship is a paid way into drug development.
  similar_career_ids: [pharmacist, chemist, research-scientist]
  interests:
    realistic: 4.27
    investigative: 7.0
    artistic: 2.42
    social: 3.29
    enterprising: 2.22
    conventional: 3.7
    onet_code: '19-1042.00'
  course_subject_codes: [CAH02-02-01]
  apprenticeship_references: [ST0609, ST0798]

- id: laboratory-technician
  title: Laboratory technician
  alternative_titles: [Lab technician, Science technician]
  sector: science
  art: lab_coat
  summary: Prepare the samples and run the equipment that all science depends on.
  soc_code: '3111'
  pay:
    measure: starter_to_experienced
    low: 24000
    high: 31000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 40
    pattern: Daytime, or shifts in industry
    source: National Careers Service
    year: 2026
  day:
    - time: '08:30'
      text: Calibrate the balances and mix fresh solutions.
    - time: '10:00'
      text: Label and test 48 bottles of river water.
    - time: '13:30'
      text: Take apart a pump that is giving odd readings.
    - time: '16:00'
      text: Enter the results and flag two for a second look.
  skills: [teamwork, problem_solving, resilience]
  school_subjects: [Chemistry, Biology, Maths]
  routes:
    - kind: apprenticeship
      detail: The level 3 laboratory technician apprenticeship is open after GCSEs.
    - kind: college
      detail: An applied science course or science T Level builds your practical skills.
  similar_career_ids: [chemist, biomedical-scientist, food-scientist]
  interests:
    realistic: 5.45
    investigative: 5.8
    artistic: 1.51
    social: 1.64
    enterprising: 1.13
    conventional: 5.25
    onet_code: '19-4031.00'
  course_subject_codes: [CAH07-02, CAH03-01-02, CAH02-05-03]
  apprenticeship_references: [ST0248, ST0218]

- id: food-scientist
  title: Food scientist
  alternative_titles: [Food technologist, Product developer]
  sector: science
  art: ice_cream
  summary: Invent foods that taste good, stay safe and can be made by the million.
  soc_code: '2129'
  pay:
    measure: starter_to_experienced
    low: 24000
    high: 45000
    source: National Careers Service
    year: 2026
  hours:
    low: 40
    high: 45
    pattern: Weekdays, with some factory shifts
    source: National Careers Service
    year: 2026
  day:
    - time: '09:00'
      text: Make six versions of an ice cream with less sugar.
    - time: '11:00'
      text: Run a blind tasting and time how fast each one melts.
    - time: '14:00'
      text: Try the winner on the factory line, where it behaves differently.
    - time: '16:00'
      text: Check the allergy information for the label.
  skills: [creativity, problem_solving, teamwork]
  school_subjects: [Chemistry, Biology, Food and nutrition]
  routes:
    - kind: university
      detail: Look for degrees in food science or food technology.
    - kind: apprenticeship
      detail: Food makers offer technologist apprenticeships at level 3 and degree level.
  similar_career_ids: [chemist, dietitian, chef]
  interests:
    realistic: 5.05
    investigative: 5.71
    artistic: 2.45
    social: 2.16
    enterprising: 2.58
    conventional: 3.95
    onet_code: '19-1012.00'
  course_subject_codes: [CAH06-01-07]
  apprenticeship_references: [ST0197, ST0198]

- id: meteorologist
  title: Meteorologist
  alternative_titles: [Weather forecaster]
  sector: science
  art: sun_behind_rain_cloud
  summary: Forecast the weather for people whose safety depends on it.
  soc_code: '2114'
  pay:
    measure: median
    median: 55518
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Physical scientists
  hours:
    low: 39
    high: 41
    pattern: Shifts, including nights
    source: National Careers Service
    year: 2020
  day:
    - time: '06:00'
      text: Compare satellite pictures with what the computer models predicted.
    - time: '08:00'
      text: Tell an airport when its fog should lift.
    - time: '11:30'
      text: Two models disagree about a storm. You decide to issue a warning.
    - time: '15:00'
      text: Look back at yesterday’s forecast to learn from what you missed.
  skills: [problem_solving, communication, resilience]
  school_subjects: [Physics, Maths, Geography]
  routes:
    - kind: university
      detail: You need a degree with plenty of maths and physics.
    - kind: training
      detail: Forecasters then complete professional training with an employer such as the Met Office.
  similar_career_ids: [climate-scientist, physicist, air-traffic-controller]
  interests:
    realistic: 4.77
    investigative: 6.26
    artistic: 2.72
    social: 2.49
    enterprising: 2.68
    conventional: 4.45
    onet_code: '19-2021.00'
  course_subject_codes: [CAH07-01-01, CAH26-01-06, CAH26-01-02]
  course_title_phrases: [meteorology, climate, physics]
  apprenticeship_references: []

- id: geoscientist
  title: Geoscientist
  alternative_titles: [Geologist, Volcanologist]
  sector: science
  art: volcano
  summary: Read rocks to find water, metals and heat, and to warn of landslides and earthquakes.
  soc_code: '2114'
  pay:
    measure: starter_to_experienced
    low: 28000
    high: 75000
    source: National Careers Service
    year: 2026
  hours:
    low: 40
    high: 45
    pattern: Office weeks and long days of fieldwork
    source: National Careers Service
    year: 2026
  day:
    - time: '08:00'
      text: Hike to a cliff and measure the tilt of its layers.
    - time: '11:00'
      text: Describe a tube of rock drilled from 200 metres down.
    - time: '14:30'
      text: Build a 3D map of what lies under a planned tunnel.
    - time: '16:30'
      text: Warn the engineers about a band of weak clay.
  skills: [problem_solving, resilience, teamwork]
  school_subjects: [Geography, Physics, Chemistry]
  routes:
    - kind: university
      detail: Geology and earth science degrees include weeks of field trips.
    - kind: apprenticeship
      detail: A small number of employers offer the geoscientist degree apprenticeship.
  similar_career_ids: [climate-scientist, civil-engineer, archaeologist]
  interests:
    realistic: 5.59
    investigative: 7.0
    artistic: 2.72
    social: 2.24
    enterprising: 1.65
    conventional: 4.16
    onet_code: '19-2042.00'
  course_subject_codes: [CAH26-01-06]
  apprenticeship_references: [ST1356]

- id: archaeologist
  title: Archaeologist
  alternative_titles: [Field archaeologist]
  sector: science
  art: amphora
  summary: Dig up and record the past, often just before a road or estate is built on it.
  soc_code: '2115'
  pay:
    measure: varies
  hours:
    low: 39
    high: 41
    pattern: Outdoor days, often on short contracts
    source: National Careers Service
    year: 2020
  day:
    - time: '08:00'
      text: Watch a digger peel off the topsoil, and stop it at a dark stain.
    - time: '10:00'
      text: Trowel down into what turns out to be a Roman rubbish pit.
    - time: '13:30'
      text: Draw and photograph each layer before you remove it.
    - time: '15:30'
      text: Wash and bag the pottery that will give it a date.
  skills: [problem_solving, resilience, teamwork]
  school_subjects: [History, Geography, Science]
  routes:
    - kind: university
      detail: Most have an archaeology degree and some summers of digging.
    - kind: apprenticeship
      detail: The archaeological technician apprenticeship needs no degree.
  similar_career_ids: [museum-curator, geoscientist, forensic-scientist]
  interests:
    realistic: 3.99
    investigative: 6.84
    artistic: 4.21
    social: 3.67
    enterprising: 1.63
    conventional: 3.19
    onet_code: '19-3091.00'
  course_subject_codes: [CAH20-01-03]
  apprenticeship_references: [ST0221, ST0769]
