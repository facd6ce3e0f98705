- id: ecologist
  title: Ecologist
  alternative_titles: [Conservationist, Wildlife surveyor]
  sector: environment
  art: butterfly
  summary: Find out what lives in a place, and how to protect it.
  soc_code: '2151'
  pay:
    measure: median
    median: 40083
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Conservation professionals
  hours:
    low: 39
    high: 41
    pattern: Dawn and dusk surveys in summer, reports in winter
    source: National Careers Service
    year: 2020
  day:
    - time: '05:30'
      text: Count birds by their songs along a hedge.
    - time: '10:00'
      text: Sample pond water to test for the DNA of rare newts.
    - time: '14:00'
      text: Show a builder how to keep the pond in his plans.
    - time: '21:15'
      text: Stand by a barn with a detector as the bats come out.
  skills: [problem_solving, communication, resilience]
  school_subjects: [Biology, Geography, Maths]
  routes:
    - kind: university
      detail: Study ecology or biology, and learn to identify species.
    - kind: work
      detail: Volunteering on wildlife surveys is how many get their first season of work.
  similar_career_ids: [zoologist, countryside-ranger, environmental-consultant]
  interests:
    realistic: 5.43
    investigative: 6.99
    artistic: 2.31
    social: 2.55
    enterprising: 2.33
    conventional: 3.7
    onet_code: '19-1023.00'
  course_subject_codes: [CAH03-01-03]
  apprenticeship_references: [ST0577, ST0778]

- id: marine-biologist
  title: Marine biologist
  alternative_titles: [Ocean scientist, Marine scientist]
  sector: environment
  art: dolphin
  summary: Study life in the sea and how people are changing it.
  soc_code: '2112'
  pay:
    measure: median
    median: 45382
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Biological scientists
  hours:
    pattern: Mostly lab and desk, with trips timed by the tide
  day:
    - time: '06:30'
      text: Head out by boat to lower cameras over a seagrass bed.
    - time: '11:00'
      text: Identify dolphins from the nicks in their fins.
    - time: '14:00'
      text: Count plastic fibres in mussels under a microscope.
    - time: '16:30'
      text: Run the statistics for a report on fishing limits.
  skills: [problem_solving, resilience, teamwork]
  school_subjects: [Biology, Chemistry, Geography]
  routes:
    - kind: university
      detail: Take marine biology or biology, and usually a master’s too.
    - kind: training
      detail: Boat, diving and data skills help you to stand out in a crowded field.
  similar_career_ids: [zoologist, ecologist, climate-scientist]
  interests:
    realistic: 5.43
    investigative: 6.99
    artistic: 2.31
    social: 2.55
    enterprising: 2.33
    conventional: 3.7
    onet_code: '19-1023.00'
  course_subject_codes: [CAH03-01]
  course_title_phrases: [marine]
  apprenticeship_references: []

- id: climate-scientist
  title: Climate scientist
  alternative_titles: [Climatologist]
  sector: environment
  art: thermometer
  summary: Measure how the planet is warming and work out what comes next.
  soc_code: '2114'
  pay:
    measure: starter_to_experienced
    low: 32000
    high: 58000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 42
    pattern: Weekdays, with occasional expeditions
    source: National Careers Service
    year: 2026
  day:
    - time: '09:00'
      text: Set a supercomputer to simulate the next 80 summers.
    - time: '11:00'
      text: Test the model against temperatures that we already know.
    - time: '14:00'
      text: Help a city to plan for hotter days and heavier rain.
    - time: '16:30'
      text: Explain to a reporter what is certain and what is not.
  skills: [problem_solving, communication, resilience]
  school_subjects: [Physics, Maths, Geography]
  routes:
    - kind: university
      detail: Start with physics, maths or environmental science.
    - kind: training
      detail: Most research jobs need a PhD and good coding skills.
  similar_career_ids: [meteorologist, geoscientist, renewable-energy-engineer]
  interests:
    realistic: 4.77
    investigative: 6.26
    artistic: 2.72
    social: 2.49
    enterprising: 2.68
    conventional: 4.45
    onet_code: '19-2021.00'
  course_subject_codes: [CAH26-01-04, CAH26-01-02]
  apprenticeship_references: []

