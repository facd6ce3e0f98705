- id: entrepreneur
  title: Entrepreneur
  alternative_titles: [Business owner, Founder, Start-up founder]
  sector: business
  art: glowing_star
  summary: Spot a problem, build a business that solves it, and carry the risk yourself.
  soc_code: '1259'
  pay:
    measure: varies
  hours:
    pattern: You set the hours, and at first they are long
  day:
    - time: '07:30'
      text: Pack yesterday’s orders at the kitchen table.
    - time: '10:00'
      text: Phone five customers to ask why they did not buy again.
    - time: '14:00'
      text: Pitch to a shop chain. They say no, but tell you why.
    - time: '19:00'
      text: Work out how many months of cash you have left.
  skills: [resilience, leadership, creativity]
  school_subjects: [Business, Maths, Design and technology]
  routes:
    - kind: work
      detail: No qualification is needed. Many learn an industry as an employee, then start small on the side.
    - kind: college
      detail: A business course teaches pricing, tax and marketing before mistakes get expensive.
  similar_career_ids: [product-manager, marketing-manager, content-creator]
  interests:
    realistic: 1.26
    investigative: 3.05
    artistic: 2.16
    social: 3.54
    enterprising: 6.96
    conventional: 4.97
    onet_code: '11-1011.00'
  course_subject_codes: [CAH17-01]
  course_title_phrases: [entrepreneurship, enterprise]
  apprenticeship_references: []

- id: management-consultant
  title: Management consultant
  alternative_titles: [Business consultant, Strategy consultant]
  sector: business
  art: briefcase
  summary: Go into an organisation, find out what is holding it back and recommend a fix.
  soc_code: '2431'
  pay:
    measure: starter_to_experienced
    low: 27000
    high: 60000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 42
    pattern: Long weekdays, often away from home
    source: National Careers Service
    year: 2026
  day:
    - time: '08:30'
      text: Interview airport staff about why bags arrive late.
    - time: '11:00'
      text: Time each stage yourself, from plane to carousel.
    - time: '14:30'
      text: Cost three possible solutions with your team.
    - time: '17:30'
      text: Present the best one to directors who need convincing.
  skills: [problem_solving, communication, teamwork]
  school_subjects: [Business, Economics, Maths]
  routes:
    - kind: university
      detail: Firms take graduates of any subject and test them with business puzzles.
    - kind: apprenticeship
      detail: The associate management consultant apprenticeship is at level 4.
  similar_career_ids: [business-analyst, project-manager, economist]
  interests:
    realistic: 1.37
    investigative: 5.44
    artistic: 1.63
    social: 2.82
    enterprising: 4.81
    conventional: 6.05
    onet_code: '13-1111.00'
  course_subject_codes: [CAH17-01-01, CAH17-01-02, CAH17-01-04]
  course_title_phrases: [business, management]
  apprenticeship_references: [ST0273]

- id: project-manager
  title: Project manager
  alternative_titles: [Programme manager]
  sector: business
  art: spiral_calendar
  summary: Get a big piece of work finished on time by keeping everyone pulling together.
  soc_code: '2440'
  pay:
    measure: starter_to_experienced
    low: 29000
    high: 75000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 42
    pattern: Office hours, longer near a deadline
    source: National Careers Service
    year: 2026
  day:
    - time: '09:00'
      text: Ask each team what is blocking the move to a new headquarters.
    - time: '11:00'
      text: Learn that the desks will be late, and redraw the plan.
    - time: '14:00'
      text: Tell the boss what her extra request would cost.
    - time: '16:00'
      text: List what could still go wrong and who will deal with it.
  skills: [leadership, teamwork, problem_solving]
  school_subjects: [Business, Maths, English]
  routes:
    - kind: apprenticeship
      detail: The project manager degree apprenticeship is offered in many industries.
    - kind: work
      detail: Plenty of people start as a project assistant and take certificates at work.
  similar_career_ids: [construction-manager, product-manager, events-manager]
  interests:
    realistic: 1.48
    investigative: 2.75
    artistic: 1.57
    social: 3.32
    enterprising: 6.3
    conventional: 5.55
    onet_code: '13-1082.00'
  course_subject_codes: [CAH17-01-02, CAH17-01-04, CAH13-01-02]
  course_title_phrases: [project management]
  apprenticeship_references: [ST0411, ST0163]

