- id: window-shopping
  title: Window shopping
  art: books
  xp: 20
  coins: 5
  goals:
    - { kind: career_explored, count: 2 }
- id: career-safari
  title: Career safari
  art: telescope
  xp: 35
  coins: 10
  goals:
    - { kind: career_explored, count: 4 }
- id: earn-and-learn
  title: Earn and learn
  art: hammer_and_wrench
  xp: 25
  coins: 8
  goals:
    - { kind: apprenticeship_explored, count: 2 }
- id: meet-the-boss
  title: Meet the boss
  art: circus_tent
  xp: 25
  coins: 8
  goals:
    - { kind: employer_visited, count: 2 }
- id: first-day-at-work
  title: First day at work
  art: briefcase
  xp: 50
  coins: 15
  goals:
    - { kind: programme_completed }
- id: in-the-hot-seat
  title: In the hot seat
  art: microphone
  xp: 40
  coins: 12
  goals:
    - { kind: interview_completed }
- id: campus-stroll
  title: Campus stroll
  art: school
  xp: 20
  coins: 5
  goals:
    - { kind: course_explored, count: 3 }
- id: weigh-it-up
  title: Weigh it up
  art: balance_scale
  xp: 25
  coins: 8
  goals:
    - { kind: courses_compared }
- id: back-to-class
  title: Take a seat in the lecture
  art: test_tube
  xp: 40
  coins: 12
  goals:
    - { kind: taster_day_completed }
- id: founder-school
  title: Think like a founder
  art: light_bulb
  xp: 40
  coins: 12
  goals:
    - { kind: lesson_completed }
- id: open-for-business
  title: Open for business
  art: convenience_store
  xp: 30
  coins: 10
  requires: business_month_played
  goals:
    - { kind: business_month_played, count: 2 }
- id: stamp-it
  title: Stamp it
  art: blue_book
  xp: 30
  coins: 10
  goals:
    - { kind: passport_entry_added }
- id: snack-time
  title: Snack time
  art: bowl_with_spoon
  xp: 20
  coins: 5
  requires: pet_adopted
  goals:
    - { kind: pet_fed }
- id: insert-coin
  title: Insert coin
  art: joystick
  xp: 25
  coins: 8
  goals:
    - { kind: arcade_game_played, count: 2 }
- id: pier-hopper
  title: Pier hopper
  art: ferris_wheel
  xp: 35
  coins: 10
  goals:
    - { kind: arcade_game_played, count: 3, is_distinct: true }
- id: pay-day
  title: Pay day
  art: money_bag
  xp: 20
  coins: 5
  goals:
    - { kind: arcade_game_played, ref_id: higher-or-lower }
- id: call-the-bluff
  title: Call the bluff
  art: disguised_face
  xp: 20
  coins: 5
  goals:
    - { kind: arcade_game_played, ref_id: salary-or-bluff }
- id: boss-for-a-minute
  title: Boss for a minute
  art: stopwatch
  xp: 20
  coins: 5
  goals:
    - { kind: arcade_game_played, ref_id: sixty-second-ceo }
- id: make-ends-meet
  title: Make ends meet
  art: house_with_garden
  xp: 25
  coins: 8
  goals:
    - { kind: arcade_game_played, ref_id: survival-simulator }
- id: job-detective
  title: Job detective
  art: magnifying_glass_tilted_left
  xp: 20
  coins: 5
  goals:
    - { kind: arcade_game_played, ref_id: who-am-i }
- id: too-good-to-be-true
  title: Too good to be true
  art: shield
  xp: 20
  coins: 5
  goals:
    - { kind: arcade_game_played, ref_id: scam-spotter }
- id: the-right-tool
  title: The right tool
  art: toolbox
  xp: 20
  coins: 5
  goals:
    - { kind: arcade_game_played, ref_id: tool-match }
- id: beep-boop
  title: Beep boop
  art: robot
  xp: 20
  coins: 5
  goals:
    - { kind: arcade_game_played, ref_id: robot-route }
- id: say-what
  title: Say what?
  art: input_latin_letters
  xp: 20
  coins: 5
  goals:
    - { kind: arcade_game_played, ref_id: jargon-buster }
