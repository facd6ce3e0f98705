- reference: ST0222
  title: HM forces serviceperson (protective services)
  sector: public-service
  art: military_helmet
  level: 2
  duration_months: 12
  includes_degree: false
  summary: Train in the fieldcraft, fitness and teamwork of the armed forces.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0222-v1-1

- reference: ST0304
  title: Police constable
  sector: public-service
  art: woman_police_officer_medium_dark_skin_tone
  level: 6
  duration_months: 36
  includes_degree: true
  summary: Serve as a police officer while you earn a policing degree.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0304-v1-2

- reference: ST0414
  title: Military engineering construction technician
  sector: public-service
  art: military_helmet
  level: 3
  duration_months: 18
  includes_degree: false
  summary: Serve as a soldier who builds bridges, bases and water supplies.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0414-v1-8

- reference: ST0486
  title: Operational firefighter
  sector: public-service
  art: fire_engine
  level: 3
  duration_months: 24
  includes_degree: false
  summary: Train to fight fires, carry out rescues and teach fire safety.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0486-v1-3

- reference: ST0494
  title: Probation service practitioner
  sector: public-service
  art: seedling
  level: 3
  duration_months: 18
  includes_degree: false
  summary: Supervise people on probation and help them not to offend again.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0494-v1-1

- reference: ST0509
  title: Police community support officer
  sector: public-service
  art: woman_police_officer_medium_dark_skin_tone
  level: 4
  duration_months: 12
  includes_degree: false
  summary: Patrol a neighbourhood, get to know it and help to prevent crime.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0509-v1-1

- reference: ST0512
  title: Serious and complex crime investigator
  sector: public-service
  art: woman_detective_light_skin_tone
  level: 6
  duration_months: 30
  includes_degree: true
  summary: Lead investigations into organised and other major crime.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0512-v1-1

- reference: ST0516
  title: Intelligence analyst
  sector: public-service
  art: eye
  level: 4
  duration_months: 18
  includes_degree: false
  summary: Assess information from many sources to reveal threats.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0516-v2-0

- reference: ST0526
  title: Policy officer
  sector: public-service
  art: office_building
  level: 4
  duration_months: 18
  includes_degree: false
  summary: Gather evidence and draft advice that shapes decisions.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0526-v1-2
