- reference: FA0006
  title: Engineering and manufacturing (foundation)
  sector: engineering
  art: nut_and_bolt
  level: 2
  duration_months: 8
  includes_degree: false
  summary: Find your feet in a workshop or factory, using tools and machines safely.
  url: https://skillsengland.education.gov.uk/foundation-apprenticeships/FA0006-v1-0

- reference: ST0010
  title: Aerospace engineer
  sector: engineering
  art: small_airplane
  level: 6
  duration_months: 48
  includes_degree: true
  summary: Design and test parts for aircraft while you study for a degree.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0010-v1-1

- reference: ST0024
  title: Electrical and electronic engineer
  sector: engineering
  art: high_voltage
  level: 6
  duration_months: 42
  includes_degree: true
  summary: Develop the circuits and power systems that go into new products.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0024-v1-3

- reference: ST0025
  title: Manufacturing engineer
  sector: engineering
  art: gear
  level: 6
  duration_months: 42
  includes_degree: true
  summary: Work out how a factory can make something well, quickly and with little waste.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0025-v1-2

- reference: ST0027
  title: Product design and development engineer
  sector: engineering
  art: gear
  level: 6
  duration_months: 42
  includes_degree: true
  summary: Take a product from sketch to prototype to a tested design.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0027-v1-1

- reference: ST0091
  title: Civil engineering technician
  sector: engineering
  art: bridge_at_night
  level: 3
  duration_months: 36
  includes_degree: false
  summary: Survey sites and prepare drawings for roads, railways and drains.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0091-v1-1

- reference: ST0151
  title: Embedded electronic systems design and development engineer
  sector: engineering
  art: battery
  level: 6
  duration_months: 36
  includes_degree: true
  summary: Design the tiny computers hidden in cars and gadgets, and write their code.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0151-v1-3

- reference: ST0163
  title: Project controls technician
  sector: engineering
  art: spiral_calendar
  level: 3
  duration_months: 36
  includes_degree: false
  summary: Track the time and money on big engineering projects, and warn of slips.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0163-v1-0

- reference: ST0164
  title: Engineering design technician
  sector: engineering
  art: triangular_ruler
  level: 3
  duration_months: 42
  includes_degree: false
  summary: Use design software to produce the drawings that engineers build from.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0164-v1-2

- reference: ST0195
  title: Food and drink maintenance engineer
  sector: engineering
  art: wrench
  level: 3
  duration_months: 42
  includes_degree: false
  summary: Fix and improve the machines that make and pack what we eat.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0195-v1-1

- reference: ST0266
  title: Digital engineering technician
  sector: engineering
  art: triangular_ruler
  level: 3
  duration_months: 36
  includes_degree: false
  summary: Build and manage the 3D computer models used on construction projects.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0266-v1-1

- reference: ST0349
  title: Welder
  sector: engineering
  art: woman_factory_worker_medium_skin_tone
  level: 2
  duration_months: 18
  includes_degree: false
  summary: Learn to join metal with welds that pass inspection.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0349-v2-0

- reference: ST0364
  title: Marine engineer
  sector: engineering
  art: ship
  level: 3
  duration_months: 42
  includes_degree: false
  summary: Fit and repair the engines and systems on boats.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0364-v1-1

- reference: ST0417
  title: Civil engineer
  sector: engineering
  art: bridge_at_night
  level: 6
  duration_months: 60
  includes_degree: true
  summary: Design and deliver roads, bridges or flood defences on the way to a degree.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0417-v1-1

- reference: ST0473
  title: Science industry process and plant engineer
  sector: engineering
  art: alembic
  level: 6
  duration_months: 60
  includes_degree: true
  summary: Design and improve the plants that make chemicals and medicines.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0473-v1-1

- reference: ST0475
  title: Electrical power networks engineer
  sector: engineering
  art: high_voltage
  level: 4
  duration_months: 30
  includes_degree: false
  summary: Help to plan, control and maintain the electricity grid.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0475-v1-0

- reference: ST0588
  title: Propulsion technician
  sector: engineering
  art: racing_car
  level: 4
  duration_months: 42
  includes_degree: false
  summary: Build and test engines and electric drives.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0588-v1-0

- reference: ST0607
  title: Metal fabricator
  sector: engineering
  art: woman_factory_worker_medium_skin_tone
  level: 3
  duration_months: 42
  includes_degree: false
  summary: Cut, bend and assemble metal into finished structures.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0607-v1-3

- reference: ST0662
  title: Automation and controls engineering technician
  sector: engineering
  art: mechanical_arm
  level: 4
  duration_months: 48
  includes_degree: false
  summary: Program and maintain the controls behind automated production lines.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0662-v1-1

- reference: ST0672
  title: Electro-mechanical engineer
  sector: engineering
  art: gear
  level: 6
  duration_months: 60
  includes_degree: false
  summary: Engineer machines in which electronics and moving parts work together.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0672-v1-0

- reference: ST0851
  title: Pipe welder
  sector: engineering
  art: woman_factory_worker_medium_skin_tone
  level: 3
  duration_months: 48
  includes_degree: false
  summary: Specialise in welding pipes that must never leak.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0851-v1-2

- reference: ST0856
  title: Space systems engineer
  sector: engineering
  art: rocket
  level: 6
  duration_months: 48
  includes_degree: true
  summary: Help to design, build and test spacecraft while earning a degree.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0856-v1-1

- reference: ST0950
  title: Healthcare engineering specialist technician
  sector: engineering
  art: mechanical_leg
  level: 3
  duration_months: 48
  includes_degree: false
  summary: Maintain the medical devices or building systems that a hospital relies on.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0950-v1-0

- reference: ST1305
  title: Machining technician
  sector: engineering
  art: nut_and_bolt
  level: 3
  duration_months: 42
  includes_degree: false
  summary: Set up and run machines that cut precision parts.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1305-v1-5

- reference: ST1313
  title: Aerospace engineering technician
  sector: engineering
  art: small_airplane
  level: 3
  duration_months: 48
  includes_degree: false
  summary: Build, fit and test the parts that go into aircraft.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1313-v1-1

- reference: ST1317
  title: Robotics engineer
  sector: engineering
  art: mechanical_arm
  level: 6
  duration_months: 48
  includes_degree: true
  summary: Design and program robots on the way to an engineering degree.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1317-v1-2

- reference: ST1326
  title: Mechatronics maintenance technician
  sector: engineering
  art: wrench
  level: 3
  duration_months: 42
  includes_degree: false
  summary: Repair automated machines that mix mechanics, electrics and software.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1326-v1-0

- reference: ST1402
  title: Maritime mechanical fitter
  sector: engineering
  art: ship
  level: 3
  duration_months: 42
  includes_degree: false
  summary: Make and install the machinery inside ships and submarines.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1402-v1-2

- reference: ST1426
  title: 'Engineering maintenance technician: single discipline'
  sector: engineering
  art: wind_face
  level: 3
  duration_months: 42
  includes_degree: false
  summary: Specialise in mechanical, electrical or instrument repairs on industrial equipment.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1426-v1-0

- reference: ST1443
  title: 'Engineering maintenance technician: dual discipline'
  sector: engineering
  art: wind_face
  level: 3
  duration_months: 48
  includes_degree: false
  summary: Learn two maintenance trades together, such as electrical and mechanical.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1443-v1-0
