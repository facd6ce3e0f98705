- reference: ST0223
  title: Arborist
  sector: environment
  art: evergreen_tree
  level: 2
  duration_months: 18
  includes_degree: false
  summary: Learn to use chainsaws and ropes to care for trees.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0223-v1-2

- reference: ST0225
  title: Horticulture or landscape construction operative
  sector: environment
  art: sunflower
  level: 2
  duration_months: 24
  includes_degree: false
  summary: Plant and look after gardens, or build their paths and patios.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0225-v1-2

- reference: ST0226
  title: Horticulture or landscaping supervisor
  sector: environment
  art: sunflower
  level: 3
  duration_months: 30
  includes_degree: false
  summary: Lead a small team that creates and cares for green spaces.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0226-v1-2

- reference: ST0408
  title: Countryside worker
  sector: environment
  art: national_park
  level: 2
  duration_months: 12
  includes_degree: false
  summary: Look after habitats, paths and fences in the open air.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0408-v1-0

- reference: ST0577
  title: Ecologist
  sector: environment
  art: butterfly
  level: 7
  duration_months: 36
  includes_degree: true
  summary: Become an expert in surveying habitats and advising on their protection.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0577-v1-2

- reference: ST0741
  title: Landscape technician
  sector: environment
  art: fountain
  level: 3
  duration_months: 24
  includes_degree: false
  summary: Survey outdoor spaces and draw up planting and layout plans.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0741-v1-1

- reference: ST0778
  title: Environmental practitioner
  sector: environment
  art: recycling_symbol
  level: 6
  duration_months: 53
  includes_degree: true
  summary: Assess and reduce environmental harm while studying for a degree.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0778-v1-1

- reference: ST0926
  title: Countryside ranger
  sector: environment
  art: national_park
  level: 4
  duration_months: 26
  includes_degree: false
  summary: Manage a stretch of countryside and welcome its visitors.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0926-v1-3

- reference: ST0934
  title: Corporate responsibility and sustainability practitioner
  sector: environment
  art: recycling_symbol
  level: 4
  duration_months: 36
  includes_degree: false
  summary: Help a company to do better by people and the planet.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0934-v2-0

- reference: ST0937
  title: General farm worker
  sector: environment
  art: tractor
  level: 2
  duration_months: 18
  includes_degree: false
  summary: Work with animals, crops and machinery through the farming year.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0937-v1-3

- reference: ST0938
  title: Livestock unit technician
  sector: environment
  art: tractor
  level: 3
  duration_months: 18
  includes_degree: false
  summary: Take charge of the health, feeding and breeding of farm animals.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0938-v1-3

- reference: ST1320
  title: Assistant farm manager
  sector: environment
  art: tractor
  level: 4
  duration_months: 24
  includes_degree: false
  summary: Help to plan a farm’s work, staff and finances.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1320-v1-1

- reference: ST1321
  title: Forest craftsperson
  sector: environment
  art: evergreen_tree
  level: 3
  duration_months: 24
  includes_degree: false
  summary: Plant, tend and harvest woodland.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1321-v1-1
