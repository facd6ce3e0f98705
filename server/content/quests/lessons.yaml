# The minutes of a lesson's opening, goals and closing must add up to 50.
- id: who-could-i-be
  title: Who could I be?
  art: compass
  audience: Ages 11 to 14
  aim: Students link their own interests to careers that they had not considered.
  opening:
    minutes: 5
    text: Ask everyone to write down three jobs. Count how many different jobs the class named.
  goals:
    - { kind: interest_quiz_completed, minutes: 10 }
    - { kind: career_explored, count: 4, minutes: 20 }
    - { kind: arcade_game_played, ref_id: who-am-i, minutes: 5 }
  closing:
    minutes: 10
    text: In pairs, each student describes one job that was new to them, and why it might suit them.
- id: money-and-work
  title: Money and work
  art: money_bag
  audience: Ages 11 to 16
  aim: Students compare pay across careers, and find out what a wage has to cover.
  opening:
    minutes: 5
    text: Ask the class to guess what a nurse, an electrician and a chef earn. Keep the guesses on the board.
  goals:
    - { kind: arcade_game_played, ref_id: higher-or-lower, minutes: 5 }
    - { kind: career_explored, count: 3, minutes: 15 }
    - { kind: arcade_game_played, ref_id: survival-simulator, minutes: 15 }
  closing:
    minutes: 10
    text: Check the guesses in the Career Library. Ask what matters in a job apart from pay.
- id: a-day-at-work
  title: A day at work
  art: briefcase
  audience: Ages 12 to 18
  aim: Students try the tasks of a job and name the skills that they used.
  opening:
    minutes: 5
    text: Name a large employer. How many different jobs can the class think of inside it?
  goals:
    - { kind: employer_visited, count: 2, minutes: 8 }
    - { kind: programme_completed, minutes: 22 }
    - { kind: passport_entry_added, minutes: 7 }
  closing:
    minutes: 8
    text: Ask which decision was hardest, and where students already use the same skill outside school.
- id: routes-after-school
  title: Routes after school
  art: world_map
  audience: Ages 14 to 18
  aim: Students compare apprenticeships with university as ways into the same career.
  opening:
    minutes: 5
    text: Take a vote. Do you need to go to university to become a solicitor, a nurse or an engineer?
  goals:
    - { kind: arcade_game_played, ref_id: route-builder, minutes: 7 }
    - { kind: apprenticeship_explored, count: 2, minutes: 12 }
    - { kind: course_explored, count: 3, minutes: 10 }
    - { kind: courses_compared, minutes: 6 }
  closing:
    minutes: 10
    text: Vote again. Each student gives one advantage and one drawback of each route.
- id: start-something
  title: Start something
  art: rocket
  audience: Ages 11 to 16
  aim: Students turn an everyday problem into a business idea, and practise setting a price.
  opening:
    minutes: 5
    text: Collect small things that annoyed people this week. Would anyone pay to have one fixed?
  goals:
    - { kind: lesson_completed, ref_id: problem, minutes: 12 }
    - { kind: lesson_completed, ref_id: customer, minutes: 12 }
    - { kind: arcade_game_played, ref_id: market-stall, minutes: 11 }
  closing:
    minutes: 10
    text: Groups choose a problem from the board and give a 30-second pitch for fixing it.
- id: get-the-job
  title: Get the job
  art: necktie
  audience: Ages 14 to 18
  aim: Students start a CV and answer interview questions with examples of their own.
  opening:
    minutes: 5
    text: Ask what someone with no job yet can put on a CV. List clubs, caring, sport and projects.
  goals:
    - { kind: arcade_game_played, ref_id: cv-doctor, minutes: 6 }
    - { kind: cv_section_completed, count: 2, minutes: 17 }
    - { kind: interview_completed, minutes: 14 }
  closing:
    minutes: 8
    text: In pairs, students give their best answer aloud. The listener says what the result was.
