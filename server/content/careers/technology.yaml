- id: software-developer
  title: Software developer
  alternative_titles: [Programmer, Coder, Software engineer]
  sector: technology
  art: woman_technologist_medium_skin_tone
  summary: Write the code behind the apps and systems that people rely on every day.
  soc_code: '2134'
  pay:
    measure: starter_to_experienced
    low: 30000
    high: 75000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 40
    pattern: Office hours, often partly from home
    source: National Careers Service
    year: 2026
  day:
    - time: '09:30'
      text: Tell the team in two minutes what you finished and where you are stuck.
    - time: '10:00'
      text: Trace a bug that charges some customers twice, and write a test that catches it.
    - time: '14:00'
      text: Read a teammate’s code and suggest a simpler way.
    - time: '16:30'
      text: Release your fix and watch the error graph fall to zero.
  skills: [problem_solving, teamwork, creativity]
  school_subjects: [Computer science, Maths, Physics]
  routes:
    - kind: university
      detail: Computer science and software engineering degrees are common, but others can work too.
    - kind: apprenticeship
      detail: Level 4 and degree apprenticeships pay you to learn in a real team.
    - kind: training
      detail: Some people teach themselves and get hired on the strength of their projects.
  similar_career_ids: [web-developer, app-developer, games-developer, ai-engineer]
  interests:
    realistic: 3.61
    investigative: 6.05
    artistic: 2.37
    social: 1.81
    enterprising: 1.87
    conventional: 5.62
    onet_code: '15-1252.00'
  course_subject_codes: [CAH11-01-01, CAH11-01-04]
  apprenticeship_references: [ST0116, ST0119, FA0005]

- id: games-developer
  title: Games developer
  alternative_titles: [Game designer, Video game programmer, Game developer]
  sector: technology
  art: video_game
  summary: Build the rules, worlds and controls that make a game hard to put down.
  soc_code: '2134'
  pay:
    measure: middle_half
    low: 42289
    high: 75794
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Programmers and software development professionals
  hours:
    low: 30
    high: 40
    pattern: Studio hours, busier before a release
    source: National Careers Service
    year: 2020
  day:
    - time: '09:30'
      text: Play yesterday’s build with the designer. The jump feels floaty.
    - time: '11:00'
      text: Adjust gravity and timing in code until it feels right.
    - time: '14:00'
      text: Find out why the game stutters when 50 enemies appear.
    - time: '16:30'
      text: Watch new players try your level, without giving them any hints.
  skills: [creativity, problem_solving, teamwork]
  school_subjects: [Computer science, Maths, Physics]
  routes:
    - kind: university
      detail: Study computer science or games programming, and finish small games of your own.
    - kind: apprenticeship
      detail: A few studios take software apprentices. Game jams are a good way to get noticed.
  similar_career_ids: [games-tester, software-developer, animator]
  interests:
    realistic: 2.77
    investigative: 4.15
    artistic: 6.38
    social: 2.3
    enterprising: 3.92
    conventional: 3.85
    onet_code: '15-1255.01'
  course_subject_codes: [CAH11-01-06, CAH11-01-01, CAH11-01-04]
  course_title_phrases: [games programming, games development, game development, game programming, games technology]
  apprenticeship_references: [ST0953, ST0116]

- id: games-tester
  title: Games tester
  alternative_titles: [QA tester, Quality assurance tester]
  sector: technology
  art: joystick
  summary: Break games on purpose, so that players never meet the bugs.
  soc_code: '3131'
  pay:
    measure: varies
  hours:
    low: 37
    high: 39
    pattern: Office hours, often on short contracts
    source: National Careers Service
    year: 2020
  day:
    - time: '09:00'
      text: Install the newest build on three different consoles.
    - time: '10:30'
      text: Walk into every wall of one level until you fall through the floor.
    - time: '13:30'
      text: Write the exact steps that make it happen, with a video.
    - time: '16:00'
      text: Retest 20 bugs marked as fixed and send two back.
  skills: [problem_solving, communication, resilience]
  school_subjects: [Computer science, English]
  routes:
    - kind: work
      detail: Studios hire testers who can write a clear bug report. Public beta tests are good practice.
    - kind: college
      detail: A games or computing course helps you move on to design or programming.
  similar_career_ids: [games-developer, software-developer, ux-designer]
  interests:
    realistic: 3.8
    investigative: 5.76
    artistic: 1.69
    social: 1.53
    enterprising: 1.57
    conventional: 5.67
    onet_code: '15-1253.00'
  course_subject_codes: [CAH11-01-06]
  course_title_phrases: [game, games]
  apprenticeship_references: [ST0129]

