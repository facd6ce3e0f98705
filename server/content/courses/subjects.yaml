# Subjects in plain words. Codes are HESA's Common Aggregation Hierarchy (CAH 1.3.4, CC BY 4.0):
# level 2 for a subject, level 3 for a specialism. `school_subjects` are words in a student's
# subjects that lead to this one in the strongest fits; the longest match wins.
- code: CAH01-01
  name: Medicine and dentistry
  art: stethoscope
  school_subjects: []
  specialisms:
    CAH01-01-01: Medical sciences
    CAH01-01-02: Medicine
    CAH01-01-03: Medical specialisms
    CAH01-01-04: Dentistry
- code: CAH02-02
  name: Pharmacy and medicines
  art: pill
  school_subjects: []
  specialisms:
    CAH02-02-01: Pharmacology
    CAH02-02-02: Toxicology
    CAH02-02-03: Pharmacy
- code: CAH02-04
  name: Nursing and midwifery
  art: man_health_worker_medium_skin_tone
  school_subjects: [Health]
  specialisms:
    CAH02-04-01: Nursing
    CAH02-04-02: Adult nursing
    CAH02-04-03: Community nursing
    CAH02-04-04: Midwifery
    CAH02-04-05: Children's nursing
    CAH02-04-06: Dental nursing
    CAH02-04-07: Mental health nursing
    CAH02-04-08: Learning disabilities nursing
    CAH02-04-09: Specialist nursing
- code: CAH02-05
  name: Medical science
  art: microscope
  school_subjects: [Human Biology]
  specialisms:
    CAH02-05-01: Medical technology
    CAH02-05-02: Healthcare science
    CAH02-05-03: Biomedical sciences
    CAH02-05-04: The human body and disease
- code: CAH02-06
  name: Health and therapy
  art: adhesive_bandage
  school_subjects: []
  specialisms:
    CAH02-06-01: Health sciences
    CAH02-06-02: Nutrition and dietetics
    CAH02-06-03: Eye care
    CAH02-06-04: Environmental and public health
    CAH02-06-05: Physiotherapy
    CAH02-06-06: Complementary medicine
    CAH02-06-07: Counselling and occupational therapy
- code: CAH03-01
  name: Biology
  art: dna
  school_subjects: [Biology]
  specialisms:
    CAH03-01-01: Biosciences
    CAH03-01-02: Biology
    CAH03-01-03: Ecology
    CAH03-01-04: Microbiology
    CAH03-01-05: Plant sciences
    CAH03-01-06: Zoology
    CAH03-01-07: Genetics
    CAH03-01-08: Biochemistry
    CAH03-01-09: Hair and beauty sciences
    CAH03-01-10: Specialist biology
- code: CAH03-02
  name: Sport and exercise
  art: soccer_ball
  school_subjects: [PE, Physical Education, Sport, Sport Science]
  specialisms:
    CAH03-02-01: Sport and exercise sciences
- code: CAH04-01
  name: Psychology
  art: brain
  school_subjects: [Psychology]
  specialisms:
    CAH04-01-01: Psychology
    CAH04-01-02: Applied psychology
    CAH04-01-03: Developmental psychology
    CAH04-01-04: Psychology and health
    CAH04-01-05: Specialist psychology
- code: CAH05-01
  name: Veterinary science
  art: dog_face
  school_subjects: []
  specialisms:
    CAH05-01-01: Veterinary medicine
    CAH05-01-02: Veterinary nursing and science
- code: CAH06-01
  name: Animals, farming and food
  art: sheaf_of_rice
  school_subjects: [Animal, Food, Agriculture]
  specialisms:
    CAH06-01-01: Animal science
    CAH06-01-02: Agricultural sciences
    CAH06-01-03: Agriculture
    CAH06-01-04: Rural estate management
    CAH06-01-05: Forestry
    CAH06-01-06: Food and drink
    CAH06-01-07: Food sciences
    CAH06-01-08: Food and drink production
