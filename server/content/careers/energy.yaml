- id: wind-turbine-technician
  title: Wind turbine technician
  alternative_titles: [Offshore wind technician]
  sector: energy
  art: wind_face
  summary: Service giant turbines, high above the land or sea.
  soc_code: '3113'
  pay:
    measure: middle_half
    low: 35086
    high: 55963
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Engineering technicians
  hours:
    low: 37
    high: 40
    pattern: Long shifts, often two weeks on and two off at sea
    source: National Careers Service
    year: 2020
  day:
    - time: '06:00'
      text: Board the crew boat, if the waves are low enough.
    - time: '08:00'
      text: Clip on and go up a tower 100 metres tall.
    - time: '11:00'
      text: Replace a faulty sensor and tighten bolts as thick as your arm.
    - time: '16:00'
      text: Restart the turbine and watch the blades pick up speed.
  skills: [resilience, teamwork, problem_solving]
  school_subjects: [Physics, Design and technology, Maths]
  routes:
    - kind: apprenticeship
      detail: Wind farm operators train engineering maintenance apprentices.
    - kind: training
      detail: Electricians and mechanics can cross over with height and sea survival courses.
  similar_career_ids: [maintenance-technician, electrician, renewable-energy-engineer]
  interests:
    realistic: 7.0
    investigative: 3.6
    artistic: 1.0
    social: 1.62
    enterprising: 1.77
    conventional: 4.29
    onet_code: '49-9081.00'
  course_subject_codes: [CAH10-01-08, CAH10-01-09]
  course_title_phrases: [electrical, renewable]
  apprenticeship_references: [ST1443, ST1426]

- id: renewable-energy-engineer
  title: Renewable energy engineer
  alternative_titles: [Energy engineer, Green energy engineer]
  sector: energy
  art: sun
  summary: Design ways to power the country from wind, sun and tides.
  soc_code: '2129'
  pay:
    measure: middle_half
    low: 39653
    high: 61717
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Engineering professionals n.e.c.
  hours:
    low: 41
    high: 43
    pattern: Weekdays, with site visits
    source: National Careers Service
    year: 2020
  day:
    - time: '09:00'
      text: Use a year of wind readings to position 30 turbines.
    - time: '11:30'
      text: Size a battery to cover calm evenings.
    - time: '14:00'
      text: Discuss a connection date with the grid company.
    - time: '16:30'
      text: Move the cable route away from a seabird colony.
  skills: [problem_solving, creativity, teamwork]
  school_subjects: [Physics, Maths, Geography]
  routes:
    - kind: university
      detail: Study electrical, mechanical or energy engineering.
    - kind: apprenticeship
      detail: Energy companies offer engineering degree apprenticeships.
  similar_career_ids: [electrical-engineer, wind-turbine-technician, climate-scientist]
  interests:
    realistic: 5.2
    investigative: 4.69
    artistic: 2.03
    social: 2.24
    enterprising: 3.09
    conventional: 4.4
    onet_code: '17-2199.03'
  course_subject_codes: [CAH10-01-09, CAH10-01-08]
  course_title_phrases: [renewable, energy, electrical]
  apprenticeship_references: [ST0024, ST0161]

- id: nuclear-engineer
  title: Nuclear engineer
  alternative_titles: [Reactor engineer, Fusion engineer]
  sector: energy
  art: radioactive
  summary: Design, run and safely take apart nuclear power stations.
  soc_code: '2129'
  pay:
    measure: middle_half
    low: 39653
    high: 61717
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Engineering professionals n.e.c.
  hours:
    low: 39
    high: 41
    pattern: Weekdays, or shifts at a station
    source: National Careers Service
    year: 2020
  day:
    - time: '08:00'
      text: Clip on your radiation badge and review the reactor’s readings.
    - time: '10:30'
      text: Plan the order in which fuel will be replaced.
    - time: '13:30'
      text: Practise a cooling failure in the simulator.
    - time: '16:00'
      text: Have a second engineer check all of your sums.
  skills: [problem_solving, resilience, teamwork]
  school_subjects: [Physics, Maths, Chemistry]
  routes:
    - kind: university
      detail: Physics and engineering degrees lead to nuclear graduate schemes.
    - kind: apprenticeship
      detail: The industry runs technician and degree apprenticeships.
  similar_career_ids: [physicist, chemical-engineer, renewable-energy-engineer]
  interests:
    realistic: 4.92
    investigative: 6.44
    artistic: 2.05
    social: 1.89
    enterprising: 2.53
    conventional: 4.48
    onet_code: '17-2161.00'
  course_subject_codes: [CAH10-01, CAH07-01-01]
  course_title_phrases: [nuclear engineering, nuclear technology, nuclear science]
  apprenticeship_references: [ST0289, ST0380]

