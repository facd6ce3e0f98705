- id: civil-engineer
  title: Civil engineer
  alternative_titles: [Highways engineer, Bridge engineer]
  sector: engineering
  art: bridge_at_night
  summary: Design the bridges, railways and flood defences that everyone else takes for granted.
  soc_code: '2121'
  pay:
    measure: middle_half
    low: 39802
    high: 65000
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Civil engineers
  hours:
    low: 40
    high: 42
    pattern: Weekdays, split between office and site
    source: National Careers Service
    year: 2020
  day:
    - time: '08:30'
      text: Model how high the river could rise in a once-a-century storm.
    - time: '11:00'
      text: Pull on boots and inspect the new flood wall’s foundations.
    - time: '14:00'
      text: Reroute a drain around a gas pipe that was on nobody’s map.
    - time: '18:00'
      text: Answer residents’ questions in the village hall.
  skills: [problem_solving, teamwork, leadership]
  school_subjects: [Maths, Physics, Geography]
  routes:
    - kind: university
      detail: An accredited civil engineering degree is the usual start towards becoming chartered.
    - kind: apprenticeship
      detail: Begin as a civil engineering technician apprentice and study further while you earn.
  similar_career_ids: [structural-engineer, construction-manager, town-planner]
  interests:
    realistic: 6.43
    investigative: 5.15
    artistic: 2.21
    social: 1.69
    enterprising: 2.66
    conventional: 4.61
    onet_code: '17-2051.00'
  course_subject_codes: [CAH10-01-07]
  apprenticeship_references: [ST0091, ST0417]

- id: mechanical-engineer
  title: Mechanical engineer
  alternative_titles: [Design engineer]
  sector: engineering
  art: gear
  summary: Design and improve anything that moves, from lifts to heart pumps.
  soc_code: '2122'
  pay:
    measure: starter_to_experienced
    low: 28000
    high: 60000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 40
    pattern: Mainly weekdays
    source: National Careers Service
    year: 2026
  day:
    - time: '08:30'
      text: Examine a gear that cracked after 10,000 turns on the test rig.
    - time: '10:30'
      text: Redraw it with a smoother curve and simulate the forces.
    - time: '14:00'
      text: Print a trial part in 3D to see if it fits.
    - time: '16:00'
      text: Ask the factory whether they can make it at a sensible cost.
  skills: [problem_solving, creativity, teamwork]
  school_subjects: [Maths, Physics, Design and technology]
  routes:
    - kind: university
      detail: Mechanical engineering degrees usually ask for maths and physics.
    - kind: apprenticeship
      detail: Manufacturers offer degree apprenticeships in product design and development.
  similar_career_ids: [aerospace-engineer, robotics-engineer, product-designer]
  interests:
    realistic: 6.39
    investigative: 5.12
    artistic: 2.02
    social: 1.22
    enterprising: 1.97
    conventional: 4.83
    onet_code: '17-2141.00'
  course_subject_codes: [CAH10-01-02]
  apprenticeship_references: [ST0027, ST0025, ST0672]

- id: electrical-engineer
  title: Electrical engineer
  alternative_titles: [Power engineer]
  sector: engineering
  art: high_voltage
  summary: Design the systems that move electricity safely to trains, hospitals and cities.
  soc_code: '2123'
  pay:
    measure: starter_to_experienced
    low: 27000
    high: 58000
    source: National Careers Service
    year: 2026
  hours:
    low: 35
    high: 40
    pattern: Weekdays, with site visits
    source: National Careers Service
    year: 2026
  day:
    - time: '08:45'
      text: Calculate how much power 40 new bus chargers will draw.
    - time: '11:00'
      text: Choose cables and circuit breakers that can cope with a fault.
    - time: '14:00'
      text: Cut the mains at a hospital, as a planned test of its backup generators.
    - time: '16:30'
      text: Mark up the drawings with what you learned.
  skills: [problem_solving, teamwork, communication]
  school_subjects: [Maths, Physics]
  routes:
    - kind: university
      detail: Take a degree in electrical and electronic engineering.
    - kind: apprenticeship
      detail: Power and rail companies run higher and degree apprenticeships.
  similar_career_ids: [electronics-engineer, renewable-energy-engineer, electrician]
  interests:
    realistic: 6.02
    investigative: 5.45
    artistic: 2.12
    social: 1.72
    enterprising: 2.44
    conventional: 4.43
    onet_code: '17-2071.00'
  course_subject_codes: [CAH10-01-08]
  apprenticeship_references: [ST0024, ST0475]

