- id: architect
  title: Architect
  alternative_titles: [Building designer, Architectural designer]
  sector: construction
  art: classical_building
  summary: Imagine buildings, then see them through from first sketch to opening day.
  soc_code: '2451'
  pay:
    measure: middle_half
    low: 37342
    high: 55262
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Architects
  hours:
    low: 35
    high: 40
    pattern: Office hours, longer near deadlines
    source: National Careers Service
    year: 2020
  day:
    - time: '09:00'
      text: Sketch three ways to bring daylight into a new school library.
    - time: '11:00'
      text: Walk the head teacher through a 3D model and hear what worries her.
    - time: '14:00'
      text: Rework the stairs to meet the fire rules without spoiling the hall.
    - time: '16:00'
      text: Visit a site and choose between two sample walls of brick.
  skills: [creativity, problem_solving, communication]
  school_subjects: [Art and design, Maths, Physics]
  routes:
    - kind: university
      detail: Qualifying usually takes about seven years of study and paid practice. You apply with a portfolio.
    - kind: apprenticeship
      detail: Architectural assistant and architect apprenticeships cover the same ground while you earn.
  similar_career_ids: [interior-designer, structural-engineer, landscape-architect, town-planner]
  interests:
    realistic: 4.92
    investigative: 3.88
    artistic: 4.13
    social: 2.53
    enterprising: 3.65
    conventional: 4.44
    onet_code: '17-1011.00'
  course_subject_codes: [CAH13-01-01]
  course_title_phrases: [architecture]
  apprenticeship_references: [ST0534, ST0533]

- id: electrician
  title: Electrician
  alternative_titles: [Sparky, Electrical fitter]
  sector: construction
  art: light_bulb
  summary: Wire buildings for light and power, and prove that they are safe.
  soc_code: '5241'
  pay:
    measure: starter_to_experienced
    low: 26000
    high: 45000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 45
    pattern: Daytime, with some emergency call-outs
    source: National Careers Service
    year: 2026
  day:
    - time: '08:00'
      text: Switch off, lock off and test that the circuit really is dead.
    - time: '09:30'
      text: Thread cables under the floorboards for a new kitchen.
    - time: '13:30'
      text: Narrow down why a café’s power trips whenever the toaster is on.
    - time: '16:00'
      text: Test a car charger that you fitted and sign its certificate.
  skills: [problem_solving, resilience, communication]
  school_subjects: [Maths, Physics, Design and technology]
  routes:
    - kind: apprenticeship
      detail: An electrical apprenticeship takes about four years and ends with a practical test.
    - kind: college
      detail: A college diploma teaches the theory, but you need site experience to qualify fully.
  similar_career_ids: [plumber, solar-panel-installer, electrical-engineer]
  interests:
    realistic: 7.0
    investigative: 2.7
    artistic: 1.24
    social: 1.32
    enterprising: 1.81
    conventional: 4.09
    onet_code: '47-2111.00'
  course_subject_codes: []
  apprenticeship_references: [ST0152, ST1017, FA0001]

- id: plumber
  title: Plumber
  alternative_titles: [Heating engineer, Gas engineer]
  sector: construction
  art: shower
  summary: Bring clean water and warmth into homes, and stop leaks from wrecking them.
  soc_code: '5315'
  pay:
    measure: starter_to_experienced
    low: 24000
    high: 46000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 45
    pattern: Daytime, with urgent jobs out of hours
    source: National Careers Service
    year: 2026
  day:
    - time: '08:00'
      text: Follow a damp patch on a ceiling back to one loose joint.
    - time: '10:30'
      text: Bend and solder copper pipe for a new bathroom.
    - time: '14:00'
      text: Get the heating going for a couple who have been cold since Sunday.
    - time: '16:30'
      text: Price up next week’s job and order the parts.
  skills: [problem_solving, communication, resilience]
  school_subjects: [Maths, Design and technology, Science]
  routes:
    - kind: apprenticeship
      detail: The plumbing and domestic heating apprenticeship lasts about four years.
    - kind: college
      detail: Start with a plumbing diploma. Working on gas needs extra training and registration.
  similar_career_ids: [heat-pump-engineer, electrician, welder]
  interests:
    realistic: 7.0
    investigative: 2.2
    artistic: 1.0
    social: 1.16
    enterprising: 1.0
    conventional: 3.72
    onet_code: '47-2152.00'
  course_subject_codes: []
  apprenticeship_references: [ST0303, ST0155, FA0001]

