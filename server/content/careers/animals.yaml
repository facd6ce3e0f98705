- id: vet
  title: Vet
  alternative_titles: [Veterinary surgeon, Veterinarian, Animal doctor]
  sector: animals
  art: dog
  summary: Diagnose and treat patients who cannot tell you what is wrong.
  soc_code: '2240'
  pay:
    measure: median
    median: 51058
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Veterinarians
  hours:
    low: 40
    high: 45
    pattern: Long days, with nights and weekends on call
    source: National Careers Service
    year: 2020
  day:
    - time: '08:30'
      text: Vaccinate a puppy and examine a rabbit that has stopped eating.
    - time: '11:00'
      text: Operate to remove a sock from a Labrador.
    - time: '15:00'
      text: Go through treatments and their costs with a worried owner.
    - time: '17:30'
      text: Help a family to say goodbye to their old cat.
  skills: [problem_solving, empathy, resilience]
  school_subjects: [Biology, Chemistry, Maths]
  routes:
    - kind: university
      detail: A veterinary degree takes five or six years and needs high science grades.
    - kind: work
      detail: Vet schools expect some work experience with animals before you apply.
  similar_career_ids: [veterinary-nurse, zoologist, doctor]
  interests:
    realistic: 5.98
    investigative: 5.98
    artistic: 1.0
    social: 3.45
    enterprising: 1.7
    conventional: 3.47
    onet_code: '29-1131.00'
  course_subject_codes: [CAH05-01-01]
  course_title_phrases: [veterinary medicine, veterinary science, veterinary gateway]
  apprenticeship_references: []

- id: veterinary-nurse
  title: Veterinary nurse
  alternative_titles: [Vet nurse]
  sector: animals
  art: cat
  summary: Nurse sick and injured animals back to health.
  soc_code: '3240'
  pay:
    measure: starter_to_experienced
    low: 24000
    high: 32000
    source: National Careers Service
    year: 2026
  hours:
    low: 35
    high: 40
    pattern: Shifts, including weekends
    source: National Careers Service
    year: 2026
  day:
    - time: '08:00'
      text: Feed, clean and medicate the overnight patients.
    - time: '10:00'
      text: Monitor a cat’s heart and breathing under anaesthetic.
    - time: '14:00'
      text: Take blood from a wriggling spaniel.
    - time: '16:30'
      text: Show an owner how to give a tablet and keep all her fingers.
  skills: [empathy, teamwork, resilience]
  school_subjects: [Biology, Chemistry]
  routes:
    - kind: apprenticeship
      detail: The veterinary nurse apprenticeship is based in a training practice.
    - kind: university
      detail: A veterinary nursing degree also lets you register.
  similar_career_ids: [vet, animal-care-worker, nurse]
  interests:
    realistic: 6.71
    investigative: 5.26
    artistic: 1.0
    social: 3.02
    enterprising: 1.0
    conventional: 4.56
    onet_code: '29-2056.00'
  course_subject_codes: [CAH05-01-02, CAH06-01-01]
  course_title_phrases: [veterinary nursing]
  apprenticeship_references: [ST0343]

- id: zookeeper
  title: Zookeeper
  alternative_titles: [Animal keeper, Aquarist]
  sector: animals
  art: giraffe
  summary: Care for wild animals and help rare species to survive.
  soc_code: '6129'
  pay:
    measure: middle_half
    low: 22826
    high: 27865
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Animal care services occupations n.e.c
  hours:
    low: 37
    high: 40
    pattern: Early starts, every day of the year on a rota
    source: National Careers Service
    year: 2020
  day:
    - time: '07:30'
      text: Count your animals and check every lock.
    - time: '09:00'
      text: Shovel and scrub, which is much of the job.
    - time: '12:00'
      text: Hide food in puzzles to keep the lemurs busy.
    - time: '15:00'
      text: Train a giraffe to offer its hoof for a check-up.
  skills: [resilience, empathy, teamwork]
  school_subjects: [Biology, Geography]
  routes:
    - kind: apprenticeship
      detail: Zoos offer the keeper and aquarist apprenticeship, and competition is strong.
    - kind: college
      detail: Take an animal management course and volunteer wherever you can.
  similar_career_ids: [zoologist, animal-care-worker, veterinary-nurse]
  interests:
    realistic: 6.17
    investigative: 2.75
    artistic: 1.63
    social: 3.75
    enterprising: 1.52
    conventional: 3.25
    onet_code: '39-2021.00'
  course_subject_codes: [CAH06-01-01, CAH03-01-06]
  course_title_phrases: [zoo, zoology, animal management, animal behaviour, animal science, animal welfare]
  apprenticeship_references: [ST0789]

