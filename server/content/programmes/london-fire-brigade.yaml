employer_id: london-fire-brigade
title: A day with Blue Watch
role: Trainee firefighter
art: fire_engine
brief: Train with the crew, attend a kitchen fire and help to stop the next one from starting.
skills: [teamwork, resilience]
career_ids:
  - firefighter
host:
  name: Steph
  role: Crew leader
  art: woman_firefighter_medium_light_skin_tone
steps:
  - scene: We check our kit at the start of every shift, because later there won’t be time. Emergency work runs on drills and trust. Nobody here is a lone hero.
  - read: At the latest, when do you turn back?
    document:
      title: Breathing apparatus drill
      lines:
        - 'Cylinder now: 280 bar'
        - 'You must be outside by: 80 bar'
        - 'You use about: 10 bar a minute'
        - The way out takes as long as the way in
    correct: After 10 minutes
    incorrect:
      - After 20 minutes
      - After 14 minutes
    explanation: You have 200 bar to use, which is 20 minutes, and half is for getting out. An officer at the door tracks everyone’s air.
  - scene: That’s the bells! Pan fire, second-floor flat, everyone reported out. Get your gear on. You’re staying next to me.
  - quiz: A neighbour is heading for the burning pan of oil with a bucket of water. Why do you stop him?
    correct: It would throw burning oil everywhere
    incorrect:
      - One bucket wouldn’t be quite enough to cool it
      - It would damage the flat below
    explanation: 'Water sinks under the oil and flashes to steam, making a fireball. At home: get out, stay out and call 999.'
  - choice: You’ve been told to run the hose at the stairs. Someone shouts that a cat is inside.
    best:
      text: Radio it in and stay on your task
      outcome: The crew who are already inside bring out one furious cat.
    fair:
      text: Reassure the owner, but tell nobody
      outcome: She’s calmer, but the crew don’t know to look.
    poor:
      text: Drop the hose and go in
      outcome: The crew inside lose their water, and now they have to search for you too.
  - read: What share of the fires began with cooking?
    chart:
      style: bar
      title: Causes of home fires on this estate
      unit: fires last year
      points:
        - { label: Cooking, value: 14 }
        - { label: Charging batteries, value: 6 }
        - { label: Smoking, value: 5 }
        - { label: Candles, value: 3 }
    correct: Half
    incorrect:
      - A quarter
      - Three quarters
    explanation: 14 out of 28. Crews use local figures to decide what to talk about on home visits.
  - sort: That afternoon you visit the neighbours. What do you find?
    groups:
      Safe:
        - A smoke alarm tested every week
        - Inside doors shut at night
      Needs a word:
        - An e-bike charging by the front door
        - A tea towel on the hob
    explanation: A battery fire in the hallway blocks the way out. Closed doors hold smoke back.
  - write: One resident took his alarm down because toast sets it off. Persuade him.
    model_answer: That would annoy me too. But smoke won’t wake you when you’re asleep, and an alarm will. Could we fit a heat alarm in the kitchen and move this one to the hall?
    criteria:
      - Doesn’t lecture
      - Gives one strong reason
      - Solves his problem
ending: Nobody was hurt, and twelve flats that had no working smoke alarm have one tonight.