- id: web-developer
  title: Web developer
  alternative_titles: [Web designer, Front-end developer]
  sector: technology
  art: globe_with_meridians
  summary: Make websites that load fast and work for everyone, on any screen.
  soc_code: '2134'
  pay:
    measure: starter_to_experienced
    low: 27000
    high: 60000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 39
    pattern: Office hours, or your own if freelance
    source: National Careers Service
    year: 2026
  day:
    - time: '09:15'
      text: Turn a designer’s picture of a booking page into working code.
    - time: '11:30'
      text: Try it with a screen reader and only a keyboard.
    - time: '14:00'
      text: Shrink the images so that it opens quickly on a weak signal.
    - time: '16:00'
      text: Show the client how to update their own prices.
  skills: [problem_solving, creativity, communication]
  school_subjects: [Computer science, Art and design]
  routes:
    - kind: apprenticeship
      detail: A software developer apprenticeship at a web agency gives you live projects.
    - kind: college
      detail: Take a digital T Level or computing course and put your own sites online.
  similar_career_ids: [software-developer, ux-designer, e-commerce-manager]
  interests:
    realistic: 2.98
    investigative: 5.01
    artistic: 3.13
    social: 2.22
    enterprising: 2.96
    conventional: 5.03
    onet_code: '15-1254.00'
  course_subject_codes: [CAH11-01]
  course_title_phrases: [web, software, computer science]
  apprenticeship_references: [ST0116, ST0119]

- id: app-developer
  title: App developer
  alternative_titles: [Mobile developer, iOS developer, Android developer]
  sector: technology
  art: mobile_phone
  summary: Create the apps that live in millions of pockets.
  soc_code: '2134'
  pay:
    measure: middle_half
    low: 42289
    high: 75794
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Programmers and software development professionals
  hours:
    low: 37
    high: 40
    pattern: Weekdays, often remote
    source: National Careers Service
    year: 2020
  day:
    - time: '09:00'
      text: Read the overnight crash reports and spot that one old phone is to blame.
    - time: '11:00'
      text: Make train tickets show even when there is no signal.
    - time: '14:30'
      text: Polish a swipe animation with the designer beside you.
    - time: '17:00'
      text: Send the update to the app stores for review.
  skills: [problem_solving, creativity, teamwork]
  school_subjects: [Computer science, Maths, Design and technology]
  routes:
    - kind: university
      detail: A computing degree gives you the foundations, and a published app shows that you can finish.
    - kind: apprenticeship
      detail: Banks, shops and agencies train mobile developers as software apprentices.
  similar_career_ids: [software-developer, ux-designer, product-manager]
  interests:
    realistic: 3.61
    investigative: 6.05
    artistic: 2.37
    social: 1.81
    enterprising: 1.87
    conventional: 5.62
    onet_code: '15-1252.00'
  course_subject_codes: [CAH11-01-04]
  course_title_phrases: [software, app, mobile]
  apprenticeship_references: [ST0116, ST0119]

- id: cyber-security-analyst
  title: Cyber security analyst
  alternative_titles: [Ethical hacker, Cybersecurity specialist, Penetration tester]
  sector: technology
  art: shield
  summary: Defend an organisation’s computers from people who are trying to break in.
  soc_code: '2135'
  pay:
    measure: starter_to_experienced
    low: 35000
    high: 76000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 40
    pattern: Office hours, or shifts in a security centre
    source: National Careers Service
    year: 2026
  day:
    - time: '08:00'
      text: Sort the night’s alerts into false alarms and real worries.
    - time: '10:15'
      text: Lock an account that signed in from two countries in five minutes.
    - time: '13:30'
      text: Test a new system for weak spots, with its owner’s written permission.
    - time: '16:00'
      text: Teach the finance team how to recognise a fake invoice.
  skills: [problem_solving, resilience, communication]
  school_subjects: [Computer science, Maths]
  routes:
    - kind: apprenticeship
      detail: Cyber security apprenticeships run from level 3 up to a full degree.
    - kind: university
      detail: Take a computing degree, or move across after a few years in IT support.
  similar_career_ids: [digital-forensics-analyst, network-engineer, intelligence-analyst]
  interests:
    realistic: 3.56
    investigative: 5.4
    artistic: 1.34
    social: 2.11
    enterprising: 2.85
    conventional: 6.08
    onet_code: '15-1212.00'
  course_subject_codes: [CAH11-01]
  course_title_phrases: [cyber, cybersecurity, security]
  apprenticeship_references: [ST1021, ST0409, ST0865]

