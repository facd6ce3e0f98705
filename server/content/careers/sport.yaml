- id: footballer
  title: Footballer
  alternative_titles: [Football player, Soccer player]
  sector: sport
  art: soccer_ball
  summary: Play football for a living. Very few academy players turn professional, so a second plan matters.
  soc_code: '3431'
  pay:
    measure: varies
  hours:
    pattern: Daily training, with evening and weekend matches
  day:
    - time: '09:00'
      text: Report how you slept and have your muscles tested.
    - time: '10:30'
      text: Train on the pitch, wearing a tracker that records every sprint.
    - time: '13:30'
      text: Study clips of the winger you will face on Saturday.
    - time: '15:00'
      text: Lift weights, recover, and work on your college course.
  skills: [resilience, teamwork, leadership]
  school_subjects: [PE, Biology]
  routes:
    - kind: training
      detail: Clubs scout players from school and grassroots teams into their academies.
    - kind: apprenticeship
      detail: Academy players aged 16 to 18 often take the sporting excellence apprenticeship.
  similar_career_ids: [athlete, sports-coach, referee]
  interests:
    realistic: 5.18
    investigative: 1.4
    artistic: 2.14
    social: 4.3
    enterprising: 4.53
    conventional: 3.01
    onet_code: '27-2021.00'
  course_subject_codes: [CAH03-02]
  apprenticeship_references: [ST0524]

- id: athlete
  title: Athlete
  alternative_titles: [Sports professional, Olympian, Paralympian, Rugby player, Cricketer]
  sector: sport
  art: woman_running_dark_skin_tone
  summary: Train for years to compete at the top of your sport.
  soc_code: '3431'
  pay:
    measure: varies
  hours:
    pattern: Training most days, and travel to compete
  day:
    - time: '06:30'
      text: Start the first session while the track is still empty.
    - time: '11:00'
      text: Go through your technique frame by frame with your coach.
    - time: '15:00'
      text: Do strength work, then eat exactly what the plan says.
    - time: '18:00'
      text: Write an update for the sponsor who pays for your travel.
  skills: [resilience, leadership, teamwork]
  school_subjects: [PE, Biology, Psychology]
  routes:
    - kind: training
      detail: Join a club. Good results lead to regional and national talent programmes.
    - kind: university
      detail: Sports scholarships let you train while earning a degree for later.
  similar_career_ids: [footballer, sports-coach, sports-scientist]
  interests:
    realistic: 5.18
    investigative: 1.4
    artistic: 2.14
    social: 4.3
    enterprising: 4.53
    conventional: 3.01
    onet_code: '27-2021.00'
  course_subject_codes: [CAH03-02]
  apprenticeship_references: [ST0524]

- id: sports-coach
  title: Sports coach
  alternative_titles: [Football coach, Football manager, Swimming teacher]
  sector: sport
  art: stopwatch
  summary: Help players to improve, and to enjoy their sport enough to keep going.
  soc_code: '3432'
  pay:
    measure: median
    median: 30108
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Sports coaches, instructors and officials
  hours:
    pattern: Evenings and weekends
  day:
    - time: '10:00'
      text: Design drills to fix what went wrong in the last match.
    - time: '13:00'
      text: Run a session for 28 excited eight-year-olds.
    - time: '17:30'
      text: Change one thing about a player’s footwork.
    - time: '19:30'
      text: Tell someone that she is not in the team, and how to get back in.
  skills: [leadership, communication, empathy]
  school_subjects: [PE, Psychology, Biology]
  routes:
    - kind: training
      detail: Each sport has its own coaching awards, and some start at 16.
    - kind: apprenticeship
      detail: The community activator coach apprenticeship is a paid first step.
  similar_career_ids: [pe-teacher, personal-trainer, footballer]
  interests:
    realistic: 4.25
    investigative: 2.15
    artistic: 2.43
    social: 5.31
    enterprising: 5.15
    conventional: 3.45
    onet_code: '27-2022.00'
  course_subject_codes: [CAH03-02]
  course_title_phrases: [coaching]
  apprenticeship_references: [ST0478, ST0093]

