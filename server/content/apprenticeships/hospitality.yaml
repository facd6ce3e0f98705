- reference: FA0008
  title: Catering and hospitality (foundation)
  sector: hospitality
  art: hot_beverage
  level: 2
  duration_months: 8
  includes_degree: false
  summary: Help in a kitchen and with guests as a first step into hospitality.
  url: https://skillsengland.education.gov.uk/foundation-apprenticeships/FA0008-v1-0

- reference: ST0168
  title: Event co-ordinator
  sector: hospitality
  art: party_popper
  level: 3
  duration_months: 18
  includes_degree: false
  summary: Book venues, deal with suppliers and help events to run on the day.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0168-v2-0

- reference: ST0191
  title: Baker
  sector: hospitality
  art: bread
  level: 2
  duration_months: 18
  includes_degree: false
  summary: Mix, shape and bake bread and cakes for sale.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0191-v1-1

- reference: ST0227
  title: Chef de partie
  sector: hospitality
  art: woman_cook_medium_dark_skin_tone
  level: 3
  duration_months: 18
  includes_degree: false
  summary: Run one section of a professional kitchen, such as sauces or fish.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0227-v1-2

- reference: ST0228
  title: Commis chef
  sector: hospitality
  art: woman_cook_medium_dark_skin_tone
  level: 2
  duration_months: 12
  includes_degree: false
  summary: Begin your cooking career by working round every part of the kitchen.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0228-v1-4

- reference: ST0229
  title: Hospitality manager
  sector: hospitality
  art: pizza
  level: 4
  duration_months: 18
  includes_degree: false
  summary: Manage the people and budget of a hotel, restaurant or venue.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0229-v1-0

- reference: ST0230
  title: Hospitality supervisor
  sector: hospitality
  art: pizza
  level: 3
  duration_months: 12
  includes_degree: false
  summary: Lead a shift in a café, restaurant or hotel.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0230-v1-1

- reference: ST0340
  title: Travel consultant
  sector: hospitality
  art: beach_with_umbrella
  level: 3
  duration_months: 12
  includes_degree: false
  summary: Plan and book holidays or business trips.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0340-v1-1

- reference: ST0929
  title: Pastry chef
  sector: hospitality
  art: birthday_cake
  level: 3
  duration_months: 18
  includes_degree: false
  summary: Make fine desserts, pastries and chocolate work.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0929-v1-0

- reference: ST1349
  title: Lead baker
  sector: hospitality
  art: bread
  level: 3
  duration_months: 24
  includes_degree: false
  summary: Run a bakery’s production and develop new recipes.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1349-v1-0

- reference: ST1420
  title: Hospitality accommodation team member
  sector: hospitality
  art: hotel
  level: 2
  duration_months: 12
  includes_degree: false
  summary: Welcome guests and work across a hotel’s departments.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1420-v1-0
