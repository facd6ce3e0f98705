- id: accountant
  title: Accountant
  alternative_titles: [Chartered accountant]
  sector: finance
  art: ledger
  summary: Show a business where its money goes and what it can afford to do next.
  soc_code: '2421'
  pay:
    measure: starter_to_experienced
    low: 28000
    high: 60000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 39
    pattern: Office hours, busier at year end
    source: National Careers Service
    year: 2026
  day:
    - time: '09:00'
      text: Turn a bakery’s year of sales and bills into a set of accounts.
    - time: '11:30'
      text: Show the owner that her best-selling cake makes a loss.
    - time: '14:00'
      text: Forecast whether she could pay for a second shop.
    - time: '17:30'
      text: Revise for your next professional exam.
  skills: [problem_solving, communication, leadership]
  school_subjects: [Maths, Business, Economics]
  routes:
    - kind: apprenticeship
      detail: School leavers can qualify fully through apprenticeships, with no degree.
    - kind: university
      detail: Graduates of any subject can join a firm and take the exams over about three years.
  similar_career_ids: [auditor, accounting-technician, tax-adviser]
  interests:
    realistic: 1.14
    investigative: 3.57
    artistic: 1.08
    social: 2.13
    enterprising: 3.87
    conventional: 7.0
    onet_code: '13-2011.00'
  course_subject_codes: [CAH17-01-08]
  apprenticeship_references: [ST0003, ST1303, ST0001]

- id: accounting-technician
  title: Accounting technician
  alternative_titles: [Bookkeeper, Accounts assistant]
  sector: finance
  art: receipt
  summary: Keep a company’s money records right, down to the last penny.
  soc_code: '3533'
  pay:
    measure: starter_to_experienced
    low: 24000
    high: 35000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 39
    pattern: Regular office hours
    source: National Careers Service
    year: 2026
  day:
    - time: '09:00'
      text: Match yesterday’s bank payments to their invoices.
    - time: '11:00'
      text: Hunt down a £45 difference, caused by two swapped digits.
    - time: '14:00'
      text: Run the payroll so that 70 people are paid on Friday.
    - time: '16:00'
      text: Politely chase a customer whose bill is a month late.
  skills: [problem_solving, teamwork, communication]
  school_subjects: [Maths, Business]
  routes:
    - kind: apprenticeship
      detail: Accounts apprenticeships start at level 2 and build up step by step.
    - kind: college
      detail: Colleges teach bookkeeping and accounting certificates, including in the evening.
  similar_career_ids: [accountant, tax-adviser, admin-assistant]
  interests:
    realistic: 1.63
    investigative: 2.18
    artistic: 1.0
    social: 1.49
    enterprising: 2.87
    conventional: 7.0
    onet_code: '43-3031.00'
  course_subject_codes: [CAH17-01-08]
  apprenticeship_references: [ST0608, ST0002, ST0073]

- id: actuary
  title: Actuary
  alternative_titles: [Risk analyst]
  sector: finance
  art: chart_decreasing
  summary: Use probability to put a price on things that might happen.
  soc_code: '2433'
  pay:
    measure: middle_half
    low: 41906
    high: 74372
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Actuaries, economists and statisticians
  hours:
    low: 37
    high: 39
    pattern: Office hours, plus study while training
    source: National Careers Service
    year: 2020
  day:
    - time: '09:00'
      text: Estimate what a major flood would cost an insurer.
    - time: '11:00'
      text: Simulate 10,000 possible futures for a pension fund.
    - time: '14:00'
      text: Tell its managers, in plain words, how much to set aside.
    - time: '16:00'
      text: Check a colleague’s model line by line.
  skills: [problem_solving, communication, resilience]
  school_subjects: [Maths, Further maths, Economics]
  routes:
    - kind: university
      detail: Most study maths, statistics or economics, then take professional exams at work.
    - kind: apprenticeship
      detail: With strong maths at 18, you can start as an actuarial technician apprentice.
  similar_career_ids: [data-scientist, insurance-underwriter, economist]
  interests:
    realistic: 1.78
    investigative: 4.45
    artistic: 1.13
    social: 2.49
    enterprising: 3.33
    conventional: 6.29
    onet_code: '15-2011.00'
  course_subject_codes: [CAH09-01, CAH17-01-07]
  course_title_phrases: [actuarial, mathematics, statistics]
  apprenticeship_references: [ST0004, ST0502]

