- reference: ST0001
  title: Accountancy professional
  sector: finance
  art: ledger
  level: 7
  duration_months: 36
  includes_degree: false
  summary: Reach chartered level and advise leaders on their biggest money decisions.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0001-v2-0

- reference: ST0002
  title: Assistant accountant
  sector: finance
  art: receipt
  level: 3
  duration_months: 15
  includes_degree: false
  summary: Record what a business earns and spends, and help to prepare its accounts.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0002-v2-0

- reference: ST0003
  title: Professional accounting technician
  sector: finance
  art: ledger
  level: 4
  duration_months: 18
  includes_degree: false
  summary: Produce accounts and budgets that managers use to make decisions.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0003-v2-0

- reference: ST0004
  title: Actuarial technician
  sector: finance
  art: chart_decreasing
  level: 4
  duration_months: 24
  includes_degree: false
  summary: Build the spreadsheets and models that actuaries use to measure risk.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0004-v2-0

- reference: ST0073
  title: Payroll administrator
  sector: finance
  art: receipt
  level: 3
  duration_months: 18
  includes_degree: false
  summary: Calculate wages, tax and pensions so that everyone is paid correctly.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0073-v2-0

- reference: ST0177
  title: Financial services administrator
  sector: finance
  art: money_bag
  level: 3
  duration_months: 12
  includes_degree: false
  summary: Handle the paperwork behind customers’ savings, pensions and investments.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0177-v2-0

- reference: ST0180
  title: Investment operations specialist
  sector: finance
  art: currency_exchange
  level: 4
  duration_months: 18
  includes_degree: false
  summary: Make sure that trades in shares and funds are completed and recorded correctly.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0180-v2-0

- reference: ST0182
  title: Mortgage adviser
  sector: finance
  art: key
  level: 3
  duration_months: 12
  includes_degree: false
  summary: Qualify to recommend home loans to buyers.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0182-v2-0

- reference: ST0185
  title: Financial services customer adviser
  sector: finance
  art: bank
  level: 3
  duration_months: 18
  includes_degree: false
  summary: Help the customers of a bank or building society with their accounts.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0185-v2-0

- reference: ST0240
  title: Insurance practitioner
  sector: finance
  art: umbrella
  level: 3
  duration_months: 12
  includes_degree: false
  summary: Learn how insurance is sold and how claims are settled.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0240-v2-0

- reference: ST0241
  title: Insurance professional
  sector: finance
  art: umbrella
  level: 4
  duration_months: 24
  includes_degree: false
  summary: Handle complicated risks and claims as an underwriter, broker or claims expert.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0241-v2-0

- reference: ST0502
  title: Actuary
  sector: finance
  art: chart_decreasing
  level: 7
  duration_months: 39
  includes_degree: false
  summary: Complete the professional exams that make you an expert in financial risk.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0502-v2-0

- reference: ST0603
  title: Professional economist
  sector: finance
  art: coin
  level: 6
  duration_months: 42
  includes_degree: true
  summary: Take an economics degree while analysing real decisions.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0603-v1-0

- reference: ST0608
  title: Accounts or finance assistant
  sector: finance
  art: receipt
  level: 2
  duration_months: 12
  includes_degree: false
  summary: Start out in a finance team, processing invoices and payments.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0608-v2-0

- reference: ST1301
  title: Paraplanner and financial planner
  sector: finance
  art: money_bag
  level: 4
  duration_months: 24
  includes_degree: false
  summary: Research and build long-term money plans for clients.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1301-v1-0

- reference: ST1303
  title: Accounting finance manager
  sector: finance
  art: ledger
  level: 6
  duration_months: 36
  includes_degree: true
  summary: Lead a finance team’s reporting, budgets and forecasts.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1303-v1-0

- reference: ST1458
  title: Professional taxation technician
  sector: finance
  art: card_file_box
  level: 4
  duration_months: 24
  includes_degree: false
  summary: Prepare tax returns and calculations for people and businesses.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1458-v2-0

- reference: ST1459
  title: Chartered tax advisor
  sector: finance
  art: card_file_box
  level: 7
  duration_months: 36
  includes_degree: false
  summary: Reach the top professional level in advising on tax.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1459-v2-0

- reference: ST1484
  title: Internal audit technician
  sector: finance
  art: clipboard
  level: 4
  duration_months: 18
  includes_degree: false
  summary: Test whether an organisation’s own checks and rules really work.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1484-v2-0