- id: electronics-engineer
  title: Electronics engineer
  alternative_titles: [Hardware engineer, Chip designer]
  sector: engineering
  art: battery
  summary: Invent the circuits inside phones, cars and medical devices.
  soc_code: '2124'
  pay:
    measure: starter_to_experienced
    low: 28000
    high: 60000
    source: National Careers Service
    year: 2026
  hours:
    low: 40
    high: 44
    pattern: Lab and office hours
    source: National Careers Service
    year: 2026
  day:
    - time: '09:00'
      text: Lay out a circuit board small enough for a fitness band.
    - time: '11:30'
      text: Solder a prototype under a microscope.
    - time: '14:00'
      text: Hunt a stray signal with an oscilloscope.
    - time: '16:00'
      text: Rewrite the chip’s sleep code to win two more days of battery.
  skills: [problem_solving, creativity, teamwork]
  school_subjects: [Physics, Maths, Computer science]
  routes:
    - kind: university
      detail: An electronic engineering degree covers both circuits and programming.
    - kind: apprenticeship
      detail: Look for the embedded electronic systems degree apprenticeship.
  similar_career_ids: [electrical-engineer, robotics-engineer, software-developer]
  interests:
    realistic: 6.24
    investigative: 5.81
    artistic: 2.03
    social: 1.59
    enterprising: 1.62
    conventional: 4.68
    onet_code: '17-2072.00'
  course_subject_codes: [CAH10-01-08]
  apprenticeship_references: [ST0151, ST0024]

- id: aerospace-engineer
  title: Aerospace engineer
  alternative_titles: [Aeronautical engineer]
  sector: engineering
  art: small_airplane
  summary: Make aircraft lighter, quieter and safer.
  soc_code: '2126'
  pay:
    measure: median
    median: 55839
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Aerospace engineers
  hours:
    low: 39
    high: 41
    pattern: Weekdays, longer during tests
    source: National Careers Service
    year: 2020
  day:
    - time: '08:30'
      text: Compare a computer’s picture of airflow with wind tunnel results.
    - time: '11:00'
      text: Trim 300 grams from a wing bracket without weakening it.
    - time: '14:00'
      text: Watch a wing panel being bent until it snaps.
    - time: '16:00'
      text: Record the proof that the safety regulator will want to see.
  skills: [problem_solving, teamwork, creativity]
  school_subjects: [Maths, Physics, Further maths]
  routes:
    - kind: university
      detail: Study aerospace or mechanical engineering, ideally with a year in industry.
    - kind: apprenticeship
      detail: Aircraft and engine makers offer technician and degree apprenticeships.
  similar_career_ids: [space-engineer, aircraft-engineer, pilot]
  interests:
    realistic: 5.65
    investigative: 6.05
    artistic: 2.35
    social: 1.25
    enterprising: 2.52
    conventional: 4.44
    onet_code: '17-2011.00'
  course_subject_codes: [CAH10-01-04]
  apprenticeship_references: [ST0010, ST1313]

- id: chemical-engineer
  title: Chemical engineer
  alternative_titles: [Process engineer]
  sector: engineering
  art: alembic
  summary: Take something that works in a test tube and make it by the tonne.
  soc_code: '2125'
  pay:
    measure: starter_to_experienced
    low: 34000
    high: 65000
    source: National Careers Service
    year: 2026
  hours:
    low: 39
    high: 41
    pattern: Weekdays, or shifts at a plant
    source: National Careers Service
    year: 2026
  day:
    - time: '08:00'
      text: Work out why last night’s batch of shampoo came out too thin.
    - time: '10:30'
      text: Walk the pipework with the operators who know it best.
    - time: '13:30'
      text: Design a way to reuse waste heat from the reactor.
    - time: '15:30'
      text: Lead a meeting that asks what would happen if each valve failed.
  skills: [problem_solving, teamwork, leadership]
  school_subjects: [Chemistry, Maths, Physics]
  routes:
    - kind: university
      detail: Chemical engineering degrees need maths, and usually chemistry.
    - kind: apprenticeship
      detail: The science industry process engineer apprenticeship includes a degree.
  similar_career_ids: [chemist, nuclear-engineer, food-scientist]
  interests:
    realistic: 6.27
    investigative: 5.75
    artistic: 1.8
    social: 1.02
    enterprising: 1.85
    conventional: 4.54
    onet_code: '17-2041.00'
  course_subject_codes: [CAH10-01-09]
  course_title_phrases: [chemical]
  apprenticeship_references: [ST0473]

