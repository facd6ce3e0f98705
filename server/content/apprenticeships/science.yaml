- reference: ST0197
  title: Food industry technical professional
  sector: science
  art: ice_cream
  level: 6
  duration_months: 48
  includes_degree: true
  summary: Study for a degree while developing foods and keeping them safe.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0197-v1-1

- reference: ST0198
  title: Food industry technologist
  sector: science
  art: ice_cream
  level: 3
  duration_months: 24
  includes_degree: false
  summary: Test food in a factory and help to trial new recipes.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0198-v1-2

- reference: ST0221
  title: Archaeological technician
  sector: science
  art: amphora
  level: 3
  duration_months: 12
  includes_degree: false
  summary: Dig, survey and record finds with a professional archaeology team.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0221-v1-1

- reference: ST0248
  title: Laboratory technician
  sector: science
  art: lab_coat
  level: 3
  duration_months: 24
  includes_degree: false
  summary: Prepare samples, run tests and record the results accurately.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0248-v1-3

- reference: ST0609
  title: Clinical trials specialist
  sector: science
  art: petri_dish
  level: 6
  duration_months: 60
  includes_degree: true
  summary: Help to run the studies that show whether new treatments work.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0609-v1-1

- reference: ST0626
  title: Scientist
  sector: science
  art: woman_scientist_dark_skin_tone
  level: 6
  duration_months: 60
  includes_degree: true
  summary: Plan and carry out experiments at work while earning a science degree.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0626-v1-2

- reference: ST0649
  title: Bioinformatics scientist
  sector: science
  art: man_scientist_medium_skin_tone
  level: 7
  duration_months: 30
  includes_degree: true
  summary: Use computing to make sense of genes and other biological data.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0649-v1-0

- reference: ST0759
  title: Research scientist
  sector: science
  art: woman_scientist_dark_skin_tone
  level: 7
  duration_months: 30
  includes_degree: false
  summary: Lead your own scientific investigations at master’s level.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0759-v1-1

- reference: ST0769
  title: Archaeological specialist
  sector: science
  art: amphora
  level: 7
  duration_months: 36
  includes_degree: true
  summary: Direct digs or become an expert in one kind of evidence from the past.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0769-v1-0

- reference: ST0798
  title: Clinical pharmacology scientist
  sector: science
  art: petri_dish
  level: 7
  duration_months: 30
  includes_degree: true
  summary: Study how new medicines behave in people and what dose is right.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0798-v1-0

- reference: ST1314
  title: Biomedical scientist
  sector: science
  art: drop_of_blood
  level: 6
  duration_months: 36
  includes_degree: true
  summary: Qualify to analyse patients’ blood and tissue in a hospital lab.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1314-v2-0

- reference: ST1356
  title: Geoscientist
  sector: science
  art: volcano
  level: 6
  duration_months: 60
  includes_degree: true
  summary: Investigate rocks, soil and groundwater while earning a degree.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1356-v1-1