- id: zoologist
  title: Zoologist
  alternative_titles: [Wildlife biologist, Animal scientist]
  sector: animals
  art: elephant
  summary: Research how animals live, behave and evolve.
  soc_code: '2112'
  pay:
    measure: median
    median: 45382
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Biological scientists
  hours:
    pattern: Field seasons, and months at a desk
  day:
    - time: '05:00'
      text: Check the traps and fit a pine marten with a tracking collar.
    - time: '10:00'
      text: Sort through 3,000 camera pictures, mostly of sheep.
    - time: '14:00'
      text: Map how far the animals roam.
    - time: '16:30'
      text: Write up what it means for where new woodland should go.
  skills: [problem_solving, resilience, communication]
  school_subjects: [Biology, Maths, Geography]
  routes:
    - kind: university
      detail: A zoology or biology degree is often followed by a master’s or PhD.
    - kind: work
      detail: Seasonal field assistant jobs build the skills that researchers want.
  similar_career_ids: [marine-biologist, ecologist, zookeeper]
  interests:
    realistic: 5.43
    investigative: 6.99
    artistic: 2.31
    social: 2.55
    enterprising: 2.33
    conventional: 3.7
    onet_code: '19-1023.00'
  course_subject_codes: [CAH03-01-06]
  apprenticeship_references: []

- id: dog-groomer
  title: Dog groomer
  alternative_titles: [Pet groomer]
  sector: animals
  art: poodle
  summary: Wash, clip and style dogs, including those who would rather you did not.
  soc_code: '6129'
  pay:
    measure: middle_half
    low: 22826
    high: 27865
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Animal care services occupations n.e.c
  hours:
    low: 38
    high: 40
    pattern: Daytime and Saturdays
    source: National Careers Service
    year: 2020
  day:
    - time: '08:30'
      text: Let a nervous puppy sniff the dryer before you switch it on.
    - time: '10:30'
      text: Work the knots out of a muddy cockapoo.
    - time: '13:30'
      text: Scissor a poodle into shape.
    - time: '16:00'
      text: Tell an owner about a lump that a vet should see.
  skills: [empathy, creativity, communication]
  school_subjects: [Biology, Art and design, Business]
  routes:
    - kind: apprenticeship
      detail: The dog groomer apprenticeship is taken in a salon.
    - kind: college
      detail: Grooming diplomas are taught at colleges and private schools.
  similar_career_ids: [animal-care-worker, hairdresser, assistance-dog-trainer]
  interests:
    realistic: 6.17
    investigative: 2.75
    artistic: 1.63
    social: 3.75
    enterprising: 1.52
    conventional: 3.25
    onet_code: '39-2021.00'
  course_subject_codes: []
  apprenticeship_references: [ST0943]

