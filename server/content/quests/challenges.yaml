# A district offers its challenges one at a time, in this order.
- id: new-in-town
  title: New in town
  art: world_map
  xp: 60
  coins: 20
  goals:
    - { kind: career_explored, count: 5 }
- id: know-yourself
  title: Know yourself
  art: compass
  xp: 60
  coins: 20
  goals:
    - { kind: interest_quiz_completed }
    - { kind: apprenticeship_explored, count: 2 }
- id: try-three-jobs
  title: Try three jobs
  art: briefcase
  xp: 150
  coins: 50
  goals:
    - { kind: programme_completed, count: 3 }
- id: ready-to-apply
  title: Ready to apply
  art: necktie
  xp: 200
  coins: 60
  goals:
    - { kind: cv_section_completed, count: 3 }
    - { kind: interview_completed, count: 3, is_distinct: true }
- id: city-expert
  title: City expert
  art: cityscape
  xp: 300
  coins: 100
  goals:
    - { kind: career_explored, count: 50 }
    - { kind: employer_visited, count: 15 }
- id: campus-tour
  title: Campus tour
  art: school
  xp: 50
  coins: 15
  goals:
    - { kind: course_explored, count: 5 }
- id: side-by-side
  title: Side by side
  art: balance_scale
  xp: 80
  coins: 25
  goals:
    - { kind: courses_compared }
    - { kind: taster_day_completed, count: 2 }
- id: student-for-a-week
  title: Student for a week
  art: graduation_cap
  xp: 150
  coins: 50
  goals:
    - { kind: taster_completed }
- id: application-ready
  title: Application ready
  art: postbox
  xp: 200
  coins: 60
  goals:
    - { kind: choice_added, count: 3 }
    - { kind: statement_rubric_item, count: 5 }
- id: bright-spark
  title: Bright spark
  art: light_bulb
  xp: 60
  coins: 20
  goals:
    - { kind: lesson_completed, count: 2 }
- id: make-your-pitch
  title: Make your pitch
  art: megaphone
  xp: 100
  coins: 30
  goals:
    - { kind: brand_tested }
    - { kind: pitch_completed }
- id: one-year-on
  title: One year on
  art: chart_increasing
  xp: 150
  coins: 50
  goals:
    - { kind: business_month_played, count: 12 }
- id: founder
  title: Founder
  art: rocket
  xp: 300
  coins: 100
  goals:
    - { kind: lesson_completed, count: 8 }
    - { kind: business_completed }
- id: first-seed
  title: First seed
  art: seedling
  xp: 40
  coins: 15
  goals:
    - { kind: passport_entry_added }
- id: dear-me
  title: Dear me
  art: love_letter
  xp: 80
  coins: 25
  goals:
    - { kind: letter_written }
- id: in-full-bloom
  title: In full bloom
  art: sunflower
  xp: 150
  coins: 50
  goals:
    - { kind: passport_entry_added, count: 7 }
- id: warm-up
  title: Warm-up
  art: joystick
  xp: 50
  coins: 15
  goals:
    - { kind: arcade_game_played, count: 3, is_distinct: true }
- id: pier-regular
  title: Pier regular
  art: admission_tickets
  xp: 100
  coins: 30
  goals:
    - { kind: arcade_game_played, count: 20 }
- id: all-fourteen
  title: All fourteen
  art: crown
  xp: 250
  coins: 80
  goals:
    - { kind: arcade_game_played, count: 14, is_distinct: true }