- id: carpenter
  title: Carpenter
  alternative_titles: [Joiner, Chippy]
  sector: construction
  art: carpentry_saw
  summary: Cut and fit the timber in a building, from the roof down to the doors.
  soc_code: '5316'
  pay:
    measure: starter_to_experienced
    low: 24000
    high: 40000
    source: National Careers Service
    year: 2026
  hours:
    low: 40
    high: 45
    pattern: Early starts on site or in a workshop
    source: National Careers Service
    year: 2026
  day:
    - time: '07:45'
      text: Work out the angles for a set of roof rafters.
    - time: '10:00'
      text: Cut them and fix them in place with a workmate.
    - time: '13:30'
      text: Plane a door until it shuts with one soft click.
    - time: '15:30'
      text: Shape skirting board to fit a wall that is far from straight.
  skills: [problem_solving, creativity, teamwork]
  school_subjects: [Design and technology, Maths]
  routes:
    - kind: apprenticeship
      detail: Apprentices choose between site carpentry and workshop joinery.
    - kind: college
      detail: A carpentry and joinery diploma helps you to find a firm that will take you on.
  similar_career_ids: [furniture-maker, bricklayer, roofer]
  interests:
    realistic: 6.75
    investigative: 1.91
    artistic: 2.18
    social: 1.9
    enterprising: 1.79
    conventional: 3.46
    onet_code: '47-2031.00'
  course_subject_codes: []
  apprenticeship_references: [ST0264, ST0263, FA0003]

- id: bricklayer
  title: Bricklayer
  alternative_titles: [Brickie]
  sector: construction
  art: brick
  summary: Build walls that will still be standing in a hundred years.
  soc_code: '5313'
  pay:
    measure: starter_to_experienced
    low: 25000
    high: 45000
    source: National Careers Service
    year: 2026
  hours:
    low: 40
    high: 44
    pattern: Outdoors in daylight, weather allowing
    source: National Careers Service
    year: 2026
  day:
    - time: '07:30'
      text: Set out the corners of a house with a laser and string lines.
    - time: '09:00'
      text: 'Find your rhythm: spread the mortar, place, tap, check.'
    - time: '13:00'
      text: Cut bricks to form an arch over the front door.
    - time: '16:00'
      text: Smooth the joints and cover the wall against tonight’s frost.
  skills: [resilience, teamwork, problem_solving]
  school_subjects: [Maths, Design and technology]
  routes:
    - kind: apprenticeship
      detail: The bricklayer apprenticeship mixes site work with blocks of college.
    - kind: work
      detail: Some begin as labourers and ask their employer to train them.
  similar_career_ids: [stonemason, plasterer, carpenter]
  interests:
    realistic: 6.95
    investigative: 2.02
    artistic: 1.67
    social: 1.11
    enterprising: 1.21
    conventional: 3.82
    onet_code: '47-2021.00'
  course_subject_codes: []
  apprenticeship_references: [ST0095, ST1334, FA0003]