- id: robotics-engineer
  title: Robotics engineer
  alternative_titles: [Automation engineer, Mechatronics engineer]
  sector: engineering
  art: mechanical_arm
  summary: Build machines that can sense their surroundings and act on their own.
  soc_code: '2129'
  pay:
    measure: starter_to_experienced
    low: 31000
    high: 60000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 40
    pattern: Weekdays, with travel to install robots
    source: National Careers Service
    year: 2026
  day:
    - time: '09:00'
      text: Teach a robot arm to tell ripe strawberries from green ones.
    - time: '11:30'
      text: It squashes them. You design a softer gripper.
    - time: '14:00'
      text: Run a thousand picks in simulation before trying again.
    - time: '16:30'
      text: Prove that it stops dead when a person steps close.
  skills: [problem_solving, creativity, teamwork]
  school_subjects: [Maths, Computer science, Physics]
  routes:
    - kind: university
      detail: Robotics, mechatronics and electronic engineering degrees all lead in.
    - kind: apprenticeship
      detail: There is a robotics engineer degree apprenticeship, and a level 4 one in automation.
  similar_career_ids: [ai-engineer, mechanical-engineer, electronics-engineer]
  interests:
    realistic: 6.18
    investigative: 5.61
    artistic: 1.79
    social: 1.49
    enterprising: 1.79
    conventional: 4.48
    onet_code: '17-2199.08'
  course_subject_codes: [CAH10-01]
  course_title_phrases: [robotics, robotic, mechatronic, mechatronics]
  apprenticeship_references: [ST1317, ST0662]

- id: motorsport-engineer
  title: Motorsport engineer
  alternative_titles: [F1 engineer, Formula One engineer, Race engineer]
  sector: engineering
  art: racing_car
  summary: Chase hundredths of a second by making a racing car faster.
  soc_code: '2122'
  pay:
    measure: varies
  hours:
    pattern: Long race weekends and a lot of travel
  day:
    - time: '07:00'
      text: Check the forecast and choose a starting set-up for the suspension.
    - time: '10:30'
      text: Read live data from hundreds of sensors during practice.
    - time: '12:30'
      text: The driver says that the car slides in slow corners, so you change the wing angle.
    - time: '19:00'
      text: Study tyre wear to plan tomorrow’s pit stops.
  skills: [problem_solving, teamwork, resilience]
  school_subjects: [Maths, Physics, Design and technology]
  routes:
    - kind: university
      detail: Take mechanical or motorsport engineering and join the university’s student racing team.
    - kind: apprenticeship
      detail: Teams and their suppliers take apprentices. Helping at club races builds contacts.
  similar_career_ids: [mechanical-engineer, aerospace-engineer, motor-mechanic]
  interests:
    realistic: 6.17
    investigative: 5.67
    artistic: 2.55
    social: 1.37
    enterprising: 2.13
    conventional: 4.06
    onet_code: '17-2141.02'
  course_subject_codes: [CAH10-01-03, CAH10-01-02]
  course_title_phrases: [motorsport, motorsports, automotive]
  apprenticeship_references: [ST0027, ST0588]

- id: biomedical-engineer
  title: Biomedical engineer
  alternative_titles: [Clinical engineer, Medical engineer, Prosthetics engineer]
  sector: engineering
  art: mechanical_leg
  summary: Create and look after the technology that keeps patients alive and moving.
  soc_code: '2129'
  pay:
    measure: starter_to_experienced
    low: 26000
    high: 75000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 40
    pattern: Mainly weekdays
    source: National Careers Service
    year: 2026
  day:
    - time: '08:30'
      text: Test the alarms on a ventilator before it returns to intensive care.
    - time: '10:30'
      text: Film a child walking, to measure how her leg brace is working.
    - time: '13:30'
      text: Design a wheelchair control that can be steered with the chin.
    - time: '16:00'
      text: Train nurses on a new medicine pump.
  skills: [problem_solving, empathy, creativity]
  school_subjects: [Physics, Biology, Maths]
  routes:
    - kind: university
      detail: Study biomedical, mechanical or electronic engineering.
    - kind: apprenticeship
      detail: The NHS trains clinical engineers through healthcare science apprenticeships.
  similar_career_ids: [radiographer, robotics-engineer, physiotherapist]
  interests:
    realistic: 5.44
    investigative: 6.75
    artistic: 2.11
    social: 2.45
    enterprising: 1.84
    conventional: 4.48
    onet_code: '17-2031.00'
  course_subject_codes: [CAH10-01-06]
  course_title_phrases: [engineering, bioengineering]
  apprenticeship_references: [ST0413, ST0950]