- id: animal-care-worker
  title: Animal care worker
  alternative_titles: [Kennel worker, Animal rescue worker]
  sector: animals
  art: rabbit
  summary: Look after rescued and boarded animals, and help them to find homes.
  soc_code: '6129'
  pay:
    measure: middle_half
    low: 22826
    high: 27865
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Animal care services occupations n.e.c
  hours:
    low: 38
    high: 40
    pattern: Shifts, including weekends and holidays
    source: National Careers Service
    year: 2020
  day:
    - time: '07:30'
      text: Clean 20 kennels and measure out 20 breakfasts.
    - time: '10:30'
      text: Sit quietly with a dog who is scared of people.
    - time: '13:30'
      text: Bottle-feed a litter of kittens.
    - time: '15:30'
      text: Match a family with the right pet, which is not the one they came for.
  skills: [empathy, resilience, teamwork]
  school_subjects: [Biology, English]
  routes:
    - kind: apprenticeship
      detail: The animal care and welfare assistant apprenticeship is at level 2.
    - kind: work
      detail: Rescue centres often hire from among their volunteers.
  similar_career_ids: [veterinary-nurse, zookeeper, dog-groomer]
  interests:
    realistic: 6.17
    investigative: 2.75
    artistic: 1.63
    social: 3.75
    enterprising: 1.52
    conventional: 3.25
    onet_code: '39-2021.00'
  course_subject_codes: [CAH06-01-01]
  course_title_phrases: [animal management, animal welfare, animal science]
  apprenticeship_references: [ST0397, ST1359]

- id: assistance-dog-trainer
  title: Assistance dog trainer
  alternative_titles: [Guide dog trainer, Dog handler]
  sector: animals
  art: guide_dog
  summary: Train dogs to give disabled people more independence.
  soc_code: '6129'
  pay:
    measure: middle_half
    low: 22826
    high: 27865
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Animal care services occupations n.e.c
  hours:
    low: 38
    high: 40
    pattern: Weekdays, with a lot of walking
    source: National Careers Service
    year: 2020
  day:
    - time: '08:30'
      text: Reward a young Labrador each time she stops at a kerb.
    - time: '11:00'
      text: Practise on buses and in a busy shopping centre.
    - time: '14:00'
      text: Teach her new owner the commands on his own route to work.
    - time: '16:30'
      text: Record each dog’s progress.
  skills: [empathy, communication, resilience]
  school_subjects: [Biology, Psychology]
  routes:
    - kind: work
      detail: Charities train their own staff and look for experience with both dogs and people.
    - kind: apprenticeship
      detail: The animal training instructor apprenticeship is at level 4.
  similar_career_ids: [animal-care-worker, occupational-therapist, dog-groomer]
  interests:
    realistic: 6.52
    investigative: 2.3
    artistic: 1.76
    social: 3.61
    enterprising: 2.08
    conventional: 2.97
    onet_code: '39-2011.00'
  course_subject_codes: [CAH06-01-01]
  course_title_phrases: [canine, animal behaviour]
  apprenticeship_references: [ST0398]

- id: horse-groom
  title: Horse groom
  alternative_titles: [Stable hand, Equine groom]
  sector: animals
  art: horse
  summary: Keep horses fit, healthy and ready to ride.
  soc_code: '6129'
  pay:
    measure: middle_half
    low: 22826
    high: 27865
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Animal care services occupations n.e.c
  hours:
    low: 38
    high: 40
    pattern: Early mornings and weekends, sometimes living in
    source: National Careers Service
    year: 2020
  day:
    - time: '06:30'
      text: Feed, water and muck out six stables.
    - time: '09:00'
      text: Exercise a young mare in the arena.
    - time: '12:30'
      text: Feel heat in a leg and call the vet.
    - time: '16:00'
      text: Clean the tack and pack the lorry for tomorrow’s show.
  skills: [resilience, empathy, teamwork]
  school_subjects: [Biology, PE]
  routes:
    - kind: apprenticeship
      detail: Riding schools and racing yards take equine groom apprentices.
    - kind: college
      detail: Equine care courses include daily yard duties.
  similar_career_ids: [animal-care-worker, farmer, veterinary-nurse]
  interests:
    realistic: 6.17
    investigative: 2.75
    artistic: 1.63
    social: 3.75
    enterprising: 1.52
    conventional: 3.25
    onet_code: '39-2021.00'
  course_subject_codes: [CAH06-01-01]
  course_title_phrases: [equine]
  apprenticeship_references: [ST0166, ST0167]
