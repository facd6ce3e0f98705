- reference: FA0004
  title: Hardware, network and infrastructure (foundation)
  sector: technology
  art: wireless
  level: 2
  duration_months: 8
  includes_degree: false
  summary: Learn the basics of setting up computers and the networks that join them.
  url: https://skillsengland.education.gov.uk/foundation-apprenticeships/FA0004-v1-0

- reference: FA0005
  title: Software and data (foundation)
  sector: technology
  art: woman_technologist_medium_skin_tone
  level: 2
  duration_months: 8
  includes_degree: false
  summary: Take your first steps with code and data inside a working team.
  url: https://skillsengland.education.gov.uk/foundation-apprenticeships/FA0005-v1-0

- reference: ST0116
  title: Software developer
  sector: technology
  art: woman_technologist_medium_skin_tone
  level: 4
  duration_months: 24
  includes_degree: false
  summary: Write and test real software as part of a development team.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0116-v1-2

- reference: ST0118
  title: Data analyst
  sector: technology
  art: bar_chart
  level: 4
  duration_months: 24
  includes_degree: false
  summary: Turn raw figures into charts and answers that people can act on.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0118-v1-1

- reference: ST0119
  title: Digital and technology solutions professional
  sector: technology
  art: woman_technologist_medium_skin_tone
  level: 6
  duration_months: 48
  includes_degree: true
  summary: Earn a computing degree at work, specialising in an area such as software or networks.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0119-v1-2

- reference: ST0120
  title: Digital support technician
  sector: technology
  art: desktop_computer
  level: 3
  duration_months: 15
  includes_degree: false
  summary: Help colleagues and customers to get the best from their technology.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0120-v2-0

- reference: ST0127
  title: Network engineer
  sector: technology
  art: wireless
  level: 4
  duration_months: 24
  includes_degree: false
  summary: Install, secure and troubleshoot the networks that link computers.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0127-v2-0

- reference: ST0129
  title: Software tester
  sector: technology
  art: joystick
  level: 4
  duration_months: 24
  includes_degree: false
  summary: Plan and run the checks that find bugs before users do.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0129-v1-1

- reference: ST0409
  title: Cyber security technical professional
  sector: technology
  art: shield
  level: 6
  duration_months: 48
  includes_degree: true
  summary: Study for a degree while defending real systems from attack.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0409-v1-1

- reference: ST0470
  title: Digital user experience (UX) professional
  sector: technology
  art: puzzle_piece
  level: 6
  duration_months: 48
  includes_degree: true
  summary: Research what users need and design digital services around it.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0470-v1-0

- reference: ST0505
  title: IT solutions technician
  sector: technology
  art: desktop_computer
  level: 3
  duration_months: 18
  includes_degree: false
  summary: Build and support an organisation’s hardware or software.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0505-v2-0

- reference: ST0585
  title: Data scientist
  sector: technology
  art: chart_increasing
  level: 6
  duration_months: 36
  includes_degree: true
  summary: Use statistics and code to make predictions, and gain a degree.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0585-v1-1

- reference: ST0757
  title: Radio network technician
  sector: technology
  art: satellite_antenna
  level: 3
  duration_months: 24
  includes_degree: false
  summary: Install and tune the equipment behind mobile phone signals.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0757-v2-0

- reference: ST0795
  title: Data technician
  sector: technology
  art: bar_chart
  level: 3
  duration_months: 24
  includes_degree: false
  summary: Collect, tidy and present data for a team.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0795-v1-1

- reference: ST0832
  title: Telecoms field operative
  sector: technology
  art: satellite_antenna
  level: 2
  duration_months: 15
  includes_degree: false
  summary: Connect and repair broadband lines in streets and homes.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0832-v1-1

- reference: ST0865
  title: Cyber security technician
  sector: technology
  art: shield
  level: 3
  duration_months: 18
  includes_degree: false
  summary: Watch for security alerts and be the first to respond.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0865-v1-1

- reference: ST0953
  title: Game programmer
  sector: technology
  art: video_game
  level: 7
  duration_months: 24
  includes_degree: false
  summary: Write advanced code for games and the engines that run them.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0953-v1-2

- reference: ST0964
  title: Digital product manager
  sector: technology
  art: compass
  level: 4
  duration_months: 24
  includes_degree: false
  summary: Guide an app or online service from first idea to everyday use.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0964-v2-0

- reference: ST1021
  title: Cyber security technologist
  sector: technology
  art: shield
  level: 4
  duration_months: 24
  includes_degree: false
  summary: Find security weaknesses, build defences and respond to attacks.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1021-v1-1

- reference: ST1343
  title: Digital forensic technician
  sector: technology
  art: magnifying_glass_tilted_left
  level: 4
  duration_months: 24
  includes_degree: false
  summary: Extract and preserve evidence from phones and computers.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1343-v1-1

- reference: ST1398
  title: Machine learning engineer
  sector: technology
  art: robot
  level: 6
  duration_months: 24
  includes_degree: false
  summary: Build, test and launch systems that learn from data.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1398-v2-0

- reference: ST1512
  title: Artificial intelligence (AI) and automation practitioner
  sector: technology
  art: robot
  level: 4
  duration_months: 18
  includes_degree: false
  summary: Find tasks that AI and automation can do, and set them up responsibly.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1512-v2-1
