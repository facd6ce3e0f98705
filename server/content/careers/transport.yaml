- id: pilot
  title: Pilot
  alternative_titles: [Airline pilot, First officer, Captain]
  sector: transport
  art: woman_pilot_medium_skin_tone
  summary: Fly passengers and cargo safely, and be ready for the rare day when something goes wrong.
  soc_code: '3511'
  pay:
    measure: median
    median: 82746
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Aircraft pilots and air traffic controllers
  hours:
    low: 39
    high: 41
    pattern: Early, late and overnight flights, with nights away
    source: National Careers Service
    year: 2020
  day:
    - time: '05:00'
      text: Study the weather and decide how much fuel to carry.
    - time: '06:15'
      text: Walk round the aircraft, then run the checklists with the other pilot.
    - time: '08:30'
      text: Ask for a new heading to avoid a thunderstorm.
    - time: '13:40'
      text: Land back home in a gusty crosswind.
  skills: [leadership, resilience, problem_solving]
  school_subjects: [Maths, Physics, Geography]
  routes:
    - kind: training
      detail: Flight school takes about two years and is very expensive, so pass the medical first. A few airlines fund places.
    - kind: work
      detail: The RAF and Royal Navy train their own pilots in return for years of service.
  similar_career_ids: [air-traffic-controller, cabin-crew, aerospace-engineer]
  interests:
    realistic: 4.74
    investigative: 3.15
    artistic: 1.44
    social: 2.5
    enterprising: 3.81
    conventional: 4.7
    onet_code: '53-2011.00'
  course_subject_codes: [CAH10-01-04, CAH17-01-06]
  course_title_phrases: [pilot]
  apprenticeship_references: []

- id: air-traffic-controller
  title: Air traffic controller
  alternative_titles: [ATC]
  sector: transport
  art: airplane_departure
  summary: Keep aircraft safely apart by solving a moving 3D puzzle.
  soc_code: '3511'
  pay:
    measure: median
    median: 82746
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Aircraft pilots and air traffic controllers
  hours:
    low: 45
    high: 47
    pattern: Shifts, with frequent required breaks
    source: National Careers Service
    year: 2020
  day:
    - time: '06:30'
      text: Plug in and take over a sky that is already busy.
    - time: '07:30'
      text: Line up nine arrivals, each a few miles apart.
    - time: '09:00'
      text: Take a break, because concentration has limits.
    - time: '11:45'
      text: Clear a path for a flight with a sick passenger.
  skills: [resilience, problem_solving, communication]
  school_subjects: [Maths, Physics, Geography]
  routes:
    - kind: training
      detail: You can apply for paid training at 18. The aptitude tests matter more than a degree.
    - kind: apprenticeship
      detail: There is also a level 5 air traffic controller apprenticeship.
  similar_career_ids: [pilot, coastguard-officer, meteorologist]
  interests:
    realistic: 4.55
    investigative: 2.45
    artistic: 1.0
    social: 2.68
    enterprising: 4.29
    conventional: 4.99
    onet_code: '53-2021.00'
  course_subject_codes: []
  apprenticeship_references: [ST0595]

- id: cabin-crew
  title: Cabin crew
  alternative_titles: [Flight attendant, Air steward]
  sector: transport
  art: seat
  summary: Keep passengers safe and comfortable, ten kilometres up.
  soc_code: '6213'
  pay:
    measure: median
    median: 28738
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Air travel assistants
  hours:
    low: 30
    high: 40
    pattern: Irregular shifts and nights away
    source: National Careers Service
    year: 2020
  day:
    - time: '04:45'
      text: Answer a safety question at the crew briefing.
    - time: '06:00'
      text: Check the doors and the emergency equipment.
    - time: '08:00'
      text: Serve 180 people, and give oxygen to one who feels faint.
    - time: '10:30'
      text: Turn the cabin round in 25 minutes for the flight home.
  skills: [communication, teamwork, empathy]
  school_subjects: [Languages, English, Geography]
  routes:
    - kind: work
      detail: Airlines recruit from 18 and want customer service experience. You must be able to swim.
    - kind: apprenticeship
      detail: Some train new crew through the cabin crew apprenticeship.
  similar_career_ids: [pilot, travel-agent, waiter]
  interests:
    realistic: 4.04
    investigative: 2.04
    artistic: 1.27
    social: 4.19
    enterprising: 3.63
    conventional: 4.41
    onet_code: '53-2031.00'
  course_subject_codes: [CAH17-01-06]
  course_title_phrases: [tourism, airline, aviation]
  apprenticeship_references: [ST0558]