- id: data-scientist
  title: Data scientist
  alternative_titles: [Statistician]
  sector: technology
  art: chart_increasing
  summary: Find patterns in huge amounts of data and use them to predict what happens next.
  soc_code: '2433'
  pay:
    measure: starter_to_experienced
    low: 32000
    high: 83000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 39
    pattern: Office hours
    source: National Careers Service
    year: 2026
  day:
    - time: '09:00'
      text: Ask a hospital manager what decision she really needs help with.
    - time: '10:30'
      text: Clean five years of records full of gaps and typing mistakes.
    - time: '14:00'
      text: Build a model that forecasts busy nights, then test it on data it has never seen.
    - time: '16:30'
      text: Explain with one chart how far the forecast can be trusted.
  skills: [problem_solving, communication, creativity]
  school_subjects: [Maths, Computer science, Statistics]
  routes:
    - kind: university
      detail: Maths, statistics, physics and computing degrees all lead here.
    - kind: apprenticeship
      detail: The data scientist degree apprenticeship takes about three years.
  similar_career_ids: [data-analyst, ai-engineer, actuary]
  interests:
    realistic: 2.17
    investigative: 6.98
    artistic: 2.61
    social: 1.66
    enterprising: 1.71
    conventional: 5.39
    onet_code: '15-2051.00'
  course_subject_codes: [CAH09-01, CAH11-01]
  course_title_phrases: [data, statistics]
  apprenticeship_references: [ST0585]

- id: data-analyst
  title: Data analyst
  alternative_titles: [Insight analyst]
  sector: technology
  art: bar_chart
  summary: Answer an organisation’s questions with numbers instead of guesses.
  soc_code: '3544'
  pay:
    measure: starter_to_experienced
    low: 28000
    high: 65000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 40
    pattern: Weekdays, in an office or from home
    source: National Careers Service
    year: 2026
  day:
    - time: '09:00'
      text: Notice on the dashboard that orders dropped sharply on Tuesday.
    - time: '10:30'
      text: Query the database and narrow it down to one broken discount code.
    - time: '14:00'
      text: Design a chart that a busy manager can read in ten seconds.
    - time: '16:00'
      text: Automate a weekly report that used to take half a day.
  skills: [problem_solving, communication, teamwork]
  school_subjects: [Maths, Computer science, Business]
  routes:
    - kind: apprenticeship
      detail: Begin as a level 3 data technician or a level 4 data analyst apprentice.
    - kind: university
      detail: Any degree with plenty of statistics is useful, including geography and psychology.
  similar_career_ids: [data-scientist, business-analyst, economist]
  interests:
    realistic: 1.24
    investigative: 5.41
    artistic: 1.93
    social: 1.85
    enterprising: 4.42
    conventional: 5.79
    onet_code: '15-2051.01'
  course_subject_codes: [CAH09-01-03, CAH11-01-07]
  apprenticeship_references: [ST0118, ST0795]

- id: ai-engineer
  title: AI engineer
  alternative_titles: [Machine learning engineer, Artificial intelligence engineer]
  sector: technology
  art: robot
  summary: Train computers to recognise images, speech and text, and check that they do it fairly.
  soc_code: '2134'
  pay:
    measure: middle_half
    low: 42289
    high: 75794
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Programmers and software development professionals
  hours:
    pattern: Office hours, often flexible
  day:
    - time: '09:15'
      text: See how last night’s training run turned out.
    - time: '11:00'
      text: Discover that the model mishears some accents, and find better examples for it.
    - time: '14:00'
      text: Make it small enough to run on a phone.
    - time: '16:30'
      text: Agree with the team when it should hand a decision to a person.
  skills: [problem_solving, creativity, resilience]
  school_subjects: [Maths, Computer science, Further maths]
  routes:
    - kind: university
      detail: Most have a degree in computing or maths, and many add a master’s.
    - kind: apprenticeship
      detail: There is a level 6 machine learning engineer apprenticeship for people who can already code.
  similar_career_ids: [data-scientist, software-developer, robotics-engineer]
  interests:
    realistic: 3.74
    investigative: 7.0
    artistic: 2.95
    social: 2.0
    enterprising: 2.49
    conventional: 4.8
    onet_code: '15-1221.00'
  course_subject_codes: [CAH11-01-05]
  apprenticeship_references: [ST1398, ST1512]

