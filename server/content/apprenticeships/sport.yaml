- reference: ST0093
  title: Community sport and health officer
  sector: sport
  art: stopwatch
  level: 3
  duration_months: 16
  includes_degree: false
  summary: Get people who are not active into sport in their own neighbourhood.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0093-v1-2

- reference: ST0302
  title: Personal trainer
  sector: sport
  art: woman_lifting_weights_medium_skin_tone
  level: 3
  duration_months: 15
  includes_degree: false
  summary: Design exercise plans and coach clients through them.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0302-v1-1

- reference: ST0390
  title: Leisure team member
  sector: sport
  art: person_swimming_medium_dark_skin_tone
  level: 2
  duration_months: 18
  includes_degree: false
  summary: Work across a leisure centre as a lifeguard, gym instructor and host.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0390-v1-2

- reference: ST0478
  title: Community activator coach
  sector: sport
  art: stopwatch
  level: 2
  duration_months: 18
  includes_degree: false
  summary: Run fun sports sessions that get local people moving.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0478-v1-3

- reference: ST0479
  title: Outdoor activity instructor
  sector: sport
  art: woman_climbing_medium_light_skin_tone
  level: 3
  duration_months: 12
  includes_degree: false
  summary: Lead groups in activities such as climbing, canoeing and archery.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0479-v1-1

- reference: ST0524
  title: Sporting excellence professional
  sector: sport
  art: soccer_ball
  level: 3
  duration_months: 18
  includes_degree: false
  summary: Develop as a contracted player while preparing for life beyond sport.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0524-v1-1