- id: plasterer
  title: Plasterer
  alternative_titles: [Dryliner, Renderer]
  sector: construction
  art: bucket
  summary: Turn rough walls into perfectly smooth ones, racing the plaster as it sets.
  soc_code: '5321'
  pay:
    measure: starter_to_experienced
    low: 21000
    high: 38000
    source: National Careers Service
    year: 2026
  hours:
    low: 40
    high: 45
    pattern: Daytime, often self-employed
    source: National Careers Service
    year: 2026
  day:
    - time: '08:00'
      text: Sheet the floor and screw boards to the ceiling.
    - time: '09:30'
      text: Mix a batch and get the first coat on within minutes.
    - time: '12:00'
      text: Polish the second coat with a wet trowel until it feels like glass.
    - time: '15:00'
      text: Cast a copy of a broken Victorian ceiling rose.
  skills: [resilience, problem_solving, creativity]
  school_subjects: [Design and technology, Maths]
  routes:
    - kind: apprenticeship
      detail: A plastering apprenticeship gives you the hours of practice that the skill needs.
    - kind: college
      detail: College workshops let you learn on walls that can be scraped off and done again.
  similar_career_ids: [painter-and-decorator, bricklayer, carpenter]
  interests:
    realistic: 7.0
    investigative: 1.56
    artistic: 2.56
    social: 1.38
    enterprising: 1.05
    conventional: 3.3
    onet_code: '47-2161.00'
  course_subject_codes: []
  apprenticeship_references: [ST0096, ST1385, FA0003]

- id: roofer
  title: Roofer
  alternative_titles: [Slater, Roof tiler]
  sector: construction
  art: house
  summary: Keep the rain out, working high above the street.
  soc_code: '5314'
  pay:
    measure: starter_to_experienced
    low: 26000
    high: 42000
    source: National Careers Service
    year: 2026
  hours:
    low: 42
    high: 45
    pattern: Outdoors, with longer days in summer
    source: National Careers Service
    year: 2026
  day:
    - time: '07:30'
      text: Check the wind forecast and the scaffold before going up.
    - time: '09:00'
      text: Strip broken slates and replace the rotten strips of wood beneath.
    - time: '12:30'
      text: Lay new slates in rows, each overlapping the last.
    - time: '15:00'
      text: Beat a sheet of lead into shape around the chimney.
  skills: [resilience, teamwork, problem_solving]
  school_subjects: [Maths, Design and technology, PE]
  routes:
    - kind: apprenticeship
      detail: Roofer apprentices specialise in slates and tiles, flat roofs or metal sheeting.
    - kind: work
      detail: Roofing firms often train labourers who are steady at height.
  similar_career_ids: [scaffolder, carpenter, solar-panel-installer]
  interests:
    realistic: 7.0
    investigative: 1.3
    artistic: 1.21
    social: 1.48
    enterprising: 1.59
    conventional: 3.54
    onet_code: '47-2181.00'
  course_subject_codes: []
  apprenticeship_references: [ST0270, ST0821]

- id: painter-and-decorator
  title: Painter and decorator
  alternative_titles: [Decorator, House painter]
  sector: construction
  art: paintbrush
  summary: Give rooms and buildings the finish that everybody sees.
  soc_code: '5323'
  pay:
    measure: starter_to_experienced
    low: 21000
    high: 32000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 42
    pattern: Daytime, in a different place most weeks
    source: National Careers Service
    year: 2026
  day:
    - time: '08:00'
      text: Fill and sand every crack, which takes longer than the painting.
    - time: '11:00'
      text: Paint a dead straight edge along the ceiling, freehand.
    - time: '13:30'
      text: Hang patterned wallpaper so that the birds line up at each join.
    - time: '16:00'
      text: Help the customer to choose between four nearly identical greens.
  skills: [creativity, communication, resilience]
  school_subjects: [Art and design, Design and technology]
  routes:
    - kind: apprenticeship
      detail: The level 2 apprenticeship can be followed by a craft one at level 3.
    - kind: college
      detail: Take a painting and decorating diploma and photograph your best work.
  similar_career_ids: [plasterer, interior-designer, carpenter]
  interests:
    realistic: 7.0
    investigative: 1.47
    artistic: 2.51
    social: 1.26
    enterprising: 1.0
    conventional: 3.5
    onet_code: '47-2141.00'
  course_subject_codes: []
  apprenticeship_references: [ST0295, ST1358, FA0002]

