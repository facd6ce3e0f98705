- reference: ST0149
  title: Learning and skills teacher
  sector: education
  art: open_book
  level: 5
  duration_months: 18
  includes_degree: false
  summary: Qualify to teach your subject or trade in a college or training centre.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0149-v1-4

- reference: ST0454
  title: Teaching assistant
  sector: education
  art: pencil
  level: 3
  duration_months: 18
  includes_degree: false
  summary: Support pupils’ learning alongside a class teacher.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0454-v1-1

- reference: ST0490
  title: 'Teacher: Postgraduate'
  sector: education
  art: woman_teacher_medium_light_skin_tone
  level: 6
  duration_months: 9
  includes_degree: false
  summary: Already have a degree? Qualify as a teacher while a school employs you.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0490-v2-0

- reference: ST0551
  title: Early years lead practitioner
  sector: education
  art: crayon
  level: 5
  duration_months: 24
  includes_degree: false
  summary: Lead the play and learning in a nursery and guide other staff.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0551-v1-1

- reference: ST0663
  title: Employability practitioner
  sector: education
  art: round_pushpin
  level: 4
  duration_months: 24
  includes_degree: false
  summary: Coach people past the barriers that keep them out of work.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0663-v1-0

- reference: ST0664
  title: Library, information and archive services assistant
  sector: education
  art: books
  level: 3
  duration_months: 18
  includes_degree: false
  summary: Help people to find books, records and reliable information.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0664-v2-0

- reference: ST0966
  title: Teacher for the sensory impaired
  sector: education
  art: rainbow
  level: 7
  duration_months: 24
  includes_degree: false
  summary: Add specialist skills for teaching children with sight or hearing loss.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0966-v2-0

- reference: ST1414
  title: Specialist teaching assistant
  sector: education
  art: pencil
  level: 5
  duration_months: 24
  includes_degree: false
  summary: Deepen your classroom skills in an area such as special needs.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1414-v2-0

- reference: ST1502
  title: 'Teacher: Undergraduate'
  sector: education
  art: man_teacher_medium_dark_skin_tone
  level: 6
  duration_months: 45
  includes_degree: true
  summary: Gain a degree and qualify as a teacher while working in a school.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1502-v2-0