- id: marine-engineer
  title: Marine engineer
  alternative_titles: [Ship’s engineer, Naval engineer]
  sector: engineering
  art: ship
  summary: Design and maintain the engines and systems of ships and submarines.
  soc_code: '2122'
  pay:
    measure: starter_to_experienced
    low: 27000
    high: 55000
    source: National Careers Service
    year: 2026
  hours:
    low: 39
    high: 42
    pattern: Yard hours on land, or watches at sea
    source: National Careers Service
    year: 2026
  day:
    - time: '07:30'
      text: Listen to a ferry’s engine and take an oil sample.
    - time: '10:00'
      text: Stand under the hull in dry dock to inspect the propeller.
    - time: '13:30'
      text: Plan where batteries could go to cut its fuel use.
    - time: '16:00'
      text: Take it out on trials and log every temperature.
  skills: [problem_solving, resilience, teamwork]
  school_subjects: [Physics, Maths, Design and technology]
  routes:
    - kind: apprenticeship
      detail: Shipyards and boatbuilders offer marine engineering apprenticeships.
    - kind: training
      detail: A sponsored Merchant Navy cadetship pays for college and gives you time at sea.
  similar_career_ids: [deck-officer, royal-navy-officer, mechanical-engineer]
  interests:
    realistic: 5.74
    investigative: 5.71
    artistic: 2.62
    social: 1.27
    enterprising: 3.26
    conventional: 4.31
    onet_code: '17-2121.00'
  course_subject_codes: [CAH10-01, CAH10-03-04]
  course_title_phrases: [marine, naval architecture, ship science]
  apprenticeship_references: [ST0364, ST1402]

- id: space-engineer
  title: Space engineer
  alternative_titles: [Satellite engineer, Rocket scientist, Spacecraft engineer]
  sector: engineering
  art: rocket
  summary: Build satellites that must work for years where nobody can repair them.
  soc_code: '2126'
  pay:
    measure: median
    median: 55839
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Aerospace engineers
  hours:
    pattern: Weekdays, with shifts around a launch
  day:
    - time: '08:30'
      text: Put on a hood and gown to enter the clean room.
    - time: '10:30'
      text: Shake a satellite as violently as its rocket will.
    - time: '14:00'
      text: Check that the batteries can last through each pass in Earth’s shadow.
    - time: '16:30'
      text: Rehearse the first commands that you will send after launch.
  skills: [problem_solving, teamwork, creativity]
  school_subjects: [Physics, Maths, Computer science]
  routes:
    - kind: university
      detail: Aerospace, electronics and physics degrees are all wanted by space companies.
    - kind: apprenticeship
      detail: The space systems engineer apprenticeship is at degree level.
  similar_career_ids: [aerospace-engineer, astronomer, electronics-engineer]
  interests:
    realistic: 5.65
    investigative: 6.05
    artistic: 2.35
    social: 1.25
    enterprising: 2.52
    conventional: 4.44
    onet_code: '17-2011.00'
  course_subject_codes: [CAH10-01-04]
  course_title_phrases: [space, spacecraft, astronautics, astronautical, aerospace engineering]
  apprenticeship_references: [ST0856]

- id: maintenance-technician
  title: Maintenance technician
  alternative_titles: [Maintenance engineer, Engineering technician]
  sector: engineering
  art: wrench
  summary: Keep a factory’s machines running, and fix them fast when they stop.
  soc_code: '3113'
  pay:
    measure: starter_to_experienced
    low: 27000
    high: 48000
    source: National Careers Service
    year: 2026
  hours:
    low: 40
    high: 42
    pattern: Rotating shifts
    source: National Careers Service
    year: 2026
  day:
    - time: '06:00'
      text: Hear from the night shift about a conveyor that keeps jamming.
    - time: '07:30'
      text: Lock off the power, then trace the fault to a dirty sensor.
    - time: '10:30'
      text: Use a heat camera to find a bearing that is about to fail.
    - time: '13:00'
      text: Replace it during the lunch break so that no production is lost.
  skills: [problem_solving, resilience, teamwork]
  school_subjects: [Design and technology, Physics, Maths]
  routes:
    - kind: apprenticeship
      detail: Maintenance apprenticeships teach mechanical and electrical skills together.
    - kind: college
      detail: An engineering T Level or diploma can lead to a trainee post.
  similar_career_ids: [wind-turbine-technician, electrician, cnc-machinist]
  interests:
    realistic: 7.0
    investigative: 3.01
    artistic: 1.01
    social: 1.0
    enterprising: 1.17
    conventional: 4.33
    onet_code: '49-9041.00'
  course_subject_codes: [CAH10-01-03]
  course_title_phrases: [manufacturing, mechatronic, mechatronics]
  apprenticeship_references: [ST1326, ST0195, FA0006]

