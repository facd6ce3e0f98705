- reference: ST0005
  title: Adult care worker
  sector: care
  art: older_person_medium_skin_tone
  level: 2
  duration_months: 12
  includes_degree: false
  summary: Support adults with washing, meals and getting out, in the way that they prefer.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0005-v2-0

- reference: ST0006
  title: Lead adult care worker
  sector: care
  art: older_person_medium_skin_tone
  level: 3
  duration_months: 18
  includes_degree: false
  summary: Take charge of a shift of care workers and keep care plans up to date.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0006-v1-3

- reference: ST0008
  title: Leader in adult care
  sector: care
  art: house_with_garden
  level: 5
  duration_months: 18
  includes_degree: false
  summary: Learn to run a care service, from its staff to its inspections.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0008-v1-2

- reference: ST0088
  title: Children, young people and families practitioner
  sector: care
  art: houses
  level: 4
  duration_months: 24
  includes_degree: false
  summary: Support children and families in a children’s home or in the community.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0088-v1-0

- reference: ST0135
  title: Early years educator
  sector: care
  art: playground_slide
  level: 3
  duration_months: 18
  includes_degree: false
  summary: Plan play and care for children from birth to five.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0135-v2-0

- reference: ST0510
  title: Social worker
  sector: care
  art: open_hands_medium_skin_tone
  level: 6
  duration_months: 36
  includes_degree: true
  summary: Qualify in social work while supporting real children or adults.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0510-v2-0

- reference: ST0522
  title: Youth worker
  sector: care
  art: basketball
  level: 6
  duration_months: 36
  includes_degree: true
  summary: Become a professionally qualified youth worker on the job.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0522-v1-1

- reference: ST0584
  title: Funeral director
  sector: care
  art: dove
  level: 3
  duration_months: 12
  includes_degree: false
  summary: Guide bereaved families and take charge of funerals.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0584-v1-1

- reference: ST0868
  title: Early intervention practitioner
  sector: care
  art: houses
  level: 4
  duration_months: 18
  includes_degree: false
  summary: Step in early to help families before problems grow.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0868-v2-0

- reference: ST0888
  title: Early years practitioner
  sector: care
  art: playground_slide
  level: 2
  duration_months: 12
  includes_degree: false
  summary: Care for and play with young children as part of a nursery team.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0888-v1-1

- reference: ST0905
  title: Play therapist
  sector: care
  art: kite
  level: 7
  duration_months: 36
  includes_degree: false
  summary: Train at postgraduate level to help children heal through play.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0905-v1-0

- reference: ST0906
  title: Youth support worker
  sector: care
  art: basketball
  level: 3
  duration_months: 18
  includes_degree: false
  summary: Run activities for young people and be someone they can talk to.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0906-v1-2