- id: auditor
  title: Auditor
  alternative_titles: [External auditor, Internal auditor]
  sector: finance
  art: clipboard
  summary: Check whether an organisation is telling the truth about its money.
  soc_code: '2421'
  pay:
    measure: middle_half
    low: 38696
    high: 68056
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Chartered and certified accountants
  hours:
    low: 37
    high: 39
    pattern: Weekdays at clients’ offices, with a busy season
    source: National Careers Service
    year: 2020
  day:
    - time: '08:30'
      text: Count boxes in a warehouse to see if the stock really exists.
    - time: '11:00'
      text: Pick 40 payments at random and ask for proof of each.
    - time: '14:00'
      text: Question a director about a sale recorded suspiciously early.
    - time: '16:30'
      text: Write up the evidence for your manager to challenge.
  skills: [problem_solving, communication, teamwork]
  school_subjects: [Maths, Business, Economics]
  routes:
    - kind: apprenticeship
      detail: Audit firms hire apprentices at 18 and pay for their exams.
    - kind: university
      detail: Graduate schemes accept any degree subject.
  similar_career_ids: [accountant, tax-adviser, management-consultant]
  interests:
    realistic: 1.14
    investigative: 3.57
    artistic: 1.08
    social: 2.13
    enterprising: 3.87
    conventional: 7.0
    onet_code: '13-2011.00'
  course_subject_codes: [CAH17-01-08]
  apprenticeship_references: [ST1484, ST0003]

- id: financial-adviser
  title: Financial adviser
  alternative_titles: [Financial planner, Wealth manager]
  sector: finance
  art: money_bag
  summary: Help people to plan their money around the life that they want.
  soc_code: '2422'
  pay:
    measure: starter_to_experienced
    low: 27000
    high: 67000
    source: National Careers Service
    year: 2026
  hours:
    low: 35
    high: 40
    pattern: Office hours, with some evening meetings
    source: National Careers Service
    year: 2026
  day:
    - time: '09:30'
      text: Ask a couple when they hope to retire and what they dream of doing.
    - time: '11:30'
      text: Compare pensions, paying close attention to the charges.
    - time: '14:00'
      text: Calm a client who wants to sell everything after a bad week.
    - time: '16:00'
      text: Put your advice and its risks in writing.
  skills: [communication, empathy, problem_solving]
  school_subjects: [Maths, Economics, Business]
  routes:
    - kind: apprenticeship
      detail: The paraplanner and financial planner apprenticeship includes the required exams.
    - kind: work
      detail: Many start in a firm’s admin team and study for a level 4 diploma.
  similar_career_ids: [mortgage-adviser, investment-analyst, accountant]
  interests:
    realistic: 1.0
    investigative: 3.27
    artistic: 1.69
    social: 4.07
    enterprising: 5.85
    conventional: 5.61
    onet_code: '13-2052.00'
  course_subject_codes: [CAH17-01-07]
  apprenticeship_references: [ST1301, ST0177]

