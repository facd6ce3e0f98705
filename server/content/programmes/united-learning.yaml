employer_id: united-learning
title: Teach fractions by Friday
role: Trainee teacher
art: school
brief: Plan and teach a maths lesson, and work out what the class really understood.
skills: [communication, leadership]
career_ids:
  - primary-school-teacher
  - secondary-school-teacher
  - teaching-assistant
  - special-needs-teacher
  - early-years-teacher
  - college-lecturer
host:
  name: Mr Osei
  role: Year 5 teacher
  art: man_teacher_dark_skin_tone
steps:
  - scene: You’re teaching my class to compare fractions. Knowing the maths is the easy part. The craft is finding out what’s going on in thirty heads at once.
  - read: What do most of the class seem to believe?
    chart:
      style: bar
      title: 'Which is biggest: 1/3, 1/5 or 1/8?'
      unit: pupils
      points:
        - { label: Chose 1/3, value: 11 }
        - { label: Chose 1/5, value: 2 }
        - { label: Chose 1/8, value: 17 }
    correct: A bigger bottom number means more
    incorrect:
      - Fractions with 1 on top are all equal
      - Nothing, as they guessed at random
    explanation: 'Guesses would be spread out. A popular wrong answer reveals a misconception: eight is more than three, so an eighth must be too.'
  - order: Plan your lesson.
    items:
      - Recap what the bottom number means
      - Show an example with folded paper strips
      - Try some together
      - Pupils practise alone
      - Finish with a quick check
    explanation: Teachers call it “I do, we do, you do”. Support is taken away a little at a time.
  - quiz: Halfway through, what’s the best way to see who has got it?
    correct: Everyone holds up an answer
    incorrect:
      - Ask “Does that make sense?”
      - Pick someone whose hand is up
    explanation: You see all thirty answers at once. Children often nod when they’re lost, and volunteers are the ones who already know.
  - choice: Jayden hasn’t started and is flicking a rubber at his neighbour.
    best:
      text: Crouch by him and do the first one together
      outcome: He whispers that he didn’t get it. Two minutes later he’s working.
    fair:
      text: Move him to a table by himself
      outcome: The flicking stops, but his page stays empty.
    poor:
      text: Tell him off loudly so that the class learns a lesson too
      outcome: He gets an audience, and everyone else stops working.
  - sort: Sort the feedback that you could write in their books.
    groups:
      Moves learning on:
        - Draw both strips, then look at question 3 again
        - Now put 1/6 in the right place
      Doesn’t:
        - Good girl!
        - Must try harder
    explanation: Useful feedback gives the pupil something to do next.
  - write: Explain to a nine-year-old why 1/3 is bigger than 1/8.
    model_answer: Imagine two pizzas of the same size. Three people share one and eight people share the other. More people means smaller slices. Which table would you sit at?
    criteria:
      - Uses something familiar
      - Keeps the wholes the same size
      - Gets them thinking
ending: On Friday 27 of the 30 get it right, and Jayden explains it to his table with a paper strip.
