- reference: ST0070
  title: Business administrator
  sector: business
  art: file_folder
  level: 3
  duration_months: 18
  includes_degree: false
  summary: Organise the records, meetings and projects that keep a workplace running.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0070-v1-0

- reference: ST0117
  title: Business analyst
  sector: business
  art: card_index_dividers
  level: 4
  duration_months: 18
  includes_degree: false
  summary: Investigate how an organisation works and set out what should change.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0117-v1-2

- reference: ST0235
  title: Housing and property management assistant
  sector: business
  art: door
  level: 2
  duration_months: 12
  includes_degree: false
  summary: Help tenants with lettings, rent and repairs.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0235-v1-4

- reference: ST0238
  title: People professional
  sector: business
  art: identification_card
  level: 5
  duration_months: 22
  includes_degree: false
  summary: Advise managers on hiring, developing and keeping their staff.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0238-v1-4

- reference: ST0239
  title: HR support
  sector: business
  art: identification_card
  level: 3
  duration_months: 18
  includes_degree: false
  summary: Answer staff questions and help with recruitment and records.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0239-v1-1

- reference: ST0273
  title: Associate management consultant
  sector: business
  art: briefcase
  level: 4
  duration_months: 24
  includes_degree: false
  summary: Research a client’s problem and help to present the solution.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0273-v2-0

- reference: ST0311
  title: Public relations and communications assistant
  sector: business
  art: loudspeaker
  level: 4
  duration_months: 14
  includes_degree: false
  summary: Write news releases and help an organisation to tell its story.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0311-v1-3

- reference: ST0329
  title: Junior estate agent
  sector: business
  art: door
  level: 2
  duration_months: 12
  includes_degree: false
  summary: Arrange viewings and help to agree house sales.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0329-v1-1

- reference: ST0411
  title: Project manager
  sector: business
  art: spiral_calendar
  level: 6
  duration_months: 48
  includes_degree: true
  summary: Plan and deliver projects at work while you gain a degree.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0411-v1-0

- reference: ST0423
  title: Business to business sales professional
  sector: business
  art: bullseye
  level: 6
  duration_months: 36
  includes_degree: true
  summary: Take a degree in winning and keeping business customers.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0423-v1-0

- reference: ST0481
  title: Digital marketer
  sector: business
  art: computer_mouse
  level: 6
  duration_months: 36
  includes_degree: true
  summary: Run online campaigns while studying marketing to degree level.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0481-v1-0

- reference: ST0572
  title: Sales executive
  sector: business
  art: bullseye
  level: 4
  duration_months: 18
  includes_degree: false
  summary: Find new customers, understand their needs and close the deal.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0572-v1-1

- reference: ST0596
  title: Marketing executive
  sector: business
  art: megaphone
  level: 4
  duration_months: 15
  includes_degree: false
  summary: Plan and run campaigns that bring in customers.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0596-v1-0

- reference: ST0612
  title: Marketing manager
  sector: business
  art: megaphone
  level: 6
  duration_months: 24
  includes_degree: false
  summary: Take charge of a brand’s marketing plan and budget.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0612-v1-0

- reference: ST0887
  title: Fundraiser
  sector: business
  art: reminder_ribbon
  level: 3
  duration_months: 18
  includes_degree: false
  summary: Inspire people and companies to give to a charity.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0887-v1-0

- reference: ST1031
  title: Multi-channel marketer
  sector: business
  art: computer_mouse
  level: 3
  duration_months: 18
  includes_degree: false
  summary: Promote a business through social media, email, web and print.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1031-v2-0

- reference: ST1421
  title: Recruiter
  sector: business
  art: handshake
  level: 3
  duration_months: 18
  includes_degree: false
  summary: Find, interview and place candidates in jobs.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1421-v1-0

- reference: ST1472
  title: Administration assistant
  sector: business
  art: file_folder
  level: 2
  duration_months: 12
  includes_degree: false
  summary: Pick up everyday office skills in your first job.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1472-v2-0