- id: scaffolder
  title: Scaffolder
  alternative_titles: [Rigger]
  sector: construction
  art: ladder
  summary: Put up the platforms that let every other trade work safely at height.
  soc_code: '8151'
  pay:
    measure: starter_to_experienced
    low: 25000
    high: 51000
    source: National Careers Service
    year: 2026
  hours:
    low: 40
    high: 50
    pattern: Early starts, outdoors all year
    source: National Careers Service
    year: 2026
  day:
    - time: '07:00'
      text: Unload several tonnes of poles and boards with your crew.
    - time: '08:30'
      text: Level the base, since any error grows as you go up.
    - time: '12:00'
      text: Clip on your harness and build the fifth storey round a church tower.
    - time: '15:00'
      text: Inspect every fitting and hang the tag that says it is safe.
  skills: [teamwork, resilience, problem_solving]
  school_subjects: [PE, Maths]
  routes:
    - kind: apprenticeship
      detail: A scaffolder apprenticeship earns you the industry card that sites ask for.
    - kind: work
      detail: You can start as a labourer on the ground and take the courses in stages.
  similar_career_ids: [roofer, plant-operator, construction-manager]
  interests:
    realistic: 7.0
    investigative: 2.37
    artistic: 1.41
    social: 1.02
    enterprising: 1.95
    conventional: 3.64
    onet_code: '49-9096.00'
  course_subject_codes: []
  apprenticeship_references: [ST0359]

- id: construction-manager
  title: Construction manager
  alternative_titles: [Site manager]
  sector: construction
  art: woman_construction_worker_medium_dark_skin_tone
  summary: Run a building site, so that hundreds of jobs happen safely and in the right order.
  soc_code: '1122'
  pay:
    measure: starter_to_experienced
    low: 27000
    high: 65000
    source: National Careers Service
    year: 2026
  hours:
    low: 41
    high: 43
    pattern: Long site days
    source: National Careers Service
    year: 2026
  day:
    - time: '07:00'
      text: Brief 60 workers on today’s crane lifts.
    - time: '09:30'
      text: The concrete is late. You reshuffle three teams so that nobody stands idle.
    - time: '13:00'
      text: Stop a job because a guard rail is missing.
    - time: '16:00'
      text: Show the client round and give an honest finish date.
  skills: [leadership, problem_solving, communication]
  school_subjects: [Maths, Business, Design and technology]
  routes:
    - kind: university
      detail: A construction management degree often includes a year on site.
    - kind: apprenticeship
      detail: Take a site supervisor or site management apprenticeship, or move up from a trade.
  similar_career_ids: [quantity-surveyor, civil-engineer, project-manager]
  interests:
    realistic: 4.68
    investigative: 3.18
    artistic: 1.7
    social: 2.35
    enterprising: 5.73
    conventional: 4.8
    onet_code: '11-9021.00'
  course_subject_codes: [CAH13-01-02]
  course_title_phrases: [construction management, construction project management]
  apprenticeship_references: [ST0047, ST0048]

- id: quantity-surveyor
  title: Quantity surveyor
  alternative_titles: [QS, Cost consultant]
  sector: construction
  art: abacus
  summary: Work out what a building will cost, and keep it from costing more.
  soc_code: '2453'
  pay:
    measure: starter_to_experienced
    low: 26000
    high: 70000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 40
    pattern: Weekdays, between office and site
    source: National Careers Service
    year: 2026
  day:
    - time: '08:30'
      text: Count up the steel, glass and concrete in a stadium design.
    - time: '11:00'
      text: Compare three roofing quotes and find what the cheapest left out.
    - time: '13:30'
      text: Measure the work done this month so that the builders get paid.
    - time: '16:00'
      text: Negotiate over who pays for a three-week delay.
  skills: [problem_solving, communication, leadership]
  school_subjects: [Maths, Business, Economics]
  routes:
    - kind: university
      detail: Choose an accredited degree in quantity surveying.
    - kind: apprenticeship
      detail: Construction firms offer technician and degree apprenticeships.
  similar_career_ids: [building-surveyor, construction-manager, accountant]
  interests:
    realistic: 3.01
    investigative: 3.18
    artistic: 1.12
    social: 1.66
    enterprising: 4.65
    conventional: 6.44
    onet_code: '13-1051.00'
  course_subject_codes: [CAH13-01-02]
  course_title_phrases: [quantity surveying]
  apprenticeship_references: [ST0045, ST0049]