- id: environmental-consultant
  title: Environmental consultant
  alternative_titles: [Sustainability consultant]
  sector: environment
  art: recycling_symbol
  summary: Show organisations how to do less harm to land, air and water.
  soc_code: '2152'
  pay:
    measure: starter_to_experienced
    low: 25000
    high: 50000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 39
    pattern: Weekdays, with site visits
    source: National Careers Service
    year: 2026
  day:
    - time: '08:30'
      text: Take soil samples where a petrol station used to stand.
    - time: '11:30'
      text: Add up a brewery’s carbon emissions.
    - time: '14:00'
      text: Show its owners the three changes that would matter most.
    - time: '16:00'
      text: Tell them that a green claim on their label is not true yet.
  skills: [problem_solving, communication, teamwork]
  school_subjects: [Geography, Chemistry, Biology]
  routes:
    - kind: university
      detail: Environmental science and geography degrees are the usual start.
    - kind: apprenticeship
      detail: The environmental practitioner apprenticeship includes a degree.
  similar_career_ids: [ecologist, climate-scientist, town-planner]
  interests:
    realistic: 4.76
    investigative: 7.0
    artistic: 1.87
    social: 2.75
    enterprising: 2.56
    conventional: 4.32
    onet_code: '19-2041.00'
  course_subject_codes: [CAH26-01-04]
  apprenticeship_references: [ST0778, ST0934]

- id: countryside-ranger
  title: Countryside ranger
  alternative_titles: [Park ranger, Warden]
  sector: environment
  art: national_park
  summary: Care for wild places and the people who visit them.
  soc_code: '5119'
  pay:
    measure: median
    median: 30062
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Agricultural and fishing trades n.e.c.
  hours:
    low: 42
    high: 44
    pattern: Outdoors in all weathers, including weekends
    source: National Careers Service
    year: 2020
  day:
    - time: '08:00'
      text: Clear a fallen branch from the footpath.
    - time: '10:00'
      text: Lead volunteers in rebuilding a stone wall.
    - time: '13:30'
      text: Take a school group pond dipping.
    - time: '17:00'
      text: Persuade campers to put out a barbecue on dry moorland.
  skills: [resilience, communication, empathy]
  school_subjects: [Geography, Biology]
  routes:
    - kind: apprenticeship
      detail: Countryside worker and ranger apprenticeships are offered by parks and charities.
    - kind: college
      detail: Take a countryside management course, and volunteer.
  similar_career_ids: [ecologist, tree-surgeon, outdoor-instructor]
  interests:
    realistic: 4.38
    investigative: 4.24
    artistic: 3.74
    social: 4.87
    enterprising: 3.46
    conventional: 3.43
    onet_code: '19-1031.03'
  course_subject_codes: [CAH06-01-04, CAH03-01-03]
  apprenticeship_references: [ST0408, ST0926]

- id: farmer
  title: Farmer
  alternative_titles: [Farm worker, Farm manager, Shepherd]
  sector: environment
  art: tractor
  summary: Grow crops and raise animals, running a business that depends on the weather.
  soc_code: '5111'
  pay:
    measure: median
    median: 35295
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Farmers
  hours:
    pattern: Long days, longest at lambing and harvest
  day:
    - time: '05:30'
      text: Milk the herd and spot one cow that is limping.
    - time: '09:30'
      text: Sow barley with a tractor steered by satellite.
    - time: '14:00'
      text: Mend a fence, then a water pipe, then the quad bike.
    - time: '19:00'
      text: Check grain prices and decide whether to sell.
  skills: [resilience, problem_solving, leadership]
  school_subjects: [Biology, Business, Geography]
  routes:
    - kind: apprenticeship
      detail: 'You need not come from a farm: apprenticeships start at level 2.'
    - kind: college
      detail: Agricultural colleges have working farms to learn on.
  similar_career_ids: [vet, gardener, countryside-ranger]
  interests:
    realistic: 5.16
    investigative: 2.74
    artistic: 1.06
    social: 2.63
    enterprising: 5.52
    conventional: 4.53
    onet_code: '11-9013.00'
  course_subject_codes: [CAH06-01-03]
  course_title_phrases: [agriculture, agricultural, farm]
  apprenticeship_references: [ST0937, ST0938, ST1320]