- id: ux-designer
  title: UX designer
  alternative_titles: [User experience designer, UI designer, App designer]
  sector: technology
  art: puzzle_piece
  summary: Design apps and websites so that people can use them without having to think.
  soc_code: '2141'
  pay:
    measure: starter_to_experienced
    low: 32000
    high: 65000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 39
    pattern: Office hours
    source: National Careers Service
    year: 2026
  day:
    - time: '09:30'
      text: Watch five people try to book a ticket. Four miss the same button.
    - time: '11:30'
      text: Sketch eight other layouts on paper, quickly.
    - time: '14:00'
      text: Turn the best one into a prototype that you can tap.
    - time: '16:00'
      text: Go through the error messages with a developer.
  skills: [creativity, empathy, problem_solving]
  school_subjects: [Art and design, Psychology, Computer science]
  routes:
    - kind: university
      detail: Design, psychology and computing degrees all fit. Your portfolio matters most.
    - kind: apprenticeship
      detail: There is a degree apprenticeship in digital user experience.
  similar_career_ids: [graphic-designer, web-developer, product-manager]
  interests:
    realistic: 2.59
    investigative: 4.88
    artistic: 4.48
    social: 2.2
    enterprising: 3.13
    conventional: 4.4
    onet_code: '15-1255.00'
  course_subject_codes: [CAH25-01-03, CAH11-01]
  course_title_phrases: [UX, user experience, interaction design, digital design]
  apprenticeship_references: [ST0470, ST0625]

- id: it-support-technician
  title: IT support technician
  alternative_titles: [IT technician, Helpdesk technician]
  sector: technology
  art: desktop_computer
  summary: Rescue people when their technology stops working.
  soc_code: '3132'
  pay:
    measure: starter_to_experienced
    low: 24000
    high: 36000
    source: National Careers Service
    year: 2026
  hours:
    pattern: Daytime, sometimes on a rota
  day:
    - time: '08:15'
      text: Fix a projector four minutes before a big presentation.
    - time: '10:00'
      text: Talk a colleague through a frozen laptop over the phone.
    - time: '13:30'
      text: Set up computers and accounts for six new starters.
    - time: '16:00'
      text: Write a help page for the question that you were asked nine times.
  skills: [problem_solving, communication, empathy]
  school_subjects: [Computer science, English]
  routes:
    - kind: apprenticeship
      detail: Digital support apprenticeships are open to school leavers.
    - kind: college
      detail: A digital support T Level or an IT diploma leads to helpdesk jobs.
  similar_career_ids: [network-engineer, cyber-security-analyst, telecoms-engineer]
  interests:
    realistic: 4.13
    investigative: 3.77
    artistic: 1.0
    social: 3.31
    enterprising: 2.36
    conventional: 6.02
    onet_code: '15-1232.00'
  course_subject_codes: [CAH11-01-02]
  apprenticeship_references: [ST0120, ST0505, FA0004]

- id: network-engineer
  title: Network engineer
  alternative_titles: [Cloud engineer, Network administrator]
  sector: technology
  art: wireless
  summary: Build the connections that carry an organisation’s data, and keep them running.
  soc_code: '2137'
  pay:
    measure: starter_to_experienced
    low: 25500
    high: 52000
    source: National Careers Service
    year: 2026
  hours:
    low: 38
    high: 40
    pattern: Daytime, with some upgrades out of hours
    source: National Careers Service
    year: 2026
  day:
    - time: '08:30'
      text: Follow a slowdown, link by link, to one faulty switch.
    - time: '11:00'
      text: Map the wi-fi dead spots in a new school building.
    - time: '14:00'
      text: Write a script that updates 80 routers at once.
    - time: '19:00'
      text: Swap the main firewall after everyone has gone home.
  skills: [problem_solving, teamwork, resilience]
  school_subjects: [Computer science, Physics, Maths]
  routes:
    - kind: apprenticeship
      detail: The level 4 network engineer apprenticeship includes hands-on lab work.
    - kind: work
      detail: Many move up from IT support by passing industry certificates.
  similar_career_ids: [it-support-technician, telecoms-engineer, cyber-security-analyst]
  interests:
    realistic: 4.04
    investigative: 5.28
    artistic: 2.25
    social: 2.17
    enterprising: 3.2
    conventional: 5.06
    onet_code: '15-1241.00'
  course_subject_codes: [CAH11-01]
  course_title_phrases: [network, networks, networking]
  apprenticeship_references: [ST0127, FA0004]