- id: investment-analyst
  title: Investment analyst
  alternative_titles: [Investment banker, Stockbroker, Trader]
  sector: finance
  art: currency_exchange
  summary: Research companies and judge which are worth putting money into.
  soc_code: '2422'
  pay:
    measure: starter_to_experienced
    low: 28000
    high: 75000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 40
    pattern: Early starts and long days
    source: National Careers Service
    year: 2026
  day:
    - time: '07:00'
      text: Read a supermarket’s results before the stock market opens.
    - time: '10:00'
      text: Update your spreadsheet of what the company is worth.
    - time: '13:30'
      text: Ask its finance chief why debts are rising.
    - time: '17:00'
      text: Defend your view to a fund manager who disagrees.
  skills: [problem_solving, resilience, communication]
  school_subjects: [Maths, Economics, Business]
  routes:
    - kind: university
      detail: Economics, maths and finance degrees are common, and summer internships matter.
    - kind: apprenticeship
      detail: Some banks and investment firms recruit apprentices at 18.
  similar_career_ids: [economist, financial-adviser, actuary]
  interests:
    realistic: 1.0
    investigative: 5.06
    artistic: 1.78
    social: 2.25
    enterprising: 5.09
    conventional: 5.54
    onet_code: '13-2051.00'
  course_subject_codes: [CAH17-01-07, CAH15-02]
  apprenticeship_references: [ST0180]

- id: economist
  title: Economist
  alternative_titles: [Economic adviser]
  sector: finance
  art: coin
  summary: Study how people and prices behave, to advise on big decisions.
  soc_code: '2433'
  pay:
    measure: middle_half
    low: 41906
    high: 74372
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Actuaries, economists and statisticians
  hours:
    low: 37
    high: 39
    pattern: Office hours
    source: National Careers Service
    year: 2020
  day:
    - time: '09:00'
      text: Dig into new figures to see why food prices jumped.
    - time: '11:00'
      text: Estimate whether free bus travel would help more people into work.
    - time: '14:00'
      text: Compare towns that tried it with similar ones that did not.
    - time: '16:30'
      text: Boil it all down to one page for a minister.
  skills: [problem_solving, communication, leadership]
  school_subjects: [Economics, Maths, Politics]
  routes:
    - kind: university
      detail: Economics degrees often ask for maths at A level or Higher.
    - kind: apprenticeship
      detail: The government and some banks offer a professional economist degree apprenticeship.
  similar_career_ids: [investment-analyst, civil-servant, data-scientist]
  interests:
    realistic: 1.35
    investigative: 7.0
    artistic: 2.43
    social: 2.4
    enterprising: 3.93
    conventional: 4.53
    onet_code: '19-3011.00'
  course_subject_codes: [CAH15-02]
  apprenticeship_references: [ST0603]

- id: tax-adviser
  title: Tax adviser
  alternative_titles: [Tax consultant]
  sector: finance
  art: card_file_box
  summary: Guide people through tax law so that they pay the right amount.
  soc_code: '2423'
  pay:
    measure: median
    median: 49850
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Taxation experts
  hours:
    low: 38
    high: 40
    pattern: Office hours, with a rush each January
    source: National Careers Service
    year: 2020
  day:
    - time: '09:00'
      text: Read what changed in the Budget and list the clients affected.
    - time: '11:00'
      text: Work out the tax for a musician who toured five countries.
    - time: '14:00'
      text: Explain to a farmer what happens if she passes the farm to her son.
    - time: '16:00'
      text: Reply to a query from the tax office.
  skills: [problem_solving, communication, empathy]
  school_subjects: [Maths, Law, Business]
  routes:
    - kind: apprenticeship
      detail: Start as a taxation technician apprentice and go on to chartered level.
    - kind: university
      detail: Firms train graduates from any subject, including history and languages.
  similar_career_ids: [accountant, auditor, solicitor]
  interests:
    realistic: 2.17
    investigative: 2.38
    artistic: 1.0
    social: 2.26
    enterprising: 3.38
    conventional: 6.79
    onet_code: '13-2082.00'
  course_subject_codes: [CAH17-01-08]
  apprenticeship_references: [ST1458, ST1459]