- id: business-analyst
  title: Business analyst
  alternative_titles: [Systems analyst]
  sector: business
  art: card_index_dividers
  summary: Work out what people need from a new system before anyone builds it.
  soc_code: '2431'
  pay:
    measure: starter_to_experienced
    low: 23000
    high: 55000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 39
    pattern: Office hours
    source: National Careers Service
    year: 2026
  day:
    - time: '09:30'
      text: Sit beside a clerk and watch her type the same address three times.
    - time: '11:30'
      text: Map the whole process on a wall of sticky notes.
    - time: '14:00'
      text: Describe exactly what the new software must do.
    - time: '16:00'
      text: Test an early version with the people who will use it.
  skills: [problem_solving, communication, empathy]
  school_subjects: [Business, Computer science, Maths]
  routes:
    - kind: apprenticeship
      detail: The business analyst apprenticeship is at level 4.
    - kind: university
      detail: Business and information systems degrees both lead to graduate schemes.
  similar_career_ids: [data-analyst, management-consultant, product-manager]
  interests:
    realistic: 1.37
    investigative: 5.44
    artistic: 1.63
    social: 2.82
    enterprising: 4.81
    conventional: 6.05
    onet_code: '13-1111.00'
  course_subject_codes: [CAH17-01, CAH11-01-07]
  course_title_phrases: [business analytics, business analysis, business computing, information systems]
  apprenticeship_references: [ST0117]

- id: marketing-manager
  title: Marketing manager
  alternative_titles: [Brand manager, Marketing executive]
  sector: business
  art: megaphone
  summary: Decide who a product is for and how to make them care about it.
  soc_code: '2432'
  pay:
    measure: starter_to_experienced
    low: 30000
    high: 65000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 40
    pattern: Office hours, plus launches and events
    source: National Careers Service
    year: 2026
  day:
    - time: '09:00'
      text: Listen to teenagers explain why they ignore your brand of trainers.
    - time: '11:00'
      text: Brief an agency on a new campaign.
    - time: '14:00'
      text: Split the budget between video, posters and sponsorship.
    - time: '16:30'
      text: Check whether last month’s adverts led to any sales.
  skills: [creativity, leadership, communication]
  school_subjects: [Business, English, Psychology]
  routes:
    - kind: university
      detail: A marketing or business degree leads to an assistant or executive job first.
    - kind: apprenticeship
      detail: Apprenticeships go from marketing executive up to manager.
  similar_career_ids: [digital-marketer, public-relations-officer, copywriter]
  interests:
    realistic: 1.0
    investigative: 2.9
    artistic: 2.45
    social: 2.82
    enterprising: 7.0
    conventional: 4.7
    onet_code: '11-2021.00'
  course_subject_codes: [CAH17-01-03]
  apprenticeship_references: [ST0596, ST0612]

- id: digital-marketer
  title: Digital marketer
  alternative_titles: [SEO specialist, Online marketer]
  sector: business
  art: computer_mouse
  summary: Help the right people to find a business online, and measure what works.
  soc_code: '3554'
  pay:
    measure: middle_half
    low: 27373
    high: 41521
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Advertising and marketing associate professionals
  hours:
    low: 37
    high: 39
    pattern: Office hours, often from home
    source: National Careers Service
    year: 2020
  day:
    - time: '09:00'
      text: See which of two email subject lines got more clicks.
    - time: '11:00'
      text: Research what people type when they search for a tent.
    - time: '14:00'
      text: Rewrite a web page to answer that exact question.
    - time: '16:00'
      text: Switch off an advert that costs more than it earns.
  skills: [creativity, problem_solving, communication]
  school_subjects: [Business, Media studies, Maths]
  routes:
    - kind: apprenticeship
      detail: The multi-channel marketer apprenticeship is a common first job.
    - kind: training
      detail: Free online courses, plus results for a club or small business, can get you an interview.
  similar_career_ids: [social-media-manager, marketing-manager, e-commerce-manager]
  interests:
    realistic: 1.0
    investigative: 3.78
    artistic: 3.23
    social: 2.76
    enterprising: 5.54
    conventional: 4.68
    onet_code: '13-1161.01'
  course_subject_codes: [CAH17-01-03]
  apprenticeship_references: [ST1031, ST0481]