- id: personal-trainer
  title: Personal trainer
  alternative_titles: [Fitness instructor, Gym instructor, PT]
  sector: sport
  art: woman_lifting_weights_medium_skin_tone
  summary: Coach people one to one to become fitter and stronger.
  soc_code: '3433'
  pay:
    measure: median
    median: 27273
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Fitness and wellbeing instructors
  hours:
    pattern: Early mornings and evenings, often self-employed
  day:
    - time: '06:30'
      text: Correct a client’s squat before she leaves for work.
    - time: '10:00'
      text: Show a nervous beginner that he belongs in the gym.
    - time: '14:00'
      text: Write next month’s plans and look for new clients.
    - time: '18:00'
      text: Lead a circuit class with more energy than you feel.
  skills: [communication, empathy, leadership]
  school_subjects: [PE, Biology, Business]
  routes:
    - kind: college
      detail: Take a level 2 gym instructor certificate, then a level 3 in personal training.
    - kind: apprenticeship
      detail: Gyms and leisure centres offer the personal trainer apprenticeship.
  similar_career_ids: [sports-coach, physiotherapist, dietitian]
  interests:
    realistic: 5.23
    investigative: 2.71
    artistic: 2.4
    social: 5.62
    enterprising: 3.51
    conventional: 2.98
    onet_code: '39-9031.00'
  course_subject_codes: [CAH03-02]
  course_title_phrases: [fitness, exercise, conditioning, personal training]
  apprenticeship_references: [ST0302, ST0390]

- id: sports-scientist
  title: Sports scientist
  alternative_titles: [Performance analyst, Exercise physiologist]
  sector: sport
  art: lungs
  summary: Measure how athletes’ bodies work, to make them faster and injured less often.
  soc_code: '2119'
  pay:
    measure: starter_to_experienced
    low: 25000
    high: 50000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 39
    pattern: Follows the team’s schedule
    source: National Careers Service
    year: 2026
  day:
    - time: '08:00'
      text: Measure each player’s jump to see who is still tired.
    - time: '10:30'
      text: Test a cyclist’s oxygen use as the pedalling gets harder.
    - time: '14:00'
      text: Turn the tracking data into one page for the coach.
    - time: '16:00'
      text: Plan how the squad will get used to heat before a tournament.
  skills: [problem_solving, communication, teamwork]
  school_subjects: [Biology, PE, Maths]
  routes:
    - kind: university
      detail: Take a sport and exercise science degree, and often a master’s.
    - kind: work
      detail: Placements with clubs count for a lot, as jobs are in demand.
  similar_career_ids: [physiotherapist, sport-psychologist, data-analyst]
  interests:
    realistic: 5.26
    investigative: 4.92
    artistic: 1.49
    social: 4.74
    enterprising: 2.99
    conventional: 3.75
    onet_code: '29-1128.00'
  course_subject_codes: [CAH03-02]
  course_title_phrases: [science, sciences]
  apprenticeship_references: []

- id: sport-psychologist
  title: Sport psychologist
  alternative_titles: [Sports psychologist, Performance psychologist]
  sector: sport
  art: sports_medal
  summary: Train the minds of athletes to cope with pressure and setbacks.
  soc_code: '2226'
  pay:
    measure: starter_to_experienced
    low: 25000
    high: 50000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 42
    pattern: Varies with training and competitions
    source: National Careers Service
    year: 2026
  day:
    - time: '09:00'
      text: Build a breathing routine with a striker who dreads penalties.
    - time: '11:00'
      text: Watch how the team talks after a mistake.
    - time: '14:00'
      text: Support a gymnast who is scared to return after injury.
    - time: '16:30'
      text: Help the coaches to give feedback that players can use.
  skills: [empathy, communication, problem_solving]
  school_subjects: [Psychology, PE, Biology]
  routes:
    - kind: university
      detail: You need an accredited psychology degree and a specialist master’s.
    - kind: training
      detail: At least two years of supervised practice complete your training.
  similar_career_ids: [clinical-psychologist, sports-coach, sports-scientist]
  interests:
    realistic: 1.05
    investigative: 5.58
    artistic: 3.06
    social: 6.57
    enterprising: 2.65
    conventional: 3.49
    onet_code: '19-3033.00'
  course_subject_codes: [CAH04-01, CAH03-02]
  course_title_phrases: [psychology]
  apprenticeship_references: []

