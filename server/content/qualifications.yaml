source: UCAS Tariff, September 2026 tables
items:
  - id: a-level
    name: A level
    replaces: [as-level]
    grades:
      - { grade: A*, points: 56 }
      - { grade: A, points: 48 }
      - { grade: B, points: 40 }
      - { grade: C, points: 32 }
      - { grade: D, points: 24 }
      - { grade: E, points: 16 }
  - id: as-level
    name: AS level
    grades:
      - { grade: A, points: 20 }
      - { grade: B, points: 16 }
      - { grade: C, points: 12 }
      - { grade: D, points: 10 }
      - { grade: E, points: 6 }
  - id: epq
    name: Extended Project (EPQ)
    grades:
      - { grade: A*, points: 28 }
      - { grade: A, points: 24 }
      - { grade: B, points: 20 }
      - { grade: C, points: 16 }
      - { grade: D, points: 12 }
      - { grade: E, points: 8 }
  - id: core-maths
    name: Core Maths
    grades:
      - { grade: A, points: 20 }
      - { grade: B, points: 16 }
      - { grade: C, points: 12 }
      - { grade: D, points: 10 }
      - { grade: E, points: 6 }
  - id: btec-extended-certificate
    name: BTEC National Extended Certificate
    grades:
      - { grade: D*, points: 56 }
      - { grade: D, points: 48 }
      - { grade: M, points: 32 }
      - { grade: P, points: 16 }
  - id: btec-diploma
    name: BTEC National Diploma
    replaces: [btec-extended-certificate]
    grades:
      - { grade: D*D*, points: 112 }
      - { grade: D*D, points: 104 }
      - { grade: DD, points: 96 }
      - { grade: DM, points: 80 }
      - { grade: MM, points: 64 }
      - { grade: MP, points: 48 }
      - { grade: PP, points: 32 }
  - id: btec-extended-diploma
    name: BTEC National Extended Diploma
    replaces: [btec-extended-certificate, btec-diploma]
    grades:
      - { grade: D*D*D*, points: 168 }
      - { grade: D*D*D, points: 160 }
      - { grade: D*DD, points: 152 }
      - { grade: DDD, points: 144 }
      - { grade: DDM, points: 128 }
      - { grade: DMM, points: 112 }
      - { grade: MMM, points: 96 }
      - { grade: MMP, points: 80 }
      - { grade: MPP, points: 64 }
      - { grade: PPP, points: 48 }
  - id: t-level
    name: T Level
    grades:
      - { grade: Distinction*, points: 168 }
      - { grade: Distinction, points: 144 }
      - { grade: Merit, points: 120 }
      - { grade: Pass (core A* to C), points: 96 }
      - { grade: Pass (core D or E), points: 72 }
  - id: scottish-higher
    name: Scottish Higher
    grades:
      - { grade: A, points: 33 }
      - { grade: B, points: 27 }
      - { grade: C, points: 21 }
      - { grade: D, points: 15 }
  - id: scottish-advanced-higher
    name: Scottish Advanced Higher
    replaces: [scottish-higher]
    grades:
      - { grade: A, points: 56 }
      - { grade: B, points: 48 }
      - { grade: C, points: 40 }
      - { grade: D, points: 32 }
  - id: ib-higher-level
    name: IB Higher Level
    replaces: [ib-standard-level]
    grades:
      - { grade: H7, points: 56 }
      - { grade: H6, points: 48 }
      - { grade: H5, points: 32 }
      - { grade: H4, points: 24 }
      - { grade: H3, points: 12 }
      - { grade: H2, points: 0 }
      - { grade: H1, points: 0 }
  - id: ib-standard-level
    name: IB Standard Level
    grades:
      - { grade: S7, points: 28 }
      - { grade: S6, points: 24 }
      - { grade: S5, points: 16 }
      - { grade: S4, points: 12 }
      - { grade: S3, points: 6 }
      - { grade: S2, points: 0 }
      - { grade: S1, points: 0 }
  - id: ib-extended-essay
    name: IB Extended Essay
    grades:
      - { grade: A, points: 12 }
      - { grade: B, points: 10 }
      - { grade: C, points: 8 }
      - { grade: D, points: 6 }
      - { grade: E, points: 4 }
  - id: ib-theory-of-knowledge
    name: IB Theory of Knowledge
    grades:
      - { grade: A, points: 12 }
      - { grade: B, points: 10 }
      - { grade: C, points: 8 }
      - { grade: D, points: 6 }
      - { grade: E, points: 4 }
  - id: advanced-skills-baccalaureate-wales
    name: Advanced Skills Baccalaureate Wales
    replaces: [welsh-baccalaureate]
    grades:
      - { grade: A*, points: 56 }
      - { grade: A, points: 48 }
      - { grade: B, points: 40 }
      - { grade: C, points: 32 }
      - { grade: D, points: 24 }
      - { grade: E, points: 16 }
  - id: welsh-baccalaureate
    name: Welsh Baccalaureate Advanced Skills Challenge Certificate
    grades:
      - { grade: A*, points: 56 }
      - { grade: A, points: 48 }
      - { grade: B, points: 40 }
      - { grade: C, points: 32 }
      - { grade: D, points: 24 }
      - { grade: E, points: 16 }
subjects:
  - Accounting
  - Applied science
  - Art and design
  - Biology
  - Business
  - Chemistry
  - Childcare
  - Classics
  - Computer science
  - Construction
  - Criminology
  - Dance
  - Design and technology
  - Drama
  - Economics
  - Engineering
  - English
  - English language
  - English literature
  - Environmental science
  - Film studies
  - Food and nutrition
  - French
  - Further maths
  - Gaelic
  - Geography
  - Geology
  - German
  - Health and social care
  - History
  - Irish
  - IT
  - Law
  - Maths
  - Media studies
  - Modern studies
  - Music
  - PE
  - Philosophy
  - Photography
  - Physics
  - Politics
  - Psychology
  - Public services
  - Religious studies
  - Science
  - Sociology
  - Spanish
  - Sport
  - Statistics
  - Travel and tourism
  - Welsh
  - Another language
  - Another subject
  - Independent project
