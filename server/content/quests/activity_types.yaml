# What a quest can ask for: one entry for each kind of ledger entry. See docs/features/quests.md.
- kind: career_explored
  name: Career research
  art: books
  district: careers
  building: CareerBrowser
  evidence: Research
  single_goal: Explore a new career
  counted_goal: Explore {count} new careers
  max_count: 10
- kind: interest_quiz_completed
  name: Interest quiz
  art: compass
  district: careers
  building: CareerMatching
  evidence: Reflection
  single_goal: Take the interest quiz
  counts_earlier_work: true
- kind: apprenticeship_explored
  name: Apprenticeship research
  art: hammer_and_wrench
  district: careers
  building: ApprenticeshipBrowser
  evidence: Research
  single_goal: Explore a new apprenticeship
  counted_goal: Explore {count} new apprenticeships
  max_count: 10
- kind: apprenticeship_tracked
  name: Apprenticeship tracker
  art: clipboard
  district: careers
  building: ApprenticeshipBrowser
  evidence: Planning
  single_goal: Add an apprenticeship to your tracker
  counted_goal: Add {count} apprenticeships to your tracker
  max_count: 3
- kind: programme_completed
  name: Virtual work experience
  art: briefcase
  district: careers
  building: WorkExperience
  evidence: Simulation
  single_goal: Finish a new work experience programme
  counted_goal: Finish {count} new work experience programmes
  max_count: 5
- kind: employer_visited
  name: Employer research
  art: circus_tent
  district: careers
  building: EmployerFair
  evidence: Research
  single_goal: Visit a new employer's booth
  counted_goal: Visit {count} new employers' booths
  max_count: 8
- kind: placement_logged
  name: Real work placement
  art: handshake
  district: careers
  building: WorkExperience
  evidence: Reported by the student
  single_goal: Log a real work placement
  screen: Placements
  counts_earlier_work: true
- kind: cv_section_completed
  name: CV writing
  art: memo
  district: careers
  building: CvWorkshop
  evidence: Planning
  single_goal: Complete a section of your CV
  counted_goal: Complete {count} sections of your CV
  max_count: 4
  counts_earlier_work: true
- kind: interview_completed
  name: Interview practice
  art: microphone
  district: careers
  building: InterviewRooms
  evidence: Simulation
  single_goal: Practise an interview
  counted_goal: Practise {count} interviews
  max_count: 5
  distinct_goal: Practise {count} different interview formats
- kind: assessment_exercise_completed
  name: Assessment exercise
  art: inbox_tray
  district: careers
  building: InterviewRooms
  evidence: Simulation
  single_goal: Finish an assessment centre exercise
  counted_goal: Finish {count} assessment centre exercises
  max_count: 3
  counts_earlier_work: true
- kind: assessment_completed
  name: Assessment centre
  art: office_building
  district: careers
  building: InterviewRooms
  evidence: Simulation
  single_goal: Finish a full assessment centre
- kind: taster_day_completed
  name: Course taster day
  art: test_tube
  district: university
  building: Tasters
  evidence: Simulation
  single_goal: Finish a day of a course taster
  counted_goal: Finish {count} course taster days
  max_count: 5
- kind: taster_completed
  name: Course taster week
  art: graduation_cap
  district: university
  building: Tasters
  evidence: Simulation
  single_goal: Finish a course taster week
  counted_goal: Finish {count} course taster weeks
  max_count: 2
  counts_earlier_work: true
- kind: course_explored
  name: Course research
  art: magnifying_glass_tilted_left
  district: university
  building: CourseSearch
  evidence: Research
  single_goal: Look at a new university course
  counted_goal: Look at {count} new university courses
  max_count: 10
- kind: courses_compared
  name: Course comparison
  art: balance_scale
  district: university
  building: CourseSearch
  evidence: Research
  single_goal: Compare courses side by side
  counted_goal: Make {count} course comparisons
  max_count: 2
- kind: choice_added
  name: University choices
  art: postbox
  district: university
  building: ApplicationHub
  evidence: Planning
  single_goal: Add a course to your choices
  counted_goal: Add {count} courses to your choices
  max_count: 5
  counts_earlier_work: true
- kind: open_day_booked
  name: Open day planning
  art: spiral_calendar
  district: university
  building: OpenDays
  evidence: Planning
  single_goal: Plan an open day visit
  counts_earlier_work: true
- kind: statement_rubric_item
  name: Personal statement checklist
  art: writing_hand
  district: university
  building: StatementStudio
  evidence: Reported by the student
  single_goal: Tick off an item on your statement checklist
  counted_goal: Tick off {count} items on your statement checklist
  max_count: 6
  counts_earlier_work: true
- kind: statement_challenge_item
  name: Statement challenge
  art: fountain_pen
  district: university
  building: StatementStudio
  evidence: Reported by the student
  single_goal: Finish a weekly statement challenge item
  counted_goal: Finish {count} weekly statement challenge items
  max_count: 4
- kind: lesson_completed
  name: Startup lesson
  art: light_bulb
  district: startup
  building: StartupLessons
  evidence: Lesson
  single_goal: Finish a startup lesson
  counted_goal: Finish {count} startup lessons
  max_count: 8
  counts_earlier_work: true
- kind: brand_tested
  name: Brand test
  art: artist_palette
  district: startup
  building: Business
  evidence: Simulation
  single_goal: Test a brand with customers
  counts_earlier_work: true
- kind: pitch_completed
  name: Investor pitch
  art: megaphone
  district: startup
  building: Business
  evidence: Simulation
  single_goal: Pitch to the investors
  counts_earlier_work: true
- kind: business_month_played
  name: Business simulator
  art: chart_increasing
  district: startup
  building: Business
  evidence: Simulation
  single_goal: Run your business for a month
  counted_goal: Run your business for {count} months
  max_count: 12
- kind: business_completed
  name: Business completed
  art: rocket
  district: startup
  building: Business
  evidence: Simulation
  single_goal: Keep a business trading for two years
  counts_earlier_work: true
- kind: passport_entry_added
  name: Skills evidence
  art: blue_book
  district: skills
  building: CareerPassport
  evidence: Reported by the student
  single_goal: Add something you've done to your passport
  counted_goal: Add {count} things you've done to your passport
  max_count: 3
- kind: letter_written
  name: Life design
  art: love_letter
  district: skills
  building: LifeDesign
  evidence: Reflection
  single_goal: Get a letter from your future self
  counts_earlier_work: true
- kind: arcade_game_played
  name: Learning game
  art: video_game
  district: arcade
  building: Arcade
  evidence: Game
  single_goal: Play an arcade game
  counted_goal: Play {count} arcade games
  max_count: 10
  distinct_goal: Play {count} different arcade games
- kind: pet_fed
  name: Pet care
  art: bowl_with_spoon
  building: Dorm
  evidence: Game
  single_goal: Feed your pet
