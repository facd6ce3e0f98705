- reference: ST0244
  title: Chartered legal executive
  sector: law
  art: scroll
  level: 6
  duration_months: 60
  includes_degree: false
  summary: Qualify as a lawyer in one specialist area while you work.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0244-v2-1

- reference: ST0245
  title: Paralegal
  sector: law
  art: bookmark_tabs
  level: 3
  duration_months: 24
  includes_degree: false
  summary: Research the law and prepare documents for a legal team.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0245-v2-0

- reference: ST0246
  title: Solicitor
  sector: law
  art: balance_scale
  level: 7
  duration_months: 72
  includes_degree: false
  summary: Qualify as a solicitor while working in a law firm or legal department.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0246-v2-0

- reference: ST1311
  title: Licensed conveyancer or licensed probate practitioner
  sector: law
  art: old_key
  level: 6
  duration_months: 56
  includes_degree: false
  summary: Qualify as a lawyer for property sales or for settling estates.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1311-v2-0

- reference: ST1312
  title: 'Legal technician: conveyancing technician or probate technician'
  sector: law
  art: old_key
  level: 4
  duration_months: 24
  includes_degree: false
  summary: Do the searches and forms behind house moves or wills.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1312-v2-0

- reference: ST1389
  title: Barrister
  sector: law
  art: woman_judge_medium_dark_skin_tone
  level: 7
  duration_months: 72
  includes_degree: false
  summary: Train to argue cases in court while you are employed.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1389-v2-0

- reference: ST1476
  title: Advanced paralegal
  sector: law
  art: bookmark_tabs
  level: 5
  duration_months: 24
  includes_degree: false
  summary: Manage your own legal files, with a lawyer overseeing you.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1476-v2-0