- id: gardener
  title: Gardener
  alternative_titles: [Horticulturist, Landscaper]
  sector: environment
  art: sunflower
  summary: Grow and shape gardens through every season.
  soc_code: '5113'
  pay:
    measure: middle_half
    low: 25664
    high: 32248
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Gardeners and landscape gardeners
  hours:
    pattern: Outdoors, with longer days in summer
  day:
    - time: '07:30'
      text: Water the greenhouse and check under leaves for pests.
    - time: '09:30'
      text: Prune the apple trees for next year’s fruit.
    - time: '13:00'
      text: Plant 500 bulbs that nobody will see until spring.
    - time: '15:30'
      text: Suggest what would thrive in a customer’s shady corner.
  skills: [creativity, resilience, problem_solving]
  school_subjects: [Biology, Art and design, Geography]
  routes:
    - kind: apprenticeship
      detail: Parks and historic gardens take horticulture apprentices.
    - kind: college
      detail: Practical horticulture certificates can be studied part time.
  similar_career_ids: [landscape-architect, florist, tree-surgeon]
  interests:
    realistic: 7.0
    investigative: 1.62
    artistic: 1.9
    social: 1.45
    enterprising: 1.81
    conventional: 3.35
    onet_code: '37-3011.00'
  course_subject_codes: [CAH06-01-03, CAH13-01-03]
  course_title_phrases: [horticulture, garden]
  apprenticeship_references: [ST0225, ST0226]

- id: tree-surgeon
  title: Tree surgeon
  alternative_titles: [Arborist, Forestry worker]
  sector: environment
  art: evergreen_tree
  summary: Climb trees to keep them healthy and safe.
  soc_code: '5119'
  pay:
    measure: median
    median: 30062
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Agricultural and fishing trades n.e.c.
  hours:
    low: 41
    high: 43
    pattern: Daylight hours, with call-outs after storms
    source: National Careers Service
    year: 2020
  day:
    - time: '07:30'
      text: Look the beech over for rot and agree a rescue plan.
    - time: '09:00'
      text: Rope up 20 metres into the crown.
    - time: '11:30'
      text: Cut a dead limb and lower it neatly past a greenhouse.
    - time: '15:00'
      text: Chip the branches and sharpen the saws.
  skills: [teamwork, resilience, problem_solving]
  school_subjects: [Biology, PE]
  routes:
    - kind: apprenticeship
      detail: The arborist apprenticeship includes climbing and chainsaw certificates.
    - kind: college
      detail: Study arboriculture, then start as ground crew.
  similar_career_ids: [gardener, countryside-ranger, scaffolder]
  interests:
    realistic: 7.0
    investigative: 2.13
    artistic: 1.0
    social: 1.79
    enterprising: 1.22
    conventional: 3.09
    onet_code: '37-3013.00'
  course_subject_codes: [CAH06-01-05]
  apprenticeship_references: [ST0223, ST1321]

- id: landscape-architect
  title: Landscape architect
  alternative_titles: [Landscape designer]
  sector: environment
  art: fountain
  summary: Design parks, squares and other outdoor spaces for people and wildlife.
  soc_code: '2451'
  pay:
    measure: middle_half
    low: 37342
    high: 55262
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Architects
  hours:
    low: 38
    high: 40
    pattern: Office hours, with site visits
    source: National Careers Service
    year: 2020
  day:
    - time: '09:00'
      text: Note where the sun falls and where people cut across an old car park.
    - time: '11:30'
      text: Draw a park whose planting soaks up storm water.
    - time: '14:30'
      text: Ask local teenagers what would make them use it.
    - time: '16:30'
      text: Choose trees that will cope with the climate in 50 years.
  skills: [creativity, problem_solving, communication]
  school_subjects: [Geography, Art and design, Biology]
  routes:
    - kind: university
      detail: An accredited degree and postgraduate study lead to chartered status.
    - kind: apprenticeship
      detail: The landscape technician apprenticeship is a paid way to begin.
  similar_career_ids: [architect, gardener, town-planner]
  interests:
    realistic: 5.42
    investigative: 4.73
    artistic: 4.68
    social: 2.67
    enterprising: 3.65
    conventional: 3.7
    onet_code: '17-1012.00'
  course_subject_codes: [CAH13-01-03]
  course_title_phrases: [landscape architecture]
  apprenticeship_references: [ST0741]