- id: insurance-underwriter
  title: Insurance underwriter
  alternative_titles: [Underwriter]
  sector: finance
  art: umbrella
  summary: Decide which risks to insure, and at what price.
  soc_code: '3532'
  pay:
    measure: median
    median: 41610
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Insurance underwriters
  hours:
    low: 36
    high: 38
    pattern: Office hours
    source: National Careers Service
    year: 2020
  day:
    - time: '09:00'
      text: Consider a request to cover a music festival against being rained off.
    - time: '11:00'
      text: Study ten years of weather and the site’s drainage.
    - time: '14:00'
      text: Bargain with the broker over the price and conditions.
    - time: '16:00'
      text: Turn down a warehouse that has no sprinklers.
  skills: [problem_solving, communication, leadership]
  school_subjects: [Maths, Economics, Geography]
  routes:
    - kind: apprenticeship
      detail: Insurance apprenticeships run from level 3 to level 6.
    - kind: work
      detail: People also move across from claims or customer service.
  similar_career_ids: [actuary, mortgage-adviser, investment-analyst]
  interests:
    realistic: 1.72
    investigative: 3.64
    artistic: 1.0
    social: 2.84
    enterprising: 4.5
    conventional: 6.16
    onet_code: '13-2053.00'
  course_subject_codes: [CAH17-01-07]
  apprenticeship_references: [ST0240, ST0241]

- id: mortgage-adviser
  title: Mortgage adviser
  alternative_titles: [Mortgage broker]
  sector: finance
  art: key
  summary: Find people a home loan that they can really afford.
  soc_code: '2422'
  pay:
    measure: starter_to_experienced
    low: 27000
    high: 70000
    source: National Careers Service
    year: 2026
  hours:
    low: 36
    high: 42
    pattern: Weekdays, with some evenings and Saturdays
    source: National Careers Service
    year: 2026
  day:
    - time: '09:30'
      text: Go through a first-time buyer’s income and spending.
    - time: '11:30'
      text: Show how her payments would change if interest rates rose.
    - time: '14:00'
      text: Find a lender who will accept a self-employed plumber.
    - time: '17:00'
      text: Ring a family to say that their loan is approved.
  skills: [communication, empathy, problem_solving]
  school_subjects: [Maths, Business]
  routes:
    - kind: apprenticeship
      detail: The mortgage adviser apprenticeship includes the qualification that the law requires.
    - kind: work
      detail: Banks often train their own customer advisers for the role.
  similar_career_ids: [financial-adviser, estate-agent, conveyancer]
  interests:
    realistic: 1.43
    investigative: 2.32
    artistic: 1.0
    social: 3.65
    enterprising: 4.98
    conventional: 6.08
    onet_code: '13-2072.00'
  course_subject_codes: [CAH17-01-07]
  apprenticeship_references: [ST0182]

- id: bank-customer-adviser
  title: Bank customer adviser
  alternative_titles: [Bank clerk, Cashier]
  sector: finance
  art: bank
  summary: Help people with their everyday money, and protect them from fraud.
  soc_code: '4123'
  pay:
    measure: starter_to_experienced
    low: 25000
    high: 31000
    source: National Careers Service
    year: 2026
  hours:
    low: 36
    high: 40
    pattern: Branch or call centre hours
    source: National Careers Service
    year: 2026
  day:
    - time: '08:45'
      text: Count your till before the doors open.
    - time: '10:30'
      text: Open a first account for a 16-year-old with a new job.
    - time: '13:00'
      text: Gently question a large transfer, and stop a scam.
    - time: '15:30'
      text: Show a nervous customer how to use the banking app.
  skills: [communication, empathy, problem_solving]
  school_subjects: [Maths, English, Business]
  routes:
    - kind: apprenticeship
      detail: Banks and building societies offer a customer adviser apprenticeship.
    - kind: work
      detail: Experience in a shop or café is often enough to apply directly.
  similar_career_ids: [mortgage-adviser, customer-service-adviser, accounting-technician]
  interests:
    realistic: 2.27
    investigative: 1.42
    artistic: 1.0
    social: 2.44
    enterprising: 4.19
    conventional: 6.88
    onet_code: '43-3071.00'
  course_subject_codes: []
  apprenticeship_references: [ST0185]