- id: aircraft-engineer
  title: Aircraft engineer
  alternative_titles: [Aircraft mechanic, Aircraft maintenance technician]
  sector: transport
  art: airplane
  summary: Inspect and repair aircraft, and sign to say that they are fit to fly.
  soc_code: '5234'
  pay:
    measure: median
    median: 45779
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Aircraft maintenance and related trades
  hours:
    low: 40
    high: 42
    pattern: Shifts, often overnight
    source: National Careers Service
    year: 2020
  day:
    - time: '19:00'
      text: Read the faults that today’s pilots reported.
    - time: '21:00'
      text: Steer a tiny camera through an engine, looking for cracks.
    - time: '01:00'
      text: Change a wheel and brake, following the manual step by step.
    - time: '05:00'
      text: Count every tool back in and sign the log.
  skills: [problem_solving, teamwork, resilience]
  school_subjects: [Physics, Maths, Design and technology]
  routes:
    - kind: apprenticeship
      detail: Airlines, repair firms and the RAF offer aircraft maintenance apprenticeships.
    - kind: training
      detail: A licence to certify work needs exams and several years of experience.
  similar_career_ids: [aerospace-engineer, motor-mechanic, pilot]
  interests:
    realistic: 6.7
    investigative: 3.81
    artistic: 1.0
    social: 1.31
    enterprising: 1.84
    conventional: 4.7
    onet_code: '49-3011.00'
  course_subject_codes: [CAH10-01-04]
  course_title_phrases: [aircraft]
  apprenticeship_references: [ST0014]

- id: train-driver
  title: Train driver
  alternative_titles: [Tram driver, Tube driver]
  sector: transport
  art: high_speed_train
  summary: Drive hundreds of people at high speed, with total concentration.
  soc_code: '8231'
  pay:
    measure: middle_half
    low: 68924
    high: 83129
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Train and tram drivers
  hours:
    low: 35
    high: 40
    pattern: Shifts that can start before dawn
    source: National Careers Service
    year: 2020
  day:
    - time: '04:50'
      text: Read today’s speed restrictions and test the brakes.
    - time: '06:30'
      text: Start slowing more than a mile before the station.
    - time: '10:00'
      text: Report a branch near the line to the signaller.
    - time: '12:30'
      text: Hand the train to the next driver, on time.
  skills: [resilience, problem_solving, communication]
  school_subjects: [Maths, English, Physics]
  routes:
    - kind: training
      detail: Train companies test your attention and reactions, then pay you through a year or more of training.
    - kind: work
      detail: Many drivers first work as conductors or on stations.
  similar_career_ids: [bus-driver, rail-engineering-technician, pilot]
  interests:
    realistic: 7.0
    investigative: 3.49
    artistic: 1.0
    social: 1.85
    enterprising: 1.89
    conventional: 4.65
    onet_code: '53-4011.00'
  course_subject_codes: []
  apprenticeship_references: [FA0010]

- id: rail-engineering-technician
  title: Rail engineering technician
  alternative_titles: [Railway engineer, Signalling technician]
  sector: transport
  art: railway_track
  summary: Look after the track, signals and trains that keep the railway moving.
  soc_code: '3113'
  pay:
    measure: middle_half
    low: 35086
    high: 55963
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Engineering technicians
  hours:
    low: 45
    high: 47
    pattern: Many nights and weekends
    source: National Careers Service
    year: 2020
  day:
    - time: '22:30'
      text: Get the safety briefing and wait for the line to close.
    - time: '00:30'
      text: Replace the motor that moves a set of points.
    - time: '03:00'
      text: Test it with the signaller from every direction.
    - time: '05:00'
      text: Hand the railway back before the first train.
  skills: [teamwork, problem_solving, resilience]
  school_subjects: [Physics, Maths, Design and technology]
  routes:
    - kind: apprenticeship
      detail: Rail employers run large apprenticeship schemes from level 2 to level 4.
    - kind: college
      detail: An electrical or mechanical engineering course helps you to apply.
  similar_career_ids: [train-driver, maintenance-technician, civil-engineer]
  interests:
    realistic: 6.49
    investigative: 2.64
    artistic: 1.0
    social: 1.19
    enterprising: 1.01
    conventional: 4.46
    onet_code: '49-9097.00'
  course_subject_codes: [CAH10-01]
  course_title_phrases: [rail, railway]
  apprenticeship_references: [ST0318, ST0317, FA0010]

