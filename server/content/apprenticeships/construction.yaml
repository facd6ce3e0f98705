- reference: FA0001
  title: Building service engineering (foundation)
  sector: construction
  art: light_bulb
  level: 2
  duration_months: 8
  includes_degree: false
  summary: Get a first taste of plumbing, heating and cooling work before you pick a trade.
  url: https://skillsengland.education.gov.uk/foundation-apprenticeships/FA0001-v1-0

- reference: FA0002
  title: Finishing trades (foundation)
  sector: construction
  art: paintbrush
  level: 2
  duration_months: 8
  includes_degree: false
  summary: Try painting, tiling and floor laying on real jobs to see which suits you.
  url: https://skillsengland.education.gov.uk/foundation-apprenticeships/FA0002-v1-0

- reference: FA0003
  title: Onsite trades (foundation)
  sector: construction
  art: carpentry_saw
  level: 2
  duration_months: 8
  includes_degree: false
  summary: Start on a building site and sample trades such as bricklaying and carpentry.
  url: https://skillsengland.education.gov.uk/foundation-apprenticeships/FA0003-v1-0

- reference: ST0045
  title: Construction quantity surveyor
  sector: construction
  art: abacus
  level: 6
  duration_months: 36
  includes_degree: true
  summary: Estimate and control the cost of building projects while earning a degree.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0045-v1-0

- reference: ST0046
  title: Civil engineering senior technician
  sector: construction
  art: cityscape
  level: 4
  duration_months: 36
  includes_degree: false
  summary: Take responsibility for surveys, designs and checks on roads, bridges and other works.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0046-v1-3

- reference: ST0047
  title: Construction site management
  sector: construction
  art: woman_construction_worker_medium_dark_skin_tone
  level: 6
  duration_months: 36
  includes_degree: true
  summary: Learn to run a whole building site, with a degree alongside.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0047-v1-0

- reference: ST0048
  title: Construction site supervisor
  sector: construction
  art: woman_construction_worker_medium_dark_skin_tone
  level: 4
  duration_months: 36
  includes_degree: false
  summary: Organise the trades on one part of a site and check their work.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0048-v1-0

- reference: ST0049
  title: Construction quantity surveying technician
  sector: construction
  art: abacus
  level: 4
  duration_months: 36
  includes_degree: false
  summary: Measure building work and keep track of what it is costing.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0049-v1-1

- reference: ST0095
  title: Bricklayer
  sector: construction
  art: brick
  level: 2
  duration_months: 24
  includes_degree: false
  summary: Learn to set out and build straight, strong walls.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0095-v1-2

- reference: ST0096
  title: Plasterer
  sector: construction
  art: bucket
  level: 2
  duration_months: 24
  includes_degree: false
  summary: Give walls and ceilings a smooth finish, ready for paint.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0096-v2-2

- reference: ST0152
  title: Installation and maintenance electrician
  sector: construction
  art: light_bulb
  level: 3
  duration_months: 54
  includes_degree: false
  summary: Become a fully qualified electrician for homes, shops and factories.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0152-v2-0

- reference: ST0155
  title: Gas engineering operative
  sector: construction
  art: shower
  level: 3
  duration_months: 18
  includes_degree: false
  summary: Fit and repair boilers, cookers and other gas appliances safely.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0155-v1-3

- reference: ST0263
  title: Craft carpentry and joinery
  sector: construction
  art: carpentry_saw
  level: 3
  duration_months: 15
  includes_degree: false
  summary: Take on advanced woodwork, such as complex roofs and staircases.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0263-v1-3

- reference: ST0264
  title: Carpentry and joinery
  sector: construction
  art: carpentry_saw
  level: 2
  duration_months: 24
  includes_degree: false
  summary: Make and fit doors, floors, frames and roofs from timber.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0264-v1-4

- reference: ST0267
  title: Lifting technician
  sector: construction
  art: construction
  level: 2
  duration_months: 24
  includes_degree: false
  summary: Operate cranes and guide heavy loads around a site.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0267-v2-0