- id: welder
  title: Welder
  alternative_titles: [Fabricator, Metalworker]
  sector: engineering
  art: woman_factory_worker_medium_skin_tone
  summary: Join metal with intense heat to make ships, pipelines and buildings.
  soc_code: '5213'
  pay:
    measure: starter_to_experienced
    low: 25000
    high: 45000
    source: National Careers Service
    year: 2026
  hours:
    low: 40
    high: 46
    pattern: Workshop or site shifts
    source: National Careers Service
    year: 2026
  day:
    - time: '07:30'
      text: Read the drawing and grind the steel edges clean.
    - time: '09:00'
      text: Drop your visor and lay one smooth, even seam along a beam.
    - time: '13:00'
      text: Weld a pipe overhead, lying on your back.
    - time: '15:30'
      text: Watch the inspector scan your joints for hidden cracks.
  skills: [resilience, problem_solving, teamwork]
  school_subjects: [Design and technology, Maths]
  routes:
    - kind: apprenticeship
      detail: The level 2 welder apprenticeship can lead to specialist pipe or plate work.
    - kind: college
      detail: Colleges teach fabrication and welding, and employers test your welds.
  similar_career_ids: [cnc-machinist, marine-engineer, plumber]
  interests:
    realistic: 7.0
    investigative: 2.08
    artistic: 1.4
    social: 1.08
    enterprising: 1.53
    conventional: 3.65
    onet_code: '51-4121.00'
  course_subject_codes: []
  apprenticeship_references: [ST0349, ST0851, ST0607]

- id: cnc-machinist
  title: CNC machinist
  alternative_titles: [Precision engineer, Machining technician]
  sector: engineering
  art: nut_and_bolt
  summary: Program machines to cut metal more precisely than the width of a hair.
  soc_code: '5221'
  pay:
    measure: starter_to_experienced
    low: 25000
    high: 42000
    source: National Careers Service
    year: 2026
  hours:
    low: 40
    high: 44
    pattern: Day or night shifts
    source: National Careers Service
    year: 2026
  day:
    - time: '07:00'
      text: Turn a drawing of a jet engine part into cutting instructions.
    - time: '09:00'
      text: Clamp a block of titanium and load 12 tools.
    - time: '11:00'
      text: Run the first part slowly, with a hand near the stop button.
    - time: '14:00'
      text: Measure it, find it a hundredth of a millimetre out, and adjust.
  skills: [problem_solving, teamwork, resilience]
  school_subjects: [Design and technology, Maths, Computer science]
  routes:
    - kind: apprenticeship
      detail: The machining technician apprenticeship is the main way in.
    - kind: college
      detail: An engineering and manufacturing course gives you workshop time first.
  similar_career_ids: [cad-technician, welder, maintenance-technician]
  interests:
    realistic: 6.44
    investigative: 2.88
    artistic: 1.19
    social: 1.0
    enterprising: 1.37
    conventional: 5.39
    onet_code: '51-9161.00'
  course_subject_codes: []
  apprenticeship_references: [ST1305, FA0006]

- id: cad-technician
  title: CAD technician
  alternative_titles: [Draughtsperson, 3D modeller]
  sector: engineering
  art: triangular_ruler
  summary: Turn rough ideas into exact 3D models that others can build from.
  soc_code: '3120'
  pay:
    measure: starter_to_experienced
    low: 24000
    high: 42000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 42
    pattern: Office hours
    source: National Careers Service
    year: 2026
  day:
    - time: '09:00'
      text: Take an engineer’s pencil sketch of a spiral staircase.
    - time: '10:30'
      text: Model every step, bolt and handrail on screen.
    - time: '14:00'
      text: Spot that it would hit an air duct, long before anyone cuts steel.
    - time: '16:00'
      text: Issue drawings with all the measurements for the workshop.
  skills: [problem_solving, creativity, teamwork]
  school_subjects: [Design and technology, Maths, Computer science]
  routes:
    - kind: apprenticeship
      detail: Try the engineering design or digital engineering technician apprenticeships.
    - kind: college
      detail: Colleges offer computer-aided design courses and a design and development T Level.
  similar_career_ids: [cnc-machinist, architect, mechanical-engineer]
  interests:
    realistic: 5.96
    investigative: 3.79
    artistic: 3.62
    social: 1.21
    enterprising: 1.36
    conventional: 4.85
    onet_code: '17-3013.00'
  course_subject_codes: [CAH10-01-03]
  course_title_phrases: [design]
  apprenticeship_references: [ST0164, ST0266]