- code: CAH07-01
  name: Physics and astronomy
  art: telescope
  school_subjects: [Physics, Astronomy]
  specialisms:
    CAH07-01-01: Physics
    CAH07-01-02: Astronomy
- code: CAH07-02
  name: Chemistry
  art: test_tube
  school_subjects: [Chemistry]
  specialisms:
    CAH07-02-01: Chemistry
- code: CAH07-04
  name: Forensic and general science
  art: magnifying_glass_tilted_left
  school_subjects: [Science, Forensic]
  specialisms:
    CAH07-04-01: Physical sciences
    CAH07-04-02: Forensic science
    CAH07-04-03: General science
    CAH07-04-04: Natural sciences
- code: CAH09-01
  name: Maths and statistics
  art: abacus
  school_subjects: [Maths, Mathematics, Statistics]
  specialisms:
    CAH09-01-01: Maths
    CAH09-01-02: Operational research
    CAH09-01-03: Statistics
- code: CAH10-01
  name: Engineering
  art: gear
  school_subjects: [Engineering, Electronics, Design and Technology]
  specialisms:
    CAH10-01-01: Engineering
    CAH10-01-02: Mechanical engineering
    CAH10-01-03: Manufacturing engineering
    CAH10-01-04: Aerospace engineering
    CAH10-01-05: Ship design
    CAH10-01-06: Medical engineering
    CAH10-01-07: Civil engineering
    CAH10-01-08: Electrical and electronic engineering
    CAH10-01-09: Chemical and energy engineering
    CAH10-01-10: Specialist engineering
- code: CAH10-03
  name: Materials and technology
  art: nut_and_bolt
  school_subjects: []
  specialisms:
    CAH10-03-01: Minerals technology
    CAH10-03-02: Materials technology
    CAH10-03-03: Polymers and textiles
    CAH10-03-04: Maritime technology
    CAH10-03-05: Biotechnology
    CAH10-03-06: Specialist technology
    CAH10-03-07: Materials science
- code: CAH11-01
  name: Computing
  art: laptop
  school_subjects: [Computer Science, Computing, IT, Digital]
  specialisms:
    CAH11-01-01: Computer science
    CAH11-01-02: Information technology
    CAH11-01-03: Information systems
    CAH11-01-04: Software engineering
    CAH11-01-05: Artificial intelligence
    CAH11-01-06: Computer games and animation
    CAH11-01-07: Business computing
    CAH11-01-08: Specialist computing
- code: CAH13-01
  name: Architecture and building
  art: building_construction
  school_subjects: [Construction]
  specialisms:
    CAH13-01-01: Architecture
    CAH13-01-02: Building
    CAH13-01-03: Landscape design
    CAH13-01-04: Town and country planning
- code: CAH15-01
  name: Sociology and criminology
  art: people_hugging
  school_subjects: [Sociology, Criminology]
  specialisms:
    CAH15-01-01: Social sciences
    CAH15-01-02: Sociology
    CAH15-01-03: Social policy
    CAH15-01-04: Anthropology
    CAH15-01-05: Development studies
    CAH15-01-06: Cultural studies
- code: CAH15-02
  name: Economics
  art: chart_increasing
  school_subjects: [Economics]
  specialisms:
    CAH15-02-01: Economics
- code: CAH15-03
  name: Politics
  art: ballot_box_with_ballot
  school_subjects: [Politics, Modern Studies, Citizenship, Public Services]
  specialisms:
    CAH15-03-01: Politics
- code: CAH15-04
  name: Social work and care
  art: handshake
  school_subjects: [Childcare]
  specialisms:
    CAH15-04-01: Social work
    CAH15-04-02: Childhood and youth studies
    CAH15-04-03: Health studies
- code: CAH16-01
  name: Law
  art: balance_scale
  school_subjects: [Law]
  specialisms:
    CAH16-01-01: Law
- code: CAH17-01
  name: Business and finance
  art: briefcase
  school_subjects: [Business, Accounting, Finance, Tourism]
  specialisms:
    CAH17-01-01: Business and management
    CAH17-01-02: Business studies
    CAH17-01-03: Marketing
    CAH17-01-04: Management
    CAH17-01-05: Human resources
    CAH17-01-06: Tourism, transport and travel
    CAH17-01-07: Finance
    CAH17-01-08: Accounting
    CAH17-01-09: Specialist business