- id: building-surveyor
  title: Building surveyor
  alternative_titles: [Chartered surveyor]
  sector: construction
  art: flashlight
  summary: Read a building like a detective, and tell its owner what needs fixing.
  soc_code: '2454'
  pay:
    measure: starter_to_experienced
    low: 28000
    high: 65000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 40
    pattern: Weekdays, often out on visits
    source: National Careers Service
    year: 2026
  day:
    - time: '09:00'
      text: Crawl into a loft with a torch and find woodworm.
    - time: '11:00'
      text: Fly a drone over a roof that no ladder can reach.
    - time: '14:00'
      text: Decide whether a crack is harmless or the house is sinking.
    - time: '16:00'
      text: Write a report that helps a couple decide whether to buy.
  skills: [problem_solving, communication, resilience]
  school_subjects: [Geography, Design and technology, Maths]
  routes:
    - kind: university
      detail: An accredited building surveying degree leads towards chartered status.
    - kind: apprenticeship
      detail: The chartered surveyor apprenticeship takes around five years and includes a degree.
  similar_career_ids: [quantity-surveyor, architect, estate-agent]
  interests:
    realistic: 6.17
    investigative: 4.1
    artistic: 1.22
    social: 1.46
    enterprising: 2.15
    conventional: 5.41
    onet_code: '47-4011.00'
  course_subject_codes: [CAH13-01-02]
  course_title_phrases: [building surveying]
  apprenticeship_references: [ST0331, ST0332]

- id: structural-engineer
  title: Structural engineer
  alternative_titles: [Structures engineer]
  sector: construction
  art: cityscape
  summary: Design the skeleton that holds a building up.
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
    pattern: Office hours, with site inspections
    source: National Careers Service
    year: 2020
  day:
    - time: '09:00'
      text: Calculate how hard a gale would push on a 20-storey tower.
    - time: '11:00'
      text: Find a way to remove a column that the architect hates.
    - time: '14:00'
      text: Compare timber and steel frames for strength and carbon.
    - time: '16:00'
      text: Check the steel bars on site before concrete hides them for good.
  skills: [problem_solving, teamwork, communication]
  school_subjects: [Maths, Physics]
  routes:
    - kind: university
      detail: Study civil or structural engineering, often to master’s level.
    - kind: apprenticeship
      detail: Design firms take civil engineering apprentices straight from school.
  similar_career_ids: [civil-engineer, architect, construction-manager]
  interests:
    realistic: 6.43
    investigative: 5.15
    artistic: 2.21
    social: 1.69
    enterprising: 2.66
    conventional: 4.61
    onet_code: '17-2051.00'
  course_subject_codes: [CAH10-01-07]
  apprenticeship_references: [ST0417, ST0046]

