- id: solicitor
  title: Solicitor
  alternative_titles: [Lawyer]
  sector: law
  art: balance_scale
  summary: Advise people and businesses on the law, and act for them when it matters.
  soc_code: '2412'
  pay:
    measure: middle_half
    low: 42015
    high: 77509
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Solicitors and lawyers
  hours:
    low: 37
    high: 50
    pattern: Office hours, often running late
    source: National Careers Service
    year: 2020
  day:
    - time: '09:00'
      text: Hear from a client who was sacked after reporting a safety problem.
    - time: '11:00'
      text: Search past cases for one that supports her.
    - time: '14:00'
      text: Draft a letter in which every word has to be right.
    - time: '16:30'
      text: Negotiate a settlement so that she need not face a hearing.
  skills: [communication, problem_solving, resilience]
  school_subjects: [English, History, Law]
  routes:
    - kind: university
      detail: In England and Wales you need a degree in any subject, the qualifying exams and two years of legal work. Scotland and Northern Ireland have their own routes.
    - kind: apprenticeship
      detail: The solicitor apprenticeship takes about six years from age 18.
  similar_career_ids: [barrister, paralegal, legal-executive]
  interests:
    realistic: 1.12
    investigative: 4.38
    artistic: 2.4
    social: 3.48
    enterprising: 5.51
    conventional: 4.59
    onet_code: '23-1011.00'
  course_subject_codes: [CAH16-01]
  course_title_phrases: [law, laws, LLB]
  apprenticeship_references: [ST0246, ST0245]

- id: barrister
  title: Barrister
  alternative_titles: [Advocate, Court lawyer]
  sector: law
  art: woman_judge_medium_dark_skin_tone
  summary: Stand up in court and argue someone’s case.
  soc_code: '2411'
  pay:
    measure: varies
  hours:
    low: 36
    high: 38
    pattern: Long, uneven hours, and most are self-employed
    source: National Careers Service
    year: 2020
  day:
    - time: '07:00'
      text: Reread the evidence on the train to court.
    - time: '09:30'
      text: Meet your client and give a frank view of his chances.
    - time: '11:30'
      text: Question a witness until a gap in her story appears.
    - time: '19:00'
      text: Open the papers for tomorrow’s case, which have only just arrived.
  skills: [communication, resilience, problem_solving]
  school_subjects: [English, History, Law, Drama]
  routes:
    - kind: university
      detail: Take a law degree, or another degree and a conversion course, and then a bar course.
    - kind: training
      detail: A paid year called pupillage comes last and is hard to win. In Scotland the job is called advocate.
  similar_career_ids: [solicitor, judge, crown-prosecutor]
  interests:
    realistic: 1.12
    investigative: 4.38
    artistic: 2.4
    social: 3.48
    enterprising: 5.51
    conventional: 4.59
    onet_code: '23-1011.00'
  course_subject_codes: [CAH16-01]
  course_title_phrases: [law, laws, LLB]
  apprenticeship_references: [ST1389]

- id: paralegal
  title: Paralegal
  alternative_titles: [Legal assistant]
  sector: law
  art: bookmark_tabs
  summary: Do the research and paperwork that a legal case is built on.
  soc_code: '3520'
  pay:
    measure: median
    median: 34662
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Legal associate professionals
  hours:
    low: 37
    high: 40
    pattern: Office hours
    source: National Careers Service
    year: 2020
  day:
    - time: '09:00'
      text: Search 2,000 emails for the one that proves a promise was made.
    - time: '11:30'
      text: Take down a witness’s account in her own words.
    - time: '14:00'
      text: Number every page of the bundle for the judge.
    - time: '15:50'
      text: File it with the court ten minutes before the deadline.
  skills: [problem_solving, communication, teamwork]
  school_subjects: [English, Law, History]
  routes:
    - kind: apprenticeship
      detail: You can become a paralegal apprentice after A levels or equivalent.
    - kind: university
      detail: Many law graduates do this job on the way to qualifying.
  similar_career_ids: [solicitor, legal-executive, conveyancer]
  interests:
    realistic: 1.74
    investigative: 5.04
    artistic: 2.24
    social: 3.12
    enterprising: 3.92
    conventional: 5.28
    onet_code: '23-2011.00'
  course_subject_codes: [CAH16-01]
  course_title_phrases: [law, laws, LLB]
  apprenticeship_references: [ST0245, ST1476]

- id: judge
  title: Judge
  alternative_titles: [District judge, Sheriff]
  sector: law
  art: man_judge_dark_skin_tone
  summary: Make sure that a trial is fair, and take decisions that change lives.
  soc_code: '2411'
  pay:
    measure: varies
  hours:
    low: 40
    high: 48
    pattern: Court hours, with reading before and after
    source: National Careers Service
    year: 2020
  day:
    - time: '08:30'
      text: Read both sides’ written arguments.
    - time: '10:30'
      text: Rule on whether the jury may see a piece of evidence.
    - time: '14:00'
      text: Explain the law to twelve people who have never studied it.
    - time: '16:00'
      text: Pass a sentence and give your reasons in open court.
  skills: [leadership, problem_solving, communication]
  school_subjects: [Law, History, English]
  routes:
    - kind: university
      detail: You first qualify as a solicitor, barrister or legal executive.
    - kind: work
      detail: After at least five to seven years in practice you can apply, often part time at first.
  similar_career_ids: [barrister, solicitor, crown-prosecutor]
  interests:
    realistic: 2.33
    investigative: 3.81
    artistic: 2.19
    social: 3.96
    enterprising: 5.27
    conventional: 4.11
    onet_code: '23-1023.00'
  course_subject_codes: [CAH16-01]
  course_title_phrases: [law, laws, LLB]
  apprenticeship_references: []