- code: CAH19-01
  name: English
  art: books
  school_subjects: [English]
  specialisms:
    CAH19-01-01: English
    CAH19-01-02: English language
    CAH19-01-03: English literature
    CAH19-01-04: Authors and their work
    CAH19-01-05: Creative writing
    CAH19-01-06: Specialist English
    CAH19-01-07: Linguistics
- code: CAH19-02
  name: Welsh, Gaelic and Irish
  art: dragon
  school_subjects: [Welsh, Gaelic, Irish]
  specialisms:
    CAH19-02-01: Celtic studies
    CAH19-02-02: Gaelic
    CAH19-02-03: Welsh
    CAH19-02-04: Other Celtic languages
- code: CAH19-04
  name: Languages
  art: speech_balloon
  school_subjects: [French, German, Spanish, Italian, Chinese, Mandarin, Arabic, Urdu, Polish, Another Language]
  specialisms:
    CAH19-04-01: French
    CAH19-04-02: German and Scandinavian languages
    CAH19-04-03: Italian
    CAH19-04-04: Spanish and Portuguese
    CAH19-04-05: Russian and East European languages
    CAH19-04-06: Asian languages
    CAH19-04-07: African and Middle Eastern languages
    CAH19-04-08: American and Australasian studies
    CAH19-04-09: Other languages
- code: CAH20-01
  name: History and archaeology
  art: amphora
  school_subjects: [History, Classics, Classical Civilisation, Latin]
  specialisms:
    CAH20-01-01: History
    CAH20-01-02: History of art
    CAH20-01-03: Archaeology
    CAH20-01-04: Heritage studies
    CAH20-01-05: Classics
- code: CAH20-02
  name: Philosophy and religion
  art: thinking_face
  school_subjects: [Philosophy, Religious Studies, RE]
  specialisms:
    CAH20-02-01: Philosophy
    CAH20-02-02: Theology and religion
- code: CAH22-01
  name: Teaching and education
  art: man_teacher_dark_skin_tone
  school_subjects: [Education]
  specialisms:
    CAH22-01-01: Education
    CAH22-01-02: Teacher training
- code: CAH23-01
  name: Mixed subjects
  art: puzzle_piece
  school_subjects: []
  specialisms:
    CAH23-01-01: Combined studies
    CAH23-01-02: Personal development
    CAH23-01-03: Humanities
    CAH23-01-04: Liberal arts
- code: CAH24-01
  name: Media and journalism
  art: newspaper
  school_subjects: [Media, Film]
  specialisms:
    CAH24-01-01: Libraries and information
    CAH24-01-02: Advertising and public relations
    CAH24-01-03: Publishing
    CAH24-01-04: Journalism
    CAH24-01-05: Media studies
- code: CAH25-01
  name: Art and design
  art: artist_palette
  school_subjects: [Art, Photography, Textiles, Graphics]
  specialisms:
    CAH25-01-01: Creative arts and design
    CAH25-01-02: Art
    CAH25-01-03: Design
    CAH25-01-04: Film and photography
    CAH25-01-05: Specialist art and design
- code: CAH25-02
  name: Music, drama and dance
  art: performing_arts
  school_subjects: [Music, Drama, Dance, Performing Arts, Theatre]
  specialisms:
    CAH25-02-01: Performing arts
    CAH25-02-02: Music
    CAH25-02-03: Drama
    CAH25-02-04: Dance
- code: CAH26-01
  name: Geography and the environment
  art: globe_showing_europe_africa
  school_subjects: [Geography, Geology, Environmental Science]
  specialisms:
    CAH26-01-01: Geography
    CAH26-01-02: Physical geography
    CAH26-01-03: Human geography
    CAH26-01-04: Environmental sciences
    CAH26-01-05: Specialist geography
    CAH26-01-06: Earth sciences