- id: referee
  title: Referee
  alternative_titles: [Umpire, Match official]
  sector: sport
  art: triangular_flag
  summary: Make split-second decisions that keep a game fair.
  soc_code: '3432'
  pay:
    measure: varies
  hours:
    pattern: Weekends and evenings, part time for most
  day:
    - time: '10:00'
      text: Revise how both teams take their corners.
    - time: '13:30'
      text: Inspect the pitch and brief your assistants.
    - time: '15:40'
      text: Give a penalty, and stay calm while a crowd disagrees.
    - time: '18:00'
      text: Review your big calls with an assessor.
  skills: [resilience, leadership, communication]
  school_subjects: [PE, English]
  routes:
    - kind: training
      detail: You can take a football referee course from 14 and be paid for youth matches.
    - kind: work
      detail: Promotion comes league by league. Only the top officials are full time.
  similar_career_ids: [footballer, sports-coach, police-officer]
  interests:
    realistic: 4.3
    investigative: 1.6
    artistic: 1.15
    social: 3.44
    enterprising: 5.77
    conventional: 4.53
    onet_code: '27-2023.00'
  course_subject_codes: []
  apprenticeship_references: []

- id: outdoor-instructor
  title: Outdoor instructor
  alternative_titles: [Climbing instructor, Activity leader]
  sector: sport
  art: woman_climbing_medium_light_skin_tone
  summary: Take people climbing, paddling and hiking, and bring them back braver.
  soc_code: '3432'
  pay:
    measure: varies
  hours:
    pattern: Seasonal, often living at the centre
  day:
    - time: '08:00'
      text: Check the river level and switch to a safer stretch.
    - time: '10:00'
      text: Teach twelve children to steer canoes, mostly in circles.
    - time: '14:00'
      text: Talk a frightened boy over the edge of his first abseil.
    - time: '17:00'
      text: Inspect the ropes and hang up the wetsuits.
  skills: [leadership, communication, empathy]
  school_subjects: [PE, Geography]
  routes:
    - kind: apprenticeship
      detail: Activity centres offer the outdoor activity instructor apprenticeship.
    - kind: training
      detail: You collect a separate instructor award for each activity.
  similar_career_ids: [countryside-ranger, sports-coach, youth-worker]
  interests:
    realistic: 3.75
    investigative: 1.98
    artistic: 3.05
    social: 4.9
    enterprising: 4.51
    conventional: 3.46
    onet_code: '39-9032.00'
  course_subject_codes: [CAH03-02, CAH17-01-06, CAH22-01]
  course_title_phrases: [outdoor, adventure]
  apprenticeship_references: [ST0479]

- id: lifeguard
  title: Lifeguard
  alternative_titles: [Pool lifeguard, Beach lifeguard]
  sector: sport
  art: person_swimming_medium_dark_skin_tone
  summary: Watch the water and act before a swimmer gets into real trouble.
  soc_code: '6211'
  pay:
    measure: middle_half
    low: 23762
    high: 30474
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Sports and leisure assistants
  hours:
    pattern: Shifts, including early mornings and weekends
  day:
    - time: '06:00'
      text: Test the pool water and the alarms.
    - time: '10:00'
      text: Scan your zone again and again, swapping chairs to stay sharp.
    - time: '14:30'
      text: Reach a child who has slipped out of his depth.
    - time: '17:00'
      text: Practise lifting an injured swimmer with the team.
  skills: [resilience, teamwork, communication]
  school_subjects: [PE, Biology]
  routes:
    - kind: training
      detail: Strong swimmers can take the pool lifeguard qualification at 16, in about a week.
    - kind: apprenticeship
      detail: The leisure team member apprenticeship includes lifeguarding.
  similar_career_ids: [coastguard-officer, paramedic, outdoor-instructor]
  interests:
    realistic: 6.27
    investigative: 2.37
    artistic: 1.0
    social: 4.24
    enterprising: 2.88
    conventional: 3.44
    onet_code: '33-9092.00'
  course_subject_codes: []
  apprenticeship_references: [ST0390]