- id: product-manager
  title: Product manager
  alternative_titles: [Product owner, Digital product manager]
  sector: technology
  art: compass
  summary: Decide what a tech team should build next, and what it should leave out.
  soc_code: '2132'
  pay:
    measure: middle_half
    low: 44372
    high: 73901
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: IT managers
  hours:
    low: 37
    high: 39
    pattern: Office hours
    source: National Careers Service
    year: 2020
  day:
    - time: '09:00'
      text: Read what customers said about last week’s update.
    - time: '10:30'
      text: Choose three ideas out of 30, and explain why the rest must wait.
    - time: '13:30'
      text: Agree with the engineers on the smallest version worth trying.
    - time: '16:00'
      text: Check whether the last new feature changed anything at all.
  skills: [leadership, communication, problem_solving]
  school_subjects: [Business, Computer science, Psychology]
  routes:
    - kind: work
      detail: Most move in from development, design or customer support.
    - kind: apprenticeship
      detail: The digital product manager apprenticeship is at level 4.
  similar_career_ids: [ux-designer, project-manager, entrepreneur]
  interests:
    realistic: 1.73
    investigative: 3.87
    artistic: 1.77
    social: 2.67
    enterprising: 5.91
    conventional: 5.31
    onet_code: '15-1299.09'
  course_subject_codes: [CAH11-01-07]
  apprenticeship_references: [ST0964]

- id: digital-forensics-analyst
  title: Digital forensics analyst
  alternative_titles: [Forensic computer analyst, Cyber crime investigator]
  sector: technology
  art: magnifying_glass_tilted_left
  summary: Recover evidence from phones and computers to show what really happened.
  soc_code: '2135'
  pay:
    measure: middle_half
    low: 42761
    high: 71808
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Cyber security professionals
  hours:
    low: 37
    high: 39
    pattern: Mainly office hours, with urgent cases
    source: National Careers Service
    year: 2020
  day:
    - time: '08:30'
      text: Sign for a sealed laptop and make an exact copy of its drive.
    - time: '11:00'
      text: Restore messages that a fraud suspect thought were deleted.
    - time: '14:00'
      text: Build a minute-by-minute timeline from three devices.
    - time: '16:00'
      text: Write a statement that a jury with no tech knowledge can follow.
  skills: [problem_solving, resilience, communication]
  school_subjects: [Computer science, Law, Maths]
  routes:
    - kind: university
      detail: Look for degrees in digital forensics, cyber security or computer science.
    - kind: work
      detail: Police forces hire trainee technicians, who must pass security checks.
  similar_career_ids: [cyber-security-analyst, forensic-scientist, detective]
  interests:
    realistic: 3.2
    investigative: 6.11
    artistic: 1.69
    social: 1.65
    enterprising: 2.71
    conventional: 6.03
    onet_code: '15-1299.06'
  course_subject_codes: [CAH11-01]
  course_title_phrases: [forensic, forensics]
  apprenticeship_references: [ST1343, ST0409]

- id: telecoms-engineer
  title: Telecoms engineer
  alternative_titles: [Broadband engineer, Fibre engineer]
  sector: technology
  art: satellite_antenna
  summary: Connect homes and businesses to broadband and mobile networks.
  soc_code: '5242'
  pay:
    measure: middle_half
    low: 34515
    high: 46505
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Telecoms and related network installers and repairers
  hours:
    low: 39
    high: 41
    pattern: Daytime on the road, with call-outs
    source: National Careers Service
    year: 2020
  day:
    - time: '08:00'
      text: Load the van and look over five jobs on your tablet.
    - time: '09:30'
      text: Climb a pole to run fibre to a farmhouse.
    - time: '13:00'
      text: Join two glass strands, each as thin as a hair.
    - time: '15:30'
      text: Find the street cabinet where water has cut off a whole road.
  skills: [problem_solving, communication, resilience]
  school_subjects: [Physics, Design and technology]
  routes:
    - kind: apprenticeship
      detail: Network companies recruit telecoms field apprentices every year.
    - kind: work
      detail: Trainee jobs usually ask for a driving licence and a head for heights.
  similar_career_ids: [network-engineer, electrician, overhead-line-worker]
  interests:
    realistic: 6.43
    investigative: 2.42
    artistic: 1.0
    social: 1.81
    enterprising: 1.6
    conventional: 4.83
    onet_code: '49-2022.00'
  course_subject_codes: [CAH10-01-08]
  apprenticeship_references: [ST0832, ST0757]