- reference: ST0270
  title: Roofer
  sector: construction
  art: house
  level: 2
  duration_months: 24
  includes_degree: false
  summary: Cover and repair roofs so that they stay watertight.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0270-v1-1

- reference: ST0295
  title: Painter and decorator
  sector: construction
  art: paintbrush
  level: 2
  duration_months: 24
  includes_degree: false
  summary: Prepare surfaces, then paint and paper them to a professional standard.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0295-v1-3

- reference: ST0303
  title: Plumbing and domestic heating technician
  sector: construction
  art: shower
  level: 3
  duration_months: 48
  includes_degree: false
  summary: Install and mend the pipes, bathrooms and heating in people’s homes.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0303-v1-2

- reference: ST0331
  title: Chartered surveyor
  sector: construction
  art: flashlight
  level: 6
  duration_months: 60
  includes_degree: true
  summary: Work towards chartered status by inspecting, valuing or costing property.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0331-v1-2

- reference: ST0332
  title: Surveying technician
  sector: construction
  art: flashlight
  level: 3
  duration_months: 24
  includes_degree: false
  summary: Measure and inspect land and buildings for a surveying team.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0332-v1-0

- reference: ST0359
  title: Scaffolder
  sector: construction
  art: ladder
  level: 2
  duration_months: 18
  includes_degree: false
  summary: Put up and take down safe working platforms.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0359-v1-2

- reference: ST0442
  title: Stonemason
  sector: construction
  art: castle
  level: 2
  duration_months: 24
  includes_degree: false
  summary: Cut, carve and fix stone for new and historic buildings.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0442-v1-2

- reference: ST0533
  title: Architect
  sector: construction
  art: classical_building
  level: 7
  duration_months: 48
  includes_degree: true
  summary: Complete the final stages of becoming an architect in a practice.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0533-v1-1

- reference: ST0534
  title: Architectural assistant
  sector: construction
  art: classical_building
  level: 6
  duration_months: 48
  includes_degree: true
  summary: Draw and model real buildings while taking the first architecture degree.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0534-v1-1

- reference: ST0536
  title: Chartered town planner
  sector: construction
  art: world_map
  level: 7
  duration_months: 60
  includes_degree: true
  summary: Qualify to guide how towns and countryside are developed.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0536-v1-0

- reference: ST0736
  title: Construction plant operative
  sector: construction
  art: construction
  level: 2
  duration_months: 15
  includes_degree: false
  summary: Drive and look after diggers, dumpers and rollers.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0736-v1-2

- reference: ST0821
  title: Thatcher
  sector: construction
  art: house
  level: 2
  duration_months: 24
  includes_degree: false
  summary: Roof buildings with reed and straw, using traditional tools.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0821-v1-0

- reference: ST0936
  title: Town planning assistant
  sector: construction
  art: world_map
  level: 4
  duration_months: 24
  includes_degree: false
  summary: Check planning applications and answer the public’s questions.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0936-v1-0

- reference: ST1017
  title: Domestic electrician
  sector: construction
  art: light_bulb
  level: 3
  duration_months: 36
  includes_degree: false
  summary: Wire and test homes, including car chargers and other new technology.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1017-v2-0

- reference: ST1334
  title: Craft bricklayer
  sector: construction
  art: brick
  level: 3
  duration_months: 18
  includes_degree: false
  summary: Progress to arches, curves and decorative brickwork.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1334-v1-2

- reference: ST1358
  title: Craft painter and decorator
  sector: construction
  art: paintbrush
  level: 3
  duration_months: 18
  includes_degree: false
  summary: Progress to specialist wallcoverings and decorative finishes.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1358-v1-2

- reference: ST1385
  title: Craft plasterer
  sector: construction
  art: bucket
  level: 3
  duration_months: 18
  includes_degree: false
  summary: Progress to complex plastering, such as curves and ornamental work.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1385-v1-0