- id: human-resources-officer
  title: Human resources officer
  alternative_titles: [HR officer, People adviser]
  sector: business
  art: identification_card
  summary: Make sure that people at work are hired, paid and treated fairly.
  soc_code: '3571'
  pay:
    measure: starter_to_experienced
    low: 24000
    high: 40000
    source: National Careers Service
    year: 2026
  hours:
    low: 38
    high: 40
    pattern: Regular office hours
    source: National Careers Service
    year: 2026
  day:
    - time: '09:00'
      text: Welcome three new starters and sort out their contracts.
    - time: '11:00'
      text: Hear both sides of a dispute between a worker and his manager.
    - time: '14:00'
      text: Arrange new hours for someone who is caring for her dad.
    - time: '16:00'
      text: Check whether men and women in the same job earn the same.
  skills: [empathy, communication, problem_solving]
  school_subjects: [Business, Psychology, Law]
  routes:
    - kind: apprenticeship
      detail: Begin with the level 3 HR support apprenticeship.
    - kind: university
      detail: A business or psychology degree can be followed by a professional HR qualification.
  similar_career_ids: [recruitment-consultant, careers-adviser, solicitor]
  interests:
    realistic: 1.03
    investigative: 2.52
    artistic: 1.35
    social: 3.78
    enterprising: 5.67
    conventional: 5.52
    onet_code: '13-1071.00'
  course_subject_codes: [CAH17-01-05]
  apprenticeship_references: [ST0239, ST0238]

- id: recruitment-consultant
  title: Recruitment consultant
  alternative_titles: [Recruiter, Headhunter]
  sector: business
  art: handshake
  summary: Match people who want jobs with employers who need them.
  soc_code: '3571'
  pay:
    measure: starter_to_experienced
    low: 25000
    high: 40000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 40
    pattern: Office hours, with calls into the evening
    source: National Careers Service
    year: 2026
  day:
    - time: '08:30'
      text: Find out what kind of engineer a factory really needs.
    - time: '10:30'
      text: Search hundreds of CVs and ring the best eight.
    - time: '14:00'
      text: Coach a candidate for tomorrow’s interview.
    - time: '17:30'
      text: Negotiate her salary and tell her that she got the job.
  skills: [communication, resilience, leadership]
  school_subjects: [Business, English, Psychology]
  routes:
    - kind: apprenticeship
      detail: The recruiter apprenticeship is at level 3.
    - kind: work
      detail: Agencies hire confident talkers from sales and retail. Part of the pay is usually commission.
  similar_career_ids: [human-resources-officer, sales-manager, careers-adviser]
  interests:
    realistic: 1.03
    investigative: 2.52
    artistic: 1.35
    social: 3.78
    enterprising: 5.67
    conventional: 5.52
    onet_code: '13-1071.00'
  course_subject_codes: [CAH17-01-05]
  apprenticeship_references: [ST1421]

- id: sales-manager
  title: Sales manager
  alternative_titles: [Sales executive, Account manager]
  sector: business
  art: bullseye
  summary: Lead the team that wins a company its customers.
  soc_code: '3556'
  pay:
    measure: starter_to_experienced
    low: 28000
    high: 70000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 40
    pattern: Weekdays, with travel
    source: National Careers Service
    year: 2026
  day:
    - time: '08:45'
      text: Go through which deals might close this month.
    - time: '10:30'
      text: Listen to a new colleague’s call and show her where to ask more questions.
    - time: '13:30'
      text: Drive to your biggest customer to agree next year’s prices.
    - time: '17:00'
      text: Work out why you lost a contract to a rival.
  skills: [leadership, communication, resilience]
  school_subjects: [Business, English, Maths]
  routes:
    - kind: work
      detail: Managers nearly always prove themselves as salespeople first.
    - kind: apprenticeship
      detail: There are sales apprenticeships at level 4 and degree level.
  similar_career_ids: [marketing-manager, recruitment-consultant, retail-manager]
  interests:
    realistic: 1.49
    investigative: 1.67
    artistic: 1.36
    social: 3.37
    enterprising: 7.0
    conventional: 5.53
    onet_code: '11-2022.00'
  course_subject_codes: [CAH17-01-02, CAH17-01-03]
  course_title_phrases: [business management, marketing, sales]
  apprenticeship_references: [ST0572, ST0423]

- id: public-relations-officer
  title: Public relations officer
  alternative_titles: [PR officer, Press officer]
  sector: business
  art: loudspeaker
  summary: Speak for an organisation and look after its good name.
  soc_code: '2493'
  pay:
    measure: middle_half
    low: 30887
    high: 47627
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Public relations professionals
  hours:
    low: 38
    high: 40
    pattern: Office hours, but news can break at any time
    source: National Careers Service
    year: 2020
  day:
    - time: '08:00'
      text: Scan the news for any mention of your company.
    - time: '10:00'
      text: Offer a journalist a story that her readers would enjoy.
    - time: '13:30'
      text: A product is recalled. You draft a clear, honest statement in 20 minutes.
    - time: '16:00'
      text: Rehearse the chief executive for a tough radio interview.
  skills: [communication, creativity, resilience]
  school_subjects: [English, Media studies, Politics]
  routes:
    - kind: apprenticeship
      detail: The PR and communications assistant apprenticeship is at level 4.
    - kind: university
      detail: English, media and politics graduates often start in agencies.
  similar_career_ids: [journalist, marketing-manager, social-media-manager]
  interests:
    realistic: 1.0
    investigative: 2.72
    artistic: 4.68
    social: 3.94
    enterprising: 5.82
    conventional: 3.45
    onet_code: '27-3031.00'
  course_subject_codes: [CAH24-01-02, CAH24-01-05, CAH17-01-03]
  course_title_phrases: [public relations, PR]
  apprenticeship_references: [ST0311]