- id: bus-driver
  title: Bus driver
  alternative_titles: [Coach driver]
  sector: transport
  art: bus
  summary: Get a town to school, to work and home again.
  soc_code: '8212'
  pay:
    measure: middle_half
    low: 30889
    high: 43855
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Bus and coach drivers
  hours:
    pattern: Early, late and weekend shifts
  day:
    - time: '05:40'
      text: Check the lights, tyres and ramp at the depot.
    - time: '08:00'
      text: Ease twelve metres of bus through school traffic.
    - time: '11:00'
      text: Wait until an older passenger is seated before pulling away.
    - time: '13:30'
      text: Follow a diversion and explain it to everyone on board.
  skills: [communication, resilience, empathy]
  school_subjects: [English, Maths]
  routes:
    - kind: work
      detail: With a car licence, you can join a bus company that pays for your training.
    - kind: apprenticeship
      detail: The passenger transport driver apprenticeship includes the bus licence.
  similar_career_ids: [train-driver, hgv-driver, tour-guide]
  interests:
    realistic: 5.95
    investigative: 1.0
    artistic: 1.0
    social: 3.6
    enterprising: 2.81
    conventional: 4.7
    onet_code: '53-3052.00'
  course_subject_codes: []
  apprenticeship_references: [ST0338]

- id: hgv-driver
  title: HGV driver
  alternative_titles: [Lorry driver, Truck driver]
  sector: transport
  art: articulated_lorry
  summary: Move the food, fuel and parcels that the country runs on.
  soc_code: '8211'
  pay:
    measure: starter_to_experienced
    low: 27000
    high: 47000
    source: National Careers Service
    year: 2026
  hours:
    low: 38
    high: 52
    pattern: Long days with legal rest breaks, and some nights away
    source: National Careers Service
    year: 2026
  day:
    - time: '05:00'
      text: Check that the load is strapped down and the trailer is sound.
    - time: '08:00'
      text: Take a route that avoids a low bridge.
    - time: '11:00'
      text: Reverse 44 tonnes into a bay with little room to spare.
    - time: '15:30'
      text: Park up, because your driving hours are nearly used.
  skills: [resilience, problem_solving, communication]
  school_subjects: [Geography, Maths]
  routes:
    - kind: apprenticeship
      detail: The large goods vehicle apprenticeship pays for your licence.
    - kind: training
      detail: From 18, with a car licence, you can take lorry lessons and the professional driver tests.
  similar_career_ids: [bus-driver, warehouse-worker, plant-operator]
  interests:
    realistic: 7.0
    investigative: 1.92
    artistic: 1.0
    social: 1.33
    enterprising: 1.3
    conventional: 4.1
    onet_code: '53-3032.00'
  course_subject_codes: []
  apprenticeship_references: [ST0257, ST1025]

- id: motor-mechanic
  title: Motor mechanic
  alternative_titles: [Car mechanic, Vehicle technician]
  sector: transport
  art: woman_mechanic_light_skin_tone
  summary: Find out what is wrong with a car and put it right.
  soc_code: '5231'
  pay:
    measure: middle_half
    low: 30000
    high: 44594
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Vehicle technicians, mechanics and electricians
  hours:
    low: 38
    high: 45
    pattern: Garage hours, with some Saturdays
    source: National Careers Service
    year: 2020
  day:
    - time: '08:00'
      text: Raise a hatchback on the ramp and change its brakes.
    - time: '10:30'
      text: Track a strange rattle on a test drive.
    - time: '13:30'
      text: Make an electric car’s high-voltage system safe before touching it.
    - time: '16:00'
      text: Show a customer the worn part and explain the bill.
  skills: [problem_solving, communication, resilience]
  school_subjects: [Design and technology, Physics, Maths]
  routes:
    - kind: apprenticeship
      detail: The motor vehicle technician apprenticeship takes about three years.
    - kind: college
      detail: College courses in vehicle maintenance have their own workshops.
  similar_career_ids: [aircraft-engineer, motorsport-engineer, maintenance-technician]
  interests:
    realistic: 7.0
    investigative: 3.58
    artistic: 1.0
    social: 1.45
    enterprising: 1.6
    conventional: 4.31
    onet_code: '49-3023.00'
  course_subject_codes: []
  apprenticeship_references: [ST0033, ST0499, ST0068]