- id: plant-operator
  title: Plant operator
  alternative_titles: [Digger driver, Crane operator, Excavator operator]
  sector: construction
  art: construction
  summary: Control diggers and cranes that weigh many tonnes, to the nearest few centimetres.
  soc_code: '8229'
  pay:
    measure: middle_half
    low: 30136
    high: 45303
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Mobile machine drivers and operatives n.e.c.
  hours:
    low: 48
    high: 50
    pattern: Site hours, sometimes away from home
    source: National Careers Service
    year: 2020
  day:
    - time: '07:15'
      text: Walk round your excavator, checking tracks, hoses and oil.
    - time: '08:30'
      text: Dig a trench to the depth shown on the cab’s satellite screen.
    - time: '12:30'
      text: Slow right down near a buried cable, following your spotter’s signals.
    - time: '15:30'
      text: Lower a concrete pipe gently into place.
  skills: [teamwork, resilience, problem_solving]
  school_subjects: [Design and technology, Maths]
  routes:
    - kind: apprenticeship
      detail: The construction plant operative apprenticeship trains you on several machines.
    - kind: training
      detail: Labourers can take short courses and tests to earn an operator’s card.
  similar_career_ids: [hgv-driver, scaffolder, farmer]
  interests:
    realistic: 7.0
    investigative: 2.93
    artistic: 1.0
    social: 1.14
    enterprising: 1.26
    conventional: 3.88
    onet_code: '47-2073.00'
  course_subject_codes: []
  apprenticeship_references: [ST0736, ST0267]

- id: stonemason
  title: Stonemason
  alternative_titles: [Stone carver]
  sector: construction
  art: castle
  summary: Carve and repair stone, using skills as old as the cathedrals.
  soc_code: '5312'
  pay:
    measure: median
    median: 33938
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Stonemasons and related trades
  hours:
    low: 43
    high: 45
    pattern: Workshop and site hours
    source: National Careers Service
    year: 2020
  day:
    - time: '08:00'
      text: Trace the shape of a crumbling window arch to make a template.
    - time: '09:30'
      text: Chisel a new block of limestone to match it.
    - time: '13:30'
      text: Winch the stone up the tower and bed it in lime mortar.
    - time: '15:30'
      text: Cut the last letters of a name into a memorial.
  skills: [creativity, resilience, problem_solving]
  school_subjects: [Art and design, History, Maths]
  routes:
    - kind: apprenticeship
      detail: Cathedrals and stone firms take stonemason apprentices.
    - kind: college
      detail: A few colleges teach stonemasonry and architectural carving.
  similar_career_ids: [bricklayer, artist, furniture-maker]
  interests:
    realistic: 7.0
    investigative: 2.14
    artistic: 2.9
    social: 1.86
    enterprising: 1.29
    conventional: 3.0
    onet_code: '47-2022.00'
  course_subject_codes: []
  apprenticeship_references: [ST0442]

- id: town-planner
  title: Town planner
  alternative_titles: [Urban planner, Planning officer]
  sector: construction
  art: world_map
  summary: Decide what gets built where, balancing homes, jobs and nature.
  soc_code: '2452'
  pay:
    measure: median
    median: 36457
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Chartered architectural technologists, planning officers and consultants
  hours:
    low: 38
    high: 40
    pattern: Weekdays, with some evening meetings
    source: National Careers Service
    year: 2020
  day:
    - time: '09:00'
      text: Study a plan for 200 homes and ask where the children will go to school.
    - time: '11:30'
      text: Stand in the field itself and look at the traffic and the trees.
    - time: '14:30'
      text: Persuade the developer to add a cycle path.
    - time: '18:30'
      text: Give councillors your advice in front of a packed public gallery.
  skills: [communication, problem_solving, leadership]
  school_subjects: [Geography, Politics, Economics]
  routes:
    - kind: university
      detail: Take an accredited planning degree, or a master’s after a subject such as geography.
    - kind: apprenticeship
      detail: Councils train planning assistants and chartered planners as apprentices.
  similar_career_ids: [architect, civil-engineer, landscape-architect]
  interests:
    realistic: 3.22
    investigative: 5.31
    artistic: 3.06
    social: 3.03
    enterprising: 4.46
    conventional: 3.96
    onet_code: '19-3051.00'
  course_subject_codes: [CAH13-01-04]
  course_title_phrases: [planning]
  apprenticeship_references: [ST0936, ST0536]
