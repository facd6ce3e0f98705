- reference: FA0009
  title: Retail service, supply and administration (foundation)
  sector: retail
  art: shopping_bags
  level: 2
  duration_months: 8
  includes_degree: false
  summary: Try serving customers, handling stock and simple office tasks.
  url: https://skillsengland.education.gov.uk/foundation-apprenticeships/FA0009-v1-0

- reference: ST0071
  title: Customer service specialist
  sector: retail
  art: telephone
  level: 3
  duration_months: 15
  includes_degree: false
  summary: Take on the tricky customer problems that others pass up to you.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0071-v1-3

- reference: ST0072
  title: Customer service practitioner
  sector: retail
  art: telephone
  level: 2
  duration_months: 12
  includes_degree: false
  summary: Learn to answer customers’ questions and put their problems right.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0072-v1-1

- reference: ST0077
  title: Advanced butcher
  sector: retail
  art: cut_of_meat
  level: 3
  duration_months: 18
  includes_degree: false
  summary: Master skilled meat cutting and learn how a butchery makes its money.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0077-v1-2

- reference: ST0325
  title: Retail manager
  sector: retail
  art: department_store
  level: 4
  duration_months: 12
  includes_degree: false
  summary: Learn to lead a shop’s team and hit its targets.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0325-v1-2

- reference: ST0327
  title: Retailer
  sector: retail
  art: shopping_bags
  level: 2
  duration_months: 14
  includes_degree: false
  summary: Serve shoppers, manage stock and learn how a store works.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0327-v1-2

- reference: ST0538
  title: Florist
  sector: retail
  art: bouquet
  level: 2
  duration_months: 24
  includes_degree: false
  summary: Care for cut flowers and turn them into bouquets and displays.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0538-v1-0

- reference: ST0547
  title: Retail leadership
  sector: retail
  art: department_store
  level: 6
  duration_months: 48
  includes_degree: true
  summary: Prepare for senior jobs in stores or head office, with a degree included.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0547-v1-0

- reference: ST0668
  title: Assistant buyer and merchandiser
  sector: retail
  art: label
  level: 6
  duration_months: 24
  includes_degree: false
  summary: Choose product ranges and plan how much of each to stock.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0668-v1-1

- reference: ST0683
  title: Buying and merchandising assistant
  sector: retail
  art: label
  level: 4
  duration_months: 18
  includes_degree: false
  summary: Track samples, orders and sales for a retailer’s buying team.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0683-v1-0