- id: legal-executive
  title: Legal executive
  alternative_titles: [Chartered legal executive, CILEX lawyer]
  sector: law
  art: scroll
  summary: Be a lawyer who specialises in one area, such as wills or family law.
  soc_code: '2419'
  pay:
    measure: median
    median: 35507
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Legal professionals n.e.c.
  hours:
    low: 39
    high: 41
    pattern: Office hours
    source: National Careers Service
    year: 2020
  day:
    - time: '09:30'
      text: Help a man to write a will that looks after his disabled daughter.
    - time: '11:30'
      text: List everything that was owned by a client who has died.
    - time: '14:00'
      text: Explain to three brothers how it will be shared.
    - time: '16:00'
      text: Check the work of a trainee.
  skills: [communication, problem_solving, empathy]
  school_subjects: [Law, English]
  routes:
    - kind: apprenticeship
      detail: Go from a paralegal apprenticeship to the chartered legal executive one.
    - kind: work
      detail: You can study for the professional exams while working, with no degree.
  similar_career_ids: [solicitor, paralegal, conveyancer]
  interests:
    realistic: 1.12
    investigative: 4.38
    artistic: 2.4
    social: 3.48
    enterprising: 5.51
    conventional: 4.59
    onet_code: '23-1011.00'
  course_subject_codes: [CAH16-01]
  course_title_phrases: [law, laws, LLB]
  apprenticeship_references: [ST0244, ST0245]

- id: crown-prosecutor
  title: Crown prosecutor
  alternative_titles: [Prosecutor, Procurator fiscal]
  sector: law
  art: open_file_folder
  summary: Decide whether there is enough evidence to charge someone, and present the case.
  soc_code: '2411'
  pay:
    measure: varies
  hours:
    low: 36
    high: 38
    pattern: Weekdays, with some weekend courts
    source: National Careers Service
    year: 2020
  day:
    - time: '08:30'
      text: Go through the files of everyone arrested overnight.
    - time: '10:00'
      text: Present eight cases in the magistrates’ court.
    - time: '14:00'
      text: Tell the police that one file needs more evidence.
    - time: '16:00'
      text: Arrange a screen in court for a frightened witness.
  skills: [problem_solving, communication, resilience]
  school_subjects: [Law, English, History]
  routes:
    - kind: university
      detail: Qualify as a solicitor or barrister, then apply to the prosecution service.
    - kind: training
      detail: The Crown Prosecution Service also trains its own lawyers.
  similar_career_ids: [barrister, solicitor, detective]
  interests:
    realistic: 1.12
    investigative: 4.38
    artistic: 2.4
    social: 3.48
    enterprising: 5.51
    conventional: 4.59
    onet_code: '23-1011.00'
  course_subject_codes: [CAH16-01]
  course_title_phrases: [law, laws, LLB]
  apprenticeship_references: [ST0246]

- id: patent-attorney
  title: Patent attorney
  alternative_titles: [Intellectual property lawyer]
  sector: law
  art: locked_with_pen
  summary: Protect new inventions by describing exactly what makes them new.
  soc_code: '2419'
  pay:
    measure: starter_to_experienced
    low: 35000
    high: 95000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 40
    pattern: Office hours, with strict deadlines
    source: National Careers Service
    year: 2026
  day:
    - time: '09:30'
      text: Ask an inventor to take her folding bike helmet apart for you.
    - time: '11:30'
      text: Search the world’s patents for anything like it.
    - time: '14:00'
      text: Write one long, exact sentence that a copycat cannot get round.
    - time: '16:30'
      text: Answer an examiner who thinks that the idea is obvious.
  skills: [problem_solving, communication, creativity]
  school_subjects: [Physics, Chemistry, English]
  routes:
    - kind: university
      detail: You need a science or engineering degree, rather than law.
    - kind: training
      detail: A firm then trains you for four to six years while you pass exams.
  similar_career_ids: [solicitor, research-scientist, electronics-engineer]
  interests:
    realistic: 1.12
    investigative: 4.38
    artistic: 2.4
    social: 3.48
    enterprising: 5.51
    conventional: 4.59
    onet_code: '23-1011.00'
  course_subject_codes: [CAH10-01, CAH07-01, CAH07-02]
  apprenticeship_references: []

- id: conveyancer
  title: Conveyancer
  alternative_titles: [Property lawyer]
  sector: law
  art: old_key
  summary: Handle the legal side of buying and selling a home.
  soc_code: '2419'
  pay:
    measure: median
    median: 35507
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Legal professionals n.e.c.
  hours:
    low: 36
    high: 40
    pattern: Office hours, with hectic Fridays
    source: National Careers Service
    year: 2020
  day:
    - time: '09:00'
      text: Discover from an old map that a neighbour may cross the garden.
    - time: '11:00'
      text: Check where a buyer’s deposit came from.
    - time: '13:00'
      text: Send the money and confirm that the house is theirs.
    - time: '15:30'
      text: Register the new owners with the Land Registry.
  skills: [problem_solving, communication, empathy]
  school_subjects: [Law, English, Geography]
  routes:
    - kind: apprenticeship
      detail: Apprenticeships lead from conveyancing technician to licensed conveyancer.
    - kind: work
      detail: Many start as assistants and take the diplomas part time.
  similar_career_ids: [solicitor, estate-agent, mortgage-adviser]
  interests:
    realistic: 2.44
    investigative: 2.63
    artistic: 1.11
    social: 2.34
    enterprising: 3.44
    conventional: 6.74
    onet_code: '23-2093.00'
  course_subject_codes: [CAH16-01]
  course_title_phrases: [law, laws, LLB]
  apprenticeship_references: [ST1312, ST1311]