- id: admin-assistant
  title: Admin assistant
  alternative_titles: [Office administrator, Secretary, Receptionist]
  sector: business
  art: file_folder
  summary: Keep an office organised so that everyone else can do their job.
  soc_code: '4159'
  pay:
    measure: starter_to_experienced
    low: 21000
    high: 28000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 40
    pattern: Regular weekdays
    source: National Careers Service
    year: 2026
  day:
    - time: '09:00'
      text: Sort the shared inbox and pass each message to the right person.
    - time: '11:00'
      text: Take notes in a meeting and record who promised what.
    - time: '14:00'
      text: Book trains and a hotel for six people on a tight budget.
    - time: '16:00'
      text: Tidy a spreadsheet that nobody else understands.
  skills: [teamwork, communication, problem_solving]
  school_subjects: [English, Business, Computing]
  routes:
    - kind: apprenticeship
      detail: Administration apprenticeships exist in almost every industry.
    - kind: work
      detail: Temporary office jobs often turn into permanent ones.
  similar_career_ids: [accounting-technician, human-resources-officer, customer-service-adviser]
  interests:
    realistic: 2.92
    investigative: 1.85
    artistic: 1.0
    social: 3.06
    enterprising: 3.2
    conventional: 6.84
    onet_code: '43-9061.00'
  course_subject_codes: []
  apprenticeship_references: [ST0070, ST1472]

- id: estate-agent
  title: Estate agent
  alternative_titles: [Letting agent, Property negotiator]
  sector: business
  art: door
  summary: Help people to buy, sell and rent their homes.
  soc_code: '3555'
  pay:
    measure: middle_half
    low: 25879
    high: 38085
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Estate agents and auctioneers
  hours:
    low: 35
    high: 40
    pattern: Weekdays and most Saturdays
    source: National Careers Service
    year: 2020
  day:
    - time: '09:00'
      text: Value a flat by comparing it with recent sales nearby.
    - time: '11:30'
      text: Show a family round a house and answer the awkward questions.
    - time: '14:30'
      text: Carry offers back and forth until both sides agree.
    - time: '17:00'
      text: Hand over the keys to a first home.
  skills: [communication, resilience, empathy]
  school_subjects: [Business, English, Geography]
  routes:
    - kind: apprenticeship
      detail: Start as a junior estate agent apprentice.
    - kind: work
      detail: Agencies take trainees with customer service experience and a driving licence.
  similar_career_ids: [mortgage-adviser, conveyancer, building-surveyor]
  interests:
    realistic: 2.12
    investigative: 1.47
    artistic: 1.92
    social: 3.52
    enterprising: 6.46
    conventional: 4.94
    onet_code: '41-9022.00'
  course_subject_codes: []
  apprenticeship_references: [ST0329, ST0235]

- id: charity-fundraiser
  title: Charity fundraiser
  alternative_titles: [Fundraising officer]
  sector: business
  art: reminder_ribbon
  summary: Raise the money that lets a good cause keep going.
  soc_code: '3554'
  pay:
    measure: middle_half
    low: 27373
    high: 41521
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Advertising and marketing associate professionals
  hours:
    low: 37
    high: 39
    pattern: Weekdays, plus weekend events
    source: National Careers Service
    year: 2020
  day:
    - time: '09:00'
      text: Ring a supporter just to say what her gift paid for.
    - time: '11:00'
      text: Write to a trust asking it to fund a hospice nurse.
    - time: '14:00'
      text: Persuade a local firm to sponsor the fun run.
    - time: '16:30'
      text: Add up what the last appeal raised after costs.
  skills: [communication, creativity, empathy]
  school_subjects: [English, Business, Citizenship]
  routes:
    - kind: work
      detail: Volunteering at charity events is the usual first step.
    - kind: apprenticeship
      detail: The fundraiser apprenticeship is at level 3.
  similar_career_ids: [events-manager, public-relations-officer, youth-worker]
  interests:
    realistic: 1.0
    investigative: 2.02
    artistic: 3.22
    social: 4.23
    enterprising: 6.03
    conventional: 4.07
    onet_code: '13-1131.00'
  course_subject_codes: [CAH17-01-03]
  apprenticeship_references: [ST0887]