- id: heat-pump-engineer
  title: Heat pump engineer
  alternative_titles: [Low carbon heating technician]
  sector: energy
  art: hot_springs
  summary: Replace boilers with systems that pull warmth out of cold air.
  soc_code: '5315'
  pay:
    measure: starter_to_experienced
    low: 24000
    high: 46000
    source: National Careers Service
    year: 2026
  hours:
    low: 35
    high: 43
    pattern: Daytime, busiest in winter
    source: National Careers Service
    year: 2026
  day:
    - time: '08:00'
      text: Measure each room to calculate how much heat it loses.
    - time: '10:30'
      text: Set the outdoor unit level and run the pipes indoors.
    - time: '14:00'
      text: Tune the water temperature to keep the bills low.
    - time: '16:30'
      text: Teach the family how to use the controls.
  skills: [problem_solving, communication, resilience]
  school_subjects: [Physics, Maths, Design and technology]
  routes:
    - kind: apprenticeship
      detail: The low carbon heating technician apprenticeship is made for this job.
    - kind: training
      detail: Qualified plumbers can retrain on a short course.
  similar_career_ids: [plumber, solar-panel-installer, electrician]
  interests:
    realistic: 6.96
    investigative: 2.82
    artistic: 1.04
    social: 1.47
    enterprising: 1.2
    conventional: 4.29
    onet_code: '49-9021.00'
  course_subject_codes: []
  apprenticeship_references: [ST1020, ST0322]

- id: solar-panel-installer
  title: Solar panel installer
  alternative_titles: [Solar installer, Solar PV installer]
  sector: energy
  art: sunrise
  summary: Turn rooftops into small power stations.
  soc_code: '5241'
  pay:
    measure: middle_half
    low: 32287
    high: 49138
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Electricians and electrical fitters
  hours:
    pattern: Daytime, outdoors
  day:
    - time: '08:00'
      text: Check where the chimney’s shadow will fall.
    - time: '09:30'
      text: Bolt rails to the rafters without cracking a tile.
    - time: '12:30'
      text: Lift and connect twelve panels.
    - time: '15:30'
      text: Switch on and show the owner the power flowing into her battery.
  skills: [teamwork, resilience, problem_solving]
  school_subjects: [Physics, Design and technology, Maths]
  routes:
    - kind: apprenticeship
      detail: Train as an electrician with a firm that fits solar panels.
    - kind: work
      detail: Roofers often join installation teams and add electrical skills later.
  similar_career_ids: [electrician, roofer, heat-pump-engineer]
  interests:
    realistic: 7.0
    investigative: 2.65
    artistic: 1.39
    social: 1.19
    enterprising: 1.73
    conventional: 4.08
    onet_code: '47-2231.00'
  course_subject_codes: []
  apprenticeship_references: [ST0152, ST1017]

- id: overhead-line-worker
  title: Overhead line worker
  alternative_titles: [Linesperson, Power line technician]
  sector: energy
  art: high_voltage
  summary: Climb poles and pylons to keep the electricity flowing.
  soc_code: '5249'
  pay:
    measure: middle_half
    low: 38252
    high: 59799
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Electrical and electronic trades n.e.c.
  hours:
    low: 42
    high: 44
    pattern: Daytime, with standby in bad weather
    source: National Careers Service
    year: 2020
  day:
    - time: '07:30'
      text: Get the permit that confirms the line is switched off.
    - time: '09:30'
      text: Climb up and replace a cracked insulator.
    - time: '13:30'
      text: Pull a new cable across a valley with your team.
    - time: '22:00'
      text: Go back out after a gale to reconnect a village.
  skills: [teamwork, resilience, problem_solving]
  school_subjects: [Physics, Design and technology, PE]
  routes:
    - kind: apprenticeship
      detail: Electricity networks recruit overhead linesperson apprentices each year.
    - kind: college
      detail: An electrical course and a head for heights make a strong application.
  similar_career_ids: [electrician, telecoms-engineer, wind-turbine-technician]
  interests:
    realistic: 7.0
    investigative: 2.66
    artistic: 1.0
    social: 1.28
    enterprising: 1.78
    conventional: 3.8
    onet_code: '49-9051.00'
  course_subject_codes: []
  apprenticeship_references: [ST1330, ST1332]

- id: water-treatment-technician
  title: Water treatment technician
  alternative_titles: [Water process technician]
  sector: energy
  art: droplet
  summary: Make river water safe to drink, and waste water safe to return.
  soc_code: '8134'
  pay:
    measure: middle_half
    low: 31577
    high: 46183
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Water and sewerage plant operatives
  hours:
    low: 42
    high: 44
    pattern: Shifts, with call-outs
    source: National Careers Service
    year: 2020
  day:
    - time: '07:00'
      text: Check the screens that show every tank and pump.
    - time: '09:00'
      text: Heavy rain has turned the river brown, so you adjust the treatment.
    - time: '12:00'
      text: Test samples for cloudiness and chlorine.
    - time: '15:00'
      text: Clean a filter without interrupting a town’s supply.
  skills: [problem_solving, resilience, teamwork]
  school_subjects: [Chemistry, Biology, Maths]
  routes:
    - kind: apprenticeship
      detail: Water companies offer process apprenticeships at levels 2 and 3.
    - kind: work
      detail: Trainee operators are also hired directly.
  similar_career_ids: [laboratory-technician, maintenance-technician, environmental-consultant]
  interests:
    realistic: 6.75
    investigative: 2.55
    artistic: 1.0
    social: 1.57
    enterprising: 1.62
    conventional: 4.6
    onet_code: '51-8031.00'
  course_subject_codes: []
  apprenticeship_references: [ST1291, ST0876]