- id: deck-officer
  title: Deck officer
  alternative_titles: [Ship’s captain, Merchant Navy officer]
  sector: transport
  art: passenger_ship
  summary: Navigate ferries, cruise liners and cargo ships across the world.
  soc_code: '3512'
  pay:
    measure: varies
  hours:
    pattern: Weeks or months at sea, then long leave
  day:
    - time: '04:00'
      text: Take the watch and alter course for a fishing fleet.
    - time: '09:00'
      text: Inspect the lifeboats with the crew.
    - time: '13:00'
      text: Plan the loading so that the ship stays balanced.
    - time: '17:00'
      text: Stand at the bow, in charge of the ropes, as you come into port.
  skills: [leadership, resilience, problem_solving]
  school_subjects: [Maths, Physics, Geography]
  routes:
    - kind: training
      detail: Shipping companies sponsor three-year cadetships, split between college and sea.
    - kind: apprenticeship
      detail: You can start as a deck rating apprentice and take officer exams later.
  similar_career_ids: [royal-navy-officer, marine-engineer, coastguard-officer]
  interests:
    realistic: 5.61
    investigative: 2.64
    artistic: 1.0
    social: 1.88
    enterprising: 4.22
    conventional: 4.56
    onet_code: '53-5021.00'
  course_subject_codes: [CAH10-03-04, CAH26-01-06, CAH10-01]
  course_title_phrases: [nautical, navigation]
  apprenticeship_references: [ST0842, ST0274]

- id: supply-chain-manager
  title: Supply chain manager
  alternative_titles: [Logistics manager]
  sector: transport
  art: link
  summary: Get goods from where they are made to where they are needed, just in time.
  soc_code: '1243'
  pay:
    measure: starter_to_experienced
    low: 28000
    high: 50000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 42
    pattern: Office hours, with urgent calls
    source: National Careers Service
    year: 2026
  day:
    - time: '08:00'
      text: Learn that a storm has delayed a ship full of parts.
    - time: '10:00'
      text: Decide which to fly in and which can wait.
    - time: '13:30'
      text: Forecast how much stock Christmas will need.
    - time: '16:00'
      text: Redraw the delivery routes so that fewer lorries run empty.
  skills: [problem_solving, leadership, communication]
  school_subjects: [Business, Geography, Maths]
  routes:
    - kind: university
      detail: Logistics, business and geography degrees lead to graduate schemes.
    - kind: apprenticeship
      detail: There is a supply chain leadership degree apprenticeship.
  similar_career_ids: [warehouse-worker, retail-buyer, project-manager]
  interests:
    realistic: 3.39
    investigative: 2.46
    artistic: 1.0
    social: 2.04
    enterprising: 6.24
    conventional: 5.25
    onet_code: '11-3071.04'
  course_subject_codes: [CAH17-01, CAH10-03-06]
  course_title_phrases: [supply chain, logistics]
  apprenticeship_references: [ST0548, ST0313]

- id: warehouse-worker
  title: Warehouse worker
  alternative_titles: [Warehouse operative, Picker, Forklift driver]
  sector: transport
  art: package
  summary: Receive, store and send out the things that people order.
  soc_code: '9252'
  pay:
    measure: starter_to_experienced
    low: 21000
    high: 30000
    source: National Careers Service
    year: 2026
  hours:
    low: 40
    high: 48
    pattern: Day or night shifts
    source: National Careers Service
    year: 2026
  day:
    - time: '06:00'
      text: Unload a lorry and note two damaged boxes.
    - time: '08:30'
      text: Follow your scanner along the aisles, picking orders.
    - time: '11:30'
      text: Lift a pallet to the top rack with the forklift.
    - time: '13:30'
      text: Load the vans so that the first delivery is nearest the door.
  skills: [teamwork, resilience, problem_solving]
  school_subjects: [Maths, PE]
  routes:
    - kind: work
      detail: Most warehouses need no qualifications and train you in the first week.
    - kind: apprenticeship
      detail: The warehouse operative apprenticeship can include forklift training.
  similar_career_ids: [hgv-driver, supply-chain-manager, sales-assistant]
  interests:
    realistic: 4.79
    investigative: 1.0
    artistic: 1.0
    social: 1.88
    enterprising: 3.29
    conventional: 6.25
    onet_code: '53-7065.00'
  course_subject_codes: []
  apprenticeship_references: [ST0259]
